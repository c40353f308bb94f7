title: General Anti-Avoidance Rule
level: final
aliases:
  - GAAR
  - General Anti-Avoidance Rules
statute: true
units:
  scope: When GAAR applies
  arrangement: Impermissible avoidance arrangements
  substance: Lack of commercial substance
  procedure: Consequences and procedure
