month-end-maturity:
  unit: bills
  section: due-dates
  source: ni 22 and 23
  stem: A bill dated 31 January is payable three months after date. With no holiday in the way, when does it mature?
  answer: 3 May
  explanation: April has no 31st, so the term ends on 30 April, and three days of grace follow.
  wrong:
    30 April: That leaves out the days of grace.
    4 May: The term ends on the last day of April, and does not run on to 1 May.
    1 May: That rolls the missing day into May and allows no grace.
protest-certificate:
  unit: bills
  section: due-dates
  source: ni 100
  stem: After noting an unpaid bill, a notary issues a certificate of the fact. What is this document?
  answer: Protest
  explanation: The notary first notes the dishonour on the bill, and may then certify it in a protest.
  wrong:
    Noting: Noting is the notary's record on the bill itself.
    Allonge: An allonge is a slip attached to a bill for more endorsements.
    Endorsement: That is a signature made to transfer the bill.
endorsed-bill-dishonour:
  unit: bills
  section: bill-entries
  stem: X endorsed Y's acceptance to Z. It is dishonoured, and Z pays noting charges. Whom does X credit?
  answer: Z, with the bill and the charges
  explanation: X owes Z the whole sum again, and debits the same amount to Y.
  wrong:
    Z, with the amount of the bill alone: Z also recovers the noting charges from X.
    Y, with the bill and the charges: Y is debited, as the party who must pay.
    Bills Receivable, with the bill: That account was credited when the bill was endorsed.
acceptor-ignores-discounting:
  unit: bills
  section: bill-entries
  stem: Which event needs an entry in the books of a trade bill's acceptor?
  answer: None of these
  explanation: The acceptor owes the same sum on the same date whoever holds the bill, so none of them is recorded.
  wrong:
    The drawer discounts the bill: That is between the drawer and the bank.
    The drawer endorses the bill: That is between the drawer and the endorsee.
    The drawer sends it for collection: That only changes who presents the bill.
deficiency-account:
  unit: bills
  section: insolvency
  stem: An insolvent acceptor pays 40 paise in the rupee. Which account does the acceptor credit with the unpaid part?
  answer: Deficiency Account
  explanation: The insolvent closes the creditor's account by transferring the unpaid part to the Deficiency Account.
  wrong:
    Bad Debts Account: It is the drawer who records a bad debt, and as a debit.
    Bills Payable Account: That was debited and closed when the bill was dishonoured.
    The drawer's account: The drawer's account is debited, to close it.
accommodation-discount-shared:
  unit: bills
  section: accommodation
  stem: How do the parties to a mutual accommodation bill normally share the discount?
  answer: In the ratio of the proceeds taken
  explanation: The discount is the cost of the money, so each bears it on the part that they use.
  wrong:
    Equally, whatever each has taken: That is fair only when the proceeds are shared equally.
    The drawer bears the whole of it: That is so when the drawer alone uses the money.
    The acceptor bears all of it: The acceptor bears only the part that matches their share.
accommodation-remittance-at-maturity:
  unit: bills
  section: accommodation
  stem: X discounts Y's accommodation acceptance of ₹60,000 for ₹58,200 and sends Y a third of the proceeds. What must X send Y at maturity?
  answer: ₹40,000
  explanation: 'X had two-thirds of the bill: ₹38,800 in cash and ₹1,200 of discount.'
  wrong:
    ₹38,800: X must also bear two-thirds of the discount.
    ₹40,600: That makes X bear Y's share of the discount too.
    ₹20,000: That is the share that Y provides.
goods-sent-closed-to-trading:
  unit: consignment
  section: consignment-books
  stem: Where is the cost of goods in the Goods Sent on Consignment Account transferred at the year end?
  answer: To the credit of Trading Account
  explanation: The goods have left the main business, so their cost is taken out of its purchases or Trading Account.
  wrong:
    To the debit of Trading Account: That would charge the same goods twice.
    To the credit of the consignee's account: The consignee did not supply the goods.
    To the credit of Profit and Loss Account: That receives the profit on the consignment, not the cost of goods.
consignee-bad-debts-entry:
  unit: consignment
  section: consignment-books
  stem: A del credere agent suffers a bad debt. Against which account is it set in the agent's books?
  answer: Commission earned
  explanation: The agent bears the loss out of the commission, and the net sum goes to Profit and Loss.
  wrong:
    The consignor's account: The consignor is debited only when there is no del credere commission.
    Consignment Account: That account is in the consignor's books.
    Stock Reserve: That holds the consignor's loading on unsold stock.
security-advance-retained:
  unit: consignment
  section: consignment-books
  stem: A consignee pays ₹50,000 as security for all the goods, and sells 70% of them. How much security is carried forward?
  answer: ₹15,000
  explanation: Security is adjusted only in proportion to the goods sold, so 30% stays against the unsold stock.
  wrong:
    ₹35,000: That is the part adjusted against the sales.
    ₹50,000: The part that covers the goods sold has been released.
    Nil: An ordinary advance is adjusted in full, but a security is not.
loading-removal-entry:
  unit: consignment
  section: invoice-price
  stem: Goods are consigned at invoice price. Which entry removes the loading on the goods sent?
  answer: Debit Goods Sent on Consignment, credit Consignment
  explanation: It reverses the excess in the original entry, so that both accounts stand at cost.
  wrong:
    Debit Consignment, credit Goods Sent on Consignment: That is the entry for sending the goods.
    Debit Consignment, credit Stock Reserve: That removes the loading on closing stock.
    Debit Stock Reserve, credit Consignment: That releases the loading on opening stock.
invoice-price-from-margin:
  unit: consignment
  section: invoice-price
  stem: Goods costing ₹1,20,000 are consigned to show a profit of 20% on invoice price. What is the invoice price?
  answer: ₹1,50,000
  explanation: Cost is 80% of invoice price, so the price is ₹1,20,000 ÷ 80%.
  wrong:
    ₹1,44,000: That adds 20% of cost.
    ₹1,00,000: That treats the cost as if it already held a loading.
    ₹96,000: That deducts 20% from cost.
consignment-stock-at-nrv:
  unit: consignment
  section: consignment-stock
  basis: AS 2
  stem: Unsold consigned goods cost ₹44,000 with freight. They will fetch ₹45,000, less 10% commission. At what value are they shown?
  answer: ₹40,500
  explanation: Net realisable value is ₹45,000 less ₹4,500, which is lower than cost.
  wrong:
    ₹44,000: Cost is used only when it is below net realisable value.
    ₹45,000: The costs of selling must be deducted.
    ₹39,600: Commission is worked out on the selling price, not on cost.
goods-in-transit-value:
  unit: consignment
  section: consignment-stock
  stem: Part of a consignment is still in transit at the year end. Which expenses are added to the cost of that part?
  answer: A share of the consignor's expenses
  explanation: Only the consignor has so far spent anything on these goods.
  wrong:
    A share of the consignee's expenses: The goods have not reached the consignee.
    A share of the expenses of both parties: That is the rule for direct expenses on goods that have arrived.
    The whole of the consignor's expenses: Those expenses cover all the goods sent.
joint-bank-contribution:
  unit: joint-venture
  section: venture-books
  stem: A venture keeps separate books. What is the entry when a co-venturer pays in a contribution?
  answer: Debit Joint Bank, credit the co-venturer
  explanation: The joint bank balance rises, and the venture owes that sum to the co-venturer.
  wrong:
    Debit Joint Venture, credit the co-venturer: That records goods supplied or expenses paid personally.
    Debit Joint Bank, credit Joint Venture: That records sale proceeds.
    Debit the co-venturer, credit Joint Bank: That records the final repayment.
contract-price-in-shares:
  unit: joint-venture
  section: venture-books
  stem: A building venture receives part of its contract price in shares. Which account is credited?
  answer: Joint Venture Account
  explanation: The shares are proceeds of the venture, just as cash would be.
  wrong:
    Shares Account: That is debited, since an asset is received.
    Joint Bank Account: No money has left the bank.
    Capital Reserve: The contract price is revenue, whatever form it takes.
shares-taken-below-value:
  unit: joint-venture
  section: venture-books
  stem: A co-venturer takes over, for ₹84,000, shares that the venture recorded at ₹1,00,000. Who bears the difference?
  answer: All the co-venturers, in their profit ratio
  explanation: The ₹16,000 is a loss of the venture, and is debited to the Joint Venture Account.
  wrong:
    All the co-venturers, in their capital ratio: Losses follow the profit-sharing ratio.
    The co-venturer who takes the shares: That co-venturer is charged only the agreed ₹84,000.
    The company that issued the shares: It met its obligation by issuing them.
venturer-commission-entry:
  unit: joint-venture
  section: venture-books
  stem: A co-venturer earns commission on the venture's sales. How is it recorded in separate books?
  answer: Debit Joint Venture, credit the co-venturer
  explanation: It is an expense of the venture, and is owed to that co-venturer.
  wrong:
    Debit the co-venturer, credit Joint Venture: That records sale proceeds kept by a co-venturer.
    Debit Joint Bank, credit the co-venturer: No money has been paid in.
    Debit Profit and Loss, credit Joint Venture: The Joint Venture Account itself serves as the profit and loss account.
memorandum-account-nature:
  unit: joint-venture
  section: own-books
  stem: Under the memorandum method, what kind of account is "Joint Venture with Y" in X's books?
  answer: Personal
  explanation: Its balance is the amount due to or from Y.
  wrong:
    Nominal: The profit is found in the memorandum account, outside the ledger.
    Real: It records no property of X.
    None of these: It is a personal account within the double entry.
goods-passed-between-venturers:
  unit: joint-venture
  section: own-books
  stem: Under the memorandum method, X passes to Y goods already charged to the venture. What does Y record?
  answer: No entry
  explanation: The goods already belong to the venture, and Y has spent nothing on them.
  wrong:
    A purchase from X: Co-venturers do not sell the venture's goods to each other by moving them.
    A debit to Joint Venture with X: That would charge the venture with the goods twice.
    A credit to Joint Venture with X: Y credits that account on receiving money or taking goods for personal use.
own-share-of-venture-profit:
  unit: joint-venture
  section: own-books
  stem: X records all of a venture's dealings in X's own books. Which account is credited with X's share of profit?
  answer: Profit and Loss Account
  explanation: X's own share is X's income. The other share is credited to the co-venturer.
  wrong:
    Joint Venture Account: That is debited, to close it.
    The co-venturer's account: That receives only the co-venturer's share.
    Joint Bank Account: Sharing out profit moves no money.
uninsured-venture-loss:
  unit: joint-venture
  section: venture-books
  stem: Uninsured goods of a venture are stolen. The venture ends within the year. What entry does the theft need?
  answer: None, as the profit falls by itself
  explanation: Their cost is already debited to the Joint Venture Account, and no proceeds will be credited.
  wrong:
    A further debit to the Joint Venture Account: That would charge their cost twice.
    A credit to the Joint Bank Account: No money was paid out.
    A debit to the co-venturer who bought them: The loss belongs to the venture, unless a co-venturer is to blame.
renewal-interest-entry:
  unit: bills
  section: bill-entries
  stem: Interest for renewing a bill is included in the new bill. How does the drawer record the interest?
  answer: Debit the acceptor, credit Interest
  explanation: The interest is the drawer's income, and adds to what the acceptor owes.
  wrong:
    Debit Interest, credit the acceptor: That treats it as the drawer's expense.
    Debit Cash, credit Interest: That applies when the interest is paid at once.
    Debit Interest, credit Bills Receivable: Interest is earned, and it raises the new bill.
abnormal-loss-full-credit:
  unit: consignment
  section: consignment-stock
  stem: Consigned goods costing ₹20,000 with expenses are burnt, and the insurer admits ₹14,000. How much is credited to the Consignment Account in all?
  answer: ₹20,000
  explanation: The whole cost is taken out, so that the accident does not affect the profit on consignment.
  wrong:
    ₹14,000: That is only the part debited to the insurer.
    ₹6,000: That is only the part charged to the general Profit and Loss Account.
    ₹34,000: The claim is a recovery of the cost, not an addition to it.
