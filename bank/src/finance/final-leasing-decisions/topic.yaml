title: Leasing decisions
level: final
aliases:
  - Leasing
  - Lease Financing
  - Lease or Buy
units:
  lease-or-buy: Lease or buy
  rentals: Rentals and implicit rate
  forms: Special forms of lease
families:
  gainFromLeasing: { unit: lease-or-buy, section: lease-or-buy }
  lessorsLowestRental: { unit: rentals, section: break-even-rental }
