title: Heads of income
level: intermediate
aliases:
  - Income from salary
  - Income from house property
  - Profits and gains of business or profession
  - Capital gains
  - Income from other sources
statute: true
units:
  salaries: Salaries
  property: House property
  business: Business or profession
  gains: Capital gains
  other: Other sources
families:
  taxableRentAllowance: { unit: salaries, section: house-rent, basis: Income-tax Rules }
  taxFreeGratuity: { unit: salaries, section: gratuity, source: income-tax 19(1) }
  taxableCommutedPension: { unit: salaries, section: pension, source: income-tax 19(1) }
  netAnnualValue: { unit: property, section: annual-value, basis: Settled case law on expected rent }
  letHouseIncome: { unit: property, section: property-deductions, source: income-tax 21 and 22 }
  blockDepreciation: { unit: business, section: depreciation, source: income-tax 33 and 41 }
  partnersPayCeiling: { unit: business, section: partners, source: income-tax 35(e) }
  presumedBusinessProfit: { unit: business, section: presumptive, source: income-tax 58(2) }
  presumedLorryProfit: { unit: business, section: presumptive, source: income-tax 58(2) }
  gainOnStampValue: { unit: gains, section: special-gains, source: income-tax 72 and 78 }
  listedShareTax: { unit: gains, section: gains-rates, source: income-tax 198 }
  gainReinvestedInHouse: { unit: gains, section: reinvestment, source: income-tax 86 }
  taxableFamilyPension: { unit: other, section: family-pension, source: income-tax 93(1)(d) }
