export default {
  // 480 is left for claims of 600, so each creditor of that rank gets 80 paise in the rupee.
  workmenShare: [[{ proceeds: 520, costs: 40, workmen: 150, secured: 450, tax: 100 }, '₹120.0 lakh']],
};
