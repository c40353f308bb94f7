export default {
  // Of the 10 lakh lost, the owner bears a quarter and then 50,000, or 3 lakh in all.
  claimAfterAverage: [[{ value: 80, insured: 60, damage: 12, salvage: 2, excess: 50_000 }, '₹7,00,000']],
  // The loss is a tenth of the fire cover, so each insurer pays a tenth of its sum.
  rateableContribution: [[{ value: 80, own: 60, other: 40, burglary: 20, loss: 10 }, '₹6,00,000']],
};
