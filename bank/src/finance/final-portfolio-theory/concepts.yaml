best-diversifier:
  unit: risk
  section: two-shares
  stem: An investor holds one share and will move half her money into another. Four candidates have equal returns and equal risk. Which correlation with her share is best?
  answer: −0.4
  explanation: The lower the correlation, the lower the portfolio's risk for the same return.
  wrong:
    0: A correlation of zero helps, but a negative one helps more.
    +0.3: This reduces risk, but by less than a lower correlation does.
    +1.0: Shares that move exactly together give no diversification.

naive-diversification:
  unit: risk
  section: two-shares
  stem: Dev puts equal sums into 25 shares picked at random. What would Markowitz's method use that Dev's does not?
  answer: The covariances between the shares' returns
  explanation: Naive diversification relies on numbers. Markowitz chooses weights by how the shares move together.
  wrong:
    A much larger number of shares: It can reach the same risk with fewer shares.
    Charts of the shares' past prices: Those belong to technical analysis.
    The book value of each share: The model needs returns, variances and covariances.

systematic-share:
  unit: risk
  section: single-index
  stem: A share's returns have a correlation of 0.6 with the market's. How much of its variance can be diversified away?
  answer: 64%
  explanation: The market explains 0.6² = 36% of the variance. The other 64% is unsystematic.
  wrong:
    40%: This deducts the correlation without squaring it.
    36%: That is the systematic part, which stays.
    60%: That is the correlation itself.

dominated:
  unit: frontier
  section: frontier
  stem: 'Four portfolios have these expected returns and standard deviations: P 10% and 8%, Q 13% and 12%, R 12% and 15%, S 17% and 22%. Which cannot be efficient?'
  answer: Portfolio R
  explanation: Q gives a higher return with less risk, so it dominates R.
  wrong:
    Portfolio P: Its return is the lowest, but so is its risk.
    Portfolio S: Its risk is the highest, but so is its return.
    Portfolio Q: None of the others gives as much return for as little risk.

riskless-pair:
  unit: frontier
  section: minimum-variance
  stem: Shares X and Y have standard deviations of 10% and 30%, and are perfectly negatively correlated. What weight in X removes all risk?
  answer: 75%
  explanation: 'The risks cancel when the weights are inverse to them: 0.75 × 10 = 0.25 × 30.'
  wrong:
    25%: That is the weight in Y. The safer share needs the larger weight.
    50%: Equal weights leave a standard deviation of 10%.
    90%: That uses the variances, which suits a correlation of zero.

separation:
  unit: frontier
  section: cml
  stem: When all investors share the same forecasts and can lend and borrow at the risk-free rate, how do the portfolios of cautious and bold investors differ?
  answer: In the split between the market portfolio and the risk-free asset
  explanation: Everyone holds the same risky portfolio, and sets risk by lending or borrowing. This is the separation theorem.
  wrong:
    In the choice between low-beta and high-beta shares: Either tilt lies below the capital market line.
    In the number of shares over which they spread risk: Both hold the fully diversified market portfolio.
    In the amount of unsystematic risk that they bear: No efficient portfolio bears any.

optimal-portfolio:
  unit: frontier
  section: frontier
  stem: "With no risk-free asset, an investor's optimal portfolio lies where the efficient frontier:"
  answer: Touches her highest attainable indifference curve
  explanation: That point gives the mix of risk and return that she likes best among those available.
  wrong:
    Reaches its lowest possible standard deviation: That suits someone who cares for nothing but risk.
    Reaches its highest possible expected return: That suits someone who ignores risk.
    Gives an equal weight to every security: Equal weights need not be efficient at all.

tactical:
  unit: allocation
  section: allocation
  stem: "A fund's long-term policy is 60% equity and 40% debt. Thinking shares cheap, its manager moves to 70% equity for a few months. This is:"
  answer: Tactical asset allocation
  explanation: It is an active, temporary departure from the policy mix, to profit from a view of the market.
  wrong:
    Strategic asset allocation: That is the long-term 60 to 40 policy itself.
    Passive rebalancing: That restores the policy mix rather than leaving it.
    Security selection: That is choosing within an asset class.

life-stage:
  unit: allocation
  section: allocation
  stem: Which investor can best afford a high allocation to equity, other things being equal?
  answer: One of 28, salaried, saving for retirement
  explanation: A long horizon and a steady income give time to recover from falls.
  wrong:
    One of 70, living on income from the portfolio: Withdrawals in a slump would lock in losses.
    One of 35, saving for a house next year: The horizon is too short, whatever the age.
    One of 45, building an emergency fund: That money must be safe and at hand.
