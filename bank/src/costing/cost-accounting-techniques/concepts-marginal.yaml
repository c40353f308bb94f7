marginal-cost-meaning:
  unit: marginal
  section: marginal-cost
  stem: 'The amount by which total cost changes when output changes by one unit is the:'
  answer: Marginal cost
  explanation: Fixed cost does not change with one more unit, so marginal cost is the variable cost of that unit.
  wrong:
    Average cost: That is total cost divided by all the units.
    Standard cost: That is a target cost set in advance.
    Conversion cost: That is production cost other than direct material.

marginal-cost-make-up:
  unit: marginal
  section: marginal-cost
  stem: 'The marginal cost of a product is its prime cost plus:'
  answer: Variable overhead
  explanation: Marginal cost is all the cost that varies with output, direct and indirect.
  wrong:
    Fixed overhead: Fixed overhead does not change with output.
    All factory overhead: That gives works cost, which has a fixed part.
    A margin of profit: Profit is no part of any cost.

marginal-costing-classification:
  unit: marginal
  section: marginal-cost
  stem: 'Marginal costing depends on dividing costs into:'
  answer: Fixed and variable
  explanation: It classifies costs by behaviour, so even semi-variable costs have to be split.
  wrong:
    Direct and indirect: Indirect costs may be either fixed or variable.
    Normal and abnormal: That division decides what is written off as a loss.
    Factory and office: That division by function underlies absorption costing.

variable-costing-name:
  unit: marginal
  section: marginal-cost
  stem: 'Marginal costing is also known as:'
  answer: Variable costing
  explanation: Products are charged with variable costs alone. It is also called direct costing.
  wrong:
    Full costing: That is another name for absorption costing.
    Terminal costing: That is another name for contract costing.
    Output costing: That is another name for unit costing.

marginal-costing-limitation:
  unit: marginal
  section: marginal-cost
  stem: Which is a limitation of marginal costing?
  answer: Semi-variable costs are hard to split accurately
  explanation: The whole technique rests on a division of costs that is partly an estimate.
  wrong:
    Fixed overhead has to be apportioned to products: Marginal costing avoids that apportionment.
    Profit can be raised by building up stock: That is a weakness of absorption costing.
    It cannot be combined with standard costs: The two are often used together.

fixed-cost-treatment:
  unit: marginal
  section: versus-absorption
  stem: 'Under marginal costing, fixed factory overhead is:'
  answer: Written off in the period
  explanation: It is a period cost, charged in full against the period's contribution.
  wrong:
    Included in the cost of each unit: That is absorption costing.
    Carried forward in closing stock: Stock carries no fixed cost in marginal costing.
    Left out in finding the profit: It is still deducted, after contribution.

marginal-stock-value:
  unit: marginal
  section: versus-absorption
  stem: 'A unit costs ₹30 in material, ₹20 in wages, ₹10 in variable factory overhead and ₹15 in fixed overhead. Marginal costing values it in stock at:'
  answer: ₹60
  explanation: 'Stock is valued at variable production cost: ₹30 + ₹20 + ₹10.'
  wrong:
    ₹75: This includes fixed overhead, as absorption costing does.
    ₹50: This is prime cost, and leaves out variable overhead.
    ₹65: This includes the fixed overhead instead of the variable.

production-exceeds-sales:
  unit: marginal
  section: versus-absorption
  stem: 'With unit costs steady, absorption costing shows a higher profit than marginal costing when:'
  answer: Production exceeds sales
  explanation: Stock rises, and absorption costing carries part of the fixed overhead forward in it.
  wrong:
    Sales exceed production: Stock falls, so marginal costing shows the higher profit.
    Production equals sales: Stock is unchanged, so the profits agree.
    Selling prices rise: A price rise lifts both profits equally.

contribution-equation:
  unit: contribution
  section: contribution
  stem: 'Contribution is equal to:'
  answer: Fixed cost plus profit
  explanation: Sales less variable cost is contribution. It covers fixed cost, and the rest is profit.
  wrong:
    Sales less fixed cost: It is variable cost that is deducted from sales.
    Sales less total cost: That is profit.
    Variable cost plus profit: Variable cost has already been deducted in reaching contribution.

fixed-cost-from-loss:
  unit: contribution
  section: contribution
  stem: Sales are ₹2,00,000, variable cost is ₹1,40,000 and there is a loss of ₹10,000. What is the fixed cost?
  answer: ₹70,000
  explanation: Contribution is ₹60,000, and it falls ₹10,000 short of fixed cost.
  wrong:
    ₹50,000: This treats the loss as a profit.
    ₹60,000: This is the contribution.
    ₹2,10,000: This is the total cost, fixed and variable.

profit-after-volume-rise:
  unit: contribution
  section: contribution
  stem: 'Contribution is ₹80,000 and fixed cost is ₹60,000. If 10% more units are sold at the same price, profit becomes:'
  answer: ₹28,000
  explanation: Contribution rises by 10% to ₹88,000, while fixed cost stays at ₹60,000.
  wrong:
    ₹22,000: This raises profit by 10%, as if fixed cost rose too.
    ₹88,000: This is the new contribution, before fixed cost.
    ₹14,000: This raises fixed cost instead of contribution.

pv-ratio-meaning:
  unit: contribution
  section: pv-ratio
  stem: 'The profit-volume (P/V) ratio relates:'
  answer: Contribution to sales
  explanation: It shows how much of each rupee of sales is left after variable cost.
  wrong:
    Net profit to sales: Despite the name, that is the net profit ratio.
    Profit to units sold: That is profit per unit.
    Fixed cost to contribution: That gives break-even sales as a share of actual sales.

pv-ratio-improved:
  unit: contribution
  section: pv-ratio
  stem: Which change improves the P/V ratio of a product?
  answer: A lower variable cost per unit
  explanation: The ratio rises when the price goes up or the variable cost comes down.
  wrong:
    A lower total fixed cost: Fixed cost does not enter the ratio.
    A larger number of units sold: Contribution and sales then grow in the same proportion.
    All of these: Neither fixed cost nor volume affects the ratio.

variable-cost-ratio:
  unit: contribution
  section: pv-ratio
  stem: A firm's P/V ratio is 35%. Its variable cost is what share of sales?
  answer: 65%
  explanation: Sales are variable cost plus contribution, so the two shares add up to 100%.
  wrong:
    35%: This is the share that is contribution.
    135%: The P/V ratio is taken off 100%, not added to it.
    53.85%: This is contribution as a share of variable cost.

pv-from-changes:
  unit: contribution
  section: pv-ratio
  stem: 'With prices and cost behaviour unchanged, change in profit ÷ change in sales gives the:'
  answer: P/V ratio
  explanation: Fixed cost is the same in both periods, so the change in profit is the change in contribution.
  wrong:
    Net profit ratio: That uses one period's whole profit and sales.
    Margin of safety ratio: That compares sales with break-even sales.
    Variable cost ratio: That is the change in cost ÷ the change in sales.

key-factor-ranking:
  unit: contribution
  section: decisions
  stem: 'When raw material is scarce, products should be ranked by:'
  answer: Contribution per kg of material
  explanation: Profit is greatest when each scarce kg earns as much contribution as it can.
  wrong:
    Contribution per unit of product: A product with a high contribution may use a great deal of material.
    Net profit per unit of product: This is distorted by the sharing of fixed cost.
    Material cost per unit: Using little material is no merit unless the product earns well on it.

lowest-short-run-price:
  unit: contribution
  section: decisions
  stem: 'In a slump, a firm with idle capacity adds to its profit by selling at any price above:'
  answer: Marginal cost
  explanation: Any excess over marginal cost helps to meet fixed costs, which run on anyway.
  wrong:
    Prime cost: A price just above this fails to cover variable overhead.
    Material cost: A price just above this fails to cover wages and variable overhead.
    Fixed cost per unit: This says nothing about the extra cost of a sale.

marginal-costing-uses:
  unit: contribution
  section: decisions
  stem: 'Marginal costing helps managers to decide:'
  answer: All of these
  explanation: Each turns on how contribution changes while fixed costs stay the same.
  wrong:
    Whether to make or buy a part: True, but it helps with special orders and product mix too.
    Whether to take a special order: True, but it helps with make-or-buy and product mix too.
    Which mix of products to sell: True, but it helps with make-or-buy and special orders too.

at-break-even:
  unit: break-even
  section: break-even
  stem: 'At the break-even point, total contribution equals:'
  answer: Fixed cost
  explanation: Contribution just covers fixed cost, leaving neither profit nor loss.
  wrong:
    Variable cost: Variable cost has already been deducted from sales.
    Total cost: It is sales that equal total cost.
    Zero: It is profit that is zero.

break-even-raised:
  unit: break-even
  section: break-even
  stem: Which change raises the break-even point?
  answer: A rise in fixed cost
  explanation: More units are needed to cover the larger fixed cost.
  wrong:
    A rise in the selling price: Each unit then contributes more, so fewer are needed.
    A fall in variable cost per unit: Each unit then contributes more, which lowers the point.
    A fall in the units sold: Actual volume changes the margin of safety, not the break-even point.

profit-beyond-break-even:
  unit: break-even
  section: break-even
  stem: A product sells at ₹50, with a variable cost of ₹30. What is the profit when sales are 500 units above break-even?
  answer: ₹10,000
  explanation: Fixed cost is already covered, so each further unit's contribution of ₹20 is profit.
  wrong:
    ₹25,000: This is the extra revenue, before variable cost.
    ₹15,000: This is the extra variable cost.
    ₹40,000: The variable cost is deducted from the price, not added.

break-even-assumption:
  unit: break-even
  section: break-even
  stem: 'Simple break-even analysis assumes that:'
  answer: The selling price is the same at every volume
  explanation: Price, variable cost per unit and total fixed cost are all taken as constant, so the lines are straight.
  wrong:
    Fixed cost per unit does not change: It is total fixed cost that is taken as constant.
    Variable cost per unit falls as volume rises: It is taken as constant.
    Stock grows as output rises: All that is made is taken to be sold.

margin-of-safety-meaning:
  unit: break-even
  section: margin-of-safety
  stem: 'The excess of actual sales over break-even sales is the:'
  answer: Margin of safety
  explanation: It shows how far sales can fall before a loss begins.
  wrong:
    Contribution margin: That is the excess of sales over variable cost.
    Gross margin: That is the excess of sales over the cost of goods sold.
    Net profit: Just the contribution on those extra sales is profit.

margin-of-safety-widened:
  unit: break-even
  section: margin-of-safety
  stem: With other things unchanged, which of these widens the margin of safety?
  answer: Cutting fixed costs
  explanation: The break-even point falls, so actual sales stand further above it.
  wrong:
    Cutting the selling price: This raises the break-even point.
    Paying more for material: Higher variable cost raises the break-even point.
    None of these: Lower fixed costs do widen it.

chart-intersection:
  unit: break-even
  section: chart
  stem: 'On a break-even chart, the break-even point is where the sales line cuts the:'
  answer: Total cost line
  explanation: There, sales equal total cost and profit is nil.
  wrong:
    Fixed cost line: Variable cost would still be uncovered.
    Variable cost line: Fixed cost would still be uncovered.
    Horizontal axis: The sales line meets it at zero output.

angle-of-incidence:
  unit: break-even
  section: chart
  stem: 'A wide angle of incidence on a break-even chart shows that:'
  answer: Profit grows quickly beyond break-even
  explanation: The angle lies between the sales line and the total cost line, and widens with the P/V ratio.
  wrong:
    Variable cost is a large share of sales: That would make the angle narrow.
    Fixed costs are very low: Fixed cost sets the height of the cost line, not its slope.
    Sales are far above break-even: That is shown by the margin of safety.
