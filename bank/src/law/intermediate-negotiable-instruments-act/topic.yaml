title: Negotiable Instruments Act
level: intermediate
aliases:
  - Negotiable Instruments Act, 1881
  - Negotiable Instruments
  - NI Act
statute: true
units:
  features: Definitions and features
  crossing: Crossing, endorsement and alteration
  negotiation: Acceptance and negotiation
  parties: Rights and liabilities
  dishonour: Dishonour and section 138
