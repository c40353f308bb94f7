const basket = [
  { name: 'Rice', p0: 20, q0: 10, p1: 22, q1: 20 },
  { name: 'Sugar', p0: 40, q0: 10, p1: 60, q1: 5 },
  { name: 'Flour', p0: 30, q0: 20, p1: 36, q1: 25 },
];

export default {
  // From the price relatives 110, 150 and 120: their arithmetic mean weighted by base-year spending, their harmonic
  // mean weighted by current spending, and Python's geometric_mean of those two.
  weightedPriceIndex: [
    [{ basket, method: 'Laspeyres' }, '128.33'],
    [{ basket, method: 'Paasche' }, '121.48'],
    [{ basket, method: 'Fisher' }, '124.86'],
  ],
  // A rise of 30 points on 120 is a rise of a quarter.
  shiftedBase: [[{ year: 2012, newBase: 120, middle: 150, latest: 180 }, '125.00']],
  // Goods that cost 20,000 in the base year cost 32,000 after a rise of 60%.
  realWage: [[{ earlier: 125, later: 160, oldWage: 22_000, newWage: 32_000 }, '₹20,000']],
};
