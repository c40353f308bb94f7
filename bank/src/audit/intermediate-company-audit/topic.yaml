title: Company audit
level: intermediate
aliases:
  - Provisions Relating to Audit under Companies Act, 2013
  - Audit under the Companies Act
  - Audit of Companies
units:
  appointment: Appointment and rotation
  removal: Vacancy, removal and resignation
  eligibility: Eligibility and remuneration
  duties: Rights, duties and liabilities
  cost: Cost audit
  secretarial: Secretarial audit
  items: Audit of statement items
  report: Audit report and opinions
  caro: CARO and financial controls
  nfra: NFRA and its powers
