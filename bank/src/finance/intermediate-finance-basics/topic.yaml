title: Fundamentals of financial management
level: intermediate
aliases:
  - Introduction to Financial Management
  - Time Value of Money
units:
  introduction: Scope and objectives
  time-value: Time value of money
  risk-return: Risk and return
families:
  presentValueOfSum: { unit: time-value, section: time-value }
  loanInstalment: { unit: time-value, section: annuities }
  growingPerpetuity: { unit: time-value, section: perpetuities }
  holdingPeriodReturn: { unit: risk-return, section: returns }
  expectedReturn: { unit: risk-return, section: returns }
