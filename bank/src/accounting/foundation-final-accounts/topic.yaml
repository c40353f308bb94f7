title: Final accounts
level: foundation
aliases:
  - Preparation of Final Accounts
  - Financial Statements
  - Preparation of Financial Statements
units:
  general: General
families:
  adjustedNetProfit: {unit: general, section: general}
  managerCommission: {unit: general, section: general}
  stockFromMarkUp: {unit: general, section: general}
  tradingProfit: {unit: general, section: general}
  openingCapitalFund: {unit: general, section: general}
  subscriptionIncome: {unit: general, section: general}
  suppliesConsumed: {unit: general, section: general}
