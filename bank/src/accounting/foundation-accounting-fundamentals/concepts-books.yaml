debit-drawings-credit-purchases:
  unit: journal-ledger
  section: journal
  stem: A trader takes goods costing ₹3,000 from the shop for use at home. What is the journal entry?
  answer: Debit Drawings, credit Purchases
  explanation: The goods leave the business at cost, so purchases are reduced and the owner is charged.
  wrong:
    Debit Purchases, credit Drawings: This is the wrong way round, and would increase purchases.
    Debit Drawings, credit Cash: Goods were taken, and no cash moved.
    Debit Sales, credit Drawings: No sale is reversed, and drawings are always debited.
book-of-original-entry:
  unit: journal-ledger
  section: journal
  stem: Which of these is a book of original entry?
  answer: The journal
  explanation: Transactions are first recorded there, in order of date.
  wrong:
    The ledger: That is the book of final entry.
    The trial balance: That is a list of balances, not a book.
    The balance sheet: That is a final statement.
narration:
  unit: journal-ledger
  section: journal
  stem: What is the short explanation under a journal entry called?
  answer: Narration
  explanation: It says what the entry is for.
  wrong:
    Folio: A folio is a page number.
    Posting: That is the transfer of an entry to the ledger.
    Casting: Casting means adding up.
compound-entry:
  unit: journal-ledger
  section: journal
  stem: What is a journal entry with more than one debit or more than one credit called?
  answer: A compound entry
  explanation: It combines related debits and credits, whose totals are still equal.
  wrong:
    A contra entry: That has both its sides within the cash book.
    A simple entry: That has one debit and one credit.
    A reversing entry: That cancels an earlier entry.
opening-entry:
  unit: journal-ledger
  section: journal
  stem: Which entry brings last year's assets and liabilities into a new year's books?
  answer: The opening entry
  explanation: It debits the assets, and credits the liabilities and capital.
  wrong:
    A closing entry: That transfers a nominal account to the final accounts.
    An adjusting entry: That brings in items such as accruals at the year end.
    A rectifying entry: That corrects an error.
salary-paid-to-clerk:
  unit: journal-ledger
  section: journal
  stem: This month's salary is paid in cash to a clerk, Hari. It was not recorded earlier. Which account is debited?
  answer: Salaries Account
  explanation: The payment is an expense, and Hari does not become a debtor.
  wrong:
    Hari's Account: Hari owes nothing for the money received.
    Cash Account: Cash goes out, so it is credited.
    Drawings Account: The owner has taken nothing.
journal-proper:
  unit: journal-ledger
  section: day-books
  stem: A grocer buys a computer on credit for use in the shop. In which book is this first recorded?
  answer: Journal proper
  explanation: The credit purchase of an asset fits none of the special books, so it goes in the journal proper.
  wrong:
    Purchases book: The purchases book takes only credit purchases of goods for resale.
    Cash book: No cash has been paid yet.
    Bills payable book: That book is used only when a bill is accepted.
trade-discount:
  unit: journal-ledger
  section: day-books
  stem: Which of these is deducted on the invoice and gets no ledger account of its own?
  answer: Trade discount
  explanation: Purchases and sales are recorded at the price left after trade discount.
  wrong:
    Cash discount: Cash discount arises on payment and is recorded as discount allowed or received.
    Sales returns: Returns are recorded in their own book and account.
    Bad debts: A bad debt arises after the sale and is debited to its own account.
purchases-book-contents:
  unit: journal-ledger
  section: day-books
  stem: What does the purchases day book record?
  answer: Credit purchases of goods
  explanation: It takes only goods for resale or production that are bought on credit.
  wrong:
    Cash purchases of goods: Those go in the cash book.
    Credit purchases of fixed assets: Those go in the journal proper.
    Both cash and credit purchases: Cash purchases are entered only in the cash book.
credit-note-source:
  unit: journal-ledger
  section: day-books
  stem: Which document does a seller issue on accepting goods back from a customer?
  answer: A credit note
  explanation: It tells the customer that their account has been credited, and supports the sales returns book.
  wrong:
    A debit note: The buyer sends that with the goods returned.
    A cash memo: That is issued for a cash sale.
    A pay-in slip: That goes with a deposit at the bank.
sales-book-total-posting:
  unit: journal-ledger
  section: day-books
  stem: Where is the monthly total of the sales day book posted?
  answer: To the credit of Sales
  explanation: Each customer is debited separately, and Sales is credited with the total.
  wrong:
    To the debit of Sales: Sales are income, and so a credit.
    To the debit of Cash: These sales were on credit.
    To the credit of Debtors: Debtors are debited with credit sales.
posting-meaning:
  unit: journal-ledger
  section: ledger
  stem: What is the transfer of entries from the journal to the ledger called?
  answer: Posting
  explanation: Posting sorts the entries into their accounts.
  wrong:
    Journalising: That is recording them in the journal.
    Balancing: That is finding the difference between an account's two sides.
    Vouching: That is checking entries against documents.
principal-book:
  unit: journal-ledger
  section: ledger
  stem: Which book shows at a glance how much a particular customer owes?
  answer: The ledger
  explanation: This principal book gathers all the dealings with each person in one account.
  wrong:
    The sales book: That lists credit sales by date, without the receipts.
    The cash book: That shows receipts, but not credit sales.
    The journal: That lists entries by date, not by account.
debit-balance-meaning:
  unit: journal-ledger
  section: ledger
  stem: An account's debits total ₹9,000 and its credits ₹6,500. How does its balance open the next period?
  answer: ₹2,500, on the debit side
  explanation: A debit balance is carried down on the credit side, and brought down on the debit side.
  wrong:
    ₹2,500, on the credit side: That is where it is carried down, to close the old period.
    ₹9,000, on the debit side: That is the total, not the balance.
    ₹15,500, on the debit side: The two sides are set off, not added.
accounts-not-carried-forward:
  unit: journal-ledger
  section: ledger
  stem: Which account is closed by transfer at the year end, instead of being carried forward?
  answer: Wages
  explanation: Nominal accounts are closed to the Trading or Profit and Loss Account.
  wrong:
    Furniture: A real account is balanced and carried forward.
    Bank loan: A liability is carried forward until it is paid.
    Cash: The cash balance is carried into the next year.
cash-drawn-bank-office:
  unit: cash-bank
  section: cash-book
  stem: Which transaction is a contra entry in a cash book with cash and bank columns?
  answer: Cash drawn from the bank for office use
  explanation: Both the debit to cash and the credit to bank fall within the cash book, which makes it a contra entry.
  wrong:
    Cash drawn from the bank for personal use: The debit goes to Drawings, outside the cash book.
    A cheque issued to a supplier of goods: The debit goes to the supplier's account in the ledger.
    Interest credited by the bank: The credit goes to the Interest Account in the ledger.
cash-book-dual-role:
  unit: cash-bank
  section: cash-book
  stem: What kind of book is the cash book?
  answer: Both a journal and a ledger
  explanation: Cash dealings are first recorded in it, and it also serves as the Cash and Bank Accounts.
  wrong:
    A journal, but not a ledger: No separate Cash Account is needed, so it is a ledger too.
    A ledger, but not a journal: Entries are made in it directly, so it is a journal too.
    A memorandum book: It is a full part of the double entry.
cash-column-balance:
  unit: cash-bank
  section: cash-book
  stem: Which of these can never have a credit balance?
  answer: The cash column of the cash book
  explanation: A firm cannot pay out more cash than it has.
  wrong:
    The bank column of the cash book: That has a credit balance when the account is overdrawn.
    A customer's account in the ledger: That is in credit if the customer has overpaid.
    The owner's Capital Account: That is normally in credit.
discount-columns-totalled:
  unit: cash-bank
  section: cash-book
  stem: Which columns of a three-column cash book are totalled but not balanced?
  answer: The discount columns
  explanation: One side is discount allowed and the other discount received, and each total is posted to its own account.
  wrong:
    The cash columns: They are balanced to find the cash in hand.
    The bank columns: They are balanced to find the bank balance.
    None of these: The discount columns are never set against each other.
cash-discount-purpose:
  unit: cash-bank
  section: cash-book
  stem: Why is a cash discount allowed?
  answer: To encourage prompt payment
  explanation: It is given when a debt is paid within a stated time.
  wrong:
    To encourage buying in bulk: That is the purpose of a trade or quantity discount.
    To make up for damaged goods: That is an allowance.
    To reward an agent for sales: That is commission.
petty-cashier-has-imprest:
  unit: cash-bank
  section: petty-cash
  stem: A petty cashier has an imprest of ₹5,000 and spends ₹3,800 in a month. How much is reimbursed to restore the imprest?
  answer: ₹3,800
  explanation: Under the imprest system the amount spent is repaid, which brings the balance back to ₹5,000.
  wrong:
    ₹1,200: That is the cash still in hand.
    ₹5,000: That would raise the balance to ₹6,200, above the imprest.
    ₹8,800: That adds the spending to the imprest. Only the spending is repaid.
petty-cash-balance:
  unit: cash-bank
  section: petty-cash
  stem: What is the balance of a petty cash book?
  answer: An asset
  explanation: It is cash still in hand with the petty cashier.
  wrong:
    An expense: The expenses are the amounts spent, not the balance.
    A liability: The firm owes it to no one.
    An income: It came from the firm's own main cash.
account-overdrawn:
  unit: cash-bank
  section: reconciliation
  stem: What does a debit balance in a customer's bank pass book mean?
  answer: The account is overdrawn
  explanation: The pass book is written from the bank's side, so a debit balance means that the customer owes the bank.
  wrong:
    The account has money in it: Money in the account is a debit in the cash book, but a credit in the pass book.
    Some cheques are unpresented: Unpresented cheques do not appear in the pass book at all.
    The cash book has an error: A debit balance says nothing about errors. It shows who owes whom.
cheque-issued-recorded-but:
  unit: cash-bank
  section: reconciliation
  stem: When a cash book is amended before a bank reconciliation, which item needs no entry in it?
  answer: A cheque issued and recorded but not yet presented
  explanation: The cash book is already right. This timing difference goes in the reconciliation statement.
  wrong:
    Bank charges that appear only in the bank statement: The firm has not yet recorded the charges, so they must be entered.
    A customer's direct deposit not yet recorded: The receipt is missing from the cash book, so it must be entered.
    A deposited cheque now found to be dishonoured: The earlier receipt has to be reversed in the cash book.
who-prepares-reconciliation:
  unit: cash-bank
  section: reconciliation
  stem: Who prepares a bank reconciliation statement?
  answer: The account holder
  explanation: The customer prepares it to explain the gap between the cash book and the pass book.
  wrong:
    The bank's manager: The bank only supplies the statement of account.
    The firm's creditors: They have no access to the firm's books.
    The Reserve Bank: It has no part in a customer's books.
pass-book-copy:
  unit: cash-bank
  section: reconciliation
  stem: What is a bank pass book a copy of?
  answer: The customer's account in the bank's ledger
  explanation: It shows the dealings as the bank has recorded them, so deposits are credits.
  wrong:
    The bank column of the customer's cash book: That is the customer's own record, with the sides reversed.
    The customer's petty cash book: That records small cash payments.
    The bank's own cash book: That covers the bank's dealings with everyone.
pass-book-higher-cause:
  unit: cash-bank
  section: reconciliation
  stem: Which of these makes a favourable pass book balance higher than the cash book's?
  answer: Cheques issued but not presented
  explanation: The cash book has deducted them, but the bank has not yet paid them.
  wrong:
    Cheques deposited but not collected: They make the pass book lower.
    Bank charges not in the cash book: They have reduced only the pass book.
    A standing order not in the cash book: The bank has paid it, so the pass book is lower.
returns-outward:
  unit: trial-balance
  section: trial-balance
  stem: Which of these accounts normally has a credit balance in a trial balance?
  answer: Returns outward
  explanation: Goods returned to suppliers reduce purchases, so the account is credited.
  wrong:
    Returns inward: Goods returned by customers reduce sales, so this is a debit balance.
    Carriage outward: Carriage outward is an expense, with a debit balance.
    Discount allowed: Discount allowed is an expense, with a debit balance.
trial-balance-purpose:
  unit: trial-balance
  section: trial-balance
  stem: What does a trial balance mainly test?
  answer: The arithmetical accuracy of the ledger
  explanation: If every debit has an equal credit, the two totals agree.
  wrong:
    The profitability of the business: Profit is found in the final accounts.
    The honesty of the cashier: Fraud can leave the totals in agreement.
    The solvency of the business: That is judged from the balance sheet.
trial-balance-is-statement:
  unit: trial-balance
  section: trial-balance
  stem: Which of these describes a trial balance?
  answer: A statement of balances on a date
  explanation: It lists the ledger balances, and is outside the double entry.
  wrong:
    An account in the general ledger: Nothing is posted to it.
    A subsidiary book of original entry: No transaction is first recorded in it.
    A summary of the cash for a period: It covers all the accounts, not just cash.
trial-balance-methods:
  unit: trial-balance
  section: trial-balance
  stem: Which is a method of preparing a trial balance?
  answer: All of these
  explanation: It may list each account's two totals, its balance, or both. The balance method is the usual one.
  wrong:
    The totals method: That is one method, but there are others.
    The balance method: That is the commonest, but not the sole one.
    The totals and balances method: That combines the other two, which are also used.
drawings-debit-balance:
  unit: trial-balance
  section: trial-balance
  stem: Which of these goes in the debit column of a trial balance?
  answer: Drawings
  explanation: Drawings reduce capital, and so have a debit balance.
  wrong:
    Bank overdraft: That is a liability, and so a credit.
    Discount received: That is an income, and so a credit.
    Sales: Sales are income, and so a credit.
overcasting-total-sales-book:
  unit: trial-balance
  section: disagreement
  stem: Which of these errors will make a trial balance disagree?
  answer: Overcasting the total of the sales book
  explanation: The Sales Account gets too large a credit while the customers' debits are right, so the totals differ.
  wrong:
    Leaving a credit sale out of the books: Both the debit and the credit are missing, so the totals still agree.
    Debiting a sale to the wrong customer: The right amount is still on the debit side, so the totals agree.
    Debiting furniture bought to Purchases: This error of principle leaves debits and credits equal.
suspense-account:
  unit: trial-balance
  section: disagreement
  stem: Which account temporarily holds the difference in a trial balance until the errors are found?
  answer: Suspense Account
  explanation: The difference is placed in a Suspense Account, which closes as the one-sided errors are corrected.
  wrong:
    Capital Account: Capital records the owner's stake. An unexplained difference does not belong there.
    Trading Account: The Trading Account finds gross profit.
    Drawings Account: Drawings records what the owner takes for personal use.
suspense-debit-shown:
  unit: trial-balance
  section: disagreement
  stem: A Suspense Account still has a debit balance when the final accounts are drawn up. Where is it shown?
  answer: On the assets side of the balance sheet
  explanation: It is carried there until the errors are found.
  wrong:
    On the liabilities side of the balance sheet: A credit balance would be shown there.
    On the debit side of the Trading Account: It is not known to be a cost of goods.
    On the credit side of the Trading Account: It is not known to be income.
capital-introduced-entry:
  unit: journal-ledger
  section: journal
  stem: An owner starts a business by paying in cash. Which account is credited?
  answer: Capital Account
  explanation: The business now owes that sum to its owner, and Cash is debited.
  wrong:
    Cash Account: Cash comes in, so it is debited.
    Sales Account: Nothing has been sold.
    Drawings Account: That records what the owner takes out.
ledger-folio:
  unit: journal-ledger
  section: journal
  stem: What does the L.F. column of a journal show?
  answer: The ledger page to which an item is posted
  explanation: The ledger folio links each entry with its account, and shows that it has been posted.
  wrong:
    The number of the supporting voucher: That is given in the narration or a separate column.
    The last date for making the payment: Due dates are not shown in that column.
    The balance left on the account: Balances are found in the ledger.
returns-outward-book:
  unit: journal-ledger
  section: day-books
  stem: Goods bought on credit are sent back to the supplier. In which book is this recorded?
  answer: Returns outward book
  explanation: It is also called the purchases returns book.
  wrong:
    Returns inward book: That records goods sent back by customers.
    Sales day book: A return is not a sale.
    Petty cash book: No cash is paid.
dishonoured-cheque-column:
  unit: cash-bank
  section: cash-book
  stem: A customer's cheque, already banked, is dishonoured. Where is this entered in the cash book?
  answer: Bank column, credit side
  explanation: The earlier debit to the bank is reversed, and the customer is debited again.
  wrong:
    Bank column, debit side: That is where the deposit was entered.
    Cash column, credit side: No cash has left the office.
    Discount column, debit side: That records discount allowed.
unposted-item-difference:
  unit: trial-balance
  section: disagreement
  stem: A payment of ₹900 for rent is in the cash book, but was not posted to the Rent Account. What does the trial balance show?
  answer: Debits short by ₹900
  explanation: Cash has been credited, but the matching debit is missing.
  wrong:
    Credits short by ₹900: The credit was made in the cash book.
    Debits short by ₹1,800: The gap is doubled only by a posting on the wrong side.
    No difference: That would be so if the payment had been left out altogether.
