relevant-cost-meaning:
  unit: choices
  section: relevant-costs
  stem: 'A cost is relevant to a decision if it is:'
  answer: A future cost that differs between the choices
  explanation: A decision can change neither the past nor a cost that is the same whatever is chosen.
  wrong:
    A variable cost, whether past or future: A past cost cannot be changed, even if it was variable.
    A cost that is recorded in the accounts: Opportunity costs are relevant but are not recorded.
    A future cost common to all the choices: It cannot affect which choice is best.

material-in-regular-use:
  unit: choices
  section: relevant-costs
  stem: 'A job needs material that is in stock and in regular use. It cost ₹40 a kg, now costs ₹46, and could be sold for ₹35. Its relevant cost a kg is:'
  answer: ₹46
  explanation: What the job uses will have to be replaced, at today's price.
  wrong:
    ₹40: The price paid in the past is sunk.
    ₹35: Resale value applies to material that would not be replaced.
    ₹6: The whole replacement price is paid, not just the rise.

obsolete-material:
  unit: choices
  section: relevant-costs
  stem: 'A job can use old material that has no other use. It cost ₹50,000, would cost ₹60,000 today, and can be sold for ₹8,000. Its relevant cost is:'
  answer: ₹8,000
  explanation: It would not be replaced, so using it costs just the sale proceeds given up.
  wrong:
    ₹50,000: The original cost is sunk.
    ₹60,000: The firm has no reason to replace it.
    Nil: Using it means giving up its sale.

replacement-book-value:
  unit: choices
  section: replacement
  stem: Ignoring tax, which figure is irrelevant in deciding whether to replace a machine?
  answer: The old machine's book value
  explanation: It is the unexpired part of a past payment, and is written off whichever choice is made.
  wrong:
    The old machine's resale value: This cash comes in if the machine is replaced.
    The new machine's price: This is paid only if the machine is replaced.
    The saving in running costs: This is the main benefit of replacing.

replacement-case:
  unit: choices
  section: replacement
  stem: 'A new machine costing ₹3,00,000 saves ₹90,000 a year for 4 years and then has no value. The old one, with a book value of ₹1,00,000, sells now for ₹40,000. Ignoring tax and interest, replacing gains:'
  answer: ₹1,00,000
  explanation: Savings of ₹3,60,000 and sale proceeds of ₹40,000, less the price of ₹3,00,000.
  wrong:
    ₹60,000: This leaves out the proceeds of the old machine.
    ₹40,000: This deducts the book loss on sale, which is a sunk cost.
    ₹1,60,000: This counts the book value as if it were cash received.

expansion-case:
  unit: choices
  section: expansion
  stem: 'A second shift would add sales of ₹5,00,000 at a P/V ratio of 30%, and fixed costs of ₹90,000. It would also be allotted ₹40,000 of the existing rent. Profit would rise by:'
  answer: ₹60,000
  explanation: Extra contribution of ₹1,50,000 less the extra fixed costs of ₹90,000.
  wrong:
    ₹20,000: The existing rent is paid with or without the shift.
    ₹1,50,000: The new fixed costs are caused by the shift and must be deducted.
    ₹4,10,000: This ignores the variable cost of the extra sales.

expansion-break-even:
  unit: choices
  section: expansion
  stem: An expansion adds fixed costs and leaves the price and variable cost per unit unchanged. What must follow?
  answer: A higher break-even point
  explanation: More contribution is needed to cover the larger fixed costs.
  wrong:
    A higher P/V ratio: The ratio does not depend on fixed cost.
    A wider margin of safety: That depends on how much more is sold.
    A lower contribution per unit: Price and variable cost are unchanged.

below-marginal-cost:
  unit: pricing
  section: pricing
  stem: When may selling below marginal cost be justified for a short time?
  answer: All of these
  explanation: A brief loss on each unit can avoid a larger loss or win later business.
  wrong:
    To clear goods that will soon perish: True, but so are a launch and a loss leader.
    To launch a new product: True, but so are perishable stock and a loss leader.
    To draw buyers to profitable lines: True, but so are perishable stock and a launch.

long-run-price:
  unit: pricing
  section: pricing
  stem: 'In the long run, a firm''s prices must cover:'
  answer: Total cost and a fair profit
  explanation: Pricing near marginal cost is a short-term measure, since fixed costs have to be met in the end.
  wrong:
    Marginal cost and no more: Fixed costs would never be recovered.
    Prime cost and selling cost: This leaves factory and office overhead unmet.
    Fixed cost and a fair profit: This leaves the variable costs unmet.

cost-plus-weakness:
  unit: pricing
  section: pricing
  stem: What is the main weakness of full cost-plus pricing?
  answer: It ignores demand and competition
  explanation: The price is built from the firm's own costs, whatever customers will pay.
  wrong:
    It leaves fixed costs out of the price: Full cost includes them.
    It needs a detailed estimate of demand: It needs just a budgeted volume, not the demand at each price.
    It allows no margin at all for profit: The mark-up provides one.

order-at-full-capacity:
  unit: pricing
  section: special-orders
  stem: 'A firm is working at full capacity. The lowest price for a special order is its variable cost plus:'
  answer: The contribution lost on displaced sales
  explanation: Taking the order means giving up other sales, and that opportunity cost must be recovered.
  wrong:
    The fixed overhead at the normal rate: Existing fixed overhead does not change with the order.
    The whole revenue of the displaced sales: The variable cost of those sales is saved.
    The usual percentage mark-up: A customary margin does not measure what is given up.

special-order-risk:
  unit: pricing
  section: special-orders
  stem: What is the chief commercial risk in taking a local order at well below the normal price?
  answer: Regular customers may demand the same price
  explanation: A low price is safest in a separate market, such as exports, where it cannot spread.
  wrong:
    Fixed cost for each unit will go up: More output lowers fixed cost per unit.
    The firm's idle capacity will increase: The order uses up idle capacity.
    Existing depreciation will not be charged: It is charged whether or not the order is taken.

export-price-floor:
  unit: pricing
  section: special-orders
  stem: 'An export order uses idle capacity. A unit has variable cost of ₹70, fixed overhead of ₹20 and special packing of ₹6, and earns an export incentive of ₹4. The break-even price is:'
  answer: ₹72
  explanation: The extra cost is ₹70 + ₹6, and the incentive meets ₹4 of it.
  wrong:
    ₹76: This leaves out the incentive that the order earns.
    ₹92: Fixed overhead does not change with the order.
    ₹66: This leaves out the special packing.

make-or-buy-rule:
  unit: make-or-buy
  section: make-or-buy
  stem: 'With idle capacity and no change in fixed costs, a supplier''s price for a part is compared with its:'
  answer: Variable cost of making
  explanation: That is the only cost which is saved by buying.
  wrong:
    Full cost of making: This includes fixed costs that continue anyway.
    Prime cost of making: This leaves out variable overhead, which is saved too.
    Conversion cost of making: This leaves out material and includes fixed overhead.

released-capacity:
  unit: make-or-buy
  section: make-or-buy
  stem: 'If a part is bought in, the space used to make it can be let out. In the decision, that rent is:'
  answer: Added to the cost of making
  explanation: Making the part means giving up the rent, so it is an opportunity cost.
  wrong:
    Added to the cost of buying: Buying earns the rent; it does not cost it.
    Ignored, as a fixed item: It differs between the choices, so it is relevant.
    Deducted from the cost of making: That would favour making, which forgoes the rent.

make-or-buy-qualitative:
  unit: make-or-buy
  section: make-or-buy
  stem: Which non-cost factor favours making a part rather than buying it?
  answer: The need to keep its design secret
  explanation: An outside supplier would have to be given the know-how.
  wrong:
    A supplier's greater technical skill: That favours buying.
    A shortage of floor space in the factory: That favours buying.
    None of these: Secrecy is a common reason for making.

make-volume:
  unit: make-or-buy
  section: make-or-buy
  stem: A part can be bought for ₹50, or made for a variable ₹38 on a machine hired for ₹60,000 a year. Making is cheaper above what yearly volume?
  answer: 5,000 units
  explanation: Each unit made saves ₹12, and ₹60,000 ÷ ₹12 is 5,000.
  wrong:
    1,200 units: This divides the hire by the buying price, not by the saving.
    1,579 units: This divides the hire by the variable cost, not by the saving.
    682 units: This adds the two unit costs instead of taking the difference.

which-to-subcontract:
  unit: make-or-buy
  section: subcontracting
  stem: 'Machine hours are too few to make every part. The firm should subcontract the parts with the lowest:'
  answer: Extra cost of buying per machine hour saved
  explanation: This frees the scarce hours at the least added cost.
  wrong:
    Extra cost of buying for each unit bought: This ignores how many hours each part frees.
    Price quoted by the subcontractor: A low price may still be far above the cost of making.
    Machine time needed for each unit: These parts free the fewest hours.

ancillarisation:
  unit: make-or-buy
  section: subcontracting
  stem: 'A large manufacturer fosters small, independent units nearby to supply its parts regularly. This is:'
  answer: Ancillarisation
  explanation: Ancillary units sell much of their output to the parent, which saves investment and often gives them technical help.
  wrong:
    Backward integration: That would mean owning the sources of supply.
    Diversification: That means entering new products or markets.
    Franchising: That licenses others to sell under the firm's name.

limiting-factor-identified:
  unit: limiting
  section: limiting-factor
  stem: Demand is 4,000 units. Each needs 3 kg and 2 labour hours. There are 13,000 kg and 7,000 hours available. What limits output?
  answer: Labour alone
  explanation: Demand needs 8,000 hours against 7,000 available, but just 12,000 kg against 13,000.
  wrong:
    Material alone: The 12,000 kg needed are available.
    Both material and labour: Material is 1,000 kg more than enough.
    Demand: Labour allows just 3,500 units, which is below demand.

sales-value-limit:
  unit: limiting
  section: limiting-factor
  stem: 'When total sales value is the limiting factor, products are ranked by:'
  answer: P/V ratio
  explanation: It gives the contribution from each scarce rupee of sales.
  wrong:
    Contribution per unit: That is the test when sales are limited in units.
    Contribution per hour: That is the test when time is scarce.
    Selling price: A high price need not bring a high contribution.

ranking-case:
  unit: limiting
  section: limiting-factor
  stem: 'Products P, Q and R contribute ₹60, ₹48 and ₹30 a unit, and take 5, 3 and 2 machine hours. If machine time is scarce, the order of priority is:'
  answer: Q, R, P
  explanation: They contribute ₹16, ₹15 and ₹12 for each machine hour.
  wrong:
    P, Q, R: This ranks by contribution per unit.
    R, Q, P: This ranks by the fewest hours.
    Q, P, R: R earns ₹15 an hour, which beats P's ₹12.

shadow-price:
  unit: limiting
  section: limiting-factor
  stem: 'The extra contribution from having one more unit of a scarce resource is its:'
  answer: Shadow price
  explanation: It is the most that is worth paying, above the normal price, for that extra unit.
  wrong:
    Transfer price: That is a charge between divisions.
    Standard price: That is the planned cost of an input.
    Market price: That is what the resource normally costs.

several-constraints:
  unit: limiting
  section: limiting-factor
  stem: 'Two resources are scarce, and they rank the products differently. The best mix is found by:'
  answer: Linear programming
  explanation: It maximises contribution subject to several constraints at once.
  wrong:
    Ranking by P/V ratio: That ignores the use of either resource.
    Break-even analysis: That finds the volume with no profit, not the best mix.
    Regression analysis: That estimates how costs behave.

drop-product-case:
  unit: shutdown
  section: dropping
  stem: 'A product contributes ₹50,000 and is charged ₹70,000 of fixed costs, of which ₹15,000 would be saved by dropping it. Dropping it would:'
  answer: Lower profit by ₹35,000
  explanation: The firm loses ₹50,000 of contribution and saves just ₹15,000.
  wrong:
    Raise profit by ₹20,000: This assumes that all its fixed costs would be saved.
    Lower profit by ₹50,000: This overlooks the ₹15,000 saved.
    Raise profit by ₹15,000: This overlooks the contribution lost.

continue-rule:
  unit: shutdown
  section: shutdown
  stem: 'On cost grounds, a loss-making plant should stay open in the short run if its contribution exceeds:'
  answer: The fixed costs saved by closing, net of closing costs
  explanation: It then loses less by working than by shutting.
  wrong:
    The fixed costs that continue whether or not it closes: These are the same either way, so they are irrelevant.
    The depreciation charged on its buildings and plant: Depreciation is not saved by a temporary closure.
    The loss that it made in the previous year: A past loss has no bearing on the choice.

shutdown-cost-example:
  unit: shutdown
  section: shutdown
  stem: Which cost continues while a factory is temporarily closed?
  answer: Insurance of the building
  explanation: It is an unavoidable fixed cost, and so part of the cost of being shut.
  wrong:
    Power to run the machines: This stops with production.
    Commission paid on sales: This stops with sales.
    All of these: Power and commission stop when work does.

shutdown-qualitative:
  unit: shutdown
  section: shutdown
  stem: Closing for six months would save a little money. Which consideration argues for staying open?
  answer: Skilled workers and customers may not return
  explanation: Such lasting harm is not in the figures, and can outweigh a small saving.
  wrong:
    The plant cost a great deal to build: Its cost is sunk.
    Head-office costs are apportioned to the plant: These continue under either choice.
    Last year's advertising has been paid for: That spending cannot be changed now.
