import { defineFamily } from '@cma/bank/family.ts';
import { rupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const subscriptionIncome = defineFamily({
  draw: (dice) => ({
    received: dice.between(80_000, 180_000, 2000),
    arrears: dice.between(4000, 16_000, 500),
    advance: dice.between(3000, 12_000, 500),
    due: dice.between(5000, 18_000, 500),
    earlier: dice.between(3000, 12_000, 500),
  }),
  pose({ received, arrears, advance, due, earlier }) {
    const steps = [received, -arrears, -advance, due, earlier];
    const income = totalOf(steps);
    return {
      stem: `A club received subscriptions of ${rupees(received)} this year, including ${rupees(arrears)} for last year and ${rupees(advance)} for next year. ${rupees(due)} is still due for this year, and ${rupees(earlier)} for this year was received last year. What subscription income goes to the Income and Expenditure Account?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        "Income is what belongs to this year. Take out receipts for other years, and add this year's amounts that are still due or came early.",
        totalLine('Subscription income', steps),
      ],
      mistakes: [
        [income - earlier, 'You left out the amount received last year. It belongs to this year.'],
        [income - due, 'You left out the amount still due. It is income of this year, though not received.'],
        [income + arrears, "You kept last year's arrears in. They were last year's income."],
        [income + advance, "You kept next year's subscriptions in. They are a liability until then."],
        [received, 'You gave the cash received. That figure belongs in the Receipts and Payments Account.'],
      ],
    };
  },
});

export const suppliesConsumed = defineFamily({
  draw: (dice) => ({
    paid: dice.between(40_000, 90_000, 1000),
    openingStock: dice.between(4000, 16_000, 500),
    closingStock: dice.between(4000, 16_000, 500),
    owedBefore: dice.between(3000, 12_000, 500),
    owedAfter: dice.between(3000, 12_000, 500),
  }),
  pose({ paid, openingStock, closingStock, owedBefore, owedAfter }) {
    const bought = [paid, -owedBefore, owedAfter];
    const steps = [openingStock, totalOf(bought), -closingStock];
    const used = totalOf(steps);
    return {
      stem: `A charitable clinic paid ${rupees(paid)} to suppliers of medicines this year. It owed them ${rupees(owedBefore)} at the start and ${rupees(owedAfter)} at the end. Its stock of medicines was ${rupees(openingStock)} at the start and ${rupees(closingStock)} at the end. What is charged for medicines in the Income and Expenditure Account?`,
      unit: rupees,
      calculation: `${openingStock} + ${sumOf(bought)} - ${closingStock}`,
      working: [
        'The expense is what was used. Turn payments into purchases, and then adjust for stock.',
        totalLine('Purchases', bought),
        totalLine('Medicines used', steps),
      ],
      mistakes: [
        [paid + openingStock - closingStock, 'You took payments as purchases. Adjust them for the amounts owed.'],
        [totalOf(bought), 'You stopped at purchases. Add opening stock and deduct closing stock.'],
        [
          used + 2 * (owedBefore - owedAfter),
          'You swapped the amounts owed. Deduct the opening one and add the closing one.',
        ],
        [
          used + 2 * (closingStock - openingStock),
          'You swapped the stocks. Add opening stock and deduct closing stock.',
        ],
        [used + closingStock, 'You did not deduct closing stock. Medicines still in hand have not been used.'],
      ],
    };
  },
});

export const openingCapitalFund = defineFamily({
  draw: (dice) => ({
    equipment: dice.between(90_000, 200_000, 5000),
    cash: dice.between(15_000, 45_000, 1000),
    due: dice.between(5000, 15_000, 500),
    advance: dice.between(3000, 12_000, 500),
    unpaid: dice.between(4000, 14_000, 500),
    prepaid: dice.between(3000, 8000, 500),
  }),
  pose({ equipment, cash, due, advance, unpaid, prepaid }) {
    const assets = [equipment, cash, due, prepaid];
    const fund = totalOf(assets) - advance - unpaid;
    return {
      stem: `At the start of a year a sports club has equipment ${rupees(equipment)}, cash ${rupees(cash)}, subscriptions outstanding ${rupees(due)}, subscriptions received in advance ${rupees(advance)}, rent outstanding on its hired ground ${rupees(unpaid)} and prepaid insurance ${rupees(prepaid)}. What is its opening capital fund?`,
      unit: rupees,
      calculation: `${sumOf(assets)} - ${advance} - ${unpaid}`,
      working: [
        'The capital fund is assets less liabilities. Income due and prepaid expenses are assets; advances and unpaid expenses are liabilities.',
        totalLine('Assets', assets),
        totalLine('Capital fund', [totalOf(assets), -advance, -unpaid]),
      ],
      mistakes: [
        [fund - 2 * due, 'You took outstanding subscriptions as a liability. Members owe them to the club.'],
        [
          fund + 2 * advance,
          'You took subscriptions in advance as an asset. The club still owes the service, so they are a liability.',
        ],
        [totalOf(assets), 'You gave the total assets. Deduct the liabilities.'],
        [fund - 2 * prepaid, 'You took prepaid insurance as a liability. It is an asset.'],
        [fund - due, 'You left out the outstanding subscriptions. They are an asset, though not yet received.'],
      ],
    };
  },
});

export const closingCashOfClub = defineFamily({
  draw(dice) {
    const equipment = dice.between(20_000, 35_000, 5000);
    return {
      opening: dice.between(8000, 18_000, 1000),
      received: dice.between(80_000, 120_000, 5000),
      expenses: dice.between(24_000, 44_000, 2000),
      equipment,
      depreciation: equipment / 10,
    };
  },
  pose({ opening, received, expenses, equipment, depreciation }) {
    const steps = [opening, received, -expenses, -equipment];
    const closing = totalOf(steps);
    return {
      stem: `A club starts with cash of ${rupees(opening)}, receives ${rupees(received)}, and pays expenses of ${rupees(expenses)} and ${rupees(equipment)} for equipment. Depreciation is ${rupees(depreciation)}. What is the closing balance of its Receipts and Payments Account?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ['Count all the cash, capital or revenue, and nothing else.', totalLine('Closing balance', steps)],
      mistakes: [
        [closing - depreciation, 'You deducted depreciation. It is not a payment.'],
        [closing - opening, 'You left out the opening cash.'],
        [closing + equipment, 'You left out the equipment. Capital payments are included in this account.'],
        [received - expenses - depreciation, 'You worked out a surplus, as in the Income and Expenditure Account.'],
      ],
    };
  },
});
