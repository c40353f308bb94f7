import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

const interestOn = (amount: number, rate: number, months: number) => (amount * rate * months) / 1200;

export const discountingCharge = defineFamily({
  draw: (dice) => ({
    amount: dice.between(24_000, 180_000, 6000),
    rate: dice.oneOf([9, 10, 12, 15, 18]),
    held: dice.between(2, 3),
    left: dice.between(2, 4),
  }),
  pose({ amount, rate, held, left }) {
    const discountFor = (months: number) => interestOn(amount, rate, months);
    return {
      stem: `X draws a bill on Y for ${rupees(amount)}, payable ${held + left} months after date. X holds it for ${held} months and then discounts it with a bank at ${rate}% a year. Ignoring days of grace, how much discount does the bank charge?`,
      unit: wholeRupees,
      calculation: `${amount} * ${rate} / 100 * ${left} / 12`,
      working: [
        'The bank charges on the face value, for the time from discounting to maturity.',
        `Months to maturity = ${held + left} − ${held} = ${left}`,
        `Discount = ${rupees(amount)} × ${rate}% × ${left} ÷ 12 = ${wholeRupees(discountFor(left))}`,
      ],
      mistakes: [
        [discountFor(held + left), `You charged for the whole term. The bank waits only ${left} months.`],
        [discountFor(12), `You charged for a full year. The rate is yearly, so take ${left} months of it.`],
        [discountFor(held), 'You charged for the months that X held the bill. Use the months still to run.'],
        [discountFor(1), `You found one month's discount. Multiply it by the ${left} months still to run.`],
        [amount - discountFor(left), 'You gave the amount that X receives, not the discount.'],
      ],
    };
  },
});

export const renewedBill = defineFamily({
  draw: (dice) => ({
    amount: dice.between(30_000, 60_000, 2000),
    noting: dice.between(400, 800, 200),
    cash: dice.between(10_000, 20_000, 2000),
    rate: dice.oneOf([12, 15, 18]),
    months: dice.oneOf([2, 4, 6]),
  }),
  pose({ amount, noting, cash, rate, months }) {
    const owed = amount + noting - cash;
    const withInterest = (balance: number) => balance + interestOn(balance, rate, months);
    return {
      stem: `Y dishonours a bill for ${rupees(amount)}, and the drawer X pays noting charges of ${rupees(noting)}. Y then pays ${rupees(cash)} in cash and accepts a new bill at ${months} months for all that is still owed, plus interest on that sum at ${rate}% a year. What is the amount of the new bill?`,
      unit: wholeRupees,
      calculation: `(${amount} + ${noting} - ${cash}) * (1 + ${rate} / 100 * ${months} / 12)`,
      working: [
        'The acceptor bears the noting charges, and pays interest only on what remains unpaid.',
        totalLine('Still owed', [amount, noting, -cash]),
        `Interest = ${rupees(owed)} × ${rate}% × ${months} ÷ 12 = ${rupees(interestOn(owed, rate, months))}`,
        totalLine('New bill', [owed, interestOn(owed, rate, months)], wholeRupees),
      ],
      mistakes: [
        [
          withInterest(owed + cash) - cash,
          'You charged interest before deducting the cash. It runs only on the unpaid sum.',
        ],
        [withInterest(owed - noting), 'You left out the noting charges. X paid them, but Y has to bear them.'],
        [owed, 'You left out the interest. It is included in the new bill.'],
        [
          owed + interestOn(owed, rate, 12),
          `You charged a full year's interest. The new bill runs for ${months} months.`,
        ],
        [withInterest(owed + cash), 'You ignored the cash paid. The new bill covers only what is still owed.'],
      ],
    };
  },
});

export const rebateOnRetirement = defineFamily({
  draw: (dice) => ({
    amount: dice.between(20_000, 120_000, 4000),
    rate: dice.oneOf([6, 9, 12, 15]),
    run: dice.between(2, 3),
    left: dice.between(2, 4),
  }),
  pose({ amount, rate, run, left }) {
    const rebateFor = (months: number) => interestOn(amount, rate, months);
    return {
      stem: `A ${run + left}-month bill for ${rupees(amount)} is retired ${run} months after its date, at a rebate of ${rate}% a year. Ignoring days of grace, what is the rebate?`,
      unit: wholeRupees,
      calculation: `${amount} * ${rate} / 100 * ${left} / 12`,
      working: [
        `Months still to run = ${run + left} − ${run} = ${left}`,
        `Rebate = ${rupees(amount)} × ${rate}% × ${left} ÷ 12 = ${wholeRupees(rebateFor(left))}`,
      ],
      mistakes: [
        [rebateFor(run), 'You used the months that have passed. A rebate is for the months still to run.'],
        [rebateFor(run + left), 'You used the whole term of the bill.'],
        [rebateFor(12), "You allowed a full year's rebate."],
        [rebateFor(1), `You found one month's rebate. The bill is paid ${left} months early.`],
      ],
    };
  },
});
