const sales = { taxable: 2_000_000, exempt: 500_000 };

export default {
  // The net price is 55,000, and the extras come to 9,500.
  valueOfSupply: [[{ price: 60_000, packing: 3000, levy: 6500, discount: 5000 }, '₹64,500']],
  // 9% of the list price is 9,000, and the discount takes off a tenth.
  centralTaxOnSale: [[{ price: 100_000, discount: 10, rate: 18 }, '₹8,100']],
  // Forwards: 50,000 and 9,000 of tax make the price of 59,000.
  taxInInclusivePrice: [[{ value: 50_000, rate: 18 }, '₹9,000']],
  // Each pack of 800 bears 144.
  taxOnGiftPack: [[{ packs: 200, sweets: 600, flask: 200 }, '₹28,800']],
  // CGST and SGST are 10,000 each on 20 lakh, and 12,500 each on 25 lakh.
  compositionTax: [
    [{ ...sales, isTrader: true }, '₹20,000'],
    [{ ...sales, isTrader: false }, '₹25,000'],
  ],
};
