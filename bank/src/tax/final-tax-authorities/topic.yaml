title: CBDT and other authorities
level: final
aliases:
  - Income tax authorities
  - Central Board of Direct Taxes
statute: true
units:
  authorities: Authorities and their powers
  board: Powers of the Board
  jurisdiction: Jurisdiction and transfer
