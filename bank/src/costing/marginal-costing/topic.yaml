title: Marginal costing
level: intermediate
aliases:
  - Break-even analysis
  - Cost-volume-profit analysis
  - CVP analysis
units:
  general: General
families:
  breakEvenFromTwoYears: {unit: general, section: general}
  breakEvenUnits: {unit: general, section: general}
  compositeBreakEven: {unit: general, section: general}
  profitFromMarginOfSafety: {unit: general, section: general}
  salesForTargetProfit: {unit: general, section: general}
  absorptionProfit: {unit: general, section: general}
