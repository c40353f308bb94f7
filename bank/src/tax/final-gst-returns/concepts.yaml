statement-before-return:
  unit: periodic
  section: forms
  source: cgst 39(10)
  stem: A monthly filer is up to date until June, but has not filed July's GSTR-1. Can he file July's GSTR-3B?
  answer: No, not until that GSTR-1 is filed
  explanation: A return is not allowed until the same period's details of outward supplies have been furnished.
  wrong:
    Yes, if he pays July's tax wholly in cash: The mode of payment does not lift the bar.
    Yes, as the two forms are independent: The Act makes them sequential.
    No, not until the officer permits it: No permission is needed once GSTR-1 is in.

distributor-return-date:
  unit: periodic
  section: forms
  source: cgst 39(4)
  stem: Within how many days after a month must an input service distributor file its return?
  answer: 13
  explanation: An input service distributor files within thirteen days after the month.
  wrong:
    10: That is the time for returns of tax deducted or collected.
    18: That is the time for a composition taxpayer's quarterly statement.
    20: That is the time for a monthly GSTR-3B.

non-resident-return:
  unit: periodic
  section: forms
  source: cgst 39(5)
  stem: A non-resident taxable person's registration runs from 1 to 18 March 2026. By when must he file his return?
  answer: 25 March
  explanation: It is due 13 days after the month or 7 days after the registration ends, whichever is earlier.
  wrong:
    13 April: Seven days from the end of the registration comes sooner.
    20 April: That is a regular taxpayer's date.
    18 June: Three months is the time for a final return.

fixed-sum-method:
  unit: periodic
  section: quarterly
  basis: Notification 85/2020-Central Tax
  stem: A quarterly filer's tax last quarter was ₹5,00,000, of which he paid ₹1,20,000 in cash. What is his monthly deposit under the fixed sum method?
  answer: ₹42,000
  explanation: The fixed sum is 35% of the tax paid in cash for the preceding quarter.
  wrong:
    ₹40,000: The share is 35%, not one-third.
    ₹1,75,000: The 35% is applied to the cash paid, not to the whole tax.
    ₹1,20,000: 100% applies to the last month's cash of one who filed monthly.

invoice-furnishing-facility:
  unit: periodic
  section: quarterly
  basis: CGST Rules, 2017, rule 59
  stem: A quarterly filer's customer wants credit for an April invoice without waiting for the quarter to end. What should the supplier use?
  answer: The invoice furnishing facility
  explanation: It lets a quarterly filer report invoices to registered buyers in each of the quarter's opening two months.
  wrong:
    A deposit by challan in PMT-06: A challan pays tax but reports no invoices.
    A statement in Form CMP-08: That is for composition taxpayers.
    A payment in Form DRC-03: That payment passes no credit to a buyer.

unreported-invoices:
  unit: matching
  section: matching
  source: cgst 16(2)(aa)
  stem: In 2025-26, a buyer holds invoices with eligible tax of ₹1,00,000. Suppliers have reported ₹80,000 of it, as his GSTR-2B shows. How much credit may he take now?
  answer: ₹80,000
  explanation: Credit needs the supplier to have reported the invoice, and the details to have reached the buyer.
  wrong:
    ₹1,00,000: Holding the invoice is not enough.
    ₹84,000: The extra 5% of provisional credit ended with 2021.
    ₹96,000: The extra 20% of provisional credit ended long ago.

supplier-pays-late:
  unit: matching
  section: matching
  source: cgst 41(2)
  stem: 'A buyer reversed credit because his supplier had not paid the tax. The supplier pays it a year later. The buyer may:'
  answer: Take the credit again
  explanation: Credit reversed for the supplier's default may be re-availed once the supplier pays.
  wrong:
    Claim a refund in cash: The amount returns as credit, not as cash.
    Take half of the credit: The whole of the reversed credit is restored.
    Recover none of the credit: The reversal is not final.

rectification-cut-off:
  unit: matching
  section: corrections
  source: cgst 39(9)
  stem: A firm files its annual return for 2024-25 on 15 October 2025. Until when could it rectify an error in its return for January 2025?
  answer: 15 October 2025
  explanation: Rectification closes on 30 November or on filing the annual return, whichever is earlier.
  wrong:
    30 November 2025: The annual return was filed before that date.
    31 December 2025: That is the annual return's due date, which is not the test.
    31 March 2025: Errors may be corrected after the year ends.

declared-but-unpaid:
  unit: matching
  section: corrections
  source: cgst 75(12)
  stem: A firm's GSTR-1 shows tax of ₹9 lakh, but its GSTR-3B includes just ₹6 lakh. How does the CGST Act treat the unexplained ₹3 lakh?
  answer: As self-assessed tax, open to recovery
  explanation: Tax on outward supplies that were reported but left out of the return is self-assessed tax, and may be recovered directly.
  wrong:
    As a dispute needing a demand order: No adjudication is needed for self-assessed tax.
    As tax deferred to the annual return: The tax was due with the monthly return.
    As the liability of the firm's buyers: The output tax remains the supplier's.

final-return-date:
  unit: default
  section: final
  source: cgst 45
  stem: 'An order of 10 August cancels a regular taxpayer''s registration with effect from 30 June. His final return is due by:'
  answer: 10 November
  explanation: It is due within three months of the cancellation or of the order, whichever is later.
  wrong:
    30 September: That counts from the earlier of the two dates.
    9 September: The period is three months, not 30 days.
    31 December: That is the date for the annual return.

defaulter-notice:
  unit: default
  section: default
  source: cgst 46
  stem: 'A notice to a person who has not filed a GST return requires him to file it within:'
  answer: 15 days
  explanation: The notice to a return defaulter allows fifteen days.
  wrong:
    7 days: The Act allows longer.
    30 days: That is the time to explain a discrepancy found on scrutiny.
    60 days: That is the time to file after a best judgement order.

late-fee-ceiling:
  unit: default
  section: default
  source: cgst 47(1)
  stem: A monthly return is 70 days late. Ignoring any waiver by notification, what late fee does the CGST Act alone impose?
  answer: ₹5,000
  explanation: The fee is ₹100 a day, but it stops at ₹5,000.
  wrong:
    ₹7,000: That overlooks the ceiling.
    ₹10,000: That adds the fee under the State Act.
    ₹3,500: The Act's own rate is ₹100 a day, not ₹50.

return-after-assessment:
  unit: default
  section: default
  source: cgst 62(2)
  stem: In 2025, a non-filer is assessed to the best of the officer's judgement. He files a valid return 40 days after the order is served. What follows?
  answer: The order goes, but interest and late fee stay
  explanation: A valid return within 60 days causes the order to be deemed withdrawn. Interest and late fee continue.
  wrong:
    The order goes, along with interest and late fee: Those two liabilities survive the withdrawal.
    The order stands, as 30 days have passed: The period has been 60 days since October 2023.
    The order stands until it is set aside on appeal: Withdrawal is automatic.

three-year-bar:
  unit: default
  section: default
  source: cgst 39(11)
  stem: Unless the Government relaxes the bar, a GST return cannot be filed once how long has passed from its due date?
  answer: Three years
  explanation: A return is barred after three years from its due date.
  wrong:
    Two years: That is the limit for claiming a refund.
    Five years: That is the limit for a best judgement order.
    Eighteen months: The Act allows twice as long.
