title: Evaluating performance
level: final
aliases:
  - Variance Analyses
  - Uniform Costing and Inter-firm Comparison
units:
  costs: Advanced cost variances
  planning: Planning and operational variances
  sales: Sales variances and reconciliation
  interpreting: Interpreting variances
  uniform: Uniform costing and comparison
families:
  outputFromUsageVariance: { unit: costs, section: working-back }
  spendingFromOverheadVariances: { unit: costs, section: overheads }
  buyersShareOfVariance: { unit: planning, section: planning }
  gainFromMarketShare: { unit: sales, section: market }
  marginFromSalesMix: { unit: sales, section: sales-mix }
