title: Digital finance
level: final
aliases:
  - Fintech
units:
  meaning: Digital and traditional finance
  ecosystem: The digital finance ecosystem
  regulation: Regulation and governance
