rate-which-rbi-lends:
  unit: credit-control
  section: quantitative
  source: rbi 17(12AB)
  stem: What is the repo rate?
  answer: The rate at which the RBI lends short-term funds to banks against securities
  explanation: In a repo, a bank sells securities to the RBI and agrees to buy them back, which amounts to a short secured loan.
  wrong:
    The rate at which the RBI borrows from banks against securities: That is the reverse repo rate.
    The rate at which banks lend to one another overnight, unsecured: That is the call money rate.
    The rate at which banks lend to their best customers: That is a prime lending rate, set by each bank.
cash-reserve-ratio:
  unit: credit-control
  section: quantitative
  source: rbi 42(1)
  stem: What is the share of its demand and time liabilities that a scheduled bank must keep as a balance with the RBI called?
  answer: Cash reserve ratio
  explanation: The cash reserve ratio fixes the balance that a bank must hold with the RBI and so cannot lend.
  wrong:
    Statutory liquidity ratio: That is held by the bank itself in cash, gold or approved securities.
    Capital adequacy ratio: That compares a bank's capital with its risk-weighted assets.
    Credit-deposit ratio: That shows how much of its deposits a bank has lent.
purchases-sales-government-securities:
  unit: credit-control
  section: quantitative
  stem: What are open market operations?
  answer: Purchases and sales of government securities by the central bank
  explanation: By buying or selling securities, the central bank adds to or drains the reserves of banks.
  wrong:
    Purchases and sales of company shares by the commercial banks: That is investment by banks, not a tool of credit control.
    Loans given by the commercial banks to traders in wholesale markets: That is ordinary bank lending.
    Issues of new shares by companies to the general public: That is the primary capital market.
raising-cash-reserve-ratio:
  unit: credit-control
  section: quantitative
  stem: The RBI wants to curb inflation by reducing credit. Which step serves this aim?
  answer: Raising the cash reserve ratio
  explanation: Banks must then keep more with the RBI and have less to lend.
  wrong:
    Lowering the repo rate: That makes funds cheaper for banks and expands credit.
    Buying securities in the open market: That puts cash into the banks and expands credit.
    Lowering the margins on secured loans: Borrowers could then get more against the same security.
bank-rate:
  unit: credit-control
  section: quantitative
  source: rbi 49
  stem: What is the standard rate at which the RBI is prepared to rediscount bills of exchange called?
  answer: Bank rate
  explanation: The RBI publishes it as its rate for buying or rediscounting eligible bills.
  wrong:
    Call money rate: That is the rate on overnight loans between banks.
    Prime lending rate: That is a bank's rate for its best customers.
    Coupon rate: That is the interest stated on a bond.
statutory-liquidity-ratio:
  unit: credit-control
  section: quantitative
  source: banking 24(2A)
  stem: Which ratio makes a bank itself hold part of its liabilities in assets such as gold and government securities?
  answer: Statutory liquidity ratio
  explanation: These liquid assets are held in addition to the cash reserve kept with the RBI.
  wrong:
    Cash reserve ratio: That is a balance kept with the RBI.
    Capital adequacy ratio: That compares a bank's own capital with its risky assets.
    Credit-deposit ratio: That shows how much of its deposits a bank has lent.
open-market-purchase:
  unit: credit-control
  section: quantitative
  stem: What follows when the central bank buys government securities in the open market?
  answer: Banks' reserves rise and credit expands
  explanation: The central bank pays for the securities with new money, which reaches the banks.
  wrong:
    Banks' reserves fall and credit contracts: That follows a sale of securities.
    Banks' reserves rise and credit contracts: Larger reserves let banks lend more, not less.
    Banks' reserves fall and credit expands: A purchase puts money into the banks.
reverse-repo:
  unit: credit-control
  section: quantitative
  stem: What does the RBI do through a reverse repo with banks?
  answer: It absorbs their surplus funds
  explanation: Banks place money with the RBI against securities, which takes liquidity out of the system.
  wrong:
    It lends them short-term funds: That is done through a repo.
    It writes off their bad loans: Banks bear their own bad loans.
    It buys shares in their capital: A reverse repo is a short-term deal in government securities.
moral-suasion:
  unit: credit-control
  section: selective
  stem: The RBI's Governor meets bank chiefs and urges them, without any order or penalty, to lend less for speculation. Which method of credit control is this?
  answer: Moral suasion
  explanation: Moral suasion works through advice and persuasion, not compulsion.
  wrong:
    Direct action: That means penalties or refusal of facilities for banks that do not comply.
    Credit rationing: That sets binding ceilings on loans.
    Bank rate policy: That changes the cost of borrowing from the central bank.
changing-margin-requirements:
  unit: credit-control
  section: selective
  stem: Which of these is a selective, rather than a quantitative, method of credit control?
  answer: Changing margin requirements
  explanation: Margins can be set for loans against particular goods, so they steer the use of credit rather than its total.
  wrong:
    Changing the bank rate: That affects the cost of all credit, so it is quantitative.
    Changing the cash reserve ratio: That affects the total that banks can lend, so it is quantitative.
    Selling securities in the open market: That drains bank reserves generally, so it is quantitative.
margin-loan:
  unit: credit-control
  section: selective
  stem: The margin on loans against grain is 40%. How much can be borrowed against grain worth ₹5,00,000?
  answer: ₹3,00,000
  explanation: The margin is the part that the bank does not lend, so the loan is 60% of the value.
  wrong:
    ₹2,00,000: That is the margin, which the borrower must provide.
    ₹5,00,000: That would leave no margin at all.
    ₹7,00,000: The margin is deducted from the value, not added.
credit-rationing:
  unit: credit-control
  section: selective
  stem: The central bank fixes a ceiling on the loans that banks may give for a certain purpose. Which method is this?
  answer: Credit rationing
  explanation: A quota limits how much credit can flow to that use.
  wrong:
    Moral suasion: That relies on persuasion, with no binding limit.
    Open market operations: Those are purchases and sales of securities.
    Bank rate policy: That changes the cost of all credit.
consumer-credit:
  unit: credit-control
  section: selective
  stem: Which step would curb the buying of durable goods on instalments?
  answer: Raising the minimum down payment
  explanation: Buyers must then find more cash at the outset, so fewer borrow.
  wrong:
    Allowing more instalments: That makes each payment smaller, and encourages buying.
    Lowering the rate of interest: That makes credit cheaper.
    All of these: More instalments and lower interest both encourage such buying.
direct-action:
  unit: credit-control
  section: selective
  stem: The central bank refuses to lend to a bank that keeps defying its directions. Which method of control is this?
  answer: Direct action
  explanation: It is a penalty aimed at a particular bank that does not comply.
  wrong:
    Moral suasion: That uses advice, with no penalty.
    Variable reserve ratio: That changes the reserves required of all banks.
    Margin requirement: That limits the loan against a given security.
deals-funds-lent-up:
  unit: money-market
  section: money-market
  stem: How does the money market chiefly differ from the capital market?
  answer: It deals in funds lent for up to one year
  explanation: The money market is for short-term funds. The capital market is for medium-term and long-term funds.
  wrong:
    It deals only in notes and coins: It deals in short-term instruments such as bills, not in currency itself.
    It deals mainly in company shares: Shares belong to the capital market.
    It deals only in foreign currencies: That is the foreign exchange market.
equity-share:
  unit: money-market
  section: money-market
  stem: Which of these is not a money market instrument?
  answer: An equity share
  explanation: A share has no maturity and provides long-term funds, so it belongs to the capital market.
  wrong:
    A 91-day treasury bill: It matures within a year, so it is a money market instrument.
    A certificate of deposit: It is a short-term, negotiable instrument of the money market.
    A bill of exchange: It finances trade for a few months and is discounted in the money market.
unorganised-sector:
  unit: money-market
  section: money-market
  stem: Who belongs to the unorganised sector of India's money market?
  answer: Indigenous bankers
  explanation: They and the moneylenders work largely outside the RBI's control.
  wrong:
    Foreign banks: They are licensed and regulated by the RBI.
    Regional rural banks: They are part of the regulated banking system.
    All of these: Foreign banks and regional rural banks are in the organised sector.
commercial-paper:
  unit: money-market
  section: instruments
  stem: Which money market instrument is a short-term, unsecured promissory note issued by a creditworthy company?
  answer: Commercial paper
  explanation: Companies with a good credit rating issue commercial paper to raise working capital for up to a year.
  wrong:
    Treasury bill: That is issued by the Central Government.
    Certificate of deposit: That is issued by a bank or financial institution against funds placed with it.
    Commercial bill: 'That is a bill of exchange drawn by a seller on a buyer: an order, not a promise.'
buying-discount-receiving-face:
  unit: money-market
  section: instruments
  stem: How does the holder of a treasury bill earn a return?
  answer: By buying at a discount and receiving the face value at maturity
  explanation: Treasury bills carry no coupon. The return is the gap between the price paid and the face value at maturity.
  wrong:
    By receiving interest at a fixed rate every half-year: That is how a dated government bond pays.
    By receiving a dividend out of the issuer's profits: Dividends are paid on shares.
    By receiving a bonus that is linked to inflation: The bill is repaid at exactly its face value, whatever happens to prices.
call-money:
  unit: money-market
  section: instruments
  stem: What are overnight, unsecured loans between banks called?
  answer: Call money
  explanation: Banks use the call market to cover shortfalls in their reserves from day to day.
  wrong:
    Notice money: That is lent for 2 to 14 days.
    Near money: That means liquid assets such as time deposits.
    Hot money: That is capital that moves quickly between countries.
treasury-bill-issuer:
  unit: money-market
  section: instruments
  stem: Who borrows by means of treasury bills in India?
  answer: The Central Government
  explanation: The RBI auctions them on its behalf, to meet its short-term needs.
  wrong:
    The State Governments: They borrow through dated loans, and do not issue treasury bills.
    Both the Centre and the States: The States do not issue treasury bills.
    Scheduled commercial banks: They buy treasury bills, and issue certificates of deposit.
treasury-bill-term:
  unit: money-market
  section: instruments
  stem: Which of these is a regular maturity of Indian treasury bills?
  answer: 182 days
  explanation: Treasury bills are issued for 91, 182 and 364 days.
  wrong:
    18 months: A treasury bill matures within a year.
    5 years: Government debt of that length is a dated security.
    1 day: Overnight funds are call money.
certificate-of-deposit:
  unit: money-market
  section: instruments
  stem: Which negotiable instrument does a bank issue against funds placed with it for a short, fixed term?
  answer: Certificate of deposit
  explanation: Unlike an ordinary fixed deposit, it can be sold to another holder before it matures.
  wrong:
    Commercial bill: That is drawn by a seller on a buyer of goods.
    Letter of credit: That is a bank's undertaking to pay a seller.
    Treasury bill: That is issued by the Central Government.
