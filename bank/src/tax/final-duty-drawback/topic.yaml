title: Duty drawback
level: final
aliases:
  - Customs drawback
statute: true
units:
  re-export: Drawback on re-export
  manufacture: Drawback on manufactured goods
  limits: Limits, interest and recovery
families:
  drawbackOnReExport: { unit: re-export, section: used, basis: 'Customs Act, 1962, section 74, with Notification 19/65-Customs' }
  drawbackWithinCaps: { unit: limits, section: limits, basis: 'Customs and Central Excise Duties Drawback Rules, 2017' }
