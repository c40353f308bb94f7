title: Hire purchase and instalment sales
level: intermediate
aliases:
  - Hire Purchase
  - Hire Purchase and Installment Sale Transactions
units:
  nature: Nature and terms
  accounts: Interest and entries
  repossession: Default and repossession
families:
  secondYearInterest: { unit: accounts, section: interest }
  cashPriceFromInstalments: { unit: accounts, section: interest }
  lossOnRepossession: { unit: repossession, section: repossession }
