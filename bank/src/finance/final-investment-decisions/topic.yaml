title: Investment decisions
level: final
aliases:
  - Investment Decisions, Project Planning and Control
  - Capital Budgeting
  - Advanced Capital Budgeting
  - Project Appraisal
units:
  cash-flows: Measuring cash flows
  ranking: NPV, IRR and MIRR
  lives: Unequal lives and abandonment
  constraints: Inflation and capital rationing
  social: Social cost benefit analysis
families:
  projectValueAfterTax: { unit: cash-flows, section: incremental-flows }
  adjustedPresentValue: { unit: cash-flows, section: apv }
  valueFromInternalRate: { unit: ranking, section: npv-and-irr }
  modifiedInternalRate: { unit: ranking, section: mirr }
  equivalentAnnualCost: { unit: lives, section: unequal-lives }
  projectValueWithInflation: { unit: constraints, section: inflation }
  matchingDiscountRate: { unit: constraints, section: inflation }
  capitalRationing: { unit: constraints, section: rationing }
