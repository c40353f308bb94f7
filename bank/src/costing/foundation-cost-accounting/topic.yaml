title: Cost accounting basics
level: foundation
aliases:
  - Fundamentals of Cost Accounting
  - Cost Accounting
  - Basics of Cost Accounting
units:
  general: General
families:
  conversionCostOfOutput: {unit: general, section: general}
  costOfUnitsSold: {unit: general, section: general}
  priceOfOrder: {unit: general, section: general}
  primeCostFromLedger: {unit: general, section: general}
  worksCostOfOutput: {unit: general, section: general}
  totalCostAtNewOutput: {unit: general, section: general}
