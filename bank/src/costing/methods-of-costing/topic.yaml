title: Methods of costing
level: intermediate
aliases:
  - Costing methods
units:
  general: General
families:
  batchPrice: {unit: general, section: general}
  contractProfit: {unit: general, section: general}
  costPerPassengerKm: {unit: general, section: general}
  abnormalLossOrGain: {unit: general, section: general}
  equivalentUnits: {unit: general, section: general}
  jointCostShare: {unit: general, section: general}
