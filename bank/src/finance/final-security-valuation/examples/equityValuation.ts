export default {
  // A table: dividends of 12 and 14.40 and a price of 151.20 are worth 10.44, 10.886 and 114.307.
  twoStageShareValue: [[{ dividend: 10, fast: 20, steady: 5, rate: 15 }, '₹135.63']],
  // A third of the 300 earned after tax is reinvested. The other 200 is an 8% yield on 2,500, of which 2,000 is equity.
  shareValueFromFreeCashFlow: [
    [
      {
        ebit: 400,
        tax: 25,
        depreciation: 40,
        capex: 100,
        workingCapital: 40,
        debt: 500,
        shares: 20,
        growth: 4,
        rate: 12,
        equityCost: 15,
      },
      '₹100',
    ],
  ],
  // From the investments themselves: the first 8 retained has an NPV of 5.333, which recurs, growing at 8%.
  valueOfGrowthOpportunities: [[{ earnings: 20, retention: 40, equityReturn: 20, rate: 12 }, '₹133.33']],
};
