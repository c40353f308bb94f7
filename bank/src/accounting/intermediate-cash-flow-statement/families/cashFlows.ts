import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const cashGeneratedFromOperations = defineFamily({
  draw: (dice) => ({
    profit: dice.between(300_000, 700_000, 20_000),
    depreciation: dice.between(50_000, 120_000, 10_000),
    gain: dice.between(12_000, 28_000, 4000),
    rise: dice.between(25_000, 65_000, 10_000),
  }),
  pose({ profit, depreciation, gain, rise }) {
    const amounts = [profit, depreciation, -gain, -rise];
    const cash = totalOf(amounts);
    return {
      stem: `Profit before tax is ${rupees(profit)}, after depreciation of ${rupees(depreciation)} and a gain of ${rupees(gain)} on selling plant. Trade receivables rose by ${rupees(rise)}. What is the cash generated from operations?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Add back depreciation. Deduct the gain on plant and the rise in receivables.',
        totalLine('Cash generated', amounts),
      ],
      mistakes: [
        [cash + 2 * rise, 'You added the rise in receivables. It is sales not yet collected, so deduct it.'],
        [cash + gain, 'You left the gain in profit. It belongs to the investing proceeds.'],
        [cash + 2 * gain, 'You added the gain. It is already in profit, and must be taken out.'],
        [cash - depreciation, 'You did not add back depreciation, which uses no cash.'],
        [cash - 2 * depreciation, 'You deducted depreciation again. Add it back.'],
      ],
    };
  },
});

export const cashFromCustomers = defineFamily({
  draw: (dice) => ({
    sales: dice.between(500_000, 900_000, 20_000),
    opening: dice.between(60_000, 160_000, 10_000),
    closing: dice.between(60_000, 160_000, 10_000),
    badDebts: dice.between(14_000, 26_000, 4000),
  }),
  pose({ sales, opening, closing, badDebts }) {
    const amounts = [opening, sales, -badDebts, -closing];
    const cash = totalOf(amounts);
    return {
      stem: `Sales were ${rupees(sales)}. Trade receivables opened at ${rupees(opening)} and closed at ${rupees(closing)}, after bad debts of ${rupees(badDebts)} were written off. How much cash was received from customers?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Customers owed the opening balance and the sales. Whatever was neither written off nor left owing was paid.',
        totalLine('Cash received', amounts),
      ],
      mistakes: [
        [closing + sales - badDebts - opening, 'You swapped the opening and closing receivables.'],
        [cash + badDebts, 'You ignored the bad debts, which reduced receivables without bringing in cash.'],
        [cash + 2 * badDebts, 'You added the bad debts. They were never collected, so deduct them.'],
        [cash - opening, 'You left out the opening receivables, which were collected in the year.'],
        [sales - badDebts, 'You made no adjustment for the change in receivables.'],
      ],
    };
  },
});

export const incomeTaxPaid = defineFamily({
  draw: (dice) => ({
    opening: dice.between(40_000, 110_000, 5000),
    closing: dice.between(40_000, 110_000, 5000),
    charge: dice.between(120_000, 220_000, 10_000),
  }),
  pose({ opening, closing, charge }) {
    const amounts = [opening, charge, -closing];
    return {
      stem: `The provision for tax opened at ${rupees(opening)} and closed at ${rupees(closing)}. The year's charge for current tax was ${rupees(charge)}. What does the cash flow statement show as tax paid?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: ['Tax paid is the balancing figure in the provision account.', totalLine('Tax paid', amounts)],
      mistakes: [
        [charge, 'This is the expense of the year, not the cash paid.'],
        [closing + charge - opening, 'You swapped the opening and closing provisions.'],
        [opening, "You assumed that just last year's provision was paid. Use the charge to find the payment."],
        [opening + charge, 'You did not deduct the closing provision, which is still unpaid.'],
        [charge - closing, 'You left out the opening provision, which was paid in the year.'],
      ],
    };
  },
});

export const plantPurchased = defineFamily({
  draw(dice) {
    const opening = dice.between(400_000, 900_000, 50_000);
    const book = dice.between(40_000, 80_000, 10_000);
    return {
      opening,
      closing: opening + dice.between(150_000, 350_000, 25_000),
      depreciation: dice.between(55_000, 115_000, 10_000),
      book,
      proceeds: book + dice.between(12_000, 28_000, 4000),
    };
  },
  pose({ opening, closing, depreciation, book, proceeds }) {
    const amounts = [closing, depreciation, book, -opening];
    const bought = totalOf(amounts);
    return {
      stem: `Plant's book value rose from ${rupees(opening)} to ${rupees(closing)}, after depreciation of ${rupees(depreciation)}. A machine with a book value of ${rupees(book)} was sold for ${rupees(proceeds)}. How much was spent on new plant?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Purchases are the balancing figure in the plant account, which a sale reduces by its book value.',
        totalLine('Plant bought', amounts),
      ],
      mistakes: [
        [bought - book + proceeds, 'You used the sale price. The plant account falls by the book value.'],
        [bought - depreciation, 'You ignored depreciation, which the purchases also had to make good.'],
        [bought - book, 'You ignored the machine that was sold.'],
        [bought + opening, 'You did not deduct the opening balance, which was bought in earlier years.'],
        [bought + proceeds, 'You credited the plant account with both the book value and the price of the machine.'],
      ],
    };
  },
});

export const netFinancingFlow = defineFamily({
  draw: (dice) => ({
    issue: dice.between(700_000, 1_200_000, 50_000),
    repaid: dice.between(150_000, 350_000, 50_000),
    interest: dice.between(25_000, 55_000, 10_000),
    dividend: dice.between(60_000, 120_000, 10_000),
    received: dice.between(16_000, 40_000, 4000),
    machinery: dice.between(110_000, 170_000, 20_000),
  }),
  pose({ issue, repaid, interest, dividend, received, machinery }) {
    const amounts = [issue, -repaid, -interest, -dividend];
    const net = totalOf(amounts);
    return {
      stem: `A manufacturer issues shares for ${rupees(issue)}, repays a loan of ${rupees(repaid)} and buys machinery for ${rupees(machinery)}. It pays interest of ${rupees(interest)} and dividends of ${rupees(dividend)}, and receives dividends of ${rupees(received)}. What is its net financing inflow?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Interest and dividends paid are financing flows. Machinery and dividends received are investing flows.',
        totalLine('Net financing inflow', amounts),
      ],
      mistakes: [
        [net + interest, 'You left out interest paid, which is a financing flow for a manufacturer.'],
        [net + received, 'You included dividends received, which are an investing inflow.'],
        [net + dividend, 'You left out dividends paid, which are a financing outflow.'],
        [net - machinery, 'You deducted the machinery, which is an investing outflow.'],
        [net - machinery + received, 'You netted every flow given, without sorting them by activity.'],
      ],
    };
  },
});
