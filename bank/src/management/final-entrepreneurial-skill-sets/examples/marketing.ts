export default {
  // Of 1,000 customers 900 stay, so 500 of the closing 1,400 are new. 500 at 1,600 each is the 8,00,000 spent.
  costToWinCustomer: [
    [{ advertising: 600_000, selling: 200_000, support: 100_000, opening: 1000, growth: 400, lost: 100 }, '₹1,600'],
  ],
  // Of 200 replies, 60% are promoters and 15% are detractors.
  netPromoterScore: [[{ promoters: 120, passives: 50, middling: 20, low: 10 }, '+45']],
};
