concurrent-engineering:
  unit: product-design
  section: development
  stem: Design, production and marketing staff work on a new product together from the start. What is this called?
  answer: Concurrent engineering
  explanation: Working in parallel finds production problems early and shortens the time to market.
  wrong:
    Reverse engineering: That is taking apart an existing product to learn from it.
    Sequential design: There, each department finishes its work before passing it on.
    Value engineering: That seeks the same function at a lower cost.
quality-function-deployment:
  unit: product-design
  section: development
  stem: Which technique translates the voice of the customer into design requirements?
  answer: Quality function deployment
  explanation: QFD uses a matrix, the house of quality, to link what customers want to technical features.
  wrong:
    Statistical process control: That monitors a running process with control charts.
    Failure mode and effects analysis: That ranks the ways in which a design might fail.
    Acceptance sampling: That judges a lot by inspecting a sample.
reverse-engineering:
  unit: product-design
  section: development
  stem: What is dismantling a rival's product to learn how it was designed called?
  answer: Reverse engineering
  explanation: The firm works backwards from the finished product to its design, looking for ideas to improve its own.
  wrong:
    Re-engineering: That is the radical redesign of a firm's own processes.
    Remanufacturing: That rebuilds used products for resale.
    Rapid prototyping: That quickly builds a trial model of the firm's own design.
robust-design:
  unit: product-design
  section: design-approaches
  stem: What marks a robust design?
  answer: It works well over a wide range of conditions
  explanation: Robust design makes performance insensitive to variation in manufacture or in use.
  wrong:
    It is built from units that can be swapped over: That describes modular design.
    It has few parts, which are easy to fit together: That describes design for assembly.
    It is easy to take apart and recycle after its use: That describes design for the environment.
standardisation-benefit:
  unit: product-design
  section: design-approaches
  stem: Which of these is a benefit of standardising components?
  answer: Longer production runs
  explanation: Fewer kinds of part are each made in greater volume, which lowers cost and simplifies stock.
  wrong:
    Wider customer choice: Standardisation tends to narrow variety.
    More kinds of spares in stock: Common parts reduce the kinds of spares to be held.
    All of these: Standardisation narrows both the choice and the range of spares.
volume-and-variety:
  unit: process
  section: process-types
  stem: Which two factors chiefly decide the type of production process?
  answer: Volume and variety
  explanation: Low volume with high variety calls for a job shop, and high volume with low variety for a line or continuous flow.
  wrong:
    Price and promotion: These are elements of the marketing mix.
    Climate and location: These bear on where to build, not on the type of process.
    Debt and equity ratios: These concern how the plant is financed.
continuous-process:
  unit: process
  section: process-types
  stem: Which type of process does an oil refinery use?
  answer: Continuous flow
  explanation: A highly standard product flows without a break through dedicated plant, day and night.
  wrong:
    Job shop: That handles small orders made to each customer's design.
    Project: That produces one large, unique item.
    Assembly line: That fits parts together into separate units, such as cars.
batch-process:
  unit: process
  section: process-types
  stem: A plant makes 5,000 bottles of one syrup, cleans the equipment, and then makes 8,000 of another. Which process is this?
  answer: Batch production
  explanation: Several products share the same equipment and are made in lots, with a changeover between them.
  wrong:
    Job production: That makes single items or tiny lots to a customer's own design.
    Continuous production: That runs one product without stopping for changeovers.
    Project production: That makes one large, unique item.
job-shop-feature:
  unit: process
  section: process-types
  stem: Which of these is typical of a job shop?
  answer: General-purpose machines
  explanation: Each order differs, so a job shop needs versatile machines and skilled workers.
  wrong:
    One fixed route for all work: A fixed route belongs to line production.
    Very low cost for each unit: Small, varied orders make the unit cost high.
    A mostly unskilled workforce: Varied work calls for skilled operators.
process-planning-purpose:
  unit: process
  section: process-planning
  stem: What does process planning decide?
  answer: How a product will be made
  explanation: It turns the design into operations, with their order, machines and tools.
  wrong:
    What features a product has: That is settled earlier, in product design.
    When each job will start: That is settled later, in scheduling.
    How much will be sold: That is estimated by demand forecasting.
assemble-to-order:
  unit: process
  section: process-planning
  stem: A firm stocks standard modules and puts them together once a customer's order arrives. Which approach is this?
  answer: Assemble to order
  explanation: Modules are made ahead of demand, and the final product is put together to the customer's choice.
  wrong:
    Make to stock: There, finished goods are ready before the order comes.
    Engineer to order: There, even the design begins after the order.
    Make to order: There, making the parts also waits for the order.
process-indifference:
  unit: process
  section: process-planning
  stem: Two processes cost the same at 10,000 units. Which is cheaper at 15,000 units?
  answer: The one with the lower variable cost a unit
  explanation: Beyond the point of indifference, each extra unit favours the process that adds less cost.
  wrong:
    The one with the lower total fixed cost: That process is cheaper below the point of indifference.
    The one with the higher variable cost a unit: Its total cost rises faster with each extra unit.
    The one with the shorter set-up time: Set-up time does not show how cost grows with volume.
life-cycle-order:
  unit: life-cycle
  section: life-cycle
  stem: What is the usual order of stages in a product's life cycle?
  answer: Introduction, growth, maturity, decline
  explanation: Sales start slowly, climb quickly, level off and finally fall.
  wrong:
    Introduction, maturity, growth, decline: Sales must grow before they level off at maturity.
    Growth, introduction, maturity, decline: A product must be introduced before its sales can grow.
    Introduction, growth, decline, maturity: Decline ends the cycle, after maturity.
maturity-stage:
  unit: life-cycle
  section: life-cycle
  stem: In which life cycle stage do sales level off at their peak?
  answer: Maturity
  explanation: Most likely buyers already have the product, so sales flatten and firms compete on cost.
  wrong:
    Growth: Sales rise fastest here, but have not yet peaked.
    Introduction: Sales are low while the market learns of the product.
    Decline: Sales are falling in this stage.
introduction-design-changes:
  unit: life-cycle
  section: life-cycle
  stem: In which life cycle stage are design changes most frequent and production runs short?
  answer: Introduction
  explanation: The product is still being adjusted to the market, so volume is low and the process is kept flexible.
  wrong:
    Maturity: The design is stable by then, and runs are long.
    Saturation: The market is full and the product is standard.
    Decline: Little is spent on redesigning a fading product.
growth-stage-priority:
  unit: life-cycle
  section: life-cycle
  stem: What is the chief task of operations in a product's growth stage?
  answer: Adding capacity in time
  explanation: Demand is rising quickly, and orders that cannot be filled go to new rivals.
  wrong:
    Pruning weak variants: That belongs to the decline stage.
    Building the first prototype: That is done before the launch.
    Selling off surplus plant: Plant is short during growth, not surplus.
decline-stage-response:
  unit: life-cycle
  section: life-cycle
  stem: A product's sales have fallen for years as buyers move to a newer technology. Which response suits this stage?
  answer: Cutting capacity and variants
  explanation: In decline, the firm drops weak variants and frees resources for other products.
  wrong:
    Building a second dedicated plant: New capacity suits the growth stage.
    Starting its test marketing: That comes before a full launch.
    Signing longer supply contracts: That would lock in materials for a shrinking output.
design-thinking-start:
  unit: design-thinking
  section: design-thinking
  stem: Which stage opens the five-stage design thinking process?
  answer: Empathise
  explanation: The team begins by observing and talking to users, so as to understand their needs.
  wrong:
    Define: The problem is stated after users have been studied.
    Ideate: Ideas are sought once the problem is defined.
    Prototype: Models are built after ideas have been chosen.
design-thinking-centre:
  unit: design-thinking
  section: design-thinking
  stem: What is at the centre of design thinking?
  answer: The needs of the user
  explanation: 'Design thinking is human-centred: it starts from people''s problems and returns to them for feedback.'
  wrong:
    The capacity of the plant: Capacity is a constraint to check later, not the starting point.
    The products of rivals: Studying rivals is benchmarking.
    The latest technology: Technology is a means, chosen after the need is understood.
ideate-stage:
  unit: design-thinking
  section: design-thinking
  stem: In which design thinking stage does a team brainstorm many possible solutions?
  answer: Ideate
  explanation: The aim here is a wide range of ideas, with judgement held back until later.
  wrong:
    Define: This stage states the problem, and does not yet solve it.
    Test: This stage tries chosen solutions with users.
    Empathise: This stage gathers an understanding of users.
prototype-purpose:
  unit: design-thinking
  section: design-thinking
  stem: Why does a design thinking team build a prototype?
  answer: To learn cheaply whether an idea works
  explanation: A rough model lets users react to an idea before much money is spent on it.
  wrong:
    To build up stock before the product launch: A prototype is a trial model, not goods for sale.
    To freeze the design against further change: Prototypes are meant to prompt changes.
    To set the standard time for each task: That is done by work measurement.
viability-lens:
  unit: design-thinking
  section: design-thinking
  stem: Users love a new design and it can be built, but it cannot earn enough to cover its cost. Which test does it fail?
  answer: Viability
  explanation: Viability asks whether the solution can support a sound business.
  wrong:
    Desirability: Users want it, so it is desirable.
    Technical feasibility: It can be built, so it is technically feasible.
    None of these: A design that cannot pay its way fails the test of viability.
