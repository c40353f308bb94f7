import { defineFamily } from '@cma/bank/family.ts';
import { fixed, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;

export const workmenShare = defineFamily({
  draw(dice) {
    const [secured, workmen, costs] = [
      dice.between(300, 750, 50),
      dice.between(150, 300, 50),
      dice.between(30, 60, 10),
    ];
    // The proceeds cover the costs and the bank's debt, as its full security implies, but not the workmen as well.
    const proceeds = secured + costs + dice.between(20, workmen - costs - 30, 10);
    return { proceeds, costs, workmen, secured, tax: dice.between(60, 180, 20) };
  },
  pose({ proceeds, costs, workmen, secured, tax }) {
    const left = proceeds - costs;
    const rank = workmen + secured;
    return {
      stem: `A liquidation yields, in ₹ lakh, ${proceeds} before process costs of ${costs}. The claims are workmen's dues for the last 24 months ${workmen}, unsecured tax dues ${tax}, and ${secured} from a fully secured bank that relinquished its security. What do the workmen get?`,
      unit: lakh,
      calculation: `(${proceeds} - ${costs}) * ${workmen} / (${workmen} + ${secured})`,
      working: [
        `Left after costs = ${proceeds} − ${costs} = ${lakh(left)}`,
        `Claims of the workmen and the bank, which rank equally = ${workmen} + ${secured} = ${lakh(rank)}`,
        `Workmen's share = ${left} × ${workmen} ÷ ${rank} = ${lakh((left * workmen) / rank)}`,
      ],
      mistakes: [
        [workmen, 'You paid the workmen in full. They rank equally with the bank, and share the shortfall.'],
        [(proceeds * workmen) / rank, 'You shared out the whole proceeds. The costs are paid before anyone else.'],
        [(left * workmen) / (rank + tax), 'You let the tax dues share equally. They rank lower.'],
        [left - secured, 'You paid the bank in full before the workmen. They rank equally.'],
        [((left - tax) * workmen) / rank, 'You paid the tax dues ahead of the workmen. They rank lower.'],
      ],
    };
  },
});
