export default {
  // After paying the 60 due, 60 + 30 − 40 = 50 is left, so the cover is 1 + 50/60.
  debtServiceCover: [[{ profit: 60, depreciation: 30, interest: 20, principal: 40 }, '1.83 times']],
  // Of 100 subscribers, 20 are replaced yearly for 20,000, and they yield 2,40,000: 2,20,000 for each 20 won.
  customerLifetimeValue: [[{ revenue: 6000, margin: 40, retention: 80, winning: 1000 }, '₹11,000']],
  // Orders take 4% of sales and rush deliveries 2.5%, which leaves 23.5% of 20,00,000.
  profitFromCustomer: [[{ sales: 2_000_000, margin: 30, average: 4, orders: 100, rushes: 20 }, '₹4,70,000']],
};
