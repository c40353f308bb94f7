export default {
  // As cash prices ex works, outsiders pay 4,800 and the parent 3,900: a gap of 900 on 2,000 tonnes.
  comparablePriceAddition: [[{ tonnes: 2000, price: 4000, outside: 5200, freight: 400, credit: 100 }, '₹18,00,000']],
  // Its margin is 15 points short, on sales of 60 lakh.
  resalePriceAddition: [[{ sales: 6_000_000, ownMargin: 10, margin: 25 }, '₹9,00,000']],
  // It should earn 15 lakh on costs of 60 lakh, and earned 4 lakh.
  costPlusAddition: [[{ direct: 5_000_000, indirect: 1_000_000, billed: 6_400_000, markUp: 25 }, '₹11,00,000']],
  // Its operating margin is 3%, which is 9 points short on 80 lakh.
  netMarginAddition: [
    [{ sales: 8_000_000, operating: 240_000, interest: 90_000, dividend: 40_000, margin: 12 }, '₹7,20,000'],
  ],
};
