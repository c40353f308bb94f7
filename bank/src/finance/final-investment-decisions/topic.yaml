title: Investment decisions
level: final
aliases:
  - Investment Decisions, Project Planning and Control
  - Capital Budgeting
  - Advanced Capital Budgeting
  - Project Appraisal
units:
  general: General
families:
  projectValueAfterTax: {unit: general, section: general}
  equivalentAnnualCost: {unit: general, section: general}
  modifiedInternalRate: {unit: general, section: general}
  adjustedPresentValue: {unit: general, section: general}
  projectValueWithInflation: {unit: general, section: general}
  capitalRationing: {unit: general, section: general}
