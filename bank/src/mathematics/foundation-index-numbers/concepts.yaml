fisher-index:
  unit: general
  section: general
  stem: Which price index satisfies both the time reversal test and the factor reversal test?
  answer: Fisher's index
  explanation: Fisher's index, the geometric mean of the Laspeyres and Paasche indices, passes both tests. This is one reason why it is called ideal.
  wrong:
    Laspeyres' index: With base-year weights alone, it fails both tests.
    Paasche's index: With current-year weights alone, it fails both tests.
    The Marshall-Edgeworth index: It passes the time reversal test, but fails the factor reversal test.
price-index-times-quantity:
  unit: general
  section: general
  stem: What does the factor reversal test require of an index number formula?
  answer: Price index times quantity index equals the value ratio
  explanation: With the indices written as ratios, the price index times the matching quantity index should equal Σp1q1 ÷ Σp0q0.
  wrong:
    Forward index times backward index equals one: That is the time reversal test.
    The index is the same in any units of quantity: That is the unit test.
    Indices chained round a cycle of years multiply to one: That is the circular test.
item-current-price-percentage:
  unit: general
  section: general
  stem: What is a price relative?
  answer: An item's current price as a percentage of its base price
  explanation: A price relative is p1 ÷ p0 × 100 for a single item.
  wrong:
    An item's base price as a percentage of its current price: This is upside down. The base price is the divisor.
    An item's price as a percentage of another item's price: A relative compares one item in two periods, not two items.
    An item's cost as a percentage of the whole family budget: That is the item's weight in a family budget.
they-have-risen-150:
  unit: general
  section: general
  stem: A price index stands at 250, with its base year as 100. What has happened to prices, on average, since the base year?
  answer: They have risen by 150%
  explanation: The rise is the index less 100. Prices are two and a half times what they were, which is a rise of 150%.
  wrong:
    They have risen by 250%: Prices are 250% of their base level, and that includes the original 100%.
    They have risen by 60%: You divided the rise of 150 by 250. Divide by the base, 100.
    They have risen by 25%: That would give an index of 125.
seasonal-variation:
  unit: general
  section: general
  stem: Sales of umbrellas rise every monsoon and fall again afterwards. Which component of a time series is this?
  answer: Seasonal variation
  explanation: A pattern that repeats regularly within each year is seasonal.
  wrong:
    Cyclical variation: Cycles are swings of boom and slump that last longer than a year.
    Secular trend: The trend is the general direction over many years.
    Irregular variation: That comes from events that cannot be foreseen. The monsoon comes every year.
irregular-variation:
  unit: general
  section: general
  stem: A factory's output drops for one month because of a fire. Which component of a time series is this?
  answer: Irregular variation
  explanation: A fire is a chance event with no pattern, so its effect is irregular, or random.
  wrong:
    Seasonal variation: That recurs at the same time every year.
    Cyclical variation: That follows the phases of the business cycle over several years.
    Long-term secular trend: That is a steady movement over many years, not a drop for one month.
swings-last-longer-than:
  unit: general
  section: general
  stem: How does cyclical variation differ from seasonal variation?
  answer: Its swings last longer than a year
  explanation: Cycles of prosperity and depression take several years and vary in length. A seasonal pattern is complete within a year.
  wrong:
    It repeats in the same months each year: That describes seasonal variation.
    It moves in one direction only: That describes a trend. A cycle rises and falls.
    It comes from chance events like floods: That describes irregular variation.
two-years-each-end:
  unit: general
  section: general
  stem: A five-year centred moving average is fitted to yearly data. Which years get no trend value?
  answer: Two years at each end
  explanation: Each average is placed against the middle of its five years, so it needs two years on either side.
  wrong:
    One year at each end: That is the loss with a three-year moving average.
    Four years at the start: That would follow from placing each average against its final year, not its middle year.
    Five years at the end: Only four years are lost, and they are shared between the two ends.
family-budget-method:
  unit: general
  section: general
  stem: Which of these is NOT a method of measuring the trend of a time series?
  answer: The family budget method
  explanation: The family budget method is a way of constructing a cost of living index.
  wrong:
    The semi-average method: It draws a trend line through the means of the two halves of the series.
    The least squares method: It fits the trend that makes the sum of squared errors least.
    The moving average method: It smooths out short-term swings to show the trend.
each-year-compared-year:
  unit: general
  section: general
  stem: What sets a chain base index apart from a fixed base index?
  answer: Each year is compared with the year before
  explanation: In the chain base method the base moves forward every year, giving link relatives.
  wrong:
    Each year is compared with one chosen year: That is the fixed base method.
    It uses quantities in place of prices: Either method can be used for prices or for quantities.
    It gives every item the same weight: Weighting is a separate choice from the base.
