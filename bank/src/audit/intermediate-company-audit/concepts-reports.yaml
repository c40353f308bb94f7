report-addressee:
  unit: report
  section: report-contents
  source: companies 143(2)
  stem: To whom does a company's statutory auditor report?
  answer: The members
  explanation: The auditor reports to the members on the financial statements laid before them in general meeting.
  wrong:
    The Board of Directors: The Board's own accounts are the subject of the report.
    The Registrar: The Registrar gets a copy when the company files its statements.
    The audit committee: It reviews the report, but is not its addressee.

report-must-state:
  unit: report
  section: report-contents
  source: companies 143(3)
  stem: What must the auditor's report state under section 143(3)?
  answer: Whether any director is disqualified
  explanation: The report says whether any director is disqualified under section 164(2), along with matters such as proper books.
  wrong:
    Whether the business is well run: An audit gives no opinion on management's efficiency.
    Whether the dividend is adequate: The dividend is for the Board and members to decide.
    All of these: Efficiency and dividend policy lie outside the report.

adverse-remarks-read:
  unit: report
  section: report-contents
  source: companies 145
  stem: Which part of the auditor's report must be read out at the general meeting?
  answer: Comments on matters that adversely affect the company
  explanation: Qualifications and comments with an adverse effect on the company's functioning are read out, and are open to inspection.
  wrong:
    The whole report, together with its annexures: The 2013 Act does not require the whole report to be read.
    The paragraph on the responsibilities of management: This standard wording need not be read.
    The statement of the fees paid to the auditor: Fees are disclosed in the notes to the accounts.

opinion-first:
  unit: report
  section: report-contents
  basis: SA 700
  stem: Under SA 700, which section opens the auditor's report?
  answer: Opinion
  explanation: After the title and addressee comes the opinion, followed by the basis for it.
  wrong:
    Basis for opinion: This comes directly after the opinion.
    Management's responsibilities: This comes later in the report.
    Key audit matters: These follow the opinion and its basis.

qualified-opinion:
  unit: report
  section: opinions
  basis: SA 705
  stem: A misstatement is material but not pervasive. Which opinion is given?
  answer: A qualified opinion
  explanation: The auditor says that, except for that matter, the statements give a true and fair view.
  wrong:
    An adverse opinion: This needs the misstatement to be pervasive as well.
    A disclaimer of opinion: This is for a pervasive lack of evidence.
    An unmodified opinion: This cannot be given with a material misstatement.

adverse-opinion:
  unit: report
  section: opinions
  basis: SA 705
  stem: A report says that the financial statements "do not give a true and fair view". What kind of opinion is this?
  answer: Adverse
  explanation: An adverse opinion is given when the evidence shows misstatements that are both material and pervasive.
  wrong:
    Qualified: This uses the words "except for".
    Disclaimer: This says that the auditor expresses no opinion.
    Unmodified: This says that the view given is true and fair.

disclaimer:
  unit: report
  section: opinions
  basis: SA 705
  stem: Fire has destroyed most of a company's records, and no other evidence is available. What should the auditor issue?
  answer: A disclaimer of opinion
  explanation: When evidence is lacking and the possible effects are material and pervasive, no opinion can be formed.
  wrong:
    An adverse opinion: This needs evidence that the statements are misstated.
    A qualified opinion: This suits a lack of evidence that is not pervasive.
    An emphasis of matter: An emphasis cannot stand in for a modified opinion.

emphasis-of-matter:
  unit: report
  section: extra-paragraphs
  basis: SA 706
  stem: Which paragraph draws attention to a properly disclosed matter that is fundamental to understanding the statements?
  answer: Emphasis of matter
  explanation: It points to a note in the statements, and does not modify the opinion.
  wrong:
    Other matter: This concerns something not presented or disclosed in the statements.
    Basis for qualified opinion: This describes a misstatement or a lack of evidence.
    Auditor's responsibilities: This describes what an audit involves.

key-audit-matters:
  unit: report
  section: extra-paragraphs
  basis: SA 701
  stem: Which standard deals with communicating key audit matters?
  answer: SA 701
  explanation: SA 701 covers the matters that were of most significance in the audit, and applies to listed entities.
  wrong:
    SA 700: This covers forming an opinion and the form of the report.
    SA 705: This covers modified opinions.
    SA 706: This covers emphasis of matter and other matter paragraphs.

report-or-certificate:
  unit: report
  section: certificate
  stem: How does an auditor's certificate differ from an audit report?
  answer: It vouches for the accuracy of stated facts
  explanation: A certificate confirms facts that can be checked exactly. A report gives an opinion based on judgement.
  wrong:
    It expresses an opinion based on test checks: That describes a report.
    It covers the financial statements as a whole: A certificate covers specific figures.
    It carries no liability for the signer: The signer answers for a wrong certificate.

caro-power:
  unit: caro
  section: caro-scope
  source: companies 143(11)
  stem: Who issues the Companies (Auditor's Report) Order, known as CARO?
  answer: The Central Government
  explanation: Under section 143(11) the Government, after consulting NFRA, may order extra matters to be covered in audit reports.
  wrong:
    The Institute of Chartered Accountants: It issues guidance on the Order, not the Order itself.
    The Comptroller and Auditor-General: The CAG gives directions to the auditors of government companies.
    The Reserve Bank of India: It regulates banks, to which the Order does not apply.

caro-exempt:
  unit: caro
  section: caro-scope
  basis: CARO 2020
  stem: To which of these does CARO 2020 apply?
  answer: A foreign company
  explanation: The Order covers foreign companies. It exempts banks, insurers, section 8 companies, and One Person and small companies.
  wrong:
    A banking company: Banks are exempt.
    All of these: Banks and small companies are outside the Order.
    A small company: Small companies are exempt, as are One Person Companies.

caro-private-limit:
  unit: caro
  section: caro-scope
  basis: CARO 2020
  stem: In CARO 2020's separate exemption for private companies, what is the ceiling on total revenue?
  answer: ₹10 crore
  explanation: The exemption needs revenue within ₹10 crore, capital and reserves within ₹1 crore, and borrowings within ₹1 crore.
  wrong:
    ₹1 crore: This is the ceiling for capital and reserves, and for borrowings.
    ₹5 crore: This is the mark for reporting on working capital limits.
    ₹50 crore: This turnover figures in the exemption from reporting on financial controls.

caro-clauses:
  unit: caro
  section: caro-scope
  basis: CARO 2020
  stem: How many reporting clauses does paragraph 3 of CARO 2020 contain?
  answer: 21
  explanation: There are 21 clauses, from property, plant and equipment to remarks in the reports of group companies.
  wrong:
    16: This was the number in CARO 2016.
    12: This was the number in CARO 2015.
    25: The Order has four fewer than this.

caro-inventory:
  unit: caro
  section: caro-matters
  basis: CARO 2020
  stem: CARO 2020 asks about discrepancies of what size, found on verifying each class of inventory?
  answer: 10% or more
  explanation: The auditor reports whether discrepancies of 10% or more in the aggregate for a class were noticed and properly dealt with.
  wrong:
    5% or more: The Order's mark is twice this.
    15% or more: Reporting starts below this level.
    1% or more: The Order's mark is ten times this.

caro-working-capital:
  unit: caro
  section: caro-matters
  basis: CARO 2020
  stem: A company has working capital limits of ₹8 crore, secured on current assets. What must its auditor report under CARO 2020?
  answer: Whether its quarterly returns to the lenders agree with its books
  explanation: This is required where such limits exceed ₹5 crore in all at any time in the year.
  wrong:
    Whether the lenders' interest is in line with market rates: The Order does not ask about the price of the credit.
    Whether the limits are enough for next year's needs: The adequacy of the limits is for management.
    Nothing, as the limits are below ₹10 crore: The clause applies above ₹5 crore.

caro-statutory-dues:
  unit: caro
  section: caro-matters
  basis: CARO 2020
  stem: Under CARO 2020, undisputed statutory dues are listed if outstanding at the year end for more than how long?
  answer: Six months
  explanation: Arrears are reported if they have been outstanding for over six months from the date on which they became payable.
  wrong:
    Three months: The Order's period is twice this.
    One year: Reporting starts at half this period.
    Thirty days: Short delays bear on regularity, but are not listed as arrears.

caro-fixed-assets:
  unit: caro
  section: caro-matters
  basis: CARO 2020
  stem: On property, plant and equipment, what does CARO 2020 not ask the auditor to report?
  answer: Whether the assets are adequately insured
  explanation: The clause covers records, physical verification, title deeds, revaluation and benami proceedings, but not insurance.
  wrong:
    Whether title deeds are in the company's name: This is asked for immovable property.
    Whether management has physically verified them: Verification at reasonable intervals is covered.
    Whether they were revalued in the year: This is asked, along with whether a registered valuer was used.

controls-opinion:
  unit: caro
  section: controls-report
  source: companies 143(3)(i)
  stem: On what aspect of internal financial controls does the statutory auditor report?
  answer: Both adequacy and operating effectiveness
  explanation: The report says whether adequate controls with reference to the financial statements exist, and whether they work.
  wrong:
    Adequacy of design alone: A well-designed control must also be shown to operate.
    Operating effectiveness alone: The controls must also be adequate in design.
    Both running cost and commercial efficiency: The Act asks nothing about what the controls cost.

controls-directors:
  unit: caro
  section: controls-report
  source: companies 134(5)(e)
  stem: Where do a listed company's directors state that they have laid down effective internal financial controls?
  answer: In the Directors' Responsibility Statement
  explanation: This part of the Board's report confirms that the controls are adequate and were operating effectively.
  wrong:
    In an annexure to the auditor's report: That carries the auditor's opinion, not the directors' statement.
    In the articles of association: These are the company's standing rules, not a yearly statement.
    In the audit engagement letter: That is written by the auditor before the audit.

controls-exempt:
  unit: caro
  section: controls-report
  basis: Exemption notification for private companies, June 2017
  stem: The auditor of which company, up to date in its filings, need not report on internal financial controls?
  answer: A One Person Company
  explanation: One Person Companies, small companies and certain other private companies are exempt from this reporting.
  wrong:
    An unlisted public company: The exemption is confined to private companies.
    A listed government company: Government ownership gives no exemption.
    None of these: Some private companies have been exempt since 2017.

material-weakness:
  unit: caro
  section: control-weakness
  basis: Guidance on the audit of internal financial controls
  stem: A control flaw makes it reasonably possible that a material misstatement will not be prevented or detected in time. What is it called?
  answer: A material weakness
  explanation: With a material weakness the controls cannot be called effective, and the opinion on them is modified.
  wrong:
    An inherent limitation: This is a limit of any system, such as collusion or human error.
    A scope limitation: This is a restriction on the auditor's evidence.
    A tolerable deviation: This is a failure rate that the auditor can accept.

operating-deficiency:
  unit: caro
  section: control-weakness
  basis: Guidance on the audit of internal financial controls
  stem: A company's sound rule requires two signatures on each payment, but many go out with one. What has the auditor found?
  answer: A deficiency in operation
  explanation: The control is properly designed, but does not work as designed.
  wrong:
    A deficiency in design: That means a needed control is missing or could not meet its aim.
    A compensating control: That is another control which makes up for a weak one.
    A material misstatement: The payments may still be correctly recorded.

controls-date:
  unit: caro
  section: control-weakness
  basis: Guidance on the audit of internal financial controls
  stem: The auditor's opinion on internal financial controls speaks as at which date?
  answer: The balance sheet date
  explanation: Controls are tested over a period, but the opinion is on their adequacy and effectiveness as at the balance sheet date.
  wrong:
    The date of the audit report: The report is signed later, but speaks of the year end.
    The first day of the year: Controls mended during the year would then be ignored.
    The date of appointment: The opinion is tied to the financial statements, not to the appointment.
