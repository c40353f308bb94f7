relative-risk:
  unit: measuring
  section: dispersion
  stem: Projects P, Q, R and S have expected NPVs of ₹20, ₹40, ₹60 and ₹100 lakh, and standard deviations of ₹10, ₹12, ₹24 and ₹35 lakh. Which is least risky for each rupee of expected NPV?
  answer: Project Q
  explanation: Its coefficient of variation, 12 ÷ 40 = 0.30, is the lowest.
  wrong:
    Project P: It has the smallest standard deviation, but the highest coefficient of variation, 0.50.
    Project R: Its coefficient of variation is 0.40.
    Project S: It has the highest NPV, but its coefficient of variation is 0.35.

chance-of-loss:
  unit: measuring
  section: dispersion
  stem: A project's NPV is normally distributed, with a mean of ₹8 lakh and a standard deviation of ₹4 lakh. About 95.4% of a normal curve lies within two standard deviations of its mean. What is the chance of a negative NPV?
  answer: 2.3%
  explanation: Zero is two standard deviations below the mean, and one tail holds half of the remaining 4.6%.
  wrong:
    4.6%: That counts both tails, but the upper one is a large gain.
    47.7%: That is the chance of an NPV between zero and the mean.
    97.7%: That is the chance of a positive NPV.

two-outcome-deviation:
  unit: measuring
  section: dispersion
  stem: A project's NPV will be ₹20 lakh with probability 0.8, or ₹70 lakh with probability 0.2. What is its standard deviation?
  answer: ₹20 lakh
  explanation: The mean is 30, and the variance is 0.8 × 10² + 0.2 × 40² = 400.
  wrong:
    ₹25 lakh: This treats the outcomes as equally likely.
    ₹16 lakh: That is the mean absolute deviation. Square the deviations.
    ₹30 lakh: That is the expected NPV.

correlated-years:
  unit: measuring
  section: hillier
  stem: 'If a new drink sells badly in its first year, it will sell badly in every year. Compared with independent yearly flows of the same means and spreads, its NPV has:'
  answer: The same mean and a wider spread
  explanation: Correlation leaves expected values alone, but good and bad years no longer offset each other.
  wrong:
    The same mean and a narrower spread: It is independence that lets the years offset each other.
    A lower mean and the same spread: Expected NPV does not depend on correlation.
    A lower mean and a wider spread: The spread widens, but the expected flows are unchanged.

implied-coefficient:
  unit: adjusting
  section: certainty-equivalent
  stem: A manager would just swap a risky inflow with an expected value of ₹5 lakh for a sure ₹4 lakh on the same date. What coefficient should she apply to that inflow?
  answer: 0.80
  explanation: The certainty-equivalent coefficient is the sure sum divided by the risky one.
  wrong:
    1.25: That is the ratio upside down.
    0.20: That is the share given up to avoid the risk.
    0.25: That is the risk premium as a share of the sure sum.

risk-counted-twice:
  unit: adjusting
  section: certainty-equivalent
  stem: An analyst scales a project's inflows down to their sure equivalents, and then discounts them at a rate that includes a risk premium. What is wrong?
  answer: Risk has been counted twice
  explanation: The flows have already been cut for risk, so they need the risk-free rate.
  wrong:
    The time value has been ignored: The rate does allow for time, along with risk.
    The NPV has been overstated: Too high a rate understates it.
    Inflation has been counted twice: The coefficients adjust for risk, not for prices.

constant-premium:
  unit: adjusting
  section: risk-adjusted-rate
  stem: What does one risk-adjusted discount rate, used for all years, imply about a project's cash flows?
  answer: Later flows are riskier than earlier ones
  explanation: The premium compounds, so the implied certainty-equivalent coefficient falls each year.
  wrong:
    Early flows are riskier than later ones: Early flows bear the smallest deduction for risk.
    Each flow needs the same cut for risk: A steady rate gives a growing cut, since it compounds.
    The flows are independent of each other: The rate says nothing of the kind.

project-beta:
  unit: adjusting
  section: risk-adjusted-rate
  stem: An all-equity cement firm with a beta of 0.8 is appraising a software venture with a beta of 1.5. The risk-free rate is 6% and the market return is 14%. At what rate should it discount the venture?
  answer: 18.0%
  explanation: "The rate follows the project's risk: 6% + 1.5 × (14% − 6%)."
  wrong:
    12.4%: That uses the firm's beta, which reflects cement.
    15.2%: That averages the betas, but the venture's own risk is what counts.
    27.0%: That multiplies beta by the whole market return.

joint-probability:
  unit: trees
  section: decision-trees
  stem: Year 1 demand is high with probability 0.6. Year 2 demand is high with probability 0.7 after a high year, and 0.2 after a low one. What is the chance of high demand in year 2?
  answer: 0.50
  explanation: 'Two paths lead there: 0.6 × 0.7 + 0.4 × 0.2.'
  wrong:
    0.42: That is the path with two high years alone.
    0.45: That averages 0.7 and 0.2 without weighting them.
    0.90: Conditional probabilities on different branches cannot be added.

pilot-plant:
  unit: trees
  section: decision-trees
  stem: A pilot costs ₹10 lakh and has a 40% chance of success. The firm may then build a plant, with an NPV today of ₹60 lakh after success or −₹30 lakh after failure. What is the pilot's expected NPV?
  answer: ₹14 lakh
  explanation: After failure the firm does not build. So the value is 0.4 × 60 + 0.6 × 0 − 10.
  wrong:
    −₹4 lakh: This builds the plant even after failure.
    ₹24 lakh: This leaves out the cost of the pilot.
    ₹20 lakh: This charges the pilot's cost on success alone. It is paid in any event.

tree-suits:
  unit: trees
  section: decision-trees
  stem: Which kind of investment is a decision tree best suited to?
  answer: One made in stages that depend on earlier results
  explanation: A tree sets out each later choice after the chance events that come before it.
  wrong:
    One made at a single date, with certain returns: With no chance events there are no branches.
    One whose inputs vary over wide continuous ranges: Simulation handles those better than a few branches can.
    One that competes with others for a fixed budget: That calls for a ranking or for integer programming.

expansion-option:
  unit: trees
  section: real-options
  stem: A retailer opens one store abroad despite a slightly negative NPV, because success would let it open fifty more. What is it valuing?
  answer: An option to expand
  explanation: The small outlay buys the right, with no duty, to invest more later. It resembles a call.
  wrong:
    An option to abandon: That is the right to sell out, which resembles a put.
    An option to delay: It is investing now rather than waiting.
    An option to switch: That is freedom to change inputs or outputs.

abandonment-as-put:
  unit: trees
  section: real-options
  stem: "The right to sell a project's plant back to its supplier at a fixed price resembles:"
  answer: Holding a put
  explanation: The firm may sell at a set price, and will do so if the project turns out to be worth less.
  wrong:
    Holding a call: A call is a right to buy, like an option to expand.
    Writing a put: That is the position of the supplier, who must buy.
    Selling forward: A forward sale is a duty, not a right.

most-sensitive:
  unit: what-if
  section: sensitivity
  stem: A project's NPV falls to zero if price falls 4%, volume falls 11%, variable cost rises 7% or the outlay rises 25%. To which is it most sensitive?
  answer: Selling price
  explanation: The smallest adverse change that wipes out the NPV marks the most critical variable.
  wrong:
    Initial outlay: It has the widest margin, so it is the least critical.
    Sales volume: It can move nearly three times as far as price.
    Variable cost: Its margin of 7% is wider than that of price.

sensitivity-limits:
  unit: what-if
  section: sensitivity
  stem: Which is a limitation of sensitivity analysis?
  answer: All of these
  explanation: It shows what would happen if one estimate were wrong, but not how likely that is or what to decide.
  wrong:
    It changes one variable at a time: True, but it also lacks probabilities and a decision rule.
    It ignores how likely each change is: True, but it also isolates variables and gives no decision rule.
    It gives no rule for accepting a project: True, but it also isolates variables and lacks probabilities.

recession-case:
  unit: what-if
  section: scenarios
  stem: An analyst reworks an NPV for a recession, in which volume, price and wage rates all fall together, and again for a boom. Which technique is this?
  answer: Scenario analysis
  explanation: It changes several variables together to fit a few consistent pictures of the future.
  wrong:
    Sensitivity analysis: That changes one variable and holds the rest still.
    Monte Carlo simulation: That draws thousands of combinations at random.
    Break-even analysis: That finds the sales at which profit or NPV is zero.

simulation-output:
  unit: simulation
  section: monte-carlo
  stem: What does a Monte Carlo simulation of a project produce?
  answer: A probability distribution of NPV
  explanation: Each run gives one NPV, and many runs show its mean, its spread and the chance of loss.
  wrong:
    The best value for each of the inputs: Simulation describes outcomes. It does not optimise.
    The NPV that will actually be earned: It shows what may happen, not what will.
    A rule for accepting the project: Managers must still weigh the risk against the return.

ignored-correlation:
  unit: simulation
  section: monte-carlo
  stem: 'A simulation draws price and volume independently, although in this market high prices go with low volumes. The spread of simulated revenue will be:'
  answer: Too wide
  explanation: It too often pairs high prices with high volumes, and low with low. In life the two partly offset each other.
  wrong:
    Too narrow: That follows from ignoring a positive correlation.
    Right, given enough runs: More runs cannot mend a wrong model.
    Right, if both means are right: The spread depends on how the variables move together.

reading-runs:
  unit: simulation
  section: monte-carlo
  stem: In 5,000 runs of a project model, the mean NPV is ₹12 lakh and 900 runs give a negative NPV. What can be concluded?
  answer: There is about an 18% chance of not earning the discount rate
  explanation: A negative NPV is a return under the discount rate, and 900 ÷ 5,000 is 18%.
  wrong:
    There is about an 18% chance of losing the whole of the outlay: A negative NPV may be only a small shortfall.
    There is about an 82% chance of an NPV over ₹12 lakh: 82% is the chance that the NPV is not negative.
    The expected NPV should be cut by about 18%: The mean already includes the bad runs.

simulation-inputs:
  unit: simulation
  section: monte-carlo
  stem: In simulating a project, what must be specified for each uncertain, or exogenous, variable?
  answer: Its probability distribution
  explanation: Random numbers are turned into values of the variable through its distribution.
  wrong:
    Its certainty-equivalent coefficient: That belongs to another way of allowing for risk.
    Its break-even value: That is a result of sensitivity analysis.
    None of these: Values cannot be drawn without a distribution.
