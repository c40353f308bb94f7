import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const economicProfit = defineFamily({
  draw: (dice) => ({
    profit: dice.between(1_600_000, 2_600_000, 100_000),
    salary: dice.between(500_000, 900_000, 100_000),
    own: dice.between(1_500_000, 3_000_000, 500_000),
    loan: dice.between(600_000, 1_400_000, 200_000),
    rate: dice.between(8, 12),
    depreciation: dice.between(150_000, 300_000, 50_000),
  }),
  pose({ profit, salary, own, loan, rate, depreciation }) {
    const [forgone, interest] = [(own * rate) / 100, (loan * rate) / 100];
    const surplus = profit - salary - forgone;
    return {
      stem: `Neha left a job paying ${rupees(salary)} a year, and put into her firm ${rupees(own)} that could earn ${rate}% at like risk. Its yearly profit is ${rupees(profit)}, after loan interest of ${rupees(interest)} and depreciation of ${rupees(depreciation)}. She draws no pay. What profit would an economist report?`,
      unit: wholeRupees,
      calculation: `${profit} - ${salary} - ${own} * ${rate} / 100`,
      working: [
        'Economic profit is accounting profit less the implicit costs.',
        `Return forgone = ${rupees(own)} × ${rate}% = ${rupees(forgone)}`,
        `Economic profit = ${rupees(profit)} − ${rupees(salary)} − ${rupees(forgone)} = ${wholeRupees(surplus)}`,
      ],
      mistakes: [
        [surplus + forgone, 'You left out the return that her own capital could have earned.'],
        [surplus + salary, 'You left out the salary that she gave up.'],
        [surplus - interest, 'You deducted the loan interest again. The profit is already after it.'],
        [surplus - depreciation, 'You deducted depreciation again. The profit is already after it.'],
        [profit, 'You gave the accounting profit, which ignores implicit costs.'],
      ],
    };
  },
});

export const monopolyProfit = defineFamily({
  draw(dice) {
    const [slope, curve, variable] = [dice.between(2, 5), dice.between(2, 3), dice.between(10, 40, 10)];
    return {
      top: variable + 2 * (slope + curve) * dice.between(20, 40, 5),
      slope,
      curve,
      variable,
      overhead: dice.between(200, 600, 100),
    };
  },
  pose({ top, slope, curve, variable, overhead }) {
    const revenueAt = (output: number) => (top - slope * output) * output;
    const profitAt = (output: number) => revenueAt(output) - overhead - variable * output - curve * output ** 2;
    const best = (top - variable) / (2 * (slope + curve));
    return {
      stem: `A sole seller, charging one price, faces the demand P = ${top} − ${slope}Q. Its total cost is ${overhead} + ${variable}Q + ${curve}Q², in rupees. What is the most profit that it can earn?`,
      unit: wholeRupees,
      calculation: `(${top} - ${variable}) ^ 2 / (4 * (${slope} + ${curve})) - ${overhead}`,
      working: [
        `Set marginal revenue, ${top} − ${2 * slope}Q, equal to marginal cost, ${variable} + ${2 * curve}Q.`,
        `Output = (${top} − ${variable}) ÷ ${2 * (slope + curve)} = ${best} units`,
        `Price = ${top} − ${slope} × ${best} = ${rupees(top - slope * best)}`,
        `Profit = ${top - slope * best} × ${best} − (${overhead} + ${variable} × ${best} + ${curve} × ${best}²) = ${wholeRupees(profitAt(best))}`,
      ],
      mistakes: [
        [
          profitAt((top - variable) / (slope + 2 * curve)),
          'You set price equal to marginal cost. A monopolist uses marginal revenue.',
        ],
        [profitAt(top / (2 * slope)), 'You chose the output with the most revenue, not the most profit.'],
        [
          profitAt((top - variable) / (2 * slope + curve)),
          'You set marginal revenue equal to average variable cost, not marginal cost.',
        ],
        [
          profitAt(best) + overhead,
          'You left out the fixed cost. It does not affect the best output, but it reduces profit.',
        ],
        [revenueAt(best), 'You stopped at the revenue from the best output.'],
      ],
    };
  },
});

export const priceFromElasticity = defineFamily({
  draw: (dice) => ({
    variable: dice.between(60, 360, 12),
    overhead: dice.between(24, 72, 12),
    elasticity: dice.oneOf([2.5, 3, 4, 5]),
  }),
  pose({ variable, overhead, elasticity }) {
    const markUp = elasticity / (elasticity - 1);
    return {
      stem: `A product has a constant variable cost of ${rupees(variable)} a unit, and absorbs fixed overhead of ${rupees(overhead)} a unit. Its price elasticity of demand is −${elasticity} at all prices. Which price gives the most profit?`,
      unit: wholeRupees,
      calculation: `${variable} * ${elasticity} / (${elasticity} - 1)`,
      working: [
        'Marginal revenue, price × (1 − 1 ÷ elasticity), must equal marginal cost. Fixed overhead plays no part.',
        `Price = ${rupees(variable)} × ${elasticity} ÷ (${elasticity} − 1) = ${wholeRupees(variable * markUp)}`,
      ],
      mistakes: [
        [(variable + overhead) * markUp, 'You marked up the full cost. Use the marginal cost.'],
        [variable * elasticity, 'You multiplied by the elasticity, and did not divide by the elasticity less one.'],
        [variable * (1 + 1 / elasticity), 'You took 1 ÷ elasticity as a mark-up on cost. It is the margin on price.'],
        [
          (variable * elasticity) / (elasticity + 1),
          'You mistook the sign of the elasticity, which puts price below cost.',
        ],
        [variable * (1 + markUp), 'You added the result to cost as a mark-up. It is already the price.'],
      ],
    };
  },
});
