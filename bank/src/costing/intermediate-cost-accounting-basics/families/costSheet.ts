import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';

export const fixedPartOfMixedCost = defineFamily({
  draw(dice) {
    const low = dice.between(2000, 6000, 500);
    const high = low + dice.between(1000, 4000, 500);
    const [each, standing] = [dice.between(3, 12), dice.between(12_000, 60_000, 2000)];
    return { low, high, lowCost: standing + low * each, highCost: standing + high * each };
  },
  pose({ low, high, lowCost, highCost }) {
    const rise = highCost - lowCost;
    const each = rise / (high - low);
    return {
      stem: `A semi-variable cost is ${rupees(lowCost)} at ${units(low)} and ${rupees(highCost)} at ${units(high)}. What is its fixed part?`,
      unit: wholeRupees,
      calculation: `${lowCost} - ${low} * (${highCost} - ${lowCost}) / (${high} - ${low})`,
      working: [
        `Variable cost a unit = (${rupees(highCost)} − ${rupees(lowCost)}) ÷ (${figure(high)} − ${figure(low)}) = ${rupees(each)}`,
        `Fixed part = ${rupees(lowCost)} − ${figure(low)} × ${rupees(each)} = ${wholeRupees(lowCost - low * each)}`,
      ],
      mistakes: [
        [rise, 'You took the rise in cost. That is the variable cost of the extra units.'],
        [low * each, 'You found the variable part at the lower output. Take it off the total.'],
        [high * each, 'You found the variable part at the higher output. Take it off the total.'],
        [highCost - low * each, 'You mixed the two levels. Take cost and output from the same level.'],
        [lowCost - rise, 'You took off the variable cost of the extra units, not of all the units.'],
      ],
    };
  },
});

export const costOfSalesFromProduction = defineFamily({
  draw: (dice) => ({
    production: dice.between(300_000, 800_000, 10_000),
    opening: dice.between(20_000, 90_000, 5000),
    closing: dice.between(20_000, 90_000, 5000),
    selling: dice.between(24_000, 72_000, 4000),
  }),
  pose({ production, opening, closing, selling }) {
    const sold = production + opening - closing;
    return {
      stem: `Cost of production is ${rupees(production)}. Finished stock was ${rupees(opening)} at the start and ${rupees(closing)} at the end. Selling overhead is ${rupees(selling)}. What is the cost of sales in the cost sheet?`,
      unit: wholeRupees,
      calculation: sumOf([production, opening, -closing, selling]),
      working: [
        totalLine('Cost of goods sold', [production, opening, -closing]),
        totalLine('Cost of sales', [sold, selling]),
      ],
      mistakes: [
        [sold, 'You stopped at the cost of goods sold. Add the selling overhead.'],
        [production - opening + closing + selling, 'You swapped the stocks. Add opening and take off closing stock.'],
        [production + selling, 'You ignored the change in finished stock.'],
        [production + opening + selling, 'You did not take off closing stock, which is still unsold.'],
        [production + opening + closing + selling, 'You added closing stock. It is unsold, so take it off.'],
      ],
    };
  },
});

export const profitWithinSales = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([10, 20, 25, 30, 40]);
    return { markUp, sales: (dice.between(120_000, 900_000, 30_000) * (100 + markUp)) / 100 };
  },
  pose({ markUp, sales }) {
    const cost = (sales * 100) / (100 + markUp);
    return {
      stem: `Sales are ${rupees(sales)}, and prices are set to give a profit of ${markUp}% on cost. What is the profit?`,
      unit: wholeRupees,
      calculation: `${sales} * ${markUp} / ${100 + markUp}`,
      working: [
        `If cost is 100, profit is ${markUp} and sales are ${100 + markUp}.`,
        `Profit = ${rupees(sales)} × ${markUp} ÷ ${100 + markUp} = ${wholeRupees(sales - cost)}`,
      ],
      mistakes: [
        [(sales * markUp) / 100, `You took ${markUp}% of sales. The rate is on cost.`],
        [cost, 'You found the cost. Take it off sales.'],
        [(sales * markUp) / (100 - markUp), `You divided by ${100 - markUp}. Sales are ${100 + markUp}% of cost.`],
        [
          (sales * (100 - markUp) * markUp) / 10_000,
          `You found cost by taking ${markUp}% off sales. Divide sales by ${100 + markUp}% instead.`,
        ],
      ],
    };
  },
});
