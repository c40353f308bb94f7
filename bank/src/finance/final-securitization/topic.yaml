title: Securitisation
level: final
aliases:
  - Securitization
units:
  concept: Concept and benefits
  participants: Participants in securitisation
  mechanism: Mechanism and problems
  instruments: Securitisation instruments
