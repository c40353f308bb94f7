import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const dividendOnPaidUpCapital = defineFamily({
  draw(dice) {
    const called = dice.between(600_000, 1_200_000, 100_000);
    return {
      authorised: called + dice.between(300_000, 800_000, 100_000),
      called,
      arrears: dice.between(50_000, 90_000, 10_000),
      advance: dice.between(20_000, 30_000, 5000),
      rate: dice.oneOf([10, 12, 15, 20]),
    };
  },
  pose({ authorised, called, arrears, advance, rate }) {
    const paid = called - arrears;
    const on = (capital: number) => (capital * rate) / 100;
    return {
      stem: `Authorised capital is ${rupees(authorised)}, called-up capital ${rupees(called)}, calls in arrears ${rupees(arrears)} and calls in advance ${rupees(advance)}. Under Table F, what does a dividend of ${rate}% come to?`,
      unit: wholeRupees,
      calculation: `(${called} - ${arrears}) * ${rate} / 100`,
      working: [
        'Dividend is paid on paid-up capital. Calls in advance earn none.',
        totalLine('Paid-up capital', [called, -arrears]),
        `Dividend = ${rupees(paid)} × ${rate}% = ${wholeRupees(on(paid))}`,
      ],
      mistakes: [
        [on(called), 'You used called-up capital. Deduct the calls in arrears.'],
        [on(paid + advance), 'You included calls in advance, which earn no dividend.'],
        [on(paid - advance), 'You deducted calls in advance, which were never part of called-up capital.'],
        [on(authorised), 'You used authorised capital, which is just the most that may be issued.'],
        [on(called) - arrears, 'You deducted the arrears from the dividend. Deduct them from the capital.'],
      ],
    };
  },
});

export const materialsConsumed = defineFamily({
  draw: (dice) => ({
    opening: dice.between(60_000, 180_000, 10_000),
    purchases: dice.between(500_000, 900_000, 20_000),
    inwards: dice.between(15_000, 35_000, 5000),
    outwards: dice.between(18_000, 42_000, 6000),
    closing: dice.between(60_000, 180_000, 10_000),
  }),
  pose({ opening, purchases, inwards, outwards, closing }) {
    const amounts = [opening, purchases, inwards, -closing];
    const consumed = totalOf(amounts);
    return {
      stem: `Raw material stock was ${rupees(opening)} at the start and ${rupees(closing)} at the end. Purchases were ${rupees(purchases)}, carriage inwards ${rupees(inwards)} and carriage outwards ${rupees(outwards)}. What is the cost of materials consumed?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Carriage inwards is part of the cost of materials. Carriage outwards goes to other expenses.',
        totalLine('Materials consumed', amounts),
      ],
      mistakes: [
        [consumed - inwards, 'You left out carriage inwards, which is part of the cost of purchase.'],
        [consumed + outwards, 'You included carriage outwards, which is a selling expense.'],
        [closing + purchases + inwards - opening, 'You swapped the opening and closing stocks.'],
        [consumed + closing, 'You did not deduct the closing stock, which is still unused.'],
        [consumed - opening, 'You left out the opening stock, which was used in the year.'],
      ],
    };
  },
});

export const reservesAndSurplus = defineFamily({
  draw: (dice) => ({
    general: dice.between(400_000, 900_000, 50_000),
    premium: dice.between(120_000, 300_000, 20_000),
    provision: dice.between(50_000, 110_000, 10_000),
    loss: dice.between(70_000, 190_000, 10_000),
  }),
  pose({ general, premium, provision, loss }) {
    const amounts = [general, premium, -loss];
    const total = totalOf(amounts);
    return {
      stem: `A company has general reserve of ${rupees(general)}, securities premium of ${rupees(premium)}, provision for tax of ${rupees(provision)} and a debit balance of ${rupees(loss)} in profit and loss. What is the total of Reserves and surplus?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'The debit balance is a negative surplus. The provision for tax is a liability, not a reserve.',
        totalLine('Reserves and surplus', amounts),
      ],
      mistakes: [
        [total + 2 * loss, 'You added the debit balance. It is a loss, so deduct it.'],
        [total + loss, 'You left out the debit balance. It is deducted here, not shown as an asset.'],
        [total + provision, 'You included the provision for tax, which is a liability.'],
        [total - premium, 'You left out securities premium. It is shown among reserves, not in share capital.'],
        [total - provision, 'You deducted the provision for tax, which has already been charged to profit.'],
      ],
    };
  },
});

export const longTermPartOfLoan = defineFamily({
  draw: (dice) => ({
    instalment: dice.between(50_000, 200_000, 25_000),
    count: dice.between(10, 20, 2),
    interest: dice.between(20_000, 45_000, 5000),
  }),
  pose({ instalment, count, interest }) {
    const loan = instalment * count;
    const current = instalment * 4;
    return {
      stem: `On 31 March a term loan stands at ${rupees(loan)}, besides accrued interest of ${rupees(interest)}. It is repayable in quarterly instalments of ${rupees(instalment)}, the next on 31 May. How much is shown under Long-term borrowings?`,
      unit: wholeRupees,
      calculation: `${loan} - 4 * ${instalment}`,
      working: [
        `Due within twelve months = 4 × ${rupees(instalment)} = ${rupees(current)}`,
        totalLine('Long-term borrowings', [loan, -current]),
      ],
      mistakes: [
        [loan, 'You showed the whole loan. Instalments due within twelve months are current.'],
        [loan - instalment, 'You removed one instalment. Four fall due within twelve months.'],
        [loan - current + interest, 'You included accrued interest, which goes under other current liabilities.'],
        [loan - current - interest, 'You deducted accrued interest, which was never part of the loan balance.'],
        [current, 'This is the current part of the loan.'],
      ],
    };
  },
});
