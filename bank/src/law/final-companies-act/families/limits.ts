import { defineFamily } from '@cma/bank/family.ts';
import { figure, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${figure(value)} crore`;
const lakh: Unit = (value) => `₹${figure(value)} lakh`;

export const lendingHeadroom = defineFamily({
  draw: (dice) => ({
    capital: dice.between(40, 120, 10),
    reserves: dice.between(30, 150, 10),
    premium: dice.between(10, 30, 5),
    existing: dice.between(12, 36, 2),
  }),
  pose({ capital, reserves, premium, existing }) {
    const funds = capital + reserves + premium;
    const [onFunds, onReserves] = [funds * 0.6, reserves + premium];
    const limit = Math.max(onFunds, onReserves);
    const higher = onFunds > onReserves ? `(${capital} + ${reserves} + ${premium}) * 0.6` : `${reserves} + ${premium}`;
    return {
      stem: `A manufacturer has, in ₹ crore, paid-up capital ${capital}, free reserves ${reserves} and securities premium ${premium}. It has lent and invested ${existing}. How much more may it lend to unrelated companies without a special resolution?`,
      unit: crore,
      calculation: `${higher} - ${existing}`,
      working: [
        `Limit on capital, free reserves and premium = ${funds} × 60% = ${crore(onFunds)}`,
        `Limit on free reserves and premium = ${reserves} + ${premium} = ${crore(onReserves)}`,
        `Room under the higher limit = ${figure(limit)} − ${existing} = ${crore(limit - existing)}`,
      ],
      mistakes: [
        [Math.min(onFunds, onReserves) - existing, 'You took the lower of the two limits. The higher one applies.'],
        [limit, 'You gave the whole limit. Loans and investments already made count towards it.'],
        [funds - existing, 'You took all of the capital, reserves and premium. That is the limit for borrowing.'],
        [
          Math.max((capital + reserves) * 0.6, reserves) - existing,
          'You left out the securities premium, which counts in both limits.',
        ],
      ],
    };
  },
});

export const dividendFromReserves = defineFamily({
  // Reserves are at least a third of capital, so the floor of 15% never binds.
  draw: (dice) => ({
    capital: dice.between(400, 900, 50),
    reserves: dice.between(300, 800, 20),
    loss: dice.between(8, 26, 2),
  }),
  pose({ capital, reserves, loss }) {
    const drawn = (capital + reserves) / 10;
    return {
      stem: `A company has paid-up equity capital of ${lakh(capital)} and free reserves of ${lakh(reserves)}, all general reserve, in its latest audited statements. It then loses ${lakh(loss)} this year. Ignoring the cap on the rate, what is the largest dividend payable from reserves?`,
      unit: lakh,
      calculation: `(${capital} + ${reserves}) * 10 / 100 - ${loss}`,
      working: [
        `Most that may be drawn = (${capital} + ${reserves}) × 10% = ${lakh(drawn)}`,
        `The reserves left, ${lakh(reserves - drawn)}, are above 15% of the capital.`,
        `Dividend after meeting the loss = ${figure(drawn)} − ${loss} = ${lakh(drawn - loss)}`,
      ],
      mistakes: [
        [drawn, "You gave the whole sum drawn. It must first meet the year's loss."],
        [reserves / 10 - loss, 'You took 10% of the reserves alone. The base includes paid-up capital.'],
        [capital / 10 - loss, 'You took 10% of the capital alone. The base includes free reserves.'],
        [reserves - capital * 0.15 - loss, 'You kept 15% of capital in reserve, but missed the 10% cap on drawing.'],
        [(capital + reserves) * 0.15 - loss, 'You drew 15%. That rate is for the reserves that must remain.'],
      ],
    };
  },
});

export const managingDirectorCeiling = defineFamily({
  draw(dice) {
    const profit = dice.between(900, 2400, 60);
    return { profit, tax: profit / 3 + dice.between(-40, 40, 20), gain: dice.between(60, 200, 20) };
  },
  pose({ profit, tax, gain }) {
    const net = profit + tax - gain;
    return {
      stem: `A public manufacturer's profit before directors' pay is ${lakh(profit)}, after charging income tax of ${lakh(tax)} and crediting a capital profit of ${lakh(gain)} on land. What is the ordinary ceiling on the pay of its managing director, the one executive on its Board?`,
      unit: lakh,
      calculation: `(${profit} + ${tax} - ${gain}) * 5 / 100`,
      working: [
        `Net profit, before tax and without the capital profit = ${figure(profit)} + ${tax} − ${gain} = ${lakh(net)}`,
        `Ceiling for one managing director = ${figure(net)} × 5% = ${lakh(net * 0.05)}`,
      ],
      mistakes: [
        [(profit - gain) * 0.05, 'You did not add back income tax, which is not deducted for this purpose.'],
        [(profit + tax) * 0.05, 'You kept the capital profit, for which no credit is given.'],
        [net * 0.11, 'You used 11%, which is the ceiling for all directors together.'],
        [net * 0.1, 'You used 10%, which is for two or more managing or whole-time directors.'],
        [profit * 0.05, 'You took the profit as stated. It must be adjusted under section 198.'],
      ],
    };
  },
});

export const lossOfOfficeCompensation = defineFamily({
  draw(dice) {
    const first = dice.between(30, 72, 6);
    const second = first + dice.between(3, 12, 3);
    return { first, second, third: second + dice.between(6, 15, 3), yearsLeft: dice.oneOf([1.5, 2, 2.5, 3.5, 4]) };
  },
  pose({ first, second, third, yearsLeft }) {
    const average = (first + second + third) / 3;
    const years = Math.min(yearsLeft, 3);
    return {
      stem: `A company ends its managing director's contract, through no fault of hers, with ${yearsLeft} years of her second term left. In the last three years she earned ${lakh(first)}, ${lakh(second)} and, most recently, ${lakh(third)}. What is the highest lawful compensation?`,
      unit: lakh,
      calculation: `(${first} + ${second} + ${third}) / 3 * ${years}`,
      working: [
        `Average remuneration = (${first} + ${second} + ${third}) ÷ 3 = ${lakh(average)}`,
        `For the shorter of the term left and three years = ${figure(average)} × ${years} = ${lakh(average * years)}`,
      ],
      mistakes: [
        [average * Math.max(yearsLeft, 3), 'You took the longer of the term left and three years. Take the shorter.'],
        [third * years, "You used the latest year's pay. The base is the average of three years."],
        [average * 5, 'You paid for a full term of five years.'],
        [average, "You gave one year's average pay. Multiply it by the period allowed."],
        [first * years, "You used the lowest year's pay. The base is the average of three years."],
      ],
    };
  },
});
