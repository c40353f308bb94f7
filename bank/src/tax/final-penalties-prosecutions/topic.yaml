title: Penalties and prosecutions
level: final
aliases:
  - Income tax penalties
  - Offences and prosecution under income tax
statute: true
units:
  reporting: Under-reporting and misreporting
  defaults: Other penalties
  prosecution: Prosecution
families:
  reportingPenalty: { unit: reporting, section: misreporting, source: income-tax 439(9) to (11) }
  cashReceiptPenalties: { unit: defaults, section: cash, source: 'income-tax 185, 186, 450 and 451' }
