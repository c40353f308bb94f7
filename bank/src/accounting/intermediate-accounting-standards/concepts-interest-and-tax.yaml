qualifying-asset:
  unit: as-16
  section: borrowing-costs
  basis: AS 16
  stem: Which of these is a qualifying asset under AS 16?
  answer: A dam that takes years to build
  explanation: A qualifying asset necessarily takes a substantial time to get ready for its use or sale.
  wrong:
    A lorry that is ready for use when it is bought: It needs no time to get ready.
    Biscuits that are baked in bulk every day: Stock made routinely in a short time does not qualify.
    Shares that are held for the long term: They need no preparation.
not-a-borrowing-cost:
  unit: as-16
  section: borrowing-costs
  basis: AS 16
  stem: Which of these is not a borrowing cost?
  answer: Dividend on equity shares
  explanation: AS 16 does not deal with the actual or imputed cost of owners' equity.
  wrong:
    Commitment charges on a loan: They are a cost of borrowing.
    Finance charges on a finance lease: They are included in borrowing costs.
    Discount on debentures, as amortised: That is included in borrowing costs.
substantial-period:
  unit: as-16
  section: borrowing-costs
  basis: AS 16
  stem: What length of time is ordinarily taken as a substantial period under AS 16?
  answer: Twelve months
  explanation: A shorter or longer period may be justified by the facts.
  wrong:
    Three months: That would ordinarily be too short.
    Six months: That is half the usual benchmark.
    Three years: An asset can qualify well before that.
capitalisation-conditions:
  unit: as-16
  section: capitalisation-period
  basis: AS 16
  stem: Which condition must be met before borrowing costs begin to be capitalised?
  answer: All of these
  explanation: Capitalisation starts only when all three conditions are met together.
  wrong:
    Money is being spent on the asset: That is needed, but is not enough alone.
    Borrowing costs are being incurred: That is needed, along with the others.
    Work to prepare the asset is under way: That is one of three conditions.
capitalisation-suspended:
  unit: as-16
  section: capitalisation-period
  basis: AS 16
  stem: Work on a factory stops for seven months because of a dispute. What happens to the interest for those months?
  answer: It is charged as an expense
  explanation: Capitalisation is suspended during an extended break in active development.
  wrong:
    It is added to the factory's cost: That is allowed only for a delay that is a necessary part of the work.
    It is capitalised when work resumes: Interest for the break is never capitalised.
    It is set against capital reserve: It is an ordinary expense of the period.
capitalisation-ceases:
  unit: as-16
  section: capitalisation-period
  basis: AS 16
  stem: When does the capitalisation of borrowing costs cease?
  answer: When the asset is substantially ready for use
  explanation: Minor finishing work does not extend the period.
  wrong:
    When the loan has been repaid: The loan may run for years after the asset is ready.
    When the asset reaches its full capacity: It stops once the asset is ready, however little it is used.
    When the asset first earns a profit: Profit has no bearing on it.
general-borrowings-rate:
  unit: as-16
  section: amount-capitalised
  basis: AS 16
  stem: An asset is built from general borrowings of ₹30 lakh at 10% and ₹10 lakh at 14%, both owed all year. What is the capitalisation rate?
  answer: 11%
  explanation: The weighted average is interest of ₹4.4 lakh on ₹40 lakh.
  wrong:
    12%: That is the simple average of the rates.
    14%: That uses only the dearer loan.
    10%: That uses only the larger loan.
working-capital-interest:
  unit: as-16
  section: amount-capitalised
  basis: AS 16
  stem: Part of a term loan is used as ordinary working capital. How is the interest on that part treated?
  answer: Expensed in the period
  explanation: Only borrowing costs that are directly attributable to a qualifying asset are capitalised.
  wrong:
    Added to fixed assets: That part of the loan financed no qualifying asset.
    Added to trade debtors: Interest is never added to debtors.
    Deferred until the loan is repaid: It is an expense as it accrues.
tax-expense-parts:
  unit: as-22
  section: differences
  basis: AS 22
  stem: What does the tax expense for a period consist of under AS 22?
  answer: Both current tax and deferred tax
  explanation: Together they match the tax with the accounting income of the period.
  wrong:
    Current tax and advance tax: Advance tax is only a payment towards current tax.
    Deferred tax and tax deducted at source: Tax deducted at source is a way of paying current tax.
    The tax actually paid in the period: Tax is accounted for as it accrues.
timing-difference-meaning:
  unit: as-22
  section: differences
  basis: AS 22
  stem: What is a timing difference?
  answer: One that arises in one period and can reverse later
  explanation: The item enters both accounting and taxable income, but in different periods.
  wrong:
    One that arises in one period and will never reverse: That is a permanent difference.
    One caused by paying tax after its due date: That leads to interest, not to deferred tax.
    One caused by an error in the tax return: An error is simply corrected.
permanent-difference-effect:
  unit: as-22
  section: differences
  basis: AS 22
  stem: A penalty is charged in the books, but will never be allowed for tax. What does it give rise to?
  answer: No deferred tax
  explanation: It is a permanent difference, so it has no tax effect in later years.
  wrong:
    A deferred tax asset: No future deduction will arise.
    A deferred tax liability: No future tax will arise from it.
    A tax refund: Disallowing it raises this year's tax.
higher-tax-depreciation:
  unit: as-22
  section: differences
  basis: AS 22
  stem: Depreciation for tax exceeds book depreciation in an asset's first year. What arises?
  answer: A deferred tax liability
  explanation: Less tax is paid now, and more will be paid when the difference reverses.
  wrong:
    A deferred tax asset: That arises when more tax is paid now and less later.
    A permanent difference: Total depreciation evens out over the asset's life.
    A contingent liability: The tax effect is recognised, not merely disclosed.
virtual-certainty:
  unit: as-22
  section: deferred-tax
  basis: AS 22
  stem: A company has carried-forward tax losses. What does it need in order to recognise a deferred tax asset?
  answer: Virtual certainty of future taxable income
  explanation: The certainty must be backed by convincing evidence, such as binding orders.
  wrong:
    Reasonable certainty of future taxable income: That is enough only when there are no tax losses or unabsorbed depreciation.
    A hopeful forecast by its management: A forecast alone is not convincing evidence.
    A resolution of its shareholders: A resolution is no evidence of future income.
deferred-tax-rate:
  unit: as-22
  section: deferred-tax
  basis: AS 22
  stem: Which tax rate is used to measure deferred tax?
  answer: The rate enacted or substantively enacted by the year end
  explanation: Deferred tax follows the law as it stands on the balance sheet date.
  wrong:
    The rate in force when the difference first arose: Balances are remeasured when the rate changes.
    The rate that management expects future Budgets to set: A guess about future law is not used.
    The average rate of the last three years: Past rates do not measure future tax.
deferred-tax-not-discounted:
  unit: as-22
  section: deferred-tax
  basis: AS 22
  stem: Which statement about deferred tax balances is true under AS 22?
  answer: They are not discounted
  explanation: AS 22 neither requires nor permits discounting to present value.
  wrong:
    They are shown as current items: They are shown separately from current assets and liabilities.
    They are never reviewed again: Deferred tax assets are reviewed at each balance sheet date.
    None of these: It is true that they are not discounted.
