import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${fixed(2)(value)} crore`;
const share: Unit = (value) => `${fixed(2)(value)}%`;

export const basicIndicatorCharge = defineFamily({
  draw(dice) {
    const earliest = dice.between(300, 800, 50);
    return { earliest, deficit: dice.between(60, 150, 30), latest: earliest + dice.between(100, 300, 50) };
  },
  pose({ earliest, deficit, latest }) {
    const positive = earliest + latest;
    return {
      stem: `A bank's gross income for the last three years, oldest first, was ₹${earliest} crore, −₹${deficit} crore and ₹${figure(latest)} crore. What capital does it need for operational risk under the simplest of the Basel II approaches?`,
      unit: crore,
      calculation: `(${earliest} + ${latest}) / 2 * 0.15`,
      working: [
        'The basic indicator approach takes 15% of the average for the years with positive gross income.',
        `Average = (${earliest} + ${figure(latest)}) ÷ 2 = ₹${figure(positive / 2)} crore`,
        `Capital = ${figure(positive / 2)} × 15% = ${crore((positive / 2) * 0.15)}`,
      ],
      mistakes: [
        [((positive - deficit) / 3) * 0.15, 'You averaged all three years. A negative year is left out.'],
        [(positive / 3) * 0.15, 'You left the negative year out of the sum, but still divided by three.'],
        [latest * 0.15, 'You used the latest year alone.'],
        [positive * 0.15, 'You took 15% of the total. Use the average.'],
        [(positive / 2) * 0.12, 'You used 12%, a factor of the standardised approach. The basic indicator takes 15%.'],
      ],
    };
  },
});

export const capitalForGuarantees = defineFamily({
  draw: (dice) => ({
    financial: dice.between(300, 800, 100),
    performance: dice.between(200, 600, 100),
    trade: dice.between(250, 750, 250),
    weight: dice.oneOf([20, 30, 50]),
  }),
  pose({ financial, performance, trade, weight }) {
    const equivalent = financial + performance / 2 + trade / 5;
    const capitalOn = (amount: number) => ((amount * weight) / 100) * 0.09;
    return {
      stem: `For companies with a risk weight of ${weight}%, a bank has issued guarantees of loans for ₹${financial} crore, performance bonds for ₹${performance} crore, and short trade letters of credit, secured on the shipments, for ₹${trade} crore. At the Basel conversion factors and a 9% capital ratio, what capital do these need?`,
      unit: crore,
      calculation: `(${financial} + ${performance} * 0.5 + ${trade} * 0.2) * ${weight} / 100 * 0.09`,
      working: [
        `Credit equivalent = ${financial} × 100% + ${performance} × 50% + ${trade} × 20% = ₹${figure(equivalent)} crore`,
        `Capital = ${figure(equivalent)} × ${weight}% × 9% = ${crore(capitalOn(equivalent))}`,
      ],
      mistakes: [
        [
          capitalOn(financial + performance + trade),
          'You took every item at its face amount, with no conversion factors.',
        ],
        [equivalent * 0.09, "You left out the companies' risk weight."],
        [capitalOn(equivalent + performance / 2), 'You converted the performance bonds at 100%. They take 50%.'],
        [capitalOn(equivalent - financial / 2), 'You converted the guarantees of loans at 50%. They take 100%.'],
        [capitalOn(equivalent - trade / 5), 'You left out the letters of credit. They take 20%.'],
      ],
    };
  },
});

export const returnOnCommitment = defineFamily({
  draw(dice) {
    const limit = dice.between(200, 1000, 100);
    return {
      limit,
      drawn: (limit * dice.between(50, 80, 10)) / 100,
      rate: dice.between(9, 12),
      upFront: dice.oneOf([0.5, 1]),
      fee: dice.oneOf([0.4, 0.5, 0.6]),
    };
  },
  pose({ limit, drawn, rate, upFront, fee }) {
    const unused = limit - drawn;
    const income = (drawn * rate + limit * upFront + unused * fee) / 100;
    const earned = (income / drawn) * 100;
    return {
      stem: `A bank commits a one-year line of ₹${figure(limit)} lakh at ${rate}% interest, with an up-front fee of ${upFront}% of the line and a commitment fee of ${fee}% on what is unused. The borrower uses ₹${drawn} lakh all year. Ignoring timing and reserves, what does the bank earn on the funds that it lends?`,
      unit: share,
      calculation: `(${drawn} * ${rate} + ${limit} * ${upFront} + (${limit} - ${drawn}) * ${fee}) / ${drawn}`,
      working: [
        `Income = ${drawn} × ${rate}% + ${figure(limit)} × ${upFront}% + ${unused} × ${fee}% = ₹${figure(income)} lakh`,
        `Return = ${figure(income)} ÷ ${drawn} = ${share(earned)}`,
      ],
      mistakes: [
        [(income / limit) * 100, 'You divided by the whole line. The bank funds just the part drawn.'],
        [earned - (limit * upFront) / drawn, 'You left out the up-front fee.'],
        [earned + fee, 'You charged the commitment fee on the whole line.'],
        [earned + (unused * rate) / drawn, 'You charged interest on the whole line.'],
        [rate, 'You counted the interest alone. The fees are part of the return.'],
      ],
    };
  },
});
