title: Algebra
level: foundation
aliases:
  - Basic Algebra
mostlyCalculations: true
units:
  general: General
families:
  lawsOfIndices: {unit: general, section: general}
  logarithmFromFactors: {unit: general, section: general}
  squaresOfRoots: {unit: general, section: general}
  twoSetSurvey: {unit: general, section: general}
  arrangementsKeptTogether: {unit: general, section: general}
  committeeSelections: {unit: general, section: general}
