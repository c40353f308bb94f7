title: Code on Wages
level: intermediate
aliases:
  - The Code on Wages, 2019
  - Wage Code
statute: true
units:
  definitions: Scope and definitions
  minimum-wages: Minimum wages
  payment: Payment and deductions
  bonus: Payment of bonus
  enforcement: Boards, claims and penalties
families:
  wagesAfterAddBack: { unit: definitions, section: wages, source: wages 2(y) }
  minimumBonus: { unit: bonus, section: bonus-rates, source: wages 26(1) and 26(2) }
