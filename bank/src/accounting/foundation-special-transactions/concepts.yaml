consignor-alone:
  unit: consignment
  section: consignment-basics
  stem: Who owns consigned goods while they lie unsold in the consignee's godown?
  answer: The consignor alone
  explanation: Consignment passes possession to an agent. Ownership stays with the consignor until the goods are sold.
  wrong:
    The consignee alone: The consignee holds the goods only as an agent.
    Both parties jointly: They are principal and agent, not joint owners.
    The consignee's customers: Customers become owners only when the goods are sold to them.
account-sales:
  unit: consignment
  section: consignment-basics
  stem: Which statement does a consignee send to report the goods sold, expenses, commission and balance due?
  answer: Account sales
  explanation: The account sales is the consignee's periodic report, from which the consignor writes up the books.
  wrong:
    Pro forma invoice: The consignor sends this with the goods, to describe them and their price.
    Credit note: A credit note tells a customer that their account has been credited, as for returns.
    Bill of lading: A bill of lading is issued by a carrier for goods shipped.
consignment-relationship:
  unit: consignment
  section: consignment-basics
  stem: What is the relationship between a consignor and a consignee?
  answer: Principal and agent
  explanation: The consignee sells the goods on the consignor's behalf, for a commission.
  wrong:
    Seller and buyer: The consignee does not buy the goods.
    Employer and employee: The consignee runs an independent business.
    Partners in a firm: They do not share the profit.
pro-forma-invoice:
  unit: consignment
  section: consignment-basics
  stem: Which document does a consignor send with the goods, to describe them and their price?
  answer: Pro forma invoice
  explanation: It looks like an invoice, but gives information and charges nothing.
  wrong:
    Account sales: The consignee sends that, after selling.
    Credit note: That records an allowance or a return.
    Promissory note: That is a promise to pay money.
consignment-account-nature:
  unit: consignment
  section: consignment-entries
  stem: What kind of account is the Consignment Account?
  answer: Nominal
  explanation: It gathers the costs and revenue of the consignment, to show its profit or loss.
  wrong:
    Real: It does not record a single asset.
    Personal: The consignee's account is the personal one.
    None of these: It is a nominal account, like a Trading Account.
goods-sent-entry:
  unit: consignment
  section: consignment-entries
  stem: Which account does a consignor credit on despatching goods to a consignee?
  answer: Goods Sent on Consignment
  explanation: The Consignment Account is debited. No sale has yet taken place.
  wrong:
    Sales: Sending goods to an agent is not a sale.
    The consignee's account: The consignee has supplied nothing.
    Consignment Stock: That is used for unsold goods at the year end.
consignee-receives-goods:
  unit: consignment
  section: consignment-entries
  stem: What entry does a consignee make in the ledger on receiving the goods?
  answer: No entry
  explanation: The goods are not the consignee's, so they are only noted in a stock register.
  wrong:
    Debit Purchases: The consignee has not bought them.
    Credit the consignor: Nothing is owed until the goods are sold.
    Debit Stock: The stock belongs to the consignor.
consignee-sales-entry:
  unit: consignment
  section: consignment-entries
  stem: How does a consignor record the cash sales made by a consignee?
  answer: Debit the consignee, credit Consignment
  explanation: The consignee holds the proceeds, and owes them to the consignor.
  wrong:
    Debit Consignment, credit the consignee: That records the consignee's expenses and commission.
    Debit Bank, credit Sales: The consignor has not yet received the money.
    Debit Debtors, credit the consignee: There are no debtors in a cash sale.
advance-from-consignee:
  unit: consignment
  section: consignment-entries
  stem: Which account does a consignor credit on receiving an advance from the consignee?
  answer: The consignee's account
  explanation: An advance is a payment on account, to be set against the proceeds later.
  wrong:
    Consignment Account: An advance is not revenue of the consignment.
    Sales Account: No sale has been made.
    Commission Account: Commission is what the consignor pays.
bearing-risk-bad-debts:
  unit: consignment
  section: commission
  stem: For what is a consignee paid del credere commission?
  answer: Bearing the risk of bad debts
  explanation: In return for it, the consignee makes good any credit sales that customers fail to pay.
  wrong:
    Selling above the invoice price: That is rewarded by overriding commission.
    Storing the goods in a godown: Godown costs are reimbursed as expenses.
    Paying the consignor an advance: An advance is set off against the proceeds. It earns no del credere commission.
consignment-account-consignor-books:
  unit: consignment
  section: commission
  stem: A consignee who gets no del credere commission cannot collect ₹6,000 from an insolvent customer. Which account bears the loss?
  answer: Consignment Account in the consignor's books
  explanation: Without del credere commission the credit risk stays with the consignor, as a cost of the consignment.
  wrong:
    Commission Account in the consignee's books: The consignee bears bad debts only when paid del credere commission.
    Goods Sent on Consignment Account: That account records the goods despatched, not losses from customers.
    Stock Reserve Account in the consignor's books: Stock reserve removes the loading from unsold stock.
overriding-commission:
  unit: consignment
  section: commission
  stem: What is the extra commission paid to a consignee for selling above a set price called?
  answer: Overriding commission
  explanation: It rewards a higher price, or the effort of launching a new product.
  wrong:
    Del credere commission: That pays for bearing bad debts.
    Ordinary commission: That is paid on all sales, at any price.
    Underwriting commission: That is paid for guaranteeing an issue of shares.
commission-sales:
  unit: consignment-stock
  section: unsold-stock
  stem: Which expense is left out when unsold consignment stock is valued?
  answer: Commission on sales
  explanation: Only the costs of bringing goods to their present place and condition are included. Commission is a selling cost.
  wrong:
    Insurance in transit: It is a cost of getting the goods to the consignee, so it is included.
    Freight to the consignee: It brings the goods to their present location, so it is included.
    Loading charges: They are paid to despatch the goods, so they are included.
goods-consigned-cost-plus:
  unit: consignment-stock
  section: unsold-stock
  stem: Goods are consigned at cost plus 25%. Unsold stock at invoice price is ₹50,000. What stock reserve is needed?
  answer: ₹10,000
  explanation: The loading is 25 parts in 125 of invoice price, which is one-fifth of ₹50,000.
  wrong:
    ₹12,500: That is 25% of invoice price. The 25% is on cost.
    ₹40,000: That is the cost of the stock. The reserve is the loading.
    ₹37,500: That is invoice price less 25% of it, which is neither the cost nor the loading.
loading-meaning:
  unit: consignment-stock
  section: unsold-stock
  stem: In consignment accounts, what is loading?
  answer: Invoice price less cost
  explanation: It is the profit added to cost when goods are invoiced at a higher price.
  wrong:
    Selling price less invoice price: That is the extra price that the consignee obtains.
    Cost plus freight: That is the cost of the goods on arrival.
    Sales less commission: That is what the consignee owes, before expenses.
raises-cost-each-good:
  unit: consignment-stock
  section: losses
  stem: How is normal loss, such as evaporation, dealt with in consignment accounts?
  answer: It raises the cost of each good unit
  explanation: No entry is made. The total cost is spread over the units that remain.
  wrong:
    It is charged to Profit and Loss separately: That is the treatment of abnormal loss.
    It is recovered from the consignee: The loss is unavoidable, and the goods belong to the consignor.
    It is credited to the Consignment Account: Abnormal loss is valued and credited. Normal loss is not valued separately.
abnormal-loss-example:
  unit: consignment-stock
  section: losses
  stem: Which of these is an abnormal loss of consigned goods?
  answer: Theft in transit
  explanation: It is accidental and avoidable, and does not arise from the nature of the goods.
  wrong:
    Evaporation of petrol: That is natural and unavoidable.
    Drying out of grain: That is a natural loss of weight.
    All of these: Evaporation and drying are normal losses.
ends-when-specific-undertaking:
  unit: joint-venture
  section: venture-nature
  stem: Which feature marks out a joint venture from an ordinary continuing partnership?
  answer: It ends when a specific undertaking is complete
  explanation: A joint venture is formed for one undertaking and closes with it.
  wrong:
    Its members share the profits in an agreed ratio: Partners do this too.
    Its members may bring in both money and goods: Partners may do this too.
    It arises from an agreement between its members: A partnership also arises from an agreement.
equal-shares:
  unit: joint-venture
  section: venture-nature
  stem: How do co-venturers share profit when their agreement says nothing about it?
  answer: In equal shares
  explanation: Without an agreed ratio, they share profits and losses equally.
  wrong:
    By capital brought in: Capital decides the ratio only if they have agreed so.
    By sales made: Sales belong to the venture, whoever makes them.
    By time spent: Time spent decides nothing unless they have agreed so.
co-venturers-name:
  unit: joint-venture
  section: venture-nature
  stem: What are the parties to a joint venture called?
  answer: Co-venturers
  explanation: They join for one undertaking, and share its profit or loss.
  wrong:
    Consignees: Those are agents who sell for a commission.
    Coparceners: Those are members of a Hindu undivided family.
    Shareholders: Those are the members of a company.
venture-not-going-concern:
  unit: joint-venture
  section: venture-nature
  stem: Which accounting concept does not apply to a short joint venture?
  answer: Going concern
  explanation: The venture is meant to end when its undertaking is complete.
  wrong:
    Dual aspect: Its transactions still have two sides.
    Money measurement: Its records are still kept in money.
    Matching: Its costs are still set against its revenue.
debit-x-credit-joint:
  unit: joint-venture
  section: venture-entries
  stem: A joint venture keeps separate books. Co-venturer X takes over the unsold goods. What is the entry?
  answer: Debit X, credit Joint Venture
  explanation: The goods count as proceeds of the venture, and X is charged with their agreed value.
  wrong:
    Debit Joint Venture, credit X: That is the entry when X supplies goods to the venture.
    Debit Joint Bank, credit Joint Venture: That records a cash sale, and no cash has been received.
    Debit X, credit Joint Bank: That records cash paid to X.
joint-venture-keeps-separate:
  unit: joint-venture
  section: venture-entries
  stem: A joint venture keeps separate books. Co-venturer Y pays its freight out of personal funds. Which account is credited?
  answer: Y's personal account
  explanation: The Joint Venture Account is debited with the expense, and Y is credited because the venture now owes Y.
  wrong:
    Joint Bank Account: No money left the joint bank.
    Joint Venture Account: This account is debited with the venture's expenses.
    Freight Account: Freight is an expense, so it is never credited when paid.
venture-credit-balance:
  unit: joint-venture
  section: venture-entries
  stem: When a venture is complete, what does a credit balance on the Joint Venture Account show?
  answer: A profit
  explanation: Sales and other returns, on the credit side, have exceeded the costs.
  wrong:
    A loss: A loss is a debit balance.
    Cash at the bank: That is shown by the Joint Bank Account.
    Unsold stock: A completed venture has no stock left.
find-venture-profit-loss:
  unit: joint-venture
  section: venture-methods
  stem: Why is a Memorandum Joint Venture Account prepared?
  answer: To find the venture's profit or loss
  explanation: When each co-venturer records only their own dealings, this account brings them together, outside the double entry, to find the result.
  wrong:
    To record the venture's bank dealings: That is the job of a Joint Bank Account, when separate books are kept.
    To list the venture's assets and debts: That would be a balance sheet. The memorandum account sets income against costs.
    To record the terms of the venture: The terms are in the agreement, not in an account.
joint-bank-when:
  unit: joint-venture
  section: venture-methods
  stem: Under which way of recording a joint venture is a Joint Bank Account opened?
  answer: A separate set of books
  explanation: The co-venturers pay into a common account, from which the venture's payments are made.
  wrong:
    The memorandum method: Each co-venturer then uses their own bank account.
    Full records in each one's own books: Each then pays and receives through their own bank.
    All of these: Without separate books, there is no Joint Bank Account.
drawee:
  unit: bills
  section: parties
  source: ni 7
  stem: In a bill of exchange, what is the person who is ordered to pay called?
  answer: Drawee
  explanation: The drawer gives the order to the drawee, who becomes the acceptor on signing the bill.
  wrong:
    Drawer: The drawer makes the bill and gives the order.
    Payee: The payee is the person who is to receive the money.
    Endorsee: The endorsee is a person to whom the bill is transferred.
bill-drawer:
  unit: bills
  section: parties
  source: ni 7
  stem: A seller makes out a bill on a buyer for goods sold on credit. What is the seller, as its maker, called?
  answer: Drawer
  explanation: The maker of a bill is its drawer, who is usually the creditor.
  wrong:
    Acceptor: The buyer becomes the acceptor by signing it.
    Endorsee: That is someone to whom the bill is later transferred.
    Notary: A notary records a dishonour.
bill-is-an-order:
  unit: bills
  section: parties
  source: ni 5
  stem: What must a bill of exchange contain?
  answer: An unconditional order to pay
  explanation: It is a written order, signed by its maker, to pay a certain sum of money.
  wrong:
    An unconditional promise to pay: That makes a promissory note.
    A conditional order to pay: A condition makes it invalid as a bill.
    An order to deliver goods: A bill must be for money alone.
note-needs-no-acceptance:
  unit: bills
  section: parties
  source: ni 4
  stem: Why does a promissory note need no acceptance?
  answer: It is made by the person who will pay
  explanation: The maker has already promised to pay by signing it.
  wrong:
    It is guaranteed by the maker's bank: No bank need be involved.
    It is signed by the person to be paid: The payee does not sign it.
    It cannot be enforced in a court: It is a legally binding promise.
bill-dated-april-payable:
  unit: bills
  section: maturity
  source: ni 22 and 23
  stem: A bill dated 10 April is payable three months after date. With days of grace, and no holiday in the way, when does it mature?
  answer: 13 July
  explanation: Three months from 10 April end on 10 July, and three days of grace are added.
  wrong:
    10 July: That leaves out the three days of grace.
    12 July: That counts 90 days plus grace. A term in months is counted in calendar months.
    7 July: Days of grace are added, not deducted.
bill-payable-demand:
  unit: bills
  section: maturity
  source: ni 22
  stem: On which of these bills are no days of grace allowed?
  answer: A bill payable on demand
  explanation: Days of grace apply only to bills payable after a period or on a set day. A demand bill is due when it is presented.
  wrong:
    A bill payable 60 days after date: This is a time bill, so three days are added.
    A bill payable 30 days after sight: This is a time bill counted from acceptance, so three days are added.
    A bill payable one month after date: This is a time bill, however short, so three days are added.
maturity-on-holiday:
  unit: bills
  section: maturity
  source: ni 25
  stem: With days of grace, a bill matures on 15 August, a public holiday. The days around it are business days. When is it due?
  answer: 14 August
  explanation: A bill that matures on a public holiday is due on the preceding business day.
  wrong:
    16 August: The date moves back, not forward.
    18 August: Days of grace have already been counted.
    12 August: The days of grace are not lost.
after-sight-start:
  unit: bills
  section: maturity
  source: ni 21 and 23
  stem: A bill payable two months after sight is accepted. From which date does its term run?
  answer: The date of acceptance
  explanation: For a bill of exchange, "after sight" means after acceptance.
  wrong:
    The date on which it is drawn: That applies to a bill payable after date.
    The date of the sale of goods: The sale does not fix the bill's term.
    The date of endorsement: Endorsement does not alter the due date.
drawn-raise-funds-no:
  unit: bills
  section: accommodation
  stem: What sets an accommodation bill apart from a trade bill?
  answer: It is drawn to raise funds, with no trade debt behind it
  explanation: The parties draw and accept it so that one or both can get money by discounting it.
  wrong:
    It is drawn to settle the price of goods sold on credit: That describes a trade bill.
    It is always payable on demand, without days of grace: It is normally a time bill, so that it can be discounted.
    It does not have to be accepted by the drawee: It is accepted like any other bill. The acceptance is the help being given.
endorses-acceptance-creditor-pays:
  unit: bill-entries
  section: using-a-bill
  stem: X endorses Y's acceptance to a creditor, Z. Y pays it on the due date. What does X record on that date?
  answer: No entry is needed
  explanation: The bill left X's books on endorsement, and the payment passes between Y and Z.
  wrong:
    Debit Z, credit Bills Receivable: That entry was made on the date of endorsement.
    Debit Cash, credit Bills Receivable: Z, not X, receives the cash.
    Debit Y, credit Z: That is the entry if the bill is dishonoured.
acceptance-entry:
  unit: bill-entries
  section: using-a-bill
  stem: What does a buyer record on accepting a supplier's bill?
  answer: Debit the supplier, credit Bills Payable
  explanation: The debt on the supplier's account is replaced by a liability on the bill.
  wrong:
    Debit Bills Payable, credit the supplier: That records the bill's dishonour.
    Debit Bills Receivable, credit the supplier: The bill is receivable only for the supplier.
    Debit the supplier, credit Bank: Nothing is paid until the bill matures.
discount-is-drawers-expense:
  unit: bill-entries
  section: using-a-bill
  stem: A drawer discounts a trade bill with a bank. What is the discount, in the drawer's books?
  answer: An expense
  explanation: It is the cost of getting the money before the due date.
  wrong:
    An income: It is income for the bank.
    A sum due from the acceptor: The acceptor owes only the amount of the bill.
    A reduction of sales: It is a cost of finance, not a cut in price.
debit-y-credit-bank:
  unit: bill-entries
  section: dishonour
  stem: X discounts Y's acceptance with a bank, and Y dishonours it at maturity. What is the entry in X's books?
  answer: Debit Y, credit Bank
  explanation: X must repay the bank, and Y becomes X's debtor again.
  wrong:
    Debit Y, credit Bills Receivable: Bills Receivable was already credited when the bill was discounted.
    Debit Bank, credit Y: This records money received from Y, who has paid nothing.
    Debit Bad Debts, credit Bank: Dishonour alone does not make the debt bad. Y still owes it.
acceptor:
  unit: bill-entries
  section: dishonour
  source: ni 117(a)
  stem: Who finally bears the noting charges when a trade bill is dishonoured by non-payment?
  answer: The acceptor
  explanation: The holder pays the notary at first, but recovers the charges from the acceptor, whose default caused them.
  wrong:
    The drawer: The drawer may pay them at first, but debits them to the acceptor.
    The bank: A bank holding the bill recovers the charges from its customer.
    The endorsee: An endorsee who pays them recovers them from the endorser.
paying-before-due-date:
  unit: bill-entries
  section: renewal
  stem: What is meant by retiring a bill of exchange?
  answer: Paying it before its due date
  explanation: The acceptor pays early and is usually allowed a rebate for the unexpired time.
  wrong:
    Replacing it with a fresh bill: That is renewal.
    Transferring it to a creditor: That is endorsement.
    Selling it to a bank for cash: That is discounting.
renewal-meaning:
  unit: bill-entries
  section: renewal
  stem: An acceptor cannot pay, so the old bill is cancelled and a fresh one is drawn. What is this called?
  answer: Renewal
  explanation: The acceptor gets more time, and usually pays interest for it.
  wrong:
    Retirement: That is payment before the due date.
    Endorsement: That is a transfer of the bill.
    Noting: That is a notary's record of dishonour.
rebate-is-acceptors-gain:
  unit: bill-entries
  section: renewal
  stem: For whom is the rebate on a bill that is paid early a gain?
  answer: The acceptor
  explanation: The acceptor settles the bill for less than its amount.
  wrong:
    The holder: The holder receives less, so it is an expense.
    The notary: No notary is involved.
    Both holder and acceptor: What one gains, the other gives up.
consignment-debits:
  unit: consignment
  section: consignment-entries
  stem: Which of these is debited to the Consignment Account?
  answer: All of these
  explanation: The account bears every cost of the consignment, whoever pays it at first.
  wrong:
    The cost of the goods sent: It is debited, and so are the others.
    Freight paid by the consignor: It is debited, along with the others.
    The consignee's commission: It is debited, but it is not the sole debit.
consignee-pays-expenses:
  unit: consignment
  section: consignment-entries
  stem: A consignee pays godown rent that the consignor must bear. Which account does the consignee debit?
  answer: The consignor's personal account
  explanation: The money is spent on the consignor's behalf, and is recovered from the proceeds.
  wrong:
    Godown Rent Account: It is not the consignee's own expense.
    Commission Account: That records the consignee's earnings.
    Bank Account: Bank is credited.
unsold-stock-entry:
  unit: consignment-stock
  section: unsold-stock
  stem: What is the consignor's entry for goods that are unsold at the year end?
  answer: Debit Consignment Stock, credit Consignment
  explanation: Their cost is carried forward as an asset, instead of being charged against this year's sales.
  wrong:
    Debit Consignment, credit Stock: That charges the stock, as is done with opening stock.
    Debit the consignee, credit Sales: The consignee has not bought the goods.
    Debit Purchases, credit the consignee: The consignor already owns the goods.
venture-purchase-debit:
  unit: joint-venture
  section: venture-entries
  stem: Goods for a joint venture are bought from the joint bank. Which account is debited?
  answer: Joint Venture Account
  explanation: The venture's purchases and expenses go straight to this account.
  wrong:
    Joint Bank Account: That is credited, as money goes out.
    Suspense Account: That holds a difference in a trial balance.
    A co-venturer's account: No co-venturer has taken the goods.
own-stock-to-venture:
  unit: joint-venture
  section: venture-methods
  stem: With no separate books, X supplies a venture from X's own stock, at cost. Which account does X credit?
  answer: Purchases
  explanation: The goods leave X's own business at cost, so its purchases are reduced.
  wrong:
    Joint Venture: That is debited with the goods.
    Joint Bank: There is no joint bank, and no money moves.
    The other co-venturer: That co-venturer has supplied nothing.
holder-choices:
  unit: bill-entries
  section: using-a-bill
  stem: What may the holder of a bill do with it before it matures?
  answer: All of these
  explanation: A holder may also simply keep it until the due date.
  wrong:
    Discount it with a bank: That is one choice among several.
    Endorse it to a creditor: That is possible, and so are the others.
    Send it to a bank for collection: That is possible, but it is not the sole choice.
sent-for-collection-entry:
  unit: bill-entries
  section: using-a-bill
  stem: A bill is handed to a bank for collection. Which account does the holder debit at that time?
  answer: Bills Sent for Collection
  explanation: The holder still owns the bill. Bank is debited only when the money is collected.
  wrong:
    Bank: No money has yet been received.
    Bills Receivable: That is credited.
    Discount on Bills: The bill has not been discounted.
