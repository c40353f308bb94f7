allocation:
  unit: overheads
  section: distribution
  stem: 'Charging the whole of an overhead item to the one cost centre that caused it is:'
  answer: Allocation
  explanation: An item that can be identified with a single centre is allocated to it in full.
  wrong:
    Apportionment: That shares a common item among several centres.
    Absorption: That charges a centre's overhead to its output.
    Codification: That gives each class of overhead a number.

basis-for-rent:
  unit: overheads
  section: distribution
  stem: 'Factory rent is best apportioned among departments by:'
  answer: Floor area
  explanation: Rent is paid for space, so each department bears it by the space that it occupies.
  wrong:
    Plant value: This suits depreciation and insurance of plant.
    Number of workers: This suits canteen and welfare costs.
    Wages: This suits costs that follow pay, such as employer's contributions.

basis-number-of-employees:
  unit: overheads
  section: distribution
  stem: Which cost is best apportioned by the number of employees?
  answer: Canteen expenses
  explanation: A canteen serves people, so its cost follows the head count.
  wrong:
    Power for machines: Power follows horsepower × machine hours, or meter readings.
    Insurance of plant: This follows the value of the plant.
    Lighting: Lighting follows light points or floor area.

secondary-distribution:
  unit: overheads
  section: service-departments
  stem: 'Secondary distribution of overhead means sharing:'
  answer: Service departments' costs among production departments
  explanation: Products do not pass through service departments, so their costs are moved to production departments before absorption.
  wrong:
    Common costs among production and service departments: That is primary distribution.
    Production departments' costs among the jobs done: That is absorption.
    Selling costs among the firm's sales territories: That is an analysis of selling overhead.

reciprocal-methods:
  unit: overheads
  section: service-departments
  stem: Which method fully recognises the services that two service departments give each other?
  answer: Simultaneous equations
  explanation: Each department's total includes its share of the other's. Repeated distribution reaches the same result.
  wrong:
    Direct redistribution: This ignores all service between service departments.
    Step-ladder distribution: This recognises service in one direction alone.
    None of these: Simultaneous equations do allow for service both ways.

step-method-order:
  unit: overheads
  section: service-departments
  stem: Under the step method, which service department is usually closed first?
  answer: The one that serves the most other departments
  explanation: Once closed, a department receives nothing back, so the widest server goes first.
  wrong:
    The one that receives the most service from others: That one is left until last, so that it can take its shares.
    The one that has the lowest cost of its own: A small cost is no reason to start with it.
    The one that occupies the least floor area: Area is a basis for rent, not for the order of closing.

machine-hour-rate-suits:
  unit: absorption
  section: rates
  stem: Which absorption rate best suits a highly automated department?
  answer: Machine hour rate
  explanation: Most of its overhead, such as power, depreciation and repairs, follows machine time.
  wrong:
    Labour hour rate: This suits work done mainly by hand.
    Percentage of direct wages: Wages are small there and do not drive the overhead.
    Percentage of material cost: Overhead follows time, not the price of material.

blanket-rate:
  unit: absorption
  section: rates
  stem: 'One overhead absorption rate used for a whole factory is a:'
  answer: Blanket rate
  explanation: It is fair where there is one product, or where all products spend similar time in each department.
  wrong:
    Departmental rate: That is worked out separately for each department.
    Supplementary rate: That corrects under- or over-absorption afterwards.
    Dual rate: That uses separate rates for two parts of the overhead.

predetermined-rate:
  unit: absorption
  section: rates
  stem: 'A predetermined overhead rate per hour is:'
  answer: Budgeted overhead ÷ budgeted hours
  explanation: It is set before the period from estimates, so that jobs can be costed as soon as they are done.
  wrong:
    Actual overhead ÷ budgeted hours: Actual overhead is not known until the period ends.
    Budgeted overhead ÷ actual hours: Actual hours are not known in advance.
    Actual overhead ÷ actual hours: This is the actual rate, found after the period.

machine-running-charge:
  unit: absorption
  section: rates
  stem: In a machine hour rate, which of these is a running expense rather than a standing charge?
  answer: Power
  explanation: Power is used as the machine runs. Standing charges go on whether it runs or not.
  wrong:
    Rent: Rent depends on time and space, not on running.
    Insurance: The premium is due even if the machine stands idle.
    Supervision: The supervisor's salary is fixed for the period.

over-absorption:
  unit: absorption
  section: under-over
  stem: 'Overhead is over-absorbed when:'
  answer: Absorbed overhead exceeds actual overhead
  explanation: More has been charged to output than was really incurred.
  wrong:
    Actual overhead exceeds absorbed overhead: That is under-absorption.
    Budgeted overhead exceeds actual overhead: That is a saving in spending; absorption also depends on activity.
    Budgeted overhead exceeds absorbed overhead: That shows activity below budget, not over-absorption.

supplementary-rate:
  unit: absorption
  section: under-over
  stem: 'A large under-absorption was caused by a wrong estimate of the overhead rate. It is best:'
  answer: Adjusted by a supplementary rate
  explanation: Product costs were understated, so work in progress, finished stock and cost of sales are each raised.
  wrong:
    Written off to costing profit and loss: That suits a small amount, or one with an abnormal cause.
    Carried forward to the next year: That would burden next year's output with this year's cost.
    Added wholly to closing stock: Goods already sold were undercosted too.

idle-capacity-abnormal:
  unit: absorption
  section: under-over
  stem: 'Fixed overhead went unabsorbed because a lock-out shut the plant for two months. It is charged to:'
  answer: Costing profit and loss
  explanation: Under-absorption from an abnormal cause is not a cost of the goods that were made.
  wrong:
    Output, by a supplementary rate: That is for normal causes, such as a wrong estimate.
    Next year's overhead budget: Later output gets no benefit from it.
    Selling overhead: It has nothing to do with selling.
