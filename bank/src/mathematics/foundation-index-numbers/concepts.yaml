base-year-choice:
  unit: construction
  section: meaning
  stem: What kind of year should be chosen as the base of a price index?
  answer: A normal and fairly recent year
  explanation: The base is the standard of comparison, so it should be free of unusual events and not too distant.
  wrong:
    The year with the highest prices: An extreme year makes every other year look cheap.
    A year of war or famine: Abnormal prices distort every comparison.
    The earliest year on record: Goods and habits change too much over a long time.
item-current-price-percentage:
  unit: construction
  section: simple-indices
  stem: What is a price relative?
  answer: An item's current price as a percentage of its base price
  explanation: A price relative is p1 ÷ p0 × 100 for a single item.
  wrong:
    An item's base price as a percentage of its current price: This is upside down. The base price is the divisor.
    An item's price as a percentage of another item's price: A relative compares one item in two periods, not two items.
    An item's cost as a percentage of the whole family budget: That is the item's weight in a family budget.
best-average:
  unit: construction
  section: simple-indices
  stem: Which average is regarded in theory as the best for combining price relatives?
  answer: The geometric mean
  explanation: It gives equal weight to equal ratios of change, so a doubling and a halving cancel.
  wrong:
    The arithmetic mean: It is the easiest to use, but overstates rises.
    The median: It ignores the size of most of the changes.
    The mode: Relatives often have no clear mode.
laspeyres-weights:
  unit: construction
  section: weighted-indices
  stem: Which weights does Laspeyres' price index use?
  answer: Base-year quantities
  explanation: It prices the base year's basket in both years.
  wrong:
    Current-year quantities: These are the weights of Paasche's index.
    Both years' quantities: Their sum or average is used in the Marshall-Edgeworth index.
    Current-year prices: Prices are the weights in a quantity index.
bowley-index:
  unit: construction
  section: weighted-indices
  stem: Which index is the arithmetic mean of Laspeyres' and Paasche's indices?
  answer: The Dorbish-Bowley index
  explanation: It adds the two indices and halves the total.
  wrong:
    Fisher's ideal index: That is their geometric mean.
    The Marshall-Edgeworth index: That averages the quantities, not the two indices.
    The value index: That compares total spending in the two years.
fisher-index:
  unit: construction
  section: tests
  stem: Which price index satisfies both the time reversal test and the factor reversal test?
  answer: Fisher's index
  explanation: Fisher's index, the geometric mean of the Laspeyres and Paasche indices, passes both tests. This is one reason why it is called ideal.
  wrong:
    Laspeyres' index: With base-year weights alone, it fails both tests.
    Paasche's index: With current-year weights alone, it fails both tests.
    The Marshall-Edgeworth index: It passes the time reversal test, but fails the factor reversal test.
price-index-times-quantity:
  unit: construction
  section: tests
  stem: What does the factor reversal test require of an index number formula?
  answer: Price index times quantity index equals the value ratio
  explanation: With the indices written as ratios, the price index times the matching quantity index should equal Σp1q1 ÷ Σp0q0.
  wrong:
    Forward index times backward index equals one: That is the time reversal test.
    The index is the same in any units of quantity: That is the unit test.
    Indices chained round a cycle of years multiply to one: That is the circular test.
time-reversal:
  unit: construction
  section: tests
  stem: Which test requires P01 × P10 = 1, with the indices written as ratios?
  answer: The time reversal test
  explanation: Swapping the base year and the current year should give the reciprocal of the index.
  wrong:
    The factor reversal test: That swaps prices and quantities.
    The unit test: That requires the index not to depend on the units of measurement.
    None of these: This is the time reversal test.
uses-of-indices:
  unit: uses
  section: meaning
  stem: For which of these are index numbers used?
  answer: All of these
  explanation: Index numbers are called economic barometers. They track prices, guide wage revisions and turn money values into real ones.
  wrong:
    Measuring inflation: This is one use, but so are the others listed.
    Fixing dearness allowance: This is one use, along with measuring inflation and real income.
    Finding real income: This is one use, along with measuring inflation and fixing allowances.
they-have-risen-150:
  unit: uses
  section: meaning
  stem: A price index stands at 250, with its base year as 100. What has happened to prices, on average, since the base year?
  answer: They have risen by 150%
  explanation: The rise is the index less 100. Prices are two and a half times what they were, which is a rise of 150%.
  wrong:
    They have risen by 250%: Prices are 250% of their base level, and that includes the original 100%.
    They have risen by 60%: You divided the rise of 150 by 250. Divide by the base, 100.
    They have risen by 25%: That would give an index of 125.
consumer-price-index:
  unit: uses
  section: cost-of-living
  stem: What is another name for the cost of living index?
  answer: The consumer price index
  explanation: It measures changes in the retail prices of the goods and services that a class of households buys.
  wrong:
    The wholesale price index: That tracks prices in bulk trade.
    The production index: That tracks the volume of output.
    The share price index: That tracks the stock market.
purchasing-power:
  unit: uses
  section: real-wages
  stem: A price index rises from 100 to 125. What is a rupee now worth in base-year money?
  answer: ₹0.80
  explanation: The purchasing power of money is 100 divided by the price index.
  wrong:
    ₹0.75: You took off 25%. Divide by 1.25 instead.
    ₹1.25: That is what a base-year rupee's goods now cost.
    ₹0.20: That is the value lost.
each-year-compared-year:
  unit: uses
  section: changing-base
  stem: What sets a chain base index apart from a fixed base index?
  answer: Each year is compared with the year before
  explanation: In the chain base method the base moves forward every year, giving link relatives.
  wrong:
    Each year is compared with one chosen year: That is the fixed base method.
    It uses quantities in place of prices: Either method can be used for prices or for quantities.
    It gives every item the same weight: Weighting is a separate choice from the base.
splicing:
  unit: uses
  section: changing-base
  stem: What is joining two index series with different base years into one continuous series called?
  answer: Splicing
  explanation: The two series are linked through a year for which both give a figure.
  wrong:
    Deflating: That removes the effect of price changes from money values.
    Weighting: That gives items their relative importance.
    Smoothing: That removes short-term swings from a series.
secular-trend:
  unit: time-series
  section: components
  stem: A country's population grows steadily for fifty years. Which component of a time series is this?
  answer: Secular trend
  explanation: The trend is the general direction of a series over a long period.
  wrong:
    Seasonal variation: That repeats within each year.
    Cyclical variation: That rises and falls with booms and slumps.
    Irregular variation: That comes from chance events.
seasonal-variation:
  unit: time-series
  section: components
  stem: Sales of umbrellas rise every monsoon and fall again afterwards. Which component of a time series is this?
  answer: Seasonal variation
  explanation: A pattern that repeats regularly within each year is seasonal.
  wrong:
    Cyclical variation: Cycles are swings of boom and slump that last longer than a year.
    Secular trend: The trend is the general direction over many years.
    Irregular variation: That comes from events that cannot be foreseen. The monsoon comes every year.
swings-last-longer-than:
  unit: time-series
  section: components
  stem: How does cyclical variation differ from seasonal variation?
  answer: Its swings last longer than a year
  explanation: Cycles of prosperity and depression take several years and vary in length. A seasonal pattern is complete within a year.
  wrong:
    It repeats in the same months each year: That describes seasonal variation.
    It moves in one direction only: That describes a trend. A cycle rises and falls.
    It comes from chance events like floods: That describes irregular variation.
irregular-variation:
  unit: time-series
  section: components
  stem: A factory's output drops for one month because of a fire. Which component of a time series is this?
  answer: Irregular variation
  explanation: A fire is a chance event with no pattern, so its effect is irregular, or random.
  wrong:
    Seasonal variation: That recurs at the same time every year.
    Cyclical variation: That follows the phases of the business cycle over several years.
    Long-term secular trend: That is a steady movement over many years, not a drop for one month.
multiplicative-model:
  unit: time-series
  section: components
  stem: In the multiplicative model of a time series, how is seasonal variation expressed?
  answer: As a ratio or percentage of the trend
  explanation: The components are multiplied, so the trend carries the units and the others are ratios.
  wrong:
    As an amount added to the trend: That is the additive model.
    As the slope of the trend line: The slope is the trend's own growth.
    As the total of a year's values: A yearly total hides the seasons.
two-years-each-end:
  unit: time-series
  section: moving-averages
  stem: A five-year centred moving average is fitted to yearly data. Which years get no trend value?
  answer: Two years at each end
  explanation: Each average is placed against the middle of its five years, so it needs two years on either side.
  wrong:
    One year at each end: That is the loss with a three-year moving average.
    Four years at the start: That would follow from placing each average against its final year, not its middle year.
    Five years at the end: Only four years are lost, and they are shared between the two ends.
centring:
  unit: time-series
  section: moving-averages
  stem: Which moving average needs centring before it can be set against a particular year?
  answer: A four-year average
  explanation: With an even period, each average falls between two years, so neighbouring pairs are averaged again.
  wrong:
    A three-year average: It already falls against its middle year.
    A five-year average: An odd period has a middle year.
    All of these: Averages of an odd period need no centring.
moving-average-series:
  unit: time-series
  section: moving-averages
  stem: What are the three-period moving averages of 3, 6, 12, 9 and 15?
  answer: 7, 9 and 12
  explanation: The moving totals are 21, 27 and 36, and each is divided by 3.
  wrong:
    21, 27 and 36: These are the moving totals. Divide each by 3.
    6, 12 and 9: These are the middle values themselves.
    6, 9 and 12: These are the medians of the groups, not their means.
family-budget-method:
  unit: time-series
  section: trend-line
  stem: Which of these is NOT a method of measuring the trend of a time series?
  answer: The family budget method
  explanation: The family budget method is a way of constructing a cost of living index.
  wrong:
    The semi-average method: It draws a trend line through the means of the two halves of the series.
    The least squares method: It fits the trend that makes the sum of squared errors least.
    The moving average method: It smooths out short-term swings to show the trend.
