export default {
  // As a memorandum account, in lakh: credits of 30, 6 and 1.5 against debits of 1.2 and 2.
  profitInFinancialAccounts: [
    [{ audited: 3_000_000, others: 600_000, gain: 150_000, donation: 120_000, inventory: -200_000 }, '₹34,30,000'],
  ],
};
