form-of-statements:
  unit: general
  section: schedule-iii
  source: companies 129(1)
  stem: Which section of the Companies Act, 2013 requires financial statements to be in the form given in Schedule III?
  answer: Section 129
  explanation: Section 129 requires a true and fair view, compliance with accounting standards and the form given in Schedule III.
  wrong:
    Section 128: This deals with keeping books of account.
    Section 133: This lets the Central Government prescribe accounting standards.
    Section 134: This deals with signing the statements and the Board's report.

division-one-users:
  unit: general
  section: schedule-iii
  basis: Schedule III to the Companies Act, 2013
  stem: Which companies follow Division I of Schedule III?
  answer: Those applying Accounting Standards (AS)
  explanation: Division I is for companies on the AS. Divisions II and III are for companies on Ind AS.
  wrong:
    Manufacturers applying Ind AS: These follow Division II.
    Non-banking financial companies applying Ind AS: These follow Division III.
    Banking and insurance companies: These use the forms set under their own Acts.

rounding-basis:
  unit: general
  section: schedule-iii
  basis: Schedule III, Division I, as amended in 2021
  stem: Since April 2021, which figure decides how a company rounds off its financial statements?
  answer: Total income
  explanation: The permitted units depend on whether total income is below ₹100 crore.
  wrong:
    Turnover: This was the test before the 2021 amendment.
    Net worth: This decides whether Ind AS applies, not rounding.
    Paid-up capital: Capital has no bearing on rounding.

operating-cycle-default:
  unit: general
  section: current-or-not
  basis: Schedule III, Division I
  stem: If a company's operating cycle cannot be identified, how long is it taken to be?
  answer: Twelve months
  explanation: The cycle runs from acquiring assets for processing to realising them in cash. Failing evidence, it is twelve months.
  wrong:
    Three months: This is the usual limit for a cash equivalent.
    Six months: Schedule III assumes a full year.
    Two years: A longer cycle is used when it can be identified, not by default.

long-cycle-receivable:
  unit: general
  section: current-or-not
  basis: Schedule III, Division I
  stem: A shipbuilder's operating cycle is 20 months. A customer's debt for a year-end sale will be collected in 15 months. How is it classified?
  answer: As a current asset
  explanation: An asset expected to be realised within the normal operating cycle is current, even if that takes over twelve months.
  wrong:
    As a non-current asset: Twelve months is just one test, and the operating cycle is another.
    As a long-term loan or advance: It arose from a sale, so it is a trade receivable.
    As partly current and partly non-current: The whole debt falls within the operating cycle.

useful-lives-schedule:
  unit: general
  section: remuneration-dividend
  source: companies 123(2)
  stem: Which Schedule to the Companies Act, 2013 governs depreciation?
  answer: Schedule II
  explanation: Depreciation must be provided as Schedule II lays down before a dividend is declared.
  wrong:
    Schedule III: This gives the form of the financial statements.
    Schedule V: This deals with managerial appointments and pay.
    Schedule VII: This lists corporate social responsibility activities.

managerial-ceiling:
  unit: general
  section: remuneration-dividend
  source: companies 197(1)
  stem: Unless members approve more, a public company's total managerial remuneration is limited to what part of net profits?
  answer: 11%
  explanation: The overall limit for all directors and the manager is 11% of net profits computed under section 198.
  wrong:
    5%: This is the limit for a single managing or whole-time director.
    10%: This is the limit for two or more managing or whole-time directors together.
    3%: This is for other directors where there is no managing or whole-time director or manager.

other-income:
  unit: profit-loss
  section: income
  basis: Schedule III, Division I
  stem: Which item does a manufacturing company show under Other income?
  answer: All of these
  explanation: Interest, dividends and gains on investments lie outside a manufacturer's operations, so each is other income.
  wrong:
    Interest on bank deposits: This is other income, but so are the rest.
    Dividends received: This is one of several kinds of other income.
    Net gain on selling investments: This belongs there, along with interest and dividends.

finance-company-interest:
  unit: profit-loss
  section: income
  basis: Schedule III, Division I
  stem: Under which head does a finance company show the interest that it earns on loans?
  answer: Revenue from operations
  explanation: Lending is a finance company's business, so its interest is operating revenue.
  wrong:
    Other income: This is where a non-finance company shows interest.
    Exceptional items: The interest is routine, not unusual in size or nature.
    Finance costs (net): Interest earned is not set off against interest paid.

scrap-sales:
  unit: profit-loss
  section: income
  basis: Schedule III, Division I
  stem: A steel maker regularly sells the scrap from its production. How is the income classified?
  answer: Other operating revenue
  explanation: The scrap arises from the main operations, though it is not the main product, so it is part of revenue from operations.
  wrong:
    Other income: This is for income unconnected with operations, such as dividends.
    Exceptional item: Regular sales are not unusual in size or nature.
    Extraordinary item: Selling scrap is an ordinary activity of the business.

employee-benefits-head:
  unit: profit-loss
  section: expenses
  basis: Schedule III, Division I
  stem: Which item is not part of Employee benefits expense?
  answer: Auditor's fees
  explanation: An auditor is not an employee. Payments to the auditor are disclosed under Other expenses.
  wrong:
    Staff welfare expenses: Schedule III lists these under employee benefits.
    Provident fund contributions: The employer's contribution is an employee benefit.
    Stock option expense: Options granted to staff are an employee benefit.

debenture-interest-head:
  unit: profit-loss
  section: expenses
  basis: Schedule III, Division I
  stem: Under which head of the Statement of Profit and Loss is interest on a company's debentures charged?
  answer: Finance costs
  explanation: Finance costs cover interest expense and other costs of borrowing.
  wrong:
    Other expenses: This takes the costs that have no head of their own.
    Exceptional items: Interest is a regular cost, not an unusual one.
    Amortisation expense: This is the write-off of intangible assets.

separate-disclosure-limit:
  unit: profit-loss
  section: expenses
  basis: Schedule III, Division I
  stem: Under Division I, revenue from operations is ₹4 crore. An item of expense needs separate disclosure if it exceeds what amount?
  answer: ₹4,00,000
  explanation: The limit is the higher of 1% of revenue from operations and ₹1,00,000. Here 1% is ₹4,00,000.
  wrong:
    ₹1,00,000: This is the lower of the two limits, and the higher applies.
    ₹10,00,000: This is the fixed limit in Division II.
    ₹20,00,000: This takes 5% of revenue instead of 1%.

transfer-to-reserve:
  unit: profit-loss
  section: remuneration-dividend
  basis: Schedule III, Division I
  stem: Under Division I, where is a transfer of profit to general reserve shown?
  answer: In the note on reserves and surplus
  explanation: The Statement of Profit and Loss has no appropriation section. Appropriations appear as movements in the surplus.
  wrong:
    Under other expenses: A transfer to reserve is an appropriation, not an expense.
    Under exceptional items: It does not enter the calculation of profit at all.
    In the note on long-term provisions: A reserve is retained profit, not a liability.

share-warrants:
  unit: liabilities
  section: shareholders-funds
  basis: Schedule III, Division I
  stem: Which item is part of Shareholders' funds?
  answer: Money received against share warrants
  explanation: Shareholders' funds are share capital, reserves and surplus, and money received against share warrants.
  wrong:
    Share application money pending allotment: This has its own head, just after shareholders' funds.
    Calls received in advance: These are shown under other current liabilities.
    All of these: Application money and calls in advance lie outside shareholders' funds.

debit-balance:
  unit: liabilities
  section: shareholders-funds
  basis: Schedule III, Division I
  stem: How is a debit balance of the Statement of Profit and Loss shown in the balance sheet?
  answer: As a negative figure in reserves and surplus
  explanation: The loss is shown as a negative surplus, even if this turns the total of reserves and surplus negative.
  wrong:
    As miscellaneous expenditure, an asset: Schedule III has no such head, and a loss is not an asset.
    As a deduction from share capital: Share capital is not reduced by trading losses.
    As a short-term provision: A past loss is not an obligation to anyone.

options-outstanding:
  unit: liabilities
  section: shareholders-funds
  basis: Schedule III, Division I
  stem: Under which head is the Share Options Outstanding Account shown?
  answer: Reserves and surplus
  explanation: Schedule III lists it among the reserves, beside securities premium and the capital redemption reserve.
  wrong:
    Share capital: No shares exist until the options are exercised.
    Long-term provisions: The options will be settled in shares, so they are not a liability.
    Other current liabilities: No cash is owed to the option holders.

large-shareholders:
  unit: liabilities
  section: shareholders-funds
  basis: Schedule III, Division I
  stem: The note on share capital names every shareholder who holds more than what part of the shares?
  answer: 5%
  explanation: Each holder of more than 5% is named, with the number of shares held.
  wrong:
    2%: A holder of this size is named only if a promoter.
    10%: Disclosure starts at half this level.
    20%: This is the mark of significant influence over an associate.

current-maturities:
  unit: liabilities
  section: liabilities
  basis: Schedule III, Division I, as amended in 2021
  stem: Since April 2021, where are current maturities of long-term borrowings shown?
  answer: Short-term borrowings
  explanation: Instalments due within twelve months are current, and are disclosed separately under short-term borrowings.
  wrong:
    Other current liabilities: They were shown here before the 2021 amendment.
    Long-term borrowings: This holds the part that is due after twelve months.
    Trade payables: These are dues for goods and services.

unpaid-dividend-head:
  unit: liabilities
  section: liabilities
  basis: Schedule III, Division I
  stem: Under Division I, where is an unclaimed dividend shown?
  answer: Other current liabilities
  explanation: A declared dividend is a debt that the shareholder may claim at any time.
  wrong:
    Short-term provisions: The amount is known exactly, so it is not a provision.
    Reserves and surplus: Once declared, it no longer belongs to the company.
    Trade payables: It is not owed for goods or services.

deferred-tax-head:
  unit: liabilities
  section: liabilities
  basis: Schedule III, Division I
  stem: Which of these is a non-current liability?
  answer: Deferred tax liability
  explanation: Schedule III places net deferred tax liabilities under non-current liabilities, whenever they may reverse.
  wrong:
    Provision for this year's income tax: This is a short-term provision.
    Bank loan repayable on demand: This is a short-term borrowing.
    None of these: Deferred tax is shown as non-current.

proposed-dividend:
  unit: liabilities
  section: contingent-items
  basis: Schedule III, Division I, and AS 4
  stem: How is a dividend proposed after the balance sheet date shown in that year's statements?
  answer: As a disclosure in the notes
  explanation: There is no obligation at the balance sheet date, so the dividend is disclosed but not provided for.
  wrong:
    As a short-term provision: This was the practice before AS 4 was revised in 2016.
    As a current liability: It becomes a liability when it is declared.
    As an expense of the year: A dividend is a distribution of profit, not an expense.

commitment-example:
  unit: liabilities
  section: contingent-items
  basis: Schedule III, Division I
  stem: Which item does Schedule III class as a commitment rather than a contingent liability?
  answer: Uncalled liability on partly paid shares held
  explanation: Commitments include uncalled amounts on partly paid investments and capital contracts not yet carried out.
  wrong:
    Claims against the company not acknowledged as debts: A disputed claim is a contingent liability.
    Guarantees given for a subsidiary's loan: A guarantee is a contingent liability.
    Bills discounted that have yet to mature: These are a contingent liability, arising if the bills are dishonoured.

loose-tools:
  unit: assets
  section: current-assets
  basis: Schedule III, Division I
  stem: Under which head does Schedule III list loose tools?
  answer: Inventories
  explanation: Inventories include raw materials, work-in-progress, finished goods, stock-in-trade, stores and spares, and loose tools.
  wrong:
    Other current assets: This takes current assets that fit no named head.
    Capital work-in-progress: This is for fixed assets still being built.
    Other non-current assets: Loose tools are listed among the current assets.

capital-advances:
  unit: assets
  section: non-current-assets
  basis: Schedule III, Division I
  stem: Under Division I, where is an advance paid to a supplier of machinery shown?
  answer: Long-term loans and advances
  explanation: A capital advance will turn into a non-current asset, so it is non-current whenever delivery is due.
  wrong:
    Short-term loans and advances: The advance will not come back as cash or be used in the operating cycle.
    Capital work-in-progress: Schedule III keeps capital advances out of this head.
    Trade receivables: These arise from sales of goods or services.

software-head:
  unit: assets
  section: non-current-assets
  basis: Schedule III, Division I
  stem: Under which head does Schedule III list computer software that a company uses in its business?
  answer: Intangible assets
  explanation: Intangible assets include goodwill, brands, computer software, mastheads, mining rights, patents and licences.
  wrong:
    Office equipment: The computers are tangible, but the software is listed apart from them.
    Inventories: The software is held for use, not for sale.
    Investments: The software serves the business, and is not held for a return.

building-under-construction:
  unit: assets
  section: non-current-assets
  basis: Schedule III, Division I
  stem: A company's own factory is half built at the year end. Where is its cost shown?
  answer: Capital work-in-progress
  explanation: A tangible asset that is not yet ready for use has its own line among the non-current assets.
  wrong:
    Inventories, as work-in-progress: That is for partly made goods meant for sale.
    Non-current investments: The factory is for use, not held as an investment.
    Intangible assets under development: A factory has physical substance.

cheques-on-hand:
  unit: assets
  section: current-assets
  basis: Schedule III, Division I
  stem: Under which head are cheques and drafts on hand shown?
  answer: Cash and cash equivalents
  explanation: This head covers balances with banks, cheques and drafts on hand, and cash on hand.
  wrong:
    Trade receivables: The customer has already paid by handing over the cheque.
    Current investments: A cheque is not held to earn a return.
    Short-term advances: Nothing has been lent or advanced.

changes-in-equity:
  unit: division-two
  section: division-two
  basis: Schedule III, Division II
  stem: Which statement does Division II of Schedule III require that Division I does not?
  answer: Statement of changes in equity
  explanation: Companies on Ind AS reconcile the opening and closing balances of share capital and other equity in this statement.
  wrong:
    Statement of profit and loss: This is required under each Division.
    Statement of funds flow: A funds flow statement is required under neither.
    Statement of value added: This is a voluntary report.

other-equity:
  unit: division-two
  section: division-two
  basis: Schedule III, Division II
  stem: On the face of a Division II balance sheet, which line includes retained earnings?
  answer: Other equity
  explanation: Equity has two lines, equity share capital and other equity. Reserves and retained earnings fall in other equity.
  wrong:
    Equity share capital: This holds the paid-up value of equity shares alone.
    Other financial liabilities: Retained earnings are not owed under any contract.
    Provisions: These are liabilities of uncertain timing or amount.

division-two-order:
  unit: division-two
  section: division-two
  basis: Schedule III, Division II
  stem: With which group does a Division II balance sheet begin?
  answer: Non-current assets
  explanation: Division II puts assets before equity and liabilities, and starts with the non-current ones.
  wrong:
    Shareholders' funds: This opens a Division I balance sheet.
    Current assets: These follow the non-current assets.
    Non-current liabilities: These come after assets and equity.

redeemable-preference:
  unit: division-two
  section: division-two-items
  basis: Schedule III, Division II, and Ind AS 32
  stem: Under Division II, how are preference shares with compulsory dividends and compulsory cash redemption shown?
  answer: As borrowings
  explanation: The company cannot avoid paying cash, so in substance the shares are a financial liability.
  wrong:
    As share capital: Division I follows legal form in this way, but Division II follows substance.
    As other equity: An instrument that must be repaid in cash is not equity.
    As provisions: The amount and date of payment are fixed, not uncertain.

financial-asset-example:
  unit: division-two
  section: division-two-items
  basis: Schedule III, Division II
  stem: Which item is grouped under Financial assets in a Division II balance sheet?
  answer: Trade receivables
  explanation: A receivable is a contractual right to cash. It is grouped with investments, loans and cash.
  wrong:
    Inventories: Goods give no contractual right to cash, and have their own line.
    All of these: Inventories and prepayments give no right to receive cash.
    Prepaid expenses: These will be settled in services, not cash.
