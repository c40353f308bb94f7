title: Representation of data
level: foundation
aliases:
  - Statistical Representation of Data
  - Statistical Description of Data
  - Presentation of Data
mostlyCalculations: true
units:
  data: Data and tables
  frequency: Frequency distributions
  graphs: Diagrams and graphs
families:
  cumulativePercentage: { unit: frequency, section: frequencies }
  frequencyDensity: { unit: frequency, section: frequencies }
  pieChartAngle: { unit: graphs, section: pie-chart }
  amountFromSector: { unit: graphs, section: pie-chart }
