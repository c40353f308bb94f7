title: Cost of capital
level: intermediate
aliases:
  - Sources of Finance and Cost of Capital
  - WACC
units:
  general: General
families:
  costOfRedeemableDebt: {unit: general, section: general}
  costOfPreferenceShares: {unit: general, section: general}
  costOfNewEquity: {unit: general, section: general}
  costOfEquityByCapm: {unit: general, section: general}
  weightedAverageCost: {unit: general, section: general}
