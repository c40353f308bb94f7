repricing-risk:
  unit: sources
  section: sources
  stem: A bank funds seven-year fixed-rate loans, which cannot be prepaid, with one-year deposits. All rates then rise by two points, and its margin shrinks. Which risk has struck?
  answer: Repricing risk
  explanation: The deposits reset to the higher rate years before the loans do.
  wrong:
    Basis risk: That needs benchmarks which move by different amounts.
    Embedded option risk: No customer has used a right to prepay or withdraw.
    Credit spread risk: The borrowers' credit standing has not changed.

embedded-option:
  unit: sources
  section: sources
  stem: Rates fall sharply, and many of a bank's fixed-rate home loan borrowers repay early and refinance elsewhere. Which source of interest rate risk is this?
  answer: Embedded option risk
  explanation: Customers use their right to prepay just when it hurts the bank.
  wrong:
    Yield curve risk: That comes from a change in the curve's shape.
    Basis risk: That comes from different floating benchmarks.
    Default risk: The loans are being repaid in full.

yield-curve-risk:
  unit: sources
  section: sources
  stem: A bank holds ten-year government bonds, hedged against equal moves in yields by a short position in two-year ones. Ten-year yields rise while two-year yields stay put. Which risk causes its loss?
  answer: Yield curve risk
  explanation: The curve steepened, and the hedge covered just a parallel shift.
  wrong:
    Embedded option risk: Neither bond carries an option.
    Reinvestment risk: That hurts when rates fall.
    Counterparty risk: No counterparty has failed to deliver.

economic-value-view:
  unit: sources
  section: perspectives
  stem: Which measure captures the long-term effect of a change in interest rates on a bank?
  answer: The economic value of its equity
  explanation: It is the present value of all future cash flows from assets, less those on liabilities.
  wrong:
    Next year's net interest income: That shows just the near-term effect.
    The one-year repricing gap: That ignores positions beyond a year.
    Its ratio of cost to income: That measures operating efficiency.

net-interest-margin:
  unit: sources
  section: perspectives
  stem: A bank earns interest of ₹900 crore and fees of ₹100 crore, and pays interest of ₹600 crore. Its average earning assets are ₹10,000 crore. What is its net interest margin?
  answer: 3%
  explanation: Net interest income of ₹300 crore is divided by the earning assets.
  wrong:
    4%: Fees are not interest income.
    9%: That is the yield on the assets, before interest paid.
    33.3%: That divides net interest income by interest earned.

alco-role:
  unit: sources
  section: perspectives
  stem: Which body in a bank decides the pricing and maturity mix of its deposits and loans, within the board's risk limits?
  answer: The Asset Liability Committee
  explanation: ALCO manages the balance sheet's interest rate and liquidity risks.
  wrong:
    The Audit Committee of the Board: That oversees financial reporting and controls.
    The Monetary Policy Committee: That sets the country's policy rate.
    The Credit Approval Committee: That sanctions individual loans.

gap-for-falling-rates:
  unit: gaps
  section: repricing-gap
  stem: A bank is sure that all interest rates will fall equally this year. Which position would raise its net interest income?
  answer: More liabilities than assets repricing in the year
  explanation: With a negative gap, its interest cost falls by more than its interest income.
  wrong:
    More assets than liabilities repricing in the year: Its income would then fall faster than its cost.
    Equal amounts of each repricing in the year: A zero gap leaves the income unchanged.
    Floating-rate loans funded by fixed-rate bonds: Its income would fall while its cost stayed fixed.

repricing-bucket:
  unit: gaps
  section: repricing-gap
  stem: A ten-year loan, repayable in one sum, was made four years ago. Its rate resets yearly, and the next reset is in two months. In which bucket of a rate sensitivity statement does it go?
  answer: One to three months
  explanation: An item is placed by its next repricing date, if that comes before maturity.
  wrong:
    Six months to one year: The time to the next reset counts, not the interval between resets.
    Over five years: Its remaining life of six years matters for liquidity, not for repricing.
    Non-sensitive: Its rate changes with the market.

gap-limit-from-earnings:
  unit: gaps
  section: repricing-gap
  stem: A board will let yearly net interest income of ₹400 crore fall by at most 5% if all rates move by two points. Taking the move to last a full year, what is the largest repricing gap that it can allow?
  answer: ₹1,000 crore
  explanation: The income at risk is ₹20 crore, and 20 ÷ 2% = ₹1,000 crore.
  wrong:
    ₹20 crore: That is the fall in income allowed, not the gap that causes it.
    ₹20,000 crore: That gap would wipe out the whole income.
    ₹2,000 crore: That allows for a move of just one point.

gap-limits:
  unit: gaps
  section: repricing-gap
  stem: What does a simple repricing gap analysis leave out?
  answer: All of these
  explanation: It measures just the effect on income of amounts that reprice within broad periods.
  wrong:
    Changes in market values: True, but it also ignores timing within a bucket and prepayments.
    Timing within each bucket: True, but it also ignores market values and prepayments.
    Customers' options to prepay: True, but it also ignores market values and timing within a bucket.

immunising-duration:
  unit: gaps
  section: duration-gap
  stem: A bank has assets of ₹1,000 crore with a duration of 3.6 years, and liabilities of ₹900 crore. What duration of liabilities would shield the value of its equity from a small parallel shift in rates?
  answer: 4.0 years
  explanation: 'The two sides must change by equal amounts: 1,000 × 3.6 = 900 × 4.'
  wrong:
    3.6 years: Equal durations leave a gap, since the assets are larger.
    3.24 years: That multiplies by 0.9, where it should divide.
    0.36 years: That applies the equity's share of the assets.

cutting-duration-gap:
  unit: gaps
  section: duration-gap
  stem: A bank has a large positive duration gap and fears a rise in rates. Which step reduces its exposure?
  answer: Selling government bond futures
  explanation: The short futures gain when rates rise, offsetting the fall in its assets.
  wrong:
    Receiving fixed in a ten-year swap: That adds duration, as buying a bond does.
    Moving from bills into long bonds: That lengthens its assets.
    Replacing its bonds with call money: That shortens its liabilities, which widens the gap.

market-risk-factors:
  unit: market
  section: market-risk
  stem: A bank's market risk includes losses on its positions from changes in which of these?
  answer: All of these
  explanation: Market risk covers interest rates, exchange rates, share prices and commodity prices.
  wrong:
    Exchange rates: True, but share and commodity prices count too.
    Share prices: True, but exchange rates and commodity prices count too.
    Commodity prices: True, but exchange rates and share prices count too.

trading-book-item:
  unit: market
  section: market-risk
  stem: A bank is sorting its positions between its two books. Which belongs in the trading book?
  answer: Bonds bought to profit from next week's price move
  explanation: The trading book holds positions taken for short-term resale or gain.
  wrong:
    Bonds bought to collect interest until they mature: These are held in the banking book.
    A five-year term loan to a manufacturer: Ordinary lending is in the banking book.
    Savings deposits repayable on demand: Deposits are in the banking book, however short their term.

specific-risk:
  unit: market
  section: market-risk
  stem: A corporate bond in a bank's trading book falls 6% on news of a fraud at its issuer, while other bonds are steady. Which capital charge is meant for such a loss?
  answer: The charge for specific risk
  explanation: It covers price moves caused by factors peculiar to one issuer.
  wrong:
    The charge for general market risk: That covers moves in the level of rates as a whole.
    The charge for operational risk: That covers failures in the bank's own operations.
    The charge for currency risk: No exchange rate is involved.

price-value-of-basis-point:
  unit: market
  section: limits
  stem: A bank's bond portfolio is worth ₹500 crore and has a modified duration of 4. About how much does it lose if yields rise by one basis point?
  answer: ₹20 lakh
  explanation: PV01 is ₹500 crore × 4 × 0.0001 = ₹0.2 crore.
  wrong:
    ₹20 crore: That is the loss for 100 basis points.
    ₹5 lakh: That leaves out the duration.
    ₹2 crore: That takes a basis point as 0.1%.

stop-loss-limit:
  unit: market
  section: limits
  stem: A dealer must close her position as soon as it has lost ₹25 lakh, even if she expects a recovery. Which kind of limit is this?
  answer: A stop-loss limit
  explanation: It caps the loss that may build up on a position.
  wrong:
    A daylight limit: That caps the size of a position during the day.
    A counterparty limit: That caps dealings with one party.
    A gap limit: That caps a mismatch of maturities.

middle-office:
  unit: market
  section: limits
  stem: In a bank's treasury, which unit independently measures market risk and monitors dealers' limits each day?
  answer: The middle office
  explanation: It reports on risk to management, apart from those who deal.
  wrong:
    The front office: That does the dealing, and cannot police itself.
    The back office: That confirms, settles and records the deals.
    The statutory auditor: The auditor reports periodically on the accounts.

market-risk-amendment:
  unit: market
  section: market-risk
  basis: Basel Committee's market risk amendment
  stem: When did the Basel framework first add a capital charge for market risk?
  answer: In the 1996 amendment to Basel I
  explanation: The 1988 accord covered credit risk, and was extended to trading positions in 1996.
  wrong:
    In the original accord of 1988: That dealt with credit risk.
    In Basel II, issued in 2004: That added operational risk.
    In Basel III, issued in 2010: That added buffers and rules on leverage and liquidity.

what-raises-var:
  unit: var
  section: value-at-risk
  stem: Other things being equal, which change raises a portfolio's reported value at risk?
  answer: Moving from 95% to 99% confidence
  explanation: A higher confidence level reaches further into the tail of losses.
  wrong:
    Shortening the holding period: Prices move less over a shorter time.
    Lower correlation among its holdings: That increases the benefit of diversification.
    None of these: A higher confidence level does raise it.

var-method-for-options:
  unit: var
  section: value-at-risk
  stem: A desk holds complex options with curved payoffs, and wants its value at risk to cover price paths that have never yet occurred. Which method suits?
  answer: Monte Carlo simulation
  explanation: It generates new scenarios and fully revalues the options in each.
  wrong:
    Historical simulation: That replays just the moves which have already happened.
    The variance-covariance method: That assumes straight-line payoffs.
    Repricing gap analysis: That measures the effect of rates on interest income.

fat-tails:
  unit: var
  section: value-at-risk
  stem: A bank's value at risk model assumes normal returns, but extreme moves are far commoner than that implies. What is the likely effect at 99.9% confidence?
  answer: The model understates the risk
  explanation: Fat tails put more large losses beyond the normal curve's cut-off.
  wrong:
    The model overstates the true risk: That would follow from tails thinner than normal.
    There is none, if the mean is right: The mean says nothing about the tails.
    There is none, if the variance is right: Two distributions with one variance can have very different tails.

back-test-exceptions:
  unit: var
  section: testing
  stem: In 250 trading days, a bank's loss exceeded its one-day 99% value at risk on 12 days. What does this suggest?
  answer: The model understates risk, as 2 or 3 were expected
  explanation: One per cent of 250 days is 2.5, and 12 is far too many to be chance.
  wrong:
    The model is sound, as 12 or 13 were expected: That would be so at 95% confidence.
    The model overstates risk, as 25 were expected: That would be the count at 90% confidence.
    The model understates risk, as none at all was expected: Even a sound 99% model is exceeded on 1% of days.

stress-test:
  unit: var
  section: testing
  stem: A bank estimates its loss if yields jumped 300 basis points and the rupee fell 15% in one week, without attaching any probability. What is this exercise?
  answer: A stress test
  explanation: It measures the effect of an extreme but plausible event.
  wrong:
    A back test: That compares past forecasts with actual results.
    Marking to market: That values positions at today's prices.
    Value at risk: That is tied to a stated probability.

reverse-stress-test:
  unit: var
  section: testing
  stem: Which exercise begins by assuming that a bank has failed, and works out what events could have caused it?
  answer: Reverse stress testing
  explanation: It starts from the outcome and searches for the scenarios that lead there.
  wrong:
    Sensitivity analysis: That starts from a change in one risk factor.
    Historical simulation: That applies past price changes to today's positions.
    Back testing: That checks a model against actual results.
