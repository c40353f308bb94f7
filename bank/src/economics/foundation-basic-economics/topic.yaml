title: Basic concepts of economics
level: foundation
aliases:
  - Fundamentals of Economics
  - Basics of Economics
  - Basic Economics
units:
  general: General
families:
  priceElasticity: {unit: general, section: general}
  marginalCost: {unit: general, section: general}
