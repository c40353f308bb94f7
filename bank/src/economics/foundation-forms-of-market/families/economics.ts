import { defineFamily } from '@cma/bank/family.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { rupees } from '@cma/bank/units.ts';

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
        [newRevenue, 'You stopped at the new total revenue. Deduct the old total revenue.'],
        [price, 'You valued all the units at the old price. The price must fall to sell the extra unit.'],
      ],
    };
  },
});
