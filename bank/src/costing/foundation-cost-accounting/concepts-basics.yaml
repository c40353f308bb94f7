costing-meaning:
  unit: meaning
  section: meaning
  stem: In its strict sense, what does the term "costing" mean?
  answer: The technique and process of ascertaining costs
  explanation: Costing finds out what a product, job or service costs.
  wrong:
    The fixing of selling prices for products: Prices may use costs, but that is a separate decision.
    The independent checking of cost records: That is cost audit.
    The recording of cash paid to suppliers: That is part of book-keeping.
widest-term:
  unit: meaning
  section: meaning
  stem: Which of these terms is the widest in scope?
  answer: Cost accountancy
  explanation: It takes in costing, cost accounting, cost control and cost audit.
  wrong:
    Cost accounting: That is the recording and reporting of costs, one part of the whole.
    Cost ascertainment: That is only the finding of costs.
    Cost audit: That is only the checking of cost records.
cost-accounting-objectives:
  unit: meaning
  section: meaning
  stem: For what purpose does a firm keep cost accounts?
  answer: All of these
  explanation: Cost accounting finds costs, helps to control them, and guides prices and other decisions.
  wrong:
    Ascertaining cost: That is one objective among several.
    Controlling cost: That is an objective, but not the sole one.
    Guiding selling prices: That is an objective, along with the others.
cost-audit-meaning:
  unit: meaning
  section: meaning
  stem: What is the verification of cost records, and of adherence to cost accounting principles, called?
  answer: Cost audit
  explanation: It checks that the cost accounts are correct and properly kept.
  wrong:
    Cost control: That keeps costs within targets.
    Cost allocation: That charges a cost to a cost centre.
    Cost estimation: That works out a cost in advance.
good-costing-system:
  unit: meaning
  section: meaning
  stem: Which is a feature of a good costing system?
  answer: Its benefits exceed its cost
  explanation: A system should be simple, suited to the business, prompt and economical.
  wrong:
    It is the same for every industry: It should be designed for the particular business.
    It records every possible detail: Needless detail adds cost and delay.
    It reports once a year: Managers need reports in time to act.
helping-managers-control-product:
  unit: meaning
  section: versus-financial
  stem: What is a main purpose of cost accounting, as distinct from financial accounting?
  answer: Helping managers to control product costs
  explanation: Cost accounting gives managers the cost of each product and activity, for control, pricing and decisions.
  wrong:
    Reporting overall profit to the shareholders: That is a purpose of financial accounting.
    Showing the financial position to lenders: The balance sheet of financial accounting does that.
    Recording what each customer owes: That is done in the financial ledgers.
financial-accounting-limitation:
  unit: meaning
  section: versus-financial
  stem: Which limitation of financial accounting led to the growth of cost accounting?
  answer: It does not show the cost of each product
  explanation: It gives results for the business as a whole, so losses on one product can stay hidden.
  wrong:
    It does not show the profit of the business: It does show the overall profit.
    It does not record credit transactions: It records both cash and credit dealings.
    It does not follow double entry: It is built on double entry.
cost-reports-users:
  unit: meaning
  section: versus-financial
  stem: For whom are cost reports mainly prepared?
  answer: Management
  explanation: They are internal reports, for planning, control and decisions.
  wrong:
    Shareholders: They receive the financial statements.
    Customers: A firm does not normally show them its costs.
    Trade creditors: They rely on the financial statements.
cost-accounts-use-estimates:
  unit: meaning
  section: versus-financial
  stem: Which figures does cost accounting use?
  answer: Both past and estimated figures
  explanation: It records actual costs, and also sets budgets and standards for the future.
  wrong:
    Past figures, but not estimates: That is more nearly true of financial accounting.
    Estimates, but not past figures: Actual costs are recorded too.
    Audited figures and no others: Managers cannot wait for an audit.
management-accounting-scope:
  unit: meaning
  section: versus-financial
  stem: Which branch draws on both cost and financial data to help in planning and policy?
  answer: Management accounting
  explanation: It uses any information, past or future, that helps managers to decide.
  wrong:
    Financial accounting: That reports past results to outsiders.
    Tax accounting: That works out taxable income.
    Social accounting: That reports a firm's effects on society.
who-issues-cas:
  unit: meaning
  section: standards
  basis: Preface to the Cost Accounting Standards
  stem: Which professional institute publishes the CAS series of standards?
  answer: The Institute of Cost Accountants of India
  explanation: Its Cost Accounting Standards Board frames them.
  wrong:
    The Institute of Chartered Accountants of India: That frames the financial Accounting Standards.
    The Institute of Company Secretaries of India: That issues the Secretarial Standards.
    The Securities and Exchange Board of India: That regulates the securities markets.
cas-1-subject:
  unit: meaning
  section: standards
  basis: CAS 1
  stem: What is the subject of Cost Accounting Standard 1?
  answer: Classification of cost
  explanation: CAS 1 sets out the bases on which costs are grouped.
  wrong:
    Capacity determination: That is CAS 2.
    Material cost: That is CAS 6.
    Employee cost: That is CAS 7.
cost-records-compulsory:
  unit: meaning
  section: standards
  source: companies 148(1)
  stem: Which companies must keep cost records under the Companies Act, 2013?
  answer: The classes that the Central Government specifies
  explanation: The duty covers prescribed classes of companies that produce certain goods or services.
  wrong:
    All companies, whatever their business: Every company keeps financial books, but not all need cost records.
    Those whose shareholders vote for it: The duty does not depend on a vote.
    Those that have made a loss in the year: Profit or loss is not the test.
job-costing:
  unit: methods
  section: methods
  stem: Which method of costing suits a printing press that works to each customer's order?
  answer: Job costing
  explanation: Each order is different, so its costs are collected separately.
  wrong:
    Process costing: That suits a continuous flow of like units through stages.
    Operating costing: That suits services such as transport.
    Single output costing: That suits one uniform product, such as bricks.
oil-refining:
  unit: methods
  section: methods
  stem: Which industry is best suited to process costing?
  answer: Oil refining
  explanation: Uniform output flows continuously through stages, and the output of one stage is the input of the next.
  wrong:
    Shipbuilding: Each ship is a large separate order, suited to contract costing.
    Car repairs: Each repair differs, so job costing is used.
    Bus transport: A transport service uses operating costing.
batch-costing:
  unit: methods
  section: methods
  stem: Which method of costing suits a maker of medicines that produces tablets in lots?
  answer: Batch costing
  explanation: Each lot of identical units is costed as one job, and the cost is divided by its units.
  wrong:
    Contract costing: That suits large works at a site.
    Operating costing: That suits services.
    Multiple costing: That suits products assembled from many parts.
contract-costing:
  unit: methods
  section: methods
  stem: Which method of costing suits the building of a bridge?
  answer: Contract costing
  explanation: The work is one large job, done at a site over a long period.
  wrong:
    Process costing: That suits continuous production.
    Batch costing: That suits lots of identical units.
    Unit costing: That suits one uniform product.
operating-costing:
  unit: methods
  section: methods
  stem: Which method of costing is used by hospitals, hotels and bus companies?
  answer: Operating costing
  explanation: Also called service costing, it finds the cost of a unit of service.
  wrong:
    Process costing: That is for goods made in continuous stages.
    Contract costing: That is for large construction works.
    Job costing: That is for work done to individual orders.
multiple-costing:
  unit: methods
  section: methods
  stem: Which method suits a bicycle factory that makes many different components and then assembles them?
  answer: Multiple costing
  explanation: Also called composite costing, it combines two or more methods.
  wrong:
    Uniform costing: That is the use of the same practices by several firms.
    Single output costing: That suits one simple product.
    Historical costing: That means finding costs after they are incurred.
marginal-costing:
  unit: methods
  section: techniques
  stem: Which of these is a technique of costing rather than a method of costing?
  answer: Marginal costing
  explanation: A technique is a way of presenting costs for control or decisions, and can be used with any method.
  wrong:
    Contract costing: It is a method, used for large works at a site.
    Batch costing: It is a method, used where like units are made in lots.
    Process costing: It is a method, used for continuous production.
standard-costing:
  unit: methods
  section: techniques
  stem: Which technique compares actual costs with predetermined costs, and analyses the variances?
  answer: Standard costing
  explanation: The variances show where performance has departed from the standard.
  wrong:
    Marginal costing: That separates fixed and variable costs.
    Absorption costing: That charges both fixed and variable costs to products.
    Historical costing: That records costs only after the event.
uniform-costing:
  unit: methods
  section: techniques
  stem: Several firms in an industry agree to use the same costing principles. What is this called?
  answer: Uniform costing
  explanation: It lets the firms compare their costs with one another.
  wrong:
    Standard costing: That compares a firm's costs with its own targets.
    Unit costing: That is a method for a single product.
    Direct costing: That charges only direct or variable costs to products.
opportunity-cost:
  unit: decisions
  section: decision-costs
  stem: A firm gives up rent of ₹30,000 a month in order to use its own godown for a new product. For this decision, what is the rent given up?
  answer: An opportunity cost
  explanation: It is the benefit lost by not taking the next best use of the godown.
  wrong:
    An out-of-pocket cost: No cash is paid out. Income is forgone.
    A sunk cost: A sunk cost was incurred in the past and is unaffected by the decision.
    A conversion cost: Conversion cost is the labour, expenses and overheads of production.
sunk-cost:
  unit: decisions
  section: decision-costs
  stem: A firm is deciding whether to replace a machine. What kind of cost is the price it paid for that machine five years ago?
  answer: Sunk cost
  explanation: It has already been incurred, and no decision can now change it.
  wrong:
    Marginal cost: Marginal cost is the cost of making one more unit.
    Replacement cost: That is what a similar machine would cost today.
    Differential cost: A differential cost differs between the alternatives. This one does not.
imputed-cost:
  unit: decisions
  section: decision-costs
  stem: Interest on the owner's own capital is never paid, but is counted when projects are compared. What is such a cost called?
  answer: Imputed cost
  explanation: An imputed or notional cost involves no payment, but is counted so that a comparison is fair.
  wrong:
    Explicit cost: An explicit cost involves an actual payment.
    Historical cost: A historical cost is one that was actually incurred.
    Prime cost: Prime cost is the total of the direct costs.
relevant-cost:
  unit: decisions
  section: decision-costs
  stem: Which costs are relevant to a decision?
  answer: Future costs that differ between the alternatives
  explanation: Only costs that the decision can change should influence it.
  wrong:
    Past costs that have been accurately recorded: They are sunk, and cannot be changed.
    Future costs that are the same whatever is done: They cannot affect the choice.
    Fixed costs that are shared out by head office: They go on whatever is decided.
marginal-cost-meaning:
  unit: decisions
  section: decision-costs
  stem: What is the cost of producing one more unit called?
  answer: Marginal cost
  explanation: Within existing capacity, it is the variable cost of that unit.
  wrong:
    Average cost: That is total cost divided by the units made.
    Standard cost: That is a predetermined target.
    Period cost: That is charged by time, not by output.
differential-cost:
  unit: decisions
  section: decision-costs
  stem: Total cost is ₹4,00,000 under one plan and ₹4,60,000 under another. What is the ₹60,000 called?
  answer: Differential cost
  explanation: It is the change in total cost between two alternatives.
  wrong:
    Opportunity cost: That is a benefit given up.
    Conversion cost: That is the cost of turning materials into products.
    Committed cost: That cannot be avoided under either plan.
out-of-pocket-cost:
  unit: decisions
  section: decision-costs
  stem: A manager lists only the out-of-pocket costs of a job. Which item is left off?
  answer: Depreciation
  explanation: It involves no present payment of cash.
  wrong:
    Wages: They are paid in cash.
    Power charges: They are paid to the supplier.
    Carriage inward: That is paid to the carrier.
replacement-cost:
  unit: decisions
  section: decision-costs
  stem: Material was bought at ₹50 a kg, and would cost ₹62 a kg to buy today. What is the ₹62?
  answer: Replacement cost
  explanation: It is the current price of an identical item.
  wrong:
    Historical cost: That is the ₹50 actually paid.
    Sunk cost: That is the past outlay of ₹50.
    Conversion cost: That is the cost of processing the material.
shut-down-cost:
  unit: decisions
  section: decision-costs
  stem: A plant is closed for three months, but its rent and security must still be paid. What are these costs called?
  answer: Shut-down costs
  explanation: They are the fixed costs that continue during a temporary closure.
  wrong:
    Avoidable costs: They are not saved by closing.
    Marginal costs: Those arise only when units are made.
    Prime costs: Those are the direct costs of output.
avoidable-cost:
  unit: decisions
  section: decision-costs
  stem: A supervisor's salary will stop if a product is dropped. For that decision, what kind of cost is it?
  answer: Avoidable
  explanation: It can be saved by giving up the activity.
  wrong:
    Sunk: It lies in the future, and can still be changed.
    Imputed: It is actually paid.
    Unavoidable: That would continue even if the product were dropped.
make-or-buy:
  unit: decisions
  section: using-costs
  stem: A part costs ₹40 in variable cost and ₹15 in unavoidable fixed cost. Capacity has no other use. A supplier offers it at ₹48. What is best?
  answer: Make it, and save ₹8 a unit
  explanation: The fixed cost goes on either way, so ₹48 is compared with ₹40.
  wrong:
    Buy it, and save ₹7 a unit: That counts fixed cost that would not be saved.
    Make it, and save ₹15 a unit: ₹15 is the fixed cost, which is the same either way.
    Buy it, and save ₹15 a unit: The fixed cost is unavoidable.
contribution-meaning:
  unit: decisions
  section: using-costs
  stem: What is sales less variable cost called?
  answer: Contribution
  explanation: It goes first to cover fixed costs, and then to profit.
  wrong:
    Net profit: That is left after fixed costs too.
    Prime cost: That is the total of the direct costs.
    Margin of safety: That is sales above the break-even point.
special-order-floor:
  unit: decisions
  section: using-costs
  stem: A firm has idle capacity. What must the price of a one-off order at least cover, if other sales and fixed costs are unaffected?
  answer: Its variable cost
  explanation: Any price above that adds to profit.
  wrong:
    Its total cost: The fixed costs will be incurred anyway.
    Its material cost: Labour and other variable costs must be covered too.
    Its share of fixed cost: Fixed cost is unaffected by the order.
decisions-helped-by-costs:
  unit: decisions
  section: using-costs
  stem: In which decision does cost accounting help?
  answer: All of these
  explanation: Each depends on knowing how costs will change.
  wrong:
    Making a part or buying it: It helps here, and in the others too.
    Dropping a product: It helps here, as in the others.
    Quoting for a tender: It helps here, but not here alone.
cost-control-meaning:
  unit: decisions
  section: control-reduction
  stem: What is keeping costs within targets that were set in advance called?
  answer: Cost control
  explanation: Actual costs are compared with budgets or standards, and deviations are corrected.
  wrong:
    Cost reduction: That challenges the targets themselves.
    Cost absorption: That charges overheads to units.
    Cost audit: That verifies the cost records.
cost-reduction-meaning:
  unit: decisions
  section: control-reduction
  stem: Which of these is true cost reduction?
  answer: A lasting cut in unit cost, with quality kept
  explanation: The saving must be real and permanent, and must not harm the product.
  wrong:
    A cut in unit cost made by lowering the quality: The product must stay fit for its use.
    A brief fall in the price of materials: That is neither permanent nor the firm's doing.
    A fall in total cost from making less: The cost of each unit has not fallen.
cost-meaning:
  unit: cost-terms
  section: cost-and-object
  basis: CAS 1
  stem: What is the money value of the resources used to make a product or give a service called?
  answer: Cost
  explanation: Cost measures, in money, the resources used for a purpose.
  wrong:
    Price: That is what the customer is charged.
    Loss: That is an outlay that brings no benefit.
    Revenue: That is what sales bring in.
cost-object:
  unit: cost-terms
  section: cost-and-object
  basis: CAS 1
  stem: A firm measures separately what it spends on serving one customer. That customer is then what?
  answer: A cost object
  explanation: It may be a product, a service, a customer, a project or an activity.
  wrong:
    A cost driver: That is what causes a cost to change.
    A cost pool: That is a group of costs collected together.
    A cost sheet: That is a statement of costs.
expired-cost:
  unit: cost-terms
  section: cost-and-object
  stem: What is a cost called once its benefit has been used up in earning revenue?
  answer: An expense
  explanation: An expense is an expired cost, which is charged against the period's revenue.
  wrong:
    An asset: That is a cost whose benefit is still to come.
    A reserve: That is profit kept back.
    A liability: That is an amount owed.
place-person-machine-which:
  unit: cost-terms
  section: centres
  stem: What is a cost centre?
  answer: A place, person or machine for which costs are collected
  explanation: Costs are gathered by cost centre so that they can be controlled and then charged to output.
  wrong:
    A quantity of product in which costs are expressed: That is a cost unit.
    A division whose head answers for both costs and revenue: That is a profit centre.
    A factor whose change causes a cost to rise or fall: That is a cost driver.
service-cost-centre:
  unit: cost-terms
  section: centres
  stem: Which of these is a service cost centre in a factory?
  answer: The maintenance department
  explanation: It supports the production departments, and does not work on the product.
  wrong:
    The assembly department: That works on the product.
    The machining department: That is a production cost centre.
    The finishing department: That carries out the last stage of production.
personal-cost-centre:
  unit: cost-terms
  section: centres
  stem: A cost centre that consists of a team of sales staff is of which kind?
  answer: Personal
  explanation: A personal cost centre is a person or a group of persons.
  wrong:
    Impersonal: That consists of a place or equipment.
    Process: That is a continuous sequence of operations.
    Production: That is where the product is made.
profit-centre:
  unit: cost-terms
  section: centres
  stem: A manager answers for a division's costs and revenues, but not for its investment. What is the division?
  answer: A profit centre
  explanation: Its performance is judged by revenue less cost.
  wrong:
    A cost centre: Its manager would answer for costs alone.
    A revenue centre: Its manager would answer for sales alone.
    An investment centre: Its manager would also answer for the capital used.
investment-centre:
  unit: cost-terms
  section: centres
  stem: Which responsibility centre is judged by its return on capital employed?
  answer: Investment centre
  explanation: Its manager controls the assets used, as well as costs and revenues.
  wrong:
    Profit centre: That is judged by profit alone.
    Revenue centre: That is judged by its sales.
    Cost centre: That is judged by its costs.
tonne-kilometre:
  unit: cost-terms
  section: cost-units
  stem: Which cost unit best suits a business that carries goods by road?
  answer: Tonne-kilometre
  explanation: The service depends on both weight and distance, so a composite unit of the two is used.
  wrong:
    Passenger-kilometre: That suits a bus or rail service carrying people.
    Kilowatt-hour: That suits electricity generation.
    Machine hour: That is a base for absorbing factory overheads.
cost-unit-meaning:
  unit: cost-terms
  section: cost-units
  stem: What is the quantity of a product or service in terms of which costs are expressed?
  answer: A cost unit
  explanation: Examples are a tonne of steel and a litre of paint.
  wrong:
    A cost centre: That is a place, person or machine for which costs are collected.
    A cost driver: That is a factor that causes cost.
    A cost ledger: That is a book of cost accounts.
brick-cost-unit:
  unit: cost-terms
  section: cost-units
  stem: What is the usual cost unit of a brick kiln?
  answer: A thousand bricks
  explanation: One brick costs too little to be a convenient unit.
  wrong:
    A tonne of clay: That is an input, not the output.
    A single brick: That is too small to be useful.
    A square metre: That suits flooring or painting.
hospital-cost-unit:
  unit: cost-terms
  section: cost-units
  stem: In which unit does a nursing home best express the cost of its wards?
  answer: Patient-day
  explanation: It combines the number of patients with the length of their stay.
  wrong:
    Doctor-hour: That measures an input.
    Kilogram of medicine: That measures only one of the supplies.
    Square metre: That is a basis for sharing rent.
power-cost-unit:
  unit: cost-terms
  section: cost-units
  stem: Which industry uses the kilowatt-hour as its cost unit?
  answer: Electricity
  explanation: Its output is measured in kilowatt-hours, commonly called units.
  wrong:
    Cement: That uses the tonne.
    Water supply: That uses the kilolitre.
    Road transport: That uses the passenger-kilometre or tonne-kilometre.
composite-cost-unit:
  unit: cost-terms
  section: cost-units
  stem: Which of these is a composite cost unit?
  answer: Room-night
  explanation: 'It combines two measures: rooms and time.'
  wrong:
    Tonne: That is a single measure of weight.
    Kilolitre: That is a single measure of volume.
    Cubic metre: That is one measure of volume, despite its two words.
cost-driver-meaning:
  unit: cost-terms
  section: drivers
  stem: Set-up cost rises with the number of production runs. What is the number of runs called?
  answer: A cost driver
  explanation: More of the driver, such as more orders or set-ups, means more cost.
  wrong:
    A cost object: That is the thing whose cost is measured.
    A cost unit: That is the quantity in which cost is expressed.
    A cost centre: That is where costs are collected.
purchasing-cost-driver:
  unit: cost-terms
  section: drivers
  stem: Which is the most suitable cost driver for a purchasing department?
  answer: Number of orders placed
  explanation: Each order causes work, whatever its value.
  wrong:
    Number of units sold: Sales do not directly cause purchasing work.
    Number of machine hours: They drive power and maintenance costs.
    Number of inspections: They drive the cost of quality control.
unit-costing:
  unit: methods
  section: methods
  stem: Which method of costing suits a colliery that produces one uniform product?
  answer: Output costing
  explanation: Also called unit or single costing, it divides the total cost by the units produced.
  wrong:
    Job costing: That suits work done to separate orders.
    Batch costing: That suits distinct lots of different products.
    Multiple costing: That suits products assembled from many parts.
absorption-costing:
  unit: methods
  section: techniques
  stem: Which technique is defined by charging both fixed and variable production costs to products?
  answer: Absorption costing
  explanation: It is also called full costing.
  wrong:
    Marginal costing: That charges only variable costs to products.
    Uniform costing: That is the use of common practices by several firms.
    Budgetary control: That compares results with budgets.
break-even-meaning:
  unit: decisions
  section: using-costs
  stem: At what level of sales does a firm break even?
  answer: Where contribution equals fixed cost
  explanation: Total revenue then equals total cost, so there is neither profit nor loss.
  wrong:
    Where sales equal variable cost: The loss would then equal the fixed cost.
    Where sales equal fixed cost: Variable costs would still be uncovered.
    Where profit equals fixed cost: At break-even, the profit is nil.
