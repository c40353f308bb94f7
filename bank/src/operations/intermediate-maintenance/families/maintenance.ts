import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const expectedBreakdownCost = defineFamily({
  draw(dice) {
    const [one, two, three] = [dice.between(3, 10), dice.between(3, 9), dice.between(2, 6)];
    const none = dice.oneOf([20, 25]) - one - two - three;
    return none >= 2 ? { none, one, two, three, cost: dice.between(2000, 9000, 1000) } : null;
  },
  pose({ none, one, two, three, cost }) {
    const troubled = one + two + three;
    const months = none + troubled;
    const breakdowns = one + 2 * two + 3 * three;
    return {
      stem: `A plant had no breakdown in ${none} months, one in each of ${one} months, two in each of ${two} and three in each of ${three}. A breakdown costs ${rupees(cost)}. What is the expected monthly cost?`,
      unit: wholeRupees,
      calculation: `(${one} + 2 * ${two} + 3 * ${three}) / ${months} * ${cost}`,
      working: [
        `Breakdowns = 1 × ${one} + 2 × ${two} + 3 × ${three} = ${breakdowns}`,
        `Months = ${none} + ${one} + ${two} + ${three} = ${months}`,
        `Expected monthly cost = ${breakdowns} ÷ ${months} × ${rupees(cost)} = ${wholeRupees((breakdowns * cost) / months)}`,
      ],
      mistakes: [
        [(breakdowns * cost) / troubled, 'You left out the months with no breakdown. They count in the average.'],
        [1.5 * cost, 'You took the simple average of 0, 1, 2 and 3. Weight each by its months.'],
        [(troubled * cost) / months, 'You counted one breakdown for each month that had any. Some had two or three.'],
        [breakdowns * cost, 'You found the cost for the whole period. Divide by the months.'],
        [(6 * cost) / months, 'You added 0, 1, 2 and 3 without multiplying each by its months.'],
      ],
    };
  },
});

export const averageAnnualCost = defineFamily({
  draw(dice) {
    const price = dice.between(60_000, 150_000, 6000);
    const [first, rise] = [dice.between(4000, 12_000, 1000), dice.between(2000, 5000, 1000)];
    return { price, resale: dice.between(12_000, 36_000, 3000), running: [first, first + rise, first + 2 * rise] };
  },
  pose({ price, resale, running }) {
    const years = running.length;
    const amounts = [price, -resale, ...running];
    const total = totalOf(amounts);
    return {
      stem: `A machine costs ${rupees(price)} and is sold for ${rupees(resale)} after ${years} years. Its yearly running costs are ${running.map(rupees).join(', then ')}. Ignoring interest, what is its average annual total cost?`,
      unit: wholeRupees,
      calculation: `${sumOf(amounts)} / ${years}`,
      working: [
        totalLine('Total cost', amounts),
        `Average annual cost = ${rupees(total)} ÷ ${years} = ${wholeRupees(total / years)}`,
      ],
      mistakes: [
        [(total + resale) / years, 'You did not deduct the resale value from the price.'],
        [(total + 2 * resale) / years, 'You added the resale value. It is a receipt, so deduct it.'],
        [(price - resale) / years, 'You found the yearly loss in value, and left out the running costs.'],
        [
          (price - resale + Math.max(...running)) / years,
          "You counted the final year's running cost alone. Use the running costs of all the years.",
        ],
        [total, 'You stopped at the total cost. Divide it by the years of use.'],
      ],
    };
  },
});
