export default {
  // The bill totals 1,77,000. Take out the 1,20,000 paid as a pure agent.
  brokerAsPureAgent: [
    [{ fee: 40_000, travel: 5000, packing: 10_000, markUp: 2000, duty: 100_000, port: 20_000 }, '₹57,000'],
  ],
  // Cost and a tenth more is 5,500 a part. With like goods, their 6,500 a part is used instead.
  valueOfBranchTransfer: [
    [{ cost: 500_000, invoiced: 400_000, resale: 900_000, like: null }, '₹5,50,000'],
    [{ cost: 500_000, invoiced: 400_000, resale: 900_000, like: 650_000 }, '₹6,50,000'],
  ],
  // 5% of all 16,00,000 is 80,000, and the international fares bear another 50,000.
  airTravelAgentValue: [[{ home: 600_000, homeExtras: 80_000, abroad: 1_000_000, abroadExtras: 300_000 }, '₹1,30,000']],
  // Seven quarters take off 1,40,000, while the price fell by just 80,000.
  repossessedGoodsValue: [[{ price: 400_000, sale: 320_000, repossessed: 13, sold: 20 }, '₹60,000']],
};
