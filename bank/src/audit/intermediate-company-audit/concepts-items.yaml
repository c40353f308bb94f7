inventory-count-duty:
  unit: items
  section: inventory
  basis: SA 501
  stem: Inventory is a large item in a company's accounts. What is the auditor's role at its physical count?
  answer: To attend, observe and make test counts
  explanation: Management counts the inventory. The auditor attends, unless that is impracticable, to test its existence and condition.
  wrong:
    To organise and carry out the whole count: Counting is management's responsibility.
    To accept management's certificate instead: A certificate alone is not sufficient evidence.
    To fix the price of each item counted: Management values the inventory, and the auditor tests that.

inventory-third-party:
  unit: items
  section: inventory
  basis: SA 501
  stem: Much of a company's inventory lies in an independent warehouse. Which is the best evidence that it exists?
  answer: Direct confirmation from the warehouse
  explanation: The auditor asks the custodian to confirm quantity and condition, or inspects the goods.
  wrong:
    The company's own stock ledger: This is the record being tested.
    The suppliers' invoices for the goods: These show a purchase, not that the goods are still held.
    Management's written statement: This is internal, and weaker than outside evidence.

inventory-ownership:
  unit: items
  section: inventory
  stem: Which goods should the auditor see excluded from a company's closing inventory?
  answer: Goods that it holds as a consignee
  explanation: Inventory follows ownership, not possession. Goods held for a consignor belong to the consignor.
  wrong:
    Its goods lying unsold with an agent: These still belong to the company.
    Goods in transit whose title it has taken: These are owned, though not yet received.
    All of these: Goods that the company owns are included, wherever they lie.

cut-off:
  unit: items
  section: inventory
  stem: The auditor matches the last dispatch notes of March and the earliest of April with sales invoices. What is being tested?
  answer: Cut-off
  explanation: Cut-off tests show that sales and inventory are recorded in the period to which they belong.
  wrong:
    Valuation: This is tested by comparing cost with net realisable value.
    Classification: This concerns the account used, not the period.
    Authorisation: This concerns who approved the sale.

land-ownership:
  unit: items
  section: fixed-assets
  stem: Which is the best evidence that a company owns its freehold land?
  answer: The registered title deeds
  explanation: Deeds in the company's name show ownership. If they are mortgaged, the lender is asked to confirm that it holds them.
  wrong:
    An inspection of the site: This shows that the land exists, not who owns it.
    The fixed asset register: This is the company's own record.
    A valuer's report: This supports the value, not the title.

repairs-capitalised:
  unit: items
  section: fixed-assets
  stem: The auditor finds routine repairs debited to the machinery account. What is the effect?
  answer: Both profit and assets are overstated
  explanation: A revenue expense has been capitalised, so expenses are too low and machinery is too high.
  wrong:
    Both profit and assets are understated: That follows when capital spending is charged as an expense.
    Profit is understated and assets are overstated: Leaving out an expense raises profit.
    The trial balance fails to agree: An error of principle leaves debits equal to credits.

asset-existence-test:
  unit: items
  section: fixed-assets
  basis: SA 315 and SA 500
  stem: The auditor picks machines from the asset register and finds them on the factory floor. Which assertion does this chiefly test?
  answer: Existence
  explanation: Going from the record to the asset shows that what is recorded is really there.
  wrong:
    Completeness: That is tested the other way, from the floor to the register.
    Ownership: A machine on the floor may be hired, so documents are needed.
    Cut-off: That concerns the period in which a purchase is recorded.

unrecorded-liabilities:
  unit: items
  section: other-balances
  stem: Why does an auditor examine payments made just after the year end?
  answer: To find unrecorded liabilities
  explanation: A payment in April for goods or services received by March shows a liability that should be in the accounts.
  wrong:
    To confirm that debtors are good: That is shown by later receipts, not payments.
    To verify the cash in hand: That needs a count.
    To test depreciation: Depreciation involves no payment.

debtors-ageing:
  unit: items
  section: other-balances
  stem: An ageing schedule of trade receivables chiefly helps the auditor to judge what?
  answer: The provision for doubtful debts
  explanation: The longer a debt is overdue, the less likely it is to be collected, so ageing tests valuation.
  wrong:
    The completeness of cash sales: Cash sales create no receivables.
    The authority for credit notes: That is checked by vouching the notes.
    The existence of inventory: Ageing says nothing about inventory.

allotment-evidence:
  unit: items
  section: capital-dividends
  stem: Which record shows the auditor that an allotment of shares was duly authorised?
  answer: The minutes of the Board's meeting
  explanation: Shares are allotted by a resolution of the Board, which the minute book records.
  wrong:
    The register of members: This shows who holds the shares, not who approved the allotment.
    The bank statement for the issue: This shows that money came in.
    The application forms: These are the applicants' offers.

dividend-deposit:
  unit: items
  section: capital-dividends
  source: companies 123(4)
  stem: The auditor checks that a declared dividend was put into a separate bank account within how many days?
  answer: 5 days
  explanation: The dividend must be deposited in a separate account with a scheduled bank within five days of its declaration.
  wrong:
    7 days: This is the time for moving unpaid sums to the Unpaid Dividend Account.
    30 days: This is the time for paying the shareholders.
    15 days: The Act allows a third of this.

unpaid-dividend-fund:
  unit: items
  section: capital-dividends
  source: companies 124(5)
  stem: A dividend has lain in the Unpaid Dividend Account for seven years. Where should the auditor find it transferred?
  answer: The Investor Education and Protection Fund
  explanation: Money unclaimed for seven years goes to this Fund, with any interest accrued on it.
  wrong:
    The company's general reserve: The company cannot take back a declared dividend.
    The company's capital reserve: The money is not a profit of the company.
    The Depositor Education and Awareness Fund: This takes unclaimed bank deposits.
