import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const CONTRACT_LIMIT = 250_000;

export const taxDeductedOnContracts = defineFamily({
  draw: (dice) => ({
    large: dice.between(350_000, 950_000, 50_000),
    small: dice.between(220_000, 245_000, 5000),
    exempt: dice.between(300_000, 450_000, 50_000),
  }),
  pose({ large, small, exempt }) {
    const withTax = (value: number) => (value * 118) / 100;
    return {
      stem: `In 2025-26, a State department pays local suppliers under three contracts: ${rupees(withTax(large))} and ${rupees(withTax(small))}, each including 18% GST, and ${rupees(exempt)} for exempt goods. How much does it deduct at source, CGST and SGST together?`,
      unit: wholeRupees,
      calculation: `${withTax(large)} * 100 / 118 * 2 / 100`,
      working: [
        `Larger taxable contract = ${rupees(withTax(large))} × 100 ÷ 118 = ${rupees(large)}`,
        `Smaller taxable contract = ${rupees(withTax(small))} × 100 ÷ 118 = ${rupees(small)}`,
        `Nothing is deducted on a contract within ${rupees(CONTRACT_LIMIT)}, or on exempt goods.`,
        `Deduction = ${rupees(large)} × 2% = ${wholeRupees(large * 0.02)}`,
      ],
      mistakes: [
        [(large + small) * 0.02, 'You included the smaller contract. Without GST it is within the limit.'],
        [withTax(large) * 0.02, 'You deducted on the price with GST in it.'],
        [(large + exempt) * 0.02, 'You deducted on the exempt goods too.'],
        [large * 0.01, 'You took 1%, which is the central tax alone.'],
        [(large - CONTRACT_LIMIT) * 0.02, 'You deducted on the excess over the limit. The whole value bears it.'],
      ],
    };
  },
});

export const taxCollectedByOperator = defineFamily({
  draw: (dice) => ({
    taxable: dice.between(2_000_000, 5_000_000, 200_000),
    returned: dice.between(200_000, 400_000, 100_000),
    exempt: dice.between(500_000, 800_000, 100_000),
    meals: dice.between(900_000, 1_500_000, 200_000),
  }),
  pose({ taxable, returned, exempt, meals }) {
    const net = taxable - returned;
    return {
      stem: `In a month, an e-commerce operator collects for registered sellers ${rupees(taxable)} for taxable goods, ${rupees(exempt)} for exempt goods and ${rupees(meals)} for stand-alone restaurants' meals, all before GST. Taxable goods of ${rupees(returned)} are returned. At 0.5% in all, what is its total TCS?`,
      unit: wholeRupees,
      calculation: `${sumOf([taxable, -returned])} * 0.5 / 100`,
      working: [
        'Exempt goods are left out, and so are restaurant services, on which the operator itself pays the tax.',
        totalLine('Net taxable supplies', [taxable, -returned]),
        `TCS = ${rupees(net)} × 0.5% = ${wholeRupees(net * 0.005)}`,
      ],
      mistakes: [
        [taxable * 0.005, 'You did not deduct the returns.'],
        [(net + meals) * 0.005, 'You included the meals. The operator pays the tax on them, and collects no TCS.'],
        [(net + exempt) * 0.005, 'You included the exempt goods.'],
        [net * 0.0025, 'You gave the central half alone.'],
        [(net - CONTRACT_LIMIT) * 0.005, `You allowed a threshold of ${rupees(CONTRACT_LIMIT)}. TCS has none.`],
      ],
    };
  },
});
