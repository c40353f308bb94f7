title: Budgets and budgetary control
level: intermediate
aliases:
  - Forecasting, Budgeting and Budgetary Control
  - Budgets
  - Budgeting
  - Budgetary control
  - Budget and budgetary control
units:
  general: General
families:
  budgetControlRatio: {unit: general, section: general}
  cashCollections: {unit: general, section: general}
  flexibleBudget: {unit: general, section: general}
  productionBudget: {unit: general, section: general}
  purchasesBudget: {unit: general, section: general}
