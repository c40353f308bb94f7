supply-limited-existing-stock:
  unit: markets
  section: market
  stem: What marks off Marshall's very short period, or market period, from his other periods?
  answer: Supply is limited to existing stock
  explanation: There is no time to produce more, so demand has the main influence on price.
  wrong:
    Supply can vary within the existing plant: That is the short period.
    Supply can vary through new plants and firms: That is the long period.
    Population and technology can change: That is the very long, or secular, period.
market-essential:
  unit: markets
  section: market
  stem: Which of these is NOT essential to a market in the economic sense?
  answer: A particular meeting place
  explanation: Buyers and sellers may deal by telephone or online, and still form one market.
  wrong:
    A product to be traded: Every market is a market for something.
    Buyers and sellers: There is no exchange without both.
    Contact between the parties: They must be able to deal with one another.
time-element:
  unit: markets
  section: market
  stem: Who classified markets into very short, short, long and very long periods?
  answer: Alfred Marshall
  explanation: Marshall showed that the longer the period, the more supply influences price.
  wrong:
    Adam Smith: Smith described how prices guide a market, but did not give these four periods.
    Joan Robinson: Robinson is known for her theory of imperfect competition.
    Paul Sweezy: Sweezy gave the kinked demand curve.
local-market:
  unit: markets
  section: market
  stem: Which of these is most likely to have a merely local market?
  answer: Fresh leafy vegetables
  explanation: They spoil quickly, so they are mostly sold near where they are grown.
  wrong:
    Gold bullion: It is durable and valuable for its weight, so its market is worldwide.
    Crude oil: It is storable and graded, and is traded across the world.
    Computer software: It can be delivered anywhere at almost no cost.
market-period-price:
  unit: markets
  section: market
  stem: The day's catch of fish cannot be stored or increased. What follows from a sudden rise in demand that day?
  answer: Price rises, and the quantity sold is unchanged
  explanation: Supply is perfectly inelastic in the market period, so the whole effect falls on price.
  wrong:
    The quantity sold rises, and price is unchanged: That needs perfectly elastic supply.
    Both price and the quantity sold rise: There is no time to bring more fish to market.
    Price falls, and the quantity sold is unchanged: Greater demand for a fixed supply raises the price.
monopsony:
  unit: markets
  section: forms
  stem: What is a market with a single buyer and many sellers called?
  answer: Monopsony
  explanation: A monopsonist is the only buyer, and so can influence the price that it pays.
  wrong:
    Monopoly: That has a single seller, not a single buyer.
    Oligopsony: That has a few buyers, not just one.
    Oligopoly: That has a few sellers.
bilateral-monopoly:
  unit: markets
  section: forms
  stem: A town's sole employer bargains with a union that represents all its workers. What is this market called?
  answer: Bilateral monopoly
  explanation: A single buyer of labour faces a single seller of it.
  wrong:
    Duopoly: That has two sellers competing for many buyers.
    Oligopsony: That has a few buyers.
    Natural monopoly: That is a sole seller whose position rests on economies of scale.
structure-basis:
  unit: markets
  section: forms
  stem: Which of these helps to decide the form of a market?
  answer: All of these
  explanation: Markets are classed by how many firms there are, how alike their products are and how easily others can enter.
  wrong:
    Number of firms: This matters, and so do the product and the ease of entry.
    Nature of the product: This matters, and so do the number of firms and the ease of entry.
    Freedom of entry: This matters, and so do the number of firms and the product.
average-revenue-is-price:
  unit: revenue
  section: revenue
  stem: When a firm sells every unit at one price, that price is the same as what?
  answer: Average revenue
  explanation: Total revenue is price times quantity, so revenue for each unit is the price, in any form of market.
  wrong:
    Total revenue: That is the price multiplied by the quantity.
    Average variable cost: That is a cost, which price may exceed.
    Average profit: That is the price less average cost.
revenue-maximum:
  unit: revenue
  section: revenue
  stem: A firm faces a downward-sloping demand curve. Where is its total revenue greatest?
  answer: Where marginal revenue is zero
  explanation: Revenue grows while extra units add something, and falls once they subtract.
  wrong:
    Where marginal revenue is highest: Further units still add to revenue there.
    Where average revenue is zero: A price of zero brings in no revenue.
    Where marginal revenue is negative: Total revenue is already falling there.
revenue-and-elasticity:
  unit: revenue
  section: revenue
  stem: A product's price is ₹60, and its price elasticity of demand is 3. What is the marginal revenue?
  answer: ₹40
  explanation: Marginal revenue is price × (e − 1) ÷ e, which is 60 × 2 ÷ 3.
  wrong:
    ₹20: That is price ÷ elasticity, the amount by which marginal revenue falls short of price.
    ₹80: That adds 1 to the elasticity instead of deducting it.
    ₹90: That turns the fraction upside down.
pair-conditions-gives-firm:
  unit: revenue
  section: profit
  stem: Which pair of conditions gives a firm its greatest profit?
  answer: MC equals MR, and MC cuts MR from below
  explanation: Up to that output each unit adds more to revenue than to cost, and beyond it each adds more to cost.
  wrong:
    MC equals MR, and MC cuts MR from above: Beyond that point extra units add to profit, so it is not the maximum.
    AC equals AR, and AC is still falling: Average cost equal to average revenue only means that the firm breaks even.
    MC equals AC, and MC is already rising: That gives the lowest average cost, and takes no account of revenue.
least-return-needed-keep:
  unit: revenue
  section: profit
  stem: In economics, what is normal profit?
  answer: The least return needed to keep the entrepreneur in the industry
  explanation: Normal profit is the entrepreneur's opportunity cost. It is counted in cost, so it is earned when price equals average cost.
  wrong:
    The excess of total revenue over total economic cost: That is supernormal profit.
    The excess of total revenue over total variable cost: That surplus still has to cover fixed costs.
    The average profit of a firm in past years: Past results do not define it. It is an opportunity cost.
supernormal-profit:
  unit: revenue
  section: profit
  stem: When does a firm earn supernormal profit?
  answer: When average revenue exceeds average cost
  explanation: Average cost already includes normal profit, so any excess over it is supernormal.
  wrong:
    When average revenue equals average cost: That gives normal profit and no more.
    When marginal revenue equals marginal cost: That fixes the best output, at which there may still be a loss.
    When price exceeds average fixed cost: The price may still fall short of average total cost.
perfect-competition:
  unit: perfect
  section: perfect-features
  stem: In which form of market is a firm's average revenue equal to its marginal revenue at every output?
  answer: Perfect competition
  explanation: The firm sells any quantity at the market price, so each extra unit adds exactly that price to revenue.
  wrong:
    Single-price monopoly: The firm must cut its price to sell more, so marginal revenue is below average revenue.
    Monopolistic competition: The firm's demand curve slopes down, so marginal revenue lies below it.
    Oligopoly: Each firm is large enough to affect the price, so the two differ.
heavy-advertising-each-firm:
  unit: perfect
  section: perfect-features
  stem: Which of these is not a feature of perfect competition?
  answer: Heavy advertising by each firm
  explanation: Products are identical and each firm can sell all it wants at the market price, so advertising gains it nothing.
  wrong:
    Perfect knowledge of the market: This is a feature, and it keeps a single price in the market.
    Free movement of factors: 'This is a feature: resources move freely between uses.'
    A large number of buyers and sellers: This is a feature, and it makes everyone a price taker.
who-sets-price:
  unit: perfect
  section: perfect-features
  stem: What determines the price under perfect competition?
  answer: The demand and supply of the whole industry
  explanation: Each firm is too small to affect the price, and takes it as given.
  wrong:
    The costs of the largest firm: No firm is large enough to set the price.
    An agreement among the sellers: The sellers are too many to collude.
    The bargaining power of the largest buyer: Each buyer is also too small to affect the price.
firm-demand-elasticity:
  unit: perfect
  section: perfect-features
  stem: How elastic is the demand curve that faces a perfectly competitive firm?
  answer: Perfectly elastic
  explanation: The firm can sell any amount at the market price, and nothing at a higher one.
  wrong:
    Perfectly inelastic: That would let the firm raise its price without losing any sales.
    Unitary elastic: That would keep revenue the same whatever was sold.
    Relatively inelastic: With identical products all around, buyers leave at the least rise in price.
nearest-perfect:
  unit: perfect
  section: perfect-features
  stem: Which market comes nearest to perfect competition?
  answer: Wheat
  explanation: Very many farmers sell a nearly identical product, and none can influence its price.
  wrong:
    Toothpaste: Its brands are differentiated and heavily advertised.
    Air travel: A few airlines supply it, which makes an oligopoly.
    Piped water: It usually has a single supplier.
pure-competition:
  unit: perfect
  section: perfect-features
  stem: Which condition does perfect competition require beyond those of pure competition?
  answer: Perfect knowledge of the market
  explanation: Pure competition needs many traders, an identical product and free entry. Perfect competition adds full knowledge and mobility.
  wrong:
    A large number of sellers: Pure competition already requires this.
    An identical product: Pure competition already requires a homogeneous product.
    Control of prices by the state: Prices are free of control under both.
competitive-total-revenue:
  unit: perfect
  section: perfect-features
  stem: What is the shape of a perfectly competitive firm's total revenue curve?
  answer: A straight line rising from the origin
  explanation: Each unit adds the same price, so total revenue grows in proportion to output.
  wrong:
    A horizontal line at the market price: That is its average and marginal revenue curve.
    A curve that rises and then falls: That belongs to a firm that must cut its price to sell more.
    A straight line that slopes downward: Selling more at the same price cannot reduce revenue.
keep-producing-loss:
  unit: perfect
  section: perfect-short-run
  stem: In the short run, a perfectly competitive firm faces a price of ₹40. At its best output, average variable cost is ₹32 and average total cost is ₹46. What should it do?
  answer: Keep producing at a loss
  explanation: The price covers variable cost and ₹8 a unit of fixed cost, so the loss is smaller than it would be on closing.
  wrong:
    Shut down until the price recovers: It would then lose all its fixed costs. Shut down only if price is below average variable cost.
    Raise its price to cover its total cost: A price taker that charges more than the market sells nothing.
    Cut its price to win more buyers: It can already sell all it wants at the market price.
part-marginal-cost-curve:
  unit: perfect
  section: perfect-short-run
  stem: What is the short-run supply curve of a perfectly competitive firm?
  answer: The part of its marginal cost curve above minimum average variable cost
  explanation: The firm produces where price equals marginal cost, so long as the price covers average variable cost.
  wrong:
    Its marginal cost curve above minimum average total cost only: This leaves out prices at which the firm makes a loss but still produces.
    The rising part of its average variable cost curve: Output is chosen by marginal cost. Average variable cost only sets the shut-down point.
    The rising part of its average total cost curve: Average total cost shows profit or loss, not the output chosen.
price-equals-average-total:
  unit: perfect
  section: perfect-short-run
  stem: Which of these need not hold for a perfectly competitive firm that is producing at its short-run equilibrium?
  answer: Price equals average total cost
  explanation: In the short run the firm may earn supernormal profit or bear a loss. Entry and exit remove these only in the long run.
  wrong:
    Price equals marginal revenue: This always holds for a price taker.
    Marginal cost equals marginal revenue: This is the condition for equilibrium in any period.
    Price covers average variable cost: This must hold, or the firm would shut down.
shut-down-point:
  unit: perfect
  section: perfect-short-run
  stem: At a competitive firm's shut-down point, price equals the minimum of which cost?
  answer: Average variable cost
  explanation: Below that price, producing would add to the loss, since even variable costs would not be met.
  wrong:
    Average total cost: That is the break-even point.
    Average fixed cost: Fixed costs are borne whether or not the firm produces.
    Short-run marginal cost: Its minimum lies below average variable cost, where the firm has already closed.
loss-on-closing:
  unit: perfect
  section: perfect-short-run
  stem: A firm stops production for a time in the short run. What is its loss equal to?
  answer: Its total fixed cost
  explanation: It has no revenue and no variable cost, but fixed costs continue.
  wrong:
    Its total variable cost: Variable costs end when production stops.
    Its former total revenue: The revenue lost is partly offset by the variable costs saved.
    None of these: It goes on bearing its fixed costs, and they are its loss.
new-firms-enter-market:
  unit: perfect
  section: perfect-long-run
  stem: Firms in a perfectly competitive industry are earning supernormal profits. What happens in the long run?
  answer: New firms enter and the market price falls
  explanation: Entry is free, so profits attract firms. Supply rises and the price falls until only normal profit is left.
  wrong:
    New firms enter and the price rises: Entry adds to supply, which lowers the price.
    Some firms leave and the price rises: Firms leave when there are losses, not profits.
    Entry is blocked and profits last: There are no barriers to entry under perfect competition.
long-run-price:
  unit: perfect
  section: perfect-long-run
  stem: In long-run equilibrium under perfect competition, what does price equal?
  answer: All of these
  explanation: The firm equates price with marginal revenue and marginal cost, and entry and exit bring it to the lowest average cost.
  wrong:
    Marginal cost: Price equals this, and also marginal revenue and the lowest average cost.
    Marginal revenue: Price equals this, and also marginal cost and the lowest average cost.
    Minimum average cost: Price equals this, and also marginal cost and marginal revenue.
price-ceiling:
  unit: perfect
  section: price-controls
  stem: The government fixes a maximum price below the equilibrium of a competitive market. What results?
  answer: A shortage
  explanation: At the lower price, buyers want more and sellers offer less.
  wrong:
    An unsold surplus: That follows a minimum price set above equilibrium.
    A rise in the quantity supplied: Sellers offer less at a lower price.
    No change in the market: A ceiling has no effect when it is above the equilibrium price, not below.
monopolistic-competition:
  unit: monopolistic
  section: monopolistic-features
  stem: Many restaurants in a city each offer a slightly different menu, and new ones can open freely. Which form of market is this?
  answer: Monopolistic competition
  explanation: Many sellers, differentiated products and free entry together mark monopolistic competition.
  wrong:
    Perfect competition: That needs an identical product from all sellers.
    Differentiated oligopoly: That has only a few sellers, and entry is difficult.
    Discriminating monopoly: That has a single seller with no close substitute.
differentiated-products:
  unit: monopolistic
  section: monopolistic-features
  stem: Which feature separates monopolistic competition from perfect competition?
  answer: Differentiated products
  explanation: Both have many firms and free entry. Only under monopolistic competition does each firm's product differ from its rivals'.
  wrong:
    A large number of sellers: Both forms have many sellers.
    Freedom of entry and exit: Firms can enter and leave freely in both forms.
    Normal profit in the long run: Free entry leads to normal profit in both forms.
payment-television-advertisement:
  unit: monopolistic
  section: monopolistic-features
  stem: Which of these is a selling cost, as distinct from a production cost, in the theory of monopolistic competition?
  answer: Payment for a television advertisement
  explanation: Selling costs aim to raise demand for the product. Production costs are incurred to meet that demand.
  wrong:
    Payment for power used in the factory: Power helps to make the product, so it is a production cost.
    Wages of machine operators: They make the product and do nothing to shift demand.
    Freight on raw materials: This is a cost of obtaining inputs for production.
chamberlin:
  unit: monopolistic
  section: monopolistic-features
  stem: Who developed the theory of monopolistic competition?
  answer: Edward Chamberlin
  explanation: His book of 1933 described markets that blend competition with an element of monopoly.
  wrong:
    Augustin Cournot: Cournot gave the earliest model of duopoly.
    Arthur Pigou: Pigou described the three degrees of price discrimination.
    Abba Lerner: Lerner gave an index of monopoly power.
flatter-demand:
  unit: monopolistic
  section: monopolistic-features
  stem: Why is a firm's demand more elastic under monopolistic competition than under monopoly?
  answer: Its product has close substitutes
  explanation: Buyers can turn to many similar brands if its price rises.
  wrong:
    Its product is identical to its rivals': The products are differentiated, not identical.
    New firms are barred from entering: Entry is free under monopolistic competition.
    Its price is fixed by the government: Each firm sets its own price.
non-price-competition:
  unit: monopolistic
  section: monopolistic-features
  stem: Which of these is non-price competition?
  answer: Offering better after-sales service
  explanation: The firm attracts buyers without changing what it charges.
  wrong:
    Giving a 10% festival discount: A discount is a cut in price.
    Matching a rival's lower rate: That is competing on price.
    All of these: A discount and a matched rate are both ways of competing on price.
product-group:
  unit: monopolistic
  section: monopolistic-features
  stem: Which term is used in place of "industry" for firms that sell similar but differentiated products?
  answer: Group
  explanation: An industry strictly makes one identical product, so Chamberlin spoke of a group.
  wrong:
    Cartel: That is a set of firms that collude.
    Syndicate: That is a body through which firms sell jointly.
    Conglomerate: That is one company with unrelated businesses.
differentiation-effect:
  unit: monopolistic
  section: monopolistic-features
  stem: What does product differentiation give a firm that has many rivals?
  answer: Some control over its own price
  explanation: Buyers who prefer its brand will stay even if it charges a little more.
  wrong:
    A perfectly elastic demand curve: That belongs to a firm whose product is identical to others.
    The power to keep new firms out: Others remain free to enter with their own brands.
    Freedom from selling costs: Differentiation usually calls for more advertising.
below-output-lowest-average:
  unit: monopolistic
  section: monopolistic-equilibrium
  stem: In long-run equilibrium under monopolistic competition, where does a firm produce?
  answer: Below the output of lowest average cost
  explanation: Its falling demand curve touches the average cost curve where that curve is still falling, which leaves excess capacity.
  wrong:
    Exactly at the output of lowest average cost: That is the long-run result under perfect competition.
    Beyond the output of lowest average cost: A falling demand curve cannot be tangent to the rising part of average cost.
    Where price equals marginal cost: Its price exceeds marginal revenue, and so exceeds marginal cost.
monopolistic-long-run-profit:
  unit: monopolistic
  section: monopolistic-equilibrium
  stem: What does a typical firm earn in the long run under monopolistic competition?
  answer: Normal profit
  explanation: Free entry competes away any supernormal profit, and exit removes losses.
  wrong:
    Supernormal profit: That would attract new brands until it vanished.
    A continuing loss: Firms that made losses would leave.
    None of these: Free entry and exit leave the typical firm with normal profit.
entry-shifts-demand:
  unit: monopolistic
  section: monopolistic-equilibrium
  stem: Several new cafés open in a town whose total demand is unchanged. What happens to the demand curve of an existing café?
  answer: It shifts to the left
  explanation: The same customers are shared among more sellers, so each sells less at any price.
  wrong:
    It shifts to the right: That would follow if rivals closed.
    It becomes vertical: More substitutes make demand more elastic, not less.
    It stays where it was: The newcomers draw away some of its customers.
