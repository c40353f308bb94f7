title: GST returns
level: final
aliases:
  - Returns under GST
statute: true
units:
  periodic: Monthly and quarterly returns
  matching: Matching and reversal
  default: Final return and defaults
families:
  interestOnWrongCredit: { unit: matching, section: matching, basis: 'CGST Rules, 2017, rule 88B' }
