title: Central tendency and dispersion
level: foundation
aliases:
  - Measures of Central Tendency and Dispersion
  - Averages and Dispersion
mostlyCalculations: true
units:
  general: General
families:
  combinedMean: {unit: general, section: general}
  groupedMedian: {unit: general, section: general}
  groupedMode: {unit: general, section: general}
  coefficientOfVariation: {unit: general, section: general}
  pearsonSkewness: {unit: general, section: general}
  quartileDeviation: {unit: general, section: general}
  standardDeviationOfList: {unit: general, section: general}
