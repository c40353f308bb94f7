material-suppliers:
  unit: environment
  section: environment
  stem: Which of these belongs to a firm's micro environment rather than its macro environment?
  answer: Its material suppliers
  explanation: The micro environment is made up of parties close to the firm, such as suppliers, customers and competitors.
  wrong:
    The national rate of inflation: This affects all businesses, so it is a macro factor.
    The age profile of the population: Demography is a macro factor.
    The country's foreign policy: This is a political factor in the macro environment.
culture:
  unit: environment
  section: environment
  stem: Which of these is part of a firm's internal environment?
  answer: Its culture
  explanation: 'The internal environment lies within the firm and is largely under its control: its values, people, structure and resources.'
  wrong:
    Its competitors: They are outside the firm, in its micro environment.
    Its retail customers: They are outside the firm, in its micro environment.
    Its country's tax laws: They are outside the firm, in its macro environment.
impact-relative:
  unit: environment
  section: environment
  stem: The same ban on plastic bags hurts their makers but helps makers of jute bags. Which feature of the business environment does this show?
  answer: Its impact is relative
  explanation: One change can be a threat to one business and an opportunity for another, so its effect depends on who faces it.
  wrong:
    Its forces are static: The ban is itself a change. The environment is dynamic.
    Its forces are controllable: Neither group of makers controls the ban.
    Its impact is uniform: The two groups are affected in opposite ways.
dynamic-environment:
  unit: environment
  section: environment
  stem: Tastes, technology and competitors keep changing. Which feature of the business environment is this?
  answer: It is dynamic
  explanation: The environment does not stand still, so a firm must keep adapting.
  wrong:
    It is relative: That means that its effect differs between firms and places.
    It is internal: Tastes, technology and competitors lie outside the firm.
    None of these: Constant change is what makes the environment dynamic.
marketing-intermediaries:
  unit: environment
  section: environment
  stem: In a manufacturer's micro environment, what are the wholesalers and agents who carry its goods to buyers called?
  answer: Marketing intermediaries
  explanation: They help the firm to promote, sell and distribute its products.
  wrong:
    Suppliers: Those provide the firm's inputs.
    Publics: Those are groups, such as the media, that take an interest in the firm.
    Internal stakeholders: Those are within the firm, such as its employees.
controllable-factor:
  unit: environment
  section: environment
  stem: Which of these can a single firm ordinarily control?
  answer: None of these
  explanation: All three are macro forces, to which a firm must adapt. What it can control is its internal environment.
  wrong:
    The rate of inflation: That results from conditions in the whole economy.
    The growth of population: That is a demographic force beyond any firm.
    The rates of tax: Those are set by the government.
environmental-scanning:
  unit: environment
  section: scanning
  stem: What is the process of watching a firm's surroundings to spot emerging opportunities and threats called?
  answer: Environmental scanning
  explanation: Scanning gathers and interprets information on outside trends, so that the firm can act early.
  wrong:
    Environmental auditing: That checks how well the firm keeps to ecological standards.
    Market segmentation: That divides buyers into groups with similar needs.
    Internal appraisal: That looks inside the firm, at its strengths and weaknesses.
rising-demand-scooters-rural:
  unit: environment
  section: scanning
  stem: In a SWOT analysis of a scooter maker, which of these is an opportunity?
  answer: Rising demand for scooters in rural markets
  explanation: An opportunity is a favourable condition outside the firm.
  wrong:
    Its own skilled team of designers: This is favourable but internal, so it is a strength.
    Its own outdated assembly line: This is unfavourable and internal, so it is a weakness.
    The entry of a low-cost rival: This is external but unfavourable, so it is a threat.
freedom-all-risk:
  unit: environment
  section: scanning
  stem: Which of these is not a benefit that a firm can expect from studying its environment?
  answer: Freedom from all risk
  explanation: Study helps a firm to foresee and prepare for change, but the future stays uncertain.
  wrong:
    Early warning of coming threats: This is a benefit, and gives the firm time to respond.
    A first move on new opportunities: This is a benefit of spotting a trend before rivals do.
    A sounder basis for its plans: This is a benefit, since plans rest on assumptions about the environment.
morale-employees-within-firm:
  unit: environment
  section: scanning
  stem: Which of these is not one of Porter's five forces of industry competition?
  answer: The morale of the employees within the firm
  explanation: Morale is internal to a firm. The five forces are rivalry, new entrants, substitutes, buyers and suppliers.
  wrong:
    The bargaining power of suppliers: 'This is one of the forces: strong suppliers raise input prices.'
    The threat from substitute products: 'This is one of the forces: substitutes cap the prices that can be charged.'
    The threat of new entrants: 'This is one of the forces: easy entry holds profits down.'
broad-external-forces-act:
  unit: pestel
  section: pestel
  stem: What does a PESTEL analysis examine?
  answer: The broad external forces that act on a business and its industry
  explanation: PESTEL surveys political, economic, social, technological, environmental and legal forces, which lie outside the firm.
  wrong:
    The internal strengths and weaknesses of a business: Those form the internal half of a SWOT analysis.
    The chain of activities that add value in a business: That is value chain analysis.
    The past profits and liquidity of a business: That is financial statement analysis.
opportunities-threats:
  unit: pestel
  section: pestel
  stem: The findings of a PESTEL analysis feed into which two parts of a SWOT analysis?
  answer: Opportunities and threats
  explanation: PESTEL looks only outside the firm, and these are the two external parts of SWOT.
  wrong:
    Strengths and weaknesses: Both are internal, and come from appraising the firm itself.
    Strengths and opportunities: Both are favourable, but strengths are internal.
    Weaknesses and threats: Both are unfavourable, but weaknesses are internal.
psychological:
  unit: pestel
  section: pestel
  stem: Which of these is not one of the six headings of PESTEL?
  answer: Psychological
  explanation: The headings are political, economic, social, technological, environmental and legal.
  wrong:
    Technological: This is the T, which covers innovation and automation.
    Environmental: This is one E, which covers climate and natural resources.
    Political: This is the P, which covers the government's stability and policy.
pest-to-pestel:
  unit: pestel
  section: pestel
  stem: Which two headings does PESTEL add to the older PEST analysis?
  answer: Environmental and legal
  explanation: PEST already covered political, economic, social and technological factors.
  wrong:
    Economic and legal: Economic factors were already in PEST.
    Ethical and logistical: Neither is a heading of PESTEL.
    Educational and labour-related: These fall under the social and economic headings.
pestel-limitation:
  unit: pestel
  section: pestel
  stem: Which of these is a limitation of PESTEL analysis?
  answer: Its findings soon go out of date
  explanation: Outside forces keep changing, so the analysis must be repeated.
  wrong:
    It ignores the actions of government: The political and legal headings cover these.
    It looks at nothing outside the firm: It looks wholly outside the firm.
    All of these: PESTEL looks outside the firm, and covers the actions of government.
political:
  unit: pestel
  section: political-legal
  stem: A company puts off investing in a country because its governments keep falling and elections are frequent. Under which PESTEL heading does this fall?
  answer: Political
  explanation: The stability of government and the direction of its policy are political factors.
  wrong:
    Legal: That covers particular laws and rulings that a business must obey.
    Social: That covers culture, lifestyles and population.
    Economic: That covers growth, inflation and interest rates, none of which is the cause here.
legal:
  unit: pestel
  section: political-legal
  stem: A court rules that the consumer protection statute makes sellers liable for misleading labels. Under which PESTEL heading does this fall?
  answer: Legal
  explanation: Statutes and court rulings that bind a business are legal factors.
  wrong:
    Political: That covers the government's stability and policy. This is a court applying a statute.
    Social: Consumers benefit, but the duty comes from law and not from custom.
    Economic: That covers conditions such as income, inflation and interest rates.
legal-factor-example:
  unit: pestel
  section: political-legal
  stem: Which of these belongs to the legal environment of a business?
  answer: All of these
  explanation: The legal environment is the whole body of statutes and rulings that a business must obey.
  wrong:
    Labour statutes: They are part of it, and so are patent rules and court judgments.
    Patent rules: They are part of it, and so are labour statutes and court judgments.
    Court judgments: They are part of it, and so are labour statutes and patent rules.
social:
  unit: pestel
  section: social-technological
  stem: Consumers become more health-conscious and turn from fried snacks to millet foods. Under which PESTEL heading does this fall?
  answer: Social
  explanation: Changes in attitudes, habits and lifestyles are social factors.
  wrong:
    Economic: The cause is a change in attitudes, not in incomes or prices.
    Technological: No new method or invention caused the change.
    Political: No act of government caused the change.
technological:
  unit: pestel
  section: social-technological
  stem: Online streaming is invented, and shops that rent out film discs lose their customers. Under which PESTEL heading does the cause fall?
  answer: Technological
  explanation: An innovation that makes an older product obsolete is a technological factor.
  wrong:
    Environmental: In PESTEL this means the natural world, not surroundings in general.
    Economic: The shops lose income, but the cause is an invention.
    Legal: No law stopped the renting of discs.
environmental:
  unit: pestel
  section: social-technological
  stem: A tea estate's yield falls after years of rising temperatures and erratic rain. Under which PESTEL heading does the cause fall?
  answer: Environmental
  explanation: Climate, weather and natural resources are environmental, or ecological, factors.
  wrong:
    Technological: The estate's methods and machines have not changed.
    Economic: The loss is financial, but its cause is the climate.
    Social: That covers people's values and habits.
exchange-rate-national-currency:
  unit: pestel
  section: social-technological
  stem: Which of these is not a demographic factor in the business environment?
  answer: The exchange rate of the national currency
  explanation: Demography describes the population. The exchange rate is an economic factor.
  wrong:
    The age structure of the people: This describes the population, so it is demographic.
    The movement of people to the cities: Migration changes where people live, so it is demographic.
    The average size of a family: This describes households, so it is demographic.
demographic-dividend:
  unit: pestel
  section: social-technological
  stem: From what does a country's demographic dividend arise?
  answer: A large share of people of working age
  explanation: With more workers and fewer dependants, output and saving can grow faster.
  wrong:
    A large share of retired people: An ageing population raises the burden of dependants.
    A high payout of profits by its companies: That is a dividend on shares, and is unrelated.
    A rapid rise in the number of infants: Infants are dependants, and add no workers for many years.
sustainable-development:
  unit: pestel
  section: social-technological
  stem: What is growth that meets present needs without harming the prospects of future generations called?
  answer: Sustainable development
  explanation: It uses resources and the environment in a way that can continue.
  wrong:
    Inclusive growth: That is growth whose benefits reach all sections of society.
    Import substitution: That replaces foreign goods with home production.
    Balanced regional development: That spreads growth evenly across areas.
triple-bottom-line:
  unit: pestel
  section: social-technological
  stem: What are the three parts of the triple bottom line?
  answer: People, planet and profit
  explanation: It judges a business on its social, environmental and financial results.
  wrong:
    Product, price and promotion: These belong to the marketing mix.
    Sales, costs and taxes: These all lead to the ordinary financial bottom line.
    Owners, lenders and managers: These are groups of stakeholders.
economic:
  unit: economic
  section: economic-conditions
  stem: Interest rates rise, and a builder finds that fewer families can afford home loans. Under which PESTEL heading does this fall?
  answer: Economic
  explanation: Interest rates, inflation, incomes and exchange rates are economic factors.
  wrong:
    Social: That covers values, lifestyles and population. Here it is the cost of credit that changed.
    Legal: No law or regulation on building has changed.
    Environmental: That covers climate, pollution and natural resources.
imports-cost-more-exports:
  unit: economic
  section: economic-conditions
  stem: An Indian firm's imports and exports are both priced in dollars. Other things being equal, what does a fall in the rupee's value against the dollar do to them?
  answer: Imports cost more and exports earn more, in rupees
  explanation: Each dollar now exchanges for more rupees, whether it is paid for imports or received for exports.
  wrong:
    Imports cost less and exports earn less, in rupees: That follows a rise in the rupee's value.
    Imports cost more and exports earn less, in rupees: Each dollar of exports now brings in more rupees, not fewer.
    Imports cost less and exports earn more, in rupees: Each dollar of imports now takes more rupees, not fewer.
falling-output-rising-unemployment:
  unit: economic
  section: economic-conditions
  stem: Which conditions normally mark the recession phase of a business cycle?
  answer: Falling output and rising unemployment
  explanation: In a recession demand weakens, so firms cut production, investment and jobs.
  wrong:
    Rising output and falling unemployment: That marks recovery and expansion.
    Peak output and shortages of labour: That marks a boom.
    Rising investment and growing confidence: That marks a recovery.
gross-domestic-product:
  unit: economic
  section: economic-conditions
  stem: What is the value of all final goods and services produced within a country in a year called?
  answer: Gross domestic product
  explanation: GDP is the usual measure of the size and growth of an economy.
  wrong:
    Disposable income: That is what households have left after direct taxes.
    Balance of payments: That records a country's dealings with the rest of the world.
    Per capita income: That is national income divided by the population.
stagflation:
  unit: economic
  section: economic-conditions
  stem: Prices are rising fast, while output is stagnant and unemployment is high. What is this condition?
  answer: Stagflation
  explanation: The word joins stagnation and inflation, which here occur together.
  wrong:
    Deflation: That is a sustained fall in prices.
    Disinflation: That is a slowing in the rise of prices.
    Economic boom: A boom has high output and low unemployment.
disposable-income:
  unit: economic
  section: economic-conditions
  stem: Other things being equal, what does a cut in personal income tax tend to raise?
  answer: Both disposable income and consumer demand
  explanation: Households keep more of their income, and spend a part of the gain.
  wrong:
    Disposable income, while lowering consumer demand: People with more to spend normally buy more, not less.
    Consumer demand, while lowering disposable income: A lower tax leaves more income in hand, not less.
    Neither disposable income nor consumer demand: Disposable income is income less direct taxes, so it must rise.
public-private-sectors-operate:
  unit: economic
  section: systems-policies
  stem: What marks off a mixed economy from both a purely capitalist and a purely socialist one?
  answer: The public and private sectors operate side by side
  explanation: In a mixed economy, both private firms and the state own resources, and both prices and government policy guide their use.
  wrong:
    The state owns all of the means of production: That is a purely socialist economy.
    Market prices alone allocate all the resources: That is a purely capitalist economy.
    Farming and industry exist side by side: That is true of almost any economy, whatever its system.
raising-government-spending-national:
  unit: economic
  section: systems-policies
  stem: Which of these is a measure of fiscal policy, as distinct from monetary or trade policy?
  answer: Raising government spending on national highways
  explanation: Fiscal policy works through the government's spending, taxes and borrowing.
  wrong:
    Raising the cash reserve ratio of banks: That is monetary policy, run by the central bank.
    Lowering the repo rate: That is monetary policy, run by the central bank.
    Removing a quota on imports: That is trade policy.
price-mechanism:
  unit: economic
  section: systems-policies
  stem: What chiefly allocates resources in a capitalist economy?
  answer: The price mechanism
  explanation: Prices set by demand and supply signal what is profitable to produce.
  wrong:
    A central planning body: That allocates resources under socialism.
    Custom and tradition: Those guide a traditional economy.
    A system of ration cards: Rationing replaces the market with official quotas.
tariff:
  unit: economic
  section: systems-policies
  stem: What is a tax on imported goods called?
  answer: A tariff
  explanation: It raises the price of imports, and so protects home producers.
  wrong:
    A quota: That limits the quantity imported.
    A subsidy: That is a payment by the government to producers.
    An embargo: That is a ban on trade.
niti-aayog:
  unit: economic
  section: systems-policies
  stem: Which body replaced India's Planning Commission in 2015?
  answer: NITI Aayog
  explanation: It advises the Union and the States on policy, as the government's think tank.
  wrong:
    Finance Commission: That is a much older body, which advises on sharing taxes.
    GST Council: That recommends the rates and rules of GST.
    Lokpal: That inquires into charges of corruption.
globalisation:
  unit: economic
  section: reforms
  stem: What is the growing integration of national economies through trade, investment and technology called?
  answer: Globalisation
  explanation: Globalisation links markets across borders, so that goods, capital and ideas move more freely.
  wrong:
    Privatisation: That moves ownership or control from the state to private hands.
    Nationalisation: That brings private businesses under state ownership.
    Protectionism: That shields home producers from imports, and so holds back integration.
disinvestment:
  unit: economic
  section: reforms
  stem: What is a government's sale of part of its shareholding in a public sector enterprise called?
  answer: Disinvestment
  explanation: In disinvestment the government sells shares that it holds, whether or not it gives up control.
  wrong:
    Devaluation: That is an official cut in the external value of the currency.
    Deregulation: That removes rules and controls, without any sale of shares.
    Demonetisation: That withdraws the legal tender status of a currency note.
ending-need-licence-set:
  unit: economic
  section: reforms
  stem: Which of these is an example of liberalisation, as distinct from privatisation?
  answer: Ending the need for a licence to set up a factory
  explanation: Liberalisation removes controls on business. Privatisation changes who owns or runs an enterprise.
  wrong:
    Selling a state-owned airline to a private business group: That transfers ownership, so it is privatisation.
    Handing control of a state hotel to a private buyer: That transfers control, so it is privatisation.
    Bringing a private bank under state ownership: That is nationalisation.
widening-state-monopolies:
  unit: economic
  section: reforms
  stem: Which of these was not part of India's economic reforms of 1991?
  answer: Widening state monopolies
  explanation: The reforms cut the list of industries reserved for the public sector.
  wrong:
    Ending licensing for most industries: This was a central part of liberalisation.
    Allowing more foreign direct investment in industry: The reforms opened many industries to foreign investment.
    Lowering tariffs on imports: The reforms lowered trade barriers in stages.
reform-trigger:
  unit: economic
  section: reforms
  stem: What was the immediate cause of India's economic reforms of 1991?
  answer: A balance of payments crisis
  explanation: Foreign exchange reserves had fallen so low that they could pay for just a few weeks of imports.
  wrong:
    A large surplus in the budget: The government was running a large deficit.
    A long fall in the price level: Inflation was high at the time.
    The introduction of a national GST: That came in 2017.
foreign-direct-investment:
  unit: economic
  section: reforms
  stem: A Korean company builds and runs its own factory in India. What is this?
  answer: Foreign direct investment
  explanation: The investor takes a lasting interest in the business, and controls it.
  wrong:
    Foreign portfolio investment: That is buying securities without control.
    External commercial borrowing: That is a loan raised abroad by an Indian firm.
    Disinvestment: That is the government's sale of its shares.
world-trade-organization:
  unit: economic
  section: reforms
  stem: Which body succeeded GATT in 1995, and sets the rules of international trade?
  answer: WTO
  explanation: The World Trade Organization administers trade agreements and settles disputes between its members.
  wrong:
    IMF: The International Monetary Fund lends to countries in payment difficulties.
    World Bank: That finances development projects.
    ILO: The International Labour Organization sets labour standards.
fear-unknown-unprecedentedness:
  unit: vucafu
  section: vucafu
  stem: In VUCAFU, what do the last two letters stand for?
  answer: Fear of the unknown and unprecedentedness
  explanation: VUCAFU extends volatility, uncertainty, complexity and ambiguity with the fear of the unknown and events that have no precedent.
  wrong:
    Flexibility of response and understanding: These are ways of coping, while VUCAFU names the conditions faced.
    Financial instability and underemployment: These are economic conditions, and belong in a PESTEL analysis.
    Fluctuation of demand and underuse of capacity: Fluctuation is already covered by volatility.
situation-has-several-meanings:
  unit: vucafu
  section: vucafu
  stem: In the VUCA framework, what does ambiguity mean?
  answer: A situation has several meanings
  explanation: Under ambiguity the meaning of events is unclear, and cause and effect are not understood.
  wrong:
    A situation changes quickly and sharply: That is volatility.
    A situation has many interlinked parts: That is complexity.
    A situation arouses dread of what may come: That is fear of the unknown, which VUCAFU adds.
volatility:
  unit: vucafu
  section: vucafu
  stem: An airline sees fuel prices swing sharply up and down from week to week, for reasons that it understands well. Which element of VUCAFU is this chiefly?
  answer: Volatility
  explanation: Volatility is the speed and size of change, even where the causes are known.
  wrong:
    Ambiguity: That needs an unclear meaning, and here the causes are understood.
    Complexity: That arises from many linked parts, not the swings of one price.
    Unprecedentedness: Swings in fuel prices have been seen many times before.
complexity:
  unit: vucafu
  section: vucafu
  stem: An exporter deals with 900 interdependent suppliers under the stable, published rules of 30 countries. Which element of VUCAFU is this chiefly?
  answer: Complexity
  explanation: Complexity comes from the number of parts and the links between them, even where each is known.
  wrong:
    Volatility: That is rapid change, and these rules are stable.
    Ambiguity: That is unclear meaning. Here the difficulty is the number of connections.
    Fear of the unknown: That is an emotional response, and none is described.
vuca-origin:
  unit: vucafu
  section: vucafu
  stem: In which field did the term VUCA originate?
  answer: Military education
  explanation: The US Army War College used it to describe conditions at the end of the Cold War.
  wrong:
    Stock market trading: Traders speak of volatility, but did not coin the term.
    Weather forecasting: Forecasters deal with uncertainty, but did not coin the term.
    Software design: The software industry adopted it much later.
uncertainty:
  unit: vucafu
  section: vucafu
  stem: A firm knows just how each possible result of a tender would affect it, but cannot tell who will win. Which element of VUCAFU is this?
  answer: Uncertainty
  explanation: The situation is well understood, but its outcome cannot be predicted.
  wrong:
    Ambiguity: That needs the meaning of events to be unclear.
    Volatility: That needs rapid, repeated swings.
    Complexity: That needs many interlinked parts.
fear-of-unknown:
  unit: vucafu
  section: vucafu
  stem: Staff resist a new system because they dread what it might mean for them. Which element of VUCAFU is this chiefly?
  answer: Fear of the unknown
  explanation: It is the anxiety that an unfamiliar future arouses, and it leads people to resist or delay.
  wrong:
    Unprecedentedness: That describes an event with no earlier parallel, not a feeling.
    Volatility: That is the speed and size of change.
    Complexity: That is the number of linked parts in a situation.
unprecedentedness:
  unit: vucafu
  section: vucafu
  stem: In 2020, firms faced worldwide lockdowns of a kind that had never occurred before. Which element of VUCAFU does this stress?
  answer: Unprecedentedness
  explanation: There was no earlier case from which to learn.
  wrong:
    Complexity: That concerns many linked parts, whether or not they are new.
    Volatility: That concerns rapid swings, which may be quite familiar.
    Ambiguity: That concerns facts that can be read in several ways.
past-data-fails:
  unit: vucafu
  section: vucafu
  stem: Which aid to decisions is least reliable when an event has no precedent?
  answer: Projecting past trends
  explanation: Past data holds no example of such an event, so it cannot show what will follow.
  wrong:
    Running small trials: Trials give fresh evidence about the new conditions.
    Tracking current sales daily: Up-to-date data shows what is really happening.
    Imagining several scenarios: Scenarios do not depend on the past repeating itself.
preparing-several-scenarios-reviewing:
  unit: responses
  section: responses
  stem: Which approach to planning best suits a volatile and uncertain environment?
  answer: Preparing for several scenarios and reviewing the plan often
  explanation: When the future cannot be forecast well, a firm needs options and must adjust as facts emerge.
  wrong:
    Fixing one detailed long-term plan and holding to it: A rigid plan soon goes out of date when conditions change.
    Projecting last year's results forward unchanged: The past is a poor guide when change is rapid.
    Delaying every decision until all the facts are known: Full information never arrives, and chances are lost meanwhile.
vuca-prime:
  unit: responses
  section: responses
  stem: Which four qualities make up "VUCA Prime", the leader's answer to a VUCA world?
  answer: Vision, understanding, clarity, agility
  explanation: They answer volatility, uncertainty, complexity and ambiguity in turn.
  wrong:
    Value, utility, cost, accountability: These are terms of economics and control, not the model's four qualities.
    Vigilance, uniformity, control, authority: Rigid control suits a stable world, not a changing one.
    Volume, urgency, caution, accuracy: These are not the qualities that the model names.
volatility-response:
  unit: responses
  section: responses
  stem: The price of a firm's main raw material swings sharply from month to month. Which response suits this best?
  answer: Hedging and keeping buffer stocks
  explanation: Forward contracts and reserves cushion the firm against sudden swings.
  wrong:
    Quoting fixed prices for years ahead: That leaves the firm bearing every rise in its costs.
    Running down its reserves of cash: That removes its cushion against a sudden rise.
    Reviewing its costs less frequently: Rapid change calls for more frequent review.
ambiguity-response:
  unit: responses
  section: responses
  stem: A firm cannot tell what buyers in a wholly new market want, or why. Which response suits this best?
  answer: Running small experiments
  explanation: Where cause and effect are unclear, cheap trials show what works.
  wrong:
    Launching at once on a full scale: That stakes everything on an untested guess.
    Copying its plan for the old market: The old market's lessons may not apply.
    Building up large stocks: Buffers guard against swings, and do not explain a market.
fear-response:
  unit: responses
  section: responses
  stem: How can managers best reduce employees' fear of the unknown during a change?
  answer: By explaining it openly and early
  explanation: Honest information and involvement leave less room for rumour and dread.
  wrong:
    By keeping it secret until the last day: Secrecy feeds rumours.
    By penalising those who ask questions: That hides the fear and deepens it.
    By leaving the news to the grapevine: Informal news is often distorted.
complexity-response:
  unit: responses
  section: responses
  stem: Hundreds of overlapping products and procedures make a firm hard to manage. Which response best meets this complexity?
  answer: Simplifying its range and processes
  explanation: Fewer parts and links make the effects of a decision easier to see.
  wrong:
    Holding a larger reserve of cash: A buffer guards against volatility, and leaves the tangle as it is.
    Hedging the prices of its inputs: That deals with swings in prices, not with the number of linked parts.
    Adding a separate rule for every case: More rules add to the complexity.
resilience:
  unit: responses
  section: resilience
  stem: What is a firm's ability to absorb a shock and recover from it called?
  answer: Resilience
  explanation: A resilient firm has the reserves and alternatives that let it keep going and rebuild.
  wrong:
    Efficiency: That is using the least input, and may leave no cushion for shocks.
    Profitability: That is the ability to earn a surplus.
    Market power: That is the ability to influence price.
agility-practice:
  unit: responses
  section: resilience
  stem: Which practice makes an organisation more agile?
  answer: Letting small teams take decisions
  explanation: Those nearest to a change can then respond without waiting for approval.
  wrong:
    Adding more levels of approval: Each level slows the response.
    Freezing its plans for five years: A frozen plan cannot follow the market.
    All of these: More approvals and frozen plans both slow a firm down.
continuity-plan:
  unit: responses
  section: resilience
  stem: Which plan sets out how essential work will go on during a flood or a cyber attack?
  answer: Business continuity plan
  explanation: It names the vital activities, and the backup sites, systems and people for them.
  wrong:
    Management succession plan: That prepares people to fill key posts in future.
    Marketing plan: That sets out how products will be promoted and sold.
    Capital expenditure plan: That lists the long-term assets to be bought.
