title: Asset pricing theories
level: final
aliases:
  - CAPM and APT
units:
  capm: Capital asset pricing model
  apt: Arbitrage pricing theory
  gearing: Levered and unlevered beta
families:
  returnFromCorrelation: { unit: capm, section: capm }
  returnFromFactors: { unit: apt, section: apt }
  betaForNewVenture: { unit: gearing, section: gearing }
