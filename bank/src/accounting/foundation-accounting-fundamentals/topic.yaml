title: Accounting fundamentals
level: foundation
aliases:
  - Fundamentals of Accounting
  - Accounting Basics
  - Basics of Accounting
units:
  general: General
families:
  correctedProfit: {unit: general, section: general}
  doubtfulDebtsCharge: {unit: general, section: general}
  profitFromCapital: {unit: general, section: general}
  reconciledBalance: {unit: general, section: general}
borrowed:
  depreciation/spreads-cost-over-useful: {unit: general, section: general}
  depreciation/freehold-land: {unit: general, section: general}
  depreciation/falls-each-year-next: {unit: general, section: general}
  depreciation/provision-depreciation-account: {unit: general, section: general}
  depreciation/depletion: {unit: general, section: general}
  depreciation/obsolescence: {unit: general, section: general}
  depreciation/profit-assets-both-overstated: {unit: general, section: general}
  depreciation/book-value-start-year: {unit: general, section: general}
  depreciation/straightLineCharge: {unit: general, section: general}
  depreciation/writtenDownValue: {unit: general, section: general}
  depreciation/resultOfSale: {unit: general, section: general}
