title: Black Money Act
level: final
aliases:
  - Black Money Act, 2015
  - Undisclosed foreign income and assets
statute: true
units:
  scope: Scope of the Act
  tax: Tax and assessment
  sanctions: Penalties and prosecution
families:
  taxOnForeignHouse: { unit: tax, section: computation, source: black-money 3 and 5(2) }
  taxWithPenalty: { unit: sanctions, section: penalties, source: 'black-money 3, 5(1) and 41' }
