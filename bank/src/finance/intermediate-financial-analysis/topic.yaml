title: Ratios, funds flow and cash flow
level: intermediate
aliases:
  - Tools for Financial Analyses
  - Tools for Financial Analysis
  - Financial Analysis
  - Ratio Analysis
  - Financial Statement Analysis
units:
  general: General
families:
  inventoryFromLiquidityRatios: {unit: general, section: general}
  collectionPeriod: {unit: general, section: general}
  returnOnEquity: {unit: general, section: general}
  altmanScore: {unit: general, section: general}
  cashFromOperations: {unit: general, section: general}
  fundsFromOperations: {unit: general, section: general}
