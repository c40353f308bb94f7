export default {
  // Tax on 16 lakh is 1,20,000. Two lakh less saves 30,000, and cess on 90,000 is 3,600.
  defaultRegimeTax: [[{ income: 1_400_000 }, '₹93,600']],
  // On 2,00,000 the running totals are 30,000, 90,000 and 1,50,000.
  advanceTaxInstalment: [
    [{ tax: 240_000, deducted: 40_000, month: 'September' }, '₹60,000'],
    [{ tax: 240_000, deducted: 40_000, month: 'December' }, '₹60,000'],
  ],
  // 800 for each of August, September, October and November.
  lateReturnInterest: [[{ tax: 120_000, prepaid: 40_000, day: 10, month: 'November' }, '₹3,200']],
};
