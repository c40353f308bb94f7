title: Employees' State Insurance Act
level: intermediate
aliases:
  - Employees State Insurance Act, 1948
  - ESI Act
statute: true
units:
  coverage: Coverage and definitions
  contributions: Contributions to the fund
  benefits: Benefits and safeguards
  authorities: Authorities and disputes
