import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';

export const labourCostBudget = defineFamily({
  draw(dice) {
    const idle = dice.oneOf([15, 20, 25]);
    return {
      output: (100 - idle) * dice.between(20, 80, 20),
      hoursEach: dice.between(2, 5),
      idle,
      rate: dice.between(60, 120, 10),
    };
  },
  pose({ output, hoursEach, idle, rate }) {
    const needed = output * hoursEach;
    const paid = (needed * 100) / (100 - idle);
    return {
      stem: `Budgeted output is ${units(output)}, each needing ${hours(hoursEach)} of work. Idle time is ${idle}% of the hours paid. At ${rupees(rate)} an hour, what is the labour cost budget?`,
      unit: wholeRupees,
      calculation: `${output} * ${hoursEach} * 100 / ${100 - idle} * ${rate}`,
      working: [
        `Hours to be paid = ${figure(output)} × ${hoursEach} ÷ ${100 - idle}% = ${hours(paid)}`,
        `Labour cost = ${figure(paid)} × ${rupees(rate)} = ${wholeRupees(paid * rate)}`,
      ],
      mistakes: [
        [
          (needed * (100 + idle) * rate) / 100,
          `You added ${idle}% to the hours of work. Idle time is a share of the hours paid.`,
        ],
        [needed * rate, 'You left out idle time, which has to be paid for.'],
        [(needed * (100 - idle) * rate) / 100, 'You took idle time off the hours of work. It adds to the hours paid.'],
        [(paid * (100 + idle) * rate) / 100, 'You added idle time to the hours paid, which already include it.'],
      ],
    };
  },
});

export const paymentsToSuppliers = defineFamily({
  draw(dice) {
    const change = () => dice.oneOf([-1, 1]) * dice.between(10_000, 50_000, 5000);
    return { used: dice.between(200_000, 500_000, 20_000), stockRise: change(), creditorsRise: change() };
  },
  pose({ used, stockRise, creditorsRise }) {
    const moves = (rise: number) => `${rise > 0 ? 'rise' : 'fall'} by ${rupees(Math.abs(rise))}`;
    const bought = used + stockRise;
    return {
      stem: `Material costing ${rupees(used)} is to be used in a quarter. Its stock is to ${moves(stockRise)}, and the amount owed to suppliers is to ${moves(creditorsRise)}. What are the budgeted payments to suppliers?`,
      unit: wholeRupees,
      calculation: sumOf([used, stockRise, -creditorsRise]),
      working: [totalLine('Purchases', [used, stockRise]), totalLine('Payments', [bought, -creditorsRise])],
      mistakes: [
        [bought + creditorsRise, 'You adjusted for suppliers the wrong way. Owing more means paying less.'],
        [bought, 'You stopped at purchases. Adjust for the change in the amount owed.'],
        [used - creditorsRise, 'You ignored the change in stock.'],
        [used - stockRise - creditorsRise, 'You adjusted for stock the wrong way. Holding more means buying more.'],
      ],
    };
  },
});

export const allowanceFromTwoLevels = defineFamily({
  draw(dice) {
    const [low, each, standing] = [
      dice.oneOf([50, 60]),
      dice.between(1000, 4000, 500),
      dice.between(60_000, 200_000, 10_000),
    ];
    const high = low + 20;
    return {
      low,
      high,
      lowCost: standing + low * each,
      highCost: standing + high * each,
      target: high + dice.oneOf([-5, 5, 10, 15]),
    };
  },
  pose({ low, high, lowCost, highCost, target }) {
    const each = (highCost - lowCost) / (high - low);
    const standing = lowCost - low * each;
    return {
      stem: `Budgeted overhead is ${rupees(lowCost)} at ${low}% of capacity and ${rupees(highCost)} at ${high}%. If costs keep to this pattern, what is the allowance at ${target}%?`,
      unit: wholeRupees,
      calculation: `${lowCost} + (${highCost} - ${lowCost}) * (${target} - ${low}) / (${high} - ${low})`,
      working: [
        `Variable cost for each point of capacity = (${rupees(highCost)} − ${rupees(lowCost)}) ÷ ${high - low} = ${rupees(each)}`,
        `Fixed cost = ${rupees(lowCost)} − ${low} × ${rupees(each)} = ${rupees(standing)}`,
        `Allowance = ${rupees(standing)} + ${target} × ${rupees(each)} = ${wholeRupees(standing + target * each)}`,
      ],
      mistakes: [
        [(highCost * target) / high, `You scaled the whole cost at ${high}%. Part of it is fixed.`],
        [(lowCost * target) / low, `You scaled the whole cost at ${low}%. Part of it is fixed.`],
        [target * each, 'You left out the fixed cost.'],
        [lowCost + target * each, `You took the whole cost at ${low}% as the fixed cost.`],
      ],
    };
  },
});
