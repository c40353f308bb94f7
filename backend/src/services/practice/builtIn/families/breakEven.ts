import { defineFamily } from '../family.ts';
import { measure, rupees } from '../units.ts';

const units = measure('units');

export const breakEvenUnits = defineFamily({
  draw(dice) {
    const variableCost = dice.between(20, 120, 5);
    const margin = dice.between(10, 90, 5);
    const output = dice.between(1200, 9000, 300);
    const fixedCost = margin * output;
    return { price: variableCost + margin, variableCost, fixedCost, profit: margin * dice.between(200, 1000, 100) };
  },
  pose({ price, variableCost, fixedCost, profit }) {
    const margin = price - variableCost;
    return {
      stem: `A product sells at ${rupees(price)} a unit and its variable cost is ${rupees(variableCost)} a unit. Fixed costs are ${rupees(fixedCost)} a year, and last year's profit was ${rupees(profit)}. What is the break-even output?`,
      unit: units,
      calculation: `${fixedCost} / (${price} - ${variableCost})`,
      working: [
        'At break-even, contribution just covers fixed costs, so the profit plays no part.',
        `Contribution a unit = ${rupees(price)} − ${rupees(variableCost)} = ${rupees(margin)}`,
        `Break-even output = ${rupees(fixedCost)} ÷ ${rupees(margin)} = ${units(fixedCost / margin)}`,
      ],
      mistakes: [
        [fixedCost / price, 'You divided by the selling price. Only the contribution is left to cover fixed costs.'],
        [fixedCost / variableCost, 'You divided by the variable cost instead of the contribution a unit.'],
        [(fixedCost + profit) / margin, "You added the profit to fixed costs. That gives last year's output."],
        [(fixedCost - profit) / margin, 'You took the profit off fixed costs. All of them have to be covered.'],
        [profit / margin, 'You divided the profit by the contribution a unit. That is the margin of safety.'],
      ],
    };
  },
});
