import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, variance } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

function drawWages(dice: Dice) {
  const output = dice.between(400, 1500, 50);
  const hoursEach = dice.between(2, 6);
  const rate = dice.between(60, 120, 5);
  const idle = dice.between(40, 160, 10);
  const hoursPaid = output * hoursEach + idle + dice.oneOf([-1, 1]) * dice.between(50, 250, 10);
  return { output, hoursEach, rate, actualRate: rate + dice.oneOf([-8, -6, -5, -4, 4, 5, 6, 8]), hoursPaid, idle };
}

/** The stem and the variances of one month's wages. */
function wagesOf({ output, hoursEach, rate, actualRate, hoursPaid, idle }: ReturnType<typeof drawWages>) {
  const [allowed, worked, wages] = [output * hoursEach, hoursPaid - idle, hoursPaid * actualRate];
  return {
    facts: `The standard for one unit is ${hours(hoursEach)} at ${rupees(rate)} an hour. In a month ${units(output)} were made. Wages of ${rupees(wages)} were paid for ${hours(hoursPaid)}, of which ${hours(idle)} were lost in a power failure.`,
    allowed,
    worked,
    wages,
    onRate: hoursPaid * rate - wages,
    onEfficiency: (allowed - worked) * rate,
    onCost: allowed * rate - wages,
  };
}

const COST_NOTE = 'You found the labour cost variance, which is rate, efficiency and idle time together.';

export const labourRateVariance = defineFamily({
  draw: drawWages,
  pose(figures) {
    const { rate, actualRate, hoursPaid } = figures;
    const { facts, allowed, worked, wages, onRate, onEfficiency, onCost } = wagesOf(figures);
    const saving = rate - actualRate;
    return {
      stem: `${facts} Idle time is reported separately, at the standard rate. What is the labour rate variance?`,
      unit: variance,
      calculation: `${hoursPaid} * ${rate} - ${wages}`,
      working: [
        'The rate variance is (standard rate − actual rate) × hours paid, idle hours included. Paying above standard is adverse.',
        `Actual rate = ${rupees(wages)} ÷ ${figure(hoursPaid)} = ${rupees(actualRate)}`,
        `Rate variance = (${rupees(rate)} − ${rupees(actualRate)}) × ${figure(hoursPaid)} = ${variance(onRate)}`,
      ],
      mistakes: [
        [saving * worked, 'You used the hours worked. The idle hours were paid at the actual rate too.'],
        [saving * allowed, 'You used the standard hours. The rate variance is on the hours paid.'],
        [
          worked * rate - wages,
          'You set all the wages against the hours worked, which mixes in the idle time variance.',
        ],
        [onEfficiency, 'You found the efficiency variance, which compares hours, not rates.'],
        [onCost, COST_NOTE],
      ],
    };
  },
});

export const labourEfficiencyVariance = defineFamily({
  draw: drawWages,
  pose(figures) {
    const { output, hoursEach, rate, actualRate, hoursPaid, idle } = figures;
    const { facts, allowed, worked, onRate, onEfficiency, onCost } = wagesOf(figures);
    return {
      stem: `${facts} The idle time variance is reported separately and is no part of efficiency. What is the labour efficiency variance?`,
      unit: variance,
      calculation: `(${output} * ${hoursEach} - (${hoursPaid} - ${idle})) * ${rate}`,
      working: [
        'The efficiency variance is (standard hours for actual output − hours worked) × standard rate. Taking longer is adverse.',
        `Standard hours = ${figure(output)} × ${hoursEach} = ${hours(allowed)}`,
        `Hours worked = ${figure(hoursPaid)} − ${idle} = ${hours(worked)}`,
        `Efficiency variance = (${figure(allowed)} − ${figure(worked)}) × ${rupees(rate)} = ${variance(onEfficiency)}`,
      ],
      mistakes: [
        [(allowed - hoursPaid) * rate, 'You used the hours paid. Take out the idle hours first.'],
        [
          (allowed - worked) * actualRate,
          'You valued the hours at the actual rate. Efficiency is valued at the standard rate.',
        ],
        [-idle * rate, 'You found the idle time variance, which is reported separately.'],
        [onRate, 'You found the rate variance, which compares rates, not hours.'],
        [onCost, COST_NOTE],
      ],
    };
  },
});
