title: Index numbers and time series
level: foundation
aliases:
  - Time Series and Index Numbers
mostlyCalculations: true
units:
  construction: Constructing index numbers
  uses: Using index numbers
  time-series: Time series and trend
families:
  simpleAggregativeIndex: { unit: construction, section: simple-indices }
  weightedPriceIndex: { unit: construction, section: weighted-indices }
  paascheFromFisher: { unit: construction, section: weighted-indices }
  costOfLivingIndex: { unit: uses, section: cost-of-living }
  realWage: { unit: uses, section: real-wages }
  wageToKeepPace: { unit: uses, section: real-wages }
  shiftedBase: { unit: uses, section: changing-base }
  threeYearMovingAverage: { unit: time-series, section: moving-averages }
  leastSquaresTrend: { unit: time-series, section: trend-line }
