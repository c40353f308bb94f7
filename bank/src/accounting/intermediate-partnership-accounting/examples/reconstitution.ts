export default {
  // The firm earns 16%, which is 6 points above normal, and three years of that are 18% of capital.
  superProfitGoodwill: [[{ capital: 500_000, rate: 10, profit: 80_000, years: 3 }, '₹90,000']],
  // The old partners' three quarters are worth 3,00,000, against 2,40,000 in the books.
  hiddenGoodwill: [[{ parts: 4, brought: 100_000, reserve: 25_000, capitals: 215_000 }, '₹60,000']],
  // 3,00,000 and 75,000 make 3,75,000, of which 75,000 is a fifth.
  proportionateCapital: [[{ parts: 5, reserve: 30_000, loss: 12_000, capitals: 282_000 }, '₹75,000']],
  // X moves from a half to three-fifths, and so gains a tenth of the firm.
  goodwillBorneOnRetirement: [[{ x: 3, y: 2, z: 1, goodwill: 240_000 }, '₹24,000']],
  // Z's fifth is 6,000 a month, from April to July.
  profitToDateOfDeath: [[{ x: 5, y: 3, z: 2, profit: 360_000, months: 4 }, '₹24,000']],
};
