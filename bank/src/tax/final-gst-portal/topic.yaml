title: The GST portal
level: final
aliases:
  - Walkthrough of GSTN Portal
  - GSTN
statute: true
units:
  registration: Registering on the portal
  payment: Ledgers and payments
  filing: Filing and other services
