title: Correlation and regression
level: foundation
aliases:
  - Correlation and Regression Analysis
mostlyCalculations: true
units:
  scatter: Correlation and scatter diagrams
  pearson: Karl Pearson's coefficient
  ranks: Ranks and concurrent deviations
  regression: Regression analysis
families:
  correlationFromCovariance: { unit: pearson, section: pearson }
  correlationFromDeviations: { unit: pearson, section: pearson }
  deviationFromCorrelation: { unit: pearson, section: pearson }
  probableError: { unit: pearson, section: judging-r }
  rankCorrelation: { unit: ranks, section: ranks }
  concurrentDeviations: { unit: ranks, section: concurrent }
  slopeFromCorrelation: { unit: regression, section: coefficients }
  slopeFromEquation: { unit: regression, section: coefficients }
  regressionSlopeFromPairs: { unit: regression, section: coefficients }
  correlationFromSlopes: { unit: regression, section: coefficient-properties }
  meanFromRegressionLines: { unit: regression, section: two-lines }
  regressionEstimate: { unit: regression, section: regression }
