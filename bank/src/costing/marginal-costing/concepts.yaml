relevant-range:
  unit: concept
  section: concept
  stem: 'The band of activity within which unit variable cost and total fixed cost hold steady is the:'
  answer: Relevant range
  explanation: Outside it, capacity has to be added or shed, and the cost figures no longer apply.
  wrong:
    Margin of safety: That is the gap between actual and break-even sales.
    Normal capacity: That is one level of output, not a band.
    Budget period: That is a span of time.

variable-selling-cost:
  unit: concept
  section: concept
  stem: 'In marginal costing, a variable selling commission is:'
  answer: Deducted in finding contribution, but kept out of stock
  explanation: Contribution is after all variable costs, while stock carries variable production cost alone.
  wrong:
    Deducted in finding contribution, and included in stock: Unsold goods have earned no commission.
    Deducted after contribution, with the fixed costs: It varies with sales, so it comes before contribution.
    Included in stock, but left out of contribution: It is a variable cost of selling, not of making.

least-squares:
  unit: concept
  section: concept
  stem: Which way of splitting a semi-variable cost fits a line mathematically to all the observations?
  answer: Least squares method
  explanation: Regression uses every observation, so one unusual period distorts it less.
  wrong:
    High-low method: This uses just the two extreme levels of activity.
    Scatter graph method: This plots all the points, but the line is drawn by eye.
    Account inspection method: This relies on judgement about each account.

price-and-cost-same-percent:
  unit: concept
  section: cvp
  stem: Selling price and variable cost per unit both rise by 10%, and fixed cost is unchanged. What stays the same?
  answer: Both P/V ratio and break-even sales value
  explanation: Contribution and price rise in the same proportion, so their ratio and fixed cost ÷ that ratio are unchanged.
  wrong:
    Both unit contribution and break-even units: Unit contribution rises by 10%, so fewer units are needed.
    Profit at the present volume: Each unit contributes more, so profit rises.
    Margin of safety in units: Break-even units fall, so the margin widens.

profit-ratio-from-safety:
  unit: concept
  section: cvp
  stem: A firm's P/V ratio is 40% and its margin of safety is 25% of sales. Profit is what share of sales?
  answer: 10%
  explanation: 'Profit is the contribution on the margin of safety: 40% × 25%.'
  wrong:
    15%: The two ratios are multiplied, not subtracted.
    30%: 'This is fixed cost as a share of sales: 40% × 75%.'
    62.5%: The two ratios are multiplied, not divided.

cost-structure:
  unit: concept
  section: cvp
  stem: 'Two firms have equal sales and profit, but one has higher fixed costs and a higher P/V ratio. That firm will:'
  answer: Gain more in a boom and lose more in a slump
  explanation: Each rupee of sales gained or lost changes its profit by more.
  wrong:
    Gain less in a boom and lose less in a slump: That describes the firm with the lower P/V ratio.
    Break even at a lower level of sales: Its break-even point is the higher of the two.
    Earn the same as the other at any sales: Their profits agree at the present sales alone.

profit-chart-intercept:
  unit: charts
  section: profit-chart
  stem: 'On a profit-volume chart, the profit line at zero sales shows a loss equal to:'
  answer: Fixed cost
  explanation: With no sales there is no contribution, so the whole fixed cost is lost.
  wrong:
    Variable cost: No variable cost arises when nothing is made or sold.
    Contribution: Contribution is nil at that point.
    Break-even sales: These are read where the line crosses the sales axis.

profit-chart-slope:
  unit: charts
  section: profit-chart
  stem: 'On a chart of profit against sales value, the slope of the line is the:'
  answer: P/V ratio
  explanation: Each extra rupee of sales adds its contribution to profit.
  wrong:
    Net profit ratio: That changes at every level of sales, while the slope is constant.
    Variable cost ratio: That is the slope of the total cost line on a break-even chart.
    Safety ratio: The margin of safety is a distance along the sales axis.

profit-line-shift:
  unit: charts
  section: profit-chart
  stem: 'Fixed cost rises and nothing else changes. The line on a profit-volume chart:'
  answer: Moves down, keeping its slope
  explanation: Profit is lower by the same amount at every level of sales.
  wrong:
    Moves up, keeping its slope: That follows a fall in fixed cost.
    Becomes flatter from the same start: That follows a fall in the P/V ratio.
    Becomes steeper from the same start: That follows a rise in the P/V ratio.

contribution-chart:
  unit: charts
  section: profit-chart
  stem: 'A contribution break-even chart differs from the ordinary one in drawing the:'
  answer: Variable cost line from the origin
  explanation: Fixed cost is stacked above it, so the gap between sales and variable cost shows contribution.
  wrong:
    Fixed cost line parallel to the base: That is how the ordinary chart is drawn.
    Total cost line from the origin: Total cost starts at the level of fixed cost in each chart.
    Sales line as a curve: The sales line is straight in each chart.

curvilinear-chart:
  unit: charts
  section: profit-chart
  stem: 'When prices must be cut to sell more, and unit costs rise near full capacity, a break-even chart may show:'
  answer: Two break-even points
  explanation: The curved revenue and cost lines can cross twice, with profit lying between the crossings.
  wrong:
    A constant P/V ratio: The ratio changes as price and cost change.
    Profit rising without limit: Profit peaks and then falls.
    No fixed cost: Curved lines do not remove fixed cost.

constant-mix:
  unit: mix
  section: sales-mix
  stem: 'A single break-even point for a firm with several products assumes:'
  answer: A constant sales mix
  explanation: The overall P/V ratio is a weighted average, and holds while the weights stay the same.
  wrong:
    Equal selling prices: Prices may differ between products.
    Equal sales of each product: Any mix will do if it is steady.
    No common fixed costs: Common fixed costs are the reason for finding one overall point.

mix-shift:
  unit: mix
  section: sales-mix
  stem: Total sales value is unchanged, but the mix shifts towards products with lower P/V ratios. What follows?
  answer: Break-even sales rise and profit falls
  explanation: The overall P/V ratio drops, so there is less contribution from the same sales.
  wrong:
    Break-even sales fall and profit rises: That follows a shift towards higher P/V ratios.
    Both break-even sales and profit fall: A lower overall ratio needs more sales to cover fixed cost.
    Neither of them changes: Contribution depends on the mix as well as on total sales.

mix-break-even-units:
  unit: mix
  section: sales-mix
  stem: X and Y sell in the ratio of 3 units to 1, and contribute ₹10 and ₹20 a unit. Fixed cost is ₹1,00,000. How many units of X are sold at break-even?
  answer: 6,000
  explanation: A pack of three X and one Y contributes ₹50, so 2,000 packs are needed, holding 6,000 of X.
  wrong:
    2,000: This is the number of packs, and so the units of Y.
    8,000: This is the total of both products.
    10,000: This makes X cover all the fixed cost alone.

profit-path:
  unit: mix
  section: sales-mix
  stem: 'On a multi-product profit chart, the profit path usually plots products in order of:'
  answer: Falling P/V ratio
  explanation: The steepest segment comes at the start, which shows the lowest sales at which the firm could break even.
  wrong:
    Falling sales value: Large sales need not mean a high rate of contribution.
    Rising selling price: Price alone says nothing about contribution.
    Rising unit cost: Cost alone says nothing about contribution.

differential-cost-meaning:
  unit: differential
  section: differential
  stem: 'The change in total cost between one course of action and another is the:'
  answer: Differential cost
  explanation: It is called incremental when cost rises and decremental when it falls.
  wrong:
    Opportunity cost: That is the benefit given up by not taking the best other course.
    Average cost: That is total cost divided by units.
    Sunk cost: That is the same under every course.

differential-includes-fixed:
  unit: differential
  section: differential
  stem: How can differential cost differ from marginal cost?
  answer: It includes any change in fixed cost
  explanation: Every cost that differs between the choices counts, whether variable or fixed.
  wrong:
    It leaves out any change in variable overhead: Variable overhead that changes is included.
    It includes costs that are already incurred: Past costs do not differ between choices.
    It includes a share of all existing overhead: Overhead that does not change is left out.

differential-cost-case:
  unit: differential
  section: differential
  stem: Total cost is ₹4,00,000 at 8,000 units and ₹4,70,000 at 10,000 units. What is the differential cost of each extra unit?
  answer: ₹35
  explanation: Cost rises by ₹70,000 for 2,000 more units.
  wrong:
    ₹47: This is the average cost at the higher output.
    ₹50: This is the average cost at the lower output.
    ₹7: This spreads the extra cost over all 10,000 units.

best-output-level:
  unit: differential
  section: differential
  stem: 'In differential cost analysis, output is worth raising as long as:'
  answer: Incremental revenue exceeds incremental cost
  explanation: Each such step adds to profit, which peaks where the two become equal.
  wrong:
    Total revenue is greater than total cost: The firm may be in profit while a further step reduces it.
    Average cost per unit keeps on falling: The price may be falling faster.
    Total revenue keeps on rising: Cost may be rising by more.

above-indifference-point:
  unit: differential
  section: differential
  stem: 'Above the cost indifference point of two machines, the cheaper one to use has:'
  answer: Higher fixed cost and lower variable cost
  explanation: At high volume, the saving on each unit outweighs the extra fixed cost.
  wrong:
    Lower fixed cost and higher variable cost: That machine is cheaper below the point.
    The lower book value of the two: Book value is a sunk cost.
    The lower break-even point of the two: A low break-even point does not mean a lower cost at high volume.

stock-falls:
  unit: absorption
  section: absorption
  stem: 'In a year when finished stock falls and unit costs are steady, marginal costing profit is:'
  answer: Higher than absorption costing profit
  explanation: Absorption costing also charges the fixed overhead brought forward in opening stock.
  wrong:
    Lower than absorption costing profit: That happens when stock rises.
    The same as absorption costing profit: That happens when stock is unchanged.
    Equal to the total contribution earned: Fixed costs still have to be deducted.

volume-under-absorption:
  unit: absorption
  section: absorption
  stem: Which item can appear in an absorption costing statement but not in a marginal costing one?
  answer: Under-absorbed fixed overhead
  explanation: Marginal costing does not absorb fixed overhead, so none can be under- or over-absorbed.
  wrong:
    Fixed administration overhead: Each method charges it to the period.
    Variable selling overhead: Each method deducts it.
    None of these: Under-absorption of fixed overhead arises in absorption costing alone.

profit-by-overproduction:
  unit: absorption
  section: absorption
  stem: 'Sales are flat, yet a manager raises reported profit by making more for stock. This is possible under:'
  answer: Absorption costing
  explanation: Part of the period's fixed overhead is carried forward in the extra stock.
  wrong:
    Marginal costing: Its profit follows sales, not production.
    Both marginal and absorption costing: Marginal costing writes off all fixed overhead, whatever is made.
    Throughput costing: It holds even less cost in stock than marginal costing does.

external-reporting:
  unit: absorption
  section: absorption
  basis: AS 2
  stem: Why is marginal costing not used to value stock in published accounts?
  answer: Stock must bear a share of fixed production overhead
  explanation: AS 2 requires the cost of conversion to include fixed production overhead, based on normal capacity.
  wrong:
    Stock must bear a share of the selling overhead: Selling costs are kept out of stock.
    Stock must be shown at its expected selling price: It is shown at the lower of cost and net realisable value.
    Stock must be shown at its prime cost: Production overhead has to be included.
