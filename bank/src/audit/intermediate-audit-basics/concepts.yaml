primary-objective:
  unit: nature
  section: objectives
  basis: SA 200
  stem: What is the primary objective of an audit of financial statements?
  answer: To express an opinion on them
  explanation: The auditor reports whether the statements give a true and fair view under the reporting framework.
  wrong:
    To detect errors and frauds: This is a secondary objective, which serves the opinion.
    To prepare the statements: Preparing the statements is management's task.
    To assess management's efficiency: That is the aim of a management audit.

reasonable-assurance:
  unit: nature
  section: objectives
  basis: SA 200
  stem: What level of assurance does an audit give?
  answer: Reasonable assurance
  explanation: This is high but not absolute, because an audit rests on testing, judgement and persuasive evidence.
  wrong:
    Absolute assurance: The inherent limitations of an audit rule this out.
    Limited assurance: This lower level is given by a review.
    None of these: An audit gives a high level, called reasonable assurance.

scepticism:
  unit: nature
  section: objectives
  basis: SA 200
  stem: A questioning mind and a critical assessment of evidence describe what?
  answer: Professional scepticism
  explanation: A sceptical auditor stays alert to signs of error or fraud, and does not accept evidence at face value.
  wrong:
    Professional judgement: This is applying training and experience to reach decisions.
    Professional competence: This is having and keeping up the necessary skill.
    Professional confidentiality: This is the duty not to disclose a client's information.

fraud-responsibility:
  unit: nature
  section: fraud
  basis: SA 240
  stem: Who has the primary responsibility for preventing and detecting fraud in an entity?
  answer: Management and those charged with governance
  explanation: They run the entity and its controls. The auditor seeks reasonable assurance that there is no material misstatement.
  wrong:
    The statutory auditor: The auditor reports on the statements, and does not run the controls.
    The internal auditor: Internal audit assists management, which stays responsible.
    The shareholders: They own the entity, but do not manage it.

teeming-and-lading:
  unit: nature
  section: fraud
  stem: A cashier pockets one customer's payment and hides the gap with later receipts from others. What is this called?
  answer: Teeming and lading
  explanation: Each shortage is covered by the next receipt, so that some customer's account is always behind.
  wrong:
    Window dressing: This makes the accounts look better than they are.
    Creating a secret reserve: This understates the profit or net assets.
    Compensating error: This is an innocent mistake that cancels another.

continuous-audit:
  unit: nature
  section: audit-kinds
  stem: In which kind of audit are the books checked in detail at intervals throughout the year?
  answer: Continuous audit
  explanation: The audit staff visit regularly, so that errors surface early and the final accounts are ready sooner.
  wrong:
    Final audit: This is done in one stretch after the books are closed.
    Balance sheet audit: This works back from the year-end balances.
    Propriety audit: This asks whether spending was wise and in the public interest.

standards-board:
  unit: standards
  section: standards
  basis: Preface to the standards of the Auditing and Assurance Standards Board
  stem: Which body drafts India's Standards on Auditing?
  answer: Auditing and Assurance Standards Board
  explanation: This board of the Institute of Chartered Accountants of India formulates the Standards on Auditing (SAs).
  wrong:
    Accounting Standards Board: This drafts the standards for preparing accounts.
    Cost Auditing and Assurance Standards Board: This drafts the Standards on Cost Auditing.
    Securities and Exchange Board of India: This regulates the securities market.

related-services:
  unit: standards
  section: standards
  basis: Preface to the standards of the Auditing and Assurance Standards Board
  stem: Which standards cover agreed-upon procedures and compilation engagements?
  answer: Standards on Related Services
  explanation: These engagements give no assurance, and fall under the Standards on Related Services (SRS).
  wrong:
    Standards on Review Engagements: These cover reviews of historical financial information.
    Standards on Auditing: These cover audits of historical financial information.
    Standards on Assurance Engagements: These cover assurance on other matters, such as forecasts.

sa-documentation:
  unit: standards
  section: standard-numbers
  basis: SA 230
  stem: Which Standard on Auditing deals with audit documentation?
  answer: SA 230
  explanation: SA 230 covers the record of the procedures performed, evidence obtained and conclusions reached.
  wrong:
    SA 210: This covers agreeing the terms of the engagement.
    SA 240: This covers the auditor's responsibilities for fraud.
    SA 300: This covers planning an audit.

sa-sampling:
  unit: standards
  section: standard-numbers
  basis: SA 530
  stem: What is the subject of SA 530?
  answer: Audit sampling
  explanation: SA 530 covers designing and selecting a sample, and evaluating its results.
  wrong:
    Audit evidence: This is SA 500.
    Analytical procedures: This is SA 520.
    External confirmations: This is SA 505.

sa-materiality:
  unit: standards
  section: standard-numbers
  basis: SA 320
  stem: Which standard deals with materiality in planning and performing an audit?
  answer: SA 320
  explanation: SA 320 has the auditor set the size of misstatement that could influence users' decisions.
  wrong:
    SA 315: This covers identifying and assessing the risks of material misstatement.
    SA 570: This covers going concern.
    SA 580: This covers written representations.

engagement-letter:
  unit: planning
  section: engagement
  basis: SA 210
  stem: Who sends an audit engagement letter, and to whom?
  answer: The auditor, to the client
  explanation: The letter records the audit's objective and scope, and the responsibilities of the auditor and of management.
  wrong:
    The client, to the Registrar: What the Registrar gets is a notice of the appointment.
    The auditor, to the previous auditor: That is a separate professional communication.
    The client, to its bankers: Banks are sent requests for confirmation.

audit-programme:
  unit: planning
  section: engagement
  stem: What is the written list of audit procedures to be performed, with their timing and the staff assigned?
  answer: Audit programme
  explanation: The programme turns the plan into instructions, and shows who did each step.
  wrong:
    Audit note book: This records queries and points met during the work.
    Audit report: This gives the opinion at the end.
    Engagement letter: This sets out the terms agreed with the client.

audit-note-book:
  unit: planning
  section: documentation
  stem: Where do audit staff record unsettled queries and missing vouchers as they work?
  answer: In the audit note book
  explanation: The note book is a running record of points to be cleared or carried into the report.
  wrong:
    In the permanent audit file: This holds papers of lasting use, not the day's queries.
    In the engagement letter: This is settled before the work begins.
    In the client's journal: Auditors make no entries in the client's books.

working-papers-owner:
  unit: planning
  section: documentation
  basis: SA 230 and SQC 1
  stem: Whose property are audit working papers?
  answer: The auditor's
  explanation: The papers belong to the auditor, who may choose to give the client extracts but must keep them confidential.
  wrong:
    The client company's: Paying the fee gives the client no right to them.
    The shareholders': They are entitled to the report, not to the papers.
    The Registrar's: The papers are not filed with any registry.

permanent-file:
  unit: planning
  section: documentation
  stem: Which paper belongs in the permanent audit file?
  answer: The memorandum and articles of association
  explanation: The permanent file holds matter that stays useful from one year's audit to the next.
  wrong:
    The year-end bank reconciliation: This concerns one year, so it goes in the current file.
    Debtors' confirmations of their balances: These support one year's figures.
    All of these: Papers that concern a single year go in the current file.

retention-period:
  unit: planning
  section: documentation
  basis: SA 230 and SQC 1
  stem: For at least how long after the auditor's report is audit documentation kept?
  answer: Seven years
  explanation: Audit files are retained for no less than seven years from the date of the auditor's report.
  wrong:
    Eight years: This is the period for a company's books of account.
    Five years: This is the international minimum, and India's is longer.
    Ten years: A firm may choose this, but the minimum is shorter.

sufficiency:
  unit: evidence
  section: evidence
  basis: SA 500
  stem: The sufficiency of audit evidence is a measure of what?
  answer: Its quantity
  explanation: Sufficiency is how much evidence there is. Appropriateness is its quality.
  wrong:
    Its relevance: Relevance is one part of appropriateness.
    Its reliability: Reliability is the other part of appropriateness.
    Its cost: Cost is no measure of whether the evidence is enough.

most-reliable-evidence:
  unit: evidence
  section: evidence
  basis: SA 500
  stem: Which evidence of a bank balance is the most reliable?
  answer: A confirmation sent by the bank to the auditor
  explanation: Written evidence from an independent source, received directly, is the hardest for the client to alter.
  wrong:
    A photocopy of the statement, given by the client: A copy that passed through the client could have been altered.
    The finance director's written statement: This is internal, and is not enough by itself.
    The bank column of the cash book: This is the very record being tested.

negative-confirmation:
  unit: evidence
  section: techniques
  basis: SA 505
  stem: A debtor is asked to reply only if he disagrees with the balance stated. What is this request?
  answer: A negative confirmation
  explanation: Silence is taken as agreement, so it gives weaker evidence than a positive request.
  wrong:
    A positive confirmation: This asks for a reply in every case.
    A written representation: This is a statement by management, not by an outsider.
    A blank confirmation: This asks the debtor to fill in the balance.

vouching:
  unit: evidence
  section: techniques
  stem: What is the examination of documentary evidence in support of recorded transactions called?
  answer: Vouching
  explanation: Vouching checks that each entry is genuine, authorised and correctly recorded.
  wrong:
    Verification: This establishes the existence, ownership and value of assets and liabilities.
    Casting: This is checking the totals.
    Observation: This is watching others perform a process.

reperformance:
  unit: evidence
  section: techniques
  basis: SA 500
  stem: The auditor independently carries out a control that the client's staff had already carried out. Which procedure is this?
  answer: Reperformance
  explanation: Doing the control again shows whether it was done properly.
  wrong:
    Observation: Here the auditor watches while the staff do the work.
    Inspection: This is examining records, documents or assets.
    External confirmation: This is a written reply from a third party.

tests-of-controls:
  unit: evidence
  section: techniques
  basis: SA 330
  stem: The auditor checks that purchase orders were approved as the client's system requires. What kind of procedure is this?
  answer: A compliance procedure
  explanation: A compliance procedure, or test of controls, shows whether a control operated as it should.
  wrong:
    A substantive test: This looks for misstatements in the amounts themselves.
    An analytical review: This studies ratios and trends.
    A cut-off test: This checks the period in which a transaction is recorded.

detection-risk:
  unit: risk
  section: audit-risk
  basis: SA 200
  stem: Which risk can the auditor reduce by doing more substantive testing?
  answer: Detection risk
  explanation: Detection risk is the chance that the auditor's own procedures miss a material misstatement.
  wrong:
    Inherent risk: This lies in the nature of the item, whatever the auditor does.
    Control risk: This depends on the entity's own controls.
    All of these: Inherent and control risk exist apart from the audit.

misstatement-risk:
  unit: risk
  section: audit-risk
  basis: SA 200
  stem: The risk of material misstatement is made up of which two risks?
  answer: Inherent and control risk
  explanation: These are the entity's own risks, which exist before the audit begins.
  wrong:
    Inherent and detection risk: Detection risk arises from the audit, not in the statements.
    Control and detection risk: This leaves out the item's own proneness to error.
    Sampling and non-sampling risk: These arise from the auditor's testing.

audit-risk-meaning:
  unit: risk
  section: audit-risk
  basis: SA 200
  stem: What is audit risk the risk of?
  answer: A clean opinion on materially misstated statements
  explanation: Audit risk is that of giving an inappropriate opinion when the statements are materially misstated.
  wrong:
    A suit against the auditor by the client: This is the auditor's own business risk.
    The failure of the client's business: This is the client's business risk.
    A control failing to stop an error: This is control risk, just one component.

internal-check:
  unit: risk
  section: internal-control
  stem: Duties are so divided that one clerk's work is automatically checked by another's. What is this called?
  answer: Internal check
  explanation: Internal check is built into the daily routine, so that nobody handles a transaction from start to finish.
  wrong:
    Internal audit: This is a separate review, made after the work is done.
    Test check: This is an auditor's examination of selected items.
    Peer review: This is a review of an audit firm by another professional.

control-components:
  unit: risk
  section: internal-control
  basis: SA 315
  stem: Management's integrity and its attitude to controls belong to which component of internal control?
  answer: The control environment
  explanation: The control environment sets the tone of the organisation, and is the base for the other four components.
  wrong:
    Control activities: These are specific procedures, such as approvals and reconciliations.
    Risk assessment: This is how the entity identifies and responds to its risks.
    Monitoring of controls: This checks over time that the controls still work.

walk-through:
  unit: risk
  section: internal-control
  stem: The auditor traces one sale from order to ledger to confirm how the system works. What is this called?
  answer: A walk-through test
  explanation: Following a transaction through every stage confirms the auditor's understanding of the system and its controls.
  wrong:
    A cut-off test: This checks that transactions fall in the right period.
    An internal control questionnaire: This is a list of questions that staff answer.
    An analytical review: This studies ratios and trends, not single transactions.

internal-auditor-who:
  unit: internal
  section: internal-audit
  source: companies 138(1)
  stem: Who may be a company's internal auditor under section 138?
  answer: All of these
  explanation: The Act allows a chartered accountant, a cost accountant or any other professional that the Board decides on.
  wrong:
    A chartered accountant: One may be appointed, but so may others.
    A cost accountant: One is eligible, along with other professionals.
    Another professional chosen by the Board: This is allowed, as are the two kinds of accountant.

internal-audit-private:
  unit: internal
  section: internal-audit
  basis: Companies (Accounts) Rules, 2014, rule 13
  stem: What is the least turnover in the preceding year that obliges a private company to have an internal audit?
  answer: ₹200 crore
  explanation: A private company is covered by turnover of ₹200 crore or more, or by bank and institutional loans above ₹100 crore.
  wrong:
    ₹100 crore: ₹100 crore is the mark for borrowings.
    ₹50 crore: This is the mark for an unlisted public company's paid-up capital.
    ₹250 crore: This is the turnover for a public company's secretarial audit.

internal-audit-scope:
  unit: internal
  section: internal-and-statutory
  stem: How does internal audit differ from statutory audit?
  answer: Its scope is set within the company
  explanation: The Board or audit committee sets the scope of internal audit. That of statutory audit is fixed by law.
  wrong:
    Its report is addressed to the members: It is the statutory auditor who reports to members.
    It must be done by an outsider: An employee may be the internal auditor.
    It is confined to the accounts: It also covers operations, risks and compliance.

using-internal-audit:
  unit: internal
  section: internal-and-statutory
  basis: SA 610
  stem: A statutory auditor uses the internal auditor's work. Who is responsible for the audit opinion?
  answer: The statutory auditor alone
  explanation: Using the work may change the procedures needed, but it does not reduce responsibility for the opinion.
  wrong:
    Both auditors jointly: The internal auditor takes no share in the opinion.
    The internal auditor, for the areas covered: The statutory auditor must evaluate that work and answer for it.
    The audit committee: It oversees the audit, but gives no opinion.

risk-based-internal-audit:
  unit: internal
  section: risk-based-audit
  stem: What decides where a risk-based internal audit spends its effort?
  answer: The threats to the entity's objectives
  explanation: Areas are ranked by the likelihood and impact of their risks, and the riskiest are audited most.
  wrong:
    The number of vouchers in each area: Volume drives a traditional, transaction-based audit.
    A fixed rotation of all departments: Equal turns ignore the differences in risk.
    The statutory auditor's timetable: The two may coordinate, but this does not set priorities.

industry-specific:
  unit: internal
  section: risk-based-audit
  stem: An internal auditor of a telecom company wants to find revenue leakage. Which check serves best?
  answer: Matching network usage records with bills
  explanation: Internal audit is fitted to the industry. In telecom, the network's own records show what should have been billed.
  wrong:
    Agreeing receipts with the bank statement: This cannot reveal usage that was never billed.
    Confirming balances with subscribers: This tests bills already raised.
    Counting the stock of SIM cards: This tests inventory, not the billing of usage.

financial-controls-scope:
  unit: internal
  section: risk-based-audit
  source: companies 134(5)(e)
  stem: Which aim belongs to internal financial controls, but goes beyond controls over financial reporting?
  answer: Orderly and efficient conduct of business
  explanation: The Act's definition covers operations too. Controls over financial reporting are the part concerned with reliable accounts.
  wrong:
    Accurate and complete accounting records: This is at the heart of financial reporting.
    Timely preparation of reliable financial information: This is a financial reporting aim.
    Recording of transactions in the right period: Cut-off is a control over financial reporting.

systematic-selection:
  unit: sampling
  section: sampling
  basis: SA 530
  stem: An auditor picks a random start and then every 40th invoice. Which method of selection is this?
  answer: Systematic selection
  explanation: Systematic selection takes items at a constant interval through the population.
  wrong:
    Block selection: This takes a run of consecutive items.
    Haphazard selection: This follows no structured technique.
    Stratified random selection: This divides the population into groups beforehand.

sampling-risk:
  unit: sampling
  section: sampling
  basis: SA 530
  stem: A sample leads to a different conclusion than testing every item in the same way would. Which risk has come about?
  answer: Sampling risk
  explanation: Sampling risk is the chance that a sample does not represent its population. A larger sample reduces it.
  wrong:
    Non-sampling risk: This comes from a wrong procedure or misread evidence.
    Inherent risk: This is an item's own proneness to misstatement.
    Control risk: This is the chance that the entity's controls fail.

statistical-sampling:
  unit: sampling
  section: sampling
  basis: SA 530
  stem: Besides random selection, what makes a sampling approach statistical?
  answer: Evaluating the results by probability theory
  explanation: Items must be chosen at random and the results evaluated by probability theory. Lacking either, it is non-statistical.
  wrong:
    Drawing the sample by computer: A computer can draw a non-statistical sample just as well.
    Testing at least a tenth of the items: Size does not make a sample statistical.
    Adding the largest items by value: That is a judgemental choice of specific items.

analytical-procedures:
  unit: sampling
  section: analytical
  basis: SA 520
  stem: An auditor compares this year's gross profit ratio with earlier years' and the industry's. What kind of procedure is this?
  answer: An analytical procedure
  explanation: Analytical procedures evaluate figures by studying plausible relationships among financial and other data.
  wrong:
    A test of controls: This checks whether a control worked.
    A test of details of transactions: This examines individual entries.
    An external confirmation: This is a direct reply from a third party.

test-data:
  unit: sampling
  section: technology
  stem: The auditor runs dummy transactions, some of them invalid, through the client's program. Which technique is this?
  answer: Test data
  explanation: Comparing the output with results worked out beforehand shows whether the program's controls work.
  wrong:
    Parallel simulation: This runs real data through the auditor's own program.
    Auditing around the computer: This compares real inputs with outputs and ignores the program.
    Data mining: This searches real data for patterns.

audit-trail:
  unit: sampling
  section: technology
  basis: Companies (Accounts) Rules, 2014, rule 3
  stem: What must the audit trail in a company's accounting software do?
  answer: Log each change with its date
  explanation: The software must record every transaction and keep a dated edit log, and the feature must not be capable of being disabled.
  wrong:
    Block any correction of an entry: Corrections are allowed, so long as they are logged.
    Send each entry to the auditor: The log stays with the company, for the auditor to examine.
    Log changes above a set amount: The rule covers every transaction, whatever its size.
