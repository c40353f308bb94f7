above-the-line:
  unit: capm
  section: sml
  stem: 'The risk-free rate is 6% and the market return is 14%. An analyst expects 17% from a share with a beta of 1.25. On her forecast, the share plots:'
  answer: Above the security market line, and is underpriced
  explanation: It needs 6% + 1.25 × 8% = 16%. Offering 17%, it has a positive alpha and is worth buying.
  wrong:
    Above the security market line, and is overpriced: An excess return means that the price is too low.
    Below the security market line, and is underpriced: 17% is more than the required 16%.
    Below the security market line, and is overpriced: That follows from multiplying beta by the whole market return.

implied-risk-free:
  unit: capm
  section: sml
  stem: Two correctly priced shares have betas of 0.8 and 1.4, and expected returns of 13% and 17.5%. What is the risk-free rate?
  answer: 7%
  explanation: The line rises 4.5 points over 0.6 of beta, a premium of 7.5%. So the rate is 13% − 0.8 × 7.5%.
  wrong:
    7.5%: That is the market risk premium.
    4.5%: That is the gap between the two returns.
    14.5%: That is the market return.

same-beta:
  unit: capm
  section: capm
  stem: "Shares P and Q each have a beta of 1.1, but P's standard deviation is twice Q's. Under the CAPM, P's required return is:"
  answer: The same as Q's
  explanation: P's extra risk is unsystematic. It can be diversified away, so it earns nothing.
  wrong:
    Twice as high as Q's: Required return does not follow total risk.
    Higher, but less than double: No part of the unsystematic risk is rewarded.
    Lower than Q's: Equal betas give equal required returns.

inflation-shift:
  unit: capm
  section: sml
  stem: "Expected inflation rises by two points, while investors' aversion to risk is unchanged. The security market line:"
  answer: Shifts up, with the same slope
  explanation: The risk-free rate and every required return rise alike, and the market premium is unchanged.
  wrong:
    Grows steeper, from the same intercept: That follows a rise in aversion to risk.
    Shifts down, with the same slope: Investors want more, not less, when prices rise faster.
    Grows flatter, from a higher intercept: That assumes that the market return stays still, but it rises too.

capm-assumptions:
  unit: capm
  section: capm
  stem: Which of these does the CAPM assume?
  answer: Investors have the same expectations
  explanation: With homogeneous expectations, all arrive at the same market portfolio.
  wrong:
    Borrowers pay more than lenders receive: It assumes one risk-free rate for both.
    Investors are indifferent to risk: It assumes that they are averse to it.
    All of these: It assumes risk aversion and a single risk-free rate.

apt-difference:
  unit: apt
  section: apt
  stem: "Unlike the CAPM, Ross's arbitrage pricing theory:"
  answer: Allows several systematic factors, without naming them
  explanation: It rests on the absence of arbitrage, and leaves the factors to be found from data.
  wrong:
    Rewards investors for bearing unsystematic risk: Both theories price systematic risk alone.
    Needs the true market portfolio to be identified: That is a need of the CAPM.
    Makes return a curved function of risk: Both are linear.

arbitrage-trade:
  unit: apt
  section: apt
  stem: 'Well-diversified portfolios P and Q have the same sensitivity to every factor, but are expected to return 14% and 12%. An arbitrageur will:'
  answer: Short Q and buy an equal value of P
  explanation: The factor risks cancel and no money is invested, yet the position earns 2%.
  wrong:
    Short P and buy an equal value of Q: That locks in a loss of 2%.
    Borrow at the risk-free rate to buy P: That leaves the factor risk unhedged.
    Buy equal values of both P and Q: That needs capital and bears the factor risk.

three-factors:
  unit: apt
  section: apt
  stem: Which two factors does the Fama-French three-factor model add to the market?
  answer: Size and book-to-market value
  explanation: They capture the higher past returns of small firms and of value shares.
  wrong:
    Inflation and industrial output: Those are typical of macroeconomic factor models.
    Momentum and liquidity: Those were added by later models.
    Interest and exchange rates: The model uses features of firms, not these rates.

buyback-beta:
  unit: gearing
  section: gearing
  stem: A company borrows to buy back a third of its shares. Its business is unchanged. What happens to its betas?
  answer: Equity beta rises; asset beta is unchanged
  explanation: The same business risk now falls on less equity.
  wrong:
    Asset beta rises; equity beta is unchanged: Asset beta reflects the business, which has not changed.
    Equity beta and asset beta both rise: Borrowing adds financial risk, not business risk.
    Equity beta falls; asset beta is unchanged: Debt makes the remaining shares riskier.

divisional-beta:
  unit: gearing
  section: gearing
  stem: A debt-free firm has a beta of 1.2. Its food division, 60% of its value, has a beta of 0.8. What is the beta of its only other division?
  answer: 1.8
  explanation: "The firm's beta is a weighted average: (1.2 − 0.6 × 0.8) ÷ 0.4."
  wrong:
    1.6: This weights the two divisions equally.
    0.72: That is the division's weighted share. Divide it by 0.4.
    0.4: Betas are averaged by value, not added.
