export default {
  // Its book value is 90, which is 135 at today's prices, less 10.
  depreciatedReplacementCost: [[{ cost: 120, index: 150, age: 3, left: 9, outdated: 10 }, '₹125.0 lakh']],
  // A 25% premium is a 20% discount, so 125 falls to 100 and then to 70.
  minorityHoldingValue: [[{ whole: 2500, stake: 5, premium: 25, discount: 30 }, '₹70.0 lakh']],
  // All future sales are worth 2,000 today, and the brand saves 3% of them after tax.
  brandByRoyaltyRelief: [[{ sales: 200, royalty: 4, margin: 12, tax: 25, rate: 15, growth: 5 }, '₹60.0 crore']],
  // It collects 90 and spends 18, and 72 at 12.5 years' purchase is 900.
  propertyFromRent: [[{ rent: 100, vacancy: 10, costs: 18, interest: 20, depreciation: 8, rate: 8 }, '₹900.0 lakh']],
  // The return after tax is 22.5% and the average cost is 0.6 × 15% + 0.4 × 7.5% = 12%: 10.5% of 500.
  valueAddedAfterCapital: [[{ ebit: 150, equity: 300, debt: 200, required: 15, coupon: 10, tax: 25 }, '₹52.5 crore']],
};
