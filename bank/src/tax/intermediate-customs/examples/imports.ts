export default {
  // The whole outlay is 6,60,000. Take out the commission and the inland carriage, 74,000 in all.
  assessableValueBySea: [
    [{ fob: 500_000, freight: 70_000, insurance: 16_000, commission: 24_000, inland: 50_000 }, '₹5,86,000'],
  ],
  // The actual CIF cost is 13,20,000, of which 1,00,000 is freight above the ceiling.
  assessableValueByAir: [[{ fob: 1_000_000, freight: 300_000, insurance: 20_000 }, '₹12,20,000']],
  // 18% of each part: 1,80,000 on the value, 36,000 on the duty and 3,600 on the surcharge.
  integratedTaxOnImport: [[{ value: 1_000_000, rate: 20 }, '₹2,19,600']],
  // The duty is 1,500 dollars, at 86 rupees each.
  dutyOnRelevantDates: [
    [{ dollars: 10_000, filed: { exchange: 86, rate: 10 }, entered: { exchange: 88, rate: 15 } }, '₹1,29,000'],
  ],
};
