import { defineFamily } from '@cma/bank/family.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';
import { figure, measure, percent, rupees } from '@cma/bank/units.ts';

const machines = measure('machines');

export const exponentialSmoothing = defineFamily({
  draw(dice) {
    const forecast = dice.between(300, 800, 50);
    return {
      forecast,
      actual: forecast + dice.oneOf([1, -1]) * dice.between(60, 160, 20),
      alpha: dice.oneOf([0.1, 0.2, 0.25, 0.3, 0.4]),
    };
  },
  pose({ forecast, actual, alpha }) {
    const correction = alpha * (actual - forecast);
    return {
      stem: `The forecast for May was ${units(forecast)}, and actual demand was ${units(actual)}. With a smoothing constant of ${alpha}, what is June's forecast by exponential smoothing?`,
      unit: units,
      calculation: `${forecast} + ${alpha} * (${actual} - ${forecast})`,
      working: [
        'The new forecast is the old one, corrected by a fraction of its error.',
        `Forecast for June = ${forecast} + ${alpha} × (${actual} − ${forecast}) = ${units(forecast + correction)}`,
      ],
      mistakes: [
        [actual - correction, 'You swapped the weights. The smoothing constant is the weight on actual demand.'],
        [forecast - correction, 'You reversed the error. It is actual demand less the forecast.'],
        [actual + correction, 'You applied the correction to actual demand. Apply it to the old forecast.'],
        [(forecast + actual) / 2, 'You took a simple average, which ignores the smoothing constant.'],
        [forecast + alpha * actual, 'You applied the constant to the whole of demand. Apply it to the error.'],
      ],
    };
  },
});

export const machinesRequired = defineFamily({
  draw(dice) {
    const minutes = dice.oneOf([6, 10, 12, 15, 20, 30]);
    const scheduled = dice.oneOf([1800, 2000, 2400]);
    const lost = dice.oneOf([10, 20, 25]);
    const demand = (dice.between(10, 30) * scheduled * (100 - lost) * 60) / (100 * minutes);
    return demand % 1000 === 0 ? { demand, minutes, scheduled, lost } : null;
  },
  pose({ demand, minutes, scheduled, lost }) {
    const work = (demand * minutes) / 60;
    const productive = (scheduled * (100 - lost)) / 100;
    return {
      stem: `A plant must make ${units(demand)} a year, each taking ${minutes} machine minutes. A machine is scheduled for ${hours(scheduled)} a year, of which ${percent(lost)} is lost. How many machines are needed?`,
      unit: machines,
      calculation: `${demand} * ${minutes} / 60 / (${scheduled} * (100 - ${lost}) / 100)`,
      working: [
        `Work required = ${figure(demand)} × ${minutes} ÷ 60 = ${hours(work)}`,
        `Productive time of a machine = ${figure(scheduled)} × ${percent(100 - lost)} = ${hours(productive)}`,
        `Number needed = ${figure(work)} ÷ ${figure(productive)} = ${machines(work / productive)}`,
      ],
      mistakes: [
        [Math.ceil(work / scheduled), 'You ignored the lost time. Divide by the productive hours of a machine.'],
        [
          Math.ceil((work * (100 - lost)) / (scheduled * 100)),
          'You took the lost share off the work. Take it off the hours of a machine.',
        ],
        [
          Math.ceil((work * 100) / (scheduled * lost)),
          'You divided by the hours that a machine loses. Use the hours that remain.',
        ],
        [(demand * minutes) / productive, 'You divided minutes by hours. Turn the work into hours first.'],
      ],
    };
  },
});

export const economicBatchQuantity = defineFamily({
  draw(dice) {
    const monthly = dice.oneOf([500, 750, 1000, 1250, 1500, 2000, 2500, 3000]);
    const carrying = dice.oneOf([3, 4, 5, 6, 8, 10]);
    const setUp = (dice.between(600, 3000, 300) ** 2 * carrying) / (24 * monthly);
    return setUp % 5 === 0 && setUp >= 100 && setUp <= 2000 ? { monthly, setUp, carrying } : null;
  },
  pose({ monthly, setUp, carrying }) {
    const yearly = monthly * 12;
    const batch = Math.sqrt((2 * yearly * setUp) / carrying);
    return {
      stem: `Demand is ${units(monthly)} a month. A set-up costs ${rupees(setUp)}, and carrying a unit costs ${rupees(carrying)} a year. Each batch enters stock all at once. What is the economic batch quantity?`,
      unit: units,
      calculation: `sqrt(2 * ${monthly} * 12 * ${setUp} / ${carrying})`,
      working: [
        `Yearly demand = ${figure(monthly)} × 12 = ${units(yearly)}`,
        `Economic batch quantity = √(2 × ${figure(yearly)} × ${figure(setUp)} ÷ ${carrying}) = ${units(batch)}`,
      ],
      mistakes: [
        [batch / Math.sqrt(12), 'You used monthly demand with a yearly carrying cost. Multiply demand by 12.'],
        [batch / Math.SQRT2, 'You left the 2 out of the formula.'],
        [batch * Math.sqrt(12), 'You used yearly demand with a monthly carrying cost. Keep both yearly.'],
        [batch * carrying, 'You multiplied by the carrying cost. Divide by it.'],
        [batch * Math.sqrt(carrying), 'You did not divide by the carrying cost before taking the root.'],
      ],
    };
  },
});
