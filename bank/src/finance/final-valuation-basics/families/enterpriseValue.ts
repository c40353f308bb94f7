import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${figure(value)} crore`;

export const enterpriseValue = defineFamily({
  draw: (dice) => ({
    shares: dice.between(4, 10),
    price: dice.between(120, 240, 20),
    book: dice.between(50, 90, 10),
    debt: dice.between(200, 500, 50),
    preference: dice.between(50, 110, 20),
    cash: dice.between(60, 160, 20),
  }),
  pose({ shares, price, book, debt, preference, cash }) {
    const equity = shares * price;
    const value = equity + debt + preference - cash;
    return {
      stem: `A company's ${shares} crore shares have a book value of ${rupees(book)} and a price of ${rupees(price)} each. Its debt is worth ${crore(debt)} and its preference shares ${crore(preference)}. It holds surplus cash of ${crore(cash)}. What value does the market put on its operations as a whole?`,
      unit: crore,
      calculation: `${shares} * ${price} + ${debt} + ${preference} - ${cash}`,
      working: [
        `Market capitalisation = ${shares} × ${price} = ${crore(equity)}`,
        `Enterprise value = ${figure(equity)} + ${debt} + ${preference} − ${cash} = ${crore(value)}`,
      ],
      mistakes: [
        [value + 2 * cash, 'You added the cash. It is not part of the operations, so deduct it.'],
        [value + cash, 'You did not deduct the surplus cash.'],
        [value - preference, 'You left out the preference shares, which also fund the business.'],
        [value - shares * (price - book), 'You took the equity at book value. Use its market price.'],
        [equity, 'You stopped at the market value of the equity.'],
        [value + shares * book, 'You added the book value of equity too. The share price already reflects it.'],
      ],
    };
  },
});
