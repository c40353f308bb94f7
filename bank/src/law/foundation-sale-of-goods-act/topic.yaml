title: Sale of Goods Act
level: foundation
aliases:
  - Sale of Goods Act, 1930
  - Sale of Goods
  - Sales of Goods Act
  - SOGA
statute: true
units:
  definitions: Definitions
  contract: The contract of sale
  terms: Conditions and warranties
  ownership: Transfer of ownership
  performance: Delivery and acceptance
  unpaid-seller: Rights of an unpaid seller
  remedies: Suits and auctions
