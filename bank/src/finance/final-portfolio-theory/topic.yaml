title: Portfolio theory
level: final
aliases:
  - Portfolio Theory and Practice
  - Portfolio Management
units:
  risk: Return, risk and diversification
  frontier: Efficient and optimal portfolios
  allocation: Asset allocation
families:
  twoShareRisk: { unit: risk, section: two-shares }
  minimumVarianceWeight: { unit: frontier, section: minimum-variance }
  betaFromScenarios: { unit: risk, section: beta }
  singleIndexRisk: { unit: risk, section: single-index }
  requiredPortfolioReturn: { unit: risk, section: beta }
  returnWithBorrowing: { unit: frontier, section: cml }
