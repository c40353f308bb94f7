title: Responsibility accounting
level: intermediate
aliases:
  - Responsibility centres
units:
  principles: Principles of responsibility
  centres: Responsibility centres
  reports: Responsibility reports
families:
  controllableProfit: { unit: reports, section: segment-profit }
