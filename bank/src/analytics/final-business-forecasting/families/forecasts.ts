import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

export const seasonalForecast = defineFamily({
  draw: (dice) => ({
    level: dice.between(2000, 6000, 500),
    growth: dice.between(100, 300, 50),
    now: dice.oneOf([80, 90, 120]),
    then: dice.oneOf([70, 110, 130]),
    ahead: dice.between(2, 3),
  }),
  pose({ level, growth, now, then, ahead }) {
    const [actual, trend] = [(level * now) / 100, level + growth * ahead];
    return {
      stem: `This quarter's sales were ${units(actual)}, and its seasonal index is ${now}. The trend rises by ${units(growth)} a quarter. With no irregular movement, what sales should be forecast for ${ahead} quarters later, when the index is ${then}?`,
      unit: units,
      calculation: `(${actual} * 100 / ${now} + ${growth} * ${ahead}) * ${then} / 100`,
      working: [
        'Take out the present season, extend the trend, and put in the later season.',
        `Trend now = ${figure(actual)} ÷ ${percent(now)} = ${figure(level)}`,
        `Forecast = (${figure(level)} + ${ahead} × ${growth}) × ${percent(then)} = ${units((trend * then) / 100)}`,
      ],
      mistakes: [
        [
          ((actual + growth * ahead) * then) / 100,
          "You treated this quarter's sales as the trend. Take out its season first.",
        ],
        [trend, 'You stopped at the trend. Apply the seasonal index.'],
        [(level * then) / 100, 'You left out the growth in the trend.'],
        [(trend * 100) / then, 'You divided by the later index. That removes a season instead of applying it.'],
      ],
    };
  },
});

export const costFromFittedLine = defineFamily({
  draw(dice) {
    const [meanHours, hoursSpread, ratio] = [
      dice.between(2000, 4000, 500),
      dice.oneOf([400, 500]),
      dice.between(20, 40, 10),
    ];
    return {
      meanHours,
      hoursSpread,
      meanCost: meanHours * ratio + dice.between(20_000, 60_000, 10_000),
      costSpread: hoursSpread * ratio,
      correlation: dice.oneOf([0.7, 0.75, 0.8]),
      extra: dice.oneOf([-800, -600, 600, 800]),
    };
  },
  pose({ meanHours, hoursSpread, meanCost, costSpread, correlation, extra }) {
    const [ratio, planned] = [costSpread / hoursSpread, meanHours + extra];
    const along = (slope: number) => meanCost + slope * extra;
    return {
      stem: `Monthly machine hours average ${figure(meanHours)} and overhead averages ${rupees(meanCost)}. Their standard deviations are ${hours(hoursSpread)} and ${rupees(costSpread)}, and their correlation is ${correlation}. What is the best linear estimate of overhead for ${hours(planned)}?`,
      unit: wholeRupees,
      calculation: `${meanCost} + ${correlation} * ${costSpread} / ${hoursSpread} * (${planned} - ${meanHours})`,
      working: [
        'Use the regression of overhead on hours, which passes through the two means.',
        `Slope = ${correlation} × ${rupees(costSpread)} ÷ ${hoursSpread} = ${rupees(correlation * ratio)}`,
        `Overhead = ${rupees(meanCost)} + ${rupees(correlation * ratio)} × (${figure(planned)} − ${figure(meanHours)}) = ${wholeRupees(along(correlation * ratio))}`,
      ],
      mistakes: [
        [along(meanCost / meanHours), 'You used the average overhead an hour, which treats all of it as variable.'],
        [along(ratio), 'You left the correlation out of the slope.'],
        [along(ratio / correlation), 'You used the regression of hours on overhead, turned round.'],
        [along(ratio * correlation ** 2), 'You used the square of the correlation in the slope.'],
        [correlation * ratio * planned, 'You multiplied the slope by the hours and left out the fixed part.'],
      ],
    };
  },
});
