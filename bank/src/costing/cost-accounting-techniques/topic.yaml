title: Cost accounting techniques
level: intermediate
aliases:
  - Costing techniques
  - Techniques of costing
units:
  marginal: Marginal costing basics
  contribution: Contribution and P/V ratio
  break-even: Break-even analysis
  standards: Setting standards
  material-variances: Material variances
  labour-variances: Labour variances
  budgetary-control: Budgetary control
  budgets: Functional and cash budgets
  flexible: Flexible and other budgets
families:
  pvRatioFromProfit: { unit: contribution, section: pv-ratio }
  breakEvenSalesValue: { unit: break-even, section: break-even }
  unitsForTargetProfit: { unit: break-even, section: break-even }
  marginOfSafetyFromProfit: { unit: break-even, section: margin-of-safety }
  materialCostVariance: { unit: material-variances, section: material-cost }
  actualPriceFromVariance: { unit: material-variances, section: material-cost }
  idleTimeVariance: { unit: labour-variances, section: idle-gang }
  hoursFromEfficiencyVariance: { unit: labour-variances, section: labour-cost }
  unitsToProduce: { unit: budgets, section: functional }
  unitCostAtNewLevel: { unit: flexible, section: fixed-flexible }
borrowed:
  marginal-costing/breakEvenUnits: { unit: break-even, section: break-even }
  marginal-costing/breakEvenFromTwoYears: { unit: contribution, section: pv-ratio }
  marginal-costing/profitFromMarginOfSafety: { unit: break-even, section: margin-of-safety }
  standard-costing/materialPriceVariance: { unit: material-variances, section: material-cost }
  standard-costing/materialUsageVariance: { unit: material-variances, section: material-cost }
  standard-costing/labourEfficiencyVariance: { unit: labour-variances, section: labour-cost }
  budgetary-control/purchasesBudget: { unit: budgets, section: functional }
  budgetary-control/flexibleBudget: { unit: flexible, section: fixed-flexible }
