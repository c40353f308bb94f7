perfect-negative-correlation:
  unit: scatter
  section: scatter
  stem: All the points of a scatter diagram lie exactly on a straight line that falls from left to right. What does this show?
  answer: Perfect negative correlation
  explanation: 'Points exactly on a sloping line show perfect correlation, and a falling line makes it negative: r is −1.'
  wrong:
    Perfect positive correlation: That needs a line that rises from left to right.
    Weak negative correlation: The points would then be widely scattered around a falling line.
    Absence of linear correlation: The points would then show no upward or downward drift.
scatter-purpose:
  unit: scatter
  section: scatter
  stem: What can be judged by looking at a scatter diagram?
  answer: The direction and rough strength of a relationship
  explanation: The drift of the points shows the direction, and their closeness to a line shows the strength.
  wrong:
    The exact value of the correlation coefficient: That has to be calculated.
    Which of the two variables causes the other: A plot shows association, not cause.
    The cumulative frequency of each class: That is read from an ogive.
negative-example:
  unit: scatter
  section: kinds
  stem: Which pair is likely to be negatively correlated?
  answer: A good's price and the quantity demanded
  explanation: In negative correlation, one variable tends to fall as the other rises.
  wrong:
    A family's income and its spending: These tend to rise together.
    The day's heat and sales of cold drinks: These tend to rise together.
    An adult's shoe size and intelligence: These are unrelated.
spurious:
  unit: scatter
  section: kinds
  stem: Two unrelated series happen to rise together over the years. What is their correlation called?
  answer: Spurious
  explanation: A correlation with no causal link between the variables is spurious, or nonsense, correlation.
  wrong:
    Partial: That is correlation between two variables with others held constant.
    Multiple: That relates one variable to several others together.
    Negative: Series that rise together are positively correlated.
linear-correlation:
  unit: scatter
  section: kinds
  stem: What is correlation called when each unit rise in x goes with a constant change in y?
  answer: Linear
  explanation: A constant ratio of change puts the points on a straight line.
  wrong:
    Curvilinear: There the ratio of change varies.
    Multiple: That involves three or more variables.
    Spurious: That is correlation without any real link.
bivariate:
  unit: scatter
  section: kinds
  stem: What are data that record two variables for each item called?
  answer: Bivariate data
  explanation: Correlation and regression need such pairs, as with each student's height and weight.
  wrong:
    Univariate data: These record one variable.
    Bimodal data: These have two modes in one variable.
    Secondary data: These were collected by someone else.
limits-of-r:
  unit: pearson
  section: properties
  stem: Which of these CANNOT be the value of a correlation coefficient?
  answer: 1.2
  explanation: The coefficient lies between −1 and +1, both included.
  wrong:
    −1: This shows perfect negative correlation.
    0: This shows no linear correlation.
    −0.95: This shows strong negative correlation.
strongest:
  unit: pearson
  section: properties
  stem: Which value of r shows the strongest linear relationship?
  answer: −0.9
  explanation: Strength depends on the size of r. The sign gives just the direction.
  wrong:
    0.7: It is positive, but smaller in size than 0.9.
    0.1: This is a very weak relationship.
    −0.4: This is weaker than either 0.7 or −0.9.
unit-free:
  unit: pearson
  section: properties
  stem: Heights are in centimetres and weights in kilograms. In what unit is their correlation coefficient?
  answer: None of these
  explanation: The units of the covariance cancel with those of the standard deviations, leaving a pure number.
  wrong:
    Centimetres: That is the unit of the standard deviation of height.
    Kilograms a centimetre: That is the unit of the regression coefficient of weight on height.
    Centimetre-kilograms: That is the unit of the covariance.
stays-same:
  unit: pearson
  section: properties
  stem: The correlation coefficient between x and y is 0.6. Every x is doubled, and 5 is added to every y. What happens to the coefficient?
  answer: It stays the same
  explanation: The correlation coefficient is not affected by a change of origin, or by multiplying a variable by a positive constant.
  wrong:
    It is doubled: The covariance doubles, but so does the standard deviation of x.
    It is halved: That is what happens to the regression coefficient of y on x.
    It changes its sign: The sign changes only if one variable is multiplied by a negative number.
sign-reversal:
  unit: pearson
  section: properties
  stem: The correlation between x and y is 0.4. What is the correlation between −2x and y?
  answer: −0.4
  explanation: Multiplying one variable by a negative number reverses the sign of r and leaves its size unchanged.
  wrong:
    0.4: That would follow from a positive multiplier.
    −0.8: A change of scale does not alter the size of r.
    −0.2: The size of r is not divided by the multiplier.
exact-line:
  unit: pearson
  section: properties
  stem: Every pair of values satisfies 2x + 3y = 12. What is the correlation coefficient of x and y?
  answer: −1
  explanation: The points lie exactly on a straight line, and y falls as x rises.
  wrong:
    +1: The line slopes downwards, although both terms are added.
    −2/3: That is the slope of the line.
    0: An exact straight-line relation is perfect correlation.
they-have-no-linear:
  unit: pearson
  section: properties
  stem: What does a Karl Pearson correlation coefficient of zero show about two variables?
  answer: They have no linear relationship
  explanation: The coefficient measures only straight-line association. Variables tied by a curve can still have r equal to zero.
  wrong:
    They have no relationship of any kind: They may still be related along a curve, such as a parabola.
    They move in opposite directions: That gives a negative coefficient.
    They have equal variances: The coefficient says nothing about whether the two spreads are equal.
sign-from-covariance:
  unit: pearson
  section: pearson
  stem: What decides the sign of Karl Pearson's correlation coefficient?
  answer: The covariance
  explanation: Standard deviations are positive, so r takes the sign of the covariance.
  wrong:
    The two means: Shifting the means leaves r unchanged.
    The larger variance: A variance cannot be negative.
    The number of pairs: This is always positive.
correlation-coefficient-between-advertising:
  unit: pearson
  section: judging-r
  stem: The correlation coefficient between advertising and sales is 0.8. What share of the variation in sales does their linear regression explain?
  answer: 64%
  explanation: The explained share is the coefficient of determination, r². The square of 0.8 is 0.64.
  wrong:
    80%: That is r itself. Square it to get the explained share.
    36%: That is 1 − r², the unexplained share.
    20%: That is 1 − r. The explained share is r².
significant-r:
  unit: pearson
  section: judging-r
  stem: By the usual rule, r is significant when it exceeds how many times its probable error?
  answer: Six
  explanation: A coefficient more than six times its probable error is taken as significant.
  wrong:
    One: Below one probable error there is no evidence of correlation, but passing it is not enough.
    Two: The rule asks for a much wider margin.
    Ten: The rule does not ask for so wide a margin.
spearman-coefficient:
  unit: ranks
  section: ranks
  stem: Two judges place ten paintings in order of merit, without giving marks. Which measure is designed to show how far they agree?
  answer: Spearman's coefficient
  explanation: Spearman's rank correlation coefficient works from ranks alone, so it suits qualities that can be ordered but not measured.
  wrong:
    Coefficient of variation: It measures the relative spread of one series.
    Bowley's coefficient: It measures the skewness of one series from its quartiles.
    Coefficient of range: It measures the spread of one series from its extreme values.
reversed-ranks:
  unit: ranks
  section: ranks
  stem: Two judges rank eight entries in exactly opposite orders. What is the rank correlation coefficient?
  answer: −1
  explanation: Complete disagreement in order is perfect negative rank correlation.
  wrong:
    0: That shows no relation between the rankings.
    +1: That needs identical rankings.
    −0.5: That shows partial disagreement.
sum-of-rank-differences:
  unit: ranks
  section: ranks
  stem: In rank correlation, what do the differences between paired ranks add up to, keeping their signs?
  answer: Zero
  explanation: Both sets of ranks have the same total, so the differences cancel. That is why they are squared.
  wrong:
    One: That is the greatest value of the coefficient.
    The number of pairs: The total does not depend on how many pairs there are.
    The coefficient itself: The coefficient is worked out from the squared differences.
tied-ranks:
  unit: ranks
  section: ranks
  stem: Two candidates tie for the 3rd and 4th places. What rank does each get in Spearman's method?
  answer: 3.5
  explanation: Tied items share the average of the ranks that they would have taken.
  wrong:
    3: That would make the total of the ranks too small.
    4: That would make the total of the ranks too large.
    7: That is the sum of the two ranks. Halve it.
concurrent-method:
  unit: ranks
  section: concurrent
  stem: Which method of measuring correlation uses just the direction of each change in the variables?
  answer: Concurrent deviations
  explanation: It counts how often the two variables rise or fall together, ignoring by how much.
  wrong:
    Rank correlation: That uses the order of all the values.
    Product moment: Karl Pearson's method uses the sizes of the deviations.
    Least squares: That fits a line, using the sizes of the errors.
regression-purpose:
  unit: regression
  section: regression
  stem: What is the main use of regression analysis?
  answer: Estimating one variable from another
  explanation: A regression equation gives the expected value of the dependent variable for a value of the independent one.
  wrong:
    Measuring the spread of one variable: That is done by a measure of dispersion.
    Proving that one variable causes another: A fitted line does not prove cause.
    Comparing prices with a base year: That is done by an index number.
dependent-variable:
  unit: regression
  section: regression
  stem: In the regression of sales on advertising, what is sales called?
  answer: The dependent variable
  explanation: The variable being estimated is the dependent, or explained, variable.
  wrong:
    The independent variable: That is advertising, from which the estimate is made.
    The regression coefficient: That is the slope of the line.
    The intercept: That is the estimate of sales when advertising is zero.
sum-squared-vertical-distances:
  unit: regression
  section: regression
  stem: What does the least squares line of y on x make as small as possible?
  answer: The sum of squared vertical distances from the line
  explanation: With y on the vertical axis, the errors in estimating y are vertical distances. The method minimises the sum of their squares.
  wrong:
    The sum of squared horizontal distances from the line: That gives the line of x on y.
    The sum of absolute vertical distances from the line: Least squares works with the squares of the errors, not their absolute sizes.
    The number of points that lie off the line: The fitted line need not pass through any of the points.
means-x-y:
  unit: regression
  section: two-lines
  stem: When the two regression lines of x and y are distinct, where do they cross?
  answer: At the means of x and y
  explanation: Each least squares line passes through the point given by the two means, so solving the two equations together gives the means.
  wrong:
    At the medians of x and y: Least squares lines are built on means, not medians.
    At the modes of x and y: The modes play no part in fitting the lines.
    At the origin of the axes: That happens only if both means are zero.
when-r-1-1:
  unit: regression
  section: two-lines
  stem: When do the two regression lines coincide?
  answer: When r is +1 or −1
  explanation: With perfect correlation all the points lie on one straight line, and both regressions give that line.
  wrong:
    When r is zero: The lines are then at right angles to each other.
    When the means are equal: The means fix only the point at which the lines meet.
    When the variances are equal: That makes the two regression coefficients equal, but the lines still differ unless correlation is perfect.
lines-when-uncorrelated:
  unit: regression
  section: two-lines
  stem: How do the two regression lines lie when r is zero?
  answer: At right angles
  explanation: Each line is then parallel to one of the axes, passing through the means.
  wrong:
    One on the other: That happens when correlation is perfect.
    Parallel to each other: They still meet at the means.
    At 45 degrees: The angle is at its widest, 90 degrees.
pair-values-cannot-two:
  unit: regression
  section: coefficient-properties
  stem: Which pair of values CANNOT be the two regression coefficients of one set of data?
  answer: 1.5 and 0.8
  explanation: The product of the two coefficients is r², which cannot exceed 1. Here it would be 1.2.
  wrong:
    1.6 and 0.5: One coefficient may exceed 1, so long as the product does not. Here it is 0.8.
    −0.9 and −0.4: Both may be negative. Here r is −0.6.
    0.2 and 0.3: Their product is 0.06, which is a possible r².
unchanged-when-x-y:
  unit: regression
  section: coefficient-properties
  stem: Which statement is true of the correlation coefficient, but not in general of a regression coefficient?
  answer: It is unchanged when x and y are interchanged
  explanation: Correlation treats the two variables alike. The regression coefficient of y on x usually differs from that of x on y.
  wrong:
    It is unchanged by a shift of origin: That is true of both.
    It has the same sign as the covariance: That is true of both.
    It gives the change in y for each unit of x: That describes the regression coefficient of y on x.
coefficient-origin-scale:
  unit: regression
  section: coefficient-properties
  stem: Which changes to the data can alter a regression coefficient?
  answer: A change of scale, but not of origin
  explanation: Adding a constant leaves the slope as it was. Changing the unit of one variable changes it.
  wrong:
    A change of origin, but not of scale: This is reversed. Shifting the data does not tilt the line.
    Both a change of origin and one of scale: A change of origin moves just the intercept.
    Neither kind of change: That is true of the size of r, but a slope depends on the units.
