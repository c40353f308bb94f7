leaving-for-employment:
  unit: act
  section: residence
  source: fema 2(v)
  stem: Kiran lived in India for all of the last financial year. In December she leaves to take up a job in Dubai. What is her status under FEMA?
  answer: Resident outside India from her departure
  explanation: A person who goes abroad for employment is not resident in India, however long she stayed in the preceding year.
  wrong:
    Resident in India until the financial year ends: Her status changes when she leaves for the job.
    Resident in India for 182 more days: No period abroad need pass first.
    Resident in India for as long as she is a citizen: Residence does not depend on citizenship.

capital-account:
  unit: act
  section: transactions
  source: fema 2(e) and 2(j)
  stem: An Indian company makes four payments abroad. Which is a capital account transaction?
  answer: Buying shares in a foreign company
  explanation: It alters a resident's assets outside India. Trade, services and interest are on current account.
  wrong:
    Paying interest on a foreign loan: Interest is on current account, though the loan itself is not.
    Paying at once for imported machinery: Payments for trade are on current account, even for capital goods.
    Paying a foreign consultant's fee: Payments for services are on current account.

returning-resident:
  unit: act
  section: residence
  source: fema 6(4)
  stem: Vivek bought a flat in London while resident there. He has now settled in India. What does FEMA require?
  answer: Nothing, as he may keep it
  explanation: A resident may hold or transfer foreign property acquired while resident outside India, or inherited from a non-resident.
  wrong:
    That he sell it within 180 days: There is no duty to sell.
    That he seek the Reserve Bank's permission: The Act itself permits him to hold it.
    That he count it within his yearly remittances: He is remitting nothing from India.

quantifiable-penalty:
  unit: act
  section: contraventions
  source: fema 13(1)
  stem: A company's one-time contravention of FEMA involves ₹40 lakh. What is the highest penalty under section 13(1)?
  answer: ₹1.2 crore
  explanation: Where the sum can be quantified, the penalty is up to three times that sum.
  wrong:
    ₹2 lakh: That is the ceiling where the sum cannot be quantified.
    ₹80 lakh: That is twice the sum.
    ₹2 crore: Five times was the ceiling under the earlier law of 1973.

compounding-period:
  unit: act
  section: contraventions
  source: fema 15(1)
  stem: Within how many days of receiving the application is a contravention of FEMA to be compounded?
  answer: 180
  explanation: A contravention may be compounded within 180 days of the application, after which no proceedings lie for it.
  wrong:
    45: That is the time for appealing to the Appellate Tribunal.
    60: That is the time for appealing to the High Court.
    90: That is the time for paying a penalty.

first-appeal:
  unit: act
  section: contraventions
  source: fema 17(2)
  stem: A Deputy Director of Enforcement, as adjudicating authority, penalises an exporter. To whom does the exporter appeal?
  answer: The Special Director (Appeals)
  explanation: Orders of an Assistant or Deputy Director are appealed to the Special Director (Appeals) within 45 days.
  wrong:
    The Appellate Tribunal, directly: That hears the next appeal, and appeals from higher officers.
    The Reserve Bank of India: It compounds contraventions, and hears no appeals.
    The High Court: That hears questions of law from the Appellate Tribunal.

prohibited-sector:
  unit: investment
  section: fdi
  basis: Foreign Exchange Management (Non-debt Instruments) Rules, 2019
  stem: In which of these is foreign direct investment prohibited?
  answer: All of these
  explanation: Prohibited sectors include lotteries, gambling, chit funds, Nidhi companies and the manufacture of cigarettes.
  wrong:
    Lottery business: It is prohibited, but so are Nidhi companies and making cigarettes.
    Nidhi companies: They are prohibited, but so are lotteries and making cigarettes.
    Making cigarettes: It is prohibited, but so are lotteries and Nidhi companies.

direct-or-portfolio:
  unit: investment
  section: fdi
  basis: Foreign Exchange Management (Non-debt Instruments) Rules, 2019
  stem: A foreign investor buys 4% of an unlisted Indian company's equity and 6% of a listed one's. Which holding is foreign direct investment?
  answer: That in the unlisted company
  explanation: Any equity investment in an unlisted company is direct investment. In a listed company it must be 10% or more.
  wrong:
    That in the listed company: Under 10% of a listed company is portfolio investment.
    Both the listed and the unlisted holding: The listed holding is under 10%.
    Neither holding: The 10% test does not apply to unlisted companies.

equity-instrument:
  unit: investment
  section: fdi-procedure
  basis: Foreign Exchange Management (Non-debt Instruments) Rules, 2019
  stem: Which of these counts as an equity instrument for foreign direct investment?
  answer: Fully and compulsorily convertible debentures
  explanation: Debentures and preference shares count as equity when they are fully and compulsorily convertible.
  wrong:
    Optionally convertible debentures: The holder may choose repayment, so they are debt.
    Redeemable non-convertible preference shares: They are treated as debt.
    Partly convertible debentures: They must be convertible in full.

reporting-share-issue:
  unit: investment
  section: fdi-procedure
  basis: Reserve Bank of India's directions on reporting foreign investment
  stem: An Indian company allots new equity shares to its Japanese parent. Which form does it file within 30 days?
  answer: FC-GPR
  explanation: An issue of equity instruments as foreign direct investment is reported in Form FC-GPR.
  wrong:
    FC-TRS: That reports a transfer between a resident and a non-resident.
    FLA: That is the yearly return of foreign liabilities and assets.
    ECB 2: That reports transactions in a foreign borrowing.

automatic-route:
  unit: investment
  section: fdi
  basis: Foreign Exchange Management (Non-debt Instruments) Rules, 2019
  stem: A German company subscribes for shares of an Indian manufacturer, wholly within the automatic route. Whose prior approval does it need under FEMA?
  answer: None of these
  explanation: The automatic route needs no prior approval. The investment is reported afterwards.
  wrong:
    The Reserve Bank's: It receives a report after the event.
    The sector's ministry's: That is needed under the government route.
    The Enforcement Directorate's: It investigates contraventions, and approves nothing.

borrowing-end-use:
  unit: borrowing
  section: ecb
  basis: Reserve Bank of India's framework for external commercial borrowings
  stem: A manufacturer raises an external commercial borrowing. For which purpose may it NOT use the money?
  answer: Buying land to resell at a profit
  explanation: Real estate business is a prohibited end use. Capital expenditure for the borrower's own business is allowed.
  wrong:
    Importing machinery for its plant: Importing capital goods is allowed.
    Buying Indian-made machinery: Local capital goods are allowed too.
    Modernising its existing factory: That is permitted capital expenditure.

loan-registration:
  unit: borrowing
  section: ecb
  basis: Reserve Bank of India's framework for external commercial borrowings
  stem: A company has signed an external commercial borrowing under the automatic route. What must it obtain before drawing the money?
  answer: A Loan Registration Number from the Reserve Bank
  explanation: The borrower applies through its authorised dealer bank, and may draw down once the number is allotted.
  wrong:
    A letter of approval from the Union Ministry of Finance: The automatic route needs no government approval.
    An observation letter from SEBI: That belongs to a public issue of securities.
    A certificate of charge from the Registrar of Companies: The Registrar registers charges, not foreign loans.

trade-credit-period:
  unit: borrowing
  section: ecb
  basis: Reserve Bank of India's framework for trade credits
  stem: Under the directions in force in 2025, for how long from shipment may trade credit for importing capital goods run?
  answer: Three years
  explanation: Trade credit may run for up to three years for capital goods.
  wrong:
    Six months: That was then the normal time for paying for imports.
    One year: That is the general ceiling for other goods.
    Five years: That was the ceiling before 2019.

remittance-balance:
  unit: borrowing
  section: lrs
  basis: Reserve Bank of India's Liberalised Remittance Scheme
  stem: Under the Liberalised Remittance Scheme, Neha sent US$60,000 in February 2025 and US$100,000 in May 2025. How much more could she send in 2025-26?
  answer: US$150,000
  explanation: The limit is US$250,000 for each financial year, from April to March. February's remittance fell in the year before.
  wrong:
    US$90,000: That counts by calendar year.
    US$190,000: That deducts February's remittance instead of May's.
    US$250,000: The limit is for the year, not for each remittance.

remittance-eligibility:
  unit: borrowing
  section: lrs
  basis: Reserve Bank of India's Liberalised Remittance Scheme
  stem: Which resident may use the Liberalised Remittance Scheme?
  answer: A minor, through a guardian
  explanation: The scheme is for resident individuals, including minors.
  wrong:
    A Hindu undivided family, through its karta: It is not an individual, and is outside the scheme.
    A firm, through its managing partner: Firms, companies and trusts are outside the scheme.
    All of these: Families and firms cannot use it.
