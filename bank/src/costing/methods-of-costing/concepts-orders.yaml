job-costing-industry:
  unit: job
  section: job-costing
  stem: 'Job costing is best suited to a:'
  answer: Printing press
  explanation: Each order is made to a customer's specification, so its cost is collected separately.
  wrong:
    Sugar mill: Continuous, uniform output calls for process costing.
    Coal mine: A single product calls for unit costing.
    Bus company: A service calls for operating costing.

specific-order-costing:
  unit: job
  section: job-costing
  stem: Which of these is not a form of specific order costing?
  answer: Process costing
  explanation: Specific order costing covers separate jobs, batches and contracts. Process costing averages cost over continuous output.
  wrong:
    Job costing: Each job is a separate order.
    Batch costing: Each batch is costed like a job.
    Contract costing: A contract is a large, long job.

job-costing-feature:
  unit: job
  section: job-costing
  stem: Which is a feature of job costing?
  answer: Work is done to each customer's order
  explanation: Jobs differ from one another, and each is a cost unit with its own number.
  wrong:
    Identical units are made for stock: That is mass production, costed by process or unit.
    Cost is averaged over all output: Averaging would hide the differences between jobs.
    One stage's output feeds another: That describes process costing.

job-costing-limitation:
  unit: job
  section: job-costing
  stem: Which is a drawback of job costing?
  answer: It needs much clerical work
  explanation: Material and time must be recorded for every job, which is costly and open to error.
  wrong:
    It hides the profit on each order: Showing each order's profit is its main merit.
    It gives no basis for quotations: Past job costs are the usual basis for estimates.
    It leaves overhead out of cost: Overhead is absorbed into every job.

production-order:
  unit: job
  section: job-records
  stem: Which document authorises the factory to begin work on a job?
  answer: Production order
  explanation: It gives the job its number and tells the shops what to make and by when.
  wrong:
    Purchase order: This is sent to a supplier, to buy material.
    Job cost sheet: This collects the costs once work has begun.
    Completion report: This tells the costing office that work has ended.

job-cost-sheet:
  unit: job
  section: job-records
  stem: 'The material, wages and overhead of one order are brought together in the:'
  answer: Job cost sheet
  explanation: Each job has a cost sheet or cost card, posted from requisitions, time records and overhead rates.
  wrong:
    Wages abstract: This analyses wages alone, across all jobs.
    Bill of materials: This lists the materials needed and no other costs.
    Stores ledger account: This records one material, across all jobs.

job-overhead:
  unit: job
  section: job-records
  stem: How is factory overhead usually charged to a job?
  answer: At a predetermined rate
  explanation: A rate set in advance lets a job be costed and billed without waiting for the period to end.
  wrong:
    By tracing each item to the job: Overhead, by its nature, cannot be traced to jobs.
    Equally among all the jobs: A small job would bear as much as a large one.
    In proportion to its profit: Profit is not known until the cost is.

job-rework:
  unit: job
  section: job-records
  stem: 'Rework is needed because of one customer''s unusually exacting specification. Its cost is charged to:'
  answer: That particular job
  explanation: Rework that a job's own requirements cause is a cost of that job.
  wrong:
    General factory overhead: That suits normal rework that is common to all jobs.
    Costing profit and loss: That suits rework with an abnormal cause.
    Selling and distribution overhead: Rework is a cost of production.

batch-costing-industry:
  unit: batch
  section: batch-costing
  stem: 'Batch costing is most suitable for making:'
  answer: Medicinal tablets
  explanation: Tablets are made in lots of identical units, and each lot is costed as one job.
  wrong:
    Highway bridges: Each bridge is a separate contract.
    Made-to-measure suits: Each suit differs, so it is a job.
    Refined petrol: Refining is a continuous process.

batch-costing-nature:
  unit: batch
  section: batch-costing
  stem: 'Batch costing is a variation of:'
  answer: Job costing
  explanation: A batch of identical units is treated as one job, and its cost is then divided by the units in it.
  wrong:
    Process costing: That collects cost by process and period, not by order.
    Service costing: That is for undertakings that make no goods.
    Unit costing: That is for a single product made continuously.

batch-rejects:
  unit: batch
  section: batch-costing
  stem: A batch of 500 parts costs ₹18,000. As is normal, 50 are rejected and have no value. What is the cost of a good part?
  answer: ₹40
  explanation: 'The good parts bear the whole cost of the batch: ₹18,000 ÷ 450.'
  wrong:
    ₹36: This spreads the cost over the rejected parts as well.
    ₹39.60: This adds 10% to ₹36, but rejects are 10% of the parts made, not of the good ones.
    ₹32.40: This takes the rejects' cost away instead of loading it on good parts.

ebq-balance:
  unit: batch
  section: ebq
  stem: The economic batch quantity makes which total the least?
  answer: Set-up cost and carrying cost
  explanation: Larger batches need fewer set-ups but more stock. The best size balances the two.
  wrong:
    Ordering and purchase cost: These belong to buying, not to making in batches.
    Material and labour cost: These are the same a unit at any batch size.
    Selling and delivery cost: These do not depend on the size of a batch.

larger-batches:
  unit: batch
  section: ebq
  stem: With yearly demand unchanged, what happens when batches are made larger?
  answer: Set-up cost falls and carrying cost rises
  explanation: There are fewer set-ups in the year, but the average stock is higher.
  wrong:
    Set-up cost rises and carrying cost falls: That is the effect of smaller batches.
    Both set-up cost and carrying cost fall: A larger batch means more stock to carry.
    Both set-up cost and carrying cost rise: Fewer batches mean fewer set-ups.

set-up-cost-example:
  unit: batch
  section: ebq
  stem: Which of these is a set-up cost of a batch?
  answer: Wages for changing the dies
  explanation: Set-up costs arise once for each batch, in getting the machines ready, whatever its size.
  wrong:
    Insurance of stored parts: This is a cost of carrying stock.
    Steel used in each part: This varies with units, not with batches.
    All of these: Insurance and steel do not arise from setting up.

ebq-demand-change:
  unit: batch
  section: ebq
  stem: 'If yearly demand becomes four times as large and costs are unchanged, the economic batch quantity:'
  answer: Doubles
  explanation: Demand is under the square root in the formula, and the root of 4 is 2.
  wrong:
    Quadruples: This overlooks the square root.
    Halves: Greater demand makes the best batch larger.
    Is unchanged: Demand is part of the formula.

contract-costing-industry:
  unit: contract
  section: contract-features
  stem: Which business would use contract costing?
  answer: Shipbuilding
  explanation: Each ship is a large order that takes a long time, and is a cost unit by itself.
  wrong:
    Oil refining: This uses process costing.
    Toy making: This uses batch costing.
    Road haulage: This uses operating costing.

terminal-costing:
  unit: contract
  section: contract-features
  stem: 'Contract costing is also called:'
  answer: Terminal costing
  explanation: Each contract's account is closed, or terminated, when the work is complete.
  wrong:
    Operation costing: That is a refinement of process costing.
    Composite costing: That combines several methods for one product.
    Output costing: That is for a single uniform product.

contract-costs-direct:
  unit: contract
  section: contract-features
  stem: 'Compared with factory jobs, contracts carried out on site have:'
  answer: A higher share of direct costs
  explanation: Even supervision, power and plant at a site serve one contract, so they are charged directly.
  wrong:
    A higher share of indirect costs: Little besides head-office cost has to be apportioned.
    A shorter time to completion: Contracts often run for more than a year.
    A smaller cost for each order: Contracts are usually far larger than jobs.

contractee:
  unit: contract
  section: contract-features
  stem: 'The party for whom a contract is carried out is the:'
  answer: Contractee
  explanation: The contractee is the customer, who pays as the work is certified.
  wrong:
    Contractor: The contractor does the work.
    Subcontractor: A subcontractor does part of the work for the contractor.
    Surveyor: A surveyor or architect certifies the work.

material-at-site:
  unit: contract
  section: contract-account
  stem: 'In a contract account, unused material at the site at the year end is:'
  answer: Credited and carried forward
  explanation: It has not been consumed, so it is taken out of this year's cost and opens next year's account.
  wrong:
    Debited as a further cost: It was already debited when sent to the site.
    Added to the work certified: The architect certifies work done, not stores.
    Written off as a loss: It is an asset, not a loss.

plant-at-site:
  unit: contract
  section: contract-account
  stem: Plant costing ₹5,00,000 is sent to a site, and is valued at ₹4,20,000 at the year end. What net amount does the contract bear?
  answer: ₹80,000
  explanation: The contract is debited with the plant's cost and credited with its closing value, so it bears the depreciation.
  wrong:
    ₹5,00,000: The plant has not been used up.
    ₹4,20,000: This is the value carried forward.
    ₹9,20,000: The closing value is a credit, not a second debit.

subcontract-cost:
  unit: contract
  section: contract-account
  stem: 'A builder pays a specialist firm to install the lifts in one building. The payment is:'
  answer: A direct cost of that contract
  explanation: Subcontracted work is traceable to the contract and is debited to its account.
  wrong:
    An overhead shared by all contracts: Just one contract benefits from it.
    A deduction from the contract price: The price agreed with the customer is unchanged.
    An addition to the builder's plant: The lifts belong to the customer's building.

retention-money:
  unit: contract
  section: certification
  stem: 'The part of work certified that the customer holds back as security is:'
  answer: Retention money
  explanation: It is work certified less the cash paid, and protects the customer against defects and delay.
  wrong:
    Notional profit: That is the value of work done less its cost.
    Earnest money: That is a deposit which a bidder makes with a tender.
    Progress payment: That is the part of work certified that is paid.

work-uncertified:
  unit: contract
  section: certification
  stem: 'Work done on a contract but not yet certified is valued at:'
  answer: Cost
  explanation: No profit is counted on work until it has been approved.
  wrong:
    Contract price: That is the basis for work certified.
    Cost plus normal profit: That would take profit on work not yet approved.
    Nil: The work is an asset and is carried forward.

contract-wip-balance-sheet:
  unit: contract
  section: certification
  stem: In the traditional balance sheet of a contractor, what is deducted from work certified and uncertified?
  answer: Both profit in reserve and cash received
  explanation: Work in progress is shown net of the profit not yet taken and of the customer's payments.
  wrong:
    Both retention money and plant at the site: Retention is still due, and plant is a separate asset.
    The profit taken to profit and loss: It is the profit held in reserve that is deducted.
    The estimated cost to complete: Future costs are not entered in the accounts.

notional-profit:
  unit: contract
  section: contract-profit
  stem: 'Notional profit on a contract is:'
  answer: Work certified less the cost of work certified
  explanation: It is the profit that the work approved so far appears to have earned.
  wrong:
    Contract price less the estimated total cost: That is the estimated profit on the whole contract.
    Cash received less the cost of work to date: That is a cash position, not a profit.
    Work certified less the cash received: That is retention money.

early-stage-profit:
  unit: contract
  section: contract-profit
  stem: Work certified is 15% of the contract price. By the traditional rule, how much notional profit is taken?
  answer: None of it
  explanation: Below a quarter complete, the outcome is too uncertain for any profit to be taken.
  wrong:
    One-third: That applies from a quarter to under a half complete.
    Two-thirds: That applies once the contract is half complete.
    The whole: Part is held back on any unfinished contract.

contract-loss:
  unit: contract
  section: contract-profit
  stem: An incomplete contract shows a loss. How much of it goes to the profit and loss account?
  answer: The whole loss
  explanation: Prudence requires a loss to be recognised in full, whatever the stage of completion.
  wrong:
    One-third of the loss: The fractions apply to profits.
    Two-thirds of the loss: No part of a loss is held back.
    Nothing yet: A loss is not deferred until completion.

near-completion-profit:
  unit: contract
  section: contract-profit
  stem: 'For a contract that is almost complete, the profit taken is usually a proportion of the:'
  answer: Estimated total profit
  explanation: The remaining cost can now be judged, so estimated profit is scaled by work certified ÷ contract price.
  wrong:
    Retention money held: That is an amount owed, not a profit.
    Work uncertified: Uncertified work carries no profit.
    Cash received to date: Cash may scale the profit, but is not the profit being shared.

estimated-profit-case:
  unit: contract
  section: contract-profit
  stem: 'A contract is priced at ₹50 lakh. Work certified is ₹45 lakh, cost to date is ₹36 lakh, and ₹4 lakh more will finish it. The estimated total profit is:'
  answer: ₹10 lakh
  explanation: 'Estimated profit is the contract price less the cost to date and the cost to complete: 50 − 36 − 4.'
  wrong:
    ₹9 lakh: This sets the cost to date against work certified.
    ₹14 lakh: This leaves out the cost still to be incurred.
    ₹5 lakh: This sets the whole cost against work certified, not the price.

escalation-clause:
  unit: contract
  section: contract-terms
  stem: 'An escalation clause protects a contractor against:'
  answer: Rises in material prices and wage rates
  explanation: It lets the contract price be raised when input prices go beyond agreed limits.
  wrong:
    Wasteful use of material on the site: The clause covers prices, not the contractor's inefficiency.
    Late payment of bills by the customer: That calls for an interest clause.
    Penalties for finishing the work late: The contractor still bears the cost of its own delay.

cost-plus-contract:
  unit: contract
  section: contract-terms
  stem: 'A cost-plus contract is most suitable when:'
  answer: The cost cannot be estimated reliably
  explanation: The customer pays the actual cost plus an agreed profit, so the contractor need not guess at a price.
  wrong:
    The customer needs a firm price in advance: The price is not known until the work ends.
    The work is routine and prices are stable: A fixed price can then be quoted safely.
    The contractor's books must stay private: The customer usually has a right to inspect them.

cost-plus-drawback:
  unit: contract
  section: contract-terms
  stem: 'For the customer, the main drawback of a contract at cost plus a percentage is that:'
  answer: The contractor has little reason to economise
  explanation: Every extra rupee of cost is repaid and also raises the contractor's profit.
  wrong:
    The contractor bears the risk of price rises: That risk passes to the customer.
    The contractor's margin is kept secret: The margin is agreed in the contract.
    The price stays high when costs fall: The price falls along with the cost.
