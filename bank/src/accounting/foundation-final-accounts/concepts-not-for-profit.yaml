not-for-profit-example:
  unit: receipts-payments
  section: not-for-profit
  stem: Which of these is a not-for-profit organisation?
  answer: A charitable hospital
  explanation: Its aim is to give a service, and any surplus is kept for that aim.
  wrong:
    A chemist's shop: It trades to earn a profit for its owner.
    A firm of architects: Its partners share its profits.
    A loss-making textile mill: It aims at profit, even if it earns none.
main-income-of-club:
  unit: receipts-payments
  section: not-for-profit
  stem: What is usually the main regular income of a members' club?
  answer: Subscriptions
  explanation: Members pay them every year to keep up their membership.
  wrong:
    Legacies: They come rarely, under wills.
    Sales of old assets: They are occasional capital receipts.
    Bank loans: A loan is not income.
club-final-statements:
  unit: receipts-payments
  section: not-for-profit
  stem: Which of these does a club normally prepare at the year end?
  answer: All of these
  explanation: They show its cash dealings, its surplus or deficit, and its financial position.
  wrong:
    A Receipts and Payments Account: It prepares this, and the others too.
    An Income and Expenditure Account: It prepares this, along with the others.
    A balance sheet: It prepares this, but not this alone.
cash-book:
  unit: receipts-payments
  section: receipts-payments
  stem: A club's Receipts and Payments Account is a summary of which record?
  answer: Its cash book
  explanation: It lists all cash and bank receipts and payments, whether capital or revenue and whichever year they relate to.
  wrong:
    Its trial balance: A trial balance lists every ledger balance, including non-cash items.
    Its journal proper: The journal proper records entries that involve no cash.
    Its balance sheet: A balance sheet shows assets and liabilities on one date.
receipts-payments-nature:
  unit: receipts-payments
  section: receipts-payments
  stem: What kind of account is the Receipts and Payments Account?
  answer: Real
  explanation: It is a summary of cash, which is an asset.
  wrong:
    Nominal: That describes the Income and Expenditure Account.
    Personal: It is not the account of any person.
    None of these: Like the Cash Account, it is a real account.
receipts-payments-opening:
  unit: receipts-payments
  section: receipts-payments
  stem: With what does a Receipts and Payments Account begin?
  answer: The opening cash and bank balances
  explanation: Like a cash book, it starts with the money brought forward.
  wrong:
    The opening capital fund: That appears in the balance sheet.
    The surplus of the last year: That was added to the capital fund.
    The subscriptions in arrears: Arrears are not cash.
receipts-of-all-years:
  unit: receipts-payments
  section: receipts-payments
  stem: Which subscriptions appear in this year's Receipts and Payments Account?
  answer: Those received this year, for any year
  explanation: The account follows the cash, whichever year it relates to.
  wrong:
    Those due for this year, whenever received: Those go to Income and Expenditure.
    Those both due and received this year: Arrears and advances received are included too.
    Those still unpaid at the year end: No cash has come in for them.
receipts-payments-credit-balance:
  unit: receipts-payments
  section: receipts-payments
  stem: Payments exceed the opening balance and receipts together in a club's Receipts and Payments Account. What is the difference?
  answer: A bank overdraft
  explanation: More has been paid out than the club had, so it owes the bank.
  wrong:
    A deficit: That is found in the Income and Expenditure Account.
    Cash in hand: That is left when receipts are the greater.
    An outstanding expense: Unpaid expenses do not enter this account.
capital-payment-included:
  unit: receipts-payments
  section: receipts-payments
  stem: A club pays for a new billiards table. In which of its accounts does the price appear?
  answer: Receipts and Payments, but not Income and Expenditure
  explanation: The cash summary includes capital payments. Only depreciation is an expense.
  wrong:
    Income and Expenditure, but not Receipts and Payments: Cash was paid, and the table is not an expense.
    Both Receipts and Payments and Income and Expenditure: A capital payment is not an expense of the year.
    Neither of the two accounts: Every payment appears in the cash summary.
depreciation-furniture:
  unit: income-expenditure
  section: income-expenditure
  stem: Which item appears in a club's Income and Expenditure Account but never in its Receipts and Payments Account?
  answer: Depreciation on furniture
  explanation: Depreciation is an expense of the year, but no cash is paid for it.
  wrong:
    Purchase of new furniture: This capital payment appears in Receipts and Payments, and not in Income and Expenditure.
    Salaries paid for the year: They are both a payment and an expense, so they appear in both.
    Subscriptions received for next year: They are a receipt now, but not income of this year.
surplus:
  unit: income-expenditure
  section: income-expenditure
  stem: What does a credit balance on an Income and Expenditure Account represent?
  answer: A surplus
  explanation: Income is on the credit side, so a credit balance is the excess of income over expenditure.
  wrong:
    A deficit: A deficit is a debit balance, where expenditure exceeds income.
    Cash in hand: Cash is the balance of the Receipts and Payments Account.
    A bank overdraft: An overdraft is a credit balance of the Receipts and Payments Account.
debit-2-000:
  unit: income-expenditure
  section: income-expenditure
  stem: A library sells old furniture with a book value of ₹9,000 for ₹7,000. What goes to its Income and Expenditure Account?
  answer: A debit of ₹2,000
  explanation: Only the loss on sale, book value less proceeds, is a revenue item.
  wrong:
    A credit of ₹7,000: The proceeds are a capital receipt, shown in the Receipts and Payments Account.
    A debit of ₹9,000: ₹7,000 of the book value was recovered, so only the rest is a loss.
    A credit of ₹2,000: The furniture fetched less than its book value, so this is a loss.
sale-old-newspapers:
  unit: income-expenditure
  section: income-expenditure
  stem: Which receipt is revenue income for a club?
  answer: Sale of old newspapers
  explanation: It is a small, recurring receipt from ordinary activity, credited to Income and Expenditure.
  wrong:
    Sale of a plot of land: The proceeds of a fixed asset are a capital receipt.
    Loan from a member: A loan has to be repaid, so it is a liability.
    Gift to an endowment fund: An endowment is kept intact as a fund, so it is a capital receipt.
income-expenditure-resembles:
  unit: income-expenditure
  section: income-expenditure
  stem: Which statement of a trader does an Income and Expenditure Account resemble?
  answer: Profit and Loss Account
  explanation: Both are nominal accounts that set a period's revenue items against each other.
  wrong:
    Cash book: The Receipts and Payments Account resembles that.
    Balance sheet: A club prepares a balance sheet of its own.
    Trial balance: That lists all the balances, capital and revenue alike.
income-expenditure-basis:
  unit: income-expenditure
  section: income-expenditure
  stem: On what basis is an Income and Expenditure Account prepared?
  answer: Accrual
  explanation: It takes the income and expenses that belong to the year, whether or not cash has moved.
  wrong:
    Cash: That is the basis of the Receipts and Payments Account.
    Budget: It records actual results, not plans.
    Liquidation: The body is assumed to be continuing.
honorarium:
  unit: income-expenditure
  section: income-expenditure
  stem: What is a token payment to a guest speaker who charges no fee called?
  answer: An honorarium
  explanation: It thanks someone for a voluntary service, and is a revenue expense.
  wrong:
    A legacy: That is a gift received under a will.
    An endowment: That is a gift to be kept as a permanent fund.
    A subscription: That is a member's regular payment.
deficit-treatment:
  unit: income-expenditure
  section: income-expenditure
  stem: What is done with a club's deficit for the year?
  answer: It is deducted from the capital fund
  explanation: An excess of expenditure over income reduces the club's net assets.
  wrong:
    It is added to the capital fund: That is done with a surplus.
    It is entered as a cash payment: A deficit is not a payment.
    It is shown as a loan from members: The members have lent nothing.
small-general-donation:
  unit: income-expenditure
  section: income-expenditure
  stem: How does a charity treat small, regular donations that are given for no stated purpose?
  answer: As income of the year
  explanation: They recur, and are free to be spent on running costs.
  wrong:
    As a special fund: That needs a purpose laid down for the gift.
    As a liability to the donors: Nothing has to be repaid.
    As a deduction from fixed assets: They have no link with any asset.
subscriptions-in-advance:
  unit: income-expenditure
  section: subscriptions
  stem: Subscriptions for next year are received this year. How does a club's balance sheet show them?
  answer: As a liability
  explanation: The club has yet to give the year's membership that they pay for.
  wrong:
    As an asset: Subscriptions in arrears are the asset.
    As part of the surplus: They are not this year's income.
    As a special fund: They are not given for a special purpose.
subscriptions-in-arrears:
  unit: income-expenditure
  section: subscriptions
  stem: What are subscriptions that members still owe for this year?
  answer: Both income and an asset
  explanation: They belong to this year, and the club has a right to collect them.
  wrong:
    Both income and a liability: The members owe the club, not the other way round.
    Both a receipt and an asset: Nothing has been received.
    An expense of the year: They become a loss only if they are written off.
income-from-membership-roll:
  unit: income-expenditure
  section: subscriptions
  stem: A club's 300 members each owe ₹500 a year. It collects ₹1,40,000 for this year and ₹6,000 for next. What is its subscription income?
  answer: ₹1,50,000
  explanation: 'Income is what is due for the year: 300 × ₹500.'
  wrong:
    ₹1,46,000: That is the cash collected.
    ₹1,40,000: That leaves out the ₹10,000 still due.
    ₹1,56,000: That includes next year's subscriptions.
separate-fund-balance-sheet:
  unit: funds
  section: special-receipts
  stem: A club receives a donation that may be used only to build a pavilion. Where is it shown in the final accounts?
  answer: As a separate fund in the balance sheet
  explanation: A donation for a specific capital purpose is held as a fund and is not treated as income.
  wrong:
    As income in the Income and Expenditure Account: It is not available for running costs, so it is not income of the year.
    As a deduction from the year's expenses: It has nothing to do with the year's running costs.
    As an addition to subscription income: Subscriptions are members' regular dues. This is a restricted gift.
legacy-meaning:
  unit: funds
  section: special-receipts
  stem: What is a sum that a charity receives under a person's will called?
  answer: A legacy
  explanation: It does not recur, and is normally added to the capital fund.
  wrong:
    A grant: That comes from a government or an institution.
    An honorarium: That is a payment for a voluntary service.
    An entrance fee: That is paid by a new member.
life-membership-fee:
  unit: funds
  section: special-receipts
  stem: How is a life membership fee normally treated when it is received?
  answer: As a capital receipt
  explanation: It is paid once, for many years of membership, so it is not income of one year.
  wrong:
    As income of that year: That would credit one year with a lifetime's fees.
    As a loan from the member: It is not repayable.
    As a subscription in arrears: Nothing is overdue.
entrance-fees-part-capitalised:
  unit: funds
  section: special-receipts
  stem: A club receives entrance fees of ₹40,000, and its rules capitalise 25% of them. How much is income?
  answer: ₹30,000
  explanation: ₹10,000 is added to the capital fund, and the other 75% is income.
  wrong:
    ₹10,000: That is the part that is capitalised.
    ₹40,000: That is the amount shown as a receipt.
    ₹50,000: The capitalised part is deducted, not added.
endowment-meaning:
  unit: funds
  section: special-receipts
  stem: A gift must be kept invested for ever, and only its income may be spent. What is it?
  answer: An endowment
  explanation: It is a capital receipt, shown as a fund in the balance sheet.
  wrong:
    A general donation: That may be spent freely.
    A subscription: That is a member's yearly payment.
    A revenue grant: That is given to be spent on running costs.
deducted-tournament-fund:
  unit: funds
  section: funds
  stem: A club has a tournament fund of ₹50,000 and spends ₹38,000 on the tournament. How is the spending shown?
  answer: Deducted from the tournament fund
  explanation: Expenses for which a special fund exists are met from that fund, which leaves ₹12,000.
  wrong:
    Debited to Income and Expenditure: Only spending in excess of the fund would be charged there.
    Deducted from the capital fund: The special fund exists to bear this spending.
    Carried forward as an asset: The tournament is over, and no future benefit remains.
general-fund:
  unit: funds
  section: funds
  stem: Which item in a not-for-profit body's balance sheet corresponds to a trader's capital?
  answer: The general fund
  explanation: The general or capital fund is the excess of assets over liabilities and special funds, built up from surpluses.
  wrong:
    The bank balance: The bank balance is only one of the assets.
    The prize fund: A prize fund is restricted to one purpose.
    The advance subscriptions: They are a liability to members for the next year.
prizes-without-fund:
  unit: funds
  section: funds
  stem: A club awards prizes, but has no prize fund. Where is their cost charged?
  answer: Income and Expenditure Account
  explanation: With no special fund to bear it, the cost is an ordinary expense of the year.
  wrong:
    The building fund: That may be used only for building.
    Subscriptions in advance: That is a liability to members.
    The fixed assets: Prizes given away are not assets.
asset-proceeds-as-receipt:
  unit: receipts-payments
  section: receipts-payments
  stem: A club sells a mower with a book value of ₹12,000 at a profit of ₹3,000, for cash. What does Receipts and Payments show?
  answer: A receipt of ₹15,000
  explanation: The account records the cash received, which is book value plus profit.
  wrong:
    A receipt of ₹3,000: That is the profit, shown in Income and Expenditure.
    A receipt of ₹12,000: That is the book value, not the price.
    A receipt of ₹9,000: That would be the price after a loss of ₹3,000.
maintenance-grant:
  unit: income-expenditure
  section: income-expenditure
  stem: A school receives a yearly government grant towards its salaries. How is it treated?
  answer: As income
  explanation: A recurring grant for running costs is credited to Income and Expenditure.
  wrong:
    As a building fund: That is for a grant given for construction.
    As a loan: A grant is not normally repaid.
    As an endowment: The grant is meant to be spent.
fund-investments-shown:
  unit: funds
  section: funds
  stem: Where does a club show the investments bought with its building fund?
  answer: Among its assets
  explanation: The investments are an asset, while the fund itself stays on the liabilities side.
  wrong:
    Among its liabilities: It is the fund that appears on that side.
    Among its expenses: Buying investments uses up nothing.
    Among its incomes: A purchase is not income.
