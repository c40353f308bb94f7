general-ledger-adjustment:
  unit: ledgers
  section: non-integrated
  stem: Which account makes the cost ledger self-balancing?
  answer: General ledger adjustment account
  explanation: Also called the cost ledger control account, it stands in for cash, debtors, creditors and other financial accounts.
  wrong:
    Overhead adjustment account: This gathers under- and over-absorbed overhead.
    Stores ledger control account: This sums up the material accounts.
    Cost of sales account: This gathers the cost of the goods sold.

not-in-cost-ledger:
  unit: ledgers
  section: non-integrated
  stem: Which account is not kept in a non-integrated cost ledger?
  answer: Trade creditors
  explanation: The cost ledger keeps no personal or cash accounts. The general ledger adjustment account takes their place.
  wrong:
    Wages control: It is kept, to split wages into direct and indirect.
    Work-in-progress control: It is kept, to gather the cost of production.
    Factory overhead control: It is kept, to compare overhead incurred and absorbed.

principal-ledger:
  unit: ledgers
  section: non-integrated
  stem: Which is the principal ledger in a non-integrated costing system?
  answer: Cost ledger
  explanation: It holds the impersonal accounts and a control account for each subsidiary ledger.
  wrong:
    Stores ledger: This is a subsidiary ledger, with an account for each material.
    Job ledger: This is a subsidiary ledger, with an account for each job.
    Finished goods ledger: This is a subsidiary ledger, with an account for each product.

wip-balance:
  unit: ledgers
  section: control-accounts
  stem: 'The closing balance of the work-in-progress control account shows the cost of:'
  answer: Jobs that are still unfinished
  explanation: Costs are debited as work is done and credited when jobs are finished, so the rest belongs to open jobs.
  wrong:
    Jobs that are finished but not sold: That is the balance of finished goods control.
    Material not yet issued: That is the balance of stores ledger control.
    Jobs finished and sold: That goes to the cost of sales account.

overhead-control-debit-balance:
  unit: ledgers
  section: control-accounts
  stem: 'After absorption, a debit balance on the factory overhead control account shows:'
  answer: Under-absorbed overhead
  explanation: Overhead incurred is debited and overhead absorbed is credited, so a debit balance is cost not yet charged to output.
  wrong:
    Over-absorbed overhead: That would leave a credit balance.
    Overhead still unpaid: The account records overhead whether or not it is paid.
    Overhead budgeted: The budget is not posted to the account.

purchase-entry-cost-books:
  unit: entries
  section: material-entries
  stem: In non-integrated books, which account is credited when material is bought on credit for stock?
  answer: General ledger adjustment
  explanation: The cost books have no creditors' accounts. Stores ledger control is debited and this account is credited.
  wrong:
    Trade creditors control: That is credited in integrated books.
    Stores ledger control: That is the account debited.
    Work-in-progress control: It is not touched until material is issued.

special-purchase-entry:
  unit: entries
  section: material-entries
  stem: Special material is bought for one job and delivered straight to it, without entering the store. Which account is debited in the cost books?
  answer: Work-in-progress control
  explanation: It is a direct cost of that job from the moment that it arrives. General ledger adjustment is credited.
  wrong:
    Stores ledger control: It is debited for material taken into the store, and this material never was.
    Factory overhead control: It takes indirect material, and this material is traced to one job.
    General ledger adjustment: It is credited, in place of the supplier.

direct-material-issue:
  unit: entries
  section: material-entries
  stem: Which account is debited when direct material is issued to production?
  answer: Work-in-progress control
  explanation: Direct material becomes part of the cost of jobs. Stores ledger control is credited.
  wrong:
    Stores ledger control: It is credited, since material leaves the store.
    Factory overhead control: It is debited for indirect material.
    Finished goods control: It is debited when production is complete.

indirect-material-issue:
  unit: entries
  section: material-entries
  stem: Lubricants are issued from the store for general factory use. Which account is debited?
  answer: Factory overhead control
  explanation: Indirect material is gathered as overhead, and reaches jobs later by absorption.
  wrong:
    Work-in-progress control: It takes direct material, which is traced to jobs.
    Stores ledger control: It is credited for every issue.
    Costing profit and loss: It takes abnormal losses, not normal usage.

transfer-between-jobs:
  unit: entries
  section: material-entries
  stem: Material is moved from one job to another. What is entered in the control accounts?
  answer: No entry is needed
  explanation: Both jobs lie within work-in-progress control, so just the two job accounts change.
  wrong:
    A debit to stores ledger control: The material does not go back to the store.
    A debit to factory overhead control: The material is still direct material.
    A credit to general ledger adjustment: Nothing has come from outside the cost books.

abnormal-stores-loss-entry:
  unit: entries
  section: material-entries
  stem: 'Uninsured material is destroyed by fire. Stores ledger control is credited, and the loss is finally debited to:'
  answer: Costing profit and loss
  explanation: An abnormal loss is written off and kept out of the cost of production.
  wrong:
    Factory overhead control: That takes normal stores losses.
    Work-in-progress control: The material was not used on any job.
    Finished goods control: The loss is no part of the cost of goods made.

overhead-absorbed-entry:
  unit: entries
  section: flow-entries
  stem: Which entry records factory overhead absorbed by production?
  answer: Debit work in progress, credit factory overhead
  explanation: Absorption moves overhead out of its control account and into the cost of jobs.
  wrong:
    Debit factory overhead, credit work in progress: This is the reverse, and would take cost out of jobs.
    Debit finished goods, credit factory overhead: Overhead joins work in progress before goods are finished.
    Debit cost of sales, credit factory overhead: It is selling overhead that goes straight to cost of sales.

completed-production-entry:
  unit: entries
  section: flow-entries
  stem: 'When jobs are completed, their cost is credited to work in progress and debited to:'
  answer: Finished goods control
  explanation: The cost stays there until the goods are sold.
  wrong:
    Stores ledger control: That account holds raw material.
    Costing profit and loss: Cost reaches it after the goods are sold.
    General ledger adjustment: The transfer is wholly within the cost books.

selling-overhead-entry:
  unit: entries
  section: flow-entries
  stem: 'Selling and distribution overhead recovered is debited to:'
  answer: Cost of sales
  explanation: It relates to goods sold, so it never enters the value of stock.
  wrong:
    Work in progress: That takes the costs of production.
    Finished goods: That would carry selling cost in unsold stock.
    Factory overhead: Selling cost is not a cost of the factory.

causes-of-difference:
  unit: reconciliation
  section: differences
  stem: Why may costing profit differ from financial profit?
  answer: All of these
  explanation: The two sets of books differ in the items that they include, the overhead that they charge and their stock values.
  wrong:
    Overhead is under- or over-absorbed: True, but stock values and financial items also cause differences.
    Stocks are valued on different bases: True, but absorption and financial items also cause differences.
    Some items are purely financial: True, but absorption and stock values also cause differences.

purely-financial-charge:
  unit: reconciliation
  section: differences
  stem: Which charge appears in the financial accounts but not in the cost accounts?
  answer: Loss on the sale of investments
  explanation: It has nothing to do with making or selling the product.
  wrong:
    Depreciation of factory plant: It appears in both, though the amounts may differ.
    Commission paid to salesmen: It is a selling overhead in the cost accounts too.
    Notional rent of own premises: It can appear in the cost accounts alone.

purely-financial-income:
  unit: reconciliation
  section: differences
  stem: Which of these is a purely financial income?
  answer: Dividends received
  explanation: Income from investments lies outside operations, so the cost accounts leave it out.
  wrong:
    Sale of normal process scrap: The cost accounts deduct it from the cost of production.
    Sale of a by-product: The cost accounts credit it to the main process.
    All of these: Scrap and by-product sales do enter the cost accounts.

cost-accounts-only:
  unit: reconciliation
  section: differences
  stem: Which item may appear in the cost accounts but not in the financial accounts?
  answer: Notional salary of the proprietor
  explanation: A notional charge involves no transaction, so the financial books have nothing to record.
  wrong:
    Goodwill written off during the year: This appears in the financial accounts alone.
    A donation to a charity: This appears in the financial accounts alone.
    Salary of the works manager: This appears in both sets of books.

added-to-costing-profit:
  unit: reconciliation
  section: statement
  stem: Starting from costing profit, which item is added to reach financial profit?
  answer: Overhead over-absorbed
  explanation: The cost books charged more than was spent, so they understate profit.
  wrong:
    Overhead under-absorbed: The cost books charged too little, so it is deducted.
    Preliminary expenses written off: This charge is in the financial books alone, so it is deducted.
    A fine paid for late filing: This charge is in the financial books alone, so it is deducted.

closing-stock-difference:
  unit: reconciliation
  section: statement
  stem: 'Closing stock is ₹84,000 in the cost books and ₹78,000 in the financial books. With no other difference, financial profit is:'
  answer: ₹6,000 below costing profit
  explanation: A higher closing stock raises profit, so the cost books show ₹6,000 more.
  wrong:
    ₹6,000 above costing profit: That would follow if these were opening stocks.
    ₹12,000 below costing profit: The difference affects this year's profit once.
    The same as costing profit: Stock values enter the cost of goods sold, and so profit.

depreciation-difference:
  unit: reconciliation
  section: statement
  stem: 'The cost books show a loss of ₹20,000 after depreciation of ₹15,000. The financial books differ just in charging ₹11,000. They show a loss of:'
  answer: ₹16,000
  explanation: The financial books charge ₹4,000 less, so their loss is ₹4,000 smaller.
  wrong:
    ₹24,000: A smaller charge reduces a loss; it does not add to it.
    ₹31,000: This charges the financial depreciation on top of the costing figure.
    ₹5,000: This adds back the costing depreciation but charges none instead.

memorandum-account:
  unit: reconciliation
  section: statement
  stem: Which is true of a memorandum reconciliation account?
  answer: It lies outside the double entry
  explanation: It sets out the reconciliation in the form of an account, and nothing is posted to or from it.
  wrong:
    It is a control account in the cost ledger: Control accounts are part of the double entry.
    It is needed when the books are integrated: Integrated books have one profit and nothing to reconcile.
    It agrees the cash book with the bank: That is a bank reconciliation statement.

integrated-meaning:
  unit: integrated
  section: integrated
  stem: 'Under integrated accounting, cost and financial transactions are recorded in:'
  answer: One set of books
  explanation: A single ledger gives both the cost information and the financial statements.
  wrong:
    Two interlocking ledgers: That is the non-integrated system.
    Memorandum records: Integrated books use full double entry.
    The books of a holding company: That confuses integration with consolidation.

integrated-advantage:
  unit: integrated
  section: integrated
  stem: Which task does integrated accounting make unnecessary?
  answer: Reconciling costing and financial profit
  explanation: With one set of books there is one profit figure.
  wrong:
    Preparing a balance sheet at each year end: The financial statements are still drawn up.
    Absorbing overhead into products: Product costs are still worked out.
    Counting the stock in the stores: Records still have to be checked against what is held.

absent-in-integrated:
  unit: integrated
  section: integrated
  stem: Which account is not found in integrated books?
  answer: Cost ledger control
  explanation: Cash, debtors and creditors have their own accounts, so nothing has to stand in for them.
  wrong:
    Stores ledger control: It is kept, in place of a purchases account.
    Trade debtors control: Integrated books keep the personal accounts.
    None of these: The cost ledger control account is not needed.

integrated-prerequisite:
  unit: integrated
  section: integrated
  stem: Which of these is needed before accounts are integrated?
  answer: A common system of account codes
  explanation: One coding system must serve both cost and financial needs, once the extent of integration is decided.
  wrong:
    The written approval of the cost auditor: Integration is management's own choice.
    A system of standard costs: Integration works with actual costs as well.
    A separate cost ledger: Integration does away with the separate ledger.

integrated-wages-entry:
  unit: integrated
  section: integrated-entries
  stem: In integrated books, which entry records wages paid by cheque?
  answer: Debit wages control, credit bank
  explanation: The bank account is in the same ledger, so it is credited directly.
  wrong:
    Debit wages control, credit cost ledger control: That is the entry in non-integrated books.
    Debit bank, credit wages control: This would record a receipt of money.
    Debit work in progress, credit wages control: This charges direct wages to jobs, a later step.

integrated-credit-purchase:
  unit: integrated
  section: integrated-entries
  stem: 'In integrated books, material bought on credit for stock is debited to:'
  answer: Stores ledger control
  explanation: The stores account takes the place of a purchases account, and creditors are credited.
  wrong:
    Purchases: That account belongs to separate financial books.
    Trade creditors: That is the account credited.
    Cost ledger control: Integrated books have no such account.
