title: Employees' Provident Funds Act
level: intermediate
aliases:
  - Employees Provident Fund and Miscellaneous Provisions Act, 1952
  - Employees' Provident Funds and Miscellaneous Provisions Act, 1952
  - Provident Fund Act
  - EPF Act
statute: true
units:
  coverage: Coverage and definitions
  contributions: Provident fund contributions
  schemes: Schemes and administration
  enforcement: Recovery and protection
families:
  employeeContribution: { unit: contributions, section: contributions, source: epf 6 }
