title: Sale of Goods Act
level: foundation
aliases:
  - Sale of Goods Act, 1930
  - Sale of Goods
  - Sales of Goods Act
  - SOGA
units:
  general: General
