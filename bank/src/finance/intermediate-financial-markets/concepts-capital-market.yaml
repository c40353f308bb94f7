primary-market:
  unit: primary-market
  section: new-issues
  stem: In which market does a company receive money by issuing new securities?
  answer: The primary market
  explanation: The primary, or new issue, market moves savings to issuers. Later trades between investors bring the company nothing.
  wrong:
    The secondary market: There investors trade securities that have already been issued.
    The futures market: There traders deal in contracts for later settlement.
    The call market: There banks lend to each other overnight.

further-public-offer:
  unit: primary-market
  section: new-issues
  stem: 'A company that is already listed offers fresh shares to the general public. This is:'
  answer: A follow-on public offer
  explanation: A public issue by a listed company is a further, or follow-on, public offer (FPO).
  wrong:
    An initial public offer: That is an unlisted company's first offer to the public.
    A preferential allotment: That goes to selected persons, not to the public.
    An offer for sale: There existing holders sell their shares, and none are created.

rights-issue:
  unit: primary-market
  section: new-issues
  source: companies 62(1)(a)
  stem: 'New shares offered for payment to existing shareholders, in proportion to their holdings, are:'
  answer: Rights shares
  explanation: A rights issue lets existing equity shareholders keep their proportion of ownership. Unless the articles say otherwise, they may renounce it.
  wrong:
    Bonus shares: These are also proportionate, but are issued free out of reserves.
    Sweat equity shares: These reward directors or employees for know-how or value added.
    Privately placed shares: These go to a select group chosen by the board.

private-placement:
  unit: primary-market
  section: new-issues
  source: companies 42
  stem: 'An offer of securities to a select group of persons identified by the board is a:'
  answer: Private placement
  explanation: A private placement is made to identified persons without a public offer, so it is quicker and cheaper than a public issue.
  wrong:
    Public issue: That is open to all investors through a prospectus.
    Rights issue: That goes to all existing equity shareholders in proportion.
    Block deal: That is a large trade in existing shares on an exchange.

book-building:
  unit: primary-market
  section: pricing-an-issue
  stem: "Discovering an issue's price from investors' bids within a price band is called:"
  answer: Book building
  explanation: Bids are collected at prices between the floor and the cap, and the issue price is fixed from the demand that they show.
  wrong:
    Underwriting: That is a promise to take up securities that the public does not.
    Market making: That is quoting buying and selling prices for listed securities.
    Price rigging: That is unlawful manipulation of a security's price.

red-herring:
  unit: primary-market
  section: pricing-an-issue
  source: companies 32
  stem: Which prospectus lacks complete particulars of the price or quantity of the securities?
  answer: Red herring prospectus
  explanation: A red herring prospectus is issued before the price or size is settled. The full particulars are filed once the offer closes.
  wrong:
    Shelf prospectus: Its mark is that it covers several offers for up to a year.
    Abridged prospectus: Its mark is that it summarises the main features of a prospectus.
    Deemed prospectus: That is the document by which an intermediary offers allotted securities to the public.

green-shoe:
  unit: primary-market
  section: pricing-an-issue
  basis: SEBI (ICDR) Regulations, 2018
  stem: What is the purpose of a green shoe option in a public issue?
  answer: To stabilise the price after listing
  explanation: Extra shares, up to 15% of the issue, are over-allotted. The proceeds are used to buy in the market if the price falls after listing.
  wrong:
    To fund environmental projects: That is the purpose of a green bond.
    To let applicants withdraw bids: Withdrawal of bids has nothing to do with over-allotment.
    To reserve shares for employees: That is done by a separate reservation in the issue.

asba:
  unit: primary-market
  section: pricing-an-issue
  basis: SEBI (ICDR) Regulations, 2018
  stem: Under ASBA, where does an investor's application money stay until allotment?
  answer: Blocked in the investor's own bank account
  explanation: In an Application Supported by Blocked Amount, the bank blocks the money and debits only what is due for the shares allotted.
  wrong:
    Deposited in the issuing company's own account: The issuer gets the money only for shares that are allotted.
    Held in the stock exchange's settlement fund: The exchange collects the bids, not the money.
    Pooled in the merchant banker's client account: The merchant banker manages the issue but does not hold the money.

underwriter:
  unit: primary-market
  section: pricing-an-issue
  stem: Who agrees, for a commission, to take up the shares that the public does not subscribe for?
  answer: The underwriter
  explanation: Underwriting assures the issuer of its money by passing the risk of under-subscription to the underwriter.
  wrong:
    The registrar: The registrar processes applications and allotments.
    The custodian: A custodian keeps securities safe for institutional clients.
    The banker to the issue: The banker handles application money and refunds.

secondary-market-role:
  unit: secondary-market
  section: stock-exchanges
  stem: What is the chief service that a stock exchange gives to holders of securities?
  answer: Liquidity
  explanation: A continuous market lets investors turn securities into cash quickly, at a publicly known price.
  wrong:
    Assured returns: Prices move freely, and no return is assured.
    Credit rating: Ratings come from agencies such as CRISIL and ICRA.
    Safe custody: Securities are held by depositories and custodians.

sensex:
  unit: secondary-market
  section: stock-exchanges
  stem: How many companies make up the BSE Sensex?
  answer: 30
  explanation: The Sensex tracks 30 large companies on the BSE, weighted by free-float market capitalisation.
  wrong:
    50: That is the size of the NSE's Nifty 50.
    100: That is the size of the broader BSE 100.
    500: That is the size of the broad BSE 500.

bear:
  unit: secondary-market
  section: stock-exchanges
  stem: 'A speculator who sells now, expecting prices to fall, is called a:'
  answer: Bear
  explanation: A bear sells in the hope of buying back more cheaply.
  wrong:
    Bull: A bull buys, expecting prices to rise.
    Stag: A stag applies for new issues to sell at a premium on listing.
    Broker: A broker deals for clients in return for a commission.

insider-trading:
  unit: secondary-market
  section: stock-exchanges
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: "A director buys her company's shares, knowing of a merger that is not yet public. This is:"
  answer: Insider trading
  explanation: Dealing while in possession of unpublished price-sensitive information is insider trading, which is prohibited.
  wrong:
    Circular trading: That is a group trading among itself to create false volume.
    Margin trading: That is buying securities partly with borrowed money.
    Arbitrage: That is lawfully profiting from a price gap between two markets.

dematerialisation:
  unit: secondary-market
  section: depositories
  stem: 'Converting paper share certificates into electronic holdings is called:'
  answer: Dematerialisation
  explanation: The certificates are cancelled and the same number of shares is credited to the investor's demat account.
  wrong:
    Rematerialisation: That turns electronic holdings back into paper.
    Demutualisation: That separates an exchange's ownership and management from trading rights.
    Securitisation: That turns a pool of loans into marketable securities.

depositories-in-india:
  unit: secondary-market
  section: depositories
  stem: Which of these is a securities depository in India?
  answer: Both NSDL and CDSL
  explanation: 'India has two depositories: National Securities Depository Limited and Central Depository Services (India) Limited.'
  wrong:
    NSDL but not CDSL: CDSL is a depository too.
    CDSL but not NSDL: NSDL was India's first depository.
    Neither NSDL nor CDSL: Each of them holds securities in electronic form for investors.

credit-rating:
  unit: secondary-market
  section: depositories
  stem: 'A credit rating from an agency such as CRISIL is:'
  answer: An opinion on timely payment of a debt
  explanation: A rating grades the likelihood that interest and principal on an instrument will be paid on time.
  wrong:
    A guarantee that a debt will be paid: The agency accepts no liability for a default.
    A recommendation to buy the instrument: A rating ignores price and the investor's own needs.
    An audit of the issuer's accounts: The agency relies on audited accounts but does not audit them.

zero-coupon-bond:
  unit: instruments
  section: bonds
  stem: Which bond pays no periodic interest and is issued well below its face value?
  answer: Deep discount bond
  explanation: A deep discount, or zero coupon, bond gives its whole return as the gap between the issue price and the redemption value.
  wrong:
    Floating rate bond: It pays interest at a rate that is reset against a benchmark.
    Perpetual bond: It pays interest for ever and is never redeemed.
    Junk bond: It is marked by a low credit rating and a high yield.

masala-bond:
  unit: instruments
  section: bonds
  stem: 'Masala bonds are:'
  answer: Rupee bonds issued outside India
  explanation: They are sold abroad but denominated in rupees, so the investor, not the Indian issuer, bears the exchange risk.
  wrong:
    Dollar bonds issued outside India: Those are foreign currency bonds, on which the issuer bears the exchange risk.
    Rupee bonds issued by State governments: Those are State development loans.
    Bonds that are linked to gold prices: Those are gold bonds.

callable-bond:
  unit: instruments
  section: bonds
  stem: 'A bond that the issuer may choose to redeem before maturity is:'
  answer: Callable
  explanation: A call provision lets the issuer repay early, which it is likely to do when interest rates have fallen.
  wrong:
    Puttable: There the holder may demand early repayment.
    Convertible: That can be exchanged for equity shares.
    Irredeemable: That has no date of repayment.

indian-depository-receipt:
  unit: instruments
  section: receipts-and-derivatives
  stem: Which instrument lets a foreign company raise equity from investors in India, in rupees?
  answer: IDR
  explanation: An Indian Depository Receipt is issued in India by a domestic depository, against the shares of a foreign company.
  wrong:
    ADR: An American Depository Receipt raises dollars in the United States.
    GDR: A Global Depository Receipt raises foreign currency on markets such as London or Luxembourg.
    FCCB: That is a convertible bond which an Indian company issues in foreign currency.

participatory-notes:
  unit: instruments
  section: receipts-and-derivatives
  stem: 'Participatory notes, which give overseas investors exposure to Indian securities, are issued by:'
  answer: Registered foreign portfolio investors
  explanation: A foreign portfolio investor registered with SEBI holds the Indian securities, and issues notes on them to clients who are not registered.
  wrong:
    The Reserve Bank of India: The RBI issues no instruments linked to company shares.
    The Indian companies concerned: The company is no party to the note.
    Recognised Indian stock exchanges: The notes are issued offshore and are not traded on Indian exchanges.

call-option:
  unit: instruments
  section: receipts-and-derivatives
  stem: Which contract gives its holder the right, but no obligation, to buy an asset at a fixed price?
  answer: A call option
  explanation: The buyer of a call pays a premium for the right to buy, and lets it lapse if the market price is lower.
  wrong:
    A put option: That is a right to sell.
    A futures contract: That binds both parties to complete the deal.
    A forward contract: That is a private contract which binds both parties.

open-ended-fund:
  unit: instruments
  section: mutual-funds
  stem: Which mutual fund scheme sells and redeems its units on every business day, with no fixed maturity?
  answer: An open-ended scheme
  explanation: An open-ended scheme deals with investors continuously at prices based on net asset value, so its corpus keeps changing.
  wrong:
    A close-ended scheme: It has a fixed term, and its units are traded on an exchange meanwhile.
    An interval scheme: It opens for sale and redemption at stated intervals.
    A fixed maturity plan: It is a close-ended debt scheme.
