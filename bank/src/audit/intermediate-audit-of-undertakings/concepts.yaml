school-constitution:
  unit: education
  section: school-income
  stem: Which document should the auditor of a school run by a trust study first, for its rules on accounts and funds?
  answer: The trust deed
  explanation: The deed sets out the objects, the trustees' powers and any rules that affect the accounts.
  wrong:
    The fee register: This is evidence of income, not of powers.
    The school prospectus: This informs parents, and does not bind the trustees.
    The articles of association: These belong to a company, not to a trust.

fee-completeness:
  unit: education
  section: school-income
  stem: How does an auditor best check that a college has accounted for all its tuition fees?
  answer: Reconcile students on the rolls, at approved rates, with the fee register
  explanation: The class rolls are independent of the cashier, so they show what should have been collected.
  wrong:
    Trace the entries in the cash book to the counterfoils of receipts issued: This cannot reveal a fee that was never recorded.
    Agree the bank balance with the bank's certificate: This proves what was banked, not what was due.
    Compare the fees collected with salaries paid: The two have no fixed relation.

fee-concessions:
  unit: education
  section: school-income
  stem: What should the auditor chiefly look for in free studentships and fee concessions?
  answer: Sanction by the proper authority
  explanation: A concession reduces income, and a false one can hide stolen fees, so each must be authorised under the rules.
  wrong:
    A receipt for the amount waived: No money is received for a waiver.
    An entry in the bank statement: A concession does not pass through the bank.
    Approval by the auditor: An auditor checks concessions, and does not grant them.

caution-money:
  unit: education
  section: school-funds
  stem: How should a college show refundable caution money taken from students?
  answer: As a liability
  explanation: The deposit must be repaid when the student leaves, so it is not income.
  wrong:
    As fee income: The college has not earned it.
    As part of the capital fund: It is owed to the students.
    As a contingent liability: The duty to refund already exists.

prize-endowment:
  unit: education
  section: school-funds
  stem: A school spends the income of an endowment for prizes on staff salaries. What is the auditor's concern?
  answer: A restricted fund has been misapplied
  explanation: Income from an endowment may be used only for the purpose that the donor laid down.
  wrong:
    Capital spending has been charged to revenue: Salaries are revenue spending in any case.
    Income is shown in the wrong year: The fault lies in its use, not its timing.
    A secret reserve has been created: Nothing has been hidden by understating assets.

grant-evidence:
  unit: education
  section: school-funds
  stem: Which document shows the amount and conditions of a government grant to a college?
  answer: The sanction letter
  explanation: The auditor vouches a grant with the sanction, and then checks that it was spent on those terms.
  wrong:
    The bank statement: This shows the receipt, but no conditions.
    The college's annual budget: This shows what the college hoped to receive.
    The fee register: This records dues from students.

patient-bills:
  unit: healthcare
  section: hospital-income
  stem: With what should an auditor compare patients' bills, to see that a hospital charged for all its services?
  answer: Admission and treatment records
  explanation: Ward, theatre and laboratory records show what was provided, and so what should have been billed.
  wrong:
    Cash book and bank statements: These show what was collected on bills already raised.
    The doctors' payroll: Pay does not show the services given to each patient.
    Suppliers' invoices: These support purchases, not income.

hospital-analytics:
  unit: healthcare
  section: hospital-income
  stem: Which figure best lets an auditor estimate a hospital's income from room charges?
  answer: Occupied bed-days
  explanation: Bed-days occupied, multiplied by the tariff, give an independent estimate of room income.
  wrong:
    Number of beds installed: Empty beds earn nothing.
    Out-patient visits: Out-patients occupy no rooms.
    Number of nurses: Staffing does not measure what was billed.

insurer-dues:
  unit: healthcare
  section: hospital-income
  stem: Insurers often disallow part of a hospital's cashless claims. Which balance is most at risk of overstatement?
  answer: Receivables
  explanation: Claims billed in full but settled in part leave dues that will not be collected, and need a provision.
  wrong:
    Patients' deposits: These are liabilities, and are unaffected by disallowances.
    Stock of medicines: The medicines have already been issued.
    Trade payables: These are owed to suppliers.

medicine-stock:
  unit: healthcare
  section: hospital-assets
  stem: What needs particular attention in valuing a hospital's stock of medicines?
  answer: Expiry dates
  explanation: Expired drugs cannot be used or sold, so they must be separated and written off.
  wrong:
    Printed retail prices: Stock is not written up to its selling price.
    Rates of depreciation: Medicines are inventory, and are not depreciated.
    Sums insured: Insurance cover does not decide the carrying amount.

specific-donation:
  unit: healthcare
  section: hospital-assets
  stem: A charitable hospital receives a donation for building a children's ward. Where should the auditor find it credited?
  answer: To a separate building fund
  explanation: A donation tied to a purpose is kept apart and applied to that purpose.
  wrong:
    To general income of the year: That would free it for running costs, against the donor's terms.
    To fees from patients: It is not a charge for treatment.
    To loans from trustees: A donation is not a borrowing.

room-revenue:
  unit: hospitality
  section: hotel-income
  stem: Which record best reveals hotel rooms that were occupied but not billed?
  answer: The housekeeper's daily room report
  explanation: Housekeeping is independent of the front desk, so its report of rooms used can be compared with the billing.
  wrong:
    The front desk's file of bills: An unbilled room would be missing from this too.
    The printed tariff card: This gives rates, not occupancy.
    The bank paying-in slips: These show just what was banked.

kitchen-order-tickets:
  unit: hospitality
  section: hotel-income
  stem: With what are a hotel's restaurant bills checked, to see that all food served was charged?
  answer: Kitchen order tickets
  explanation: The kitchen releases food against numbered tickets (KOTs), each of which should lead to a bill.
  wrong:
    Goods received notes: These record supplies coming into the stores.
    Guest registration cards: These record who is staying, not what was eaten.
    Purchase orders: These record what was ordered from suppliers.

guests-at-year-end:
  unit: hospitality
  section: hotel-income
  stem: A hotel guest stays from 28 March to 4 April and pays on leaving. How much is income of the year ended 31 March?
  answer: The charges for the nights in March
  explanation: Room income is earned night by night, so the unbilled charges up to the year end are accrued.
  wrong:
    The charges for the whole stay: The April nights belong to the next year.
    Nothing, as the bill is raised in April: Income follows the service, not the bill.
    Any advance paid on booking: An advance is a receipt, not a measure of what was earned.

hotel-stores:
  unit: hospitality
  section: hotel-costs
  stem: What is the chief audit risk in a hotel's stocks of food and liquor?
  answer: Pilferage
  explanation: These stocks are portable, easily used and handled by many people, so movements must be documented and stores locked.
  wrong:
    Technical obsolescence: This affects equipment and components.
    Wrong depreciation: Stocks are not depreciated.
    Disputed title: Ownership of supplies is rarely in doubt.

casual-labour:
  unit: hospitality
  section: hotel-costs
  stem: A hotel hires many casual workers for banquets and pays them in cash. What should its auditor chiefly guard against?
  answer: Wages paid to fictitious workers
  explanation: Casual staff change often and leave few records, so dummy names are easy to add to the wage sheets.
  wrong:
    Understated pension obligations: Casual workers seldom earn pensions.
    Wages wrongly treated as an asset: Banquet wages are unlikely to be capitalised.
    Unrecorded stock options: Casual workers are not granted options.

agents-commission:
  unit: hospitality
  section: hotel-costs
  stem: With what should commission paid by a hotel to travel agents be vouched?
  answer: The agreements and the booking records
  explanation: The agreement gives the rate, and the bookings show the business on which commission was earned.
  wrong:
    The tariff card and the room count: These do not show how much business each agent brought.
    The payroll and attendance sheets: Travel agents are not employees.
    The stores ledger and kitchen tickets: These concern food, not room bookings.

bank-auditor-approval:
  unit: banks
  section: bank-auditor
  source: banking 30(1A)
  stem: Whose previous approval does a banking company need to appoint or remove its auditor?
  answer: The Reserve Bank of India
  explanation: The Banking Regulation Act requires the Reserve Bank's approval before an auditor is appointed, reappointed or removed.
  wrong:
    The Comptroller and Auditor-General: The CAG appoints the auditors of government companies.
    The Registrar of Companies: The Registrar is just notified of an appointment.
    The Indian Banks' Association: This is a trade body with no such power.

bank-report-matters:
  unit: banks
  section: bank-auditor
  source: banking 30(3)
  stem: What must the auditor of an Indian banking company state in the report?
  answer: All of these
  explanation: Section 30 of the Banking Regulation Act adds these matters to those required by company law.
  wrong:
    Whether its transactions were within its powers: This is required, but so are the rest.
    Whether branch returns were adequate: This is one of several matters required.
    Whether the profit or loss shown is a true balance: This is required, along with the other matters.

long-form-report:
  unit: banks
  section: bank-audits
  basis: RBI directions on bank audit
  stem: In a bank audit, what does LFAR stand for?
  answer: Long Form Audit Report
  explanation: It is a detailed questionnaire set by the Reserve Bank, which auditors answer in addition to their main report.
  wrong:
    Loan and Fund Audit Report: The report covers advances, but takes its name from its length.
    Large Fraud Alert Report: Frauds are reported separately.
    Ledger Folio Audit Record: The name refers to the report's form, not to any ledger.

concurrent-audit:
  unit: banks
  section: bank-audits
  basis: RBI directions on bank audit
  stem: Which audit examines a bank branch's transactions as they occur, or very soon after?
  answer: Concurrent audit
  explanation: It runs alongside the branch's work, as an early warning of irregularities.
  wrong:
    Statutory audit: This is a yearly audit of the financial statements.
    Stock audit: This examines the inventory that a borrower has charged to the bank.
    Forensic audit: This investigates a suspected fraud afterwards.

out-of-order:
  unit: banks
  section: bank-advances
  basis: RBI prudential norms on advances
  stem: A cash credit account has stayed above its drawing power for 120 days without a break. How should the auditor see it classified?
  answer: As a non-performing asset
  explanation: An account continuously over its limit or drawing power for 90 days is out of order, and so non-performing.
  wrong:
    As standard, if the security is ample: Classification follows the record of recovery, not the security.
    As standard, if the borrower is wealthy: The borrower's net worth does not keep an account standard.
    As a contingent liability: The money has been lent, so it is an asset.

own-shares-security:
  unit: banks
  section: bank-advances
  source: banking 20(1)
  stem: An advance against which security should a bank's auditor report as forbidden by law?
  answer: The bank's own shares
  explanation: A banking company may not lend on the security of its own shares.
  wrong:
    The bank's own fixed deposits: Loans against its own deposits are common and well secured.
    A life insurance policy: A bank may lend against its surrender value.
    None of these: Section 20 forbids lending on the bank's own shares.

society-audit-duty:
  unit: cooperatives
  section: society-audit
  source: co-operative 17(1)
  stem: Under the Co-operative Societies Act, 1912, who must audit each society's accounts, or have them audited, every year?
  answer: The Registrar
  explanation: The Registrar of Co-operative Societies audits them, or authorises someone in writing to do so.
  wrong:
    The Collector: The Collector has access to the books, but no duty to audit.
    The managing committee: Its own accounts are the subject of the audit.
    The Reserve Bank: It supervises co-operative banks under another law.

society-overdue-debts:
  unit: cooperatives
  section: society-audit
  source: co-operative 17(2)
  stem: What does the Co-operative Societies Act, 1912 expressly require a society's audit to include?
  answer: An examination of overdue debts
  explanation: The audit must include an examination of overdue debts and a valuation of the assets and liabilities.
  wrong:
    An audit of the cost records: Cost audit arises under company law.
    A review of members' own accounts: The audit covers the society's books, not its members' affairs.
    A forecast of the coming year's profit: An audit looks at the past year.

society-reserve:
  unit: cooperatives
  section: society-funds
  source: co-operative 33
  stem: Under the Co-operative Societies Act, 1912, what least part of net profit goes to the reserve fund before any distribution?
  answer: 25%
  explanation: At least one-fourth of the year's net profits must be carried to the reserve fund.
  wrong:
    20%: This is the figure in the Banking Regulation Act for banks.
    10%: This is the ceiling on charity from the remaining profit.
    50%: The Act requires half of this.

society-charity:
  unit: cooperatives
  section: society-funds
  source: co-operative 34
  stem: A society earns a net profit of ₹8,00,000. Under the Co-operative Societies Act, 1912, how much at most may it give to charity, with sanction?
  answer: ₹60,000
  explanation: One-fourth goes to the reserve fund, leaving ₹6,00,000. Up to 10% of that may be given, with the Registrar's sanction.
  wrong:
    ₹80,000: This takes 10% before the transfer to reserve.
    ₹2,00,000: This is the transfer to the reserve fund.
    ₹20,000: This is 10% of the reserve, not of the remaining profit.

society-shareholding:
  unit: cooperatives
  section: society-limits
  source: co-operative 5
  stem: Under the Co-operative Societies Act, 1912, an individual may hold at most what part of a limited society's share capital?
  answer: One-fifth
  explanation: No member, other than another registered society, may hold more than one-fifth of the share capital.
  wrong:
    One-fourth: This is the part of profit that goes to the reserve fund.
    One-tenth: This is the part of remaining profit that may go to charity.
    One-half: So large a holding would let one member dominate.

society-loans:
  unit: cooperatives
  section: society-limits
  source: co-operative 29
  stem: Under the Co-operative Societies Act, 1912, to which non-member may a society lend, with the Registrar's sanction?
  answer: Another registered society
  explanation: A society lends to its members. The one exception is a loan to another registered society, with sanction.
  wrong:
    A relative of a member: Kinship with a member gives no right to borrow.
    A company that supplies the society: A trading link is no exception to the rule.
    None of these: The Act makes an exception for other societies.

local-audit-law:
  unit: local
  section: local-bodies
  source: constitution 243J and 243Z
  stem: Under the Constitution, who may make the law on the audit of panchayats and municipalities?
  answer: The State Legislature
  explanation: Articles 243J and 243Z leave the keeping and audit of their accounts to State law.
  wrong:
    Parliament: Local government is a matter for the States.
    The State Finance Commission: It recommends how revenue is shared, and makes no law.
    The Comptroller and Auditor-General: The CAG guides and audits, but does not legislate.

transitional-area:
  unit: local
  section: local-bodies
  source: constitution 243Q
  stem: Which local body is set up for an area that is changing from rural to urban?
  answer: Nagar Panchayat
  explanation: The Constitution provides a Nagar Panchayat for a transitional area.
  wrong:
    Municipal Council: This is for a smaller urban area.
    Municipal Corporation: This is for a larger urban area.
    Zila Parishad: This is the rural body at district level.

local-fund-auditor:
  unit: local
  section: local-bodies
  basis: State laws on local fund audit
  stem: In most States, who is the primary auditor of local bodies?
  answer: The State's Local Fund Audit department
  explanation: The Director or Examiner of Local Fund Audit does the audit, usually with technical guidance from the CAG.
  wrong:
    The National Financial Reporting Authority: It oversees the auditors of large companies.
    The Registrar of Co-operative Societies: The Registrar is responsible for the audit of societies.
    The State Election Commission: It conducts local elections.

propriety:
  unit: local
  section: local-spending
  stem: A municipality's purchase was sanctioned and within the rules, but plainly extravagant. Which kind of audit objects to it?
  answer: Propriety audit
  explanation: Propriety looks past formal compliance, to whether public money was spent as a prudent person would spend their own.
  wrong:
    Audit of sanctions: This is satisfied once the competent authority has approved.
    Audit against rules and orders: This is satisfied when the rules were followed.
    Audit of receipts: This deals with income, not spending.

provision-of-funds:
  unit: local
  section: local-spending
  stem: An auditor checks that a municipality's spending stayed within the budget voted for each purpose. What is this called?
  answer: Audit against provision of funds
  explanation: It confirms that money was provided for the purpose, and that the spending did not exceed it.
  wrong:
    Performance audit: This asks whether a scheme was economical, efficient and effective.
    Audit of sanctions: This asks whether a competent authority approved the spending.
    Audit of stores and stock: This checks the purchase, custody and issue of materials.
