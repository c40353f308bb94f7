title: Remission of customs duties
level: final
aliases:
  - Remission of Duties
  - Pilferage, damage and loss of imports
statute: true
units:
  pilferage: Pilfered goods
  damage: Damage and denaturing
  loss: Loss and abandonment
families:
  dutyAfterMishaps: { unit: damage, section: abatement, source: 'customs 13, 22 and 23(1)' }
