const incomes = { salary: 300_000, interest: 50_000, profit: 200_000, rent: 120_000 };

export default {
  // From world income of 6,70,000, drop the rent; for a non-resident, drop the business too.
  incomeByResidence: [
    [{ ...incomes, nonResident: false }, '₹5,50,000'],
    [{ ...incomes, nonResident: true }, '₹3,50,000'],
  ],
  // Of 10 lakh, the exempt parts are 6 lakh, 6.5 lakh and 7.5 lakh.
  plantationIncome: [
    [{ crop: 'tea', income: 1_000_000 }, '₹4,00,000'],
    [{ crop: 'rubber', income: 1_000_000 }, '₹3,50,000'],
    [{ crop: 'coffee', income: 1_000_000 }, '₹2,50,000'],
  ],
  // The farm income uses up 1,00,000 of the 5% band. Of the taxable 3,50,000, 1,50,000 bears 5% and 2,00,000 bears 20%.
  partialIntegration: [[{ other: 600_000, farm: 100_000 }, '₹47,500']],
};
