export default {
  // The invoice totals 69,560 with IGST of 7,560. Take out the 20,000 of exempt goods.
  consignmentValue: [[{ price: 40_000, packing: 2000, exempt: 20_000 }, '₹49,560']],
};
