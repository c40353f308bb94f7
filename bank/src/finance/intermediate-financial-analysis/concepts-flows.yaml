meaning-of-funds:
  unit: funds-flow
  section: meaning-of-funds
  stem: 'In a funds flow statement, "funds" usually means:'
  answer: Net working capital
  explanation: The statement explains the change in current assets less current liabilities between two balance sheets.
  wrong:
    Cash and cash equivalents: That is the subject of a cash flow statement.
    Shareholders' funds: Changes in those appear in a statement of changes in equity.
    Reserves and surplus: Reserves are accumulated profits, not liquid resources.

flow-of-funds:
  unit: funds-flow
  section: meaning-of-funds
  stem: Which transaction causes a flow of funds, in the working capital sense?
  answer: Issuing debentures for cash
  explanation: Funds flow when a transaction has one current and one non-current account. Here cash is current and debentures are not.
  wrong:
    Collecting cash from debtors: Both accounts are current, so working capital is unchanged.
    Converting debentures into shares: Both accounts are non-current.
    None of these: Debentures issued for cash do raise working capital.

source-of-funds:
  unit: funds-flow
  section: sources-and-applications
  stem: Which of these is a source of funds in a funds flow statement?
  answer: Sale of a building for cash
  explanation: Turning a non-current asset into cash raises working capital.
  wrong:
    Redemption of debentures: Repaying long-term debt is an application of funds.
    Purchase of machinery: Buying a fixed asset is an application of funds.
    Issue of bonus shares: This moves reserves to share capital and brings in nothing.

application-of-funds:
  unit: funds-flow
  section: sources-and-applications
  stem: Which of these, when paid in cash, is an application of funds?
  answer: All of these
  explanation: Each pays out a current asset against a non-current account, and so reduces working capital.
  wrong:
    Redemption of preference shares: It is, but so are the patent and the loan repayment.
    Purchase of a patent: It is, but so are the redemption and the loan repayment.
    Early repayment of a long-term loan: It is, but so are the redemption and the patent.

schedule-of-changes:
  unit: funds-flow
  section: sources-and-applications
  stem: In a schedule of changes in working capital, which item reduces working capital?
  answer: A rise in bills payable
  explanation: Working capital falls when a current liability rises or a current asset falls.
  wrong:
    A rise in inventory: A larger current asset increases working capital.
    A fall in creditors: A smaller current liability increases working capital.
    A rise in debentures: Debentures are non-current, and do not enter the schedule.

added-back-for-funds:
  unit: funds-flow
  section: funds-from-operations
  stem: Which item is added back to net profit to find funds from operations?
  answer: Goodwill written off
  explanation: Writing off goodwill lowers profit but uses no working capital, so it is added back, like depreciation.
  wrong:
    Salaries paid: They are an operating expense that does use funds.
    Profit on sale of land: It is a non-operating gain, and is deducted.
    All of these: Salaries use funds, and a profit on sale is deducted.

cash-flow-standard:
  unit: cash-flow
  section: cash-flow-basics
  basis: Ind AS 7
  stem: Which Indian Accounting Standard governs the statement of cash flows?
  answer: Ind AS 7
  explanation: Ind AS 7 deals with the statement of cash flows. Its counterpart among the older standards is AS 3.
  wrong:
    Ind AS 1: That covers the presentation of financial statements.
    Ind AS 2: That covers inventories.
    Ind AS 33: That covers earnings per share.

cash-equivalents:
  unit: cash-flow
  section: cash-flow-basics
  basis: AS 3
  stem: 'An investment normally counts as a cash equivalent if, when acquired, it matures within:'
  answer: Three months
  explanation: Cash equivalents are short-term, highly liquid investments with an insignificant risk of changes in value. Three months is the normal limit.
  wrong:
    Six months: The standard's normal limit is half of this.
    Twelve months: That is the usual test for a current asset.
    One operating cycle: That is a test for current assets, not cash equivalents.

non-cash-transaction:
  unit: cash-flow
  section: cash-flow-basics
  basis: AS 3
  stem: A company acquires a building by issuing shares to the seller. How does its cash flow statement treat this?
  answer: It is left out, and disclosed elsewhere
  explanation: Investing and financing transactions that use no cash are excluded from the statement and disclosed in the notes.
  wrong:
    It is shown as an investing outflow: No cash was paid for the building.
    It is shown as a financing inflow: No cash was received for the shares.
    It is shown as both an inflow and an outflow: The statement reports actual cash flows, not notional ones.

movement-within-cash:
  unit: cash-flow
  section: cash-flow-basics
  basis: AS 3
  stem: Depositing cash in hand into the firm's current account is which kind of cash flow?
  answer: None of these
  explanation: Cash in hand and demand deposits are both cash. A movement between them is not a cash flow at all.
  wrong:
    An operating outflow: Nothing has been paid to a supplier or an employee.
    An investing outflow: A current account is cash, not an investment.
    A financing inflow: No capital or loan has been raised.

operating-activity:
  unit: cash-flow
  section: classifying-cash-flows
  basis: AS 3
  stem: For a manufacturer, which of these is an operating cash flow?
  answer: Cash paid to suppliers of materials
  explanation: Operating activities are the main revenue-producing ones, such as buying materials, paying wages and collecting from customers.
  wrong:
    Cash paid for a delivery van: Buying a fixed asset is an investing activity.
    Cash raised by a term loan: Borrowing is a financing activity.
    Cash paid to buy back shares: Returning capital is a financing activity.

interest-received:
  unit: cash-flow
  section: classifying-cash-flows
  basis: AS 3
  stem: 'A manufacturer receives interest on bonds that it holds. In its cash flow statement this is:'
  answer: An investing inflow
  explanation: For a non-financial enterprise, interest and dividends received are returns on investments.
  wrong:
    An operating inflow: That treatment is for a financial enterprise.
    A financing inflow: Financing concerns the firm's own capital and borrowings.
    An extraordinary inflow: Interest on investments is an ordinary, recurring receipt.

dividend-paid:
  unit: cash-flow
  section: classifying-cash-flows
  basis: AS 3
  stem: 'Under AS 3, dividends paid by a company are classified under:'
  answer: Financing activities
  explanation: A dividend is a cost of obtaining capital, so it is a financing outflow for every kind of enterprise.
  wrong:
    Operating activities: A dividend distributes profit and is no cost of earning it.
    Investing activities: It is dividends received that may be investing flows.
    Non-cash transactions: A dividend paid is an actual outflow of cash.

financial-enterprise-interest:
  unit: cash-flow
  section: classifying-cash-flows
  basis: AS 3
  stem: How does a bank classify the interest that it pays on customers' deposits?
  answer: As an operating outflow
  explanation: Borrowing and lending are a financial enterprise's main business, so its interest paid and received are operating flows.
  wrong:
    As a financing outflow: That is how a non-financial enterprise classifies interest paid.
    As an investing outflow: Paying interest acquires no long-term asset.
    As a non-cash charge: The interest is actually paid to depositors.

meaning-of-cash:
  unit: cash-flow
  section: cash-flow-basics
  basis: AS 3
  stem: 'Under AS 3, "cash", as distinct from cash equivalents, is made up of cash in hand and:'
  answer: Demand deposits with banks
  explanation: A demand deposit can be drawn at any time, so it is cash itself. Liquid, low-risk investments of up to three months are cash equivalents.
  wrong:
    Treasury bills with 60 days to run: If bought so near to maturity, they are cash equivalents, not cash.
    One-year deposits with banks: They run too long to be either cash or cash equivalents.
    Bills receivable from customers: They are receivables until they are paid.

indirect-method:
  unit: cash-flow
  section: operating-cash-flow
  basis: AS 3
  stem: 'The direct and indirect methods differ in how they present cash flows from:'
  answer: Operating activities
  explanation: The direct method lists gross operating receipts and payments. The indirect method reaches the same total by adjusting profit.
  wrong:
    Investing activities: These are shown in the same way under either method.
    Financing activities: These are listed as receipts and payments under either method.
    All of these: The investing and financing sections are identical under the two methods.

working-capital-adjustment:
  unit: cash-flow
  section: operating-cash-flow
  basis: AS 3
  stem: Under the indirect method, which change is added to operating profit?
  answer: A decrease in inventory
  explanation: A fall in a current asset releases cash, as does a rise in a current liability.
  wrong:
    An increase in debtors: Those sales are uncollected, so it is deducted.
    A decrease in creditors: Paying off suppliers uses cash, so it is deducted.
    An increase in prepaid rent: Paying in advance uses cash, so it is deducted.
