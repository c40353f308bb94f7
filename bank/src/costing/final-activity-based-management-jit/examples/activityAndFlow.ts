export default {
  // Three tenths of an office that costs 20,00,000 stood idle.
  costOfIdleActivity: [[{ capacity: 10_000, used: 7000, planned: 8500, rate: 200 }, '₹6,00,000']],
  // The old policy costs 10,00,000 a year. The new costs 2,00,000 in holding and 1,00,000 in contribution.
  gainFromJustInTime: [
    [{ before: 5_000_000, after: 1_000_000, carrying: 20, lostSales: 400_000, ratio: 25 }, '₹7,00,000'],
  ],
  // In totals: the bottleneck can pass 8,000 units, whose throughput of 16,00,000 covers 10,00,000 of cost.
  bottleneckReturn: [
    [{ price: 300, material: 100, labour: 30, minutes: 15, available: 2000, factoryCost: 1_000_000 }, '1.60'],
  ],
};
