export default {
  // The patient bears 25,000 + 50,000 + 40,000 = 1,15,000 of the 2,75,000.
  healthClaimPaid: [[{ bill: 275_000, excluded: 25_000, deductible: 50_000, coPay: 20 }, '₹1,60,000']],
  // The risk is six lines, each bearing 50 lakh. The insurer is left with two of them, or 100 of the 300.
  surplusTreatyRecovery: [[{ retention: 2, lines: 4, insured: 12, loss: 300 }, '₹200.0 lakh']],
  // The losses total 31, of which the insurer keeps 2, 4 and 4 + 4.
  excessOfLossRecovery: [[{ retention: 4, limit: 12, small: 2, middle: 9, large: 20 }, '₹17 crore']],
  // At 9.818, his income is worth 137.452 and his own spending 39.272. The difference less 20 is 78.18.
  extraLifeCover: [[{ income: 14, own: 4, years: 20, rate: 8, existing: 20 }, '₹78.2 lakh']],
};
