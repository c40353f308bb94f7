import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const secondYearInterest = defineFamily({
  draw(dice) {
    const [financed, down] = [dice.between(100_000, 400_000, 20_000), dice.between(20_000, 80_000, 10_000)];
    const instalment = (financed * dice.oneOf([30, 35, 40])) / 100;
    return { price: financed + down, down, instalment, rate: dice.oneOf([10, 12, 15]) };
  },
  pose({ price, down, instalment, rate }) {
    const interestOn = (amount: number) => (amount * rate) / 100;
    const financed = price - down;
    const left = financed + interestOn(financed) - instalment;
    return {
      stem: `A van with a cash price of ${rupees(price)} is bought on hire purchase for ${rupees(down)} down. Year-end instalments of ${rupees(instalment)} include interest at ${rate}% on the balance owed. What is the second year's interest?`,
      unit: wholeRupees,
      calculation: `((${price} - ${down}) * (1 + ${rate} / 100) - ${instalment}) * ${rate} / 100`,
      working: [
        `Interest for year 1 = (${rupees(price)} − ${rupees(down)}) × ${rate}% = ${rupees(interestOn(financed))}`,
        totalLine('Balance after one instalment', [financed, interestOn(financed), -instalment]),
        `Interest for year 2 = ${rupees(left)} × ${rate}% = ${wholeRupees(interestOn(left))}`,
      ],
      mistakes: [
        [interestOn(financed - instalment), 'You took the whole instalment as principal. Part of it is interest.'],
        [interestOn(financed), 'You gave the interest for year 1.'],
        [interestOn(price + interestOn(price) - instalment), 'You did not deduct the down payment.'],
        [interestOn(instalment), 'You charged interest on the instalment. It runs on the balance owed.'],
        [interestOn(left - instalment), 'You deducted two instalments. Only one is paid before year 2 ends.'],
      ],
    };
  },
});

export const cashPriceFromInstalments = defineFamily({
  draw(dice) {
    const rate = dice.oneOf([10, 20]);
    return { rate, down: dice.between(15_000, 45_000, 5000), instalment: (100 + rate) ** 2 * dice.between(2, 8) };
  },
  pose({ rate, down, instalment }) {
    const near = (instalment * 100) / (100 + rate);
    const far = (near * 100) / (100 + rate);
    const kept = 1 - rate / 100;
    return {
      stem: `A machine is bought for ${rupees(down)} down and two year-end instalments of ${rupees(instalment)}, which include interest at ${rate}% a year on the balance owed. What is its cash price?`,
      unit: wholeRupees,
      calculation: `${down} + ${instalment} / (1 + ${rate} / 100) + ${instalment} / (1 + ${rate} / 100) ^ 2`,
      working: [
        `Owed at the start of year 2 = ${rupees(instalment)} × 100 ÷ ${100 + rate} = ${rupees(near)}`,
        `Owed at the start of year 1 = (${rupees(near)} + ${rupees(instalment)}) × 100 ÷ ${100 + rate} = ${rupees(near + far)}`,
        totalLine('Cash price', [near + far, down], wholeRupees),
      ],
      mistakes: [
        [
          down + instalment * (kept + kept ** 2),
          `You took ${rate}% off each amount due. It includes the interest, so take off ${rate} parts in ${100 + rate}.`,
        ],
        [near + far, 'You left out the down payment.'],
        [down + 2 * far, "You took two years' interest out of both instalments."],
        [down + 2 * instalment, 'You gave the hire purchase price, which includes interest.'],
        [down + 2 * near, "You took only one year's interest out of the later instalment."],
      ],
    };
  },
});

export const lossOnRepossession = defineFamily({
  draw(dice) {
    const price = dice.between(200_000, 800_000, 40_000);
    return { price, rate: dice.oneOf([10, 15, 20]), owed: (price * dice.between(40, 55, 5)) / 100 };
  },
  pose({ price, rate, owed }) {
    const valueAfter = (years: number) => price * (1 - rate / 100) ** years;
    return {
      stem: `A lorry with a cash price of ${rupees(price)} is repossessed after two years, cancelling the ${rupees(owed)} still owed. The hirer charges depreciation at ${rate}% a year on the written down value. What is the hirer's loss on repossession?`,
      unit: wholeRupees,
      calculation: `${price} * (1 - ${rate} / 100) ^ 2 - ${owed}`,
      working: [
        `Book value = ${rupees(price)} × ${100 - rate}% × ${100 - rate}% = ${rupees(valueAfter(2))}`,
        totalLine('Loss', [valueAfter(2), -owed], wholeRupees),
      ],
      mistakes: [
        [price * (1 - (2 * rate) / 100) - owed, 'You used the straight line method.'],
        [valueAfter(3) - owed, "You charged three years' depreciation."],
        [valueAfter(1) - owed, "You charged one year's depreciation. It runs up to the repossession."],
        [price - owed, 'You ignored depreciation. Compare the debt with the book value.'],
        [valueAfter(2), 'You wrote off the whole book value. Deduct the debt cancelled.'],
      ],
    };
  },
});
