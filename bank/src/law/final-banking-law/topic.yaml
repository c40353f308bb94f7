title: Banking Laws
level: final
aliases:
  - Banking Regulation Act, 1949
  - SARFAESI Act, 2002
statute: true
units:
  regulation: Banking Regulation Act
  reserve-bank: Role of the Reserve Bank
  enforcement: SARFAESI Act
