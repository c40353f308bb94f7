title: Calculus in business
level: foundation
aliases:
  - Calculus - Application in Business
  - Calculus
  - Differential Calculus
mostlyCalculations: true
units:
  derivatives: Limits and derivatives
  functions: Revenue and cost functions
  optimisation: Maxima and minima
families:
  derivativeAtPoint: { unit: derivatives, section: derivatives }
  marginalCostAtOutput: { unit: functions, section: cost }
  marginalRevenueFromDemand: { unit: functions, section: revenue }
  turningPointOfCubic: { unit: optimisation, section: turning-points }
  outputForGreatestProfit: { unit: optimisation, section: best-output }
  greatestProfit: { unit: optimisation, section: best-output }
  leastAverageCost: { unit: optimisation, section: best-output }
