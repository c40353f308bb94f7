title: Decision making techniques
level: final
aliases:
  - Decision making
units:
  general: General
families:
  bestProductMix: {unit: general, section: general}
  makeOrBuyPrice: {unit: general, section: general}
  shutDownPoint: {unit: general, section: general}
  lifeCycleCostGap: {unit: general, section: general}
  minimumTransferPrice: {unit: general, section: general}
  specialOrderPrice: {unit: general, section: general}
