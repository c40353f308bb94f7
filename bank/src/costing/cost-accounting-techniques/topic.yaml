title: Cost accounting techniques
level: intermediate
aliases:
  - Costing techniques
  - Techniques of costing
units:
  general: General
borrowed:
  marginal-costing/breakEvenUnits: {unit: general, section: general}
  marginal-costing/breakEvenFromTwoYears: {unit: general, section: general}
  marginal-costing/profitFromMarginOfSafety: {unit: general, section: general}
  standard-costing/materialPriceVariance: {unit: general, section: general}
  standard-costing/materialUsageVariance: {unit: general, section: general}
  standard-costing/labourEfficiencyVariance: {unit: general, section: general}
  budgetary-control/purchasesBudget: {unit: general, section: general}
  budgetary-control/flexibleBudget: {unit: general, section: general}
