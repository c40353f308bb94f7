meaning:
  unit: introduction
  section: nature
  stem: 'Capital budgeting is concerned with decisions on:'
  answer: Investment in long-term assets
  explanation: It appraises outlays made now whose benefits will come over several years.
  wrong:
    The mix of debt and equity: That is the capital structure decision.
    The level of current assets: That is working capital management.
    The distribution of profit: That is the dividend decision.

why-it-matters:
  unit: introduction
  section: nature
  stem: Why do capital budgeting decisions need special care?
  answer: All of these
  explanation: They commit large sums for many years, and can seldom be undone without a heavy loss.
  wrong:
    They involve large outlays: True, but they are also long-lasting and hard to reverse.
    They are hard to reverse: True, but they are also large and long-lasting.
    Their effects last for years: True, but they are also large and hard to reverse.

not-capital-budgeting:
  unit: introduction
  section: nature
  stem: Which of these is not a capital budgeting decision?
  answer: Fixing a reorder level for stock
  explanation: Stock levels are short-term matters of working capital management.
  wrong:
    Replacing a worn-out machine: Replacement is a common kind of capital project.
    Building a second factory: Expansion commits funds for many years.
    Entering a wholly new line of business: Diversification is a long-term investment.

post-audit:
  unit: introduction
  section: nature
  stem: "Comparing a project's actual results with the forecasts on which it was approved is called:"
  answer: Post-completion audit
  explanation: This last step of capital budgeting shows where the estimates went wrong, and so improves later decisions.
  wrong:
    Sensitivity analysis: That tests, beforehand, how the result changes with one estimate.
    Project screening: That weeds out unsuitable proposals at the start.
    A feasibility study: That is made before the project is approved.

mutually-exclusive:
  unit: introduction
  section: kinds-of-project
  stem: 'If accepting one project rules out accepting another, the two are:'
  answer: Mutually exclusive
  explanation: Mutually exclusive projects are rival ways of meeting one need, so the firm must rank them and choose the best.
  wrong:
    Independent: Each independent project is accepted or rejected on its own merits.
    Complementary: One complementary project raises the benefits of the other.
    Contingent: A contingent project can go ahead only if the other does.

capital-rationing:
  unit: introduction
  section: kinds-of-project
  stem: 'A firm has more projects with positive NPVs than its budget can fund. This situation is:'
  answer: Capital rationing
  explanation: Under capital rationing the firm picks the set of projects that gives the greatest total NPV within its budget.
  wrong:
    Capital gearing: That is the proportion of fixed-return funds in its capital.
    Over-capitalisation: That is having more capital than its earnings justify.
    Capital reduction: That is a legal cut in its share capital.

cost-reduction-decision:
  unit: introduction
  section: kinds-of-project
  stem: Which investment aims mainly at reducing costs rather than expanding revenue?
  answer: Replacing an old machine with one of equal capacity
  explanation: Replacement and modernisation keep output the same, and pay for themselves through savings in operating costs.
  wrong:
    Adding a production line for an existing product: That is expansion, which aims at more revenue.
    Launching a new product in an unrelated market: That is diversification, which aims at new revenue.
    Opening sales branches in another part of the country: That widens the market, to raise revenue.

incremental-principle:
  unit: cash-flows
  section: relevant-flows
  stem: Which cash flows are relevant in appraising a project?
  answer: Incremental cash flows after tax
  explanation: What matters is the difference that the project makes to the firm's cash flows, and tax is one of those flows.
  wrong:
    Incremental cash flows before tax: Tax is a real payment, so it must be deducted.
    The firm's total cash flows: Flows that arise with or without the project do not bear on it.
    The cash flows of past years: Past flows cannot be changed by the decision.

sunk-cost:
  unit: cash-flows
  section: relevant-flows
  stem: 'A firm paid ₹2 lakh last year for a market survey. In deciding now whether to launch the product, this sum is:'
  answer: Ignored, as a sunk cost
  explanation: The money is gone whether or not the product is launched, so it is not an incremental cash flow.
  wrong:
    Added to the initial outlay: The outlay includes only payments that the decision will cause.
    Spread over the product's life: Spreading a past cost does not make it a future cash flow.
    Counted as an opportunity cost: No alternative benefit is given up by launching.

opportunity-cost:
  unit: cash-flows
  section: relevant-flows
  stem: "A project will use the firm's own shed, which could otherwise be let. The rent forgone is:"
  answer: An opportunity cost, charged to the project
  explanation: The firm loses the rent because of the project, so it is a relevant cost although nothing is paid.
  wrong:
    A sunk cost, left out of the appraisal: The rent lies in the future and depends on the decision.
    A financing cost, covered by the discount rate: The discount rate covers the cost of funds, not of premises.
    A saving, added to the project's inflows: The firm loses this income and saves nothing.

allocated-overheads:
  unit: cash-flows
  section: relevant-flows
  stem: Which of these is left out of a project's cash flows?
  answer: Its share of existing head office costs
  explanation: Overheads that will be paid anyway are not incremental, however they are allocated.
  wrong:
    The wages of extra staff hired for it: These arise because of the project.
    The cost of installing its machinery: This is part of the initial outlay.
    None of these: Existing head office costs are not incremental, and are left out.

cannibalisation:
  unit: cash-flows
  section: relevant-flows
  stem: "A new product will take sales from the firm's existing product. The contribution so lost should be:"
  answer: Deducted from the new product's inflows
  explanation: Side effects on the rest of the firm are incremental. This one is called cannibalisation, or erosion.
  wrong:
    Added to the new product's inflows: It is a loss to the firm, not a gain.
    Ignored, as it concerns another product: The firm as a whole is worse off by this amount.
    Treated as a cost that is already sunk: It is a future loss that the decision would cause.

interest-excluded:
  unit: cash-flows
  section: relevant-flows
  stem: Why is interest left out of project cash flows that are discounted at the WACC?
  answer: The discount rate already allows for it
  explanation: The WACC includes the after-tax cost of debt. Deducting interest as well would count the cost of finance twice.
  wrong:
    It is an expense that uses no cash: Interest is paid in cash.
    It cannot be deducted for tax: Interest is deductible, and the WACC reflects that.
    It is a cost that has already been incurred: Interest on a project's finance lies in the future.

initial-outlay:
  unit: cash-flows
  section: stages-of-flow
  stem: A machine costs ₹10 lakh, with ₹1 lakh for installation, and needs working capital of ₹2 lakh at once. What is the initial cash outflow?
  answer: ₹13 lakh
  explanation: The initial outlay includes the price, the cost of installation and the working capital tied up.
  wrong:
    ₹11 lakh: This is the depreciable cost. Working capital must be funded too.
    ₹12 lakh: This leaves out the installation.
    ₹9 lakh: Working capital is an outflow at the start, not an inflow.

working-capital-release:
  unit: cash-flows
  section: stages-of-flow
  stem: How is working capital normally treated in the last year of a project?
  answer: As a cash inflow that is not taxed
  explanation: Stocks are run down and debtors collected, so the money comes back. It is a return of capital, not a profit.
  wrong:
    As a cash inflow that is taxed: Recovering the sum invested gives no profit to tax.
    As a further cash outflow: The outflow came when the working capital was built up.
    As fully used up, with no value: Working capital is not consumed as plant is.

conventional-flows:
  unit: cash-flows
  section: stages-of-flow
  stem: 'A project has conventional cash flows when:'
  answer: An initial outflow is followed by inflows alone
  explanation: Conventional flows change sign just once. Further outflows in later years make them non-conventional.
  wrong:
    Its inflows are the same in every year of its life: That is an annuity. Conventional inflows may be uneven.
    Its outflows and inflows come alternately: Several changes of sign make flows non-conventional.
    Its inflows are known with certainty: The term describes the pattern of signs, not the risk.

why-cash-flows:
  unit: cash-and-profit
  section: cash-versus-profit
  stem: Why are projects appraised on cash flows rather than accounting profit?
  answer: Profit depends on accounting policies
  explanation: Cash flow shows when money is actually available to reinvest, and is not altered by choices such as the method of valuing stock.
  wrong:
    Profit is measured before deducting tax: Profit can be measured after tax, just as cash flow can.
    Cash flows can be forecast without any error: Both are uncertain estimates.
    Cash flows make a project look more attractive: The aim is a correct appraisal, not a favourable one.

non-cash-charge:
  unit: cash-and-profit
  section: cash-versus-profit
  stem: Which item reduces a project's accounting profit but is not itself a cash outflow?
  answer: Depreciation
  explanation: Depreciation spreads an outlay that was already paid. It is added back to profit after tax to find the cash flow.
  wrong:
    Income tax: Tax is paid in cash.
    Repairs and maintenance: These are cash operating costs.
    An increase in inventory: This uses cash but does not reduce profit.

cash-not-expense:
  unit: cash-and-profit
  section: cash-versus-profit
  stem: Which item is a cash outflow of a project but is not charged against its profit?
  answer: Additional working capital
  explanation: Money put into stock and debtors leaves the bank, but it creates assets and is not an expense.
  wrong:
    Wages of machine operators: They are both a payment and an expense.
    Amortisation of a patent: It is an expense that involves no payment.
    None of these: Working capital does use cash without reducing profit.

depreciation-tax-shield:
  unit: cash-and-profit
  section: tax-effects
  stem: Depreciation for tax is ₹2,00,000 a year and the tax rate is 30%. What is the yearly depreciation tax shield?
  answer: ₹60,000
  explanation: Tax shield = depreciation × tax rate. This saving is the only way in which depreciation affects cash flow.
  wrong:
    ₹1,40,000: This multiplies by (1 − tax rate), and is the fall in profit after tax.
    ₹2,00,000: This is the deduction itself, not the tax that it saves.
    ₹2,60,000: This adds the depreciation, which is not a cash flow.

accelerated-depreciation:
  unit: cash-and-profit
  section: tax-effects
  stem: A profitable firm may claim the same total tax depreciation in earlier years. What happens to a project's NPV?
  answer: It rises, as tax is saved sooner
  explanation: The total tax saved is the same, but earlier savings have a higher present value.
  wrong:
    It falls, as early profits are lower: NPV depends on cash flows, and early cash flows are higher.
    It is unchanged, as the total is the same: The timing of the savings matters, as well as their total.
    It rises, as less tax is paid in total: The total tax is unchanged. Only its timing differs.
