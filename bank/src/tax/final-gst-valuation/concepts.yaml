supplier-cost-paid-by-buyer:
  unit: transaction
  section: additions
  source: cgst 15(2)(b)
  stem: A seller bills ₹5,00,000 before GST. The buyer also pays a ₹20,000 testing fee that the seller owed on the goods, and ₹8,000 to his own adviser. What is the value of supply?
  answer: ₹5,20,000
  explanation: A sum that the supplier was liable to pay, but the recipient bore, is added. The buyer's own costs are not.
  wrong:
    ₹5,00,000: That leaves out the seller's liability that the buyer met.
    ₹5,28,000: The adviser's fee was never the seller's liability.
    ₹4,80,000: The testing fee is added to the price, not taken from it.

discount-without-reversal:
  unit: transaction
  section: additions
  source: cgst 15(3)
  stem: 'A maker gives an agreed year-end discount on identified invoices. The dealer keeps his full input tax credit on them. The maker''s taxable value:'
  answer: Stays as first invoiced
  explanation: A discount after supply reduces the value only if the recipient reverses the credit that relates to it.
  wrong:
    Falls by the whole discount: That needs the dealer to reverse the matching credit.
    Falls by the tax on the discount: The value is not adjusted by an amount of tax.
    Rises by the whole discount: A discount that fails the conditions is ignored, not added.

exchange-offer:
  unit: transaction
  section: barter
  basis: CGST Rules, 2017, rule 27
  stem: A phone that sells for ₹30,000 is supplied for ₹24,000 and an old phone worth ₹4,000. All figures exclude GST. What is the value of the new phone's supply?
  answer: ₹30,000
  explanation: Where the price is not the sole consideration, the open market value comes first.
  wrong:
    ₹28,000: Money plus the old phone's worth is used when no open market value is known.
    ₹24,000: The cash is not the sole consideration.
    ₹26,000: The old phone's worth is not deducted from the market value.

skipping-cost-rule:
  unit: transaction
  section: barter
  basis: CGST Rules, 2017, rule 31
  stem: Who may pass over the cost-based rule and value a supply by the residual method?
  answer: A supplier of services
  explanation: For services, the supplier may choose rule 31 and ignore rule 30.
  wrong:
    A manufacturer of goods: For goods, the cost rule must be tried first.
    A trader in goods: A trader uses 110% of his cost of acquisition first.
    None of these: The rules give this choice for services.

pure-agent-condition:
  unit: transaction
  section: pure-agent
  basis: CGST Rules, 2017, rule 33
  stem: Which of these stops a supplier from excluding a cost as a pure agent?
  answer: Recovering it with a mark-up
  explanation: A pure agent receives just the actual amount that he incurred.
  wrong:
    Showing it separately on the invoice: That is a condition of the exclusion.
    Paying it on the client's authority: The client's authority is required.
    Charging a fee for his own work: The procured supply must be in addition to his own service.

common-holding:
  unit: related
  section: related-persons
  source: cgst 15
  stem: For GST, two companies are related if one person holds at least what share of the voting stock of each?
  answer: 25%
  explanation: A common holding of 25% or more in both makes them related persons.
  wrong:
    5%: That is the test in customs valuation.
    20%: That marks an associate in company law.
    51%: A majority is not needed.

sole-distributor-related:
  unit: related
  section: related-persons
  source: cgst 15
  stem: A maker has no link of ownership or control with any of these. Who is still deemed related to it for GST?
  answer: Its sole distributor
  explanation: A sole agent, sole distributor or sole concessionaire is deemed to be related.
  wrong:
    Its largest customer: The volume of purchases creates no relationship.
    Its lending bank: Lending without control creates no relationship.
    None of these: A sole distributor is related even without shares or control.

full-credit-invoice-value:
  unit: related
  section: related-value
  basis: CGST Rules, 2017, rule 28
  stem: A factory invoices goods costing ₹80,000 at ₹85,000 to its branch in another State, which gets full input tax credit. Outsiders pay ₹1,00,000. Which value is deemed to be the open market value?
  answer: ₹85,000
  explanation: Where the recipient is eligible for full credit, the value declared in the invoice is accepted.
  wrong:
    ₹1,00,000: The price to outsiders is not needed when the branch gets full credit.
    ₹90,000: The 90% rule is a choice, and rests on the branch's resale price.
    ₹88,000: Cost plus 10% is used when no market value can be found.

resale-price-option:
  unit: related
  section: related-value
  basis: CGST Rules, 2017, rule 28
  stem: A maker sends goods costing ₹60,000 to a related dealer who gets no credit, and who resells such goods as they are to outsiders for ₹1,00,000. Which value may the maker choose in place of the open market value?
  answer: ₹90,000
  explanation: For goods to be resold as such, the supplier may opt for 90% of the recipient's price to unrelated customers.
  wrong:
    ₹66,000: 110% of cost is a later resort, not a choice in place of the open market value.
    ₹54,000: The 90% is applied to the dealer's selling price, not to the cost.
    ₹1,10,000: The 110% belongs to the cost rule. The dealer's price is taken at 90%.

money-changer-reference-rate:
  unit: special
  section: money-changing
  basis: CGST Rules, 2017, rule 32
  stem: A money changer who has not chosen the slab method sells 2,000 US dollars at ₹86.50. He bought them at ₹85.25, and the RBI reference rate is ₹86. What is the value of his service?
  answer: ₹1,000
  explanation: The value is the gap from the reference rate, ₹0.50, for each of the 2,000 dollars.
  wrong:
    ₹2,500: That is his trading margin, which the rule does not use.
    ₹1,730: 1% of the rupee amount applies when there is no reference rate.
    ₹1,365: That is the slab method, which he has not chosen.

endowment-premium:
  unit: special
  section: life-insurance
  basis: CGST Rules, 2017, rule 32
  stem: In 2024-25, a life insurer took a third-year premium of ₹80,000 on an endowment policy, with no investment part intimated. What was the value of its service?
  answer: ₹10,000
  explanation: With no investment part intimated, premiums after the first year are valued at 12.5%.
  wrong:
    ₹20,000: 25% applies to the first year's premium.
    ₹8,000: 10% applies to a single premium annuity.
    ₹80,000: The whole premium is the value for pure risk cover.

negative-margin:
  unit: special
  section: margin
  basis: CGST Rules, 2017, rule 32
  stem: Under the margin scheme, a dealer sells one used sofa at ₹9,000 above its cost and another at ₹4,000 below its cost. What is his total taxable value?
  answer: ₹9,000
  explanation: Each sale is valued at its own margin, and a negative margin is ignored.
  wrong:
    ₹5,000: A loss on one sale is not set off against another.
    ₹13,000: The loss is ignored, not added.
    Nothing: The profitable sale is still taxed.
