pestel-level:
  unit: environment
  section: environment
  stem: Which part of a firm's situation does PESTEL analysis examine?
  answer: The macro environment
  explanation: PESTEL surveys the broad outside forces that affect all firms.
  wrong:
    The internal resources: Those are examined by a resource audit or the value chain.
    The rivalry in its industry: That is examined by the five forces.
    The portfolio of its businesses: That is examined by tools such as the BCG matrix.
scenario-planning:
  unit: environment
  section: environment
  stem: An oil company writes three plausible accounts of the world in 2045, and tests its strategy in each. What is this technique?
  answer: Scenario planning
  explanation: Scenarios prepare a firm for several futures, where no single forecast can be trusted.
  wrong:
    Trend extrapolation: That extends past data into one forecast.
    Value chain analysis: That studies the firm's own activities.
    Competitive benchmarking: That compares present performance with that of rivals.
swot-internal:
  unit: environment
  section: swotc
  stem: Which two elements of a SWOT analysis are internal to the firm?
  answer: Strengths and weaknesses
  explanation: These lie in the firm's own resources and abilities.
  wrong:
    Opportunities and threats: These arise in the outside environment.
    Strengths and opportunities: These are the favourable pair, but opportunities are external.
    Weaknesses and threats: These are the unfavourable pair, but threats are external.
swot-threat:
  unit: environment
  section: swotc
  stem: For an Indian toy maker, which of these is a threat?
  answer: A surge of cheap imported toys
  explanation: A threat is an unfavourable development outside the firm.
  wrong:
    Its own outdated machinery: That is internal, so it is a weakness.
    A rise in spending on toys: That is external and favourable, so it is an opportunity.
    Its high staff turnover: That lies within the firm, so it is a weakness.
swotc-letter:
  unit: environment
  section: swotc
  stem: What does SWOTC analysis add to the usual four heads of SWOT?
  answer: Challenges
  explanation: Challenges are the hurdles that the firm or its industry must work to overcome.
  wrong:
    Competitors: Rivals are already considered under threats.
    Capabilities: These are already considered under strengths.
    Customers: Changes among customers appear as opportunities or threats.
tows-st:
  unit: environment
  section: swotc
  stem: A dairy uses its trusted brand to fend off a new entrant. In the TOWS matrix, which kind of strategy is this?
  answer: ST
  explanation: A strength, the brand, is used to counter a threat, the entrant.
  wrong:
    SO: That uses a strength to seize an opportunity.
    WO: That overcomes a weakness so as to take an opportunity.
    WT: That reduces a weakness so as to avoid a threat.
five-forces-purpose:
  unit: five-forces
  section: five-forces
  stem: What is Porter's five forces framework used to judge?
  answer: An industry's profit potential
  explanation: The combined strength of the forces decides how much profit the firms in an industry can keep.
  wrong:
    A firm's internal cost structure: That is studied through the value chain.
    A country's political stability: That is part of PESTEL analysis.
    A manager's yearly performance: That is judged by appraisal or a scorecard.
entry-barrier:
  unit: five-forces
  section: five-forces
  stem: Which of these is a barrier to entering an industry?
  answer: Large economies of scale in production
  explanation: A newcomer must either enter on a large scale or bear higher unit costs than existing firms.
  wrong:
    Low switching costs for buyers: These make it easier for a newcomer to win customers.
    Open access to distributors: This helps a newcomer to reach the market.
    All of these: Low switching costs and open distribution both ease entry.
buyer-power:
  unit: five-forces
  section: five-forces
  stem: When is the bargaining power of buyers high?
  answer: When a few buyers take most of the output
  explanation: Losing one such buyer would hurt the seller badly, so they can press for better terms.
  wrong:
    When changing supplier is costly for them: High switching costs tie buyers to their supplier.
    When each seller's product is quite distinct: Buyers then cannot play sellers against one another.
    When demand runs well ahead of the supply: A shortage gives the power to sellers.
substitute:
  unit: five-forces
  section: five-forces
  stem: In five forces terms, what is video conferencing to an airline that serves business travellers?
  answer: A substitute
  explanation: It comes from another industry, and meets the same need in a different way.
  wrong:
    A new entrant: That would be a newly started airline.
    A direct rival: That would be another airline on the same routes.
    A complement: A complement would raise the demand for flights.
rivalry:
  unit: five-forces
  section: five-forces
  stem: Which condition makes rivalry among existing firms more intense?
  answer: High barriers to exit
  explanation: Firms that cannot leave keep fighting for sales, even at poor returns.
  wrong:
    Rapid market growth: Firms can then grow without taking one another's customers.
    Strong brand loyalty: Loyalty shields each firm from price cuts by others.
    Low fixed costs: It is high fixed costs that push firms to cut prices to fill capacity.
strategic-group:
  unit: five-forces
  section: five-forces
  stem: What are firms in one industry that follow similar strategies called?
  answer: A strategic group
  explanation: Members of a group, such as budget airlines, are one another's closest rivals.
  wrong:
    A strategic alliance: That is an agreement between firms to co-operate.
    A strategic business unit: That is a division within one company.
    A conglomerate: That is one company with unrelated businesses.
support-activity:
  unit: value-chain
  section: value-chain
  stem: Which of these is a support activity in Porter's value chain?
  answer: Procurement
  explanation: The support activities are procurement, technology development, human resource management and firm infrastructure.
  wrong:
    Inbound logistics: Receiving and storing inputs is a primary activity.
    Marketing and sales: Winning orders is a primary activity.
    After-sales service: Installation and repair are a primary activity.
outbound-logistics:
  unit: value-chain
  section: value-chain
  stem: In the value chain, where does warehousing and delivering finished goods fall?
  answer: Outbound logistics
  explanation: It covers collecting, storing and distributing the product to buyers.
  wrong:
    Inbound logistics: That handles inputs, not finished goods.
    Firm infrastructure: That is general management, finance and legal work.
    Operations: That turns inputs into the product.
value-chain-margin:
  unit: value-chain
  section: value-chain
  stem: In Porter's value chain, what is total value less the cost of all the activities called?
  answer: Margin
  explanation: The firm earns a margin when buyers pay more than its activities cost.
  wrong:
    Synergy: That is the extra gained by combining businesses.
    Linkage: That is the effect of one activity on another.
    Turnover: That is revenue before any cost is deducted.
core-competence-test:
  unit: value-chain
  section: competences
  stem: Which of these is a test of a core competence?
  answer: Competitors find it hard to imitate
  explanation: A core competence is hard to imitate, valued by customers and usable in many markets.
  wrong:
    It serves a single product: A core competence opens the way to many markets.
    It can be bought in the market: What anyone can buy gives no lasting edge.
    It is shown in the balance sheet: Competences are collective skills, which accounts do not record.
vrio-temporary:
  unit: value-chain
  section: competences
  stem: A resource is valuable and rare, but rivals can soon copy it. What does it give the firm?
  answer: A temporary advantage
  explanation: The firm leads until rivals imitate the resource.
  wrong:
    A sustained advantage: That needs a resource that is also costly to imitate.
    Competitive parity: That comes from a resource that is valuable but common.
    A competitive disadvantage: That comes from a resource that has no value.
bcg-axes:
  unit: portfolio
  section: bcg
  stem: What are the two axes of the BCG matrix?
  answer: Rate of market growth and relative market share
  explanation: Growth shows how much cash a business needs, and relative share how much it can generate.
  wrong:
    Industry attractiveness and business strength: Those are the axes of the GE-McKinsey matrix.
    Newness of products and of markets: Those are the axes of Ansoff's matrix.
    Industry maturity and competitive position: Those are the axes of the Arthur D. Little matrix.
cash-cow:
  unit: portfolio
  section: bcg
  stem: In the BCG matrix, what is the market leader in a slow-growing market called?
  answer: Cash cow
  explanation: Its high share earns much cash, and the slow market needs little investment.
  wrong:
    Star: That is a leader in a fast-growing market.
    Question mark: That has a low share of a fast-growing market.
    Dog: That has a low share of a slow-growing market.
question-mark:
  unit: portfolio
  section: bcg
  stem: A unit has a small share of a fast-growing market, and uses more cash than it earns. What is it in the BCG matrix?
  answer: Question mark
  explanation: It needs heavy investment to gain share, and the firm must decide whether to back it or leave.
  wrong:
    Dog: That has a small share of a slow market.
    Star: That has a high share of a fast market.
    Cash cow: That has a high share, and yields surplus cash.
relative-share:
  unit: portfolio
  section: bcg
  stem: A firm has 20% of a market, and its two rivals have 50% and 30%. What is its relative market share?
  answer: '0.40'
  explanation: 'Relative share is the firm''s share divided by that of its largest rival: 20 ÷ 50.'
  wrong:
    '0.20': That is its absolute share of the market.
    '0.25': That divides by the shares of both rivals together.
    '2.50': That divides the leader's share by the firm's.
harvest:
  unit: portfolio
  section: bcg
  stem: A company keeps a business, but stops investing in it so as to draw the most short-term cash. Which strategy is this?
  answer: Harvest
  explanation: Harvesting takes cash now, and accepts a gradual loss of market share.
  wrong:
    Build: That invests to raise market share.
    Hold: That invests enough to keep the present share.
    Divest: That sells or closes the business.
pestel-social-factor:
  unit: environment
  section: environment
  stem: In a PESTEL analysis, under which head does an ageing population fall?
  answer: Social
  explanation: Social factors cover the size and age of the population, and its lifestyles and attitudes.
  wrong:
    Economic: That head covers growth, inflation, and interest and exchange rates.
    Environmental: That head covers the natural world, such as climate and pollution.
    Political: That head covers the stability and policies of the government.
ge-matrix:
  unit: portfolio
  section: other-matrices
  stem: Which portfolio tool has nine cells, coloured like traffic lights?
  answer: GE-McKinsey matrix
  explanation: It rates industry attractiveness and business strength as high, medium or low, giving nine cells.
  wrong:
    BCG growth-share matrix: That has four cells.
    Ansoff's growth matrix: That has four cells, for products and markets.
    TOWS matrix: That pairs internal and external factors in four cells.
gap-analysis:
  unit: planning
  section: planning-stages
  stem: Which technique compares a firm's target with what its present strategy is forecast to achieve?
  answer: Gap analysis
  explanation: The shortfall shows how much new strategies must contribute.
  wrong:
    Variance analysis: That compares past results with the budget or standard.
    Portfolio analysis: That compares a company's businesses with one another.
    Break-even analysis: That finds the volume at which there is no profit or loss.
feasibility-test:
  unit: planning
  section: planning-stages
  stem: A strategy fits the market and pleases shareholders, but the firm cannot get the funds or skills for it. Which test does it fail?
  answer: Feasibility
  explanation: Feasibility asks whether the firm has, or can obtain, the resources to carry out the strategy.
  wrong:
    Suitability: It fits the firm's situation, so it is suitable.
    Acceptability: Shareholders are content with it, so it is acceptable.
    None of these: A strategy that cannot be resourced is not feasible.
market-development:
  unit: planning
  section: growth
  stem: A pickle maker begins to sell its existing range abroad. Which of Ansoff's strategies is this?
  answer: Market development
  explanation: The products are unchanged, and the market is new.
  wrong:
    Market penetration: That sells more of the same products in the same market.
    Product development: That offers new products to the present market.
    Related diversification: That needs a new product as well as a new market.
backward-integration:
  unit: planning
  section: growth
  stem: A steel maker buys an iron ore mine. What is this move?
  answer: Backward integration
  explanation: The firm takes over a source of its own inputs.
  wrong:
    Forward integration: That would move towards the customer, as into steel retailing.
    Horizontal integration: That would be buying another steel maker.
    Market penetration: That would be selling more steel in its present market.
conglomerate:
  unit: planning
  section: growth
  stem: A cement company starts a fashion label, with no link in technology or customers. Which strategy is this?
  answer: Conglomerate diversification
  explanation: The new business is unrelated to the existing one.
  wrong:
    Concentric diversification: That needs a link in technology or marketing.
    Forward vertical integration: That would move into distributing or using cement.
    Product development: That would offer a new product to its present customers.
turnaround:
  unit: planning
  section: grand-strategies
  stem: A loss-making company cuts costs and changes its managers, so as to restore its existing business to profit. Which strategy is this?
  answer: Turnaround
  explanation: A turnaround seeks to reverse a decline while keeping the business.
  wrong:
    Liquidation: That closes the business and sells its assets.
    Divestment: That sells off a business instead of reviving it.
    Diversification: That enters a new line of business.
focused-differentiation:
  unit: planning
  section: generic
  stem: A firm sells costly hand-made watches to a small circle of collectors. Which generic strategy is this?
  answer: Focused differentiation
  explanation: It serves a narrow segment with a distinctive product at a premium price.
  wrong:
    Broad differentiation: That aims a distinctive product at the whole market.
    Overall cost leadership: That serves a broad market at the lowest cost.
    Focused low-cost strategy: That serves a narrow segment cheaply.
blue-ocean:
  unit: planning
  section: generic
  stem: What does a blue ocean strategy seek?
  answer: Uncontested market space
  explanation: It creates new demand, so that existing competition becomes irrelevant.
  wrong:
    A larger share of a crowded market: Fighting over existing demand is a red ocean strategy.
    Cheaper suppliers overseas: That is global sourcing.
    A merger with the nearest rival: That is horizontal integration.
