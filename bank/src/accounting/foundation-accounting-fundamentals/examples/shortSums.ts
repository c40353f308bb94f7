export default {
  // The debtors' 30,000 would pay both liabilities and leave 5,000, beside cash and stock of 80,000.
  capitalFromBalances: [[{ cash: 20_000, stock: 60_000, debtors: 30_000, creditors: 15_000, loan: 10_000 }, '₹85,000']],
  // The rice supplier's invoice is 50,000 less 5,000.
  purchasesBookTotal: [[{ list: 50_000, discount: 10, cash: 9000, furniture: 20_000 }, '₹45,000']],
  // Goods listed at 24,000 are settled. They were billed at 18,000, and 17,640 is paid.
  cashDiscountAllowed: [[{ list: 40_000, trade: 25, cash: 2, paid: 60 }, '₹360']],
  // 21,000 of the takings stay in the till with the opening 10,000.
  cashInHand: [[{ opening: 10_000, cashSales: 30_000, creditSales: 12_000, banked: 9000, rent: 2500 }, '₹31,000']],
  // From the credits: profit of 25,000 and drawings of 10,000 put capital at 85,000, and sales are 90,000.
  trialBalanceTotal: [
    [{ purchases: 60_000, sales: 90_000, assets: 100_000, drawings: 10_000, returns: 5000 }, '₹1,75,000'],
  ],
  // Of the 80,000 still owed, 76,000 is expected to come in.
  requiredProvision: [[{ debtors: 85_000, further: 5000, writtenOff: 2500, rate: 5 }, '₹4,000']],
};
