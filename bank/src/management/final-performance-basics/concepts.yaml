appraisal-to-management:
  unit: performance
  section: performance-management
  stem: A company rates its staff each March and does nothing more about performance. Which addition would do most to turn this into performance management?
  answer: Goals drawn from strategy, with regular feedback
  explanation: Performance management is a continuous cycle that links each person's goals to strategy. A yearly rating is just one step in it.
  wrong:
    A finer rating scale, with ten grades in place of five: A finer scale is still a backward-looking appraisal.
    A second signature on each rating form: That checks the appraisal, but sets no goals.
    A forced ranking of all staff at the end of the year: Ranking is another way to appraise the past.

efficient-not-effective:
  unit: performance
  section: three-es
  stem: A plant beats its standards for labour and material usage. But it makes models that dealers do not want, and misses its goal for market share. How has it performed?
  answer: Efficiently, but not effectively
  explanation: It gets much output from its inputs, which is efficiency. It misses its objective, which is the test of effectiveness.
  wrong:
    Effectively, but not efficiently: 'This reverses the terms: effectiveness is meeting the objective.'
    Both efficiently and effectively: It missed its goal, so it was not effective.
    Neither efficiently nor effectively: Beating usage standards is efficiency.

price-recovery:
  unit: performance
  section: productivity
  stem: A one-product mill used 5% more of every input for the same output as last year, yet its profit margin rose. What explains the rise?
  answer: Better price recovery
  explanation: Productivity fell, so the margin can have risen only because selling prices outran input prices.
  wrong:
    Higher total productivity: More input for the same output is lower productivity.
    Higher labour productivity: Labour, like every other input, rose by 5%.
    Economies of scale: Output did not grow.

earnings-quality:
  unit: performance
  section: financial-analysis
  stem: For three years a company's profit has risen, its operating cash flow has been negative, and its receivables have grown twice as fast as sales. What should an analyst suspect?
  answer: Earnings of poor quality
  explanation: Profit that stays locked in receivables may come from loose credit or revenue booked too early.
  wrong:
    Too strict a credit policy: Strict credit would hold receivables down.
    Excessive depreciation: That would put profit below operating cash flow.
    Heavy spending on new plant: That is an investing flow, and leaves operating cash flow alone.

rating-improvement:
  unit: performance
  section: credit-rating
  stem: A heavily indebted company wants a better credit rating. Which step is most likely to help?
  answer: Repaying loans out of a rights issue
  explanation: New equity in place of debt lowers leverage and raises interest cover.
  wrong:
    Buying back shares with a new term loan: That adds debt and removes equity.
    Replacing bonds with commercial paper: Shorter funding adds refinancing risk.
    Paying a special dividend: That drains cash which protects lenders.

lowest-investment-grade:
  unit: performance
  section: credit-rating
  stem: Which is the lowest long-term credit rating that still counts as investment grade?
  answer: BBB−
  explanation: Investment grade runs from AAA down to BBB−.
  wrong:
    BB+: This is the highest speculative grade.
    AA−: This is high safety, well above the boundary.
    BBB+: Two lower notches are still investment grade.

maverick-buying:
  unit: supply
  section: procure-to-pay
  stem: A company has negotiated low contract prices, but its managers keep ordering from other vendors, outside the procure-to-pay system. What is this called?
  answer: Maverick buying
  explanation: Spending outside agreed contracts and procedures loses the negotiated savings.
  wrong:
    Forward buying: That is buying early to gain from a low price.
    Dual sourcing: That is a planned use of two suppliers.
    Outsourcing: That hands an activity to an outside firm.

three-way-match:
  unit: supply
  section: procure-to-pay
  stem: A supplier bills 1,000 units at the agreed price, as ordered, but just 900 reached the stores. Which control should stop the overpayment?
  answer: A three-way match
  explanation: Comparing the invoice with the order and the goods receipt note exposes the short delivery.
  wrong:
    Approval of the requisition: That confirms the need, before anything is delivered.
    A bank reconciliation: The books and the bank would agree on the wrong payment.
    Vendor vetting: That decides who may supply, and does not check a delivery.

kraljic-bottleneck:
  unit: supply
  section: vendors
  stem: A cheap seal has little effect on a pump maker's costs or margins, but has just one, unreliable, source. Where does it fall in Kraljic's matrix?
  answer: Bottleneck items
  explanation: Low profit impact with high supply risk marks a bottleneck item, whose supply must be secured.
  wrong:
    Strategic items: These have a high profit impact as well as a high supply risk.
    Leverage items: These have a high profit impact and many sources.
    Non-critical items: These are low in impact, but also easy to obtain.

vendor-managed-inventory:
  unit: supply
  section: vendors
  stem: A paint maker sees a dealer's daily sales and stock, and itself decides when and how much to deliver. What is this arrangement?
  answer: Vendor-managed inventory
  explanation: The supplier takes over the replenishment decision, using the buyer's data.
  wrong:
    Third-party logistics: That hands transport or warehousing to an outside firm.
    Cross-docking: That moves goods from inbound to outbound vehicles without storing them.
    Drop shipping: There the maker delivers straight to the dealer's customer.

scor-return:
  unit: supply
  section: supply-chain
  stem: An appliance maker sets up a process to collect defective units from dealers and send faulty parts back to vendors. Under which SCOR process does it fall?
  answer: Return
  explanation: Return covers reverse flows, both from customers and to suppliers.
  wrong:
    Source: Source covers ordering and receiving inputs.
    Deliver: Deliver covers the outward flow of orders to customers.
    Make: Make covers turning inputs into products.

bullwhip-remedy:
  unit: supply
  section: supply-chain
  stem: Shop sales of a soap are steady, but the factory's orders from distributors swing wildly. Which step should calm them?
  answer: Sharing point-of-sale data along the whole chain
  explanation: When every stage sees real demand, none has to guess it from the next stage's orders.
  wrong:
    Offering deep discounts at each quarter's end: Promotions cause forward buying, which widens the swings.
    Raising the minimum order to a full truckload: Larger batches make orders lumpier.
    All of these: Promotions and large batches make the swings worse.

cross-docking:
  unit: supply
  section: supply-chain
  stem: At a retailer's hub, suppliers' loads are sorted on arrival and put straight on to lorries for its stores, without being stored. What is this practice?
  answer: Cross-docking
  explanation: Goods pass from inbound to outbound vehicles, which cuts stock and handling.
  wrong:
    Postponement: That delays the finishing of a product until demand is known.
    Drop shipping: There the supplier delivers straight to the final customer.
    Offshoring: That is moving work to another country.

reverse-mapping-start:
  unit: customers
  section: reverse-mapping
  stem: A food company decides to reverse map its strategy from the market place. Where should it begin?
  answer: With data on what customers buy and say
  explanation: Reverse mapping starts from market evidence and works back to products, processes and resources.
  wrong:
    With the spare capacity in its own plants: That is planning from the inside out.
    With last year's budget, raised for inflation: That carries the old strategy forward.
    With the recipes that its laboratory has ready: That pushes a product and then seeks a market.

cash-application:
  unit: customers
  section: order-to-cash
  stem: Customers keep getting reminders for correct invoices that they have paid, while their money lies unmatched in a suspense account. Which order-to-cash step is failing?
  answer: Cash application
  explanation: This step matches each receipt to its invoice and closes it.
  wrong:
    Credit approval: That decides whether to sell on credit, and these customers have paid.
    Order fulfilment: That picks and ships the goods.
    Order entry: That records what the customer wants.

analytical-crm:
  unit: customers
  section: crm
  stem: A telecom company mines its billing and complaint records to predict which subscribers will leave. Which kind of system is it using?
  answer: Analytical CRM
  explanation: It studies stored customer data to find patterns and make predictions.
  wrong:
    Operational CRM: That automates daily selling, marketing and service.
    Collaborative CRM: That shares customer information across channels and partners.
    Sales force automation: That tracks leads and sales calls.

rfm-scores:
  unit: customers
  section: crm
  stem: On what does RFM analysis score a firm's customers?
  answer: All of these
  explanation: RFM stands for recency, frequency and monetary value.
  wrong:
    How lately they bought: True, but frequency and spending are scored too.
    How often they buy: True, but recency and spending are scored too.
    How much they spend: True, but recency and frequency are scored too.

whale-curve:
  unit: customers
  section: customer-profitability
  stem: With customers ranked from most to least profitable, a firm's cumulative profit peaks at 140% of its total profit and then falls to 100%. What does this show?
  answer: Losses on some customers equal 40% of total profit
  explanation: The profitable customers earn 140%, and the loss-making tail takes 40 points of it away.
  wrong:
    Exactly 40% of the customers are being served at a loss: The 40 points measure profit lost, not a count of customers.
    The best customers earn a margin of 40% on sales: The curve shows shares of profit, not margins.
    Profit has been overstated by 40%: The total is right. The curve shows where it is made and lost.
