first-auditor:
  unit: appointment
  section: first-auditor
  source: companies 139(6)
  stem: Who appoints the first auditor of a non-government company, and how soon after registration?
  answer: The Board, within 30 days
  explanation: The Board appoints the first auditor within thirty days of the company's registration.
  wrong:
    The Board, within 60 days: Sixty days is the time that the CAG has in a government company.
    The members, within 30 days: Members step in when the Board has failed, and have ninety days.
    The Registrar, within 90 days: The Registrar appoints no auditors.

first-auditor-default:
  unit: appointment
  section: first-auditor
  source: companies 139(6)
  stem: The Board of a new non-government company fails to appoint its first auditor. Who must then do so?
  answer: The members, at an extraordinary general meeting
  explanation: The Board informs the members, who appoint the auditor within ninety days at an extraordinary general meeting.
  wrong:
    The members, at the first annual general meeting: The appointment cannot wait, as that meeting needs audited accounts.
    The Central Government: The 2013 Act gives this task to the members.
    The Comptroller and Auditor-General: The CAG appoints for government companies.

first-auditor-tenure:
  unit: appointment
  section: first-auditor
  source: companies 139(6)
  stem: Until when does a company's first auditor hold office?
  answer: The end of the first annual general meeting
  explanation: The members appoint an auditor for a full term at the first annual general meeting.
  wrong:
    The end of the sixth annual general meeting: This is the term of the auditor appointed at the first such meeting.
    The end of the first financial year: The auditor must stay on to audit that year's accounts.
    The date on which the first audit report is signed: The office continues until the meeting ends.

government-first-auditor:
  unit: appointment
  section: government-auditor
  source: companies 139(7)
  stem: Within how many days of registration should the CAG appoint a government company's first auditor?
  answer: 60 days
  explanation: The Comptroller and Auditor-General (CAG) has sixty days. Failing that, the Board has the next thirty.
  wrong:
    30 days: This is the time that the Board gets if the CAG does not act.
    90 days: This is the members' time in a non-government company.
    180 days: This applies to later years, from the start of the financial year.

government-later-auditor:
  unit: appointment
  section: government-auditor
  source: companies 139(5)
  stem: Who appoints the auditor of a government company each year?
  answer: The Comptroller and Auditor-General
  explanation: The CAG appoints the auditor within 180 days of the start of each financial year.
  wrong:
    The Central Government: It may own the company, but does not choose the auditor.
    The members in general meeting: They appoint the auditor in other companies.
    The National Financial Reporting Authority: It oversees auditors, and does not appoint them.

auditor-term:
  unit: appointment
  section: appointment
  source: companies 139(1)
  stem: An auditor appointed at a company's first annual general meeting holds office until the end of which such meeting?
  answer: The sixth
  explanation: The term runs from the end of the first meeting to the end of the sixth, which makes five years.
  wrong:
    The fifth: That would be a term of four years.
    The next: Yearly terms were the rule under the 1956 Act.
    The tenth: Ten years is two terms, the limit for a firm under rotation.

appointment-notice:
  unit: appointment
  section: appointment
  source: companies 139(1)
  stem: Within how many days of the meeting must a company notify the Registrar of its auditor's appointment?
  answer: 15 days
  explanation: The company, not the auditor, files the notice within fifteen days of the meeting.
  wrong:
    7 days: The Act allows about twice this.
    30 days: This is the time for a resigning auditor's statement.
    60 days: The notice would be 45 days late.

appointment-form:
  unit: appointment
  section: appointment
  basis: Companies (Audit and Auditors) Rules, 2014, rule 4
  stem: In which form is an auditor's appointment notified to the Registrar?
  answer: ADT-1
  explanation: The company files Form ADT-1 to give notice of the appointment.
  wrong:
    ADT-2: This is the application for removing an auditor.
    ADT-3: This is the statement of a resigning auditor.
    ADT-4: This is the report of a fraud to the Central Government.

no-auditor-appointed:
  unit: appointment
  section: appointment
  source: companies 139(10)
  stem: No auditor is appointed or reappointed at an annual general meeting. What follows?
  answer: The existing auditor continues
  explanation: The Act keeps the existing auditor in office, so that the company is not left without one.
  wrong:
    The Central Government appoints one: That was the rule under the 1956 Act.
    The Board fills the vacancy: No vacancy arises.
    The Tribunal appoints one: The Tribunal steps in where an auditor has acted fraudulently.

audit-committee-role:
  unit: appointment
  section: appointment
  source: companies 139(11) and 177(4)
  stem: What part does an audit committee play in appointing the statutory auditor?
  answer: It recommends the appointment
  explanation: Every appointment, even to a casual vacancy, is made after taking the committee's recommendation into account.
  wrong:
    It makes the appointment: The members appoint, or the Board in some cases.
    It ratifies the appointment each year: The Act requires no yearly ratification.
    It hears appeals against the appointment: The committee is not an appellate body.

firm-rotation:
  unit: appointment
  section: rotation
  source: companies 139(2)
  stem: For how long at a stretch may an audit firm be the auditor of a listed company?
  answer: Two terms of five years
  explanation: A firm may serve two terms of five consecutive years. An individual may serve one.
  wrong:
    One term of five years: This is the limit for an individual auditor.
    Two terms of three years: A term under the Act is five years.
    Three terms of five years: The firm must leave after ten years.

cooling-off:
  unit: appointment
  section: rotation
  source: companies 139(2)
  stem: An auditor completes the longest tenure allowed in a listed company. How long must pass before reappointment there?
  answer: Five years
  explanation: The cooling-off period is five years from the end of the term, for individuals and firms alike.
  wrong:
    Three years: The auditor would still be ineligible for two more years.
    Ten years: This is a firm's longest tenure, not the break.
    Two years: The break is as long as a full term.

common-partner:
  unit: appointment
  section: rotation
  source: companies 139(2)
  stem: A firm has just finished ten years as a listed company's auditor. Another firm shares one partner with it. Can that firm succeed it?
  answer: No, it is barred for five years
  explanation: A firm that has a common partner with the outgoing firm on the date of appointment shares its cooling-off period.
  wrong:
    Yes, if that partner does not sign: The bar attaches to the firm, whoever signs.
    Yes, if members pass a special resolution: Members cannot waive rotation.
    No, it is barred for ten years: The bar lasts as long as the cooling-off period of five years.

rotation-unlisted:
  unit: appointment
  section: rotation
  basis: Companies (Audit and Auditors) Rules, 2014, rule 5
  stem: What is the least paid-up share capital that brings an unlisted public company under the rotation of auditors?
  answer: ₹10 crore
  explanation: Rotation covers unlisted public companies from ₹10 crore of paid-up capital, and private companies from ₹50 crore.
  wrong:
    ₹50 crore: This is the mark for a private company.
    ₹25 crore: Rotation starts well below this.
    ₹5 crore: This is half the prescribed figure.

casual-vacancy-death:
  unit: removal
  section: casual-vacancy
  source: companies 139(8)
  stem: The auditor of a non-government company dies in office. Who fills the vacancy?
  answer: The Board of Directors
  explanation: The Board fills a casual vacancy within thirty days. Members' approval is needed only after a resignation.
  wrong:
    The members in general meeting: They approve the choice when the vacancy arose by resignation.
    The audit committee: It recommends a name, but does not appoint.
    The Registrar: The Registrar just receives notice of the appointment.

casual-vacancy-resignation:
  unit: removal
  section: casual-vacancy
  source: companies 139(8)
  stem: An auditor resigns and the Board recommends a successor. Within what time must a general meeting be convened to approve this?
  answer: Three months
  explanation: A vacancy caused by resignation needs the members' approval within three months of the Board's recommendation.
  wrong:
    Thirty days: This is the time that the Board has to fill the vacancy.
    Six months: The Act allows half of this.
    Forty-five days: This is the time for a reply to an auditor's report of fraud.

casual-vacancy-tenure:
  unit: removal
  section: casual-vacancy
  source: companies 139(8)
  stem: How long does an auditor appointed to a casual vacancy hold office?
  answer: Until the next annual general meeting ends
  explanation: The appointment is a stopgap, and the members make a regular one at the next annual general meeting.
  wrong:
    For the rest of the predecessor's term: That is the rule for a director's casual vacancy.
    For five years from the appointment: A full term is given at an annual general meeting.
    Until the financial year ends: The office runs on to the meeting.

removal-before-term:
  unit: removal
  section: removal
  source: companies 140(1)
  stem: What does a company need to remove its auditor before the term ends?
  answer: Central Government approval and a special resolution
  explanation: The Government's approval comes beforehand, and the auditor must be given a chance to be heard.
  wrong:
    Central Government approval and an ordinary resolution: A simple majority is not enough.
    The Tribunal's approval and a special resolution: The approval comes from the Central Government.
    A unanimous resolution of the Board: The Board cannot remove the auditor who checks its accounts.

resignation-statement:
  unit: removal
  section: removal
  source: companies 140(2)
  stem: Within how many days must an auditor who resigns file a statement of reasons with the company and the Registrar?
  answer: 30 days
  explanation: The statement is due within thirty days of the resignation. In a government company it goes to the CAG too.
  wrong:
    15 days: This is the company's time for notifying an appointment.
    60 days: The Act allows half of this.
    90 days: This is the members' time for appointing a first auditor.

special-notice:
  unit: removal
  section: removal
  source: companies 140(4)
  stem: A member wants the annual general meeting to appoint someone in place of a retiring auditor who is still eligible. What does section 140 require?
  answer: Special notice
  explanation: The resolution needs special notice. The retiring auditor gets a copy and may make a representation to members.
  wrong:
    The Tribunal's leave: The Tribunal comes in if the right of representation is abused.
    Central Government approval: That is for a removal before the term ends.
    The retiring auditor's consent: The auditor may be heard, but has no veto.

tribunal-ban:
  unit: removal
  section: removal
  source: companies 140(5)
  stem: The Tribunal passes a final order against an auditor for colluding in a fraud. What bar follows under section 140?
  answer: No audit of any company for five years
  explanation: The auditor cannot be appointed by any company for five years from the order, and is also liable to action for fraud.
  wrong:
    No audit of that company for five years: The bar extends to every company.
    No audit of any company for ten years: Ten years follows a court's conviction for fraud.
    No audit of a listed company for life: The bar is for a fixed period, and covers all companies.

who-may-audit:
  unit: eligibility
  section: qualification
  source: companies 141(1)
  stem: Who is qualified to be a company's statutory auditor?
  answer: A practising chartered accountant
  explanation: Section 141 reserves the audit of a company's financial statements to chartered accountants and their firms.
  wrong:
    A practising cost accountant: A cost accountant may do the cost audit or internal audit.
    A practising company secretary: A company secretary does the secretarial audit.
    All of these: Each profession has its own audit, and they are not interchangeable.

llp-eligible:
  unit: eligibility
  section: qualification
  source: companies 141(3)
  stem: Which of these may be appointed as a company's auditor?
  answer: An LLP of chartered accountants
  explanation: A body corporate is disqualified, but a limited liability partnership (LLP) is excepted.
  wrong:
    A private company owned by chartered accountants: It is a body corporate, whoever owns it.
    A chartered accountant employed by the company: Officers and employees are disqualified.
    None of these: The Act expressly allows an LLP.

own-shareholding:
  unit: eligibility
  section: financial-interests
  source: companies 141(3)(d)
  stem: A chartered accountant herself holds shares of face value ₹500 in a company. Can she be its auditor?
  answer: No, any holding of her own disqualifies her
  explanation: The auditor and her partners may hold no security at all. The allowance for small holdings is for relatives.
  wrong:
    Yes, as the holding is within the limit allowed: That limit applies to a relative's holding.
    Yes, if she discloses the holding in her report: Disclosure does not cure a disqualification.
    No, unless the Board consents: The Board cannot waive a disqualification.

relative-holding:
  unit: eligibility
  section: financial-interests
  basis: Companies (Audit and Auditors) Rules, 2014, rule 10
  stem: Up to what amount may an auditor's relative hold securities in the company?
  answer: Face value of ₹1 lakh
  explanation: A relative may hold securities of face value up to ₹1 lakh. Any excess must be corrected within sixty days.
  wrong:
    Market value of ₹1 lakh: The limit is measured by face value.
    Face value of ₹5 lakh: ₹5 lakh is the limit for indebtedness.
    Cost of ₹2 lakh: Neither the cost nor this figure is the test.

indebtedness:
  unit: eligibility
  section: financial-interests
  basis: Companies (Audit and Auditors) Rules, 2014, rule 10
  stem: A person is disqualified as auditor on owing the company more than what amount?
  answer: ₹5 lakh
  explanation: A debt above ₹5 lakh, whether of the person, a relative or a partner, is a disqualification.
  wrong:
    ₹1 lakh: This is the limit for a guarantee given for another's debt.
    ₹1,000: This was the limit under the 1956 Act.
    ₹10 lakh: This is twice the prescribed limit.

relative-director:
  unit: eligibility
  section: qualification
  source: companies 141(3)(f)
  stem: Which chartered accountant is disqualified from auditing a company?
  answer: One whose wife is its director
  explanation: A person whose relative is a director or one of the key managerial personnel cannot be the auditor.
  wrong:
    One whose friend is its director: A friend is not a relative under the Act.
    One who audits its competitor: Auditing a rival is not a disqualification.
    One who also conducts its tax audit: A tax audit is not a barred service.

audit-ceiling:
  unit: eligibility
  section: qualification
  source: companies 141(3)(g)
  stem: What is the ceiling on the number of public companies that one person may audit at a time?
  answer: Twenty
  explanation: The limit is twenty companies for each person. In a firm it applies to each partner.
  wrong:
    Ten: This is the limit on directorships of public companies.
    Thirty: This is above the limit in the Act.
    Fifteen: The Act allows five more than this.

fraud-conviction:
  unit: eligibility
  section: qualification
  source: companies 141(3)(h)
  stem: For how long after a court's conviction for fraud is a person ineligible to be a company's auditor?
  answer: Ten years
  explanation: The disqualification lasts until ten years have passed from the date of conviction.
  wrong:
    Five years: This is the bar after a Tribunal's order under section 140(5).
    Seven years: This is the period for keeping audit files.
    Three years: The bar is more than three times as long.

later-disqualification:
  unit: eligibility
  section: financial-interests
  source: companies 141(4)
  stem: An auditor becomes disqualified in the middle of the term. What is the result?
  answer: The office is vacated, as a casual vacancy
  explanation: The auditor must vacate the office, and the Act treats this as a casual vacancy.
  wrong:
    The auditor stays until the next general meeting: A disqualified person cannot continue at all.
    The members must remove the auditor by resolution: No removal is needed, as the law itself ends the office.
    The auditor finishes that year's audit: A disqualified person cannot sign the report.

barred-service:
  unit: eligibility
  section: services-and-fees
  source: companies 144
  stem: Which service may a statutory auditor give the company, with its Board's or audit committee's approval?
  answer: Tax audit
  explanation: Section 144 lists the barred services, and tax audit is not among them.
  wrong:
    Internal audit: This is barred, as the auditor would review the auditor's own work.
    None of these: The Act bars the listed services, not every other service.
    Investment advice: Investment advisory and investment banking services are barred.

remuneration-fixed:
  unit: eligibility
  section: services-and-fees
  source: companies 142(1)
  stem: Who fixes the remuneration of an auditor appointed at an annual general meeting?
  answer: The company in general meeting
  explanation: Members fix it, or decide how it is to be fixed. The Board may fix it for a first auditor whom it appoints.
  wrong:
    The managing director: No officer has this power in his own right.
    The Central Government: It has no part in fixing audit fees.
    The Registrar of Companies: The Registrar receives filings, and does not set fees.

remuneration-includes:
  unit: eligibility
  section: services-and-fees
  source: companies 142(2)
  stem: Besides the audit fee, what does an auditor's remuneration include under section 142?
  answer: Expenses incurred on the audit
  explanation: Remuneration covers the fee, audit expenses and any facility given, but not pay for other services.
  wrong:
    Fees for tax representation: Pay for another service requested by the company is excluded.
    Fees for special certificates: These are for a separate service, and are excluded.
    All of these: Fees for other services are left out.

access-to-books:
  unit: duties
  section: rights
  source: companies 143(1)
  stem: When may a company's auditor have access to its books and vouchers?
  answer: At all times
  explanation: The right applies at all times, whether the books are at the registered office or elsewhere.
  wrong:
    After the year's books are closed: The right runs throughout the term of office.
    On giving seven days' notice: The Act requires no notice.
    When the Board permits: The right comes from the Act, and needs no permission.

holding-auditor-access:
  unit: duties
  section: rights
  source: companies 143(1)
  stem: How far may a holding company's auditor see the records of its subsidiaries?
  answer: So far as they relate to consolidation
  explanation: The auditor has access to the records of subsidiaries and associates for the purpose of the consolidated statements.
  wrong:
    So far as their own auditors consent: The right comes from the Act, not from consent.
    For whatever purpose is chosen: The right is tied to the consolidation.
    So far as the Tribunal has ordered: No order is needed.

general-meeting:
  unit: duties
  section: rights
  source: companies 146
  stem: What is an auditor's position at the company's general meetings?
  answer: Must attend, in person or by a qualified representative, unless exempted
  explanation: The auditor gets every notice, must attend unless the company exempts this, and may be heard on audit matters.
  wrong:
    Must attend the annual general meeting, but gets no notice of other meetings: Notices of all general meetings go to the auditor.
    May attend when the chairperson sends an invitation: Attendance is a right and a duty, needing no invitation.
    May attend, speak and vote on the accounts: The auditor may be heard, but has no vote.

duty-to-inquire:
  unit: duties
  section: inquiries
  source: companies 143(1)
  stem: Into which matter must a company's auditor inquire under section 143(1)?
  answer: All of these
  explanation: The six inquiries cover secured loans, book entries, securities sold below cost, loans shown as deposits, personal expenses and shares allotted for cash.
  wrong:
    Whether loans made are shown as deposits: This is one of six matters for inquiry.
    Whether personal expenses are charged to revenue: This is listed, but so are the rest.
    Whether mere book entries harm the company: This is listed, along with five more.

branch-auditor-report:
  unit: duties
  section: branches
  source: companies 143(8)
  stem: To whom does a separately appointed branch auditor send the report on the branch?
  answer: The company's auditor
  explanation: The company's auditor deals with the branch report in the main report, as that auditor thinks necessary.
  wrong:
    The company's members: They receive the main auditor's report.
    The branch manager: The manager's accounts are what is being audited.
    The Registrar of Companies: A branch report is not filed separately.

foreign-branch:
  unit: duties
  section: branches
  source: companies 143(8)
  stem: An accountant is qualified as an auditor under British law, but not in India. Which accounts of an Indian company may she audit?
  answer: Those of its branch in London
  explanation: A foreign branch may be audited by the company's auditor or by a person qualified under the laws of that country.
  wrong:
    Those of its branch in Pune: A branch in India needs an auditor qualified under the Companies Act.
    Those of its head office: The company's own auditor must be a chartered accountant under Indian law.
    None of these: The Act accepts a local qualification for a branch abroad.

joint-auditors:
  unit: duties
  section: branches
  basis: SA 299
  stem: Two joint auditors divide the work between them. Who answers for a lapse in carrying out one auditor's allotted part?
  answer: The auditor to whom it was allotted
  explanation: Each joint auditor answers for the work allotted to that auditor. They answer together for work that was not divided.
  wrong:
    Both auditors, in equal shares: Shared responsibility applies to undivided work and joint decisions.
    The senior of the two auditors: Seniority does not shift responsibility.
    The auditor with the larger fee: Responsibility follows the work, not the fee.

supplementary-audit:
  unit: duties
  section: government-auditor
  source: companies 143(6)
  stem: What may the CAG do within 60 days of receiving a government company's audit report?
  answer: Conduct a supplementary audit
  explanation: The CAG may have a supplementary audit done, and may comment on or supplement the report.
  wrong:
    Rewrite the auditor's opinion: The CAG adds comments, and the auditor's report stands.
    Adopt the accounts for the members: The accounts are still laid before the annual general meeting.
    Order a secretarial audit: That audit depends on section 204, not on the CAG.

fraud-threshold:
  unit: duties
  section: fraud-reporting
  basis: Companies (Audit and Auditors) Rules, 2014, rule 13
  stem: From what amount must an auditor report a fraud by employees to the Central Government?
  answer: ₹1 crore
  explanation: A fraud that involves, or is expected to involve, ₹1 crore or more goes to the Central Government.
  wrong:
    ₹50 lakh: A fraud of this size is reported within the company.
    ₹10 lakh: This is a tenth of the prescribed amount.
    ₹5 crore: The duty starts at a fifth of this.

smaller-fraud:
  unit: duties
  section: fraud-reporting
  source: companies 143(12)
  stem: To whom does the auditor report an employee's fraud that is below the prescribed amount?
  answer: The audit committee or the Board
  explanation: A smaller fraud goes to the audit committee, or to the Board if there is none, and is disclosed in the Board's report.
  wrong:
    The Central Government: It receives reports of frauds at or above the prescribed amount.
    The Tribunal: It can order a change of auditor, but receives no such reports.
    The Registrar of Companies: The section requires no report to the Registrar.

fraud-reply-time:
  unit: duties
  section: fraud-reporting
  basis: Companies (Audit and Auditors) Rules, 2014, rule 13
  stem: An auditor reports a large fraud to the Board. How long does the Board get to reply?
  answer: 45 days
  explanation: The auditor seeks a reply within 45 days, and sends the papers to the Central Government within 15 days of getting it.
  wrong:
    2 days: This is the auditor's own time for informing the Board.
    15 days: This is the time for forwarding the reply to the Government.
    30 days: The rule allows 15 days more.

fraud-silence-penalty:
  unit: duties
  section: fraud-reporting
  source: companies 143(15)
  stem: What is the penalty on a listed company's auditor who fails to report a fraud under section 143(12)?
  answer: ₹5 lakh
  explanation: The penalty is ₹5 lakh for a listed company, and ₹1 lakh for any other.
  wrong:
    ₹1 lakh: This applies where the company is not listed.
    ₹25 lakh: This was the highest fine before the 2020 amendment.
    ₹25,000: This is the least fine under section 147.

convicted-auditor:
  unit: duties
  section: liabilities
  source: companies 147(3)
  stem: Besides paying damages, what must an auditor convicted under section 147(2) do?
  answer: Refund the remuneration to the company
  explanation: The auditor refunds the remuneration to the company, and pays for loss caused by misleading statements in the report.
  wrong:
    Pay the remuneration to the Registrar: The refund goes to the company that paid it.
    Bear the next auditor's fee: The company pays its new auditor in the usual way.
    Audit the accounts again without a fee: The Act provides for repayment, not a free audit.

watchdog-case:
  unit: duties
  section: liabilities
  basis: Settled case law
  stem: Which case described the auditor as a watchdog and not a bloodhound?
  answer: Kingston Cotton Mill
  explanation: This 1896 case held that an auditor must use reasonable care and skill, but need not assume dishonesty.
  wrong:
    London and General Bank: This held that an auditor must give members information, not just hints.
    Salomon v Salomon & Co: This established a company's separate personality.
    Hedley Byrne v Heller: This concerned liability to third parties for careless statements.
