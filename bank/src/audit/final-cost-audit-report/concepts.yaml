service-part:
  unit: contents
  section: annexure
  basis: Form CRA-3
  stem: A hospital company is under cost audit. Which part of the annexure to the report holds the abridged cost statement for its services?
  answer: Part C
  explanation: It gives quantities and abridged cost statements for the service sector.
  wrong:
    Part B: That gives them for the manufacturing sector.
    Part A: That gives general information and the cost accounting policy.
    Part D: That gives profitability, reconciliations and ratios.

part-d-contents:
  unit: contents
  section: annexure
  basis: Form CRA-3
  stem: Which statement is found in Part D of the annexure to the cost audit report?
  answer: All of these
  explanation: That part also holds product profitability, the profit reconciliation and the ratio analysis.
  wrong:
    Value addition and its distribution: It is there, with the other statements.
    Related party transactions: They are there, but not alone.
    Reconciliation of indirect taxes: It is there, as are value addition and related party dealings.

opinion-subject:
  unit: contents
  section: report
  basis: Form CRA-3
  stem: Of what does a cost auditor say that the cost statements give a true and fair view?
  answer: Cost of production, cost of sales and margin
  explanation: The opinion covers these for each product or service under audit.
  wrong:
    The state of affairs and the profit or loss: That is the financial auditor's opinion.
    The fairness of the company's selling prices: The auditor reports margins, but does not judge prices.
    The budgets and forecasts for the coming year: The audit covers the past year's costs.

qualified-case:
  unit: opinions
  section: opinions
  stem: A company refuses to remove an abnormal loss from the cost of one of its twelve products. The effect is material, but confined to that product. Which opinion suits the cost statements as a whole?
  answer: Qualified
  explanation: A misstatement that is material but not pervasive leads to an "except for" opinion.
  wrong:
    Adverse: That needs the misstatement to be pervasive.
    Disclaimer: That is for a pervasive lack of evidence.
    Unmodified: A material misstatement remains uncorrected.

adverse-case:
  unit: opinions
  section: opinions
  stem: A cost auditor has ample evidence that arbitrary allocations grossly distort the cost and margin of nearly every product. What should the report contain?
  answer: An adverse opinion
  explanation: The misstatement is known, material and pervasive, so the statements do not give a true and fair view.
  wrong:
    A qualified opinion: An exception cannot cover nearly everything.
    A disclaimer of opinion: The auditor has the evidence to form an opinion.
    A suggestion for next year: A suggestion cannot take the place of a modified opinion.

observation-not-qualification:
  unit: opinions
  section: report
  basis: Form CRA-3
  stem: The cost statements are true and fair, but the auditor sees that better scheduling would cut idle capacity. Where does this belong?
  answer: Among the observations and suggestions
  explanation: The report has a place for such points, and they do not modify the opinion.
  wrong:
    In a qualification of the audit opinion: Nothing is misstated.
    In the company's cost accounting policy: That is management's description of its methods.
    In a report of fraud: Inefficiency is not fraud.

explaining-qualifications:
  unit: filing
  section: filing
  source: companies 148(6)
  stem: A cost audit report has three qualifications, of which the Board disputes two. What must the company send to the Central Government with the report?
  answer: Full information and explanation on all three
  explanation: The company must explain every reservation or qualification in the report.
  wrong:
    An explanation of the one that it accepts: Disputed qualifications must be explained too.
    An explanation of the two that it disputes: The accepted one must be explained as well.
    A second opinion from another cost accountant: The Act calls for the company's own explanation.

who-files:
  unit: filing
  section: filing
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A Board has received the signed cost audit report. Who files it with the Central Government, and how?
  answer: The company, in Form CRA-4 using XBRL
  explanation: The auditor reports to the Board, and the duty to file rests on the company.
  wrong:
    The cost auditor, in Form CRA-4 using XBRL: The auditor's duty is to report to the Board.
    The company, in Form AOC-4 using XBRL: That form carries the financial statements.
    The cost auditor, as a scan of Form CRA-3: A scan is not tagged data, and the company does the filing.

xbrl-steps:
  unit: filing
  section: filing
  stem: In preparing a cost audit report for XBRL filing, what is done first?
  answer: Mapping each item to the costing taxonomy
  explanation: Each figure must be matched to an element before an instance document can be made.
  wrong:
    Validating the instance document: There is nothing to validate until it has been created.
    Attaching the file to the form: That follows validation and pre-scrutiny.
    Signing the form digitally: Signing comes just before the upload.

system-report-evidence:
  unit: filing
  section: digital-evidence
  stem: A company's cost statements rest on a consumption report exported from its ERP system to a spreadsheet. What should the cost auditor do before relying on it?
  answer: Test that it is complete and accurate
  explanation: Information produced by the entity must be agreed to the system and its sources, since an export can be filtered or edited.
  wrong:
    Have it printed, stamped and signed: A signature does not show that the data is whole.
    Check that the software is licensed: A licence says nothing about the data.
    Convert it into a read-only format: That would merely preserve any errors already in it.
