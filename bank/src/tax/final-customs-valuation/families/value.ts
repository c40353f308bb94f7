import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const valueWithAssists = defineFamily({
  draw: (dice) => ({
    price: dice.between(2_000_000, 4_000_000, 200_000),
    abroad: dice.between(300_000, 450_000, 50_000),
    inIndia: dice.between(220_000, 340_000, 40_000),
    royalty: dice.between(120_000, 200_000, 20_000),
    erection: dice.between(90_000, 130_000, 20_000),
  }),
  pose({ price, abroad, inIndia, royalty, erection }) {
    const parts = [price, abroad, royalty];
    const value = totalOf(parts);
    return {
      stem: `A machine costs ${rupees(price)} CIF. Its importer also pays for the designs needed to make it: ${rupees(abroad)} for work in Milan and ${rupees(inIndia)} for work in Pune. He pays a royalty on it of ${rupees(royalty)} as a condition of sale, and a local firm ${rupees(erection)} for erection. What is the assessable value?`,
      unit: wholeRupees,
      calculation: sumOf(parts),
      working: [
        'Design work done abroad and the royalty are added. Design work in India and erection after import are not.',
        totalLine('Assessable value', parts),
      ],
      mistakes: [
        [value + inIndia, 'You added the design work done in India. Just work done elsewhere is added.'],
        [value + erection, 'You added the erection, which is a cost after import.'],
        [value + inIndia + erection, "You added every cost. That is the importer's outlay, not the customs value."],
        [value - royalty, 'You left out the royalty, which is a condition of the sale.'],
        [value - abroad, 'You left out the design work done abroad.'],
      ],
    };
  },
});

export const valueFromExFactoryPrice = defineFamily({
  draw(dice) {
    const fob = dice.between(800_000, 2_400_000, 80_000);
    const share = (from: number, to: number) => (fob * dice.between(from, to, 2.5)) / 100;
    return {
      fob,
      toPort: share(7.5, 12.5),
      freight: share(25, 32.5),
      inland: share(2.5, 5),
      byAir: dice.oneOf([true, false]),
    };
  },
  pose({ fob, toPort, freight, inland, byAir }) {
    const valueOn = (base: number, isCapped: boolean) => base * 1.01125 + (isCapped ? base / 5 : freight);
    const value = valueOn(fob, byAir);
    const allowed = byAir ? fob / 5 : freight;
    const insurance = (fob * 1125) / 100_000;
    return {
      stem: `Goods cost ${rupees(fob - toPort)} ex-factory. Carriage and loading in the exporting country cost ${rupees(toPort)}, ${byAir ? 'air' : 'sea'} freight to India ${rupees(freight)}, and delivery after clearance ${rupees(inland)}. The cost of insurance cannot be ascertained. What is the assessable value?`,
      unit: wholeRupees,
      calculation: `${fob} + ${allowed} + ${fob} * 1.125 / 100`,
      working: [
        totalLine('FOB value', [fob - toPort, toPort]),
        byAir ? `Ceiling on air freight = ${rupees(fob)} × 20% = ${rupees(allowed)}` : 'Sea freight is added in full.',
        `Insurance = ${rupees(fob)} × 1.125% = ${rupees(insurance)}`,
        totalLine('Assessable value', [fob, allowed, insurance], wholeRupees),
      ],
      mistakes: [
        [
          valueOn(fob, !byAir),
          byAir
            ? 'You added the whole air freight. It is limited to 20% of the FOB value.'
            : 'You limited the freight to 20% of the FOB value. That ceiling is for air freight.',
        ],
        [valueOn(fob - toPort, byAir), 'You took the ex-factory price as the FOB value, leaving out carriage abroad.'],
        [fob, 'You stopped at the FOB value. Add freight and insurance up to India.'],
        [value + inland, 'You added the delivery in India, which arises after import.'],
      ],
    };
  },
});
