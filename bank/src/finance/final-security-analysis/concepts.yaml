top-down:
  unit: fundamental
  section: fundamental
  stem: An analyst forecasts GDP and interest rates, picks the sectors that should gain, and only then studies companies' accounts. Which approach is this?
  answer: Top-down analysis
  explanation: It runs from the economy to the industry to the company, the EIC framework.
  wrong:
    Bottom-up analysis: That starts with individual companies.
    Technical analysis: That studies past prices and volumes.
    Style analysis: That explains a fund's returns by its mix of asset classes.

intrinsic-value:
  unit: fundamental
  section: fundamental
  stem: A share trades at ₹260, has a book value of ₹150 and earns ₹20. A fundamental analyst judges 15 times earnings to be fair. What should she conclude?
  answer: It is underpriced by ₹40
  explanation: Its intrinsic value is 15 × ₹20 = ₹300, which exceeds the price, so she would buy.
  wrong:
    It is overpriced by ₹40: Value exceeds price, which makes the share cheap.
    It is overpriced by ₹110: That compares the price with book value, not intrinsic value.
    It is underpriced by ₹150: That compares intrinsic value with book value, not price.

defensive-industry:
  unit: fundamental
  section: economy-industry
  stem: A fund manager expects a recession. Which industry's earnings should hold up best?
  answer: Medicines
  explanation: Demand for necessities changes little with income, so the industry is defensive.
  wrong:
    Steel: It is cyclical, and follows building and investment.
    Passenger cars: Buyers put off durable goods in a downturn.
    Machine tools: Capital spending is cut early in a downturn.

leading-indicator:
  unit: fundamental
  section: economy-industry
  stem: Which is a leading indicator of economic activity?
  answer: New orders for capital goods
  explanation: Orders are placed before output and employment change.
  wrong:
    The index of industrial production: It moves with the economy, so it is coincident.
    The average length of unemployment: It turns after the economy does, so it lags.
    All of these: Production is coincident, and the length of unemployment lags.

industry-stage:
  unit: fundamental
  section: economy-industry
  stem: In an industry, demand is growing very fast, the technology is unsettled, and many new entrants are failing. Which stage of its life cycle is this?
  answer: Pioneering
  explanation: Rapid growth attracts many firms, and few survive, so the risk to investors is highest.
  wrong:
    Expansion: By then the survivors are established and growing steadily.
    Stagnation: Growth then slows to that of the economy, or less.
    Decline: Demand then shrinks.

technical-premise:
  unit: charts
  section: dow
  stem: 'Technical analysis rests on the belief that:'
  answer: Prices move in trends, and patterns recur
  explanation: Technicians read shifts in demand and supply from past prices and volumes.
  wrong:
    Successive price changes are independent: That is the random walk, which would make charts useless.
    Prices return to a value set by earnings: That is the premise of fundamental analysis.
    Returns depend on systematic risk alone: That is the capital asset pricing model.

dow-secondary:
  unit: charts
  section: dow
  stem: 'In a three-year bull market, the index falls for six weeks, gives up a third of its last advance, and then climbs to a new high. In Dow theory, the fall was a:'
  answer: Secondary reaction
  explanation: It is a correction, lasting weeks or months, against the primary trend.
  wrong:
    Primary bear trend: That lasts a year or more, with lower peaks and troughs.
    Minor movement: That lasts days, and at most about three weeks.
    Phase of accumulation: That comes at the very start of a bull market.

elliott-waves:
  unit: charts
  section: dow
  stem: 'In Elliott wave theory, a complete cycle consists of:'
  answer: Five waves in the main move and three in the correction
  explanation: An impulse of five waves is followed by a correction of three, making eight.
  wrong:
    Three waves in the main move and five in the correction: It is the main move that has five.
    Four waves in the main move and four in the correction: The two phases are unequal, and each has an odd number.
    One primary, one secondary and one minor wave: Those are the three movements of Dow theory.

head-and-shoulders:
  unit: charts
  section: patterns
  stem: 'After a long rise, a share makes three peaks, the middle one highest. It then falls through the line joining the two troughs, on heavy volume. A chartist reads this as:'
  answer: A bearish reversal
  explanation: It is a head and shoulders top, confirmed by the break of the neckline.
  wrong:
    A bullish reversal: That is signalled by the inverse pattern, after a fall.
    A pause in the rise: Flags and pennants signal that.
    A successful test of support: The price has broken through its support.

resistance-broken:
  unit: charts
  section: patterns
  stem: 'A share has turned back from ₹500 four times this year. It now closes at ₹525 on heavy volume. A chartist expects ₹500 to act from now on as:'
  answer: A support level
  explanation: Once resistance is decisively broken, buyers tend to come in when the price returns to it.
  wrong:
    A resistance level: That was its role until the breakout.
    The intrinsic value: Chartists do not estimate intrinsic value.
    An exhaustion gap: A gap is a range in which no trades took place.

moving-average-cross:
  unit: indicators
  section: averages
  stem: A share's 50-day moving average rises through its 200-day moving average, which is also turning up. How does a technician read this?
  answer: As a signal to buy
  explanation: The short average overtaking the long one, a golden cross, shows that the trend has turned up.
  wrong:
    As a signal to sell: That is the short average falling through the long one.
    As a sign of no trend: A flat market gives flat, entangled averages.
    As a sign of thin trade: Averages of price say nothing about volume.

rsi-reading:
  unit: indicators
  section: oscillators
  stem: Over 14 days a share's average gain is ₹4 and its average loss is ₹1. What does its relative strength index show?
  answer: 80, so it is overbought
  explanation: RSI = 100 − 100 ÷ (1 + 4) = 80, and a reading over 70 is taken as overbought.
  wrong:
    80, so it is oversold: Oversold means a reading under 30.
    20, so it is oversold: 20 is the part deducted from 100, not the index.
    20, so it is overbought: Gains outweigh losses here, so the index must exceed 50.

market-breadth:
  unit: indicators
  section: oscillators
  stem: An index keeps making new highs, but each day more shares fall than rise. What does this suggest to a technician?
  answer: The rally is narrow and may soon reverse
  explanation: A falling advance-decline line under a rising index shows weak breadth.
  wrong:
    The rally is broad and is likely to continue: A broad rally has more advances than declines.
    The market is oversold and due to bounce: An index at new highs is not oversold.
    The index has been wrongly calculated: A few large shares can lift an index while most fall.

exponential-average:
  unit: indicators
  section: averages
  stem: Yesterday's exponential moving average of a share was ₹200. Today it closes at ₹220. With an exponent of 0.1, what is today's average?
  answer: ₹202
  explanation: 'The average moves a tenth of the way to the new price: 200 + 0.1 × (220 − 200).'
  wrong:
    ₹218: This gives the weight of 0.1 to the old average instead of the new price.
    ₹210: That is a simple average of the two.
    ₹222: This adds a tenth of the price, not a tenth of the gap.
