certificate-of-practice:
  unit: eligibility
  section: qualification
  source: companies 2(28) and 148(3)
  stem: A fellow of the Institute of Cost Accountants of India has twenty years in industry, but no certificate of practice. Can she be a company's cost auditor?
  answer: No, she needs a valid certificate of practice
  explanation: Under the Companies Act, 2013, a cost accountant is a member who holds that certificate.
  wrong:
    No, she must also be a chartered accountant: That qualification is for the financial auditor.
    Yes, since she is a fellow of the Institute: Membership of either grade is not enough.
    Yes, if the audit committee agrees: The committee cannot waive a statutory qualification.

internal-auditor-barred:
  unit: eligibility
  section: disqualification
  source: companies 141(3)(i), 144 and 148(5)
  stem: A firm of cost accountants is the internal auditor of a company's subsidiary. Can it also be the company's cost auditor?
  answer: No, that service disqualifies it
  explanation: Internal audit is a barred service, whether given to the company, its holding company or its subsidiary.
  wrong:
    Yes, as the subsidiary is a separate company: The bar extends to holding and subsidiary companies.
    Yes, if a different partner signs: The bar applies to the firm and all its partners.
    No, unless the Board approves: The Board cannot approve a barred service.

partner-holds-shares:
  unit: eligibility
  section: disqualification
  source: companies 141(3)(d) and 148(5)
  stem: A practising cost accountant is offered a company's cost audit. His partner holds a few shares in its holding company. Is he eligible?
  answer: No, whatever the size of the holding
  explanation: Any security held by the person or a partner, in the company or its holding company, disqualifies.
  wrong:
    No, unless their face value is within ₹1 lakh: That allowance is for relatives, not partners.
    Yes, as he holds no shares himself: A partner's holding counts against him.
    Yes, as they are another company's shares: The bar extends to the holding company.

full-time-employment:
  unit: eligibility
  section: disqualification
  source: companies 141(3)(g) and 148(5)
  stem: A cost accountant works full time for a bank. An unrelated sugar company offers her its cost audit, to be done at weekends. Can she be appointed?
  answer: No, as she is in full-time employment elsewhere
  explanation: Full-time employment anywhere disqualifies a person from appointment.
  wrong:
    Yes, as she is not that company's employee: Employment elsewhere is a separate disqualification.
    No, unless the bank consents in writing: An employer's consent does not lift the bar.
    Yes, if she holds under twenty audits: The ceiling on audits is a separate condition.

signing-partner:
  unit: eligibility
  section: qualification
  source: companies 141(2) and 148(5)
  stem: A limited liability partnership is a company's cost auditor. Who may sign the report for it?
  answer: A partner who is a practising cost accountant
  explanation: Where a firm is appointed, its qualified partners alone may act and sign on its behalf.
  wrong:
    The qualified employee who led the audit team: An employee cannot sign, however well qualified.
    Any designated partner, whether qualified or not: Being a designated partner does not qualify a person to audit.
    Anyone holding its power of attorney: The duty to sign cannot be passed to an outsider.

remuneration-steps:
  unit: office
  section: appointment
  basis: Companies (Audit and Auditors) Rules, 2014
  stem: On its audit committee's recommendation, a Board has appointed a cost auditor and approved the fee. What remains to be done about the fee?
  answer: The shareholders must ratify it
  explanation: The committee recommends the fee, the Board approves it and the shareholders ratify it afterwards.
  wrong:
    The Central Government must approve it: The government is told of the appointment, but does not approve the fee.
    The Institute must certify it: The Institute has no part in a company's approval.
    None of these: The Board's approval is not the final step.

consent-certificate:
  unit: office
  section: appointment
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: What must a proposed cost auditor certify to the company before being appointed?
  answer: All of these
  explanation: The company obtains written consent, and a certificate covering each of these matters.
  wrong:
    That no disqualification applies: This is certified, with the other matters.
    That the appointment is within the legal limits: This is one of several matters certified.
    That the list of pending conduct cases is correct: This is certified, but so are eligibility and the limits.

casual-vacancy:
  unit: office
  section: leaving-office
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company's cost auditor resigns in November. Who fills the vacancy, and how soon?
  answer: The Board, within 30 days
  explanation: The Board fills any casual vacancy, whether from resignation, death or removal.
  wrong:
    The members, within three months: Members' approval is needed when a financial auditor resigns.
    The Board, within 180 days: That period is for the yearly appointment.
    The Central Government, within 60 days: The government is merely informed.

removal:
  unit: office
  section: leaving-office
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A company wants to remove its cost auditor before the term ends. Besides giving a hearing, what does it need?
  answer: A Board resolution, with reasons recorded in writing
  explanation: The Board appoints the cost auditor, and may remove the auditor in this way.
  wrong:
    A special resolution and the government's approval: That is needed to remove the financial auditor.
    An ordinary resolution, after special notice: The members do not remove a cost auditor.
    An order of the Tribunal, on its application: No application to the Tribunal is needed.

no-rotation:
  unit: office
  section: appointment
  basis: Companies (Cost Records and Audit) Rules, 2014
  stem: A firm has been a listed company's cost auditor for ten years running. What do the Companies (Cost Records and Audit) Rules, 2014 say about appointing it again?
  answer: They set no limit on reappointment
  explanation: The appointment is made afresh each year, and these rules prescribe no rotation.
  wrong:
    They require a gap of five years: That cooling-off period is for financial auditors.
    They require a special resolution first: The appointment remains with the Board.
    They allow one more year at the most: The rules fix no longest tenure.

access-to-records:
  unit: office
  section: rights
  source: companies 143(1) and 148(5)
  stem: A plant manager refuses to show the cost auditor the purchase vouchers, saying that they are financial records kept at the factory. Is he right?
  answer: No, the auditor may see books and vouchers wherever kept
  explanation: A cost auditor has an auditor's right of access at all times, and the company must give all assistance.
  wrong:
    No, but the auditor must first get the Registrar's order: The right needs no order.
    Yes, the right is limited to the cost statements: It extends to the books and vouchers behind them.
    Yes, the right is limited to the registered office: It applies at any place where they are kept.

communicating-predecessor:
  unit: ethics
  section: misconduct
  basis: First Schedule to the Cost Accountants Act, 1959
  stem: A practising cost accountant is offered a cost audit that another member held last year. What must she do before accepting it?
  answer: Communicate with that member in writing
  explanation: Accepting without first doing so is professional misconduct.
  wrong:
    Obtain that member's permission: She must communicate, but the predecessor has no veto.
    Obtain that member's working papers: They remain the predecessor's property.
    Get the Institute's approval: The Council does not approve appointments.

contingent-fee:
  unit: ethics
  section: misconduct
  basis: First Schedule to the Cost Accountants Act, 1959
  stem: A company offers its statutory cost auditor, as the audit fee, 5% of the savings that the audit finds. May the auditor agree?
  answer: No, a contingent audit fee is misconduct
  explanation: An audit fee may not be a percentage of profits, or be contingent on the findings or results of the work.
  wrong:
    Yes, if the shareholders ratify the arrangement: Ratification cannot cure professional misconduct.
    Yes, if the basis is disclosed in the audit report: Disclosure does not make such a fee proper.
    No, unless the share of savings is 2% or less: No percentage is allowed for an audit.

intimidation-threat:
  unit: ethics
  section: threats
  basis: Code of ethics for professional accountants
  stem: A director hints that the cost auditor will be replaced unless a qualification is dropped. Which threat to objectivity is this?
  answer: Intimidation
  explanation: Actual or perceived pressure is being used to deter the auditor from acting objectively.
  wrong:
    Self-review: That arises from judging one's own earlier work.
    Advocacy: That arises from promoting the client's position.
    Familiarity: That arises from a long or close relationship.

client-data:
  unit: ethics
  section: misconduct
  basis: Second Schedule to the Cost Accountants Act, 1959
  stem: Without consent or any legal duty, a cost auditor shows one client's process yields to a rival client. He charges nothing for it. What is his position?
  answer: He is guilty of professional misconduct
  explanation: Disclosing information gained in an engagement needs the client's consent or a requirement of law.
  wrong:
    He is blameless, as he made no gain: The wrong lies in the disclosure, not in any gain.
    He is blameless once the audit is complete: The duty of confidence outlasts the engagement.
    He is at fault if a loss is proved: Misconduct does not depend on proof of loss.

auditor-fine-cap:
  unit: ethics
  section: liability
  source: companies 148(8) and 147(2)
  stem: In 2024-25 a cost auditor with a fee of ₹80,000 defaulted under section 148, with no intent to deceive. What was the highest possible fine?
  answer: ₹3,20,000
  explanation: The ceiling is ₹5 lakh or four times the remuneration, whichever is less.
  wrong:
    ₹5,00,000: Four times the fee is less, so that applies.
    ₹6,40,000: Eight times the fee is for a wilful default meant to deceive.
    ₹25,000: That is the least fine.

fraud-first-step:
  unit: fraud
  section: reporting-fraud
  basis: Companies (Audit and Auditors) Rules, 2014
  stem: A cost auditor has reason to believe that managers have defrauded the company of ₹3 crore. What must she do first?
  answer: Tell the Board or audit committee within two days
  explanation: She asks for its reply within 45 days, and then reports to the Central Government.
  wrong:
    Tell the Central Government within two days: The Board or committee is first given a chance to reply.
    Tell the Board or audit committee within 45 days: That is the time allowed for their reply.
    Tell the financial auditor, who has the duty to report: The duty applies to the cost auditor as well.

fraud-after-reply:
  unit: fraud
  section: reporting-fraud
  basis: Companies (Audit and Auditors) Rules, 2014
  stem: An audit committee has replied to the cost auditor about a ₹2 crore fraud by employees. How does the auditor now report to the Central Government?
  answer: In Form ADT-4, within 15 days
  explanation: The report goes with the reply and the auditor's comments on it.
  wrong:
    In Form ADT-4, within 45 days: Forty-five days was the time for the committee's reply.
    In Form ADT-3, within 30 days: That is the statement of an auditor who resigns.
    In Form CRA-4, within 30 days: That is the company's filing of the cost audit report.

fraud-threshold:
  unit: fraud
  section: punishing-fraud
  source: companies 447
  stem: In 2024 an officer commits a fraud of ₹8 lakh on a company with a turnover of ₹5 crore. No public interest is involved. What term of imprisonment does section 447 provide?
  answer: Six months to ten years
  explanation: The heavier punishment starts at ₹10 lakh or 1% of turnover, whichever is lower. Here that is ₹5 lakh.
  wrong:
    Up to five years, or none: That is for frauds below the lower of the two limits.
    Three to ten years: The three-year minimum needs public interest.
    Up to one year: That is for an auditor's wilful default under section 147.

fraud-fine:
  unit: fraud
  section: punishing-fraud
  source: companies 447
  stem: A person is convicted under section 447 of a fraud of ₹60 lakh. What is the range of the fine?
  answer: ₹60 lakh to ₹1.8 crore
  explanation: The fine is at least the amount involved, and at most three times that amount.
  wrong:
    ₹60 lakh to ₹1.2 crore: The ceiling is three times the amount, not twice.
    ₹6 lakh to ₹60 lakh: The amount involved is the floor, not the ceiling.
    Anything up to ₹50 lakh: That is the fine for a small fraud.

fraud-without-gain:
  unit: fraud
  section: punishing-fraud
  source: companies 447
  stem: A manager conceals facts in order to deceive the company's lenders, but is found out before anyone gains or loses. Is this fraud under the Companies Act, 2013?
  answer: Yes, since the intent to deceive is enough
  explanation: Fraud covers acts, omissions and concealment with that intent, whether or not there is a wrongful gain or loss.
  wrong:
    No, since nobody made a wrongful gain: Gain is not needed.
    No, since concealment is not an act: Concealment is expressly covered.
    Yes, provided that the company is listed: The definition applies to every company.

false-statement:
  unit: fraud
  section: false-statements
  source: companies 448
  stem: A cost auditor leaves a fact out of the statutory report, knowing it to be material. Everything stated is true. What follows under section 448?
  answer: Liability to the punishment for fraud
  explanation: Knowingly omitting a material fact is treated like a false statement, and is punished under section 447.
  wrong:
    Liability for giving false evidence on oath: That is section 449, and the report is not sworn evidence.
    No liability, as nothing stated is false: Knowing omissions are covered too.
    No liability unless a loss follows: The section needs no proof of loss.
