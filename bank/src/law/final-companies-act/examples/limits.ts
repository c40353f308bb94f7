export default {
  lendingHeadroom: [
    // 60% of each part is 60, 24 and 6. Their sum of 90 beats 50, and 20 of it is used.
    [{ capital: 100, reserves: 40, premium: 10, existing: 20 }, '₹70 crore'],
    // Reserves and premium of 140 are over 1.5 times the capital, so they set the limit, and 30 is used.
    [{ capital: 40, reserves: 120, premium: 20, existing: 30 }, '₹110 crore'],
  ],
  // A tenth of the capital is 50, and a tenth of the reserves, 40, leaves 20 after the loss.
  dividendFromReserves: [[{ capital: 500, reserves: 400, loss: 20 }, '₹70 lakh']],
  // A twentieth of each figure: 60 for the profit, 20 more for the tax and 5 less for the gain.
  managingDirectorCeiling: [[{ profit: 1200, tax: 400, gain: 100 }, '₹75 lakh']],
  lossOfOfficeCompensation: [
    // Three years at the average of three years is simply their total.
    [{ first: 30, second: 36, third: 42, yearsLeft: 4 }, '₹108 lakh'],
    // Two years are two-thirds of that total.
    [{ first: 30, second: 36, third: 42, yearsLeft: 2 }, '₹72 lakh'],
  ],
};
