export default {
  // The buyer pays 6,94,000 in all, of which 90,000, 20,000 and 44,000 are not material cost.
  auditedMaterialCost: [
    [{ invoice: 590_000, tax: 90_000, freight: 40_000, demurrage: 20_000, interest: 44_000 }, '₹5,40,000'],
  ],
  // The employer pays 33,70,000 in all, of which 2,20,000 goes to the reconciliation.
  auditedEmployeeCost: [[{ pay: 3_000_000, idle: 150_000, fund: 300_000, penalty: 70_000 }, '₹31,50,000']],
};
