export default {
  // Capital account: 3,00,000 + 40,000 + 1,34,000 − 24,000 closes at the net assets of 4,50,000.
  profitFromCapital: [
    [{ opening: 300_000, liabilities: 50_000, assets: 500_000, fresh: 40_000, drawings: 24_000 }, '₹1,34,000'],
  ],
  // The amended cash book is 39,000 in hand, or 41,000 overdrawn. Cheques in transit leave the bank 3,000 better than that.
  reconciledBalance: [
    [{ overdrawn: false, balance: 40_000, unpresented: 8000, uncredited: 5000, charges: 1000 }, '₹42,000'],
    [{ overdrawn: true, balance: 40_000, unpresented: 8000, uncredited: 5000, charges: 1000 }, '₹38,000'],
  ],
  // Net debtors fall from 2,13,000 − 6,000 before any write-off to 95% of 2,00,000.
  doubtfulDebtsCharge: [
    [{ debtors: 210_000, writtenOff: 3000, further: 10_000, oldProvision: 6000, rate: 5 }, '₹17,000'],
  ],
  // Draft: sales 3,02,000 + rent 2,500 − purchases 2,04,500. Redrawn: 3,00,000 − 1,94,500 − rent 2,500.
  correctedProfit: [[{ reported: 100_000, furniture: 10_000, overcast: 2000, misposted: 2500 }, '₹1,03,000']],
};
