title: Representation of data
level: foundation
aliases:
  - Statistical Representation of Data
  - Statistical Description of Data
  - Presentation of Data
mostlyCalculations: true
units:
  general: General
families:
  cumulativePercentage: {unit: general, section: general}
  frequencyDensity: {unit: general, section: general}
  pieChartAngle: {unit: general, section: general}
