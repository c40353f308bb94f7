key-person-risk:
  unit: enterprise
  section: kinds-of-risk
  stem: One co-founder alone understands a start-up's code, and nothing is written down. Which step best reduces the disruption if she resigns?
  answer: Training a deputy on the code
  explanation: Key-person risk is reduced by spreading the knowledge on which the firm depends.
  wrong:
    Buying a key-person policy on her life: That pays on her death, not on her resignation.
    Having her sign a confidentiality agreement: That guards secrets, but leaves nobody able to run the code.
    Registering the copyright in the code: The firm lacks understanding of the code, not title to it.
concentration-risk:
  unit: enterprise
  section: kinds-of-risk
  stem: A start-up earns 75% of its revenue from one financially sound client, who pays in advance and may leave at a month's notice. Which risk stands out?
  answer: Concentration risk
  explanation: One customer's decision could remove most of its revenue.
  wrong:
    Credit risk: The client is sound and pays in advance.
    Compliance risk: Nothing suggests a breach of any law.
    Interest rate risk: That arises from borrowing or lending.
respond-by-transfer:
  unit: enterprise
  section: risk-responses
  stem: A fire in a start-up's sole warehouse is very unlikely, but would ruin it. It needs the warehouse, and has taken all practical precautions. Which response suits the remaining risk?
  answer: Transfer it by insurance
  explanation: A rare but severe loss is best passed to an insurer, for a small and certain premium.
  wrong:
    Accept it as a running cost: Acceptance suits losses that the firm can bear.
    Avoid it by closing the site: The business needs the warehouse.
    Hedge it with futures: Futures offset changes in price, not physical damage.
pre-mortem:
  unit: enterprise
  section: predicting-risk
  stem: Before a launch, a team imagines that it is a year later and the product has failed. Each member writes down why. What is this technique?
  answer: A pre-mortem
  explanation: Assuming failure frees people to voice risks that optimism would otherwise hide.
  wrong:
    A post-mortem: That examines a failure which has really happened.
    A stress test: That works out the effect of a given severe shock.
    A pilot run: That tries the product for real, on a small scale.
coso-name:
  unit: coso
  section: coso
  basis: COSO frameworks
  stem: COSO is the Committee of Sponsoring Organizations of which body?
  answer: The Treadway Commission
  explanation: It was formed in the United States in 1985, to sponsor that commission's study of fraudulent financial reporting.
  wrong:
    The Cadbury Committee: That reported on corporate governance in Britain.
    The Basel Committee: That sets standards for supervising banks.
    The Brundtland Commission: That defined sustainable development.
coso-2017-components:
  unit: coso
  section: coso
  basis: COSO ERM framework, 2017
  stem: How is COSO's 2017 framework, which integrates enterprise risk management with strategy and performance, built up?
  answer: Five components and 20 principles
  explanation: Its components run from governance and culture to information, communication and reporting.
  wrong:
    Five components and 17 principles: That is COSO's internal control framework of 2013.
    Eight components and four objectives: That is the earlier enterprise risk framework, of 2004.
    Three lines and six principles: That is the Institute of Internal Auditors' three lines model.
coso-performance:
  unit: coso
  section: coso-components
  basis: COSO ERM framework, 2017
  stem: A start-up identifies the risks to its sales target, ranks them by severity and chooses responses. Under which component of COSO's 2017 framework does this fall?
  answer: Performance
  explanation: The performance component covers identifying, assessing, prioritising and responding to risks.
  wrong:
    Governance and culture: That covers oversight, structures and values.
    Review and revision: That looks back at changes and results, to improve the practice.
    Strategy and objective-setting: That defines risk appetite and sets the targets themselves.
coso-culture:
  unit: coso
  section: coso-components
  basis: COSO ERM framework, 2017
  stem: A start-up's Board takes no interest in risk, and its founder praises staff who cut corners. Which component of COSO's 2017 framework is most plainly weak?
  answer: Governance and culture
  explanation: That component covers the Board's oversight of risk, and the behaviour that leaders encourage.
  wrong:
    Strategy and objective-setting: That covers risk appetite and the choice of strategy.
    Information, communication and reporting: That covers the flow of data and reports on risk.
    None of these: The framework treats oversight and values as its starting point.
risk-enabled:
  unit: coso
  section: risk-enabled
  stem: Four start-ups each keep a risk register. Which has gone beyond managing risks to become risk-enabled?
  answer: One that uses risk insight to choose which openings to pursue
  explanation: A risk-enabled firm builds risk into its decisions, so as to create value as well as protect it.
  wrong:
    One that turns down any project with an uncertain result: Shunning all risk gives up the returns too.
    One that leaves every risk to a separate department: Risk then stays apart from business decisions.
    One that updates the register yearly for its auditor: That is a compliance routine.
risk-appetite:
  unit: coso
  section: risk-enabled
  basis: COSO ERM framework, 2017
  stem: What does COSO call the types and amount of risk that a firm is broadly willing to accept in pursuit of value?
  answer: Risk appetite
  explanation: Appetite is set along with strategy, and guides which risks are taken.
  wrong:
    Risk capacity: That is the most that it could absorb, whether willing or not.
    Inherent risk: That is the risk before management acts on it.
    Residual risk: That is what remains after management's response.
natural-hedge:
  unit: financial
  section: currency-risk
  stem: A start-up earns in US dollars and pays all its costs in rupees. Which step gives it a natural hedge against a fall in the dollar?
  answer: Agreeing to pay its cloud bills in dollars
  explanation: Costs in the same currency as revenue fall with it, and no derivative is needed.
  wrong:
    Selling its dollars forward to a bank: That is a hedge by contract, not a natural one.
    Keeping its spare cash in dollars: That adds to what it would lose.
    Giving its customers longer credit: Larger dollar receivables increase the exposure.
project-indices:
  unit: financial
  section: earned-value
  stem: Midway through building its product, a start-up has a cost performance index of 1.10 and a schedule performance index of 0.80. Where does the project stand?
  answer: Under budget, but behind schedule
  explanation: An index above 1 is favourable. The work done has cost less than planned, but too little has been done.
  wrong:
    Over budget, but ahead of schedule: That reads both indices the wrong way round.
    Over budget, and behind schedule: A cost index above 1 means that the work cost less than its budget.
    Under budget, and ahead of schedule: A schedule index below 1 means that less was done than planned.
scope-creep:
  unit: financial
  section: earned-value
  stem: A client keeps asking for small extra features. The team adds each without revising the budget or the deadline, and the project overruns. Which control was missing?
  answer: Formal approval of changes
  explanation: Scope creep is checked by costing and approving each change before the work is done.
  wrong:
    Testing before each release: Testing finds defects, and does not limit the scope.
    A credit check on the client: The trouble is added work, not failure to pay.
    Daily backup of the code: Backups guard against the loss of data.
maker-checker:
  unit: controls
  section: checks
  stem: A start-up's accountant can add a supplier, enter its bill and release the payment, all alone. Which change would best prevent payments to a fake supplier?
  answer: A second person approves suppliers and payments
  explanation: Under a maker-checker rule, no one person can both create a transaction and authorise it.
  wrong:
    The accountant reconciles the bank account monthly: He would be checking his own work, after the money had gone.
    The auditor samples payments after the year ends: That may detect a fraud, but comes too late to prevent it.
    All payments are made online and none in cash: A fake supplier can be paid online just as easily.
founder-override:
  unit: controls
  section: checks
  stem: A start-up has sound rules for approving payments, but staff skip them whenever the founder tells them to. Which safeguard best meets this weakness?
  answer: Independent directors review exceptions
  explanation: Management override is checked by people who do not answer to the manager concerned.
  wrong:
    A second clerk signs each payment voucher: The founder can instruct that clerk too.
    The founder signs a list of the exceptions: He would be reviewing his own conduct.
    The rules are rewritten in greater detail: The rules are already sound. They are being set aside.
due-diligence:
  unit: controls
  section: start-up-audit
  stem: After signing a term sheet, a fund has a start-up's accounts, contracts, tax filings and title to its software examined before it pays. What is this exercise?
  answer: Due diligence
  explanation: An investor verifies the firm's claims and looks for hidden liabilities before completing a deal.
  wrong:
    Statutory audit: That gives members a yearly opinion on the financial statements.
    Forensic audit: That investigates a suspected fraud, to gather evidence.
    Peer review: That examines the quality of an auditor's own work.
audit-without-revenue:
  unit: controls
  section: start-up-audit
  source: companies 139 and 143(2)
  stem: A private company, recognised as a start-up, had no revenue in its first financial year. Must its accounts be audited under company law?
  answer: Yes, whatever its turnover
  explanation: Every company must appoint an auditor, who reports to the members on its financial statements.
  wrong:
    No, not until it earns some revenue: The duty does not depend on revenue.
    No, not for its first three years: Recognition as a start-up gives no holiday from audit.
    Yes, if an investor asks for it: The audit is compulsory, whether or not anyone asks.
round-tripping:
  unit: controls
  section: start-up-audit
  stem: Just before a funding round, a start-up pays a friendly firm ₹2 crore for "marketing", and that firm buys ₹2 crore of licences which it never uses. What should an auditor suspect?
  answer: Round-tripping
  explanation: The start-up's own money has come back as sales, which inflates revenue with no real business behind it.
  wrong:
    Teeming and lading: That hides stolen receipts by using later customers' payments.
    Skimming: That takes cash before it is recorded, and so understates sales.
    Insider trading: That is dealing in securities on unpublished information.
contingency-trigger:
  unit: recovery
  section: continuity
  stem: A start-up's Board agrees now that, if cash ever falls below six months' needs, hiring will stop and two listed projects will close. What has it made?
  answer: A contingency plan
  explanation: It has fixed a trigger and a response in advance, so that it can act quickly and calmly if the event occurs.
  wrong:
    A risk transfer: No loss has been passed to anyone else.
    A turnaround plan: That is drawn up to rescue a firm which is already failing.
    A loan covenant: That is a promise made to a lender.
problem-focused-coping:
  unit: recovery
  section: bouncing-back
  stem: A founder is under stress after a funding deal collapses. Which of her responses is problem-focused coping?
  answer: Reworking the budget and calling other funds
  explanation: Problem-focused coping acts on the cause of stress, while emotion-focused coping eases the feelings.
  wrong:
    Taking up meditation each morning: That calms her feelings, and leaves the cash gap as it was.
    Sharing her fears with a close friend: Seeking comfort is emotion-focused coping.
    All of these: Meditation and comfort help, but act on feelings and not on the cause.
intelligent-failure:
  unit: recovery
  section: bouncing-back
  stem: A start-up reviews four setbacks. Which is an "intelligent failure", of the kind worth encouraging?
  answer: A small, planned trial shows that a new segment will not buy
  explanation: It explored new ground, tested a clear idea at low cost, and produced knowledge.
  wrong:
    A server crashes because a routine checklist was skipped: That was preventable, and taught nothing new.
    A campaign that flopped last year is rerun and flops again: The lesson was already there to be used.
    All its cash goes on an untested launch in every State: The bet was far larger than was needed to learn.
personal-guarantee:
  unit: recovery
  section: closing-down
  source: contract 128
  stem: A failed private limited company owes its suppliers ₹30 lakh and its bank ₹50 lakh. Its honest founder holds fully paid shares, and guaranteed the whole bank loan. For how much can she be made personally liable?
  answer: ₹50 lakh
  explanation: Limited liability shields her as a shareholder, but as a surety she is liable to the same extent as the company.
  wrong:
    Nil: Limited liability does not undo her own guarantee.
    ₹80 lakh: She gave no guarantee to the suppliers.
    ₹30 lakh: The trade debts are the company's alone. It is the loan that she guaranteed.
voluntary-strike-off:
  unit: recovery
  section: closing-down
  source: companies 248(2)
  stem: A failed start-up company has done no business for three years. What does it need before it applies to the Registrar to remove its name?
  answer: Both its liabilities cleared and its members' approval
  explanation: It must extinguish all its liabilities, and have a special resolution or the consent of members with 75% of the paid-up capital.
  wrong:
    Its members' approval, even if debts remain unpaid: All its liabilities must be extinguished first.
    Its liabilities cleared, and a Board resolution alone: The members must approve as well.
    A winding-up order from the Tribunal, and a liquidator: Removal of the name is a separate, simpler route.
