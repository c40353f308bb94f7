bin-card:
  unit: stores
  section: documents
  stem: Which record is kept by the storekeeper and shows quantities but no values?
  answer: Bin card
  explanation: A bin card stays with the material and shows receipts, issues and the balance in quantity.
  wrong:
    Stores ledger: The costing office keeps it, in both quantity and value.
    Job card: It records a worker's time on a job.
    Material abstract: It analyses the value of issues by job.

purchase-requisition:
  unit: stores
  section: documents
  stem: Which document asks the buying department to obtain material?
  answer: Purchase requisition
  explanation: The storekeeper or a user department raises it, and it starts the purchase.
  wrong:
    Purchase order: This goes from the buying department to the supplier.
    Material requisition note: This asks the store to issue material that it already holds.
    Goods received note: This records the arrival of the goods.

bill-of-materials:
  unit: stores
  section: documents
  stem: 'A complete list of the materials needed for a job, with their quantities, is the:'
  answer: Bill of materials
  explanation: The design or planning department prepares it, and it can serve as one requisition for the whole job.
  wrong:
    Material transfer note: This records a move of material from one job to another.
    Material return note: This records surplus sent back to the store.
    Stores ledger: This is the running account of each item held.

abc-analysis:
  unit: stores
  section: stock-control
  stem: 'In ABC analysis of stores, the top category holds items that are:'
  answer: Few in number and high in usage value
  explanation: About a tenth of the items often make up some 70% of the value used, so they get the closest control.
  wrong:
    Many in number and low in usage value: These form the lowest category, which gets simple controls.
    Vital to production, at any value: That is the test in VED analysis.
    Issued most often, at any value: That is the test in FSN analysis.

ved-analysis:
  unit: stores
  section: stock-control
  stem: Which technique ranks spare parts by how critical they are to production?
  answer: VED analysis
  explanation: Spares are classed as vital, essential or desirable, by the harm that running out would do.
  wrong:
    ABC analysis: This ranks items by the value used in a year.
    FSN analysis: This ranks items by how fast they move.
    HML analysis: This ranks items by the price of one unit.

perpetual-inventory:
  unit: stores
  section: stock-control
  stem: 'Recording the stock balance after every receipt and issue is known as:'
  answer: Perpetual inventory
  explanation: The records show the balance at all times, and continuous stocktaking tests them.
  wrong:
    Continuous stocktaking: That is the physical counting of a few items each day.
    Periodic inventory: That finds the balance by a count at the end of a period.
    Two-bin system: That is a way of signalling when to reorder.

inventory-turnover:
  unit: stores
  section: stock-control
  stem: 'A low inventory turnover ratio for a material suggests that it is:'
  answer: Slow-moving
  explanation: The ratio is material consumed ÷ average stock. A low figure means that stock is large compared with use.
  wrong:
    Fast-moving: Fast movers have a high ratio.
    Understocked: Too little stock would raise the ratio.
    Overpriced: The ratio measures speed of use, not the price paid.

just-in-time:
  unit: stores
  section: stock-control
  stem: 'Just-in-time purchasing mainly aims to cut:'
  answer: The cost of carrying stock
  explanation: Material arrives in small lots as it is needed, so very little is held.
  wrong:
    The number of deliveries made: Deliveries become more frequent, not fewer.
    The wage rate of operators: Purchasing policy does not set wage rates.
    The firm's reliance on suppliers: With no buffer, the firm relies on them more.

eoq-equality:
  unit: stores
  section: eoq
  stem: 'At the economic order quantity, the yearly ordering cost equals the yearly:'
  answer: Carrying cost
  explanation: One cost falls and the other rises as orders get larger. Their total is least where they are equal.
  wrong:
    Purchase cost: This is the same at every order size, unless there are discounts.
    Stock-out cost: The basic model assumes that stock never runs out.
    Freight cost: Freight is not what the model balances against ordering.

carrying-cost-items:
  unit: stores
  section: eoq
  stem: Which of these is a cost of carrying stock?
  answer: Both insurance and obsolescence
  explanation: 'Carrying costs grow with the stock held: interest, storage, insurance, deterioration and obsolescence.'
  wrong:
    Both tendering and follow-up: These arise with each order, so they are ordering costs.
    Inspection of each delivery: This grows with the number of orders, not with the stock held.
    Contribution on lost sales: This is a cost of running out of stock.

reorder-level:
  unit: stores
  section: levels
  stem: 'Where no safety stock is stated, the reorder level is:'
  answer: Maximum usage × maximum lead time
  explanation: The order is placed early enough to last through the heaviest use and the slowest delivery.
  wrong:
    Minimum usage × minimum lead time: This is the deduction made in finding the maximum level.
    Maximum usage × minimum lead time: Stock would run out whenever delivery was slow.
    Normal usage × urgent lead time: This gives the danger level.

danger-level:
  unit: stores
  section: levels
  stem: At which stock level are normal issues stopped and emergency purchases made?
  answer: Danger level
  explanation: It is usually set below the minimum level, as normal usage × the lead time for an emergency purchase.
  wrong:
    Reorder level: Here a routine order is placed and issues go on.
    Average level: This is a measure of the stock held, not a signal.
    Maximum level: This is the ceiling that guards against overstocking.

purchase-cost-exclusion:
  unit: pricing
  section: receipts
  basis: CAS 6
  stem: Which of these is left out of the cost of material purchased?
  answer: GST on which credit is available
  explanation: Tax that comes back as input tax credit is not a cost to the buyer.
  wrong:
    Freight to the factory: Freight inwards is directly attributable to the purchase.
    Insurance during transit: Transit insurance is a cost of bringing the material in.
    Basic customs duty on import: No credit is given for this duty, so it is a cost.

fifo-rising-prices:
  unit: pricing
  section: issues
  stem: When prices are rising, which method of pricing issues gives the highest profit?
  answer: FIFO
  explanation: The oldest and cheapest lots are charged to production, while closing stock carries the latest prices.
  wrong:
    LIFO: It charges the latest, dearest lots, which lowers profit.
    Weighted average: It gives a profit between those of FIFO and LIFO.
    Replacement price: It charges today's high prices to production.

lifo-current-cost:
  unit: pricing
  section: issues
  stem: Which method charges production at the most recent purchase prices?
  answer: Last in, first out
  explanation: The latest lot is treated as issued first, so cost is near current prices and stock stays at old ones.
  wrong:
    First in, first out: This charges the oldest prices to production.
    Weighted average: This blends old and new prices.
    Standard price: This uses a price fixed in advance.

weighted-average-recomputed:
  unit: pricing
  section: issues
  stem: 'Under the moving weighted average method, a new issue price is worked out after each:'
  answer: Receipt
  explanation: A purchase at a different price changes the value of stock ÷ its quantity. An issue leaves that rate unchanged.
  wrong:
    Issue: An issue takes out quantity and value at the same rate.
    Month: That is the periodic weighted average.
    Stock count: A count checks quantities and does not set the price.

base-stock:
  unit: pricing
  section: issues
  stem: Which method keeps a fixed minimum quantity of stock at its original cost?
  answer: Base stock method
  explanation: The minimum quantity is treated like a fixed asset, and stock above it is priced by FIFO or LIFO.
  wrong:
    Standard price method: This prices all issues at a predetermined rate.
    Inflated price method: This raises the issue price to cover normal loss.
    Specific price method: This charges a job with the lot bought for it.

normal-material-loss:
  unit: pricing
  section: losses
  stem: How is the normal evaporation of a liquid in store treated?
  answer: It is absorbed by the good units
  explanation: An unavoidable loss is part of cost, usually through a higher issue price for what remains.
  wrong:
    It is charged to costing profit and loss: That is the treatment of an abnormal loss.
    It is recovered from the storekeeper: No one is at fault for a natural loss.
    It is carried forward as an asset: Material that has gone brings no future benefit.

defectives:
  unit: pricing
  section: losses
  stem: 'Faulty units that can be made good by spending more on them are:'
  answer: Defectives
  explanation: Defectives can be reworked economically and then sold as good units or seconds.
  wrong:
    Spoilage: Spoiled units are too damaged to be put right economically.
    Scrap: Scrap is residue of small value, such as metal turnings.
    By-products: These are saleable minor outputs, not faulty units.

waste-and-scrap:
  unit: pricing
  section: losses
  stem: How does scrap differ from waste?
  answer: Scrap has a small recoverable value
  explanation: Scrap can be sold or reused without further work. Waste, such as smoke or dust, usually fetches nothing.
  wrong:
    Scrap arises from abnormal causes: Either of them may be normal or abnormal.
    Scrap can be made into good units: That describes defectives.
    Scrap is a main aim of production: It is an incidental residue.
