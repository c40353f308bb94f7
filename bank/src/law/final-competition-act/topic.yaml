title: Competition Act
level: final
aliases:
  - Competition Act, 2002
  - Competition Law
statute: true
units:
  conduct: Scope, agreements and dominance
  commission: The Commission and combinations
