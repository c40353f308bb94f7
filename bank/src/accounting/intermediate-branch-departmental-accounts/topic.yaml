title: Branch and departmental accounts
level: intermediate
aliases:
  - Branch Accounts
  - Departmental Accounts
units:
  dependent: Dependent branches
  independent: Independent and foreign branches
  departments: Departmental accounts
families:
  branchProfit: { unit: dependent, section: debtors-system }
  headOfficeBalance: { unit: independent, section: independent-branches }
  unrealisedProfit: { unit: departments, section: transfers }
