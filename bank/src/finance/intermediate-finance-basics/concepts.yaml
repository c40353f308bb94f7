scope-of-finance:
  unit: introduction
  section: decisions
  stem: 'Financial management is mainly concerned with:'
  answer: Raising funds and putting them to good use
  explanation: 'Financial management covers both sides of the balance sheet: obtaining funds at the least cost and putting them to their best use.'
  wrong:
    Recording and classifying transactions: That is book-keeping, which supplies the finance manager with data.
    Ascertaining the cost of each product: That is the work of cost accounting.
    Verifying the published accounts: That is the work of the auditor.

three-decisions:
  unit: introduction
  section: decisions
  stem: Which decision falls within the modern finance function?
  answer: All of these
  explanation: 'The modern approach covers three linked decisions: where to invest, how to finance it, and how much profit to distribute.'
  wrong:
    The investment decision: It does, but so do the financing and dividend decisions.
    The financing decision: It does, but so do the investment and dividend decisions.
    The dividend decision: It does, but so do the investment and financing decisions.

financing-decision:
  unit: introduction
  section: decisions
  stem: A board is choosing between debentures and a rights issue to pay for an approved plant. Which decision is this?
  answer: Financing decision
  explanation: The asset is already chosen. Settling the mix of debt and equity that pays for it is the financing, or capital structure, decision.
  wrong:
    Investment decision: That was made when the plant was approved.
    Dividend decision: That divides profit between payout and retention.
    Working capital decision: That sets the level of current assets and current liabilities.

traditional-approach:
  unit: introduction
  section: decisions
  stem: 'The traditional approach confined the finance function to:'
  answer: Procurement of funds
  explanation: The traditional approach dealt with raising funds for occasional events such as promotion and merger. It ignored how the funds were used.
  wrong:
    Allocation of funds among assets: Allocation was added by the modern approach.
    Control of working capital: Neglect of working capital was a main criticism of the traditional approach.
    Management of risk: Formal analysis of risk came with the modern approach.

primary-objective:
  unit: introduction
  section: objectives
  stem: What is accepted as the primary objective of financial management?
  answer: Maximising shareholders' wealth
  explanation: Wealth maximisation looks at the size, timing and risk of all future cash flows, so it is the accepted guide to financial decisions.
  wrong:
    Maximising the year's accounting profit: Profit is a vague measure that ignores timing and risk.
    Maximising sales revenue: Sales can grow while value is being destroyed.
    Minimising financial risk: Avoiding all debt may give up returns that would add value.

measure-of-wealth:
  unit: introduction
  section: objectives
  stem: "The wealth of a listed company's shareholders is best measured by:"
  answer: The market value of its shares
  explanation: The share price reflects the present value of expected cash flows and their risk. Wealth is the shares held times that price.
  wrong:
    The book value of its net assets: Book values record past costs, not future cash flows.
    The face value of its shares: Face value is a nominal figure that does not change with performance.
    Its latest earnings per share: One year's earnings say nothing of growth or risk.

profit-maximisation-flaw:
  unit: introduction
  section: objectives
  stem: 'Profit maximisation is criticised as an objective because it ignores:'
  answer: The timing and risk of returns
  explanation: It treats a rupee earned later as equal to a rupee today, and an uncertain profit as equal to a sure one.
  wrong:
    The costs incurred in earning revenue: Profit is measured after those costs.
    The volume of goods that are sold: Volume enters profit through revenue and cost.
    The efficiency of day-to-day operations: That profit reflects efficiency is an argument in its favour.

agency-problem:
  unit: introduction
  section: agency-and-cfo
  stem: "Managers spend on lavish offices at the shareholders' expense. This conflict is known as:"
  answer: The agency problem
  explanation: Managers are agents of the shareholders. When they pursue their own interest instead, the loss and the cost of monitoring them are agency costs.
  wrong:
    The clientele effect: That is investors choosing companies whose dividend policy suits them.
    Financial distress: That is difficulty in meeting obligations to creditors.
    Capital rationing: That is a limit on the funds available for projects.

treasurer-function:
  unit: introduction
  section: agency-and-cfo
  stem: Which task belongs to the treasurer rather than the controller?
  answer: Managing cash and relations with banks
  explanation: The treasurer obtains and looks after funds. The controller looks after accounting, budgets, tax and internal control.
  wrong:
    Preparing the financial statements: Accounting and reporting belong to the controller.
    Maintaining the cost records: Cost accounting belongs to the controller.
    Reporting variances from the budget: Budgetary control belongs to the controller.

cfo-role:
  unit: introduction
  section: agency-and-cfo
  stem: Which duty marks the modern role of a chief financial officer, beyond the traditional one?
  answer: Helping to shape business strategy
  explanation: The CFO was once chiefly a guardian of the books and of compliance. Today the CFO is also a partner in strategy, risk and digital change.
  wrong:
    Closing the books each year: This is a traditional reporting duty.
    Seeing that tax returns are filed on time: This is a traditional compliance duty.
    Safeguarding the firm's assets: This is a traditional stewardship duty.

reason-for-time-value:
  unit: time-value
  section: time-value
  stem: Even with no inflation or risk, a rupee today is worth more than a rupee next year. Why?
  answer: It can be invested to earn a return
  explanation: Money in hand can earn interest, so it grows to more than a rupee by next year. This opportunity cost exists even when prices are stable.
  wrong:
    It will buy fewer goods next year: That is the effect of inflation, which is ruled out here.
    The later rupee may not be paid: That is risk, which is ruled out here.
    It is recorded at historical cost: An accounting convention does not give money a time value.

discounting:
  unit: time-value
  section: time-value
  stem: "Finding today's value of a future cash flow is called:"
  answer: Discounting
  explanation: Discounting divides a future sum by (1 + r)ⁿ to give its present value. It is the reverse of compounding.
  wrong:
    Compounding: That carries a present sum forward to its future value.
    Amortising: That repays a loan, or writes off a cost, by instalments.
    Annualising: That restates a rate for part of a year as a yearly rate.

present-value-and-rate:
  unit: time-value
  section: time-value
  stem: 'The present value of a fixed future sum rises when:'
  answer: The discount rate falls
  explanation: Present value = future sum ÷ (1 + r)ⁿ. A lower rate makes the divisor smaller, so the present value is larger.
  wrong:
    The discount rate goes up: A higher rate makes the divisor larger and the present value smaller.
    The payment is postponed: A longer wait lowers the present value.
    Compounding is more frequent: That raises the effective rate, which lowers the present value.

effective-and-nominal:
  unit: time-value
  section: effective-rate
  stem: Interest is compounded quarterly. How does the effective annual rate compare with the nominal rate?
  answer: It is higher
  explanation: Each quarter's interest earns interest for the rest of the year, so a nominal 12% becomes an effective 12.55%.
  wrong:
    It is lower: Interest on interest adds to the yield and cannot reduce it.
    It is the same: The two are equal when compounding is yearly.
    It is a quarter of it: A quarter of the nominal rate is the rate for one period.

rule-of-72:
  unit: time-value
  section: doubling-and-cagr
  stem: By the Rule of 72, in how many years will a sum double at 9% compound interest?
  answer: 8 years
  explanation: Doubling period = 72 ÷ rate of interest = 72 ÷ 9 = 8 years.
  wrong:
    11.1 years: 100 ÷ 9 is the doubling period at simple interest.
    6.5 years: This is 9% of 72. Divide 72 by the rate instead.
    16 years: The rule already gives the time to double, so do not multiply by 2.

rule-of-69:
  unit: time-value
  section: doubling-and-cagr
  stem: 'Under the Rule of 69, with interest at r per cent, the doubling period is:'
  answer: 0.35 + 69 ÷ r
  explanation: The Rule of 69 refines the Rule of 72. At 10% it gives 0.35 + 6.9 = 7.25 years.
  wrong:
    0.35 + r ÷ 69: The rate is the divisor, since a higher rate doubles money sooner.
    69 ÷ r − 0.35: The 0.35 is added, not deducted.
    0.35 × 69 ÷ r: The 0.35 is added, not multiplied.

cagr:
  unit: time-value
  section: doubling-and-cagr
  stem: Sales rose from ₹100 crore to ₹144 crore in two years. What is the compound annual growth rate?
  answer: 20%
  explanation: CAGR = √(144 ÷ 100) − 1 = 20%. As a check, 100 grows to 120 and then to 144.
  wrong:
    22%: Halving the total growth ignores compounding.
    44%: This is the growth over both years together.
    12%: This is the root of 144. Take the root of the ratio 1.44, and deduct 1.

annuity-due:
  unit: time-value
  section: annuities
  stem: 'Equal payments made at the beginning of each period for a fixed term form:'
  answer: An annuity due
  explanation: In an annuity due each payment comes one period earlier, so its value is that of an ordinary annuity times (1 + r).
  wrong:
    An ordinary annuity: Its payments fall at the end of each period.
    A growing annuity: Its payments rise at a steady rate, so they are not equal.
    A perpetuity: Its payments never end.

sinking-fund-factor:
  unit: time-value
  section: annuities
  stem: Which factor gives the equal yearly deposit needed to build up a stated future sum?
  answer: Sinking fund factor
  explanation: The sinking fund factor, r ÷ ((1 + r)ⁿ − 1), is the reciprocal of the future value factor of an annuity.
  wrong:
    Capital recovery factor: That gives the instalment which repays a sum borrowed today.
    Discount factor: That gives the present value of a single future sum.
    Compound factor: That gives the future value of a single present sum.

ex-ante-return:
  unit: risk-return
  section: returns
  stem: 'The return that an investor expects before making an investment is the:'
  answer: Ex-ante return
  explanation: Ex-ante means before the event. It is estimated by weighting each possible return by its probability.
  wrong:
    Ex-post return: That is the return actually earned, measured afterwards.
    Realised return: That is another name for the return actually earned.
    Abnormal return: That is the gap between the actual return and the return required.

systematic-risk:
  unit: risk-return
  section: kinds-of-risk
  stem: Which risk cannot be removed by diversification?
  answer: Systematic risk
  explanation: Systematic risk comes from economy-wide forces, such as interest rates and inflation, that move all securities together.
  wrong:
    Unsystematic risk: This is the part that diversification removes.
    Firm-specific risk: Events in one firm are offset by events in others in a wide portfolio.
    None of these: Diversification leaves market-wide risk untouched.

unsystematic-example:
  unit: risk-return
  section: kinds-of-risk
  stem: Which of these is an unsystematic risk?
  answer: A strike at the company's main plant
  explanation: Unsystematic risk is peculiar to one firm or industry, as a strike, a lawsuit or a failed product is.
  wrong:
    A general rise in interest rates: This affects all securities, so it is systematic.
    A recession across the economy: This affects all firms, so it is systematic.
    All of these: Interest rates and recessions move the whole market.

purchasing-power-risk:
  unit: risk-return
  section: kinds-of-risk
  stem: "The risk that inflation will erode the real value of an investment's returns is:"
  answer: Purchasing power risk
  explanation: Rising prices reduce what fixed money receipts can buy. It is a systematic risk, and bears hardest on fixed-income securities.
  wrong:
    Reinvestment risk: That is the risk of having to reinvest receipts at lower rates.
    Financial risk: That arises from a firm's use of debt.
    Liquidity risk: That is the risk of being unable to sell quickly at a fair price.

total-risk-measure:
  unit: risk-return
  section: measuring-risk
  stem: 'The total risk of a security is measured by:'
  answer: The standard deviation of its returns
  explanation: Standard deviation measures how widely returns spread about their mean, from systematic and unsystematic causes together.
  wrong:
    Its beta against the market index: Beta measures the systematic part alone.
    The probability-weighted mean of its returns: That is its expected return, not its risk.
    Its correlation with the market index: That shows how closely it follows the market, not how much it varies.

coefficient-of-variation:
  unit: risk-return
  section: measuring-risk
  stem: Which measure gives the risk borne for each unit of expected return?
  answer: Coefficient of variation
  explanation: Coefficient of variation = standard deviation ÷ expected return. It compares investments whose expected returns differ.
  wrong:
    Coefficient of correlation: That shows how closely two sets of returns move together.
    Standard deviation: That is an absolute measure, not related to the size of the return.
    Variance: That is the square of the standard deviation, and is also absolute.

market-beta:
  unit: risk-return
  section: capm
  stem: What is the beta of the market portfolio?
  answer: 1
  explanation: Beta measures movement relative to the market, and the market moves exactly with itself.
  wrong:
    0: That is the beta of a risk-free asset.
    −1: That would be an asset that moves exactly against the market.
    0.5: That is a defensive share, which moves half as much as the market.

security-market-line:
  unit: risk-return
  section: capm
  stem: "The security market line relates a security's required return to its:"
  answer: Beta
  explanation: The security market line is the graph of the CAPM. It starts at the risk-free rate and rises with beta, the measure of systematic risk.
  wrong:
    Standard deviation: That is the axis of the capital market line, for efficient portfolios.
    Time to maturity: Yield against maturity is the yield curve.
    Unsystematic risk: The CAPM gives no reward for risk that can be diversified away.
