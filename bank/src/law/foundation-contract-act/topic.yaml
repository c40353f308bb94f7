title: Contract Act
level: foundation
aliases:
  - Indian Contracts Act, 1872
  - Indian Contract Act, 1872
  - Indian Contract Act
  - Indian Contracts Act
  - Contract Law
  - Law of Contract
  - Contracts
units:
  general: General
