export default {
  // Over the whole life it costs 72 of net interest and 12 on redemption, for 816 rupee-years of funds.
  costOfRedeemableDebt: [[{ coupon: 12, discount: 4, premium: 8, years: 8, tax: 25 }, '10.29%']],
  // 1,000 shares raise 1,08,000 and cost 12,000 a year, which is a ninth.
  costOfPreferenceShares: [[{ dividend: 12, premium: 10, expenses: 2, tax: 30 }, '11.11%']],
  // 120 buys a dividend of 10.80 and a holding worth 129.60 after a year: a gain of 20.40.
  costOfNewEquity: [[{ price: 125, dividend: 10, earnings: 16, flotation: 5, growth: 8 }, '17%']],
  // The same risk comes from 150 in the market, earning 21, with 50 borrowed at a cost of 3.
  costOfEquityByCapm: [[{ riskFree: 6, market: 14, beta: 1.5 }, '18%']],
  // Shareholders need 5,40,000 a year and lenders cost 1,40,000 after tax, on 50,00,000 in all.
  weightedAverageCost: [
    [
      {
        shares: 100_000,
        price: 30,
        reserves: 600_000,
        debt: 2_500_000,
        debtPrice: 80,
        equityCost: 18,
        debtCost: 10,
        tax: 30,
      },
      '13.6%',
    ],
  ],
};
