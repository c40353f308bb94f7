cash-basis:
  unit: principles
  section: principles
  basis: Government Accounting Rules, 1990
  stem: A ministry receives supplies in March and pays for them in April. When is the expenditure recorded in the Union's accounts?
  answer: In April, when it is paid
  explanation: Government accounts are kept mainly on the cash basis.
  wrong:
    In March, when the goods arrive: That is the accrual basis of commercial accounts.
    When the supplies are used up: Cash accounts do not match costs to use.
    When the order was placed: A commitment is not a payment.

purpose-contrast:
  unit: principles
  section: principles
  stem: What is a chief aim of government accounting that sets it apart from commercial accounting?
  answer: Showing that spending kept within legislative grants
  explanation: Government accounts serve accountability to the legislature, and follow the heads of the budget.
  wrong:
    Matching each year's costs with the revenue earned: That is how commercial accounts measure profit.
    Measuring the return earned on the owners' capital: Government does not exist to earn a return for owners.
    Showing the fair value of all the assets held: Cash-based accounts do not value assets.

major-head:
  unit: principles
  section: classification
  basis: Government Accounting Rules, 1990
  stem: An officer wants the total spent on a whole function of government, such as general education. Which tier of the classification shows it?
  answer: The major head
  explanation: Major heads, with four-digit codes, stand for functions.
  wrong:
    The minor head: That stands for a programme within a function.
    The sub-head: That stands for a scheme.
    The object head: That shows what was bought, such as salaries or travel.

appropriation-accounts:
  unit: principles
  section: annual-accounts
  basis: Government accounting practice
  stem: A member of Parliament wants to compare actual spending under each grant with the sum authorised. Which document is drawn up for this?
  answer: The Appropriation Accounts
  explanation: They set spending against each grant, and explain savings and excesses.
  wrong:
    The Finance Accounts: They show receipts, disbursements, debt and balances as a whole.
    The Demands for Grants: They ask for money before it is spent.
    The Budget Estimates: They are drawn up before the year begins.

form-of-accounts:
  unit: principles
  section: classification
  source: constitution 150
  stem: Who prescribes the form in which the accounts of the Union and the States are kept?
  answer: The President, on the CAG's advice
  explanation: Article 150 gives one authority for both, which keeps the accounts uniform.
  wrong:
    The CAG, on the President's advice: The roles are the other way round.
    Parliament, on the Speaker's advice: The Constitution gives this power to the President.
    The Finance Commission: It recommends how revenues are shared.

cga-role:
  unit: principles
  section: annual-accounts
  basis: Government accounting practice
  stem: Who consolidates the Union Government's monthly and annual accounts?
  answer: The Controller General of Accounts
  explanation: The CGA, in the Ministry of Finance, is the Union's principal accounting adviser.
  wrong:
    The Comptroller and Auditor-General: The CAG audits the Union's accounts, and was relieved of compiling them in 1976.
    The Reserve Bank of India: It is the government's banker.
    The Public Accounts Committee: It examines the accounts after audit.

loan-receipt:
  unit: funds
  section: three-funds
  source: constitution 266(1)
  stem: The Union raises ₹5,000 crore by issuing treasury bills. Where is the money credited?
  answer: The Consolidated Fund
  explanation: It receives all revenues, all loans raised and all recoveries of loans.
  wrong:
    The Public Account: That holds other public money, such as deposits.
    The Contingency Fund: That is an imprest, filled by sums fixed by law.
    The National Investment Fund: That was set up for the proceeds of disinvestment.

provident-receipt:
  unit: funds
  section: three-funds
  source: constitution 266(2)
  stem: The Union receives its employees' General Provident Fund subscriptions, which it must later repay. Where are they credited?
  answer: The Public Account
  explanation: Money that the government holds as a banker or trustee stays outside the Consolidated Fund.
  wrong:
    The Consolidated Fund, as revenue: The money is not the government's income.
    The Consolidated Fund, as capital: Such deposits are kept apart from the loans that the government raises.
    The Contingency Fund: That is for unforeseen expenditure.

unforeseen-spending:
  unit: funds
  section: three-funds
  source: constitution 267(1)
  stem: An urgent, unforeseen payment must be made before Parliament can authorise it. At whose disposal is the fund that can advance the money?
  answer: The President
  explanation: The Contingency Fund of India is an imprest placed at the President's disposal.
  wrong:
    The Speaker: The Speaker presides over the House, and holds no such fund.
    The Comptroller and Auditor-General: The CAG audits the fund's transactions.
    The Reserve Bank's Governor: The Bank keeps the government's cash, but sanctions no advance.

charged-expenditure:
  unit: funds
  section: grants
  source: constitution 112(3) and 113(1)
  stem: The budget provides for interest on the Union's debt. What may Parliament do with that estimate?
  answer: Discuss it, but not vote on it
  explanation: Debt charges are charged on the Consolidated Fund, so they are not put to the vote.
  wrong:
    Vote on it, but not discuss it: It is the vote that is excluded.
    Both discuss it and vote on it: That is so for voted expenditure, in the Lok Sabha.
    Neither discuss it nor vote on it: Either House may discuss charged expenditure.

excess-grant:
  unit: funds
  section: grants
  source: constitution 115(1)
  stem: After the year has closed, a ministry is found to have spent more on a service than was granted. What regularises this?
  answer: An excess grant
  explanation: A demand for the excess is presented to the Lok Sabha after the money has been spent.
  wrong:
    A supplementary grant: That is sought during the year, when a grant proves too small.
    A vote on account: That is an advance grant, pending the budget.
    A vote of credit: That meets an unexpected demand that cannot be detailed.

cag-term:
  unit: oversight
  section: cag-office
  source: cag 4
  stem: A person becomes Comptroller and Auditor-General on her 61st birthday. For how long can she hold the office?
  answer: Four years
  explanation: The term is six years, but ends earlier at the age of 65.
  wrong:
    Six years: The age limit cuts the term short.
    One year: The age limit is 65, not 62.
    Five years: There is no five-year term for this office.

cag-removal:
  unit: oversight
  section: cag-office
  source: constitution 148(1)
  stem: The Comptroller and Auditor-General can be removed in the same manner as whom?
  answer: A judge of the Supreme Court
  explanation: This security of tenure protects the office from the executive.
  wrong:
    The Attorney-General: The Attorney-General holds office at the President's pleasure.
    The Governor of a State: A Governor holds office at the President's pleasure.
    A Union Cabinet minister: A minister has no security of tenure.

state-audit-report:
  unit: oversight
  section: cag-duties
  source: constitution 151(2)
  stem: The CAG has completed a report on a State's accounts. To whom is it submitted?
  answer: The Governor
  explanation: The Governor has it laid before the State legislature.
  wrong:
    The President: The President receives the reports on the Union's accounts.
    The Chief Minister: The report goes to the head of the State, not of its government.
    The Speaker: It reaches the House through the Governor.

cag-audit-scope:
  unit: oversight
  section: cag-duties
  source: cag 13
  stem: Which of these is it the CAG's duty to audit?
  answer: All of these
  explanation: The duty covers spending from the Consolidated Funds, the other two funds and departments' trading accounts.
  wrong:
    Spending from a State's Consolidated Fund: This is covered, but so are the others.
    Transactions of the Public Account: These are covered, though they need no vote.
    A department's trading accounts: These are covered, along with the three funds.

pac-composition:
  unit: oversight
  section: pac
  basis: Rules of Procedure of the Lok Sabha
  stem: How is Parliament's Public Accounts Committee made up?
  answer: 15 from the Lok Sabha and 7 from the Rajya Sabha
  explanation: Its 22 members are elected each year by proportional representation.
  wrong:
    30 from the Lok Sabha and none from the Rajya Sabha: That is the Estimates Committee.
    11 from the Lok Sabha and 11 from the Rajya Sabha: The Lok Sabha has the larger share.
    21 from the Lok Sabha and 10 from the Rajya Sabha: That is a departmental standing committee.

pac-minister:
  unit: oversight
  section: pac
  basis: Rules of Procedure of the Lok Sabha
  stem: A member of the Public Accounts Committee is appointed a minister. What happens to her seat on it?
  answer: She ceases to be a member at once
  explanation: A minister cannot sit on the committee, since it examines the executive's spending.
  wrong:
    She stays until her term ends: The seat is lost from the date of appointment.
    She stays, but may no longer vote: Ministers cannot be members at all.
    She stays if the Speaker agrees: The rule has no such exception.

pac-function:
  unit: oversight
  section: pac
  basis: Rules of Procedure of the Lok Sabha
  stem: The CAG reports that a ministry spent a grant on a purpose for which it was not voted. Which body examines this for Parliament?
  answer: The Public Accounts Committee
  explanation: It checks that money was legally available for, and applied to, the purpose for which it was voted.
  wrong:
    The Estimates Committee: It examines estimates and suggests economies.
    The Committee on Public Undertakings: It examines government companies and corporations.
    The Finance Commission: It advises on sharing revenues with the States.

gasab-founder:
  unit: standards
  section: gasab
  basis: GASAB's preface to its standards
  stem: Who set up the Government Accounting Standards Advisory Board?
  answer: The Comptroller and Auditor-General
  explanation: The CAG constituted it in 2002, with the support of the Government of India.
  wrong:
    The Institute of Chartered Accountants: It is represented on the Board, but did not set it up.
    The Ministry of Corporate Affairs: It notifies standards for companies.
    The Reserve Bank of India: It is represented on the Board, and is the government's banker.

igfrs-basis:
  unit: standards
  section: gasab
  basis: GASAB's preface to its standards
  stem: A State runs a pilot of accrual accounting in its departments. Which standards were framed for that purpose?
  answer: IGFRS
  explanation: Indian Government Financial Reporting Standards are GASAB's accrual-based series.
  wrong:
    IGAS: Indian Government Accounting Standards are for the cash system.
    Ind AS: Those are for companies.
    ICDS: Those are for computing taxable income.

igas-guarantees:
  unit: standards
  section: igas
  basis: IGAS 1
  stem: A State guarantees the borrowings of its power company. Which standard sets out what the State must disclose?
  answer: IGAS 1
  explanation: It deals with the disclosure of guarantees given by governments.
  wrong:
    IGAS 2: That deals with grants-in-aid.
    IGAS 3: That deals with loans that the government itself makes.
    IGFRS 2: That deals with property, plant and equipment.

igas-grants:
  unit: standards
  section: igas
  basis: IGAS 2
  stem: The Union gives a State a grant-in-aid to build schools. How does the Union normally classify it?
  answer: As revenue expenditure
  explanation: A grant-in-aid is revenue expenditure of the grantor whatever its purpose, since the grantor gains no asset.
  wrong:
    As capital expenditure: The schools will not belong to the Union.
    As a loan or advance: A grant is not repayable.
    As a Public Account deposit: It is paid out of the Consolidated Fund.

igas-three:
  unit: standards
  section: igas
  basis: IGAS 3
  stem: What is the subject of IGAS 3?
  answer: Loans and advances made by governments
  explanation: It covers their recognition, measurement and disclosure, at historical cost.
  wrong:
    Guarantees given by governments: That is the subject of IGAS 1.
    Classification of grants-in-aid: That is the subject of IGAS 2.
    Revenue from exchange transactions: That belongs to the accrual-based series.
