title: Cost Accounting Standards and GACAP
level: final
aliases:
  - Generally Accepted Cost Accounting Principles
units:
  inputs: Materials, employees and utilities
  other-costs: Other costs and credits
  principles: GACAP and guidance notes
families:
  auditedMaterialCost: { unit: inputs, section: materials, basis: CAS 6 }
  auditedEmployeeCost: { unit: inputs, section: employees, basis: CAS 7 }
