export default {
  // 100 for each lakh, on 26 lakh.
  platformTaxDeducted: [[{ collected: 2_000_000, direct: 600_000, commission: 200_000 }, '₹2,600']],
  // 30% of the price is 2,70,000, and the cost saves 1,50,000 of it.
  digitalAssetTax: [[{ cost: 500_000, price: 900_000, fees: 20_000, loss: 100_000 }, '₹1,20,000']],
};
