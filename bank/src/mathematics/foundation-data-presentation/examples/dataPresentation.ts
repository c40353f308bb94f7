const grouped = { start: 10, width: 10, frequencies: [5, 15, 30, 20, 10] };

export default {
  // Labour is a quarter of the cost, so its sector is a right angle.
  pieChartAngle: [[{ materials: 70_000, labour: 30_000, overheads: 20_000 }, '90.0 degrees']],
  // 30 of the 80 deliveries, or 37.5%, take 40 minutes or more.
  cumulativePercentage: [[{ ...grouped, classesBelow: 3 }, '62.5%']],
  // 35 observations over the five values 20, 21, 22, 23 and 24.
  frequencyDensity: [[{ lower: 20, width: 5, frequency: 35, total: 200 }, '7.00']],
  // A right angle is a quarter of the circle.
  amountFromSector: [[{ total: 36_000, angle: 90 }, '₹9,000']],
};
