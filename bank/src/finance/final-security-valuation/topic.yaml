title: Equity and bond valuation
level: final
aliases:
  - Equity and Bond Valuation and Evaluation of Performance
  - Security Valuation
  - Valuation of Securities
units:
  general: General
families:
  twoStageShareValue: {unit: general, section: general}
  shareValueFromFreeCashFlow: {unit: general, section: general}
  valueOfGrowthOpportunities: {unit: general, section: general}
  halfYearlyBondValue: {unit: general, section: general}
  macaulayDuration: {unit: general, section: general}
  bondPriceChange: {unit: general, section: general}
