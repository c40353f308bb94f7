arbitrageur:
  unit: futures
  section: basics
  stem: 'A trader with no other position buys a share and at the same moment sells its overpriced future, locking in a sure gain. She is acting as:'
  answer: An arbitrageur
  explanation: She takes offsetting positions to profit from a mispricing, with no view on the price.
  wrong:
    A hedger: A hedger starts with a risk and seeks to reduce it.
    A speculator: A speculator bears price risk in the hope of gain.
    An underwriter: An underwriter guarantees a new issue.

futures-or-forward:
  unit: futures
  section: basics
  stem: Which feature belongs to a futures contract but not to an ordinary forward?
  answer: Gains and losses are settled every day
  explanation: Futures are marked to market through a clearing house, which removes most counterparty risk.
  wrong:
    Both of the parties are bound to perform: That is true of both contracts.
    The size and date are freely negotiated: That is true of forwards. Futures are standardised.
    The buyer pays a premium at the start: That is true of options. Margin is a deposit.

margin-call:
  unit: futures
  section: basics
  stem: A trader buys one future of 500 shares at ₹400. Initial margin is ₹30,000 and maintenance margin ₹22,000. The price settles at ₹380. What is the margin call?
  answer: ₹10,000
  explanation: The loss of ₹10,000 leaves ₹20,000, under the maintenance level, so the account is restored to the initial margin.
  wrong:
    ₹2,000: That restores the maintenance level alone.
    ₹8,000: That is the gap between the two margins.
    ₹20,000: That is the balance left in the account.

backwardation:
  unit: futures
  section: cost-of-carry
  stem: Copper is scarce today, and its three-month future trades below the spot price. What describes this market?
  answer: Backwardation, from a high convenience yield
  explanation: The benefit of holding the metal now outweighs the interest and storage cost of carrying it.
  wrong:
    Contango, from a high convenience yield: Contango means futures above spot.
    Backwardation, from a high storage cost: Storage cost raises futures relative to spot.
    Contango, from a high rate of interest: That would put futures above spot.

put-profit:
  unit: options
  section: payoffs
  stem: An investor buys a put with a strike of ₹500 for a premium of ₹18. The share is at ₹490 on expiry. What is her best course, and its net result a share?
  answer: Exercise it, and lose ₹8
  explanation: Exercise brings in ₹10, which recovers part of the ₹18 already paid.
  wrong:
    Let it lapse, and lose ₹18: That throws away ₹10 of intrinsic value.
    Exercise it, and gain ₹10: This forgets the premium.
    Exercise it, and gain ₹8: That is the writer's result.

time-value:
  unit: options
  section: payoffs
  stem: A share is at ₹240. A call with a strike of ₹225 trades at ₹22. How is the call described?
  answer: In the money, with time value of ₹7
  explanation: Its intrinsic value is ₹240 − ₹225 = ₹15, and the other ₹7 of the premium is time value.
  wrong:
    In the money, with time value of ₹15: ₹15 is its intrinsic value.
    Out of the money, with time value of ₹22: That would describe a put with this strike.
    Out of the money, with time value of ₹7: Being in the money depends on the strike, not on recovering the premium.

unlimited-loss:
  unit: options
  section: payoffs
  stem: Which position, held by itself, has no limit to its possible loss?
  answer: A written call
  explanation: The writer must deliver at the strike, however high the share goes.
  wrong:
    A written put: The loss is large but limited, since a price cannot fall below nil.
    A bought call: The buyer can lose no more than the premium.
    A bought straddle: The loss is limited to the two premiums.

straddle:
  unit: options
  section: strategies
  stem: Before a court ruling, a trader buys a call for ₹14 and a put for ₹11, both with a strike of ₹300. At which prices on expiry does she make a net profit?
  answer: Under ₹275 or over ₹325
  explanation: A straddle must move from the strike by more than both premiums together, ₹25.
  wrong:
    Under ₹289 or over ₹314: Whichever leg pays must cover both premiums, not just its own.
    Between ₹275 and ₹325: That is where the writer of the straddle profits.
    Between ₹289 and ₹314: Near the strike she loses most.

protective-put:
  unit: options
  section: strategies
  stem: An investor wants to keep her shares and all their upside, but to limit her loss if they fall next month. What should she do?
  answer: Buy puts on them
  explanation: A protective put sets a floor at the strike, for the cost of the premium.
  wrong:
    Write calls on them: A covered call caps the upside and leaves most of the fall.
    Sell futures on them: That removes the gain along with the loss.
    Write puts on them: That adds to her loss in a fall.

bull-spread:
  unit: options
  section: strategies
  stem: A trader buys a ₹100 call for ₹9 and writes a ₹120 call for ₹3, on the same share and expiry. What is the greatest possible profit a share?
  answer: ₹14
  explanation: This bull spread pays at most the ₹20 between the strikes, less the net premium of ₹6.
  wrong:
    ₹20: This forgets the net premium.
    ₹6: That is the greatest loss.
    ₹8: This deducts both premiums, but one was received.

volatility:
  unit: pricing
  section: greeks
  stem: Which change raises the values of both a call and a put on the same share?
  answer: Higher volatility
  explanation: Each holder gains from large moves one way, and loses no more than the premium the other way.
  wrong:
    A higher share price: That raises the call and lowers the put.
    A higher interest rate: That helps the call and hurts the put.
    A larger dividend: That lowers the call and raises the put.

delta-hedge:
  unit: pricing
  section: greeks
  stem: A dealer has written calls on 10,000 shares. Each call has a delta of 0.4. How does she make her position neutral to small moves in the price?
  answer: Buy 4,000 shares
  explanation: The written calls lose ₹4,000 for each ₹1 rise, which 4,000 shares offset.
  wrong:
    Sell 4,000 shares: That would hedge bought calls. It doubles her risk.
    Buy 25,000 shares: This divides by delta instead of multiplying.
    Buy 10,000 shares: That over-hedges, as the calls move less than the shares.

theta:
  unit: pricing
  section: greeks
  stem: Over a quiet week, a share's price, its volatility and interest rates are all unchanged, yet a call on it loses value. Which Greek measures this?
  answer: Theta
  explanation: Theta is the change in value as time passes, or time decay.
  wrong:
    Vega: It measures the response to volatility.
    Gamma: It measures the change in delta as the price moves.
    Rho: It measures the response to interest rates.

black-scholes:
  unit: pricing
  section: black-scholes
  stem: Which is an assumption of the basic Black-Scholes model?
  answer: Volatility stays constant until expiry
  explanation: The model takes one known volatility and one risk-free rate for the whole term.
  wrong:
    Exercise is allowed at any time: It values European options.
    The share pays regular dividends: The basic model assumes none during the term.
    All of these: It assumes European exercise and no dividends.

black-scholes-value:
  unit: pricing
  section: black-scholes
  stem: A share that pays no dividend is at ₹100. A European call has a strike of ₹100, whose present value is ₹90. N(d₁) is 0.70 and N(d₂) is 0.60. What is the call worth?
  answer: ₹16
  explanation: Value = ₹100 × 0.70 − ₹90 × 0.60.
  wrong:
    ₹10: This does not discount the strike.
    ₹7: This applies N(d₁) to both terms.
    ₹6: That is the value of the put.

swap-gain:
  unit: rates
  section: swaps
  stem: P can borrow at 8% fixed or MIBOR + 0.5%. Q can borrow at 10% fixed or MIBOR + 1.3%. P wants floating and Q wants fixed. If they swap and share the gain equally, what does Q pay?
  answer: 9.4%
  explanation: The gain is 2% − 0.8% = 1.2%. Half of it comes off Q's own fixed rate of 10%.
  wrong:
    9.0%: This shares the whole fixed-rate gap, ignoring the floating one.
    8.8%: This gives Q all of the gain.
    8.6%: This adds the two gaps instead of taking their difference.

swap-direction:
  unit: rates
  section: swaps
  stem: A company has a five-year floating-rate loan and fears that rates will rise. Which swap hedges it?
  answer: Pay fixed and receive floating
  explanation: The floating receipts cancel its loan interest, leaving a fixed cost.
  wrong:
    Pay floating and receive fixed: That doubles its exposure to a rise.
    Pay one floating rate for another: A basis swap leaves its cost floating.
    Buy a credit default swap: That protects against a default, not against rates.

currency-swap:
  unit: rates
  section: swaps
  stem: How does a currency swap usually differ from a plain interest rate swap?
  answer: The principal sums are actually exchanged
  explanation: They are in different currencies, so they are swapped and later returned. In a rate swap the principal is notional.
  wrong:
    No interest payments are exchanged: Each party pays interest in the currency that it received.
    It is traded on a stock exchange: Both are arranged over the counter.
    One party may choose to walk away: Both bind both parties.

collar:
  unit: rates
  section: caps
  stem: A borrower pays MIBOR + 1%. It buys a cap on MIBOR at 8% and sells a floor at 6%, for equal premiums. MIBOR is set at 5%. What rate does it bear in all?
  answer: 7%
  explanation: It pays 6% on the loan and 1% under the floor that it sold.
  wrong:
    6%: This leaves out the payment under the floor.
    5%: This treats the floor as a receipt, but the borrower sold it.
    9%: That is its highest cost, when MIBOR is 8% or more.

fra-choice:
  unit: rates
  section: fra
  stem: A company will borrow for six months, starting three months from now, and fears higher rates. Which forward rate agreement hedges it?
  answer: Buy a 3 × 9 FRA
  explanation: The period starts in month 3 and ends in month 9, and the buyer is paid when rates rise.
  wrong:
    Buy a 3 × 6 FRA: That covers a loan of just three months.
    Sell a 3 × 9 FRA: The seller gains when rates fall, which suits a depositor.
    Sell a 6 × 9 FRA: That suits a three-month deposit starting in six months.
