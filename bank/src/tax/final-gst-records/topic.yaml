title: Accounts and records under GST
level: final
aliases:
  - Accounts and Records
statute: true
units:
  accounts: Accounts to be kept
  persons: Records of particular businesses
  retention: Retention and default
