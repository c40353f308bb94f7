board-size:
  unit: sebi
  section: sebi-board
  source: sebi 4(1)
  stem: How many members, including the Chairman, does the SEBI Act, 1992 provide for?
  answer: Nine
  explanation: There are a Chairman, two officials of the Central Government, one of the Reserve Bank, and five other members.
  wrong:
    Five: That counts just the other members.
    Seven: That is the most for the Competition Commission.
    Ten: That is the most for the insurance regulator.

appeal-from-sebi:
  unit: sebi
  section: appeals
  source: sebi 15T
  stem: SEBI's adjudicating officer imposes a penalty on a merchant banker. Where, and how soon, may it appeal?
  answer: Securities Appellate Tribunal, within 45 days
  explanation: The appeal is filed within 45 days of receiving the order, though delay can be excused for sufficient cause.
  wrong:
    Securities Appellate Tribunal, within 60 days: Sixty days is for the further appeal to the Supreme Court.
    National Company Law Tribunal, within 45 days: That tribunal does not hear appeals from SEBI.
    High Court, within 60 days: The Act gives no appeal to a High Court.

appeal-from-tribunal:
  unit: sebi
  section: appeals
  source: sebi 15Z
  stem: A broker loses before the Securities Appellate Tribunal. What further appeal does the SEBI Act, 1992 give?
  answer: To the Supreme Court, on a question of law
  explanation: The appeal lies to the Supreme Court within 60 days, on a question of law.
  wrong:
    To the Supreme Court, on fact or law: Findings of fact are not open to appeal.
    To the High Court, on a question of law: The appeal goes straight to the Supreme Court.
    To the Central Government, on fact or law: The Government does not review the tribunal's orders.

deemed-collective-scheme:
  unit: sebi
  section: sebi-board
  source: sebi 11AA(1)
  stem: A plantation company pools public money under an unregistered scheme that has no exemption. From what corpus is it deemed a collective investment scheme?
  answer: ₹100 crore
  explanation: Any such pooling with a corpus of ₹100 crore or more is deemed a collective investment scheme.
  wrong:
    ₹10 crore: A scheme of this size is tested on its features instead.
    ₹25 crore: That figure belongs to the Act's penalties.
    ₹500 crore: The deeming rule starts well below this.

sebi-administers-issues:
  unit: sebi
  section: sebi-board
  source: companies 24(1)
  stem: For a listed company, which provisions of the Companies Act, 2013 does SEBI administer?
  answer: Those on the issue and transfer of securities
  explanation: SEBI administers the provisions on the issue and transfer of securities and on non-payment of dividend, for companies that are or intend to be listed.
  wrong:
    Those on the registration of charges: These are with the Registrar.
    Those on oppression and mismanagement: These are with the Tribunal.
    All of these: Charges and oppression lie outside SEBI's part.

profit-track-record:
  unit: ipo
  section: eligibility
  basis: SEBI (ICDR) Regulations, 2018
  stem: In each of the last three years, an issuer had net tangible assets of ₹5 crore, net worth of ₹2 crore and operating profit of ₹9 crore. Which fails the track record tests for a main board IPO?
  answer: Its operating profit
  explanation: The profitability route needs average operating profit of ₹15 crore, net tangible assets of ₹3 crore and net worth of ₹1 crore.
  wrong:
    Its net tangible assets: They exceed the ₹3 crore needed.
    Its net worth: It exceeds the ₹1 crore needed.
    None of these: Average operating profit must be at least ₹15 crore.

institutional-route:
  unit: ipo
  section: eligibility
  basis: SEBI (ICDR) Regulations, 2018
  stem: A loss-making company makes a book-built IPO on the main board. What least share of the net offer must it allot to qualified institutional buyers?
  answer: 75%
  explanation: An issuer that fails the profitability tests must allot at least 75% to such buyers, or refund the money.
  wrong:
    35%: That is the retail share in a profitable issuer's offer.
    50%: That is their greatest share in a profitable issuer's offer.
    90%: That is the minimum subscription.

barred-issuer:
  unit: ipo
  section: eligibility
  basis: SEBI (ICDR) Regulations, 2018
  stem: Which fact about one of its promoters bars a company from making an IPO?
  answer: All of these
  explanation: An issuer is ineligible if a promoter or director is debarred from the capital market, a wilful defaulter or a fugitive economic offender.
  wrong:
    He is a wilful defaulter: This bars it, but so do debarment and being a fugitive offender.
    He is a fugitive economic offender: This bars it, but so do debarment and wilful default.
    He stands debarred from the capital market: This bars it, but so do wilful default and being a fugitive offender.

promoters-contribution:
  unit: ipo
  section: issue-terms
  basis: SEBI (ICDR) Regulations, 2018
  stem: A company with 6 crore shares will issue 4 crore more in its IPO. What is the minimum promoters' contribution?
  answer: 2 crore shares
  explanation: Promoters must hold at least 20% of the post-issue capital, which is 10 crore shares.
  wrong:
    0.8 crore shares: That is 20% of the new issue alone.
    1.2 crore shares: That is 20% of the capital before the issue.
    2.5 crore shares: That is 25%, the usual minimum public shareholding.

price-band-cap:
  unit: ipo
  section: book-building
  basis: SEBI (ICDR) Regulations, 2018
  stem: The floor of a book-built IPO's price band is ₹250. What is the highest cap allowed?
  answer: ₹300
  explanation: 'The cap may be at most 120% of the floor price: ₹250 × 120% = ₹300.'
  wrong:
    ₹262.50: That is 105%, the lowest cap allowed.
    ₹275: That is 110%, and the band may be wider.
    ₹312.50: That is 125%, which is too wide.

retail-investor-limit:
  unit: ipo
  section: book-building
  basis: SEBI (ICDR) Regulations, 2018
  stem: Up to what value may a retail individual investor bid in a main board IPO?
  answer: ₹2 lakh
  explanation: An individual who bids for more than ₹2 lakh is a non-institutional investor.
  wrong:
    ₹1 lakh: That was the limit until 2010.
    ₹5 lakh: A bid of this size is non-institutional.
    ₹10 lakh: That divides smaller from larger non-institutional bids.

anchor-investor:
  unit: ipo
  section: book-building
  basis: SEBI (ICDR) Regulations, 2018
  stem: A mutual fund is allocated shares worth ₹25 crore one working day before a main board IPO opens, subject to a lock-in. What is it called?
  answer: An anchor investor
  explanation: An anchor investor is a qualified institutional buyer that applies for at least ₹10 crore just before the issue opens.
  wrong:
    An underwriter: That agrees to take up shares left unsubscribed.
    A stabilising agent: That supports the price after listing.
    A market maker: That quotes buying and selling prices after listing.

minimum-subscription:
  unit: ipo
  section: issue-terms
  basis: SEBI (ICDR) Regulations, 2018
  stem: A fresh issue to the public closes with 84% subscribed, even after counting the underwriters' share. What must the issuer do?
  answer: Refund all the application money
  explanation: The minimum subscription is 90% of the offer. Below it, nothing can be allotted.
  wrong:
    Allot the shares that were applied for: Allotment needs 90% subscription.
    Cut the issue size to match the bids: The size cannot be cut afterwards to pass the test.
    Allot after a special resolution: Members cannot waive the minimum.

price-sensitive-information:
  unit: insider
  section: upsi
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: Which of these is unpublished price sensitive information about a listed company?
  answer: A proposed dividend known just to its Board
  explanation: It is not generally available, and is likely to affect the price materially once it is.
  wrong:
    Results already on the exchange's website: They are generally available.
    An analyst's forecast from public data: Research on public facts is not inside information.
    All of these: Published results and research on them are generally available.

connected-person:
  unit: insider
  section: insiders
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: A consultant had access to a listed company's confidential plans until his engagement ended. For how long afterwards does that make him a connected person?
  answer: Six months
  explanation: A person is connected if associated with the company during the six months before the act in question.
  wrong:
    One month: The look-back is longer.
    Three months: That is half the period.
    Two years: The look-back is much shorter.

outsider-with-information:
  unit: insider
  section: insiders
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: A stranger to a listed company is sent its secret merger papers by mistake, and reads them. Is she an insider?
  answer: Yes, because she possesses the information
  explanation: An insider is a connected person, or anyone who has unpublished price sensitive information, however it was obtained.
  wrong:
    Yes, once she holds 2% of the shares: No shareholding is needed.
    No, because she has no tie to the company: Possession is enough without a connection.
    No, because she did not ask for it: How it reached her does not matter.

tipping:
  unit: insider
  section: insider-penalty
  source: sebi 15G
  stem: A finance head tells a friend his listed company's unpublished results, for no business reason. Neither trades. Is he liable to a penalty?
  answer: Yes, the communication is itself a breach
  explanation: Communicating such information is penalised, unless it is required in the ordinary course of business or by law.
  wrong:
    Yes, provided that the friend asked for it: It makes no difference whether it was requested.
    No, since nobody traded on the information: Dealing and communicating are separate breaches.
    No, since he was paid nothing for it: No gain is needed.

insider-penalty-ceiling:
  unit: insider
  section: insider-penalty
  source: sebi 15G
  stem: An insider makes a profit of ₹6 crore by insider trading. What is the highest penalty under the SEBI Act, 1992?
  answer: ₹25 crore
  explanation: The ceiling is ₹25 crore or three times the profit, here ₹18 crore, whichever is higher.
  wrong:
    ₹6 crore: That is the profit, which may separately be disgorged.
    ₹18 crore: That is three times the profit, but the higher figure applies.
    ₹43 crore: The two figures are alternatives, and are not added.

trading-window:
  unit: insider
  section: insider-controls
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: How soon after financial results become generally available may the trading window reopen?
  answer: 48 hours
  explanation: The window for designated persons reopens no earlier than 48 hours after the results are public.
  wrong:
    12 hours: The market is given longer to absorb them.
    24 hours: That is half the wait.
    7 days: The regulations do not require so long a wait.

contra-trade:
  unit: insider
  section: insider-controls
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: A designated person buys her company's shares in the market in May and, with no relaxation, sells them at a profit in August. What becomes of the profit?
  answer: It is disgorged to SEBI's investor fund
  explanation: An opposite trade within six months is a contra trade, and its profit goes to SEBI's Investor Protection and Education Fund.
  wrong:
    It is added to the company's own reserves: The company does not keep it.
    She keeps it if the trading window was open: An open window does not permit a contra trade.
    She keeps it if she discloses the sale: Disclosure does not cure the breach.

trade-disclosure:
  unit: insider
  section: insider-controls
  basis: SEBI (Prohibition of Insider Trading) Regulations, 2015
  stem: A director's trades in her listed company's shares reach ₹14 lakh in one calendar quarter. When must she tell the company?
  answer: Within two trading days
  explanation: Promoters, directors and designated persons disclose within two trading days once a quarter's trades exceed ₹10 lakh.
  wrong:
    Within seven days: That is for disclosing holdings on appointment.
    At the end of the quarter: Disclosure does not wait for the quarter to end.
    When they reach ₹25 lakh: The threshold is ₹10 lakh.

open-offer-trigger:
  unit: takeover
  section: triggers
  basis: SEBI (SAST) Regulations, 2011
  stem: An investor holds 18% of a listed company's votes, and a person acting in concert holds 4%. What least further purchase triggers an open offer?
  answer: 3%
  explanation: An open offer is triggered at 25% of the votes, counting persons acting in concert. They already hold 22%.
  wrong:
    4%: That reaches 26%, which is the offer's size and not its trigger.
    5%: That is the yearly creeping limit for those already at 25%.
    7%: That ignores the holding of the person acting in concert.

creeping-acquisition:
  unit: takeover
  section: triggers
  basis: SEBI (SAST) Regulations, 2011
  stem: In one financial year, a promoter holding 40% buys 4%, sells 3%, and now wants to buy 2% more in the market. Is an open offer needed?
  answer: Yes, gross purchases would exceed 5%
  explanation: A holder of 25% or more may acquire up to 5% in a financial year. Sales are not netted off, so he would reach 6%.
  wrong:
    Yes, any purchase above 25% needs one: Up to 5% a year is allowed without one.
    No, the net increase would be 3%: The test looks at gross purchases.
    No, each purchase is less than 5%: The year's purchases are added together.

control-trigger:
  unit: takeover
  section: triggers
  basis: SEBI (SAST) Regulations, 2011
  stem: By agreement, an investor with 12% of a listed company gains the right to appoint most of its directors. Must it make an open offer?
  answer: Yes, because it has acquired control
  explanation: Acquiring control triggers an open offer, whatever the shareholding.
  wrong:
    Yes, because it holds more than 10%: Ten per cent is not a trigger.
    No, because it holds less than 25%: Control is a separate trigger.
    No, because it bought no further shares: Control can be acquired by agreement alone.

holding-disclosure:
  unit: takeover
  section: takeover-disclosure
  basis: SEBI (SAST) Regulations, 2011
  stem: On reaching what holding in a main board company must an acquirer first disclose it under the takeover regulations?
  answer: 5%
  explanation: A holding of 5% or more is disclosed to the company and the exchanges within two working days.
  wrong:
    2%: That is the later change that calls for a fresh disclosure.
    10%: Disclosure starts earlier.
    25%: That triggers an open offer.

exempt-acquisition:
  unit: takeover
  section: takeover-disclosure
  basis: SEBI (SAST) Regulations, 2011
  stem: Tara's holding in a listed company rises from 10% to 35%. By which route would this need no open offer?
  answer: Inheritance from her father
  explanation: Acquisition by transmission, succession or inheritance is exempt from the open offer.
  wrong:
    Purchases on the stock exchange: Market purchases trigger the offer.
    A deal with an unrelated holder: A negotiated purchase triggers the offer.
    None of these: Inheritance is exempt.

competing-offer:
  unit: takeover
  section: open-offer
  basis: SEBI (SAST) Regulations, 2011
  stem: Within how many working days of the first acquirer's detailed public statement must a competing offer be announced?
  answer: 15
  explanation: A rival has fifteen working days from the detailed public statement to announce its own offer.
  wrong:
    5: That is the time for publishing the detailed public statement itself.
    10: That is the length of the tendering period.
    30: The chance to compete has closed by then.
