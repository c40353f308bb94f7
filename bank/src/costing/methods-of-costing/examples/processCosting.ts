const batch = { input: 2000, loss: 10, scrap: 10, cost: 56_000 };

export default {
  // The process account balances: 56,000 against scrap of 2,000 and output of 52,500 (or 55,800).
  abnormalLossOrGain: [
    [{ ...batch, output: 1750 }, '₹1,500 abnormal loss'],
    [{ ...batch, output: 1860 }, '₹1,800 abnormal gain'],
  ],
  // 800 to finish the opening units, 6,000 made whole, and 750 on the closing units.
  equivalentUnits: [
    [{ opening: 2000, openingDone: 60, completed: 8000, closing: 3000, closingDone: 25 }, '7,550 units'],
  ],
  // Joint cost is 30 paise in each rupee of the 5,00,000 realisable, and X realises 3,00,000.
  jointCostShare: [[{ jointCost: 150_000, kgX: 5000, priceX: 70, furtherX: 10, kgY: 4000, priceY: 50 }, '₹90,000']],
};
