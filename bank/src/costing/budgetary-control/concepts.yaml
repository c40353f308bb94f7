forecast-versus-budget:
  unit: forecasting
  section: forecast
  stem: How does a forecast differ from a budget?
  answer: A forecast predicts, while a budget commits
  explanation: A forecast says what is likely to happen. A budget is the plan that managers undertake to achieve.
  wrong:
    A forecast commits, while a budget predicts: It is the budget that sets a target.
    A forecast is drawn up from the approved budget: Forecasts come earlier, as the budget's raw material.
    A forecast has to be limited to one year: Forecasts may cover any period.

delphi-method:
  unit: forecasting
  section: forecast
  stem: Which forecasting method gathers experts' anonymous views in several rounds?
  answer: Delphi method
  explanation: After each round the experts see a summary and may revise their views, until these converge.
  wrong:
    Sales force composite: That adds up the estimates of the firm's own sales staff.
    Test marketing: That tries the product in a small area.
    Trend projection: That extends the pattern of past figures.

exponential-smoothing:
  unit: forecasting
  section: quantitative
  stem: Which method forms a new forecast by adding a fraction of the last error to the last forecast?
  answer: Exponential smoothing
  explanation: It gives most weight to recent results, and ever less to older ones.
  wrong:
    Simple moving average: That gives equal weight to a fixed number of periods.
    Linear regression: That fits a line to all the data at once.
    High-low method: That uses two extreme observations to split a cost.

seasonal-forecast-case:
  unit: forecasting
  section: quantitative
  stem: The trend of sales for a quarter is 20,000 units, and its seasonal index is 80. What is the forecast for that quarter?
  answer: 16,000 units
  explanation: An index of 80 means that the quarter runs at 80% of the trend.
  wrong:
    25,000 units: Dividing by the index removes seasonality from an actual figure.
    36,000 units: The index is not an increase of 80%.
    4,000 units: This is the seasonal shortfall, not the forecast.

causal-forecast:
  unit: forecasting
  section: quantitative
  stem: 'A firm forecasts cement sales from a fitted equation that links them to housing starts. It is using:'
  answer: Regression analysis
  explanation: Regression estimates one variable from another that influences it.
  wrong:
    Moving averages: These use just the past values of the series itself.
    The Delphi method: That relies on experts' opinions.
    Variance analysis: That explains past departures from standard.

coordination-purpose:
  unit: process
  section: rationale
  stem: Budgeting reveals that the sales team plans to sell more than the factory plans to make. Which purpose of budgets does this serve?
  answer: Co-ordination
  explanation: Budgets bring the departments' plans into line with one another.
  wrong:
    Authorisation: That gives managers permission to spend.
    Motivation: That gives managers a target to strive for.
    Performance appraisal: That judges results after the event.

feedforward-control:
  unit: process
  section: rationale
  stem: 'A cash forecast shows a shortage in three months, so spending is rescheduled now. This is:'
  answer: Feedforward control
  explanation: Action is taken on a predicted gap, before it arises.
  wrong:
    Feedback control: That acts on actual results, after the event.
    Internal audit: That reviews systems and records.
    Zero-base budgeting: That justifies each activity afresh.

budget-sequence:
  unit: process
  section: rationale
  stem: Where demand is the limiting factor, in what order are these budgets prepared?
  answer: Sales, production, material usage, purchases
  explanation: Sales decide production, production decides the material used, and usage decides what to buy.
  wrong:
    Production, sales, material usage, purchases: Production cannot be planned until sales are known.
    Sales, purchases, production, material usage: Purchases depend on usage, which depends on production.
    Sales, production, purchases, material usage: Usage must be known before purchases.

conflicting-purposes:
  unit: process
  section: rationale
  stem: A sales budget is set well above the likely figure to stretch the team, and output is scheduled to match it. Which two purposes of budgeting conflict?
  answer: Motivation and planning
  explanation: A stretching target may motivate, but production and cash plans need the most likely figure.
  wrong:
    Authorisation and control: No one's permission to spend is at issue.
    Delegation and communication: The target has been both assigned and made known.
    Co-ordination and authorisation: Sales and production are working to the same figure.

budget-and-strategy:
  unit: process
  section: rationale
  stem: How should the annual budget relate to the strategic plan?
  answer: It turns one year of that plan into detailed targets
  explanation: Strategy sets the long-term direction, and each budget is a step along it.
  wrong:
    It replaces that plan for the year that it covers: The long-term plan still guides the year's choices.
    It is kept independent of that plan: The year's targets could then pull against long-term aims.
    It sets the mission on which that plan is based: The mission comes before both of them.

year-end-spending:
  unit: process
  section: behaviour
  stem: Unspent budgets lapse, and next year's allowance is cut to what was spent. What behaviour does this invite?
  answer: Needless spending near the year end
  explanation: Managers use up the money to protect next year's allowance.
  wrong:
    Understating needs in budget requests: The rule rewards asking for more, not less.
    Returning savings as early as possible: A manager who does so is penalised next year.
    Putting off purchases until next year: That would lose this year's money and cut the next allowance.

budgetary-slack:
  unit: process
  section: behaviour
  stem: 'A manager deliberately overstates costs so that the budget will be easy to meet. This creates:'
  answer: Budgetary slack
  explanation: Slack, or padding, is the cushion between the budget and an honest estimate.
  wrong:
    A margin of safety: That is the excess of sales over break-even sales.
    A planning variance: That comes from conditions which were not foreseen.
    A flexed budget: That is a budget restated for actual activity.

participative-benefit:
  unit: process
  section: behaviour
  stem: What is the main benefit of bottom-up (participative) budgeting?
  answer: Managers are more committed to the targets
  explanation: People accept targets that they helped to set, and bring their local knowledge to them.
  wrong:
    The budget takes less time to prepare: Consultation takes longer.
    Padding of the budget becomes impossible: Participation gives more chance to pad.
    Senior managers need not review the figures: The drafts must still be co-ordinated and approved.

imposed-budget-suits:
  unit: process
  section: behaviour
  stem: 'A top-down (imposed) budget is most suitable when:'
  answer: A crisis calls for quick, firm action
  explanation: Senior managers can set it fast and with the whole picture in view.
  wrong:
    Local managers know their markets best: That argues for their taking part.
    Staff commitment is the chief concern: Imposed targets win less commitment.
    All of these: Local knowledge and commitment both favour participation.

incremental-weakness:
  unit: approaches
  section: incremental-rolling
  stem: What is the chief weakness of basing each budget on last year's figures plus a percentage?
  answer: Past inefficiency is carried forward
  explanation: Incremental budgeting never asks whether the existing spending is needed.
  wrong:
    It takes a great deal of time: It is the quickest approach.
    It needs specially trained staff: It is simple to apply.
    Spending swings widely between years: It tends to keep spending stable.

rolling-budget:
  unit: approaches
  section: incremental-rolling
  stem: 'As each quarter ends, a further quarter is added so that a full year is always planned. This is a:'
  answer: Rolling budget
  explanation: Also called a continuous budget, it keeps the plan up to date in changing conditions.
  wrong:
    Flexible budget: That adjusts for activity, not for the passing of time.
    Periodic budget: That is set once and runs down to the year end.
    Zero-base budget: That justifies each activity afresh.

kaizen-budget:
  unit: approaches
  section: incremental-rolling
  stem: Which budget builds in small, continuous cost reductions from month to month?
  answer: Kaizen budget
  explanation: Kaizen means continuous improvement, so each period's allowance is a little tighter.
  wrong:
    Incremental budget: That usually adds to last year's figures.
    Flexible budget: That changes with activity, at unchanged cost rates.
    Basic budget: That is left unaltered for a long time.

activity-based-budget:
  unit: approaches
  section: incremental-rolling
  stem: 'A buying office''s budget is set as the expected number of orders × the cost of handling one. This is:'
  answer: Activity-based budgeting
  explanation: Resources are planned from the expected quantity of each activity's cost driver.
  wrong:
    Incremental budgeting: That would start from last year's spending.
    Capital budgeting: That appraises long-term investments.
    Top-down budgeting: That describes who sets the budget, not how it is worked out.

zero-base-author:
  unit: approaches
  section: zero-base
  stem: 'Zero-base budgeting was developed around 1970 at:'
  answer: Texas Instruments
  explanation: Peter Pyhrr devised it there, and it was later taken up in government.
  wrong:
    General Electric: That firm is linked with residual income.
    DuPont: That firm is linked with the analysis of return on investment.
    Toyota: That firm is linked with just-in-time and target costing.

decision-package:
  unit: approaches
  section: zero-base
  stem: 'In zero-base budgeting, the document that sets out an activity''s purpose, cost and benefits for ranking is a:'
  answer: Decision package
  explanation: Packages are ranked, and funded in that order until the money runs out.
  wrong:
    Decision unit: That is the part of the organisation for which packages are written.
    Decision tree: That is a diagram of choices and chance events.
    Budget manual: That sets out the procedures for budgeting.

zero-base-suits:
  unit: approaches
  section: zero-base
  stem: 'Zero-base budgeting is most useful for:'
  answer: Discretionary costs, such as training
  explanation: These have no fixed link to output, so their level is open to challenge.
  wrong:
    Direct material used in production: This follows from output and the product's design.
    Rent due under a long lease: This cannot be changed in the budget period.
    Depreciation of the existing machinery: This follows from past decisions.

plant-utilisation-budget:
  unit: budgets
  section: operating-budgets
  stem: Which budget shows whether planned production will overload any group of machines?
  answer: Plant utilisation budget
  explanation: It sets the machine hours needed against those available.
  wrong:
    Capital expenditure budget: That plans spending on new assets.
    Production cost budget: That puts a cost on the planned output.
    Maintenance budget: That plans the cost of upkeep.

level-production:
  unit: budgets
  section: operating-budgets
  stem: A firm with seasonal sales budgets for the same output every month. What must it accept?
  answer: Large stocks in the slack season
  explanation: Output made in slack months is held until the peak.
  wrong:
    Heavy overtime in the peak season: That comes from matching output to sales.
    Idle workers in the slack season: Level output keeps them evenly employed.
    Frequent hiring and laying off: Level output avoids this.

cash-budget-methods:
  unit: budgets
  section: cash
  stem: Which method of cash budgeting best suits month-by-month control?
  answer: Receipts and payments method
  explanation: It lists each expected inflow and outflow by period.
  wrong:
    Adjusted profit and loss method: This gives a broad figure, suited to longer periods.
    Balance sheet method: This gives the cash balance at one date alone.
    None of these: Listing receipts and payments does suit short periods.

adjusted-profit-case:
  unit: budgets
  section: cash
  stem: 'Budgeted profit is ₹90,000 after depreciation of ₹20,000. Debtors will rise by ₹15,000, and nothing else changes. Cash will rise by:'
  answer: ₹95,000
  explanation: Add back depreciation, which needs no cash, and deduct the sales not yet collected.
  wrong:
    ₹1,25,000: A rise in debtors holds cash back; it is not added.
    ₹55,000: Depreciation is added back, not deducted again.
    ₹75,000: This leaves depreciation as if it were a payment.

lag-in-wages:
  unit: budgets
  section: cash
  stem: Wages are ₹80,000 for May and ₹96,000 for June, and are paid a quarter of a month in arrears. What is paid in June?
  answer: ₹92,000
  explanation: A quarter of May's wages, ₹20,000, and three quarters of June's, ₹72,000.
  wrong:
    ₹84,000: This takes three quarters of May and a quarter of June.
    ₹72,000: This leaves out the arrears from May.
    ₹1,16,000: This pays all of June's wages as well as May's arrears.

temporary-deficit:
  unit: budgets
  section: cash
  stem: A cash budget shows a deficit for two months, and surpluses after that. Which response fits best?
  answer: Arranging an overdraft
  explanation: A short-lived need is best met by short-term finance.
  wrong:
    Issuing new equity shares: Permanent capital is slow and costly for a brief need.
    Selling productive machinery: That would harm future earnings.
    Giving customers longer credit: That would deepen the deficit.

like-with-like:
  unit: control
  section: flexing
  stem: 'To judge a manager''s control of costs, actual cost should be compared with the:'
  answer: Budget flexed to actual activity
  explanation: Variable costs should change with output, so the allowance must be for the output achieved.
  wrong:
    Original budget for planned activity: This mixes the effect of volume with that of spending.
    Actual cost of the previous period: The last period may have been inefficient, or at another volume.
    Budget for full capacity: This would make almost any spending look good.

volume-effect:
  unit: control
  section: flexing
  stem: 'The gap between profit in the original budget and profit in the flexed budget is due to:'
  answer: The level of activity
  explanation: The two use the same prices and cost rates, and differ in volume alone.
  wrong:
    The prices paid for inputs: These show between the flexed budget and actual results.
    The efficiency of workers: This too shows against the flexed budget.
    All of these: Prices and efficiency are the same in the two budgets.

flexed-variance-case:
  unit: control
  section: flexing
  stem: 'The budget for 10,000 units is variable cost of ₹50,000 and fixed cost of ₹30,000. Making 8,000 units cost ₹73,000. Against the flexed budget, this is:'
  answer: ₹3,000 adverse
  explanation: The allowance for 8,000 units is ₹40,000 + ₹30,000 = ₹70,000.
  wrong:
    ₹7,000 favourable: This compares cost with the budget for 10,000 units.
    ₹9,000 adverse: This scales down the fixed cost as well.
    ₹10,000 favourable: This is the fall in the allowance, not the variance from it.

budgets-versus-standards:
  unit: control
  section: with-standards
  stem: How do budgets and standard costs differ?
  answer: Budgets are totals, and standards are for a unit
  explanation: A budget covers a function or the whole firm, while a standard is the target for one unit or operation.
  wrong:
    Budgets are for a unit, and standards are totals: It is the other way round.
    Budgets are historical, and standards are set ahead: Each is set in advance.
    Budgets cover costs, and standards cover cash flow: Budgets cover revenue and cash as well as costs.

budgets-without-standards:
  unit: control
  section: with-standards
  stem: Which statement about budgetary control and standard costing is true?
  answer: Budgetary control can work without standard costs
  explanation: Budgets can be set for any department, even where output cannot be standardised.
  wrong:
    A firm has to choose just one of the two: They work best together, standards being the building blocks of budgets.
    Standard costing covers more of the business: It is mainly confined to production and sales.
    Neither compares actual results with targets: Each of them does.

activity-ratio-product:
  unit: ratios
  section: ratios
  stem: The capacity ratio is 90% and the efficiency ratio is 120%. What is the activity ratio?
  answer: 108%
  explanation: The activity ratio is the capacity ratio × the efficiency ratio.
  wrong:
    105%: The two ratios are multiplied, not averaged.
    75%: This divides capacity by efficiency.
    133.33%: This divides efficiency by capacity.

efficiency-ratio-meaning:
  unit: ratios
  section: ratios
  stem: 'An efficiency ratio above 100% shows that:'
  answer: Output took fewer hours than the standard allows
  explanation: The ratio is standard hours for actual output ÷ hours worked.
  wrong:
    More hours were worked than the budget planned: That is shown by the capacity ratio.
    More was produced than the budget planned: That is shown by the activity ratio.
    Less was paid for each hour than the standard rate: The control ratios take no account of pay.

calendar-ratio:
  unit: ratios
  section: ratios
  stem: 'Actual working days ÷ budgeted working days gives the:'
  answer: Calendar ratio
  explanation: It shows how far the days planned were really available.
  wrong:
    Activity ratio: That compares output, in standard hours, with the budget.
    Efficiency ratio: That compares standard hours with hours worked.
    Idle capacity ratio: That is the share of capacity left unused.

standard-hours-produced:
  unit: ratios
  section: ratios
  stem: A shop makes 600 chairs, at a standard 3 an hour, and 100 tables, at a standard 2 hours each. What is its output in standard hours?
  answer: 400
  explanation: The chairs are worth 600 ÷ 3 = 200 hours, and the tables 100 × 2 = 200.
  wrong:
    2,000: This allows three hours for each chair.
    250: This allows half an hour for each table.
    700: This adds unlike units.
