strategic-decision-mark:
  unit: strategy
  section: strategy
  stem: Which of these marks a strategic decision?
  answer: It commits resources for the long term
  explanation: Strategic decisions commit large resources for the long term, so they cannot easily be undone.
  wrong:
    It recurs every week: Recurring decisions are routine or operational.
    It is made by supervisors: Strategic decisions rest with top management.
    Its outcome is known in advance: Strategic decisions are made under great uncertainty.
five-ps:
  unit: strategy
  section: strategy
  stem: Who described strategy as plan, ploy, pattern, position and perspective?
  answer: Henry Mintzberg
  explanation: Mintzberg's five Ps show that strategy is more than a formal plan.
  wrong:
    Michael Porter: Porter is known for the five forces and the generic strategies.
    Igor Ansoff: Ansoff is known for the product-market growth matrix.
    Alfred Chandler: Chandler showed that structure follows strategy.
emergent-strategy:
  unit: strategy
  section: strategy
  stem: A stationer's staff keep accepting printing jobs, until printing becomes its main business without any plan. What kind of strategy is this?
  answer: Emergent
  explanation: It arose as a pattern in everyday decisions, and was never intended.
  wrong:
    Deliberate: That is a strategy that was planned and then carried out.
    Unrealised: That is a strategy that was planned but dropped.
    Turnaround: That is a planned effort to reverse a decline.
corporate-level:
  unit: strategy
  section: levels
  stem: Which level of strategy decides what businesses a company should be in?
  answer: Corporate
  explanation: Corporate strategy sets the scope of the whole company, and shares resources among its businesses.
  wrong:
    Functional: That guides one department, such as marketing.
    Competitive: That decides how a single business competes in its market.
    Operational: That concerns how resources and processes deliver the higher strategies.
business-level:
  unit: strategy
  section: levels
  stem: A group's hotel division decides to beat rival hotels on low prices. At which level is this strategy?
  answer: Business level
  explanation: It concerns how one business competes in its own market.
  wrong:
    Corporate level: That would decide whether the group should own hotels at all.
    Functional level: That would concern one department, such as housekeeping or sales.
    None of these: How a division competes is the subject of business-level strategy.
process-order:
  unit: strategy
  section: process
  stem: In what order do the stages of strategic management come?
  answer: Scanning, formulation, implementation, evaluation
  explanation: The firm studies its situation, chooses a strategy, carries it out and then reviews the results.
  wrong:
    Formulation, implementation, scanning, evaluation: A strategy should rest on a study of the environment.
    Scanning, implementation, formulation, evaluation: A strategy must be chosen before it can be carried out.
    Implementation, scanning, evaluation, formulation: There is nothing to implement at the outset.
central-objective:
  unit: strategy
  section: process
  stem: What is the central objective of strategic management?
  answer: Lasting competitive advantage
  explanation: Strategic management fits the firm to its environment, so that it can outperform rivals over the long run.
  wrong:
    The highest profit this quarter: A short-term peak may be won at the cost of the future.
    The removal of all business risk: Risk can be managed, but not removed.
    Close control of daily routines: That is the concern of operational management.
strategic-management-limit:
  unit: strategy
  section: process
  stem: Which of these is a limitation of strategic management?
  answer: It relies on forecasts that may be wrong
  explanation: The environment can change in ways that no analysis foresaw.
  wrong:
    It makes the firm merely reactive: It helps the firm to act ahead of events.
    It ignores the outside environment: Scanning the environment is its opening stage.
    All of these: It makes a firm proactive, and begins with the environment.
vision:
  unit: intent
  section: vision-mission
  stem: Which statement describes what an organisation hopes to become?
  answer: Vision
  explanation: A vision is a picture of the desired future, meant to inspire and give direction.
  wrong:
    Mission: That states the organisation's present purpose and business.
    Policy manual: That guides recurring decisions.
    Code of conduct: That sets standards of behaviour.
mission:
  unit: intent
  section: vision-mission
  stem: Which question does a mission statement chiefly answer?
  answer: Why do we exist?
  explanation: 'A mission states the organisation''s purpose: what it does and for whom.'
  wrong:
    What will we earn next year?: That is answered by the budget.
    Who reports to whom?: That is answered by the organisation chart.
    Who are our rivals?: That is answered by competitor analysis.
marketing-myopia:
  unit: intent
  section: vision-mission
  stem: A cinema chain sees its business as "showing films", not "entertainment", and overlooks streaming. What is this error called?
  answer: Marketing myopia
  explanation: Levitt's term describes defining a business by its product instead of by the need that it serves.
  wrong:
    Strategic intent: That is a stretching ambition to win.
    Market penetration: That is selling more of a product in its present market.
    Mission creep: That is a purpose that widens too far, the opposite fault.
strategic-intent:
  unit: intent
  section: vision-mission
  stem: Who popularised "strategic intent", an ambition that stretches beyond a firm's present resources?
  answer: Hamel and Prahalad
  explanation: They showed how firms with few resources overtook leaders through a sustained ambition to win.
  wrong:
    Kaplan and Norton: They developed the balanced scorecard.
    Hammer and Champy: They popularised business process re-engineering.
    Peters and Waterman: They are linked with the 7S framework.
smart-objective:
  unit: intent
  section: objectives
  stem: Which of these objectives is both measurable and time-bound?
  answer: Cut defects to 1% by March
  explanation: It gives a figure to reach and a date by which to reach it.
  wrong:
    Raise market share to 20%: It can be measured, but has no date.
    Do our very best this year: It has a period, but nothing to measure.
    Become a widely admired firm: It has neither a measure nor a date.
strategic-objective:
  unit: intent
  section: objectives
  stem: Which of these is a strategic rather than a financial objective?
  answer: Overtaking rivals in product quality
  explanation: Strategic objectives concern the firm's competitive standing.
  wrong:
    Raising earnings per share: That is a financial result.
    Increasing operating cash flow: Cash flow is a financial measure.
    Improving the return on capital: Return on capital is a financial ratio.
cascading:
  unit: intent
  section: objectives
  stem: A company's objectives are broken down into targets for each division, team and employee. What is this called?
  answer: Cascading
  explanation: Cascading links each person's targets to the level above, and so aligns individual and organisational objectives.
  wrong:
    Benchmarking: That compares performance with the best elsewhere.
    Delayering: That removes levels of management.
    Scanning: That watches the environment for change.
mbo-alignment:
  unit: intent
  section: objectives
  stem: How does management by objectives align an employee's aims with the organisation's?
  answer: Through targets that are set jointly with the superior
  explanation: Jointly set targets are drawn from the organisation's goals, and win the employee's commitment.
  wrong:
    Through close supervision of each task: MBO controls results, and leaves the methods to the employee.
    Through detailed rules for every situation: MBO relies on goals and self-control, not on rules.
    Through pay that rises with length of service: Seniority pay has no link with objectives.
culture-meaning:
  unit: culture
  section: culture
  stem: What are the shared values and assumptions that shape behaviour in a firm called?
  answer: Its culture
  explanation: Culture is the accepted way of doing things, and can help or block a strategy.
  wrong:
    Its structure: That is the formal division of tasks and authority.
    Its strategy: That is its long-term direction.
    Its systems: Those are its formal procedures and routines.
artefacts:
  unit: culture
  section: culture
  stem: In Schein's model of culture, what are a firm's dress code and office layout?
  answer: Artefacts
  explanation: Artefacts are the visible surface of a culture.
  wrong:
    Espoused values: Those are the beliefs that the firm declares.
    Basic assumptions: Those are unspoken and cannot be seen directly.
    Core competences: Those are distinctive skills, and no part of Schein's model.
strategic-drift:
  unit: culture
  section: culture
  stem: Held by its old ways, a firm makes small changes while its market changes much faster. What is this called?
  answer: Strategic drift
  explanation: The gap between the strategy and the environment widens gradually, until performance suffers.
  wrong:
    Strategic fit: That is a good match between the firm and its environment.
    Strategic stretch: That is using resources inventively to reach a high ambition.
    Strategic control: That is checking whether a strategy remains sound.
dna-decision-rights:
  unit: culture
  section: genomics
  stem: Plans stall in a firm because no one knows who may approve what. Which block of its organisational DNA is weak?
  answer: Decision rights
  explanation: Decision rights settle who has the authority to decide each matter.
  wrong:
    Motivators: Those are the incentives and career prospects that drive effort.
    Information: That concerns measures of performance and the flow of knowledge.
    Physical resources: Those are assets, and are not among the four blocks.
culture-alignment:
  unit: culture
  section: culture
  stem: A firm adopts a strategy of innovation, but its culture punishes every failed trial. Which step would best align the two?
  answer: Rewarding sensible experiments
  explanation: People follow what is rewarded, so the rewards must support the behaviour that the strategy needs.
  wrong:
    Adding more levels of approval: More approvals would discourage trials further.
    Printing a new slogan: Words alone change little while failure is still punished.
    Tying bonuses to error-free work: That strengthens the fear of trying anything new.
critical-success-factors:
  unit: scorecard
  section: strategy-map
  stem: What are the few areas in which things must go right, if a strategy is to work, called?
  answer: Critical success factors
  explanation: They name what the firm must do well, such as delivering on time. Measures are then chosen to track each of them.
  wrong:
    Key performance indicators: Those are the measures that track such areas, not the areas themselves.
    Strategic business units: Those are parts of a company that are planned as separate businesses.
    Responsibility centres: Those are units whose managers answer for costs, revenue, profit or investment.
not-a-perspective:
  unit: scorecard
  section: scorecard
  stem: Which of these is NOT a perspective of the balanced scorecard?
  answer: Competitor
  explanation: The four are financial, customer, internal business process, and learning and growth.
  wrong:
    Customer: This perspective asks how customers see the firm.
    Financial: This perspective asks how the firm looks to its shareholders.
    Learning and growth: This perspective asks whether the firm can keep improving.
training-measure:
  unit: scorecard
  section: scorecard
  stem: Under which scorecard perspective do hours of staff training fall?
  answer: Learning and growth
  explanation: This perspective covers the skills, systems and climate that let the firm improve.
  wrong:
    Internal process: That measures how well operations run, as by cycle time.
    Customer: That measures results in the market, such as retention.
    Financial: That measures results for shareholders, such as return on capital.
process-measure:
  unit: scorecard
  section: scorecard
  stem: Which measure belongs to the internal business process perspective?
  answer: Manufacturing cycle time
  explanation: It shows how well a key operation inside the firm is working.
  wrong:
    Return on capital employed: That belongs to the financial perspective.
    Share of customers retained: That belongs to the customer perspective.
    Employee satisfaction score: That belongs to learning and growth.
leading-indicator:
  unit: scorecard
  section: strategy-map
  stem: Which of these is a leading indicator of a firm's performance?
  answer: New products in development
  explanation: It points to future sales, while the others report what has already happened.
  wrong:
    Last year's net profit: That is a lagging measure of past results.
    Dividends paid to date: Dividends come from profits already earned.
    Reported earnings per share: That records a period that has ended.
strategy-map:
  unit: scorecard
  section: strategy-map
  stem: What does a strategy map show?
  answer: Cause-and-effect links among objectives
  explanation: It traces how learning improves processes, how those serve customers, and how that brings financial results.
  wrong:
    The regions in which the firm will sell: The map is of objectives, not of territory.
    The lines of reporting among top managers: Those appear on an organisation chart.
    The positions of rivals on price and range: Those appear on a strategic group map.
eva-equity-charge:
  unit: eva
  section: eva
  stem: Which cost does economic value added deduct that accounting profit does not?
  answer: Cost of shareholders' funds
  explanation: EVA charges for all capital, including the return that shareholders require.
  wrong:
    Interest on loans: Accounting profit already deducts interest.
    Depreciation of plant: Accounting profit already deducts depreciation.
    Tax on income: Profit after tax already deducts this.
raising-eva:
  unit: eva
  section: eva
  stem: Other things being equal, which of these raises a division's EVA?
  answer: All of these
  explanation: EVA rises with higher operating profit, with less capital employed and with a lower cost of capital.
  wrong:
    Releasing idle assets: This cuts the capital charge, but the other steps raise EVA too.
    Cutting operating costs: This raises operating profit, but the other steps raise EVA too.
    Lowering the cost of capital: This cuts the rate charged, but the other steps raise EVA too.
eva-centre:
  unit: eva
  section: responsibility
  stem: For which kind of responsibility centre is EVA the most suitable measure?
  answer: Investment centre
  explanation: Its manager controls both profit and the capital on which EVA makes a charge.
  wrong:
    Profit centre: Its manager does not control the capital on which EVA makes a charge.
    Revenue centre: Its manager answers for sales, not for costs or capital.
    Cost centre: Its manager controls neither revenue nor capital.
eva-versus-roi:
  unit: eva
  section: responsibility
  stem: A division earns 24% on its capital, which costs 12%. What will a new project that earns 17% do?
  answer: Lower its ROI but raise its EVA
  explanation: The project earns less than the present 24%, which lowers the average, but more than the 12% that capital costs.
  wrong:
    Raise its ROI but lower its EVA: A 17% return pulls a 24% average down.
    Lower both its ROI and its EVA: EVA rises with any return above the cost of capital.
    Raise both its ROI and its EVA: ROI would rise if the project earned more than 24%.
