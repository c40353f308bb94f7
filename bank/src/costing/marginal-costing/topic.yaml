title: Marginal costing
level: intermediate
aliases:
  - Break-even analysis
  - Cost-volume-profit analysis
  - CVP analysis
units:
  concept: Cost-volume-profit analysis
  charts: Break-even and profit charts
  mix: Multi-product break-even
  differential: Differential cost analysis
  absorption: Marginal versus absorption costing
families:
  breakEvenFromTwoYears: { unit: concept, section: cvp }
  breakEvenUnits: { unit: concept, section: break-even }
  cashBreakEven: { unit: concept, section: break-even }
  profitFromMarginOfSafety: { unit: concept, section: cvp }
  salesForTargetProfit: { unit: concept, section: break-even }
  compositeBreakEven: { unit: mix, section: sales-mix }
  costIndifferencePoint: { unit: differential, section: differential }
  absorptionProfit: { unit: absorption, section: absorption }
