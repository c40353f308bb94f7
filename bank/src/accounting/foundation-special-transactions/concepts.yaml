drawee:
  unit: general
  section: general
  stem: In a bill of exchange, what is the person who is ordered to pay called?
  answer: Drawee
  explanation: The drawer gives the order to the drawee, who becomes the acceptor on signing the bill.
  wrong:
    Drawer: The drawer makes the bill and gives the order.
    Payee: The payee is the person who is to receive the money.
    Endorsee: The endorsee is a person to whom the bill is transferred.
bill-dated-april-payable:
  unit: general
  section: general
  stem: A bill dated 10 April is payable three months after date. With days of grace, and no holiday in the way, when does it mature?
  answer: 13 July
  explanation: Three months from 10 April end on 10 July, and three days of grace are added.
  wrong:
    10 July: That leaves out the three days of grace.
    12 July: That counts 90 days plus grace. A term in months is counted in calendar months.
    7 July: Days of grace are added, not deducted.
bill-payable-demand:
  unit: general
  section: general
  stem: On which of these bills are no days of grace allowed?
  answer: A bill payable on demand
  explanation: Days of grace apply only to bills payable after a period or on a set day. A demand bill is due when it is presented.
  wrong:
    A bill payable 60 days after date: This is a time bill, so three days are added.
    A bill payable 30 days after sight: This is a time bill counted from acceptance, so three days are added.
    A bill payable one month after date: This is a time bill, however short, so three days are added.
acceptor:
  unit: general
  section: general
  stem: Who finally bears the noting charges when a trade bill is dishonoured by non-payment?
  answer: The acceptor
  explanation: The holder pays the notary at first, but recovers the charges from the acceptor, whose default caused them.
  wrong:
    The drawer: The drawer may pay them at first, but debits them to the acceptor.
    The bank: A bank holding the bill recovers the charges from its customer.
    The endorsee: An endorsee who pays them recovers them from the endorser.
debit-y-credit-bank:
  unit: general
  section: general
  stem: X discounts Y's acceptance with a bank, and Y dishonours it at maturity. What is the entry in X's books?
  answer: Debit Y, credit Bank
  explanation: X must repay the bank, and Y becomes X's debtor again.
  wrong:
    Debit Y, credit Bills Receivable: Bills Receivable was already credited when the bill was discounted.
    Debit Bank, credit Y: This records money received from Y, who has paid nothing.
    Debit Bad Debts, credit Bank: Dishonour alone does not make the debt bad. Y still owes it.
endorses-acceptance-creditor-pays:
  unit: general
  section: general
  stem: X endorses Y's acceptance to a creditor, Z. Y pays it on the due date. What does X record on that date?
  answer: No entry is needed
  explanation: The bill left X's books on endorsement, and the payment passes between Y and Z.
  wrong:
    Debit Z, credit Bills Receivable: That entry was made on the date of endorsement.
    Debit Cash, credit Bills Receivable: Z, not X, receives the cash.
    Debit Y, credit Z: That is the entry if the bill is dishonoured.
paying-before-due-date:
  unit: general
  section: general
  stem: What is meant by retiring a bill of exchange?
  answer: Paying it before its due date
  explanation: The acceptor pays early and is usually allowed a rebate for the unexpired time.
  wrong:
    Replacing it with a fresh bill: That is renewal.
    Transferring it to a creditor: That is endorsement.
    Selling it to a bank for cash: That is discounting.
drawn-raise-funds-no:
  unit: general
  section: general
  stem: What sets an accommodation bill apart from a trade bill?
  answer: It is drawn to raise funds, with no trade debt behind it
  explanation: The parties draw and accept it so that one or both can get money by discounting it.
  wrong:
    It is drawn to settle the price of goods sold on credit: That describes a trade bill.
    It is always payable on demand, without days of grace: It is normally a time bill, so that it can be discounted.
    It does not have to be accepted by the drawee: It is accepted like any other bill. The acceptance is the help being given.
consignor-alone:
  unit: general
  section: general
  stem: Who owns consigned goods while they lie unsold in the consignee's godown?
  answer: The consignor alone
  explanation: Consignment passes possession to an agent. Ownership stays with the consignor until the goods are sold.
  wrong:
    The consignee alone: The consignee holds the goods only as an agent.
    Both parties jointly: They are principal and agent, not joint owners.
    The consignee's customers: Customers become owners only when the goods are sold to them.
account-sales:
  unit: general
  section: general
  stem: Which statement does a consignee send to report the goods sold, expenses, commission and balance due?
  answer: Account sales
  explanation: The account sales is the consignee's periodic report, from which the consignor writes up the books.
  wrong:
    Pro forma invoice: The consignor sends this with the goods, to describe them and their price.
    Credit note: A credit note tells a customer that their account has been credited, as for returns.
    Bill of lading: A bill of lading is issued by a carrier for goods shipped.
bearing-risk-bad-debts:
  unit: general
  section: general
  stem: For what is a consignee paid del credere commission?
  answer: Bearing the risk of bad debts
  explanation: In return for it, the consignee makes good any credit sales that customers fail to pay.
  wrong:
    Selling above the invoice price: That is rewarded by overriding commission.
    Storing the goods in a godown: Godown costs are reimbursed as expenses.
    Paying the consignor an advance: An advance is set off against the proceeds. It earns no del credere commission.
consignment-account-consignor-books:
  unit: general
  section: general
  stem: A consignee who gets no del credere commission cannot collect ₹6,000 from an insolvent customer. Which account bears the loss?
  answer: Consignment Account in the consignor's books
  explanation: Without del credere commission the credit risk stays with the consignor, as a cost of the consignment.
  wrong:
    Commission Account in the consignee's books: The consignee bears bad debts only when paid del credere commission.
    Goods Sent on Consignment Account: That account records the goods despatched, not losses from customers.
    Stock Reserve Account in the consignor's books: Stock reserve removes the loading from unsold stock.
raises-cost-each-good:
  unit: general
  section: general
  stem: How is normal loss, such as evaporation, dealt with in consignment accounts?
  answer: It raises the cost of each good unit
  explanation: No entry is made. The total cost is spread over the units that remain.
  wrong:
    It is charged to Profit and Loss separately: That is the treatment of abnormal loss.
    It is recovered from the consignee: The loss is unavoidable, and the goods belong to the consignor.
    It is credited to the Consignment Account: Abnormal loss is valued and credited. Normal loss is not valued separately.
commission-sales:
  unit: general
  section: general
  stem: Which expense is left out when unsold consignment stock is valued?
  answer: Commission on sales
  explanation: Only the costs of bringing goods to their present place and condition are included. Commission is a selling cost.
  wrong:
    Insurance in transit: It is a cost of getting the goods to the consignee, so it is included.
    Freight to the consignee: It brings the goods to their present location, so it is included.
    Loading charges: They are paid to despatch the goods, so they are included.
goods-consigned-cost-plus:
  unit: general
  section: general
  stem: Goods are consigned at cost plus 25%. Unsold stock at invoice price is ₹50,000. What stock reserve is needed?
  answer: ₹10,000
  explanation: The loading is 25 parts in 125 of invoice price, which is one-fifth of ₹50,000.
  wrong:
    ₹12,500: That is 25% of invoice price. The 25% is on cost.
    ₹40,000: That is the cost of the stock. The reserve is the loading.
    ₹37,500: That is invoice price less 25% of it, which is neither the cost nor the loading.
ends-when-specific-undertaking:
  unit: general
  section: general
  stem: Which feature marks out a joint venture from an ordinary continuing partnership?
  answer: It ends when a specific undertaking is complete
  explanation: A joint venture is formed for one undertaking and closes with it.
  wrong:
    Its members share the profits in an agreed ratio: Partners do this too.
    Its members may bring in both money and goods: Partners may do this too.
    It arises from an agreement between its members: A partnership also arises from an agreement.
equal-shares:
  unit: general
  section: general
  stem: How do co-venturers share profit when their agreement says nothing about it?
  answer: In equal shares
  explanation: Without an agreed ratio, they share profits and losses equally.
  wrong:
    By capital brought in: Capital decides the ratio only if they have agreed so.
    By sales made: Sales belong to the venture, whoever makes them.
    By time spent: Time spent decides nothing unless they have agreed so.
debit-x-credit-joint:
  unit: general
  section: general
  stem: A joint venture keeps separate books. Co-venturer X takes over the unsold goods. What is the entry?
  answer: Debit X, credit Joint Venture
  explanation: The goods count as proceeds of the venture, and X is charged with their agreed value.
  wrong:
    Debit Joint Venture, credit X: That is the entry when X supplies goods to the venture.
    Debit Joint Bank, credit Joint Venture: That records a cash sale, and no cash has been received.
    Debit X, credit Joint Bank: That records cash paid to X.
find-venture-profit-loss:
  unit: general
  section: general
  stem: Why is a Memorandum Joint Venture Account prepared?
  answer: To find the venture's profit or loss
  explanation: When each co-venturer records only their own dealings, this account brings them together, outside the double entry, to find the result.
  wrong:
    To record the venture's bank dealings: That is the job of a Joint Bank Account, when separate books are kept.
    To list the venture's assets and debts: That would be a balance sheet. The memorandum account sets income against costs.
    To record the terms of the venture: The terms are in the agreement, not in an account.
joint-venture-keeps-separate:
  unit: general
  section: general
  stem: A joint venture keeps separate books. Co-venturer Y pays its freight out of personal funds. Which account is credited?
  answer: Y's personal account
  explanation: The Joint Venture Account is debited with the expense, and Y is credited because the venture now owes Y.
  wrong:
    Joint Bank Account: No money left the joint bank.
    Joint Venture Account: This account is debited with the venture's expenses.
    Freight Account: Freight is an expense, so it is never credited when paid.
