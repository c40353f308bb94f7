import { defineFamily } from '@cma/bank/family.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { figure, fixed, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const coefficient = fixed(2);

export const priceElasticity = defineFamily({
  draw(dice) {
    const price = dice.between(20, 100, 20);
    const quantity = dice.between(40, 240, 20);
    const direction = dice.oneOf([1, -1]);
    return {
      price,
      quantity,
      newPrice: (price * (100 + direction * dice.between(15, 40, 5))) / 100,
      newQuantity: (quantity * (100 - direction * dice.between(10, 45, 5))) / 100,
    };
  },
  pose({ price, newPrice, quantity, newQuantity }) {
    const priceChange = Math.abs(newPrice - price);
    const quantityChange = Math.abs(newQuantity - quantity);
    const slope = quantityChange / priceChange;
    const elasticity = (slope * price) / quantity;
    const [priceShift, quantityShift] = [(priceChange / price) * 100, (quantityChange / quantity) * 100].map(percent);
    return {
      stem: `When the price of a good ${newPrice > price ? 'rises' : 'falls'} from ${rupees(price)} to ${rupees(newPrice)}, the quantity demanded moves from ${units(quantity)} to ${units(newQuantity)}. Taking the original price and quantity as the base, and ignoring the sign, what is the price elasticity of demand?`,
      unit: coefficient,
      calculation: `(${quantityChange} / ${quantity}) / (${priceChange} / ${price})`,
      working: [
        'Price elasticity is the percentage change in quantity demanded divided by the percentage change in price.',
        `Change in quantity = ${figure(quantityChange)} ÷ ${figure(quantity)} × 100 = ${quantityShift}`,
        `Change in price = ${rupees(priceChange)} ÷ ${rupees(price)} × 100 = ${priceShift}`,
        `Elasticity = ${quantityShift} ÷ ${priceShift} = ${coefficient(elasticity)}`,
      ],
      mistakes: [
        [1 / elasticity, 'You turned the ratio upside down. The percentage change in quantity goes on top.'],
        [slope, 'You divided the change in units by the change in rupees. Make each a percentage first.'],
        [(slope * newPrice) / newQuantity, 'You took the new price and quantity as the base. Use the original ones.'],
        [
          (slope * (price + newPrice)) / (quantity + newQuantity),
          'You took the averages as the base, which gives arc elasticity. Use the original price and quantity.',
        ],
        [
          quantityChange / quantity,
          'You stopped at the proportionate change in quantity. Divide it by the proportionate change in price.',
        ],
      ],
    };
  },
});

export const marginalCost = defineFamily({
  draw(dice) {
    const output = dice.between(8, 24);
    const extra = dice.between(2, 5);
    const fixedCost = dice.between(300, 1200, 100);
    const cost = fixedCost + output * dice.between(40, 120);
    return { output, newOutput: output + extra, fixedCost, cost, newCost: cost + extra * dice.between(50, 160) };
  },
  pose({ output, newOutput, fixedCost, cost, newCost }) {
    const extra = newOutput - output;
    const rise = newCost - cost;
    return {
      stem: `A firm's total cost is ${rupees(cost)} for ${units(output)} and ${rupees(newCost)} for ${units(newOutput)}. Both totals include fixed costs of ${rupees(fixedCost)}. To the nearest rupee, what is the marginal cost a unit over this range?`,
      unit: wholeRupees,
      calculation: `(${newCost} - ${cost}) / (${newOutput} - ${output})`,
      working: [
        'Marginal cost is the rise in total cost for each extra unit. Fixed costs are in both totals and cancel out.',
        `Rise in total cost = ${rupees(newCost)} − ${rupees(cost)} = ${rupees(rise)}`,
        `Extra output = ${newOutput} − ${output} = ${units(extra)}`,
        `Marginal cost = ${rupees(rise)} ÷ ${extra} = ${wholeRupees(rise / extra)}`,
      ],
      mistakes: [
        [rise, 'You stopped at the rise in total cost. Divide it by the number of extra units.'],
        [rise / newOutput, 'You spread the rise in cost over the whole new output. Only the extra units caused it.'],
        [newCost / newOutput, 'You found the average cost of the new output. Use the changes in cost and output.'],
        [
          (newCost - fixedCost) / newOutput,
          'You found the average variable cost of the new output. Marginal cost looks only at the extra units.',
        ],
        [
          Math.abs(newCost / newOutput - cost / output),
          'You found the change in average cost. Marginal cost comes from the change in total cost.',
        ],
      ],
    };
  },
});
