import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, variance } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';

function drawOneMaterial(dice: Dice) {
  const output = dice.between(800, 2400, 100);
  const kgEach = dice.between(2, 6);
  const price = dice.between(20, 60, 2);
  return {
    output,
    kgEach,
    price,
    paid: price + dice.oneOf([-4, -3, -2, 2, 3, 4]),
    used: output * kgEach + dice.oneOf([-1, 1]) * dice.between(120, 480, 20),
  };
}

export const materialPriceVariance = defineFamily({
  draw(dice) {
    const figures = drawOneMaterial(dice);
    return { ...figures, bought: figures.used + dice.between(300, 1200, 100) };
  },
  pose({ output, kgEach, price, paid, used, bought }) {
    const allowed = output * kgEach;
    const saving = price - paid;
    return {
      stem: `The standard for one unit is ${kg(kgEach)} of material at ${rupees(price)} a kg. In a month ${kg(bought)} were bought for ${rupees(bought * paid)}, and ${kg(used)} of them were used to make ${units(output)}. The firm works out its material price variance on the quantity used. What is that variance?`,
      unit: variance,
      calculation: `(${price} - ${bought * paid} / ${bought}) * ${used}`,
      working: [
        'The price variance is (standard price − actual price) × actual quantity. Paying above standard is adverse.',
        `Actual price = ${rupees(bought * paid)} ÷ ${figure(bought)} = ${rupees(paid)}`,
        `Price variance = (${rupees(price)} − ${rupees(paid)}) × ${figure(used)} = ${variance(saving * used)}`,
      ],
      mistakes: [
        [saving * bought, 'You used the quantity bought. This firm works out the variance on the quantity used.'],
        [saving * allowed, 'You used the standard quantity. The price variance is on the actual quantity.'],
        [(allowed - used) * price, 'You found the usage variance, which compares quantities, not prices.'],
        [allowed * price - used * paid, 'You found the material cost variance, which includes usage as well as price.'],
        [
          used * price - bought * paid,
          'You set the whole purchase bill against the kg used. Part of the bill is for stock.',
        ],
      ],
    };
  },
});

export const materialUsageVariance = defineFamily({
  draw(dice) {
    const figures = drawOneMaterial(dice);
    return { ...figures, budget: figures.output + dice.oneOf([-200, -100, -50, 50, 100, 200]) };
  },
  pose({ output, kgEach, price, paid, used, budget }) {
    const allowed = output * kgEach;
    return {
      stem: `A factory budgeted to make ${units(budget)}, each needing ${kg(kgEach)} of material at ${rupees(price)} a kg. It made ${units(output)} and used ${kg(used)}, which cost ${rupees(paid)} a kg. What is the material usage variance?`,
      unit: variance,
      calculation: `(${output} * ${kgEach} - ${used}) * ${price}`,
      working: [
        'The usage variance is (standard quantity for actual output − actual quantity) × standard price. Using more is adverse.',
        `Standard quantity = ${figure(output)} × ${kgEach} = ${kg(allowed)}`,
        `Usage variance = (${figure(allowed)} − ${figure(used)}) × ${rupees(price)} = ${variance((allowed - used) * price)}`,
      ],
      mistakes: [
        [
          (budget * kgEach - used) * price,
          'You took the standard quantity for budgeted output. Take it for actual output.',
        ],
        [
          (allowed - used) * paid,
          'You valued the difference at the actual price. Usage is valued at the standard price.',
        ],
        [(price - paid) * used, 'You found the price variance, which compares prices, not quantities.'],
        [allowed * price - used * paid, 'You found the material cost variance, which includes price as well as usage.'],
      ],
    };
  },
});

function drawBlend(dice: Dice) {
  const input = dice.between(2000, 6000, 500);
  const shareX = dice.oneOf([30, 40, 60, 70]);
  const loss = dice.oneOf([10, 20]);
  const priceY = dice.between(10, 30, 2);
  const usedX = (input * shareX) / 100 + dice.oneOf([-1, 1]) * dice.between(60, 300, 20);
  const output = ((input + dice.oneOf([-1, 1]) * dice.between(50, 200, 50)) * (100 - loss)) / 100;
  return { shareX, priceX: priceY + dice.between(8, 30, 2), priceY, loss, usedX, usedY: input - usedX, output };
}

/** The stem and the figures that the mix and yield variances have in common. */
function blendOf({ shareX, priceX, priceY, loss, usedX, usedY, output }: ReturnType<typeof drawBlend>) {
  const input = usedX + usedY;
  const averagePrice = (shareX * priceX + (100 - shareX) * priceY) / 100;
  const allowed = (output * 100) / (100 - loss);
  return {
    facts: `A standard mix is ${shareX}% material X at ${rupees(priceX)} a kg and ${100 - shareX}% material Y at ${rupees(priceY)} a kg, with a normal loss of ${loss}% of input. A batch used ${kg(usedX)} of X and ${kg(usedY)} of Y, and gave ${kg(output)} of product.`,
    input,
    averagePrice,
    allowed,
    mix: input * averagePrice - usedX * priceX - usedY * priceY,
    yielded: (allowed - input) * averagePrice,
  };
}

const USAGE_NOTE = 'You found the usage variance, which is the mix and yield variances together.';

export const materialMixVariance = defineFamily({
  draw: drawBlend,
  pose(figures) {
    const { shareX, priceX, priceY, usedX, usedY } = figures;
    const { facts, input, mix, yielded } = blendOf(figures);
    const revisedX = (input * shareX) / 100;
    const shift = revisedX - usedX;
    return {
      stem: `${facts} What is the total material mix variance?`,
      unit: variance,
      calculation: `(${input} * ${shareX} / 100 - ${usedX}) * ${priceX} + (${input} * ${100 - shareX} / 100 - ${usedY}) * ${priceY}`,
      working: [
        'Split the actual input in the standard mix, and value each difference at standard price. A dearer mix is adverse.',
        `Revised standard quantity of X = ${figure(input)} × ${shareX}% = ${kg(revisedX)}`,
        `Revised standard quantity of Y = ${figure(input)} × ${100 - shareX}% = ${kg(input - revisedX)}`,
        `Mix variance = (${figure(revisedX)} − ${figure(usedX)}) × ${rupees(priceX)} + (${figure(input - revisedX)} − ${figure(usedY)}) × ${rupees(priceY)} = ${variance(mix)}`,
      ],
      mistakes: [
        [mix + yielded, USAGE_NOTE],
        [shift * priceX, 'You counted only X. The opposite change in Y is part of the mix variance too.'],
        [-shift * priceY, 'You counted only Y. The opposite change in X is part of the mix variance too.'],
        [
          shift * (priceX + priceY),
          'You added the two parts as if they ran the same way. One is favourable and the other adverse.',
        ],
        [yielded, 'You found the yield variance, which is about total input, not its proportions.'],
      ],
    };
  },
});

export const materialYieldVariance = defineFamily({
  draw: drawBlend,
  pose(figures) {
    const { shareX, priceX, priceY, loss, output } = figures;
    const { facts, input, averagePrice, allowed, mix, yielded } = blendOf(figures);
    const extraOutput = output - (input * (100 - loss)) / 100;
    return {
      stem: `${facts} What is the material yield variance?`,
      unit: variance,
      calculation: `(${output} * 100 / ${100 - loss} - ${input}) * (${shareX} * ${priceX} + ${100 - shareX} * ${priceY}) / 100`,
      working: [
        'Compare the input allowed for actual output with the input used, at the standard price of the mix. Using more is adverse.',
        `Standard price of a kg of input = ${shareX}% × ${rupees(priceX)} + ${100 - shareX}% × ${rupees(priceY)} = ${rupees(averagePrice)}`,
        `Input allowed = ${figure(output)} ÷ ${100 - loss}% = ${kg(allowed)}`,
        `Yield variance = (${figure(allowed)} − ${figure(input)}) × ${rupees(averagePrice)} = ${variance(yielded)}`,
      ],
      mistakes: [
        [
          extraOutput * averagePrice,
          'You valued the difference in output at the cost of a kg of input. A kg of output costs more, because of normal loss.',
        ],
        [
          (output - input) * averagePrice,
          'You treated the whole loss as a variance. Normal loss is allowed for in the standard.',
        ],
        [
          ((output * (100 + loss)) / 100 - input) * averagePrice,
          `You added ${loss}% to output to find the input allowed. The loss is ${loss}% of input, so divide by ${100 - loss}%.`,
        ],
        [mix, 'You found the mix variance, which is about the proportions of input, not its total.'],
        [mix + yielded, USAGE_NOTE],
      ],
    };
  },
});
