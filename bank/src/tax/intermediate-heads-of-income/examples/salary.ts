export default {
  // By the month: pay 50,000, allowance 20,000, rent 15,000. Exempt 10,000, so 10,000 is taxed twelve times.
  taxableRentAllowance: [[{ salary: 600_000, allowance: 240_000, rent: 180_000 }, '₹1,20,000']],
  // A day's pay is 2,000, and 21 years earn 315 days.
  taxFreeGratuity: [[{ pay: 52_000, years: 20, months: 8 }, '₹6,30,000']],
  // In shares of the 15 lakh pension: 60% less a third is 4/15, and 60% less a half is a tenth.
  taxableCommutedPension: [
    [{ whole: 1_500_000, share: 60, gratuity: true }, '₹4,00,000'],
    [{ whole: 1_500_000, share: 60, gratuity: false }, '₹1,50,000'],
  ],
  // Two thirds of 1,20,000 is 80,000, and the 15,000 by which a third overshoots the ceiling is added back.
  taxableFamilyPension: [[{ monthly: 10_000 }, '₹95,000']],
};
