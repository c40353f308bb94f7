export default {
  // Net investment is 80, of which lenders fund 45, so shareholders give up 35 of the 200.
  freeCashFlowToEquity: [
    [{ profit: 200, interest: 32, depreciation: 40, capex: 100, tiedUp: 20, raised: 70, repaid: 25 }, '₹165 crore'],
  ],
  // The next flow is 105, and a 10-point spread makes it worth ten times that: 1,050 × 0.658 = 690.9.
  presentTerminalValue: [[{ flow: 100, rate: 15, growth: 5, years: 3 }, '₹691 crore']],
  // Operating profit after tax is 100 + 50, worth 1,500 at 10%, of which lenders own 200.
  equityFromValueAdded: [[{ capital: 1000, added: 50, rate: 10, debt: 200 }, '₹1,300 crore']],
  // For each share, EBITDA is 50, worth 400, and net debt is 80.
  shareValueFromMultiple: [[{ ebit: 80, depreciation: 20, multiple: 8, debt: 200, cash: 40, shares: 2 }, '₹320']],
  // It earns 18, keeps 6 and pays 12, which Gordon's formula values at 12 ÷ 6%.
  valueFromBook: [[{ book: 100, earned: 18, required: 12, growth: 6 }, '₹200']],
};
