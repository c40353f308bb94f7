money-market-maturity:
  unit: money-market
  section: money-market
  stem: 'The money market deals in funds with a maturity of up to:'
  answer: One year
  explanation: The money market is for short-term funds, from overnight to one year. Longer funds belong to the capital market.
  wrong:
    One month: Treasury bills and commercial paper run for longer than this.
    Three years: Funds for more than a year belong to the capital market.
    Five years: That is medium-term finance, raised in the capital market.

not-money-market:
  unit: money-market
  section: money-market
  stem: Which of these is not a money market instrument?
  answer: Preference share
  explanation: A preference share is long-term capital, so it belongs to the capital market.
  wrong:
    Treasury bill: It is the government's money market instrument.
    Commercial paper: It is a company's money market instrument.
    Certificate of deposit: It is a bank's money market instrument.

money-market-regulator:
  unit: money-market
  section: money-market
  stem: Who is the main regulator of India's money market?
  answer: RBI
  explanation: The Reserve Bank regulates call money, repos, commercial paper and certificates of deposit, and works its monetary policy through them.
  wrong:
    SEBI: It regulates the capital market.
    AMFI: It is the trade association of mutual funds.
    NSE: It is a stock exchange, and is itself regulated.

notice-money:
  unit: money-market
  section: call-and-repo
  basis: RBI directions on call, notice and term money
  stem: 'One bank lends to another for ten days, without security. This is:'
  answer: Notice money
  explanation: Unsecured interbank lending is call money if overnight, notice money for 2 to 14 days, and term money beyond that up to a year.
  wrong:
    Call money: That is lent overnight.
    Term money: That is lent for more than 14 days.
    A reverse repo: That is lending against securities.

repo:
  unit: money-market
  section: call-and-repo
  source: rbi 45U(c)
  stem: 'Borrowing by selling securities, with an agreement to buy them back later at an agreed price, is a:'
  answer: Repo
  explanation: A repo, or repurchase agreement, is in effect a secured loan. The repurchase price includes the interest.
  wrong:
    Reverse repo: "That is the lender's side: buying securities with an agreement to resell."
    Short sale: That is selling securities which the seller does not own.
    Swap: That is an exchange of two streams of payments.

treasury-bill-tenors:
  unit: money-market
  section: treasury-bills
  basis: RBI's auctions of treasury bills
  stem: Treasury bills in India are regularly auctioned for which periods?
  answer: 91, 182 and 364 days
  explanation: The RBI auctions treasury bills for the Central Government in three tenors, of 13, 26 and 52 weeks.
  wrong:
    30, 60 and 90 days: These are usual periods for trade bills.
    90, 180 and 360 days: The tenors are whole numbers of weeks, which these are not.
    2, 5 and 10 years: Government borrowing beyond a year is by dated securities.

treasury-bill-return:
  unit: money-market
  section: treasury-bills
  stem: How does the holder of a treasury bill earn a return?
  answer: It is issued at a discount and repaid at par
  explanation: A treasury bill carries no coupon. The gap between its issue price and its face value is the holder's interest.
  wrong:
    It is issued at par and repaid at a premium: It is repaid at exactly its face value.
    It pays a fixed coupon at the end of each quarter: Treasury bills carry no coupon.
    It pays interest that floats with the repo rate: The return is fixed by the price paid at the auction.

cash-management-bills:
  unit: money-market
  section: treasury-bills
  basis: RBI's auctions of treasury bills
  stem: Which instrument does the Central Government issue for less than 91 days, to meet a temporary shortage of funds?
  answer: Cash management bills
  explanation: Cash management bills are like treasury bills, but have non-standard maturities of under 91 days.
  wrong:
    Dated securities: These are long-term bonds that carry a coupon.
    Certificates of deposit: These are issued by banks and financial institutions.
    Commercial bills: These are drawn by sellers on buyers in trade.

commercial-paper-nature:
  unit: money-market
  section: paper-and-deposits
  basis: RBI directions on commercial paper
  stem: 'Commercial paper is:'
  answer: An unsecured short-term promissory note
  explanation: Companies with a good credit rating issue commercial paper at a discount, without security, to meet short-term needs.
  wrong:
    A secured long-term debt instrument: That describes a secured debenture.
    A bill drawn on a buyer for goods sold: That is a commercial bill, which arises from a sale.
    A negotiable receipt for a bank deposit: That is a certificate of deposit.

commercial-paper-tenor:
  unit: money-market
  section: paper-and-deposits
  basis: RBI directions on commercial paper
  stem: What are the shortest and longest maturities allowed for commercial paper in India?
  answer: 7 days and one year
  explanation: Commercial paper may run for not less than seven days and not more than one year from its issue.
  wrong:
    1 day and 14 days: That is the range of call and notice money.
    91 days and 364 days: That is the range of treasury bills.
    30 days and three years: Commercial paper cannot run beyond a year.

certificate-of-deposit-issuer:
  unit: money-market
  section: paper-and-deposits
  basis: RBI directions on certificates of deposit
  stem: 'Certificates of deposit are issued by:'
  answer: Commercial banks
  explanation: A certificate of deposit is a negotiable instrument for money placed with a bank for a fixed term. Some all-India financial institutions issue them too.
  wrong:
    Manufacturing companies: Their money market instrument is commercial paper.
    State governments: They borrow through State development loans.
    All of these: Neither manufacturers nor governments issue them.

certificate-of-deposit-size:
  unit: money-market
  section: paper-and-deposits
  basis: RBI directions on certificates of deposit
  stem: Under the RBI's directions of 2021, what is the minimum denomination of a certificate of deposit?
  answer: ₹5 lakh
  explanation: Certificates of deposit are issued for ₹5 lakh and in multiples of ₹5 lakh, as commercial paper is.
  wrong:
    ₹1 lakh: That was the minimum before the 2021 directions.
    ₹25 lakh: The minimum was this high only in the instrument's early years.
    ₹10,000: That is the minimum for a treasury bill.
