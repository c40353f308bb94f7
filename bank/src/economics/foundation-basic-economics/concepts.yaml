lionel-robbins:
  unit: fundamentals
  section: definitions
  stem: Who defined economics as the study of human behaviour as a relationship between ends and scarce means that have alternative uses?
  answer: Lionel Robbins
  explanation: 'Robbins built his definition on scarcity: wants are unlimited and means are limited, so people must choose.'
  wrong:
    Adam Smith: Smith treated economics as the study of wealth.
    Alfred Marshall: Marshall gave the welfare definition, about people in the ordinary business of life.
    Paul Samuelson: Samuelson came later and added time and growth to the idea of scarcity.
general-level-prices-country:
  unit: fundamentals
  section: definitions
  stem: Which of these is studied in macroeconomics rather than microeconomics?
  answer: The general level of prices in a country
  explanation: Macroeconomics deals with aggregates for the whole economy, such as national income and the general price level.
  wrong:
    The price of cement: The price of one product is a microeconomic matter.
    The wage rate in one industry: The price of a factor in one market is a microeconomic matter.
    The output of one firm: The choices of a single firm belong to microeconomics.
rich-ought-pay-more:
  unit: fundamentals
  section: definitions
  stem: Which of these is a normative statement?
  answer: The rich ought to pay more tax
  explanation: A normative statement is a value judgement about what should be. A positive one can be tested against facts.
  wrong:
    A tax on petrol raises its price: This claims a cause and effect that can be tested, so it is positive.
    Food prices rose faster than wages: This can be checked against data, so it is positive.
    Saving rises with income: This describes behaviour and can be tested, so it is positive.
wealth-of-nations:
  unit: fundamentals
  section: definitions
  stem: Who wrote "The Wealth of Nations", and is called the father of economics?
  answer: Adam Smith
  explanation: His book of 1776 treated economics as an inquiry into the nature and causes of wealth.
  wrong:
    David Ricardo: Ricardo came later, and is known for his theories of rent and trade.
    J. M. Keynes: Keynes founded modern macroeconomics in the 1930s.
    Thomas Malthus: Malthus is known for his theory of population.
welfare-definition:
  unit: fundamentals
  section: definitions
  stem: Alfred Marshall's definition of economics is known by which name?
  answer: Welfare definition
  explanation: Marshall put people's material well-being first, and treated wealth as a means to it.
  wrong:
    Wealth definition: That is Adam Smith's definition.
    Scarcity definition: That is Lionel Robbins's definition.
    Growth definition: That is Paul Samuelson's definition.
farmer-can-use-field:
  unit: fundamentals
  section: scarcity
  stem: A farmer can use a field for wheat earning ₹80,000, mustard earning ₹65,000 or gram earning ₹50,000. What is the opportunity cost of growing wheat?
  answer: ₹65,000
  explanation: Opportunity cost is the value of the next best alternative given up, which here is mustard.
  wrong:
    ₹15,000: That is the gain from choosing wheat over mustard, not what is given up.
    ₹50,000: Gram is the worst alternative. Take the best one given up.
    ₹1,15,000: You added both alternatives, but the field could have grown only one of them.
employing-idle-workers:
  unit: fundamentals
  section: scarcity
  stem: Which of these does not shift an economy's production possibility curve outward?
  answer: Employing idle workers
  explanation: Using idle resources moves the economy from inside the curve towards it. The curve moves only when resources or technology change.
  wrong:
    Finding new mineral deposits: More resources let the economy produce more, so the curve shifts out.
    Inventing better methods of production: Better technology gives more from the same resources, so the curve shifts out.
    Adding to the stock of machines: More capital raises capacity, so the curve shifts out.
how-to-produce:
  unit: fundamentals
  section: scarcity
  stem: Choosing between handlooms and power looms to make cloth is which central problem of an economy?
  answer: How to produce
  explanation: The product is settled, and the choice is between a labour-intensive and a capital-intensive technique.
  wrong:
    What to produce: That is the choice of which goods to make, and in what amounts.
    For whom to produce: That concerns how the output is shared among people.
    None of these: The choice of technique is the problem of how to produce.
concave-ppc:
  unit: fundamentals
  section: scarcity
  stem: Why is a production possibility curve usually concave to the origin?
  answer: Opportunity cost rises as more of one good is made
  explanation: Resources are not equally suited to both goods, so each extra unit costs more of the other.
  wrong:
    Opportunity cost is the same all along the curve: A constant opportunity cost gives a straight line.
    Some resources are left unemployed: That puts the economy inside the curve, whatever its shape.
    Technology improves over time: That shifts the curve outward.
form-utility:
  unit: utility
  section: utility-wealth
  stem: A carpenter turns a log of wood into a table. Which kind of utility is chiefly created?
  answer: Form utility
  explanation: Changing the shape or nature of a material so that it serves a want better creates form utility.
  wrong:
    Place utility: That comes from moving goods to where they are wanted.
    Time utility: That comes from storing goods until they are wanted.
    Possession utility: That comes from passing ownership to someone who wants the good.
open-sunshine:
  unit: utility
  section: utility-wealth
  stem: Which of these is not wealth in the economic sense?
  answer: Open sunshine
  explanation: Wealth must have utility, be scarce and be transferable. Sunshine is useful, but it is a free good.
  wrong:
    Wheat stored in a godown: It is useful, scarce and transferable, so it is wealth.
    The goodwill of a running business: It is intangible, but is scarce and can be sold, so it is wealth.
    A plot of farm land: It is useful, scarce and can be sold, so it is wealth.
wealth-is-stock:
  unit: utility
  section: utility-wealth
  stem: Which of these is a stock, rather than a flow?
  answer: Wealth
  explanation: Wealth is measured at a point of time, while a flow is measured over a period.
  wrong:
    Income: Income is earned over a period, such as a month.
    None of these: Wealth is measured at a point of time, so it is a stock.
    Rent: Rent is a payment for a period of use.
marginal-utility:
  unit: utility
  section: marginal-utility
  stem: What is the addition to total satisfaction from consuming one more unit of a good called?
  answer: Marginal utility
  explanation: Marginal utility is the change in total utility when consumption rises by one unit.
  wrong:
    Average utility: That is total utility divided by the number of units consumed.
    Consumer's surplus: That is what a buyer is willing to pay less what is actually paid.
    Marginal product: That is the extra output from one more unit of an input.
zero:
  unit: utility
  section: marginal-utility
  stem: As a consumer takes more of a good, total utility reaches its maximum. What is marginal utility at that point?
  answer: Zero
  explanation: Total utility rises while marginal utility is positive and falls once it is negative, so it peaks where marginal utility is zero.
  wrong:
    At its highest: Marginal utility is highest early on, while total utility is still rising.
    Negative: Total utility is already falling when marginal utility is negative.
    Equal to average utility: Average utility is still positive here, and above marginal utility.
there-long-gaps-time:
  unit: utility
  section: marginal-utility
  stem: Which of these is not an assumption of the law of diminishing marginal utility?
  answer: There are long gaps of time between the units consumed
  explanation: The law assumes continuous consumption. After a long gap the want returns, and utility need not fall.
  wrong:
    The units consumed are alike in size and quality: This is assumed, since a better later unit could give more utility.
    The consumer's tastes stay the same: This is assumed, since a change of taste would alter utility.
    The units consumed are of a reasonable size: This is assumed, since the law may fail for tiny units such as drops of water.
when-marginal-utility-rupee:
  unit: utility
  section: marginal-utility
  stem: By the law of equi-marginal utility, when does a consumer get the most satisfaction from a given income?
  answer: When marginal utility per rupee is equalised
  explanation: If the last rupee gave more utility on one good than on another, shifting spending to it would raise total utility.
  wrong:
    When the total utility obtained is the same for all goods: Totals need not be equal. The choice is made at the margin.
    When the amount of money spent is the same for all goods: Equal spending ignores how much utility each good gives.
    When the quantity bought is equal for all goods: Equal quantities ignore both prices and tastes.
consumer-surplus:
  unit: utility
  section: marginal-utility
  stem: A buyer is willing to pay ₹900 for a book but gets it for ₹650. What is the ₹250 difference called?
  answer: Consumer's surplus
  explanation: Consumer's surplus is the most that a buyer would pay less the price actually paid.
  wrong:
    Producer's surplus: That is the price received less the least that the seller would accept.
    Marginal utility: The utility of the book is measured by the whole ₹900, not the difference.
    Opportunity cost: That is the value of the best alternative given up.
ordinal-utility:
  unit: utility
  section: marginal-utility
  stem: What does the ordinal approach assume about utility?
  answer: It can be ranked but not measured
  explanation: Indifference curve analysis needs no more than the consumer's order of preference.
  wrong:
    It can be counted in exact units: That is the cardinal approach.
    It is the same for every consumer: Utility is subjective under either approach.
    It rises with each extra unit at a fixed rate: The ordinal approach puts no figure on changes in utility.
shifts-whole-curve-right:
  unit: demand
  section: demand
  stem: Tea and coffee are substitutes. Other things being equal, what does a rise in the price of coffee do to the demand curve for tea?
  answer: Shifts the whole curve to the right
  explanation: Some coffee drinkers switch to tea, so more tea is demanded at every price of tea.
  wrong:
    Shifts the whole curve to the left: That would happen if the two goods were complements.
    Causes a move up along the curve: A move along the curve comes only from a change in the price of tea itself.
    Leaves the curve where it was: That would be so only if the two goods were unrelated.
inferior-good:
  unit: demand
  section: demand
  stem: A family's income rises and, with prices unchanged, it buys less coarse grain. For this family, what kind of good is coarse grain?
  answer: An inferior good
  explanation: A good whose demand falls as income rises has a negative income elasticity, and is called inferior.
  wrong:
    A normal good: Demand for a normal good rises with income.
    A luxury good: Demand for a luxury rises more than in proportion to income.
    A complement: That describes a link with another good, not with income.
effective-demand:
  unit: demand
  section: demand
  stem: In economics, a desire becomes demand when it is backed by what?
  answer: Both ability and willingness to pay
  explanation: A buyer must have the money and be ready to spend it at the given price.
  wrong:
    Ability to pay, even without willingness: A rich miser who will not spend creates no demand.
    Willingness to pay, even without ability: A wish with no purchasing power remains a desire.
    An urgent need for the good: Need without purchasing power is not demand.
not-demand-determinant:
  unit: demand
  section: demand
  stem: Which of these is NOT a determinant of the demand for a good?
  answer: The technology used to make it
  explanation: Technology and costs of production act on supply.
  wrong:
    The incomes of its buyers: Income sets how much buyers can afford.
    The prices of related goods: Substitutes and complements both affect demand.
    The tastes of its buyers: A change of taste shifts the demand curve.
complement-price-rise:
  unit: demand
  section: demand
  stem: Other things being equal, a sharp rise in the price of petrol lowers the demand for which good?
  answer: Petrol scooters
  explanation: They are used together with petrol, so a dearer complement reduces their demand.
  wrong:
    Electric scooters: They are a substitute for petrol vehicles, so their demand rises.
    Bicycles: They become more attractive as motoring grows dearer.
    All of these: Electric scooters and bicycles replace petrol vehicles, and gain demand.
derived-demand:
  unit: demand
  section: demand
  stem: The demand for bricklayers arises from the demand for houses. What kind of demand is it?
  answer: Derived demand
  explanation: An input is wanted for the sake of the product that it helps to make.
  wrong:
    Composite demand: That is the demand for a good with several uses, such as electricity.
    Direct demand: That is the demand for a good that itself satisfies a want.
    Competitive demand: That is the demand for goods that can replace each other.
fall-price-good-itself:
  unit: demand
  section: law-of-demand
  stem: Which of these causes an extension of demand for a good, rather than an increase in demand?
  answer: A fall in the price of the good itself
  explanation: An extension is a move down the same demand curve, caused by the good's own price. Other causes shift the curve.
  wrong:
    A rise in buyers' incomes: A change in income shifts the whole demand curve.
    A fall in a complement's price: That shifts the curve to the right, which is an increase in demand.
    A change of taste in its favour: More is then bought at the same price, which is an increase in demand.
giffen-good:
  unit: demand
  section: law-of-demand
  stem: Which kind of good is an exception to the law of demand?
  answer: A Giffen good
  explanation: For a Giffen good, a negative income effect outweighs the substitution effect, so less is bought when its price falls.
  wrong:
    A complementary good: Its demand also depends on the price of the good used with it, but still rises when its own price falls.
    A substitute good: Having a substitute makes demand more elastic, but the curve still slopes down.
    A consumer durable: More of a durable good is ordinarily bought at a lower price.
law-of-demand-variable:
  unit: demand
  section: law-of-demand
  stem: In stating the law of demand, which of these is NOT held constant?
  answer: The good's own price
  explanation: The law shows how quantity responds to the good's own price, while everything else stays the same.
  wrong:
    The incomes of its buyers: Income is held constant, since a change would shift the curve.
    The prices of substitutes: These are among the other things that must stay equal.
    The preferences of buyers: Tastes are assumed not to change.
income-effect:
  unit: demand
  section: law-of-demand
  stem: Rice becomes cheaper, so a family's budget goes further and it buys more. Which effect is this?
  answer: Income effect
  explanation: A fall in price raises real income, even though money income is unchanged.
  wrong:
    Substitution effect: That is a switch from other goods that are now relatively dearer.
    Veblen effect: That is buying more of a good because it is expensive.
    Bandwagon effect: That is buying a good because others do.
veblen-good:
  unit: demand
  section: law-of-demand
  stem: Some rich buyers want a jewel more when its price rises, because it shows off their wealth. What kind of good is it?
  answer: Veblen good
  explanation: Its appeal lies in conspicuous consumption, so a higher price can raise demand.
  wrong:
    Giffen good: That is an inferior staple of the poor.
    Free good: That has no price, since it is not scarce.
    Capital good: That is used to produce other goods.
relatively-elastic:
  unit: elasticity
  section: price-elasticity
  stem: A shop cuts the price of a good, and buyers' total spending on it rises. Over this range, what is the demand for the good?
  answer: Relatively elastic
  explanation: Spending rises after a price cut only if quantity rises by a greater proportion than price falls, so elasticity exceeds one.
  wrong:
    Relatively inelastic: With inelastic demand, a price cut lowers total spending.
    Unitary elastic: With unitary elasticity, total spending stays the same.
    Perfectly inelastic: Quantity would not change at all, so spending would fall with the price.
vertical-demand:
  unit: elasticity
  section: price-elasticity
  stem: What is the shape of a perfectly inelastic demand curve?
  answer: A vertical line
  explanation: The same quantity is bought at every price.
  wrong:
    A horizontal line: That shows perfectly elastic demand.
    A rectangular hyperbola: That shows unitary elasticity at every point.
    An upward-sloping line: That shows an exception to the law of demand.
midpoint-elasticity:
  unit: elasticity
  section: price-elasticity
  stem: What is the price elasticity at the midpoint of a straight demand curve that joins the two axes?
  answer: Equal to one
  explanation: Point elasticity is the lower segment divided by the upper, and at the midpoint they are equal.
  wrong:
    Zero: That is its value where the curve meets the quantity axis.
    Infinite: That is its value where the curve meets the price axis.
    Greater than one: That is its value between the midpoint and the price axis.
least-elastic:
  unit: elasticity
  section: other-elasticities
  stem: For which of these is demand likely to be least elastic to price?
  answer: Common salt
  explanation: It is a necessity, has no close substitute and takes a tiny share of income.
  wrong:
    Foreign holidays: They are a luxury that can be put off.
    One brand of soap: Buyers can easily switch to other brands.
    Sofa sets: They are costly, and their purchase can be postponed.
cross-elasticity-sign:
  unit: elasticity
  section: other-elasticities
  stem: The cross elasticity of demand between two goods is positive. How are they related?
  answer: They are substitutes
  explanation: A rise in the price of one sends buyers to the other, so both changes have the same sign.
  wrong:
    They are complements: Complements have a negative cross elasticity.
    They are unrelated: Unrelated goods have a cross elasticity of zero.
    They are inferior goods: Inferiority is shown by income elasticity.
luxury-income-elasticity:
  unit: elasticity
  section: other-elasticities
  stem: Income rises by 10%, and the demand for a good rises by 25%. What kind of good is it?
  answer: A luxury
  explanation: Its income elasticity is 2.5, and a value above 1 marks a luxury.
  wrong:
    A necessity: Demand for a necessity rises less than in proportion to income.
    An inferior good: Demand for an inferior good falls as income rises.
    A Giffen good: A Giffen good is inferior, so its demand would fall.
law-of-supply:
  unit: supply
  section: supply
  stem: By the law of supply, how does quantity supplied respond to a rise in the good's price?
  answer: It rises along the same curve
  explanation: A higher price makes more output worth offering, which is an extension of supply.
  wrong:
    It falls along the same curve: That is how quantity demanded responds.
    It rises as the whole curve shifts: A shift needs a cause other than the good's own price.
    It stays at the same level: That is the special case of perfectly inelastic supply.
supply-and-stock:
  unit: supply
  section: supply
  stem: A trader holds 500 bags of rice, offers 300 at today's price and sells 220. What is the supply?
  answer: 300 bags
  explanation: Supply is the quantity offered for sale at a price, whether or not it is all sold.
  wrong:
    500 bags: That is the stock, part of which is held back.
    220 bags: That is the quantity sold.
    200 bags: That is the part of the stock that is not offered.
supply-shift-right:
  unit: supply
  section: supply
  stem: Which of these shifts the supply curve of a good to the right?
  answer: An improvement in technology
  explanation: Lower costs lead sellers to offer more at every price.
  wrong:
    A rise in the wages paid: Dearer inputs shift the curve to the left.
    A new tax on the good: A tax raises cost, and shifts the curve to the left.
    A rise in its own price: That moves sellers along the same curve.
supply-through-origin:
  unit: supply
  section: supply
  stem: What is the elasticity of an upward-sloping, straight supply curve that passes through the origin?
  answer: Exactly one
  explanation: Price and quantity change in the same proportion along such a line, whatever its slope.
  wrong:
    More than one: That holds for a straight line that cuts the price axis.
    Less than one: That holds for a straight line that cuts the quantity axis.
    Zero: That holds for a vertical line.
price-falls-quantity-rises:
  unit: supply
  section: equilibrium
  stem: A bumper harvest increases the supply of onions while demand is unchanged. With curves of the usual slopes, what happens in equilibrium?
  answer: Price falls and quantity rises
  explanation: The supply curve shifts to the right and meets the same demand curve at a lower price and a larger quantity.
  wrong:
    Price rises and quantity falls: That follows a decrease in supply.
    Price and quantity both rise: That follows an increase in demand.
    Price and quantity both fall: That follows a decrease in demand.
equilibrium-price:
  unit: supply
  section: equilibrium
  stem: At a price of P rupees, demand is 100 − 2P and supply is 20 + 3P. What is the equilibrium price?
  answer: ₹16
  explanation: Demand equals supply when 100 − 2P = 20 + 3P, so 5P is 80.
  wrong:
    ₹24: That adds 20 to 100 instead of deducting it.
    ₹68: The equilibrium quantity is 68, not the price.
    ₹80: That is the gap of 80 before it is divided by 5.
greatest-output-each-combination:
  unit: production
  section: variable-proportions
  stem: What does a production function show?
  answer: The greatest output that each combination of inputs can yield
  explanation: A production function is a technical relation between physical inputs and the maximum output, with technology given.
  wrong:
    The least money cost of making each level of output: That is the cost function, which needs input prices too.
    The quantity offered for sale at each price: That is the supply function.
    The revenue earned from each level of sales: That is the revenue function, which depends on the selling price.
all-inputs-can-varied:
  unit: production
  section: variable-proportions
  stem: In the theory of production, what separates the long run from the short run?
  answer: All the inputs can be varied in the long run
  explanation: The short run is a period in which at least one input is fixed. In the long run none is.
  wrong:
    The long run is any period over a year: The distinction rests on which inputs can change, not on the calendar.
    Only labour can be varied in the long run: That describes a short run, with the plant fixed.
    No input can be varied in the short run: Some inputs, such as labour and materials, do vary in the short run.
where-average-product-falls:
  unit: production
  section: variable-proportions
  stem: Under the law of variable proportions, in which stage does a rational producer operate?
  answer: Where average product falls and marginal product is positive
  explanation: This is the second stage. Before it the fixed factor is underused, and after it more input lowers output.
  wrong:
    Where average product and marginal product are both still rising: This is early in the first stage, where the fixed factor is underused.
    Where total product falls and marginal product is negative: This is the third stage, where less input would give more output.
    Where average product rises and marginal product falls: This is still the first stage, which lasts until average product peaks.
variable-proportions-setting:
  unit: production
  section: variable-proportions
  stem: A farmer puts more and more workers on the same plot of land. Which law describes the change in output?
  answer: Law of variable proportions
  explanation: One input varies while another stays fixed, so the proportion between them changes.
  wrong:
    Law of returns to scale: That needs all the inputs to change together.
    Law of equi-marginal utility: That concerns how a consumer divides spending.
    Law of supply: That links quantity offered with price.
marginal-product-figure:
  unit: production
  section: variable-proportions
  stem: Four workers make 60 chairs, and five make 70. What is the marginal product of the fifth worker?
  answer: 10 chairs
  explanation: 'Marginal product is the addition to total output: 70 − 60.'
  wrong:
    14 chairs: That is the average product of five workers.
    15 chairs: That is the average product of four workers.
    70 chairs: That is the total product.
marginal-equals-average:
  unit: production
  section: variable-proportions
  stem: Marginal product equals average product at which point?
  answer: Where average product is highest
  explanation: The average rises while the marginal is above it, and falls once the marginal is below it.
  wrong:
    Where marginal product is highest: Marginal product is then well above average product.
    Where total product is highest: Marginal product is zero there.
    Where total product is falling: Marginal product is negative there, while the average is positive.
increasing-returns-scale:
  unit: production
  section: returns-to-scale
  stem: A firm doubles all its inputs and its output trebles. What does this show?
  answer: Increasing returns to scale
  explanation: All inputs changed in the same proportion, and output rose by a greater proportion.
  wrong:
    Constant returns to scale: Output would then have exactly doubled.
    Decreasing returns to scale: Output would then have less than doubled.
    Increasing returns to a factor: Returns to a factor apply when one input varies and the others stay fixed.
pool-skilled-labour-forms:
  unit: production
  section: returns-to-scale
  stem: Which of these is an external economy of scale for a firm?
  answer: A pool of skilled labour that forms as the local industry grows
  explanation: External economies come from the growth of the whole industry and are open to every firm in it.
  wrong:
    A discount on materials as its own orders grow larger: This comes from the firm's own size, so it is an internal economy.
    Specialist managers as its own office grows: This is an internal, managerial economy.
    Cheaper loans as its own assets grow: This is an internal, financial economy.
isoquant:
  unit: production
  section: returns-to-scale
  stem: Which curve shows all the combinations of two inputs that give a firm the same output?
  answer: Isoquant
  explanation: An isoquant, or equal product curve, joins the input combinations that yield one level of output.
  wrong:
    Isocost line: That joins input combinations with the same total cost, not the same output.
    Indifference curve: That joins combinations of goods that give a consumer the same satisfaction.
    Expansion path: That joins the least-cost input combinations for different levels of output.
rent-forgone-building-shopkeeper:
  unit: cost
  section: cost-kinds
  stem: Which of these is an implicit cost of a shop?
  answer: Rent forgone on a building that the shopkeeper owns
  explanation: An implicit cost is the earning given up on a resource that the owner supplies. No payment is made for it.
  wrong:
    Wages paid to the shop's counter assistants: This is paid to others, so it is an explicit cost.
    Interest paid on a loan taken from a bank: This is an actual payment, so it is an explicit cost.
    Freight paid on goods bought for resale: This is paid to a carrier, so it is an explicit cost.
cost-at-zero-output:
  unit: cost
  section: cost-kinds
  stem: In the short run, what does total cost equal when output is zero?
  answer: Total fixed cost
  explanation: Variable cost is nil, but fixed costs such as rent must still be paid.
  wrong:
    Total variable cost: Variable cost is nil when nothing is made.
    None of these: Total cost at zero output is just the fixed cost.
    Zero: Fixed costs continue even when nothing is made.
lowest-point-average-cost:
  unit: cost
  section: cost-curves
  stem: Where does the marginal cost curve cut a U-shaped average cost curve?
  answer: At the lowest point of average cost
  explanation: Average cost falls while marginal cost is below it and rises once marginal cost is above it, so they meet at its minimum.
  wrong:
    At the lowest point of marginal cost: Marginal cost reaches its minimum earlier, while still below average cost.
    Where average cost is still falling: While average cost falls, marginal cost lies below it.
    Where average cost is already rising: While average cost rises, marginal cost lies above it.
average-fixed-cost:
  unit: cost
  section: cost-curves
  stem: Which cost keeps falling as output rises in the short run, but never reaches zero?
  answer: Average fixed cost
  explanation: The same fixed cost is spread over more and more units, so its curve is a rectangular hyperbola.
  wrong:
    Total fixed cost: This stays the same at every output.
    Average variable cost: This falls at first but then rises as diminishing returns set in.
    Marginal cost: This turns upward once diminishing returns set in.
envelope-curve:
  unit: cost
  section: cost-curves
  stem: Which curve is called the envelope curve?
  answer: Long-run average cost
  explanation: It touches each short-run average cost curve from below, and so wraps around them.
  wrong:
    Short-run marginal cost: That cuts through the average curves instead of enclosing them.
    Average fixed cost: That is a rectangular hyperbola.
    Total variable cost: That rises from the origin as output grows.
profit:
  unit: factors
  section: factors
  stem: In economics, what is the reward of the entrepreneur for bearing uncertainty called?
  answer: Profit
  explanation: The entrepreneur pays the other factors their agreed rewards and keeps what is left, which is profit.
  wrong:
    Rent: Rent is the reward for the use of land.
    Interest: Interest is the reward for the use of capital.
    Wages: Wages are the reward for labour, and are agreed in advance.
capital:
  unit: factors
  section: factors
  stem: Which factor of production is described as the produced means of production?
  answer: Capital
  explanation: Capital, such as tools and machines, is made by people and then used to make other goods.
  wrong:
    Land: Land is a gift of nature and is not produced.
    Labour: Labour is human effort, not a good made for further production.
    Enterprise: Enterprise is the organising and risk-bearing done by the entrepreneur.
can-stored:
  unit: factors
  section: factors
  stem: Which of these is not a characteristic of labour as a factor of production?
  answer: It can be stored
  explanation: Labour is perishable. A day's work that is not done today is lost for good.
  wrong:
    It cannot be parted from the worker: 'This is a characteristic: the worker must give the service personally.'
    It differs in efficiency: 'This is a characteristic: skill and strength vary between workers.'
    It is an active factor: 'This is a characteristic: land and capital produce nothing without it.'
land-fixed-supply:
  unit: factors
  section: factors
  stem: For the economy as a whole, which factor of production is fixed in supply?
  answer: Land
  explanation: Land is a gift of nature, and a higher rent cannot bring more of it into being.
  wrong:
    Labour: Its supply changes with population and hours of work.
    Capital: It can be increased by saving and investment.
    All of these: Labour and capital can both be increased.
capital-formation:
  unit: factors
  section: factors
  stem: Which of these is a stage in capital formation?
  answer: All of these
  explanation: Income must be saved, the savings gathered, and the funds spent on new capital goods.
  wrong:
    Creating savings: That is the opening stage, but mobilising and investing must follow.
    Mobilising savings: That is one stage, between saving and investing.
    Investing savings: That is the closing stage, after saving and mobilising.
innovation-schumpeter:
  unit: factors
  section: factors
  stem: Which economist saw innovation as the chief function of the entrepreneur?
  answer: Joseph Schumpeter
  explanation: He held that profit rewards the introduction of new products, methods and markets.
  wrong:
    Frank Knight: Knight stressed the bearing of uncertainty.
    David Ricardo: Ricardo is known for the theory of rent.
    Lionel Robbins: Robbins gave the scarcity definition of economics.
