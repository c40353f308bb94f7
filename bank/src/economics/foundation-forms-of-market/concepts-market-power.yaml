monopoly:
  unit: monopoly
  section: monopoly-features
  stem: In which form of market are the firm and the industry one and the same?
  answer: Monopoly
  explanation: The monopolist is the only producer, so its demand curve is the market demand curve.
  wrong:
    Oligopoly: A few firms make up that industry.
    Duopoly: Two firms make up that industry.
    Perfect competition: Each firm there is a tiny part of the industry.
natural-monopoly:
  unit: monopoly
  section: monopoly-features
  stem: What is an industry called in which one firm can supply the whole market at a lower cost than two or more firms could?
  answer: A natural monopoly
  explanation: Economies of scale are so large, as in piped water, that a single supplier is cheapest.
  wrong:
    A legal monopoly: That rests on a law, patent or licence, not on costs.
    A bilateral monopoly: That is one seller facing one buyer.
    A discriminating monopoly: That is a sole seller that charges buyers different prices.
many-close-substitutes-product:
  unit: monopoly
  section: monopoly-features
  stem: Which of these is not a source of monopoly power?
  answer: Many close substitutes for the product
  explanation: Close substitutes let buyers go elsewhere, which takes away the seller's power over price.
  wrong:
    A patent on the product: A patent bars others from making it, so it is a source.
    Sole control of an essential raw material: Rivals cannot produce without the material, so it is a source.
    An exclusive government licence: The law then keeps rivals out, so it is a source.
fix-both-price-quantity:
  unit: monopoly
  section: monopoly-features
  stem: Which of these is a monopolist unable to do?
  answer: Fix both the price and the quantity sold as it pleases
  explanation: It is bound by the demand curve. Once it sets the price, buyers decide the quantity.
  wrong:
    Earn supernormal profit in the long run: It can, because barriers keep rivals out.
    Suffer a loss in the short run: It can, if demand is too weak to cover average cost.
    Charge a price above marginal cost: It normally does, since price exceeds marginal revenue.
monopoly-cross-elasticity:
  unit: monopoly
  section: monopoly-features
  stem: What is the cross elasticity of demand between a pure monopolist's product and other goods?
  answer: Zero or very low
  explanation: The product has no close substitute, so other prices hardly affect its sales.
  wrong:
    High and positive: That would mean that close substitutes exist.
    Infinitely large: That holds between the identical products of competitive firms.
    Exactly equal to one: That would show a fairly close substitute.
legal-monopoly:
  unit: monopoly
  section: monopoly-features
  stem: A company is the sole maker of a medicine because it holds the patent. What kind of monopoly is this?
  answer: Legal monopoly
  explanation: The law itself bars others from making the product.
  wrong:
    Natural monopoly: That rests on economies of scale.
    Bilateral monopoly: That needs a single buyer as well.
    None of these: A monopoly that rests on a patent is a legal monopoly.
lerner-index:
  unit: monopoly
  section: monopoly-features
  stem: Lerner's index measures monopoly power by the gap between price and what?
  answer: Marginal cost
  explanation: The index is price less marginal cost, as a share of price. It is zero under perfect competition.
  wrong:
    Average revenue: Average revenue is the price itself.
    Fixed cost: Fixed cost plays no part in the index.
    A rival's price: A pure monopolist has no rival.
produce-more-charge-lower:
  unit: monopoly
  section: monopoly-equilibrium
  stem: A monopolist's marginal revenue is ₹70 and its marginal cost is ₹50 at its present output. What should it do to raise profit?
  answer: Produce more and charge a lower price
  explanation: Another unit adds more to revenue than to cost. On a falling demand curve, selling more needs a lower price.
  wrong:
    Produce less and raise the price: That is right when marginal cost exceeds marginal revenue.
    Produce more and raise the price: Buyers will not take more at a higher price on the same demand curve.
    Keep output and price unchanged: Profit is greatest only where marginal revenue equals marginal cost.
greater-than-one:
  unit: monopoly
  section: monopoly-equilibrium
  stem: A single-price monopolist has a positive marginal cost. What is the price elasticity of demand, ignoring the sign, at its most profitable output?
  answer: Greater than one
  explanation: Marginal revenue must equal a positive marginal cost, and marginal revenue is positive only where demand is elastic.
  wrong:
    Between zero and one: Marginal revenue is negative there, so selling less would raise profit.
    Exactly one: Marginal revenue is zero there, which is below a positive marginal cost.
    Exactly zero: If buyers did not respond at all, a higher price would always raise profit.
monopoly-versus-competition:
  unit: monopoly
  section: monopoly-equilibrium
  stem: With the same costs and demand, how does a single-price monopoly compare with perfect competition?
  answer: Higher price and smaller output
  explanation: The monopolist restricts output so as to hold the price above marginal cost.
  wrong:
    Higher price and larger output: Buyers will not take more at a higher price.
    Lower price and larger output: That describes competition, compared with monopoly.
    Lower price and smaller output: A smaller output sells at a higher price.
monopoly-lasting-profit:
  unit: monopoly
  section: monopoly-equilibrium
  stem: Why can a monopolist's supernormal profit last in the long run?
  answer: New firms cannot enter
  explanation: Barriers keep out the rivals who would otherwise compete the profit away.
  wrong:
    It has no fixed costs to bear: No firm has fixed costs in the long run, so that explains nothing.
    Its demand is perfectly elastic: Its demand curve slopes downward.
    It produces at the lowest cost: It need not produce at the lowest average cost.
monopoly-price-and-cost:
  unit: monopoly
  section: monopoly-equilibrium
  stem: Which relation holds at a single-price monopolist's equilibrium?
  answer: Price is above marginal cost
  explanation: Marginal cost equals marginal revenue, which is below the price.
  wrong:
    Price equals marginal cost: That holds under perfect competition.
    Price equals marginal revenue: That holds for a price taker.
    Price is below marginal revenue: Marginal revenue lies below price when demand slopes down.
no-supply-curve:
  unit: monopoly
  section: monopoly-equilibrium
  stem: Which of these curves cannot be drawn for a monopolist?
  answer: A supply curve
  explanation: Its output depends on the whole shape of demand, so no single quantity goes with each price.
  wrong:
    A demand curve: It faces the market's demand curve.
    A marginal cost curve: It has cost curves like any other firm.
    A marginal revenue curve: This is derived from its demand curve.
costless-monopoly:
  unit: monopoly
  section: monopoly-equilibrium
  stem: The owner of the sole mineral spring has no costs. At what price elasticity of demand is profit greatest?
  answer: Equal to one
  explanation: With no costs, profit is greatest where marginal revenue is zero, and there elasticity is one.
  wrong:
    Equal to zero: Marginal revenue is negative where demand is inelastic.
    Equal to two: Marginal revenue is still positive there, so selling more adds to profit.
    Infinite: Marginal revenue then equals price, which is above the zero marginal cost.
deadweight-loss:
  unit: monopoly
  section: monopoly-equilibrium
  stem: Monopoly cuts output, and some surplus is lost by buyers without being gained by anyone. What is it called?
  answer: Deadweight loss
  explanation: Units that buyers value above their cost are not produced, so that gain goes to no one.
  wrong:
    Monopoly profit: That is transferred from buyers to the seller, and is not lost.
    Sunk cost: That is past spending that cannot be recovered.
    Selling cost: That is spending to promote a product.
oligopoly:
  unit: oligopoly
  section: oligopoly-features
  stem: Four firms supply all of a country's mobile services, and each weighs the others' reactions before changing its tariff. Which form of market is this?
  answer: Oligopoly
  explanation: A few sellers whose decisions depend on one another make an oligopoly.
  wrong:
    Monopolistic competition: There the sellers are so many that each ignores its rivals' reactions.
    Perfect competition: There each firm takes the price and has no tariff decision to make.
    Duopoly: That has exactly two sellers.
whether-products-firms-identical:
  unit: oligopoly
  section: oligopoly-features
  stem: What separates a pure oligopoly from a differentiated oligopoly?
  answer: Whether the products of the firms are identical
  explanation: In a pure oligopoly the few firms sell the same product, such as aluminium. In a differentiated one the products differ, as cars do.
  wrong:
    Whether the firms agree on prices and output: That separates collusive from non-collusive oligopoly.
    Whether new firms may enter the industry: That separates open from closed oligopoly.
    Whether one firm leads on price: That separates partial from full oligopoly.
indeterminate-demand:
  unit: oligopoly
  section: oligopoly-features
  stem: Why is an oligopolist's demand curve said to be indeterminate?
  answer: Its rivals' reactions are uncertain
  explanation: What it sells at a new price depends on whether the other firms follow.
  wrong:
    Its buyers are too many to count: Many buyers exist in every form of market.
    Its product has no substitute at all: Its rivals' products are close substitutes.
    Its costs change from one day to the next: Costs affect supply decisions, not the demand curve.
concentration-ratio:
  unit: oligopoly
  section: oligopoly-features
  stem: What does a four-firm concentration ratio of 90% suggest about an industry?
  answer: It is an oligopoly
  explanation: The four largest firms make nine-tenths of the sales, so a few sellers dominate.
  wrong:
    It is perfectly competitive: The four largest firms would then have a tiny share.
    It has a single buyer: The ratio describes sellers, not buyers.
    It works at 90% of capacity: The ratio measures market share, not the use of capacity.
they-match-price-cuts:
  unit: oligopoly
  section: kinked-demand
  stem: What does the kinked demand curve model of oligopoly assume about a firm's rivals?
  answer: They match price cuts but not price rises
  explanation: A rise then loses many buyers and a cut wins few, so the firm leaves its price alone. This explains price rigidity.
  wrong:
    They match price rises but not price cuts: This is the reverse. Rivals follow a cut so as to keep their buyers.
    They match both price rises and price cuts: The demand curve would then have no kink.
    They ignore every change in its price: There would then be no interdependence and no kink.
sweezy:
  unit: oligopoly
  section: kinked-demand
  stem: With which economist is the kinked demand curve associated?
  answer: Paul Sweezy
  explanation: Sweezy put it forward in 1939, as did Hall and Hitch in Britain.
  wrong:
    Alfred Marshall: Marshall analysed competitive price over different periods.
    Robert Giffen: Giffen is linked with an exception to the law of demand.
    John Hicks: Hicks developed indifference curve analysis.
kink-explains:
  unit: oligopoly
  section: kinked-demand
  stem: What does the kinked demand curve seek to explain?
  answer: Price rigidity
  explanation: A firm expects to lose by either raising or cutting its price, so it leaves the price alone.
  wrong:
    Price discrimination: That rests on different elasticities in separate markets.
    Price leadership: The model has no leader whose rises are followed.
    Price skimming: That is a way of pricing a new product.
above-the-kink:
  unit: oligopoly
  section: kinked-demand
  stem: On a kinked demand curve, what is demand like above the ruling price?
  answer: More elastic than below it
  explanation: Rivals do not follow a rise, so the firm loses many buyers to them.
  wrong:
    Less elastic than below it: It is the lower part that is less elastic, since rivals match cuts.
    Just as elastic as below it: There would then be no kink.
    Perfectly inelastic: The firm could then raise its price with no loss of sales.
revenue-gap:
  unit: oligopoly
  section: kinked-demand
  stem: A kink in the demand curve causes a vertical gap in which curve?
  answer: Marginal revenue
  explanation: The two parts of the demand curve have different slopes, so marginal revenue drops suddenly at the kink.
  wrong:
    Marginal cost: Costs do not depend on the shape of demand.
    Average revenue: That is the demand curve itself, which bends but does not break.
    Average total cost: That depends on technology and input prices.
cartel:
  unit: oligopoly
  section: collusion
  stem: What is a formal agreement among independent rival firms to fix price and share out output called?
  answer: A cartel
  explanation: A cartel is open collusion, in which the firms stay separate but act together like a monopolist.
  wrong:
    A merger deal: In a merger the firms become one and lose their independence.
    Price leadership: There the firms follow one firm's price without a formal sharing of output.
    A price war: That is rivals undercutting each other, the opposite of agreement.
opec:
  unit: oligopoly
  section: collusion
  stem: Which of these is the best-known example of a cartel?
  answer: OPEC
  explanation: The oil-exporting countries agree on output quotas so as to influence the price.
  wrong:
    WTO: The World Trade Organization sets rules for trade between countries.
    IMF: The International Monetary Fund lends to countries in payment difficulties.
    SAARC: That is an association for regional co-operation in South Asia.
cartel-instability:
  unit: oligopoly
  section: collusion
  stem: Why do cartels tend to break down?
  answer: Each member gains by exceeding its quota
  explanation: At the high cartel price, extra sales are very profitable for a member that cheats.
  wrong:
    Joint profit is lower than under competition: Collusion raises joint profit.
    The agreed price is below marginal cost: A cartel holds price above marginal cost.
    Members lose their separate legal identity: The members remain independent firms.
price-leadership:
  unit: oligopoly
  section: collusion
  stem: Whenever the largest steel maker changes its price, the others follow, with no agreement. What is this?
  answer: Price leadership
  explanation: One firm sets the price, and the rest accept it so as to avoid a price war.
  wrong:
    Price discrimination: That is one seller charging buyers different prices.
    A price war: That is rivals undercutting each other in turn.
    A formal cartel: That needs an express agreement.
cartel-regulator:
  unit: oligopoly
  section: collusion
  source: competition 3(3) and 19(1)
  stem: Which body inquires into price-fixing agreements among rival manufacturers in India?
  answer: Competition Commission of India
  explanation: Such agreements are presumed to harm competition, and the Commission may inquire into them.
  wrong:
    Securities and Exchange Board of India: That regulates the securities market.
    Reserve Bank of India: That regulates banks and money.
    Finance Commission: That advises on sharing taxes between the Union and the States.
duopoly:
  unit: oligopoly
  section: duopoly
  stem: What is a market with exactly two sellers and many buyers called?
  answer: Duopoly
  explanation: Duopoly is the limiting case of oligopoly, in which two firms supply the whole market.
  wrong:
    Duopsony: That is a market with two buyers.
    Bilateral monopoly: That is one seller facing one buyer.
    Monopoly: That is a market with a single seller.
cournot-assumption:
  unit: oligopoly
  section: duopoly
  stem: In Cournot's model of duopoly, what does each firm take as fixed?
  answer: Its rival's output
  explanation: Each firm chooses its own best quantity, assuming that the other's will not change.
  wrong:
    Its rival's price: That is the assumption of Bertrand's model.
    Its own market share: Shares are a result of the model, not an assumption.
    The market price: That is the assumption of a perfectly competitive firm.
game-theory:
  unit: oligopoly
  section: duopoly
  stem: Which tool is most used to study how a few rival firms react to one another's moves?
  answer: Game theory
  explanation: It analyses choices whose results depend on what the other players do.
  wrong:
    Utility theory: That explains the choices of a consumer.
    Quantity theory: That links the supply of money to the price level.
    Queuing theory: That studies waiting lines.
charging-different-prices-one:
  unit: discrimination
  section: discrimination
  stem: What is price discrimination?
  answer: Charging different prices for one product that costs the same to supply
  explanation: The seller charges buyers differently for the same product, for reasons other than a difference in cost.
  wrong:
    Charging different prices for products that differ in quality: Those are different products, so the prices may simply reflect cost.
    Charging one low price for a time to drive out rival firms: That is predatory pricing.
    Charging the same price as the largest firm: That is following a price leader.
higher-market-x:
  unit: discrimination
  section: discrimination
  stem: A monopolist sells in two separate markets. Demand is less elastic in market X than in market Y, and the cost of supply is the same. How should it set prices for the most profit?
  answer: Higher in market X
  explanation: It equates marginal revenue in both markets, which means a higher price where buyers respond less to price.
  wrong:
    Higher in market Y: Buyers in Y are more sensitive to price, so they get the lower price.
    The same in both markets: One price is best only when the elasticities are equal.
    At marginal cost in both: It equates marginal revenue, not price, with marginal cost.
easy-resale-between-them:
  unit: discrimination
  section: discrimination
  stem: Which of these is not needed for profitable price discrimination between two markets?
  answer: Easy resale between them
  explanation: If resale were easy, buyers in the cheap market would supply the dear one and the price gap would close.
  wrong:
    Some control over price by the seller: This is needed, since a price taker cannot set different prices.
    Different elasticities in the markets: This is needed, or the best price would be the same in both.
    A way to keep the markets apart: This is needed, or everyone would buy at the lower price.
discrimination-impossible:
  unit: discrimination
  section: discrimination
  stem: In which form of market is price discrimination impossible?
  answer: Perfect competition
  explanation: Every firm takes the market price, and a buyer who was charged more would go elsewhere.
  wrong:
    Monopoly: A sole seller is the best placed to discriminate.
    Duopoly: Each of two sellers has some power over price.
    Differentiated oligopoly: Such firms have power over price, as airlines show.
dumping:
  unit: discrimination
  section: discrimination
  stem: What is selling a product abroad at a lower price than at home called?
  answer: Dumping
  explanation: It is price discrimination between countries, where foreign demand is more elastic.
  wrong:
    Hedging: That is guarding against a change in prices.
    Arbitrage: That is buying in a cheap market to resell in a dear one.
    Skimming: That is launching a product at a high price.
equal-marginal-revenues:
  unit: discrimination
  section: discrimination
  stem: To earn the most, what does a discriminating monopolist make equal in its two markets?
  answer: Marginal revenue
  explanation: If it were higher in one market, moving a unit there would add to profit.
  wrong:
    Average revenue: That is the price, which differs between the markets.
    Quantity sold: The best quantities depend on each market's demand.
    Total revenue earned: The markets may differ greatly in size.
services-discrimination:
  unit: discrimination
  section: discrimination
  stem: For which of these is it easiest to charge rich and poor buyers different prices?
  answer: A surgeon's operation
  explanation: A personal service cannot be resold by those who get it cheaply.
  wrong:
    A bag of cement: Cheap buyers could resell it to the others.
    A printed textbook: Copies bought cheaply could be passed on.
    A gold coin: It is very easily resold.
discrimination-by-use:
  unit: discrimination
  section: discrimination
  stem: A power company charges one rate for running farm pumps and another for lighting shops. On what is this discrimination based?
  answer: The use of the product
  explanation: The same electricity is priced by the purpose for which it is bought.
  wrong:
    The time of purchase: That would be different rates for peak and off-peak hours.
    The quantity that is bought: That would be different rates for successive blocks of units.
    The country of the buyer: That would be different prices at home and abroad.
third-degree-price-discrimination:
  unit: discrimination
  section: degrees
  stem: A museum charges students ₹50 and other visitors ₹150 for the same entry. Which kind of pricing is this?
  answer: Third-degree price discrimination
  explanation: Buyers are sorted into groups with different elasticities, and each group is charged its own price.
  wrong:
    First-degree price discrimination: That charges each buyer the most that he or she would pay.
    Second-degree price discrimination: That varies the price by blocks of quantity, not by a visible group such as students.
    Peak-load pricing: That varies the price with the time of use.
pigou:
  unit: discrimination
  section: degrees
  stem: Who distinguished three degrees of price discrimination?
  answer: Arthur Pigou
  explanation: Pigou set them out in his work on the economics of welfare.
  wrong:
    John Maynard Keynes: Keynes wrote on employment, interest and money.
    Jean-Baptiste Say: Say held that supply creates its own demand.
    Irving Fisher: Fisher gave the equation of exchange.
first-degree-surplus:
  unit: discrimination
  section: degrees
  stem: How much consumer's surplus is left to buyers under first-degree price discrimination?
  answer: None of it
  explanation: Each unit is sold at the most that its buyer would pay.
  wrong:
    About half of it: The seller takes the whole surplus, not a share.
    The whole of it: Buyers keep the most surplus under perfect competition.
    As much as under a single price: A single price leaves a surplus to those who would have paid more.
second-degree:
  unit: discrimination
  section: degrees
  stem: A printer charges ₹5 a page for the first 100 pages and ₹3 a page after that, though its cost is the same. Which pricing is this?
  answer: Second-degree discrimination
  explanation: The price varies with the block of quantity bought.
  wrong:
    First-degree discrimination: That charges each buyer the most that he or she would pay.
    Third-degree discrimination: That charges different groups of buyers different prices.
    None of these: Pricing by blocks of quantity is discrimination of the second degree.
skimming-pricing:
  unit: discrimination
  section: pricing
  stem: A firm launches a new gadget at a high price for eager buyers, and plans to lower the price in stages. What is this policy called?
  answer: Skimming pricing
  explanation: Skimming takes a high price first from buyers who are least sensitive to it, and reaches the others later.
  wrong:
    Penetration pricing: That starts with a low price to win a large share quickly.
    Going-rate pricing: That follows the price charged by competitors.
    Cost-plus pricing: That adds a set margin to the cost of the product.
predatory-pricing:
  unit: discrimination
  section: pricing
  source: competition 4, Explanation (b)
  stem: A dominant firm sells below cost so as to drive its competitors out. What is this called?
  answer: Predatory pricing
  explanation: The firm bears a loss for a time, in the hope of raising its price once rivals have gone.
  wrong:
    Cost-plus pricing: That sets the price above cost, by a margin.
    Peak-load pricing: That charges more when demand is at its highest.
    Going-rate pricing: That follows the price charged by competitors.
penetration-condition:
  unit: discrimination
  section: pricing
  stem: When does a low launch price, meant to win market share, work best?
  answer: When demand is highly elastic
  explanation: Price-sensitive buyers respond in large numbers, so volume makes up for the thin margin.
  wrong:
    When demand is highly inelastic: A low price would then win few extra buyers.
    When buyers seek prestige: Such buyers are drawn by a high price.
    When capacity is very small: The firm could not supply the extra demand.
limit-pricing:
  unit: discrimination
  section: pricing
  stem: An established firm holds its price just low enough to make entry unprofitable for newcomers. What is this?
  answer: Limit pricing
  explanation: The firm gives up some profit now to keep its market to itself.
  wrong:
    Skimming pricing: That sets a high price, which tends to attract entrants.
    Mark-up pricing: That adds a set margin to cost, with no regard to entry.
    Dual pricing: That sells one product at a controlled price and a market price.
