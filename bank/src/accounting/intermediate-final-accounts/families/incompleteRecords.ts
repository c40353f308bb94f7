import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const adjustedNetWorthProfit = defineFamily({
  draw(dice) {
    const opening = dice.between(150_000, 400_000, 10_000);
    return {
      opening,
      closing: opening + dice.between(70_000, 150_000, 10_000),
      monthly: dice.between(2000, 4000, 500),
      depreciation: dice.between(5000, 15_000, 1000),
    };
  },
  pose({ opening, closing, monthly, depreciation }) {
    const drawings = 12 * monthly;
    const steps = [closing, -depreciation, drawings, -opening];
    const profit = totalOf(steps);
    return {
      stem: `A trader's net assets rose from ${rupees(opening)} to ${rupees(closing)} in a year, before depreciation of ${rupees(depreciation)}. Drawings were ${rupees(monthly)} a month, and no capital was added. What is the net profit?`,
      unit: rupees,
      calculation: `${closing} - ${depreciation} + 12 * ${monthly} - ${opening}`,
      working: [`Drawings = 12 × ${rupees(monthly)} = ${rupees(drawings)}`, totalLine('Net profit', steps)],
      mistakes: [
        [profit - 2 * drawings, 'You deducted the drawings. Add them back to closing capital.'],
        [profit - 11 * monthly, "You added back one month's drawings. There are twelve."],
        [profit - drawings, 'You ignored the drawings.'],
        [profit + depreciation, 'You left out the depreciation.'],
        [profit + 2 * depreciation, 'You added the depreciation. It reduces the closing net assets.'],
      ],
    };
  },
});

export const missingCreditSales = defineFamily({
  draw: (dice) => ({
    opening: dice.between(20_000, 60_000, 2000),
    closing: dice.between(25_000, 65_000, 2000),
    collected: dice.between(100_000, 200_000, 10_000),
    discount: dice.between(3500, 6500, 1000),
    bad: dice.between(4000, 10_000, 1000),
  }),
  pose({ opening, closing, collected, discount, bad }) {
    const steps = [closing, collected, discount, bad, -opening];
    const sales = totalOf(steps);
    return {
      stem: `Debtors were ${rupees(opening)} at the start and ${rupees(closing)} at the end. They paid ${rupees(collected)} and were allowed discount of ${rupees(discount)}. Bad debts written off were ${rupees(bad)}. What were the credit sales?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Add all that reduced debtors to the closing balance, and deduct the opening balance.',
        totalLine('Credit sales', steps),
      ],
      mistakes: [
        [sales + 2 * (opening - closing), 'You swapped the opening and closing debtors.'],
        [sales - bad, 'You left out the bad debts. They were sales too.'],
        [sales - 2 * discount, 'You deducted the discount. It settled part of the sales, so add it.'],
        [sales + opening, "You did not deduct the opening debtors. They are last year's sales."],
        [sales + 2 * opening, 'You added the opening debtors. Deduct them.'],
      ],
    };
  },
});

export const missingTotalPurchases = defineFamily({
  draw: (dice) => ({
    opening: dice.between(15_000, 45_000, 2000),
    closing: dice.between(20_000, 50_000, 2000),
    paid: dice.between(90_000, 180_000, 10_000),
    bills: dice.between(10_000, 24_000, 2000),
    cash: dice.between(25_000, 55_000, 5000),
  }),
  pose({ opening, closing, paid, bills, cash }) {
    const credit = [closing, paid, bills, -opening];
    const total = totalOf(credit) + cash;
    return {
      stem: `Creditors were ${rupees(opening)} at the start and ${rupees(closing)} at the end. They were paid ${rupees(paid)} and given acceptances for ${rupees(bills)}. Cash purchases were ${rupees(cash)}. What were the total purchases?`,
      unit: rupees,
      calculation: `${sumOf(credit)} + ${cash}`,
      working: [totalLine('Credit purchases', credit), totalLine('Total purchases', [totalOf(credit), cash])],
      mistakes: [
        [total - cash, 'You stopped at credit purchases. Add the cash purchases.'],
        [total - bills, 'You left out the bills accepted. They settled credit purchases.'],
        [total + 2 * (opening - closing), 'You swapped the opening and closing creditors.'],
        [total + opening, "You did not deduct the opening creditors. They are last year's purchases."],
      ],
    };
  },
});

export const salesFromMargin = defineFamily({
  draw(dice) {
    const margin = dice.oneOf([20, 25, 30, 40]);
    const cost = (dice.between(300_000, 800_000, 20_000) * (100 - margin)) / 100;
    const [opening, closing] = [dice.between(20_000, 40_000, 5000), dice.between(48_000, 80_000, 4000)];
    return { opening, closing, purchases: cost + closing - opening, margin };
  },
  pose({ opening, closing, purchases, margin }) {
    const steps = [opening, purchases, -closing];
    const cost = totalOf(steps);
    const salesFor = (amount: number) => (amount * 100) / (100 - margin);
    return {
      stem: `Opening stock is ${rupees(opening)}, purchases are ${rupees(purchases)} and closing stock is ${rupees(closing)}. Gross profit is ${margin}% of sales. What are the sales?`,
      unit: wholeRupees,
      calculation: `${sumOf(steps)} * 100 / (100 - ${margin})`,
      working: [
        totalLine('Cost of goods sold', steps),
        `Sales = ${rupees(cost)} ÷ ${100 - margin}% = ${wholeRupees(salesFor(cost))}`,
      ],
      mistakes: [
        [cost * (1 + margin / 100), `You added ${margin}% of cost. The rate is on sales.`],
        [cost, 'You stopped at the cost of goods sold.'],
        [salesFor(cost - opening), 'You left out the opening stock.'],
        [salesFor(purchases), 'You took purchases as the cost of goods sold. Adjust for the stocks.'],
        [salesFor(purchases + closing - opening), 'You swapped the opening and closing stocks.'],
      ],
    };
  },
});
