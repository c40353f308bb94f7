title: Limited Liability Partnership Act
level: intermediate
aliases:
  - Limited Liability Partnership Act, 2008
  - LLP Act
  - LLP
statute: true
units:
  formation: Concept and formation
  partners: Partners and their liability
  functioning: Accounts and returns
  dissolution: Conversion and dissolution
