title: Time of supply (advanced)
level: final
aliases:
  - Time of supply under GST
statute: true
units:
  forward: Forward charge
  reverse: Reverse charge and imports
  change: Rate changes, residual cases
families:
  taxForTheMonth: { unit: forward, section: services, basis: 'CGST Act, 2017, sections 12 and 13, with Notification 66/2017-Central Tax' }
  taxAcrossRateChange: { unit: change, section: rate-change, source: cgst 14 }
