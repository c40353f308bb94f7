title: Assessment of various entities
level: final
aliases:
  - Assessment of Income and Computation of Tax Liability of Various Entities
  - Minimum alternate tax
  - Taxation of non-residents
  - Taxation of charitable trusts
statute: true
units:
  non-residents: Individuals and non-residents
  companies: Companies
  trusts: Charitable trusts
  mutual: Mutual associations
families:
  carrierPresumedProfit: { unit: non-residents, section: presumptive, source: income-tax 61(2) }
  companyTaxPayable: { unit: companies, section: mat, source: income-tax 206(1) }
  bookProfitForMat: { unit: companies, section: book-profit, source: income-tax 206(1)(c) }
  trustTaxableIncome: { unit: trusts, section: application, source: income-tax 336 and 341 }
  anonymousDonationTax: { unit: trusts, section: donations, source: income-tax 334 and 337 }
