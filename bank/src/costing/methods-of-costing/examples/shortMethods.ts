export default {
  // Each rupee of wages costs 1.60 with its overhead: 16,000, beside 20,000 of material.
  worksCostOfJob: [[{ material: 20_000, wages: 10_000, factory: 60, office: 10 }, '₹36,000']],
  // At 2,000 units, 12 set-ups cost 6,000 and an average stock of 1,000 costs 6,000 too.
  economicBatchQuantity: [[{ monthly: 2000, setUp: 500, carrying: 6 }, '2,000 units']],
  // One rupee is held back for every four paid.
  retentionFromCash: [[{ price: 5_000_000, paid: 80, cash: 1_600_000 }, '₹4,00,000']],
  // The account balances: 900 kg at 30 and 100 kg at 10 make 28,000.
  costOfGoodUnit: [[{ input: 1000, cost: 28_000, loss: 10, scrap: 10 }, '₹30']],
  // By consignment: 8 tonnes go 50 km (400) and 12 tonnes go 150 km (1,800).
  absoluteTonneKm: [[{ load: 20, dropped: 8, near: 50, far: 100 }, '2,200 tonne-km']],
  // A day costs 36,000. Thirty rooms at 1,500 bring in 45,000, of which 9,000 is a fifth.
  roomTariff: [[{ rooms: 40, occupancy: 75, cost: 1_080_000, margin: 20 }, '₹1,500']],
};
