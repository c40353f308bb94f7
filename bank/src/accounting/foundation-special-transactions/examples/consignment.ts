export default {
  // Each unit costs 100 + 10 + 5 at the godown, and 200 are left.
  consignmentStock: [
    [{ sent: 1000, cost: 100, freight: 10_000, unloading: 5000, selling: 8000, unsold: 200 }, '₹23,000'],
  ],
  // Of 1,10,000 spent, 99,000 arrives as goods and 6,000 comes back from the insurer.
  lossInTransit: [[{ sent: 1000, cost: 100, freight: 10_000, lost: 100, claim: 6000, unloading: 4000 }, '₹5,000']],
  // By slabs: 7% of the first 2,40,000 is 16,800, and 27% of the other 60,000 is 16,200.
  consigneeCommission: [
    [{ sales: 300_000, credit: 120_000, invoiceValue: 240_000, ordinary: 5, delCredere: 2, overriding: 20 }, '₹33,000'],
  ],
  // The consignor is owed 89,000 in all, and already has 20,000 of it.
  consigneeRemittance: [[{ sales: 100_000, rate: 5, expenses: 6000, advance: 20_000, freight: 3500 }, '₹69,000']],
};
