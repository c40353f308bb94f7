import { defineFamily } from '../family.ts';
import { figure, fixed, measure, percent, rupees, wholeRupees } from '../units.ts';

const units = measure('units');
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
        [(rise + fixedCost) / extra, 'You added fixed costs to the rise in cost. They do not change with output.'],
        [
          Math.abs(newCost / newOutput - cost / output),
          'You found the change in average cost. Marginal cost comes from the change in total cost.',
        ],
      ],
    };
  },
});

export const marginalRevenue = defineFamily({
  draw: (dice) => ({ quantity: dice.between(4, 11), price: dice.between(130, 300, 10), cut: dice.between(4, 10) }),
  pose({ quantity, price, cut }) {
    const newQuantity = quantity + 1;
    const newPrice = price - cut;
    const [revenue, newRevenue] = [quantity * price, newQuantity * newPrice];
    const givenUp = quantity * cut;
    return {
      stem: `A monopolist can sell ${units(quantity)} a day at ${rupees(price)} each. To sell ${units(newQuantity)} a day, it must charge ${rupees(newPrice)} for every unit. What is the marginal revenue from the extra unit?`,
      unit: rupees,
      calculation: `${newQuantity} * ${newPrice} - ${quantity} * ${price}`,
      working: [
        'Marginal revenue is the change in total revenue. It is below the price, as the cut applies to every unit.',
        `New total revenue = ${newQuantity} × ${rupees(newPrice)} = ${rupees(newRevenue)}`,
        `Old total revenue = ${quantity} × ${rupees(price)} = ${rupees(revenue)}`,
        `Marginal revenue = ${rupees(newRevenue)} − ${rupees(revenue)} = ${rupees(newRevenue - revenue)}`,
      ],
      mistakes: [
        [newPrice, 'You took the new price, which is average revenue. Deduct what is given up on the earlier units.'],
        [cut, 'You took the change in price. Marginal revenue is the change in total revenue.'],
        [givenUp, 'You found only the revenue given up on the earlier units. Deduct it from the new price.'],
        [newPrice + givenUp, 'You added the revenue given up on the earlier units to the new price. Deduct it.'],
        [price - givenUp, 'You valued the extra unit at the old price. It too sells at the lower price.'],
        [
          newPrice - newQuantity * cut,
          'You took the cut off the extra unit twice. Its new price already allows for the cut.',
        ],
      ],
    };
  },
});

export const creditCreation = defineFamily({
  draw: (dice) => ({
    deposit: dice.between(10_000, 90_000, 2000),
    reservePercent: dice.oneOf([8, 12.5, 16, 20, 25]),
    asked: dice.oneOf(['deposits', 'loans']),
  }),
  pose({ deposit, reservePercent, asked }) {
    const ratio = reservePercent / 100;
    const deposits = deposit / ratio;
    const loans = deposits - deposit;
    const asksLoans = asked === 'loans';
    // A student who goes wrong on the multiplier still takes the last step that the question asks for.
    const finish = (total: number) => (asksLoans ? total - deposit : total);
    return {
      stem: `A bank receives a fresh cash deposit of ${rupees(deposit)}. All banks keep ${percent(reservePercent)} of deposits as reserves and lend the rest, and every loan returns to a bank as a deposit. ${asksLoans ? 'What is the total of the new loans that the banking system can make?' : 'By how much can total deposits in the banking system rise, counting the first deposit?'}`,
      unit: wholeRupees,
      calculation: `${deposit} * 100 / ${reservePercent}${asksLoans ? ` - ${deposit}` : ''}`,
      working: [
        'Lending and redepositing go on until the whole of the fresh cash is held as reserves.',
        `Deposit multiplier = 100 ÷ ${figure(reservePercent)} = ${figure(1 / ratio)}`,
        `Rise in deposits = ${rupees(deposit)} × ${figure(1 / ratio)} = ${wholeRupees(deposits)}`,
        ...(asksLoans
          ? [`Loans, after reserves = ${wholeRupees(deposits)} − ${rupees(deposit)} = ${wholeRupees(loans)}`]
          : []),
      ],
      mistakes: [
        asksLoans
          ? [deposits, 'You found the rise in deposits. The fresh cash ends up as reserves, so take it off.']
          : [loans, 'You left out the first deposit. That gives only the deposits that come from loans.'],
        [
          finish(deposit * (2 - ratio)),
          'You stopped after the first loan. Each loan is deposited and lent again, round after round.',
        ],
        [deposit * ratio, 'You multiplied by the reserve ratio, which gives only the first reserve. Divide by it.'],
        [
          finish(deposit * reservePercent),
          'You used the reserve percentage itself as the multiplier. The multiplier is 100 divided by it.',
        ],
        [deposits + deposit, 'You added the first deposit to the multiplied total, which already includes it.'],
      ],
    };
  },
});
