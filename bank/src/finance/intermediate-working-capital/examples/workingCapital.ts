export default {
  // On a calendar: goods arrive on day 0, are paid for on day 30, sold on day 60 and collected on day 100.
  netOperatingCycle: [
    [
      {
        sales: 5_400_000,
        costOfSales: 3_600_000,
        purchases: 1_800_000,
        stock: 600_000,
        debtors: 600_000,
        creditors: 150_000,
      },
      '70 days',
    ],
  ],
  // By cost instead of asset: materials of 3 lakh a month are funded for 4 months, and conversion of 2 lakh for 2.5.
  workingCapitalRequirement: [
    [{ output: 60_000, material: 60, conversion: 40, profit: 20, storeMonths: 2, debtorMonths: 2 }, '₹17,00,000'],
  ],
  // A search of every whole-rupee size finds the least total of fees and lost interest at 1,50,000.
  baumolCashTransfer: [
    [{ monthly: 500_000, fee: 150, rate: 8, askAverage: false }, '₹1,50,000'],
    [{ monthly: 500_000, fee: 150, rate: 8, askAverage: true }, '₹75,000'],
  ],
  // Keeping 98,000 all year takes nine 40-day periods at 2,000 each, or 18,000.
  costOfForgoingDiscount: [[{ discount: 2, early: 10, due: 50, invoice: 100_000 }, '18.37%']],
  // By totals: 12,00,000 − 60,000 now, against 15,00,000 − 36,000 − 1,50,000 after the change.
  longerCreditGain: [
    [{ sales: 4_800_000, extraSales: 1_200_000, variable: 75, badDebts: 3, required: 20, months: 2 }, '₹1,74,000'],
  ],
};
