perfect-negative-correlation:
  unit: general
  section: general
  stem: All the points of a scatter diagram lie exactly on a straight line that falls from left to right. What does this show?
  answer: Perfect negative correlation
  explanation: 'Points exactly on a sloping line show perfect correlation, and a falling line makes it negative: r is −1.'
  wrong:
    Perfect positive correlation: That needs a line that rises from left to right.
    Weak negative correlation: The points would then be widely scattered around a falling line.
    Absence of linear correlation: The points would then show no upward or downward drift.
stays-same:
  unit: general
  section: general
  stem: The correlation coefficient between x and y is 0.6. Every x is doubled, and 5 is added to every y. What happens to the coefficient?
  answer: It stays the same
  explanation: The correlation coefficient is not affected by a change of origin, or by multiplying a variable by a positive constant.
  wrong:
    It is doubled: The covariance doubles, but so does the standard deviation of x.
    It is halved: That is what happens to the regression coefficient of y on x.
    It changes its sign: The sign changes only if one variable is multiplied by a negative number.
means-x-y:
  unit: general
  section: general
  stem: When the two regression lines of x and y are distinct, where do they cross?
  answer: At the means of x and y
  explanation: Each least squares line passes through the point given by the two means, so solving the two equations together gives the means.
  wrong:
    At the medians of x and y: Least squares lines are built on means, not medians.
    At the modes of x and y: The modes play no part in fitting the lines.
    At the origin of the axes: That happens only if both means are zero.
pair-values-cannot-two:
  unit: general
  section: general
  stem: Which pair of values CANNOT be the two regression coefficients of one set of data?
  answer: 1.5 and 0.8
  explanation: The product of the two coefficients is r², which cannot exceed 1. Here it would be 1.2.
  wrong:
    1.6 and 0.5: One coefficient may exceed 1, so long as the product does not. Here it is 0.8.
    −0.9 and −0.4: Both may be negative. Here r is −0.6.
    0.2 and 0.3: Their product is 0.06, which is a possible r².
correlation-coefficient-between-advertising:
  unit: general
  section: general
  stem: The correlation coefficient between advertising and sales is 0.8. What share of the variation in sales does their linear regression explain?
  answer: 64%
  explanation: The explained share is the coefficient of determination, r². The square of 0.8 is 0.64.
  wrong:
    80%: That is r itself. Square it to get the explained share.
    36%: That is 1 − r², the unexplained share.
    20%: That is 1 − r. The explained share is r².
spearman-coefficient:
  unit: general
  section: general
  stem: Two judges place ten paintings in order of merit, without giving marks. Which measure is designed to show how far they agree?
  answer: Spearman's coefficient
  explanation: Spearman's rank correlation coefficient works from ranks alone, so it suits qualities that can be ordered but not measured.
  wrong:
    Coefficient of variation: It measures the relative spread of one series.
    Bowley's coefficient: It measures the skewness of one series from its quartiles.
    Coefficient of range: It measures the spread of one series from its extreme values.
they-have-no-linear:
  unit: general
  section: general
  stem: What does a Karl Pearson correlation coefficient of zero show about two variables?
  answer: They have no linear relationship
  explanation: The coefficient measures only straight-line association. Variables tied by a curve can still have r equal to zero.
  wrong:
    They have no relationship of any kind: They may still be related along a curve, such as a parabola.
    They move in opposite directions: That gives a negative coefficient.
    They have equal variances: The coefficient says nothing about whether the two spreads are equal.
when-r-1-1:
  unit: general
  section: general
  stem: When do the two regression lines coincide?
  answer: When r is +1 or −1
  explanation: With perfect correlation all the points lie on one straight line, and both regressions give that line.
  wrong:
    When r is zero: The lines are then at right angles to each other.
    When the means are equal: The means fix only the point at which the lines meet.
    When the variances are equal: That makes the two regression coefficients equal, but the lines still differ unless correlation is perfect.
sum-squared-vertical-distances:
  unit: general
  section: general
  stem: What does the least squares line of y on x make as small as possible?
  answer: The sum of squared vertical distances from the line
  explanation: With y on the vertical axis, the errors in estimating y are vertical distances. The method minimises the sum of their squares.
  wrong:
    The sum of squared horizontal distances from the line: That gives the line of x on y.
    The sum of absolute vertical distances from the line: Least squares works with the squares of the errors, not their absolute sizes.
    The number of points that lie off the line: The fitted line need not pass through any of the points.
unchanged-when-x-y:
  unit: general
  section: general
  stem: Which statement is true of the correlation coefficient, but not in general of a regression coefficient?
  answer: It is unchanged when x and y are interchanged
  explanation: Correlation treats the two variables alike. The regression coefficient of y on x usually differs from that of x on y.
  wrong:
    It is unchanged by a shift of origin: That is true of both.
    It has the same sign as the covariance: That is true of both.
    It gives the change in y for each unit of x: That describes the regression coefficient of y on x.
