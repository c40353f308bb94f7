title: E-way bill
level: final
aliases:
  - Electronic way bill
statute: true
units:
  need: When it is needed
  generation: Generation and validity
  transit: Checks in transit
families:
  consignmentValue: { unit: need, section: need, basis: 'CGST Rules, 2017, rule 138' }
