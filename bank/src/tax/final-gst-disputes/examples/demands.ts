export default {
  // A tenth of all the tax is 5,00,000, and the other nine tenths of the admitted tax are 5,40,000.
  paymentBeforeAppeal: [[{ tax: 5_000_000, admitted: 600_000, penalty: 2_000_000 }, '₹10,40,000']],
  // 15,000 on each lakh, then a quarter, a half and the whole of 6,00,000.
  penaltyForSuppression: [
    [{ tax: 600_000, stage: 'beforeNotice', days: 40 }, '₹90,000'],
    [{ tax: 600_000, stage: 'afterNotice', days: 40 }, '₹1,50,000'],
    [{ tax: 600_000, stage: 'afterOrder', days: 40 }, '₹3,00,000'],
    [{ tax: 600_000, stage: 'late', days: 75 }, '₹6,00,000'],
  ],
};
