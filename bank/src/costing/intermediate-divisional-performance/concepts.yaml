decentralisation-benefit:
  unit: decentralisation
  section: decentralisation
  stem: Which is a benefit of decentralising a company into divisions?
  answer: Quicker decisions by those near the market
  explanation: Local managers have better information and need not wait for head office.
  wrong:
    Less duplication of staff and services: Divisions tend to duplicate them.
    Assured agreement with company goals: Divisions may pursue their own interests.
    Tighter daily control by head office: Head office gives up that control.

decentralisation-cost:
  unit: decentralisation
  section: decentralisation
  stem: Which of these is a risk of decentralisation?
  answer: All of these
  explanation: Freedom for divisions can bring selfish decisions, repeated overheads and quarrels.
  wrong:
    Decisions that harm other divisions: True, but duplication and disputes are risks too.
    Duplication of support services: True, but selfish decisions and disputes are risks too.
    Disputes over transfer prices: True, but selfish decisions and duplication are risks too.

dupont-roi:
  unit: decentralisation
  section: dupont
  stem: 'In DuPont analysis, return on investment is profit margin multiplied by:'
  answer: Asset turnover
  explanation: Profit ÷ sales × sales ÷ investment equals profit ÷ investment.
  wrong:
    Stock turnover: That covers just one of the assets.
    The current ratio: That measures liquidity.
    The equity multiplier: That is the further factor which leads to return on equity.

dupont-leverage:
  unit: decentralisation
  section: dupont
  stem: In the three-part DuPont formula for return on equity, which ratio reflects borrowing?
  answer: Total assets ÷ equity
  explanation: This equity multiplier rises as more of the assets are financed by debt.
  wrong:
    Sales ÷ total assets: This shows how hard the assets are worked.
    Gross profit ÷ sales: This is a trading margin, and is not in the formula.
    Dividends ÷ net profit: This is the payout ratio, and is not in the formula.

dupont-trade-off:
  unit: decentralisation
  section: dupont
  stem: 'A division''s margin falls from 10% to 8%, while its asset turnover rises from 2 to 3 times. Its return on investment:'
  answer: Rises from 20% to 24%
  explanation: 'Return on investment is margin × turnover: 10% × 2 before, and 8% × 3 after.'
  wrong:
    Falls from 20% to 16%: This applies the new margin to the old turnover.
    Rises from 20% to 30%: This applies the old margin to the new turnover.
    Falls from 12% to 11%: Margin and turnover are multiplied, not added.

roi-raised:
  unit: roi-ri
  section: roi
  stem: With everything else unchanged, which action raises a profitable division's return on investment?
  answer: Reducing its stock
  explanation: The same profit is then earned on a smaller investment.
  wrong:
    Giving customers longer credit: More debtors mean a larger investment.
    Buying land to hold for later use: This adds to assets and nothing to profit.
    Revaluing its buildings upwards: This enlarges the investment base.

roi-underinvestment:
  unit: roi-ri
  section: roi
  stem: 'A division earns 24% and the company''s cost of capital is 14%. A manager judged on return on investment is offered a project earning 18%. The manager is likely to:'
  answer: Reject it, though it would benefit the company
  explanation: It would pull the division's average below 24%, although it earns more than the capital costs.
  wrong:
    Reject it, since it would harm the company: It earns more than 14%, so the company would gain.
    Accept it, since it raises the division's return: A return of 18% lowers an average of 24%.
    Accept it, though it would harm the company: It would help the company and lower the manager's measure.

ageing-assets:
  unit: roi-ri
  section: roi
  stem: 'Assets are measured at net book value. If profit is steady and nothing is replaced, return on investment will:'
  answer: Rise each year
  explanation: Depreciation shrinks the investment base, which can discourage managers from renewing plant.
  wrong:
    Fall each year: The base falls, so the ratio rises.
    Stay the same each year: That would be so at gross book value.
    Equal the cost of capital: Nothing ties the ratio to that cost.

residual-income-meaning:
  unit: roi-ri
  section: residual-income
  stem: 'Residual income is divisional profit less:'
  answer: A notional charge for the capital employed
  explanation: The charge is the division's investment × the required rate of return.
  wrong:
    The interest really paid on its loans: The charge covers all capital, whether or not interest is paid.
    The dividends paid to shareholders: That gives retained profit.
    A share of head-office expenses: That gives divisional net profit.

residual-income-weakness:
  unit: roi-ri
  section: residual-income
  stem: Why is residual income poor for comparing divisions?
  answer: It tends to favour larger divisions
  explanation: It is an absolute amount, so a big division can show more with a lower rate of return.
  wrong:
    It ignores the cost of capital: It deducts a charge for capital.
    It forces one rate on every division: The rate can be varied for risk.
    It discourages all new investment: It rewards any project that earns above the required rate.

zero-residual-income:
  unit: roi-ri
  section: residual-income
  stem: A division's residual income is nil. What does this show?
  answer: Its return on investment equals the required rate
  explanation: Its profit exactly covers the charge for its capital.
  wrong:
    It is making neither a profit nor a loss: It has a profit, equal to the capital charge.
    Its contribution equals its fixed costs: That is break-even, where residual income would be negative.
    None of these: Nil residual income does mean that just the required rate is earned.

eva-is-residual-income:
  unit: eva
  section: eva
  stem: 'Economic value added is a refined form of:'
  answer: Residual income
  explanation: Each deducts a charge for capital from profit. Economic value added also adjusts the accounting figures.
  wrong:
    Return on investment: That is a ratio, and makes no charge for capital.
    Earnings per share: That ignores the cost of equity.
    Gross value added: That is sales less bought-in goods and services.

eva-meaning:
  unit: eva
  section: eva
  stem: 'Economic value added deducts a capital charge from:'
  answer: Net operating profit after tax
  explanation: This is profit after tax but before interest, since the capital charge covers debt as well as equity.
  wrong:
    Net profit after interest and tax: The cost of debt would then be counted twice.
    Profit before depreciation and tax: Depreciation and tax are real costs, to be deducted.
    Total contribution: Fixed costs and tax must be deducted too.

eva-rate:
  unit: eva
  section: eva
  stem: Which rate is applied to total capital employed in working out economic value added?
  answer: Weighted average cost of capital
  explanation: It blends the returns that lenders and shareholders require.
  wrong:
    Interest rate on the firm's debt: This treats shareholders' funds as costing the same as loans.
    Risk-free rate of interest: Investors need more than this for bearing risk.
    Return on investment: That is what the capital earns, not what it costs.

negative-eva:
  unit: eva
  section: eva
  stem: 'A division reports an accounting profit but a negative economic value added. This means that it:'
  answer: Earns less than its capital costs
  explanation: Its profit is too small to give investors the return that they require.
  wrong:
    Is unable to pay its bills on time: The measure says nothing about liquidity.
    Sells below its variable cost: It could not then report a profit.
    Has made an error in its accounts: The two can differ, as accounts make no charge for equity.

eva-drivers:
  unit: eva
  section: eva-drivers
  stem: Which action raises economic value added?
  answer: Withdrawing capital that earns less than it costs
  explanation: The capital charge saved exceeds the profit lost.
  wrong:
    Investing in any project that shows a profit: A project lowers it unless it earns more than the cost of capital.
    Holding more stock for the same level of sales: This raises the capital charge and adds no profit.
    Raising new capital and keeping it as idle cash: Idle capital still bears the charge.

eva-adjustment:
  unit: eva
  section: eva-drivers
  stem: 'In working out economic value added, spending on research and brand building is usually:'
  answer: Treated as an investment and amortised
  explanation: It is added back to profit and to capital, so that managers are not penalised for building the future.
  wrong:
    Written off in full in the year it is spent: That is the accounting treatment which the adjustment undoes.
    Left out of both profit and capital: It uses investors' money, so it must bear a charge.
    Deducted from the capital employed: It is added to capital.

learning-curve-meaning:
  unit: learning
  section: learning-curve
  stem: 'In the cumulative average model, an 80% learning curve means that each time total output doubles:'
  answer: Average time per unit falls by 20%
  explanation: The cumulative average time becomes 80% of what it was.
  wrong:
    Average time per unit falls by 80%: It falls to 80%, not by 80%.
    Total time taken falls by 20%: Total time still rises, but less than in proportion.
    Total time taken rises by 80%: It rises by 60%, since twice 80% is 160%.

learning-origin:
  unit: learning
  section: learning-curve
  stem: In which industry did T. P. Wright describe the learning curve in 1936?
  answer: Aircraft manufacture
  explanation: He found that the labour needed for an aeroplane fell at a steady rate as output doubled.
  wrong:
    Steel making: It is F. W. Taylor's time studies that are linked with steel.
    Motor car assembly: It is Henry Ford's moving line that is linked with cars.
    Telephone equipment making: It is the Hawthorne studies that took place in such a plant.

learning-applies:
  unit: learning
  section: learning-curve
  stem: 'The learning curve effect is strongest in work that is:'
  answer: New, complex and done by hand
  explanation: People get faster by repeating a task that has much to be learnt.
  wrong:
    Paced by automatic machines: Machines do not speed up with practice.
    Long established and routine: Learning has already levelled off.
    Done by ever-changing staff: Experience is lost as people leave.

learning-affects:
  unit: learning
  section: learning-curve
  stem: Which cost per unit is least likely to fall through the learning effect?
  answer: Direct material
  explanation: Learning shortens time, while the material in a unit is set by its design.
  wrong:
    Direct labour: This falls directly with the hours needed.
    Overhead that varies with hours: This falls as the hours do.
    Power for hand tools: This falls with the time for which they are used.

learning-rate-case:
  unit: learning
  section: learning-curve
  stem: 'One unit took 100 hours, and making another brought the total to 170 hours. In the cumulative average model, the learning rate is:'
  answer: 85%
  explanation: The average for two units is 85 hours, against 100 for one.
  wrong:
    70%: This uses the later unit's own time instead of the average.
    15%: This is the reduction, not the rate.
    58.82%: This divides 100 hours by the total.

scorecard-authors:
  unit: scorecard
  section: scorecard
  stem: 'The balanced scorecard was developed by:'
  answer: Kaplan and Norton
  explanation: They introduced it in 1992, to set non-financial measures beside financial ones.
  wrong:
    Stern and Stewart: Their firm promoted economic value added.
    Hamel and Prahalad: They wrote on core competence.
    Hammer and Champy: They wrote on re-engineering business processes.

scorecard-perspectives:
  unit: scorecard
  section: scorecard
  stem: Which of these is not one of the four perspectives of the balanced scorecard?
  answer: Competitor
  explanation: The four are financial, customer, internal business process, and learning and growth.
  wrong:
    Customer: It asks how customers see the firm.
    Internal business process: It asks what the firm must excel at.
    Learning and growth: It asks how the firm can keep improving.

learning-growth-measure:
  unit: scorecard
  section: scorecard
  stem: On a balanced scorecard, hours of training for each employee belong to which perspective?
  answer: Learning and growth
  explanation: This perspective covers the skills, systems and culture on which future results depend.
  wrong:
    Internal business process: That covers measures such as cycle time and defects.
    Customer: That covers satisfaction, retention and market share.
    Financial: That covers profit, returns and cash flow.

customer-measure:
  unit: scorecard
  section: scorecard
  stem: Which measure would a division report under the customer perspective of its balanced scorecard?
  answer: Share of the market
  explanation: This perspective shows how the division fares with buyers, through satisfaction, retention and market share.
  wrong:
    Operating cash flow: This belongs to the financial perspective.
    Manufacturing cycle time: This belongs to the internal business process perspective.
    Skills of the staff: This belongs to learning and growth.

lagging-indicator:
  unit: scorecard
  section: scorecard
  stem: Which scorecard measure is most clearly a lagging indicator?
  answer: Return on investment
  explanation: Financial results report the outcome of earlier actions.
  wrong:
    Staff skills gained: Skills drive later performance.
    New products in development: These point to future sales.
    Customer enquiries received: These come before orders and revenue.

scorecard-pay:
  unit: scorecard
  section: variable-pay
  stem: Why link managers' variable pay to a balanced scorecard rather than to profit alone?
  answer: To discourage short-term gains that harm the future
  explanation: A manager who lifts profit by cutting training or service then loses on other measures.
  wrong:
    To make the bonus simpler to work out: Several weighted measures are more complex than one.
    To remove financial results from the appraisal: They remain one of the four perspectives.
    To make sure that each manager gets the same bonus: Pay still varies with performance.
