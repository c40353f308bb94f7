title: Budgets and budgetary control
level: intermediate
aliases:
  - Forecasting, Budgeting and Budgetary Control
  - Budgets
  - Budgeting
  - Budgetary control
  - Budget and budgetary control
units:
  forecasting: Forecasting
  process: Purpose and process
  approaches: Approaches to budgeting
  budgets: Operating and cash budgets
  control: Flexed budgets and standards
  ratios: Control ratios
families:
  budgetControlRatio: { unit: ratios, section: ratios }
  cashCollections: { unit: budgets, section: cash }
  paymentsToSuppliers: { unit: budgets, section: payments }
  flexibleBudget: { unit: control, section: flexing }
  allowanceFromTwoLevels: { unit: control, section: flexing }
  productionBudget: { unit: budgets, section: operating-budgets }
  purchasesBudget: { unit: budgets, section: operating-budgets }
  labourCostBudget: { unit: budgets, section: operating-budgets }
