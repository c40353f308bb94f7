title: Operational risk and off-balance sheet risk
level: final
aliases:
  - Operational Risk
units:
  identifying: Operational risk and Basel
  mitigating: Monitoring and mitigation
  commitments: Commitments and exposures
  guarantees: Credits and guarantees
  derivatives: Derivatives and deposit insurance
families:
  basicIndicatorCharge: { unit: identifying, section: capital, basis: Basel II framework }
  capitalForGuarantees: { unit: commitments, section: exposures, basis: Basel credit conversion factors }
  returnOnCommitment: { unit: commitments, section: loan-commitments }
