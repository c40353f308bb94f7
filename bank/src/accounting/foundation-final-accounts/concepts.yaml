gross-profit-loss-period:
  unit: general
  section: general
  stem: What does a Trading Account show?
  answer: Gross profit or loss for the period
  explanation: It sets sales against the cost of the goods sold.
  wrong:
    Net profit or loss for the period: Net profit is found in the Profit and Loss Account, after indirect items.
    Financial position on a given date: That is shown by the balance sheet.
    Cash received and paid in the period: That is shown by the cash book.
carriage-inward:
  unit: general
  section: general
  stem: Which of these expenses is debited to the Trading Account?
  answer: Carriage inward
  explanation: It is a cost of bringing in the goods bought, so it forms part of the cost of goods sold.
  wrong:
    Carriage outward: It is a cost of delivering goods sold, charged to the Profit and Loss Account.
    Office salaries: They are an administrative expense, charged to the Profit and Loss Account.
    Bad debts: They are charged to the Profit and Loss Account.
only-balance-sheet:
  unit: general
  section: general
  stem: Closing stock appears inside a trial balance, because purchases have already been adjusted. Where is it shown in the final accounts?
  answer: Only in the balance sheet
  explanation: It has already been taken out of purchases, so it is shown only as an asset.
  wrong:
    Only in the Trading Account: Crediting it there would count it twice and leave an asset out.
    In the Trading Account and balance sheet: That is the treatment when closing stock is given outside the trial balance.
    Only in the Profit and Loss Account: Stock is an asset. It is not an indirect income or expense.
current-liability:
  unit: general
  section: general
  stem: A shop lets out a room and receives next year's rent before this year ends. How does that rent appear in this year's balance sheet?
  answer: As a current liability
  explanation: The rent is not yet earned, and the shop still owes the use of the room.
  wrong:
    As a current asset: Income earned but not received is an asset. This is the reverse.
    As an addition to capital: It will reach capital through profit only when it is earned next year.
    As a contingent liability: The obligation already exists and does not depend on an uncertain event.
firm-pays-year-insurance:
  unit: general
  section: general
  stem: A firm pays a year's insurance premium of ₹24,000 on 1 January and closes its books on 31 March. How much is prepaid?
  answer: ₹18,000
  explanation: Nine of the twelve months, April to December, fall in the next year.
  wrong:
    ₹6,000: That is the expense for January to March.
    ₹24,000: Three months of cover have already been used.
    ₹16,000: That is eight months. April to December is nine.
deducted-capital-drawings:
  unit: general
  section: general
  stem: How is a sole trader's personal income tax, paid from the business bank account, treated?
  answer: Deducted from capital as drawings
  explanation: It is the owner's personal expense, not an expense of the business.
  wrong:
    Debited to the Trading Account: It is not a cost of the goods sold.
    Debited to the Profit and Loss Account: That account takes only the expenses of the business.
    Shown as a current asset: The business will get nothing back for it.
gross-net-profit-both:
  unit: general
  section: general
  stem: A trader overvalues closing stock by ₹15,000. What is the effect on that year's results?
  answer: Gross and net profit are both overstated
  explanation: Higher closing stock lowers the cost of goods sold, and the extra gross profit passes into net profit.
  wrong:
    Gross and net profit are both understated: That follows from undervaluing closing stock, or overvaluing opening stock.
    Only the gross profit is overstated: Gross profit is carried to the Profit and Loss Account, so net profit rises too.
    Only the net profit is overstated: Closing stock is in the Trading Account, so gross profit rises first.
debit-advertisement-credit-purchases:
  unit: general
  section: general
  stem: Goods bought for resale are given away as free samples. What is the adjusting entry?
  answer: Debit Advertisement, credit Purchases
  explanation: The cost of the goods moves out of purchases and becomes a selling expense.
  wrong:
    Debit Purchases, credit Advertisement: This is the wrong way round, and would increase purchases.
    Debit Drawings, credit Purchases: The goods promoted the business. The owner did not take them.
    Debit Advertisement, credit Cash: Goods were given away, and no cash was paid.
bill-discounted-bank-not:
  unit: general
  section: general
  stem: Which of these is a contingent liability?
  answer: A bill discounted with a bank and not yet due
  explanation: The firm will have to pay only if the acceptor dishonours the bill, so it is disclosed in a note.
  wrong:
    A bill accepted for a supplier and not yet due: A bill payable is a definite liability.
    Wages earned by workers and not yet paid: Outstanding wages are a definite liability.
    A bank loan taken and not yet due for repayment: The loan must be repaid whatever happens, so it is a definite liability.
cash-hand:
  unit: general
  section: general
  stem: When assets are listed in order of liquidity, which of these comes first?
  answer: Cash in hand
  explanation: The order of liquidity starts with cash and ends with the assets that are hardest to turn into cash.
  wrong:
    Goodwill: Goodwill comes first in the order of permanence.
    Trade debtors: Debtors have still to be collected, so they follow cash.
    Closing stock: Stock has still to be sold, so it follows cash.
debtors-after-bad-debts:
  unit: general
  section: general
  stem: On which amount is a provision for discount on debtors worked out?
  answer: Debtors after bad debts and the doubtful debts provision
  explanation: Discount is allowed only to those who pay, so it is provided on good debtors alone.
  wrong:
    Debtors before any bad debts or provision are deducted: That would provide discount on debts that will never be paid.
    Debtors after bad debts but before the doubtful debts provision: Doubtful debtors are not expected to pay promptly, so take them out too.
    Credit sales for the year after deducting returns inward: Most of those sales have been settled. The provision is for amounts still owed.
credited-profit-loss-deducted:
  unit: general
  section: general
  stem: Interest on a sole trader's drawings is to be charged at the year end. How is it shown?
  answer: Credited to Profit and Loss, and deducted from capital
  explanation: It is income of the business and a charge on the owner.
  wrong:
    Debited to Profit and Loss, and added to capital: That is the treatment of interest on capital.
    Credited to Profit and Loss, and added to capital: The owner bears the interest, so it is deducted from capital.
    Debited to Profit and Loss, and deducted from capital: The business earns this interest, so it is a credit to Profit and Loss.
cash-book:
  unit: general
  section: general
  stem: A club's Receipts and Payments Account is a summary of which record?
  answer: Its cash book
  explanation: It lists all cash and bank receipts and payments, whether capital or revenue and whichever year they relate to.
  wrong:
    Its trial balance: A trial balance lists every ledger balance, including non-cash items.
    Its journal proper: The journal proper records entries that involve no cash.
    Its balance sheet: A balance sheet shows assets and liabilities on one date.
depreciation-furniture:
  unit: general
  section: general
  stem: Which item appears in a club's Income and Expenditure Account but never in its Receipts and Payments Account?
  answer: Depreciation on furniture
  explanation: Depreciation is an expense of the year, but no cash is paid for it.
  wrong:
    Purchase of new furniture: This capital payment appears in Receipts and Payments, and not in Income and Expenditure.
    Salaries paid for the year: They are both a payment and an expense, so they appear in both.
    Subscriptions received for next year: They are a receipt now, but not income of this year.
surplus:
  unit: general
  section: general
  stem: What does a credit balance on an Income and Expenditure Account represent?
  answer: A surplus
  explanation: Income is on the credit side, so a credit balance is the excess of income over expenditure.
  wrong:
    A deficit: A deficit is a debit balance, where expenditure exceeds income.
    Cash in hand: Cash is the balance of the Receipts and Payments Account.
    A bank overdraft: An overdraft is a credit balance of the Receipts and Payments Account.
separate-fund-balance-sheet:
  unit: general
  section: general
  stem: A club receives a donation that may be used only to build a pavilion. Where is it shown in the final accounts?
  answer: As a separate fund in the balance sheet
  explanation: A donation for a specific capital purpose is held as a fund and is not treated as income.
  wrong:
    As income in the Income and Expenditure Account: It is not available for running costs, so it is not income of the year.
    As a deduction from the year's expenses: It has nothing to do with the year's running costs.
    As an addition to subscription income: Subscriptions are members' regular dues. This is a restricted gift.
deducted-tournament-fund:
  unit: general
  section: general
  stem: A club has a tournament fund of ₹50,000 and spends ₹38,000 on the tournament. How is the spending shown?
  answer: Deducted from the tournament fund
  explanation: Expenses for which a special fund exists are met from that fund, which leaves ₹12,000.
  wrong:
    Debited to Income and Expenditure: Only spending in excess of the fund would be charged there.
    Deducted from the capital fund: The special fund exists to bear this spending.
    Carried forward as an asset: The tournament is over, and no future benefit remains.
debit-2-000:
  unit: general
  section: general
  stem: A library sells old furniture with a book value of ₹9,000 for ₹7,000. What goes to its Income and Expenditure Account?
  answer: A debit of ₹2,000
  explanation: Only the loss on sale, book value less proceeds, is a revenue item.
  wrong:
    A credit of ₹7,000: The proceeds are a capital receipt, shown in the Receipts and Payments Account.
    A debit of ₹9,000: ₹7,000 of the book value was recovered, so only the rest is a loss.
    A credit of ₹2,000: The furniture fetched less than its book value, so this is a loss.
general-fund:
  unit: general
  section: general
  stem: Which item in a not-for-profit body's balance sheet corresponds to a trader's capital?
  answer: The general fund
  explanation: The general or capital fund is the excess of assets over liabilities and special funds, built up from surpluses.
  wrong:
    The bank balance: The bank balance is only one of the assets.
    The prize fund: A prize fund is restricted to one purpose.
    The advance subscriptions: They are a liability to members for the next year.
sale-old-newspapers:
  unit: general
  section: general
  stem: Which receipt is revenue income for a club?
  answer: Sale of old newspapers
  explanation: It is a small, recurring receipt from ordinary activity, credited to Income and Expenditure.
  wrong:
    Sale of a plot of land: The proceeds of a fixed asset are a capital receipt.
    Loan from a member: A loan has to be repaid, so it is a liability.
    Gift to an endowment fund: An endowment is kept intact as a fund, so it is a capital receipt.
