export default {
  // 15% of the closing 13,00,000 is 1,95,000, less the 30,000 lost on the late addition.
  blockDepreciation: [[{ opening: 1_000_000, bought: 400_000, sold: 100_000, month: 'December' }, '₹1,65,000']],
  // 60% of the whole is 6,00,000, and the opening slab earns a further 30%, or 1,80,000.
  partnersPayCeiling: [[{ profit: 1_000_000 }, '₹7,80,000']],
  // 8% of 80 lakh is 6,40,000, less a saving of 2% on 60 lakh.
  presumedBusinessProfit: [[{ banked: 6_000_000, cash: 2_000_000 }, '₹5,20,000']],
  // 21 lorry-months at 20,000 each.
  presumedLorryProfit: [[{ lorries: 3, tonnes: 20, whole: 6 }, '₹4,20,000']],
};
