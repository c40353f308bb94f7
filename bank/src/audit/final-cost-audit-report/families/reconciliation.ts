import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const profitInFinancialAccounts = defineFamily({
  draw: (dice) => ({
    audited: dice.between(2_000_000, 4_000_000, 200_000),
    others: dice.between(500_000, 900_000, 100_000),
    gain: dice.between(110_000, 230_000, 40_000),
    donation: dice.between(80_000, 200_000, 40_000),
    /** Closing inventory in the financial accounts, less that in the cost accounts. */
    inventory: dice.between(150_000, 350_000, 50_000) * dice.oneOf([1, -1]),
  }),
  pose({ audited, others, gain, donation, inventory }) {
    const items = [audited, others, gain, -donation, inventory];
    const profit = totalOf(items);
    const [level, effect] = inventory > 0 ? ['higher', 'raises'] : ['lower', 'reduces'];
    return {
      stem: `Cost accounts show profits of ${rupees(audited)} on audited products and ${rupees(others)} on others. The financial accounts also have an investment gain of ${rupees(gain)} and donations paid of ${rupees(donation)}, and value closing inventory ${rupees(Math.abs(inventory))} ${level}. At what financial profit should the cost audit annexure arrive?`,
      unit: wholeRupees,
      calculation: sumOf(items),
      working: [
        `The reconciliation covers the whole company. A ${level} closing inventory ${effect} the financial profit.`,
        totalLine('Financial profit', items),
      ],
      mistakes: [
        [profit - 2 * inventory, `You reversed the inventory adjustment. A ${level} closing value ${effect} profit.`],
        [profit - others, 'You left out the products that are not under audit.'],
        [profit + donation, 'You left out the donations, which the financial accounts do charge.'],
        [profit - gain, 'You left out the gain, which the financial accounts do include.'],
        [profit + 2 * donation, 'You added the donations back, as when starting from financial profit.'],
      ],
    };
  },
});
