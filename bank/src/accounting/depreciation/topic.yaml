title: Depreciation
level: foundation
aliases:
  - Depreciation Accounting
  - Accounting for Depreciation
  - Methods of Depreciation
units:
  general: General
families:
  machineHourCharge: {unit: general, section: general}
  resultOfSale: {unit: general, section: general}
  revisedLifeCharge: {unit: general, section: general}
  secondYearCharge: {unit: general, section: general}
  straightLineCharge: {unit: general, section: general}
  writtenDownValue: {unit: general, section: general}
