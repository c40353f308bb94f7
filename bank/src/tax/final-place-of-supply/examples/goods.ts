export default {
  // GST on all three is 1,83,600, of which 72,000 is CGST and SGST on the Gujarat dealer's order.
  integratedTaxOnOrders: [[{ billedOutside: 200_000, shippedOutside: 400_000, installed: 420_000 }, '₹1,11,600']],
};
