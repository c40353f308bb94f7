title: Central tendency and dispersion
level: foundation
aliases:
  - Measures of Central Tendency and Dispersion
  - Averages and Dispersion
mostlyCalculations: true
units:
  averages: Mean, median and mode
  spread: Range, quartiles, mean deviation
  deviation: Standard deviation and variation
  skewness: Measures of skewness
families:
  meanWithFrequencies: { unit: averages, section: mean }
  correctedMean: { unit: averages, section: combined-mean }
  combinedMean: { unit: averages, section: combined-mean }
  medianOfList: { unit: averages, section: median }
  groupedMedian: { unit: averages, section: median }
  groupedMode: { unit: averages, section: mode }
  empiricalMode: { unit: averages, section: mode }
  geometricMeanOfThree: { unit: averages, section: other-means }
  harmonicMeanOfTwo: { unit: averages, section: other-means }
  coefficientOfRange: { unit: spread, section: range }
  quartileDeviation: { unit: spread, section: quartiles }
  meanDeviationOfList: { unit: spread, section: mean-deviation }
  standardDeviationOfList: { unit: deviation, section: standard-deviation }
  deviationAfterChange: { unit: deviation, section: origin-and-scale }
  coefficientOfVariation: { unit: deviation, section: variation }
  deviationFromVariation: { unit: deviation, section: variation }
  pearsonSkewness: { unit: skewness, section: skewness-coefficients }
  bowleySkewness: { unit: skewness, section: skewness-coefficients }
