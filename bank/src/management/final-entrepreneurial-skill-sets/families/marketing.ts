import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, signed, wholeRupees } from '@cma/bank/units.ts';

const score = signed((value) => `${value > 0 ? '+' : ''}${figure(value, 0)}`);

export const costToWinCustomer = defineFamily({
  draw: (dice) => ({
    advertising: dice.between(400_000, 900_000, 50_000),
    selling: dice.between(150_000, 350_000, 50_000),
    support: dice.between(100_000, 250_000, 50_000),
    opening: dice.between(1000, 2000, 100),
    growth: dice.between(300, 700, 50),
    lost: dice.between(100, 250, 50),
  }),
  pose({ advertising, selling, support, opening, growth, lost }) {
    const [spent, closing, won] = [advertising + selling, opening + growth, growth + lost];
    return {
      stem: `In a quarter, a start-up spends ${rupees(advertising)} on advertising, ${rupees(selling)} on its sales team and ${rupees(support)} on after-sales support. Customers rise from ${figure(opening)} to ${figure(closing)}, although ${figure(lost)} leave. What is the full cost of winning one customer?`,
      unit: wholeRupees,
      calculation: `(${advertising} + ${selling}) / (${closing} - ${opening} + ${lost})`,
      working: [
        'Divide the sales and marketing costs by all the customers won. Support serves existing customers.',
        `Customers won = ${figure(closing)} − ${figure(opening)} + ${figure(lost)} = ${figure(won)}`,
        `Acquisition cost = (${rupees(advertising)} + ${rupees(selling)}) ÷ ${figure(won)} = ${wholeRupees(spent / won)}`,
      ],
      mistakes: [
        [spent / growth, 'You divided by the net rise. The customers who replaced the leavers were won too.'],
        [advertising / won, 'You left out the sales team, which is part of the cost of winning customers.'],
        [spent / closing, 'You divided by all the customers, not by the new ones.'],
        [(spent + support) / won, 'You included after-sales support, which is a cost of serving customers.'],
        [spent / (growth - lost), 'You deducted the leavers from the net rise. They must be added back.'],
      ],
    };
  },
});

export const netPromoterScore = defineFamily({
  draw(dice) {
    const hundreds = dice.between(2, 6);
    const [top, middling, low] = [dice.between(48, 64, 2), dice.between(6, 12), dice.between(4, 10)];
    return {
      promoters: top * hundreds,
      passives: (100 - top - middling - low) * hundreds,
      middling: middling * hundreds,
      low: low * hundreds,
    };
  },
  pose({ promoters, passives, middling, low }) {
    const detractors = middling + low;
    const total = promoters + passives + detractors;
    const share = (count: number) => (count * 100) / total;
    return {
      stem: `Asked how likely they are to recommend a service, ${promoters} customers give 9 or 10, ${passives} give 7 or 8, ${middling} give 5 or 6, and ${low} give less. What is its Net Promoter Score?`,
      unit: score,
      calculation: `(${promoters} - ${middling} - ${low}) / ${total} * 100`,
      working: [
        'Promoters give 9 or 10, and detractors 0 to 6. Those who give 7 or 8 count in the total alone.',
        `Detractors = ${middling} + ${low} = ${detractors}`,
        `Score = (${promoters} − ${detractors}) ÷ ${total} × 100 = ${score(share(promoters - detractors))}`,
      ],
      mistakes: [
        [((promoters - detractors) * 100) / (total - passives), 'You left those who gave 7 or 8 out of the total.'],
        [share(promoters - low), 'You treated 5 and 6 as neutral. They mark detractors.'],
        [share(promoters), 'You gave the share of promoters, without deducting the detractors.'],
        [
          share(promoters - passives - detractors),
          'You counted those who gave 7 or 8 as detractors. They are passives.',
        ],
        [share(promoters - passives), 'You deducted the passives in place of the detractors.'],
      ],
    };
  },
});
