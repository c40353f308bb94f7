gilt-loss:
  unit: market
  section: market-risk
  stem: A bank holds ten-year Government of India bonds for trading. Yields rise by one point and it books a loss. Which risk has it suffered?
  answer: Market risk
  explanation: The loss came from a move in a market price, here the interest rate.
  wrong:
    Credit risk: The government's ability to pay has not changed.
    Operational risk: No process or system failed.
    Reinvestment risk: Higher yields improve the return on reinvested coupons.

reinvestment:
  unit: market
  section: market-risk
  stem: A trust will hold a 9% government bond to maturity, and is counting on compounding its coupons at 9%. Market yields fall to 6%. Which risk has hurt it?
  answer: Reinvestment risk
  explanation: Its coupons now earn less, so the final sum will fall short.
  wrong:
    Price risk: The bond's price has risen, and it will not be sold.
    Default risk: Every payment is still made.
    Purchasing power risk: That comes from inflation, not from lower yields.

basis-risk:
  unit: market
  section: market-risk
  stem: A lender's loans reset quarterly with the Treasury bill yield, and its equal borrowings reset on the same dates with the commercial paper rate. Which risk remains?
  answer: Basis risk
  explanation: The two benchmarks may not move together, so its margin can change.
  wrong:
    Repricing gap risk: The amounts and the reset dates are matched.
    Currency risk: Both sides are in the same currency.
    None of these: Matching the dates does not match the benchmarks.

insuring-credit:
  unit: market
  section: responses
  stem: An exporter buys insurance against its foreign buyers' failure to pay. Which response to risk is this?
  answer: Transfer
  explanation: The loss may still occur, but an insurer bears it in return for a premium.
  wrong:
    Avoidance: That would mean not selling on credit at all.
    Retention: That would mean bearing the loss itself.
    Diversification: That would mean spreading sales over many buyers.

downgrade:
  unit: credit
  section: credit-risk
  stem: 'A company pays every coupon on time, but its rating is cut from AA to BBB and its bonds fall, though government yields are steady. Holders have suffered:'
  answer: Credit migration risk
  explanation: A lower rating widens the spread that investors demand, even with no default.
  wrong:
    An event of default: No payment has been missed.
    General interest rate risk: Risk-free yields did not move.
    Settlement risk: No exchange of payments has failed.

settlement:
  unit: credit
  section: credit-risk
  stem: 'A bank pays out euros in the morning. The other bank is shut down before it delivers the dollars due that afternoon. This is:'
  answer: Settlement risk
  explanation: One side of an exchange was paid before the other. It is also called Herstatt risk.
  wrong:
    Translation risk: That arises in restating foreign accounts.
    Sovereign risk: The defaulter is a bank, not a government.
    Basis risk: That is a mismatch between two related prices.

concentration:
  unit: credit
  section: credit-risk
  stem: 'A finance company has lent to 200 well-rated borrowers, but 70% of the money has gone to builders in one city. Its chief weakness is:'
  answer: Concentration risk
  explanation: One local downturn could make many of its borrowers default together.
  wrong:
    Settlement risk: That arises in exchanging payments.
    Prepayment risk: That is borrowers repaying early.
    Country risk: That arises from lending abroad.

transfer-risk:
  unit: credit
  section: credit-risk
  stem: 'A foreign customer is solvent and willing to pay, but its government bans remittances of foreign currency. The Indian supplier has suffered:'
  answer: Country risk
  explanation: The loss comes from the act of a state, here a block on transfers, and not from the customer's own condition.
  wrong:
    Commercial credit risk: The customer itself is able and willing to pay.
    Exchange rate risk: The trouble is not the rate but the ban.
    Operational risk: None of the supplier's processes failed.

funding-liquidity:
  unit: other
  section: liquidity
  stem: 'A housing financier funds 15-year loans with three-month commercial paper. Its loans are sound, but investors refuse to renew the paper. It faces:'
  answer: Funding liquidity risk
  explanation: It cannot raise cash to meet debts as they fall due, owing to a mismatch of maturities.
  wrong:
    Borrower default risk: Its borrowers are still paying.
    Reinvestment risk: Its trouble is finding cash, not placing it.
    Prepayment risk: Early repayments would help it.

market-liquidity:
  unit: other
  section: liquidity
  stem: Which is the clearest sign that a security carries high market liquidity risk?
  answer: A wide bid-ask spread
  explanation: It shows that selling quickly means giving up much of the price.
  wrong:
    A high daily turnover: Heavy trading makes a security easier to sell.
    A beta above one: That shows market risk.
    A long duration: That shows interest rate risk.

rogue-trader:
  unit: other
  section: operational
  stem: 'A dealer hides losses for months because he both makes his trades and confirms them. The failure that allowed this is an example of:'
  answer: Operational risk
  explanation: It arises from people and internal processes. Separating dealing from settlement is the control.
  wrong:
    Systematic risk: That is the risk of the market as a whole.
    Counterparty risk: The other parties honoured their deals.
    Regulatory risk: No change in the rules caused it.

unenforceable-swap:
  unit: other
  section: operational
  stem: 'A court holds that a municipal body had no power to enter into swaps, so a bank cannot collect on them. The bank has suffered:'
  answer: Legal risk
  explanation: The loss comes from a contract that cannot be enforced.
  wrong:
    Market risk: Rates had moved in the bank's favour.
    Model risk: The swaps were not wrongly valued.
    Liquidity risk: Neither party was short of cash.

systemic:
  unit: other
  section: operational
  stem: "The danger that one large institution's failure will bring down others in a chain is called:"
  answer: Systemic risk
  explanation: It is a threat to the whole financial system, spread through institutions' claims on each other.
  wrong:
    Unsystematic risk: That is confined to one firm and can be diversified away.
    Reputational risk: That is a firm's loss of its customers' trust.
    Business risk: That is the variability of a firm's operating profit.

reading-var:
  unit: measuring
  section: var
  stem: A trading desk's one-day value at risk is ₹2 crore at 99% confidence. What does this mean?
  answer: It should lose more than ₹2 crore on about one day in 100
  explanation: VaR is a threshold that losses pass with a stated small probability.
  wrong:
    It cannot lose more than ₹2 crore on any single day: VaR is not a ceiling on losses.
    It should lose about ₹2 crore on 99 days in 100: On those days it loses less, or gains.
    It loses ₹2 crore on average on its worst days: That describes expected shortfall, which is larger.

beyond-var:
  unit: measuring
  section: beyond-var
  stem: A board asks how large the loss would be, on average, on the days when value at risk is exceeded. Which measure answers this?
  answer: Expected shortfall
  explanation: Also called conditional VaR, it averages the losses in the tail.
  wrong:
    Standard deviation: It describes the whole spread, not the tail.
    Tracking error: It measures departures from a benchmark.
    Modified duration: It measures a bond's response to yields.

historical-var:
  unit: measuring
  section: beyond-var
  stem: A bank revalues today's portfolio under each of the last 500 days' price changes, and reads off the fifth-worst result. Which method is this?
  answer: Historical simulation
  explanation: It takes the distribution from actual past changes, and assumes no normal curve.
  wrong:
    The variance-covariance method: That multiplies a standard deviation by a normal Z value.
    Monte Carlo simulation: That generates price changes at random from a model.
    Back-testing: That counts how often actual losses passed earlier estimates.
