import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const totalCostAtNewOutput = defineFamily({
  draw(dice) {
    const output = dice.between(2000, 8000, 1000);
    const next = (output * dice.oneOf([60, 75, 80, 120, 125, 150])) / 100;
    return { output, next, variable: dice.between(20, 60, 2), fixed: dice.between(9, 27, 3) };
  },
  pose({ output, next, variable, fixed }) {
    const total = fixed * output + variable * next;
    return {
      stem: `At an output of ${figure(output)} units a product costs ${rupees(variable + fixed)} a unit, of which ${rupees(fixed)} is fixed and the rest is variable. With no change in capacity or prices, what is the total cost of ${figure(next)} units?`,
      unit: wholeRupees,
      calculation: `${fixed} * ${output} + ${variable} * ${next}`,
      working: [
        'Fixed cost stays the same in total. Variable cost stays the same for each unit.',
        `Fixed cost = ${figure(output)} × ${rupees(fixed)} = ${rupees(fixed * output)}`,
        `Variable cost a unit = ${rupees(variable + fixed)} − ${rupees(fixed)} = ${rupees(variable)}`,
        `Total cost = ${rupees(fixed * output)} + ${figure(next)} × ${rupees(variable)} = ${wholeRupees(total)}`,
      ],
      mistakes: [
        [(variable + fixed) * next, 'You kept the whole cost a unit the same. Fixed cost a unit changes with output.'],
        [(variable + fixed) * output, 'You kept the total cost the same. The variable part moves with output.'],
        [variable * next, 'You gave only the variable cost. Add the fixed cost.'],
        [
          variable * output + fixed * next,
          'You held the variable cost steady and scaled the fixed cost. Do the reverse.',
        ],
        [total + fixed * next, 'You counted fixed cost twice: in the cost a unit, and again as a total.'],
      ],
    };
  },
});
