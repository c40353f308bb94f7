title: Factories Act
level: intermediate
aliases:
  - Factories Act, 1948
  - Factory Act
statute: true
units:
  definitions: Definitions and approvals
  health-safety: Health and safety
  welfare: Welfare of workers
  hours: Hours and overtime
  young-leave: Young persons and leave
families:
  overtimeWages: { unit: hours, section: overtime, source: factories 59(1) }
