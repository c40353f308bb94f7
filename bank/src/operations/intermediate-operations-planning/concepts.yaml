delphi-method:
  unit: forecasting
  section: forecast-methods
  stem: Which forecasting method seeks agreement among experts through anonymous rounds of questionnaires?
  answer: Delphi method
  explanation: Experts see a summary of each round and revise their views without meeting, so no one voice dominates.
  wrong:
    Jury of executive opinion: There, senior managers meet and discuss the forecast face to face.
    Sales force composite: That adds up each salesperson's estimate for a territory.
    Market survey: That asks customers about their plans to buy.
causal-forecast:
  unit: forecasting
  section: forecast-methods
  stem: A cement maker forecasts its sales from the number of building permits issued. Which method does this need?
  answer: Regression analysis
  explanation: 'Regression is a causal method: it estimates demand from another variable that drives it.'
  wrong:
    Moving average: That uses past sales alone, with no outside variable.
    Naive forecast: That simply repeats the latest period's sales.
    Delphi method: That rests on expert opinion, not on a measured relationship.
smoothing-constant:
  unit: forecasting
  section: smoothing
  stem: In exponential smoothing, what follows from raising the smoothing constant?
  answer: Recent demand gets more weight
  explanation: The constant is the weight on the latest actual demand, so a higher one makes the forecast react faster.
  wrong:
    Older demand gets more weight: The weights on older periods die away faster as the constant rises.
    The forecast becomes smoother: A smoother forecast comes from a lower constant.
    All periods get the same weight: Equal weights belong to the simple moving average.
mean-absolute-deviation:
  unit: forecasting
  section: smoothing
  stem: Which measure averages forecast errors after simply dropping their signs?
  answer: Mean absolute deviation
  explanation: MAD adds the sizes of the errors and divides by their number, so over- and under-forecasts do not cancel.
  wrong:
    Mean squared error: That squares each error before averaging, which stresses large errors.
    Mean forecast error: That keeps the signs, and so measures bias.
    Tracking signal: That divides the cumulative error by MAD.
effective-capacity:
  unit: capacity
  section: capacity
  stem: What is design capacity less planned losses, such as set-ups and maintenance, called?
  answer: Effective capacity
  explanation: Effective capacity is the most that can be expected once planned stoppages are allowed for.
  wrong:
    Actual output: That is lower still, after unplanned losses such as breakdowns.
    Capacity cushion: That is spare capacity held above expected demand.
    Licensed capacity: That is the output that an authority permits.
bottleneck-output:
  unit: capacity
  section: capacity
  stem: Three stages in series can handle 50, 35 and 65 units an hour. What is the line's hourly capacity?
  answer: 35 units
  explanation: Every unit must pass through the slowest stage, so the bottleneck sets the capacity of the line.
  wrong:
    50 units: That is the average of the stages, but the slowest cannot keep up with it.
    65 units: The fastest stage has to wait for work from the others.
    150 units: Capacities add up for stages in parallel, not in series.
aggregate-plan-scope:
  unit: capacity
  section: aggregate-planning
  stem: What does an aggregate plan normally cover?
  answer: Product families, over the medium term
  explanation: It sets overall output, workforce and stock for groups of products, about 3 to 18 months ahead.
  wrong:
    Individual jobs, over the next few days: That is the field of shop-floor scheduling.
    New plant sites, over the next ten years: That is long-range capacity planning.
    Single components, from one week to the next: That is the field of material requirements planning.
level-strategy:
  unit: capacity
  section: aggregate-planning
  stem: A fan maker produces the same quantity every month, and builds stock in winter for the summer. Which strategy is this?
  answer: Level strategy
  explanation: Output and workforce stay steady, while stock absorbs the swings in demand.
  wrong:
    Chase strategy: That would raise and lower output to match each month's demand.
    Make-to-order strategy: That produces after an order arrives, with no finished stock.
    Subcontracting: That meets a peak by buying output from other firms.
demand-option:
  unit: capacity
  section: aggregate-planning
  stem: Which aggregate planning measure acts on demand rather than on supply?
  answer: Off-season price discounts
  explanation: Discounts move some demand from the peak to slack periods.
  wrong:
    Overtime in peak months: Overtime raises the firm's own supply.
    Hiring part-time staff: Extra staff add to supply.
    All of these: Overtime and hiring change supply, and leave demand as it is.
weight-losing-location:
  unit: location-layout
  section: location
  stem: Which of these plants has the strongest reason to be near its raw material?
  answer: A sugar mill
  explanation: Cane is bulky, spoils quickly and loses most of its weight in processing, so it is crushed near the fields.
  wrong:
    A bread bakery: Bread is perishable, so it is baked near the market.
    A soft-drink bottler: Adding water makes the product heavier, so bottling is done near the market.
    A newspaper press: Papers must reach readers within hours, so they are printed near them.
factor-rating:
  unit: location-layout
  section: location
  stem: Which location method adds up weighted scores for matters such as labour, power and community attitude?
  answer: Factor rating
  explanation: Each factor gets a weight and each site a score, and the site with the highest weighted total is preferred.
  wrong:
    Centre of gravity: That works from map co-ordinates and the loads carried.
    Break-even analysis: That compares fixed and variable costs at different volumes.
    Transportation model: That finds the cheapest pattern of shipments.
process-layout:
  unit: location-layout
  section: layout
  stem: In which layout are all lathes placed in one section and all drills in another?
  answer: Process layout
  explanation: A process or functional layout groups machines that do the same kind of work.
  wrong:
    Product layout: That places machines in the order of one product's operations.
    Fixed-position layout: That brings machines to a product that does not move.
    Cell layout: That groups unlike machines to make one family of parts.
fixed-position-layout:
  unit: location-layout
  section: layout
  stem: Which layout is normally used to build a large ship?
  answer: Fixed-position layout
  explanation: The hull is too large to move, so workers, materials and machines come to it.
  wrong:
    Line layout: That needs the product to move from station to station.
    Functional layout: That needs the job to travel between departments.
    Cellular layout: That suits families of small, similar parts.
product-layout-drawback:
  unit: location-layout
  section: layout
  stem: What is a main drawback of a product layout?
  answer: One breakdown can halt the whole line
  explanation: Each station feeds the next, so a stoppage at one soon idles them all.
  wrong:
    Materials backtrack between departments: That is a drawback of the process layout.
    Work in progress is very high: A line's steady flow keeps work in progress low.
    Each job needs its own route plan: On a line, every unit follows the same route.
dependent-demand:
  unit: materials
  section: mrp
  stem: Material requirements planning is designed for items with which kind of demand?
  answer: Dependent demand
  explanation: The need for components can be calculated from the schedule for the finished product.
  wrong:
    Independent demand: That comes from the market, and must be forecast.
    Random demand: MRP calculates a known need, while random demand calls for safety stock.
    Elastic demand: That concerns the response to price, which MRP does not use.
bill-of-materials:
  unit: materials
  section: mrp
  stem: Which input to MRP lists the components and quantities in one unit of a product?
  answer: Bill of materials
  explanation: The bill of materials shows the product's structure, level by level, with the quantity of each part.
  wrong:
    Master production schedule: That says how many end products to make, and when.
    Inventory record: That shows stock on hand, orders due and lead times.
    Route sheet: That lists operations in order, and is not an input to MRP.
net-requirement:
  unit: materials
  section: mrp
  stem: What does MRP deduct from the gross requirement to find the net requirement?
  answer: Both stock on hand and scheduled receipts
  explanation: What is in the store, and what is already on its way, need not be ordered again.
  wrong:
    Stock on hand, but not scheduled receipts: Ignoring orders already placed would order the same parts twice.
    Scheduled receipts, but not stock on hand: Stock in the store can meet part of the need too.
    Neither stock on hand nor scheduled receipts: With no deduction, the figure is still the gross requirement.
mrp-two:
  unit: materials
  section: mrp-two
  stem: What does manufacturing resource planning (MRP II) add to basic MRP?
  answer: Links to capacity, finance and marketing plans
  explanation: MRP II plans all of a manufacturer's resources, and not materials alone.
  wrong:
    Explosion of the bill of materials into parts: Basic MRP already does this.
    Netting of stock against gross needs: Basic MRP already deducts stock to find net needs.
    Timing of orders by their lead times: Basic MRP already offsets orders by lead time.
ebq-balance:
  unit: materials
  section: ebq
  stem: At the economic batch quantity, yearly set-up cost equals which other yearly cost?
  answer: Carrying cost
  explanation: Set-up cost falls and carrying cost rises as batches grow, and their total is least where they are equal.
  wrong:
    Material cost: That depends on yearly output, not on the batch size.
    Direct labour cost: That does not change with the batch size.
    Scrap cost: That plays no part in the batch formula.
