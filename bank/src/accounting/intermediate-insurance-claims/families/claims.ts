import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const stockDestroyed = defineFamily({
  draw(dice) {
    const sales = dice.between(240_000, 600_000, 60_000);
    return {
      sales,
      opening: dice.between(60_000, 120_000, 10_000),
      purchases: sales - dice.between(10_000, 30_000, 5000),
      margin: dice.oneOf([20, 25]),
      salvage: dice.between(6000, 18_000, 1000),
    };
  },
  pose({ sales, opening, purchases, margin, salvage }) {
    const cost = (sales * (100 - margin)) / 100;
    const steps = [opening, purchases, -cost, -salvage];
    const lost = totalOf(steps);
    return {
      stem: `Up to a fire, opening stock was ${rupees(opening)}, purchases ${rupees(purchases)} and sales ${rupees(sales)}. Gross profit is ${margin}% of sales. Stock worth ${rupees(salvage)} was saved. What stock was destroyed?`,
      unit: wholeRupees,
      calculation: `${opening} + ${purchases} - ${sales} * (100 - ${margin}) / 100 - ${salvage}`,
      working: [
        `Cost of goods sold = ${rupees(sales)} × ${100 - margin}% = ${rupees(cost)}`,
        totalLine('Stock destroyed', steps, wholeRupees),
      ],
      mistakes: [
        [lost + salvage, 'You gave the stock on the date of the fire. Deduct what was saved.'],
        [lost + 2 * salvage, 'You added the salvage. Deduct it.'],
        [lost + cost - (sales - cost), 'You deducted the gross profit. Deduct the cost of the goods sold.'],
        [lost + cost - sales, 'You deducted sales at selling price. Bring them down to cost.'],
        [lost + cost - (sales * 100) / (100 + margin), 'You took the gross profit rate as on cost. It is on sales.'],
      ],
    };
  },
});

export const claimUnderAverage = defineFamily({
  draw(dice) {
    const stock = dice.between(200_000, 800_000, 40_000);
    const policy = (stock * dice.oneOf([60, 75, 80])) / 100;
    const salvage = (stock * dice.oneOf([25, 30, 45, 50])) / 100;
    // Textbooks differ on whether the average applies to a partial loss that exceeds the sum insured.
    return stock - salvage < policy ? { stock, policy, salvage } : null;
  },
  pose({ stock, policy, salvage }) {
    const loss = stock - salvage;
    const claim = (loss * policy) / stock;
    return {
      stem: `Stock worth ${rupees(stock)} is insured for ${rupees(policy)}, with an average clause. After a fire, goods worth ${rupees(salvage)} are salvaged and the rest are lost. What is the claim?`,
      unit: wholeRupees,
      calculation: `(${stock} - ${salvage}) * ${policy} / ${stock}`,
      working: [
        totalLine('Loss', [stock, -salvage]),
        `Claim = ${rupees(loss)} × ${rupees(policy)} ÷ ${rupees(stock)} = ${wholeRupees(claim)}`,
      ],
      mistakes: [
        [loss, 'You claimed the whole loss. The stock is under-insured, so apply the average.'],
        [policy, 'You claimed the sum insured. That is paid only on a total loss.'],
        [policy - salvage, 'You took the salvage off the sum insured. Take it off the stock.'],
        [loss - claim, 'You gave the part of the loss that the owner bears.'],
      ],
    };
  },
});

export const profitOnShortSales = defineFamily({
  draw: (dice) => ({
    standard: dice.between(400_000, 900_000, 50_000),
    actual: dice.between(100_000, 240_000, 20_000),
    trend: dice.oneOf([10, 15, 20]),
    margin: dice.oneOf([20, 25, 30]),
  }),
  pose({ standard, actual, trend, margin }) {
    const expected = (standard * (100 + trend)) / 100;
    const short = expected - actual;
    const profitOn = (sales: number) => (sales * margin) / 100;
    return {
      stem: `Sales in an indemnity period were ${rupees(actual)}, against ${rupees(standard)} in the same months last year. An upward trend of ${trend}% is agreed, and the gross profit rate is ${margin}%. What is the loss of profit on short sales?`,
      unit: wholeRupees,
      calculation: `(${standard} * (100 + ${trend}) / 100 - ${actual}) * ${margin} / 100`,
      working: [
        `Short sales = ${rupees(standard)} × ${100 + trend}% − ${rupees(actual)} = ${rupees(short)}`,
        `Loss of profit = ${rupees(short)} × ${margin}% = ${wholeRupees(profitOn(short))}`,
      ],
      mistakes: [
        [profitOn(standard - actual), "You ignored the trend. Raise last year's sales by it first."],
        [
          profitOn((standard - actual) * (1 + trend / 100)),
          "You applied the trend to the gap, not to last year's sales.",
        ],
        [profitOn(actual), 'You found the profit on the sales actually made.'],
        [profitOn(expected), 'You did not deduct the sales actually made.'],
        [short, 'You gave the short sales. Only the gross profit on them is lost.'],
      ],
    };
  },
});
