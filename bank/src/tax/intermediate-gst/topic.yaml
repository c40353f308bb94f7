title: Goods and services tax
level: intermediate
aliases:
  - Goods and Services Tax (GST) Laws
  - GST
statute: true
units:
  introduction: Introduction to GST
  supply: Meaning of supply
  levy: Levy, exemption and composition
  time-value: Time and value of supply
  credit: Input tax credit
  computation: Computing GST liability
  registration: Registration
  invoice: Invoices and e-way bills
  returns: Returns and payment
families:
  compositionTax: { unit: levy, section: composition, basis: 'CGST Rules, 2017, rule 7' }
  valueOfSupply: { unit: time-value, section: value, source: cgst 15 }
  eligibleCredit: { unit: credit, section: blocked-credit, source: cgst 16(1) and 17(5) }
  commonCreditKept: { unit: credit, section: apportionment, basis: 'CGST Rules, 2017, rule 42' }
  centralTaxOnSale: { unit: computation, section: computing-tax, source: cgst 9(1) and 15(3) }
  taxInInclusivePrice: { unit: computation, section: computing-tax, basis: 'CGST Rules, 2017, rule 35' }
  taxOnGiftPack: { unit: computation, section: bundles, source: cgst 8(b) }
  cashAfterCredit: { unit: computation, section: set-off, basis: 'CGST Rules, 2017, rule 88A' }
  aggregateTurnover: { unit: registration, section: thresholds, source: cgst 2(6) }
  eWayBillValidity: { unit: invoice, section: e-way-bill, basis: 'CGST Rules, 2017, rule 138' }
  interestOnLateTax: { unit: returns, section: payment, source: cgst 50(1) }
