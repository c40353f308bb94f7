title: Forms of market
level: foundation
aliases:
  - Forms of Markets
  - Market Forms
  - Market Structure
  - Market Structures
units:
  general: General
families:
  marginalRevenue: {unit: general, section: general}
