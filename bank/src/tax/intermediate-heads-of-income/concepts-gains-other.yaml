jewellery-capital-asset:
  unit: gains
  section: capital-asset
  source: income-tax 2(22)
  stem: Which of these, held for personal use, is a capital asset?
  answer: Gold jewellery
  explanation: Personal effects are not capital assets, but jewellery and works of art are taken out of that exclusion.
  wrong:
    A motor car: A car for personal use is a personal effect.
    Furniture: Household furniture is a personal effect.
    All of these: Most movable things held for personal use are excluded.

rural-land:
  unit: gains
  section: capital-asset
  source: income-tax 2(22)
  stem: 'A farmer sells rural agricultural land in India, held for ten years, at a profit. The profit is:'
  answer: Not a capital gain at all
  explanation: Rural agricultural land in India is not a capital asset.
  wrong:
    A long-term capital gain: That would be so for urban agricultural land.
    A short-term capital gain: The land is not a capital asset, however long it is held.
    A business profit: He is not a dealer in land.

holding-listed-shares:
  unit: gains
  section: holding-period
  source: income-tax 2(101)
  stem: 'In tax year 2026-27, listed equity shares are long-term once held for more than:'
  answer: 12 months
  explanation: Listed securities and units of equity-oriented funds become long-term after 12 months.
  wrong:
    24 months: That period is for unlisted shares and other assets.
    36 months: That period is for an undertaking sold in a slump sale.
    6 months: That is the time allowed for investing gains in bonds.

holding-land:
  unit: gains
  section: holding-period
  source: income-tax 2(101)
  stem: Which asset, sold in tax year 2026-27 after being held for 20 months, is short-term?
  answer: A plot of urban land
  explanation: Land and buildings are short-term assets if they are held for 24 months or less.
  wrong:
    A listed equity share: A listed security is long-term after 12 months.
    An equity-oriented fund unit: Such a unit is long-term after 12 months.
    None of these: Land has not yet passed its 24 months.

not-a-transfer:
  unit: gains
  section: transfer
  source: income-tax 2(109) and 70(1)
  stem: Which of these is not charged as a transfer for capital gains?
  answer: A father's gift of land to his son
  explanation: An individual's transfer by gift or will is outside the charge.
  wrong:
    An exchange of land for a flat: Exchange is a transfer.
    Compulsory acquisition of a shop: It is a transfer, though not voluntary.
    Redemption of a zero coupon bond: Maturity or redemption of such a bond is a transfer.

conversion-into-stock:
  unit: gains
  section: transfer
  source: income-tax 67(6)
  stem: 'An investor converts his land into stock-in-trade. The capital gain is taxed in the year in which:'
  answer: The stock is sold
  explanation: The gain is measured by the market value on the day of conversion, but it is taxed when the stock is sold.
  wrong:
    The land is converted: The transfer happens then, but the tax is deferred.
    The business begins: Starting the business does not trigger the charge.
    The stock is valued: A year-end valuation is not a sale.

inherited-cost:
  unit: gains
  section: cost
  source: income-tax 73(1)
  stem: An heir sells a house that her father bought in 2010. What is her cost of acquisition?
  answer: What her father paid for it
  explanation: An heir or donee takes over the previous owner's cost, and his period of holding too.
  wrong:
    Its value when he died: Inheritance does not step up the cost.
    Its value on 1 April 2001: That option is for assets acquired before that date.
    Nil, as she paid nothing: The previous owner's cost is deemed to be hers.

fair-value-date:
  unit: gains
  section: cost
  source: income-tax 90(9)
  stem: 'For an asset bought in 1995, the owner may take as its cost the fair market value on:'
  answer: 1 April 2001
  explanation: For assets acquired before 1 April 2001, he may choose the actual cost or the value on that date.
  wrong:
    1 April 1981: That was the earlier base date.
    31 March 2005: No option is tied to that date.
    23 July 2024: That is the date from which indexation was generally withdrawn.

bonus-share-cost:
  unit: gains
  section: cost
  source: income-tax 90(6)
  stem: What is the cost of acquisition of bonus shares allotted in 2022?
  answer: Nil
  explanation: Shares allotted without payment have a nil cost, and the original shares keep their full cost.
  wrong:
    Their face value: The holder paid nothing for them.
    Their market value: Their value on allotment is ignored.
    The average cost: The original cost is not spread over the bonus shares.

stt-not-deductible:
  unit: gains
  section: cost
  source: income-tax 72(1) and 72(3)
  stem: Which cost is not deducted in computing a capital gain on shares?
  answer: Securities transaction tax
  explanation: The Act denies any deduction for securities transaction tax under this head.
  wrong:
    Brokerage on the sale: It is an expense of the transfer.
    Brokerage on the purchase: It is part of the cost of acquisition.
    The price paid for them: It is the cost of acquisition.

depreciable-asset-gain:
  unit: gains
  section: special-gains
  source: income-tax 74
  stem: 'A firm sells every machine in a block, after six years, for more than the block''s written down value. The excess is:'
  answer: A short-term capital gain
  explanation: A gain on a depreciable block is deemed short-term, however long the assets were held.
  wrong:
    A long-term capital gain: The period of holding is ignored for a block.
    A profit of the business: The excess on a block is charged as a capital gain.
    An exempt capital receipt: The Act expressly charges it.

slump-sale-cost:
  unit: gains
  section: special-gains
  source: income-tax 77(3)
  stem: 'In a slump sale, the undertaking''s cost of acquisition is taken to be its:'
  answer: Net worth
  explanation: Net worth is deemed to be both the cost of acquisition and the cost of improvement.
  wrong:
    Market value: Fair market value is used for the consideration.
    Indexed cost: No indexation is given in a slump sale.
    Goodwill: Goodwill is at most one of its assets.

short-term-equity-rate:
  unit: gains
  section: gains-rates
  source: income-tax 196
  stem: 'For tax year 2026-27, short-term gains on listed shares that bear securities transaction tax are taxed at:'
  answer: 20%
  explanation: These gains bear a special rate of 20%. Other short-term gains are taxed at normal rates.
  wrong:
    15%: That was the rate before 23 July 2024.
    12.5%: That is the rate for long-term gains.
    30%: That is the rate for lottery winnings.

indexation-survives:
  unit: gains
  section: gains-rates
  source: income-tax 197(3)
  stem: 'In tax year 2026-27, a resident individual can still benefit from indexation on selling:'
  answer: A house bought in 2015
  explanation: For land or buildings acquired before 23 July 2024, his tax is capped at 20% of the indexed gain.
  wrong:
    Gold bought in 2015: Gold is taxed at 12.5% without indexation.
    Unlisted shares bought in 2015: Shares get no indexation.
    All of these: The relief is confined to land and buildings.

house-reinvestment-time:
  unit: gains
  section: reinvestment
  source: income-tax 82(1)
  stem: To save tax on a long-term gain from a house, another house must be built within how long after the sale?
  answer: 3 years
  explanation: The new house may be bought within one year before or two years after the sale, or built within three years after it.
  wrong:
    2 years: That is the time for buying a house after the sale.
    1 year: That is how long before the sale a house may be bought.
    6 months: That is the time for investing in specified bonds.

house-reinvestment-who:
  unit: gains
  section: reinvestment
  source: income-tax 82(1)
  stem: Who can claim exemption by reinvesting the gain from a residential house in another?
  answer: An individual or an HUF
  explanation: The relief is for individuals and Hindu undivided families, on a long-term gain.
  wrong:
    A firm or an LLP: Firms cannot claim it, though they may invest in specified bonds.
    An Indian company: Companies cannot claim it.
    Any resident assessee: It turns on the kind of person, not on residence.

bonds-limit:
  unit: gains
  section: reinvestment
  source: income-tax 85
  stem: 'For tax year 2026-27, a long-term gain on land is exempt if put into specified bonds:'
  answer: Within 6 months, up to ₹50 lakh
  explanation: The bonds must be bought within six months of the transfer, up to ₹50 lakh, and be kept for five years.
  wrong:
    Within 6 months, up to ₹2 crore: ₹2 crore is the limit of gain for the two-house option.
    Within 2 years, up to ₹50 lakh: Two years is the time for buying a house or farmland.
    Within 3 years, up to ₹10 crore: Those limits are for building a new house.

farmland-reinvestment:
  unit: gains
  section: reinvestment
  source: income-tax 83(1)
  stem: 'An individual sells urban land that he has farmed for years. His gain is exempt so far as, within two years, he buys:'
  answer: Other agricultural land
  explanation: The relief needs two years of farm use before the sale, and new land for agriculture within two years after it.
  wrong:
    Tractors and farm tools: Equipment does not qualify.
    A commercial building: A shop or office does not qualify.
    Shares of a farm company: Shares are not land used for agriculture.

dividend-head:
  unit: other
  section: other-sources
  source: income-tax 92(2)(a)
  stem: 'A resident investor''s dividend from an Indian company is:'
  answer: Taxable under other sources
  explanation: Dividends are taxed in the shareholder's hands, at his normal rates.
  wrong:
    Exempt in the investor's hands: That ended when dividend distribution tax was abolished in 2020.
    Taxable as a capital gain: No share is transferred.
    Exempt up to ₹10 lakh a year: No such threshold now applies.

forfeited-advance:
  unit: other
  section: other-sources
  source: income-tax 92(2)(h)
  stem: 'In 2026 a sale of land falls through, and the investor who owns it forfeits the buyer''s advance. The advance is:'
  answer: Taxed as income from other sources
  explanation: An advance forfeited in failed talks to transfer a capital asset is taxed at once, and the asset's cost is left alone.
  wrong:
    Deducted from the cost of the land: That was the rule for advances forfeited before April 2014.
    Taxed as a short-term capital gain: There was no transfer.
    Ignored as a capital receipt: The Act expressly taxes it.

interest-on-compensation:
  unit: other
  section: other-sources
  source: income-tax 92(2)(i) and 93(1)(f)
  stem: What deduction is allowed from interest received on enhanced compensation for acquired land?
  answer: 50% of the interest
  explanation: Half is deducted, and no other expense is allowed.
  wrong:
    30% of the interest: 30% is the deduction for house property.
    Actual legal costs: The flat deduction replaces actual expenses.
    One-third of the interest: One-third is the deduction for family pension.

lottery-rate:
  unit: other
  section: winnings
  source: income-tax 194(1)
  stem: 'For tax year 2026-27, lottery winnings are taxed, before surcharge and cess, at:'
  answer: A flat 30%
  explanation: Winnings from lotteries, puzzles, races and games bear 30%, whatever the winner's other income.
  wrong:
    A flat 20%: That is the rate for short-term gains on listed shares.
    A flat 12.5%: That is the rate for long-term gains.
    Slab rates: Winnings are kept out of the slabs.

lottery-no-deduction:
  unit: other
  section: winnings
  source: income-tax 94(4)
  stem: Which of these may be deducted from lottery winnings?
  answer: None of these
  explanation: No expenditure or allowance is deducted from winnings.
  wrong:
    The ticket's cost: Even the winning ticket's price is not allowed.
    Betting losses: Losses cannot be set against winnings.
    Travel costs: Expenses of collecting the prize are not allowed.

cash-gifts-aggregate:
  unit: other
  section: gifts
  source: income-tax 92(2)(m)
  stem: In tax year 2026-27 Meera's only gifts are ₹35,000 and ₹25,000 from two friends on her birthday. How much is taxable?
  answer: ₹60,000
  explanation: Gifts of money are added up for the year. Once the total exceeds ₹50,000, all of it is taxed.
  wrong:
    ₹10,000: ₹50,000 is a threshold, not a deduction.
    ₹35,000: Both gifts count, not just the larger.
    Nil: The limit applies to the year's total, not to each gift.

gift-relative:
  unit: other
  section: gifts
  source: income-tax 92(3) and 92(5)(g)
  stem: 'A birthday gift of ₹2 lakh is taxable if it comes from one''s:'
  answer: Cousin
  explanation: A cousin is not within the Act's list of relatives.
  wrong:
    Mother's brother: A parent's brother or sister is a relative.
    Wife's sister: A spouse's brother or sister is a relative.
    Grandson: A lineal descendant is a relative.

gift-exempt-occasions:
  unit: other
  section: gifts
  source: income-tax 92(3)
  stem: 'A sum of ₹5 lakh from a friend is free of tax if it is received:'
  answer: On one's own marriage
  explanation: Gifts on the individual's own marriage are exempt, whoever gives them.
  wrong:
    On a son's marriage: The marriage must be that of the person who receives it.
    On a 60th birthday: Birthdays have no exemption.
    On a wedding anniversary: An anniversary is not the occasion of the marriage.

gift-of-car:
  unit: other
  section: gifts
  source: income-tax 92(2)(m) and 92(5)(f)
  stem: Which personal gift from a friend, worth ₹4 lakh, is not taxable?
  answer: A motor car
  explanation: Gifts in kind are taxed if they are listed "property". A car is not on the list.
  wrong:
    A painting: Paintings and other works of art are listed.
    Gold bullion: Bullion is listed.
    Shares: Shares and securities are listed.

underpriced-property:
  unit: other
  section: gifts
  source: income-tax 92(2)(m)
  stem: In tax year 2026-27 Ravi buys a flat from a stranger for ₹40 lakh. Its stamp duty value is ₹47 lakh. What is taxed in his hands?
  answer: ₹7 lakh
  explanation: The gap exceeds both ₹50,000 and 10% of the price, so the whole gap is income from other sources.
  wrong:
    ₹3 lakh: The 10% margin is a tolerance, not a deduction.
    ₹6.5 lakh: ₹50,000 is a threshold, not a deduction.
    Nil: The gap is beyond the 10% tolerance.
