fund-investment-interest:
  unit: not-for-profit
  section: funds
  stem: A college earns interest on its prize fund investments. Which account is credited?
  answer: Prize Fund
  explanation: Income from the investments of a restricted fund belongs to that fund.
  wrong:
    Income and Expenditure: That takes the interest on general investments.
    General Fund: The interest is not free for general use.
    Prize Fund Investments: The investments themselves have not been reduced.
fund-overspent:
  unit: not-for-profit
  section: funds
  stem: A match fund holds ₹40,000, and match expenses are ₹52,000. What is debited to Income and Expenditure?
  answer: ₹12,000
  explanation: The fund bears ₹40,000, and only the excess is an expense of the year.
  wrong:
    ₹52,000: The fund is used first.
    ₹40,000: That is the part met from the fund.
    Nothing: A fund cannot be carried forward with a negative balance.
building-fund-used:
  unit: not-for-profit
  section: funds
  stem: A club finishes a hall, paid for out of its building fund. The part of the fund that was used is usually moved to which account?
  answer: Capital fund
  explanation: The restriction has been met, and the money is now represented by a fixed asset.
  wrong:
    Subscriptions: The fund did not come from members' yearly dues.
    Prize fund: Money given for a building cannot be moved to another special purpose.
    Sundry creditors: The club owes nothing for money that it has properly spent.
designated-fund:
  unit: not-for-profit
  section: funds
  stem: A society's own committee sets aside part of its surplus for a future library. What kind of fund is this?
  answer: A designated fund
  explanation: The committee has earmarked unrestricted money, and can reverse its decision.
  wrong:
    A donor-restricted fund: That restriction is imposed by the giver, from outside.
    An endowment fund: That is a gift whose capital must be kept intact.
    An annuity fund: That is a gift on condition that set sums are paid to a named person.
subscription-account-credit:
  unit: not-for-profit
  section: subscriptions
  stem: Which item is on the credit side of a club's Subscriptions Account?
  answer: The advance brought forward
  explanation: It is an opening liability, and so an opening credit balance.
  wrong:
    The arrears brought forward: They are an opening asset, and so a debit.
    The transfer to Income and Expenditure: The year's income is debited here, and credited there.
    Subscriptions refunded to members: A refund is a payment, debited to this account.
subscriptions-written-off:
  unit: not-for-profit
  section: subscriptions
  stem: Last year's accrued subscriptions of ₹3,000 prove irrecoverable. Where is the write-off shown?
  answer: As expenditure of this year
  explanation: An asset has been lost, so it is debited to Income and Expenditure like a bad debt.
  wrong:
    As a payment of this year: No cash has been paid.
    As a liability at the year end: The club owes nothing.
    As an addition to the capital fund: A loss reduces the fund.
closing-arrears-two-years:
  unit: not-for-profit
  section: subscriptions
  stem: Opening arrears of subscriptions were ₹9,000, of which ₹7,000 was collected and none written off. ₹5,000 is unpaid for this year. What is the closing asset?
  answer: ₹7,000
  explanation: ₹2,000 is still due for last year, and ₹5,000 for this year.
  wrong:
    ₹5,000: That leaves out the old arrears that are still due.
    ₹14,000: That ignores the arrears collected.
    ₹12,000: That adds the arrears collected instead of those left.
life-fees-spread:
  unit: not-for-profit
  section: subscriptions
  stem: A club spreads each life membership fee over ten years. How is the part not yet taken to income shown?
  answer: On the liabilities side of the balance sheet
  explanation: It is held in a fund for the years of service that the club has yet to give.
  wrong:
    On the assets side of the balance sheet: The cash is the asset. The unearned fee is a credit balance.
    As a deduction from subscriptions: It has nothing to do with the yearly subscriptions.
    As a payment in the cash summary: Nothing has been paid out.
canteen-trading-account:
  unit: not-for-profit
  section: club-statements
  stem: A club runs a canteen and prepares a trading account for it. What is carried to Income and Expenditure?
  answer: The canteen's net result
  explanation: The canteen's sales and costs stay in its own account, and only the result is transferred.
  wrong:
    The canteen's total sales: They are credited to the canteen's trading account.
    The canteen's closing stock: That goes to the balance sheet.
    The canteen's purchases: They are debited to the canteen's trading account.
payment-from-expense:
  unit: not-for-profit
  section: club-statements
  stem: Income and Expenditure shows rent of ₹60,000. Rent owing was ₹4,000 at the start and ₹10,000 at the end. What does Receipts and Payments show?
  answer: ₹54,000
  explanation: Paid = ₹60,000 + ₹4,000 owed at the start − ₹10,000 owed at the end.
  wrong:
    ₹66,000: That reverses both adjustments.
    ₹50,000: Last year's ₹4,000 was also paid this year.
    ₹74,000: The closing ₹10,000 has not been paid, so it is deducted.
donated-asset-in-kind:
  unit: not-for-profit
  section: club-statements
  stem: A hospital is given an ambulance by a donor. Where does the gift not appear?
  answer: The Receipts and Payments Account
  explanation: That account records only cash and bank dealings, and no money moved.
  wrong:
    The balance sheet: The ambulance is an asset of the hospital.
    The fixed assets register: The ambulance is listed like any other vehicle.
    The notes to the accounts: A material gift in kind is explained there.
club-surplus-not-distributed:
  unit: not-for-profit
  section: club-statements
  stem: Which of these is a feature of a not-for-profit organisation?
  answer: All of these
  explanation: It exists to serve, keeps any surplus for its objects, and is usually run by an elected body or trustees.
  wrong:
    Its main aim is service: True, but the other features apply too.
    Its surplus is not paid out to members: True, but so are the others.
    A committee or trustees manage it: True, but that is not its sole feature.
non-profit-company-statement:
  unit: not-for-profit
  section: club-statements
  source: companies 2(40)
  stem: Under the Companies Act, 2013, what does a not-for-profit company prepare in place of a profit and loss account?
  answer: An income and expenditure account
  explanation: The Act's definition of a financial statement names this account for a company that does not work for profit.
  wrong:
    A receipts and payments account: That is only a summary of cash.
    A statement of affairs: That is drawn up from incomplete records.
    A realisation account: That is opened when a firm is dissolved.
