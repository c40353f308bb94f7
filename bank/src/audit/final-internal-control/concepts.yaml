coso-component:
  unit: control
  section: components
  basis: COSO internal control framework
  stem: Before starting online sales, management lists what could go wrong and rates each item by likelihood and impact. Which component of internal control is this?
  answer: Risk assessment
  explanation: It identifies and analyses the risks to objectives, including those from change.
  wrong:
    Control activities: Those are the approvals and checks then designed to meet the risks.
    Monitoring: That evaluates whether existing controls keep working.
    Control environment: That is the tone, structure and values set from the top.

detective-control:
  unit: control
  section: kinds
  stem: A company wants to add a detective control over its payments. Which of these is one?
  answer: A monthly bank reconciliation
  explanation: It finds errors and irregularities after they have occurred.
  wrong:
    Two signatures on each payment: That stops a wrong payment beforehand, so it is preventive.
    A password on the banking system: That prevents access.
    All of these: Signatures and passwords act before the event.

incompatible-duties:
  unit: control
  section: kinds
  stem: A small company must give one clerk two tasks. Which pair is the most dangerous to combine?
  answer: Receiving customers' cash and writing off their debts
  explanation: With custody and the power to adjust the records, the clerk could steal receipts and hide the theft.
  wrong:
    Preparing sales budgets and filing customers' orders: Neither task gives access to assets.
    Keeping the asset register and posting depreciation: Both are recording tasks, with no custody.
    Holding petty cash and booking meeting rooms: Booking rooms gives no way of hiding a shortage.

collusion-limit:
  unit: control
  section: limits
  stem: A storekeeper and a gate guard, each meant to check the other, act together to remove goods. Which limitation of internal control does this show?
  answer: Collusion
  explanation: Dividing duties fails when the people concerned conspire.
  wrong:
    Management override: That is a senior person's setting aside of a control.
    Human error: The act was deliberate.
    Cost against benefit: The control existed, and was not left out to save money.

recording-system:
  unit: auditor
  section: evaluating
  stem: An auditor wants to see at a glance how documents move between five departments, and where the checks occur. Which record serves best?
  answer: A flow chart
  explanation: It shows the sequence of documents and controls as a diagram.
  wrong:
    A narrative note: Prose becomes hard to follow for a complex system.
    A questionnaire: That lists controls, without showing the flow.
    A checklist: That reminds staff of steps, and shows no movement.

design-deficiency:
  unit: auditor
  section: evaluating
  stem: Clerks faithfully match every invoice with its purchase order, as the manual requires. No step checks that the goods arrived. What has the auditor found?
  answer: A deficiency in the design of the control
  explanation: Even when performed as laid down, the control cannot stop payment for goods not received.
  wrong:
    A deficiency in the operation of the control: The clerks do just what is required of them.
    An override of the control by management: Nobody has set the control aside.
    An inherent limitation of any control: A match with the goods received note would cure it.

responsibility-for-control:
  unit: auditor
  section: limits
  stem: Who is responsible for designing and maintaining a company's internal controls?
  answer: Its Board and management
  explanation: They own the controls. Auditors evaluate them and report.
  wrong:
    Its internal auditor: The internal auditor appraises controls, and should not own them.
    Its statutory auditor: That auditor reports on controls, and cannot design them.
    Its shareholders: They do not run the company's operations.

reporting-line:
  unit: profession
  section: independence
  stem: A head of internal audit reports to the finance chief, who removes criticism of his own department. Which change best protects independence?
  answer: Reporting functionally to the audit committee
  explanation: The committee should approve the plan, receive the reports and decide on the head's appointment.
  wrong:
    Reporting to the chief accountant instead: That officer is within the same department.
    Leaving finance out of the audit plan: That gives up a key area of risk.
    Giving the findings orally from now on: That makes them easier to suppress.

auditing-own-work:
  unit: profession
  section: independence
  stem: Three months after running the payroll department, a manager joins internal audit. She is asked to give assurance on last year's payroll. What should happen?
  answer: Someone else should do that audit
  explanation: Objectivity is presumed to be impaired for an activity that the auditor was responsible for within the past year.
  wrong:
    She should lead it, as she knows it best: She would be reviewing her own work.
    She should do it with a larger sample: More testing does not remove the bias.
    Payroll should be dropped from the plan: The area still needs an audit.

third-line:
  unit: profession
  section: evolution
  stem: In the three lines model of managing risk, which function is the third line?
  answer: Internal audit
  explanation: It gives the governing body independent assurance on the other two lines.
  wrong:
    Compliance: Compliance and risk functions form the second line.
    Operating management: That is the first line, which owns the risks.
    External audit: That stands outside the organisation's three lines.

modern-scope:
  unit: profession
  section: evolution
  stem: How has the focus of internal audit moved over time?
  answer: From checking transactions to assuring on risk and governance
  explanation: It began as a check on book-keeping, and now evaluates risk management, control and governance.
  wrong:
    From advising the Board to checking each voucher before payment: Routine checking is where it began.
    From serving management to certifying accounts for shareholders: That remains the statutory auditor's work.
    From appraising the controls to operating them: Operating controls is management's job.
