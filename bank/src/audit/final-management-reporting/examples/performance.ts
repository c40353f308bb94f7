export default {
  // The bill is 72,24,000. At 80 kWh a tonne it would have been 67,20,000.
  costOfExtraPower: [
    [{ oldOutput: 10_000, oldUse: 80, oldTariff: 6, output: 12_000, use: 86, tariff: 7 }, '₹5,04,000'],
  ],
  // At a price of 100, a unit's contribution falls from 50 to 40, so 60,000 units must become 75,000.
  salesToRestoreProfit: [[{ sales: 6_000_000, share: 50, rise: 20, fixed: 1_400_000 }, '₹75,00,000']],
};
