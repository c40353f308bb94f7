implementation-nature:
  unit: functional
  section: formulation
  stem: Compared with formulating a strategy, what does implementing it call for more of?
  answer: Co-ordinating people at all levels
  explanation: Implementation is action at every level, so it depends on organising and motivating people.
  wrong:
    Scanning the environment: That feeds the choice of strategy.
    Generating strategic options: That is the heart of formulation.
    Defining the firm's mission: That comes before a strategy is chosen.
implementation-tools:
  unit: functional
  section: formulation
  stem: Which of these is part of implementing a strategy?
  answer: All of these
  explanation: A strategy is put into action through structure, budgets, programmes and leadership.
  wrong:
    Allotting budgets: Budgets are one means, along with structure and leadership.
    Adapting the structure: Structure is one means, along with budgets and leadership.
    Leading the change: Leadership is one means, along with budgets and structure.
production-for-cost-leader:
  unit: functional
  section: production-supply
  stem: Which production strategy best supports cost leadership?
  answer: Long runs of a few standardised products
  explanation: Standardisation and volume spread fixed costs and cut changeovers, which lowers unit cost.
  wrong:
    Custom designs for each buyer: Customising raises cost, and suits differentiation.
    Ample spare capacity for rush orders: Idle capacity buys speed at a higher cost.
    Frequent changes of model and style: Each change adds design and set-up costs.
responsive-chain:
  unit: functional
  section: production-supply
  stem: Which product most needs a responsive, rather than a lowest-cost, supply chain?
  answer: Seasonal fashion clothing
  explanation: Its demand is hard to predict and its season is short, so speed matters more than cost.
  wrong:
    Table salt: Its demand is steady, so an efficient chain suits it.
    Washing powder: It is a staple with predictable demand.
    Packaged wheat flour: It has stable demand and thin margins.
bullwhip:
  unit: functional
  section: production-supply
  stem: Small changes in retail sales cause ever larger swings in orders further up a supply chain. What is this called?
  answer: Bullwhip effect
  explanation: Each stage overreacts to the orders that it receives, since it cannot see actual demand.
  wrong:
    Experience effect: That is the fall in unit cost as cumulative output grows.
    Network effect: That is the rise in a product's value as more people use it.
    Hawthorne effect: That is a change in behaviour caused by being observed.
positioning:
  unit: functional
  section: marketing
  stem: What is creating a distinct image of a brand in the minds of target customers called?
  answer: Positioning
  explanation: Positioning settles how the brand is to be seen beside its rivals.
  wrong:
    Segmentation: That divides the market into groups with similar needs.
    Targeting: That chooses which segments to serve.
    Merchandising: That is the display and promotion of goods in a shop.
penetration-pricing:
  unit: functional
  section: marketing
  stem: A new mobile network sets very low prices, to win a large share quickly. Which pricing strategy is this?
  answer: Penetration pricing
  explanation: A low opening price attracts many buyers and discourages rivals.
  wrong:
    Price skimming: That opens with a high price and lowers it later.
    Cost-plus pricing: That adds a margin to cost, whatever the effect on share.
    Psychological pricing: That uses figures such as ₹99 to make a price seem lower.
place-in-mix:
  unit: functional
  section: marketing
  stem: Under which element of the marketing mix does the choice of distribution channels fall?
  answer: Place
  explanation: Place covers how the product is made available to the customer.
  wrong:
    Promotion: That covers advertising, selling and publicity.
    Product: That covers features, brand and packaging.
    Price: That covers list prices, discounts and credit terms.
succession-planning:
  unit: functional
  section: human-resources
  stem: A company identifies and grooms managers to take over its key posts in future. What is this part of HR strategy?
  answer: Succession planning
  explanation: It makes sure that able people are ready when leaders retire or leave.
  wrong:
    Job evaluation: That finds the relative worth of jobs, for fixing pay.
    Collective bargaining: That is negotiation between an employer and a union.
    Outplacement support: That helps departing staff to find other work.
chandler:
  unit: structure
  section: structures
  stem: Who concluded that "structure follows strategy"?
  answer: Alfred Chandler
  explanation: His study of large American firms showed that new strategies led to new structures.
  wrong:
    Henri Fayol: Fayol set out fourteen principles of management.
    Michael Porter: Porter analysed industries and competitive advantage.
    Frederick Herzberg: Herzberg gave the two-factor theory of motivation.
divisional-fit:
  unit: structure
  section: structures
  stem: A one-product company diversifies into several unrelated product lines. Which structure is it likely to need?
  answer: Divisional
  explanation: Each line gets its own manager and functions, and can respond to its own market.
  wrong:
    Functional: One set of departments cannot serve several unlike businesses well.
    Entrepreneurial: One owner cannot make all the decisions of a diversified firm.
    None of these: Diversification typically leads to product divisions.
matrix-drawback:
  unit: structure
  section: structures
  stem: What is the chief drawback of a matrix structure?
  answer: Staff get conflicting orders from two bosses
  explanation: Staff answer to a functional and a project manager, whose demands may clash.
  wrong:
    Specialists cannot be shared: Sharing specialists among projects is its main merit.
    Departments have no contact at all: A matrix increases contact across functions.
    Every decision rests with the owner: That is the weakness of a simple structure.
network-structure:
  unit: structure
  section: structures
  stem: A shoe brand keeps a small design office, and contracts out production, delivery and selling. Which structure is this?
  answer: Network
  explanation: A small core co-ordinates independent firms that perform most activities.
  wrong:
    Matrix: That has dual reporting within one firm.
    Divisional: That has self-contained units owned by the firm.
    Functional: That keeps production and selling as its own departments.
hourglass-structure:
  unit: structure
  section: structures
  stem: Which level of an organisation is thinned out in an hourglass structure?
  answer: Middle management
  explanation: Information technology takes over much of the work of linking the top with the operating level.
  wrong:
    Top management: The top remains, and deals more directly with those below.
    Operating staff: They form the broad base of the hourglass.
    None of these: The narrow waist of the hourglass is middle management.
hard-elements:
  unit: structure
  section: seven-s
  stem: Which of these is a "hard" element in the McKinsey 7S framework?
  answer: Systems
  explanation: The hard elements are strategy, structure and systems.
  wrong:
    Style: The manner of leadership is a soft element.
    Skills: The organisation's abilities are a soft element.
    Shared values: These are the soft element at the centre of the model.
sbu-feature:
  unit: sbu
  section: sbu
  stem: Which of these must a strategic business unit have?
  answer: Its own market and competitors
  explanation: An SBU serves a distinct external market, so it can have a strategy of its own.
  wrong:
    Its own legal incorporation: An SBU can be a mere division of a company.
    Its own stock exchange listing: Its capital usually comes from head office.
    All of these: An SBU needs neither separate incorporation nor a listing.
sbu-grouping:
  unit: sbu
  section: sbu
  stem: On what basis are divisions grouped into a strategic business unit?
  answer: Related products or markets
  explanation: Businesses that share customers or technology can be planned under one strategy.
  wrong:
    Similar numbers of employees: Equal size gives no ground for a common strategy.
    The year in which each was set up: Age says nothing of markets or competitors.
    The seniority of their managers: Units are formed around businesses, not people.
sbu-drawback:
  unit: sbu
  section: sbu
  stem: Which of these is a drawback of the SBU structure?
  answer: An extra layer of management
  explanation: SBU heads stand between the divisions and head office, which adds cost and can slow decisions.
  wrong:
    A wider span for the chief executive: Grouping divisions narrows the chief executive's span.
    No one answers for a unit's profit: Each unit's head is clearly answerable for it.
    One strategy for all markets: Each unit has a strategy for its own market.
head-office-role:
  unit: sbu
  section: sbu
  stem: In a company organised into SBUs, which task stays with the corporate head office?
  answer: Sharing capital among the units
  explanation: Head office manages the portfolio, and decides which businesses get resources.
  wrong:
    Pricing each unit's products: That is part of how a unit competes.
    Scheduling each unit's production: That is an operational matter within the unit.
    Choosing each unit's dealers: That belongs to the unit's marketing strategy.
sbu-pioneer:
  unit: sbu
  section: sbu
  stem: Which company pioneered the use of strategic business units?
  answer: General Electric
  explanation: Around 1970, it regrouped its many departments into SBUs for planning.
  wrong:
    Toyota Motor: Toyota pioneered just-in-time production.
    Xerox: Xerox pioneered competitive benchmarking.
    Ford Motor: Ford pioneered the moving assembly line.
bpr-authors:
  unit: bpr
  section: bpr
  stem: Who popularised business process re-engineering?
  answer: Hammer and Champy
  explanation: Their 1993 book urged firms to redesign their processes from scratch.
  wrong:
    Deming and Juran: They led the movement for quality management.
    Blake and Mouton: They devised the managerial grid.
    Kim and Mauborgne: They proposed blue ocean strategy.
bpr-nature:
  unit: bpr
  section: bpr
  stem: What kind of change does business process re-engineering seek?
  answer: Radical redesign
  explanation: BPR starts from a clean sheet, and aims at dramatic gains in cost, quality and speed.
  wrong:
    Gradual refinement: That is the way of kaizen.
    Automation of existing steps: Speeding up a poor process leaves its design unchanged.
    A change of ownership: That is a takeover, which need not alter any process.
bpr-focus:
  unit: bpr
  section: bpr
  stem: Around what does re-engineering organise work?
  answer: Whole business processes
  explanation: BPR follows the work across departments, from the customer's request to its fulfilment.
  wrong:
    Specialist departments: Hand-overs between departments are the delay that BPR attacks.
    Narrow, repeated tasks: BPR recombines tasks that had been split up.
    Grades of seniority: BPR tends to flatten the hierarchy.
bpr-technology:
  unit: bpr
  section: bpr
  stem: What part does information technology play in re-engineering?
  answer: It enables new ways of working
  explanation: Shared data and networks let work be arranged in ways that were not possible before.
  wrong:
    It is the goal of the exercise: The goal is better performance, and technology is a means.
    It removes the need to redesign: Automating a poor process keeps its faults.
    It replaces support from the top: BPR still needs strong leadership.
bpr-result:
  unit: bpr
  section: bpr
  stem: Which of these typically results from re-engineering a process?
  answer: Several jobs are merged into one
  explanation: One person or team handles a whole case, which cuts hand-overs and delay.
  wrong:
    More approvals are required: BPR removes checks that add no value.
    More levels of managers are added: The hierarchy usually becomes flatter.
    Workers make fewer decisions: Decisions move down to those who do the work.
management-control:
  unit: control
  section: control-levels
  stem: In Anthony's framework, by what process do managers influence others to carry out the firm's strategies?
  answer: Management control
  explanation: It lies between strategy and daily tasks, and works through budgets, measures and rewards.
  wrong:
    Strategy formulation: That decides what the strategies are to be.
    Task control: That sees that specific, routine tasks are done properly.
    Environmental scanning: That gathers information about the outside world.
task-control:
  unit: control
  section: control-levels
  stem: Which of these is an example of task control?
  answer: Reordering a part at its reorder level
  explanation: It is a specific, rule-based action, which a computer could take.
  wrong:
    Deciding to enter a new industry: That is strategy formulation.
    Agreeing a division's yearly budget: That is management control.
    Designing a bonus plan for unit heads: That shapes managers' behaviour, so it is management control.
premise-control:
  unit: control
  section: strategic-control
  stem: A strategy assumed that interest rates would stay low, and managers regularly check whether that still holds. Which control is this?
  answer: Premise control
  explanation: It tests the assumptions on which the strategy was built.
  wrong:
    Special alert control: That responds to a sudden, unexpected event.
    Implementation control: That reviews the progress of the strategy's own steps.
    Strategic surveillance: That is general watching, with no set focus.
special-alert:
  unit: control
  section: strategic-control
  stem: A sudden coup in its main export market makes a firm review its strategy overnight. Which type of control is this?
  answer: Special alert control
  explanation: It is the rapid, thorough review that follows an unexpected event.
  wrong:
    Implementation control: That is a planned review at milestones.
    Budgetary control: That compares income and spending with the budget.
    Operational control: That keeps routine tasks on course.
goal-congruence:
  unit: control
  section: goal-congruence
  stem: When does goal congruence exist?
  answer: When serving oneself also serves the firm
  explanation: People who pursue their own interest are then led to act in the organisation's interest too.
  wrong:
    When all divisions are set the same target: Equal targets may suit neither the divisions nor the firm.
    When actual results equal the budget: A budget can be met in ways that harm the firm.
    When staff give up their personal goals: Congruence aligns personal goals, and does not remove them.
strategic-surveillance:
  unit: control
  section: strategic-control
  stem: With no particular issue in mind, managers follow trade journals, conferences and the news for anything that may affect their strategy. Which type of control is this?
  answer: Strategic surveillance
  explanation: It is broad, unfocused watching of many sources, to catch what narrower controls would miss.
  wrong:
    Premise control: That checks the particular assumptions on which the strategy rests.
    Implementation control: That reviews the strategy's progress at milestones.
    Special alert control: That is a rapid review after a sudden, unexpected event.
informal-factor:
  unit: control
  section: goal-congruence
  stem: Which of these is an informal influence on goal congruence?
  answer: The firm's culture
  explanation: Shared norms guide behaviour without being laid down in any system.
  wrong:
    The budget manual: Written procedures are part of the formal system.
    The bonus formula: A stated reward scheme is a formal control.
    The limits on spending: Limits of authority are formal rules.
