title: Introduction to cost accounting
level: intermediate
aliases:
  - Cost concepts and classification
  - Cost sheet
units:
  introduction: Scope and methods
  terms: Cost accounting terms
  elements: Elements of cost
  classification: Classification of cost
  cost-sheet: Cost sheet and profit
families:
  fixedPartOfMixedCost: { unit: classification, section: behaviour }
  costOfSalesFromProduction: { unit: cost-sheet, section: cost-sheet }
  profitWithinSales: { unit: cost-sheet, section: profit }
