title: Enterprise risk management
level: final
aliases:
  - ERM
  - Corporate Failure
units:
  frameworks: Risk management frameworks
  pooling: Pooling and ruin
  corporate: Corporate risk management
  failure: Corporate failure
families:
  pooledRisk: { unit: pooling, section: pooling }
  netBenefitOfControl: { unit: corporate, section: responses }
  earningsForSafeScore: { unit: failure, section: prediction }
