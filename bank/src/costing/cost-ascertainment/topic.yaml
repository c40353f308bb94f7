title: Materials, labour and overheads
level: intermediate
aliases:
  - Cost Ascertainment - Elements of Cost
  - Cost ascertainment
  - Elements of cost
units:
  general: General
families:
  economicOrderQuantity: {unit: general, section: general}
  machineHourRate: {unit: general, section: general}
  maximumStockLevel: {unit: general, section: general}
  overheadAbsorption: {unit: general, section: general}
  premiumBonusEarnings: {unit: general, section: general}
