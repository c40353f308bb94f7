export default {
  // Of 1,37,000 spent in all, only the later 12,000 is revenue.
  capitalisedCost: [[{ price: 100_000, overhaul: 20_000, freight: 5000, repairs: 12_000 }, '₹1,25,000']],
  // The bank shows 41,200, and has yet to pay out 8,200 of it.
  amendedCashBook: [[{ balance: 30_000, charges: 1000, dividend: 4000, unpresented: 8200 }, '₹33,000']],
  // As the items clear, the bank's figure moves from −50,000 to −44,000 and then to −54,000.
  cashBookFromStatement: [[{ overdraft: 50_000, unpresented: 10_000, uncredited: 6000 }, '₹54,000']],
  // From totals of 50,000 each, debits become 52,500 and credits 46,500.
  suspenseBalance: [[{ undercast: 1000, interest: 2500, omitted: 2000 }, '₹6,000']],
  // Charges of 50,000, 40,000, 30,000, 20,000 and 10,000 write off the 1,50,000.
  sumOfDigitsCharge: [[{ cost: 160_000, scrap: 10_000, life: 5 }, '₹40,000']],
  // 2% of 1,00,000 is 2,000, and a twentieth of those debts will earn none.
  discountProvision: [[{ debtors: 104_000, bad: 4000, doubtful: 5, discount: 2 }, '₹1,900']],
};
