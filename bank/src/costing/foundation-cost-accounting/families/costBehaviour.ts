import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

function drawOutputs(dice: Dice) {
  const output = dice.between(2000, 8000, 1000);
  const next = (output * dice.oneOf([60, 75, 80, 120, 125, 150])) / 100;
  return { output, next, variable: dice.between(20, 60, 2), fixed: dice.between(9, 27, 3) };
}

export const totalCostAtNewOutput = defineFamily({
  draw: drawOutputs,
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
        [total + fixed * next, 'You counted fixed cost twice: in the cost a unit, and again as a total.'],
      ],
    };
  },
});

export const unitCostAtNewOutput = defineFamily({
  draw: drawOutputs,
  pose({ output, next, variable, fixed }) {
    const spread = (fixed * output) / next;
    return {
      stem: `At ${figure(output)} units, variable cost is ${rupees(variable)} a unit and fixed cost is ${rupees(fixed)} a unit. With the same capacity, what is the cost a unit at ${figure(next)} units?`,
      unit: rupees,
      calculation: `${variable} + ${fixed} * ${output} / ${next}`,
      working: [
        `New fixed cost a unit = ${rupees(fixed)} × ${figure(output)} ÷ ${figure(next)} = ${rupees(spread)}`,
        `Cost a unit = ${rupees(variable)} + ${rupees(spread)} = ${rupees(variable + spread)}`,
      ],
      mistakes: [
        [variable + fixed, 'You kept the fixed cost a unit the same. It is the total that stays fixed.'],
        [((variable + fixed) * output) / next, 'You treated the whole cost as fixed. Only part of it is.'],
        [variable + (fixed * next) / output, 'You moved the fixed cost a unit with output. It moves the opposite way.'],
        [spread, 'You gave only the fixed cost a unit. Add the variable cost.'],
      ],
    };
  },
});

export const fixedPartOfCost = defineFamily({
  draw(dice) {
    const [low, rate, fixed] = [dice.between(3000, 6000, 1000), dice.between(4, 9), dice.between(20_000, 60_000, 5000)];
    const high = low + dice.between(1000, 2500, 500);
    return { low, high, lowCost: fixed + rate * low, highCost: fixed + rate * high };
  },
  pose({ low, high, lowCost, highCost }) {
    const rate = (highCost - lowCost) / (high - low);
    return {
      stem: `A semi-variable cost is ${rupees(lowCost)} at ${figure(low)} units and ${rupees(highCost)} at ${figure(high)} units. What is its fixed part?`,
      unit: wholeRupees,
      calculation: `${lowCost} - (${highCost} - ${lowCost}) / (${high} - ${low}) * ${low}`,
      working: [
        `Variable cost a unit = (${rupees(highCost)} − ${rupees(lowCost)}) ÷ (${figure(high)} − ${figure(low)}) = ${rupees(rate)}`,
        `Fixed part = ${rupees(lowCost)} − ${figure(low)} × ${rupees(rate)} = ${wholeRupees(lowCost - rate * low)}`,
      ],
      mistakes: [
        [highCost - lowCost, 'You gave the rise in cost. That is the variable cost of the extra units.'],
        [rate * low, 'You gave the variable part at the lower output.'],
        [lowCost - rate * high, "You took the higher output's variable cost from the lower total."],
        [highCost - rate * low, "You took the lower output's variable cost from the higher total."],
      ],
    };
  },
});

export const gainFromSpecialOrder = defineFamily({
  draw(dice) {
    const [variable, fixed] = [dice.between(30, 70, 5), dice.between(6, 14, 2)];
    return { quantity: dice.between(500, 3000, 500), variable, fixed, price: variable + fixed + dice.between(3, 13) };
  },
  pose({ quantity, price, variable, fixed }) {
    return {
      stem: `A product has a variable cost of ${rupees(variable)} and bears existing fixed costs of ${rupees(fixed)} a unit. Idle capacity can fill an extra order for ${figure(quantity)} units at ${rupees(price)}. By how much would profit rise?`,
      unit: wholeRupees,
      calculation: `${quantity} * (${price} - ${variable})`,
      working: [
        'Fixed costs do not change, so profit rises by the contribution.',
        `Rise = ${figure(quantity)} × (${rupees(price)} − ${rupees(variable)}) = ${wholeRupees(quantity * (price - variable))}`,
      ],
      mistakes: [
        [quantity * (price - variable - fixed), 'You charged the order with fixed costs. They are incurred anyway.'],
        [quantity * price, 'You gave the extra sales. Deduct the variable cost.'],
        [quantity * (price - fixed), 'You deducted the fixed cost instead of the variable cost.'],
        [quantity * fixed, 'You counted only the fixed cost that the order would absorb.'],
      ],
    };
  },
});
