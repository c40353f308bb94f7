title: Portfolio theory
level: final
aliases:
  - Portfolio Theory and Practice
  - Portfolio Management
units:
  general: General
families:
  twoShareRisk: {unit: general, section: general}
  minimumVarianceWeight: {unit: general, section: general}
  betaFromScenarios: {unit: general, section: general}
  singleIndexRisk: {unit: general, section: general}
  requiredPortfolioReturn: {unit: general, section: general}
  returnWithBorrowing: {unit: general, section: general}
