title: NBFC Provisioning, Accounting and Reporting
level: final
aliases:
  - NBFCs
  - Non-Banking Financial Companies
units:
  nature: Nature and regulation
  provisioning: Classification and provisioning
  reporting: Capital and reporting
families:
  loanBookProvision: { unit: provisioning, section: provisions, basis: RBI prudential norms for NBFCs }
