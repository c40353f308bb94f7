business-entity:
  unit: general
  section: general
  stem: An owner pays a child's school fees from the firm's bank account, and the firm records it as drawings. Which concept is being applied?
  answer: Business entity
  explanation: The business is treated as separate from its owner, so personal spending is a withdrawal of capital and not an expense.
  wrong:
    Going concern: Going concern assumes that the business will continue. It does not separate owner and firm.
    Consistency: Consistency means using the same policies from year to year.
    Money measurement: Money measurement limits the books to what can be stated in money.
prudence:
  unit: general
  section: general
  stem: Stock that cost ₹80,000 can now be sold for only ₹65,000 net, and is shown at ₹65,000. Which convention requires this?
  answer: Prudence
  explanation: Prudence provides for expected losses and does not anticipate gains, so stock is shown at the lower of cost and net realisable value.
  wrong:
    Materiality: Materiality asks whether an item is large enough to affect a reader's decision.
    Consistency: Consistency asks for the same method each year. It does not say which value to choose.
    Historical cost: Historical cost alone would leave the stock at ₹80,000.
going-concern:
  unit: general
  section: general
  stem: Which assumption holds that a business will carry on for the foreseeable future?
  answer: Going concern
  explanation: Because the business is expected to continue, its fixed assets are carried at cost less depreciation and not at break-up value.
  wrong:
    Periodicity: Periodicity divides the life of a business into reporting periods.
    Dual aspect: Dual aspect says that every transaction has two equal effects.
    Realisation: Realisation decides when revenue is treated as earned.
money-measurement:
  unit: general
  section: general
  stem: The skill and loyalty of a firm's staff do not appear in its balance sheet. Which concept explains this?
  answer: Money measurement
  explanation: Only what can be measured reliably in money is recorded in the books.
  wrong:
    Revenue realisation: Realisation decides when a sale counts as revenue.
    Accounting period: This concept fixes the span of time for which results are reported.
    Dual aspect: Dual aspect gives each recorded transaction a debit and a credit. It does not decide what is recorded.
wages-installing-new-machine:
  unit: general
  section: general
  stem: Which of these payments by a factory is capital expenditure?
  answer: Wages for installing a new machine
  explanation: Costs of making a new asset ready for use are part of its cost, whatever they are called.
  wrong:
    Wages for routine oiling of a machine: Routine upkeep only maintains the asset, so it is revenue expenditure.
    Annual fire insurance on a machine: The benefit lasts one year, so it is revenue expenditure.
    Electricity for running a machine: A running cost is used up at once, so it is revenue expenditure.
five-year-loan-bank:
  unit: general
  section: general
  stem: Which of these is a capital receipt for a cloth merchant?
  answer: A five-year loan from a bank
  explanation: A loan creates a liability and does not arise from trading, so it is a capital receipt.
  wrong:
    Cash from the sale of cloth: Selling goods is the ordinary business, so this is a revenue receipt.
    Rent from a sublet godown: Rent is recurring income, and so a revenue receipt.
    Interest on a fixed deposit: Interest is income earned for the period, and so a revenue receipt.
assets-liabilities-both-fall:
  unit: general
  section: general
  stem: A firm pays a creditor ₹20,000 by cheque, with no discount. What is the effect on the accounting equation?
  answer: Assets and liabilities both fall
  explanation: The bank balance and creditors each fall by ₹20,000. Capital does not change.
  wrong:
    Assets and capital both fall: That is the effect of an expense or drawings. Paying a debt is neither.
    Liabilities fall and capital rises: That would happen if the creditor gave up the claim without payment.
    One asset falls and another rises: That is the effect of buying an asset for cash or collecting from a debtor.
personal-account:
  unit: general
  section: general
  stem: Under the traditional classification of accounts, what kind of account is Outstanding Salaries?
  answer: A personal account
  explanation: It represents the employees to whom salary is owed, so it is a representative personal account.
  wrong:
    A nominal account: The Salaries Account is nominal. The amount outstanding stands for the people who are owed.
    A tangible real account: Tangible real accounts record physical property such as cash and machinery.
    An intangible real account: Intangible real accounts record assets such as goodwill and patents.
journal-proper:
  unit: general
  section: general
  stem: A grocer buys a computer on credit for use in the shop. In which book is this first recorded?
  answer: Journal proper
  explanation: The credit purchase of an asset fits none of the special books, so it goes in the journal proper.
  wrong:
    Purchases book: The purchases book takes only credit purchases of goods for resale.
    Cash book: No cash has been paid yet.
    Bills payable book: That book is used only when a bill is accepted.
cash-drawn-bank-office:
  unit: general
  section: general
  stem: Which transaction is a contra entry in a cash book with cash and bank columns?
  answer: Cash drawn from the bank for office use
  explanation: Both the debit to cash and the credit to bank fall within the cash book, which makes it a contra entry.
  wrong:
    Cash drawn from the bank for personal use: The debit goes to Drawings, outside the cash book.
    A cheque issued to a supplier of goods: The debit goes to the supplier's account in the ledger.
    Interest credited by the bank: The credit goes to the Interest Account in the ledger.
petty-cashier-has-imprest:
  unit: general
  section: general
  stem: A petty cashier has an imprest of ₹5,000 and spends ₹3,800 in a month. How much is reimbursed to restore the imprest?
  answer: ₹3,800
  explanation: Under the imprest system the amount spent is repaid, which brings the balance back to ₹5,000.
  wrong:
    ₹1,200: That is the cash still in hand.
    ₹5,000: That would raise the balance to ₹6,200, above the imprest.
    ₹8,800: That adds the spending to the imprest. Only the spending is repaid.
trade-discount:
  unit: general
  section: general
  stem: Which of these is deducted on the invoice and gets no ledger account of its own?
  answer: Trade discount
  explanation: Purchases and sales are recorded at the price left after trade discount.
  wrong:
    Cash discount: Cash discount arises on payment and is recorded as discount allowed or received.
    Sales returns: Returns are recorded in their own book and account.
    Bad debts: A bad debt arises after the sale and is debited to its own account.
error-principle:
  unit: general
  section: general
  stem: Repairs to a building are debited to the Building Account. What type of error is this?
  answer: Error of principle
  explanation: Revenue expenditure has been treated as capital expenditure, which breaks an accounting principle.
  wrong:
    Error of omission: The transaction was recorded, so nothing was omitted.
    Error of commission: That is a clerical slip, such as a wrong amount or a wrong account of the same class.
    Compensating error: That needs two or more errors that cancel each other.
overcasting-total-sales-book:
  unit: general
  section: general
  stem: Which of these errors will make a trial balance disagree?
  answer: Overcasting the total of the sales book
  explanation: The Sales Account gets too large a credit while the customers' debits are right, so the totals differ.
  wrong:
    Leaving a credit sale out of the books: Both the debit and the credit are missing, so the totals still agree.
    Debiting a sale to the wrong customer: The right amount is still on the debit side, so the totals agree.
    Debiting furniture bought to Purchases: This error of principle leaves debits and credits equal.
suspense-account:
  unit: general
  section: general
  stem: Which account temporarily holds the difference in a trial balance until the errors are found?
  answer: Suspense Account
  explanation: The difference is placed in a Suspense Account, which closes as the one-sided errors are corrected.
  wrong:
    Capital Account: Capital records the owner's stake. An unexplained difference does not belong there.
    Trading Account: The Trading Account finds gross profit.
    Drawings Account: Drawings records what the owner takes for personal use.
returns-outward:
  unit: general
  section: general
  stem: Which of these accounts normally has a credit balance in a trial balance?
  answer: Returns outward
  explanation: Goods returned to suppliers reduce purchases, so the account is credited.
  wrong:
    Returns inward: Goods returned by customers reduce sales, so this is a debit balance.
    Carriage outward: Carriage outward is an expense, with a debit balance.
    Discount allowed: Discount allowed is an expense, with a debit balance.
account-overdrawn:
  unit: general
  section: general
  stem: What does a debit balance in a customer's bank pass book mean?
  answer: The account is overdrawn
  explanation: The pass book is written from the bank's side, so a debit balance means that the customer owes the bank.
  wrong:
    The account has money in it: Money in the account is a debit in the cash book, but a credit in the pass book.
    Some cheques are unpresented: Unpresented cheques do not appear in the pass book at all.
    The cash book has an error: A debit balance says nothing about errors. It shows who owes whom.
cheque-issued-recorded-but:
  unit: general
  section: general
  stem: When a cash book is amended before a bank reconciliation, which item needs no entry in it?
  answer: A cheque issued and recorded but not yet presented
  explanation: The cash book is already right. This timing difference goes in the reconciliation statement.
  wrong:
    Bank charges that appear only in the bank statement: The firm has not yet recorded the charges, so they must be entered.
    A customer's direct deposit not yet recorded: The receipt is missing from the cash book, so it must be entered.
    A deposited cheque now found to be dishonoured: The earlier receipt has to be reversed in the cash book.
bad-debts-recovered-account:
  unit: general
  section: general
  stem: A customer whose debt was written off last year now pays ₹4,000 in cash. The firm records this in one entry. Which account is credited?
  answer: Bad Debts Recovered Account
  explanation: The debt is no longer in the books, so the receipt is a gain of this year.
  wrong:
    The customer's personal account: That account was closed by the write-off. Crediting it alone would show the customer as a creditor.
    Sales Account: The sale was recorded when it was made, and no new sale has taken place.
    Cash Account: Cash comes in, so it is debited.
debit-drawings-credit-purchases:
  unit: general
  section: general
  stem: A trader takes goods costing ₹3,000 from the shop for use at home. What is the journal entry?
  answer: Debit Drawings, credit Purchases
  explanation: The goods leave the business at cost, so purchases are reduced and the owner is charged.
  wrong:
    Debit Purchases, credit Drawings: This is the wrong way round, and would increase purchases.
    Debit Drawings, credit Cash: Goods were taken, and no cash moved.
    Debit Sales, credit Drawings: No sale is reversed, and drawings are always debited.
