place-person-machine-which:
  unit: general
  section: general
  stem: What is a cost centre?
  answer: A place, person or machine for which costs are collected
  explanation: Costs are gathered by cost centre so that they can be controlled and then charged to output.
  wrong:
    A quantity of product in which costs are expressed: That is a cost unit.
    A division whose head answers for both costs and revenue: That is a profit centre.
    A factor whose change causes a cost to rise or fall: That is a cost driver.
tonne-kilometre:
  unit: general
  section: general
  stem: Which cost unit best suits a business that carries goods by road?
  answer: Tonne-kilometre
  explanation: The service depends on both weight and distance, so a composite unit of the two is used.
  wrong:
    Passenger-kilometre: That suits a bus or rail service carrying people.
    Kilowatt-hour: That suits electricity generation.
    Machine hour: That is a base for absorbing factory overheads.
constant-total-falls-unit:
  unit: general
  section: general
  stem: How does a fixed cost behave as output rises within existing capacity?
  answer: It is constant in total and falls per unit
  explanation: The same total is spread over more units.
  wrong:
    It is constant per unit and rises in total: That describes a variable cost.
    It is constant both in total and per unit: A constant total divided by more units must give less per unit.
    It falls both in total and per unit: The total does not change with output.
semi-variable-cost:
  unit: general
  section: general
  stem: A factory's power bill is a monthly standing charge plus a rate for each unit used. What kind of cost is it?
  answer: Semi-variable cost
  explanation: It has a fixed part and a part that varies with use.
  wrong:
    Wholly fixed cost: Only the standing charge is fixed.
    Wholly variable cost: The standing charge is payable even if nothing is used.
    Imputed cost: An imputed cost involves no payment, and this bill is paid.
opportunity-cost:
  unit: general
  section: general
  stem: A firm gives up rent of ₹30,000 a month in order to use its own godown for a new product. For this decision, what is the rent given up?
  answer: An opportunity cost
  explanation: It is the benefit lost by not taking the next best use of the godown.
  wrong:
    An out-of-pocket cost: No cash is paid out. Income is forgone.
    A sunk cost: A sunk cost was incurred in the past and is unaffected by the decision.
    A conversion cost: Conversion cost is the labour, expenses and overheads of production.
sunk-cost:
  unit: general
  section: general
  stem: A firm is deciding whether to replace a machine. What kind of cost is the price it paid for that machine five years ago?
  answer: Sunk cost
  explanation: It has already been incurred, and no decision can now change it.
  wrong:
    Marginal cost: Marginal cost is the cost of making one more unit.
    Replacement cost: That is what a similar machine would cost today.
    Differential cost: A differential cost differs between the alternatives. This one does not.
imputed-cost:
  unit: general
  section: general
  stem: Interest on the owner's own capital is never paid, but is counted when projects are compared. What is such a cost called?
  answer: Imputed cost
  explanation: An imputed or notional cost involves no payment, but is counted so that a comparison is fair.
  wrong:
    Explicit cost: An explicit cost involves an actual payment.
    Historical cost: A historical cost is one that was actually incurred.
    Prime cost: Prime cost is the total of the direct costs.
timber-table-tops:
  unit: general
  section: general
  stem: Which of these is a direct material for a maker of wooden tables?
  answer: Timber for the table tops
  explanation: It becomes a major part of the product and can be traced to each table.
  wrong:
    Oil for the cutting machines: It does not enter the product, so it is indirect material.
    Cotton waste for cleaning: It is a consumable store, and so indirect material.
    Paper for the sales office: It is a selling overhead.
direct-expense:
  unit: general
  section: general
  stem: A special crane is hired for one job alone. How is the hire charge classified?
  answer: Direct expense
  explanation: It is neither material nor labour, and it can be traced wholly to one job.
  wrong:
    Factory overhead: Overheads are shared by many jobs. This cost belongs to one.
    Direct material: The crane does not become part of the product.
    Selling overhead: The cost is for doing the job, not for winning orders.
indirect-materials-indirect-labour:
  unit: general
  section: general
  stem: What are overheads made up of?
  answer: Indirect materials, indirect labour and indirect expenses
  explanation: Overheads are all the costs that cannot be traced economically to a cost unit.
  wrong:
    Direct materials, direct labour and direct expenses: These make up prime cost.
    Direct labour, direct expenses and indirect factory costs: These make up conversion cost.
    Direct materials, indirect materials and carriage inward: Direct materials are part of prime cost, never of overheads.
income-tax-profits:
  unit: general
  section: general
  stem: Which of these is left out of a cost sheet?
  answer: Income tax on profits
  explanation: Income tax is a purely financial item, and not a cost of making or selling the product.
  wrong:
    Depreciation of plant: It is a factory overhead.
    Salaries of sales staff: They are a selling overhead.
    Carriage on purchases: It is part of the cost of materials.
rent-sales-showroom:
  unit: general
  section: general
  stem: Which of these is not a factory overhead?
  answer: Rent of the sales showroom
  explanation: A showroom exists to win orders, so its rent is a selling overhead.
  wrong:
    Salary of the works manager: It is indirect labour of the factory.
    Repairs to production plant: They are an indirect expense of the factory.
    Lighting of the workshop: It is an indirect expense of the factory.
running-costs-delivery-vans:
  unit: general
  section: general
  stem: Which of these is a distribution overhead rather than a selling overhead?
  answer: Running costs of delivery vans
  explanation: Distribution costs are those of getting finished goods to the customer.
  wrong:
    Advertising in newspapers: Advertising creates demand, so it is a selling overhead.
    Commission paid to sales agents: It is paid for securing orders, so it is a selling overhead.
    Printing of product catalogues: Catalogues promote sales, so they are a selling overhead.
cost-goods-sold:
  unit: general
  section: general
  stem: In a cost sheet, stocks of finished goods are adjusted to cost of production. What does this give?
  answer: Cost of goods sold
  explanation: Cost of production plus opening finished goods, less closing finished goods, is the cost of goods sold.
  wrong:
    Cost of sales: Cost of sales is reached only after selling and distribution overheads are added.
    Net works cost: That comes from adjusting work-in-progress, at an earlier stage.
    Cost of materials consumed: That comes from adjusting stocks of raw materials.
charged-costing-profit-loss:
  unit: general
  section: general
  stem: How is the cost of goods destroyed by an accidental fire treated in cost accounts?
  answer: Charged to the Costing Profit and Loss Account
  explanation: An abnormal loss is kept out of product cost, so that it does not distort the cost of a unit.
  wrong:
    Spread over the cost of the remaining good units: That is the treatment of a normal loss.
    Added to the factory overheads of the period: That would pass an abnormal loss into product cost.
    Added to the prime cost of the period: Prime cost holds only the normal direct costs of output.
job-costing:
  unit: general
  section: general
  stem: Which method of costing suits a printing press that works to each customer's order?
  answer: Job costing
  explanation: Each order is different, so its costs are collected separately.
  wrong:
    Process costing: That suits a continuous flow of like units through stages.
    Operating costing: That suits services such as transport.
    Single output costing: That suits one uniform product, such as bricks.
oil-refining:
  unit: general
  section: general
  stem: Which industry is best suited to process costing?
  answer: Oil refining
  explanation: Uniform output flows continuously through stages, and the output of one stage is the input of the next.
  wrong:
    Shipbuilding: Each ship is a large separate order, suited to contract costing.
    Car repairs: Each repair differs, so job costing is used.
    Bus transport: A transport service uses operating costing.
marginal-costing:
  unit: general
  section: general
  stem: Which of these is a technique of costing rather than a method of costing?
  answer: Marginal costing
  explanation: A technique is a way of presenting costs for control or decisions, and can be used with any method.
  wrong:
    Contract costing: It is a method, used for large works at a site.
    Batch costing: It is a method, used where like units are made in lots.
    Process costing: It is a method, used for continuous production.
helping-managers-control-product:
  unit: general
  section: general
  stem: What is a main purpose of cost accounting, as distinct from financial accounting?
  answer: Helping managers to control product costs
  explanation: Cost accounting gives managers the cost of each product and activity, for control, pricing and decisions.
  wrong:
    Reporting overall profit to the shareholders: That is a purpose of financial accounting.
    Showing the financial position to lenders: The balance sheet of financial accounting does that.
    Recording what each customer owes: That is done in the financial ledgers.
apportionment:
  unit: general
  section: general
  stem: The rent of a whole factory is shared among its departments by floor area. What is this step called?
  answer: Apportionment
  explanation: A common cost is divided among cost centres on a fair basis.
  wrong:
    Allocation: Allocation charges a whole cost to the one cost centre that caused it.
    Absorption: Absorption charges a cost centre's overheads to the units produced.
    Classification: Classification groups costs by their nature, function or behaviour.
