duopoly:
  unit: general
  section: general
  stem: What is a market with exactly two sellers and many buyers called?
  answer: Duopoly
  explanation: Duopoly is the limiting case of oligopoly, in which two firms supply the whole market.
  wrong:
    Duopsony: That is a market with two buyers.
    Bilateral monopoly: That is one seller facing one buyer.
    Monopoly: That is a market with a single seller.
monopsony:
  unit: general
  section: general
  stem: What is a market with a single buyer and many sellers called?
  answer: Monopsony
  explanation: A monopsonist is the only buyer, and so can influence the price that it pays.
  wrong:
    Monopoly: That has a single seller, not a single buyer.
    Oligopsony: That has a few buyers, not just one.
    Oligopoly: That has a few sellers.
cartel:
  unit: general
  section: general
  stem: What is a formal agreement among independent rival firms to fix price and share out output called?
  answer: A cartel
  explanation: A cartel is open collusion, in which the firms stay separate but act together like a monopolist.
  wrong:
    A merger deal: In a merger the firms become one and lose their independence.
    Price leadership: There the firms follow one firm's price without a formal sharing of output.
    A price war: That is rivals undercutting each other, the opposite of agreement.
least-return-needed-keep:
  unit: general
  section: general
  stem: In economics, what is normal profit?
  answer: The least return needed to keep the entrepreneur in the industry
  explanation: Normal profit is the entrepreneur's opportunity cost. It is counted in cost, so it is earned when price equals average cost.
  wrong:
    The excess of total revenue over total economic cost: That is supernormal profit.
    The excess of total revenue over total variable cost: That surplus still has to cover fixed costs.
    The average profit of a firm in past years: Past results do not define it. It is an opportunity cost.
charging-different-prices-one:
  unit: general
  section: general
  stem: What is price discrimination?
  answer: Charging different prices for one product that costs the same to supply
  explanation: The seller charges buyers differently for the same product, for reasons other than a difference in cost.
  wrong:
    Charging different prices for products that differ in quality: Those are different products, so the prices may simply reflect cost.
    Charging one low price for a time to drive out rival firms: That is predatory pricing.
    Charging the same price as the largest firm: That is following a price leader.
natural-monopoly:
  unit: general
  section: general
  stem: What is an industry called in which one firm can supply the whole market at a lower cost than two or more firms could?
  answer: A natural monopoly
  explanation: Economies of scale are so large, as in piped water, that a single supplier is cheapest.
  wrong:
    A legal monopoly: That rests on a law, patent or licence, not on costs.
    A bilateral monopoly: That is one seller facing one buyer.
    A discriminating monopoly: That is a sole seller that charges buyers different prices.
monopolistic-competition:
  unit: general
  section: general
  stem: Many restaurants in a city each offer a slightly different menu, and new ones can open freely. Which form of market is this?
  answer: Monopolistic competition
  explanation: Many sellers, differentiated products and free entry together mark monopolistic competition.
  wrong:
    Perfect competition: That needs an identical product from all sellers.
    Differentiated oligopoly: That has only a few sellers, and entry is difficult.
    Discriminating monopoly: That has a single seller with no close substitute.
oligopoly:
  unit: general
  section: general
  stem: Four firms supply all of a country's mobile services, and each weighs the others' reactions before changing its tariff. Which form of market is this?
  answer: Oligopoly
  explanation: A few sellers whose decisions depend on one another make an oligopoly.
  wrong:
    Monopolistic competition: There the sellers are so many that each ignores its rivals' reactions.
    Perfect competition: There each firm takes the price and has no tariff decision to make.
    Duopoly: That has exactly two sellers.
keep-producing-loss:
  unit: general
  section: general
  stem: In the short run, a perfectly competitive firm faces a price of ₹40. At its best output, average variable cost is ₹32 and average total cost is ₹46. What should it do?
  answer: Keep producing at a loss
  explanation: The price covers variable cost and ₹8 a unit of fixed cost, so the loss is smaller than it would be on closing.
  wrong:
    Shut down until the price recovers: It would then lose all its fixed costs. Shut down only if price is below average variable cost.
    Raise its price to cover its total cost: A price taker that charges more than the market sells nothing.
    Cut its price to win more buyers: It can already sell all it wants at the market price.
produce-more-charge-lower:
  unit: general
  section: general
  stem: A monopolist's marginal revenue is ₹70 and its marginal cost is ₹50 at its present output. What should it do to raise profit?
  answer: Produce more and charge a lower price
  explanation: Another unit adds more to revenue than to cost. On a falling demand curve, selling more needs a lower price.
  wrong:
    Produce less and raise the price: That is right when marginal cost exceeds marginal revenue.
    Produce more and raise the price: Buyers will not take more at a higher price on the same demand curve.
    Keep output and price unchanged: Profit is greatest only where marginal revenue equals marginal cost.
higher-market-x:
  unit: general
  section: general
  stem: A monopolist sells in two separate markets. Demand is less elastic in market X than in market Y, and the cost of supply is the same. How should it set prices for the most profit?
  answer: Higher in market X
  explanation: It equates marginal revenue in both markets, which means a higher price where buyers respond less to price.
  wrong:
    Higher in market Y: Buyers in Y are more sensitive to price, so they get the lower price.
    The same in both markets: One price is best only when the elasticities are equal.
    At marginal cost in both: It equates marginal revenue, not price, with marginal cost.
new-firms-enter-market:
  unit: general
  section: general
  stem: Firms in a perfectly competitive industry are earning supernormal profits. What happens in the long run?
  answer: New firms enter and the market price falls
  explanation: Entry is free, so profits attract firms. Supply rises and the price falls until only normal profit is left.
  wrong:
    New firms enter and the price rises: Entry adds to supply, which lowers the price.
    Some firms leave and the price rises: Firms leave when there are losses, not profits.
    Entry is blocked and profits last: There are no barriers to entry under perfect competition.
skimming-pricing:
  unit: general
  section: general
  stem: A firm launches a new gadget at a high price for eager buyers, and plans to lower the price in stages. What is this policy called?
  answer: Skimming pricing
  explanation: Skimming takes a high price first from buyers who are least sensitive to it, and reaches the others later.
  wrong:
    Penetration pricing: That starts with a low price to win a large share quickly.
    Going-rate pricing: That follows the price charged by competitors.
    Cost-plus pricing: That adds a set margin to the cost of the product.
third-degree-price-discrimination:
  unit: general
  section: general
  stem: A museum charges students ₹50 and other visitors ₹150 for the same entry. Which kind of pricing is this?
  answer: Third-degree price discrimination
  explanation: Buyers are sorted into groups with different elasticities, and each group is charged its own price.
  wrong:
    First-degree price discrimination: That charges each buyer the most that he or she would pay.
    Second-degree price discrimination: That varies the price by blocks of quantity, not by a visible group such as students.
    Peak-load pricing: That varies the price with the time of use.
differentiated-products:
  unit: general
  section: general
  stem: Which feature separates monopolistic competition from perfect competition?
  answer: Differentiated products
  explanation: Both have many firms and free entry. Only under monopolistic competition does each firm's product differ from its rivals'.
  wrong:
    A large number of sellers: Both forms have many sellers.
    Freedom of entry and exit: Firms can enter and leave freely in both forms.
    Normal profit in the long run: Free entry leads to normal profit in both forms.
perfect-competition:
  unit: general
  section: general
  stem: In which form of market is a firm's average revenue equal to its marginal revenue at every output?
  answer: Perfect competition
  explanation: The firm sells any quantity at the market price, so each extra unit adds exactly that price to revenue.
  wrong:
    Single-price monopoly: The firm must cut its price to sell more, so marginal revenue is below average revenue.
    Monopolistic competition: The firm's demand curve slopes down, so marginal revenue lies below it.
    Oligopoly: Each firm is large enough to affect the price, so the two differ.
monopoly:
  unit: general
  section: general
  stem: In which form of market are the firm and the industry one and the same?
  answer: Monopoly
  explanation: The monopolist is the only producer, so its demand curve is the market demand curve.
  wrong:
    Oligopoly: A few firms make up that industry.
    Duopoly: Two firms make up that industry.
    Perfect competition: Each firm there is a tiny part of the industry.
whether-products-firms-identical:
  unit: general
  section: general
  stem: What separates a pure oligopoly from a differentiated oligopoly?
  answer: Whether the products of the firms are identical
  explanation: In a pure oligopoly the few firms sell the same product, such as aluminium. In a differentiated one the products differ, as cars do.
  wrong:
    Whether the firms agree on prices and output: That separates collusive from non-collusive oligopoly.
    Whether new firms may enter the industry: That separates open from closed oligopoly.
    Whether one firm leads on price: That separates partial from full oligopoly.
payment-television-advertisement:
  unit: general
  section: general
  stem: Which of these is a selling cost, as distinct from a production cost, in the theory of monopolistic competition?
  answer: Payment for a television advertisement
  explanation: Selling costs aim to raise demand for the product. Production costs are incurred to meet that demand.
  wrong:
    Payment for power used in the factory: Power helps to make the product, so it is a production cost.
    Wages of machine operators: They make the product and do nothing to shift demand.
    Freight on raw materials: This is a cost of obtaining inputs for production.
supply-limited-existing-stock:
  unit: general
  section: general
  stem: What marks off Marshall's very short period, or market period, from his other periods?
  answer: Supply is limited to existing stock
  explanation: There is no time to produce more, so demand has the main influence on price.
  wrong:
    Supply can vary within the existing plant: That is the short period.
    Supply can vary through new plants and firms: That is the long period.
    Population and technology can change: That is the very long, or secular, period.
pair-conditions-gives-firm:
  unit: general
  section: general
  stem: Which pair of conditions gives a firm its greatest profit?
  answer: MC equals MR, and MC cuts MR from below
  explanation: Up to that output each unit adds more to revenue than to cost, and beyond it each adds more to cost.
  wrong:
    MC equals MR, and MC cuts MR from above: Beyond that point extra units add to profit, so it is not the maximum.
    AC equals AR, and AC is still falling: Average cost equal to average revenue only means that the firm breaks even.
    MC equals AC, and MC is already rising: That gives the lowest average cost, and takes no account of revenue.
they-match-price-cuts:
  unit: general
  section: general
  stem: What does the kinked demand curve model of oligopoly assume about a firm's rivals?
  answer: They match price cuts but not price rises
  explanation: A rise then loses many buyers and a cut wins few, so the firm leaves its price alone. This explains price rigidity.
  wrong:
    They match price rises but not price cuts: This is the reverse. Rivals follow a cut so as to keep their buyers.
    They match both price rises and price cuts: The demand curve would then have no kink.
    They ignore every change in its price: There would then be no interdependence and no kink.
part-marginal-cost-curve:
  unit: general
  section: general
  stem: What is the short-run supply curve of a perfectly competitive firm?
  answer: The part of its marginal cost curve above minimum average variable cost
  explanation: The firm produces where price equals marginal cost, so long as the price covers average variable cost.
  wrong:
    Its marginal cost curve above minimum average total cost only: This leaves out prices at which the firm makes a loss but still produces.
    The rising part of its average variable cost curve: Output is chosen by marginal cost. Average variable cost only sets the shut-down point.
    The rising part of its average total cost curve: Average total cost shows profit or loss, not the output chosen.
greater-than-one:
  unit: general
  section: general
  stem: A single-price monopolist has a positive marginal cost. What is the price elasticity of demand, ignoring the sign, at its most profitable output?
  answer: Greater than one
  explanation: Marginal revenue must equal a positive marginal cost, and marginal revenue is positive only where demand is elastic.
  wrong:
    Between zero and one: Marginal revenue is negative there, so selling less would raise profit.
    Exactly one: Marginal revenue is zero there, which is below a positive marginal cost.
    Exactly zero: If buyers did not respond at all, a higher price would always raise profit.
below-output-lowest-average:
  unit: general
  section: general
  stem: In long-run equilibrium under monopolistic competition, where does a firm produce?
  answer: Below the output of lowest average cost
  explanation: Its falling demand curve touches the average cost curve where that curve is still falling, which leaves excess capacity.
  wrong:
    Exactly at the output of lowest average cost: That is the long-run result under perfect competition.
    Beyond the output of lowest average cost: A falling demand curve cannot be tangent to the rising part of average cost.
    Where price equals marginal cost: Its price exceeds marginal revenue, and so exceeds marginal cost.
heavy-advertising-each-firm:
  unit: general
  section: general
  stem: Which of these is not a feature of perfect competition?
  answer: Heavy advertising by each firm
  explanation: Products are identical and each firm can sell all it wants at the market price, so advertising gains it nothing.
  wrong:
    Perfect knowledge of the market: This is a feature, and it keeps a single price in the market.
    Free movement of factors: 'This is a feature: resources move freely between uses.'
    A large number of buyers and sellers: This is a feature, and it makes everyone a price taker.
easy-resale-between-them:
  unit: general
  section: general
  stem: Which of these is not needed for profitable price discrimination between two markets?
  answer: Easy resale between them
  explanation: If resale were easy, buyers in the cheap market would supply the dear one and the price gap would close.
  wrong:
    Some control over price by the seller: This is needed, since a price taker cannot set different prices.
    Different elasticities in the markets: This is needed, or the best price would be the same in both.
    A way to keep the markets apart: This is needed, or everyone would buy at the lower price.
fix-both-price-quantity:
  unit: general
  section: general
  stem: Which of these is a monopolist unable to do?
  answer: Fix both the price and the quantity sold as it pleases
  explanation: It is bound by the demand curve. Once it sets the price, buyers decide the quantity.
  wrong:
    Earn supernormal profit in the long run: It can, because barriers keep rivals out.
    Suffer a loss in the short run: It can, if demand is too weak to cover average cost.
    Charge a price above marginal cost: It normally does, since price exceeds marginal revenue.
many-close-substitutes-product:
  unit: general
  section: general
  stem: Which of these is not a source of monopoly power?
  answer: Many close substitutes for the product
  explanation: Close substitutes let buyers go elsewhere, which takes away the seller's power over price.
  wrong:
    A patent on the product: A patent bars others from making it, so it is a source.
    Sole control of an essential raw material: Rivals cannot produce without the material, so it is a source.
    An exclusive government licence: The law then keeps rivals out, so it is a source.
price-equals-average-total:
  unit: general
  section: general
  stem: Which of these need not hold for a perfectly competitive firm that is producing at its short-run equilibrium?
  answer: Price equals average total cost
  explanation: In the short run the firm may earn supernormal profit or bear a loss. Entry and exit remove these only in the long run.
  wrong:
    Price equals marginal revenue: This always holds for a price taker.
    Marginal cost equals marginal revenue: This is the condition for equilibrium in any period.
    Price covers average variable cost: This must hold, or the firm would shut down.
