import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${fixed(1)(value)} crore`;

export const openOfferCost = defineFamily({
  draw(dice) {
    const market = dice.between(80, 240, 5);
    return {
      shares: dice.between(2, 12),
      stake: dice.between(30, 45, 5),
      agreed: market + dice.oneOf([-20, -15, -10, 10, 15, 20]),
      market,
    };
  },
  pose({ shares, stake, agreed, market }) {
    const price = Math.max(agreed, market);
    const sought = shares * 0.26;
    return {
      stem: `An acquirer agrees to buy ${stake}% of a listed company's ${shares} crore shares at ${rupees(agreed)} each. The highest of the other price benchmarks is ${rupees(market)}. What will the smallest mandatory open offer cost, if fully accepted?`,
      unit: crore,
      calculation: `${shares} * 26 / 100 * ${price}`,
      working: [
        `Least offer size = ${shares} × 26% = ${figure(sought)} crore shares`,
        `Cost at the higher price = ${figure(sought)} × ${rupees(price)} = ${crore(sought * price)}`,
      ],
      mistakes: [
        [sought * Math.min(agreed, market), 'You used the lower price. The offer is made at the highest benchmark.'],
        [sought * (1 - stake / 100) * price, 'You took 26% of the remaining shares. It is 26% of all the shares.'],
        [shares * 0.25 * price, 'You used 25%, which triggers the offer. Its size is 26%.'],
        [shares * (1 - stake / 100) * price, 'You bid for all the remaining shares. An offer for 26% is enough.'],
        [
          sought * price + (shares * stake * agreed) / 100,
          'You added the agreed purchase, which is outside the offer.',
        ],
      ],
    };
  },
});
