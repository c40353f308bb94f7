arithmetic-mean:
  unit: averages
  section: mean
  stem: For any series, the algebraic sum of the deviations is zero when they are taken from which average?
  answer: Arithmetic mean
  explanation: The values add up to n times their mean, so the deviations above and below it cancel exactly.
  wrong:
    Median: It makes the sum of the absolute deviations least, which is another property.
    Mode: Deviations from the mode cancel only if it happens to equal the mean.
    Geometric mean: It is the deviations of the logarithms that cancel about its logarithm.
mean-of-natural-numbers:
  unit: averages
  section: mean
  stem: What is the arithmetic mean of the natural numbers from 1 to 20?
  answer: 10.5
  explanation: The mean of the natural numbers from 1 to n is (n + 1) ÷ 2.
  wrong:
    10: You halved n instead of n + 1.
    11: That is the mean of the numbers from 1 to 21.
    210: That is their sum.
missing-value:
  unit: averages
  section: mean
  stem: The mean of 6, 9, x, 14 and 16 is 12. What is x?
  answer: 15
  explanation: The five values must add up to 60, and the other four add up to 45.
  wrong:
    12: That is the mean itself.
    3: You multiplied the mean by 4. There are five values.
    11.25: That is the mean of the four known values.
mean-after-change:
  unit: averages
  section: mean
  stem: The mean of x is 10. What is the mean of 3x + 4?
  answer: 34
  explanation: The mean follows both a change of scale and a change of origin.
  wrong:
    30: You ignored the 4. Unlike the spread, the mean does shift.
    14: You ignored the multiplication by 3.
    42: You added 4 before multiplying.
affected-by-extremes:
  unit: averages
  section: choosing
  stem: Which of these averages is pulled most by one very large value?
  answer: The arithmetic mean
  explanation: It uses the size of every value, so one extreme value can move it a long way.
  wrong:
    The median: It depends on the middle position, not on the size of the extremes.
    The mode: It depends on which value is commonest.
    The harmonic mean: It gives large values the least weight.
open-end-classes:
  unit: averages
  section: choosing
  stem: Which average can usually be found for open-ended classes without assuming their missing limits?
  answer: The median
  explanation: It needs the cumulative frequencies and the limits of the middle class alone.
  wrong:
    The arithmetic mean: It needs the mid-value of every class.
    The geometric mean: It too needs the mid-value of every class.
    All of these: Both of the means need every class's mid-value.
mode:
  unit: averages
  section: choosing
  stem: A shoe shop wants to know which size it sells most often. Which average answers this?
  answer: Mode
  explanation: The mode is the value that occurs most often.
  wrong:
    Median: It is the middle size sold, which need not be the most popular.
    Arithmetic mean: It may be a size that nobody buys, such as 7.3.
    Harmonic mean: It is used to average rates such as speeds.
mode-of-list:
  unit: averages
  section: mode
  stem: What is the mode of 4, 9, 6, 4, 12, 7, 4, 9 and 17?
  answer: 4
  explanation: The mode is the commonest value, and 4 occurs three times.
  wrong:
    7: That is the median.
    8: That is the arithmetic mean.
    3: That is the frequency of the mode, not its value.
nth-root-product:
  unit: averages
  section: other-means
  stem: What is the geometric mean of n positive values?
  answer: The nth root of their product
  explanation: Multiply the values and take the nth root. For 4 and 9, it is the square root of 36, which is 6.
  wrong:
    Their product divided by n: The product is reduced by taking a root, not by division.
    The reciprocal of their mean reciprocal: That is the harmonic mean.
    The square root of their mean square: That is the root mean square.
harmonic-mean:
  unit: averages
  section: other-means
  stem: A van covers the same distance at each of three different speeds. Which mean of the three speeds always gives its average speed for the whole journey?
  answer: Harmonic mean
  explanation: Over equal distances, the time taken is proportional to the reciprocal of the speed. Total distance over total time is therefore the harmonic mean.
  wrong:
    Arithmetic mean: It is right when equal times, not equal distances, are spent at each speed.
    Geometric mean: It suits ratios and growth rates that multiply.
    Quadratic mean: It averages squares, and gives even more weight to high speeds.
positive-values-not-all:
  unit: averages
  section: other-means
  stem: For positive values that are not all equal, how do the arithmetic mean (AM), geometric mean (GM) and harmonic mean (HM) compare?
  answer: AM > GM > HM
  explanation: The arithmetic mean is the greatest and the harmonic mean the least. For 4 and 16 they are 10, 8 and 6.4.
  wrong:
    GM > AM > HM: The geometric mean never exceeds the arithmetic mean.
    HM > GM > AM: This reverses the order. The harmonic mean is the least.
    AM > HM > GM: The geometric mean lies between the other two.
gm-from-am-and-hm:
  unit: averages
  section: other-means
  stem: Two positive numbers have an arithmetic mean of 25 and a harmonic mean of 16. What is their geometric mean?
  answer: 20
  explanation: For two numbers, the square of the geometric mean is the product of the other two means, 400.
  wrong:
    20.5: You averaged the two means. Take the root of their product.
    400: That is the square of the geometric mean.
    9: That is the difference between the two means.
growth-rates:
  unit: averages
  section: other-means
  stem: Which average suits yearly rates of growth that compound?
  answer: The geometric mean
  explanation: Growth factors multiply, so their average is a root of their product.
  wrong:
    The arithmetic mean: It overstates compound growth when the rates differ.
    The harmonic mean: It suits speeds over equal distances.
    The median: It ignores how the rates multiply together.
range-extremes:
  unit: spread
  section: range
  stem: Which measure of dispersion depends on just the largest and smallest values?
  answer: The range
  explanation: The range is the largest value less the smallest.
  wrong:
    The quartile deviation: It uses the two quartiles.
    The mean deviation: It uses every value.
    The variance: It uses every value.
quartile-deviation:
  unit: spread
  section: quartiles
  stem: In a series of 50 positive values, the largest is made ten times as large. Which of these measures does NOT change?
  answer: Quartile deviation
  explanation: The quartiles depend on the values a quarter and three-quarters of the way along the ordered series, and those have not moved.
  wrong:
    Standard deviation: It uses every value, and squaring makes it sensitive to extremes.
    Range: It is the largest value less the smallest, so it changes directly.
    Mean deviation about the median: It averages the distance of every value from the median, including the largest.
median-as-partition:
  unit: spread
  section: quartiles
  stem: Which of these equals the median?
  answer: All of these
  explanation: The median has half of the values below it, as do Q2, the 5th decile and the 50th percentile.
  wrong:
    The quartile Q2: It does, but so do the 5th decile and the 50th percentile.
    The 5th decile: It does, but so do Q2 and the 50th percentile.
    The 50th percentile: It does, but so do Q2 and the 5th decile.
coefficient-of-quartile-deviation:
  unit: spread
  section: quartiles
  stem: If Q1 is 30 and Q3 is 50, what is the coefficient of quartile deviation?
  answer: 0.25
  explanation: The coefficient is (Q3 − Q1) ÷ (Q3 + Q1), which is 20 ÷ 80.
  wrong:
    10: That is the quartile deviation itself.
    0.4: You divided by Q3 alone.
    0.6: That is Q1 ÷ Q3.
least-mean-deviation:
  unit: spread
  section: mean-deviation
  stem: About which average is the sum of absolute deviations least, for any series?
  answer: The median
  explanation: Absolute deviations are least about the median, while squared deviations are least about the mean.
  wrong:
    The arithmetic mean: It makes the sum of squared deviations least.
    The mode: It is the commonest value, and has no such property.
    The geometric mean: It has no such property.
constant-series:
  unit: deviation
  section: standard-deviation
  stem: What is the standard deviation of 7, 7, 7, 7 and 7?
  answer: 0
  explanation: Every value equals the mean, so there is no spread.
  wrong:
    7: That is the mean.
    1: Equal values have deviations of 0, not 1.
    5: That is the number of values.
deviation-of-two:
  unit: deviation
  section: standard-deviation
  stem: What is the population standard deviation of the two values 10 and 18?
  answer: 4
  explanation: Each value lies 4 from the mean of 14. For two values, it is half their difference.
  wrong:
    8: That is the range.
    16: That is the variance.
    14: That is the mean.
variance-of-natural-numbers:
  unit: deviation
  section: standard-deviation
  stem: What is the variance of the natural numbers from 1 to n?
  answer: (n² − 1) ÷ 12
  explanation: For 1, 2 and 3 this gives 8 ÷ 12, which is the mean of the squared deviations 1, 0 and 1.
  wrong:
    (n + 1) ÷ 2: That is their mean.
    n(n + 1) ÷ 2: That is their sum.
    (n² + 1) ÷ 12: With n as 1 this is not zero, although one value has no spread.
only-mean-rises-500:
  unit: deviation
  section: origin-and-scale
  stem: Every worker in a factory gets a flat rise of ₹500 a month. What happens to the mean and the standard deviation of monthly wages?
  answer: Only the mean rises by ₹500
  explanation: Adding a constant moves every wage and the mean together, so the deviations from the mean do not change.
  wrong:
    Both rise by ₹500: The gaps between wages stay the same, so the standard deviation does too.
    Only the standard deviation rises by ₹500: A change of origin moves the mean, not the spread.
    Neither of them changes: Every wage is higher, so the mean must rise.
becomes-9-times-large:
  unit: deviation
  section: origin-and-scale
  stem: Every observation in a series is multiplied by 3. What happens to its variance?
  answer: It becomes 9 times as large
  explanation: Each deviation is tripled, and the variance averages the squares of the deviations.
  wrong:
    It becomes 3 times as large: That is what happens to the standard deviation.
    It becomes 6 times as large: The factor 3 is squared, not doubled.
    It stays exactly as it was: The variance ignores a change of origin, but not a change of scale.
coefficient-variation:
  unit: deviation
  section: variation
  stem: Which measure can compare the variability of two series that are in different units, such as rupees and kilograms?
  answer: Coefficient of variation
  explanation: It is the standard deviation as a percentage of the mean, so it has no unit.
  wrong:
    Standard deviation: It is in the unit of the data, so rupees would be set against kilograms.
    Quartile deviation: It is an absolute measure, in the unit of the data.
    Mean deviation: It is an absolute measure, in the unit of the data.
more-consistent:
  unit: deviation
  section: variation
  stem: Two batsmen have different mean scores. Which is the more consistent?
  answer: The one with the lower coefficient of variation
  explanation: A lower coefficient of variation means less spread in relation to the mean.
  wrong:
    The one with the higher coefficient of variation: A higher coefficient means more variable scores.
    The one with the higher arithmetic mean: The mean shows the level of scores, not their steadiness.
    The one with the wider range of scores: A wide range suggests less consistency.
mean-median-mode:
  unit: skewness
  section: skewness
  stem: In a moderately skewed distribution with a long tail to the right, what is the usual order of the averages?
  answer: Mean > median > mode
  explanation: The few large values pull the mean furthest to the right. The mode stays at the peak, and the median lies between them.
  wrong:
    Mode > median > mean: That is the order when the long tail is to the left.
    Median > mean > mode: The tail pulls the mean further than the median.
    Mean > mode > median: The median usually lies between the mean and the mode.
symmetrical:
  unit: skewness
  section: skewness
  stem: In a symmetrical distribution with one peak, which averages equal the mean?
  answer: Both the median and the mode
  explanation: The peak, the middle value and the balance point all coincide, and skewness is zero.
  wrong:
    The median, but not the mode: The single peak is at the centre too.
    The mode, but not the median: Half of the values lie on each side of the centre.
    Neither the median nor the mode: The averages part company when a distribution is skewed.
skewness-meaning:
  unit: skewness
  section: skewness
  stem: What does skewness measure?
  answer: Lack of symmetry
  explanation: It shows whether a distribution has a longer tail on one side, and on which.
  wrong:
    Sharpness of the peak: That is kurtosis.
    Amount of spread: That is dispersion.
    Central value: That is shown by an average.
bowley-limits:
  unit: skewness
  section: skewness-coefficients
  stem: What are the least and greatest possible values of Bowley's coefficient of skewness?
  answer: −1 and +1
  explanation: The median lies between the quartiles, so the numerator can never be larger in size than Q3 − Q1.
  wrong:
    −3 and +3: These are the limits of Karl Pearson's coefficient based on the median.
    0 and 1: The coefficient is negative when the median is nearer to Q3.
    0 and 100: It is not a percentage, and can be negative.
