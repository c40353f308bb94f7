outside-annual-return:
  unit: annual
  section: who
  source: cgst 44(1)
  stem: Who is not required to file the annual return, GSTR-9, whatever the turnover?
  answer: A casual taxable person
  explanation: Casual and non-resident taxable persons, distributors, deductors and collectors are left out.
  wrong:
    A unit in an SEZ: An SEZ unit is a regular taxpayer for this purpose.
    An exporter of services: Zero rating does not excuse the return.
    A quarterly return filer: Filing quarterly does not by itself excuse it.

annual-return-exemption:
  unit: annual
  section: who
  basis: Notification 15/2025-Central Tax
  stem: 'For 2024-25, a regular taxpayer is excused from GSTR-9 if aggregate turnover is within:'
  answer: ₹2 crore
  explanation: Taxpayers with an aggregate turnover of up to ₹2 crore are exempted.
  wrong:
    ₹5 crore: That is the limit for the reconciliation statement.
    ₹10 crore: The exemption stops far lower.
    ₹20 crore: That limit just reduces the late fee.

annual-late-fee-cap:
  unit: annual
  section: who
  source: cgst 47(2)
  stem: 'Under the CGST Act alone, and before any waiver, the late fee for an annual return cannot exceed:'
  answer: 0.25% of turnover in the State
  explanation: The fee is ₹100 a day, up to a quarter per cent of the turnover in the State or Union territory.
  wrong:
    0.25% of turnover across India: The ceiling looks at the State's turnover.
    10% of the tax for the year: The ceiling is not tied to the tax.
    A fixed sum of ₹5,000: That is the ceiling for periodic returns.

returns-per-registration:
  unit: annual
  section: contents
  source: cgst 25(4) and 44(1)
  stem: A company with a turnover of ₹80 crore has regular registrations in three States, and a fourth as an input service distributor. How many annual returns does it file?
  answer: Three
  explanation: Each regular registration is a distinct person and files its own. A distributor files none.
  wrong:
    One: Annual returns go by registration, not by PAN.
    Four: An input service distributor files no annual return.
    Two: Each of the three States needs its own.

missed-items-in-annual-return:
  unit: annual
  section: contents
  basis: Instructions to Form GSTR-9
  stem: 'While preparing GSTR-9 in December, a firm finds a sale never reported and a credit never claimed. Through that return it may:'
  answer: Declare the sale, but not claim the credit
  explanation: Extra liability may be declared and paid, but no input tax credit can be claimed through the annual return.
  wrong:
    Claim the credit, but not declare the sale: It is the other way round.
    Both declare the sale and claim the credit: The annual return gives no credit.
    Neither declare the sale nor claim the credit: Additional liability may be declared in it.

statement-threshold:
  unit: reconciliation
  section: statement
  basis: CGST Rules, 2017, rule 80
  stem: In 2024-25, a company's turnover is ₹4 crore in Kerala and ₹3 crore in Goa, under one PAN. Which registration must file GSTR-9C?
  answer: Both Kerala and Goa
  explanation: Aggregate turnover is ₹7 crore, which exceeds ₹5 crore, so each registration files.
  wrong:
    Kerala, as the larger: The duty falls on each registration.
    Whichever it chooses: One statement cannot cover two registrations.
    Neither of them: The limit is tested on turnover across India.

who-certifies:
  unit: reconciliation
  section: statement
  source: cgst 44(1)
  stem: Who is required to certify the reconciliation statement, GSTR-9C, for 2024-25?
  answer: The taxpayer itself
  explanation: The statement has been self-certified since the compulsory audit was abolished in 2021.
  wrong:
    A practising cost accountant: Professional certification ended with 2019-20.
    The statutory auditor: He audits the accounts, but need not certify this statement.
    The proper officer: The officer may examine it, but does not certify it.

paying-the-difference:
  unit: reconciliation
  section: statement
  basis: Instructions to Form GSTR-9C
  stem: A reconciliation shows that tax of ₹70,000 was short paid for the year. In which form does the taxpayer pay it voluntarily?
  answer: DRC-03
  explanation: Additional liability from the annual return or reconciliation is paid in DRC-03.
  wrong:
    DRC-01: That is the summary of an officer's notice.
    PMT-09: That moves money between heads of the cash ledger.
    RFD-01: That is an application for refund.

branch-transfers-in-reconciliation:
  unit: reconciliation
  section: turnover
  basis: Form GSTR-9C
  stem: A factory's turnover in its GST returns is higher than its revenue in the audited accounts. Which of these could explain that?
  answer: Stock sent to its depots in other States
  explanation: Transfers to distinct persons are supplies for GST, but are not revenue in the books.
  wrong:
    Unbilled revenue at the year's end: That makes the books higher than the returns.
    Cash sales left out of the returns: That too makes the books higher.
    Credit missed on its purchases: Input tax credit does not affect turnover.

audit-notice:
  unit: audit
  section: departmental
  source: cgst 65(3)
  stem: What is the least notice that a taxpayer must get of a GST audit by the department?
  answer: 15 working days
  explanation: Notice is given not less than fifteen working days before the audit.
  wrong:
    7 working days: The Act requires more.
    30 working days: Thirty days is the time for giving the findings.
    15 calendar days: The Act counts working days.

audit-commencement:
  unit: audit
  section: departmental
  source: cgst 65(4)
  stem: 'An audit notice is served on 1 May. The records are made available on 28 May, and officers start work at the premises on 10 June. The three months for the audit run from:'
  answer: 10 June
  explanation: An audit commences on the later of the records being made available and its actual start at the premises.
  wrong:
    28 May: That is the earlier of the two dates.
    1 May: The notice does not start the period.
    30 June: The period does not wait for the month's end.

audit-extension:
  unit: audit
  section: departmental
  source: cgst 65(4)
  stem: A departmental GST audit cannot be finished in its three months. With the Commissioner's longest extension, how long may it last in all?
  answer: Nine months
  explanation: The Commissioner may add up to six months to the original three.
  wrong:
    Six months: Six months is the extension, not the total.
    Four months: The extension may be much longer than a month.
    Twelve months: The extension cannot exceed six months.

special-auditor:
  unit: audit
  section: special
  source: cgst 66(1) and 66(5)
  stem: Who chooses the accountant for a special audit under GST, and who pays him?
  answer: The Commissioner chooses and pays
  explanation: The Commissioner nominates a chartered or cost accountant, and determines and pays the expenses.
  wrong:
    The taxpayer chooses and pays: The taxpayer does neither.
    The Commissioner chooses; the taxpayer pays: The cost falls on the department.
    The taxpayer chooses; the Commissioner pays: The taxpayer has no say in the nomination.

special-audit-despite-others:
  unit: audit
  section: special
  source: cgst 66(1) and 66(3)
  stem: 'In a complex scrutiny, an Assistant Commissioner finds a company''s credit abnormally high. Its accounts have had a statutory audit. A special audit:'
  answer: May be ordered with the Commissioner's approval
  explanation: Abnormal credit is a ground for special audit, and an audit under another law is no bar.
  wrong:
    May be ordered on the officer's sole authority: He needs the Commissioner's prior approval.
    Is barred by the statutory audit: The power applies despite any other audit.
    Is barred until fraud has been proved: No proof of fraud is needed.

special-audit-report:
  unit: audit
  section: special
  source: cgst 66(2)
  stem: 'Before any extension, a special auditor under GST must report within:'
  answer: 90 days
  explanation: The report is due in ninety days, and ninety more may be allowed.
  wrong:
    30 days: That is the time for giving the findings of a departmental audit.
    60 days: That is the time for a refund order.
    180 days: That is the total with the full extension.
