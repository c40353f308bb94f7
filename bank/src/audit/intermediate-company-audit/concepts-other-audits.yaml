cost-audit-section:
  unit: cost
  section: cost-auditor
  source: companies 148
  stem: Which section of the Companies Act, 2013 provides for cost audit?
  answer: Section 148
  explanation: Section 148 lets the Central Government order cost records to be kept and audited.
  wrong:
    Section 138: This provides for internal audit.
    Section 139: This covers the appointment of the statutory auditor.
    Section 204: This provides for secretarial audit.

cost-auditor-appointer:
  unit: cost
  section: cost-auditor
  source: companies 148(3)
  stem: Who appoints a company's cost auditor?
  answer: The Board of Directors
  explanation: The Board appoints a cost accountant. The members' part is to settle the remuneration.
  wrong:
    The members in general meeting: They appoint the statutory auditor.
    The Central Government: It orders the audit, and is informed of the appointment.
    The statutory auditor: One auditor does not appoint another.

cost-auditor-barred:
  unit: cost
  section: cost-auditor
  source: companies 148(3)
  stem: Who cannot be appointed to audit a company's cost records?
  answer: Its auditor under section 139
  explanation: The statutory auditor is barred from the cost audit, which is in addition to the financial audit.
  wrong:
    A firm of practising cost accountants: Such a firm is eligible.
    Its cost auditor of the previous year: A cost auditor may be reappointed.
    A sole practising cost accountant: An individual in practice is eligible.

cost-report-recipient:
  unit: cost
  section: cost-report
  source: companies 148(5)
  stem: To whom does the cost auditor submit the cost audit report?
  answer: The Board of Directors
  explanation: The report goes to the Board. It is the company that then sends it to the Central Government.
  wrong:
    The Central Government: It gets the report from the company, not from the auditor.
    The members: They receive the statutory auditor's report.
    The Institute of Cost Accountants: It issues standards, and receives no reports.

cost-report-filing:
  unit: cost
  section: cost-report
  source: companies 148(6)
  stem: Within how many days of receiving the cost audit report must a company send it to the Central Government?
  answer: 30 days
  explanation: The company has thirty days, and must explain every reservation or qualification in the report.
  wrong:
    15 days: This is the time for notifying a statutory auditor's appointment.
    60 days: The Act allows half of this.
    180 days: This is the cost auditor's time for reporting, from the year end.

cost-report-form:
  unit: cost
  section: cost-report
  basis: Companies (Cost Records and Audit) Rules, 2014, rule 6
  stem: In which form does the cost auditor give the cost audit report?
  answer: CRA-3
  explanation: The cost auditor reports in Form CRA-3, within 180 days of the end of the financial year.
  wrong:
    CRA-1: This lays down how cost records are kept.
    CRA-2: This notifies the cost auditor's appointment.
    CRA-4: The company uses this to file the report with the Government.

cost-auditor-deadline:
  unit: cost
  section: cost-auditor
  basis: Companies (Cost Records and Audit) Rules, 2014, rule 6
  stem: By when must a company appoint its cost auditor for a financial year?
  answer: Within 180 days of the year's start
  explanation: The appointment is made during the year to be audited, within 180 days of its commencement.
  wrong:
    Within 180 days of the year's end: This is the deadline for the cost audit report.
    Within 30 days of the year's start: Thirty days is the time for filling a casual vacancy.
    By the annual general meeting: The appointment is not tied to that meeting.

cost-records-turnover:
  unit: cost
  section: cost-coverage
  basis: Companies (Cost Records and Audit) Rules, 2014, rule 3
  stem: Micro and small enterprises aside, what is the least overall turnover that obliges a company making notified products to keep cost records?
  answer: ₹35 crore
  explanation: Cost records are required where overall turnover in the preceding year was ₹35 crore or more.
  wrong:
    ₹25 crore: This is the product turnover for cost audit in a regulated sector.
    ₹50 crore: This is the overall turnover for cost audit in a regulated sector.
    ₹100 crore: This is the overall turnover for cost audit in a non-regulated sector.

cost-audit-regulated:
  unit: cost
  section: cost-coverage
  basis: Companies (Cost Records and Audit) Rules, 2014, rule 4
  stem: In a regulated sector, cost audit starts at what overall turnover and what turnover of the covered products?
  answer: ₹50 crore and ₹25 crore
  explanation: Regulated sectors, such as electricity, drugs and sugar, have the lower pair of limits.
  wrong:
    ₹100 crore and ₹35 crore: These are the limits for non-regulated sectors.
    ₹50 crore and ₹35 crore: ₹35 crore is the product limit for non-regulated sectors.
    ₹35 crore and ₹25 crore: An overall ₹35 crore calls for cost records, not their audit.

cost-audit-exempt:
  unit: cost
  section: cost-coverage
  basis: Companies (Cost Records and Audit) Rules, 2014, rule 4
  stem: A company is exempt from cost audit if its exports in foreign exchange exceed what part of its total revenue?
  answer: 75%
  explanation: Companies that earn over 75% of revenue from exports are exempt, as are those operating from a special economic zone.
  wrong:
    50%: A bare majority of exports is not enough.
    25%: A company with so few exports gets no exemption.
    90%: The exemption starts at a lower share.

cost-auditing-standards:
  unit: cost
  section: cost-auditor
  source: companies 148(3)
  stem: Who issues the cost auditing standards, with the Central Government's approval?
  answer: The Institute of Cost Accountants of India
  explanation: A cost auditor must comply with the standards that this Institute issues with the Government's approval.
  wrong:
    The Institute of Chartered Accountants of India: It recommends the standards for financial audits.
    The National Financial Reporting Authority: It advises on accounting and auditing standards for financial statements.
    The Comptroller and Auditor-General of India: The CAG sets standards for government audit.

secretarial-auditor:
  unit: secretarial
  section: secretarial-audit
  source: companies 204(1)
  stem: Who may conduct a secretarial audit?
  answer: A company secretary in practice
  explanation: The report must come from a company secretary in practice, who is independent of the company.
  wrong:
    The company's own secretary: An employee cannot audit the compliance that he or she handles.
    A chartered accountant in practice: A chartered accountant audits the financial statements.
    A cost accountant in practice: A cost accountant audits the cost records.

secretarial-purpose:
  unit: secretarial
  section: secretarial-audit
  basis: Form MR-3
  stem: What does a secretarial audit mainly examine?
  answer: Compliance with laws
  explanation: It checks that the company has followed company, securities and other applicable laws, and has proper Board processes.
  wrong:
    The truth of the accounts: That is the subject of the statutory audit.
    The cost of production: That is the subject of a cost audit.
    The efficiency of office staff: That would be part of a management audit.

secretarial-form:
  unit: secretarial
  section: secretarial-audit
  basis: Companies (Appointment and Remuneration of Managerial Personnel) Rules, 2014, rule 9
  stem: In which form is the secretarial audit report given?
  answer: MR-3
  explanation: The rules prescribe Form MR-3 for the secretarial audit report.
  wrong:
    MGT-7: This is the annual return.
    AOC-4: This is used to file the financial statements.
    CRA-3: This is the cost audit report.

secretarial-annexed:
  unit: secretarial
  section: secretarial-audit
  source: companies 204(1) and (3)
  stem: To what is the secretarial audit report annexed?
  answer: The Board's report
  explanation: It is annexed to the Board's report, in which the directors must explain in full any qualification in it.
  wrong:
    The statutory auditor's report: The two audits are separate, and so are their reports.
    The company's annual return: This is a separate filing with the Registrar.
    The notes to the accounts: The report is not part of the financial statements.

secretarial-limits:
  unit: secretarial
  section: secretarial-coverage
  basis: Companies (Appointment and Remuneration of Managerial Personnel) Rules, 2014, rule 9
  stem: An unlisted public company needs a secretarial audit on reaching what paid-up capital or what turnover?
  answer: ₹50 crore or ₹250 crore
  explanation: Either paid-up capital of ₹50 crore or turnover of ₹250 crore brings a public company in.
  wrong:
    ₹50 crore or ₹200 crore: These are the limits for internal audit.
    ₹10 crore or ₹100 crore: These are the limits for an audit committee.
    ₹500 crore or ₹1,000 crore: These are the limits for oversight by NFRA.

secretarial-private:
  unit: secretarial
  section: secretarial-coverage
  basis: Companies (Appointment and Remuneration of Managerial Personnel) Rules, 2014, rule 9
  stem: What brings an independent, unlisted private company under secretarial audit?
  answer: Bank loans of ₹100 crore or more
  explanation: The test of borrowings from banks or public financial institutions applies to every company, public or private.
  wrong:
    Turnover of ₹250 crore or more: The turnover test is for public companies.
    Capital of ₹50 crore or more: The capital test is for public companies.
    None of these: Since 2020, large borrowings bring in private companies too.

nfra-section:
  unit: nfra
  section: nfra-role
  source: companies 132(1)
  stem: Under which section of the Companies Act, 2013 is the National Financial Reporting Authority constituted?
  answer: Section 132
  explanation: Section 132 lets the Central Government constitute the Authority for matters of accounting and auditing standards.
  wrong:
    Section 133: This is the power to prescribe accounting standards.
    Section 135: This covers corporate social responsibility.
    Section 143: This gives the powers and duties of auditors.

nfra-functions:
  unit: nfra
  section: nfra-role
  source: companies 132(2)
  stem: Which of these is not a function of the National Financial Reporting Authority (NFRA)?
  answer: Appointing the auditors of listed companies
  explanation: NFRA recommends standards, enforces compliance with them and oversees quality. Auditors are appointed by the members.
  wrong:
    Recommending auditing standards: It advises the Central Government on accounting and auditing standards.
    Enforcing accounting standards: It monitors and enforces compliance with the standards.
    Overseeing the quality of audit service: Section 132(2) gives it this task.

nfra-members:
  unit: nfra
  section: nfra-role
  source: companies 132(3)
  stem: Besides its chairperson, NFRA may have at most how many members?
  answer: Fifteen
  explanation: The Act allows up to fifteen other members, full-time and part-time together.
  wrong:
    Nine: The Act's ceiling is six more than this.
    Twelve: The Act's ceiling is three more than this.
    Twenty-one: This is above the ceiling in the Act.

nfra-debarment:
  unit: nfra
  section: nfra-powers
  source: companies 132(4)(c)
  stem: For how long may NFRA debar an auditor whose misconduct is proved?
  answer: Six months to ten years
  explanation: Debarment lasts at least six months and at most ten years.
  wrong:
    Six months to five years: The upper limit is twice this.
    One year to ten years: The least period is six months.
    Three months to three years: The Act sets higher figures at each end.

nfra-penalty:
  unit: nfra
  section: nfra-powers
  source: companies 132(4)(c)
  stem: What is the highest penalty that NFRA may impose on an individual auditor for misconduct?
  answer: Five times the fees received
  explanation: For an individual the penalty runs from ₹1 lakh to five times the fees.
  wrong:
    Ten times the fees received: This is the ceiling for a firm.
    Four times the fees received: This multiple limits a fine under section 147.
    Twice the fees received: The ceiling is well above this.

nfra-appeal:
  unit: nfra
  section: nfra-powers
  source: companies 132(5)
  stem: Where does an appeal lie against a penalty imposed by NFRA?
  answer: The National Company Law Appellate Tribunal
  explanation: A person aggrieved by the order appeals to the Appellate Tribunal (NCLAT).
  wrong:
    The National Company Law Tribunal: The appeal goes straight to the appellate body.
    The Institute of Chartered Accountants: The Institute cannot even proceed in a matter that NFRA has taken up.
    The Securities Appellate Tribunal: This hears appeals against SEBI's orders.

nfra-coverage:
  unit: nfra
  section: nfra-role
  basis: National Financial Reporting Authority Rules, 2018, rule 3
  stem: What is the least paid-up capital that brings an unlisted public company under NFRA's oversight?
  answer: ₹500 crore
  explanation: The marks are ₹500 crore of paid-up capital, ₹1,000 crore of turnover, or ₹500 crore of loans, debentures and deposits.
  wrong:
    ₹1,000 crore: This is the mark for turnover.
    ₹50 crore: This is the mark for secretarial audit.
    ₹10 crore: This is the mark for the rotation of auditors.
