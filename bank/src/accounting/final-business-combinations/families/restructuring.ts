import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';

const shareCount = measure('shares');

export const sharesForAbsorption = defineFamily({
  draw(dice) {
    const book = dice.between(5_000_000, 9_000_000, 500_000);
    return {
      book,
      agreed: book + dice.between(600_000, 1_800_000, 200_000),
      liabilities: dice.between(1_000_000, 2_000_000, 200_000),
      capital: dice.between(2_000_000, 3_000_000, 500_000),
      value: dice.oneOf([16, 20, 25, 40]),
    };
  },
  pose({ book, agreed, liabilities, capital, value }) {
    const net = agreed - liabilities;
    return {
      stem: `A company with share capital of ${rupees(capital)} is absorbed. Its assets, ${rupees(book)} in the books, are agreed at ${rupees(agreed)}, and its liabilities of ${rupees(liabilities)} are taken over. The buyer pays in its own ₹10 shares, valued at ${rupees(value)}. How many make a fair exchange?`,
      unit: shareCount,
      calculation: `(${agreed} - ${liabilities}) / ${value}`,
      working: [
        totalLine('Net assets taken over', [agreed, -liabilities]),
        `Shares to issue = ${rupees(net)} ÷ ${rupees(value)} = ${shareCount(net / value)}`,
      ],
      mistakes: [
        [net / 10, "You divided by the face value of the buyer's shares, not their agreed value."],
        [agreed / value, 'You did not deduct the liabilities taken over.'],
        [(book - liabilities) / value, 'You used the book value of the assets.'],
        [capital / value, 'You paid for the share capital, not for the net assets.'],
        [(net - capital) / value, 'You deducted the share capital as if it were a liability.'],
      ],
    };
  },
});

export const reconstructionSurplus = defineFamily({
  draw(dice) {
    const shares = dice.between(200_000, 400_000, 50_000);
    const reducedTo = dice.oneOf([4, 6]);
    return {
      shares,
      reducedTo,
      waived: dice.between(150_000, 350_000, 50_000),
      arrears: dice.between(60_000, 140_000, 20_000),
      losses: shares * 4 - dice.between(200_000, 400_000, 50_000),
      writeDown: dice.between(110_000, 270_000, 40_000),
    };
  },
  pose({ shares, reducedTo, waived, arrears, losses, writeDown }) {
    const released = shares * (10 - reducedTo);
    const surplus = released + waived - losses - writeDown;
    return {
      stem: `A scheme reduces ${figure(shares)} fully paid ₹10 shares to ${rupees(reducedTo)} each. Creditors waive ${rupees(waived)}, and unrecorded preference arrears of ${rupees(arrears)} are cancelled. Losses of ${rupees(losses)} are written off, and plant is written down by ${rupees(writeDown)}. What is left in the Reconstruction Account?`,
      unit: wholeRupees,
      calculation: `${shares} * (10 - ${reducedTo}) + ${waived} - ${losses} - ${writeDown}`,
      working: [
        `Shareholders' sacrifice = ${figure(shares)} × ${rupees(10 - reducedTo)} = ${rupees(released)}`,
        'The arrears were not in the books, so cancelling them needs no entry.',
        totalLine('Balance', [released, waived, -losses, -writeDown]),
      ],
      mistakes: [
        [
          surplus - released + shares * reducedTo,
          `You reduced each share by ${rupees(reducedTo)}, not to ${rupees(reducedTo)}.`,
        ],
        [surplus + arrears, 'You credited the arrears, which were not a recorded liability.'],
        [surplus - waived, "You left out the creditors' sacrifice."],
        [surplus + writeDown, 'You left out the write-down of plant.'],
        [surplus - arrears, 'You debited the arrears, as if they had been paid.'],
      ],
    };
  },
});
