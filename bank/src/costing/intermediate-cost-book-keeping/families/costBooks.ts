import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const transferToFinishedGoods = defineFamily({
  draw(dice) {
    const absorbed = dice.between(60_000, 120_000, 5000);
    return {
      opening: dice.between(20_000, 60_000, 2000),
      direct: dice.between(150_000, 300_000, 10_000),
      absorbed,
      incurred: absorbed + dice.oneOf([-1, 1]) * dice.between(7000, 15_000, 1000),
      closing: dice.between(20_000, 60_000, 2000),
    };
  },
  pose({ opening, direct, absorbed, incurred, closing }) {
    const account = [opening, direct, absorbed, -closing];
    const finished = totalOf(account);
    return {
      stem: `Work in progress opened at ${rupees(opening)} and closed at ${rupees(closing)}. Direct costs were ${rupees(direct)}. Factory overhead incurred was ${rupees(incurred)}, and ${rupees(absorbed)} was absorbed, the difference going to profit and loss. What was transferred to finished goods?`,
      unit: wholeRupees,
      calculation: sumOf(account),
      working: [
        'Work in progress is debited with direct costs and the overhead absorbed.',
        totalLine('Transfer', account),
      ],
      mistakes: [
        [
          finished - absorbed + incurred,
          'You used the overhead incurred. Jobs are charged with the overhead absorbed.',
        ],
        [closing + direct + absorbed - opening, 'You swapped the opening and closing balances.'],
        [finished + closing, 'You did not take off the closing balance, which is still unfinished.'],
        [finished - opening, 'You left out the opening balance.'],
        [finished - absorbed, 'You left out overhead, which is part of the cost of the jobs.'],
      ],
    };
  },
});

export const directMaterialIssued = defineFamily({
  draw: (dice) => ({
    opening: dice.between(30_000, 80_000, 5000),
    purchases: dice.between(160_000, 360_000, 10_000),
    indirect: dice.between(8000, 24_000, 2000),
    closing: dice.between(30_000, 80_000, 5000),
  }),
  pose({ opening, purchases, indirect, closing }) {
    const issues = opening + purchases - closing;
    return {
      stem: `Stores ledger control opened at ${rupees(opening)} and closed at ${rupees(closing)}. Purchases were ${rupees(purchases)}, indirect material issued was ${rupees(indirect)}, and nothing was lost. How much direct material was debited to work in progress?`,
      unit: wholeRupees,
      calculation: sumOf([opening, purchases, -closing, -indirect]),
      working: [
        totalLine('All issues', [opening, purchases, -closing]),
        totalLine('Direct material', [issues, -indirect]),
      ],
      mistakes: [
        [issues, 'You took all the issues. Indirect material goes to overhead control.'],
        [purchases - indirect, 'You ignored the change in the stores balance.'],
        [closing + purchases - opening - indirect, 'You swapped the opening and closing balances.'],
        [opening + purchases - indirect, 'You did not take off the closing balance, which is still in store.'],
        [purchases - closing - indirect, 'You left out the opening balance.'],
      ],
    };
  },
});

export const financialProfitFromCosting = defineFamily({
  draw: (dice) => ({
    profit: dice.between(90_000, 240_000, 5000),
    overAbsorbed: dice.oneOf([-1, 1]) * dice.between(4000, 16_000, 1000),
    dividend: dice.between(5000, 20_000, 1000),
    donation: dice.between(4000, 15_000, 1000),
  }),
  pose({ profit, overAbsorbed, dividend, donation }) {
    const statement = [profit, overAbsorbed, dividend, -donation];
    const financial = totalOf(statement);
    const rule = overAbsorbed > 0 ? 'Over-absorbed overhead is added back.' : 'Under-absorbed overhead is deducted.';
    return {
      stem: `Costing profit is ${rupees(profit)}, before adjusting for ${rupees(Math.abs(overAbsorbed))} of ${overAbsorbed > 0 ? 'over' : 'under'}-absorbed overhead. The financial books also show dividends received of ${rupees(dividend)} and a donation paid of ${rupees(donation)}. What is the financial profit?`,
      unit: wholeRupees,
      calculation: sumOf(statement),
      working: [
        `${rule} Financial income is added, and a financial charge is deducted.`,
        totalLine('Financial profit', statement),
      ],
      mistakes: [
        [financial - 2 * overAbsorbed, `You adjusted overhead the wrong way. ${rule}`],
        [2 * profit - financial, 'You reversed every sign, as if you were starting from financial profit.'],
        [financial - dividend, 'You left out the dividends, which are income in the financial books.'],
        [financial + donation, 'You left out the donation, which is a charge in the financial books.'],
        [financial - overAbsorbed, 'You left out the overhead. The financial books charge what was really spent.'],
      ],
    };
  },
});

export const profitAfterStockValues = defineFamily({
  draw(dice) {
    const gap = () => dice.oneOf([-1, 1]) * dice.between(3000, 12_000, 1000);
    return { profit: dice.between(60_000, 160_000, 5000), openingGap: gap(), closingGap: gap() };
  },
  pose({ profit, openingGap, closingGap }) {
    const compared = (gap: number) => `${rupees(Math.abs(gap))} ${gap > 0 ? 'higher' : 'lower'}`;
    const statement = [profit, -openingGap, closingGap];
    return {
      stem: `Financial profit is ${rupees(profit)}. The cost books value opening stock ${compared(openingGap)}, and closing stock ${compared(closingGap)}, than the financial books. Nothing else differs. What is the costing profit?`,
      unit: wholeRupees,
      calculation: sumOf(statement),
      working: [
        'A higher opening stock lowers profit, and a higher closing stock raises it.',
        totalLine('Costing profit', statement),
      ],
      mistakes: [
        [profit + openingGap - closingGap, 'You adjusted as if you were starting from costing profit.'],
        [profit + openingGap + closingGap, 'You adjusted opening stock the wrong way. A higher one lowers profit.'],
        [profit - openingGap - closingGap, 'You adjusted closing stock the wrong way. A higher one raises profit.'],
        [profit + closingGap, 'You left out the difference in opening stock.'],
        [profit - openingGap, 'You left out the difference in closing stock.'],
      ],
    };
  },
});
