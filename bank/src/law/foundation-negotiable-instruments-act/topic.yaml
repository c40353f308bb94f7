title: Negotiable Instruments Act
level: foundation
aliases:
  - Negotiable Instruments Act, 1881
  - Negotiable Instruments
  - Negotiable Instrument Act
  - NI Act
statute: true
units:
  nature: Characteristics and kinds
  instruments: Notes, bills and cheques
  differences: Differences and maturity
  negotiation: Negotiation and endorsement
  crossing: Crossing of cheques
  dishonour: Dishonour and Section 138
