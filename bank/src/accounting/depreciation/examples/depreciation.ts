export default {
  // 3,30,000 falls to 2,68,000, 2,06,000, 1,44,000, 82,000 and the residual 20,000.
  straightLineCharge: [[{ price: 300_000, installation: 30_000, scrap: 20_000, upkeep: 12_000, life: 5 }, '₹62,000']],
  // The three years' charges are 80,000, 64,000 and 51,200, which come to 1,95,200.
  writtenDownValue: [[{ cost: 400_000, scrap: 50_000, rate: 20, years: 3 }, '₹2,04,800']],
  // July to March at 2,000 a month leaves 2,22,000, and a tenth of that is charged.
  secondYearCharge: [[{ cost: 240_000, rate: 10, months: 9 }, '₹22,200']],
  // Disposal account: debit 2,40,000; credit 30 months at 2,000 and the proceeds.
  resultOfSale: [
    [{ cost: 240_000, rate: 10, years: 2, months: 6, proceeds: 195_000 }, '₹15,000 profit'],
    [{ cost: 240_000, rate: 10, years: 2, months: 6, proceeds: 158_000 }, '₹22,000 loss'],
  ],
  // The year uses up a fifth of the machine's hours, and so a fifth of 3,00,000.
  machineHourCharge: [[{ cost: 330_000, scrap: 30_000, lifeHours: 20_000, first: 3000, second: 4000 }, '₹60,000']],
  // Three years at 50,000 and five at 70,000 write off the whole 5,00,000.
  revisedLifeCharge: [[{ cost: 520_000, scrap: 20_000, life: 10, used: 3, remaining: 5 }, '₹70,000']],
};
