gross-profit-loss-period:
  unit: trading
  section: trading-account
  stem: What does a Trading Account show?
  answer: Gross profit or loss for the period
  explanation: It sets sales against the cost of the goods sold.
  wrong:
    Net profit or loss for the period: Net profit is found in the Profit and Loss Account, after indirect items.
    Financial position on a given date: That is shown by the balance sheet.
    Cash received and paid in the period: That is shown by the cash book.
carriage-inward:
  unit: trading
  section: trading-account
  stem: Which of these expenses is debited to the Trading Account?
  answer: Carriage inward
  explanation: It is a cost of bringing in the goods bought, so it forms part of the cost of goods sold.
  wrong:
    Carriage outward: It is a cost of delivering goods sold, charged to the Profit and Loss Account.
    Office salaries: They are an administrative expense, charged to the Profit and Loss Account.
    Bad debts: They are charged to the Profit and Loss Account.
trading-credit-side:
  unit: trading
  section: trading-account
  stem: Which of these appears on the credit side of a Trading Account?
  answer: Closing stock
  explanation: Unsold goods are credited, which takes their cost out of the year's cost of sales.
  wrong:
    Opening stock: That is debited.
    Discount received: That is credited to the Profit and Loss Account.
    Factory wages: They are debited, as a direct expense.
manufacturing-account-result:
  unit: trading
  section: trading-account
  stem: What does a Manufacturing Account find and pass to the Trading Account?
  answer: The cost of goods produced
  explanation: It gathers materials used, factory wages and other factory costs, and adjusts them for work-in-progress.
  wrong:
    The cost of goods sold: That also needs the stocks of finished goods, which are in the Trading Account.
    The gross profit for the year: That is found in the Trading Account, from sales.
    The total of selling expenses: Those are charged to the Profit and Loss Account.
wages-and-salaries-item:
  unit: trading
  section: trading-account
  stem: By custom, where is a single item headed "Wages and salaries" debited?
  answer: Trading Account
  explanation: The first word is taken to show that the item is mainly wages, a direct expense.
  wrong:
    Profit and Loss Account: That takes an item headed "Salaries and wages".
    Capital Account: It is a business expense, not drawings.
    Suspense Account: That holds a difference in the trial balance.
net-sales-meaning:
  unit: trading
  section: trading-account
  stem: What is deducted from total sales to give net sales?
  answer: Returns inward
  explanation: Goods sent back by customers cancel part of the sales.
  wrong:
    Returns outward: They are deducted from purchases.
    Carriage outward: That is a selling expense.
    Bad debts: They are a loss, charged to Profit and Loss.
gross-loss-when:
  unit: trading
  section: trading-account
  stem: When does a trader make a gross loss?
  answer: Cost of goods sold exceeds net sales
  explanation: The goods have been sold for less than they cost.
  wrong:
    Office expenses exceed gross profit: That gives a net loss.
    Opening stock exceeds closing stock: That only shows that stock has run down.
    Payments exceed receipts: That only reduces cash.
gross-profit-transfer:
  unit: trading
  section: trading-account
  stem: Where is gross profit transferred?
  answer: To the credit of Profit and Loss
  explanation: It is the starting point from which indirect expenses are deducted.
  wrong:
    To the debit of Profit and Loss: A gross loss is transferred there.
    To the credit of the Capital Account: It is net profit that goes to capital.
    To the assets side of the balance sheet: Profit is not an asset.
adjusted-purchases:
  unit: trading
  section: trading-account
  stem: What are adjusted purchases?
  answer: Opening stock + net purchases − closing stock
  explanation: Both stocks have been passed through the Purchases Account.
  wrong:
    Closing stock + net purchases − opening stock: That swaps the two stocks.
    Total purchases − returns outward: That gives net purchases.
    Cash purchases + credit purchases: That gives total purchases.
mark-up-to-margin:
  unit: trading
  section: margins
  stem: A profit of 25% on cost is what percentage of sales?
  answer: 20%
  explanation: Goods costing ₹100 sell for ₹125, and ₹25 is a fifth of that.
  wrong:
    25%: Sales are larger than cost, so the percentage must be smaller.
    33⅓%: That converts 25% on sales into a rate on cost.
    80%: That is cost as a percentage of sales.
only-balance-sheet:
  unit: trading
  section: closing-stock
  stem: Closing stock appears inside a trial balance, because purchases have already been adjusted. Where is it shown in the final accounts?
  answer: Only in the balance sheet
  explanation: It has already been taken out of purchases, so it is shown only as an asset.
  wrong:
    Only in the Trading Account: Crediting it there would count it twice and leave an asset out.
    In the Trading Account and balance sheet: That is the treatment when closing stock is given outside the trial balance.
    Only in the Profit and Loss Account: Stock is an asset. It is not an indirect income or expense.
gross-net-profit-both:
  unit: trading
  section: closing-stock
  stem: A trader overvalues closing stock by ₹15,000. What is the effect on that year's results?
  answer: Gross and net profit are both overstated
  explanation: Higher closing stock lowers the cost of goods sold, and the extra gross profit passes into net profit.
  wrong:
    Gross and net profit are both understated: That follows from undervaluing closing stock, or overvaluing opening stock.
    Only the gross profit is overstated: Gross profit is carried to the Profit and Loss Account, so net profit rises too.
    Only the net profit is overstated: Closing stock is in the Trading Account, so gross profit rises first.
opening-stock-overstated:
  unit: trading
  section: closing-stock
  stem: Opening stock is overstated by mistake. What happens to the year's gross profit?
  answer: It is understated
  explanation: Opening stock is part of the cost of goods sold, so that cost is too high.
  wrong:
    It is overstated: That follows from overstating closing stock.
    It is unchanged: Opening stock is debited to the Trading Account.
    It becomes equal to net profit: Indirect expenses still separate the two.
stock-valuation-rule:
  unit: trading
  section: closing-stock
  basis: AS 2
  stem: How is closing stock valued?
  answer: At the lower of cost and net realisable value
  explanation: An expected loss is taken at once, but no profit is taken before a sale.
  wrong:
    At the higher of cost and net realisable value: That would anticipate a profit.
    At the average of cost and selling price: That would include part of an unearned profit.
    At the expected selling price: That would include the whole unearned profit.
profit-and-loss-purpose:
  unit: profit-and-loss
  section: profit-and-loss
  stem: What is a Profit and Loss Account prepared to find?
  answer: Net profit or loss
  explanation: It adds other incomes to gross profit, and deducts the indirect expenses.
  wrong:
    Cost of goods sold: That is found in the Trading Account.
    The financial position: That is shown by the balance sheet.
    The closing cash balance: That is shown by the cash book.
profit-and-loss-credit:
  unit: profit-and-loss
  section: profit-and-loss
  stem: Which of these is credited to a trader's Profit and Loss Account?
  answer: Commission received
  explanation: It is an income of the year that does not come from selling goods.
  wrong:
    A loan received: That is a liability.
    Capital introduced: That is credited to the Capital Account.
    Discount allowed: That is an expense, and is debited.
indirect-expense-example:
  unit: profit-and-loss
  section: profit-and-loss
  stem: Which of these is charged after gross profit has been found?
  answer: Audit fees
  explanation: They are an indirect expense of running the business.
  wrong:
    Factory power: That is a direct cost of production.
    Customs duty on purchases: That is part of the cost of the goods.
    None of these: Audit fees are charged in the Profit and Loss Account.
not-an-expense:
  unit: profit-and-loss
  section: profit-and-loss
  stem: Which of these payments is not charged to the Profit and Loss Account?
  answer: Repayment of a loan
  explanation: It reduces a liability, and is not an expense.
  wrong:
    Interest on a loan: That is a finance expense.
    Repairs to the office: They are a running expense.
    Insurance of the showroom: That is a selling expense.
net-profit-to-capital:
  unit: profit-and-loss
  section: profit-and-loss
  stem: To which account is a sole trader's net profit transferred?
  answer: Capital Account
  explanation: The profit belongs to the owner, and increases the owner's claim.
  wrong:
    Trading Account: That is closed before net profit is found.
    Cash Account: Profit is not the same as cash.
    Sales Account: That has already been closed to Trading.
operating-profit-meaning:
  unit: profit-and-loss
  section: profit-and-loss
  stem: What is gross profit less office and selling expenses called?
  answer: Operating profit
  explanation: It is the profit of the main business, before interest and other non-operating items.
  wrong:
    Capital profit: That arises outside trading, as on selling a fixed asset.
    Cost of sales: That is a cost, not a profit.
    Net turnover: That is sales less returns.
cash-hand:
  unit: balance-sheet
  section: balance-sheet
  stem: When assets are listed in order of liquidity, which of these comes first?
  answer: Cash in hand
  explanation: The order of liquidity starts with cash and ends with the assets that are hardest to turn into cash.
  wrong:
    Goodwill: Goodwill comes first in the order of permanence.
    Trade debtors: Debtors have still to be collected, so they follow cash.
    Closing stock: Stock has still to be sold, so it follows cash.
balance-sheet-shows:
  unit: balance-sheet
  section: balance-sheet
  stem: What does a balance sheet show?
  answer: The financial position on a date
  explanation: It lists the assets, liabilities and capital as they stand on one day.
  wrong:
    The financial results for a period: Those are shown by the Profit and Loss Account.
    The cash received during a period: That is shown by the cash book.
    Every ledger balance on a date: That describes a trial balance.
marshalling:
  unit: balance-sheet
  section: balance-sheet
  stem: What is the arranging of assets and liabilities in a set order called?
  answer: Marshalling
  explanation: The order may be that of liquidity or of permanence.
  wrong:
    Grouping: That puts like items under one heading.
    Posting: That is entering items in the ledger.
    Balancing: That is finding an account's balance.
permanence-first:
  unit: balance-sheet
  section: balance-sheet
  stem: Which of these assets heads a balance sheet drawn up in order of permanence?
  answer: Goodwill
  explanation: The asset least likely to be turned into cash is listed at the top.
  wrong:
    Stock: That is a current asset, and comes later.
    Bank balance: That comes near the end.
    Furniture: That follows goodwill, land and plant.
balance-sheet-accounts:
  unit: balance-sheet
  section: balance-sheet
  stem: The balances of which accounts appear in a balance sheet?
  answer: Both real and personal accounts
  explanation: They are the assets, liabilities and capital that are carried forward.
  wrong:
    Both real and nominal accounts: Nominal accounts are closed to Trading and Profit and Loss.
    Both personal and nominal accounts: Nominal accounts are closed, and real ones are needed.
    Nominal accounts alone: They make up the Trading and Profit and Loss Account.
bill-discounted-bank-not:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is a contingent liability?
  answer: A bill discounted with a bank and not yet due
  explanation: The firm will have to pay only if the acceptor dishonours the bill, so it is disclosed in a note.
  wrong:
    A bill accepted for a supplier and not yet due: A bill payable is a definite liability.
    Wages earned by workers and not yet paid: Outstanding wages are a definite liability.
    A bank loan taken and not yet due for repayment: The loan must be repaid whatever happens, so it is a definite liability.
current-asset-example:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is a current asset?
  answer: Bills receivable
  explanation: They will be turned into cash within a short time.
  wrong:
    Delivery vans: They are held for use over several years.
    Bills payable: They are a current liability.
    Trade marks: They are intangible fixed assets.
intangible-asset-example:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is an intangible fixed asset?
  answer: A patent
  explanation: It is a valuable long-term right with no physical form.
  wrong:
    A warehouse: That is a tangible fixed asset.
    A coal mine: That is a tangible, wasting asset.
    Loose tools: They have physical form.
fictitious-asset:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is traditionally called a fictitious asset?
  answer: Advertising not yet written off
  explanation: It is a debit balance carried forward, with nothing behind it that could be sold.
  wrong:
    Goodwill bought with a business: That is intangible, but it has real value.
    Rent paid for the coming year: That is a right to a service, and so a current asset.
    Interest earned but not yet received: That will be collected in cash.
long-term-liability:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is not a current liability?
  answer: A mortgage loan due in ten years
  explanation: It is not payable within twelve months, so it is a long-term liability.
  wrong:
    A bank overdraft: That is repayable on demand.
    A bill payable in three months: That falls due within the year.
    Electricity charges outstanding: They are payable shortly.
working-capital-meaning:
  unit: balance-sheet
  section: assets-liabilities
  stem: What is the excess of current assets over current liabilities called?
  answer: Working capital
  explanation: It is the money available for the day-to-day running of the business.
  wrong:
    Fixed capital: That is the money invested in fixed assets.
    Capital employed: That includes the fixed assets too.
    Capital reserve: That is made from capital profits.
contingent-liability-shown:
  unit: balance-sheet
  section: assets-liabilities
  stem: Where does a contingent liability appear in a trader's final accounts?
  answer: In a note
  explanation: It may never become payable, so it is disclosed but not included in the totals.
  wrong:
    Among current liabilities: Those are definite obligations.
    As a deduction from capital: No loss has been recorded.
    As an expense of the year: Nothing is charged unless a loss is probable.
current-liability:
  unit: adjustments
  section: accruals
  stem: A shop lets out a room and receives next year's rent before this year ends. How does that rent appear in this year's balance sheet?
  answer: As a current liability
  explanation: The rent is not yet earned, and the shop still owes the use of the room.
  wrong:
    As a current asset: Income earned but not received is an asset. This is the reverse.
    As an addition to capital: It will reach capital through profit only when it is earned next year.
    As a contingent liability: The obligation already exists and does not depend on an uncertain event.
firm-pays-year-insurance:
  unit: adjustments
  section: accruals
  stem: A firm pays a year's insurance premium of ₹24,000 on 1 January and closes its books on 31 March. How much is prepaid?
  answer: ₹18,000
  explanation: Nine of the twelve months, April to December, fall in the next year.
  wrong:
    ₹6,000: That is the expense for January to March.
    ₹24,000: Three months of cover have already been used.
    ₹16,000: That is eight months. April to December is nine.
outstanding-expense-treatment:
  unit: adjustments
  section: accruals
  stem: Unpaid salaries are given as an adjustment. How are they shown?
  answer: Added to salaries, and as a liability
  explanation: They are an expense of the year, and are still owed.
  wrong:
    Added to salaries, and as an asset: The firm owes the money.
    Deducted from salaries, and as an asset: That is the treatment of salaries paid in advance.
    Deducted from salaries, and as a liability: They increase the year's expense.
prepaid-inside-trial-balance:
  unit: adjustments
  section: accruals
  stem: Prepaid rent appears inside a trial balance. Where does it go?
  answer: To the balance sheet alone, as an asset
  explanation: The Rent Account has already been reduced, so no second adjustment is needed.
  wrong:
    To the balance sheet alone, as a liability: The firm is owed a service, so it is an asset.
    To Profit and Loss alone, as an expense: It is next year's expense.
    Off the rent, and to the balance sheet: That is done when it is given outside the trial balance.
accrued-income-nature:
  unit: adjustments
  section: accruals
  stem: What is commission that has been earned but not yet received?
  answer: Income of this year, and an asset
  explanation: It is added to the year's commission, and the right to receive it is a current asset.
  wrong:
    Income of this year, and a liability: The money is owed to the firm, not by it.
    Income of next year, and an asset: It was earned this year.
    Income of next year, and a liability: That describes commission received in advance.
omitted-accrual-effect:
  unit: adjustments
  section: accruals
  stem: A trader forgets to provide for an outstanding expense. What is the result?
  answer: Profit is overstated and liabilities understated
  explanation: Both the expense and the debt are missing.
  wrong:
    Profit is understated and liabilities overstated: That follows from providing too much.
    Profit and liabilities are both overstated: A liability has been left out, not added.
    Profit and assets are both understated: Leaving out an expense raises profit.
deducted-capital-drawings:
  unit: adjustments
  section: owner-items
  stem: How is a sole trader's personal income tax, paid from the business bank account, treated?
  answer: Deducted from capital as drawings
  explanation: It is the owner's personal expense, not an expense of the business.
  wrong:
    Debited to the Trading Account: It is not a cost of the goods sold.
    Debited to the Profit and Loss Account: That account takes only the expenses of the business.
    Shown as a current asset: The business will get nothing back for it.
credited-profit-loss-deducted:
  unit: adjustments
  section: owner-items
  stem: Interest on a sole trader's drawings is to be charged at the year end. How is it shown?
  answer: Credited to Profit and Loss, and deducted from capital
  explanation: It is income of the business and a charge on the owner.
  wrong:
    Debited to Profit and Loss, and added to capital: That is the treatment of interest on capital.
    Credited to Profit and Loss, and added to capital: The owner bears the interest, so it is deducted from capital.
    Debited to Profit and Loss, and deducted from capital: The business earns this interest, so it is a credit to Profit and Loss.
interest-on-capital-effect:
  unit: adjustments
  section: owner-items
  stem: A sole trader allows interest on capital. What is the effect on the closing capital?
  answer: It is unchanged
  explanation: The interest is added to capital, but it reduces the net profit by the same amount.
  wrong:
    It rises by the interest: That overlooks the fall in net profit.
    It falls by the interest: That overlooks the interest credited to the owner.
    It rises by twice the interest: The two effects cancel each other.
debit-advertisement-credit-purchases:
  unit: adjustments
  section: goods
  stem: Goods bought for resale are given away as free samples. What is the adjusting entry?
  answer: Debit Advertisement, credit Purchases
  explanation: The cost of the goods moves out of purchases and becomes a selling expense.
  wrong:
    Debit Purchases, credit Advertisement: This is the wrong way round, and would increase purchases.
    Debit Drawings, credit Purchases: The goods promoted the business. The owner did not take them.
    Debit Advertisement, credit Cash: Goods were given away, and no cash was paid.
admitted-claim-asset:
  unit: adjustments
  section: goods
  stem: An insurer has admitted a claim for burnt stock, but has not yet paid. How is the claim shown?
  answer: As a current asset
  explanation: It is a sum that the firm will shortly receive.
  wrong:
    As a current liability: The insurer owes the firm.
    As an addition to sales: The goods were not sold.
    As a part of closing stock: The goods no longer exist.
uninsured-stock-loss:
  unit: adjustments
  section: goods
  stem: Uninsured goods are destroyed by a flood. Which account finally bears their cost?
  answer: Profit and Loss Account
  explanation: An abnormal loss is taken out of the Trading Account, so that gross profit is not distorted.
  wrong:
    Trading Account: That is credited with their cost.
    Drawings Account: The owner did not take the goods.
    The supplier's account: The supplier must still be paid.
debtors-after-bad-debts:
  unit: adjustments
  section: provisions
  stem: On which amount is a provision for discount on debtors worked out?
  answer: Debtors after bad debts and the doubtful debts provision
  explanation: Discount is allowed only to those who pay, so it is provided on good debtors alone.
  wrong:
    Debtors before any bad debts or provision are deducted: That would provide discount on debts that will never be paid.
    Debtors after bad debts but before the doubtful debts provision: Doubtful debtors are not expected to pay promptly, so take them out too.
    Credit sales for the year after deducting returns inward: Most of those sales have been settled. The provision is for amounts still owed.
depreciation-adjustment:
  unit: adjustments
  section: provisions
  stem: Depreciation on office equipment is given as an adjustment. It is deducted from the asset. Where else does it go?
  answer: Debit of Profit and Loss
  explanation: It is an indirect expense of the year.
  wrong:
    Credit of Profit and Loss: It is an expense, not an income.
    Debit of the Trading Account: Office costs come after gross profit.
    Credit of the cash book: Depreciation is not a payment.
commission-before-charging:
  unit: adjustments
  section: provisions
  stem: Profit before a manager's commission is ₹2,20,000. The commission is 10% of the profit before charging it. What net profit is left?
  answer: ₹1,98,000
  explanation: The commission is ₹22,000, which is deducted from ₹2,20,000.
  wrong:
    ₹2,00,000: That follows if the commission is on the profit after charging it.
    ₹2,42,000: The commission is an expense, so it is deducted.
    ₹2,20,000: That is the profit before the commission.
order-of-final-accounts:
  unit: profit-and-loss
  section: profit-and-loss
  stem: In what order are a trader's final accounts prepared?
  answer: Trading, Profit and Loss, balance sheet
  explanation: Gross profit is needed to find net profit, and net profit to find the closing capital.
  wrong:
    Profit and Loss, Trading, balance sheet: The Profit and Loss Account starts from gross profit.
    Balance sheet, Trading, Profit and Loss: The balance sheet needs the net profit.
    Trading, balance sheet, Profit and Loss: Net profit must be known before the balance sheet.
net-loss-case:
  unit: profit-and-loss
  section: profit-and-loss
  stem: Gross profit is ₹50,000, indirect expenses are ₹64,000 and interest received is ₹4,000. What is the result?
  answer: A net loss of ₹10,000
  explanation: Credits of ₹54,000 fall short of debits of ₹64,000.
  wrong:
    A net loss of ₹14,000: That leaves out the interest received.
    A net loss of ₹18,000: That treats the interest as an expense.
    A net profit of ₹10,000: The expenses exceed the incomes.
gross-profit-ratio-case:
  unit: trading
  section: margins
  stem: Sales are ₹2,10,000, returns inward ₹10,000 and the cost of goods sold ₹1,60,000. What is gross profit as a percentage of net sales?
  answer: 20%
  explanation: Net sales are ₹2,00,000, and gross profit is ₹40,000.
  wrong:
    25%: That is gross profit as a percentage of cost.
    23.8%: That ignores the returns.
    80%: That is cost as a percentage of net sales.
wasting-asset:
  unit: balance-sheet
  section: assets-liabilities
  stem: Which of these is a wasting asset?
  answer: A quarry
  explanation: It is used up as its contents are extracted.
  wrong:
    Freehold land: That is not used up.
    Cash at the bank: That is a liquid asset.
    Damaged stock: That is a current asset that has lost value.
goods-given-to-charity:
  unit: adjustments
  section: goods
  stem: Goods that cost ₹4,000, and would sell for ₹5,000, are given to charity. How is the Trading Account adjusted?
  answer: Purchases fall by ₹4,000
  explanation: The goods leave at cost, which is charged to Profit and Loss as a donation.
  wrong:
    Purchases fall by ₹5,000: They were recorded in purchases at cost.
    Sales rise by ₹5,000: A gift is not a sale.
    Closing stock rises by ₹4,000: The goods are no longer held.
adjustment-has-two-effects:
  unit: adjustments
  section: accruals
  stem: Why is an adjustment given outside the trial balance shown in two places in the final accounts?
  answer: Neither side of it has been recorded
  explanation: Its debit and its credit must both be brought in.
  wrong:
    It relates to two different firms: It concerns only this firm's books.
    It is both an asset and a liability: Most adjustments pair an expense or income with an asset or liability.
    It has already been recorded once: An item that has been recorded is inside the trial balance.
