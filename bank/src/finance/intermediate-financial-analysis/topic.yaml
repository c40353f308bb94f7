title: Ratios, funds flow and cash flow
level: intermediate
aliases:
  - Tools for Financial Analyses
  - Tools for Financial Analysis
  - Financial Analysis
  - Ratio Analysis
  - Financial Statement Analysis
units:
  statements: Comparative and common-size statements
  liquidity-solvency: Liquidity and solvency ratios
  performance: Turnover and profit ratios
  scores: Financial scores
  funds-flow: Funds flow statement
  cash-flow: Cash flow statement
families:
  comparativeChange: { unit: statements, section: comparative-and-trend }
  currentAssetsFromRatio: { unit: liquidity-solvency, section: liquidity }
  inventoryFromLiquidityRatios: { unit: liquidity-solvency, section: liquidity }
  interestCoverage: { unit: liquidity-solvency, section: coverage }
  inventoryTurnover: { unit: performance, section: turnover }
  collectionPeriod: { unit: performance, section: turnover }
  returnOnEquity: { unit: performance, section: profitability }
  priceEarningsRatio: { unit: performance, section: market-ratios }
  altmanScore: { unit: scores, section: altman }
  fundsFromOperations: { unit: funds-flow, section: funds-from-operations }
  cashFromOperations: { unit: cash-flow, section: operating-cash-flow, basis: AS 3 }
  plantPurchased: { unit: cash-flow, section: hidden-cash-flows }
