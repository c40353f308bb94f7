primary-purpose:
  unit: concept
  section: nature
  stem: 'The primary purpose of management accounting is to:'
  answer: Help managers to plan, control and decide
  explanation: It selects, analyses and presents the information that those who run the business need.
  wrong:
    Report results to the shareholders: That is the purpose of financial accounting.
    Work out the tax that is payable: That is tax accounting.
    Verify the books of account: That is auditing.

main-users:
  unit: concept
  section: nature
  stem: 'Management accounting reports are prepared chiefly for:'
  answer: People within the organisation
  explanation: They go to managers at every level and are not normally published.
  wrong:
    Present and future shareholders: They receive the published financial statements.
    Banks and other lenders: Lenders rely mainly on the financial statements.
    Government regulators: Regulators receive statutory returns.

no-fixed-format:
  unit: concept
  section: nature
  stem: What decides the form and frequency of management accounting reports?
  answer: The needs of their users
  explanation: Management accounting is voluntary, so reports take whatever form is useful and worth its cost.
  wrong:
    The accounting standards: These govern published financial statements.
    Company law: It prescribes the form of statutory accounts.
    The statutory auditor: The auditor has no say over internal reports.

information-used:
  unit: concept
  section: nature
  stem: Which kinds of information does management accounting use?
  answer: All of these
  explanation: It draws on anything that helps a decision, whether past or future, in money or otherwise.
  wrong:
    Past financial results: True, but it also uses estimates and physical measures.
    Estimates of the future: True, but it also uses past results and physical measures.
    Non-financial measures: True, but it also uses past results and estimates.

limitation:
  unit: concept
  section: nature
  stem: Which is a limitation of management accounting?
  answer: It is only as reliable as the records it draws on
  explanation: Its data come from financial and cost accounts, so their errors pass into its reports.
  wrong:
    It is bound by formats that the law lays down: No law prescribes its formats.
    It cannot report on parts of a business: Reports on products and divisions are among its strengths.
    It may not make use of estimates: It relies heavily on them.

not-a-tool:
  unit: concept
  section: tools
  stem: Which of these is not a tool of management accounting?
  answer: Statutory audit
  explanation: An audit is an independent check of financial statements, made for the members.
  wrong:
    Ratio analysis: It is used to interpret performance and position.
    Budgetary control: It is a main tool of planning and control.
    Marginal costing: It is a main tool for short-term decisions.

interpretation-function:
  unit: concept
  section: tools
  stem: 'Explaining to managers what a fall in the gross margin means, and why it happened, is the function of:'
  answer: Analysis and interpretation
  explanation: Management accounting turns figures into conclusions on which managers can act.
  wrong:
    Recording and classification: That is book-keeping, which supplies the raw figures.
    Planning and forecasting: That looks ahead rather than explaining a result.
    Stewardship: That is accounting to the owners for their resources.

earliest-stage:
  unit: concept
  section: evolution
  stem: 'In the International Federation of Accountants'' four stages of management accounting, the focus before 1950 was on:'
  answer: Cost determination and financial control
  explanation: The earliest stage relied on cost accounting and budgets.
  wrong:
    Information for planning and control: That was the focus by about 1965.
    Reduction of waste in business processes: That was the focus by about 1985.
    Creation of value through the use of resources: That was the focus by about 1995.

scope-against-cost-accounting:
  unit: relationship
  section: versus-cost
  stem: 'Compared with cost accounting, the scope of management accounting is:'
  answer: Wider
  explanation: It uses cost data, and also financial accounts, budgets, tax planning and non-financial information.
  wrong:
    Narrower: Cost accounting is just one of its sources.
    Identical: The two overlap, but management accounting goes beyond costs.
    Unrelated: It depends heavily on cost data.

sources-of-data:
  unit: relationship
  section: versus-cost
  stem: 'Management accounting draws its accounting data from:'
  answer: Both financial and cost accounts
  explanation: It has no separate double entry, and rearranges what these two systems record.
  wrong:
    The financial accounts alone: These lack the detail on products and processes.
    The cost accounts alone: These lack data on funds, assets and liabilities.
    Its own double-entry ledgers: It keeps no ledgers of its own.

cost-accounting-task:
  unit: relationship
  section: versus-cost
  stem: Which task belongs most clearly to cost accounting rather than management accounting?
  answer: Finding the cost of a finished job
  explanation: Ascertaining and recording costs is the core of cost accounting.
  wrong:
    Advising on entry to a new market: This uses costs among much else, to support a decision.
    Appraising a plan for a new factory: This is forward-looking advice to management.
    Designing performance measures for divisions: This is part of management control.

future-orientation:
  unit: relationship
  section: versus-financial
  stem: 'Unlike financial accounting, management accounting puts its emphasis on:'
  answer: The future
  explanation: Decisions concern what will happen, so it deals largely in budgets and forecasts.
  wrong:
    Past transactions: Recording these is the core of financial accounting.
    The entity as a whole: It is financial statements that focus on the whole.
    Legal compliance: No law requires management accounts.

timeliness-over-precision:
  unit: relationship
  section: versus-financial
  stem: A manager must quote for an order today. Which cost figure serves best?
  answer: A fair estimate that is ready now
  explanation: In management accounting, relevance and timeliness count for more than exactness.
  wrong:
    An exact figure ready next month: It would come after the decision has been made.
    An audited figure from three years ago: It is verified but out of date.
    The average for all the firm's products: It is not relevant to this order.

segment-reports:
  unit: relationship
  section: versus-financial
  stem: Which report is a product of management accounting?
  answer: Weekly contribution by product line
  explanation: Frequent, detailed reports on parts of the business are made for managers.
  wrong:
    The published yearly balance sheet: This is a statutory financial statement.
    The auditor's report to the members: This is an independent opinion for shareholders.
    The company's yearly income tax return: This is filed to comply with tax law.

staff-role:
  unit: role
  section: role
  stem: 'In relation to operating managers, a management accountant''s role is mainly:'
  answer: Advisory
  explanation: 'It is a staff function: the accountant informs and advises, and line managers decide.'
  wrong:
    Commanding: Line managers hold the authority over operations.
    Clerical: The role goes well beyond keeping records.
    Regulatory: The accountant is part of the firm, not an outside authority.

attention-directing:
  unit: role
  section: role
  stem: A report highlights that one plant's scrap rate has doubled. Which role of the accountant does this show?
  answer: Attention directing
  explanation: It points managers to a problem or opportunity that needs looking into.
  wrong:
    Scorekeeping: That is the routine gathering and reporting of results.
    Problem solving: That compares possible courses and recommends one.
    Fund raising: That is the work of the treasurer.

controller-or-treasurer:
  unit: role
  section: role
  stem: Which duty belongs to the controller rather than the treasurer?
  answer: Reporting performance against budget
  explanation: The controller is the chief management accountant, in charge of planning, reporting and control.
  wrong:
    Arranging loans from banks: Raising funds is the treasurer's duty.
    Investing surplus cash: Managing cash is the treasurer's duty.
    Managing currency risk: Hedging is a treasury task.

confidentiality:
  unit: role
  section: role
  stem: A management accountant tells a friend the firm's unannounced pricing plan. Which ethical principle is most directly broken?
  answer: Confidentiality
  explanation: Information gained at work must not be disclosed without authority or a legal duty.
  wrong:
    Objectivity: That is about keeping bias out of judgements.
    Professional competence: That is about keeping up knowledge and skill.
    Due care: That is about working diligently.

strategic-management-accounting:
  unit: role
  section: modern
  stem: What most sets strategic management accounting apart from the traditional kind?
  answer: Its focus on competitors and markets
  explanation: It looks outward and to the long term, at rivals' costs, customers and market share.
  wrong:
    Its focus on monthly cost variances: That inward, short-term view is the traditional one.
    Its reliance on double-entry records: Much of its information lies outside the ledgers.
    Its concern with valuing stock: That is a concern of routine cost accounting.

value-chain:
  unit: role
  section: modern
  stem: 'The linked activities, from design to after-sales service, that make a product worth buying form the:'
  answer: Value chain
  explanation: The management accountant studies the cost and the value added at each link.
  wrong:
    Operating cycle: That is the time from buying material to collecting cash.
    Chain of command: That is the line of authority in an organisation.
    Product life cycle: That is a product's path from launch to decline.

operational-information:
  unit: role
  section: modern
  stem: 'Compared with information for the board, information for a shop supervisor is:'
  answer: More detailed and more frequent
  explanation: Operational control needs prompt, specific data, often daily and in physical units.
  wrong:
    More summarised and longer-term: That describes strategic information.
    Drawn more from outside sources: Outside information matters most at the top.
    More uncertain and more qualitative: That is true of information for long-range plans.
