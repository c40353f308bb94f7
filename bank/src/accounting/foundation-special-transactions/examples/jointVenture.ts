export default {
  // From Y's side: Y holds 1,95,000 in cash and goods, and keeps 10,000 of expenses and 34,000 of profit.
  ventureSettlement: [
    [{ goods: 100_000, expenses: 10_000, takenOver: 15_000, sales: 180_000, shareOfX: 3, shareOfY: 2 }, '₹1,51,000'],
  ],
};
