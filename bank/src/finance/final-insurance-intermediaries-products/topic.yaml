title: Insurance intermediaries and products
level: final
aliases:
  - Insurance Intermediaries, General Insurance, Health Insurance and Life Insurance
units:
  intermediaries: Insurance intermediaries
  general-insurance: General insurance
  health: Health insurance
  reinsurance: Reinsurance
  life: Life insurance
families:
  healthClaimPaid: { unit: health, section: health-terms }
  surplusTreatyRecovery: { unit: reinsurance, section: treaties }
  excessOfLossRecovery: { unit: reinsurance, section: treaties }
  extraLifeCover: { unit: life, section: life-products }
