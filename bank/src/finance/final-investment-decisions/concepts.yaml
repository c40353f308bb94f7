replacement-outlay:
  unit: cash-flows
  section: replacement
  stem: A new machine costs ₹20 lakh. The old one, with a book value of ₹6 lakh, sells for ₹4 lakh, and the loss saves tax at 30% at once. What is the net initial outlay?
  answer: ₹15.4 lakh
  explanation: The loss of ₹2 lakh saves tax of ₹0.6 lakh. The outlay is 20 − 4 − 0.6 = ₹15.4 lakh.
  wrong:
    ₹16.6 lakh: This treats the tax on the loss as a payment. A loss saves tax.
    ₹14.0 lakh: This deducts the book value, which is not a cash flow.
    ₹16.0 lakh: This leaves out the tax saved by the loss on sale.

replacement-yearly-flow:
  unit: cash-flows
  section: replacement
  stem: Replacing a machine cuts cash costs by ₹5 lakh a year, and raises tax depreciation from ₹1 lakh to ₹3 lakh. Tax is 30%. What yearly cash flow should be discounted?
  answer: ₹4.1 lakh
  explanation: The saving after tax is ₹3.5 lakh, and the extra depreciation of ₹2 lakh saves tax of ₹0.6 lakh.
  wrong:
    ₹4.4 lakh: This takes the shield on all the new depreciation, not on the increase.
    ₹2.1 lakh: That is the rise in profit after tax. Add back the extra depreciation.
    ₹3.5 lakh: This misses the tax saved by the extra depreciation.

macrs:
  unit: cash-flows
  section: macrs
  stem: Which is a feature of the Modified Accelerated Cost Recovery System (MACRS)?
  answer: Salvage value is ignored in fixing the yearly allowance
  explanation: MACRS writes off an asset's whole cost at set percentages over the recovery period of its class.
  wrong:
    The firm estimates the useful life of each asset: The recovery period is fixed by the asset's class.
    Allowances are indexed each year for inflation: They are percentages of the original cost.
    Allowances are largest in the closing years: 'It is accelerated: the larger allowances come early.'

subsidised-loan:
  unit: cash-flows
  section: apv
  stem: A project will get a subsidised state loan, and its debt ratio will fall sharply over its life. Which method values it best?
  answer: Adjusted present value
  explanation: APV values the project as if all-equity, and then adds each effect of the financing separately.
  wrong:
    NPV at the firm's present WACC: One WACC assumes a steady debt ratio and ordinary loan terms.
    Modified internal rate of return: It corrects the reinvestment assumption, not the financing.
    Equivalent annual cost: It compares assets with unequal lives.

crossover-rate:
  unit: ranking
  section: conflict
  stem: Conventional projects P and Q are mutually exclusive, with IRRs of 22% and 18%. Their NPV profiles cross once, at 13%. When do NPV and IRR rank them differently?
  answer: When capital costs less than 13%
  explanation: Below the crossover rate Q has the higher NPV, although P has the higher IRR.
  wrong:
    When capital costs 13% to 18%: Past the crossover rate P leads on NPV as well as on IRR.
    When capital costs 18% to 22%: Here P alone has a positive NPV, so the methods agree.
    Whatever the capital costs: The NPV ranking changes at the crossover rate.

incremental-irr:
  unit: ranking
  section: conflict
  stem: Two one-year projects are mutually exclusive. S costs ₹10 lakh and returns ₹13 lakh. L costs ₹30 lakh and returns ₹36 lakh. Below what cost of capital is L the better choice?
  answer: 15%
  explanation: L's extra ₹20 lakh brings back an extra ₹23 lakh, an incremental IRR of 15%.
  wrong:
    20%: That is L's own IRR. Between 15% and 20%, S has the higher NPV.
    30%: That is the IRR of S.
    10%: That is the gap between the two IRRs, not the IRR of the extra flows.

restoration-cost:
  unit: ranking
  section: npv-and-irr
  stem: A mine has an outlay, years of inflows and then a heavy restoration cost. It has IRRs of 8% and 35%, and its NPV is positive between them. Capital costs 14%. What should the firm do?
  answer: Accept, as the NPV at 14% is positive
  explanation: With two changes of sign the IRR rule gives no clear signal, so the NPV at the cost of capital decides.
  wrong:
    Reject, as one of the IRRs is under 14%: Neither IRR is a usable cut-off when there are two.
    Accept, as the two IRRs average over 14%: An average of two IRRs has no meaning.
    Reject, as such flows cannot be appraised: NPV appraises any pattern of cash flows.

mirr-range:
  unit: ranking
  section: mirr
  stem: 'A conventional five-year project with yearly inflows has an IRR of 26%. Inflows can be reinvested at the cost of capital, 12%. Its MIRR is:'
  answer: Between 12% and 26%
  explanation: Reinvesting at 12% rather than 26% pulls the return down, but a positive NPV keeps it over 12%.
  wrong:
    Higher than 26%: That needs reinvestment at more than the IRR.
    Lower than 12%: That happens when the NPV is negative.
    Exactly 26%: The two agree when inflows are reinvested at the IRR itself.

replacement-chain:
  unit: lives
  section: unequal-lives
  stem: Two rival machines last 4 and 6 years, and each would be replaced by its like. What is the shortest period over which their replacement chains can be compared?
  answer: 12 years
  explanation: 'The chains first end together at the lowest common multiple: three cycles of one machine and two of the other.'
  wrong:
    6 years: The shorter-lived machine would be halfway through its second life.
    10 years: The sum of the lives ends neither chain.
    24 years: The chains end together then too, but they do so sooner.

annualised-npv:
  unit: lives
  section: unequal-lives
  stem: Rival projects can be repeated indefinitely. X has an NPV of ₹50,000 over 3 years (annuity factor 2.5). Y has an NPV of ₹72,000 over 5 years (factor 3.8). Which is better, and why?
  answer: X, as its NPV is worth more as a yearly annuity
  explanation: X gives ₹50,000 ÷ 2.5 = ₹20,000 a year, and Y gives ₹72,000 ÷ 3.8 = ₹18,947.
  wrong:
    Y, as its NPV is worth more as a yearly annuity: Y's annuity is ₹18,947, against ₹20,000 for X.
    Y, as its NPV over one life is the greater: NPVs over different lives are not comparable for repeated projects.
    X, as a shorter life settles the choice by itself: A shorter life is no merit unless the yearly value is higher.

abandon-now:
  unit: lives
  section: abandonment
  stem: A project cost ₹50 lakh and has a book value of ₹30 lakh. Its remaining inflows have a present value of ₹18 lakh at best. It can be sold today for ₹22 lakh net. What should the firm do?
  answer: Abandon it, and gain ₹4 lakh
  explanation: The abandonment value of ₹22 lakh exceeds the ₹18 lakh from going on. Cost and book value are sunk.
  wrong:
    Continue, to avoid a loss of ₹8 lakh: The loss against book value is not a cash flow.
    Continue, to recover the other ₹28 lakh: The original cost is sunk whichever course is taken.
    Abandon it, and gain ₹22 lakh: Selling gives up inflows worth ₹18 lakh.

abandonment-effect:
  unit: lives
  section: abandonment
  stem: What does a free option to abandon a project usually do to its expected NPV and its downside risk?
  answer: Raises the NPV and lowers the risk
  explanation: The firm leaves only when leaving pays more than staying, which cuts off the worst outcomes.
  wrong:
    Lowers the NPV and lowers the risk: An option that need not be used cannot lower the value.
    Raises the NPV and raises the risk: Cutting off the worst outcomes reduces the downside.
    Lowers the NPV and raises the risk: That describes being locked in, not being free to leave.

real-flows-money-rate:
  unit: constraints
  section: inflation
  stem: Prices are rising. An analyst forecasts a project's net inflows at today's prices and discounts them at the money cost of capital. What is the result?
  answer: The NPV is understated
  explanation: The rate allows for inflation but the flows do not, so good projects may be rejected.
  wrong:
    The NPV is overstated: That follows from discounting inflated flows at a real rate.
    The NPV is correct, but in real terms: That needs the real rate to go with real flows.
    The initial outlay is overstated: It is paid today, so inflation does not touch it.

shield-under-inflation:
  unit: constraints
  section: inflation
  stem: Which project cash flow loses real value when all prices rise at the general rate of inflation?
  answer: The depreciation tax shield
  explanation: Depreciation rests on historical cost, so the tax that it saves is fixed in money terms.
  wrong:
    The revenue from sales: It rises with prices and keeps its real value.
    The saving in the cost of materials: It rises with the price of materials.
    None of these: The shield is fixed in money, so inflation erodes it.

indivisible-projects:
  unit: constraints
  section: rationing
  stem: The budget is ₹100 lakh. Indivisible projects P, Q and R cost ₹60, ₹50 and ₹50 lakh, with NPVs of ₹24, ₹17 and ₹15 lakh. Idle funds add no NPV. What is the highest total NPV?
  answer: ₹32.0 lakh
  explanation: Test the feasible combinations. Q and R use the whole budget and give 17 + 15, which beats P alone.
  wrong:
    ₹24.0 lakh: P has the best index, but leaves ₹40 lakh that fits no other project.
    ₹37.6 lakh: That takes P and four fifths of Q, but projects cannot be divided.
    ₹41.0 lakh: P and Q together need ₹110 lakh.

contingent-constraint:
  unit: constraints
  section: integer-programming
  stem: In a zero-one capital budgeting model, project 2 may be taken only if project 1 is, but project 1 can stand alone. Which constraint says so?
  answer: x₂ ≤ x₁
  explanation: If x₁ is 0 then x₂ must be 0. If x₁ is 1 then x₂ is free.
  wrong:
    x₁ ≤ x₂: This makes project 1 depend on project 2.
    x₁ + x₂ ≤ 1: This makes the projects mutually exclusive.
    x₁ − x₂ = 0: This forces them to be taken or dropped together.

soft-rationing:
  unit: constraints
  section: rationing
  stem: "Banks are willing to lend more, but a board caps this year's investment at ₹80 crore to keep growth manageable. This is:"
  answer: Soft capital rationing
  explanation: The limit is set inside the firm, and management could lift it.
  wrong:
    Hard capital rationing: That limit is imposed by lenders and the capital market.
    Multi-period rationing: That needs limits in more than one period.
    Overcapitalisation: That is having more capital than earnings justify.

shadow-wage:
  unit: social
  section: shadow-prices
  stem: A rural project pays ₹400 a day to workers who would otherwise produce farm output worth ₹150 a day. With no other social cost, what is the shadow wage?
  answer: ₹150
  explanation: The cost to society is the output given up elsewhere, whatever wage is paid.
  wrong:
    ₹400: That is the financial cost to the project.
    ₹250: That is the workers' gain, a transfer to them.
    ₹550: This counts the same labour twice.

transfer-payment:
  unit: social
  section: shadow-prices
  stem: A steel plant's commercial appraisal is being recast as a social one, on grounds of efficiency alone. Which cost drops out?
  answer: Tax paid on its profit
  explanation: Tax moves money within the economy and uses no resources, so it is a transfer payment.
  wrong:
    Coal burnt in its furnaces: Coal is a real resource, valued at its shadow price.
    Machinery that it imports: Imports use scarce foreign exchange.
    Farmland that it buys: The crops given up are a real cost to society.

externality:
  unit: social
  section: shadow-prices
  stem: "A tannery's effluent reduces the catch of fishermen downstream, who are not compensated. A social appraisal treats their loss as:"
  answer: An external cost, to be included
  explanation: It is a real loss to society, although the tannery pays nothing for it.
  wrong:
    A transfer payment, to be left out: Nobody receives what the fishermen lose.
    A sunk cost, to be left out: It lies in the future and depends on the project.
    A private cost, already included: It never enters the tannery's own cash flows.

little-mirrlees:
  unit: social
  section: approaches
  stem: At what prices does the Little-Mirrlees approach value traded goods?
  answer: Border prices
  explanation: 'World prices show what the country gives up or gains by trade: CIF for imports and FOB for exports.'
  wrong:
    Domestic market prices: Duties and controls distort them, which is why they are replaced.
    Administered prices: Prices fixed by the state need not show opportunity cost.
    Base-year prices: These remove inflation, but not distortions.

unido-numeraire:
  unit: social
  section: approaches
  stem: What is the unit of account, or numeraire, in the UNIDO approach to social appraisal?
  answer: Aggregate consumption, at domestic prices
  explanation: UNIDO measures benefits and costs as consumption, in the country's own currency.
  wrong:
    Uncommitted social income, at world prices: That is the Little-Mirrlees numeraire.
    Shareholders' wealth, at market prices: That is the yardstick of a commercial appraisal.
    Employment created, in worker-years: Jobs are allowed for through the shadow wage.
