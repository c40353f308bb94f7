title: Index numbers and time series
level: foundation
aliases:
  - Time Series and Index Numbers
mostlyCalculations: true
units:
  general: General
families:
  realWage: {unit: general, section: general}
  shiftedBase: {unit: general, section: general}
  weightedPriceIndex: {unit: general, section: general}
  leastSquaresTrend: {unit: general, section: general}
  threeYearMovingAverage: {unit: general, section: general}
