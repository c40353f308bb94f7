title: Correlation and regression
level: foundation
aliases:
  - Correlation and Regression Analysis
mostlyCalculations: true
units:
  general: General
families:
  correlationFromDeviations: {unit: general, section: general}
  correlationFromSlopes: {unit: general, section: general}
  rankCorrelation: {unit: general, section: general}
  regressionEstimate: {unit: general, section: general}
  regressionSlopeFromPairs: {unit: general, section: general}
