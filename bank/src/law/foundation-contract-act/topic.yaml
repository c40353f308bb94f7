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
statute: true
units:
  formation: Essentials, offer and acceptance
  consideration: Consideration and privity
  void: Void and unlawful agreements
  capacity: Capacity of parties
  consent: Free consent
  contingent: Contingent and quasi-contracts
  performance: Performance of contracts
  discharge: Discharge, breach and remedies
  special: Indemnity, guarantee, pledge, agency
  electronic: E-contracts and e-signatures
