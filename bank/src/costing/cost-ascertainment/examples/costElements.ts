export default {
  // At 600 units, 20 orders cost 3,000 and an average stock of 300 costs 3,000 too.
  economicOrderQuantity: [[{ monthly: 1000, orderCost: 150, price: 80, interest: 10, storage: 2 }, '600 units']],
  // Ordered at 1,800, stock falls to 1,400 in four slow weeks, and then 2,400 arrive.
  maximumStockLevel: [[{ least: 100, most: 300, quickest: 4, slowest: 6, order: 2400 }, '3,800 units']],
  // Halsey pays for 45 hours. Rowan raises the rate by the fifth saved, to 120 for 40 hours.
  premiumBonusEarnings: [
    [{ plan: 'Halsey', allowed: 50, taken: 40, rate: 100 }, '₹4,500'],
    [{ plan: 'Rowan', allowed: 50, taken: 40, rate: 100 }, '₹4,800'],
  ],
  // 10,000 was overspent, and 1,000 hours short of (or over) budget are worth 20,000.
  overheadAbsorption: [
    [
      { plannedHours: 10_000, budget: 200_000, actualHours: 9000, spent: 218_000, abnormal: 8000 },
      '₹30,000 under-absorbed',
    ],
    [
      { plannedHours: 10_000, budget: 200_000, actualHours: 11_000, spent: 218_000, abnormal: 8000 },
      '₹10,000 over-absorbed',
    ],
  ],
  // Over its life of 20,000 hours it costs 9,00,000 + 6,00,000 + 8,00,000.
  machineHourRate: [
    [{ cost: 1_000_000, scrap: 100_000, life: 10, standing: 60_000, available: 2200, upkeep: 200, power: 40 }, '₹115'],
  ],
};
