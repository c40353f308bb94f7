export default {
  // On a calendar: materials arrive on day 0 and are paid for on day 30, and customers pay on day 115.
  cycleFromPeriods: [[{ materials: 40, process: 10, finished: 20, debtors: 45, creditors: 30 }, '85 days']],
  // Each rupee of the year's costs of 28,80,000 waits two months, which costs 2.5%.
  costOfCarryingDebtors: [[{ sales: 3_600_000, period: 60, costShare: 80, required: 15 }, '₹72,000']],
  // At 400 units, ten orders cost 1,000 and an average stock of 200 costs 1,000 too.
  economicOrderQuantity: [[{ demand: 4000, ordering: 100, price: 50, rate: 10 }, '400 units']],
  permissibleBankFinance: [
    // The bank gives three rupees for each one of the borrower's, in a gap of 60 lakh.
    [{ assets: 8_000_000, liabilities: 2_000_000, method: 'first' }, '₹45,00,000'],
    // A current ratio of 4 : 3 allows liabilities of 60 lakh, of which 20 lakh is owed already.
    [{ assets: 8_000_000, liabilities: 2_000_000, method: 'second' }, '₹40,00,000'],
  ],
};
