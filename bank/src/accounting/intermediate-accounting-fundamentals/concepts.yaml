framework-of-objectives:
  unit: frameworks
  section: frameworks
  stem: Which framework of accounting sets out the objectives and elements of financial statements?
  answer: Conceptual
  explanation: 'The conceptual framework is the theory on which standards are built: objectives, qualities, elements, recognition and measurement.'
  wrong:
    Legal: The legal framework is the statutes that require accounts, such as company law.
    Institutional: The institutional framework is the professional bodies that develop practice.
    None of these: The conceptual framework does exactly this.
standard-overrides-framework:
  unit: frameworks
  section: frameworks
  basis: ICAI's Framework for financial statements
  stem: An Accounting Standard conflicts with the conceptual framework. Which is followed?
  answer: The Accounting Standard
  explanation: The framework is not itself a standard, and nothing in it overrides one.
  wrong:
    The conceptual framework: The framework guides those who write standards, but does not override them.
    Whichever was issued later: The dates of issue do not matter.
    Whichever gives the lower profit: Prudence is not a rule for choosing between the two.
equity-residual-interest:
  unit: frameworks
  section: elements
  basis: ICAI's Framework for financial statements
  stem: Which element is the residual interest in assets after all liabilities are deducted?
  answer: Equity
  explanation: 'Equity is what remains for the owners: assets less liabilities.'
  wrong:
    Income: Income is an increase in economic benefits during a period.
    Provision: A provision is a liability whose amount has to be estimated.
    Working capital: That is current assets less current liabilities, and is not an element.
current-cost-basis:
  unit: frameworks
  section: elements
  basis: ICAI's Framework for financial statements
  stem: Which measurement basis carries an asset at what an equivalent asset would cost to buy today?
  answer: Current cost
  explanation: Current cost is the cash that would have to be paid to acquire the same or an equivalent asset now.
  wrong:
    Historical cost: That is the amount paid when the asset was acquired.
    Realisable value: That is what the asset would fetch in an orderly sale.
    Value in use: That is the discounted cash flow expected from using the asset.
company-books-place:
  unit: frameworks
  section: company-books
  source: companies 128(1)
  stem: Unless its Board decides on another place in India, where must a company keep its books of account?
  answer: At its registered office
  explanation: Section 128 names the registered office. If the Board chooses another place in India, the company must notify the Registrar.
  wrong:
    At its auditor's office: The auditor has a right of access to the books, but does not keep them.
    At the Registrar's office: The Registrar receives the financial statements, not the books.
    At its largest branch office: A branch may keep the books of its own transactions, whatever its size.
books-kept-eight-years:
  unit: frameworks
  section: company-books
  source: companies 128(5)
  stem: A long-established company is clearing out old ledgers and vouchers. At least how many past years' records must it keep?
  answer: Eight
  explanation: Books and their vouchers are kept for at least the eight financial years before the current one.
  wrong:
    Three: The Act requires a much longer period.
    Five: Five years falls three short of the requirement.
    Ten: A company may choose to keep them longer, but the minimum is eight.
substance-over-form-building:
  unit: principles
  section: principles
  stem: A buyer has paid for a building and occupies it, but registration is pending. Which principle puts it in the buyer's books?
  answer: Substance over form
  explanation: Accounts follow the economic reality of a transaction, and not merely its legal form.
  wrong:
    Money measurement: That limits the books to what can be stated in money.
    Objectivity: That asks for documents in support of entries.
    Conservatism: That provides for expected losses and does not anticipate gains.
matching-commission:
  unit: principles
  section: principles
  stem: Commission on March sales is paid in May, but charged in the year ended 31 March. Which concept requires this?
  answer: Matching
  explanation: Costs are charged in the same period as the revenue that they helped to earn.
  wrong:
    Entity: The entity concept separates the business from its owner.
    Materiality: Materiality concerns whether an item is large enough to matter.
    Historical cost: That fixes the amount at which assets are recorded.
closure-changes-values:
  unit: principles
  section: principles
  stem: A firm has decided to close down next month. At what amount should it show its plant?
  answer: Net realisable value
  explanation: Once the going concern assumption fails, assets are shown at what they are expected to fetch.
  wrong:
    Cost less depreciation: That basis assumes that the business will go on using the plant.
    Replacement cost: A firm that is closing will not replace its plant.
    Original cost: Cost tells readers nothing about what the plant will now fetch.
secret-reserve-cause:
  unit: principles
  section: principles
  stem: Which of these creates a secret reserve?
  answer: All of these
  explanation: Each understates profit and net assets without the balance sheet showing a reserve.
  wrong:
    Charging excessive depreciation: This does hide a reserve, but so do the others.
    Undervaluing closing stock: This understates assets, but so do the others.
    Writing off new plant as repairs: This hides an asset, but the others also create secret reserves.
accrual-profit-case:
  unit: principles
  section: cash-and-accrual
  stem: A consultant bills ₹90,000, collects ₹70,000 and incurs expenses of ₹30,000, of which ₹25,000 is paid. What is the accrual profit?
  answer: ₹60,000
  explanation: Revenue earned of ₹90,000 less expenses incurred of ₹30,000 is ₹60,000.
  wrong:
    ₹45,000: That is the profit on the cash basis.
    ₹65,000: That deducts only the expenses paid.
    ₹40,000: That counts only the fees collected.
provision-is-charge:
  unit: principles
  section: provisions-reserves
  stem: How does a provision differ from a reserve?
  answer: It is a charge against profit
  explanation: A provision is made in arriving at profit, even in a year of loss. A reserve is set aside out of profit.
  wrong:
    It is an appropriation of profit: That describes a reserve.
    It is free for distribution: A provision meets a known liability or loss, so it cannot be distributed.
    It is part of owners' funds: Reserves belong to the owners. Provisions do not.
legal-fees-defending-title:
  unit: capital-revenue
  section: capital-revenue
  stem: Legal fees are paid to defend the title to land that a firm has long owned. What are they?
  answer: Revenue expenditure
  explanation: They only maintain an existing asset, and add nothing to it.
  wrong:
    Capital expenditure: Legal fees are capital when they are paid to acquire the asset.
    A prepaid expense: The service has already been received.
    A capital loss: No asset has been lost or sold.
cinema-extra-seats:
  unit: capital-revenue
  section: capital-revenue
  stem: Which of these outlays by a cinema is capital expenditure?
  answer: Adding a balcony with 100 seats
  explanation: It increases the earning capacity of the building for years to come.
  wrong:
    Renewing the annual licence: The benefit lasts for one year.
    Repainting the hall: That only maintains the building.
    All of these: Renewing a licence and repainting are recurring running costs.
temporary-site-huts:
  unit: capital-revenue
  section: capital-revenue
  stem: Huts are put up for workers while a factory is built, and then demolished. Which account bears their cost?
  answer: Factory Building
  explanation: The huts were needed to construct the factory, so their cost is part of its cost.
  wrong:
    Profit and Loss: The huts are not a running cost of the business.
    Staff Welfare Expenses: These workers were building an asset, not running the business.
    Repairs and Maintenance: Nothing was repaired.
insurance-money-for-machine:
  unit: capital-revenue
  section: capital-receipts
  stem: Which of these is a capital receipt?
  answer: Insurance money for a machine destroyed
  explanation: It takes the place of a fixed asset, so it is capital.
  wrong:
    Insurance money for stock destroyed: It takes the place of trading goods, so it is revenue.
    Recovery of a trade debt written off: It arises from trading, so it is revenue.
    Damages for late supply of goods: They make good trading profit, so they are revenue.
share-premium-capital-profit:
  unit: capital-revenue
  section: capital-receipts
  stem: Which of these is a capital profit?
  answer: Premium on an issue of shares
  explanation: It arises from raising capital, and not from trading.
  wrong:
    Discount received from suppliers: It arises in ordinary trading, so it is revenue.
    Profit on the sale of goods: That is the main revenue profit of a trader.
    Commission earned as an agent: It is earned from ordinary services, so it is revenue.
adjusted-trial-balance-step:
  unit: journal-ledger
  section: cycle
  stem: In the accounting cycle, what is drawn up directly after the adjusting entries have been posted?
  answer: The adjusted trial balance
  explanation: It proves the ledger again, and supplies the figures for the financial statements.
  wrong:
    The post-closing trial balance: That comes later, after the closing entries.
    The opening entry: That begins the next year's books.
    The subsidiary books: They are written up during the year, as transactions occur.
asset-sold-at-loss-equation:
  unit: journal-ledger
  section: cycle
  stem: Furniture with a book value of ₹20,000 is sold for ₹16,000 in cash. What is the effect on the accounting equation?
  answer: Assets and capital fall by ₹4,000
  explanation: Cash of ₹16,000 replaces an asset of ₹20,000, and the loss reduces capital.
  wrong:
    Assets and capital rise by ₹16,000: That ignores the furniture given up.
    Assets and liabilities fall by ₹4,000: A loss falls on the owner, not on the creditors.
    Total assets stay the same: That would be so only on a sale at book value.
closing-entry-returns-inward:
  unit: journal-ledger
  section: journal-proper
  stem: Which entry closes the Returns Inward Account?
  answer: Debit Sales, credit Returns Inward
  explanation: Returns inward have a debit balance, which is transferred out to reduce sales.
  wrong:
    Debit Returns Inward, credit Sales: That would double the balance instead of closing it.
    Debit Purchases, credit Returns Inward: It is returns outward that are set against purchases.
    Debit Returns Inward, credit Debtors: That records the return itself.
journal-proper-contents:
  unit: journal-ledger
  section: journal-proper
  stem: Which of these is recorded in the journal proper?
  answer: Writing off a bad debt
  explanation: It involves no cash and fits no special day book.
  wrong:
    Sale of goods on credit: That goes in the sales day book.
    Buying a van for cash: That goes in the cash book.
    All of these: Credit sales of goods and cash payments have books of their own.
general-ledger-accounts:
  unit: journal-ledger
  section: ledgers
  stem: A firm keeps a sales ledger, a purchases ledger and a general ledger. Where is its Sales Account?
  answer: In the general ledger
  explanation: Real and nominal accounts, including Sales and Purchases, are kept in the general ledger.
  wrong:
    In the sales ledger: Despite its name, that holds the personal accounts of credit customers.
    In the purchases ledger: That holds the personal accounts of credit suppliers.
    In the sales day book: That is a book of original entry, and holds no accounts.
customer-credit-balance:
  unit: journal-ledger
  section: ledgers
  stem: What could explain a credit balance on a customer's account?
  answer: The customer has paid in advance
  explanation: More has been received than has been billed, so the firm owes goods or money.
  wrong:
    The customer's cheque was dishonoured: A dishonour is debited to the customer.
    An invoice was posted to it twice: That would overstate the debit balance.
    Interest was charged on overdue sums: Interest charged is debited to the customer.
dishonour-reverses-discount:
  unit: cash-bank
  section: cash-book
  stem: A cheque for ₹9,800, taken in full settlement of ₹10,000, is dishonoured. By how much is the customer debited in all?
  answer: ₹10,000
  explanation: The cheque is reversed in the cash book, and the ₹200 of discount is cancelled through the journal.
  wrong:
    ₹9,800: The discount was for payment, so it is cancelled too.
    ₹9,600: The discount is added back, not deducted again.
    ₹10,200: The discount is added to the cheque, not to the original debt.
balance-sheet-bank-figure:
  unit: cash-bank
  section: reconciliation
  stem: After a bank reconciliation, which bank figure goes in the balance sheet?
  answer: The amended cash book balance
  explanation: It includes the items learned from the bank and corrects the firm's own errors.
  wrong:
    The bank statement balance: That leaves out cheques that are still in transit.
    The original cash book balance: That lacks items such as bank charges.
    The lower of the two balances: The figure is found by correction, not by choosing the lower.
bank-error-in-statement:
  unit: cash-bank
  section: reconciliation
  stem: A bank wrongly debits a firm with another customer's cheque. Where does the firm deal with this?
  answer: In the reconciliation statement
  explanation: The firm's books are right. The item is a reconciling difference until the bank corrects it.
  wrong:
    In the amended cash book: The cash book is amended only for the firm's own errors and omissions.
    In the Suspense Account: The firm's trial balance is not affected.
    In the Profit and Loss Account: The firm has lost nothing, since the bank must reverse it.
overdraft-start-addition:
  unit: cash-bank
  section: reconciliation
  stem: A reconciliation starts from the overdraft in the cash book. Which item increases the overdraft?
  answer: Interest charged by the bank
  explanation: The bank has already charged it, so the pass book overdraft is larger.
  wrong:
    Cheques issued but not yet presented: The bank has not paid them, so its overdraft is smaller.
    Dividends collected by the bank: The bank has credited them, so its overdraft is smaller.
    A direct deposit by a customer: It has reduced the overdraft at the bank.
difference-divisible-by-nine:
  unit: trial-balance
  section: scrutiny
  stem: The difference in a trial balance is exactly divisible by 9. Which error does this suggest?
  answer: Transposed digits
  explanation: Swapping digits, as in 540 for 450, gives a difference that is a multiple of 9.
  wrong:
    An error of principle: That causes no difference in the trial balance.
    A complete omission: That leaves both sides short by the same amount.
    An entry made twice: A whole entry made twice raises both sides equally.
wrong-side-doubles:
  unit: trial-balance
  section: scrutiny
  stem: Discount allowed of ₹700 is posted to the credit of the Discount Account. How do the trial balance totals differ?
  answer: Credits are higher by ₹1,400
  explanation: Debits are short by ₹700 and credits are in excess by ₹700.
  wrong:
    Credits are higher by ₹700: A posting on the wrong side makes a difference of twice its amount.
    Debits are higher by ₹1,400: It is the credit side that received the extra posting.
    Debits are higher by ₹700: The debit is missing, so debits cannot be the higher.
opening-stock-in-trial-balance:
  unit: trial-balance
  section: scrutiny
  stem: A trial balance lists Purchases and an undated item, Stock. No adjustments have been made. What is that stock?
  answer: Opening stock
  explanation: The Stock Account keeps its opening balance until closing stock is brought in by an adjustment.
  wrong:
    Closing stock: Closing stock appears only after purchases have been adjusted for it.
    Average stock: An average is never a ledger balance.
    Stock sold in the year: That is the cost of goods sold, which has yet to be worked out.
reserve-discount-creditors-balance:
  unit: trial-balance
  section: scrutiny
  stem: Which of these has a debit balance in a trial balance?
  answer: Provision for discount on creditors
  explanation: It is an expected gain that is deducted from creditors, so its balance is a debit.
  wrong:
    Provision for discount on debtors: It is deducted from an asset, so its balance is a credit.
    Provision for depreciation on plant: It accumulates credits against the cost of the plant.
    Provision for bad and doubtful debts: It is a credit balance that is set against debtors.
sale-through-purchases-book:
  unit: rectification
  section: rectification
  stem: A credit sale of ₹3,000 to Ravi was entered in the purchases book and posted from there. How is Ravi's account corrected?
  answer: Debit it with ₹6,000
  explanation: ₹3,000 cancels the wrong credit, and another ₹3,000 records the sale.
  wrong:
    Debit it with ₹3,000: That only cancels the wrong credit.
    Credit it with ₹6,000: Ravi is a debtor, and has already been wrongly credited.
    Credit it with ₹3,000: That repeats the error.
one-sided-before-trial-balance:
  unit: rectification
  section: rectification
  stem: How is a one-sided error corrected if it is found before the trial balance is drawn up?
  answer: By a posting in the account affected
  explanation: There is no Suspense Account yet, so the one account is corrected directly with a note.
  wrong:
    By an entry through the Suspense Account: That account is opened only after a trial balance disagrees.
    By an entry through the Capital Account: The owner's capital is not involved.
    By an entry through the Trading Account: The final accounts have not yet been prepared.
dishonour-debited-to-allowances:
  unit: rectification
  section: rectification
  stem: A customer's dishonoured cheque was debited to the Allowances Account. Which entry corrects this?
  answer: Debit the customer, credit Allowances
  explanation: The customer owes the money again, and no allowance was given.
  wrong:
    Debit Allowances, credit the customer: That repeats the wrong debit.
    Debit the customer, credit Bank: Bank was rightly credited at the time of the dishonour.
    Debit Suspense, credit Allowances: The error is two-sided, so Suspense is not involved.
profit-loss-adjustment-account:
  unit: rectification
  section: next-year
  stem: Last year's purchases book was overcast. The books were closed with a Suspense Account. Which account is now credited?
  answer: Profit and Loss Adjustment
  explanation: Last year's nominal accounts are closed, so this account takes their place. Suspense is debited.
  wrong:
    Purchases of the current year: That would distort this year's purchases.
    Suspense: Suspense is debited in this entry.
    Sundry Creditors: Suppliers were posted from the individual entries, which were right.
error-without-profit-effect:
  unit: rectification
  section: next-year
  stem: Correcting which of these errors leaves net profit unchanged?
  answer: A receipt from Mohan credited to Sohan
  explanation: Only personal accounts are involved. Profit changes when a nominal account is corrected.
  wrong:
    Repairs to plant debited to the Plant Account: Correcting it adds an expense.
    A page of the sales day book undercast: Correcting it raises sales.
    The owner's house rent debited to Rent: Correcting it moves an expense to drawings.
sinking-fund-method:
  unit: adjustments
  section: depreciation
  stem: Which method of depreciation also builds up investments to pay for a replacement?
  answer: Sinking fund method
  explanation: A fixed sum is invested outside the business each year, and the investments are sold when the asset is replaced.
  wrong:
    Annuity method: That allows for interest on the money locked in the asset, but invests nothing.
    Revaluation method: That charges the fall in the appraised value over the year.
    Straight line method: That writes down the book value, but sets no money aside.
annuity-method:
  unit: adjustments
  section: depreciation
  stem: Under which method is an asset account debited each year with interest on its opening balance?
  answer: Annuity method
  explanation: It treats the cost as an investment, and writes off cost and interest by an equal yearly charge.
  wrong:
    Straight line method: That spreads cost evenly and ignores interest.
    Depletion method: That charges by the quantity extracted.
    Sum of the digits method: That weights the years by remaining life and ignores interest.
patent-amortisation-period:
  unit: adjustments
  section: depreciation
  basis: AS 26
  stem: A patent costing ₹6,00,000 has 12 years of legal life left, but will be useful for 8. What is the straight-line amortisation each year?
  answer: ₹75,000
  explanation: 'The cost is spread over the shorter, useful life: ₹6,00,000 ÷ 8.'
  wrong:
    ₹50,000: That uses the legal life, though the benefits end sooner.
    ₹60,000: Ten years is a presumed upper limit, not a fixed period.
    ₹1,50,000: That spreads the cost over the four years of difference.
provision-written-back:
  unit: adjustments
  section: debtors
  stem: The provision for doubtful debts stands at ₹9,000. Bad debts are ₹2,000, and a closing provision of ₹4,000 is needed. What goes to Profit and Loss, net?
  answer: A credit of ₹3,000
  explanation: ₹7,000 is left after the bad debts, and only ₹4,000 is needed, so ₹3,000 is written back.
  wrong:
    A debit of ₹6,000: That ignores the provision brought forward.
    A credit of ₹5,000: That ignores the bad debts.
    A debit of ₹3,000: The old provision exceeds what is needed, so the difference is a gain.
discount-on-creditors-prudence:
  unit: adjustments
  section: debtors
  stem: Providing for discount on creditors goes against which convention?
  answer: Prudence
  explanation: It takes credit for a gain that has not yet been earned.
  wrong:
    Consistency: The provision can be made in the same way each year.
    Materiality: The objection has nothing to do with its size.
    Full disclosure: The provision is shown openly, as a deduction from creditors.
mutual-debts-set-off:
  unit: adjustments
  section: debtors
  stem: Asha owes a firm ₹8,000, and the firm owes her ₹5,000. They agree to a set-off. What is the adjustment?
  answer: Debtors and creditors each fall by ₹5,000
  explanation: The smaller debt is cancelled on both sides, and Asha still owes ₹3,000.
  wrong:
    Debtors and creditors each fall by ₹3,000: ₹3,000 is what remains owing, not what is set off.
    Debtors and creditors each fall by ₹8,000: The firm owes her only ₹5,000.
    Debtors fall and bad debts rise by ₹5,000: Nothing is lost, because a liability is cancelled too.
