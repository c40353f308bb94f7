import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent, round, rupees } from '@cma/bank/units.ts';

export const valueOfUnit = defineFamily({
  draw: (dice) => ({
    cost: dice.between(200, 600, 50),
    rise: dice.oneOf([20, 25, 30, 40, 50]),
    index: dice.between(1000, 2400, 200),
    cash: dice.between(20, 60, 5),
    owed: dice.between(12, 30, 2),
    count: dice.oneOf([16, 20, 25]),
  }),
  pose({ cost, rise, index, cash, owed, count }) {
    const [now, market] = [(index * (100 + rise)) / 100, (cost * (100 + rise)) / 100];
    const net = market + cash - owed;
    return {
      stem: `An index fund bought its shares for ₹${cost} crore with the index at ${figure(index)}. The index is now ${figure(now)}. The fund has cash of ₹${cash} crore, owes ₹${owed} crore and has ${count} crore units. With no load, at what price should it redeem a unit?`,
      unit: rupees,
      calculation: `(${cost} * ${now} / ${index} + ${cash} - ${owed}) / ${count}`,
      working: [
        'Units are redeemed at net asset value, with the holdings at market value.',
        `Value of the shares = ${cost} × ${figure(now)} ÷ ${figure(index)} = ₹${figure(market)} crore`,
        `NAV = (${figure(market)} + ${cash} − ${owed}) ÷ ${count} = ${rupees(net / count)}`,
      ],
      mistakes: [
        [(cost + cash - owed) / count, 'You took the shares at cost. NAV uses their market value.'],
        [(net + owed) / count, 'You did not deduct what the fund owes.'],
        [(net - cash) / count, 'You left out the cash, which belongs to the unitholders too.'],
        [(net - cost) / count, 'You counted the rise in the shares instead of their whole value.'],
      ],
    };
  },
});

export const unitHoldersReturn = defineFamily({
  draw: (dice) => ({
    opening: dice.between(20, 50, 5),
    rise: dice.between(0.8, 2.4, 0.2),
    dividend: dice.between(0.3, 0.9, 0.1),
    gains: dice.between(0.2, 0.6, 0.1),
    months: dice.oneOf([4, 6, 8]),
  }),
  pose({ opening, rise, dividend, gains, months }) {
    const [closing, earned] = [round(opening + rise, 2), rise + dividend + gains];
    const yearly = (amount: number, base = opening) => (amount / base) * (1200 / months);
    return {
      stem: `A unit was bought at an NAV of ${rupees(opening)}. In ${months} months it paid a dividend of ${rupees(dividend)} and distributed capital gains of ${rupees(gains)}, and its NAV ended at ${rupees(closing)}. What yearly rate did the holder earn, without compounding?`,
      unit: percent,
      calculation: `(${closing} - ${opening} + ${dividend} + ${gains}) / ${opening} * 12 / ${months} * 100`,
      working: [
        `Total gain = ${rupees(closing)} − ${rupees(opening)} + ${rupees(dividend)} + ${rupees(gains)} = ${rupees(earned)}`,
        `Yearly rate = ${rupees(earned)} ÷ ${rupees(opening)} × 12 ÷ ${months} × 100 = ${percent(yearly(earned))}`,
      ],
      mistakes: [
        [(earned / opening) * 100, `You gave the return for ${months} months. Scale it to a year.`],
        [yearly(rise), 'You took the rise in NAV alone. What was paid out is part of the return.'],
        [yearly(rise + dividend), 'You left out the capital gains distributed. They are no longer in the closing NAV.'],
        [yearly(earned, closing), 'You divided by the closing NAV. The sum invested was the opening NAV.'],
      ],
    };
  },
});

export const returnFundMustEarn = defineFamily({
  draw: (dice) => ({
    own: dice.between(12, 18),
    initial: dice.between(3, 6, 0.5),
    recurring: dice.between(1, 2.25, 0.25),
  }),
  pose({ own, initial, recurring }) {
    const invested = 1 - initial / 100;
    return {
      stem: `Kiran can earn ${percent(own)} a year by investing directly. An overseas fund takes ${percent(initial)} of his money as initial expenses, and charges ${percent(recurring)} a year on the rest. What must its portfolio earn to give him the same yearly income?`,
      unit: (value) => `${fixed(2)(value)}%`,
      calculation: `${own} / (1 - ${initial} / 100) + ${recurring}`,
      working: [
        'Less than all his money is invested, and that part must earn his return as well as the yearly charge.',
        `Return needed = ${percent(own)} ÷ (1 − ${percent(initial)}) + ${percent(recurring)} = ${fixed(2)(own / invested + recurring)}%`,
      ],
      mistakes: [
        [
          own + initial + recurring,
          'You added the initial expenses as though they recurred. They reduce the sum invested, once.',
        ],
        [own + recurring, 'You ignored the initial expenses.'],
        [own / invested, 'You ignored the yearly charge.'],
        [own * invested + recurring, 'You multiplied by the share invested. A smaller sum must earn more, so divide.'],
      ],
    };
  },
});
