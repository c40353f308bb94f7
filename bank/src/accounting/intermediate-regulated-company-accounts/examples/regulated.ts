export default {
  // The discount is 36,500 a year, or 100 a day, and 60 days fall in the next year.
  rebateOnBills: [[{ bill: 365_000, rate: 10, before: 30, after: 60 }, '₹6,000']],
  // The bank may carry 60% of the security, 8,40,000, and provides for the rest of the 20,00,000.
  doubtfulAdvanceProvision: [[{ balance: 2_000_000, security: 1_400_000, rate: 40 }, '₹11,60,000']],
  // The actual equity of 400 would earn 62, and three quarters of it is recognised.
  tariffReturnOnEquity: [[{ cost: 1000, share: 40, rate: 15.5 }, '₹46.50 crore']],
  // The net cash cost is 8,85,000, and unpaid claims grew by 60,000.
  netClaimsIncurred: [
    [{ paid: 1_000_000, opening: 100_000, closing: 160_000, survey: 35_000, recovered: 150_000 }, '₹9,45,000'],
  ],
  // The reserve grows from 8,00,000 to 10,00,000, which holds back 2,00,000 of the 20,00,000 retained.
  netPremiumEarned: [[{ direct: 2_400_000, ceded: 400_000, opening: 800_000 }, '₹18,00,000']],
};
