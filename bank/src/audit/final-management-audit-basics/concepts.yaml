management-audit-meaning:
  unit: nature
  section: meaning
  stem: A Board asks an outside team to appraise its objectives, policies, structure and the quality of decisions at every level. What is this?
  answer: A management audit
  explanation: It is a systematic, independent appraisal of how well the whole organisation is managed.
  wrong:
    A secretarial audit: That checks compliance with company and securities law.
    A statutory cost audit: That verifies cost records and statements.
    A forensic audit: That gathers evidence of suspected fraud.

not-statutory:
  unit: nature
  section: meaning
  stem: Which companies does company law oblige to have a yearly management audit?
  answer: None of these
  explanation: Management audit is voluntary. Whoever commissions it sets its scope and timing.
  wrong:
    Listed companies: They need internal and secretarial audits, but not this one.
    Government companies: They are subject to the CAG's audit instead.
    Loss-making companies: They may gain from one, but the law does not require it.

forward-looking:
  unit: nature
  section: meaning
  stem: How does a management audit chiefly differ from a financial audit?
  answer: It looks ahead, to improving performance
  explanation: A financial audit gives an opinion on past statements. A management audit asks how results can be bettered.
  wrong:
    It is confined to one accounting year: That is true of a financial audit.
    It reports to the members in a fixed form: It has no prescribed form, and reports to whoever commissioned it.
    It relies on the ledgers for its evidence: It draws widely on interviews, observation and operating data.

lender-need:
  unit: nature
  section: need
  stem: A borrower's accounts have clean audit reports, yet it keeps losing money while its rivals prosper. No fraud is suspected. What should a bank seek before lending more?
  answer: An appraisal of how the business is managed
  explanation: A management audit looks for the causes of poor results, which accurate accounts merely record.
  wrong:
    A second audit of the same accounts: The accuracy of the accounts is not in doubt.
    A fresh count of its inventory: That checks the security, not the cause of the losses.
    A check of its statutory registers: Legal compliance does not explain weak performance.

organising-weakness:
  unit: process
  section: functions
  stem: A management auditor finds that supervisors take conflicting orders from two managers, whose duties overlap. Which function of management is weak?
  answer: Organising
  explanation: Organising defines duties, authority and lines of reporting.
  wrong:
    Planning: That sets objectives and the ways to reach them.
    Controlling: That compares results with plans and corrects them.
    Staffing: That fills posts with suitable people.

controlling-weakness:
  unit: process
  section: functions
  stem: A company sets sound budgets and reports variances promptly, but nobody acts on them. What should the management auditor recommend?
  answer: Making named managers answer for corrective action
  explanation: Control is incomplete until deviations lead to action.
  wrong:
    Reporting the same variances more frequently: The reports are already prompt.
    Loosening the budgets to remove the variances: That hides the problem.
    Adding more detail to each variance report: The gap is in action, not information.

questionnaire-answer:
  unit: process
  section: techniques
  stem: On a management audit questionnaire, a manager answers "No" to "Are plans reviewed when conditions change?" What should the auditor do with this?
  answer: Follow it up by interview and evidence
  explanation: A questionnaire points to possible weaknesses. It does not establish their cause or effect.
  wrong:
    Report it at once as a proven weakness: One answer is a lead, not a finding.
    Set it off against the favourable answers: Strengths elsewhere do not cancel a weakness.
    Ask the manager to change the answer: That would destroy the information.

reliability-of-reports:
  unit: information
  section: reliability
  stem: A sales head's bonus depends on a market share figure that he compiles himself. How can a management auditor best establish its reliability?
  answer: By comparing it with independent industry data
  explanation: Information from an interested person needs corroboration from a source that he cannot influence.
  wrong:
    By obtaining his written confirmation of it: That comes from the same interested source.
    By comparing it with his own earlier reports: They may share the same bias.
    By checking the arithmetic in his spreadsheet: Correct sums can rest on biased inputs.

finding-lacks-cause:
  unit: information
  section: reporting
  stem: A draft finding says that orders should ship in three days, actually take nine, and that the delay loses ₹40 lakh a year. Which element is missing?
  answer: The cause
  explanation: Without knowing why the delay occurs, the auditor cannot make a useful recommendation.
  wrong:
    The criterion: That is the three-day target.
    The condition: That is the nine days actually taken.
    The effect: That is the ₹40 lakh lost.

auditor-not-executive:
  unit: information
  section: cma-role
  stem: A cost accountant's management audit recommends closing a depot. Who should take the decision and carry it out?
  answer: The company's own management
  explanation: The auditor appraises and advises. Taking executive decisions would destroy the auditor's independence.
  wrong:
    The management auditor: An auditor who decides cannot later appraise the decision.
    The statutory auditor: That auditor is barred from management services.
    The auditor and management jointly: Sharing the decision still impairs independence.

team-makeup:
  unit: information
  section: cma-role
  stem: Who is best placed to carry out a wide management audit of a manufacturer?
  answer: An independent team drawn from several disciplines
  explanation: The audit spans finance, production, marketing and people, and must be objective.
  wrong:
    The department heads, each reviewing their own area: They would be judging their own work.
    A team made up of the company's book-keepers: The audit reaches far beyond the accounts.
    The managing director, acting alone: Top management is itself under review.
