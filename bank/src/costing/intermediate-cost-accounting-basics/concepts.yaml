costing-meaning:
  unit: introduction
  section: meaning
  stem: 'The technique and process of ascertaining costs is called:'
  answer: Costing
  explanation: Costing is finding out what something costs. Cost accounting adds the recording and reporting, and cost accountancy is the whole discipline.
  wrong:
    Cost audit: An audit verifies cost records that already exist.
    Cost control: Control keeps costs within targets once they are known.
    Cost reduction: This is the search for lasting savings, not the finding of costs.

cost-accountancy-widest:
  unit: introduction
  section: meaning
  stem: Which term has the widest scope?
  answer: Cost accountancy
  explanation: Cost accountancy is the whole science, art and practice. It takes in costing, cost accounting, cost control and cost audit.
  wrong:
    Cost accounting: This is the recording and reporting part of a wider discipline.
    Cost ascertainment: This stops at finding out what the cost is.
    Cost book-keeping: This is just the writing up of the cost ledgers.

objectives:
  unit: introduction
  section: meaning
  stem: Which of these is an objective of cost accounting?
  answer: All of these
  explanation: Cost accounting finds costs, helps to control them, and gives managers the figures for pricing and other decisions.
  wrong:
    Ascertaining the cost of each product: True, but control and pricing are objectives too.
    Helping to control costs: True, but so are finding costs and guiding prices.
    Giving a basis for selling prices: True, but so are finding and controlling costs.

cost-reduction-meaning:
  unit: introduction
  section: control-reduction
  stem: 'A real and lasting fall in unit cost, with no loss of quality, is:'
  answer: Cost reduction
  explanation: Cost reduction challenges the existing standard and lowers unit cost for good, while the product stays fit for its use.
  wrong:
    Cost control: Control aims to meet the existing standard, not to lower it.
    Cost absorption: Absorption charges overhead to units and saves nothing.
    Cost ascertainment: Ascertainment measures cost and does not change it.

method-or-technique:
  unit: introduction
  section: methods
  stem: Which of these is a method of costing rather than a technique?
  answer: Process costing
  explanation: 'A method depends on how the work is done: by job, batch, contract or process. A technique can be used with any method.'
  wrong:
    Marginal costing: This is a technique for decisions, usable in any industry.
    Standard costing: This is a technique for control, usable with any method.
    Absorption costing: This is the technique of charging fixed cost to products.

uniform-costing:
  unit: introduction
  section: methods
  stem: 'Several firms in one industry agree to follow the same costing principles and practices. This is:'
  answer: Uniform costing
  explanation: Common principles make the firms' costs comparable, so uniform costing is the base for inter-firm comparison.
  wrong:
    Unit costing: This is the method for a firm with one identical product.
    Standard costing: This compares a firm's actual costs with its own targets.
    Multiple costing: This combines several methods for one complex product.

multiple-costing:
  unit: introduction
  section: methods
  stem: 'A car maker costs its many parts by different methods and then costs their assembly. It uses:'
  answer: Multiple costing
  explanation: Multiple or composite costing combines methods where a product is assembled from parts that are made in different ways.
  wrong:
    Output costing: This suits a single uniform product, such as bricks.
    Operating costing: This suits services, such as transport.
    Contract costing: This suits large works on a customer's site.

unit-costing-industry:
  unit: introduction
  section: methods
  stem: 'Unit or single-output costing best suits a:'
  answer: Brick kiln
  explanation: A kiln makes one uniform product, so total cost is simply divided by the output.
  wrong:
    Shipyard: Each ship is a large separate order, costed as a contract.
    Hospital: A hospital gives services and uses operating costing.
    Garage: Each repair differs, so it is costed as a job.

cost-object:
  unit: terms
  section: centre-unit
  stem: 'Anything for which a separate measurement of cost is wanted is a:'
  answer: Cost object
  explanation: A cost object may be a product, service, project, customer, activity or department.
  wrong:
    Cost driver: A driver is the factor that causes a cost to change.
    Cost pool: A pool is a group of costs waiting to be assigned.
    Cost element: The elements are material, labour and expenses.

impersonal-cost-centre:
  unit: terms
  section: centre-unit
  stem: 'A cost centre made up of a location or an item of equipment is termed:'
  answer: An impersonal cost centre
  explanation: Cost centres are personal when they consist of people, and impersonal when they consist of places or equipment.
  wrong:
    A personal cost centre: That consists of a person or a group of people.
    A composite cost unit: That is a two-part measure of output, such as a tonne-km.
    A profit centre: That answers for revenue as well as costs.

cost-unit-mismatch:
  unit: terms
  section: centre-unit
  stem: Which industry is wrongly paired with its usual cost unit?
  answer: Cement, per litre
  explanation: Cement is a solid that is costed by the tonne or by the bag.
  wrong:
    Steel, per tonne: This pair is right, since steel is sold by weight.
    Bricks, per thousand: This pair is right, since one brick is too small a unit.
    Electricity, per kilowatt-hour: This pair is right, since energy is metered in this unit.

sunk-cost-case:
  unit: terms
  section: decision-costs
  stem: 'A firm paid ₹2,00,000 for a market survey last year. For today''s decision on launching the product, this is:'
  answer: A sunk cost
  explanation: The money is spent and no choice made now can change it, so it is ignored in the decision.
  wrong:
    An opportunity cost: That is a benefit given up, not a past payment.
    A differential cost: The amount is the same whether or not the product is launched.
    An imputed cost: An imputed cost involves no payment at all.

imputed-cost-example:
  unit: terms
  section: decision-costs
  stem: Which of these is an imputed (notional) cost?
  answer: Interest on the owner's own capital
  explanation: An imputed cost involves no payment but is counted so that comparisons are fair.
  wrong:
    Interest on a bank overdraft: This is really paid, so it is an explicit cost.
    Rent of a leased warehouse: This is a cash payment to a landlord.
    Salary of a hired manager: This is paid and recorded in the books.

opportunity-cost-case:
  unit: terms
  section: decision-costs
  stem: 'To make a new product, a firm must stop letting out a shed for ₹60,000 a year. The lost rent is:'
  answer: An opportunity cost
  explanation: Opportunity cost is the benefit of the best use that is given up when a resource is put to another.
  wrong:
    An out-of-pocket cost: No cash is paid out; an income is forgone.
    A committed cost: That is a fixed cost which follows from owning capacity.
    A sunk cost: The rent is a future amount that the decision changes.

out-of-pocket:
  unit: terms
  section: decision-costs
  stem: Which of these is not an out-of-pocket cost?
  answer: Depreciation of plant
  explanation: An out-of-pocket cost needs a cash payment. Depreciation only spreads a payment made earlier.
  wrong:
    Wages of machine operators: Wages are paid in cash as the work is done.
    Power for machines: The electricity bill needs a cash payment.
    None of these: Depreciation needs no current payment, so one of them fits.

conversion-cost:
  unit: elements
  section: elements
  stem: Which cost is part of both prime cost and conversion cost?
  answer: Direct wages
  explanation: Prime cost is all the direct costs. Conversion cost is production cost other than direct material. Direct wages fall in each.
  wrong:
    Direct material: It is in prime cost but is left out of conversion cost.
    Factory rent: It is in conversion cost but is not a direct cost.
    Office rent: It is an administrative overhead, outside each of them.

indirect-material:
  unit: elements
  section: elements
  stem: In a furniture factory, which of these is indirect material?
  answer: Sandpaper
  explanation: It is used up across many jobs and cannot be traced economically to any one of them.
  wrong:
    Timber: Timber forms the product and is traced to each job.
    Plywood: Sheets are issued for particular jobs and traced to them.
    Upholstery cloth: Cloth is a large, traceable part of a sofa's cost.

overhead-meaning:
  unit: elements
  section: elements
  stem: 'Indirect material, indirect labour and indirect expenses together make up:'
  answer: Overhead
  explanation: Overhead is the total of all costs that cannot be traced economically to a cost object.
  wrong:
    Prime cost: That is the total of the direct costs.
    Works cost: That includes the direct costs as well.
    Fixed cost: Indirect costs may be variable as well as fixed.

indirect-labour:
  unit: elements
  section: elements
  stem: In a garment factory, whose pay is indirect labour?
  answer: The storekeeper's
  explanation: The storekeeper serves all orders and does not work on the garments themselves.
  wrong:
    The cutter's: Cutting is work on the product, traceable to each order.
    The tailor's: Stitching converts the material, so it is direct labour.
    All of these: Cutters and tailors work directly on the product.

primary-packing:
  unit: elements
  section: elements
  stem: 'The bottle in which a cough syrup is sold is part of its:'
  answer: Cost of production
  explanation: The syrup cannot be held or sold without the bottle. Such primary packing is a production cost.
  wrong:
    Distribution overhead: That covers secondary packing, such as cartons for transport.
    Selling overhead: That covers the cost of creating demand and getting orders.
    Administrative overhead: That covers the general management of the firm.

fixed-cost-per-unit:
  unit: classification
  section: behaviour
  stem: 'As output rises within the relevant range, fixed cost per unit:'
  answer: Falls
  explanation: The same total is spread over more units, so each unit bears less.
  wrong:
    Rises: It rises when output falls.
    Stays the same: It is the total that stays the same.
    Rises and then falls: It falls steadily as long as the total is unchanged.

variable-cost-behaviour:
  unit: classification
  section: behaviour
  stem: Which statement describes a variable cost?
  answer: It is constant per unit and changes in total
  explanation: Each extra unit adds the same amount, so the total moves in proportion to output.
  wrong:
    It is constant in total and changes per unit: That describes a fixed cost.
    It is constant both in total and per unit: No cost can be both when output changes.
    It is level over a range and then jumps: That describes a step cost.

step-cost:
  unit: classification
  section: behaviour
  stem: 'One supervisor is needed for every 20 workers. By behaviour, the supervisors'' pay is a:'
  answer: Step cost
  explanation: It stays level over a range of activity and jumps when one more supervisor is hired.
  wrong:
    Variable cost: It does not rise with each extra worker or unit.
    Sunk cost: Future pay can still be changed by a decision.
    Wholly fixed cost: It rises each time the workforce passes another 20.

period-cost:
  unit: classification
  section: other-classes
  stem: 'A cost charged against revenue as it is incurred, and kept out of stock values, is a:'
  answer: Period cost
  explanation: Period costs, such as selling and general office costs, are expenses of the period in which they arise.
  wrong:
    Product cost: A product cost stays in stock until the goods are sold.
    Prime cost: Direct costs are part of the value of stock.
    Joint cost: Joint cost is shared among products and enters their stock values.

discretionary-cost:
  unit: classification
  section: other-classes
  stem: Which of these is a discretionary fixed cost?
  answer: Staff training
  explanation: Managers set it afresh each period and can cut it quickly without losing capacity.
  wrong:
    Depreciation of plant: It follows from owning the plant, so it is committed.
    Rent under a long lease: The lease binds the firm, so it is committed.
    Property tax: It cannot be avoided while the property is held.

controllable-cost:
  unit: classification
  section: other-classes
  stem: For a shop-floor foreman, which cost is most controllable?
  answer: Material wasted in the shop
  explanation: A cost is controllable by the person whose own actions can influence it.
  wrong:
    The shop's share of factory rent: The rent and its sharing are settled at a higher level.
    Insurance of the building: Senior managers arrange the cover.
    The works manager's salary: A foreman has no say in a superior's pay.

functional-classification:
  unit: classification
  section: other-classes
  stem: 'Grouping costs as production, administration, selling and distribution is classification by:'
  answer: Function
  explanation: These are the main activities for which the costs are incurred.
  wrong:
    Nature: By nature, costs are material, labour and expenses.
    Behaviour: By behaviour, costs are fixed, variable and semi-variable.
    Time: By time, costs are historical or predetermined.

abnormal-cost:
  unit: classification
  section: other-classes
  stem: How is the cost of stock destroyed in a flood treated in cost accounts?
  answer: Charged to costing profit and loss
  explanation: An abnormal cost is kept out of product cost, so that unit costs stay comparable.
  wrong:
    Added to the factory overhead: That would load a chance event on to products.
    Added to the material cost: Just normal losses are borne by the good material.
    Carried forward to later years: A loss brings no future benefit to carry forward.

works-cost:
  unit: cost-sheet
  section: cost-sheet
  stem: 'Prime cost plus factory overhead, adjusted for work in progress, gives:'
  answer: Works cost
  explanation: Works or factory cost is the cost of the goods finished in the factory during the period.
  wrong:
    Cost of sales: That also needs finished stock and selling costs.
    Conversion cost: That leaves out direct material.
    Cost of goods sold: That is reached after adjusting for finished stock.

excluded-from-cost-sheet:
  unit: cost-sheet
  section: cost-sheet
  stem: Which of these is left out of a cost sheet?
  answer: Income tax paid
  explanation: Income tax is a charge on profit, not a cost of making or selling the product.
  wrong:
    Factory rent: It is a factory overhead.
    Carriage inwards: It is part of the cost of material.
    All of these: Factory rent and carriage inwards are costs of the product.

carriage-outwards:
  unit: cost-sheet
  section: cost-sheet
  stem: 'In a cost sheet, carriage outwards is part of:'
  answer: Distribution overhead
  explanation: It is the cost of moving finished goods to the customer.
  wrong:
    Direct material cost: It is carriage inwards that joins material cost.
    Factory overhead: It arises after production is complete.
    Office overhead: It is not a cost of general management.
