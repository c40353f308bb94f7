title: Contract Act
level: intermediate
aliases:
  - Indian Contracts Act, 1872
  - Indian Contract Act, 1872
  - Contract Law
statute: true
units:
  formation: Formation and e-contracts
  validity: Consideration, consent and legality
  discharge: Discharge, novation and impossibility
  enforcement: Enforcement and quasi-contracts
  commercial: Assignment, warranties and tenders
  guarantee: Indemnity and guarantee
  bailment: Bailment and pledge
  agency: Law of agency
families:
  coSuretyShare: { unit: guarantee, section: surety-rights, source: contract 147 }
