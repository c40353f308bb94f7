target-sequence:
  unit: target
  section: target-cost
  stem: In target costing, which of these is settled first?
  answer: The price that customers will pay
  explanation: The market price, less the required profit, gives the cost that designers must meet.
  wrong:
    The cost of the finished design: Starting from cost is the cost-plus approach.
    The size of the gap to be closed: The gap is known only after the target cost.
    The cost allowed for each part: The product's target is split among components later.

target-from-investment:
  unit: target
  section: target-cost
  stem: A product will sell 20,000 units a year at ₹500. It needs an investment of ₹80 lakh, on which 20% a year is required. What is its target cost a unit?
  answer: ₹420
  explanation: The required profit is ₹16 lakh, or ₹80 a unit, which is deducted from the price.
  wrong:
    ₹400: This takes 20% of the price instead of the investment.
    ₹417: This treats 20% as a mark-up on cost.
    ₹580: The profit is deducted from the price, not added.

closing-the-gap:
  unit: target
  section: closing-the-gap
  stem: A mixer's estimated cost is ₹150 above its target. Which response fits target costing?
  answer: Redesigning it with fewer, standard parts
  explanation: Value engineering removes cost without removing what customers value.
  wrong:
    Adding ₹150 to its planned selling price: The price is set by the market.
    Dropping a feature that buyers value: That would lower the price that they will pay.
    Moving some overhead to other products: Reallocation saves nothing.

component-target:
  unit: target
  section: closing-the-gap
  stem: A fan's target cost is ₹1,200. Its motor now costs ₹560 and provides 40% of the value that customers see. If the target is shared out by value, by how much must the motor's cost fall?
  answer: ₹80
  explanation: The motor is allowed 40% of ₹1,200, which is ₹480.
  wrong:
    ₹224: That is 40% of its present cost.
    ₹480: That is its target, not the cut.
    ₹336: That is 60% of its present cost.

target-suits:
  unit: target
  section: closing-the-gap
  stem: Where is target costing likely to achieve the most?
  answer: Assembled goods with frequent new models and keen rivals
  explanation: Prices are set by the market, and each new design is a chance to take cost out.
  wrong:
    A monopoly whose prices are fixed at cost plus a margin: There the price follows the cost.
    A mineral whose process and form cannot be altered: There is no design to change.
    An old product that is about to be taken off the market: Its costs were locked in long ago.

locked-in:
  unit: product-life
  section: life-cycle-cost
  stem: "By the end of a product's design stage, most of its lifetime cost has typically been:"
  answer: Committed, but not yet incurred
  explanation: Design fixes the materials and methods, although the money is spent later.
  wrong:
    Incurred, but not yet committed: Little has been spent by then.
    Both committed and incurred: Most spending comes in production.
    Neither committed nor incurred: Later managers can change little of it.

maturity-stage:
  unit: product-life
  section: stages
  stem: A product's sales are at their peak but no longer growing. Rivals are many, prices are keen, and effort goes into cutting cost and defending share. Which stage is it in?
  answer: Maturity
  explanation: The market is saturated, so gains come from efficiency and from rivals' customers.
  wrong:
    Growth: Sales would still be rising fast.
    Decline: Sales would be falling and rivals leaving.
    Introduction: Sales would be low and rivals few.

design-trade-off:
  unit: product-life
  section: life-cycle-cost
  stem: Spending ₹12 lakh more on design would save ₹20 a unit in production and ₹10 in warranty, on 20,000 units a year for 3 years. Ignoring interest, what is the effect on lifetime profit?
  answer: A gain of ₹6 lakh
  explanation: The saving is ₹30 on 60,000 units, or ₹18 lakh, against ₹12 lakh spent.
  wrong:
    A loss of ₹6 lakh: That counts one year's savings alone.
    No gain or loss: That leaves out the warranty savings.
    A gain of ₹18 lakh: That leaves out the extra design cost.

period-reports:
  unit: product-life
  section: life-cycle-cost
  stem: A firm writes off development as a general expense, and reports each product's profit on manufacturing cost. Which product does this flatter most?
  answer: One with heavy development and a short life
  explanation: Its large early costs are never set against the few years of revenue that they earn.
  wrong:
    One with light development and a long life: Little of its cost is left out.
    One with costly materials and a simple design: Its main cost is already charged to it.
    One bought in ready-made for resale: It has no development cost to hide.

growth-stage:
  unit: product-life
  section: stages
  stem: Which aim best suits the growth stage of a product's life?
  answer: Widening distribution to win market share
  explanation: Demand is rising fast and rivals are entering, so share is won now.
  wrong:
    Making early buyers aware of it: That is the task at introduction.
    Pruning models and harvesting cash: That suits decline.
    Proving that the design will work: That belongs to development.

asset-cost-scope:
  unit: asset-life
  section: asset-cost
  stem: Which of these is left out when the life cycle cost of a proposed boiler is worked out, ignoring tax?
  answer: Its yearly depreciation
  explanation: The purchase price is already counted, so depreciation would count it twice.
  wrong:
    Its operators' training: That is part of the cost of acquiring it.
    Output lost in repairs: Downtime is a cost of owning it.
    The cost of dismantling it: Disposal is the last stage of its life.

cheaper-to-own:
  unit: asset-life
  section: asset-cost
  stem: Pump P costs ₹4 lakh, and ₹1.5 lakh a year to run. Pump Q costs ₹6 lakh, and ₹1 lakh a year. Both last 5 years (annuity factor 3.6), with no resale value. Which is cheaper to own?
  answer: P, by ₹0.2 lakh
  explanation: Q saves ₹0.5 lakh a year, worth ₹1.8 lakh today, which is less than its extra ₹2 lakh.
  wrong:
    Q, by ₹0.5 lakh: This does not discount the running costs.
    P, by ₹2.0 lakh: This compares the prices alone.
    Q, by ₹1.8 lakh: This compares the running costs alone.

replacement-age:
  unit: asset-life
  section: replacement-age
  stem: A van costs ₹10 lakh and has no resale value. Its running costs in years 1 to 5 are ₹1, ₹2, ₹3, ₹4 and ₹6 lakh. Ignoring interest, after how many years should it be replaced?
  answer: 4 years
  explanation: Average yearly cost is ₹11, ₹6.5, ₹5.33, ₹5 and ₹5.2 lakh, so it is lowest over four years.
  wrong:
    3 years: Year 4 costs ₹4 lakh, less than the average so far, so keeping it pays.
    5 years: Year 5 costs ₹6 lakh, which pulls the average up.
    2 years: The price is then spread over too few years.

higher-discount-rate:
  unit: asset-life
  section: asset-cost
  stem: Two chillers with equal lives have the same discounted life cycle cost. One is cheap to buy and dear to run, and the other is the reverse. If the discount rate rises, which is preferred?
  answer: The one that is cheap to buy
  explanation: A higher rate shrinks the present value of running costs, of which it has more.
  wrong:
    The one that is cheap to run: Its future savings are now worth less.
    Neither, as they remain equal: Their costs fall at different times, so the rate matters.
    The one with more depreciation: Book depreciation is not a cost in this comparison.
