import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, signed, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

const surplus = signed(wholeRupees);

export const marginForTargetReturn = defineFamily({
  draw(dice) {
    const [capital, turnover] = [dice.between(400_000, 2_000_000, 200_000), dice.oneOf([1.5, 2, 2.5, 3, 4])];
    const target = turnover * dice.between(4, 12, 2);
    return target < 10 || target > 30 ? null : { capital, sales: capital * turnover, target };
  },
  pose({ capital, sales, target }) {
    const turnover = sales / capital;
    return {
      stem: `A division has sales of ${rupees(sales)} and an investment of ${rupees(capital)}. What profit margin on sales gives it a return on investment of ${target}%?`,
      unit: percent,
      calculation: `${target} * ${capital} / ${sales}`,
      working: [
        'Return on investment is profit margin × asset turnover.',
        `Asset turnover = ${rupees(sales)} ÷ ${rupees(capital)} = ${figure(turnover)} times`,
        `Margin = ${target}% ÷ ${figure(turnover)} = ${percent(target / turnover)}`,
      ],
      mistakes: [
        [target * turnover, 'You multiplied the return by the turnover. Divide instead.'],
        [target, 'You took the margin to equal the return. That needs a turnover of one.'],
        [100 / turnover, 'You stopped at investment ÷ sales. Multiply it by the target return.'],
        [turnover, 'You stopped at the asset turnover. Divide the target return by it.'],
      ],
    };
  },
});

export const residualIncome = defineFamily({
  draw(dice) {
    const [capital, rate] = [dice.between(1_000_000, 4_000_000, 250_000), dice.between(10, 16, 2)];
    const workingCapital = dice.between(200_000, 500_000, 50_000);
    return {
      profit: (capital * (rate + dice.between(2, 12, 2))) / 100,
      sales: (capital * dice.oneOf([120, 160, 200])) / 100,
      fixedAssets: capital - workingCapital,
      workingCapital,
      rate,
    };
  },
  pose({ profit, sales, fixedAssets, workingCapital, rate }) {
    const charge = ((fixedAssets + workingCapital) * rate) / 100;
    return {
      stem: `A division earns ${rupees(profit)} on sales of ${rupees(sales)}, using fixed assets of ${rupees(fixedAssets)} and working capital of ${rupees(workingCapital)}. The required return is ${rate}%. What is its residual income?`,
      unit: surplus,
      calculation: `${profit} - (${fixedAssets} + ${workingCapital}) * ${rate} / 100`,
      working: [
        `Capital charge = (${rupees(fixedAssets)} + ${rupees(workingCapital)}) × ${rate}% = ${rupees(charge)}`,
        `Residual income = ${rupees(profit)} − ${rupees(charge)} = ${surplus(profit - charge)}`,
      ],
      mistakes: [
        [profit - (fixedAssets * rate) / 100, 'You left working capital out of the investment.'],
        [charge, 'You stopped at the capital charge. Take it off the profit.'],
        [profit - (sales * rate) / 100, 'You charged the required return on sales. Charge it on the investment.'],
        [(profit * (100 - rate)) / 100, 'You charged the required return on profit. Charge it on the investment.'],
      ],
    };
  },
});

export const economicValueAdded = defineFamily({
  draw(dice) {
    const capital = dice.between(2_000_000, 8_000_000, 1_000_000);
    const [profit, tax, rate] = [(capital * dice.between(20, 32, 2)) / 100, drawTaxRate(dice), dice.between(10, 14)];
    const interest = (capital * dice.between(2, 4)) / 100;
    return afterTax(profit, tax) > (capital * rate) / 100 ? { profit, interest, tax, capital, rate } : null;
  },
  pose({ profit, interest, tax, capital, rate }) {
    const [earned, charge] = [afterTax(profit, tax), (capital * rate) / 100];
    return {
      stem: `Operating profit is ${rupees(profit)}, before interest of ${rupees(interest)} and tax at ${tax}%. Capital employed is ${rupees(capital)}, and its weighted average cost after tax is ${rate}%. What is the economic value added?`,
      unit: surplus,
      calculation: `${profit} * ${100 - tax} / 100 - ${capital} * ${rate} / 100`,
      working: [
        'Interest is not deducted, since the capital charge covers the cost of debt.',
        `Net operating profit after tax = ${rupees(profit)} × ${100 - tax}% = ${rupees(earned)}`,
        `Economic value added = ${rupees(earned)} − ${rupees(capital)} × ${rate}% = ${surplus(earned - charge)}`,
      ],
      mistakes: [
        [profit - charge, 'You left out tax.'],
        [afterTax(profit - interest, tax) - charge, 'You deducted interest, which counts the cost of debt twice.'],
        [earned, 'You stopped at operating profit after tax. Take off the capital charge.'],
        [afterTax(profit - charge, tax), 'You took off the capital charge before tax. It comes after tax.'],
        [afterTax(profit - interest, tax), 'You found the accounting profit, which makes no charge for equity.'],
      ],
    };
  },
});

const labourHours = measure('hours', 2);

export const totalTimeWithLearning = defineFamily({
  draw: (dice) => ({
    first: dice.between(100, 1000, 50),
    rate: dice.oneOf([70, 80, 90]),
    doublings: dice.between(2, 3),
  }),
  pose({ first, rate, doublings }) {
    const [count, average] = [2 ** doublings, first * (rate / 100) ** doublings];
    return {
      stem: `The first unit of a product takes ${labourHours(first)}. Cumulative average time follows a learning curve of ${rate}%. What is the total time for the first ${count} units?`,
      unit: labourHours,
      calculation: `${count} * ${first} * (${rate} / 100) ^ ${doublings}`,
      working: [
        `Output doubles ${doublings} times in going from 1 unit to ${count}.`,
        `Average time = ${figure(first)}${` × ${rate}%`.repeat(doublings)} = ${labourHours(average)}`,
        `Total time = ${count} × ${figure(average)} = ${labourHours(count * average)}`,
      ],
      mistakes: [
        [(count * first * rate) / 100, 'You applied the rate once. Apply it at every doubling.'],
        [average, 'You stopped at the average time. Multiply it by the units.'],
        [count * average - first, 'You left out the unit made at the start. The total includes it.'],
        [count * first, 'You allowed for no learning.'],
        [
          count * first * (rate / 100) ** (count - 1),
          'You applied the rate for every extra unit. Apply it at each doubling.',
        ],
      ],
    };
  },
});
