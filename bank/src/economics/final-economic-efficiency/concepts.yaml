technical-and-economic:
  unit: indicators
  section: efficiency
  stem: One method makes a batch with 10 workers and 2 machines, and another with 4 workers and 5 machines. A worker costs ₹1,000 and a machine ₹3,000. Which is economically efficient?
  answer: The 10-worker method, by ₹3,000
  explanation: It costs 10,000 + 6,000 = ₹16,000, against 4,000 + 15,000 = ₹19,000.
  wrong:
    The 4-worker method, by ₹6,000: That compares the wages and ignores the machines.
    The 10-worker method, by ₹9,000: That compares the machines and ignores the wages.
    Both methods, as neither wastes inputs: That makes both technically efficient. Economic efficiency needs the least cost.

allocative-efficiency:
  unit: indicators
  section: efficiency
  stem: Which condition shows that a market's output is allocatively efficient?
  answer: Price equals marginal cost
  explanation: Buyers then value the last unit at exactly what it costs to make.
  wrong:
    Price equals average cost: That shows normal profit.
    Average cost is at its minimum: That is productive efficiency.
    Marginal revenue equals marginal cost: That maximises profit, and holds even for a monopolist who restricts output.

x-inefficiency:
  unit: indicators
  section: efficiency
  stem: A utility with no rivals is overstaffed and lax, so its costs are well above the lowest attainable for its size and output. What is this called?
  answer: X-inefficiency
  explanation: Without competitive pressure, a firm operates above its attainable cost curve.
  wrong:
    Diseconomies of scale: Those raise even the lowest attainable cost as size grows.
    Diminishing returns: That comes from adding one input to a fixed one, even with good management.
    An externality: That is a cost or benefit that falls on outsiders.

tobins-q:
  unit: indicators
  section: economic-profit
  stem: A cement company's shares and debt are worth ₹600 crore. Its assets have a book value of ₹400 crore and would cost ₹800 crore to replace. What is its Tobin's q?
  answer: 0.75
  explanation: Market value ÷ replacement cost = 600 ÷ 800, so buying the company is cheaper than building its plants.
  wrong:
    1.50: That divides market value by book value.
    1.33: That divides replacement cost by market value.
    0.50: That divides book value by replacement cost.

real-sales-growth:
  unit: indicators
  section: indicators
  stem: A firm's sales revenue rose by 8% in a year when the prices of its products rose by 20%. What happened to its sales in real terms?
  answer: They fell by 10%
  explanation: Real sales are 1.08 ÷ 1.20 = 0.90 of last year's.
  wrong:
    They rose by 8%: That is the growth in money terms.
    They rose by 12%: Prices outran revenue, so volume must have fallen.
    They fell by 20%: That would need revenue to fall by 4%.

herfindahl-index:
  unit: indicators
  section: indicators
  stem: Three firms hold 50%, 30% and 20% of a market. The smaller two merge. By how many points does the Herfindahl-Hirschman index rise?
  answer: 1,200
  explanation: It goes from 2,500 + 900 + 400 = 3,800 to 2,500 + 2,500 = 5,000, a rise of 1,200.
  wrong:
    600: The rise is twice the product of the merging shares, not the product alone.
    2,500: That is the merged firm's squared share, before its parts' 1,300 is taken off.
    5,000: That is the new index, not its rise.

second-order-condition:
  unit: optimisation
  section: maximum-profit
  stem: At some output, the first derivative of a firm's profit function is zero. What confirms that profit is at a maximum there?
  answer: A negative second derivative
  explanation: Marginal profit is then falling through zero, so the point is a peak.
  wrong:
    A positive second derivative: That marks a minimum.
    Marginal revenue of zero: That marks the greatest revenue.
    Total revenue equal to total cost: That marks a break-even point.

two-plant-allocation:
  unit: optimisation
  section: maximum-profit
  stem: A firm makes one product in two plants, each with rising marginal cost. Marginal cost is now ₹70 at Nashik and ₹90 at Surat, though Surat's average cost is lower. How can it cut the cost of the same total output?
  answer: Move some output from Surat to Nashik
  explanation: Each unit moved saves ₹90 and costs ₹70, until the marginal costs are equal.
  wrong:
    Move some output from Nashik to Surat: That follows average cost, but it is marginal cost that changes.
    Make equal amounts at each plant: Equal outputs need not give equal marginal costs.
    None of these: Unequal marginal costs mean that a saving can be made.

long-run-firms:
  unit: optimisation
  section: maximum-profit
  stem: Every firm in a perfectly competitive industry has a long-run total cost of Q³ − 20Q² + 180Q rupees. At the long-run price, buyers take 6,000 units. How many firms will the industry hold?
  answer: 600
  explanation: Each firm produces where average cost, Q² − 20Q + 180, is least. That is 10 units, and 6,000 ÷ 10 = 600.
  wrong:
    900: That puts each firm at its least marginal cost.
    300: That takes each firm's output as 20, without halving the coefficient.
    75: That divides by the price of ₹80, not by each firm's output.

bertrand-price:
  unit: optimisation
  section: oligopoly
  stem: Two firms with ample capacity sell an identical chemical. Each has a constant marginal cost of ₹40, and a monopolist would charge ₹100. If they set prices once, independently, what does Bertrand's model predict?
  answer: Both charge ₹40
  explanation: At any higher price, either could take the whole market by a small cut.
  wrong:
    Both charge ₹100: That needs collusion, since each gains by undercutting.
    Both charge ₹70: Each would still gain by charging slightly less.
    One charges ₹100 and one ₹70: The dearer firm would sell nothing, and would cut its price.

pricing-dilemma:
  unit: optimisation
  section: oligopoly
  stem: Two rivals each earn ₹10 crore if both hold prices, and ₹6 crore if both cut. If just one cuts, it earns ₹14 crore and the other ₹3 crore. They choose once, independently. What is the equilibrium?
  answer: Each cuts its price
  explanation: 'Cutting pays more whatever the rival does: 14 against 10, or 6 against 3.'
  wrong:
    Each holds its price: Either could then gain ₹4 crore by cutting.
    One cuts and one holds: The holder would rather cut, and earn ₹6 crore in place of ₹3 crore.
    There is none: Each has a dominant strategy, so an equilibrium exists.

baumol-sales:
  unit: optimisation
  section: oligopoly
  stem: Compared with a profit maximiser, what does a firm in Baumol's sales maximisation model choose?
  answer: More output at a lower price
  explanation: It expands past the point where marginal revenue equals marginal cost, as far as its minimum profit allows.
  wrong:
    Less output at a higher price: That would lower revenue, since demand there is elastic.
    More output at a higher price: On one demand curve, more can be sold only by charging less.
    The same output and price: Marginal revenue is still positive at the greatest profit, so revenue can be raised.

inelastic-price-rise:
  unit: pricing
  section: elasticity
  stem: At its present price, a firm's demand has a price elasticity of 0.6. What will a small price rise do?
  answer: Raise revenue and lower total cost
  explanation: Quantity falls by less than price rises, so revenue grows, and fewer units need to be made.
  wrong:
    Lower revenue and lower total cost: Revenue would fall if elasticity were above 1.
    Raise revenue and raise total cost: Fewer units are sold, so cost falls.
    Leave revenue unchanged and lower cost: That needs an elasticity of exactly 1.

cross-elasticity-rival:
  unit: pricing
  section: elasticity
  stem: The cross elasticity of demand for a firm's tea with respect to a rival's price is +0.8. The rival cuts its price by 10%. If the firm holds its own price, what happens to its volume?
  answer: It falls by 8%
  explanation: 'The goods are substitutes: 0.8 × −10% = −8%.'
  wrong:
    It rises by 8%: That would need a negative cross elasticity, as with complements.
    It falls by 12.5%: That divides the price change by the elasticity.
    It falls by 0.8%: That is the effect of a 1% cut.

price-sensitivity:
  unit: pricing
  section: elasticity
  stem: Which of these makes a firm's customers less sensitive to its price?
  answer: High costs of switching supplier
  explanation: Buyers who would pay heavily to change will bear a higher price before they leave.
  wrong:
    Easy comparison of rival offers: That makes any price gap plain.
    Many close substitutes: That makes demand more elastic.
    None of these: Switching costs do lower sensitivity.

peak-load:
  unit: pricing
  section: pricing-methods
  stem: A power company's plants are fully used on summer evenings and half idle at night. It sets a higher tariff for the evenings. What is this?
  answer: Peak-load pricing
  explanation: Users pay more when their demand presses on capacity, which shifts some of it to slack hours.
  wrong:
    Skimming pricing: That starts a new product at a high price and lowers it over time.
    Going-rate pricing: That follows competitors' prices.
    Penetration pricing: That enters a market at a low price.

two-part-tariff:
  unit: pricing
  section: pricing-methods
  stem: A town's sole sports club has members with identical demand. It charges a yearly fee and a price for each game. For the most profit, what should the price of a game equal?
  answer: Its marginal cost
  explanation: That makes each member's surplus as large as is profitable, and the yearly fee then collects it.
  wrong:
    Its average total cost: Fixed costs are better recovered through the fee, which does not discourage play.
    The ordinary monopoly price: That cuts play, and loses more in fees than it gains.
    Zero, whatever a game costs: Members would then play games that are worth less than they cost.

bundle-price:
  unit: pricing
  section: pricing-methods
  stem: Two equal groups of buyers value a firm's tax software at ₹900 and ₹500, and its payroll software at ₹400 and ₹800 respectively. Copies cost nothing to supply. What single price for the two as a bundle earns most?
  answer: ₹1,300
  explanation: Each group values the pair at ₹1,300, so all buy and the firm takes their whole valuation.
  wrong:
    ₹1,700: That adds the highest valuations, and neither group would pay it.
    ₹900: That adds the lowest valuations, but both groups would pay more.
    ₹1,400: That adds the two groups' values for one product, and nobody would buy.
