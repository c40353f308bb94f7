title: Sovereign risk and insolvency risk
level: final
units:
  events: Sovereign risk events
  evaluation: Evaluating sovereign risk
  mechanisms: Handling sovereign exposures
  capital: Insolvency and capital adequacy
families:
  countryDebtService: { unit: evaluation, section: ratios }
  capitalAdequacy: { unit: capital, section: capital }
