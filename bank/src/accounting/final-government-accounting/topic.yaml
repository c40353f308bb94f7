title: Government Accounting in India
level: final
aliases:
  - Government Accounting
units:
  principles: Principles and reporting
  funds: Funds and grants
  oversight: CAG and Public Accounts Committee
  standards: GASAB standards
