export default {
  // One part costs 40 + 32 + 16 + 12 = 100, and 25 is a fifth of 125.
  batchPrice: [
    [{ size: 500, materialEach: 40, hours: 200, wageRate: 80, overheadRate: 40, setUp: 6000, margin: 20 }, '₹125'],
  ],
  // Certified work earned 3,00,000 over its own cost, and 2,40,000 of that is backed by cash: two-thirds, then one-third.
  contractProfit: [
    [{ price: 5_000_000, certified: 3_000_000, uncertified: 100_000, cost: 2_800_000, cash: 80 }, '₹1,60,000'],
    [{ price: 5_000_000, certified: 2_000_000, uncertified: 100_000, cost: 1_800_000, cash: 80 }, '₹80,000'],
  ],
  // For one day: 100 km cost 4,000 + 2,000, which is 60 a km, shared by 30 passengers.
  costPerPassengerKm: [
    [{ seats: 40, route: 25, trips: 2, days: 25, occupancy: 75, standing: 100_000, running: 20 }, '₹2'],
  ],
};
