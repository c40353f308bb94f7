export default {
  // Capacity (9,500 − 10,000 hours) plus efficiency (9,200 − 9,500 hours), at 10 an hour.
  fixedOverheadVolumeVariance: [
    [{ budget: 5000, hoursEach: 2, overhead: 100_000, output: 4600, worked: 9500, spent: 106_000 }, '₹8,000 (A)'],
  ],
  // The margin rose from 1,20,000 to 1,26,000 in spite of 9,000 lost on price.
  salesMarginVolumeVariance: [[{ budget: 4000, cost: 70, price: 100, sold: 4500, actualPrice: 98 }, '₹15,000 (F)']],
};
