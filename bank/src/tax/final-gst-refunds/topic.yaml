title: GST refunds
level: final
aliases:
  - GST Refunds - Inverted Duty Structure and Zero Rated Supplies
  - Inverted duty structure
statute: true
units:
  zero-rated: Refunds on exports
  inverted: Inverted duty structure
  procedure: Procedure and interest
families:
  zeroRatedRefund: { unit: zero-rated, section: export-formula, basis: 'CGST Rules, 2017, rule 89(4)' }
  invertedDutyRefund: { unit: inverted, section: inverted, basis: 'CGST Rules, 2017, rule 89(5)' }
  interestOnLateRefund: { unit: procedure, section: interest, source: cgst 56 }
