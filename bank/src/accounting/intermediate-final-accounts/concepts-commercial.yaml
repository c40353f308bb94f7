manufacturing-account-balance:
  unit: statements
  section: manufacturing
  stem: What does the balance of a Manufacturing Account represent?
  answer: Cost of goods produced
  explanation: It gathers the factory's costs, and its balance is carried to the Trading Account.
  wrong:
    Cost of goods sold: That is found in the Trading Account, after adjusting finished stock.
    Gross profit of the year: Sales do not appear in a Manufacturing Account.
    Cost of materials consumed: That is only the first of the costs in it.
stock-outside-manufacturing:
  unit: statements
  section: manufacturing
  stem: Which stock is not adjusted in a Manufacturing Account?
  answer: Finished goods
  explanation: Stocks of finished goods belong in the Trading Account.
  wrong:
    Raw materials: They are adjusted there to find the materials consumed.
    Work-in-progress: It is adjusted there to find the cost of completed goods.
    Factory fuel: It is adjusted there to find the fuel consumed.
scrap-sale-credit:
  unit: statements
  section: manufacturing
  stem: Where is the sale of normal factory scrap shown in a manufacturer's final accounts?
  answer: Credit of the Manufacturing Account
  explanation: It recovers part of the factory's costs, and so reduces the cost of production.
  wrong:
    Debit of the Manufacturing Account: That would raise the cost of production.
    Debit of the Trading Account: A receipt is not a cost of the goods sold.
    Credit of the Capital Account: The owner has brought nothing in.
operating-profit-exclusion:
  unit: statements
  section: profit-measures
  stem: Which item is left out in finding a trader's operating profit?
  answer: Loss on selling investments
  explanation: It does not arise from the main business, so it is a non-operating item.
  wrong:
    Depreciation of shop fittings: That is a cost of running the business.
    Commission to sales staff: That is a selling expense of the main business.
    None of these: The loss on investments is non-operating, and is left out.
royalty-on-sales:
  unit: statements
  section: profit-measures
  stem: To which account is a royalty that is payable on each unit sold debited?
  answer: Profit and Loss Account
  explanation: A royalty on sales is a selling expense. A royalty on output is a cost of production.
  wrong:
    Manufacturing Account: That takes a royalty based on the units produced.
    Trading Account: Selling expenses come after gross profit.
    Patents Account: A royalty pays for the use of a right, and does not buy it.
closing-stock-error-next-year:
  unit: statements
  section: profit-measures
  stem: Last year's closing stock was undervalued by ₹10,000 and has not been corrected. How is this year's profit affected?
  answer: Overstated by ₹10,000
  explanation: This year's opening stock is too low, so the cost of goods sold is too low.
  wrong:
    Understated by ₹10,000: That was the effect on last year's profit.
    Overstated by ₹20,000: The error enters this year's cost only once.
    It is not affected: Last year's closing stock is this year's opening stock.
stock-item-by-item:
  unit: statements
  section: stock-value
  basis: AS 2
  stem: One product cost ₹40,000 and will realise ₹35,000 net. An unrelated one cost ₹30,000 and will realise ₹38,000 net. What is the closing stock?
  answer: ₹65,000
  explanation: 'Each is taken at the lower of its own cost and net realisable value: ₹35,000 + ₹30,000.'
  wrong:
    ₹70,000: That compares totals, letting an unrealised gain hide a loss.
    ₹73,000: That takes both at net realisable value.
    ₹78,000: That takes the higher figure for each.
stock-counted-late:
  unit: statements
  section: stock-value
  stem: Stock is counted a week after the year end. Which of that week's items is added, at cost, to reach the year-end stock?
  answer: Goods sold
  explanation: They were in stock at the year end, but had gone before the count.
  wrong:
    Goods bought: They arrived after the year end, so they are deducted.
    Returns from customers: They came back after the year end, so they are deducted.
    All of these: Goods that came in during the week are deducted.
sale-on-approval-reversal:
  unit: adjustments
  section: goods-adjustments
  stem: Goods sent on approval were recorded as sold, but are unapproved at the year end. Sales and debtors are reduced. What else is done?
  answer: They are added to stock at cost
  explanation: The goods still belong to the seller, and no profit has been earned on them.
  wrong:
    They are added to stock at selling price: That would keep an unearned profit in the accounts.
    They are written off as a bad debt: There is no debt, and the goods are not lost.
    They are deducted from purchases: They were properly bought and are still owned.
unrecorded-purchase-in-stock:
  unit: adjustments
  section: goods-adjustments
  stem: Goods bought on credit are included in closing stock, but their invoice is unrecorded. What is the adjustment?
  answer: Increase purchases and creditors
  explanation: The stock is already right. Only the purchase and the liability are missing.
  wrong:
    Increase stock and creditors: The goods have already been counted in stock.
    Increase purchases and stock: That counts the goods twice, and omits the liability.
    Reduce stock and creditors: The goods belong to the firm, and it owes for them.
fire-loss-three-places:
  unit: adjustments
  section: goods-adjustments
  stem: Stock costing ₹30,000 is burnt, and the insurer admits ₹22,000. What is credited to the Trading Account?
  answer: ₹30,000
  explanation: The full cost is taken out, so that the fire does not affect gross profit.
  wrong:
    ₹22,000: That is the claim, shown as an asset.
    ₹8,000: That is the net loss, debited to Profit and Loss.
    ₹52,000: The claim is a recovery of the cost, and is not added to it.
own-goods-used-for-asset:
  unit: adjustments
  section: goods-adjustments
  stem: A timber merchant uses timber from stock to make office shelves. What is the entry?
  answer: Debit Furniture, credit Purchases
  explanation: The cost of the timber moves from trading goods to a fixed asset.
  wrong:
    Debit Furniture, credit Sales: A firm cannot sell to itself.
    Debit Drawings, credit Purchases: The timber was used by the business, not the owner.
    Debit Repairs, credit Purchases: New shelves are an asset, not upkeep.
hidden-loan-interest:
  unit: adjustments
  section: hidden-adjustments
  stem: A trial balance shows a 12% loan of ₹2,00,000, owed all year, and interest paid of ₹18,000. What interest is outstanding?
  answer: ₹6,000
  explanation: The year's interest is ₹24,000, of which ₹18,000 has been paid.
  wrong:
    ₹24,000: That is the whole expense for the year.
    ₹42,000: That adds the payment instead of deducting it.
    Nil: Interest accrues by time, even when no adjustment is listed.
salary-net-of-deductions:
  unit: adjustments
  section: hidden-adjustments
  stem: Salaries paid are ₹88,000, after deducting tax of ₹4,000 and employees' provident fund of ₹8,000. What is the salary expense, before any employer's contribution?
  answer: ₹1,00,000
  explanation: The expense is the gross salary. The deductions are liabilities until they are paid over.
  wrong:
    ₹88,000: That is only the take-home pay.
    ₹76,000: The deductions have already been made once.
    ₹96,000: The tax deducted is also part of the salary earned.
gst-collected-in-sales:
  unit: adjustments
  section: hidden-adjustments
  stem: Sales include GST collected from customers and not yet paid over. How is that tax shown?
  answer: Deducted from sales, and shown as a liability
  explanation: The tax is collected for the Government, and is not the firm's revenue.
  wrong:
    Deducted from sales, and shown as an asset: The firm owes this money. It is not owed it.
    Left in sales, and added to capital: The tax does not belong to the owner.
    Left in sales, and disclosed in a note: It is a definite liability, and must be recorded.
goods-held-for-others:
  unit: adjustments
  section: goods-adjustments
  stem: Which goods are left out of a trader's closing stock?
  answer: Goods held as another firm's consignee
  explanation: Stock follows ownership, and these goods belong to the consignor.
  wrong:
    Goods lying unsold with the trader's agent: The trader still owns them.
    Goods owned but still in transit: They are included, wherever they are.
    Goods kept in a rented warehouse: The trader owns the goods, if not the building.
cheque-dishonoured-at-year-end:
  unit: adjustments
  section: hidden-adjustments
  stem: A customer's cheque is dishonoured just before the year end, and nothing has been recorded. What is the adjustment?
  answer: Raise debtors and reduce bank
  explanation: The receipt is reversed, and the customer owes the money again.
  wrong:
    Raise bank and reduce debtors: That records the receipt a second time.
    Reduce both sales and bank: The sale still stands.
    Raise creditors and reduce bank: The firm owes the customer nothing.
asset-sale-in-sales:
  unit: adjustments
  section: hidden-adjustments
  stem: A machine with a book value of ₹20,000 was sold for ₹14,000, which was credited to Sales. How does the correction change net profit?
  answer: It falls by ₹20,000
  explanation: Sales fall by ₹14,000, and a loss of ₹6,000 on the machine must also be charged.
  wrong:
    It falls by ₹14,000: That leaves out the loss on the machine.
    It falls by ₹6,000: That leaves the proceeds in sales.
    It falls by ₹8,000: The two corrections add up. They do not offset each other.
gross-up-net-down:
  unit: statements
  section: profit-measures
  stem: A trader's gross profit rose this year, but net profit fell. Which could be the cause?
  answer: Higher office and selling expenses
  explanation: These are charged after gross profit, so they affect net profit alone.
  wrong:
    Higher carriage inward on purchases: That is already counted in gross profit.
    Higher discount received: That would raise net profit.
    Lower interest on loans: That would raise net profit too.
