title: Standard costing
level: intermediate
aliases:
  - Standard Costing and Variance Analysis
  - Variances
  - Variance analysis
  - Material and labour variances
units:
  general: General
families:
  materialMixVariance: {unit: general, section: general}
  materialPriceVariance: {unit: general, section: general}
  materialUsageVariance: {unit: general, section: general}
  materialYieldVariance: {unit: general, section: general}
  labourEfficiencyVariance: {unit: general, section: general}
  labourRateVariance: {unit: general, section: general}
  fixedOverheadVolumeVariance: {unit: general, section: general}
  salesMarginVolumeVariance: {unit: general, section: general}
