title: Anti-Money Laundering Laws
level: final
aliases:
  - Prevention of Money Laundering Act, 2002
  - PMLA
statute: true
units:
  act: Offence, attachment and appeals
  records: Records and reporting
