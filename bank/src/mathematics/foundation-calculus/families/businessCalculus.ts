import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

export const marginalCostAtOutput = defineFamily({
  draw: (dice) => ({
    square: dice.between(2, 9),
    linear: dice.between(20, 120, 5),
    fixedCost: dice.between(500, 4000, 100),
    output: dice.between(10, 50, 5),
  }),
  pose({ square, linear, fixedCost, output }) {
    const marginal = 2 * square * output + linear;
    const total = square * output ** 2 + linear * output + fixedCost;
    return {
      stem: `The total cost in rupees of making x units is ${square}x² + ${linear}x + ${fixedCost}. Using differentiation, what is the marginal cost at an output of ${output} units?`,
      unit: wholeRupees,
      calculation: `2 * ${square} * ${output} + ${linear}`,
      working: [
        `Marginal cost is the derivative of total cost. The constant drops out, leaving ${2 * square}x + ${linear}.`,
        `Marginal cost = ${2 * square} × ${output} + ${linear} = ${rupees(marginal)}`,
      ],
      mistakes: [
        [total / output, 'That is the average cost. Marginal cost is the derivative of total cost.'],
        [
          square * output + linear,
          `You did not bring down the power. The derivative of ${square}x² is ${2 * square}x.`,
        ],
        [2 * square * output, `You dropped the term ${linear}x. Its derivative is ${linear}, not zero.`],
        [marginal + fixedCost, 'You kept the fixed cost. The derivative of a constant is zero.'],
        [total, 'That is the total cost. Differentiate before you put in the output.'],
      ],
    };
  },
});

export const marginalRevenueFromDemand = defineFamily({
  draw(dice) {
    const [intercept, slope, output] = [dice.between(200, 900, 20), dice.between(2, 8), dice.between(10, 60, 5)];
    return intercept > 2 * slope * output ? { intercept, slope, output } : null;
  },
  pose({ intercept, slope, output }) {
    const price = intercept - slope * output;
    return {
      stem: `The demand function for a product is p = ${intercept} − ${slope}x, where p is the price in rupees and x is the number of units sold. Using differentiation, what is the marginal revenue when ${output} units are sold?`,
      unit: rupees,
      calculation: `${intercept} - 2 * ${slope} * ${output}`,
      working: [
        `Total revenue is price times quantity: ${intercept}x − ${slope}x². Marginal revenue is its derivative, ${intercept} − ${2 * slope}x.`,
        `Marginal revenue = ${intercept} − ${2 * slope} × ${output} = ${rupees(price - slope * output)}`,
      ],
      mistakes: [
        [price, 'That is the price, or average revenue. Multiply the demand function by x, then differentiate.'],
        [price * output, 'That is the total revenue. Marginal revenue is its derivative.'],
        [intercept + 2 * slope * output, `You lost the minus sign. The derivative of −${slope}x² is −${2 * slope}x.`],
        [slope, 'That is the fall in price for each extra unit. Differentiate total revenue, not the demand function.'],
        [2 * slope * output, `You differentiated only the x² term. The term ${intercept}x gives ${intercept}.`],
      ],
    };
  },
});

/** A seller who faces a falling demand line. Profit is greatest at `best` units. */
function drawSeller(dice: Dice) {
  const [slope, unitCost, best] = [dice.between(2, 6), dice.between(20, 160, 10), dice.between(20, 80, 5)];
  const fixedCost = dice.between(300, 3000, 100);
  if (slope * best ** 2 < 2 * fixedCost) return null;
  return { intercept: unitCost + 2 * slope * best, slope, unitCost, fixedCost };
}

export const greatestProfit = defineFamily({
  draw: drawSeller,
  pose({ intercept, slope, unitCost, fixedCost }) {
    const margin = intercept - unitCost;
    const best = margin / (2 * slope);
    const revenue = (x: number) => intercept * x - slope * x ** 2;
    const profit = (x: number) => revenue(x) - unitCost * x - fixedCost;
    const arithmetic = `${margin} × ${best} − ${slope} × ${best}^2 − ${fixedCost}`;
    return {
      stem: `A firm's total revenue from x units is ${intercept}x − ${slope}x² and its total cost is ${unitCost}x + ${fixedCost}, both in rupees. What is its maximum profit?`,
      unit: wholeRupees,
      calculation: arithmetic,
      working: [
        `Profit is revenue less cost: ${margin}x − ${slope}x² − ${fixedCost}. It is greatest where its derivative, ${margin} − ${2 * slope}x, is zero, since that derivative is falling.`,
        `Best output = ${margin} ÷ ${2 * slope} = ${units(best)}`,
        `Maximum profit = ${arithmetic} = ${wholeRupees(profit(best))}`,
      ],
      mistakes: [
        [
          profit(best) + fixedCost,
          'You left out the fixed cost. It does not change the best output, but it does reduce profit.',
        ],
        [revenue(best), 'That is the revenue at the best output. Take off the total cost.'],
        [
          revenue(best) - fixedCost,
          `You took off only the fixed cost. The variable cost, ${unitCost}x, comes off too.`,
        ],
        [
          profit(intercept / (2 * slope)),
          'You used the output that maximises revenue. Set marginal revenue equal to marginal cost, not to zero.',
        ],
        [best, 'That is the best output. Put it into the profit function.'],
      ],
    };
  },
});

export const leastAverageCost = defineFamily({
  draw(dice) {
    const [square, best] = [dice.between(2, 6), dice.between(10, 40, 2)];
    return { square, linear: dice.between(20, 150, 5), fixedCost: square * best ** 2 };
  },
  pose({ square, linear, fixedCost }) {
    const best = Math.sqrt(fixedCost / square);
    const average = (x: number) => square * x + linear + fixedCost / x;
    return {
      stem: `The total cost in rupees of making x units is ${square}x² + ${linear}x + ${fixedCost}. What is the lowest possible average cost a unit?`,
      unit: wholeRupees,
      calculation: `2 * sqrt(${square} * ${fixedCost}) + ${linear}`,
      working: [
        `Average cost is total cost ÷ x: ${square}x + ${linear} + ${fixedCost}/x. It is least where its derivative, ${square} − ${fixedCost}/x², is zero.`,
        `Best output = √(${fixedCost} ÷ ${square}) = ${units(best)}`,
        `Average cost = ${square} × ${best} + ${linear} + ${fixedCost} ÷ ${best} = ${wholeRupees(average(best))}`,
      ],
      mistakes: [
        [best, 'That is the output at which average cost is least. Put it into the average cost function.'],
        [square * best + linear, 'You left out the fixed cost a unit. That gives the average variable cost.'],
        [2 * square * best, `You left out the constant ${linear} in the average cost function.`],
        [average(best) * best, 'That is the total cost at the best output. Divide it by the output.'],
        [
          average(Math.sqrt(fixedCost)),
          `You took the output as √(${fixedCost}). Divide by ${square} before taking the root.`,
        ],
      ],
    };
  },
});
