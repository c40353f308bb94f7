meaning:
  unit: meaning
  section: meaning
  stem: 'In an informationally efficient market, share prices:'
  answer: Reflect available information quickly and without bias
  explanation: Prices may prove wrong, but not in a way that can be predicted from what is known.
  wrong:
    Equal the values that later events will justify: Efficiency needs unbiased prices, not perfect foresight.
    Stay steady from one day to the next: They move whenever news arrives.
    Give every share the same expected return: Riskier shares must still offer more.

random-walk:
  unit: meaning
  section: meaning
  stem: Why do price changes in an efficient market follow a random walk?
  answer: They respond to news, which is unpredictable
  explanation: Whatever could be foreseen is already in the price, so surprises alone move it.
  wrong:
    Investors trade without regard to value: It is their keen pursuit of value that removes patterns.
    Each rise tends to be followed by a fall: That would be a predictable pattern.
    Exchanges match orders in a random sequence: Order matching has nothing to do with it.

serial-correlation:
  unit: forms
  section: weak
  stem: "A researcher finds almost no correlation between each day's price change and the next day's. This is a test of:"
  answer: Weak-form efficiency
  explanation: It asks whether past prices help to predict future ones.
  wrong:
    Semi-strong efficiency: That is tested on the response to public announcements.
    Strong-form efficiency: That is tested on the returns of insiders.
    Allocative efficiency: That concerns whether funds reach their best uses.

count-runs:
  unit: forms
  section: weak
  stem: A share closes at ₹50, ₹52, ₹53, ₹51, ₹50, ₹49, ₹52 and ₹51 on successive days. How many runs does a runs test count?
  answer: 4
  explanation: The changes are two rises, three falls, a rise and a fall. Each unbroken stretch of one sign is a run.
  wrong:
    3: That counts the changes of direction, which are one fewer.
    7: That counts every price change.
    2: A single rise or fall is a run too.

insiders-profit:
  unit: forms
  section: stronger-forms
  stem: 'In a market, neither charts nor published accounts help to earn abnormal returns, but directors earn them on unpublished news. The market is efficient in:'
  answer: Both the weak and semi-strong forms
  explanation: Prices reflect past prices and all public information, but not private information.
  wrong:
    The weak form and no other: Published accounts are reflected too.
    The semi-strong but not the weak form: Past prices are public, so the semi-strong form includes the weak.
    Each of the three forms: The strong form would leave insiders no gain.

drift:
  unit: forms
  section: stronger-forms
  stem: After companies publish unexpectedly good profits, their shares go on earning abnormal returns for two months. Which is the weakest form of efficiency that this contradicts?
  answer: The semi-strong form
  explanation: Public news should be reflected at once, leaving no gain for those who buy afterwards.
  wrong:
    The weak form: It covers past prices, but this rule trades on published profits.
    The strong form: It is contradicted too, but so is a weaker form.
    None of these: A slow response to public news is an inefficiency.

expected-news:
  unit: implications
  section: implications
  stem: "Investors expect a company's profit to rise by 40%. It announces a rise of 25%. In a semi-strong efficient market, its share price should:"
  answer: Fall at once
  explanation: The price already held a 40% rise, so the announcement is bad news.
  wrong:
    Rise at once: Prices respond to the surprise, not to the change from last year.
    Drift down over weeks: An efficient market does not adjust slowly.
    Stay unchanged: That needs the result to match expectations.

cosmetic-change:
  unit: implications
  section: implications
  stem: 'A company openly changes its method of book depreciation. Reported profit rises, but tax and cash flows do not change. In a semi-strong efficient market, its share price should:'
  answer: Stay about the same
  explanation: Investors see through a disclosed change that leaves cash flows alone.
  wrong:
    Rise in line with earnings: That assumes that investors apply a multiple blindly.
    Rise, then slowly fall back: That would be a predictable pattern, open to profit.
    Fall in line with depreciation: Book depreciation is not a cash flow.

best-strategy:
  unit: implications
  section: implications
  stem: An investor has no inside information and believes that the market is semi-strong efficient. Which strategy fits her belief?
  answer: Holding a low-cost, diversified index fund
  explanation: Research on public information cannot earn its cost, so she should diversify and keep expenses low.
  wrong:
    Trading on the crossing of moving averages: Past prices are already reflected.
    Buying shares after good annual reports: Published results are already reflected.
    Holding any one share, as all are fair: A fair price does not reward unsystematic risk.

anomalies:
  unit: implications
  section: anomalies
  stem: Which finding, if it persisted after allowing for risk, would be an anomaly for the efficient market hypothesis?
  answer: All of these
  explanation: Each would let investors earn abnormal returns from information that anyone can have.
  wrong:
    Small firms outperform large ones: The size effect is one, but so are the value and January effects.
    Low P/E shares outperform others: The value effect is one, but so are the size and January effects.
    Returns are highest in January: The January effect is one, but so are the size and value effects.

lucky-manager:
  unit: implications
  section: anomalies
  stem: Of 640 fund managers, about 20 beat the median fund in each of five successive years. What does this show about market efficiency?
  answer: Little, as chance alone would give that many
  explanation: With even odds each year, 640 ÷ 2⁵ = 20 would do so by luck.
  wrong:
    That the weak form does not hold: Nothing links their results to past prices.
    That the semi-strong form does not hold: That needs more winners than luck would give.
    That those managers had inside information: Luck explains the number fully.

strong-form:
  unit: forms
  section: stronger-forms
  stem: If a market is efficient in the strong form, who can consistently earn abnormal returns?
  answer: None of these
  explanation: Prices already reflect all information, whether public or private.
  wrong:
    Company insiders: They could in a semi-strong market, but here their knowledge is already in the price.
    Fundamental analysts: Public information is reflected even in the semi-strong form.
    Chartists: Past prices are reflected even in the weak form.
