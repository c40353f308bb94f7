export default {
  // June 2029 is 15 months on, so half of each: 1,00,000 and 40,000. A year later, 1,20,000 and 48,000.
  updatedReturnExtraTax: [
    [{ year: 2029, month: 'June', tax: 200_000, interest: 80_000 }, '₹1,40,000'],
    [{ year: 2030, month: 'June', tax: 200_000, interest: 80_000 }, '₹1,68,000'],
  ],
  // September is 20 points short, which is 4 lakh: 4,000 a month for three months.
  defermentInterest: [[{ tax: 2_000_000, juneShare: 13, septemberShare: 25 }, '₹12,000']],
  // A year at 6% gives 14,400, and April to January is ten twelfths of it.
  interestOnRefund: [[{ tax: 1_000_000, refund: 240_000, month: 'January 2028' }, '₹12,000']],
};
