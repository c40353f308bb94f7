export default {
  // The unexplained 30 lakh has doubled along with the house, and 30% of 60 lakh is due.
  taxOnForeignHouse: [[{ cost: 4_000_000, taxed: 1_000_000, value: 8_000_000 }, '₹18,00,000']],
  // The whole of the fees, and a fifth more.
  taxWithPenalty: [[{ fees: 2_500_000, expenses: 400_000 }, '₹30,00,000']],
};
