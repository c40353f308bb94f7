title: Accounting Standards (AS)
level: intermediate
units:
  introduction: Introduction to standards
  as-1: Accounting policies (AS 1)
  as-10: Fixed assets (AS 10)
  as-11: Foreign exchange (AS 11)
  as-12: Government grants (AS 12)
  as-16: Borrowing costs (AS 16)
  as-22: Taxes on income (AS 22)
families:
  costOfPlant: { unit: as-10, section: ppe-cost, basis: AS 10 }
  exchangeLossOnSettlement: { unit: as-11, section: exchange-differences, basis: AS 11 }
  forwardPremiumForYear: { unit: as-11, section: forward-contracts, basis: AS 11 }
  depreciationAfterGrant: { unit: as-12, section: grant-presentation, basis: AS 12 }
  interestCapitalised: { unit: as-16, section: amount-capitalised, basis: AS 16 }
  deferredTaxLiability: { unit: as-22, section: differences, basis: AS 22 }
