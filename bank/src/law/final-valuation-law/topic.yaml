title: Laws and compliance in business valuation
level: final
aliases:
  - Registered Valuers
statute: true
units:
  companies: Companies Act valuations
  valuers: Valuers and standards
  insolvency: Insolvency and SARFAESI
