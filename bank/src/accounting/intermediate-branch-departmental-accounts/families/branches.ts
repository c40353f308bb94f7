import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';

export const branchProfit = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([25, 40, 50]);
    const invoiced = (cost: number) => (cost * (100 + markUp)) / 100;
    return {
      markUp,
      sent: invoiced(dice.between(200_000, 500_000, 20_000)),
      left: invoiced(dice.between(20_000, 60_000, 4000)),
      expenses: dice.between(9000, 21_000, 2000),
    };
  },
  pose({ markUp, sent, left, expenses }) {
    const loadingIn = (amount: number) => (amount * markUp) / (100 + markUp);
    const gross = loadingIn(sent - left);
    return {
      stem: `A new branch gets goods invoiced at ${rupees(sent)}, which is cost plus ${markUp}%, and sells at invoice price. Closing stock at invoice price is ${rupees(left)}, with no shortage. Expenses are ${rupees(expenses)}. What is the net profit?`,
      unit: wholeRupees,
      calculation: `(${sent} - ${left}) * ${markUp} / (100 + ${markUp}) - ${expenses}`,
      working: [
        `Loading on the goods sold = (${rupees(sent)} − ${rupees(left)}) × ${markUp} ÷ ${100 + markUp} = ${rupees(gross)}`,
        totalLine('Net profit', [gross, -expenses], wholeRupees),
      ],
      mistakes: [
        [((sent - left) * markUp) / 100 - expenses, `You took ${markUp}% of invoice price. The rate is on cost.`],
        [loadingIn(sent) - expenses, 'You made no reserve for the loading in closing stock.'],
        [gross, 'You stopped at gross profit. Deduct the expenses.'],
        [gross - loadingIn(left) - expenses, 'You removed the loading on closing stock twice.'],
      ],
    };
  },
});

export const headOfficeBalance = defineFamily({
  draw: (dice) => ({
    balance: dice.between(80_000, 200_000, 5000),
    goods: dice.between(8000, 24_000, 2000),
    cash: dice.between(5000, 15_000, 2000),
  }),
  pose({ balance, goods, cash }) {
    const steps = [balance, -goods, -cash];
    return {
      stem: `Head office's Branch Account has a debit balance of ${rupees(balance)}. Goods of ${rupees(goods)} sent to the branch and cash of ${rupees(cash)} sent by it are in transit. Before any adjustment, what balance does the branch's Head Office Account show?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'The branch has not yet credited head office with the goods, and has already debited it with the cash.',
        totalLine('Credit balance', steps),
      ],
      mistakes: [
        [balance - goods + cash, 'You added the cash. The branch has already deducted it from what it owes.'],
        [balance + goods + cash, "You added both items. That leads from the branch's figure to head office's."],
        [balance + goods - cash, 'You added the goods. The branch has not yet recorded them.'],
        [balance - goods, 'You left out the cash in transit.'],
        [goods + cash, 'You gave the difference between the two accounts.'],
      ],
    };
  },
});

export const unrealisedProfit = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([20, 25, 50]);
    const stock = (dice.between(40_000, 160_000, 10_000) * (100 + markUp)) / 100;
    return { markUp, stock, share: dice.oneOf([60, 70, 75, 80]) };
  },
  pose({ markUp, stock, share }) {
    const transferred = (stock * share) / 100;
    const loadingIn = (amount: number) => (amount * markUp) / (100 + markUp);
    return {
      stem: `A tailoring department's closing stock is ${rupees(stock)}. Of this, ${share}% is cloth transferred by another department at cost plus ${markUp}%. What stock reserve is needed?`,
      unit: wholeRupees,
      calculation: `${stock} * ${share} / 100 * ${markUp} / (100 + ${markUp})`,
      working: [
        `Transferred cloth in stock = ${rupees(stock)} × ${share}% = ${rupees(transferred)}`,
        `Reserve = ${rupees(transferred)} × ${markUp} ÷ ${100 + markUp} = ${wholeRupees(loadingIn(transferred))}`,
      ],
      mistakes: [
        [(transferred * markUp) / 100, `You took ${markUp}% of the transfer price. The rate is on cost.`],
        [loadingIn(stock), 'You used the whole stock. Only the transferred cloth holds unrealised profit.'],
        [transferred - loadingIn(transferred), 'You gave the cost of the cloth. The reserve is the profit in it.'],
        [loadingIn(stock - transferred), 'You used the part of the stock that was not transferred.'],
      ],
    };
  },
});
