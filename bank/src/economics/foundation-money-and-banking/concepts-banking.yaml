collecting-dividends-behalf-customer:
  unit: banking
  section: bank-functions
  stem: Which of these is an agency function of a commercial bank?
  answer: Collecting dividends on behalf of a customer
  explanation: In an agency function, the bank collects or pays money on a customer's behalf.
  wrong:
    Accepting fixed deposits from the public: Taking deposits is a primary function.
    Granting cash credit to a trader: Lending is a primary function.
    Letting out safe deposit lockers: That is a general utility service.
banking-definition:
  unit: banking
  section: bank-functions
  source: banking 5(b)
  stem: Under the Banking Regulation Act, 1949, banking is accepting public deposits for what purpose?
  answer: Lending or investment
  explanation: Taking repayable deposits from the public, in order to lend or invest them, is what makes a business a bank.
  wrong:
    Financing one's own factory: A manufacturer that takes deposits for its own business is not a bank.
    Safe custody in lockers: Lockers are a side service, and no part of the definition.
    Paying insurance claims: That is the business of an insurer.
no-trading:
  unit: banking
  section: bank-functions
  source: banking 8
  stem: Which of these is a banking company in India generally forbidden to do?
  answer: Buy and sell goods as a trade
  explanation: A bank may not trade in goods, though it may sell them to realise a security.
  wrong:
    Discount bills of exchange: That is an ordinary way of lending.
    All of these: A bank may discount bills, and may sell goods to realise a security.
    Sell pledged goods to recover a loan: Realising a security is expressly allowed.
bank-licence:
  unit: banking
  section: bank-functions
  source: banking 22(1)
  stem: Who grants a company the licence to carry on banking in India?
  answer: The Reserve Bank of India
  explanation: No company may carry on banking business without the Reserve Bank's licence.
  wrong:
    The Ministry of Finance: It frames policy, but does not issue banking licences.
    The Registrar of Companies: The Registrar incorporates the company, but cannot license it as a bank.
    The State Bank of India: That is itself a commercial bank.
bank-utility:
  unit: banking
  section: bank-functions
  stem: How do commercial banks help an economy?
  answer: All of these
  explanation: Banks link savers with investors, and run the system of payments.
  wrong:
    They mobilise savings: They do, and they also finance investment and ease payments.
    They finance investment: They do, and they also mobilise savings and ease payments.
    They ease payments: They do, and they also mobilise savings and finance investment.
interest-spread:
  unit: banking
  section: bank-functions
  stem: What is the gap between a bank's lending rate and its deposit rate called?
  answer: Spread
  explanation: The spread covers the bank's costs and provides most of its profit.
  wrong:
    Margin money: That is the borrower's own share in the value of a security.
    Premium: That is the price of insurance, or an excess over face value.
    Yield: That is the return on an investment, not a gap between two rates.
overdraft:
  unit: banking
  section: deposits-loans
  stem: A bank allows Kaveri Traders to draw up to ₹2,00,000 more than the balance in its current account. What is this facility?
  answer: An overdraft
  explanation: An overdraft lets a customer overdraw a current account up to a limit, with interest on the amount used.
  wrong:
    A fixed-term loan: That is a fixed sum lent for a set period, in a separate account.
    Bill discounting: That is paying the holder of a bill before it is due, less a charge.
    A bank guarantee: That is a promise to pay a third party if the customer defaults.
current-account:
  unit: banking
  section: deposits-loans
  stem: Which bank account normally earns no interest?
  answer: Current account
  explanation: It is meant for frequent business payments, and the bank must be ready to repay it at any time.
  wrong:
    Savings account: That earns a modest rate of interest.
    Fixed deposit account: That earns a higher rate, since the money is left for a term.
    None of these: A current account normally pays no interest.
recurring-deposit:
  unit: banking
  section: deposits-loans
  stem: Meena agrees to pay her bank ₹2,000 every month for three years, and to take it back with interest at the end. What is this?
  answer: A recurring deposit
  explanation: Equal instalments are paid in at regular intervals for a fixed term.
  wrong:
    A fixed deposit: That is a single lump sum left for a term.
    A demand deposit: That can be withdrawn at any time, with no set instalments.
    A derivative deposit: That is created when a bank grants a loan.
bill-discounting:
  unit: banking
  section: deposits-loans
  stem: A bank pays a trader ₹97,000 today for a bill of ₹1,00,000 that falls due in three months. What is this service?
  answer: Discounting
  explanation: The bank advances the amount of the bill, less a charge for the time until it is due.
  wrong:
    Underwriting: That is agreeing to take up unsold shares or bonds.
    Cash credit: That is a running limit secured on stock.
    Remittance: That is sending money from one place to another.
cash-credit-interest:
  unit: banking
  section: deposits-loans
  stem: Under a cash credit, on what amount does the bank charge interest?
  answer: The amount actually drawn
  explanation: The borrower draws as needed, and pays interest on the balance outstanding.
  wrong:
    The whole limit sanctioned: The limit is merely the most that may be drawn.
    The value of the stock charged: The stock is the security, not the loan.
    The unused part of the limit: That may bear a commitment fee, but not interest.
liquidity:
  unit: banking
  section: principles
  stem: Which principle of banking requires a bank to be able to pay its depositors in cash whenever they ask?
  answer: Liquidity
  explanation: A bank keeps enough cash and easily sold assets to meet withdrawals on demand.
  wrong:
    Profitability: That is earning enough on loans and investments, and it often pulls against holding cash.
    Diversification: That is spreading loans over many borrowers to reduce risk.
    Secrecy: That is keeping customers' affairs confidential.
fixed-deposits-received-customers:
  unit: banking
  section: principles
  stem: Which of these is not an asset of a commercial bank?
  answer: Fixed deposits received from its customers
  explanation: The bank owes this money to its depositors, so deposits are a liability.
  wrong:
    Loans given to customers: Borrowers owe this money to the bank, so it is an asset.
    Balances kept with the central bank: These are the bank's claim on the central bank, so they are an asset.
    Government securities held: These are the bank's investments, so they are an asset.
diversification-principle:
  unit: banking
  section: principles
  stem: A bank avoids lending too much to any one industry. Which principle is it following?
  answer: Diversification
  explanation: Spreading loans means that trouble in one industry cannot ruin the bank.
  wrong:
    Liquidity: That is keeping enough cash to meet withdrawals.
    Profitability: That is earning an adequate return.
    Secrecy: That is keeping customers' affairs confidential.
non-performing-asset:
  unit: banking
  section: principles
  stem: What is a bank's non-performing asset?
  answer: A loan whose repayments are long overdue
  explanation: Such a loan has stopped earning income for the bank.
  wrong:
    Cash that is kept idle in its vaults: Cash earns nothing, but is held for liquidity and is not in default.
    A deposit that is left unclaimed: A deposit is a liability of the bank.
    A branch building that is lying vacant: The term refers to loans and advances, not premises.
arises-bank-loan:
  unit: commercial-banks
  section: credit-creation
  stem: How does a derivative deposit differ from a primary deposit?
  answer: It arises from a bank loan
  explanation: A bank creates a derivative deposit by crediting a borrower's account. A primary deposit comes from cash paid in.
  wrong:
    It arises when a customer pays in cash: That is a primary deposit.
    It is repayable only after a fixed term: That describes a time deposit.
    It is built up by monthly instalments: That describes a recurring deposit.
lower-reserve-ratio:
  unit: commercial-banks
  section: credit-creation
  stem: Other things being equal, which change increases the power of banks to create credit?
  answer: A lower reserve ratio
  explanation: The deposit multiplier is one divided by the reserve ratio, so a lower ratio supports more deposits.
  wrong:
    A rise in the public's cash holdings: Cash that leaks out of the banks cannot support new loans.
    A fall in the demand for loans: Banks cannot create credit without willing borrowers.
    A fall in primary deposits: Banks then have smaller reserves on which to lend.
fractional-reserves:
  unit: commercial-banks
  section: credit-creation
  stem: What makes it possible for commercial banks to create credit?
  answer: Depositors do not all withdraw at once
  explanation: A bank can keep a fraction of its deposits as cash, and lend the rest.
  wrong:
    Banks may print their own currency notes: Note issue belongs to the central bank.
    Banks hold cash equal to all their deposits: With full reserves, nothing could be lent.
    The government repays every bad loan: Banks bear their own losses on loans.
scheduled-bank:
  unit: commercial-banks
  section: indian-banks
  source: rbi 2(e)
  stem: What makes a bank a scheduled bank?
  answer: Inclusion in the RBI Act's Second Schedule
  explanation: The term is defined by a bank's being listed in that Schedule.
  wrong:
    Ownership by the Central Government: Private and foreign banks can be scheduled too.
    Listing of its shares on a stock exchange: Listing has no bearing on scheduled status.
    Having a branch in every State: No such spread of branches is required.
nationalisation-1969:
  unit: commercial-banks
  section: indian-banks
  stem: How many major commercial banks did India nationalise in 1969?
  answer: '14'
  explanation: Fourteen large banks were taken into public ownership in July 1969.
  wrong:
    '6': Six more were nationalised in 1980.
    '20': That is the total of the 1969 and 1980 rounds.
    '7': That was the number of the State Bank's associate banks for many years.
imperial-bank:
  unit: commercial-banks
  section: indian-banks
  stem: Which bank was formed from the Imperial Bank of India in 1955?
  answer: State Bank of India
  explanation: The Imperial Bank was taken into public ownership and renamed.
  wrong:
    Reserve Bank of India: That began in 1935, as a new institution.
    Central Bank of India: That is a commercial bank founded in 1911.
    Punjab National Bank: That was founded in the 1890s, and nationalised in 1969.
nabard:
  unit: commercial-banks
  section: indian-banks
  stem: Which is India's apex institution for agricultural and rural credit?
  answer: NABARD
  explanation: The National Bank for Agriculture and Rural Development refinances rural lenders.
  wrong:
    SIDBI: That serves micro, small and medium enterprises.
    EXIM Bank: That finances foreign trade.
    NHB: That supports housing finance.
lender-last-resort:
  unit: central-bank
  section: central-bank
  stem: A sound bank faces a sudden run and can borrow nowhere else, so the RBI lends to it. In which role is the RBI acting?
  answer: Lender of last resort
  explanation: The central bank supplies emergency funds to solvent banks to stop a panic from spreading.
  wrong:
    Banker to the government: That is keeping the government's accounts and managing its debt.
    Custodian of foreign exchange: That is holding the country's reserves of foreign currency.
    Clearing house: That is settling the claims of banks on one another.
taking-savings-deposits-public:
  unit: central-bank
  section: central-bank
  stem: Which of these is not a function of a central bank?
  answer: Taking savings deposits from the public
  explanation: A central bank deals with the government and the banks. Ordinary deposits are the business of commercial banks.
  wrong:
    Issuing the country's currency notes: Note issue is a central bank's function.
    Holding the country's foreign exchange reserves: It is the custodian of these reserves.
    Acting as banker to the government: It keeps the government's accounts and manages its debt.
rbi-start:
  unit: central-bank
  section: central-bank
  stem: In which year did the Reserve Bank of India begin its operations?
  answer: '1935'
  explanation: It opened on 1 April 1935, under an Act passed the year before.
  wrong:
    '1947': That is the year of independence, when it was already at work.
    '1949': That is the year in which it was nationalised.
    '1955': That is the year in which the State Bank of India was formed.
public-debt-role:
  unit: central-bank
  section: central-bank
  source: rbi 20
  stem: In which role does the RBI manage the Union's public debt?
  answer: Banker to the government
  explanation: It receives and pays the government's money, and manages its borrowing.
  wrong:
    Lender of last resort: That is giving emergency loans to banks.
    Custodian of foreign exchange: That is holding the country's foreign reserves.
    Bankers' bank: That is holding the reserves of commercial banks.
central-bank-aim:
  unit: central-bank
  section: central-bank
  stem: What is the chief aim of a central bank, unlike that of a commercial bank?
  answer: Monetary stability
  explanation: A central bank manages money and credit in the public interest.
  wrong:
    Profit for its owners: That is the aim of a commercial bank.
    A large share of deposits: A central bank does not compete for the public's deposits.
    A wide branch network: It does not serve retail customers.
clearing-house:
  unit: central-bank
  section: central-bank
  stem: Banks settle their claims on one another through their accounts with the central bank. Which function is this?
  answer: Clearing house
  explanation: Since every bank keeps an account there, net claims are settled by simple transfers.
  wrong:
    Note issue: That is supplying the country's currency.
    Credit rationing: That is setting ceilings on loans.
    Exchange control: That is regulating dealings in foreign currency.
one-rupee-note:
  unit: central-bank
  section: note-issue
  basis: Coinage Act, 2011
  stem: Who issues the one-rupee note in India?
  answer: The Government of India
  explanation: The one-rupee note, like the coins, is issued by the Government. The RBI issues the higher notes.
  wrong:
    The Reserve Bank of India: It issues notes of two rupees and above.
    The State Bank of India: That is a commercial bank, with no power to issue notes.
    The Finance Commission: That advises on the sharing of taxes.
minimum-reserve-system:
  unit: central-bank
  section: note-issue
  source: rbi 33(2)
  stem: Which system of note issue does India follow?
  answer: Minimum reserve system
  explanation: The RBI must hold at least ₹200 crore in gold and foreign securities, however many notes it issues.
  wrong:
    Proportional reserve system: That tied reserves to a percentage of the notes, and was given up in the 1950s.
    Full gold backing: Notes are not matched by an equal value of gold.
    Currency board system: That backs every note with a foreign currency at a fixed rate.
rate-income-tax:
  unit: central-bank
  section: monetary-policy
  stem: Which of these is not an instrument of monetary policy?
  answer: The rate of income tax
  explanation: Taxes and public spending are instruments of fiscal policy, which the government runs.
  wrong:
    The repo rate: The RBI sets it to influence the cost of credit.
    The statutory liquidity ratio: The RBI uses it to influence how much banks can lend.
    Open market operations: The RBI uses them to add or drain liquidity.
policy-rate-body:
  unit: central-bank
  section: monetary-policy
  source: rbi 45ZB
  stem: Which body decides India's policy interest rate?
  answer: Monetary Policy Committee
  explanation: This six-member committee, chaired by the RBI's Governor, sets the rate needed to meet the inflation target.
  wrong:
    Indian Banks' Association: That is a trade body of banks.
    Finance Commission: That advises on sharing taxes between the Union and the States.
    NITI Aayog: That is the government's policy think tank.
inflation-target-index:
  unit: central-bank
  section: monetary-policy
  source: rbi 45ZA
  stem: In terms of which index is India's inflation target set?
  answer: Consumer Price Index
  explanation: The Central Government fixes the target in terms of consumer prices, after consulting the RBI.
  wrong:
    Wholesale Price Index: That tracks prices at the wholesale stage, and is not the target.
    Index of Industrial Production: That measures output, not prices.
    GDP deflator: That is a wide measure of prices, but not the target.
cheap-money:
  unit: central-bank
  section: monetary-policy
  stem: When does a central bank normally follow a cheap money policy?
  answer: During a recession
  explanation: Low interest rates encourage borrowing and spending when demand is weak.
  wrong:
    During rapid inflation: Cheap credit would push prices up further.
    During a speculative boom: A boom calls for dearer credit.
    During a flight of capital: Lower rates would drive more funds abroad.
