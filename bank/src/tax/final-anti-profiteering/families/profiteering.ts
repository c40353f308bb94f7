import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const amountProfiteered = defineFamily({
  draw(dice) {
    const base = dice.between(500, 3000, 100);
    return {
      ...dice.oneOf([
        { oldRate: 28, newRate: 18 },
        { oldRate: 18, newRate: 5 },
      ]),
      base,
      cut: (base * dice.between(1, 4)) / 100,
      sold: dice.between(200, 900, 100),
    };
  },
  pose({ oldRate, newRate, base, cut, sold }) {
    const oldPrice = (base * (100 + oldRate)) / 100;
    const fair = (base * (100 + newRate)) / 100;
    const charged = oldPrice - cut;
    const amount = (charged - fair) * sold;
    return {
      stem: `GST on an item falls from ${percent(oldRate)} to ${percent(newRate)}, with costs and credit unchanged. A dealer cuts its tax-inclusive price from ${rupees(oldPrice)} to ${rupees(charged)}, and sells ${sold} units. How much has he profiteered, including the tax on the excess?`,
      unit: wholeRupees,
      calculation: `(${charged} - ${oldPrice} * ${100 + newRate} / ${100 + oldRate}) * ${sold}`,
      working: [
        `Base price = ${rupees(oldPrice)} × 100 ÷ ${100 + oldRate} = ${rupees(base)}`,
        `Fair new price = ${rupees(base)} × ${percent(100 + newRate)} = ${rupees(fair)}`,
        `Amount profiteered = (${rupees(charged)} − ${rupees(fair)}) × ${sold} = ${wholeRupees(amount)}`,
      ],
      mistakes: [
        [
          ((oldPrice * (oldRate - newRate)) / 100 - cut) * sold,
          'You applied the fall in the rate to the price with tax, and not to the base price.',
        ],
        [(oldPrice - fair) * sold, 'You ignored the part of the benefit that he did pass on.'],
        [
          (charged - base) * sold,
          'You compared with the base price, and forgot that tax at the new rate is still due.',
        ],
        [cut * sold, 'You found the benefit that he passed on, and not the part that he kept.'],
        [(amount * 100) / (100 + newRate), 'You took the rise in the base price, without the tax on it.'],
      ],
    };
  },
});
