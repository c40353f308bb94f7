payback-meaning:
  unit: non-discounted
  section: payback
  stem: "The time that a project's cash inflows take to recover its initial outlay is its:"
  answer: Payback period
  explanation: Payback is reached when cumulative cash inflows equal the outlay. A shorter period is preferred.
  wrong:
    Economic life: That is the whole period for which the project is worth running.
    Gestation period: That is the time before it starts to produce.
    Operating cycle: That is the time from buying materials to collecting cash from sales.

payback-weakness:
  unit: non-discounted
  section: payback
  stem: What does the simple payback method ignore?
  answer: Both time value and flows after payback
  explanation: It adds up undiscounted inflows and stops once the outlay is recovered, so it does not measure profitability.
  wrong:
    Time value, but not flows after payback: It takes no account of later inflows either.
    Flows after payback, but not time value: It does not discount the inflows that it counts.
    Neither time value nor flows after payback: These are its two main weaknesses.

payback-use:
  unit: non-discounted
  section: payback
  stem: A firm is short of cash and its technology dates quickly. Which method best reflects its concern for early recovery?
  answer: Payback period
  explanation: Payback stresses liquidity, and favours projects that return their cost before distant risks arise.
  wrong:
    Accounting rate of return: It averages profits over the whole life, whenever they come.
    Net present value: It measures the wealth added, not the speed of recovery.
    Profitability index: It measures value for each rupee invested, not speed.

payback-reciprocal:
  unit: non-discounted
  section: payback
  stem: 'For a long-lived project with equal yearly inflows, the payback reciprocal approximates the:'
  answer: Internal rate of return
  explanation: Yearly inflow ÷ outlay is the exact return on a perpetuity. It is a fair estimate when the life is at least twice the payback period.
  wrong:
    Profitability index: That needs a discount rate, which the reciprocal does not use.
    Cost of capital: That is set by investors, not by the project's inflows.
    Net present value: That is a sum of money, and the reciprocal is a rate.

arr-uses-profit:
  unit: non-discounted
  section: accounting-return
  stem: Which appraisal method is based on profit after depreciation rather than on cash flows?
  answer: Average rate of return
  explanation: The average, or accounting, rate of return divides average profit after depreciation and tax by the investment.
  wrong:
    Internal rate of return: It discounts cash flows.
    Payback period: It adds up cash inflows.
    Profitability index: It uses the present value of cash inflows.

discounted-technique:
  unit: discounted
  section: npv
  stem: Which of these techniques allows for the time value of money?
  answer: Profitability index
  explanation: The profitability index, like NPV and IRR, is built on discounted cash flows.
  wrong:
    Simple payback period: It adds inflows without discounting them.
    Accounting rate of return: It averages profits without regard to their timing.
    All of these: Payback and the accounting rate of return do not discount.

zero-npv:
  unit: discounted
  section: npv
  stem: "A project's NPV at the cost of capital is zero. This means that the project:"
  answer: Earns exactly the required return
  explanation: Its inflows repay the outlay and provide the return that investors require, with nothing over. Its IRR equals the cost of capital.
  wrong:
    Earns no accounting profit: It must make a profit to provide the required return.
    Has undiscounted inflows equal to its outlay: It is the discounted inflows that equal the outlay.
    Reduces shareholders' wealth: That happens when the NPV is negative.

npv-and-rate:
  unit: discounted
  section: npv
  stem: As the discount rate rises, what happens to a conventional project's NPV and IRR?
  answer: The NPV falls and the IRR is unchanged
  explanation: A higher rate shrinks the present value of the inflows. The IRR depends on the cash flows alone.
  wrong:
    The NPV and the IRR both fall: The IRR does not depend on the rate used for discounting.
    The NPV falls and the IRR rises: The IRR is fixed by the project's own cash flows.
    The NPV rises and the IRR is unchanged: Heavier discounting lowers the value of later inflows.

value-additivity:
  unit: discounted
  section: npv
  stem: Which measure can be added across independent projects to give the figure for them together?
  answer: Net present value
  explanation: NPVs are all in today's rupees, so they add up. This is the principle of value additivity.
  wrong:
    Internal rate of return: Rates of return cannot be summed.
    Profitability index: Ratios on different outlays cannot be summed.
    Discounted payback: Periods of recovery cannot be summed.

irr-meaning:
  unit: discounted
  section: irr
  stem: 'The internal rate of return is the discount rate at which:'
  answer: The net present value is zero
  explanation: At the IRR the present value of the inflows equals that of the outflows, so the profitability index is 1.
  wrong:
    The net present value is greatest: For a conventional project, NPV keeps rising as the rate falls.
    The profitability index is zero: At the IRR the index is 1.
    The payback period is shortest: Simple payback does not depend on a discount rate.

irr-rule:
  unit: discounted
  section: irr
  stem: 'Under the IRR method, a conventional project is accepted when its IRR exceeds the:'
  answer: Cost of capital
  explanation: A return above the cost of capital means that the NPV at that cost is positive.
  wrong:
    Risk-free rate: That gives no reward for the project's risk.
    Rate of inflation: Beating inflation does not cover the return that investors require.
    Accounting rate of return: That is another measure of the same project, not a cut-off.

multiple-irr:
  unit: discounted
  section: irr
  stem: 'A project may have more than one IRR when:'
  answer: Its cash flows change sign more than once
  explanation: Each change of sign can add a rate at which the NPV is zero, as when a mine must be restored at the end.
  wrong:
    Its inflows differ from year to year: Uneven inflows after a single outlay still give one IRR.
    Its outlay is spread over two years: Outflows followed by inflows change sign just once.
    Its cost of capital changes over time: The IRR does not depend on the cost of capital.

reinvestment-assumption:
  unit: discounted
  section: npv-versus-irr
  stem: "The NPV method assumes that a project's interim cash inflows are reinvested at:"
  answer: The cost of capital
  explanation: NPV assumes reinvestment at the discount rate, which is more realistic than the IRR method's assumption.
  wrong:
    The project's own IRR: That is the assumption of the IRR method.
    The risk-free rate: The method uses its own discount rate, which includes a risk premium.
    The bank deposit rate: No deposit rate enters the calculation.

ranking-conflict:
  unit: discounted
  section: npv-versus-irr
  stem: 'NPV and IRR rank two mutually exclusive projects of equal life differently. With funds unlimited, choose the one with the:'
  answer: Higher NPV
  explanation: NPV measures the rupees added to shareholders' wealth, which is the firm's objective.
  wrong:
    Higher IRR: A high rate on a small or short investment may add less wealth.
    Shorter payback: Payback ignores later inflows and the time value of money.
    Smaller outlay: The size of the outlay is already allowed for in the NPV.

cause-of-conflict:
  unit: discounted
  section: npv-versus-irr
  stem: Which difference between two projects can make NPV and IRR rank them differently?
  answer: The timing of their cash inflows
  explanation: Differences in timing, size or life make the projects' NPV profiles cross, so that the rankings can conflict.
  wrong:
    The sunk costs already spent on them: Sunk costs enter neither measure.
    The head office costs allocated to them: Allocated costs that do not change enter neither measure.
    None of these: A difference in the timing of inflows is a classic cause.

modified-irr:
  unit: discounted
  section: npv-versus-irr
  stem: Which method compounds inflows to a terminal value at the cost of capital, and then finds the rate that equates it with the outlay?
  answer: Modified internal rate of return
  explanation: MIRR replaces the IRR's reinvestment assumption with the cost of capital, and gives a single rate.
  wrong:
    Accounting rate of return: That uses profits, with no compounding.
    Adjusted present value: That adds the value of financing effects to a base NPV.
    Equivalent annual annuity: That spreads an NPV evenly over the project's life.

index-and-npv:
  unit: discounted
  section: profitability-index
  stem: A conventional project's profitability index is 0.9. What follows?
  answer: Its NPV is negative
  explanation: Each rupee invested brings inflows worth 90 paise today, so the project destroys value and should be rejected.
  wrong:
    Its NPV is positive: That needs an index above 1.
    Its IRR exceeds the cost of capital: With an index below 1, the IRR is below the cost of capital.
    Its rate of return is 90%: The index is a ratio of present values, not a yearly return.

ranking-under-rationing:
  unit: discounted
  section: profitability-index
  stem: 'Funds are limited for one period and projects are divisible. Projects should be ranked by their:'
  answer: Profitability index
  explanation: The index shows the value gained for each scarce rupee, so taking projects in its order gives the greatest total NPV.
  wrong:
    Net present value: A large NPV may use up too much of the budget.
    Payback period: Speed of recovery does not measure the value added.
    Initial outlay: Cheapness says nothing of the return.

discounted-payback:
  unit: discounted
  section: other-discounted-methods
  stem: How does a conventional project's discounted payback period compare with its simple payback period?
  answer: It is longer
  explanation: Discounting makes each inflow smaller, so more time is needed to recover the same outlay.
  wrong:
    It is shorter: Discounted inflows recover the outlay more slowly.
    It is the same: That would need a discount rate of zero.
    It may be longer or shorter: At a positive rate every inflow shrinks, so it cannot be shorter.

unequal-lives:
  unit: discounted
  section: other-discounted-methods
  stem: 'Two machines do the same job, have different lives and will be replaced indefinitely. They are best compared by:'
  answer: Equivalent annual cost
  explanation: Dividing the present value of each machine's costs by its annuity factor puts both on a yearly footing.
  wrong:
    Present value of one life's costs: That favours the short-lived machine, which gives fewer years of service.
    Initial purchase price: That ignores running costs and life.
    Yearly depreciation charge: That ignores running costs and the time value of money.

hurdle-rate-meaning:
  unit: hurdle-rate
  section: hurdle-rate
  stem: 'The minimum return that a project must promise in order to be accepted is called the:'
  answer: Hurdle rate
  explanation: The hurdle, or cut-off, rate is the cost of capital suited to the project's risk.
  wrong:
    Coupon rate: That is the interest stated on a bond.
    Internal rate: The IRR is what the project earns, and is compared with the minimum.
    Growth rate: That is the pace at which earnings or dividends rise.

single-rate-bias:
  unit: hurdle-rate
  section: hurdle-rate
  stem: 'A conglomerate applies one company-wide hurdle rate to all its divisions. It will tend to:'
  answer: Over-invest in its riskier divisions
  explanation: The average rate is too low for risky projects and too high for safe ones, so poor risky projects pass and good safe ones fail.
  wrong:
    Over-invest in its safer divisions: Safe divisions face too high a rate, and are starved of funds.
    Under-invest in all its divisions: The rate is too lenient for the risky divisions.
    Become less risky as time passes: Funds drift to risky projects, so its risk rises.

when-wacc-applies:
  unit: hurdle-rate
  section: hurdle-rate
  stem: "The firm's WACC is the right hurdle rate for a project that:"
  answer: Matches the firm's risk and financing mix
  explanation: The WACC reflects the risk of the existing business and its capital structure, so it suits projects that change neither.
  wrong:
    Takes the firm into an unrelated industry: That needs a rate for the new industry's risk.
    Is far safer than the firm's other activities: The WACC would be too high for it.
    Greatly changes the firm's debt-equity ratio: The present weights and costs would no longer hold.

pure-play:
  unit: hurdle-rate
  section: hurdle-rate
  stem: "Estimating a division's beta from listed companies that are solely in its line of business is the:"
  answer: Pure-play method
  explanation: A division has no share price of its own, so the betas of single-business companies are used, adjusted for differences in debt.
  wrong:
    Realised yield method: That uses the past returns of the firm's own shareholders.
    Terminal value method: That compounds a project's inflows to the end of its life.
    Book value method: That weights the costs of capital by balance sheet amounts.

risk-adjusted-rate:
  unit: hurdle-rate
  section: allowing-for-risk
  stem: 'Under the risk-adjusted discount rate method, a riskier project is appraised with:'
  answer: A higher discount rate
  explanation: A risk premium is added to the rate, which lowers the present value of uncertain inflows.
  wrong:
    A lower discount rate: That would make the risky project look better.
    A longer forecast life: That would add inflows and raise its NPV.
    The risk-free rate: That rate goes with certainty equivalents.

certainty-equivalent:
  unit: hurdle-rate
  section: allowing-for-risk
  stem: 'Certainty-equivalent cash flows are discounted at the:'
  answer: Risk-free rate
  explanation: Risk has already been removed by scaling down the cash flows. A risk premium in the rate would count it twice.
  wrong:
    Risk-adjusted rate: That would allow for the same risk twice.
    Cost of equity: That includes a premium for risk.
    Internal rate of return: That is a result of the cash flows, not a required rate.
