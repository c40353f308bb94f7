title: Partnership accounting
level: intermediate
aliases:
  - Partnership Accounts
units:
  basics: Profit sharing and goodwill
  admission: Admission of a partner
  retirement: Retirement of a partner
  death: Death and joint life policy
  dissolution: Dissolution of a firm
  insolvency: Insolvency and piecemeal distribution
  amalgamation: Amalgamation and conversion
  llp: Accounts of an LLP
families:
  superProfitGoodwill: { unit: basics, section: goodwill-value }
  hiddenGoodwill: { unit: admission, section: admission-goodwill }
  proportionateCapital: { unit: admission, section: admission-goodwill }
  goodwillBorneOnRetirement: { unit: retirement, section: retirement }
  profitToDateOfDeath: { unit: death, section: death }
  realisationLoss: { unit: dissolution, section: realisation }
  deficiencyShare: { unit: insolvency, section: garner, basis: Garner v. Murray }
  sharesForBusiness: { unit: amalgamation, section: conversion }
