title: Foreign Exchange Management Act
level: final
aliases:
  - Foreign Exchange Management Act, 1999
  - FEMA
statute: true
units:
  act: Features of the Act
  investment: Foreign direct investment
  borrowing: Foreign borrowings and remittances
