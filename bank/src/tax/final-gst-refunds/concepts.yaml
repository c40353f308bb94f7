shipping-bill-as-claim:
  unit: zero-rated
  section: exporters
  basis: CGST Rules, 2017, rule 96
  stem: A firm exports goods on payment of IGST. The export manifest and its returns are filed. What serves as its application for refund?
  answer: The shipping bill
  explanation: The shipping bill is deemed to be the application for refund of IGST paid on exported goods.
  wrong:
    Form RFD-01: That form is for other claims, such as unused credit.
    Form RFD-11: That is the letter of undertaking.
    The bank realisation certificate: That proves payment, and is not a claim.

provisional-refund:
  unit: zero-rated
  section: exporters
  source: cgst 54(6)
  stem: An eligible exporter claims a refund of ₹20 lakh on zero-rated supplies. How much may be paid provisionally?
  answer: ₹18 lakh
  explanation: The officer may refund 90% of the claim provisionally, and settle the rest after verification.
  wrong:
    ₹16 lakh: The share is 90%, not 80%.
    ₹10 lakh: The share is well above half.
    ₹20 lakh: A tenth waits for the final order.

goods-bearing-export-duty:
  unit: zero-rated
  section: exporters
  source: cgst 54(15)
  stem: In 2025-26, a miner exports ore that is subject to export duty. Which GST refund can it get?
  answer: None of these
  explanation: Neither unused credit nor IGST paid is refunded where the exported goods are subject to export duty.
  wrong:
    Unused credit on inputs: Export duty bars a refund of credit.
    IGST paid on the export: The bar now covers this route too.
    Unused credit on services: The bar covers all unused credit.

customs-drawback-and-refund:
  unit: zero-rated
  section: exporters
  source: cgst 54(3)
  stem: 'An exporter under a letter of undertaking takes drawback of basic customs duty alone. His refund of unused GST credit is:'
  answer: Not affected
  explanation: The bar applies to drawback of central tax, and not to drawback of customs duty.
  wrong:
    Wholly barred: It would be barred if he took drawback of the GST itself.
    Cut by the drawback: The two relieve different taxes, so there is no set-off.
    Halved: No rule halves the refund.

which-build-up-is-refunded:
  unit: inverted
  section: inverted
  source: cgst 54(3)
  stem: Four makers sell within India, and each has unused credit. None of their goods is notified against refund. Who can claim it back?
  answer: One with inputs at 18% and output at 5%
  explanation: Credit that builds up because inputs bear a higher rate than a taxed output is refundable.
  wrong:
    One with inputs at 18% and exempt output: Nil-rated and wholly exempt outputs are excluded.
    One with inputs at 5% and output at 18%: The rates are not inverted.
    One with large unsold stock, all at 18%: A build-up from stock is just carried forward.

vkc-footsteps:
  unit: inverted
  section: inverted
  basis: Union of India v VKC Footsteps (Supreme Court, 2021)
  stem: What did the Supreme Court uphold in VKC Footsteps, on refunds for an inverted duty structure?
  answer: Leaving input services out of Net ITC
  explanation: Refund is a statutory right, and Parliament could confine it to credit on input goods.
  wrong:
    Including capital goods within Net ITC: Capital goods are outside the formula.
    Refunding credit where output is exempt: The Act itself denies that refund.
    Treating refund as a constitutional right: The Court said that refund is a matter of statute.

lower-rated-inputs:
  unit: inverted
  section: inverted
  basis: Circular 125/44/2019-GST
  stem: A product taxed at 5% is made from one input at 18% and another at 5%, on a new machine. Which credit forms Net ITC for the inverted duty refund?
  answer: Credit on the two inputs
  explanation: Net ITC covers all input goods of the period, whatever their rates.
  wrong:
    Credit on the 18% input: Inputs at an equal or lower rate are counted too.
    Credit on the inputs and the machine: Capital goods are outside Net ITC.
    Credit on the 18% input and the machine: The machine is left out, and the 5% input is counted.

inverted-relevant-date:
  unit: inverted
  section: inverted-time
  source: cgst 54
  stem: 'The two years for claiming an inverted duty refund run from:'
  answer: The due date of that period's return
  explanation: The relevant date is the due date of the return for the period in which the claim arises.
  wrong:
    The closing day of that financial year: That was the rule before February 2019.
    The date of the latest purchase invoice: Purchase dates do not fix the limit.
    The due date of that year's annual return: That date governs demands and records.

sea-export-relevant-date:
  unit: procedure
  section: time-limit
  source: cgst 54
  stem: Goods are invoiced on 2 May, cleared by customs on 6 May and sail from India on 9 May. The buyer pays on 30 June. From when does the time to claim a GST refund run?
  answer: 9 May
  explanation: For goods exported by sea, the relevant date is the day on which the ship leaves India.
  wrong:
    2 May: The invoice date counts for services paid for in advance.
    6 May: The customs order fixes the rate of export duty, not this limit.
    30 June: Receipt of payment counts for services, not goods.

deficiency-memo:
  unit: procedure
  section: time-limit
  basis: CGST Rules, 2017, rule 90
  stem: An applicant for a GST refund receives a deficiency memo in Form RFD-03. What should he do?
  answer: File a fresh, corrected application
  explanation: After a deficiency memo, the claim is filed again with the faults put right.
  wrong:
    Appeal to the Appellate Authority: The memo is not an order of rejection.
    Wait for a notice to show cause: Nothing further happens on the faulty application.
    Claim the sum in his annual return: No refund is claimed through that return.

tax-passed-on:
  unit: procedure
  section: enrichment
  source: cgst 54(5) and 54(8)
  stem: 'A shop charged its customers 18% by mistake instead of 5%, and paid it all over. It has not repaid them. The excess, when found refundable, goes to:'
  answer: The Consumer Welfare Fund
  explanation: The shop passed the tax on, so paying it the refund would enrich it unjustly.
  wrong:
    The shop's bank account: That needs proof that the shop bore the tax.
    The shop's electronic credit ledger: Credit would enrich the shop just as cash would.
    The GST Compensation Fund: That fund was fed by the compensation cess.

self-declaration-limit:
  unit: procedure
  section: enrichment
  source: cgst 54(4)
  stem: 'A claimant''s own declaration that he has not passed on the tax is enough for a GST refund below:'
  answer: ₹2 lakh
  explanation: Below ₹2 lakh no documentary evidence on the incidence of tax need be furnished.
  wrong:
    ₹5 lakh: Claims between ₹2 lakh and ₹5 lakh need evidence.
    ₹10 lakh: The limit is much lower.
    ₹2.5 lakh: That is the contract limit for deduction at source.
