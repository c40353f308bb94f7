lionel-robbins:
  unit: general
  section: general
  stem: Who defined economics as the study of human behaviour as a relationship between ends and scarce means that have alternative uses?
  answer: Lionel Robbins
  explanation: 'Robbins built his definition on scarcity: wants are unlimited and means are limited, so people must choose.'
  wrong:
    Adam Smith: Smith treated economics as the study of wealth.
    Alfred Marshall: Marshall gave the welfare definition, about people in the ordinary business of life.
    Paul Samuelson: Samuelson came later and added time and growth to the idea of scarcity.
marginal-utility:
  unit: general
  section: general
  stem: What is the addition to total satisfaction from consuming one more unit of a good called?
  answer: Marginal utility
  explanation: Marginal utility is the change in total utility when consumption rises by one unit.
  wrong:
    Average utility: That is total utility divided by the number of units consumed.
    Consumer's surplus: That is what a buyer is willing to pay less what is actually paid.
    Marginal product: That is the extra output from one more unit of an input.
isoquant:
  unit: general
  section: general
  stem: Which curve shows all the combinations of two inputs that give a firm the same output?
  answer: Isoquant
  explanation: An isoquant, or equal product curve, joins the input combinations that yield one level of output.
  wrong:
    Isocost line: That joins input combinations with the same total cost, not the same output.
    Indifference curve: That joins combinations of goods that give a consumer the same satisfaction.
    Expansion path: That joins the least-cost input combinations for different levels of output.
profit:
  unit: general
  section: general
  stem: In economics, what is the reward of the entrepreneur for bearing uncertainty called?
  answer: Profit
  explanation: The entrepreneur pays the other factors their agreed rewards and keeps what is left, which is profit.
  wrong:
    Rent: Rent is the reward for the use of land.
    Interest: Interest is the reward for the use of capital.
    Wages: Wages are the reward for labour, and are agreed in advance.
capital:
  unit: general
  section: general
  stem: Which factor of production is described as the produced means of production?
  answer: Capital
  explanation: Capital, such as tools and machines, is made by people and then used to make other goods.
  wrong:
    Land: Land is a gift of nature and is not produced.
    Labour: Labour is human effort, not a good made for further production.
    Enterprise: Enterprise is the organising and risk-bearing done by the entrepreneur.
greatest-output-each-combination:
  unit: general
  section: general
  stem: What does a production function show?
  answer: The greatest output that each combination of inputs can yield
  explanation: A production function is a technical relation between physical inputs and the maximum output, with technology given.
  wrong:
    The least money cost of making each level of output: That is the cost function, which needs input prices too.
    The quantity offered for sale at each price: That is the supply function.
    The revenue earned from each level of sales: That is the revenue function, which depends on the selling price.
farmer-can-use-field:
  unit: general
  section: general
  stem: A farmer can use a field for wheat earning ₹80,000, mustard earning ₹65,000 or gram earning ₹50,000. What is the opportunity cost of growing wheat?
  answer: ₹65,000
  explanation: Opportunity cost is the value of the next best alternative given up, which here is mustard.
  wrong:
    ₹15,000: That is the gain from choosing wheat over mustard, not what is given up.
    ₹50,000: Gram is the worst alternative. Take the best one given up.
    ₹1,15,000: You added both alternatives, but the field could have grown only one of them.
shifts-whole-curve-right:
  unit: general
  section: general
  stem: Tea and coffee are substitutes. Other things being equal, what does a rise in the price of coffee do to the demand curve for tea?
  answer: Shifts the whole curve to the right
  explanation: Some coffee drinkers switch to tea, so more tea is demanded at every price of tea.
  wrong:
    Shifts the whole curve to the left: That would happen if the two goods were complements.
    Causes a move up along the curve: A move along the curve comes only from a change in the price of tea itself.
    Leaves the curve where it was: That would be so only if the two goods were unrelated.
relatively-elastic:
  unit: general
  section: general
  stem: A shop cuts the price of a good, and buyers' total spending on it rises. Over this range, what is the demand for the good?
  answer: Relatively elastic
  explanation: Spending rises after a price cut only if quantity rises by a greater proportion than price falls, so elasticity exceeds one.
  wrong:
    Relatively inelastic: With inelastic demand, a price cut lowers total spending.
    Unitary elastic: With unitary elasticity, total spending stays the same.
    Perfectly inelastic: Quantity would not change at all, so spending would fall with the price.
form-utility:
  unit: general
  section: general
  stem: A carpenter turns a log of wood into a table. Which kind of utility is chiefly created?
  answer: Form utility
  explanation: Changing the shape or nature of a material so that it serves a want better creates form utility.
  wrong:
    Place utility: That comes from moving goods to where they are wanted.
    Time utility: That comes from storing goods until they are wanted.
    Possession utility: That comes from passing ownership to someone who wants the good.
price-falls-quantity-rises:
  unit: general
  section: general
  stem: A bumper harvest increases the supply of onions while demand is unchanged. With curves of the usual slopes, what happens in equilibrium?
  answer: Price falls and quantity rises
  explanation: The supply curve shifts to the right and meets the same demand curve at a lower price and a larger quantity.
  wrong:
    Price rises and quantity falls: That follows a decrease in supply.
    Price and quantity both rise: That follows an increase in demand.
    Price and quantity both fall: That follows a decrease in demand.
consumer-surplus:
  unit: general
  section: general
  stem: A buyer is willing to pay ₹900 for a book but gets it for ₹650. What is the ₹250 difference called?
  answer: Consumer's surplus
  explanation: Consumer's surplus is the most that a buyer would pay less the price actually paid.
  wrong:
    Producer's surplus: That is the price received less the least that the seller would accept.
    Marginal utility: The utility of the book is measured by the whole ₹900, not the difference.
    Opportunity cost: That is the value of the best alternative given up.
increasing-returns-scale:
  unit: general
  section: general
  stem: A firm doubles all its inputs and its output trebles. What does this show?
  answer: Increasing returns to scale
  explanation: All inputs changed in the same proportion, and output rose by a greater proportion.
  wrong:
    Constant returns to scale: Output would then have exactly doubled.
    Decreasing returns to scale: Output would then have less than doubled.
    Increasing returns to a factor: Returns to a factor apply when one input varies and the others stay fixed.
inferior-good:
  unit: general
  section: general
  stem: A family's income rises and, with prices unchanged, it buys less coarse grain. For this family, what kind of good is coarse grain?
  answer: An inferior good
  explanation: A good whose demand falls as income rises has a negative income elasticity, and is called inferior.
  wrong:
    A normal good: Demand for a normal good rises with income.
    A luxury good: Demand for a luxury rises more than in proportion to income.
    A complement: That describes a link with another good, not with income.
general-level-prices-country:
  unit: general
  section: general
  stem: Which of these is studied in macroeconomics rather than microeconomics?
  answer: The general level of prices in a country
  explanation: Macroeconomics deals with aggregates for the whole economy, such as national income and the general price level.
  wrong:
    The price of cement: The price of one product is a microeconomic matter.
    The wage rate in one industry: The price of a factor in one market is a microeconomic matter.
    The output of one firm: The choices of a single firm belong to microeconomics.
rich-ought-pay-more:
  unit: general
  section: general
  stem: Which of these is a normative statement?
  answer: The rich ought to pay more tax
  explanation: A normative statement is a value judgement about what should be. A positive one can be tested against facts.
  wrong:
    A tax on petrol raises its price: This claims a cause and effect that can be tested, so it is positive.
    Food prices rose faster than wages: This can be checked against data, so it is positive.
    Saving rises with income: This describes behaviour and can be tested, so it is positive.
fall-price-good-itself:
  unit: general
  section: general
  stem: Which of these causes an extension of demand for a good, rather than an increase in demand?
  answer: A fall in the price of the good itself
  explanation: An extension is a move down the same demand curve, caused by the good's own price. Other causes shift the curve.
  wrong:
    A rise in buyers' incomes: A change in income shifts the whole demand curve.
    A fall in a complement's price: That shifts the curve to the right, which is an increase in demand.
    A change of taste in its favour: More is then bought at the same price, which is an increase in demand.
rent-forgone-building-shopkeeper:
  unit: general
  section: general
  stem: Which of these is an implicit cost of a shop?
  answer: Rent forgone on a building that the shopkeeper owns
  explanation: An implicit cost is the earning given up on a resource that the owner supplies. No payment is made for it.
  wrong:
    Wages paid to the shop's counter assistants: This is paid to others, so it is an explicit cost.
    Interest paid on a loan taken from a bank: This is an actual payment, so it is an explicit cost.
    Freight paid on goods bought for resale: This is paid to a carrier, so it is an explicit cost.
all-inputs-can-varied:
  unit: general
  section: general
  stem: In the theory of production, what separates the long run from the short run?
  answer: All the inputs can be varied in the long run
  explanation: The short run is a period in which at least one input is fixed. In the long run none is.
  wrong:
    The long run is any period over a year: The distinction rests on which inputs can change, not on the calendar.
    Only labour can be varied in the long run: That describes a short run, with the plant fixed.
    No input can be varied in the short run: Some inputs, such as labour and materials, do vary in the short run.
pool-skilled-labour-forms:
  unit: general
  section: general
  stem: Which of these is an external economy of scale for a firm?
  answer: A pool of skilled labour that forms as the local industry grows
  explanation: External economies come from the growth of the whole industry and are open to every firm in it.
  wrong:
    A discount on materials as its own orders grow larger: This comes from the firm's own size, so it is an internal economy.
    Specialist managers as its own office grows: This is an internal, managerial economy.
    Cheaper loans as its own assets grow: This is an internal, financial economy.
zero:
  unit: general
  section: general
  stem: As a consumer takes more of a good, total utility reaches its maximum. What is marginal utility at that point?
  answer: Zero
  explanation: Total utility rises while marginal utility is positive and falls once it is negative, so it peaks where marginal utility is zero.
  wrong:
    At its highest: Marginal utility is highest early on, while total utility is still rising.
    Negative: Total utility is already falling when marginal utility is negative.
    Equal to average utility: Average utility is still positive here, and above marginal utility.
lowest-point-average-cost:
  unit: general
  section: general
  stem: Where does the marginal cost curve cut a U-shaped average cost curve?
  answer: At the lowest point of average cost
  explanation: Average cost falls while marginal cost is below it and rises once marginal cost is above it, so they meet at its minimum.
  wrong:
    At the lowest point of marginal cost: Marginal cost reaches its minimum earlier, while still below average cost.
    Where average cost is still falling: While average cost falls, marginal cost lies below it.
    Where average cost is already rising: While average cost rises, marginal cost lies above it.
average-fixed-cost:
  unit: general
  section: general
  stem: Which cost keeps falling as output rises in the short run, but never reaches zero?
  answer: Average fixed cost
  explanation: The same fixed cost is spread over more and more units, so its curve is a rectangular hyperbola.
  wrong:
    Total fixed cost: This stays the same at every output.
    Average variable cost: This falls at first but then rises as diminishing returns set in.
    Marginal cost: This turns upward once diminishing returns set in.
where-average-product-falls:
  unit: general
  section: general
  stem: Under the law of variable proportions, in which stage does a rational producer operate?
  answer: Where average product falls and marginal product is positive
  explanation: This is the second stage. Before it the fixed factor is underused, and after it more input lowers output.
  wrong:
    Where average product and marginal product are both still rising: This is early in the first stage, where the fixed factor is underused.
    Where total product falls and marginal product is negative: This is the third stage, where less input would give more output.
    Where average product rises and marginal product falls: This is still the first stage, which lasts until average product peaks.
when-marginal-utility-rupee:
  unit: general
  section: general
  stem: By the law of equi-marginal utility, when does a consumer get the most satisfaction from a given income?
  answer: When marginal utility per rupee is equalised
  explanation: If the last rupee gave more utility on one good than on another, shifting spending to it would raise total utility.
  wrong:
    When the total utility obtained is the same for all goods: Totals need not be equal. The choice is made at the margin.
    When the amount of money spent is the same for all goods: Equal spending ignores how much utility each good gives.
    When the quantity bought is equal for all goods: Equal quantities ignore both prices and tastes.
giffen-good:
  unit: general
  section: general
  stem: Which kind of good is an exception to the law of demand?
  answer: A Giffen good
  explanation: For a Giffen good, a negative income effect outweighs the substitution effect, so less is bought when its price falls.
  wrong:
    A complementary good: Its demand also depends on the price of the good used with it, but still rises when its own price falls.
    A substitute good: Having a substitute makes demand more elastic, but the curve still slopes down.
    A consumer durable: More of a durable good is ordinarily bought at a lower price.
open-sunshine:
  unit: general
  section: general
  stem: Which of these is not wealth in the economic sense?
  answer: Open sunshine
  explanation: Wealth must have utility, be scarce and be transferable. Sunshine is useful, but it is a free good.
  wrong:
    Wheat stored in a godown: It is useful, scarce and transferable, so it is wealth.
    The goodwill of a running business: It is intangible, but is scarce and can be sold, so it is wealth.
    A plot of farm land: It is useful, scarce and can be sold, so it is wealth.
there-long-gaps-time:
  unit: general
  section: general
  stem: Which of these is not an assumption of the law of diminishing marginal utility?
  answer: There are long gaps of time between the units consumed
  explanation: The law assumes continuous consumption. After a long gap the want returns, and utility need not fall.
  wrong:
    The units consumed are alike in size and quality: This is assumed, since a better later unit could give more utility.
    The consumer's tastes stay the same: This is assumed, since a change of taste would alter utility.
    The units consumed are of a reasonable size: This is assumed, since the law may fail for tiny units such as drops of water.
employing-idle-workers:
  unit: general
  section: general
  stem: Which of these does not shift an economy's production possibility curve outward?
  answer: Employing idle workers
  explanation: Using idle resources moves the economy from inside the curve towards it. The curve moves only when resources or technology change.
  wrong:
    Finding new mineral deposits: More resources let the economy produce more, so the curve shifts out.
    Inventing better methods of production: Better technology gives more from the same resources, so the curve shifts out.
    Adding to the stock of machines: More capital raises capacity, so the curve shifts out.
can-stored:
  unit: general
  section: general
  stem: Which of these is not a characteristic of labour as a factor of production?
  answer: It can be stored
  explanation: Labour is perishable. A day's work that is not done today is lost for good.
  wrong:
    It cannot be parted from the worker: 'This is a characteristic: the worker must give the service personally.'
    It differs in efficiency: 'This is a characteristic: skill and strength vary between workers.'
    It is an active factor: 'This is a characteristic: land and capital produce nothing without it.'
