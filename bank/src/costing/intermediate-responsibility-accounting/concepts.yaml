responsibility-accounting-meaning:
  unit: principles
  section: principles
  stem: 'Responsibility accounting collects and reports costs and revenues by:'
  answer: The manager who answers for them
  explanation: It asks who controls an item, so that each manager's results can be set against a plan.
  wrong:
    The product that bears them: That is product costing.
    The date on which they are paid: That is cash accounting.
    Their behaviour with output: That is the basis of marginal costing.

controllability-principle:
  unit: principles
  section: principles
  stem: 'Under responsibility accounting, a manager should be judged on:'
  answer: Items that the manager can influence
  explanation: Blame or credit for things beyond a person's control is unfair and does not improve decisions.
  wrong:
    All costs apportioned to the unit: Apportioned costs are decided elsewhere.
    The unit's variable costs alone: Some fixed costs are controllable too.
    The whole company's profit: One manager has little influence over that.

prerequisite:
  unit: principles
  section: principles
  stem: What must exist before responsibility accounting can work?
  answer: Clear lines of authority
  explanation: Each item must be the charge of one manager, who has the power to act on it.
  wrong:
    A separate company for each unit: Centres can be parts of one company.
    A system of process costing: It works with any method of costing.
    Central control of all decisions: It depends on delegation.

responsibility-centre-meaning:
  unit: principles
  section: principles
  stem: 'Any unit whose manager is accountable for specified activities and results is a:'
  answer: Responsibility centre
  explanation: Cost, revenue, profit and investment centres are its four kinds.
  wrong:
    Cost unit: That is a measure of output.
    Profit centre: That is just one kind, accountable for both costs and revenue.
    Cost pool: That is a group of costs, not a unit under a manager.

controllability-and-level:
  unit: principles
  section: principles
  stem: 'As one moves up the levels of management, the share of costs that are controllable:'
  answer: Increases
  explanation: Senior managers have wider authority, and almost every cost is controllable by someone in the long run.
  wrong:
    Decreases: It is junior managers who control the fewest costs.
    Stays the same: Controllability depends on a manager's authority.
    Falls to nil: Top managers can change even rent and plant.

limitation:
  unit: principles
  section: principles
  stem: Which is a practical difficulty of responsibility accounting?
  answer: Some costs are influenced by several managers
  explanation: Waste may be due to both the buyer and the foreman, so it is hard to assign to one.
  wrong:
    It cannot be used together with budgets: It relies on a budget for each centre.
    It prevents the delegation of authority: It supports delegation.
    It cannot be applied in service businesses: Any organisation with managers can use it.

cost-centre-example:
  unit: centres
  section: centres
  stem: 'A maintenance department makes no charge for its work, and its head answers for spending alone. It is:'
  answer: A cost centre
  explanation: Its manager controls costs but neither revenue nor investment.
  wrong:
    A profit centre: That would need revenue, such as charges to other departments.
    A revenue centre: That answers for sales.
    An investment centre: That answers for profit and the assets used.

revenue-centre-example:
  unit: centres
  section: centres
  stem: 'A regional sales office is judged on its sales, and has no control over the cost of the goods. It is:'
  answer: A revenue centre
  explanation: Its manager answers mainly for the income earned.
  wrong:
    A profit centre: That would need control over product costs too.
    A standard cost centre: That is judged on the cost of its output.
    An investment centre: That would need control over costs and assets.

profit-centre-example:
  unit: centres
  section: centres
  stem: 'A branch manager sets prices and controls running costs, but head office decides on all assets. The branch is:'
  answer: A profit centre
  explanation: The manager controls both revenue and costs, but not investment.
  wrong:
    An investment centre: That needs authority over assets too.
    A revenue centre: The manager controls costs as well as sales.
    A cost centre: The manager controls revenue as well as costs.

investment-centre-scope:
  unit: centres
  section: centres
  stem: For what does the manager of an investment centre answer?
  answer: All of these
  explanation: It is the widest kind of centre, run almost as a separate business.
  wrong:
    Costs: True, but also for revenue and the capital employed.
    Revenue: True, but also for costs and the capital employed.
    Capital employed: True, but also for costs and revenue.

investment-centre-measure:
  unit: centres
  section: measures
  stem: Which measure suits an investment centre but not a profit centre?
  answer: Residual income
  explanation: It makes a charge for capital, which a profit centre's manager does not control.
  wrong:
    Controllable profit: This suits a profit centre well.
    Contribution: This needs control of just sales and variable costs.
    Growth in sales: This can be used wherever sales are controlled.

discretionary-cost-centre:
  unit: centres
  section: measures
  stem: Which of these is a discretionary cost centre?
  answer: A research laboratory
  explanation: Its output cannot be measured against its inputs, so its budget is a matter of judgement.
  wrong:
    A bottling line: Its inputs for each bottle can be set as standards.
    A machine shop: Its costs can be engineered from its output.
    A company-owned retail shop: It earns revenue, and is usually a profit centre.

standard-cost-centre-measure:
  unit: centres
  section: measures
  stem: 'A production department with measurable output and no sales is best judged by:'
  answer: Its cost variances
  explanation: Actual cost is compared with the standard cost of what it produced.
  wrong:
    Its return on investment: It has no profit from which to find a return.
    Its total spending for the period: Spending should change with output.
    The growth in the company's sales: The department does not control sales.

report-contents:
  unit: reports
  section: reports
  stem: 'A responsibility report normally shows, for each controllable item:'
  answer: Budget, actual and variance
  explanation: The comparison shows the manager where action is needed.
  wrong:
    Debit, credit and balance: That is the form of a ledger account.
    Cost, depreciation and book value: That is a schedule of fixed assets.
    Receipts, issues and stock: That is a stores record.

report-detail:
  unit: reports
  section: reports
  stem: 'As responsibility reports go to higher levels of management, they become:'
  answer: More summarised
  explanation: Each level sees the totals of the units below it, and can ask for detail.
  wrong:
    More detailed: Detail is greatest at the lowest level.
    More frequent: It is supervisors who need daily or weekly reports.
    Narrower in scope: They cover more of the organisation.

good-report:
  unit: reports
  section: reports
  stem: Which feature makes a responsibility report more useful?
  answer: Both promptness and a focus on exceptions
  explanation: A report helps when it comes in time for action and points to what needs it.
  wrong:
    Both full detail and the same text for all: Each manager needs just what concerns that centre.
    Waiting until the figures are audited: The time for action would have passed.
    Merging controllable and other costs: These should be kept apart.

excluded-from-report:
  unit: reports
  section: reports
  stem: Which item should be left out in appraising a machine shop's supervisor?
  answer: A share of head-office salaries
  explanation: The supervisor has no influence over this apportioned cost.
  wrong:
    Overtime worked in the shop: The supervisor decides on it.
    Material scrapped in the shop: The supervisor can reduce it.
    None of these: Head-office salaries are beyond the supervisor's control.

manager-versus-division:
  unit: reports
  section: segment-profit
  stem: Which figure best measures a divisional manager's own performance?
  answer: Controllable profit
  explanation: It is struck after the costs that the manager can influence, and before all others.
  wrong:
    Net profit after head-office costs: This includes costs that the manager cannot influence.
    Sales revenue: This ignores the costs that the manager controls.
    Contribution: This leaves out the fixed costs that the manager controls.

traceable-fixed-cost:
  unit: reports
  section: segment-profit
  stem: Which fixed cost is traceable to one division, rather than common to all?
  answer: Rent of that division's own warehouse
  explanation: A traceable cost would disappear in time if the division did.
  wrong:
    Salary of the group's chief executive: This would continue if any one division closed.
    Fee for the company's statutory audit: This is incurred for the company as a whole.
    Advertising of the corporate brand name: This serves all the divisions.
