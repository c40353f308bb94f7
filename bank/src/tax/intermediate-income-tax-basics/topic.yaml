title: Basics of income tax
level: intermediate
aliases:
  - Basics of Income Tax Act
  - Residential status
  - Agricultural income
statute: true
units:
  concepts: Basic concepts and charge
  residence: Residence and scope
  agriculture: Agricultural income
  exempt: Exempt incomes
families:
  incomeByResidence: { unit: residence, section: scope, source: income-tax 5 }
  plantationIncome: { unit: agriculture, section: composite-income, basis: Income-tax Rules }
  partialIntegration: { unit: agriculture, section: partial-integration, basis: Annual Finance Act }
