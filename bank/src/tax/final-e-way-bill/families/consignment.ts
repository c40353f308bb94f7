import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const consignmentValue = defineFamily({
  draw: (dice) => ({
    price: dice.between(36_000, 48_000, 1000),
    packing: dice.between(1500, 3000, 500),
    exempt: dice.between(14_000, 24_000, 2000),
  }),
  pose({ price, packing, exempt }) {
    const taxable = price + packing;
    const value = taxable * 1.18;
    return {
      stem: `One invoice covers taxable goods of ${rupees(price)}, a charge of ${rupees(packing)} for packing them, and exempt goods of ${rupees(exempt)}. IGST at 18% is extra. What is the consignment value for the e-way bill limit?`,
      unit: wholeRupees,
      calculation: `${sumOf([price, packing])} * 118 / 100`,
      working: [
        'Consignment value includes GST, and leaves out exempt goods on the same invoice.',
        totalLine('Taxable value', [price, packing]),
        `Consignment value = ${rupees(taxable)} × 118% = ${wholeRupees(value)}`,
      ],
      mistakes: [
        [taxable, 'You left out the GST, which is part of the consignment value.'],
        [price * 1.18, 'You left out the packing, which is part of the taxable value.'],
        [price, 'You took the bare price of the taxable goods, and not their invoice value.'],
        [value + exempt, "You took the invoice's total. Exempt goods are left out."],
        [(taxable + exempt) * 1.18, 'You treated the exempt goods as taxable.'],
      ],
    };
  },
});
