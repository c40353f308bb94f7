process-costing-industry:
  unit: process
  section: process-costing
  stem: 'Process costing is used in making:'
  answer: All of these
  explanation: Each is a uniform product that flows continuously through a series of processes.
  wrong:
    Paper: True, but so are sugar and chemicals.
    Refined sugar: True, but so are paper and chemicals.
    Bulk chemicals: True, but so are paper and sugar.

process-cost-collection:
  unit: process
  section: process-costing
  stem: 'In process costing, costs are collected for each:'
  answer: Stage of production, for a period
  explanation: The cost of each process for the period is averaged over its output.
  wrong:
    Customer's order, until it is complete: That is job costing.
    Lot of identical articles: That is batch costing.
    Site at which work is done: That is contract costing.

operation-costing:
  unit: process
  section: process-costing
  stem: Which refinement of process costing finds the cost of each separate step within a process?
  answer: Operation costing
  explanation: Each operation is a cost centre, which gives closer control in repetitive manufacture.
  wrong:
    Operating costing: Despite the similar name, that is the costing of services.
    Terminal costing: That is another name for contract costing.
    Uniform costing: That is the use of common practices by several firms.

normal-loss-borne:
  unit: process
  section: normal-loss
  stem: Who or what bears the cost of a normal process loss?
  answer: The good units produced
  explanation: An unavoidable loss is part of the cost of getting good output, so it raises the cost of each unit.
  wrong:
    The costing profit and loss account: That bears an abnormal loss.
    The supplier of the material: The loss comes from the process, not from faulty supply.
    The firm's general reserve: Reserves are not used to absorb production costs.

normal-loss-scrap:
  unit: process
  section: normal-loss
  stem: 'The scrap value of normal loss is:'
  answer: Credited to the process account
  explanation: It reduces the cost that the good output has to bear.
  wrong:
    Debited to the process account: A recovery lowers cost, so it is a credit.
    Credited to the sales account: It is set against cost, not shown as turnover.
    Debited to the abnormal loss account: That account deals with loss beyond the normal.

abnormal-loss-units:
  unit: process
  section: abnormal
  stem: 'Input is 5,000 kg, normal loss is 8% of input, and output is 4,520 kg. There is an:'
  answer: Abnormal loss of 80 kg
  explanation: Normal output is 4,600 kg, and actual output is 80 kg short of it.
  wrong:
    Abnormal gain of 80 kg: A gain needs output above 4,600 kg.
    Abnormal loss of 480 kg: This is the whole loss, of which 400 kg is normal.
    Abnormal loss of 400 kg: This is the normal loss.

abnormal-loss-valuation:
  unit: process
  section: abnormal
  stem: 'In a process account, units of abnormal loss are valued at:'
  answer: The cost of a good unit
  explanation: They bear the same cost as good output, so that the loss does not change the cost of the product.
  wrong:
    Their realisable value as scrap: That is how normal loss is valued.
    Their final selling price: No profit is counted on lost units.
    The cost of material alone: They have absorbed wages and overhead too.

abnormal-gain-meaning:
  unit: process
  section: abnormal
  stem: 'An abnormal gain arises in a process when:'
  answer: Actual loss is less than normal loss
  explanation: Output is then higher than was expected from the input.
  wrong:
    Actual loss is more than normal loss: That gives an abnormal loss.
    Scrap sells for more than expected: The gain is one of quantity, not of price.
    Actual cost is below the budget: That is a saving in spending, not in yield.

abnormal-gain-entry:
  unit: process
  section: abnormal
  stem: How is an abnormal gain entered in the process account?
  answer: Debited at the cost of good units
  explanation: The debit balances the extra output credited, and the abnormal gain account is credited.
  wrong:
    Credited at the cost of good units: That is the entry for an abnormal loss.
    Debited at the units' scrap value: The gain is valued like good output.
    Credited at the units' scrap value: That is the entry for normal loss.

net-abnormal-loss:
  unit: process
  section: abnormal
  stem: An abnormal loss of 60 units is valued at ₹50 each, and they sell as scrap at ₹8 each. What is charged to costing profit and loss?
  answer: ₹2,520
  explanation: The abnormal loss account is debited with ₹3,000 and credited with ₹480 from the scrap.
  wrong:
    ₹3,000: This ignores what the scrap recovers.
    ₹3,480: The scrap proceeds reduce the loss; they are not added.
    ₹480: This is the scrap recovery, not the loss.

abnormal-gain-scrap-adjustment:
  unit: process
  section: abnormal
  stem: 'Before an abnormal gain goes to costing profit and loss, it is reduced by:'
  answer: The scrap income forgone on those units
  explanation: Fewer units were scrapped than the normal loss account expected, so the gain makes up that shortfall.
  wrong:
    The scrap value of all normal loss: Just the units that were not lost matter.
    The overhead absorbed by those units: Their cost stays in the value of the gain.
    The profit expected on those units: The gain is at cost and holds no profit.

equivalent-production-meaning:
  unit: equivalent
  section: equivalent-units
  stem: 'Equivalent production expresses:'
  answer: Partly finished units as whole units
  explanation: For example, 400 units that are 25% complete equal 100 finished units.
  wrong:
    Several products as one standard product: That is a way of weighting joint or graded products.
    Actual output as standard hours: That is the standard hour, used in control ratios.
    Lost units at their scrap value: That is the valuation of normal loss.

material-added-at-start:
  unit: equivalent
  section: equivalent-units
  stem: 'All material is added at the start of a process. Closing work in progress is 800 units, 40% converted. Its equivalent units for material are:'
  answer: 800
  explanation: Each unit already holds all its material, whatever its stage of conversion.
  wrong:
    320: This is the figure for wages and overhead.
    480: This is the conversion work still to be done.
    1,120: This adds the units for material and for conversion, which are kept apart.

normal-loss-equivalent-units:
  unit: equivalent
  section: equivalent-units
  stem: In the usual statement of equivalent production, which item is given no equivalent units?
  answer: Normal loss
  explanation: Leaving it out spreads its cost over the other units.
  wrong:
    Abnormal loss: It is counted, so that it bears its own cost.
    Closing work in progress: It is counted to its stage of completion.
    None of these: Normal loss is given none.

average-method:
  unit: equivalent
  section: equivalent-units
  stem: Which method merges the cost of opening work in progress with the current period's cost?
  answer: Weighted average
  explanation: One rate is found from both costs, so the stage reached by opening work in progress is not needed.
  wrong:
    First in, first out: This keeps the opening cost apart and uses current cost for the rate.
    Last in, first out: This also keeps the two layers of cost apart.
    Reverse cost: This is a method for by-products.

transferred-in-completion:
  unit: equivalent
  section: equivalent-units
  stem: In a second process, closing work in progress is 30% converted. How complete is it for the cost brought from the earlier process?
  answer: 100%
  explanation: Every unit had passed wholly through the earlier process before it arrived.
  wrong:
    30%: This applies to the second process's own conversion cost.
    70%: This is the conversion still to be done.
    65%: The stages of the two processes are not averaged.

inter-process-purpose:
  unit: equivalent
  section: inter-process
  stem: Why is output sometimes passed to the next process at a price above cost?
  answer: To judge each process against the market
  explanation: Each process then shows its own profit, and cannot hide behind another's efficiency.
  wrong:
    To raise the firm's real profit: Internal transfers cannot change the real profit.
    To make stock simpler to value: It makes valuation harder.
    To recover the normal loss: Normal loss is already in the cost of output.

unrealised-profit:
  unit: equivalent
  section: inter-process
  stem: 'Where transfers include inter-process profit, closing stock is shown in the balance sheet:'
  answer: Less the unrealised profit in it
  explanation: A firm cannot earn profit from itself, so a provision brings the stock back to cost.
  wrong:
    At the full transfer price: That would count profit on goods not yet sold.
    At its final selling price: That would anticipate even more profit.
    At its material cost alone: Wages and overhead are real costs of the stock.

unrealised-profit-case:
  unit: equivalent
  section: inter-process
  stem: A process's closing stock is ₹30,000, of which ₹24,000 came from the one earlier process at cost plus 20%. What profit in it is unrealised?
  answer: ₹4,000
  explanation: Profit lies in the transferred part alone, and is 20 ÷ 120 of ₹24,000.
  wrong:
    ₹4,800: This takes 20% of the transfer price, but the rate is on cost.
    ₹5,000: This treats the process's own costs as holding profit too.
    ₹6,000: This is the cost that the process itself added.

joint-products-meaning:
  unit: joint
  section: joint-products
  stem: 'Two products of similar importance that arise together from one process are:'
  answer: Joint products
  explanation: They come from the same input and process, and each has a significant sales value.
  wrong:
    By-products: A by-product has minor value beside the main product.
    Equivalent units: These are a measure of partly finished work.
    Substitutes: These are goods that a buyer uses in place of each other.

split-off-point:
  unit: joint
  section: joint-products
  stem: 'The stage at which joint products become separately identifiable is the:'
  answer: Split-off point
  explanation: Costs up to it are joint costs, and costs after it belong to individual products.
  wrong:
    Break-even point: That is the level of sales with no profit or loss.
    Reorder point: That is the stock level at which an order is placed.
    Shut-down point: That is the level of sales below which closing is cheaper.

by-product-example:
  unit: joint
  section: joint-products
  stem: Which of these is a by-product?
  answer: Molasses in a sugar mill
  explanation: It arises incidentally and has a small value beside the sugar.
  wrong:
    Diesel in a refinery: It is a major output, and so a joint product.
    Flour in a flour mill: It is the main product; bran is the by-product.
    Cane in a sugar mill: It is the raw material.

physical-units-weakness:
  unit: joint
  section: joint-cost
  stem: Which method gives every joint product the same joint cost per kg?
  answer: Physical units method
  explanation: Cost is shared by weight, so a low-priced product may be made to show a loss.
  wrong:
    Sales value at split-off method: A dearer product bears more for each kg.
    Net realisable value method: Cost follows value, not weight.
    Survey method: Points give each product a different weighting.

sales-value-margin:
  unit: joint
  section: joint-cost
  stem: 'Joint products are sold at split-off, and joint cost is shared by their sales values. Each will show the same:'
  answer: Gross margin percentage
  explanation: Each bears the same cost for a rupee of sales.
  wrong:
    Gross profit in rupees: The product with larger sales shows a larger profit.
    Cost per unit of output: That results from the physical units method.
    Share of the joint cost: Shares differ as sales values do.

survey-method:
  unit: joint
  section: joint-cost
  stem: Which method shares joint cost by point values that reflect technical and market factors?
  answer: Survey method
  explanation: Each product's quantity is multiplied by points set after a technical study.
  wrong:
    Average unit cost method: This treats all units alike.
    Reverse cost method: This works back from the selling price.
    Contribution margin method: This treats variable and fixed costs separately.

contribution-margin-method:
  unit: joint
  section: joint-cost
  stem: 'Under the contribution margin method, the variable part of joint cost is shared by:'
  answer: Physical quantity
  explanation: Variable cost is shared by units or weight, and fixed cost by the contribution that results.
  wrong:
    Contribution earned: That is the basis for the fixed part.
    Further processing cost: Costs after split-off play no part in the sharing.
    Net profit: Profit is not known until the costs are shared.

further-processing-irrelevant:
  unit: joint
  section: further-processing
  stem: Which is irrelevant in deciding whether to process a joint product further?
  answer: Its share of joint cost
  explanation: Joint cost is the same whether the product is sold at split-off or processed further.
  wrong:
    Its sales value at split-off: This is given up by processing further.
    Its further processing cost: This is the extra cost of the decision.
    Its final sales value: This gives the extra revenue.

further-processing-case:
  unit: joint
  section: further-processing
  stem: 'A joint product bears joint cost of ₹25 a kg. It sells for ₹40 at split-off, or ₹52 after further work costing ₹15. Further work:'
  answer: Lowers profit by ₹3 a kg
  explanation: It adds ₹12 of revenue and ₹15 of cost.
  wrong:
    Raises profit by ₹12 a kg: This is the extra revenue, before the extra cost.
    Raises profit by ₹37 a kg: This forgets the ₹40 that could be had at split-off.
    Lowers profit by ₹28 a kg: This counts the joint cost, which arises either way.

by-product-credit:
  unit: joint
  section: by-products
  stem: 'The net realisable value of a by-product is commonly:'
  answer: Deducted from the cost of the main process
  explanation: The main products then bear the joint cost that is left.
  wrong:
    Added to the cost of the main process: It is a recovery, so it lowers cost.
    Credited to the abnormal gain account: A by-product is a normal result of the process.
    Carried to a capital reserve: It is ordinary operating income.

reverse-cost-method:
  unit: joint
  section: by-products
  stem: Which method finds a by-product's cost by deducting estimated profit and later costs from its sales value?
  answer: Reverse cost method
  explanation: It works back from the selling price to the cost at the split-off point.
  wrong:
    Replacement cost method: This values a by-product used in the factory at the price of buying it.
    Other income method: This gives the by-product no cost at all.
    Standard cost method: This credits the process at a rate fixed in advance.
