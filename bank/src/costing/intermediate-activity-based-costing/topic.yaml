title: Activity-based costing
level: intermediate
aliases:
  - Activity Based Costing
  - ABC
units:
  traditional: Traditional costing
  meaning: Meaning and steps
  drivers: Cost pools and drivers
  hierarchy: Levels of activity
  decisions: Merits, limits and decisions
families:
  activityCostPerUnit: { unit: meaning, section: steps }
  overheadOfOrder: { unit: meaning, section: steps }
  costingDistortion: { unit: traditional, section: traditional }
