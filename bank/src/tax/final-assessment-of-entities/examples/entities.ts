export default {
  // One crore of freight counts: 7,500 a lakh for a ship and 5,000 a lakh for an aircraft.
  carrierPresumedProfit: [
    [{ carrier: 'ship', outward: 8_000_000, inwardHere: 2_000_000, inwardAbroad: 2_500_000 }, '₹7,50,000'],
    [{ carrier: 'aircraft', outward: 8_000_000, inwardHere: 2_000_000, inwardAbroad: 2_500_000 }, '₹5,00,000'],
  ],
  // A quarter of 28 lakh equals 14% of 50 lakh, so a book profit of 60 lakh adds 1,40,000 and one of 40 lakh nothing.
  companyTaxPayable: [
    [{ income: 2_800_000, book: 6_000_000, rate: 25 }, '₹8,40,000'],
    [{ income: 2_800_000, book: 4_000_000, rate: 25 }, '₹7,00,000'],
  ],
  // Profit before both provisions is 45 lakh. The bonus of 2 lakh and the depreciation of 6 lakh come off.
  bookProfitForMat: [
    [{ profit: 4_000_000, doubtful: 300_000, bonus: 200_000, loss: 1_000_000, depreciation: 600_000 }, '₹37,00,000'],
  ],
  // 20 lakh is left in hand. It may keep 15% of the 50 lakh that it did not pass on, which is 7.5 lakh.
  trustTaxableIncome: [[{ income: 6_000_000, spent: 3_000_000, donated: 1_000_000, unpaid: 300_000 }, '₹12,50,000']],
  // Tax on all 8 lakh is 2,40,000. A free slice of 2 lakh saves 60,000, and one of 1 lakh saves 30,000.
  anonymousDonationTax: [
    [{ total: 4_000_000, anonymous: 800_000 }, '₹1,80,000'],
    [{ total: 1_400_000, anonymous: 800_000 }, '₹2,10,000'],
  ],
};
