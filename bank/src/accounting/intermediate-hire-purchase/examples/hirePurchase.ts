export default {
  // The first instalment repays 30,000 of principal, so interest falls by 3,000 from 10,000.
  secondYearInterest: [[{ price: 120_000, down: 20_000, instalment: 40_000, rate: 10 }, '₹7,000']],
  // Forwards: 42,000 grows to 46,200, falls to 22,000, and grows to the last 24,200.
  cashPriceFromInstalments: [[{ rate: 10, down: 20_000, instalment: 24_200 }, '₹62,000']],
  // Lorry account: a debit of 2,00,000 against credits of 40,000, 32,000 and 1,00,000.
  lossOnRepossession: [[{ price: 200_000, rate: 20, owed: 100_000 }, '₹28,000']],
};
