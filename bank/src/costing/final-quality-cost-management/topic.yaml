title: Quality cost management
level: final
aliases:
  - Cost of Quality
units:
  costs: Cost of quality
  tqm: Managing quality and TQM
  lean: Lean accounting
  six-sigma: Six Sigma
families:
  costOfPoorQuality: { unit: costs, section: categories }
