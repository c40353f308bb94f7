import { defineFamily } from '@cma/bank/family.ts';
import { figure, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${figure(value)} crore`;
const lakh: Unit = (value) => `₹${figure(value)} lakh`;

export const borrowingHeadroom = defineFamily({
  draw: (dice) => ({
    capital: dice.between(40, 90, 10),
    reserves: dice.between(20, 60, 5),
    premium: dice.between(6, 14, 2),
    revaluation: dice.between(7, 19, 2),
    termLoans: dice.between(25, 50, 5),
  }),
  pose({ capital, reserves, premium, revaluation, termLoans }) {
    const limit = capital + reserves + premium;
    const room = limit - termLoans;
    return {
      stem: `A public company has, in ₹ crore, paid-up capital ${capital}, free reserves ${reserves}, securities premium ${premium}, revaluation reserve ${revaluation} and long-term loans ${termLoans}. How much more may its Board borrow long-term without a special resolution?`,
      unit: crore,
      calculation: `${capital} + ${reserves} + ${premium} - ${termLoans}`,
      working: [
        `Limit, from capital, free reserves and premium = ${capital} + ${reserves} + ${premium} = ${crore(limit)}`,
        `Room left after existing loans = ${limit} − ${termLoans} = ${crore(room)}`,
      ],
      mistakes: [
        [limit, 'You gave the whole limit. Money already borrowed counts towards it.'],
        [room + revaluation, 'You included the revaluation reserve, which is not a free reserve.'],
        [2 * limit - termLoans, 'You doubled the limit. The ratio of 2:1 belongs to a buy-back.'],
        [room - premium, 'You left out the securities premium, which counts towards the limit.'],
        [room - reserves, 'You left out the free reserves, which count towards the limit.'],
      ],
    };
  },
});

export const leastCsrSpending = defineFamily({
  draw(dice) {
    const first = dice.between(600, 1500, 50);
    const second = first + dice.between(100, 500, 50);
    const third = second + dice.between(100, 600, 50);
    return (first + second + third) % 150 === 0 ? { first, second, third } : null;
  },
  pose({ first, second, third }) {
    const average = (first + second + third) / 3;
    return {
      stem: `A company bound to spend on corporate social responsibility made net profits of ${lakh(first)}, ${lakh(second)} and, most recently, ${lakh(third)} in the three preceding years. What must it spend this year, at least?`,
      unit: lakh,
      calculation: `(${first} + ${second} + ${third}) / 3 * 2 / 100`,
      working: [
        `Average net profit = (${figure(first)} + ${figure(second)} + ${figure(third)}) ÷ 3 = ${lakh(average)}`,
        `Least spending = ${figure(average)} × 2% = ${lakh(average * 0.02)}`,
      ],
      mistakes: [
        [third * 0.02, "You took 2% of the latest year's profit. The base is the average of three years."],
        [average * 0.06, "You took 2% of the three years' total without averaging it."],
        [average * 0.05, "You used 5%, which is the Board's limit for charitable donations."],
        [average * 0.01, 'You used 1%. The rate is 2% of the average net profit.'],
      ],
    };
  },
});
