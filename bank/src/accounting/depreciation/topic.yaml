title: Depreciation
level: foundation
aliases:
  - Depreciation Accounting
  - Accounting for Depreciation
  - Methods of Depreciation
units:
  meaning: Meaning and causes
  methods: Methods of depreciation
  recording: Entries, revisions and sales
families:
  straightLineCharge: { unit: methods, section: straight-line }
  writtenDownValue: { unit: methods, section: written-down-value }
  secondYearCharge: { unit: methods, section: written-down-value }
  machineHourCharge: { unit: methods, section: other-methods }
  revisedLifeCharge: { unit: recording, section: revised-life, basis: AS 10 }
  resultOfSale: { unit: recording, section: disposal }
