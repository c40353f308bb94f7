export default {
  // Holders give up interest of 40,000 a year for four years, worth 40,000 × 3.170.
  convertibleEquityPart: [[{ face: 1_000_000, coupon: 6, rate: 10, years: 4 }, '₹1,26,800']],
  // The discount of 1,52,000 shrinks by 84,800 − 60,000 to 1,27,200, which comes off the face value.
  bondHeldToCollect: [[{ face: 1_000_000, coupon: 6, rate: 10, cost: 848_000, market: 818_000 }, '₹8,72,800']],
};
