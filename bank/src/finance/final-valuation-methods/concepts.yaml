equity-flows-at-wacc:
  unit: dcf
  section: free-cash-flow
  stem: An analyst values an indebted company's equity by discounting its free cash flows to equity at the weighted average cost of capital. What is the result?
  answer: Equity is overvalued
  explanation: Equity flows need the cost of equity. The weighted average is lower, so the present value is too high.
  wrong:
    Equity is undervalued: A rate that is too low raises the present value.
    Equity is correctly valued: The rate does not match the cash flows.
    The enterprise value is obtained: That needs the free cash flows to the firm.

firm-flow-and-interest:
  unit: dcf
  section: free-cash-flow
  stem: A company replaces some equity with debt, and its yearly interest rises by ₹10 crore. Tax is 25%, and operations are unchanged. What happens to the free cash flow to the firm that is discounted at WACC?
  answer: It does not change
  explanation: This flow comes before financing. The tax saved on interest is reflected in the discount rate.
  wrong:
    It falls by ₹10 crore: Interest is not deducted in reaching it.
    It falls by ₹7.5 crore: That is the fall in profit after tax.
    It rises by ₹2.5 crore: The tax shield is already in WACC, and would be counted twice.

terminal-growth-ceiling:
  unit: dcf
  section: terminal-value
  stem: What is the usual ceiling on the perpetual growth rate in a terminal value?
  answer: The economy's long-run nominal growth rate
  explanation: A firm that outgrew the economy for ever would in time be larger than it.
  wrong:
    The firm's growth rate in its best year: A peak cannot last for ever.
    The firm's present return on its equity: Growth at that rate would need all profit to be retained for ever.
    The average growth in the forecast years: Those years often include a spell of unusually fast growth.

reinvestment-for-growth:
  unit: dcf
  section: terminal-value
  stem: A firm expects operating profit after tax of ₹200 crore next year. It will grow at 6% for ever, earning 15% on new capital. What is next year's free cash flow?
  answer: ₹120 crore
  explanation: It must reinvest 6 ÷ 15 = 40% of its profit, which leaves 60%.
  wrong:
    ₹80 crore: That is the amount reinvested.
    ₹188 crore: That takes the growth rate as the share reinvested.
    ₹170 crore: That takes the return on capital as the share reinvested.

eva-equals-dcf:
  unit: other
  section: eva-approach
  stem: On consistent assumptions, how does a firm's value by the EVA approach compare with its value by discounted free cash flow?
  answer: The two values are the same
  explanation: The capital charges have a present value that exactly offsets the different treatment of investment.
  wrong:
    It is lower by the invested capital: That is so only if one forgets to add the opening capital.
    It is higher by the capital charge: The charge is deducted in EVA, and creates no extra value.
    It is lower by the firm's debt: Both methods value the whole firm.

dividends-below-capacity:
  unit: other
  section: dividends
  stem: A steady company pays out a fifth of its free cash flow to equity, and leaves the rest in idle cash. Which base best values it for a buyer of control?
  answer: Free cash flow to equity
  explanation: A controlling buyer can change the payout, so what could be paid matters more than what is paid.
  wrong:
    The dividends now paid: These understate the cash that a controlling owner could take.
    The book value of equity: That records past investment, not earning power.
    The cash balance on hand: That ignores all future cash flows.

holding-company-method:
  unit: other
  section: net-assets
  stem: A family company does nothing but hold land and quoted shares bought decades ago. They yield very little income. Which method suits its valuation?
  answer: Net assets at current market values
  explanation: Its worth lies in assets that could be sold, not in its earnings.
  wrong:
    Net assets at their book values: Decades-old costs are far from present values.
    A multiple of its present earnings: Its small income does not reflect what it holds.
    A multiple of its revenue: It has almost no revenue.

sum-of-the-parts:
  unit: other
  section: net-assets
  stem: A group runs cement, software and hotel businesses, whose risks and growth differ widely. No listed company has a similar mix. How is it best valued?
  answer: Each business separately, and then added up
  explanation: A sum-of-the-parts valuation gives each business its own peers and cost of capital.
  wrong:
    As a whole, at its largest business's multiple: That misprices the other two businesses.
    As a whole, at the stock market's average multiple: The market's mix of businesses is not the group's.
    At the book value of its consolidated net assets: That misses most of the software business's worth.

control-premium-twice:
  unit: multiples
  section: comparables
  stem: A valuer prices a whole company from the multiples paid in recent takeovers of its peers, and then adds 25% for control. What is wrong?
  answer: Control has been counted twice
  explanation: Takeover prices already include a premium for control.
  wrong:
    A minority discount was needed: The whole company is being valued, not a small holding.
    Takeover prices cannot serve as evidence: They are the basis of the comparable transactions method.
    None of these: 'There is an error: the premium is already in the multiples.'

inconsistent-multiple:
  unit: multiples
  section: earnings-multiples
  stem: Which multiple is inconsistent, because its two parts belong to different groups of investors?
  answer: Market capitalisation ÷ EBITDA
  explanation: The top belongs to shareholders alone, while EBITDA is earned for lenders too.
  wrong:
    Enterprise value ÷ EBITDA: Both parts belong to all providers of capital.
    Market capitalisation ÷ net profit: Both parts belong to shareholders.
    Enterprise value ÷ sales: Both parts come before any payment to lenders.

peg-cheapest:
  unit: multiples
  section: earnings-multiples
  stem: Four shares of like risk have these price-earnings ratios and growth rates. Which is cheapest by the PEG ratio?
  answer: P/E of 24, growing at 30%
  explanation: Its PEG is 24 ÷ 30 = 0.8, the lowest of the four.
  wrong:
    P/E of 10, growing at 5%: It has the lowest P/E, but its PEG is 2.
    P/E of 15, growing at 15%: Its PEG is 1.
    P/E of 42, growing at 35%: It grows fastest, but its PEG is 1.2.

cyclical-earnings:
  unit: multiples
  section: earnings-multiples
  stem: A steel maker's profit is at a record because steel prices are at the top of their cycle. To which earnings should a normal long-run multiple be applied?
  answer: Average earnings over a full cycle
  explanation: Normalised earnings show what the firm can sustain through good and bad years.
  wrong:
    This year's record earnings: That values the peak as if it would last.
    Earnings in the last slump: That undervalues it as much as the peak overvalues it.
    This year's earnings plus growth: That builds on a level which will not last.

price-to-book-use:
  unit: multiples
  section: book-multiples
  stem: For which business is price to book value the most useful multiple?
  answer: A commercial bank
  explanation: Its assets are mostly financial, and its capital decides how much it can lend.
  wrong:
    An advertising agency: Its main asset is its people, who are not in its books.
    A software start-up: Its home-grown technology is mostly missing from book value.
    A brand licensor: Brands built in-house are not on the balance sheet.

sales-multiple-margin:
  unit: multiples
  section: revenue-multiples
  stem: Peers with a net margin of 10% trade at 2 times sales. A retailer deserves the same price-earnings ratio, but its margin is 4%. What price-to-sales ratio does it deserve?
  answer: 0.8 times
  explanation: The peers' P/E is 2 ÷ 10% = 20, and 20 × 4% = 0.8.
  wrong:
    2.0 times: That ignores the thinner margin.
    5.0 times: That scales by the margins the wrong way round.
    1.2 times: That is the reduction from the peers' ratio, not the ratio itself.

sector-multiple-limit:
  unit: multiples
  section: revenue-multiples
  stem: What is a weakness of valuing a cement company by enterprise value for each tonne of capacity?
  answer: It ignores how profitably the capacity is used
  explanation: Two plants of one size may differ widely in utilisation, cost and price.
  wrong:
    It cannot be used when the firm makes a loss: It needs no earnings, which is one of its attractions.
    It is distorted by the depreciation policy: Capacity is a physical measure, free of accounting choices.
    All of these: Losses and accounting policies do not affect it.
