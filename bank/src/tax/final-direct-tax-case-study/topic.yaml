title: Direct tax case studies
level: final
aliases:
  - Direct Tax Case Study
statute: true
units:
  business: Business income cases
  company: Company and shareholder cases
  cross-border: Cross-border cases
families:
  adjustedBusinessIncome: { unit: business, section: add-backs, source: 'income-tax 34(2), 35(b) and 37' }
  llpMinimumTax: { unit: business, section: amt, source: income-tax 206(2) }
  loanDeemedDividend: { unit: company, section: deemed-dividend, source: income-tax 2(40)(e) }
