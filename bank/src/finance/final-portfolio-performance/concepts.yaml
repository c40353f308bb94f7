ranks-disagree:
  unit: measures
  section: sharpe-treynor
  stem: A fund beats the market on the Treynor ratio but trails it on the Sharpe ratio. What is the likely reason?
  answer: It is poorly diversified
  explanation: Unsystematic risk raises the standard deviation, which Sharpe uses, but not beta, which Treynor uses.
  wrong:
    It has a beta well above one: Gearing up a diversified fund changes neither ratio.
    It holds much of its money in cash: Cash cuts excess return, beta and standard deviation alike.
    It charges high fees: Fees lower the excess return in both ratios.

information-ratio:
  unit: measures
  section: other-measures
  stem: A fund returns 15%, with a standard deviation of 20%. Its benchmark returns 12%, its tracking error is 4%, and the risk-free rate is 7%. What is its active return for each unit of active risk?
  answer: 0.75
  explanation: 'This is the information ratio: (15 − 12) ÷ 4.'
  wrong:
    0.40: That is the Sharpe ratio, which uses the risk-free rate and total risk.
    2.00: This measures return over the risk-free rate, not over the benchmark.
    0.15: This divides by total risk, not by tracking error.

time-weighted:
  unit: measures
  section: other-measures
  stem: A client adds a large sum just before the market falls. Which return fairly judges the manager, who had no say in its timing?
  answer: The time-weighted return
  explanation: It compounds the returns of the periods between cash flows, so their size and timing drop out.
  wrong:
    The money-weighted return: It gives more weight to the bad period, when more was invested.
    The gain on the opening value: That mixes the new money's result with the old.
    The dividend yield: It leaves out changes in price.

net-selectivity:
  unit: measures
  section: jensen
  stem: "Fama's net selectivity is a portfolio's return in excess of the return required for its:"
  answer: Total risk
  explanation: It deducts a return for imperfect diversification too, so it uses the standard deviation.
  wrong:
    Systematic risk: That excess is Jensen's alpha, or gross selectivity.
    Tracking error: That belongs to the information ratio.
    Downside risk: That belongs to the Sortino ratio.

timing-move:
  unit: timing
  section: timing
  stem: A market timer expects share prices to fall sharply next quarter. What should she do?
  answer: Lower the fund's beta by moving towards cash
  explanation: A timer holds a low beta before falls and a high one before rises.
  wrong:
    Raise the fund's beta with cyclical shares: That would magnify the fall.
    Keep beta steady and pick cheap shares: That is selection, not timing.
    Buy futures on the market index: That adds to market exposure.

timing-evidence:
  unit: timing
  section: timing
  stem: "A fund's excess returns are regressed on the market's excess return and on its square. The squared term has a significant positive coefficient. This is evidence of:"
  answer: Skill in market timing
  explanation: "The line curves upward: the fund's beta was higher in rising markets. This is the Treynor-Mazuy test."
  wrong:
    Skill in picking shares: That shows in the intercept.
    A constant beta: A constant beta gives a straight line.
    Poor diversification: That shows as scatter about the line.

style-analysis:
  unit: timing
  section: style
  stem: A fund calls itself large-cap, but its returns are best matched by a mix of 30% large-cap and 70% small-cap indices, with an R² of 0.94. What follows?
  answer: It behaves mainly as a small-cap fund
  explanation: Style analysis infers the true mix from returns, so the fund should be judged against that mix.
  wrong:
    94% of its return comes from picking shares: R² is the share of variance explained by style. Selection is in the rest.
    It beat its benchmark in 94% of periods: R² measures fit, not success.
    It has a beta of 0.94: R² is not a slope.

constant-mix:
  unit: revision
  section: revision
  stem: A constant ratio plan starts with ₹5 lakh each in shares and bonds. The shares rise by 40% and the bonds are unchanged. What does the plan require?
  answer: Sell shares worth ₹1 lakh
  explanation: The total is ₹12 lakh, so each half should be ₹6 lakh. The shares stand at ₹7 lakh.
  wrong:
    Sell shares worth ₹2 lakh: That restores ₹5 lakh, as a constant rupee value plan would.
    Buy shares worth ₹1 lakh: Buying after a rise is the way of portfolio insurance.
    Make no trade at all: That is buy and hold.

cppi:
  unit: revision
  section: revision
  stem: A ₹10 lakh portfolio follows constant proportion portfolio insurance, with a floor of ₹8 lakh and a multiplier of 2. Its shares fall by 10%. How much should it now hold in shares?
  answer: ₹3.2 lakh
  explanation: Shares of ₹4 lakh lose ₹0.4 lakh. The cushion is now ₹1.6 lakh, and twice that is held.
  wrong:
    ₹3.6 lakh: That is their value before rebalancing.
    ₹2.0 lakh: This applies the fall to the whole portfolio, not just the shares.
    ₹4.0 lakh: That restores the old sum, as a constant rupee value plan would.
