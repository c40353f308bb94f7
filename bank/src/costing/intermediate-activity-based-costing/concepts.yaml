traditional-bases:
  unit: traditional
  section: traditional
  stem: 'Traditional costing usually absorbs overhead on measures of:'
  answer: Production volume
  explanation: Labour hours, machine hours and units all rise and fall with the volume made.
  wrong:
    Product complexity: It is activity-based costing that captures complexity.
    Batch frequency: Set-ups and batches are drivers in activity-based costing.
    Customer demands: Traditional rates ignore how customers differ.

overcosted-products:
  unit: traditional
  section: traditional
  stem: 'Where much overhead is batch-related, a single machine hour rate tends to overcost:'
  answer: Simple products made in long runs
  explanation: They take most of the hours, and so are charged for set-ups and orders that they do not cause.
  wrong:
    Complex products made in short runs: These are undercosted, since they use much support and few hours.
    All products to a similar extent: The total overhead is the same, so some must be undercosted.
    Products that use no machine time: These would be charged no overhead at all.

cross-subsidy:
  unit: traditional
  section: traditional
  stem: 'Undercosting one product causes another to be overcosted. This is called:'
  answer: Cross-subsidisation
  explanation: The total to be shared is the same, so what one product escapes another must bear.
  wrong:
    Under-absorption: That is a gap between total overhead incurred and absorbed.
    Reapportionment: That moves service departments' costs to production departments.
    Sub-optimisation: That is a division's gain at the firm's expense.

why-abc-arose:
  unit: traditional
  section: traditional
  stem: Which change in manufacturing weakened the case for absorbing overhead on labour hours?
  answer: Overhead grew while direct labour shrank
  explanation: With automation, a large overhead was being spread on a small base that did not cause it.
  wrong:
    Product ranges became much narrower: Ranges widened, and a narrow range would lessen the distortion.
    Direct labour became the largest cost: Its share fell as plants were automated.
    Processing data became more expensive: It became cheaper, which made finer costing practical.

same-under-both:
  unit: traditional
  section: traditional
  stem: Which cost of a product is the same under traditional and activity-based costing?
  answer: Direct material
  explanation: Direct costs are traced in the same way. The systems differ in how they assign overhead.
  wrong:
    Set-up cost: It moves from a volume basis to the number of set-ups.
    Inspection cost: It moves from a volume basis to the number of inspections.
    None of these: Direct costs are unaffected by the choice of system.

abc-premise:
  unit: meaning
  section: meaning
  stem: 'Activity-based costing rests on the idea that:'
  answer: Products consume activities, which consume resources
  explanation: So costs are traced to activities, and from them to the products that call for those activities.
  wrong:
    Activities consume products, which consume resources: It is products that create the demand for activities.
    All overhead varies with the units produced: That is the traditional assumption which it rejects.
    Fixed costs should be kept out of products: That is the idea behind marginal costing.

abc-authors:
  unit: meaning
  section: meaning
  stem: Which writers are best known for developing activity-based costing?
  answer: Cooper and Kaplan
  explanation: They set out the approach in the late 1980s.
  wrong:
    Kaplan and Norton: They developed the balanced scorecard.
    Stern and Stewart: Their firm promoted economic value added.
    Modigliani and Miller: They wrote on capital structure and dividends.

abc-cost-objects:
  unit: meaning
  section: meaning
  stem: In activity-based costing, which of these can be a cost object?
  answer: All of these
  explanation: A cost object is anything whose cost is wanted, and activity costs can be traced to any of them.
  wrong:
    A product line: True, but customers and channels can be too.
    A customer: True, but products and channels can be too.
    A sales channel: True, but products and customers can be too.

abc-opening-step:
  unit: meaning
  section: steps
  stem: Which of these steps comes earliest in setting up activity-based costing?
  answer: Identifying the major activities
  explanation: Pools, drivers and rates can be settled only after the activities are known.
  wrong:
    Working out the cost driver rates: Rates need the pools and driver volumes.
    Choosing a driver for each pool: Drivers are chosen for activities already identified.
    Charging overhead to products: This is the closing step.

driver-rate-formula:
  unit: meaning
  section: steps
  stem: 'A cost driver rate is the cost of an activity divided by the:'
  answer: Total quantity of its driver
  explanation: For example, ordering cost ÷ the number of orders gives a cost for each order.
  wrong:
    Total number of units produced: That gives a volume-based rate for each unit.
    Total direct labour hours worked: That gives a traditional absorption rate.
    Number of product lines in the range: That would share the cost equally, whatever the use.

cost-pool-meaning:
  unit: drivers
  section: pools-drivers
  stem: 'All the costs of one activity, gathered together, form a:'
  answer: Cost pool
  explanation: Each pool is then charged to products by a single driver.
  wrong:
    Cost driver: That is the factor which causes the cost.
    Cost object: That is the thing to which cost is finally charged.
    Cost unit: That is a measure of output.

cost-driver-meaning:
  unit: drivers
  section: pools-drivers
  stem: 'A factor that causes the cost of an activity to change is its:'
  answer: Cost driver
  explanation: The driver explains why the cost arises, and so is the fair basis for charging it.
  wrong:
    Cost centre: That is a place where costs are collected.
    Key factor: That is a scarce resource which limits output.
    Cost pool: That is the total of the activity's costs.

set-up-driver:
  unit: drivers
  section: pools-drivers
  stem: What is the most suitable driver for machine set-up costs?
  answer: Number of production runs
  explanation: Machines are set up once for each run, however many units follow.
  wrong:
    Number of units produced: A long run needs no more setting up than a short one.
    Machine running hours: Running time drives power, not set-ups.
    Number of purchase orders: This drives the cost of buying.

mismatched-driver:
  unit: drivers
  section: pools-drivers
  stem: Which activity is wrongly paired with its cost driver?
  answer: Purchasing, with machine hours
  explanation: The work of buying depends on the number of purchase orders, not on how long machines run.
  wrong:
    Despatch, with the number of deliveries: Each delivery causes despatch work, so the pair is right.
    Quality control, with the number of tests: Each inspection causes cost, so the pair is right.
    Handling, with the number of moves: Each move causes handling, so the pair is right.

resource-driver:
  unit: drivers
  section: kinds-of-driver
  stem: Which measure assigns the cost of salaries and space to activities?
  answer: Resource driver
  explanation: Resource drivers carry costs to activities. Activity drivers then carry them on to cost objects.
  wrong:
    Activity driver: That assigns an activity's cost to products or customers.
    Revenue driver: That is a factor which changes sales.
    Blanket rate: That is one overhead rate for a whole factory.

duration-driver:
  unit: drivers
  section: kinds-of-driver
  stem: Some set-ups take ten minutes and others five hours. Which driver charges their cost most fairly?
  answer: Set-up hours
  explanation: A duration driver is better than a simple count when the effort differs from one occasion to another.
  wrong:
    Number of set-ups: A count treats short and long set-ups alike.
    Units in the batch: Set-up effort does not depend on the size of the batch.
    Sales value of the batch: This reflects ability to bear cost, not its cause.

unit-level:
  unit: hierarchy
  section: hierarchy
  stem: Which of these is a unit-level cost?
  answer: Power to drill each part
  explanation: It is incurred every time one more unit is made.
  wrong:
    Moving a lot to the next shop: This is done once for each batch.
    Updating a product's drawings: This sustains a product, whatever its volume.
    Guarding the factory: This sustains the whole facility.

batch-level:
  unit: hierarchy
  section: hierarchy
  stem: Checking the first piece of every production run is an activity at which level?
  answer: Batch level
  explanation: It is done once for each run, whatever the number of units in it.
  wrong:
    Unit level: That would mean checking every piece.
    Product level: That work does not depend on the number of runs.
    Facility level: That work supports the plant as a whole.

product-level:
  unit: hierarchy
  section: hierarchy
  stem: Maintaining the design and parts list of one model is an activity at which level?
  answer: Product level
  explanation: It is needed as long as the model exists, however many batches or units are made.
  wrong:
    Batch level: It is not repeated for each run.
    Unit level: It is not repeated for each unit.
    Facility level: It can be traced to one model.

facility-level:
  unit: hierarchy
  section: hierarchy
  stem: Which class of cost is hardest to trace to products by cause and effect?
  answer: Facility-level costs
  explanation: Costs such as plant security and general management support all products and are caused by none in particular.
  wrong:
    Batch-level costs: These follow each product's runs.
    Product-level costs: These belong to particular products.
    Unit-level costs: These follow each product's volume.

larger-batch-effect:
  unit: hierarchy
  section: hierarchy
  stem: 'A set-up costs ₹6,000. If the batch size is raised from 200 to 500 units, set-up cost per unit:'
  answer: Falls by ₹18
  explanation: It goes from ₹6,000 ÷ 200 = ₹30 to ₹6,000 ÷ 500 = ₹12, a fall of ₹18.
  wrong:
    Falls by ₹12: ₹12 is the new cost per unit, not the fall.
    Falls by ₹20: This divides the cost by the 300 extra units.
    Stays at ₹30: The cost is fixed for a batch, not for a unit.

abc-most-useful:
  unit: decisions
  section: merits
  stem: 'Activity-based costing is most worthwhile for a firm with:'
  answer: High overhead and diverse products
  explanation: The more overhead there is, and the more unevenly products use it, the more a volume rate distorts.
  wrong:
    High overhead and a single product: One product bears all the overhead under any system.
    Low overhead and similar products: There is little distortion to correct.
    Mainly direct costs and few products: Direct costs are traced accurately already.

abc-limitation:
  unit: decisions
  section: merits
  stem: Which is a demerit of activity-based costing?
  answer: It is costly to set up and maintain
  explanation: Many activities and drivers have to be identified and then measured regularly.
  wrong:
    It cannot be used by service firms: Banks and hospitals use it widely.
    It ignores costs outside the factory: It can cover selling and administration too.
    It uses one rate for all overhead: It uses a rate for each activity.

abc-total-overhead:
  unit: decisions
  section: merits
  stem: 'A firm changes to activity-based costing and alters nothing else. Its total overhead:'
  answer: Stays the same
  explanation: The system shares the overhead differently. Savings come only if managers act on the information.
  wrong:
    Falls straight away: Measuring cost differently does not reduce spending.
    Becomes wholly variable: Costs behave as they did before.
    Becomes prime cost: It is still indirect cost.

abm-meaning:
  unit: decisions
  section: abm
  stem: 'Using activity information to improve processes and raise customer value is called:'
  answer: Activity-based management
  explanation: Activity-based costing supplies the information, and activity-based management acts on it.
  wrong:
    Activity-based costing: That measures costs, and is the source of the information.
    Management by exception: That directs attention to large variances.
    Responsibility accounting: That reports results by manager.

non-value-added:
  unit: decisions
  section: abm
  stem: In a furniture factory, which activity adds no value for the customer?
  answer: Storing parts between operations
  explanation: It could be removed without making the product worth any less to its buyer.
  wrong:
    Polishing the finished table tops: Customers pay for the finish.
    Cutting timber to size: This shapes the product.
    All of these: Cutting and polishing make the product what the customer wants.

customer-profitability:
  unit: decisions
  section: abm
  stem: 'Two customers buy the same yearly quantity at the same price. One places many small, urgent orders. Activity-based costing will show that customer as:'
  answer: Less profitable than the other
  explanation: Each order and delivery causes cost, and this customer causes more of them.
  wrong:
    More profitable than the other: More orders bring no more revenue here.
    Just as profitable as the other: That is what sharing costs by sales value would show.
    Bringing less revenue than the other: The quantity and the price are the same for each.

time-driven-abc:
  unit: decisions
  section: abm
  stem: 'Time-driven activity-based costing needs the time that each activity takes, and the:'
  answer: Cost of a unit of capacity
  explanation: The cost of a minute of practical capacity × the minutes needed gives the activity's cost.
  wrong:
    Selling price of each product: Prices play no part in assigning cost.
    Break-even point of the firm: This belongs to cost-volume-profit analysis.
    Value of the closing stock held: Stock value is a result of costing, not an input.
