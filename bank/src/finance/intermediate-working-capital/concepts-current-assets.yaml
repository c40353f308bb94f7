credit-policy-variables:
  unit: receivables
  section: credit-policy
  stem: Which of these is not an element of a firm's credit policy?
  answer: The reorder level
  explanation: Credit policy settles who gets credit, on what terms, and how debts are collected. The reorder level belongs to inventory control.
  wrong:
    Credit standards: They settle which customers get credit.
    The cash discount: It is part of the credit terms.
    The collection effort: It settles how overdue accounts are pursued.

relaxing-credit:
  unit: receivables
  section: credit-policy
  stem: A firm relaxes its credit standards. What is the likely result?
  answer: Higher sales and higher bad debts
  explanation: Weaker customers are now accepted, so sales, debtors and defaults all rise.
  wrong:
    Higher sales and lower bad debts: The new customers are more likely to default.
    Lower sales and lower bad debts: That follows from tightening the standards.
    Lower sales and higher bad debts: Easier credit attracts more business.

delinquency-cost:
  unit: receivables
  section: credit-policy
  stem: 'The cost of funds blocked in overdue accounts, and of chasing them, is called:'
  answer: Delinquency cost
  explanation: It arises when customers pay after the due date, and includes reminders and legal charges.
  wrong:
    Default cost: That is the loss when a debt is never paid.
    Ordering cost: That is a cost of buying inventory.
    Flotation cost: That is a cost of issuing securities.

five-cs:
  unit: receivables
  section: credit-control
  stem: Which of these is not one of the five Cs of credit analysis?
  answer: Convenience
  explanation: The five Cs are character, capacity, capital, collateral and conditions.
  wrong:
    Character: It is the customer's willingness to pay.
    Capacity: It is the customer's ability to pay from cash flow.
    Collateral: It is the security that the customer can offer.

ageing-schedule:
  unit: receivables
  section: credit-control
  stem: 'A statement that groups debtors by how long their balances have been outstanding is:'
  answer: An ageing schedule
  explanation: It shows how much is current and how much is long overdue, and so directs the collection effort.
  wrong:
    A cash budget: That forecasts receipts and payments.
    A control account: That gives the total of debtors, without their age.
    A credit report: That describes one customer's creditworthiness.

factoring:
  unit: receivables
  section: factoring
  stem: 'Selling trade debts to a specialist who keeps the sales ledger and collects them is:'
  answer: Factoring
  explanation: A factor advances most of the invoice value, administers the ledger and collects from customers, for interest and a commission.
  wrong:
    Bill discounting: That gives finance on a bill, with no ledger service.
    Hypothecation: That charges the debts as security without selling them.
    Underwriting: That guarantees subscription to an issue of securities.

non-recourse-factoring:
  unit: receivables
  section: factoring
  stem: In non-recourse factoring, who bears the loss if an approved customer becomes insolvent?
  answer: The factor
  explanation: Without recourse, the factor takes over the credit risk and charges a higher commission for it.
  wrong:
    The selling firm: The seller bears it in factoring with recourse.
    The seller's bank: The bank is no party to the factoring agreement.
    The factor and the seller equally: The credit risk passes to the factor and is not halved.

forfaiting:
  unit: receivables
  section: factoring
  stem: "The purchase, without recourse, of an exporter's medium-term bills is known as:"
  answer: Forfaiting
  explanation: The forfaiter discounts bills that a bank has usually guaranteed, so the exporter gets cash at once and bears no credit risk.
  wrong:
    Packing credit: That is a loan to an exporter before shipment.
    Recourse factoring: That covers short-term debts and leaves the risk with the seller.
    Countertrade: That is paying for imports with goods.

fsn-basis:
  unit: inventory
  section: inventory-control
  stem: 'FSN analysis groups the items in a store by:'
  answer: How quickly they are used
  explanation: FSN stands for fast, slow and non-moving. It shows where funds are locked up in idle stock.
  wrong:
    How critical they are to output: That is VED analysis, which ranks them as vital, essential or desirable.
    How much is spent on them yearly: That is ABC analysis, which ranks them by usage value.
    How hard they are to buy: That is SDE analysis, which ranks them as scarce, difficult or easy to obtain.

carrying-cost:
  unit: inventory
  section: order-quantity
  stem: Which of these is a cost of carrying inventory?
  answer: Insurance of goods in store
  explanation: 'Carrying costs rise with the stock held: storage, insurance, obsolescence and interest on the money tied up.'
  wrong:
    Preparing purchase orders: That is an ordering cost.
    Inspecting each delivery: That varies with the number of orders, so it is an ordering cost.
    Sales lost through shortages: That is a stock-out cost.

eoq-and-demand:
  unit: inventory
  section: order-quantity
  stem: 'Yearly demand becomes four times as large, and nothing else changes. The economic order quantity:'
  answer: Doubles
  explanation: The EOQ varies with the square root of demand, and √4 = 2.
  wrong:
    Quadruples: It varies with the root of demand, not in proportion to it.
    Halves: That would follow if the carrying cost became four times as large.
    Stays the same: Demand is in the formula, so the quantity changes.

reorder-point:
  unit: inventory
  section: inventory-control
  stem: A firm uses 200 units a day, lead time is 6 days and safety stock is 300 units. What is its reorder point?
  answer: 1,500 units
  explanation: Reorder point = usage in the lead time + safety stock = 200 × 6 + 300.
  wrong:
    1,200 units: This leaves out the safety stock.
    900 units: The safety stock is added, not deducted.
    3,000 units: The safety stock is held once, not for each day.

abc-analysis:
  unit: inventory
  section: inventory-control
  stem: 'In ABC analysis, the most tightly controlled items are those that are:'
  answer: Few in number but high in usage value
  explanation: A small share of the items accounts for most of the money, so close control of them pays best.
  wrong:
    Many in number but low in usage value: These get the simplest control.
    Moderate in both number and value: These get moderate control.
    Slowest to move out of the stores: Speed of movement is the basis of FSN analysis.

just-in-time:
  unit: inventory
  section: inventory-control
  stem: Which system aims to hold almost no inventory, by receiving materials as production needs them?
  answer: Just-in-time
  explanation: Just-in-time relies on frequent small deliveries from dependable suppliers, which cuts carrying costs.
  wrong:
    Two-bin system: That keeps a reserve bin to cover the lead time.
    Perpetual inventory: That records the balance after every receipt and issue.
    VED analysis: That ranks spares as vital, essential or desirable.

precautionary-motive:
  unit: cash
  section: motives
  stem: Holding cash as a cushion against unexpected needs reflects which motive?
  answer: Precautionary
  explanation: Precautionary balances guard against events such as a strike or a large customer's delay in paying.
  wrong:
    Transaction: That covers routine, foreseen payments.
    Speculative: That is for seizing profitable chances.
    Compensating: That is a minimum balance which a bank requires for its services.

speculative-motive:
  unit: cash
  section: motives
  stem: 'A firm keeps spare cash so that it can buy materials cheaply if prices suddenly fall. Its motive is:'
  answer: Speculative
  explanation: The speculative motive is to profit from chances that lie outside the normal course of business.
  wrong:
    Precautionary: That guards against emergencies, not for bargains.
    Transactional: That meets routine payments such as wages.
    Compensating: That satisfies a bank's demand for a minimum balance.

cash-budget-item:
  unit: cash
  section: cash-budget
  stem: Which item does not appear in a cash budget of receipts and payments?
  answer: Provision for doubtful debts
  explanation: A cash budget lists actual receipts and payments, whether capital or revenue. A provision moves no cash.
  wrong:
    Purchase of a machine for cash: Capital payments are included.
    Payment of a dividend: It is an outflow of cash, though not an expense.
    None of these: A provision involves no payment, so it is left out.

surplus-cash:
  unit: cash
  section: cash-budget
  stem: Where should a firm best park cash that it will need in three months?
  answer: Treasury bills
  explanation: Temporary surpluses go into securities chosen for safety, marketability and a matching maturity.
  wrong:
    Listed equity shares: Their price may fall just when the cash is needed.
    Twenty-year bonds: Their price moves sharply with interest rates.
    Commercial property: It cannot be sold quickly at a sure price.

baumol-model:
  unit: cash
  section: baumol
  stem: Which cash management model applies the logic of the economic order quantity?
  answer: Baumol's model
  explanation: It assumes steady, certain payments, and balances the cost of each sale of securities against the interest lost on cash.
  wrong:
    The Miller-Orr model: It sets control limits for cash flows that move at random.
    Walter's model: It links dividend policy to share price.
    Gordon's model: It values a share from its growing dividends.

miller-orr-assumption:
  unit: cash
  section: miller-orr
  stem: "The Miller-Orr model assumes that a firm's daily net cash flows:"
  answer: Vary at random
  explanation: Because the balance wanders unpredictably, the model sets an upper limit, a lower limit and a return point.
  wrong:
    Are steady and certain: That is the assumption of Baumol's model.
    Grow at a constant rate: The model assumes no trend.
    Follow a seasonal pattern: A known pattern would be planned for in a cash budget.

miller-orr-upper-limit:
  unit: cash
  section: miller-orr
  stem: Under the Miller-Orr model, what does a firm do when its cash reaches the upper limit?
  answer: Buys securities, to bring cash to the return point
  explanation: The excess over the return point is invested. At the lower limit, securities are sold to restore the same point.
  wrong:
    Buys securities, to bring cash to the lower limit: That would leave no room for the next outflow.
    Sells securities, to bring cash to the return point: That is done at the lower limit.
    Waits for the balance to drift down again: It waits only while cash is between the limits.

lock-box:
  unit: cash
  section: float
  stem: "Customers post cheques to a post office box that the firm's bank empties and banks daily. This is:"
  answer: A lock-box system
  explanation: The bank collects the cheques directly, which removes the time that the firm would take to process them.
  wrong:
    Concentration banking: There the firm's own regional centres receive and deposit the cheques.
    Playing the float: That uses the delay before the firm's own cheques are cleared.
    An imprest system: That restores a petty cash fund to a fixed sum.

payment-float:
  unit: cash
  section: float
  stem: 'Cheques that a firm has issued, but that its bank has not yet paid, create:'
  answer: Disbursement float
  explanation: Until the cheques clear, the bank shows a higher balance than the firm's books, and the firm has the use of that money.
  wrong:
    Collection float: That arises from cheques received but not yet credited.
    Billing float: That is the delay between a sale and sending the invoice.
    A compensating balance: That is a minimum balance which the bank requires.
