export default {
  // From the top: earnings before interest, depreciation and tax are 22.5 lakh. Less tax of 4 leaves 18.5, against 12.5 due.
  coverForLoanPayments: [
    [{ profit: 1_600_000, tax: 25, depreciation: 300_000, interest: 350_000, principal: 900_000 }, '1.48 times'],
  ],
  // By the month: 3,00,000 from monthly plans and 1,00,000 from yearly ones. Twelve months of 4 lakh is 48 lakh.
  recurringRevenue: [
    [{ monthly: 300, fee: 1000, yearly: 120, yearlyFee: 10_000, trials: 50, setUp: 200_000 }, '₹48,00,000'],
  ],
};
