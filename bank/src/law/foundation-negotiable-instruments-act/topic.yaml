title: Negotiable Instruments Act
level: foundation
aliases:
  - Negotiable Instruments Act, 1881
  - Negotiable Instruments
  - Negotiable Instrument Act
  - NI Act
units:
  general: General
