governing-standard:
  unit: basics
  section: scope
  basis: Ind AS 7
  stem: Which Ind AS deals with the statement of cash flows?
  answer: Ind AS 7
  explanation: Ind AS 7 governs the statement of cash flows. Its counterpart among the older standards is AS 3.
  wrong:
    Ind AS 1: This covers the presentation of financial statements in general.
    Ind AS 2: This covers inventories.
    Ind AS 8: This covers accounting policies, estimates and errors.

exempt-companies:
  unit: basics
  section: scope
  source: companies 2(40)
  stem: Which company may leave the cash flow statement out of its financial statements?
  answer: All of these
  explanation: The Companies Act exempts One Person Companies, small companies and dormant companies.
  wrong:
    A One Person Company: It is exempt, but so are the rest.
    A small company: It is one of three classes that the Act exempts.
    A dormant company: It is exempt, along with small and One Person Companies.

cash-equivalent-maturity:
  unit: basics
  section: cash-equivalents
  basis: AS 3 and Ind AS 7
  stem: An investment is normally a cash equivalent if it matures within what period?
  answer: Three months from its acquisition
  explanation: The short maturity is counted from the day on which the investment was acquired.
  wrong:
    Three months from the balance sheet date: The period runs from purchase, not from the year end.
    Six months from its acquisition: This is twice the normal limit.
    Twelve months from the balance sheet date: This is the test for a current asset.

not-cash-equivalent:
  unit: basics
  section: cash-equivalents
  basis: AS 3 and Ind AS 7
  stem: Which of these is not part of cash and cash equivalents?
  answer: Listed equity shares
  explanation: Shares can be sold quickly, but their value is uncertain. A cash equivalent converts into a known amount.
  wrong:
    Demand deposits with banks: These are part of cash itself.
    A 60-day treasury bill: It is short, liquid and almost free of risk.
    A 30-day bank deposit: It matures well within three months, for a known sum.

movement-within-cash:
  unit: basics
  section: cash-equivalents
  basis: AS 3 and Ind AS 7
  stem: A company pays cash from its till into its current account. Under which activity is this reported?
  answer: None of these
  explanation: A movement between items of cash and cash equivalents leaves their total unchanged, so it is not a cash flow.
  wrong:
    Operating: Nothing is received from or paid to an outsider.
    Investing: A current account is cash, not an investment.
    Financing: Neither capital nor borrowings change.

overdraft-ind-as:
  unit: basics
  section: cash-equivalents
  basis: Ind AS 7
  stem: Under Ind AS 7, how is an overdraft treated if it is repayable on demand and integral to cash management?
  answer: As part of cash and cash equivalents
  explanation: Such an account often swings between credit and overdrawn, so it is counted as a negative part of cash.
  wrong:
    As a financing activity: That is the treatment of other bank borrowings.
    As an operating activity: An overdraft is not an operating liability like trade payables.
    As an investing activity: Investing concerns long-term assets and investments.

non-cash-transaction:
  unit: basics
  section: non-cash
  basis: AS 3 and Ind AS 7
  stem: Which transaction is left out of the cash flow statement?
  answer: Conversion of debentures into shares
  explanation: No cash moves on a conversion. Non-cash transactions are disclosed elsewhere in the financial statements.
  wrong:
    Redemption of debentures at par: This is a financing outflow.
    Issue of rights shares at a premium: This is a financing inflow.
    Sale of machinery at a loss: The proceeds are an investing inflow, despite the loss.

exchange-difference-on-cash:
  unit: basics
  section: non-cash
  basis: AS 3 and Ind AS 7
  stem: Where does an unrealised exchange gain on a foreign currency bank balance finally appear in the cash flow statement?
  answer: In reconciling opening and closing cash
  explanation: The gain is not a cash flow. It is shown apart from the three activities, to explain the change in the cash balance.
  wrong:
    As an inflow from operating activities: It is removed from profit, since no cash was received.
    As an inflow from investing activities: Nothing was sold and no return was received.
    As an extraordinary inflow from financing: No capital or loan was raised.

operating-meaning:
  unit: operating
  section: operating
  basis: AS 3 and Ind AS 7
  stem: What are an entity's principal revenue-producing activities called?
  answer: Operating activities
  explanation: Operating activities are the main revenue-producing ones, with any others that are not investing or financing.
  wrong:
    Investing activities: These are the purchase and disposal of long-term assets and investments.
    Financing activities: These change the owners' capital and the borrowings.
    Extraordinary activities: These are clearly distinct from the ordinary business.

bank-loans-made:
  unit: operating
  section: interest-dividends
  basis: AS 3 and Ind AS 7
  stem: How does a bank classify the loans that it makes to customers?
  answer: As an operating outflow
  explanation: Lending is a bank's main revenue-producing activity.
  wrong:
    As an investing outflow: That is how a non-financial company classifies loans made.
    As a financing outflow: Financing concerns an entity's own capital and borrowings.
    As a cash equivalent: Customer loans are neither highly liquid nor free of risk.

income-tax-class:
  unit: operating
  section: tax-extraordinary
  basis: AS 3 and Ind AS 7
  stem: Income tax paid cannot be traced to any particular transaction. How is it classified?
  answer: As an operating outflow
  explanation: Tax is an operating cash flow unless it can be specifically identified with an investing or financing activity.
  wrong:
    As a financing outflow: That needs a specific link with a financing transaction.
    As an investing outflow: That needs a specific link, as with tax on the sale of land.
    Equally among the three activities: The standards allow no arbitrary split.

insurance-for-stock:
  unit: operating
  section: tax-extraordinary
  basis: AS 3
  stem: Under AS 3, how is an insurance claim received for stock lost in an earthquake shown?
  answer: Separately, under operating activities
  explanation: An extraordinary cash flow is disclosed separately under the activity to which it relates. Stock is an operating asset.
  wrong:
    Separately, under investing activities: That would suit a claim for the loss of fixed assets.
    Within receipts from customers: Extraordinary items must be disclosed separately.
    Under a separate head outside the three activities: Each cash flow belongs to one of the three activities.

direct-method:
  unit: operating
  section: direct-method
  basis: AS 3 and Ind AS 7
  stem: Which method reports operating cash flow by major classes of gross receipts and payments?
  answer: The direct method
  explanation: The direct method lists cash from customers and cash paid to suppliers and employees.
  wrong:
    The indirect method: This starts from profit and adjusts it.
    The equity method: This is a way of accounting for associates.
    The accrual method: This records income when earned, not when received.

added-back:
  unit: operating
  section: indirect-method
  basis: AS 3 and Ind AS 7
  stem: Under the indirect method, which item is added back to profit?
  answer: Goodwill written off
  explanation: A write-off reduces profit without using cash, so it is added back, like depreciation.
  wrong:
    Profit on sale of plant: This is deducted, as the proceeds belong to investing.
    Dividend income: This is deducted and shown under investing.
    All of these: Gains and investment income are deducted, not added.

working-capital-deduction:
  unit: operating
  section: indirect-method
  basis: AS 3 and Ind AS 7
  stem: Which change is deducted in arriving at cash generated from operations?
  answer: An increase in inventories
  explanation: More inventory means that cash has been spent on goods not yet charged against profit.
  wrong:
    An increase in trade payables: This is added, since payment has been put off.
    A decrease in trade receivables: This is added, since more was collected than sold.
    A decrease in prepaid expenses: This is added, since the expense was paid in an earlier year.

investing-example:
  unit: investing
  section: investing
  basis: AS 3 and Ind AS 7
  stem: For a manufacturer, which payment is an investing cash flow?
  answer: Purchase of a patent
  explanation: Investing covers the purchase and sale of long-term assets, intangible ones included.
  wrong:
    Purchase of raw materials: This is an operating outflow.
    Repayment of a term loan: This is a financing outflow.
    All of these: Materials are an operating item, and loan repayments a financing one.

interest-received:
  unit: investing
  section: interest-dividends
  basis: AS 3 and Ind AS 7
  stem: How does a trading company classify interest and dividends received on its investments?
  answer: Both as investing flows
  explanation: For a non-financial entity they are returns on investments, so they go with the investments themselves.
  wrong:
    Both as operating flows: That is the treatment for a financial enterprise.
    Both as financing flows: It is interest and dividends paid that are financing.
    Interest as operating, dividends as investing: The two receipts are classified alike.

sale-proceeds:
  unit: investing
  section: investing
  basis: AS 3 and Ind AS 7
  stem: A machine with a book value of ₹80,000 is sold at a loss of ₹15,000. What appears under investing activities?
  answer: An inflow of ₹65,000
  explanation: Investing shows the cash received, ₹80,000 − ₹15,000. The loss is added back to profit under operating activities.
  wrong:
    An inflow of ₹80,000: This is the book value, not the cash received.
    An inflow of ₹95,000: This adds the loss as if it were a profit.
    An outflow of ₹15,000: A loss on sale is not a payment of cash.

subsidiary-acquired:
  unit: investing
  section: investing
  basis: AS 3 and Ind AS 7
  stem: How is cash paid to gain control of a subsidiary presented?
  answer: As a separate investing outflow
  explanation: The total cash flow from acquiring or disposing of a business is shown on its own line under investing activities.
  wrong:
    As a separate financing outflow: Financing concerns the buyer's own capital and borrowings.
    As a change in working capital: The purchase of a business is not an operating item.
    As a note, outside the statement: That is for acquisitions in which no cash is paid.

loan-given:
  unit: investing
  section: interest-dividends
  basis: AS 3 and Ind AS 7
  stem: A manufacturer lends ₹5 lakh to another company for three years. How is the payment classified?
  answer: As an investing outflow
  explanation: Loans made to others by a non-financial entity are investing flows, and so are their repayments.
  wrong:
    As a financing outflow: Financing covers loans taken, not loans given.
    As an operating outflow: That would be right for a bank or finance company.
    As a non-cash item: Cash has left the company.

financing-meaning:
  unit: financing
  section: financing
  basis: AS 3 and Ind AS 7
  stem: Financing activities change the size and composition of what?
  answer: Owners' capital and borrowings
  explanation: Financing is the raising and repaying of funds from owners and lenders.
  wrong:
    Fixed assets and investments: These are changed by investing activities.
    Inventories and receivables: These are changed by operating activities.
    Revenue and expenses: These make up profit, and are mostly operating items.

dividend-paid-by-bank:
  unit: financing
  section: interest-dividends
  basis: AS 3 and Ind AS 7
  stem: Which of a finance company's cash flows is a financing activity?
  answer: Dividend paid
  explanation: A dividend paid is a cost of the owners' funds, and is a financing flow for every kind of entity.
  wrong:
    Interest paid: For a financial enterprise this is an operating flow.
    Interest received: This is the company's main operating revenue.
    Dividend received: A financial enterprise treats this as operating.

interest-paid:
  unit: financing
  section: interest-dividends
  basis: AS 3 and Ind AS 7
  stem: Under the indirect method, how does a manufacturer deal with debenture interest that it has charged and paid?
  answer: Adds it back, and shows a financing outflow
  explanation: Interest is a cost of borrowed funds, so it is taken out of the operating section and shown under financing.
  wrong:
    Adds it back, and shows nothing more: Unlike depreciation, the interest was paid in cash.
    Leaves it within operating cash flow: That is the treatment for a financial enterprise.
    Moves it to investing activities: It is interest received that belongs to investing.

buy-back-class:
  unit: financing
  section: financing
  basis: AS 3 and Ind AS 7
  stem: A company buys back shares of face value ₹10 lakh for ₹14 lakh. What does its cash flow statement show?
  answer: A financing outflow of ₹14 lakh
  explanation: The whole payment, premium included, returns funds to the owners.
  wrong:
    A financing outflow of ₹10 lakh: The premium of ₹4 lakh was also paid in cash.
    An investing outflow of ₹14 lakh: A company's own shares are cancelled, not held as an investment.
    An operating outflow of ₹4 lakh: The premium is a payment to owners, not an operating cost.

lease-principal:
  unit: financing
  section: financing
  basis: Ind AS 7
  stem: How does a lessee classify cash paid to reduce its lease liability?
  answer: As a financing outflow
  explanation: A lease liability is in substance a borrowing, so repaying its principal is a financing flow.
  wrong:
    As an investing outflow: The asset was acquired without cash when the lease began.
    As an operating outflow: That suits rent on a lease for which no liability is recognised.
    As a non-cash item: Taking the lease is non-cash, but the later payments are cash.

bonus-issue-flow:
  unit: financing
  section: non-cash
  basis: AS 3 and Ind AS 7
  stem: Share capital rose from ₹20 lakh to ₹32 lakh. Of the rise, ₹5 lakh was a bonus issue and the rest a cash issue at par. What is the financing inflow?
  answer: ₹7 lakh
  explanation: Bonus shares bring in no cash, so the inflow is the rise of ₹12 lakh less ₹5 lakh.
  wrong:
    ₹12 lakh: This counts the bonus shares as cash.
    ₹17 lakh: This adds the bonus issue instead of deducting it.
    ₹5 lakh: This is the bonus issue, which is the non-cash part.
