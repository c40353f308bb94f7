const department = { hoursEach: 4, budget: 1000, output: 1080, worked: 3600 };

export default {
  // 1,000 in hand and 10,000 made, less 1,000 rejects and 8,500 sold, leave 1,500.
  productionBudget: [[{ sales: 8500, opening: 1000, closing: 1500, rejects: 10 }, '10,000 units']],
  // Stores account: 2,000 kg in hand and 12,500 bought, less 13,500 issued, leave 1,000.
  purchasesBudget: [[{ sales: 4000, stockRise: 500, kgEach: 3, opening: 2000, closing: 1000, price: 20 }, '₹2,50,000']],
  // Line by line at 80%: variable 4,00,000, semi-variable 30,000 + 1,20,000, fixed 1,00,000.
  flexibleBudget: [
    [{ level: 60, change: 20, variableEach: 5000, semiEach: 2000, fixedShare: 25, fixedCost: 100_000 }, '₹6,50,000'],
  ],
  // Debtors open at 1,28,000 + 4,00,000, gain 4,80,000, lose 16,000 as bad and close at 1,60,000 + 4,80,000: 3,52,000 came in, beside 1,20,000 of cash sales.
  cashCollections: [[{ april: 400_000, may: 500_000, june: 600_000, cash: 20, first: 60, bad: 5 }, '₹4,72,000']],
  // In units: 1,080 were made, 1,000 were budgeted, and 3,600 hours should give 900.
  budgetControlRatio: [
    [{ ...department, asked: 'activity' }, '108%'],
    [{ ...department, asked: 'capacity' }, '90%'],
    [{ ...department, asked: 'efficiency' }, '120%'],
  ],
};
