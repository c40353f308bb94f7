title: Decision theory
level: intermediate
aliases:
  - Decisions under risk and uncertainty
  - Decision trees
units:
  framework: Payoffs and certainty
  risk: Decisions under risk
  uncertainty: Decisions under uncertainty
  trees: Decision trees
families:
  expectedMonetaryValue: { unit: risk, section: expected-value }
  valueOfPerfectInformation: { unit: risk, section: information }
  hurwiczValue: { unit: uncertainty, section: hurwicz-laplace }
  leastMaximumRegret: { unit: uncertainty, section: regret }
  valueOfTwoStageVenture: { unit: trees, section: trees }
