mode:
  unit: general
  section: general
  stem: A shoe shop wants to know which size it sells most often. Which average answers this?
  answer: Mode
  explanation: The mode is the value that occurs most often.
  wrong:
    Median: It is the middle size sold, which need not be the most popular.
    Arithmetic mean: It may be a size that nobody buys, such as 7.3.
    Harmonic mean: It is used to average rates such as speeds.
harmonic-mean:
  unit: general
  section: general
  stem: A van covers the same distance at each of three different speeds. Which mean of the three speeds always gives its average speed for the whole journey?
  answer: Harmonic mean
  explanation: Over equal distances, the time taken is proportional to the reciprocal of the speed. Total distance over total time is therefore the harmonic mean.
  wrong:
    Arithmetic mean: It is right when equal times, not equal distances, are spent at each speed.
    Geometric mean: It suits ratios and growth rates that multiply.
    Quadratic mean: It averages squares, and gives even more weight to high speeds.
positive-values-not-all:
  unit: general
  section: general
  stem: For positive values that are not all equal, how do the arithmetic mean (AM), geometric mean (GM) and harmonic mean (HM) compare?
  answer: AM > GM > HM
  explanation: The arithmetic mean is the greatest and the harmonic mean the least. For 4 and 16 they are 10, 8 and 6.4.
  wrong:
    GM > AM > HM: The geometric mean never exceeds the arithmetic mean.
    HM > GM > AM: This reverses the order. The harmonic mean is the least.
    AM > HM > GM: The geometric mean lies between the other two.
only-mean-rises-500:
  unit: general
  section: general
  stem: Every worker in a factory gets a flat rise of ₹500 a month. What happens to the mean and the standard deviation of monthly wages?
  answer: Only the mean rises by ₹500
  explanation: Adding a constant moves every wage and the mean together, so the deviations from the mean do not change.
  wrong:
    Both rise by ₹500: The gaps between wages stay the same, so the standard deviation does too.
    Only the standard deviation rises by ₹500: A change of origin moves the mean, not the spread.
    Neither of them changes: Every wage is higher, so the mean must rise.
becomes-9-times-large:
  unit: general
  section: general
  stem: Every observation in a series is multiplied by 3. What happens to its variance?
  answer: It becomes 9 times as large
  explanation: Each deviation is tripled, and the variance averages the squares of the deviations.
  wrong:
    It becomes 3 times as large: That is what happens to the standard deviation.
    It becomes 6 times as large: The factor 3 is squared, not doubled.
    It stays exactly as it was: The variance ignores a change of origin, but not a change of scale.
coefficient-variation:
  unit: general
  section: general
  stem: Which measure can compare the variability of two series that are in different units, such as rupees and kilograms?
  answer: Coefficient of variation
  explanation: It is the standard deviation as a percentage of the mean, so it has no unit.
  wrong:
    Standard deviation: It is in the unit of the data, so rupees would be set against kilograms.
    Quartile deviation: It is an absolute measure, in the unit of the data.
    Mean deviation: It is an absolute measure, in the unit of the data.
mean-median-mode:
  unit: general
  section: general
  stem: In a moderately skewed distribution with a long tail to the right, what is the usual order of the averages?
  answer: Mean > median > mode
  explanation: The few large values pull the mean furthest to the right. The mode stays at the peak, and the median lies between them.
  wrong:
    Mode > median > mean: That is the order when the long tail is to the left.
    Median > mean > mode: The tail pulls the mean further than the median.
    Mean > mode > median: The median usually lies between the mean and the mode.
quartile-deviation:
  unit: general
  section: general
  stem: In a series of 50 positive values, the largest is made ten times as large. Which of these measures does NOT change?
  answer: Quartile deviation
  explanation: The quartiles depend on the values a quarter and three-quarters of the way along the ordered series, and those have not moved.
  wrong:
    Standard deviation: It uses every value, and squaring makes it sensitive to extremes.
    Range: It is the largest value less the smallest, so it changes directly.
    Mean deviation about the median: It averages the distance of every value from the median, including the largest.
arithmetic-mean:
  unit: general
  section: general
  stem: For any series, the algebraic sum of the deviations is zero when they are taken from which average?
  answer: Arithmetic mean
  explanation: The values add up to n times their mean, so the deviations above and below it cancel exactly.
  wrong:
    Median: It makes the sum of the absolute deviations least, which is another property.
    Mode: Deviations from the mode cancel only if it happens to equal the mean.
    Geometric mean: It is the deviations of the logarithms that cancel about its logarithm.
nth-root-product:
  unit: general
  section: general
  stem: What is the geometric mean of n positive values?
  answer: The nth root of their product
  explanation: Multiply the values and take the nth root. For 4 and 9, it is the square root of 36, which is 6.
  wrong:
    Their product divided by n: The product is reduced by taking a root, not by division.
    The reciprocal of their mean reciprocal: That is the harmonic mean.
    The square root of their mean square: That is the root mean square.
