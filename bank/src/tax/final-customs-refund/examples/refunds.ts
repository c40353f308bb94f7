export default {
  // The whole refund is 3,00,000, of which 2,00,000 was recovered from buyers.
  refundPaidToImporter: [[{ excess: 50, recovered: 4000, absorbed: 1400, stock: 600 }, '₹1,00,000']],
  // 2,000 a month. Repayment is in month 15: duty earns from month 9, and a pre-deposit from the start.
  interestOnCustomsRefund: [
    [{ sum: 400_000, untilClaim: 6, untilSanction: 8, untilPaid: 1, isDeposit: false }, '₹12,000'],
    [{ sum: 400_000, untilClaim: 6, untilSanction: 8, untilPaid: 1, isDeposit: true }, '₹30,000'],
  ],
};
