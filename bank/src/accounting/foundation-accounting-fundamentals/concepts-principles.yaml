book-keeping-scope:
  unit: frameworks
  section: what-accounting-is
  stem: With what is book-keeping mainly concerned?
  answer: Recording transactions
  explanation: Book-keeping is the recording stage. Accounting goes on to summarise and interpret.
  wrong:
    Interpreting the results: That is a later stage, which belongs to accounting.
    Auditing the statements: An audit is an independent check on the accounts.
    Preparing budgets: That is part of management accounting.
internal-user:
  unit: frameworks
  section: what-accounting-is
  stem: Who is an internal user of accounting information?
  answer: A manager
  explanation: Managers work within the business, and use its accounts to plan and control.
  wrong:
    A lender: A lender is outside the business.
    A supplier: A supplier is an outside party.
    A tax officer: The tax authorities are external users.
father-of-double-entry:
  unit: frameworks
  section: what-accounting-is
  stem: Who wrote the first printed account of double entry, published in 1494?
  answer: Luca Pacioli
  explanation: This Italian mathematician described the method used by the merchants of Venice.
  wrong:
    Adam Smith: He wrote on economics, in the eighteenth century.
    Henri Fayol: He wrote on the principles of management.
    Alfred Marshall: He was an economist of a much later age.
reliability-quality:
  unit: frameworks
  section: what-accounting-is
  stem: Information that is free from material error and bias has which quality?
  answer: Reliability
  explanation: Users can depend on it to show faithfully what it claims to show.
  wrong:
    Relevance: That is its power to influence a decision.
    Comparability: That lets users compare years and firms.
    Understandability: That means that users can readily follow it.
legal-framework:
  unit: frameworks
  section: frameworks
  stem: Acts of Parliament that require accounts to be kept belong to which framework of accounting?
  answer: Legal
  explanation: The legal framework is the body of statutes, such as company law, that govern accounts.
  wrong:
    Conceptual: That is the theory behind accounting.
    Institutional: That is made up of the professional bodies.
    None of these: Statutes make up the legal framework.
insurance-regulator:
  unit: frameworks
  section: frameworks
  source: irda 14(2)(j)
  stem: Which regulator lays down how insurers in India prepare their accounts?
  answer: IRDAI
  explanation: The Insurance Regulatory and Development Authority of India is part of the regulatory framework.
  wrong:
    RBI: The Reserve Bank regulates banks.
    TRAI: That regulates telecommunications.
    PFRDA: That regulates pension funds.
sole-proprietor-liability:
  unit: frameworks
  section: forms
  stem: In which form of organisation does a single owner have unlimited liability?
  answer: Sole proprietorship
  explanation: The law does not separate the owner from the business, so private property answers for its debts.
  wrong:
    One person company: Its single member normally has limited liability.
    Co-operative society: That has many members.
    Limited liability partnership: That has at least two partners, with limited liability.
karta-manages:
  unit: frameworks
  section: forms
  stem: Who manages the business of a Hindu undivided family?
  answer: The karta
  explanation: The karta, normally its senior member, runs the business for the family.
  wrong:
    A board of directors: A board manages a company.
    A designated partner: That office belongs to a limited liability partnership.
    A trustee: A trustee manages a trust.
company-perpetual-succession:
  unit: frameworks
  section: forms
  source: companies 9
  stem: Which form of business is a legal person with perpetual succession?
  answer: A company
  explanation: On registration it becomes a body corporate, which continues whoever its members are.
  wrong:
    A partnership firm: An ordinary firm is not a legal person apart from its partners.
    A sole proprietorship: In law, the business and its owner are one.
    All of these: Firms and proprietorships have no separate legal personality.
business-entity:
  unit: principles
  section: basic-concepts
  stem: An owner pays a child's school fees from the firm's bank account, and the firm records it as drawings. Which concept is being applied?
  answer: Business entity
  explanation: The business is treated as separate from its owner, so personal spending is a withdrawal of capital and not an expense.
  wrong:
    Going concern: Going concern assumes that the business will continue. It does not separate owner and firm.
    Consistency: Consistency means using the same policies from year to year.
    Money measurement: Money measurement limits the books to what can be stated in money.
going-concern:
  unit: principles
  section: basic-concepts
  stem: Which assumption holds that a business will carry on for the foreseeable future?
  answer: Going concern
  explanation: Because the business is expected to continue, its fixed assets are carried at cost less depreciation and not at break-up value.
  wrong:
    Periodicity: Periodicity divides the life of a business into reporting periods.
    Dual aspect: Dual aspect says that every transaction has two equal effects.
    Realisation: Realisation decides when revenue is treated as earned.
money-measurement:
  unit: principles
  section: basic-concepts
  stem: The skill and loyalty of a firm's staff do not appear in its balance sheet. Which concept explains this?
  answer: Money measurement
  explanation: Only what can be measured reliably in money is recorded in the books.
  wrong:
    Revenue realisation: Realisation decides when a sale counts as revenue.
    Accounting period: This concept fixes the span of time for which results are reported.
    Dual aspect: Dual aspect gives each recorded transaction a debit and a credit. It does not decide what is recorded.
dual-aspect:
  unit: principles
  section: basic-concepts
  stem: On which concept is the accounting equation based?
  answer: Dual aspect
  explanation: Every transaction has two equal effects, so assets always equal the claims on them.
  wrong:
    Going concern: That assumes that the business will continue.
    Realisation: That decides when revenue is earned.
    Materiality: That concerns the importance of an item.
periodicity:
  unit: principles
  section: basic-concepts
  stem: Which concept divides the life of a business into intervals for reporting?
  answer: Periodicity
  explanation: Users cannot wait until the business ends, so results are reported for each accounting period.
  wrong:
    Consistency: That asks for the same policies in each period.
    Going concern: That treats the life of the business as indefinite.
    Business entity: That separates the business from its owner.
historical-cost:
  unit: principles
  section: basic-concepts
  stem: Land bought for ₹5,00,000 is now worth ₹20,00,000, but is still shown at ₹5,00,000. Which concept is followed?
  answer: Historical cost
  explanation: Assets are recorded at the price paid for them.
  wrong:
    Dual aspect: That gives each entry two sides, but does not fix its amount.
    Matching: That sets expenses against the revenue of a period.
    Business entity: That separates the owner's affairs from the firm's.
objective-evidence:
  unit: principles
  section: basic-concepts
  stem: Which concept requires entries to be supported by invoices and vouchers?
  answer: Objectivity
  explanation: Records should rest on evidence that can be verified, and not on personal opinion.
  wrong:
    Conservatism: That calls for caution in the face of uncertainty.
    Periodicity: That divides time into reporting periods.
    Accrual: That decides the period to which an item belongs.
gaap-full-form:
  unit: principles
  section: basic-concepts
  stem: What does GAAP stand for?
  answer: Generally Accepted Accounting Principles
  explanation: They are the concepts, conventions and rules on which financial statements are prepared.
  wrong:
    Generally Applied Auditing Procedures: GAAP concerns accounting, not auditing.
    Government Approved Accounting Policies: The principles rest on general acceptance.
    Globally Agreed Accounting Practices: Each country has its own GAAP.
accrual-concept:
  unit: principles
  section: income-concepts
  stem: Which concept records an expense when it is incurred, whether or not it has been paid?
  answer: Accrual
  explanation: Items belong to the period in which they arise, and not to the period in which cash moves.
  wrong:
    Entity: That separates the business from its owner.
    Consistency: That keeps policies the same from year to year.
    Money measurement: That limits the books to what can be stated in money.
realisation-date:
  unit: principles
  section: income-concepts
  stem: Goods are ordered in January, delivered in February and paid for in March. When is the revenue recognised?
  answer: In February
  explanation: Under the realisation concept, revenue is earned when the goods pass to the buyer.
  wrong:
    In January: An order is not yet a sale.
    In March: That would be the cash basis.
    Equally in each month: The sale takes place at one point of time.
matching-concept:
  unit: principles
  section: income-concepts
  stem: What does the matching concept set against each other?
  answer: A period's revenue and its expenses
  explanation: Profit is found by charging the costs of earning a period's revenue in that period.
  wrong:
    Assets and liabilities: They are compared in the balance sheet.
    Cash receipts and cash payments: They give the cash balance, not the profit.
    The cash book and the pass book: That is bank reconciliation.
prudence:
  unit: principles
  section: conventions
  stem: Stock that cost ₹80,000 can now be sold for only ₹65,000 net, and is shown at ₹65,000. Which convention requires this?
  answer: Prudence
  explanation: Prudence provides for expected losses and does not anticipate gains, so stock is shown at the lower of cost and net realisable value.
  wrong:
    Materiality: Materiality asks whether an item is large enough to affect a reader's decision.
    Consistency: Consistency asks for the same method each year. It does not say which value to choose.
    Historical cost: Historical cost alone would leave the stock at ₹80,000.
consistency-convention:
  unit: principles
  section: conventions
  stem: A firm uses the same method of valuing stock year after year. Which convention is it following?
  answer: Consistency
  explanation: Keeping policies unchanged makes one year's results comparable with another's.
  wrong:
    Conservatism: That provides for losses and does not anticipate gains.
    Materiality: That lets trivial items be treated simply.
    Full disclosure: That asks for all significant facts to be reported.
materiality-stapler:
  unit: principles
  section: conventions
  stem: A stapler that will last five years is charged as an expense at once. Which convention allows this?
  answer: Materiality
  explanation: The amount is too small to affect anyone's decision, so it is not worth treating as an asset.
  wrong:
    Consistency: That concerns using the same policy each year.
    Going concern: That would support spreading the cost.
    Matching: Strict matching would spread the cost over five years.
full-disclosure-notes:
  unit: principles
  section: conventions
  stem: A pending lawsuit is described in a note to the accounts. Which convention does this follow?
  answer: Full disclosure
  explanation: Statements should give all the information that matters to their users.
  wrong:
    Money measurement: That would leave out what cannot be stated in money.
    Dual aspect: A note has no debit or credit.
    Historical cost: That concerns the amount at which assets are recorded.
conservatism-examples:
  unit: principles
  section: conventions
  stem: Which of these applies the convention of conservatism?
  answer: Providing for doubtful debts
  explanation: Conservatism anticipates no profit, but provides for all likely losses.
  wrong:
    Recording orders as sales: That anticipates a profit.
    Valuing stock at selling price: That takes a profit before it is earned.
    All of these: Counting orders or unsold stock at selling price anticipates profit.
wages-installing-new-machine:
  unit: capital-revenue
  section: expenditure
  stem: Which of these payments by a factory is capital expenditure?
  answer: Wages for installing a new machine
  explanation: Costs of making a new asset ready for use are part of its cost, whatever they are called.
  wrong:
    Wages for routine oiling of a machine: Routine upkeep only maintains the asset, so it is revenue expenditure.
    Annual fire insurance on a machine: The benefit lasts one year, so it is revenue expenditure.
    Electricity for running a machine: A running cost is used up at once, so it is revenue expenditure.
revenue-expenditure-meaning:
  unit: capital-revenue
  section: expenditure
  stem: What marks out revenue expenditure?
  answer: Its benefit is used up within the year
  explanation: It runs the business or maintains its assets, and is charged against the year's profit.
  wrong:
    It adds to the firm's earning capacity: That marks capital expenditure.
    It is paid out of the cash from sales: The source of the money does not decide its nature.
    It is shown among the fixed assets: That is true of capital expenditure.
deferred-revenue-expenditure:
  unit: capital-revenue
  section: expenditure
  stem: Heavy advertising to launch a product is expected to benefit several years. What is it traditionally called?
  answer: Deferred revenue expenditure
  explanation: It is revenue in nature, but its benefit outlasts the year.
  wrong:
    Capital expenditure: It creates no asset that the firm controls.
    A contingent liability: The cost has already been incurred.
    An outstanding expense: That is an expense not yet paid.
depends-on-the-business:
  unit: capital-revenue
  section: expenditure
  stem: For whom is the purchase of computers revenue expenditure?
  answer: A dealer who will resell them
  explanation: For a dealer they are trading goods. For a user they are fixed assets.
  wrong:
    A bank that will use them at its counters: The bank holds them for use.
    A school that will teach with them: The school holds them for use over several years.
    A factory that will run machines with them: They are part of the factory's plant.
land-registration-fees:
  unit: capital-revenue
  section: expenditure
  stem: How are stamp duty and brokerage paid on buying land treated?
  answer: Added to the cost of the land
  explanation: They are costs of acquiring the asset, and so are capital expenditure.
  wrong:
    Charged as legal expenses of the year: They are not a running cost.
    Debited to the Trading Account: They have nothing to do with trading goods.
    Deducted from the owner's capital: They are not the owner's personal spending.
capital-treated-as-revenue:
  unit: capital-revenue
  section: expenditure
  stem: What follows if capital expenditure is wrongly treated as revenue expenditure?
  answer: Profit and assets are understated
  explanation: An asset has been charged as an expense.
  wrong:
    Profit and assets are overstated: That follows from the opposite mistake.
    Profit and liabilities are overstated: Profit falls, and liabilities do not change.
    The trial balance fails to agree: The debit is still there, though in the wrong account.
five-year-loan-bank:
  unit: capital-revenue
  section: receipts
  stem: Which of these is a capital receipt for a cloth merchant?
  answer: A five-year loan from a bank
  explanation: A loan creates a liability and does not arise from trading, so it is a capital receipt.
  wrong:
    Cash from the sale of cloth: Selling goods is the ordinary business, so this is a revenue receipt.
    Rent from a sublet godown: Rent is recurring income, and so a revenue receipt.
    Interest on a fixed deposit: Interest is income earned for the period, and so a revenue receipt.
revenue-receipt-examples:
  unit: capital-revenue
  section: receipts
  stem: Which of these is a revenue receipt of a trader?
  answer: All of these
  explanation: Each is income that arises in the ordinary course of business, and creates no liability.
  wrong:
    Commission earned: That is revenue, and so are the others.
    Cash from selling goods: That is the main revenue receipt, but not the sole one.
    Interest on a bank deposit: That is revenue, like the others.
capital-loss-example:
  unit: capital-revenue
  section: receipts
  stem: Which of these is a capital loss?
  answer: Loss on selling a building
  explanation: It arises on a fixed asset, and not in ordinary trading.
  wrong:
    Loss from a customer's bad debt: That arises from trading, so it is a revenue loss.
    Loss from pilferage of stock: That is a loss of trading goods.
    Loss on a clearance sale: That arises from selling trading goods.
cycle-order:
  unit: cycle
  section: cycle
  stem: Which is the right order of these steps in the accounting cycle?
  answer: Journal, ledger, trial balance, final accounts
  explanation: Transactions are recorded, classified, summarised and then reported.
  wrong:
    Ledger, journal, trial balance, final accounts: The ledger is posted from the journal.
    Journal, trial balance, ledger, final accounts: A trial balance is drawn from the ledger.
    Trial balance, journal, ledger, final accounts: A trial balance cannot come before the entries.
not-a-transaction:
  unit: cycle
  section: cycle
  stem: Which of these events is not recorded in the books?
  answer: Appointing a manager
  explanation: It does not yet change the firm's assets, liabilities or capital.
  wrong:
    Losing goods in a fire: That reduces assets, and is recorded.
    Buying goods on credit: That creates a liability, and is recorded.
    Paying the shop's rent: That reduces cash, and is recorded.
assets-liabilities-both-fall:
  unit: cycle
  section: equation
  stem: A firm pays a creditor ₹20,000 by cheque, with no discount. What is the effect on the accounting equation?
  answer: Assets and liabilities both fall
  explanation: The bank balance and creditors each fall by ₹20,000. Capital does not change.
  wrong:
    Assets and capital both fall: That is the effect of an expense or drawings. Paying a debt is neither.
    Liabilities fall and capital rises: That would happen if the creditor gave up the claim without payment.
    One asset falls and another rises: That is the effect of buying an asset for cash or collecting from a debtor.
accounting-equation:
  unit: cycle
  section: equation
  stem: Which of these is the accounting equation?
  answer: Assets = Liabilities + Capital
  explanation: Everything that a business has was provided by outsiders or by its owner.
  wrong:
    Capital = Assets + Liabilities: Capital is assets less liabilities.
    Liabilities = Assets + Capital: Liabilities are assets less capital.
    Assets = Capital − Liabilities: Liabilities finance assets, so they are added.
collection-from-debtor:
  unit: cycle
  section: equation
  stem: How does collecting cash in full from a debtor affect total assets?
  answer: They do not change
  explanation: Cash rises and debtors fall by the same amount.
  wrong:
    They rise, and so does capital: The income was recorded at the time of the sale.
    They rise, and so do liabilities: Nothing has been borrowed.
    They fall, and so does capital: Nothing has been lost.
personal-account:
  unit: cycle
  section: golden-rules
  stem: Under the traditional classification of accounts, what kind of account is Outstanding Salaries?
  answer: A personal account
  explanation: It represents the employees to whom salary is owed, so it is a representative personal account.
  wrong:
    A nominal account: The Salaries Account is nominal. The amount outstanding stands for the people who are owed.
    A tangible real account: Tangible real accounts record physical property such as cash and machinery.
    An intangible real account: Intangible real accounts record assets such as goodwill and patents.
real-account-rule:
  unit: cycle
  section: golden-rules
  stem: '"Debit what comes in, credit what goes out" is the rule for which accounts?'
  answer: Real accounts
  explanation: Real accounts record property, such as cash, stock and machinery.
  wrong:
    Nominal accounts: Their rule is to debit expenses and credit incomes.
    Personal accounts: Their rule is to debit the receiver and credit the giver.
    Capital accounts: They are personal accounts of the owners.
nominal-account-example:
  unit: cycle
  section: golden-rules
  stem: Which of these is a nominal account?
  answer: Rent Account
  explanation: Nominal accounts record expenses, losses, incomes and gains.
  wrong:
    Cash Account: Cash is property, so this is a real account.
    Drawings Account: That is a personal account of the owner.
    Machinery Account: That is a real account.
goodwill-account-type:
  unit: cycle
  section: golden-rules
  stem: Under the traditional classification, what is the Goodwill Account?
  answer: An intangible real account
  explanation: Goodwill is property of the business that has no physical form.
  wrong:
    A tangible real account: Goodwill cannot be seen or touched.
    An artificial personal account: That is the account of a body such as a company or a bank.
    A nominal account: Goodwill is an asset, not an expense or income.
credit-records-increase:
  unit: cycle
  section: golden-rules
  stem: An increase in which of these is recorded by a credit?
  answer: A liability
  explanation: Liabilities, capital and income increase by credits.
  wrong:
    An asset: An asset increases by a debit.
    An expense: An expense increases by a debit.
    Drawings: Drawings reduce capital, and so are debited.
debtor-meaning:
  unit: cycle
  section: cycle
  stem: What is a customer who owes a firm money for goods called?
  answer: A debtor
  explanation: Debtors, or trade receivables, are an asset of the firm.
  wrong:
    A creditor: That is someone to whom the firm owes money.
    A proprietor: That is the owner of the business.
    A consignor: That is someone who sends goods to an agent.
capital-reduced-by:
  unit: cycle
  section: equation
  stem: Which of these reduces the owner's capital?
  answer: Both drawings and expenses
  explanation: Drawings take value out for the owner, and expenses reduce the profit that belongs to the owner.
  wrong:
    Both loans repaid and expenses: Repaying a loan reduces a liability, not capital.
    Buying a machine for cash: That swaps one asset for another.
    Buying furniture on credit: That raises an asset and a liability.
accounting-limitation:
  unit: frameworks
  section: what-accounting-is
  stem: Which of these is a limitation of financial accounting?
  answer: It ignores changes in the value of money
  explanation: Rupees of different years are added together as if they were worth the same.
  wrong:
    It keeps no record of credit dealings: Credit dealings are fully recorded.
    It cannot be used as evidence in court: Books that are regularly kept can be used as evidence.
    It gives no figure for the year's profit: Finding the profit is one of its main objects.
