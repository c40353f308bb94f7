export default {
  // 41, 50 and 53 lie 7 below, 2 above and 5 above 48.
  threeYearMovingAverage: [[{ firstYear: 2015, sales: [30, 38, 41, 50, 53, 62, 66], place: 3 }, '48.00 tonnes']],
  // Python's statistics.linear_regression on the calendar years.
  leastSquaresTrend: [[{ firstYear: 2015, sales: [30, 38, 41, 50, 53], ahead: 2 }, '65.60 tonnes']],
};
