title: Payment of Gratuity Act
level: intermediate
aliases:
  - Payment of Gratuity Act, 1972
  - Gratuity Act
  - Gratuity
statute: true
units:
  coverage: Coverage and eligibility
  amount: Amount and forfeiture
  payment: Nomination, payment and recovery
families:
  monthlyRatedGratuity: { unit: amount, section: formula, source: gratuity 2(s) and 4(2) }
