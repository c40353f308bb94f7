title: Anti-profiteering
level: final
aliases:
  - Anti-profiteering under GST
statute: true
units:
  duty: Passing on the benefit
  machinery: Authorities and procedure
  orders: Orders and key rulings
families:
  amountProfiteered: { unit: duty, section: measure, source: cgst 171(1) }
