import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, variance } from '@cma/bank/units.ts';
import { hours, kg, units } from '@cma/bank/figures/quantities.ts';

export const materialCostVariance = defineFamily({
  draw(dice) {
    const [output, kgEach, price] = [dice.between(200, 900, 100), dice.between(2, 5), dice.between(10, 30, 2)];
    const used = output * kgEach + dice.oneOf([-1, 1]) * dice.between(40, 120, 20);
    const paid = price + dice.oneOf([-3, -2, -1, 1, 2, 3]);
    return output * kgEach * price === used * paid ? null : { output, kgEach, price, used, paid };
  },
  pose({ output, kgEach, price, used, paid }) {
    const allowed = output * kgEach;
    const total = allowed * price - used * paid;
    return {
      stem: `The standard for a unit is ${kg(kgEach)} at ${rupees(price)} a kg. Making ${units(output)} took ${kg(used)} at ${rupees(paid)} a kg. What is the material cost variance?`,
      unit: variance,
      calculation: `${output} * ${kgEach} * ${price} - ${used} * ${paid}`,
      working: [
        `Standard cost of actual output = ${output} × ${kgEach} × ${rupees(price)} = ${rupees(allowed * price)}`,
        `Cost variance = ${rupees(allowed * price)} − ${figure(used)} × ${rupees(paid)} = ${variance(total)}`,
      ],
      mistakes: [
        [(price - paid) * used, 'You found the price variance alone.'],
        [(allowed - used) * price, 'You found the usage variance alone.'],
        [
          (price - paid) * allowed,
          'You costed the standard quantity at both prices. Actual cost is on the quantity used.',
        ],
        [
          (allowed - used) * paid,
          'You costed both quantities at the actual price. Standard cost is at the standard price.',
        ],
        [
          (price - paid) * used - (allowed - used) * price,
          'You gave the usage variance the wrong sign in adding the two parts.',
        ],
      ],
    };
  },
});

export const actualPriceFromVariance = defineFamily({
  draw(dice) {
    const used = dice.between(1000, 3000, 200);
    const allowed = used + dice.oneOf([-400, -200, 200, 400]);
    return { price: dice.between(10, 24), used, allowed, onPrice: used * dice.oneOf([-4, -3, -2, 2, 3, 4]) };
  },
  pose({ price, used, allowed, onPrice }) {
    const saving = onPrice / used;
    return {
      stem: `The standard price is ${rupees(price)} a kg. Against a standard of ${kg(allowed)}, ${kg(used)} were bought and used. The price variance is ${variance(onPrice)}. What was the actual price of a kg?`,
      unit: rupees,
      calculation: `${price} ${saving > 0 ? '-' : '+'} ${Math.abs(onPrice)} / ${used}`,
      working: [
        `Variance on each kg = ${rupees(Math.abs(onPrice))} ÷ ${figure(used)} = ${rupees(Math.abs(saving))}`,
        `Actual price = ${rupees(price)} ${saving > 0 ? '−' : '+'} ${rupees(Math.abs(saving))} = ${rupees(price - saving)}`,
      ],
      mistakes: [
        [price + saving, 'You went the wrong way. A price above standard is adverse, and one below it is favourable.'],
        [price - onPrice / allowed, 'You spread the variance over the standard quantity. Use the actual quantity.'],
        [Math.abs(saving), 'You stopped at the difference in price.'],
        [(allowed * price - onPrice) / used, 'You treated it as the cost variance, which includes usage.'],
      ],
    };
  },
});

export const idleTimeVariance = defineFamily({
  draw(dice) {
    const rate = dice.between(50, 100, 5);
    return {
      rate,
      actualRate: rate + dice.oneOf([-6, -4, -3, 3, 4, 6]),
      paid: dice.between(1000, 3000, 100),
      idle: dice.between(40, 160, 10),
    };
  },
  pose({ rate, actualRate, paid, idle }) {
    return {
      stem: `Workers were paid for ${hours(paid)} at ${rupees(actualRate)} an hour, including ${hours(idle)} lost in a breakdown. The standard rate is ${rupees(rate)}. What is the idle time variance?`,
      unit: variance,
      calculation: `0 - ${idle} * ${rate}`,
      working: [
        'Idle hours are valued at the standard rate, and the variance is adverse.',
        `Idle time variance = ${idle} × ${rupees(rate)} = ${variance(-idle * rate)}`,
      ],
      mistakes: [
        [-idle * actualRate, 'You valued the idle hours at the actual rate. Use the standard rate.'],
        [(rate - actualRate) * paid, 'You found the rate variance.'],
        [(rate - actualRate) * idle, 'You valued the idle hours at the difference in rates.'],
        [
          (paid - idle) * rate - paid * actualRate,
          'You set all the wages against the hours worked, which mixes in the rate variance.',
        ],
      ],
    };
  },
});

export const hoursFromEfficiencyVariance = defineFamily({
  draw(dice) {
    const rate = dice.between(40, 80, 10);
    const onEfficiency = dice.oneOf([-1, 1]) * dice.between(120, 360, 60) * rate;
    return { allowed: dice.between(800, 2000, 100), rate, actualRate: rate + dice.oneOf([-10, 10, 20]), onEfficiency };
  },
  pose({ allowed, rate, actualRate, onEfficiency }) {
    const saved = onEfficiency / rate;
    return {
      stem: `The standard for a month's output is ${hours(allowed)} at ${rupees(rate)} an hour. The actual rate was ${rupees(actualRate)}, and the labour efficiency variance is ${variance(onEfficiency)}. How many hours were worked?`,
      unit: hours,
      calculation: `${allowed} ${saved > 0 ? '-' : '+'} ${Math.abs(onEfficiency)} / ${rate}`,
      working: [
        `Hours ${saved > 0 ? 'saved' : 'lost'} = ${rupees(Math.abs(onEfficiency))} ÷ ${rupees(rate)} = ${hours(Math.abs(saved))}`,
        `Hours worked = ${figure(allowed)} ${saved > 0 ? '−' : '+'} ${Math.abs(saved)} = ${hours(allowed - saved)}`,
      ],
      mistakes: [
        [allowed + saved, 'You went the wrong way. Extra hours are adverse, and hours saved are favourable.'],
        [
          allowed - onEfficiency / actualRate,
          'You divided by the actual rate. Efficiency is valued at the standard rate.',
        ],
        [Math.abs(saved), 'You stopped at the difference in hours.'],
        [(allowed * rate - onEfficiency) / actualRate, 'You treated it as the cost variance, which includes the rate.'],
      ],
    };
  },
});

export const unitsToProduce = defineFamily({
  draw: (dice) => ({
    april: dice.between(4000, 12_000, 1000),
    may: dice.between(4000, 12_000, 1000),
    cover: dice.oneOf([10, 20, 25, 30, 40]),
  }),
  pose({ april, may, cover }) {
    const [opening, closing] = [(april * cover) / 100, (may * cover) / 100];
    return {
      stem: `Budgeted sales are ${units(april)} for April and ${units(may)} for May. Finished stock at every month end is ${cover}% of the next month's sales. What is April's budgeted production?`,
      unit: units,
      calculation: `${april} + (${may} - ${april}) * ${cover} / 100`,
      working: [
        `Opening stock = ${figure(april)} × ${cover}% = ${units(opening)}`,
        `Closing stock = ${figure(may)} × ${cover}% = ${units(closing)}`,
        `Production = ${figure(april)} + ${figure(closing)} − ${figure(opening)} = ${units(april + closing - opening)}`,
      ],
      mistakes: [
        [april + closing, 'You left out the opening stock, which is already made.'],
        [april + opening - closing, 'You swapped the stocks. Add closing and take off opening stock.'],
        [april - opening, 'You left out the closing stock, which has to be made too.'],
        [april, 'You ignored the change in stock.'],
      ],
    };
  },
});

export const unitCostAtNewLevel = defineFamily({
  draw(dice) {
    const [output, newOutput] = [dice.between(4000, 10_000, 1000), dice.between(4000, 10_000, 1000)];
    const [variableCost, fixedEach] = [dice.between(20, 70, 5), dice.between(12, 40, 2)];
    if ((fixedEach * output * 2) % newOutput !== 0) return null;
    return { output, newOutput, cost: variableCost + fixedEach, fixedEach };
  },
  pose({ output, newOutput, cost, fixedEach }) {
    const [variableCost, scale] = [cost - fixedEach, output / newOutput];
    return {
      stem: `At ${units(output)}, the budgeted cost is ${rupees(cost)} a unit, of which ${rupees(fixedEach)} is fixed. What is the budgeted cost of a unit at ${units(newOutput)}?`,
      unit: rupees,
      calculation: `${cost} - ${fixedEach} + ${fixedEach} * ${output} / ${newOutput}`,
      working: [
        `Total fixed cost = ${figure(output)} × ${rupees(fixedEach)} = ${rupees(output * fixedEach)}`,
        `Cost of a unit = ${rupees(variableCost)} + ${rupees(output * fixedEach)} ÷ ${figure(newOutput)} = ${rupees(variableCost + fixedEach * scale)}`,
      ],
      mistakes: [
        [cost, 'You kept fixed cost the same for each unit. It is the total that stays the same.'],
        [cost * scale, 'You treated the whole cost as fixed.'],
        [
          variableCost + fixedEach / scale,
          'You scaled the fixed cost of a unit the wrong way. It falls as output rises.',
        ],
        [variableCost * scale + fixedEach, 'You spread the variable cost afresh instead of the fixed cost.'],
        [fixedEach * scale, 'You stopped at the fixed cost of a unit. Add the variable cost.'],
      ],
    };
  },
});
