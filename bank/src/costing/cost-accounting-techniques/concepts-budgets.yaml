budget-meaning:
  unit: budgetary-control
  section: budget-meaning
  stem: 'A plan for a coming period, stated in money or quantities and approved beforehand, is a:'
  answer: Budget
  explanation: A budget is prepared in advance, for a defined period, to carry out a chosen policy.
  wrong:
    Forecast: A forecast predicts what is likely, and commits no one.
    Cost sheet: A cost sheet analyses the cost of output.
    Policy: A policy guides action but has no figures or period.

budgetary-control-essence:
  unit: budgetary-control
  section: budget-meaning
  stem: What turns budgeting into budgetary control?
  answer: Comparing results with the budget and acting on them
  explanation: Control needs regular comparison, followed by corrective action or a revised plan.
  wrong:
    Stating the budget in money as well as in quantities: That is still just preparing a plan.
    Having the budget approved by the board: Approval authorises the plan but does not check results.
    Preparing the budget for a longer period: A longer plan is still just a plan.

budgetary-control-objectives:
  unit: budgetary-control
  section: budget-meaning
  stem: Which of these is not an objective of budgetary control?
  answer: Recording past transactions
  explanation: That is the work of book-keeping. Budgets look ahead, to plan, co-ordinate and control.
  wrong:
    Planning future operations: Planning is a main objective.
    Co-ordinating departments: Budgets fit the departments' plans together.
    Fixing responsibility: Each budget is the charge of a named manager.

budget-limitation:
  unit: budgetary-control
  section: budget-meaning
  stem: Which is a limitation of budgetary control?
  answer: It rests on estimates
  explanation: Budgets are no better than the forecasts behind them, and conditions may change.
  wrong:
    It hides departures from plan: It is designed to show them.
    It blurs managers' duties: It makes each manager's duties clearer.
    It discourages thinking ahead: It forces managers to plan.

budget-manual:
  unit: budgetary-control
  section: organisation
  stem: Which document sets out the procedures, forms and responsibilities for budgeting?
  answer: Budget manual
  explanation: It tells everyone who prepares what, in which form and by when.
  wrong:
    Master budget: That summarises the figures, not the procedures.
    Budget report: That compares actual results with the budget.
    Cost ledger: That holds the cost accounts.

budget-committee:
  unit: budgetary-control
  section: organisation
  stem: Who reviews and reconciles the draft budgets of the different departments?
  answer: The budget committee
  explanation: It is made up of the heads of the main functions, helped by a budget officer.
  wrong:
    The audit committee: It oversees financial reporting and audit.
    The statutory auditor: The auditor reports on past financial statements.
    The shareholders: They take no part in internal planning.

budget-centre:
  unit: budgetary-control
  section: organisation
  stem: 'A section of an organisation for which a separate budget is prepared is a:'
  answer: Budget centre
  explanation: Each has a manager who answers for keeping to its budget.
  wrong:
    Budget period: That is the length of time that a budget covers.
    Cost unit: That is a measure of output.
    Budget allowance: That is the cost permitted for a level of activity.

principal-budget-factor:
  unit: budgetary-control
  section: principal-factor
  stem: 'The constraint whose effect must be assessed before other budgets are drawn up is the:'
  answer: Principal budget factor
  explanation: Also called the key or limiting factor, it sets the level of activity for every other budget.
  wrong:
    Margin of safety: That is the excess of sales over break-even sales.
    Standard cost allowance: That is the cost permitted for actual output.
    Budget variance: That is found after the period.

budget-starting-point:
  unit: budgetary-control
  section: principal-factor
  stem: A firm has ample capacity, material and cash, but limited demand. Which budget does it start with?
  answer: Sales budget
  explanation: Demand is its principal budget factor, so the other budgets follow from sales.
  wrong:
    Production budget: That would come first if capacity were the limit.
    Purchases budget: That follows from planned production.
    Cash budget: That is drawn up from the other budgets.

master-budget:
  unit: budgets
  section: functional
  stem: 'The budget that sums up all the functional budgets is the:'
  answer: Master budget
  explanation: It takes the form of a budgeted profit statement and balance sheet, with the cash budget.
  wrong:
    Flexible budget: That restates costs for different levels of activity.
    Basic budget: That is one left unchanged for a long time.
    Capital budget: That covers spending on fixed assets alone.

functional-budget:
  unit: budgets
  section: functional
  stem: Which of these is a functional budget?
  answer: Purchases budget
  explanation: A functional budget covers one activity, such as selling, production or buying.
  wrong:
    Flexible budget: This is a class by its response to activity.
    Long-term budget: This is a class by time.
    Zero-base budget: This is a way of preparing a budget.

production-budget-basis:
  unit: budgets
  section: functional
  stem: 'The production budget is worked out from budgeted sales and:'
  answer: Planned stocks of finished goods
  explanation: Production = sales + closing finished stock − opening finished stock.
  wrong:
    Planned stocks of raw material: These affect the purchases budget.
    Credit allowed to customers: This affects the cash budget.
    Planned selling expenses: These do not change the units needed.

labour-budget-case:
  unit: budgets
  section: functional
  stem: Budgeted output is 6,000 units at 2 hours each. A worker gives 200 productive hours in the period. How many workers are needed?
  answer: 60
  explanation: The work takes 12,000 hours, and 12,000 ÷ 200 is 60.
  wrong:
    30: This allows one hour for each unit.
    15: This takes output to be two units an hour.
    120: This counts the two hours twice.

budget-following-sales:
  unit: budgets
  section: functional
  stem: Which budget depends on the units to be sold rather than the units to be made?
  answer: Distribution cost budget
  explanation: Delivery costs arise when goods go to customers, whenever they were made.
  wrong:
    Direct labour cost budget: Labour hours follow the units made.
    Material usage budget: Material is used as units are made.
    None of these: Distribution cost does follow sales.

capital-expenditure-budget:
  unit: budgets
  section: functional
  stem: 'Planned purchases of new machinery over the next five years appear in the:'
  answer: Capital expenditure budget
  explanation: This long-term budget covers spending on fixed assets.
  wrong:
    Plant utilisation budget: That shows the load on existing machines.
    Production overhead budget: That holds the machines' running costs and depreciation.
    Purchases budget: That covers materials.

sales-budget-factors:
  unit: budgets
  section: functional
  stem: Which of these is considered in drawing up a sales budget?
  answer: All of these
  explanation: A sales budget draws on past trends, the sales force's own estimates and the state of the market.
  wrong:
    Past sales and their trend: True, but estimates and market conditions count too.
    Estimates by the sales staff: True, but past trends and market conditions count too.
    Competition in the market: True, but past trends and estimates count too.

cash-budget-exclusion:
  unit: budgets
  section: cash-budget
  stem: Which item has no place in a receipts and payments cash budget?
  answer: Depreciation
  explanation: It is an expense that involves no payment.
  wrong:
    Dividend paid: It is not an expense, but it is a payment.
    Loan received: It is not income, but it is a receipt.
    Advance tax: It is paid in cash during the period.

cash-budget-purpose:
  unit: budgets
  section: cash-budget
  stem: 'The main purpose of a cash budget is to:'
  answer: Foresee shortages and surpluses of cash
  explanation: Managers can then arrange borrowing or investment in good time.
  wrong:
    Work out the profit for the period: Profit follows accruals, not receipts and payments.
    Agree the cash book with the bank: That is a bank reconciliation.
    Explain last year's movements of cash: That is a cash flow statement.

flexible-budget-meaning:
  unit: flexible
  section: fixed-flexible
  stem: 'A budget designed to change with the level of activity reached is a:'
  answer: Flexible budget
  explanation: It separates fixed from variable costs, so it can give an allowance for any level of activity.
  wrong:
    Rolling budget: That is extended as each period passes.
    Current budget: That is one set for a short period.
    Fixed budget: That stays the same whatever the activity.

fixed-budget-suits:
  unit: flexible
  section: fixed-flexible
  stem: 'A fixed budget is an adequate tool of control when:'
  answer: Activity is steady and predictable
  explanation: Actual activity is then close to the one level for which the budget was drawn up.
  wrong:
    Demand depends on the weather: Activity would often differ from the budget.
    A new product is being launched: Its sales are hard to foresee.
    Supplies of material are uncertain: Output may then fall well short of plan.

unchanged-on-flexing:
  unit: flexible
  section: fixed-flexible
  stem: When a budget is flexed from 70% to 90% of capacity, which figure stays the same?
  answer: Variable cost per unit
  explanation: Variable cost per unit and total fixed cost are unchanged within the relevant range.
  wrong:
    Fixed cost per unit: It falls, since the same total is spread over more units.
    Total variable cost: It rises in proportion to activity.
    Total cost per unit: It falls along with the fixed cost per unit.

zero-base-meaning:
  unit: flexible
  section: other-budgets
  stem: Which approach makes managers justify every activity afresh for each budget?
  answer: Zero-base budgeting
  explanation: No spending is allowed merely because it was in last year's budget.
  wrong:
    Incremental budgeting: That takes last year's figures as given and adjusts them.
    Flexible budgeting: That adjusts costs for the level of activity.
    Fixed budgeting: That plans for one level of activity.

performance-budget:
  unit: flexible
  section: other-budgets
  stem: 'A budget that links spending to the physical results of functions and programmes is a:'
  answer: Performance budget
  explanation: It is used mainly in government, to show what is to be achieved with the money.
  wrong:
    Line-item budget: That lists what is bought, such as salaries and travel, without results.
    Cash budget: That shows receipts and payments.
    Master budget: That sums up a firm's functional budgets.

current-budget:
  unit: flexible
  section: other-budgets
  stem: 'A budget set for a short period and related to present conditions is a:'
  answer: Current budget
  explanation: Because it reflects present conditions, it is more useful for control than a basic budget.
  wrong:
    Basic budget: That is left unaltered over a long period.
    Capital budget: That plans spending on fixed assets.
    Summary budget: That brings the functional budgets together.
