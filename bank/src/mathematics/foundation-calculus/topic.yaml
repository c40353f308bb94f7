title: Calculus in business
level: foundation
aliases:
  - Calculus - Application in Business
  - Calculus
  - Differential Calculus
mostlyCalculations: true
units:
  general: General
families:
  greatestProfit: {unit: general, section: general}
  leastAverageCost: {unit: general, section: general}
  marginalCostAtOutput: {unit: general, section: general}
  marginalRevenueFromDemand: {unit: general, section: general}
