export default {
  // Exports are three fifths of the turnover that counts: 6,00,000 from inputs and 1,20,000 from services.
  zeroRatedRefund: [
    [{ inputs: 1_000_000, services: 200_000, capital: 100_000, exported: 60, home: 40, exempt: 20 }, '₹7,20,000'],
  ],
  // Credit of 6,00,000 less tax of 2,50,000 leaves 3,50,000, of which inputs account for four fifths.
  invertedDutyRefund: [[{ sales: 5_000_000, inputs: 480_000, services: 120_000 }, '₹2,80,000']],
  // 60 rupees a day at 6%, or 90 at 9%, for 100 days.
  interestOnLateRefund: [
    [{ refund: 365_000, days: 160, afterAppeal: false }, '₹6,000'],
    [{ refund: 365_000, days: 160, afterAppeal: true }, '₹9,000'],
  ],
};
