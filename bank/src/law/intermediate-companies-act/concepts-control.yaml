books-basis:
  unit: control
  section: accounts
  source: companies 128(1)
  stem: On what basis must a company keep its books of account?
  answer: Accrual, by double entry
  explanation: The books must give a true and fair view, and be kept on the accrual basis and the double entry system.
  wrong:
    Cash, by double entry: The cash basis is not open to a company.
    Cash or accrual, as it chooses: That choice is given to an LLP, not to a company.
    Accrual, by single entry: Double entry is compulsory.

books-retention:
  unit: control
  section: accounts
  source: companies 128(5)
  stem: A twenty-year-old company, under no investigation, wants to destroy old ledgers. How many past years' books must it keep?
  answer: 8
  explanation: Books and vouchers for at least eight preceding financial years must be kept in good order.
  wrong:
    3: Three years is the period over which profits are averaged for social spending.
    5: Five years is too short.
    7: Seven years is the period for unclaimed dividends.

filing-accounts:
  unit: control
  section: accounts
  source: companies 137(1)
  stem: How soon after their adoption at the annual general meeting must financial statements be filed?
  answer: 30 days
  explanation: The adopted financial statements go to the Registrar within thirty days of the meeting.
  wrong:
    21 days: That is how long before the meeting they are sent to members.
    60 days: Sixty days is for the annual return.
    180 days: That is a One Person Company's period, counted from the year's close.

internal-auditor:
  unit: control
  section: accounts
  source: companies 138(1)
  stem: A company must set up an internal audit. Whom may it appoint to conduct it?
  answer: All of these
  explanation: The internal auditor may be a chartered accountant, a cost accountant, or another professional whom the Board decides on.
  wrong:
    A chartered accountant: He may, but the post is not reserved for his profession.
    A cost accountant: He may, but so may a chartered accountant or another professional.
    Another professional chosen by the Board: He may, but so may a chartered or cost accountant.

cost-auditor:
  unit: control
  section: accounts
  source: companies 148(3)
  stem: A manufacturer's cost records have to be audited. Who makes the appointment?
  answer: The Board of Directors
  explanation: The Board appoints a cost accountant, and the members determine his remuneration. The statutory auditor cannot take the post.
  wrong:
    The members in general meeting: They settle his remuneration, but do not appoint him.
    The Central Government: It orders the audit, but does not choose the auditor.
    The statutory auditor: He has no part in the appointment.

responsibility-statement:
  unit: control
  section: internal-controls
  source: companies 134(5)
  stem: What does the Directors' Responsibility Statement confirm?
  answer: That the accounts are on a going concern basis
  explanation: It covers accounting standards, consistent policies, adequate records, the going concern basis and systems for complying with the law.
  wrong:
    That no fraud of any kind has taken place: It confirms care in preventing fraud, not that there was none.
    That the auditors have acted independently: The Audit Committee monitors the auditors' independence.
    That the company will pay a dividend: A recommended dividend appears elsewhere in the Board's report.

controls-defined:
  unit: control
  section: internal-controls
  source: companies 134(5)
  stem: Which aim is NOT in the Act's definition of internal financial controls?
  answer: Raising the market price of shares
  explanation: The controls aim at orderly and efficient business, safe assets, the prevention and detection of fraud and error, and accurate and timely records.
  wrong:
    Safeguarding the company's assets: That is named in the definition.
    Detecting frauds and errors: Their prevention and detection are named in the definition.
    Adhering to company policies: That is named as part of orderly and efficient conduct.

controls-by-directors:
  unit: control
  section: internal-controls
  source: companies 134(5)
  stem: Whose Directors' Responsibility Statement must say that internal financial controls were adequate and effective?
  answer: A listed company's
  explanation: This part of the statement applies only to a listed company.
  wrong:
    Every company's: The rest of the statement is general, but this part is not.
    Every public company's: An unlisted public company is outside this clause.
    A small company's: A small company is private, and outside this clause.

controls-by-auditor:
  unit: control
  section: internal-controls
  source: companies 143(3)
  stem: On what must the auditor report about internal financial controls with reference to financial statements?
  answer: Both adequacy and operating effectiveness
  explanation: His report states whether adequate controls are in place, and whether they operate effectively.
  wrong:
    Their adequacy, but not how they operate: He must also report on their operating effectiveness.
    How they operate, but not their adequacy: He must also report whether they are adequate.
    Their cost, compared with their benefit: Cost is a matter for the management.

controls-by-committee:
  unit: control
  section: internal-controls
  source: companies 177(4)
  stem: Which committee evaluates internal financial controls and risk management systems?
  answer: Audit Committee
  explanation: That evaluation is in its terms of reference, along with recommending auditors and approving transactions with related parties.
  wrong:
    Nomination and Remuneration Committee: It deals with the choice and pay of directors and senior managers.
    Stakeholders Relationship Committee: It resolves the grievances of security holders.
    Corporate Social Responsibility Committee: It frames and monitors the policy on social spending.

audit-committee:
  unit: control
  section: committees
  source: companies 177(2)
  stem: How must an Audit Committee be composed under the Companies Act, 2013?
  answer: At least three directors, a majority independent
  explanation: It needs three or more directors, most of them independent. A majority, including the chairperson, must be able to understand financial statements.
  wrong:
    At least three directors, all independent: A majority of independent directors is enough.
    At least three directors, one independent: That describes the committee on social responsibility.
    At least two directors and the auditor: The auditor may be heard, but is not a member.

vigil-mechanism:
  unit: control
  section: committees
  source: companies 177(9) and 177(10)
  stem: To whom must a vigil mechanism give direct access in exceptional cases?
  answer: The Audit Committee's chairperson
  explanation: The mechanism lets directors and employees report genuine concerns, guards them from victimisation, and gives access to that chairperson.
  wrong:
    The managing director: A concern may be about the management itself.
    The Registrar of Companies: The mechanism works within the company.
    The company's statutory auditor: The Act does not route such concerns to the auditor.

stakeholders-committee:
  unit: control
  section: committees
  source: companies 178(5)
  stem: Above how many security holders must a company have a Stakeholders Relationship Committee?
  answer: 1,000
  explanation: It is needed where shareholders, debenture holders, depositors and other security holders exceed one thousand at any time in the year.
  wrong:
    200: Two hundred is the limit on a private company's members.
    500: Five hundred is the threshold for a debenture trustee.
    5,000: Above 5,000 members, the quorum rises to thirty.

csr-threshold:
  unit: control
  section: csr
  source: companies 135(1)
  stem: What is the threshold of net worth for the rules on corporate social responsibility?
  answer: ₹500 crore or more
  explanation: A net worth of ₹500 crore in the preceding financial year is one of three tests, and any one of them is enough.
  wrong:
    ₹5 crore or more: That is the figure in the test of net profit.
    ₹100 crore or more: That is only a fifth of the threshold.
    ₹1,000 crore or more: That is the figure in the test of turnover.

who-is-kmp:
  unit: kmp
  section: kmp
  source: companies 2(51)
  stem: Who is NOT among the key managerial personnel by virtue of his office?
  answer: An independent director
  explanation: The term covers the chief executive, managing director or manager, the company secretary, a whole-time director and the Chief Financial Officer.
  wrong:
    A whole-time director: He is named in the definition.
    The Chief Financial Officer: That officer is named in the definition.
    The company secretary: The secretary is named in the definition.

kmp-threshold:
  unit: kmp
  section: kmp
  basis: Companies (Appointment and Remuneration of Managerial Personnel) Rules, 2014
  stem: From what paid-up capital must an unlisted public company appoint whole-time key managerial personnel?
  answer: ₹10 crore
  explanation: Every listed company, and every other public company with paid-up share capital of ₹10 crore or more, must have them.
  wrong:
    ₹5 crore: That was once the threshold for a company secretary alone.
    ₹50 crore: That is the threshold for a secretarial audit.
    ₹100 crore: That is the threshold for a woman director.

kmp-appointment:
  unit: kmp
  section: kmp
  source: companies 203(2)
  stem: How is a whole-time Chief Financial Officer appointed?
  answer: By a resolution of the Board
  explanation: Whole-time key managerial personnel are appointed by a Board resolution that sets out the terms, including remuneration.
  wrong:
    By a special resolution: The members need not vote on this appointment.
    By the managing director: The power lies with the Board as a whole.
    By the Audit Committee: A committee may vet the candidate, but does not appoint him.

kmp-vacancy:
  unit: kmp
  section: kmp
  source: companies 203(4)
  stem: Within what time must a vacancy among whole-time key managerial personnel be filled?
  answer: Six months
  explanation: The Board must fill it, at a meeting, within six months of the vacancy.
  wrong:
    Thirty days: That is the time for an LLP to replace a designated partner.
    Three months: The Act itself allows twice as long.
    Twelve months: The post cannot stay empty for a year.

kmp-second-office:
  unit: kmp
  section: kmp
  source: companies 203(3)
  stem: In which other company may a whole-time company secretary hold the same office?
  answer: A subsidiary of his company
  explanation: Whole-time key managerial personnel may not hold office in more than one company, except in its subsidiary.
  wrong:
    An associate of his company: The exception does not extend to associates.
    Any one private company: Being private does not bring a company within the exception.
    None of these: The Act makes an exception for a subsidiary.

managing-director:
  unit: kmp
  section: managing-director
  source: companies 2(53) and 2(54)
  stem: How does a managing director differ from a "manager" under the Companies Act, 2013?
  answer: He must be a director, while a manager need not be
  explanation: A managing director is a director entrusted with substantial powers of management. A manager runs the whole, or nearly the whole, of the affairs, and may be a non-director.
  wrong:
    He is free of the Board's control, unlike a manager: Both are answerable to the Board.
    He must be a shareholder, while a manager need not be: Neither needs to hold shares.
    He can be appointed for life, while a manager cannot: Both are limited to five years at a time.

not-together:
  unit: kmp
  section: managing-director
  source: companies 196(1)
  stem: Which two may a company NOT employ at the same time?
  answer: A managing director and a manager
  explanation: A company may have a managing director or a manager, but not both together.
  wrong:
    A managing director and a whole-time director: They commonly serve together.
    A manager and a company secretary: Their roles are distinct, and both may be filled.
    A manager and a Chief Financial Officer: Nothing bars that pair.

managing-director-term:
  unit: kmp
  section: managing-director
  source: companies 196(2)
  stem: What is the longest term for which a managing director may be appointed at a time?
  answer: 5 years
  explanation: The limit is five years at a time, and he cannot be reappointed earlier than a year before the term ends.
  wrong:
    1 year: One year is how early he may be reappointed.
    3 years: A longer term than that is allowed.
    10 years: That would need two appointments.

managing-director-age:
  unit: kmp
  section: managing-director
  source: companies 196(3)
  stem: From what age does appointing a managing director ordinarily need a special resolution?
  answer: 70
  explanation: He must be at least twenty-one. Once he is seventy, the appointment needs a special resolution with a stated justification.
  wrong:
    60: A common age of retirement, but not this Act's limit.
    65: No special majority is needed at that age.
    75: That age matters for non-executive directors under the listing regulations.

secretary-functions:
  unit: kmp
  section: secretary
  source: companies 205(1)
  stem: Which is a statutory function of the company secretary?
  answer: Reporting to the Board on compliance with the law
  explanation: The secretary reports to the Board on compliance with the Act and other laws, and ensures that the secretarial standards are followed.
  wrong:
    Auditing and reporting on the financial statements: That is the statutory auditor's work.
    Declaring the interim dividend: That is a power of the Board.
    Certifying the company's cost records: Cost records are audited by a cost accountant.

secretarial-audit:
  unit: kmp
  section: secretary
  source: companies 204(1)
  stem: Who gives a listed company's secretarial audit report?
  answer: A company secretary in practice
  explanation: The report comes from a company secretary in practice, and is annexed to the Board's report.
  wrong:
    Its own whole-time company secretary: An employee cannot audit his own company's compliance.
    A chartered accountant in practice: He audits the financial statements.
    A cost accountant in practice: He audits the cost records.
