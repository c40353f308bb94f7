operational-audit-case:
  unit: operational
  section: meaning
  stem: An auditor studies a company's dispatch process, to see whether lorries could be loaded faster and at less cost. What kind of audit is this?
  answer: Operational audit
  explanation: It reviews the economy, efficiency and effectiveness of a particular activity.
  wrong:
    Compliance audit: That tests whether rules were followed.
    Financial audit: That tests whether the statements are true and fair.
    Secretarial audit: That covers compliance with corporate laws.

criteria-first:
  unit: operational
  section: preparing
  stem: An operational auditor is to review a warehouse that has no performance standards. What should she do before the fieldwork?
  answer: Agree suitable criteria with management
  explanation: Performance can be judged fairly against yardsticks, such as benchmarks or past results, that are settled in advance.
  wrong:
    Use the accounting standards as criteria: They govern reporting, not how a warehouse performs.
    Decline, as no audit is possible: Criteria can be developed.
    Take the present results as the standard: Results cannot be judged against themselves.

engagement-letter-dispute:
  unit: operational
  section: preparing
  stem: A client complains that its outside internal auditor did not cover the depots. The auditor says that they were not part of the job. Which document should settle this?
  answer: The engagement letter
  explanation: It records the agreed objectives, scope, responsibilities, reporting and fees.
  wrong:
    The representation letter: That gives management's confirmations near the end.
    The audit programme: That is the auditor's own list of steps.
    The articles of association: They do not define an audit's scope.

unlisted-public-threshold:
  unit: law
  section: who-needs
  basis: Companies (Accounts) Rules, 2014
  stem: Last year an unlisted public company had paid-up capital of ₹30 crore, turnover of ₹150 crore, peak bank loans of ₹80 crore and peak deposits of ₹28 crore. What obliges it to have an internal audit?
  answer: Its deposits
  explanation: Outstanding deposits of ₹25 crore or more, at any time in the preceding year, are enough.
  wrong:
    Its turnover: The limit for turnover is ₹200 crore.
    Its bank loans: They must exceed ₹100 crore.
    None of these: Meeting any one limit is enough, and one is met.

private-company-threshold:
  unit: law
  section: who-needs
  basis: Companies (Accounts) Rules, 2014
  stem: Last year a private company had paid-up capital of ₹70 crore and turnover of ₹120 crore. Its bank loans peaked at ₹110 crore and closed at ₹60 crore. Does it need an internal auditor?
  answer: Yes, because of its peak bank loans
  explanation: Loans from banks or public financial institutions above ₹100 crore at any point in the year are enough.
  wrong:
    Yes, because of its paid-up capital: The capital test does not apply to private companies.
    No, as its closing loans are within the limit: The test looks at any point in the year.
    No, as its turnover is too low: Either turnover or borrowing is enough.

employee-internal-auditor:
  unit: law
  section: who-acts
  basis: Companies (Accounts) Rules, 2014
  stem: A listed company wants a cost accountant on its own payroll, with no certificate of practice, to be its internal auditor. Is this allowed?
  answer: Yes, an employee is eligible
  explanation: The internal auditor may be an employee or an outsider, and need not be in practice.
  wrong:
    No, the post needs an outside firm: The rules expressly allow an employee.
    No, a certificate of practice is needed: That is needed for a cost audit, not an internal audit.
    Yes, if the Registrar approves: No such approval is needed.

scope-setting:
  unit: law
  section: who-acts
  basis: Companies (Accounts) Rules, 2014
  stem: Who settles the scope, frequency and method of a company's internal audit, in consultation with the internal auditor?
  answer: The audit committee or the Board
  explanation: The rules leave these matters to the company, and fix no frequency themselves.
  wrong:
    The statutory auditor: That auditor may use the work, but does not direct it.
    The members in general meeting: They have no part in it.
    The Registrar of Companies: The Registrar does not set any company's audit scope.

caro-internal-audit:
  unit: law
  section: caro
  basis: CARO 2020
  stem: What does CARO 2020 ask the statutory auditor to say about a company's internal audit system?
  answer: Whether it suits the business's size and nature
  explanation: The auditor also states whether the internal auditors' reports for the period were considered.
  wrong:
    Whether it checked every transaction of the year: No audit is expected to do that.
    Whether its cost is reasonable for the work done: The Order does not ask about its cost.
    Whether all its recommendations have been carried out: The Order does not ask for that.

job-work-check:
  unit: manufacturing
  section: manufacturing
  stem: A manufacturer sends castings to outside job workers. Which check best shows whether any have gone missing?
  answer: Reconciling quantities sent with returns, scrap and confirmed stock
  explanation: Everything sent out must come back, be accounted for as agreed scrap, or still be held by the job worker.
  wrong:
    Agreeing the job workers' bills with the rates in their contracts: That tests the charges, not the quantities.
    Counting the castings that are held in the company's own stores: That does not cover what lies outside.
    Comparing this year's total job work charges with the budget: Spending against budget does not track material.

scrap-control:
  unit: manufacturing
  section: manufacturing
  stem: Steel used and good output imply 90 tonnes of scrap. Recorded scrap sales are 55 tonnes, and scrap stock has not changed. What should the internal auditor examine first?
  answer: Weighbridge and gate records for scrap
  explanation: Some 35 tonnes are unaccounted for, and may have left without being billed.
  wrong:
    The ageing of sums due from scrap buyers: That covers sales that were recorded.
    The prices paid for the steel: Prices do not explain a gap in quantity.
    The depreciation of the presses: That has no bearing on the missing scrap.

follow-up:
  unit: manufacturing
  section: follow-up
  stem: Six months ago, a plant manager agreed to repair faulty fuel meters. He now says that it is done. When should internal audit close this high-risk finding?
  answer: When evidence shows that the meters work
  explanation: Follow-up confirms that action was taken and that it cured the weakness.
  wrong:
    When he repeats his assurance in writing: An assurance is not enough for a high risk.
    When the repair budget has been approved: A budget does not show that work was done.
    When the agreed date has passed: Time alone cures nothing.
