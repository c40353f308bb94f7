import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

export const absorptionProfit = defineFamily({
  draw: (dice) => ({
    marginalProfit: dice.between(250_000, 600_000, 10_000),
    opening: dice.between(500, 3000, 100),
    closing: dice.between(500, 3000, 100),
    fixedRate: dice.between(12, 30, 2),
    variableCost: dice.between(35, 60, 5),
  }),
  pose({ marginalProfit, opening, closing, fixedRate, variableCost }) {
    const change = closing - opening;
    const [brought, carried] = [opening * fixedRate, closing * fixedRate];
    return {
      stem: `A company's profit under marginal costing is ${rupees(marginalProfit)}. Opening stock was ${units(opening)} and closing stock is ${units(closing)}. Variable production cost is ${rupees(variableCost)} a unit and fixed production overhead is absorbed at ${rupees(fixedRate)} a unit, both the same as last year. What is the profit under absorption costing?`,
      unit: wholeRupees,
      calculation: `${marginalProfit} + (${closing} - ${opening}) * ${fixedRate}`,
      working: [
        'The two profits differ only by the fixed overhead that absorption costing holds in stock.',
        `Carried forward in closing stock = ${figure(closing)} × ${rupees(fixedRate)} = ${rupees(carried)}`,
        `Brought in with opening stock = ${figure(opening)} × ${rupees(fixedRate)} = ${rupees(brought)}`,
        `Profit = ${rupees(marginalProfit)} + ${rupees(carried)} − ${rupees(brought)} = ${wholeRupees(marginalProfit + carried - brought)}`,
      ],
      mistakes: [
        [
          marginalProfit - change * fixedRate,
          'You adjusted the wrong way. Absorption profit is higher when stock rises, and lower when it falls.',
        ],
        [marginalProfit + carried, 'You left out opening stock. The fixed overhead in it is charged this year.'],
        [marginalProfit - brought, 'You left out closing stock. The fixed overhead in it goes to next year.'],
        [
          marginalProfit + change * (fixedRate + variableCost),
          'You valued the change in stock at full cost. Only the fixed overhead differs between the methods.',
        ],
        [marginalProfit, 'You took the two profits to be equal. That holds only when stock does not change.'],
      ],
    };
  },
});
