import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, variance } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

function drawVariableOverhead(dice: Dice) {
  const [output, hoursEach, rate] = [dice.between(500, 1500, 100), dice.between(2, 4), dice.between(8, 20, 2)];
  const worked = output * hoursEach + dice.oneOf([-1, 1]) * dice.between(100, 300, 50);
  return { output, hoursEach, rate, worked, spent: worked * (rate + dice.oneOf([-2, -1, -0.5, 0.5, 1, 2])) };
}

/** The stem and the two variances of one month's variable overhead. */
function variableOverheadOf({ output, hoursEach, rate, worked, spent }: ReturnType<typeof drawVariableOverhead>) {
  const allowed = output * hoursEach;
  return {
    facts: `Standard variable overhead is ${hours(hoursEach)} a unit at ${rupees(rate)} an hour. Making ${units(output)} took ${hours(worked)} and variable overhead of ${rupees(spent)}.`,
    allowed,
    onSpending: worked * rate - spent,
    onEfficiency: (allowed - worked) * rate,
  };
}

const COST_NOTE = 'You found the cost variance, which is expenditure and efficiency together.';

export const variableOverheadExpenditureVariance = defineFamily({
  draw: drawVariableOverhead,
  pose(figures) {
    const { output, rate, worked, spent } = figures;
    const { facts, allowed, onSpending, onEfficiency } = variableOverheadOf(figures);
    return {
      stem: `${facts} What is the variable overhead expenditure variance?`,
      unit: variance,
      calculation: `${worked} * ${rate} - ${spent}`,
      working: [
        'Compare the standard overhead for the hours worked with what was spent. Spending more is adverse.',
        `Expenditure variance = ${figure(worked)} × ${rupees(rate)} − ${rupees(spent)} = ${variance(onSpending)}`,
      ],
      mistakes: [
        [onSpending + onEfficiency, COST_NOTE],
        [onEfficiency, 'You found the efficiency variance, which compares hours.'],
        [
          (onSpending * allowed) / worked,
          'You applied the difference in rates to standard hours. Use the hours worked.',
        ],
        [output * rate - spent, 'You applied the hourly rate to the units made. Use the hours worked.'],
      ],
    };
  },
});

export const variableOverheadEfficiencyVariance = defineFamily({
  draw: drawVariableOverhead,
  pose(figures) {
    const { output, hoursEach, rate, worked, spent } = figures;
    const { facts, allowed, onSpending, onEfficiency } = variableOverheadOf(figures);
    return {
      stem: `${facts} What is the variable overhead efficiency variance?`,
      unit: variance,
      calculation: `(${output} * ${hoursEach} - ${worked}) * ${rate}`,
      working: [
        `Standard hours for actual output = ${figure(output)} × ${hoursEach} = ${hours(allowed)}`,
        `Efficiency variance = (${figure(allowed)} − ${figure(worked)}) × ${rupees(rate)} = ${variance(onEfficiency)}`,
      ],
      mistakes: [
        [onSpending + onEfficiency, COST_NOTE],
        [onSpending, 'You found the expenditure variance, which compares rates.'],
        [((allowed - worked) * spent) / worked, 'You valued the hours at the actual rate. Use the standard rate.'],
        [onEfficiency * hoursEach, 'You valued the hours at the rate for a unit. Use the rate for an hour.'],
      ],
    };
  },
});

export const fixedOverheadCapacityVariance = defineFamily({
  draw(dice) {
    const planned = dice.between(8000, 20_000, 1000);
    const worked = planned + dice.oneOf([-1, 1]) * dice.between(400, 1600, 200);
    const allowed = worked + dice.oneOf([-1, 1]) * dice.between(300, 1500, 200);
    return { overhead: planned * dice.between(8, 25), planned, worked, allowed };
  },
  pose({ overhead, planned, worked, allowed }) {
    const rate = overhead / planned;
    return {
      stem: `Fixed overhead is budgeted at ${rupees(overhead)} for ${hours(planned)}. In the budgeted number of days, ${hours(worked)} were worked and output was worth ${figure(allowed)} standard hours. What is the capacity variance?`,
      unit: variance,
      calculation: `(${worked} - ${planned}) * ${overhead} / ${planned}`,
      working: [
        'Working more hours than budgeted absorbs more overhead, and is favourable.',
        `Standard rate = ${rupees(overhead)} ÷ ${figure(planned)} = ${rupees(rate)}`,
        `Capacity variance = (${figure(worked)} − ${figure(planned)}) × ${rupees(rate)} = ${variance((worked - planned) * rate)}`,
      ],
      mistakes: [
        [(allowed - planned) * rate, 'You compared standard hours with the budget. That is the whole volume variance.'],
        [(allowed - worked) * rate, 'You compared standard hours with hours worked. That is the efficiency variance.'],
        [((worked - planned) * overhead) / worked, 'You based the rate on hours worked. It is set on budgeted hours.'],
        [
          ((worked - planned) * overhead) / allowed,
          'You based the rate on the standard hours of actual output. It is set on budgeted hours.',
        ],
      ],
    };
  },
});

export const salesPriceVariance = defineFamily({
  draw(dice) {
    const [budget, price] = [dice.between(2000, 8000, 500), dice.between(30, 90, 5)];
    const sold = budget + dice.oneOf([-1, 1]) * dice.between(200, 800, 100);
    return { budget, price, sold, actualPrice: price + dice.oneOf([-5, -4, -3, -2, 2, 3, 4, 5]) };
  },
  pose({ budget, price, sold, actualPrice }) {
    const gain = actualPrice - price;
    return {
      stem: `Budgeted sales were ${units(budget)} at ${rupees(price)} each. Actual sales were ${units(sold)} at ${rupees(actualPrice)} each. What is the sales price variance?`,
      unit: variance,
      calculation: `(${actualPrice} - ${price}) * ${sold}`,
      working: [
        'Apply the difference in price to the units really sold. A higher price is favourable.',
        `Price variance = (${rupees(actualPrice)} − ${rupees(price)}) × ${figure(sold)} = ${variance(gain * sold)}`,
      ],
      mistakes: [
        [gain * budget, 'You used the budgeted units. Use the units sold.'],
        [(sold - budget) * price, 'You found the sales volume variance.'],
        [sold * actualPrice - budget * price, 'You found the sales value variance, which includes volume.'],
        [gain * (sold - budget), 'You used the change in units. The price changed on every unit sold.'],
      ],
    };
  },
});
