economic-obsolescence:
  unit: tangible
  section: plant
  stem: A nearly new machine, of the latest design, loses much of its value when the government restricts the plastic bags that it makes. What kind of loss is this?
  answer: Economic obsolescence
  explanation: The cause lies outside the asset, in regulation and demand.
  wrong:
    Functional obsolescence: That comes from a shortcoming in the machine's own design.
    Physical deterioration: That comes from age and wear.
    Technological obsolescence: No better technology has displaced it.

functional-obsolescence:
  unit: tangible
  section: plant
  stem: A well-kept furnace burns 30% more fuel than current models because of its older design. Under which head does a valuer deduct for this?
  answer: Functional obsolescence
  explanation: Excess running cost caused by the asset's own design is a functional loss.
  wrong:
    Economic obsolescence: That arises from outside causes, such as weak demand.
    Physical deterioration: The furnace is well kept, and the waste comes from its design.
    Forced sale discount: That reflects a hurried sale.

reproduction-cost:
  unit: tangible
  section: plant
  stem: What is the current cost of building an exact replica of an asset, with the same design and materials, called?
  answer: Reproduction cost
  explanation: It copies the asset, outdated features and all.
  wrong:
    Replacement cost: That buys equal utility with a modern design.
    Historical cost: That is what was paid when the asset was acquired.
    Realisable value: That is what a sale would bring.

inventory-top-down:
  unit: tangible
  section: inventory
  stem: Work in progress that cost ₹50 lakh will sell for ₹100 lakh. Finishing it will cost ₹18 lakh and selling it ₹5 lakh, and a buyer needs ₹7 lakh of profit for that effort. What is its value by the top-down method?
  answer: ₹70 lakh
  explanation: 'Deduct the remaining costs and the profit on them from the selling price: 100 − 18 − 5 − 7.'
  wrong:
    ₹77 lakh: That is net realisable value, which allows the buyer no profit.
    ₹50 lakh: That is the cost in the seller's books.
    ₹88 lakh: That leaves out the cost of finishing the goods.

inventory-nearest-current-cost:
  unit: tangible
  section: inventory
  stem: A valuer takes a dealer's book stock as a guide to its replacement cost. Prices have risen steadily for years. Under which cost formula is the book figure the best guide?
  answer: First in, first out
  explanation: It leaves the latest purchases in stock, so the figure is nearest to current cost.
  wrong:
    Last in, first out: That leaves the oldest, lowest prices in stock.
    Weighted average: That mixes older prices with recent ones.
    Base stock: That freezes part of the stock at its original cost.

preference-share-value:
  unit: investments
  section: bonds
  stem: A fund paid ₹95 each for irredeemable 9% preference shares of ₹100. A dividend has just been paid, and like shares now yield 12%. What is each worth?
  answer: ₹75
  explanation: 'A fixed dividend for ever is worth the dividend ÷ the required yield: 9 ÷ 12%.'
  wrong:
    ₹95: What the fund paid has no bearing on present value.
    ₹100: They would be worth par if the market yield were 9%.
    ₹133: That divides the market yield by the dividend rate.

convertible-floor:
  unit: investments
  section: bonds
  stem: A ₹1,000 debenture is worth ₹920 as a straight bond. Its holder may convert it at any time into 8 shares, now priced at ₹135 each. What is the least that it should be worth?
  answer: ₹1,080
  explanation: Its floor is the higher of its bond value and its conversion value, 8 × ₹135.
  wrong:
    ₹920: At that price, one could buy it and convert at once for a gain.
    ₹1,000: Face value sets no floor before redemption.
    ₹2,000: The holder gets the bond or the shares, not both.

cheap-debt-value:
  unit: investments
  section: liabilities
  stem: A company owes ₹100 crore at a fixed 6%, with five years to run. It would pay 10% on such a loan today. What is the debt's fair value?
  answer: Less than ₹100 crore
  explanation: Payments fixed at 6% and discounted at 10% are worth about ₹85 crore.
  wrong:
    Exactly ₹100 crore: That needs the contract rate to equal the market rate.
    Between ₹100 and ₹130 crore: Debt is worth more than par when market rates have fallen.
    Exactly ₹130 crore: That adds up the payments without discounting.

contingent-claim-value:
  unit: investments
  section: liabilities
  stem: A target company faces a suit, with a 70% chance of paying nothing, 20% of paying ₹10 crore and 10% of paying ₹40 crore. Ignoring tax and time, what should a buyer deduct on an expected value basis?
  answer: ₹6 crore
  explanation: 'Weight each outcome by its probability: 20% × 10 + 10% × 40.'
  wrong:
    Nothing: That is the likeliest outcome, but the buyer still takes on the risk.
    ₹15 crore: That applies the whole 30% to the sum of the two payments.
    ₹40 crore: That treats the worst case as certain.

with-and-without:
  unit: intangibles
  section: intangibles
  stem: 'A valuer forecasts a clinic''s cash flows twice: once with its founder bound not to compete, and once with him free to open next door. Which method of valuing the agreement is this?'
  answer: The with-and-without method
  explanation: The agreement is worth the difference between the two values of the business.
  wrong:
    The relief-from-royalty method: That needs a licence fee which ownership saves.
    The replacement cost method: That asks what the asset would cost to recreate.
    The excess earnings method: That uses one forecast, less charges for other assets.

contributory-charges:
  unit: intangibles
  section: intangibles
  stem: Which method of valuing an intangible deducts charges for the working capital, plant and workforce that help to earn its income?
  answer: Multi-period excess earnings
  explanation: What remains after these contributory asset charges is credited to the intangible.
  wrong:
    Relief from royalty: That applies a royalty rate to sales.
    Comparable transactions: That uses the prices paid for similar assets.
    Historical cost: That adds up past spending.

copyright-life:
  unit: intangibles
  section: intangibles
  stem: A textbook's copyright has 45 years to run. It has sold for 4 years, and is expected to sell for 6 more and then be obsolete. Over what period should its royalties be discounted?
  answer: 6 years
  explanation: Value comes from future income, over the shorter of the legal and economic lives.
  wrong:
    45 years: Legal protection is worth nothing once sales stop.
    10 years: The four past years bring a buyer no income.
    49 years: That adds past years to a legal life which outlasts the sales.

brand-price-premium:
  unit: intangibles
  section: intangibles
  stem: A firm sells 10 lakh kg of branded rice a year at ₹90 a kg. It could sell as much unbranded at ₹70. Supporting the brand costs ₹60 lakh a year. What yearly pre-tax earnings are due to the brand?
  answer: ₹140 lakh
  explanation: The price premium is ₹20 × 10 lakh kg = ₹200 lakh, less ₹60 lakh of support, which leaves ₹140 lakh.
  wrong:
    ₹200 lakh: That ignores the cost of keeping up the brand.
    ₹260 lakh: The support is a cost, to be deducted.
    ₹840 lakh: That credits the brand with the whole price, not the premium.

residual-goodwill:
  unit: intangibles
  section: goodwill
  basis: Ind AS 103
  stem: A business is bought for ₹150 crore. At fair value, its net tangible assets are ₹80 crore, an unrecorded brand ₹30 crore and its assembled workforce ₹10 crore. Ignoring tax, what goodwill is recognised?
  answer: ₹40 crore
  explanation: The brand is identifiable but the workforce is not, so goodwill is 150 − 80 − 30.
  wrong:
    ₹30 crore: An assembled workforce is not recognised apart from goodwill.
    ₹70 crore: The brand is recognised separately, although the seller never recorded it.
    ₹60 crore: That separates the workforce and leaves the brand in.

hr-competitive-bidding:
  unit: people
  section: hr-cost
  stem: A company values its scarce chip designers by letting its divisions bid for them. Which model of human resource valuation is this?
  answer: Opportunity cost
  explanation: Hekimian and Jones valued a scarce employee by the best alternative use, found through bidding.
  wrong:
    Replacement cost: That estimates the cost of hiring and training a substitute.
    Historical cost: That capitalises what was actually spent.
    Standard cost: That uses a set cost of hiring and training for each grade.

hr-historical-cost:
  unit: people
  section: hr-cost
  stem: A firm capitalises ₹6 lakh spent on hiring and training an analyst, and spreads it evenly over five years' expected service. She leaves after two. What is written off on her leaving?
  answer: ₹3.6 lakh
  explanation: Three of the five years' cost is still unamortised, and has no future benefit.
  wrong:
    ₹2.4 lakh: That is the part already amortised.
    ₹1.2 lakh: That is one year's charge.
    ₹6.0 lakh: Two years' cost has already been charged.

lev-schwartz-inputs:
  unit: people
  section: hr-value
  stem: On which of these does an employee's value under the Lev and Schwartz model depend?
  answer: All of these
  explanation: The model discounts expected yearly earnings over the service that remains.
  wrong:
    Years left to retirement: True, but pay and the discount rate matter too.
    Expected yearly pay: True, but remaining service and the discount rate matter too.
    The discount rate: True, but pay and remaining service matter too.

stochastic-rewards:
  unit: people
  section: hr-value
  stem: A software firm has frequent promotions and resignations, and wants its valuation of staff to use the probability of each. Which model does so?
  answer: Flamholtz's rewards model
  explanation: It weights each future role by the probability that the employee will occupy it or leave.
  wrong:
    Lev and Schwartz's model: That allows for death, but not for resignations or changes of role.
    Hekimian and Jones's model: That rests on bids between divisions.
    The historical cost model: That looks at past spending.

lev-schwartz-sum:
  unit: people
  section: hr-value
  stem: Twenty technicians will each earn ₹6 lakh at the end of each of their last three years of service. At 10%, the three-year annuity factor is 2.5 and the year 3 factor 0.75. Ignoring deaths, what is their Lev and Schwartz value?
  answer: ₹300 lakh
  explanation: 'Their yearly earnings of ₹120 lakh are an annuity: 120 × 2.5.'
  wrong:
    ₹360 lakh: That adds the earnings without discounting.
    ₹270 lakh: That discounts all three years' pay as if it came in year 3.
    ₹1,200 lakh: That capitalises the pay for ever, but they retire in three years.

cap-rate-rise:
  unit: property
  section: property-income
  stem: An office's net operating income is unchanged, but the market's capitalisation rate rises from 8% to 10%. What happens to its value?
  answer: It falls by 20%
  explanation: Value drops from 12.5 to 10 times the income.
  wrong:
    It falls by 25%: The rate rises by 25%, but value falls in the ratio 8 ÷ 10.
    It falls by 2%: Two points is the change in the rate, not in the value.
    It rises by 25%: A higher required yield lowers the price.

residual-land-value:
  unit: property
  section: property-methods
  stem: Flats built on a vacant site would sell for ₹90 crore. Building, finance and all other costs would be ₹52 crore, and a developer needs a profit of 20% of sales. What is the site worth by the residual method?
  answer: ₹20 crore
  explanation: 'The land gets what is left after costs and the developer''s profit: 90 − 52 − 18.'
  wrong:
    ₹38 crore: That allows the developer no profit.
    ₹27.6 crore: That takes the profit on costs, not on sales.
    ₹30.4 crore: That takes the profit on the surplus, not on sales.

special-building-method:
  unit: property
  section: property-methods
  stem: A purpose-built fire station will stay in use. It earns no income, and no similar property has been sold or let. Which method suits its valuation?
  answer: Land value plus depreciated building cost
  explanation: With no income or comparable sales, the cost approach is what remains.
  wrong:
    Capitalisation of its net rental income: There is no rent, actual or comparable.
    Comparison with recent sale prices: There are no comparable sales.
    A multiple of its trading profits: It does not trade.

pay-rise-and-value-added:
  unit: added
  section: value-added
  stem: A company raises its own employees' wages by ₹5 crore. Its sales and bought-in costs do not change. What happens to its value added?
  answer: The total is unchanged, and employees get more of it
  explanation: Wages are a share of value added, not a deduction in reaching it.
  wrong:
    The total falls by the ₹5 crore of extra wages: Profit falls, but just bought-in costs reduce value added.
    The total rises by the ₹5 crore of extra wages: The employees' gain is others' loss.
    The total falls by the extra wages, net of tax: That describes profit after tax.

negative-eva-positive-mva:
  unit: added
  section: eva-mva
  stem: A young listed company has a negative EVA this year, but a large positive market value added. What best explains this?
  answer: Investors expect positive EVA in later years
  explanation: Market value added reflects all expected EVA, not one year's.
  wrong:
    Its return already exceeds its cost of capital: Then this year's EVA would be positive.
    Its shares trade below their book value: That would make market value added negative.
    Market value added ignores the capital invested: It is market value less that capital.

mva-after-share-issue:
  unit: added
  section: eva-mva
  stem: A company raises ₹200 crore of new equity and invests it. Its total market value rises from ₹900 crore to ₹1,060 crore. What happens to its market value added?
  answer: It falls by ₹40 crore
  explanation: Value rose by ₹160 crore, but invested capital rose by ₹200 crore.
  wrong:
    It rises by ₹160 crore: That ignores the new capital which investors put in.
    It rises by ₹40 crore: The gain in value is less than the capital added.
    It falls by ₹200 crore: That ignores the rise in market value.

eva-idle-stock:
  unit: added
  section: eva-mva
  stem: A firm clears ₹50 crore of slow stock at book value and returns the cash to its investors. Yearly operating profit after tax falls by ₹2 crore. Capital costs 12%. How does yearly EVA change?
  answer: It rises by ₹4 crore
  explanation: The capital charge falls by ₹6 crore, and profit by just ₹2 crore.
  wrong:
    It falls by ₹2 crore: That ignores the lower capital charge.
    It rises by ₹6 crore: That ignores the lost profit.
    It falls by ₹8 crore: The capital charge is saved, not incurred.
