neobank:
  unit: sectors
  section: fintech
  stem: An Indian app with no branches or banking licence offers accounts and cards under its own brand, through a licensed partner bank. What is it?
  answer: A neobank
  explanation: A neobank supplies the digital service, while its partner bank holds the deposits.
  wrong:
    A payments bank: That holds its own licence from the Reserve Bank.
    A small finance bank: That is itself a licensed bank, which takes deposits and lends.
    A credit bureau: That keeps records of borrowers' repayments.
regtech:
  unit: sectors
  section: fintech
  stem: A start-up sells banks software that verifies customers' identity, flags suspicious transfers and prepares returns for their supervisor. Which branch of FinTech is this?
  answer: RegTech
  explanation: Regulatory technology automates compliance, monitoring and reporting.
  wrong:
    InsurTech: That applies technology to selling insurance and settling claims.
    WealthTech: That helps people to invest and manage savings.
    PayTech: That moves money between payers and payees.
edtech-children:
  unit: sectors
  section: edtech-and-health
  source: dpdp 9(3)
  stem: With parents' consent, an EdTech app holds data on 14-year-olds. It wants to use this to aim advertisements at them. With no exemption notified, what does the Digital Personal Data Protection Act, 2023 provide?
  answer: It is barred, despite the consent
  explanation: The Act forbids targeted advertising directed at children, who are those under 18.
  wrong:
    It is allowed, as the parents have consented: Consent permits processing, but does not lift this ban.
    It is allowed, as the users are over 13: A person is a child under the Act until 18.
    It is barred, unless the pupils agree: A child's own agreement makes no difference.
telemedicine:
  unit: sectors
  section: edtech-and-health
  stem: What is the diagnosis and treatment of patients at a distance, by video or phone, called?
  answer: Telemedicine
  explanation: It brings a doctor's advice to patients who are far away, and is a main branch of HealthTech.
  wrong:
    Telematics: That sends data from vehicles, for tracking and insurance.
    Bioinformatics: That analyses biological data by computer.
    Biometrics: That identifies people by their bodily features.
idex:
  unit: sectors
  section: defence-and-space
  basis: Ministry of Defence's iDEX scheme
  stem: Which government initiative gives start-ups grants to build prototypes that answer challenges set by the armed forces?
  answer: iDEX
  explanation: Innovations for Defence Excellence was launched by the Ministry of Defence in 2018.
  wrong:
    ONDC: That is an open network for digital commerce.
    GeM: That is the Government's online marketplace for its purchases.
    ASPIRE: That promotes rural and farm-based enterprise.
in-space:
  unit: sectors
  section: defence-and-space
  basis: Indian Space Policy, 2023
  stem: A private Indian start-up wants to launch its own small satellite. Which single-window agency authorises this?
  answer: IN-SPACe
  explanation: The Indian National Space Promotion and Authorisation Centre permits and promotes private space activity.
  wrong:
    NSIL: NewSpace India Limited is a government company that sells space services.
    DRDO: That carries out research for defence.
    DGCA: That regulates civil aviation.
cobot:
  unit: sectors
  section: automation
  stem: In robotics, what is a "cobot"?
  answer: A robot made to work safely beside people
  explanation: A collaborative robot senses contact and limits its force, so that it can share a workspace.
  wrong:
    A program that chats with a firm's customers: That is a chatbot.
    A robot that several firms own jointly: The "co" stands for collaborative, not co-owned.
    A program that copies data between systems: That is a software bot, used in process automation.
vba:
  unit: sectors
  section: automation
  stem: For what would a small firm typically use VBA?
  answer: Automating tasks in spreadsheets
  explanation: Visual Basic for Applications is the language of macros in Excel and other Office programs.
  wrong:
    Recording deals on a blockchain: That needs a distributed ledger, not a macro language.
    Hosting its website on the cloud: VBA runs inside desktop programs, and hosts nothing.
    All of these: It is a macro language, not a ledger or a hosting service.
precision-farming:
  unit: agriculture
  section: agritech
  stem: Using drone images and soil sensors, a start-up tells farmers how much fertiliser each patch of a field needs. What is this practice?
  answer: Precision farming
  explanation: Inputs are matched to the measured needs of each small area, which cuts waste and raises yields.
  wrong:
    Vertical farming: That grows crops indoors, in stacked layers.
    Contract farming: That grows a crop for a buyer on terms agreed beforehand.
    Organic farming: That avoids synthetic fertilisers and pesticides.
hydroponics:
  unit: agriculture
  section: agritech
  stem: What is growing crops in a solution of nutrients, without soil, called?
  answer: Hydroponics
  explanation: It needs little land and water, and so suits farms in and near cities.
  wrong:
    Agroforestry: That grows trees and crops on the same land.
    Pisciculture: That is the farming of fish.
    Vermiculture: That is the rearing of earthworms for compost.
agropreneur:
  unit: agriculture
  section: agritech
  stem: Four people in a village depend on turmeric. Who is best described as an agropreneur?
  answer: Lata, who processes her crop and sells it under a brand
  explanation: An agropreneur runs farming as a business, taking risks to add value and reach markets.
  wrong:
    Mohan, who grows just enough for his own household: That is subsistence farming.
    Nasir, who lets out his field for a fixed yearly rent: He earns rent, and runs no enterprise.
    Omana, who harvests others' crops for a daily wage: She is a worker, and bears no business risk.
producer-company:
  unit: agriculture
  section: farmer-bodies
  source: companies 378C(1)
  stem: Some mango growers, all individuals, want to form a Producer Company to market their fruit together. How many of them are needed, at least?
  answer: Ten
  explanation: Ten or more individual producers, or two or more producer institutions, may form one.
  wrong:
    Two: Two are enough if they are producer institutions.
    Seven: That is the minimum for a public company.
    Fifty: The Act asks for far fewer.
e-nam:
  unit: agriculture
  section: farmer-bodies
  basis: National Agriculture Market scheme
  stem: What is e-NAM?
  answer: An online market for farm produce
  explanation: The National Agriculture Market joins regulated mandis, so that more buyers can bid for a farmer's produce.
  wrong:
    An insurance scheme that covers the loss of crops: That is the Pradhan Mantri Fasal Bima Yojana.
    A card that gives farmers short-term credit: That is the Kisan Credit Card.
    A yearly cash transfer to farming families: That is PM-KISAN.
women-owned-enterprise:
  unit: inclusion
  section: women
  basis: Stand-Up India scheme guidelines
  stem: Under the usual test in Indian government schemes, which of these companies counts as a woman's enterprise?
  answer: One in which a woman holds 55% and has control
  explanation: Schemes generally ask that women hold at least 51% of the shares, and the controlling stake.
  wrong:
    One that a woman manages, while holding 10%: Managing without majority ownership does not meet the test.
    One in which a woman and a man hold 50% each: Half falls short of 51%.
    One owned by men, whose staff are 90% women: Employing women does not make it theirs.
stand-up-india:
  unit: inclusion
  section: women
  basis: Stand-Up India scheme guidelines
  stem: Which scheme was launched in 2016 to give women and SC or ST borrowers bank loans of ₹10 lakh to ₹1 crore for new enterprises?
  answer: Stand-Up India
  explanation: It asked each bank branch to finance greenfield ventures of at least one woman and one SC or ST borrower.
  wrong:
    Startup India: That supports innovative ventures, whoever founds them.
    Make in India: That promotes investment in manufacturing.
    PM SVANidhi: That gives small loans to street vendors.
self-help-group:
  unit: inclusion
  section: women
  stem: Fifteen village women save a small sum each week, lend the pool among themselves, and later get a bank loan together without collateral. What have they formed?
  answer: A self-help group
  explanation: Its record of saving and its members' mutual pressure take the place of security.
  wrong:
    A producer company: That is an incorporated body for producing or marketing.
    An angel network: That is a group of wealthy investors in start-ups.
    A chit fund: There each instalment's pool goes to one member, by lot or auction.
social-business:
  unit: inclusion
  section: social-enterprise
  stem: A firm sells cheap fortified food to end malnutrition, and covers its costs from sales. If it is a "social business" as Muhammad Yunus defines one, what do its outside investors get?
  answer: Their capital, but no dividend
  explanation: A social business is a non-loss, non-dividend company. Its profit stays in, to extend its work.
  wrong:
    Their capital back, with a market return: That is what a commercial investor seeks.
    A dividend, but not their capital: It is the capital that is returned, and no dividend is paid.
    Nothing, as their money is a gift: That is charity, from which a social business differs.
social-stock-exchange:
  unit: inclusion
  section: social-enterprise
  basis: SEBI's Social Stock Exchange framework
  stem: Which instrument was created for not-for-profit organisations to raise funds on India's Social Stock Exchange?
  answer: Zero coupon zero principal instruments
  explanation: They pay no interest and return no principal, so the funder's reward is the reported social impact.
  wrong:
    Deep discount bonds: Those pay no coupon, but are repaid at their face value.
    Compulsorily convertible debentures: Those turn into the equity of a company run for profit.
    Shares with differential voting rights: Those are equity, which gives ownership.
bottom-of-pyramid:
  unit: msme
  section: emerging-markets
  stem: A firm earns a thin margin on a vast volume by selling ₹2 sachets of water purifier to very poor households. Whose "bottom of the pyramid" idea does it follow?
  answer: Prahalad's
  explanation: He argued that the poor form a large market, which firms can serve at a profit with affordable products.
  wrong:
    Porter's: He is known for the five forces and the value chain.
    Maslow's: His pyramid ranks human needs, not incomes.
    Drucker's: He is known for management by objectives.
institutional-voids:
  unit: msme
  section: emerging-markets
  stem: Entering an emerging market, an online seller finds no credit bureaus, reliable couriers or quick courts, and must build its own substitutes. What are such gaps called?
  answer: Institutional voids
  explanation: The intermediaries and systems that let buyers and sellers deal with confidence are missing.
  wrong:
    Non-tariff barriers: Those are rules that restrict imports.
    Negative externalities: Those are costs that an activity puts on outsiders.
    Exit barriers: Those are the costs of leaving an industry.
leapfrogging:
  unit: msme
  section: emerging-markets
  stem: What is it called when an economy goes straight from cash to mobile payments, without ever adopting cards widely?
  answer: Leapfrogging
  explanation: With little old infrastructure to protect, an emerging market can skip a stage of technology.
  wrong:
    Offshoring: That moves work to another country.
    Demonetisation: That withdraws a currency note's status as legal tender.
    Dollarisation: That is the use of a foreign currency in place of one's own.
sibling-partnership:
  unit: family
  section: family-business
  stem: A founder leaves her company equally to her three children, who now own and run it together. Which stage of family ownership has it reached?
  answer: Sibling partnership
  explanation: Control has passed from one owner to brothers and sisters, who must learn to share it.
  wrong:
    Controlling owner: That was the stage under the founder.
    Cousin consortium: That comes when ownership spreads to the next generation's branches.
    Public ownership: That needs shares to be held by outside investors.
socioemotional-wealth:
  unit: family
  section: family-business
  stem: A family refuses a very generous bid for its firm, because it prizes its name, its control and handing the firm on. What is it protecting?
  answer: Socioemotional wealth
  explanation: This is the non-financial value that a family draws from owning its business.
  wrong:
    Shareholder value: In money terms, selling would have served that better.
    Economic value added: That is profit above the cost of capital.
    Liquidity: A sale would have given the family more cash, not less.
ownership-and-management:
  unit: family
  section: succession
  stem: A retiring founder's children want to keep the family's firm, but none is able or willing to run it. Which plan fits?
  answer: Pass on the shares, and hire a professional chief
  explanation: Ownership and management can be handed over separately.
  wrong:
    Make the eldest child its managing director: Birth order does not supply ability or willingness.
    Sell the whole firm to its senior managers: The family would lose the ownership that it wants.
    Put off any decision until the founder dies: An unplanned succession invites disputes and drift.
family-trust:
  unit: family
  section: succession
  stem: A founder wants her controlling shares to stay in one block for generations, while her many descendants share the income. Which arrangement suits this?
  answer: A family trust
  explanation: Trustees hold and vote the shares together, and pay the income to the beneficiaries.
  wrong:
    Equal gifts to each heir: Each heir could then vote or sell separately.
    An initial public offer: That spreads ownership among outsiders.
    A power of attorney: That ordinarily ends on her death, and passes no ownership.
gift-of-shares:
  unit: family
  section: transfer-tax
  source: income-tax 70(1)(b), 73(1) and 92(3)
  stem: A founder bought her company's unlisted shares for ₹10 lakh in 2012. In tax year 2026-27, when they are worth ₹4 crore, she gives them to her son. What is his cost when he later sells them?
  answer: ₹10 lakh
  explanation: The gift to a relative is taxed on neither of them, and he takes over the previous owner's cost.
  wrong:
    ₹4 crore: The cost is not raised to market value, since the gift was not taxed.
    ₹3.9 crore: That is the gain which had built up by the date of the gift.
    Nil: He paid nothing, but the law gives him his mother's cost.
micro-limits:
  unit: msme
  section: msme-classes
  basis: MSME classification notification of March 2025
  stem: Under the limits in force from April 2025, how large can a micro enterprise's investment and turnover be?
  answer: ₹2.5 crore and ₹10 crore
  explanation: An enterprise is micro while it is within both of these limits.
  wrong:
    ₹1 crore and ₹5 crore: Those were the limits from July 2020 to March 2025.
    ₹25 crore and ₹100 crore: Those are the limits for a small enterprise.
    ₹10 crore and ₹50 crore: Those were the earlier limits for a small enterprise.
treds:
  unit: msme
  section: msme-finance
  basis: RBI's TReDS guidelines
  stem: A small manufacturer has an invoice accepted by a large company. It wants financiers to bid online to pay it now. Which platform does this?
  answer: TReDS
  explanation: The Trade Receivables Discounting System auctions MSMEs' invoices to financiers, without recourse to the seller.
  wrong:
    Udyam: That registers an enterprise as micro, small or medium.
    GeM: That is where government bodies buy goods and services.
    Samadhaan: That was set up for complaints about delayed payments.
credit-guarantee:
  unit: msme
  section: msme-finance
  basis: CGTMSE scheme
  stem: A bank finds a micro unit's ₹60 lakh project sound, but the owner has no collateral to offer. Which arrangement is meant to let the loan go ahead?
  answer: A guarantee from CGTMSE
  explanation: The Credit Guarantee Fund Trust for Micro and Small Enterprises covers much of a lender's loss on such loans.
  wrong:
    A Shishu loan under MUDRA: Those loans go up to just ₹50,000.
    Insurance from DICGC: That protects a bank's depositors.
    Cover from ECGC: That covers the risks of export credit.
mudra-category:
  unit: msme
  section: msme-finance
  basis: Pradhan Mantri MUDRA Yojana
  stem: A tailor borrows ₹3 lakh under the Pradhan Mantri MUDRA Yojana to buy machines. In which category does the loan fall?
  answer: Kishore
  explanation: Kishore covers loans above ₹50,000 and up to ₹5 lakh.
  wrong:
    Shishu: That covers loans up to ₹50,000.
    Tarun: That covers loans above ₹5 lakh and up to ₹10 lakh.
    None of these: A loan of this size to a micro business is within the scheme.
