export default {
  // Profit before all four charges is 50 lakh. The duty of 2 lakh and 3.5 lakh of the fees are allowed.
  adjustedBusinessIncome: [
    [{ profit: 3_000_000, social: 300_000, royalty: 1_000_000, fees: 500_000, duty: 200_000 }, '₹44,50,000'],
  ],
  // 2,77,500 on the income, and 8,32,500 on the 45 lakh written off beyond depreciation.
  llpMinimumTax: [[{ income: 1_500_000, building: 5_000_000 }, '₹11,10,000']],
  // Profits reach 17.5 lakh by the year's end, of which 2.5 lakh came too late.
  loanDeemedDividend: [
    [{ opening: 1_200_000, current: 300_000, later: 250_000, loan: 2_400_000, holding: 20 }, '₹15,00,000'],
  ],
};
