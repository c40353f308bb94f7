import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const index = fixed(2);

interface Good {
  name: string;
  p0: number;
  q0: number;
  p1: number;
  q1: number;
}

/** Buyers move away from the good whose price rises most, so the choice of weights shows in the index. */
function drawBasket(dice: Dice): Good[] {
  const good = (name: string, priceRise: number, quantityChange: number): Good => {
    const [p0, q0] = [dice.between(20, 50, 5), dice.between(10, 20)];
    return { name, p0, q0, p1: p0 + priceRise, q1: q0 + quantityChange };
  };
  return [
    good('Rice', dice.between(1, 5), dice.between(5, 15)),
    good('Sugar', dice.between(15, 30), dice.between(-6, -2)),
    good('Flour', dice.between(4, 12), dice.between(0, 8)),
  ];
}

/** How each index is worked out, and what to tell a student who gave it in place of another. */
const FORMULAS = {
  Laspeyres: "Laspeyres' index weights prices by base-year quantities: Σp1q0 ÷ Σp0q0 × 100.",
  Paasche: "Paasche's index weights prices by current-year quantities: Σp1q1 ÷ Σp0q1 × 100.",
  Fisher: "Fisher's index is the geometric mean of Laspeyres' index and Paasche's index.",
};

export const weightedPriceIndex = defineFamily({
  draw: (dice) => ({ basket: drawBasket(dice), method: dice.oneOf(['Laspeyres', 'Paasche', 'Fisher']) }),
  pose({ basket, method }) {
    const value = (p: 'p0' | 'p1', q: 'q0' | 'q1') => totalOf(basket.map((good) => good[p] * good[q]));
    const line = (p: 'p0' | 'p1', q: 'q0' | 'q1') =>
      `Σ${p}${q} = ${basket.map((good) => `${good[p]} × ${good[q]}`).join(' + ')} = ${figure(value(p, q))}`;
    const ratio = (q: 'q0' | 'q1') => `${value('p1', q)} ÷ ${value('p0', q)}`;
    const weighted = (q: 'q0' | 'q1') => (100 * value('p1', q)) / value('p0', q);
    const results = {
      Laspeyres: weighted('q0'),
      Paasche: weighted('q1'),
      Fisher: Math.sqrt(weighted('q0') * weighted('q1')),
    };
    const weights = ({ Laspeyres: ['q0'], Paasche: ['q1'], Fisher: ['q0', 'q1'] } as const)[method];
    const product = weights.map(ratio).join(' × ');
    const rows = basket.map(
      ({ name, p0, q0, p1, q1 }) => `${name}: ${rupees(p0)} and ${q0} kg, then ${rupees(p1)} and ${q1} kg`,
    );
    return {
      stem: `These are the price a kg and the quantity bought in the base year, then in the current year.\n${rows.join('\n')}\nWhat is the ${method} price index for the current year?`,
      unit: index,
      calculation: `${method === 'Fisher' ? 'sqrt' : ''}(${product}) * 100`,
      working: [
        FORMULAS[method],
        ...weights.flatMap((q) => [line('p1', q), line('p0', q)]),
        `Index = ${method === 'Fisher' ? `√(${product})` : product} × 100 = ${index(results[method])}`,
      ],
      mistakes: [
        ...Object.entries(results)
          .filter(([name]) => name !== method)
          .map(([name, result]) => [result, `That is the ${name} index. ${FORMULAS[method]}`] as const),
        [
          (100 * value('p1', 'q1')) / value('p0', 'q0'),
          'That is the value index, Σp1q1 ÷ Σp0q0. A price index holds the quantities fixed.',
        ],
        [
          (100 * value('p0', 'q1')) / value('p0', 'q0'),
          'That is a quantity index, Σp0q1 ÷ Σp0q0. A price index compares prices.',
        ],
        [10_000 / results[method], 'You put base-year prices on top. Current-year prices go in the numerator.'],
        [
          (100 * totalOf(basket.map(({ p1 }) => p1))) / totalOf(basket.map(({ p0 }) => p0)),
          'You added the prices without weights. That is the simple aggregative index.',
        ],
      ],
    };
  },
});

export const shiftedBase = defineFamily({
  draw(dice) {
    const [newBase, rise] = [dice.between(110, 180, 5), dice.between(10, 70, 2)];
    return {
      year: dice.between(2010, 2016),
      newBase,
      middle: newBase + rise,
      latest: newBase + rise + dice.between(8, 40, 2),
    };
  },
  pose({ year, newBase, middle, latest }) {
    const [baseYear, asked, lastYear] = [year + 4, year + 6, year + 8];
    return {
      stem: `With ${year} as the base, a price index is ${newBase} for ${baseYear}, ${middle} for ${asked} and ${latest} for ${lastYear}. If the base is shifted to ${baseYear}, what is the index for ${asked}?`,
      unit: index,
      calculation: `${middle} / ${newBase} * 100`,
      working: [
        'To shift the base, divide each old index by the old index of the new base year, and multiply by 100.',
        `Index for ${asked} = ${middle} ÷ ${newBase} × 100 = ${index((100 * middle) / newBase)}`,
      ],
      mistakes: [
        [100 + middle - newBase, 'You added the rise in points to 100. Index numbers are compared by division.'],
        [(100 * newBase) / middle, `You divided the wrong way round. The index for ${baseYear} is the divisor.`],
        [(middle * newBase) / 100, 'You multiplied the two indices, as in chaining. To shift the base, divide.'],
        [(100 * latest) / newBase, `That is the new index for ${lastYear}.`],
        [(100 * middle) / latest, `You made ${lastYear} the base. Divide by the index for ${baseYear}.`],
        [
          (100 * (middle - newBase)) / newBase,
          'That is the percentage rise since the new base year. Add 100 to get the index.',
        ],
      ],
    };
  },
});

export const realWage = defineFamily({
  draw(dice) {
    const [earlier, oldWage] = [dice.between(110, 150, 5), dice.between(15_000, 30_000, 1000)];
    return {
      earlier,
      later: earlier + dice.between(15, 50, 5),
      oldWage,
      newWage: oldWage + dice.between(3000, 12_000, 500),
    };
  },
  pose({ earlier, later, oldWage, newWage }) {
    return {
      stem: `Over five years the cost of living index (base 100) rose from ${earlier} to ${later}, and a clerk's monthly wage rose from ${rupees(oldWage)} to ${rupees(newWage)}. What is the present real wage at the prices of the index's base year, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${newWage} / ${later} * 100`,
      working: [
        "The real wage is the money wage deflated by the same year's index.",
        `Real wage = ${rupees(newWage)} ÷ ${later} × 100 = ${wholeRupees((100 * newWage) / later)}`,
      ],
      mistakes: [
        [(newWage * later) / 100, 'You multiplied by the index. To remove the price rise, divide by it.'],
        [(100 * newWage) / earlier, `You deflated by the earlier index. The present wage goes with ${later}.`],
        [
          (newWage * earlier) / later,
          `That is the wage at the prices of five years ago, when the index was ${earlier}. In the base year it was 100.`,
        ],
        [(100 * oldWage) / later, 'You deflated the old wage by the present index. Use the present wage.'],
        [(100 * oldWage) / earlier, 'That is the real wage of five years ago.'],
        [newWage * (2 - later / 100), `You cut the wage by ${later - 100}%. Divide it by the index instead.`],
      ],
    };
  },
});
