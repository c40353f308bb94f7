limit-excludes-tax:
  unit: deduction
  section: deduction
  source: cgst 51(1)
  stem: A municipality's contract with a local supplier is for ₹2,83,200, including GST at 18%. How much GST does it deduct at source, in all?
  answer: Nothing
  explanation: Without GST the value is ₹2,40,000, which does not exceed ₹2,50,000.
  wrong:
    ₹5,664: That tests the limit, and deducts, on the price with GST.
    ₹4,800: That is 2% of the right value, but the value is within the limit.
    ₹664: That takes 2% of the excess of the gross price over the limit.

small-instalment:
  unit: deduction
  section: deduction
  source: cgst 51(1)
  stem: A department pays a local supplier a first instalment of ₹50,000 under a taxable contract for ₹6,00,000, both before GST. What does it now deduct, CGST and SGST together?
  answer: ₹1,000
  explanation: The contract exceeds the limit, so 2% is deducted from each payment.
  wrong:
    Nothing: The limit is tested on the contract, not on the payment.
    ₹12,000: Tax is deducted from each payment, not on the whole contract at once.
    ₹500: That is the central tax alone.

who-must-deduct:
  unit: deduction
  section: deduction
  source: cgst 51(1)
  stem: Each of these buys taxable furniture worth ₹8 lakh, under one contract, from a local registered supplier. Which must deduct GST at source?
  answer: A municipal corporation
  explanation: Local authorities are among the deductors that the Act names, with government departments and agencies.
  wrong:
    A privately owned company: A private business deducts no GST on such a purchase, whatever its size.
    A large partnership firm: The duty depends on the kind of buyer, not on its turnover.
    All of these: The value of the contract does not make a private buyer a deductor.

hotel-in-other-state:
  unit: deduction
  section: location
  source: cgst 51(1)
  stem: A department registered in Delhi pays a Goa hotel ₹5 lakh, before GST, for rooms in Goa. What does it deduct under GST?
  answer: Nothing at all
  explanation: There is no deduction when the supplier and the place of supply are in a State other than that of the recipient's registration.
  wrong:
    2% as IGST: The hotel's supply is intra-State, so there is no IGST.
    1% each as CGST and Goa SGST: A Delhi registration cannot deduct Goa's tax.
    1% as CGST alone: The whole deduction is ruled out, not just the State's half.

tds-payment-date:
  unit: compliance
  section: after-deduction
  source: cgst 51(2)
  stem: A local authority deducts GST at source on 4 August. By when must it pay the amount to the Government?
  answer: 10 September
  explanation: The tax is due within ten days after the end of the month of deduction.
  wrong:
    14 August: The ten days run from the month's end, not from the deduction.
    7 September: The 7th is the usual date for income tax deducted.
    20 September: The 20th is the date for a regular monthly return.

tds-credited-where:
  unit: compliance
  section: after-deduction
  source: cgst 51(5)
  stem: Where does a supplier get the benefit of GST deducted from his bills?
  answer: In his electronic cash ledger
  explanation: The deducted sum is money paid on his behalf, so it goes to the cash ledger.
  wrong:
    In his electronic credit ledger: That ledger holds input tax credit.
    In a lower value of supply: The deduction does not change the value.
    In his income tax account: GST deducted has nothing to do with income tax.

excess-deduction:
  unit: compliance
  section: after-deduction
  source: cgst 51(8)
  stem: A department deducts too much GST, and the sum is credited to the supplier's cash ledger. Can the department get a refund of the excess?
  answer: No, since the supplier has been credited
  explanation: No refund is given to the deductor once the amount is in the deductee's cash ledger.
  wrong:
    Yes, if it applies within two years of paying: The time limit does not help once the supplier is credited.
    Yes, if the supplier consents in writing: Consent does not lift the bar.
    No, since the excess is forfeited: It is not forfeited. The supplier may use or reclaim it.

month-without-deduction:
  unit: compliance
  section: after-deduction
  source: cgst 39(3)
  stem: A registered deductor makes no deduction of GST in June 2025. What does it file for that month?
  answer: A nil return of deductions
  explanation: A deductor must file for every calendar month, whether or not it deducted anything.
  wrong:
    Nothing, until it next deducts: The Act now requires a return for every month.
    A statement of outward supplies: A deductor's registration reports no outward supplies.
    A letter to the proper officer: A letter does not replace the return.

deductor-without-pan:
  unit: compliance
  section: after-deduction
  source: cgst 25(6)
  stem: What may a government office use in place of a PAN to register as a GST deductor?
  answer: Its TAN
  explanation: A deductor may register with its Tax Deduction and Collection Account Number.
  wrong:
    Its UIN: A Unique Identity Number is given to embassies and UN bodies.
    Its IEC: The Importer-exporter Code is for foreign trade.
    None of these: The Act lets a deductor use its TAN.

own-website-sales:
  unit: collection
  section: collection
  source: cgst 52(1)
  stem: A shoe company sells nothing but its own shoes through its own website. How much tax must it collect at source?
  answer: None, as no other supplier is involved
  explanation: Tax is collected at source on supplies that other suppliers make through the operator.
  wrong:
    The notified rate on all its net sales: Its own sales bear ordinary GST, without TCS.
    The notified rate on its prepaid orders: The mode of payment does not bring its own sales in.
    The notified rate on sales above ₹2,50,000: That limit belongs to deduction at source.

tcs-rate:
  unit: collection
  section: collection
  basis: Notification 15/2024-Central Tax
  stem: In 2025-26, at what rate, CGST and SGST together, does an e-commerce operator collect tax at source?
  answer: 0.5%
  explanation: The rate has been 0.25% under each Act since 10 July 2024.
  wrong:
    1%: That was the rate until July 2024.
    2%: That is the rate of deduction at source.
    0.1%: That is the rate on supplies to merchant exporters.

tcs-statement:
  unit: collection
  section: collection
  basis: CGST Rules, 2017, rule 67
  stem: In which form does an e-commerce operator report the tax that it collects each month?
  answer: GSTR-8
  explanation: The operator's monthly statement is GSTR-8.
  wrong:
    GSTR-7: That is the return of tax deducted at source.
    GSTR-6: That is an input service distributor's return.
    GSTR-5: That is a non-resident taxable person's return.

operator-mismatch:
  unit: collection
  section: collection
  source: cgst 52(10)
  stem: 'An operator reports a seller''s supplies as ₹9 lakh, and the seller reports ₹7 lakh. Neither corrects the gap when told of it. The difference is:'
  answer: Added to the seller's liability
  explanation: Where the operator's figure is higher and stays unrectified, the supplier pays the tax on it, with interest.
  wrong:
    Added to the operator's liability: The tax on the supplies is the seller's.
    Shared equally between the two: The Act does not divide it.
    Left to the annual return: It is added in the month after it is communicated.
