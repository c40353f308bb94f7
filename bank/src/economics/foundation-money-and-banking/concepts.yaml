fiat-money:
  unit: general
  section: general
  stem: What is money called that is not convertible into metal and circulates on the authority of the government?
  answer: Fiat money
  explanation: Fiat money has little value as a material. It is accepted because the state declares it to be money.
  wrong:
    Commodity money: That is a good, such as grain or gold, with a value of its own.
    Representative money: That is backed by metal and can be exchanged for it.
    Full-bodied money: That is coin whose metal is worth its face value.
rate-which-rbi-lends:
  unit: general
  section: general
  stem: What is the repo rate?
  answer: The rate at which the RBI lends short-term funds to banks against securities
  explanation: In a repo, a bank sells securities to the RBI and agrees to buy them back, which amounts to a short secured loan.
  wrong:
    The rate at which the RBI borrows from banks against securities: That is the reverse repo rate.
    The rate at which banks lend to one another overnight, unsecured: That is the call money rate.
    The rate at which banks lend to their best customers: That is a prime lending rate, set by each bank.
cash-reserve-ratio:
  unit: general
  section: general
  stem: What is the share of its demand and time liabilities that a scheduled bank must keep as a balance with the RBI called?
  answer: Cash reserve ratio
  explanation: The cash reserve ratio fixes the balance that a bank must hold with the RBI and so cannot lend.
  wrong:
    Statutory liquidity ratio: That is held by the bank itself in cash, gold or approved securities.
    Capital adequacy ratio: That compares a bank's capital with its risk-weighted assets.
    Credit-deposit ratio: That shows how much of its deposits a bank has lent.
purchases-sales-government-securities:
  unit: general
  section: general
  stem: What are open market operations?
  answer: Purchases and sales of government securities by the central bank
  explanation: By buying or selling securities, the central bank adds to or drains the reserves of banks.
  wrong:
    Purchases and sales of company shares by the commercial banks: That is investment by banks, not a tool of credit control.
    Loans given by the commercial banks to traders in wholesale markets: That is ordinary bank lending.
    Issues of new shares by companies to the general public: That is the primary capital market.
commercial-paper:
  unit: general
  section: general
  stem: Which money market instrument is a short-term, unsecured promissory note issued by a creditworthy company?
  answer: Commercial paper
  explanation: Companies with a good credit rating issue commercial paper to raise working capital for up to a year.
  wrong:
    Treasury bill: That is issued by the Central Government.
    Certificate of deposit: That is issued by a bank or financial institution against funds placed with it.
    Commercial bill: 'That is a bill of exchange drawn by a seller on a buyer: an order, not a promise.'
near-money:
  unit: general
  section: general
  stem: What are assets such as time deposits and treasury bills called, which are not used for payments but can quickly be turned into cash?
  answer: Near money
  explanation: Near money is highly liquid, but must first be converted before it can be spent.
  wrong:
    Token money: That is money whose face value exceeds the value of its material.
    Legal tender: That is money which a creditor must accept in payment.
    High-powered money: That is currency and bank reserves, created by the monetary authority.
weaver-wants-rice-but:
  unit: general
  section: general
  stem: A weaver wants rice, but the farmer who has rice does not want cloth. Which difficulty of barter is this?
  answer: No double coincidence of wants
  explanation: Barter works only when each party wants what the other offers. Money removes this need.
  wrong:
    No common measure of value: That is the trouble of fixing how much cloth equals how much rice.
    No convenient way of storing wealth: That is the trouble of keeping perishable goods for later.
    No way of dividing some goods: That arises when a good such as a cow cannot be split for a small purchase.
standard-deferred-payment:
  unit: general
  section: general
  stem: A loan is agreed today in rupees and is to be repaid in rupees after three years. Which function of money does fixing the future repayment show?
  answer: Standard of deferred payment
  explanation: Money is the unit in which debts and other future payments are stated.
  wrong:
    Medium of exchange: That is the use of money to buy and sell goods now.
    Store of value: That is holding money to keep purchasing power for later.
    Basis for distributing national income: That is the use of money to reward the factors of production.
raising-cash-reserve-ratio:
  unit: general
  section: general
  stem: The RBI wants to curb inflation by reducing credit. Which step serves this aim?
  answer: Raising the cash reserve ratio
  explanation: Banks must then keep more with the RBI and have less to lend.
  wrong:
    Lowering the repo rate: That makes funds cheaper for banks and expands credit.
    Buying securities in the open market: That puts cash into the banks and expands credit.
    Lowering the margins on secured loans: Borrowers could then get more against the same security.
lender-last-resort:
  unit: general
  section: general
  stem: A sound bank faces a sudden run and can borrow nowhere else, so the RBI lends to it. In which role is the RBI acting?
  answer: Lender of last resort
  explanation: The central bank supplies emergency funds to solvent banks to stop a panic from spreading.
  wrong:
    Banker to the government: That is keeping the government's accounts and managing its debt.
    Custodian of foreign exchange: That is holding the country's reserves of foreign currency.
    Clearing house: That is settling the claims of banks on one another.
precautionary-motive:
  unit: general
  section: general
  stem: A family keeps some cash aside in case of sudden illness. In Keynes's theory, which motive for holding money is this?
  answer: Precautionary motive
  explanation: Money held against unforeseen needs is held for the precautionary motive.
  wrong:
    Transactions motive: That covers regular, expected spending.
    Speculative motive: That is holding money to gain from changes in interest rates and bond prices.
    Business motive: That is the part of transactions demand held by firms for running costs.
overdraft:
  unit: general
  section: general
  stem: A bank allows Kaveri Traders to draw up to ₹2,00,000 more than the balance in its current account. What is this facility?
  answer: An overdraft
  explanation: An overdraft lets a customer overdraw a current account up to a limit, with interest on the amount used.
  wrong:
    A fixed-term loan: That is a fixed sum lent for a set period, in a separate account.
    Bill discounting: That is paying the holder of a bill before it is due, less a charge.
    A bank guarantee: That is a promise to pay a third party if the customer defaults.
moral-suasion:
  unit: general
  section: general
  stem: The RBI's Governor meets bank chiefs and urges them, without any order or penalty, to lend less for speculation. Which method of credit control is this?
  answer: Moral suasion
  explanation: Moral suasion works through advice and persuasion, not compulsion.
  wrong:
    Direct action: That means penalties or refusal of facilities for banks that do not comply.
    Credit rationing: That sets binding ceilings on loans.
    Bank rate policy: That changes the cost of borrowing from the central bank.
borrower-repaying-fixed-rate:
  unit: general
  section: general
  stem: Prices rise sharply and unexpectedly. Who gains from this fall in the value of money?
  answer: A borrower repaying a fixed-rate loan
  explanation: The borrower repays the same number of rupees, and those rupees now buy less.
  wrong:
    A lender with a fixed-rate loan: The lender is repaid in rupees that buy less.
    A retired person on a fixed pension: The same pension now buys fewer goods.
    A saver who holds cash at home: Cash loses purchasing power as prices rise.
changing-margin-requirements:
  unit: general
  section: general
  stem: Which of these is a selective, rather than a quantitative, method of credit control?
  answer: Changing margin requirements
  explanation: Margins can be set for loans against particular goods, so they steer the use of credit rather than its total.
  wrong:
    Changing the bank rate: That affects the cost of all credit, so it is quantitative.
    Changing the cash reserve ratio: That affects the total that banks can lend, so it is quantitative.
    Selling securities in the open market: That drains bank reserves generally, so it is quantitative.
deals-funds-lent-up:
  unit: general
  section: general
  stem: How does the money market chiefly differ from the capital market?
  answer: It deals in funds lent for up to one year
  explanation: The money market is for short-term funds. The capital market is for medium-term and long-term funds.
  wrong:
    It deals only in notes and coins: It deals in short-term instruments such as bills, not in currency itself.
    It deals mainly in company shares: Shares belong to the capital market.
    It deals only in foreign currencies: That is the foreign exchange market.
measure-value:
  unit: general
  section: general
  stem: Money's functions are often grouped as primary, secondary and contingent. Which of these is a primary function?
  answer: Measure of value
  explanation: In this grouping, the two primary functions are medium of exchange and measure of value. The others follow from them.
  wrong:
    Distribution of national income: This is classed as a contingent function.
    Transfer of value: This is classed as a secondary function.
    Basis of the credit system: This is classed as a contingent function.
collecting-dividends-behalf-customer:
  unit: general
  section: general
  stem: Which of these is an agency function of a commercial bank?
  answer: Collecting dividends on behalf of a customer
  explanation: In an agency function, the bank collects or pays money on a customer's behalf.
  wrong:
    Accepting fixed deposits from the public: Taking deposits is a primary function.
    Granting cash credit to a trader: Lending is a primary function.
    Letting out safe deposit lockers: That is a general utility service.
time-deposits-banks:
  unit: general
  section: general
  stem: In India's traditional measures of money supply, what is added to M1 to get M3?
  answer: Time deposits with banks
  explanation: M3, or broad money, is M1 plus the public's time deposits with the banking system.
  wrong:
    Demand deposits with banks: These are already part of M1.
    Post office savings deposits: Adding these to M1 gives M2.
    Currency with the public: This is already part of M1.
arises-bank-loan:
  unit: general
  section: general
  stem: How does a derivative deposit differ from a primary deposit?
  answer: It arises from a bank loan
  explanation: A bank creates a derivative deposit by crediting a borrower's account. A primary deposit comes from cash paid in.
  wrong:
    It arises when a customer pays in cash: That is a primary deposit.
    It is repayable only after a fixed term: That describes a time deposit.
    It is built up by monthly instalments: That describes a recurring deposit.
bad-money-drives-good:
  unit: general
  section: general
  stem: What does Gresham's law say will happen when good and bad money are both legal tender at the same face value?
  answer: Bad money drives good money out of circulation
  explanation: People hoard or melt the better coins and pass on the worse ones.
  wrong:
    Good money drives bad money out of circulation: This is the reverse. People keep the good money and spend the bad.
    Both kinds of money go out of circulation: Payments must still be made, and the bad money is used for them.
    Both kinds of money go on circulating equally well: People have a reason to hold back the money that is worth more as metal.
value-money-falls-half:
  unit: general
  section: general
  stem: In Fisher's equation MV = PT, the quantity of money doubles while V and T stay the same. What is the result?
  answer: The value of money falls by half
  explanation: The price level doubles in step with the quantity of money, so each rupee buys half as much.
  wrong:
    The value of money doubles: It is the price level that doubles. The value of money moves the opposite way.
    The price level halves: The price level moves in the same direction as the quantity of money.
    The price level is unchanged: With V and T fixed, P must change for the two sides to stay equal.
lower-reserve-ratio:
  unit: general
  section: general
  stem: Other things being equal, which change increases the power of banks to create credit?
  answer: A lower reserve ratio
  explanation: The deposit multiplier is one divided by the reserve ratio, so a lower ratio supports more deposits.
  wrong:
    A rise in the public's cash holdings: Cash that leaks out of the banks cannot support new loans.
    A fall in the demand for loans: Banks cannot create credit without willing borrowers.
    A fall in primary deposits: Banks then have smaller reserves on which to lend.
liquidity:
  unit: general
  section: general
  stem: Which principle of banking requires a bank to be able to pay its depositors in cash whenever they ask?
  answer: Liquidity
  explanation: A bank keeps enough cash and easily sold assets to meet withdrawals on demand.
  wrong:
    Profitability: That is earning enough on loans and investments, and it often pulls against holding cash.
    Diversification: That is spreading loans over many borrowers to reduce risk.
    Secrecy: That is keeping customers' affairs confidential.
buying-discount-receiving-face:
  unit: general
  section: general
  stem: How does the holder of a treasury bill earn a return?
  answer: By buying at a discount and receiving the face value at maturity
  explanation: Treasury bills carry no coupon. The return is the gap between the price paid and the face value at maturity.
  wrong:
    By receiving interest at a fixed rate every half-year: That is how a dated government bond pays.
    By receiving a dividend out of the issuer's profits: Dividends are paid on shares.
    By receiving a bonus that is linked to inflation: The bill is repaid at exactly its face value, whatever happens to prices.
taking-savings-deposits-public:
  unit: general
  section: general
  stem: Which of these is not a function of a central bank?
  answer: Taking savings deposits from the public
  explanation: A central bank deals with the government and the banks. Ordinary deposits are the business of commercial banks.
  wrong:
    Issuing the country's currency notes: Note issue is a central bank's function.
    Holding the country's foreign exchange reserves: It is the custodian of these reserves.
    Acting as banker to the government: It keeps the government's accounts and manages its debt.
cheque-drawn-scheduled-bank:
  unit: general
  section: general
  stem: Which of these is not legal tender in India?
  answer: A cheque drawn on a scheduled bank
  explanation: A cheque is optional money. A creditor may lawfully refuse it.
  wrong:
    A one-rupee note of the Government of India: It is legal tender, though the Government issues it and not the RBI.
    A current hundred-rupee note of the RBI: Current RBI notes are legal tender.
    A current five-rupee coin: Coins are legal tender up to a limit.
equity-share:
  unit: general
  section: general
  stem: Which of these is not a money market instrument?
  answer: An equity share
  explanation: A share has no maturity and provides long-term funds, so it belongs to the capital market.
  wrong:
    A 91-day treasury bill: It matures within a year, so it is a money market instrument.
    A certificate of deposit: It is a short-term, negotiable instrument of the money market.
    A bill of exchange: It finances trade for a few months and is discounted in the money market.
fixed-deposits-received-customers:
  unit: general
  section: general
  stem: Which of these is not an asset of a commercial bank?
  answer: Fixed deposits received from its customers
  explanation: The bank owes this money to its depositors, so deposits are a liability.
  wrong:
    Loans given to customers: Borrowers owe this money to the bank, so it is an asset.
    Balances kept with the central bank: These are the bank's claim on the central bank, so they are an asset.
    Government securities held: These are the bank's investments, so they are an asset.
rate-income-tax:
  unit: general
  section: general
  stem: Which of these is not an instrument of monetary policy?
  answer: The rate of income tax
  explanation: Taxes and public spending are instruments of fiscal policy, which the government runs.
  wrong:
    The repo rate: The RBI sets it to influence the cost of credit.
    The statutory liquidity ratio: The RBI uses it to influence how much banks can lend.
    Open market operations: The RBI uses them to add or drain liquidity.
