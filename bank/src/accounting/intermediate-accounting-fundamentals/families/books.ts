import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const capitalisedCost = defineFamily({
  draw: (dice) => ({
    price: dice.between(100_000, 240_000, 10_000),
    overhaul: dice.between(20_000, 40_000, 2000),
    freight: dice.between(5000, 9000, 500),
    repairs: dice.between(11_000, 17_000, 1000),
  }),
  pose({ price, overhaul, freight, repairs }) {
    const steps = [price, freight, overhaul];
    const cost = totalOf(steps);
    return {
      stem: `A second-hand lathe costs ${rupees(price)}, with freight of ${rupees(freight)}. Repairs cost ${rupees(overhaul)} to make it usable, and routine repairs cost ${rupees(repairs)} six months later. What is the capital expenditure?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Everything spent to make the lathe ready for use is capital.',
        totalLine('Capital expenditure', steps),
      ],
      mistakes: [
        [
          cost - overhaul,
          'You treated the initial repairs as revenue. They made the lathe usable, so they are capital.',
        ],
        [cost + repairs, 'You included the routine repairs. They only maintain the lathe.'],
        [cost - freight, 'You left out freight. Bringing an asset to its site is part of its cost.'],
        [price, 'You took the price alone. Add the costs of making the lathe ready for use.'],
      ],
    };
  },
});

export const amendedCashBook = defineFamily({
  draw: (dice) => ({
    balance: dice.between(20_000, 40_000, 500),
    charges: dice.between(600, 1400, 100),
    dividend: dice.between(2000, 6000, 500),
    unpresented: dice.between(5200, 12_200, 1000),
  }),
  pose({ balance, charges, dividend, unpresented }) {
    const steps = [balance, dividend, -charges];
    const amended = totalOf(steps);
    return {
      stem: `A cash book shows ${rupees(balance)} at the bank. It omits bank charges of ${rupees(charges)} and a dividend of ${rupees(dividend)} collected by the bank. Unpresented cheques are ${rupees(unpresented)}. What is the amended cash book balance?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Enter what the cash book lacks. Unpresented cheques are already in it.',
        totalLine('Amended balance', steps),
      ],
      mistakes: [
        [amended + unpresented, 'You added the unpresented cheques. That gives the bank statement balance.'],
        [amended - unpresented, 'You deducted the unpresented cheques. The cash book has already deducted them.'],
        [amended + 2 * charges, 'You added the bank charges. They are a payment.'],
        [amended - 2 * dividend, 'You deducted the dividend. It is a receipt.'],
      ],
    };
  },
});

export const cashBookFromStatement = defineFamily({
  draw: (dice) => ({
    overdraft: dice.between(30_000, 80_000, 1000),
    unpresented: dice.between(4000, 14_000, 500),
    uncredited: dice.between(4000, 14_000, 500),
  }),
  pose({ overdraft, unpresented, uncredited }) {
    const steps = [overdraft, unpresented, -uncredited];
    return {
      stem: `A bank statement shows an overdraft of ${rupees(overdraft)}. Cheques issued for ${rupees(unpresented)} are unpresented, and deposits of ${rupees(uncredited)} are not yet credited. What overdraft does the cash book show?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'The cash book has both items. The cheques issued raise its overdraft, and the deposits lower it.',
        totalLine('Cash book overdraft', steps),
      ],
      mistakes: [
        [
          overdraft - unpresented + uncredited,
          'You used the rules for a favourable balance. An overdraft reverses them.',
        ],
        [overdraft + unpresented + uncredited, 'You added the deposits. They reduce the overdraft in the cash book.'],
        [overdraft - unpresented - uncredited, 'You deducted the cheques issued. They raise the cash book overdraft.'],
        [overdraft + unpresented, 'You left out the deposits. The cash book has already recorded them.'],
        [overdraft - uncredited, 'You left out the cheques issued. The cash book has already recorded them.'],
      ],
    };
  },
});

export const suspenseBalance = defineFamily({
  draw: (dice) => ({
    undercast: dice.between(1000, 4000, 500),
    interest: dice.between(2100, 4900, 200),
    omitted: dice.between(1200, 6000, 400),
  }),
  pose({ undercast, interest, omitted }) {
    const difference = undercast + 2 * interest;
    return {
      stem: `The sales book is undercast by ${rupees(undercast)}, interest received of ${rupees(interest)} is debited to the Interest Account, and a credit purchase of ${rupees(omitted)} is wholly unrecorded. By how much does the trial balance disagree?`,
      unit: rupees,
      calculation: `${undercast} + 2 * ${interest}`,
      working: [
        'The undercast and the wrong-side posting both leave credits below debits. A complete omission makes no difference.',
        `Difference = ${rupees(undercast)} + 2 × ${rupees(interest)} = ${rupees(difference)}`,
      ],
      mistakes: [
        [undercast + interest, 'You counted the interest once. A posting on the wrong side counts twice.'],
        [difference + omitted, 'You included the unrecorded purchase. It is missing from both sides.'],
        [difference + undercast, 'You doubled the undercast too. Only a posting on the wrong side is doubled.'],
        [2 * interest - undercast, 'You set the errors against each other. Both leave the credits short.'],
        [2 * interest, 'You left out the undercast. It affects the Sales Account alone, so it counts.'],
      ],
    };
  },
});

const digitsOf = (life: number) => (life * (life + 1)) / 2;

export const sumOfDigitsCharge = defineFamily({
  draw(dice) {
    const [life, scrap] = [dice.oneOf([5, 6, 8, 10]), dice.between(10_000, 40_000, 5000)];
    return { cost: digitsOf(life) * dice.between(6000, 20_000, 2000) + scrap, scrap, life };
  },
  pose({ cost, scrap, life }) {
    const digits = digitsOf(life);
    const part = (cost - scrap) / digits;
    return {
      stem: `Plant costs ${rupees(cost)}, lasts ${life} years and has a residual value of ${rupees(scrap)}. What is the second year's depreciation by the sum of the years' digits method?`,
      unit: wholeRupees,
      calculation: `(${cost} - ${scrap}) * ${life - 1} / ${digits}`,
      working: [
        `Sum of the digits = ${life} × ${life + 1} ÷ 2 = ${digits}`,
        `Year 2 begins with ${life - 1} years of life left.`,
        `Depreciation = (${rupees(cost)} − ${rupees(scrap)}) × ${life - 1} ÷ ${digits} = ${wholeRupees(part * (life - 1))}`,
      ],
      mistakes: [
        [part * 2, 'You gave year 2 the digit 2. The digits run downwards, from the full life.'],
        [(cost * (life - 1)) / digits, 'You ignored the residual value. Deduct it first.'],
        [part * life, "You found the first year's charge."],
        [(cost - scrap) / life, 'You used the straight line method.'],
        [part * (2 * life - 1), 'You added the charges of both years.'],
      ],
    };
  },
});

export const discountProvision = defineFamily({
  draw(dice) {
    const bad = dice.between(4000, 16_000, 2000);
    const debtors = dice.between(80_000, 200_000, 10_000) + bad;
    return { debtors, bad, doubtful: dice.oneOf([5, 10]), discount: dice.between(2, 3) };
  },
  pose({ debtors, bad, doubtful, discount }) {
    const provision = ((debtors - bad) * doubtful) / 100;
    const good = debtors - bad - provision;
    const on = (amount: number) => (amount * discount) / 100;
    return {
      stem: `Debtors are ${rupees(debtors)}, before further bad debts of ${rupees(bad)}. The firm provides ${doubtful}% for doubtful debts and ${discount}% for discount. What is the provision for discount on debtors?`,
      unit: wholeRupees,
      calculation: `(${debtors} - ${bad}) * (100 - ${doubtful}) / 100 * ${discount} / 100`,
      working: [
        `Doubtful debts provision = (${rupees(debtors)} − ${rupees(bad)}) × ${doubtful}% = ${rupees(provision)}`,
        totalLine('Good debtors', [debtors, -bad, -provision]),
        `Discount provision = ${rupees(good)} × ${discount}% = ${wholeRupees(on(good))}`,
      ],
      mistakes: [
        [on(debtors - bad), 'You did not deduct the doubtful debts provision. Only good debtors earn discount.'],
        [on(debtors), 'You used gross debtors. Discount is provided on good debtors alone.'],
        [on(debtors * (1 - doubtful / 100)), 'You did not write off the further bad debts first.'],
        [provision, 'You gave the provision for doubtful debts.'],
        [on(provision), 'You applied the rate to the doubtful debts. Apply it to the good ones.'],
      ],
    };
  },
});
