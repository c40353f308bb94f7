export default {
  // Each 10,00,000 of inputs needs 1,50,000 added under the one scheme, and 2,00,000 under the other.
  leastExportValue: [
    [{ imported: 4_000_000, local: 1_000_000, isAdvance: true }, '₹46,00,000'],
    [{ imported: 4_000_000, local: 1_000_000, isAdvance: false }, '₹48,00,000'],
  ],
  // Six times 25% is one and a half times the value. An Indian machine takes 15,00,000 off that.
  capitalGoodsObligation: [
    [{ value: 4_000_000, rate: 25, isImported: true }, '₹60,00,000'],
    [{ value: 4_000_000, rate: 25, isImported: false }, '₹45,00,000'],
  ],
};
