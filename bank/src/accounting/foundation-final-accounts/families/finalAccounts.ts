import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const tradingProfit = defineFamily({
  draw(dice) {
    const purchases = dice.between(300_000, 700_000, 10_000);
    return {
      purchases,
      sales: purchases + dice.between(150_000, 260_000, 10_000),
      opening: dice.between(40_000, 90_000, 5000),
      closing: dice.between(40_000, 90_000, 2000),
      returns: dice.between(8000, 24_000, 1000),
      inwards: dice.between(6000, 18_000, 1000),
      outwards: dice.between(6000, 18_000, 1000),
    };
  },
  pose({ purchases, sales, opening, closing, returns, inwards, outwards }) {
    const costs = [opening, purchases, -returns, inwards, -closing];
    const profit = sales - totalOf(costs);
    return {
      stem: `A trader's books show sales ${rupees(sales)}, opening stock ${rupees(opening)}, purchases ${rupees(purchases)}, returns outward ${rupees(returns)}, carriage inward ${rupees(inwards)} and carriage outward ${rupees(outwards)}. Closing stock is ${rupees(closing)}. What is the gross profit?`,
      unit: rupees,
      calculation: `${sales} - ${sumOf(costs)}`,
      working: [
        'Gross profit is sales less the cost of goods sold. Returns outward reduce purchases, and carriage outward belongs in the Profit and Loss Account.',
        totalLine('Cost of goods sold', costs),
        totalLine('Gross profit', [sales, -totalOf(costs)]),
      ],
      mistakes: [
        [profit - outwards, 'You charged carriage outward. It is a selling expense and comes after gross profit.'],
        [
          profit - 2 * returns,
          'You took returns outward off sales. They are goods sent back to suppliers, so they reduce purchases.',
        ],
        [profit - closing, 'You ignored closing stock. Unsold goods are not part of the cost of goods sold.'],
        [profit + inwards, 'You left out carriage inward. It is part of the cost of the goods bought.'],
        [
          profit + 2 * (opening - closing),
          'You swapped the stocks. Add opening stock to cost and deduct closing stock.',
        ],
      ],
    };
  },
});

export const stockFromMarkUp = defineFamily({
  draw(dice) {
    const [costOfSales, markUp] = [dice.between(240_000, 600_000, 20_000), dice.oneOf([20, 25, 30, 40])];
    const [opening, wages] = [dice.between(40_000, 90_000, 5000), dice.between(12_000, 36_000, 2000)];
    const purchases = costOfSales + dice.between(20_000, 90_000, 5000);
    return { sales: (costOfSales * (100 + markUp)) / 100, markUp, opening, wages, purchases };
  },
  pose({ sales, markUp, opening, wages, purchases }) {
    const costs = [opening, purchases, wages];
    const [available, costOfSales] = [totalOf(costs), (sales * 100) / (100 + markUp)];
    const stock = available - costOfSales;
    return {
      stem: `Opening stock is ${rupees(opening)}, purchases are ${rupees(purchases)}, direct expenses are ${rupees(wages)} and sales are ${rupees(sales)}. Gross profit is ${markUp}% on cost. What is the closing stock?`,
      unit: wholeRupees,
      calculation: `${sumOf(costs)} - ${sales} * 100 / (100 + ${markUp})`,
      working: [
        `Closing stock is the cost of goods available less the cost of goods sold. Goods costing ₹100 sell for ${rupees(100 + markUp)}.`,
        totalLine('Goods available', costs),
        `Cost of goods sold = ${rupees(sales)} × 100 ÷ ${100 + markUp} = ${rupees(costOfSales)}`,
        totalLine('Closing stock', [available, -costOfSales], wholeRupees),
      ],
      mistakes: [
        [available - sales * (1 - markUp / 100), `You took ${markUp}% of sales as profit. The rate is on cost.`],
        [costOfSales, 'You stopped at the cost of goods sold. Deduct it from the goods available.'],
        [available - sales, 'You deducted sales at selling price. Bring them down to cost first.'],
        [stock - wages, 'You left out direct expenses. They are part of the cost of the goods available.'],
        [stock - opening, 'You left out opening stock. It is part of the goods available.'],
      ],
    };
  },
});

export const adjustedNetProfit = defineFamily({
  draw: (dice) => ({
    gross: dice.between(160_000, 260_000, 5000),
    paid: dice.between(60_000, 110_000, 2000),
    outstanding: dice.between(5000, 15_000, 1000),
    prepaid: dice.between(2500, 8500, 1000),
    accrued: dice.between(3000, 9000, 600),
    drawings: dice.between(18_000, 36_000, 3000),
  }),
  pose({ gross, paid, outstanding, prepaid, accrued, drawings }) {
    const expenses = [paid, outstanding, -prepaid];
    const profit = gross + accrued - totalOf(expenses);
    return {
      stem: `Gross profit is ${rupees(gross)}. Office expenses paid are ${rupees(paid)}, including ${rupees(prepaid)} for next year. Salaries of ${rupees(outstanding)} are outstanding, and interest of ${rupees(accrued)} has been earned but not received. The owner's drawings are ${rupees(drawings)}. What is the net profit?`,
      unit: rupees,
      calculation: `${gross} + ${accrued} - ${sumOf(expenses)}`,
      working: [
        'Count the income and expenses that belong to the year, whenever the cash moves. Drawings are not an expense.',
        totalLine('Expenses of the year', expenses),
        totalLine('Net profit', [gross, accrued, -totalOf(expenses)]),
      ],
      mistakes: [
        [profit - drawings, 'You charged drawings as an expense. They reduce capital, not profit.'],
        [profit - accrued, 'You left out the interest. It is income once earned, even if not received.'],
        [profit - 2 * prepaid, "You added next year's amount to expenses. Deduct it from them."],
        [profit + outstanding, "You left out the outstanding salaries. They are this year's expense, though unpaid."],
        [gross - paid, 'You counted only the cash paid. Adjust for prepaid, outstanding and accrued items.'],
      ],
    };
  },
});

export const managerCommission = defineFamily({
  draw(dice) {
    const [rate, expenses] = [dice.oneOf([5, 8, 10]), dice.between(60_000, 180_000, 5000)];
    const [rent, drawings] = [dice.between(12_000, 36_000, 3000), dice.between(20_000, 60_000, 5000)];
    return { rate, expenses, rent, drawings, gross: expenses + dice.between(150_000, 480_000, 7000) };
  },
  pose({ rate, expenses, rent, drawings, gross }) {
    const steps = [gross, rent, -expenses];
    const [profit, share] = [totalOf(steps), rate / (100 + rate)];
    return {
      stem: `A trader has gross profit ${rupees(gross)}, rent income ${rupees(rent)}, drawings ${rupees(drawings)} and indirect expenses, before the manager's commission, of ${rupees(expenses)}. The manager gets ${rate}% of the net profit after charging that commission. What is the commission, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${sumOf(steps)} * ${rate} / (100 + ${rate})`,
      working: [
        `Out of every ${rupees(100 + rate)} of profit before commission, the manager gets ${rupees(rate)} and ₹100 is left. Drawings do not affect profit.`,
        totalLine('Profit before commission', steps),
        `Commission = ${rupees(profit)} × ${rate} ÷ ${100 + rate} = ${wholeRupees(profit * share)}`,
      ],
      mistakes: [
        [(profit * rate) / 100, `You took ${rate}% of the profit before commission. Divide by ${100 + rate}, not 100.`],
        [(profit * rate) / (100 - rate), `You divided by ${100 - rate}. Add the rate to 100 instead.`],
        [gross * share, 'You worked on gross profit. Add the rent and deduct the indirect expenses first.'],
        [(profit - rent) * share, 'You left out the rent income. It is part of net profit.'],
        [(profit - drawings) * share, 'You deducted drawings. They reduce capital, not profit.'],
      ],
    };
  },
});

export const costOfGoodsSold = defineFamily({
  draw: (dice) => ({
    opening: dice.between(20_000, 50_000, 2000),
    purchases: dice.between(100_000, 200_000, 10_000),
    inwards: dice.between(4000, 10_000, 1000),
    outwards: dice.between(4500, 9500, 1000),
    closing: dice.between(21_000, 51_000, 2000),
  }),
  pose({ opening, purchases, inwards, outwards, closing }) {
    const steps = [opening, purchases, inwards, -closing];
    const cost = totalOf(steps);
    return {
      stem: `Opening stock is ${rupees(opening)}, purchases ${rupees(purchases)}, carriage inward ${rupees(inwards)}, carriage outward ${rupees(outwards)} and closing stock ${rupees(closing)}. What is the cost of goods sold?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ['Carriage outward is a selling expense, and is left out.', totalLine('Cost of goods sold', steps)],
      mistakes: [
        [cost + outwards, 'You included carriage outward. It goes to the Profit and Loss Account.'],
        [cost - inwards, 'You left out carriage inward. It is part of the cost of the goods.'],
        [cost + 2 * (closing - opening), 'You swapped the opening and closing stocks.'],
        [cost + closing, 'You did not deduct the closing stock.'],
      ],
    };
  },
});

export const closingCapital = defineFamily({
  draw: (dice) => ({
    opening: dice.between(100_000, 300_000, 10_000),
    profit: dice.between(50_000, 90_000, 5000),
    drawings: dice.between(14_000, 36_000, 2000),
    tax: dice.between(7000, 13_000, 2000),
  }),
  pose({ opening, profit, drawings, tax }) {
    const steps = [opening, profit, -drawings, -tax];
    const capital = totalOf(steps);
    return {
      stem: `A trader's opening capital is ${rupees(opening)}, net profit ${rupees(profit)} and cash drawings ${rupees(drawings)}. The business also paid the trader's own income tax of ${rupees(tax)}. What is the closing capital?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ["The owner's income tax counts as further drawings.", totalLine('Closing capital', steps)],
      mistakes: [
        [capital + tax, 'You left out the income tax. It is personal, and is deducted like drawings.'],
        [capital + 2 * drawings, 'You added the drawings. They reduce capital.'],
        [capital + drawings, 'You left out the cash drawings.'],
        [capital - profit, 'You left out the net profit. It belongs to the owner.'],
      ],
    };
  },
});

export const expenseForYear = defineFamily({
  draw: (dice) => ({
    paid: dice.between(50_000, 120_000, 2000),
    before: dice.between(3000, 10_000, 1000),
    after: dice.between(3500, 10_500, 1000),
  }),
  pose({ paid, before, after }) {
    const steps = [paid, -before, after];
    return {
      stem: `Salaries paid in a year are ${rupees(paid)}. Salaries outstanding were ${rupees(before)} at its start and ${rupees(after)} at its end. What is charged to the Profit and Loss Account?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ["Take out last year's salaries, and bring in those still owed.", totalLine('Expense', steps)],
      mistakes: [
        [paid + before - after, 'You swapped the two balances. Deduct the opening one and add the closing one.'],
        [paid + after, "You did not deduct the opening balance. It was last year's expense."],
        [paid - before, 'You left out the salaries still owed at the end.'],
        [paid, 'You took the cash paid. The expense is what belongs to the year.'],
      ],
    };
  },
});
