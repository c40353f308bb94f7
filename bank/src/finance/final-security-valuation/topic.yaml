title: Equity and bond valuation
level: final
aliases:
  - Equity and Bond Valuation and Evaluation of Performance
  - Security Valuation
  - Valuation of Securities
units:
  equity: Equity valuation
  bonds: Bond prices and yields
  duration: Duration and convexity
families:
  steadyGrowthValue: { unit: equity, section: dividend-models }
  twoStageShareValue: { unit: equity, section: dividend-models }
  shareValueFromFreeCashFlow: { unit: equity, section: free-cash-flow }
  valueOfGrowthOpportunities: { unit: equity, section: growth }
  halfYearlyBondValue: { unit: bonds, section: bond-prices }
  macaulayDuration: { unit: duration, section: duration }
  bondPriceChange: { unit: duration, section: convexity }
