import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, variance } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

export const fixedOverheadVolumeVariance = defineFamily({
  draw(dice) {
    const either = (from: number, to: number, step: number) => dice.oneOf([-1, 1]) * dice.between(from, to, step);
    const budget = dice.between(4000, 12_000, 500);
    const hoursEach = dice.between(2, 5);
    const overhead = budget * hoursEach * dice.between(8, 25);
    const output = budget + either(200, 800, 50);
    const worked = output * hoursEach + either(300, 1500, 100);
    return { budget, hoursEach, overhead, output, worked, spent: overhead + either(6000, 30_000, 1000) };
  },
  pose({ budget, hoursEach, overhead, output, worked, spent }) {
    const rate = overhead / budget;
    const hourly = rate / hoursEach;
    return {
      stem: `Budgeted fixed overhead is ${rupees(overhead)} for ${units(budget)}, at a standard ${hours(hoursEach)} a unit. The factory made ${units(output)} in ${hours(worked)} and spent ${rupees(spent)} on fixed overhead. What is the fixed overhead volume variance?`,
      unit: variance,
      calculation: `(${output} - ${budget}) * ${overhead} / ${budget}`,
      working: [
        'The volume variance is the overhead absorbed by actual output less the budgeted overhead. Making less than budget is adverse.',
        `Standard rate a unit = ${rupees(overhead)} ÷ ${figure(budget)} = ${rupees(rate)}`,
        `Volume variance = ${figure(output)} × ${rupees(rate)} − ${rupees(overhead)} = ${variance(output * rate - overhead)}`,
      ],
      mistakes: [
        [
          output * rate - spent,
          'You compared the overhead absorbed with what was spent. That is the total fixed overhead variance.',
        ],
        [overhead - spent, 'You compared the budget with what was spent. That is the expenditure variance.'],
        [
          worked * hourly - overhead,
          'You compared actual hours with budgeted hours. That is only the capacity variance.',
        ],
        [
          output * rate - worked * hourly,
          'You compared standard hours with actual hours. That is only the efficiency variance.',
        ],
        [(output - budget) * hourly, 'You valued the difference in units at the hourly rate. Use the rate a unit.'],
      ],
    };
  },
});

export const salesMarginVolumeVariance = defineFamily({
  draw(dice) {
    const budget = dice.between(3000, 9000, 500);
    const cost = dice.between(40, 120, 5);
    const price = cost + dice.between(20, 60, 5);
    const sold = budget + dice.oneOf([-1, 1]) * dice.between(200, 900, 50);
    return { budget, cost, price, sold, actualPrice: price + dice.oneOf([-5, -4, -3, -2, 2, 3, 4, 5]) };
  },
  pose({ budget, cost, price, sold, actualPrice }) {
    const [margin, change] = [price - cost, sold - budget];
    return {
      stem: `A company budgeted to sell ${units(budget)} at ${rupees(price)} each, with a standard cost of ${rupees(cost)} a unit. It sold ${units(sold)} at ${rupees(actualPrice)} each. What is the sales margin volume variance?`,
      unit: variance,
      calculation: `(${sold} - ${budget}) * (${price} - ${cost})`,
      working: [
        'The sales margin volume variance is (actual units − budgeted units) × standard margin. Selling fewer is adverse.',
        `Standard margin = ${rupees(price)} − ${rupees(cost)} = ${rupees(margin)}`,
        `Volume variance = (${figure(sold)} − ${figure(budget)}) × ${rupees(margin)} = ${variance(change * margin)}`,
      ],
      mistakes: [
        [
          change * price,
          'You valued the units at the selling price. That is the volume variance on turnover, not on margin.',
        ],
        [change * (actualPrice - cost), 'You used the actual margin. Volume is valued at the standard margin.'],
        [(actualPrice - price) * sold, 'You found the sales price variance, which compares prices, not quantities.'],
        [
          sold * (actualPrice - cost) - budget * margin,
          'You found the total sales margin variance, which includes price as well as volume.',
        ],
      ],
    };
  },
});
