title: Sale of Goods Act
level: intermediate
aliases:
  - Sale of Goods Act, 1930
  - Sale of Goods
statute: true
units:
  essentials: Essentials of a sale
  ownership: Transfer of ownership
  conditions: Conditions and warranties
  performance: Performance of the contract
  unpaid-seller: Rights of unpaid seller
  auction: Auction sales
