rbi-functions:
  unit: institutions
  section: reserve-bank
  stem: Which of these is not a function of the Reserve Bank of India?
  answer: Regulating stock exchanges and brokers
  explanation: Stock exchanges are regulated by SEBI. The RBI issues notes, banks for the government and for banks, and manages foreign exchange.
  wrong:
    Issuing bank notes: The RBI has the sole right to issue bank notes.
    Acting as banker to the government: The RBI keeps the government's accounts and manages its debt.
    Lending to banks as a last resort: This is a central bank's classic role in a shortage of liquidity.

scheduled-bank:
  unit: institutions
  section: reserve-bank
  source: rbi 2(e)
  stem: 'A scheduled bank is one that is included in the:'
  answer: Second Schedule to the RBI Act
  explanation: The RBI Act defines a scheduled bank as one included in its Second Schedule. Such banks keep their cash reserve with the RBI.
  wrong:
    First Schedule to the RBI Act: That Schedule sets out the areas of the RBI's local boards.
    Third Schedule to the Banking Regulation Act: That Schedule gives the form of a bank's final accounts.
    Seventh Schedule to the Constitution: That Schedule divides law-making powers between the Union and the States.

monetary-policy-committee:
  unit: institutions
  section: reserve-bank
  source: rbi 45ZB
  stem: Who determines the policy rate needed to achieve India's inflation target?
  answer: The Monetary Policy Committee
  explanation: The six-member committee, chaired by the RBI's Governor, fixes the policy rate, and its decision binds the RBI.
  wrong:
    The Ministry of Finance: The government sets the inflation target, not the rate.
    The Finance Commission: It advises on sharing taxes between the Union and the States.
    The Indian Banks' Association: It is a trade body of banks, with no power over policy.

slr-eligible-asset:
  unit: institutions
  section: credit-control
  basis: RBI directions on CRR and SLR
  stem: Which of a bank's holdings counts towards its statutory liquidity ratio?
  answer: Gold that it owns
  explanation: A bank meets the statutory liquidity ratio (SLR) with its own cash, gold and approved securities.
  wrong:
    Listed equity shares: They are easy to sell, but are not approved securities.
    Commercial paper: That is a company's unsecured note, and is not an approved security.
    Loans to farmers: These count towards priority sector lending, and are not liquid assets.

rbi-nationalised:
  unit: institutions
  section: reserve-bank
  stem: In which year was the Reserve Bank of India nationalised?
  answer: '1949'
  explanation: The RBI began in 1935 as a shareholders' bank, and passed into government ownership on 1 January 1949.
  wrong:
    '1935': That is when the RBI began work, with private shareholders.
    '1955': That is when the Imperial Bank became the State Bank of India.
    '1969': That is when 14 large commercial banks were nationalised.

open-market-operations:
  unit: institutions
  section: credit-control
  stem: Which action by the RBI adds liquidity to the banking system?
  answer: Buying government securities
  explanation: In an open market purchase the RBI pays for the securities, which puts fresh reserves into banks.
  wrong:
    Selling government securities: Buyers pay the RBI, which draws money out of the system.
    Raising the cash reserve ratio: That locks up more of the banks' funds.
    None of these: An open market purchase of securities does add liquidity.

selective-credit-control:
  unit: institutions
  section: credit-control
  stem: Which of these is a selective, or qualitative, method of credit control?
  answer: Margin requirements
  explanation: Margins steer credit towards or away from particular uses. Quantitative methods change the total volume of credit.
  wrong:
    Open market operations: These change the total reserves of banks, so they are quantitative.
    Cash reserve ratio: This limits lending of every kind, so it is quantitative.
    All of these: Open market operations and reserve ratios act on credit as a whole.

nbfc-and-bank:
  unit: institutions
  section: banks-and-nbfcs
  basis: RBI directions on non-banking financial companies
  stem: 'Unlike a bank, a non-banking financial company cannot:'
  answer: Accept deposits payable on demand
  explanation: An NBFC lends and invests as a bank does, but it cannot take deposits repayable on demand or issue cheques drawn on itself.
  wrong:
    Give loans for buying vehicles: Asset finance is a main business of NBFCs.
    Invest in shares and bonds: Acquiring securities is a recognised NBFC business.
    Raise money by debentures: Debentures are one of an NBFC's chief sources of funds.

non-performing-asset:
  unit: institutions
  section: banks-and-nbfcs
  basis: RBI prudential norms on asset classification
  stem: "A bank's term loan to a manufacturer becomes a non-performing asset when it stays overdue for more than:"
  answer: 90 days
  explanation: A term loan is non-performing once interest or an instalment of principal has been overdue for more than 90 days.
  wrong:
    30 days: At this stage it is a special mention account, and still standard.
    60 days: It is still a special mention account until it passes 90 days.
    180 days: That was the norm before 2004.

insurance-regulator:
  unit: institutions
  section: regulators
  source: irda 14(1)
  stem: Which body regulates insurance and reinsurance business in India?
  answer: IRDAI
  explanation: The Insurance Regulatory and Development Authority of India registers insurers and protects policyholders.
  wrong:
    PFRDA: It regulates pension funds.
    SEBI: It regulates the securities market.
    NABARD: It refinances and supervises rural lenders.

pension-regulator:
  unit: institutions
  section: regulators
  basis: PFRDA Act, 2013
  stem: 'The National Pension System is regulated by:'
  answer: PFRDA
  explanation: The Pension Fund Regulatory and Development Authority regulates the NPS, a defined-contribution pension scheme.
  wrong:
    EPFO: It runs the employees' provident fund and its own pension scheme.
    IRDAI: It regulates insurers, including those that sell annuities.
    SEBI: It regulates mutual funds and the securities market.

sidbi:
  unit: institutions
  section: regulators
  stem: Which is India's principal institution for financing and developing micro, small and medium enterprises?
  answer: SIDBI
  explanation: The Small Industries Development Bank of India lends to these enterprises, and refinances others who lend to them.
  wrong:
    NABARD: It is the apex institution for agricultural and rural credit.
    EXIM Bank: It finances exports and imports.
    NHB: The National Housing Bank supports housing finance.

sebi-duties:
  unit: institutions
  section: regulators
  source: sebi 11(1)
  stem: Which of these is a statutory duty of SEBI?
  answer: All of these
  explanation: 'SEBI has three duties: to protect investors in securities, to promote the development of the securities market, and to regulate it.'
  wrong:
    Protecting investors in securities: It is, but so are developing and regulating the market.
    Developing the securities market: It is, but so are protecting investors and regulating the market.
    Regulating the securities market: It is, but so are protecting investors and developing the market.

hedge-fund-category:
  unit: institutions
  section: alternative-funds
  basis: SEBI (Alternative Investment Funds) Regulations, 2012
  stem: Which of these is a Category III alternative investment fund?
  answer: A hedge fund
  explanation: Category III funds use complex trading strategies and may use leverage, as hedge funds do.
  wrong:
    A venture capital fund: It backs start-ups, and falls in Category I.
    An infrastructure fund: It falls in Category I, as an economically desirable activity.
    A private equity fund: It falls in Category II, with debt funds.
