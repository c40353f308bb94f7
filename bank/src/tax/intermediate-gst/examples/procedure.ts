export default {
  // The four figures come to 20,50,000, less the inward 1,50,000.
  aggregateTurnover: [[{ taxable: 1_200_000, exempt: 400_000, exported: 300_000, inward: 150_000 }, '₹19,00,000']],
  // Three days cover 600 km, which is short, and four cover 800.
  eWayBillValidity: [[{ distance: 660 }, '4 days']],
  // 73,000 at 18% costs 36 a day.
  interestOnLateTax: [[{ cash: 73_000, credit: 100_000, late: 20 }, '₹720']],
};
