title: Money and banking
level: foundation
units:
  money: Money and its functions
  value: Money supply and value
  banking: Banking functions and principles
  commercial-banks: Commercial banks, credit creation
  central-bank: The central bank
  credit-control: Measures of credit control
  money-market: The money market
families:
  creditCreation: { unit: commercial-banks, section: credit-creation }
