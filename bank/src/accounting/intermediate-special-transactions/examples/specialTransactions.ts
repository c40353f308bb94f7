export default {
  // The acceptor's account has debits of 20,500 and a dividend of 8,200.
  insolvencyBadDebt: [[{ bill: 20_000, noting: 500, paise: 40 }, '₹12,300']],
  // Y's 40,000 of the bill bears three months at 400.
  accommodationProceeds: [[{ bill: 100_000, rate: 12, months: 3, share: 40 }, '₹38,800']],
  // The stock is a third of the 900 kg that arrived, and so a third of 54,000.
  stockAfterNormalLoss: [[{ sent: 1000, lost: 100, cost: 48_000, freight: 6000, unsold: 300 }, '₹18,000']],
  // Consignment account: credits of 1,40,000 and stock of 22,000, against debits of 1,17,000.
  consignmentProfit: [[{ cost: 100_000, freight: 10_000, sold: 80, sales: 140_000, rate: 5 }, '₹45,000']],
  // Credits of 2,10,000 and debits of 1,10,000 leave 1,00,000, of which Y has 40,000.
  ventureProfitShare: [[{ cost: 100_000, sales: 200_000, rate: 5, takenOver: 10_000, share: 60 }, '₹60,000']],
};
