portfolio-view:
  unit: frameworks
  section: erm
  stem: Three divisions each keep their exposure to crude oil prices within their own limits. Nobody adds the exposures up, and one price shock nearly sinks the group. Which feature of ERM was missing?
  answer: A portfolio view of risk
  explanation: ERM looks at risks across the whole entity, since exposures that are tolerable singly may not be so together.
  wrong:
    Risk limits for each division: Each division had limits, and kept to them.
    Segregation of duties: That guards against fraud and error within a process.
    Identification of the oil risk: Each division had identified it.

erm-limits:
  unit: frameworks
  section: erm
  stem: Why can enterprise risk management give no more than reasonable assurance?
  answer: All of these
  explanation: Any system run by people is open to poor judgement, collusion and override.
  wrong:
    Human judgement can be faulty: True, but collusion and override limit it too.
    Staff can collude: True, but poor judgement and override limit it too.
    Managers can override controls: True, but poor judgement and collusion limit it too.

coso-objectives:
  unit: frameworks
  section: frameworks
  basis: COSO ERM framework, 2004
  stem: Which are the four categories of objective in COSO's 2004 ERM framework?
  answer: Strategic, operations, reporting, compliance
  explanation: They form one face of the COSO cube.
  wrong:
    Financial, customer, process, learning: These are the balanced scorecard's perspectives.
    Avoidance, reduction, sharing, acceptance: These are the framework's risk responses.
    Identification, analysis, evaluation, treatment: These are steps in the ISO 31000 process.

iso-risk-definition:
  unit: frameworks
  section: frameworks
  basis: ISO 31000
  stem: How does ISO 31000 define risk?
  answer: The effect of uncertainty on objectives
  explanation: The effect may be favourable or unfavourable, and is judged against what the organisation wants to achieve.
  wrong:
    The probability of suffering a financial loss: The definition covers gains too, and more than money.
    The variance of returns about their mean: That is one statistical measure used in finance.
    Any event that cannot be insured: Insurability plays no part in the definition.

risk-evaluation-step:
  unit: frameworks
  section: frameworks
  basis: ISO 31000
  stem: A team has estimated each risk's likelihood and impact. It now compares the results with the company's criteria, to decide which need action. Which ISO 31000 step is this?
  answer: Risk evaluation
  explanation: Evaluation sets the analysed level of risk against the criteria.
  wrong:
    Risk analysis: That was the estimating of likelihood and impact.
    Risk identification: That was the finding and describing of the risks.
    Risk treatment: That chooses and carries out the action, afterwards.

risk-capacity:
  unit: frameworks
  section: appetite
  stem: A company could lose up to ₹200 crore before it failed. Its board is willing to put ₹60 crore at risk in pursuit of growth. What is the ₹200 crore?
  answer: Its risk capacity
  explanation: Capacity is the most that a firm can bear, whatever it is willing to take.
  wrong:
    Its risk appetite: That is the ₹60 crore which the board is willing to risk.
    Its residual risk: That is the exposure left after controls.
    Its expected loss: That is the average of its possible losses.

residual-against-appetite:
  unit: frameworks
  section: appetite
  stem: A cyber risk is scored 20 before controls and 12 after them. The board's appetite for it is a score of 8. What follows?
  answer: Residual risk is too high, so more treatment is needed
  explanation: The 12 that remains after controls is compared with the appetite of 8.
  wrong:
    The controls remove 8 points, which meets the appetite: Appetite limits the risk that remains, not the risk removed.
    Inherent risk is too high, so the activity has to be closed: A high inherent risk is acceptable if it can be treated down to the appetite.
    Residual risk is 4, which is within the appetite: Four is the excess over appetite. The residual risk is 12.

pooling-effect:
  unit: pooling
  section: pooling
  stem: Ten transporters with like, independent accident risks agree to share all their losses equally. What happens to each one's expected loss and its variability?
  answer: Expected loss is the same, and variability falls
  explanation: Pooling prevents no accidents. It makes each member's cost more predictable.
  wrong:
    Expected loss falls, and variability is the same: Each pays a tenth of ten members' losses, so the average cannot fall.
    Both expected loss and variability fall: Sharing losses does not reduce their average.
    Expected loss rises, and variability falls: Each shares the others' losses, but they share its own in turn.

pooling-correlation:
  unit: pooling
  section: pooling
  stem: Which group would gain least from pooling its losses?
  answer: Farms on one flood plain, against flood
  explanation: One flood strikes them all, and highly correlated losses do not average out.
  wrong:
    Shops in different cities, against burglary: These losses are independent, so pooling works well.
    Trucks on different routes, against collision: One truck's accident says little about another's.
    Mills in different States, against fire: Fires far apart are unrelated.

undiversifiable-risk:
  unit: pooling
  section: pooling
  stem: A group has spread itself over twelve unrelated Indian industries. Which risk has this done least to reduce?
  answer: A nationwide recession
  explanation: A systematic risk strikes all of its businesses together.
  wrong:
    A strike at one factory: This is specific to one business, and is diluted by the rest.
    The failure of a new product: The other businesses cushion it.
    The loss of a big customer: No one customer now matters much to the group.

ruin-probability:
  unit: pooling
  section: ruin
  stem: A firm's yearly loss will be nil (70%), ₹20 lakh (20%), ₹50 lakh (7%) or ₹90 lakh (3%). It has ₹40 lakh to meet losses. What is its probability of ruin in the year?
  answer: 10%
  explanation: 'Losses of ₹50 lakh and ₹90 lakh both exceed the fund: 7% + 3%.'
  wrong:
    3%: The ₹50 lakh loss also exceeds the fund.
    7%: The ₹90 lakh loss must be counted too.
    30%: That is the chance of any loss, but ₹20 lakh can be met.

risk-map-axes:
  unit: corporate
  section: risk-mapping
  stem: On which two dimensions does a corporate risk map plot each risk?
  answer: Likelihood and impact
  explanation: Together they show which risks need attention first.
  wrong:
    Cost and benefit: These are weighed later, in choosing a response.
    Growth and share: These are the axes of the BCG matrix.
    Power and interest: These are used to map stakeholders.

key-risk-indicator:
  unit: corporate
  section: risk-mapping
  stem: A refinery wants a key risk indicator that gives early warning of plant failure. Which measure serves best?
  answer: Inspections that are overdue
  explanation: A backlog of inspections builds up before failures occur.
  wrong:
    Output lost to last year's failures: That is known after the harm is done.
    Insurance claims received: Claims follow losses.
    Repair bills after breakdowns: These record failures that have already happened.

strategic-risk:
  unit: corporate
  section: risk-mapping
  stem: A maker of exhaust systems has sound plants, little debt and a clean legal record. Its customers are moving to electric vehicles, which need no exhausts. Which class of risk is this?
  answer: Strategic
  explanation: A change in technology and demand threatens the business model itself.
  wrong:
    Operational: Its people, processes and systems are working.
    Compliance: It is breaking no rule.
    Liquidity: Nothing suggests that it cannot pay its bills.

risk-register:
  unit: corporate
  section: risk-mapping
  stem: Which record lists each of a company's risks with its rating, controls, planned action and owner?
  answer: The risk register
  explanation: It is the working record from which risks are tracked and reported.
  wrong:
    The risk appetite statement: That says how much risk the board will accept.
    The loss event log: That lists losses which have already occurred.
    The audit charter: That sets out internal audit's authority.

risk-adjusted-return:
  unit: corporate
  section: responses
  stem: After expected losses, a trading unit earns ₹30 crore on risk capital of ₹250 crore, and a services unit ₹18 crore on ₹100 crore. The hurdle rate is 15%. Which creates value?
  answer: The services unit alone
  explanation: Its risk-adjusted return is 18%, while trading's 12% is below the hurdle.
  wrong:
    The trading unit alone: Its profit is larger, but is just 12% of the capital at risk.
    Both of the units: Trading needs ₹37.5 crore to meet the hurdle.
    Neither of the units: Services earns ₹3 crore more than its hurdle.

third-line:
  unit: corporate
  section: governance
  stem: A company follows the three lines model. Which task can its internal auditor accept without losing independence?
  answer: Reporting on whether the risk controls work
  explanation: Independent assurance is the third line's role.
  wrong:
    Setting the company's risk appetite: That is for the board.
    Choosing which exposures are to be hedged: That is a management decision, which audit must later review.
    Acting as the owner of the risk of fraud: Risks are owned by operating managers.

board-report-risk:
  unit: corporate
  section: governance
  source: companies 134(3)(n)
  stem: Under the Companies Act, 2013, where must a company state its risk management policy and any risks that may threaten its existence?
  answer: In the Board's report
  explanation: The report must cover the policy's development and implementation, and such risks as the Board sees.
  wrong:
    In the auditor's report: That gives the auditor's opinion on the financial statements.
    In the annual return: That gives particulars such as members, directors and meetings.
    In its articles: Those hold its internal rules.

overtrading:
  unit: failure
  section: causes
  stem: A profitable trader doubles its sales in a year with no new long-term funds. Stock and receivables soar, the overdraft is at its limit, and suppliers go unpaid. What is the diagnosis?
  answer: Overtrading
  explanation: The business has outgrown the capital that supports it.
  wrong:
    Over-capitalisation: That is having more capital than the earnings justify.
    Undertrading: That is doing too little business for the funds held.
    Asset stripping: That is buying a company to sell off its assets.

technical-insolvency:
  unit: failure
  section: causes
  stem: A company earns more than its cost of capital, and its assets are worth ₹90 crore against liabilities of ₹55 crore. But it has no cash for a loan instalment due today. What is its state?
  answer: Technical insolvency
  explanation: It cannot pay a debt as it falls due, although its net worth is positive.
  wrong:
    Balance sheet insolvency: That needs liabilities greater than assets.
    Economic failure: That means earning less than the cost of capital.
    Compulsory liquidation: That needs an order of the Tribunal.

argenti-mistake:
  unit: failure
  section: causes
  stem: An analyst scores a company on Argenti's model. Which finding counts as a mistake, rather than a defect or a symptom?
  answer: A project big enough to sink the firm
  explanation: Argenti's three mistakes are high gearing, overtrading and the big project.
  wrong:
    An autocratic chief executive: That is a defect of management.
    Creative accounting to hide losses: That is a symptom, which comes late.
    The absence of any budgetary control: That is a defect of the accounting system.

beaver-best-ratio:
  unit: failure
  section: prediction
  stem: Which single ratio did Beaver find to be the best predictor of corporate failure?
  answer: Cash flow to total debt
  explanation: In his univariate study of 1966, it separated failed from sound firms with the fewest errors.
  wrong:
    Sales to total assets: This is one of Altman's five ratios.
    Current assets to current liabilities: He tested it, and found it a weaker predictor.
    Working capital to total assets: He tested it, and it made more errors.

altman-technique:
  unit: failure
  section: prediction
  stem: Which statistical technique did Altman use to build the Z-score?
  answer: Multiple discriminant analysis
  explanation: It weights several ratios so as best to separate failed firms from survivors.
  wrong:
    Univariate ratio analysis: That was Beaver's method, one ratio at a time.
    Logistic regression: That was Ohlson's method.
    Data envelopment analysis: That measures relative efficiency.

z-score-private-firm:
  unit: failure
  section: prediction
  stem: A lender wants to apply Altman's original Z-score to an unlisted manufacturer. Which input forces it to use his revised model?
  answer: The market value of equity
  explanation: An unlisted firm has no share price, so the revised model uses book equity and new weights.
  wrong:
    The retained earnings: These come from the balance sheet of any company.
    The net working capital: This needs no market price.
    Earnings before interest and tax: These come from the statement of profit and loss.

z-score-young-firm:
  unit: failure
  section: prediction
  stem: A two-year-old listed manufacturer matches an old rival in margins, asset turnover, liquidity and market gearing, yet has a lower Z-score. Which ratio is the likely cause?
  answer: Retained earnings to total assets
  explanation: It measures profit built up over time, so it counts against young firms.
  wrong:
    Working capital to total assets: Their liquidity is alike.
    Operating profit to total assets: Equal margins and turnover make this equal.
    Market value of equity to liabilities: Their market gearing is alike.

ncaer-stage:
  unit: failure
  section: sickness
  stem: A company has a net loss of ₹30 lakh after depreciation of ₹12 lakh. Current assets are ₹80 lakh, current liabilities ₹95 lakh and net worth ₹40 lakh. What is its stage under the NCAER model?
  answer: Incipient sickness
  explanation: 'Cash profit is −₹18 lakh and net working capital −₹15 lakh, while net worth is positive: two of the three are negative.'
  wrong:
    Tending to sickness: That stage has just one negative figure.
    Fully sick: That needs net worth to be negative too.
    Financially sound: That needs all three figures to be positive.

turnaround-first-step:
  unit: failure
  section: sickness
  stem: A new chief executive takes over a viable company that will run out of money in eight weeks. What should come first in the turnaround?
  answer: Taking tight control of cash
  explanation: The firm must survive the crisis before any longer-term cure can work.
  wrong:
    Launching a new product range: That uses cash now and pays back much later.
    Buying a rival to gain scale: A firm that is short of cash cannot fund or absorb it.
    Starting to reshape the culture: That takes far longer than eight weeks.
