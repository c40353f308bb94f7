export default {
  // Price is 2,200 adverse and usage is 2,000 adverse.
  materialCostVariance: [[{ output: 500, kgEach: 2, price: 20, used: 1100, paid: 22 }, '₹4,200 (A)']],
  // 2,000 kg cost 40,000 at standard, so the bill was 46,000.
  actualPriceFromVariance: [[{ price: 20, used: 2000, allowed: 1800, onPrice: -6000 }, '₹23']],
  // At standard, the hours paid are worth 1,20,000 and the hours worked 1,14,000.
  idleTimeVariance: [[{ rate: 60, actualRate: 64, paid: 2000, idle: 100 }, '₹6,000 (A)']],
  // The standard cost is 50,000, so the hours worked are worth 56,000 at 50 each.
  hoursFromEfficiencyVariance: [[{ allowed: 1000, rate: 50, actualRate: 60, onEfficiency: -6000 }, '1,120 hours']],
  // April makes three quarters of its own sales (6,000) and a quarter of May's (3,000).
  unitsToProduce: [[{ april: 8000, may: 12_000, cover: 25 }, '9,000 units']],
  // 3,60,000 in all, and 80,000 more for 2,000 more units: 4,40,000 over 8,000.
  unitCostAtNewLevel: [[{ output: 6000, newOutput: 8000, cost: 60, fixedEach: 20 }, '₹55']],
};
