strategic-abm:
  unit: abm
  section: abm
  stem: Which of these uses of activity costs is strategic, rather than operational, activity-based management?
  answer: Withdrawing from a channel that is costly to serve
  explanation: Strategic ABM changes which products and customers the firm has, and so the demand for activities.
  wrong:
    Shortening the time that each machine set-up takes: That does the same activity more efficiently.
    Rearranging a store so that goods move less: That improves how the work is done.
    Automating the matching of invoices: That lowers the cost of an existing activity.

customer-profit:
  unit: abm
  section: abm
  stem: A customer gives a gross margin of ₹3,00,000. It places 80 orders, costing ₹1,500 each, and needs 25 rush deliveries, costing ₹4,000 each. It is also allocated ₹1,00,000 of unavoidable head office cost. What does it add to profit?
  answer: ₹80,000
  explanation: 'Deduct the activities that it causes: 3,00,000 − 1,20,000 − 1,00,000.'
  wrong:
    −₹20,000: This charges head office cost, which would continue without the customer.
    ₹1,80,000: This leaves out the rush deliveries.
    ₹3,00,000: Gross margin ignores the cost of serving the customer.

cycle-efficiency:
  unit: abm
  section: value-added
  stem: An order spends 6 hours in processing, 2 in inspection, 4 in being moved and 12 in waiting. What share of its time adds value?
  answer: 25%
  explanation: Processing alone adds value, so the manufacturing cycle efficiency is 6 ÷ 24.
  wrong:
    33%: This counts inspection as adding value.
    50%: This treats everything but waiting as adding value.
    75%: That is the share that adds no value.

activity-budgeting:
  unit: abm
  section: unused-capacity
  stem: In what order does activity-based budgeting work?
  answer: Output, then activities, then resources
  explanation: It runs activity-based costing backwards, from forecast demand to the resources needed.
  wrong:
    Resources, then activities, then output: That is the direction in which activity-based costing assigns cost.
    Activities, then resources, then output: The volume of activity cannot be known before output is.
    Output, then resources, then activities: Resources are worked out from the activities that use them.

pareto-customers:
  unit: abm
  section: abm
  stem: A firm ranks its 500 customers by profit, and finds that about 100 of them give four fifths of it. It resolves to attend to those first. Which technique is this?
  answer: Pareto analysis
  explanation: It separates the vital few from the many, by the rough rule of 80 and 20.
  wrong:
    Value analysis: That compares a product's functions with their cost.
    Variance analysis: That compares actual results with standards.
    Gap analysis: That compares forecast performance with a goal.

jit-precondition:
  unit: jit
  section: jit
  stem: A plant wants to make much smaller batches under just-in-time, without raising its costs. What must it reduce first?
  answer: The time and cost of each set-up
  explanation: Small batches mean many set-ups, which are affordable only when each is quick.
  wrong:
    The number of deliveries by suppliers: Deliveries become more frequent under JIT.
    The range of skills of each worker: JIT cells need workers with several skills.
    Its preventive maintenance: With no buffer stock, breakdowns matter more.

jit-measure:
  unit: jit
  section: jit
  stem: A plant has adopted just-in-time. Which of its old performance measures now encourages the wrong behaviour?
  answer: Machine utilisation
  explanation: Keeping machines busy without demand builds the very stock that JIT seeks to remove.
  wrong:
    On-time delivery: That supports JIT.
    Manufacturing lead time: Shortening it is a main aim of JIT.
    First-pass yield: JIT depends on making things right the first time.

backflush-feature:
  unit: jit
  section: backflush
  stem: What marks backflush accounting?
  answer: Costs are assigned at standard once goods are finished or sold
  explanation: It works backwards from output, with no tracking through work in progress.
  wrong:
    Costs are tracked through work in progress at each operation: That is traditional, sequential tracking.
    Past costs are restated whenever standards are revised: Nothing is restated.
    Costs of service centres are passed back and forth: That is reciprocal apportionment.

backflush-suits:
  unit: jit
  section: backflush
  stem: For which business would backflush accounting give nearly the same results as detailed tracking?
  answer: An assembler with a one-day cycle and tiny stocks
  explanation: With almost no stock, nearly all cost belongs to the goods sold under either method.
  wrong:
    A shipyard with several vessels partly built: Its large work in progress would go unrecorded.
    A toy maker that builds stock for a festival: Its stocks are large and changing.
    A jobbing shop with no standard costs: Backflushing needs reliable standards.

backflush-balance:
  unit: jit
  section: backflush
  stem: 'A firm with no opening stock backflushes at two points: purchase of materials and completion. It buys materials of ₹5,30,000 at standard prices, completes 10,000 units with standard materials of ₹50, and sells 9,600. What remains in its raw and in-process account?'
  answer: ₹30,000
  explanation: Completion takes 10,000 × ₹50 out of the account.
  wrong:
    ₹50,000: That would be left if the trigger were sale.
    ₹5,00,000: That is the sum moved to finished goods.
    Nil: That would be so if purchases were not a trigger point.

throughput-per-unit:
  unit: throughput
  section: throughput
  stem: A product sells for ₹500. It takes materials of ₹180, salaried labour of ₹90 and fixed overhead of ₹110. What is its throughput?
  answer: ₹320
  explanation: Throughput is sales less totally variable cost, which here is materials alone.
  wrong:
    ₹230: This deducts labour, which is treated as a fixed operating expense.
    ₹120: That is profit after all costs.
    ₹200: That is its conversion cost.

find-bottleneck:
  unit: throughput
  section: constraints
  stem: Demand needs 900 hours of cutting, 1,500 of welding, 660 of painting and 1,900 of assembly. The hours available are 1,000, 1,200, 600 and 2,000. Which is the tightest constraint?
  answer: Welding
  explanation: It is loaded to 125% of its capacity, the highest of the four.
  wrong:
    Painting: It has the fewest hours, but is loaded to 110%.
    Assembly: It needs the most hours, but has enough.
    Cutting: It is loaded to just 90%.

non-bottleneck-gain:
  unit: throughput
  section: constraints
  stem: An engineer proposes to spend ₹2 lakh to speed up a machine that feeds the bottleneck and already has idle time. What will happen to throughput?
  answer: It will stay the same
  explanation: The bottleneck sets the plant's output. An hour saved elsewhere only adds idle time or stock.
  wrong:
    It will rise with that machine's speed: The extra parts cannot pass the bottleneck.
    It will rise by the value of the extra stock: Throughput is earned on sales, not on stock.
    It will fall by ₹2 lakh: The outlay is investment or expense, not a cut in throughput.

focusing-steps:
  unit: throughput
  section: constraints
  stem: In Goldratt's theory of constraints, which step comes straight after identifying the constraint?
  answer: Exploiting it
  explanation: First get the most from the constraint as it is, before spending to enlarge it.
  wrong:
    Elevating it: Adding capacity comes after exploiting and subordinating.
    Subordinating the rest: That follows the decision on how to exploit it.
    Seeking the next one: That comes once this constraint is broken.

ratio-below-one:
  unit: throughput
  section: ta-ratio
  stem: A product's throughput accounting ratio is 0.8. Which step would raise it?
  answer: Cutting its time on the bottleneck
  explanation: The same throughput is then earned in less of the scarce time.
  wrong:
    Cutting its time on idle machines: The ratio uses bottleneck time alone.
    Making more of it for stock: Stock earns no throughput.
    All of these: Neither stock nor time on other machines enters the ratio.

generic-benchmarking:
  unit: benchmarking
  section: benchmarking-types
  stem: A hospital studies a motor racing pit crew to improve its handover of patients after surgery. Which kind of benchmarking is this?
  answer: Generic
  explanation: It compares a similar process in a quite different industry.
  wrong:
    Competitive: That would compare it with a rival hospital.
    Internal: That would compare its own wards.
    Strategic: That compares long-term choices of direction.

internal-benchmarking:
  unit: benchmarking
  section: benchmarking-types
  stem: A bank benchmarks its loan processing against its own best branch and no one else. What is the main weakness of this?
  answer: Its best branch may lag well behind other firms
  explanation: Internal benchmarking is easy, but cannot reveal better practice outside.
  wrong:
    The data will be hard to get from the branches: Access to data is its chief strength.
    Its secrets will be exposed to competitors: Nothing leaves the bank.
    The branches' processes cannot be compared: They do the same work.

teardown:
  unit: benchmarking
  section: benchmarking-types
  stem: "A car maker buys a rival's model and takes it apart to compare its features, parts and likely cost. This is:"
  answer: Product benchmarking
  explanation: Also called reverse engineering or tear-down, it compares the thing made.
  wrong:
    Process benchmarking: That compares how work is done.
    Internal benchmarking: That stays within one organisation.
    Global benchmarking: That is marked by comparison across countries.

benchmarking-start:
  unit: benchmarking
  section: benchmarking-steps
  stem: What is the first step in a benchmarking study?
  answer: Deciding what to benchmark
  explanation: The process and its measures must be chosen before partners or data can be.
  wrong:
    Choosing a partner to visit: The right partner depends on the process chosen.
    Measuring the performance gap: That needs data from both sides.
    Setting targets to improve: Targets follow from the gap.

benchmarking-conduct:
  unit: benchmarking
  section: benchmarking-steps
  stem: Which practice breaks the usual code of conduct for benchmarking?
  answer: Asking for data of a kind that one would not share
  explanation: The principle of exchange is to be ready to give what one asks for.
  wrong:
    Agreeing beforehand how the findings will be used: The code encourages that.
    Studying one's own process before a visit: Preparation is one of its principles.
    None of these: One-sided requests break the principle of exchange.

jit-needs:
  unit: jit
  section: jit
  stem: With its buffer stocks gone, what does a just-in-time plant rely on to keep running?
  answer: All of these
  explanation: Any late delivery, breakdown or defect now stops the line, so each must be prevented.
  wrong:
    Frequent, punctual deliveries: True, but it needs sound machines and good parts too.
    Preventive maintenance: True, but it needs punctual deliveries and good parts too.
    Parts free of defects: True, but it needs punctual deliveries and sound machines too.
