timber-table-tops:
  unit: elements
  section: elements
  stem: Which of these is a direct material for a maker of wooden tables?
  answer: Timber for the table tops
  explanation: It becomes a major part of the product and can be traced to each table.
  wrong:
    Oil for the cutting machines: It does not enter the product, so it is indirect material.
    Cotton waste for cleaning: It is a consumable store, and so indirect material.
    Paper for the sales office: It is a selling overhead.
direct-expense:
  unit: elements
  section: elements
  stem: A special crane is hired for one job alone. How is the hire charge classified?
  answer: Direct expense
  explanation: It is neither material nor labour, and it can be traced wholly to one job.
  wrong:
    Factory overhead: Overheads are shared by many jobs. This cost belongs to one.
    Direct material: The crane does not become part of the product.
    Selling overhead: The cost is for doing the job, not for winning orders.
indirect-materials-indirect-labour:
  unit: elements
  section: elements
  stem: What are overheads made up of?
  answer: Indirect materials, indirect labour and indirect expenses
  explanation: Overheads are all the costs that cannot be traced economically to a cost unit.
  wrong:
    Direct materials, direct labour and direct expenses: These make up prime cost.
    Direct labour, direct expenses and indirect factory costs: These make up conversion cost.
    Direct materials, indirect materials and carriage inward: Direct materials are part of prime cost, never of overheads.
direct-cost-test:
  unit: elements
  section: elements
  stem: What makes a cost a direct cost?
  answer: It can be traced economically to a cost object
  explanation: A direct cost is identified with one product or job, without being shared out.
  wrong:
    It is paid for in cash, and not bought on credit: The way of paying does not matter.
    It stays the same at every level of output: That describes a fixed cost.
    It is incurred inside the factory: Many factory costs are indirect.
indirect-labour-example:
  unit: elements
  section: elements
  stem: A shirt maker employs these four people. Whose wages count as indirect labour?
  answer: The storekeeper's
  explanation: The storekeeper supports production, but does not work on the garments.
  wrong:
    The cutter's: The cutter works directly on the cloth.
    The tailor's: The tailor makes the garments.
    The embroiderer's: That work can be traced to each garment.
small-items-indirect:
  unit: elements
  section: elements
  stem: Why are the glue and nails in furniture usually treated as indirect material?
  answer: Tracing them is not worth the effort
  explanation: They are part of the product, but their cost for each unit is trivial.
  wrong:
    They do not form part of the product: They do end up in the furniture.
    They are bought from outside suppliers: So is the timber, which is direct.
    Their cost is fixed in total: Their cost rises with output.
primary-packing:
  unit: elements
  section: elements
  stem: How is the cost of the bottle in which a syrup is sold classified?
  answer: As a cost of production
  explanation: Primary packing is essential to hold the product, which cannot be sold without it.
  wrong:
    As a distribution overhead: That covers secondary packing, such as cartons for transport.
    As an administrative overhead: The bottle has nothing to do with general management.
    As an abnormal cost: It is a normal cost of every unit.
classified-by-nature:
  unit: elements
  section: elements
  basis: CAS 1
  stem: Grouping costs as material, labour and expenses is a classification by what?
  answer: Nature
  explanation: These are the three elements of cost, grouped by what the money is spent on.
  wrong:
    Function: That gives production, administration, selling and distribution.
    Behaviour: That gives fixed, variable and semi-variable.
    Time: That gives historical and predetermined.
rent-sales-showroom:
  unit: elements
  section: functions
  stem: Which of these is not a factory overhead?
  answer: Rent of the sales showroom
  explanation: A showroom exists to win orders, so its rent is a selling overhead.
  wrong:
    Salary of the works manager: It is indirect labour of the factory.
    Repairs to production plant: They are an indirect expense of the factory.
    Lighting of the workshop: It is an indirect expense of the factory.
running-costs-delivery-vans:
  unit: elements
  section: functions
  stem: Which of these is a distribution overhead rather than a selling overhead?
  answer: Running costs of delivery vans
  explanation: Distribution costs are those of getting finished goods to the customer.
  wrong:
    Advertising in newspapers: Advertising creates demand, so it is a selling overhead.
    Commission paid to sales agents: It is paid for securing orders, so it is a selling overhead.
    Printing of product catalogues: Catalogues promote sales, so they are a selling overhead.
administration-overhead:
  unit: elements
  section: functions
  stem: Which of these is an administrative overhead?
  answer: Salaries of the accounts office
  explanation: They are a cost of the general management of the business.
  wrong:
    Wages of the factory's cleaners: They are a factory overhead.
    Travel costs of the sales staff: They are a selling overhead.
    Rent of the finished goods depot: That is a distribution overhead.
works-overhead-example:
  unit: elements
  section: functions
  stem: How is the depreciation of production machinery classified?
  answer: Factory overhead
  explanation: It is an indirect cost of making the products, also called works overhead.
  wrong:
    Direct material: The machinery does not become part of the product.
    Office overhead: The machinery is not used in administration.
    Selling overhead: It has nothing to do with winning orders.
classified-by-function:
  unit: elements
  section: functions
  basis: CAS 1
  stem: Production, administration, selling and distribution costs are classes based on what?
  answer: Function
  explanation: They follow the main activities for which the costs are incurred.
  wrong:
    Behaviour: That concerns how costs respond to output.
    Normality: That separates normal from abnormal costs.
    Element: That gives material, labour and expenses.
research-cost:
  unit: elements
  section: functions
  stem: What is the cost of an original investigation to gain new technical knowledge called?
  answer: Research cost
  explanation: Research seeks the knowledge. Development then applies it to a product or process.
  wrong:
    Development cost: That is the cost of applying findings before commercial production.
    Conversion cost: That is the cost of turning materials into products.
    Selling cost: That is the cost of creating demand.
apportionment:
  unit: elements
  section: sharing-overheads
  stem: The rent of a whole factory is shared among its departments by floor area. What is this step called?
  answer: Apportionment
  explanation: A common cost is divided among cost centres on a fair basis.
  wrong:
    Allocation: Allocation charges a whole cost to the one cost centre that caused it.
    Absorption: Absorption charges a cost centre's overheads to the units produced.
    Classification: Classification groups costs by their nature, function or behaviour.
allocation-meaning:
  unit: elements
  section: sharing-overheads
  stem: A foreman works in one department, which is charged with his whole salary. What is this called?
  answer: Allocation
  explanation: A whole item of cost is charged to the one cost centre that caused it.
  wrong:
    Apportionment: That divides a common cost among several centres.
    Absorption: That charges overheads to the units produced.
    Appropriation: That is a division of profit.
absorption-meaning:
  unit: elements
  section: sharing-overheads
  stem: What is charging overheads to units of output, by a rate for each hour, called?
  answer: Absorption
  explanation: Each unit picks up a share of its cost centre's overheads.
  wrong:
    Allocation: That charges a whole cost to a cost centre.
    Apportionment: That shares a cost among cost centres.
    Codification: That gives each item of cost a code.
constant-total-falls-unit:
  unit: behaviour
  section: behaviour
  stem: How does a fixed cost behave as output rises within existing capacity?
  answer: It is constant in total and falls per unit
  explanation: The same total is spread over more units.
  wrong:
    It is constant per unit and rises in total: That describes a variable cost.
    It is constant both in total and per unit: A constant total divided by more units must give less per unit.
    It falls both in total and per unit: The total does not change with output.
semi-variable-cost:
  unit: behaviour
  section: behaviour
  stem: A factory's power bill is a monthly standing charge plus a rate for each unit used. What kind of cost is it?
  answer: Semi-variable cost
  explanation: It has a fixed part and a part that varies with use.
  wrong:
    Wholly fixed cost: Only the standing charge is fixed.
    Wholly variable cost: The standing charge is payable even if nothing is used.
    Imputed cost: An imputed cost involves no payment, and this bill is paid.
variable-cost-per-unit:
  unit: behaviour
  section: behaviour
  stem: Output doubles, and prices are unchanged. What happens to the variable cost of each unit?
  answer: It stays the same
  explanation: Total variable cost doubles with output, so the cost of each unit is constant.
  wrong:
    It falls by half: That happens to fixed cost for each unit.
    It doubles: That happens to total variable cost.
    It falls by a quarter: Variable cost is not spread over the units.
fixed-cost-example:
  unit: behaviour
  section: behaviour
  stem: Which of these is a fixed cost?
  answer: Insurance of the factory building
  explanation: It depends on time, and not on how much is made.
  wrong:
    Raw material used in the product: That rises with output.
    Wages paid at a rate for each piece: They rise with every piece made.
    Commission paid on each sale: That rises with sales.
variable-cost-example:
  unit: behaviour
  section: behaviour
  stem: Which of these is a variable cost?
  answer: Royalty on each unit made
  explanation: It rises in direct proportion to output.
  wrong:
    Salary of the works manager: That is the same at any output.
    Straight-line depreciation: That depends on time, not on output.
    All of these: A salary and straight-line depreciation are fixed.
step-cost:
  unit: behaviour
  section: behaviour
  stem: One more supervisor is needed for every 5,000 units made. What kind of cost is supervision?
  answer: A step cost
  explanation: It is fixed over a range of output, and then jumps to a new level.
  wrong:
    A purely variable cost: It does not rise with each unit.
    A sunk cost: It is a future cost that depends on output.
    An imputed cost: The salaries are actually paid.
committed-fixed-cost:
  unit: behaviour
  section: behaviour
  stem: Which of these is a discretionary fixed cost, and not a committed one?
  answer: The yearly advertising budget
  explanation: Management sets it afresh each year, and can cut it at short notice.
  wrong:
    Rent under a ten-year lease: The firm is bound to pay it.
    Depreciation of existing plant: That follows from an investment already made.
    Property tax on the factory: That cannot be avoided while the factory is owned.
product-cost-meaning:
  unit: behaviour
  section: other-classes
  stem: Which costs are included in the value of unsold stock?
  answer: Product costs
  explanation: They attach to the goods, and become an expense when the goods are sold.
  wrong:
    Period costs: They are charged in the period in which they arise.
    Selling costs: They are never carried in stock.
    Abnormal costs: They are written off at once.
period-cost-example:
  unit: behaviour
  section: other-classes
  stem: Which of these is a period cost?
  answer: Rent of the sales office
  explanation: It is charged against the revenue of the period, and is not carried in stock.
  wrong:
    Direct materials: They are a product cost.
    Direct wages: They attach to the goods made.
    Power for the machines: That is a cost of production.
controllable-cost:
  unit: behaviour
  section: other-classes
  stem: Which cost is most controllable by a workshop's supervisor?
  answer: Wastage of material
  explanation: The supervisor's own actions can raise or lower it.
  wrong:
    Rent of the factory: That is fixed by higher management.
    A share of head office costs: That is decided elsewhere.
    Insurance of the building: That is outside the supervisor's authority.
abnormal-cost-example:
  unit: behaviour
  section: other-classes
  stem: Which of these is an abnormal cost?
  answer: Wages paid while a flood stops work
  explanation: It is unusual and unexpected, and so is kept out of the cost of production.
  wrong:
    Wages paid for the usual tea breaks: That is normal idle time.
    Material lost as ordinary offcuts: That is a normal loss.
    The cost of routine servicing of plant: That is an expected running cost.
predetermined-cost:
  unit: behaviour
  section: other-classes
  stem: Classified by time, what is a cost that is worked out before production begins?
  answer: Predetermined cost
  explanation: Estimated and standard costs are both fixed in advance.
  wrong:
    Historical cost: That is found after it has been incurred.
    Sunk cost: That was incurred in the past.
    Expired cost: That has already given its benefit.
joint-cost:
  unit: behaviour
  section: other-classes
  stem: Crude oil is refined into petrol and diesel. What is the cost up to the point where they separate?
  answer: Joint cost
  explanation: It is the common cost of products that come from one process.
  wrong:
    Marginal cost: That is the cost of one more unit.
    Distribution cost: That arises after production.
    Notional cost: That involves no actual outlay.
explicit-cost:
  unit: behaviour
  section: other-classes
  stem: What is a cost that involves an actual payment to an outsider called?
  answer: Explicit cost
  explanation: Wages, rent and materials that are paid for are explicit costs.
  wrong:
    Implicit cost: That involves no payment.
    Notional cost: That is counted, but never paid.
    Opportunity cost: That is a benefit given up.
