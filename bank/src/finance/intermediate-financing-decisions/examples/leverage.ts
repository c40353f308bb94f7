export default {
  // A tenth more sales adds 40,000 to an EBIT of 1,60,000, which is a quarter more.
  operatingLeverage: [[{ sales: 1_000_000, variable: 60, fixedCosts: 240_000, interest: 40_000 }, '2.50']],
  // A tenth more EBIT lifts profit after tax from 2,80,000 to 3,15,000, or by 12.5%.
  financialLeverage: [[{ ebit: 500_000, debt: 1_000_000, rate: 10, tax: 30 }, '1.25']],
  // Take contribution of 450, EBIT of 150 and profit of 100. A tenth more sales adds 45 to each.
  changeInEps: [[{ operating: 3, financial: 1.5, rise: 10 }, '45%']],
  // Forwards: 1,80,000 less interest leaves 80,000, and tax of 24,000 leaves just the dividend.
  financialBreakEven: [[{ interest: 100_000, preference: 56_000, tax: 30 }, '₹1,80,000']],
};
