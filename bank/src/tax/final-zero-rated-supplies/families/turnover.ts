import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const zeroRatedTurnover = defineFamily({
  draw: (dice) => ({
    taxable: dice.between(2_000_000, 4_000_000, 200_000),
    exempt: dice.between(400_000, 900_000, 100_000),
    zone: dice.between(1_000_000, 1_800_000, 200_000),
    oriented: dice.between(900_000, 1_500_000, 200_000),
    merchant: dice.between(300_000, 700_000, 100_000),
  }),
  pose({ taxable, exempt, zone, oriented, merchant }) {
    const parts = [taxable, exempt, zone];
    const total = totalOf(parts);
    return {
      stem: `A firm exports taxable goods of ${rupees(taxable)} and exempt goods of ${rupees(exempt)}. It also sells ${rupees(zone)} to an SEZ unit for authorised operations, ${rupees(oriented)} to an export oriented unit and ${rupees(merchant)} to a merchant exporter. What are its zero-rated supplies?`,
      unit: wholeRupees,
      calculation: sumOf(parts),
      working: [
        'All exports are zero-rated, and so are supplies for the authorised operations of an SEZ unit.',
        totalLine('Zero-rated supplies', parts),
      ],
      mistakes: [
        [total + oriented, 'You included the sale to the export oriented unit. A deemed export is not zero-rated.'],
        [total + merchant, 'You included the sale to the merchant exporter, which is a taxable sale in India.'],
        [total + oriented + merchant, 'You treated every sale connected with exports as zero-rated.'],
        [total - exempt, 'You left out the exempt goods. Their export is zero-rated too.'],
        [total - zone, 'You left out the supply to the SEZ unit.'],
      ],
    };
  },
});
