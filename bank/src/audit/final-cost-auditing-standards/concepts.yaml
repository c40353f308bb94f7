standards-binding:
  unit: framework
  section: authority
  source: companies 148(3)
  stem: To save fees, a Board asks its cost auditor to skip the work that an approved cost auditing standard requires. May the auditor agree?
  answer: No, the Act itself requires compliance
  explanation: The Companies Act, 2013 obliges the cost auditor to comply with the cost auditing standards.
  wrong:
    No, unless the members also approve: The client cannot release an auditor from a statutory duty.
    Yes, as the standards are recommendations: Approved standards are mandatory.
    Yes, if the company is not listed: They apply to every statutory cost audit.

objectives-standard:
  unit: framework
  section: authority
  basis: SCA 103
  stem: Which Standard on Cost Auditing sets out the overall objectives of the independent cost auditor?
  answer: SCA 103
  explanation: It also covers the conduct of an audit in accordance with the standards.
  wrong:
    SCA 101: That covers planning.
    SCA 102: That covers documentation.
    SCA 104: That covers knowledge of the business.

later-misstatement:
  unit: framework
  section: objectives
  basis: SCA 103
  stem: After a clean cost audit report, a misstatement hidden by skilful forgery comes to light. Does this by itself show that the audit was deficient?
  answer: No, as an audit gives reasonable and not absolute assurance
  explanation: An audit has inherent limits. It is judged by whether suitable work was done and sound conclusions were drawn.
  wrong:
    No, as fraud lies wholly outside a cost auditor's concern: The auditor considers misstatement from both fraud and error.
    Yes, as a clean report guarantees the cost statements: An opinion is not a guarantee.
    Yes, as an auditor must authenticate every document: Auditors are not expected to be experts in forgery.

scepticism-case:
  unit: framework
  section: objectives
  basis: SCA 103
  stem: A long-trusted works manager says that yield rose sharply, but the laboratory's records suggest otherwise. What should the cost auditor do?
  answer: Investigate the conflict before concluding
  explanation: Professional scepticism means staying alert to contradictory evidence, whatever one's past experience of management.
  wrong:
    Accept his word, given his past honesty: Past honesty does not lower the need for evidence.
    Accept his word once it is put in writing: A written statement does not resolve conflicting evidence.
    Report a fraud to the government at once: A conflict calls for inquiry, and is not yet reason to believe in fraud.

planning-standard:
  unit: planning
  section: planning
  basis: SCA 101
  stem: What is the subject of SCA 101?
  answer: Planning an audit of cost statements
  explanation: It requires an overall audit strategy and an audit plan.
  wrong:
    Cost audit documentation: That is SCA 102.
    Knowledge of the business and its processes: That is SCA 104.
    Classification of cost: That is CAS 1, a cost accounting standard.

strategy-or-plan:
  unit: planning
  section: planning
  basis: SCA 101
  stem: A cost audit partner settles the audit's scope, timing and direction, and the resources needed, before any procedures are listed. What has she prepared?
  answer: The overall audit strategy
  explanation: The strategy comes first, and guides the more detailed audit plan.
  wrong:
    The detailed audit plan: That gives the nature, timing and extent of the procedures.
    The audit engagement letter: That records the terms agreed with the client.
    The cost accounting policy: That is the company's own statement of its methods.

plant-tour:
  unit: planning
  section: business-knowledge
  basis: SCA 104
  stem: Before testing any figures, a new cost auditor tours the plant and studies its process flow, inputs and by-products. What is the main purpose?
  answer: To identify and assess the risks of material misstatement
  explanation: Knowledge of the business and its processes shows where the cost statements could go wrong.
  wrong:
    To gather enough evidence to do without detailed tests: Understanding guides the tests, and does not replace them.
    To design the costing system that she will later audit: That is management's job, and would impair her independence.
    To value the plant and machinery: Valuation is not the aim of a cost audit.

business-knowledge-scope:
  unit: planning
  section: business-knowledge
  basis: SCA 104
  stem: Under SCA 104, what should a cost auditor understand about a client?
  answer: All of these
  explanation: The standard covers the entity, its processes, its environment and its controls.
  wrong:
    Its industry and regulation: These are covered, with the other matters.
    Its production processes: These are covered, but are not the whole.
    Its cost accounting system: This is covered, along with the industry and the processes.

experienced-auditor-test:
  unit: documentation
  section: documentation
  basis: SCA 102
  stem: A reviewer asks whether a cost audit file is detailed enough. Who should be able to understand the work from the file alone?
  answer: A competent auditor with no earlier link to the audit
  explanation: The file must show such a person the procedures, the evidence and the conclusions.
  wrong:
    A shareholder with no knowledge of cost accounting: The file is not written for lay readers.
    A member of the team that did the audit: The team's memory cannot stand in for the record.
    A manager of the client who prepared the cost records: The test assumes no inside knowledge.

documentation-retention:
  unit: documentation
  section: documentation
  basis: SCA 102
  stem: Under SCA 102, for at least how long after the cost audit report is the audit documentation kept?
  answer: Ten years
  explanation: The period runs from the date of the cost audit report.
  wrong:
    Seven years: That is the period for a financial audit's papers.
    Eight years: That is how long the company keeps its own books.
    Five years: That is half of the period required.

papers-demanded:
  unit: documentation
  section: documentation
  basis: SCA 102
  stem: Having paid the fee, a company demands the cost auditor's working papers. Nothing in law or the engagement terms covers this. What is the position?
  answer: They are the auditor's, who may give extracts
  explanation: Cost audit documentation is the auditor's property.
  wrong:
    They are the company's, as it has paid for the work: The fee pays for the audit and the report.
    They are owned jointly, so each may hold a full set: The company has no share in them.
    They are the government's, and are filed with the report: Working papers are not filed.
