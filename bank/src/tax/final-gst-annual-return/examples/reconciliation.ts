export default {
  // Unbilled revenue grew by 6,00,000, so 74,00,000 was billed. Advances bring 5,50,000 more.
  reconciledTurnover: [[{ audited: 8_000_000, opening: 400_000, closing: 1_000_000, advances: 550_000 }, '₹79,50,000']],
};
