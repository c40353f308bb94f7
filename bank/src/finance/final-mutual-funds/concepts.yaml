who-holds-assets:
  unit: structure
  section: structure
  basis: SEBI's mutual fund regulations
  stem: In an Indian mutual fund, who holds the fund's property for the unitholders and oversees its manager?
  answer: The trustees
  explanation: The fund is a trust. Its trustees hold the property for the unitholders and supervise the asset management company.
  wrong:
    The sponsor: It sets the fund up, as a promoter does a company.
    The asset management company: It is the manager that is overseen.
    The registrar: It keeps the records of unitholders.

closed-ended-exit:
  unit: structure
  section: types
  stem: Rohan holds units of a listed five-year closed-ended scheme, and needs his money after two years. What can he do?
  answer: Sell on the exchange, at a price that may be below NAV
  explanation: The fund redeems at maturity. Until then, demand and supply set the price, often at a discount.
  wrong:
    Redeem them with the fund, at that day's NAV: That is the right of a holder in an open-ended scheme.
    Sell on the exchange, at a price fixed at NAV: The market price is not tied to NAV.
    Return them to the sponsor, at face value: The sponsor has no duty to buy units.

park-cash:
  unit: structure
  section: types
  basis: SEBI's categories of mutual fund schemes
  stem: A company has surplus cash for three weeks, and wants the least risk to its capital. Which scheme suits it?
  answer: A liquid fund
  explanation: It holds money market and debt paper maturing within 91 days, so its NAV barely moves with rates.
  wrong:
    A long-term gilt fund: It is free of default risk, but its NAV swings with interest rates.
    An index fund of shares: It bears the full risk of the stock market.
    A balanced fund: A large part of it is in shares.

new-money:
  unit: nav
  section: nav
  stem: A fund has net assets of ₹200 crore and 10 crore units. An investor puts in ₹20 crore at NAV, with no load. What is the NAV just afterwards?
  answer: ₹20.00
  explanation: She gets 1 crore units, so ₹220 crore is spread over 11 crore units. Dealing at NAV leaves it unchanged.
  wrong:
    ₹22.00: This adds the cash but not the new units.
    ₹18.18: This adds the new units but not the cash.
    ₹18.33: This issues the units at a face value of ₹10.

average-cost:
  unit: nav
  section: returns
  stem: Under a systematic investment plan, Asha invests ₹6,000 at an NAV of ₹20 and ₹6,000 at an NAV of ₹30. What is her average cost a unit?
  answer: ₹24
  explanation: She gets 300 and 200 units, so ₹12,000 buys 500. A fixed sum buys more units when they are cheap.
  wrong:
    ₹25: That simple average needs equal numbers of units, not equal sums.
    ₹26: This gives the larger weight to the dearer units.
    ₹30: That is the latest NAV, not her cost.

bonus-units:
  unit: nav
  section: returns
  stem: An investor holds 1,000 units at an NAV of ₹30. The scheme issues one bonus unit for every four held. What does she hold just afterwards?
  answer: 1,250 units at ₹24
  explanation: The net assets are unchanged, so her ₹30,000 is spread over more units.
  wrong:
    1,250 units at ₹30: A bonus creates no wealth, so the NAV must fall.
    1,200 units at ₹25: That is a bonus of one for five.
    1,250 units at ₹22.50: A quarter more units cuts the NAV by a fifth, not a quarter.

exit-load:
  unit: nav
  section: costs
  stem: Units bought at ₹40 are redeemed when the NAV is ₹50. The exit load is 1%. What does the investor receive for each?
  answer: ₹49.50
  explanation: 'The load is charged on the NAV at redemption: ₹50 × 0.99.'
  wrong:
    ₹49.60: This charges the load on the purchase price.
    ₹49.90: This charges the load on the gain alone.
    ₹50.50: An exit load is deducted, not added.

etf-feature:
  unit: listed
  section: etf
  stem: How does an exchange-traded fund differ from an ordinary index fund?
  answer: Its units trade through the day at market prices
  explanation: An ETF is bought and sold on the exchange like a share. An index fund deals at the day's closing NAV.
  wrong:
    Its manager picks shares to beat the index: Both normally follow an index passively.
    Its units have a guaranteed value: Both rise and fall with their holdings.
    Its number of units is fixed: Large dealers create and redeem ETF units.

tracking-error:
  unit: listed
  section: etf
  stem: An investor is choosing between funds that follow the same index. Which figure best shows how closely each has followed it?
  answer: Tracking error
  explanation: It is the standard deviation of the gap between the fund's returns and the index's. Lower is closer.
  wrong:
    NAV per unit: Its level reflects the fund's age and unit size.
    Sharpe ratio: It measures reward for total risk, not closeness to an index.
    Dividend yield: It shows income, not closeness to an index.

toll-roads:
  unit: listed
  section: trusts
  stem: A developer wants to free the capital in its completed toll roads by selling listed units that pass the tolls to investors. Which vehicle is designed for this?
  answer: An InvIT
  explanation: An infrastructure investment trust holds assets such as roads and power lines, and distributes their cash flow.
  wrong:
    A REIT: It holds rent-earning property, such as offices and malls.
    A sectoral ETF: It holds shares of companies, not the roads themselves.
    A gilt fund: It holds government securities.

reit-payout:
  unit: listed
  section: trusts
  basis: SEBI (Real Estate Investment Trusts) Regulations, 2014
  stem: At least what share of its net distributable cash flows must an Indian REIT pay to unitholders?
  answer: 90%
  explanation: A REIT is meant to pass its rents through, so it must distribute at least nine tenths of them.
  wrong:
    80%: That is the least share of its assets, by value, in completed, income-earning property.
    75%: The required payout is higher.
    100%: It may keep up to a tenth.

advantages:
  unit: structure
  section: structure
  stem: What does a small investor gain by buying an open-ended equity fund instead of two or three shares?
  answer: All of these
  explanation: Pooling spreads risk, pays for full-time managers and lets units be redeemed on any business day.
  wrong:
    Wider diversification: True, but she also gains professional management and redemption at NAV.
    Professional management: True, but she also gains diversification and redemption at NAV.
    Redemption based on NAV: True, but she also gains diversification and professional management.
