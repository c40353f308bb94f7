three-themes:
  unit: value-chain
  section: themes
  stem: 'Shank and Govindarajan build strategic cost management on value chain analysis, strategic positioning analysis and:'
  answer: Cost driver analysis
  explanation: The three themes ask where cost arises, how the firm competes, and what causes its costs.
  wrong:
    Variance analysis: That belongs to traditional cost control.
    Break-even analysis: That treats volume as the sole cause of cost.
    Ratio analysis: That interprets financial statements.

structural-driver:
  unit: value-chain
  section: themes
  stem: A tyre maker is reviewing what drives its costs. Which of these is a structural, rather than an executional, driver?
  answer: The scale of the plant that it builds
  explanation: 'Structural drivers are basic choices: scale, scope, experience, technology and complexity.'
  wrong:
    How far its workers are involved: Workforce involvement is executional.
    How fully it uses its capacity: Capacity utilisation is executional.
    How well its plant is laid out: Layout efficiency is executional.

supplier-linkage:
  unit: value-chain
  section: linkages
  stem: A biscuit maker has its supplier deliver chocolate as liquid in tankers. The supplier stops moulding bars, and the maker stops melting them. What has been exploited?
  answer: A vertical linkage in the value chain
  explanation: Looking across the boundary between two firms removes cost from both.
  wrong:
    A linkage between its departments: The saving needed a change at another firm.
    Backward integration: The maker has not taken over the supply.
    An economy of scale: Volume has not changed.

positioning:
  unit: value-chain
  section: themes
  stem: One firm sells commodity cement on price, and another sells designer tiles on style. Which tool matters much more to the cement firm?
  answer: Tight standard costs for manufacturing
  explanation: A cost leader in a mature market lives by meeting engineered cost targets.
  wrong:
    Analysis of the return on brand spending: That is critical to a differentiator.
    Tracking of time to launch new designs: Speed of innovation matters to a differentiator.
    Pricing by each buyer's perceived value: A commodity sells at the market's price.

control-or-reduction:
  unit: reduction
  section: control-and-reduction
  stem: A part's standard cost is ₹100, and it has been costing ₹108. Closer supervision brings it to ₹100, and a redesign then brings it to ₹94 with no loss of quality. How much is cost reduction?
  answer: ₹6
  explanation: Getting back to the standard is cost control. Lowering the standard itself, for good, is cost reduction.
  wrong:
    ₹8: That is the result of cost control.
    ₹14: That adds control and reduction together.
    Nil: A lasting saving with the same quality is a true reduction.

kaizen-costing:
  unit: reduction
  section: control-and-reduction
  stem: "A scooter is in production. Each month, teams must make it for 0.5% less than the previous month's actual cost. This is:"
  answer: Kaizen costing
  explanation: It seeks small, continual reductions in the manufacturing stage, from the latest actual cost.
  wrong:
    Target costing: That works at the design stage, from a market price.
    Standard costing: That aims to meet a standard that stays fixed for the period.
    Life cycle costing: That totals costs from design to withdrawal.

value-index:
  unit: redesign
  section: value-engineering
  stem: A kettle's heating, pouring, insulating and styling functions take 40%, 10%, 20% and 30% of its cost. Customers weight them 50%, 15%, 20% and 15%. Where should value engineers cut cost first?
  answer: Styling
  explanation: It takes 30% of the cost for 15% of the worth, the lowest ratio of worth to cost.
  wrong:
    Heating: It costs the most, but customers value it still more.
    Pouring: It is worth more than its share of the cost.
    Insulating: Its cost matches its worth.

esteem-value:
  unit: redesign
  section: value-engineering
  stem: 'In value analysis, the gold plating that makes a pen desirable, without making it write better, adds:'
  answer: Esteem value
  explanation: Esteem value comes from the features that make people want to own a thing.
  wrong:
    Use value: That comes from doing its job.
    Place value: That comes from being where it is needed.
    None of these: Attractiveness is a recognised kind of value.

reengineering:
  unit: redesign
  section: bpr
  stem: "An insurer's claims pass through seven departments in 30 days. It scraps the routine, and one case worker with a shared database now settles a claim in two. This is:"
  answer: Business process re-engineering
  explanation: The whole process was redesigned from scratch for a dramatic gain.
  wrong:
    Improvement by kaizen: That improves the existing process in small steps.
    Business process outsourcing: The work has stayed inside the firm.
    Simple automation: That would speed up the same seven steps.

cost-of-ownership:
  unit: supply-chain
  section: supply-chain
  stem: Supplier P charges ₹100 a part, and 4% of its parts need rework at ₹200 each. Q charges ₹104, and 1% need the same rework. Which is cheaper overall?
  answer: Q, by ₹2 a part
  explanation: The total cost of ownership is ₹108 from P and ₹106 from Q.
  wrong:
    P, by ₹4 a part: That compares the prices alone.
    Q, by ₹6 a part: That compares the rework alone.
    Q, by ₹4 a part: That leaves out the rework on Q's parts.

postponement:
  unit: supply-chain
  section: supply-chain
  stem: A paint company ships white base to its dealers, who tint it once a customer chooses a shade. Which supply chain practice is this?
  answer: Postponement
  explanation: Delaying the last step until demand is known gives wide variety from little stock.
  wrong:
    Cross-docking: That moves goods from one vehicle to another without storing them.
    Vendor-managed inventory: That lets the supplier decide when to replenish.
    Forward buying: That is buying early to gain from a low price.

vendor-managed-stock:
  unit: supply-chain
  section: supply-chain
  stem: A supermarket stops sending orders to a detergent maker. The maker now reads the shops' till and stock data, and decides itself when to deliver. What should this do to the bullwhip effect?
  answer: Weaken it, as the maker plans on true demand
  explanation: Vendor-managed inventory removes a stage of ordering, and with it a source of distortion.
  wrong:
    Strengthen it, as the maker gets no orders: Orders were the distorted signal. Till data is a better one.
    Strengthen it, as deliveries may be smaller: Small, frequent deliveries smooth the flow.
    Weaken it, as shoppers will buy more steadily: Shoppers' habits do not change. The maker just sees them better.
