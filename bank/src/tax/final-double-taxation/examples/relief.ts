export default {
  // 10 lakh on home income, a top-up of 15% on the lightly taxed 10 lakh, and nothing on the rest.
  taxAfterForeignCredit: [
    [{ home: 4_000_000, low: 1_000_000, lowRate: 10, high: 800_000, highRate: 35, rate: 25 }, '₹11,50,000'],
  ],
  // The foreign income is a sixth of the total, so it bears 1,08,000 of the 6,48,000.
  // She paid 1,50,000 or 60,000 abroad.
  unilateralRelief: [
    [{ total: 3_600_000, indianRate: 18, foreign: 600_000, foreignRate: 25 }, '₹1,08,000'],
    [{ total: 3_600_000, indianRate: 18, foreign: 600_000, foreignRate: 10 }, '₹60,000'],
  ],
  // One rupee of tax for every nine that the licensor keeps, and it keeps 18 lakh.
  taxBorneOnRoyalty: [[{ gross: 2_000_000, treatyRate: 10 }, '₹2,00,000']],
};
