bottleneck-capacity:
  unit: operations
  section: capacity
  stem: Every unit passes through cutting, welding and painting, which can handle 900, 600 and 750 units a day. Output is 540 a day. What is the plant's capacity utilisation?
  answer: 90%
  explanation: The bottleneck sets the plant's capacity, so utilisation is 540 ÷ 600.
  wrong:
    60%: That is the utilisation of cutting alone.
    72%: The plant cannot run at the average of its stages.
    24%: The stages work in sequence, so their capacities are not added.

controllable-idle-time:
  unit: operations
  section: capacity
  stem: A performance report splits lost machine hours by cause. Which loss should it class as controllable by management?
  answer: Breakdowns after servicing was skipped
  explanation: Maintenance is within management's own hands.
  wrong:
    A failure of the regional power grid: That arises outside the company.
    A closure ordered during a cyclone: That is an external event.
    All of these: Grid failures and cyclones are beyond management's control.

price-masks-productivity:
  unit: operations
  section: productivity
  stem: Sales for each worker rose by 8% in a year when selling prices rose by 12%. Inventory and product mix did not change. What happened to labour productivity?
  answer: It fell by about 4%
  explanation: At constant prices, output for each worker is 1.08 ÷ 1.12, or about 96% of last year's.
  wrong:
    It rose by about 8%: That rise is due to prices, not output.
    It rose by about 4%: Prices rose faster than sales, so volume fell.
    It fell by about 12%: Most of the price rise was matched by higher sales.

key-factor-ranking:
  unit: profit
  section: contribution
  stem: A report must rank products for a plant whose furnace hours are fully used, while demand is unmet. Which measure should it use?
  answer: Contribution for each furnace hour
  explanation: Profit is greatest when the scarce resource goes where it earns the most contribution.
  wrong:
    Contribution for each unit sold: That ignores how long each unit takes in the furnace.
    Net profit for each unit: That is distorted by shares of fixed cost.
    The profit-volume ratio: That ranks products when sales value is the limit.

loss-making-product:
  unit: profit
  section: contribution
  stem: A product shows a loss of ₹3 lakh after bearing ₹10 lakh of fixed costs that would continue without it. Its capacity has no other use. What would dropping it do to profit?
  answer: Reduce it by ₹7 lakh
  explanation: The product contributes ₹7 lakh towards fixed costs, and that would be lost.
  wrong:
    Raise it by ₹3 lakh: The fixed costs would not be saved.
    Reduce it by ₹10 lakh: The product covers ₹7 lakh of those costs, not all of them.
    Raise it by ₹7 lakh: The contribution is lost, not gained.

return-decomposed:
  unit: profit
  section: profitability
  stem: A company's operating margin stayed at 10%, but its return on capital employed fell from 20% to 15%. What should the report point to?
  answer: Slower turnover of capital
  explanation: Return is margin × capital turnover, so turnover has fallen from 2 to 1.5 times.
  wrong:
    Higher costs for each rupee of sales: That would have reduced the margin.
    A higher rate of interest on its loans: This return is measured before interest.
    A larger dividend to its shareholders: Dividends are not charged against operating profit.

liquidity-quality:
  unit: resources
  section: liquidity
  stem: Over a year, a company's current ratio rose from 1.8 to 2.4 while its quick ratio fell from 1.1 to 0.7. What is the likeliest reason?
  answer: Inventory has piled up
  explanation: Inventory counts in the current ratio, but not in the quick ratio.
  wrong:
    Receivables have piled up: That would raise both ratios.
    Cash has built up: That would raise the quick ratio too.
    Payables have been cleared from a new term loan: Lower current liabilities would raise both ratios.

cash-cycle-change:
  unit: resources
  section: liquidity
  stem: Inventory days rose by 10, receivable days fell by 4 and payable days rose by 9. What should the report say of the cash operating cycle?
  answer: It shortened by 3 days
  explanation: The change is 10 − 4 − 9, since longer credit from suppliers shortens the cycle.
  wrong:
    It lengthened by 15 days: Payable days are deducted, not added.
    It lengthened by 6 days: This leaves out the suppliers' credit.
    It lengthened by 5 days: Faster collection shortens the cycle.

wage-and-output:
  unit: resources
  section: productivity
  stem: A manpower analysis shows that cost for each employee rose by 10%, while output for each employee rose by 25%. What happened to employee cost for each unit?
  answer: It fell by 12%
  explanation: The new cost for each unit is 1.10 ÷ 1.25, or 88% of the old.
  wrong:
    It fell by 15%: The two changes are divided, not subtracted.
    It rose by 10%: This ignores the extra output.
    It fell by 20%: This ignores the rise in pay.

tool-for-customer-cost:
  unit: resources
  section: tools
  stem: Two customers buy the same volume at the same price, but one places many small, urgent orders. Which tool best shows the difference in their profitability?
  answer: Activity-based costing
  explanation: It traces the costs of ordering and delivery to the customers who cause them.
  wrong:
    Break-even analysis: That relates total profit to volume, which is the same for both.
    Target costing: That sets an allowable cost when a product is designed.
    Absorption by sales value: That would charge the two customers alike.

good-performance-report:
  unit: resources
  section: tools
  stem: What should a report on performance analysis chiefly give the Board?
  answer: Causes of key trends, and remedies
  explanation: Its purpose is to help management improve results, so it explains and recommends.
  wrong:
    A second opinion on the financial statements: That is not its purpose.
    A full listing of the transactions that were tested: Such detail belongs in the working papers.
    A certificate that the law was complied with: It is an aid to decisions, not a compliance report.
