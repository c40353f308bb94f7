title: Special Economic Zones
level: final
aliases:
  - Special Economic Zone Scheme (with Amended SEZ Rules)
  - SEZ
statute: true
units:
  setting-up: Setting up a zone
  units: Units and their obligations
  tax: Duties and taxes
families:
  netForeignExchange: { unit: units, section: nfe, basis: 'SEZ Rules, 2006, rule 53' }
