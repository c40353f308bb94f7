export default {
  // 9,000 is clubbed in all, and the exemptions of 1,500 and 1,000 come off.
  minorsIncomeClubbed: [[{ son: 8000, daughter: 1000 }, '₹6,500']],
  // The heads net to 6,45,000. Add back the 60,000 and 95,000 that are carried forward.
  incomeAfterSetOff: [[{ salary: 1_000_000, house: 260_000, business: 95_000 }, '₹8,00,000']],
  // Of the 72,000 paid, just the 5,000 above his own cap is lost.
  healthPremiumDeduction: [[{ own: 30_000, parents: 42_000 }, '₹67,000']],
  // By the month: rent of 8,000 less a tenth of 50,000 is 3,000, which is under 5,000 and 12,500.
  rentPaidDeduction: [[{ income: 600_000, monthly: 8000 }, '₹36,000']],
};
