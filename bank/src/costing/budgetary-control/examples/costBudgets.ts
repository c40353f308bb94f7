export default {
  // Five hours are paid for every four worked, so a unit costs 500.
  labourCostBudget: [[{ output: 1600, hoursEach: 4, idle: 20, rate: 100 }, '₹8,00,000']],
  // Suppliers' account: 50,000 owed and 3,20,000 bought, with 80,000 still owed at the end.
  paymentsToSuppliers: [[{ used: 300_000, stockRise: 20_000, creditorsRise: 30_000 }, '₹2,90,000']],
  // Twenty points cost 40,000, so ten more cost 20,000.
  allowanceFromTwoLevels: [[{ low: 60, high: 80, lowCost: 220_000, highCost: 260_000, target: 90 }, '₹2,80,000']],
};
