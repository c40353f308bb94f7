export default {
  // A yearly table, with the sale in year 3: 1,81,800, 2,06,500 and 2,55,340.
  netPresentValue: [[{ cost: 500_000, flows: [200_000, 250_000, 300_000], rate: 10, scrap: 40_000 }, '₹1,43,640']],
  // Tax of 60,000 leaves 3,40,000 a year. Three years recover 10,20,000, and the last 80,000 takes 0.24 of a year.
  paybackPeriod: [[{ cost: 1_100_000, scrap: 100_000, life: 5, earnings: 400_000, tax: 30 }, '3.24 years']],
  // Mid-year book values are 10, 8, 6, 4 and 2 lakh, which average 6 lakh. Profit is 1.4 lakh.
  accountingRateOfReturn: [[{ cost: 1_100_000, scrap: 100_000, life: 5, earnings: 400_000, tax: 30 }, '23.33%']],
  // By factors instead of NPVs: 3.600 lies 191/358 of the way from 3.791 to 3.433.
  internalRateOfReturn: [[{ cost: 360_000, inflow: 100_000, years: 5, low: 10, high: 14 }, '12.13%']],
  // A yearly table: 1,81,800, 1,65,200, 1,50,200 and 2,04,900 make 7,02,100, on 6,00,000.
  profitabilityIndex: [[{ cost: 500_000, workingCapital: 100_000, inflow: 200_000, years: 4, rate: 10 }, '1.17']],
};
