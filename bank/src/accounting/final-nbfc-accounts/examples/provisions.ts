export default {
  loanBookProvision: [
    // Loans of 90 lakh may be carried at 90% of 40 lakh plus 80% of the 30 lakh of security, which is 60 lakh.
    [{ recent: 4_000_000, doubtful: 5_000_000, security: 3_000_000, age: 'eight months' }, '₹30,00,000'],
    // Half of the security counts now, so they are carried at 51 lakh.
    [{ recent: 4_000_000, doubtful: 5_000_000, security: 3_000_000, age: 'four years' }, '₹39,00,000'],
  ],
};
