import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees } from '@cma/bank/units.ts';

export const netForeignExchange = defineFamily({
  draw: (dice) => ({
    exported: dice.between(150, 240, 10),
    home: dice.between(20, 40, 5),
    inputs: dice.between(50, 80, 5),
    machinery: dice.between(20, 60, 10),
    wages: dice.between(12, 28, 4),
  }),
  pose({ exported, home, inputs, machinery, wages }) {
    const crore = (value: number) => `${rupees(value)} crore`;
    const amortised = machinery / 2;
    const net = exported - inputs - amortised;
    return {
      stem: `In its first five years, an SEZ unit exports ${crore(exported)} FOB and makes ordinary rupee sales in India of ${crore(home)}. It uses imported inputs of ${crore(inputs)} and pays local wages of ${crore(wages)}. Its machinery, imported at the start, cost ${crore(machinery)}. What is its net foreign exchange?`,
      unit: crore,
      calculation: `${exported} - ${inputs} - ${machinery} * 10 / 100 * 5`,
      working: [
        'Rupee sales and wages are ignored. Imported machinery is charged at 10% a year. In crores:',
        `Machinery for five years = ${rupees(machinery)} × 10% × 5 = ${crore(amortised)}`,
        totalLine('Net foreign exchange', [exported, -inputs, -amortised], crore),
      ],
      mistakes: [
        [net - amortised, 'You charged all of the machinery. It is spread over ten years.'],
        [net - wages, 'You deducted the wages, which are not paid in foreign exchange.'],
        [net - home, 'You deducted the rupee sales. They are ignored, not treated as outgo.'],
        [net + home, 'You counted the rupee sales as earnings.'],
        [net + amortised, 'You left out the imported machinery.'],
      ],
    };
  },
});
