broad-external-forces-act:
  unit: general
  section: general
  stem: What does a PESTEL analysis examine?
  answer: The broad external forces that act on a business and its industry
  explanation: PESTEL surveys political, economic, social, technological, environmental and legal forces, which lie outside the firm.
  wrong:
    The internal strengths and weaknesses of a business: Those form the internal half of a SWOT analysis.
    The chain of activities that add value in a business: That is value chain analysis.
    The past profits and liquidity of a business: That is financial statement analysis.
fear-unknown-unprecedentedness:
  unit: general
  section: general
  stem: In VUCAFU, what do the last two letters stand for?
  answer: Fear of the unknown and unprecedentedness
  explanation: VUCAFU extends volatility, uncertainty, complexity and ambiguity with the fear of the unknown and events that have no precedent.
  wrong:
    Flexibility of response and understanding: These are ways of coping, while VUCAFU names the conditions faced.
    Financial instability and underemployment: These are economic conditions, and belong in a PESTEL analysis.
    Fluctuation of demand and underuse of capacity: Fluctuation is already covered by volatility.
environmental-scanning:
  unit: general
  section: general
  stem: What is the process of watching a firm's surroundings to spot emerging opportunities and threats called?
  answer: Environmental scanning
  explanation: Scanning gathers and interprets information on outside trends, so that the firm can act early.
  wrong:
    Environmental auditing: That checks how well the firm keeps to ecological standards.
    Market segmentation: That divides buyers into groups with similar needs.
    Internal appraisal: That looks inside the firm, at its strengths and weaknesses.
globalisation:
  unit: general
  section: general
  stem: What is the growing integration of national economies through trade, investment and technology called?
  answer: Globalisation
  explanation: Globalisation links markets across borders, so that goods, capital and ideas move more freely.
  wrong:
    Privatisation: That moves ownership or control from the state to private hands.
    Nationalisation: That brings private businesses under state ownership.
    Protectionism: That shields home producers from imports, and so holds back integration.
disinvestment:
  unit: general
  section: general
  stem: What is a government's sale of part of its shareholding in a public sector enterprise called?
  answer: Disinvestment
  explanation: In disinvestment the government sells shares that it holds, whether or not it gives up control.
  wrong:
    Devaluation: That is an official cut in the external value of the currency.
    Deregulation: That removes rules and controls, without any sale of shares.
    Demonetisation: That withdraws the legal tender status of a currency note.
situation-has-several-meanings:
  unit: general
  section: general
  stem: In the VUCA framework, what does ambiguity mean?
  answer: A situation has several meanings
  explanation: Under ambiguity the meaning of events is unclear, and cause and effect are not understood.
  wrong:
    A situation changes quickly and sharply: That is volatility.
    A situation has many interlinked parts: That is complexity.
    A situation arouses dread of what may come: That is fear of the unknown, which VUCAFU adds.
economic:
  unit: general
  section: general
  stem: Interest rates rise, and a builder finds that fewer families can afford home loans. Under which PESTEL heading does this fall?
  answer: Economic
  explanation: Interest rates, inflation, incomes and exchange rates are economic factors.
  wrong:
    Social: That covers values, lifestyles and population. Here it is the cost of credit that changed.
    Legal: No law or regulation on building has changed.
    Environmental: That covers climate, pollution and natural resources.
social:
  unit: general
  section: general
  stem: Consumers become more health-conscious and turn from fried snacks to millet foods. Under which PESTEL heading does this fall?
  answer: Social
  explanation: Changes in attitudes, habits and lifestyles are social factors.
  wrong:
    Economic: The cause is a change in attitudes, not in incomes or prices.
    Technological: No new method or invention caused the change.
    Political: No act of government caused the change.
technological:
  unit: general
  section: general
  stem: Online streaming is invented, and shops that rent out film discs lose their customers. Under which PESTEL heading does the cause fall?
  answer: Technological
  explanation: An innovation that makes an older product obsolete is a technological factor.
  wrong:
    Environmental: In PESTEL this means the natural world, not surroundings in general.
    Economic: The shops lose income, but the cause is an invention.
    Legal: No law stopped the renting of discs.
environmental:
  unit: general
  section: general
  stem: A tea estate's yield falls after years of rising temperatures and erratic rain. Under which PESTEL heading does the cause fall?
  answer: Environmental
  explanation: Climate, weather and natural resources are environmental, or ecological, factors.
  wrong:
    Technological: The estate's methods and machines have not changed.
    Economic: The loss is financial, but its cause is the climate.
    Social: That covers people's values and habits.
political:
  unit: general
  section: general
  stem: A company puts off investing in a country because its governments keep falling and elections are frequent. Under which PESTEL heading does this fall?
  answer: Political
  explanation: The stability of government and the direction of its policy are political factors.
  wrong:
    Legal: That covers particular laws and rulings that a business must obey.
    Social: That covers culture, lifestyles and population.
    Economic: That covers growth, inflation and interest rates, none of which is the cause here.
legal:
  unit: general
  section: general
  stem: A court rules that the consumer protection statute makes sellers liable for misleading labels. Under which PESTEL heading does this fall?
  answer: Legal
  explanation: Statutes and court rulings that bind a business are legal factors.
  wrong:
    Political: That covers the government's stability and policy. This is a court applying a statute.
    Social: Consumers benefit, but the duty comes from law and not from custom.
    Economic: That covers conditions such as income, inflation and interest rates.
volatility:
  unit: general
  section: general
  stem: An airline sees fuel prices swing sharply up and down from week to week, for reasons that it understands well. Which element of VUCAFU is this chiefly?
  answer: Volatility
  explanation: Volatility is the speed and size of change, even where the causes are known.
  wrong:
    Ambiguity: That needs an unclear meaning, and here the causes are understood.
    Complexity: That arises from many linked parts, not the swings of one price.
    Unprecedentedness: Swings in fuel prices have been seen many times before.
complexity:
  unit: general
  section: general
  stem: An exporter deals with 900 interdependent suppliers under the stable, published rules of 30 countries. Which element of VUCAFU is this chiefly?
  answer: Complexity
  explanation: Complexity comes from the number of parts and the links between them, even where each is known.
  wrong:
    Volatility: That is rapid change, and these rules are stable.
    Ambiguity: That is unclear meaning. Here the difficulty is the number of connections.
    Fear of the unknown: That is an emotional response, and none is described.
material-suppliers:
  unit: general
  section: general
  stem: Which of these belongs to a firm's micro environment rather than its macro environment?
  answer: Its material suppliers
  explanation: The micro environment is made up of parties close to the firm, such as suppliers, customers and competitors.
  wrong:
    The national rate of inflation: This affects all businesses, so it is a macro factor.
    The age profile of the population: Demography is a macro factor.
    The country's foreign policy: This is a political factor in the macro environment.
culture:
  unit: general
  section: general
  stem: Which of these is part of a firm's internal environment?
  answer: Its culture
  explanation: 'The internal environment lies within the firm and is largely under its control: its values, people, structure and resources.'
  wrong:
    Its competitors: They are outside the firm, in its micro environment.
    Its retail customers: They are outside the firm, in its micro environment.
    Its country's tax laws: They are outside the firm, in its macro environment.
rising-demand-scooters-rural:
  unit: general
  section: general
  stem: In a SWOT analysis of a scooter maker, which of these is an opportunity?
  answer: Rising demand for scooters in rural markets
  explanation: An opportunity is a favourable condition outside the firm.
  wrong:
    Its own skilled team of designers: This is favourable but internal, so it is a strength.
    Its own outdated assembly line: This is unfavourable and internal, so it is a weakness.
    The entry of a low-cost rival: This is external but unfavourable, so it is a threat.
public-private-sectors-operate:
  unit: general
  section: general
  stem: What marks off a mixed economy from both a purely capitalist and a purely socialist one?
  answer: The public and private sectors operate side by side
  explanation: In a mixed economy, both private firms and the state own resources, and both prices and government policy guide their use.
  wrong:
    The state owns all of the means of production: That is a purely socialist economy.
    Market prices alone allocate all the resources: That is a purely capitalist economy.
    Farming and industry exist side by side: That is true of almost any economy, whatever its system.
raising-government-spending-national:
  unit: general
  section: general
  stem: Which of these is a measure of fiscal policy, as distinct from monetary or trade policy?
  answer: Raising government spending on national highways
  explanation: Fiscal policy works through the government's spending, taxes and borrowing.
  wrong:
    Raising the cash reserve ratio of banks: That is monetary policy, run by the central bank.
    Lowering the repo rate: That is monetary policy, run by the central bank.
    Removing a quota on imports: That is trade policy.
ending-need-licence-set:
  unit: general
  section: general
  stem: Which of these is an example of liberalisation, as distinct from privatisation?
  answer: Ending the need for a licence to set up a factory
  explanation: Liberalisation removes controls on business. Privatisation changes who owns or runs an enterprise.
  wrong:
    Selling a state-owned airline to a private business group: That transfers ownership, so it is privatisation.
    Handing control of a state hotel to a private buyer: That transfers control, so it is privatisation.
    Bringing a private bank under state ownership: That is nationalisation.
impact-relative:
  unit: general
  section: general
  stem: The same ban on plastic bags hurts their makers but helps makers of jute bags. Which feature of the business environment does this show?
  answer: Its impact is relative
  explanation: One change can be a threat to one business and an opportunity for another, so its effect depends on who faces it.
  wrong:
    Its forces are static: The ban is itself a change. The environment is dynamic.
    Its forces are controllable: Neither group of makers controls the ban.
    Its impact is uniform: The two groups are affected in opposite ways.
imports-cost-more-exports:
  unit: general
  section: general
  stem: An Indian firm's imports and exports are both priced in dollars. Other things being equal, what does a fall in the rupee's value against the dollar do to them?
  answer: Imports cost more and exports earn more, in rupees
  explanation: Each dollar now exchanges for more rupees, whether it is paid for imports or received for exports.
  wrong:
    Imports cost less and exports earn less, in rupees: That follows a rise in the rupee's value.
    Imports cost more and exports earn less, in rupees: Each dollar of exports now brings in more rupees, not fewer.
    Imports cost less and exports earn more, in rupees: Each dollar of imports now takes more rupees, not fewer.
falling-output-rising-unemployment:
  unit: general
  section: general
  stem: Which conditions normally mark the recession phase of a business cycle?
  answer: Falling output and rising unemployment
  explanation: In a recession demand weakens, so firms cut production, investment and jobs.
  wrong:
    Rising output and falling unemployment: That marks recovery and expansion.
    Peak output and shortages of labour: That marks a boom.
    Rising investment and growing confidence: That marks a recovery.
opportunities-threats:
  unit: general
  section: general
  stem: The findings of a PESTEL analysis feed into which two parts of a SWOT analysis?
  answer: Opportunities and threats
  explanation: PESTEL looks only outside the firm, and these are the two external parts of SWOT.
  wrong:
    Strengths and weaknesses: Both are internal, and come from appraising the firm itself.
    Strengths and opportunities: Both are favourable, but strengths are internal.
    Weaknesses and threats: Both are unfavourable, but weaknesses are internal.
preparing-several-scenarios-reviewing:
  unit: general
  section: general
  stem: Which approach to planning best suits a volatile and uncertain environment?
  answer: Preparing for several scenarios and reviewing the plan often
  explanation: When the future cannot be forecast well, a firm needs options and must adjust as facts emerge.
  wrong:
    Fixing one detailed long-term plan and holding to it: A rigid plan soon goes out of date when conditions change.
    Projecting last year's results forward unchanged: The past is a poor guide when change is rapid.
    Delaying every decision until all the facts are known: Full information never arrives, and chances are lost meanwhile.
psychological:
  unit: general
  section: general
  stem: Which of these is not one of the six headings of PESTEL?
  answer: Psychological
  explanation: The headings are political, economic, social, technological, environmental and legal.
  wrong:
    Technological: This is the T, which covers innovation and automation.
    Environmental: This is one E, which covers climate and natural resources.
    Political: This is the P, which covers the government's stability and policy.
widening-state-monopolies:
  unit: general
  section: general
  stem: Which of these was not part of India's economic reforms of 1991?
  answer: Widening state monopolies
  explanation: The reforms cut the list of industries reserved for the public sector.
  wrong:
    Ending licensing for most industries: This was a central part of liberalisation.
    Allowing more foreign direct investment in industry: The reforms opened many industries to foreign investment.
    Lowering tariffs on imports: The reforms lowered trade barriers in stages.
exchange-rate-national-currency:
  unit: general
  section: general
  stem: Which of these is not a demographic factor in the business environment?
  answer: The exchange rate of the national currency
  explanation: Demography describes the population. The exchange rate is an economic factor.
  wrong:
    The age structure of the people: This describes the population, so it is demographic.
    The movement of people to the cities: Migration changes where people live, so it is demographic.
    The average size of a family: This describes households, so it is demographic.
freedom-all-risk:
  unit: general
  section: general
  stem: Which of these is not a benefit that a firm can expect from studying its environment?
  answer: Freedom from all risk
  explanation: Study helps a firm to foresee and prepare for change, but the future stays uncertain.
  wrong:
    Early warning of coming threats: This is a benefit, and gives the firm time to respond.
    A first move on new opportunities: This is a benefit of spotting a trend before rivals do.
    A sounder basis for its plans: This is a benefit, since plans rest on assumptions about the environment.
morale-employees-within-firm:
  unit: general
  section: general
  stem: Which of these is not one of Porter's five forces of industry competition?
  answer: The morale of the employees within the firm
  explanation: Morale is internal to a firm. The five forces are rivalry, new entrants, substitutes, buyers and suppliers.
  wrong:
    The bargaining power of suppliers: 'This is one of the forces: strong suppliers raise input prices.'
    The threat from substitute products: 'This is one of the forces: substitutes cap the prices that can be charged.'
    The threat of new entrants: 'This is one of the forces: easy entry holds profits down.'
