business-receipts:
  unit: business
  section: business-income
  source: income-tax 26(2) and 26(4)
  stem: Which of these is not taxed as business income?
  answer: An owner's rent from a residential house
  explanation: An owner's income from letting a residential house falls under house property, even if letting is his business.
  wrong:
    An exporter's refund by way of duty drawback: Export incentives are business income.
    A trader's fee for agreeing not to compete: A non-compete fee is business income.
    A dealer's free trip for meeting his targets: A benefit that arises from business is business income.

speculative-transaction:
  unit: business
  section: business-income
  source: income-tax 66(31)
  stem: 'A contract for goods that is settled otherwise than by actual delivery is ordinarily a:'
  answer: Speculative transaction
  explanation: Settling by paying the price difference marks speculation, which is treated as a separate business.
  wrong:
    Slump sale: That is the sale of an undertaking for a lump sum.
    Specified business: That is a listed business whose capital spending is deducted at once.
    Revocable transfer: That is a transfer of assets which the transferor can take back.

block-of-assets:
  unit: business
  section: depreciation
  source: income-tax 2(17)
  stem: 'Assets of one class that carry the same rate of depreciation form a:'
  answer: Block of assets
  explanation: Tax depreciation is worked out on the written down value of each block, not asset by asset.
  wrong:
    Cash-generating unit: That is an accounting group used to test impairment.
    Capital asset: That term belongs to capital gains.
    Cost centre: That is a unit for collecting costs.

goodwill-no-depreciation:
  unit: business
  section: depreciation
  source: income-tax 33(1)
  stem: On which purchased asset is no tax depreciation allowed?
  answer: Goodwill
  explanation: Goodwill of a business or profession is excluded from depreciable intangible assets.
  wrong:
    Patent: A patent is a depreciable intangible asset.
    Trade mark: A trade mark is a depreciable intangible asset.
    Licence: A licence is a depreciable intangible asset.

half-rate-days:
  unit: business
  section: depreciation
  source: income-tax 33(4)
  stem: 'Depreciation is halved in the year of purchase if the asset is used for less than:'
  answer: 180 days
  explanation: An asset bought in the year and put to use for under 180 days gets half the normal rate.
  wrong:
    182 days: That is the test of an individual's residence.
    120 days: That figure belongs to the residence of certain visitors.
    365 days: A full year's use is not needed for the full rate.

general-plant-rate:
  unit: business
  section: depreciation
  basis: Income-tax Rules
  stem: For tax year 2026-27, what is the general rate of depreciation on plant and machinery?
  answer: 15%
  explanation: Ordinary plant and machinery is depreciated at 15% of written down value.
  wrong:
    10%: That is the rate for furniture and for most business buildings.
    25%: That is the rate for intangible assets.
    40%: That is the rate for computers.

additional-depreciation:
  unit: business
  section: depreciation
  source: income-tax 33(8) and 33(9)
  stem: 'A manufacturer on the old regime gets additional depreciation of 20% on:'
  answer: A new machine for the factory
  explanation: It is given on new plant and machinery, but not on used plant, office appliances or road vehicles.
  wrong:
    An imported used machine: Earlier use by anyone, in or outside India, rules it out.
    A new delivery lorry: Road transport vehicles are excluded.
    A new factory building: Buildings are not plant or machinery.

research-land:
  unit: business
  section: business-deductions
  source: income-tax 45(1)
  stem: Which spending on scientific research for one's own business is not deductible?
  answer: Cost of land
  explanation: Revenue and capital spending on such research is deducted in full, apart from the cost of land.
  wrong:
    Cost of a building: Capital spending on a research building is deductible.
    Cost of equipment: Research equipment is deductible in full.
    Staff pay: Revenue spending on research is deductible.

preliminary-expenses:
  unit: business
  section: business-deductions
  source: income-tax 44(1)
  stem: Over how many years are eligible preliminary expenses written off for income tax?
  answer: 5 years
  explanation: One-fifth is allowed each year, from the year in which the business begins.
  wrong:
    3 years: Three years is the look-back for research spending before a business starts.
    8 years: That is the limit for carrying forward a business loss.
    10 years: The yearly share is one-fifth, not one-tenth.

bad-debts:
  unit: business
  section: business-deductions
  source: income-tax 31(2) and 31(3)
  stem: 'A trader may deduct a customer''s bad debt in the year in which he:'
  answer: Writes it off in his books
  explanation: The debt must have been counted in his income and be written off as irrecoverable.
  wrong:
    Makes a provision for it: A trader's provision for doubtful debts is not deductible.
    Files a suit to recover it: A suit is neither needed nor enough.
    Finds it to be overdue: Delay alone gives no deduction.

general-deduction:
  unit: business
  section: business-deductions
  source: income-tax 34 and 35(a)
  stem: Which of these is deductible in computing business profit?
  answer: None of these
  explanation: The Act expressly denies income tax, CSR spending and advertisements in a political party's publications.
  wrong:
    Income tax paid: Tax on income is an application of profit.
    Statutory CSR spending: It is not treated as spent for the business.
    Advertising in a political party's souvenir: Advertisements in a party's publications are expressly disallowed.

tds-default-disallowance:
  unit: business
  section: disallowances
  source: income-tax 35(b)
  stem: In tax year 2026-27 a firm pays a resident without deducting the tax due at source, and the payee files no return. How much of the expense is disallowed?
  answer: 30%
  explanation: For a resident payee, 30% is disallowed. It is allowed in the year in which the tax is later paid.
  wrong:
    100%: The whole is disallowed for a payment to a non-resident.
    20%: That is the usual rate of deduction when a payee gives no PAN.
    50%: The share is smaller than half.

cash-payment:
  unit: business
  section: disallowances
  source: income-tax 36(4)
  stem: In tax year 2026-27 a trader pays one stationery bill of ₹14,000 in cash, all at once. How much is disallowed?
  answer: ₹14,000
  explanation: When cash paid to one person in a day exceeds ₹10,000, the whole payment is disallowed.
  wrong:
    ₹4,000: The whole payment is lost, not just the excess.
    ₹4,200: The 30% disallowance is for failing to deduct tax at source.
    ₹10,000: That is the threshold, not the amount disallowed.

cash-to-transporter:
  unit: business
  section: disallowances
  source: income-tax 36(6)
  stem: For tax year 2026-27, what is the daily limit on deductible cash payments to one person for hiring goods carriages?
  answer: ₹35,000
  explanation: The usual limit of ₹10,000 is raised to ₹35,000 for plying, hiring or leasing goods carriages.
  wrong:
    ₹10,000: That is the limit for other expenses.
    ₹20,000: That figure belongs to the rules on cash loans and deposits.
    ₹50,000: That is the threshold for taxing gifts.

excessive-payment-to-relative:
  unit: business
  section: disallowances
  source: income-tax 36(2)
  stem: A trader pays his brother ₹90,000 by bank transfer for goods fairly worth ₹60,000. How much may be disallowed?
  answer: ₹30,000
  explanation: A payment to a relative is disallowed so far as it is excessive or unreasonable.
  wrong:
    ₹90,000: The reasonable part remains deductible.
    ₹60,000: That is the part that is allowed.
    ₹27,000: The 30% rule is for failing to deduct tax at source.

partner-interest-ceiling:
  unit: business
  section: partners
  source: income-tax 35(e)
  stem: For tax year 2026-27, what is the highest yearly interest on partners' capital that a firm may deduct?
  answer: 12% simple
  explanation: Interest authorised by the deed is deductible up to 12% simple interest a year.
  wrong:
    12% compound: The ceiling is worked at simple interest.
    6% simple: That is the Partnership Act's rate on a partner's loan.
    18% simple: Interest above 12% is disallowed.

actual-payment-deadline:
  unit: business
  section: actual-payment
  source: income-tax 37(1) to 37(3)
  stem: 'Customs duty is unpaid at the year end. To be deducted for that year, it must be paid by:'
  answer: The due date of the return
  explanation: Taxes and duties are deducted on payment, but payment by the due date for filing the return counts for the year of the liability.
  wrong:
    30 April of the next year: The Act allows longer than a month.
    The end of the next year: Payment after the return's due date is deducted in the year of payment.
    The date of assessment: The date of assessment plays no part.

actual-payment-items:
  unit: business
  section: actual-payment
  source: income-tax 37(2)
  stem: Which accrued expense is deductible only on actual payment?
  answer: Interest on a bank loan
  explanation: Interest due to banks and financial institutions is on the list, with taxes, bonus, leave pay and employer's fund contributions.
  wrong:
    Rent of a private godown: Rent is deducted as it accrues.
    Interest due to a friend: The rule covers interest due to specified lenders such as banks.
    Fees of the auditor: Audit fees are deducted as they accrue.

micro-enterprise-dues:
  unit: business
  section: actual-payment
  source: income-tax 37(2)(g) and 37(3)
  stem: 'A January 2027 bill from a micro enterprise is paid in June 2027, past the MSMED Act''s time limit but before the return is due. It is deductible in:'
  answer: Tax year 2027-28
  explanation: A late payment to a micro or small enterprise is deducted in the year of payment. The grace up to the return's due date does not apply.
  wrong:
    Tax year 2026-27: Payment before the return's due date does not rescue these dues.
    Either year, by choice: The Act gives no option.
    Neither year: The deduction is postponed, not lost.

exchange-difference-on-asset:
  unit: business
  section: exchange
  source: income-tax 42
  stem: 'The rupee falls, so a firm pays more when it settles the price of an imported machine. The extra sum is:'
  answer: Added to the machine's actual cost
  explanation: An exchange difference on paying for an asset bought from abroad adjusts its cost, and so its depreciation.
  wrong:
    Deducted as a revenue expense: That is the treatment of differences on trading items.
    Treated as a speculation loss: No contract was settled without delivery.
    Treated as a short-term capital loss: No asset has been transferred.

exchange-gain-on-debtors:
  unit: business
  section: exchange
  source: income-tax 43
  stem: 'An exporter''s exchange gain on trade debtors is:'
  answer: Taxed as business income
  explanation: Exchange differences, other than those on imported assets, are income or loss, computed under the income computation and disclosure standards.
  wrong:
    Taxed as a capital gain: Trade debts are part of circulating capital.
    Deducted from the cost of assets: That is for differences on paying for imported assets.
    Exempt as a windfall: The Act expressly treats it as income.

audit-business-limit:
  unit: business
  section: tax-audit
  source: income-tax 63(1)
  stem: 'For tax year 2026-27, a business that deals mostly in cash and is outside the presumptive scheme needs a tax audit once turnover exceeds:'
  answer: ₹1 crore
  explanation: The ordinary limit for a business is ₹1 crore.
  wrong:
    ₹50 lakh: That is the limit for a profession.
    ₹2 crore: That is the ordinary ceiling for the presumptive scheme.
    ₹10 crore: That limit needs cash receipts and payments each within 5%.

audit-higher-limit-condition:
  unit: business
  section: tax-audit
  source: income-tax 63(1)
  stem: 'For tax year 2026-27, the tax audit limit rises to ₹10 crore if no more than 5% is in cash of the year''s:'
  answer: Receipts and payments, each
  explanation: Cash must be within 5% of all receipts, and also within 5% of all payments.
  wrong:
    Receipts, whatever the payments: Cash payments must pass the test too.
    Payments, whatever the receipts: Cash receipts must pass the test too.
    Loans and deposits: The test looks at all receipts and all payments.

audit-profession-limit:
  unit: business
  section: tax-audit
  source: income-tax 63(1)
  stem: 'For tax year 2026-27, an architect outside the presumptive scheme needs a tax audit once gross receipts exceed:'
  answer: ₹50 lakh
  explanation: The limit for a profession is ₹50 lakh, however the fees are received.
  wrong:
    ₹25 lakh: That is a turnover limit for an individual trader's duty to keep books.
    ₹75 lakh: That is the higher ceiling of the presumptive scheme for professions.
    ₹1 crore: That is the limit for a business.

audit-report-date:
  unit: business
  section: tax-audit
  source: income-tax 63(5)
  stem: By when must a tax audit report be furnished?
  answer: One month before the return's due date
  explanation: Where the return is due on 31 October, the report is due by 30 September.
  wrong:
    One month after the return's due date: The report comes before the return.
    On the same day that the return is due: It is due a month sooner.
    Within a month of the tax year's end: The date is counted back from the return's due date.

presumptive-not-for-llp:
  unit: business
  section: presumptive
  source: income-tax 58(11)
  stem: Which resident cannot use the presumptive scheme for small businesses (6% or 8% of turnover)?
  answer: A limited liability partnership
  explanation: The scheme is for resident individuals, HUFs and firms other than LLPs.
  wrong:
    A Hindu undivided family: A resident HUF is eligible.
    An ordinary partnership firm: A resident firm is eligible.
    A sole proprietor: A resident individual is eligible.

presumptive-profession:
  unit: business
  section: presumptive
  source: income-tax 58(2)
  stem: For tax year 2026-27, what share of a doctor's gross receipts is presumed to be profit under the scheme for professions?
  answer: 50%
  explanation: A resident in a specified profession may declare 50% of gross receipts, or the higher profit actually earned.
  wrong:
    8%: That is the rate for a small business's cash turnover.
    6%: That is the rate for a small business's digital turnover.
    30%: That is the standard deduction for house property.

goods-carriage-limit:
  unit: business
  section: presumptive
  source: income-tax 58(2)
  stem: 'The presumptive scheme for transporters is open to one who at no time in the year owns more than:'
  answer: 10 goods carriages
  explanation: Owning an eleventh vehicle, even for a day, takes him out of the scheme.
  wrong:
    5 goods carriages: The scheme allows twice as many.
    12 goods carriages: Twelve tonnes is the weight above which a vehicle is heavy.
    20 goods carriages: The scheme allows half as many.
