advance-tax-threshold:
  unit: advance
  section: advance-tax
  source: income-tax 404
  stem: For tax year 2026-27, what is the smallest tax liability, after tax deducted at source, that attracts advance tax?
  answer: ₹10,000
  explanation: Advance tax is due when the amount payable for the year is ₹10,000 or more.
  wrong:
    ₹5,000: That is the fee for a late return.
    ₹25,000: The threshold is lower.
    ₹1,00,000: That is ten times the threshold.

senior-citizen-advance-tax:
  unit: advance
  section: advance-tax
  source: income-tax 403(3)
  stem: Who need not pay advance tax, however large the tax?
  answer: A resident aged 65 with no business or profession
  explanation: A resident aged 60 or more is excused if he has no income from business or profession.
  wrong:
    A resident aged 65 who runs a wholesale business: Business income takes away the relief.
    A non-resident aged 65 with rental income: The relief is for residents.
    A resident aged 55 living on bank interest: The relief begins at 60.

presumptive-advance-tax:
  unit: advance
  section: advance-tax
  source: income-tax 408(2)
  stem: 'A trader who declares presumptive profit on turnover must pay advance tax:'
  answer: In one instalment, by 15 March
  explanation: Those under the presumptive schemes for small businesses and professions pay the whole by 15 March.
  wrong:
    In four instalments, from 15 June: That is the rule for other taxpayers.
    In one instalment, by 15 December: December is when others must have paid 75%.
    Along with his return of income: Tax paid then is self-assessment tax.

advance-tax-shortfall:
  unit: advance
  section: interest
  source: income-tax 424(1)
  stem: 'Interest for default in advance tax runs from the next 1 April unless the advance tax paid is at least:'
  answer: 90% of the assessed tax
  explanation: If less than 90% was paid, interest runs at 1% a month on the shortfall.
  wrong:
    75% of the assessed tax: 75% is the share due by 15 December.
    45% of the assessed tax: 45% is the share due by 15 September.
    The tax of the year before: Last year's tax is not the measure.

salary-tds-rate:
  unit: source
  section: tds
  source: income-tax 392(1)
  stem: At what rate does an employer deduct tax from salary?
  answer: The average rate on estimated salary
  explanation: He estimates the year's tax on the salary and deducts it at the average rate, at the time of each payment.
  wrong:
    The highest slab rate that applies: That would deduct too much.
    A flat 10% of each month's payment: That is the rate for professional fees.
    A flat 30% above the exemption limit: Salary is taxed by slabs.

tds-timing:
  unit: source
  section: tds
  source: income-tax 393(1)
  stem: When must tax be deducted from a resident's professional fees?
  answer: At credit or payment, whichever is earlier
  explanation: For most sums other than salary, crediting the payee's account or paying him triggers the deduction.
  wrong:
    At credit or payment, whichever is later: The duty arises on the earlier event.
    At payment, even if credited before: That is the rule for salary.
    At the end of the payer's accounting year: Deduction does not wait for the year end.

no-pan-rate:
  unit: source
  section: tds
  source: income-tax 397(2)
  stem: In tax year 2026-27 a resident consultant, whose fees bear 10% TDS, gives no PAN. At what rate is tax deducted?
  answer: 20%
  explanation: Without a valid PAN, tax is deducted at the higher of the normal rate and 20%.
  wrong:
    10%: The normal rate needs a valid PAN.
    30%: The top slab rate is not used.
    5%: That floor is for purchases of goods and e-commerce sales.

late-deposit-interest:
  unit: source
  section: tds
  source: income-tax 398(3)
  stem: 'In tax year 2026-27, tax that is deducted but deposited late bears interest for each month or part at:'
  answer: 1.5%
  explanation: Interest runs at 1.5% a month from the date of deduction to the date of payment.
  wrong:
    1%: That is the rate for deducting late.
    0.5%: That is the rate of interest on refunds.
    2%: The rate is not so high.

contractor-rate:
  unit: source
  section: tds-rates
  source: income-tax 393(1)
  stem: In tax year 2026-27 a company pays ₹2,00,000 to a resident individual under a repair contract. What tax does it deduct?
  answer: ₹2,000
  explanation: The rate is 1% for a contractor who is an individual or HUF, on the whole payment.
  wrong:
    ₹4,000: 2% is for other contractors, such as firms and companies.
    ₹20,000: 10% is for professional fees.
    ₹1,700: The ₹30,000 threshold is not taken off the payment.

rent-rate:
  unit: source
  section: tds-rates
  source: income-tax 393(1)
  stem: In tax year 2026-27, at what rate does a company deduct tax from a resident's office rent of ₹80,000 a month?
  answer: 10%
  explanation: Rent of land, buildings or furniture above ₹50,000 a month bears 10%.
  wrong:
    2%: For a company, that is the rate on rent of plant and machinery.
    1%: That is the rate on buying immovable property.
    20%: That applies if the landlord gives no PAN.

property-purchase:
  unit: source
  section: tds-rates
  source: income-tax 393(1)
  stem: In tax year 2026-27 a flat is bought from a resident for ₹80 lakh, which is also its stamp duty value. What tax does the buyer deduct?
  answer: ₹80,000
  explanation: At ₹50 lakh or more, the buyer deducts 1% of the whole price.
  wrong:
    ₹30,000: Tax is on the whole price, not the excess over ₹50 lakh.
    ₹1,60,000: The rate is 1%, not 2%.
    Nil: Even a private buyer must deduct.

tcs-on-cars:
  unit: source
  section: tcs
  source: income-tax 394(1)
  stem: In tax year 2026-27 a dealer sells a car to a private buyer for ₹14 lakh. What tax does he collect at source?
  answer: ₹14,000
  explanation: A motor vehicle sold for more than ₹10 lakh bears 1% on the whole price.
  wrong:
    ₹4,000: Tax is on the whole price, not the excess over ₹10 lakh.
    ₹28,000: 2% is the rate for goods such as scrap and timber.
    ₹70,000: 5% applies if the buyer gives no PAN.

tan:
  unit: source
  section: tcs
  source: income-tax 397(1)
  stem: Which number must an employer obtain specially in order to deduct tax at source?
  answer: TAN
  explanation: The tax deduction and collection account number is quoted on challans, statements and certificates.
  wrong:
    DIN: That identifies a company director.
    GSTIN: That is a GST registration number.
    CIN: That identifies a company under company law.

return-regardless-of-income:
  unit: returns
  section: who-files
  source: income-tax 263(1)
  stem: Who must file a return even with no income at all?
  answer: Both a firm and a company
  explanation: Every company and every firm files a return, whatever its income or loss.
  wrong:
    A company, but not a firm: Firms must file too.
    A firm, but not a company: Companies must file too.
    Neither a firm nor a company: The exemption limit is for others, such as individuals.

salaried-due-date:
  unit: returns
  section: who-files
  source: income-tax 263(1)
  stem: By when is a salaried individual's return for tax year 2026-27 due?
  answer: 31 July 2027
  explanation: A person with no business income and no audit files by 31 July after the tax year.
  wrong:
    31 August 2027: That date is for a business or profession that needs no audit.
    31 October 2027: That date is for companies and audited accounts.
    30 June 2027: No return falls due then.

audited-due-date:
  unit: returns
  section: who-files
  source: income-tax 263(1)
  stem: A trader's accounts need a tax audit, but no transfer pricing report. When is his return for tax year 2026-27 due?
  answer: 31 October 2027
  explanation: Companies, and others whose accounts must be audited, file by 31 October.
  wrong:
    30 September 2027: That is when the audit report is due.
    30 November 2027: That date is for transfer pricing cases.
    31 July 2027: That date is for those with no business income.

huf-verification:
  unit: returns
  section: who-files
  source: income-tax 265
  stem: Who ordinarily verifies the return of a Hindu undivided family?
  answer: Its karta
  explanation: The karta verifies it. Another adult member may do so if he is abroad or mentally incapacitated.
  wrong:
    Its auditor: An auditor signs the audit report, not the return.
    Any member: Another member steps in just when the karta cannot act.
    Every adult: One person's verification is enough.

belated-return:
  unit: returns
  section: later-returns
  source: income-tax 263(4)
  stem: If no assessment has been made, what is the last date for a belated return for tax year 2026-27?
  answer: 31 December 2027
  explanation: A belated return may be filed within nine months from the end of the tax year.
  wrong:
    31 March 2028: That is the last date for a revised return.
    31 October 2027: That is the due date for audited accounts.
    30 September 2027: That allows six months, not nine.

revised-return:
  unit: returns
  section: later-returns
  source: income-tax 263(5)
  stem: A month after filing on time, a taxpayer finds that she forgot a deduction. What should she file?
  answer: A revised return
  explanation: An omission or wrong statement in a filed return is corrected by a revised return.
  wrong:
    An updated return: An updated return cannot reduce the tax.
    A belated return: That is for one who missed the due date.
    A return of loss: That is filed to carry a loss forward.

updated-return:
  unit: returns
  section: later-returns
  source: income-tax 263(6)
  stem: 'An updated return can be used to:'
  answer: Declare income that was left out
  explanation: It lets a taxpayer own up to more income, on paying additional tax.
  wrong:
    Claim a larger refund of tax: It cannot create or increase a refund.
    Reduce the tax already declared: It cannot lower the tax liability.
    Turn a profit into a loss: It cannot be used to create a loss.

defective-return:
  unit: returns
  section: later-returns
  source: income-tax 263(7)
  stem: Unless more time is allowed, a defect in a return must be put right within how long of its intimation?
  answer: 15 days
  explanation: If the defect is not cured in fifteen days or the extended time, the return is treated as invalid.
  wrong:
    30 days: That is the time to answer a proposed adjustment in processing.
    7 days: The Act allows longer than a week.
    60 days: So long a period needs an extension.

late-filing-fee:
  unit: returns
  section: later-returns
  source: income-tax 428
  stem: What is the fee for a late return for tax year 2026-27 that shows a total income of ₹9 lakh?
  answer: ₹5,000
  explanation: The fee is ₹5,000 where total income exceeds ₹5 lakh.
  wrong:
    ₹1,000: That is the fee where total income is within ₹5 lakh.
    ₹10,000: That is the penalty for a default over PAN.
    Nil: The fee is due even if the rebate cancels the tax.

pan-length:
  unit: assessment
  section: pan
  basis: The Income Tax Department's PAN format
  stem: 'A Permanent Account Number consists of:'
  answer: 10 letters and digits
  explanation: A PAN has five letters, four digits and a last letter.
  wrong:
    12 digits: That is an Aadhaar number.
    15 letters and digits: That is a GST number, which contains the PAN.
    8 digits: That is a director identification number.

pan-turnover:
  unit: assessment
  section: pan
  source: income-tax 262(1)
  stem: 'In tax year 2026-27, a trader with no taxable income must apply for a PAN once turnover is likely to exceed:'
  answer: ₹5 lakh
  explanation: A business or profession with turnover above ₹5,00,000 needs a PAN, whatever its income.
  wrong:
    ₹20 lakh: That is a threshold for GST registration.
    ₹50 lakh: That is a profession's limit for tax audit.
    ₹1 crore: That is a business's limit for tax audit.

pan-aadhaar:
  unit: assessment
  section: pan
  source: income-tax 262(6)
  stem: What happens to the PAN of a person who must link it with Aadhaar but fails to?
  answer: It is made inoperative
  explanation: The PAN stays allotted, but cannot be used until the Aadhaar number is intimated.
  wrong:
    It is cancelled for good: It can be made operative again.
    It is given to another: A PAN is never passed on.
    It becomes a TAN: A TAN is a separate number for deductors.

self-assessment-order:
  unit: assessment
  section: self-assessment
  source: income-tax 266(3)
  stem: A self-assessment payment falls short of the total due. In what order is it applied?
  answer: Fee, interest, tax
  explanation: It goes to the fee, then to interest, and what is left goes to tax.
  wrong:
    Tax, interest, fee: That is the reverse of the Act's order.
    Interest, fee, tax: The fee comes before interest.
    Tax, fee, interest: Tax is met last.

processing-adjustments:
  unit: assessment
  section: self-assessment
  source: income-tax 270(1)
  stem: Which adjustment can be made when a return is merely processed?
  answer: Correcting an arithmetical error
  explanation: Processing corrects what is apparent from the return, such as slips in arithmetic and claims above a legal limit.
  wrong:
    Estimating undisclosed sales: That needs an assessment after inquiry.
    Revaluing the closing stock: That needs evidence beyond the return.
    All of these: Anything that needs inquiry into the facts is beyond processing.

intimation-time:
  unit: assessment
  section: self-assessment
  source: income-tax 270(4)
  stem: An intimation after processing must be sent within how long from the end of the financial year of filing?
  answer: 9 months
  explanation: No intimation can be sent once nine months have passed from the end of the year in which the return was made.
  wrong:
    3 months: That is the time for a scrutiny notice.
    6 months: The Act allows three months more.
    12 months: The limit was once a year, but was shortened.
