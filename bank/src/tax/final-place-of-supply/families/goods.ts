import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const integratedTaxOnOrders = defineFamily({
  draw: (dice) => ({
    billedOutside: dice.between(100_000, 300_000, 50_000),
    shippedOutside: dice.between(350_000, 600_000, 50_000),
    installed: dice.between(220_000, 720_000, 100_000),
  }),
  pose({ billedOutside, shippedOutside, installed }) {
    const value = billedOutside + installed;
    return {
      stem: `A Gujarat maker has three registered buyers. It bills a Punjab dealer ${rupees(billedOutside)} for goods sent to his customer in Gujarat, a Gujarat dealer ${rupees(shippedOutside)} for goods sent to his customer in Kerala, and a Gujarat firm ${rupees(installed)} for a machine assembled at its Goa site. What IGST is added at 18%?`,
      unit: wholeRupees,
      calculation: `${sumOf([billedOutside, installed])} * 18 / 100`,
      working: [
        "Goods sent on a dealer's direction are supplied in the dealer's State. A machine assembled at site is supplied there.",
        totalLine('Inter-State supplies, to Punjab and Goa', [billedOutside, installed]),
        `IGST = ${rupees(value)} × 18% = ${wholeRupees(value * 0.18)}`,
      ],
      mistakes: [
        [
          (shippedOutside + installed) * 0.18,
          "You followed the goods. When a dealer directs delivery, the dealer's State governs.",
        ],
        [(value + shippedOutside) * 0.18, "You included the Gujarat dealer's order, which is supplied in Gujarat."],
        [billedOutside * 0.18, 'You treated the machine as a local sale. It is supplied where it is assembled.'],
        [installed * 0.18, "You treated the Punjab dealer's order as local because the goods stayed in Gujarat."],
      ],
    };
  },
});
