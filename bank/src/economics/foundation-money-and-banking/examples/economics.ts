export default {
  creditCreation: [
    // Round by round, deposits are 10,000 + 8,000 + 6,400 + …, which settles at 50,000.
    [{ deposit: 10_000, reservePercent: 20, asked: 'deposits' }, '₹50,000'],
    // A balance sheet with reserves of 24,000 and loans of 72,000 holds a quarter of its 96,000 in reserve.
    [{ deposit: 24_000, reservePercent: 25, asked: 'loans' }, '₹72,000'],
  ],
};
