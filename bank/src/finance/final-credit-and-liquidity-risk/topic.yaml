title: Credit risk and liquidity risk
level: final
units:
  credit: Credit risk management
  npa: Non-performing assets
  liquidity: Liquidity risk management
families:
  riskAdjustedLoanReturn: { unit: credit, section: measuring }
  netBadLoanRatio: { unit: npa, section: npa-ratios }
  provisionWithGuarantee: { unit: npa, section: npa-ratios, basis: RBI prudential norms for banks }
  liquidityCoverage: { unit: liquidity, section: liquidity-ratios, basis: Basel III liquidity standards }
