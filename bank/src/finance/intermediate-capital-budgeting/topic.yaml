title: Capital budgeting
level: intermediate
aliases:
  - Investment Appraisal
  - Investment Decisions
units:
  general: General
families:
  netPresentValue: {unit: general, section: general}
  paybackPeriod: {unit: general, section: general}
  accountingRateOfReturn: {unit: general, section: general}
  internalRateOfReturn: {unit: general, section: general}
  profitabilityIndex: {unit: general, section: general}
