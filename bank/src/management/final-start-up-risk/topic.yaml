title: Risk management for start-ups
level: final
aliases:
  - Start-up Risk
units:
  enterprise: Predicting and mitigating risks
  coso: COSO and risk-enabled firms
  financial: Financial and project risks
  controls: Internal checks and audit
  recovery: Coping and bouncing back
families:
  gainFromSafeguard: { unit: enterprise, section: expected-loss }
  fallBeforeCashBurn: { unit: financial, section: cash-break-even }
  costToFinishProject: { unit: financial, section: cost-to-finish }
