title: Companies Act
level: intermediate
aliases:
  - Companies Act, 2013
  - Company Law
statute: true
units:
  types: Nature and types
  formation: Formation, memorandum and articles
  prospectus: Prospectus and allotment
  capital: Shares, borrowings and charges
  meetings: General meetings and returns
  directors: Appointing and removing directors
  board: Board's powers and pay
  control: Operational and financial control
  shareholders: Rights of shareholders
  kmp: Key managerial personnel
families:
  borrowingHeadroom: { unit: board, section: board-powers, source: companies 180(1)(c) }
  leastCsrSpending: { unit: control, section: csr, source: companies 135(5) }
