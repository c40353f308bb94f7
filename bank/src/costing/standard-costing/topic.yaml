title: Standard costing
level: intermediate
aliases:
  - Standard Costing and Variance Analysis
  - Variances
  - Variance analysis
  - Material and labour variances
units:
  material: Material variances
  labour: Labour variances
  variable-overhead: Variable overhead variances
  fixed-overhead: Fixed overhead variances
  sales: Sales variances
  interpretation: Interpreting variances
families:
  materialMixVariance: { unit: material, section: mix-yield }
  materialPriceVariance: { unit: material, section: price-usage }
  materialUsageVariance: { unit: material, section: price-usage }
  materialYieldVariance: { unit: material, section: mix-yield }
  labourEfficiencyVariance: { unit: labour, section: labour }
  labourRateVariance: { unit: labour, section: labour }
  variableOverheadExpenditureVariance: { unit: variable-overhead, section: variable-overhead }
  variableOverheadEfficiencyVariance: { unit: variable-overhead, section: variable-overhead }
  fixedOverheadVolumeVariance: { unit: fixed-overhead, section: fixed-overhead }
  fixedOverheadCapacityVariance: { unit: fixed-overhead, section: volume-parts }
  salesPriceVariance: { unit: sales, section: sales-value }
  salesMarginVolumeVariance: { unit: sales, section: sales-margin }
