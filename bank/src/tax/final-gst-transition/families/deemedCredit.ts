import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const deemedCreditOnStock = defineFamily({
  draw: (dice) => ({ higher: dice.between(200_000, 900_000, 50_000), lower: dice.between(200_000, 900_000, 50_000) }),
  pose({ higher, lower }) {
    const [atNine, atSix] = [(higher * 9) / 100, (lower * 6) / 100];
    const credit = atNine * 0.6 + atSix * 0.4;
    return {
      stem: `In August 2017, an eligible trader sold pre-GST stock, held without excise invoices, within his State: ${rupees(higher)} at 18% GST and ${rupees(lower)} at 12%, both before tax. What deemed credit of central tax did he earn?`,
      unit: wholeRupees,
      calculation: `${higher} * 9 / 100 * 60 / 100 + ${lower} * 6 / 100 * 40 / 100`,
      working: [
        'The credit is 60% of the central tax where its rate is 9% or more, and otherwise 40%.',
        `Credit = ${rupees(higher)} × 9% × 60% + ${rupees(lower)} × 6% × 40% = ${wholeRupees(credit)}`,
      ],
      mistakes: [
        [(atNine + atSix) * 0.6, 'You took 60% throughout. Goods at 12% bear central tax of 6%, and earn 40%.'],
        [credit * 2, 'You applied the shares to the whole GST, and not to the central tax.'],
        [atNine + atSix, 'You gave all of the central tax paid, and not a share of it.'],
        [(atNine + atSix) * 0.4, 'You took 40% throughout. Central tax of exactly 9% earns 60%.'],
        [credit / 2, 'You used 30% and 20%, which are the shares for integrated tax.'],
      ],
    };
  },
});
