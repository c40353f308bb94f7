import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees } from '@cma/bank/units.ts';

export const mostProfitablePrice = defineFamily({
  draw(dice) {
    const [slope, variable, output] = [dice.between(2, 5), dice.between(40, 120, 20), dice.between(20, 60, 5)];
    return { ceiling: variable + 2 * slope * output, slope, variable, fixedCost: dice.between(300, 700, 100) };
  },
  pose({ ceiling, slope, variable, fixedCost }) {
    const output = (ceiling - variable) / (2 * slope);
    const price = ceiling - slope * output;
    return {
      stem: `A firm can sell x units at a price of ₹(${ceiling} − ${slope}x). Its total cost is ₹(${fixedCost} + ${variable}x). What price gives it the most profit?`,
      unit: rupees,
      calculation: `${ceiling} - ${slope} * (${ceiling} - ${variable}) / (2 * ${slope})`,
      working: [
        `Profit peaks where marginal revenue, ${ceiling} − ${2 * slope}x, equals the marginal cost of ${variable}.`,
        `Output = (${ceiling} − ${variable}) ÷ ${2 * slope} = ${output}`,
        `Price = ${ceiling} − ${slope} × ${output} = ${rupees(price)}`,
      ],
      mistakes: [
        [ceiling / 2, 'You maximised revenue. Set marginal revenue equal to marginal cost, not to zero.'],
        [variable, 'You set price equal to marginal cost. That suits a firm that cannot affect its price.'],
        [output, 'You gave the best output. Put it into the demand equation.'],
        [price - variable, 'You gave the contribution a unit at the best output, not the price.'],
        [price * output, 'You gave the revenue at the best output. Divide it by the units.'],
      ],
    };
  },
});

export const lowestSustainablePrice = defineFamily({
  draw: (dice) => ({ curve: dice.between(2, 5), linear: dice.between(15, 95, 10), output: dice.between(10, 40, 10) }),
  pose({ curve, linear, output }) {
    const fixedCost = curve * output ** 2;
    const average = 2 * curve * output + linear;
    return {
      stem: `A plant's total cost for x units is ₹(${curve}x² + ${linear}x + ${figure(fixedCost)}). It can choose any output and sell it all at the market price. What is the lowest price at which it can cover all its costs?`,
      unit: rupees,
      calculation: `2 * sqrt(${curve} * ${fixedCost}) + ${linear}`,
      working: [
        `The price must cover the least average cost. Average cost is ${curve}x + ${linear} + ${figure(fixedCost)} ÷ x, so set its slope to zero.`,
        `Output = √(${figure(fixedCost)} ÷ ${curve}) = ${output}`,
        `Average cost = ${curve} × ${output} + ${linear} + ${figure(fixedCost)} ÷ ${output} = ${rupees(average)}`,
      ],
      mistakes: [
        [output, 'You gave the output at which average cost is least. Put it into the average cost.'],
        [linear, 'You took the least marginal cost. The price must cover average cost.'],
        [curve * output + linear, 'You left the fixed cost out of the average.'],
        [average * output, 'You gave the total cost at the best output. Divide it by the units.'],
      ],
    };
  },
});
