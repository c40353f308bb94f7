export default {
  // Let each year be one deviation up or down. Independent, the NPV moves by 60,310 or 5,770, whose root mean square is 42,840.
  // In step, it moves by 60,310 every time.
  spreadOfProjectValue: [
    [{ first: 30_000, second: 40_000, rate: 10, independent: true }, '₹42,840'],
    [{ first: 30_000, second: 40_000, rate: 10, independent: false }, '₹60,310'],
  ],
  // Each expected rupee is worth 0.8568 in year 1 and 0.7256 in year 2, so 5,00,000 a year is worth 7,91,200.
  valueOfCertainFlows: [[{ inflow: 500_000, outlay: 600_000, early: 0.9, late: 0.8, safe: 5, risky: 12 }, '₹1,91,200']],
  // The outlay needs 18,00,000 ÷ 3.791 = 4,74,809 a year, which leaves 1,25,191 to spare from sales or from contribution.
  marginBeforeLoss: [
    [{ sales: 1_000_000, variable: 400_000, years: 5, rate: 10, outlay: 1_800_000, ofPrice: true }, '12.52%'],
    [{ sales: 1_000_000, variable: 400_000, years: 5, rate: 10, outlay: 1_800_000, ofPrice: false }, '20.87%'],
  ],
  // The scenarios' own NPVs are 1,37,300, 8,95,500 and 12,74,600, weighted 0.3, 0.6 and 0.1.
  valueOverScenarios: [
    [
      {
        outlay: 1_000_000,
        slump: 300_000,
        normal: 500_000,
        boom: 600_000,
        slumpChance: 0.3,
        boomChance: 0.1,
        rate: 10,
      },
      '₹7,05,950',
    ],
  ],
};
