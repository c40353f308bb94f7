import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';

export const gainFromProcessing = defineFamily({
  draw(dice) {
    const price = dice.between(60, 120, 10);
    const [refined, cost, loss] = [price + dice.between(40, 70, 10), dice.between(15, 35, 5), dice.oneOf([10, 20])];
    const breaksEven = refined * (100 - loss) === (price + cost) * 100;
    return breaksEven
      ? null
      : { quantity: dice.between(2000, 8000, 1000), price, refined, cost, loss, jointEach: dice.between(30, 50, 5) };
  },
  pose({ quantity, price, refined, cost, loss, jointEach }) {
    const unit = directed(wholeRupees, 'gain', 'loss');
    const revenue = (quantity * (100 - loss) * refined) / 100;
    const gain = revenue - quantity * (price + cost);
    return {
      stem: `A joint product's ${kg(quantity)} bear joint costs of ${rupees(quantity * jointEach)} and can be sold at ${rupees(price)} a kg. Refining costs ${rupees(cost)} a kg of input, loses ${percent(loss)} of the weight, and raises the price to ${rupees(refined)}. What does the firm gain or lose by refining?`,
      unit,
      calculation: `${quantity} * (1 - ${loss} / 100) * ${refined} - ${quantity} * (${price} + ${cost})`,
      working: [
        'Compare the extra revenue with the extra cost. Joint costs are the same either way.',
        `Revenue after refining = ${figure(quantity)} × ${percent(100 - loss)} × ${rupees(refined)} = ${rupees(revenue)}`,
        `Effect = ${rupees(revenue)} − ${figure(quantity)} × (${rupees(price)} + ${rupees(cost)}) = ${unit(gain)}`,
      ],
      mistakes: [
        [
          revenue - quantity * (jointEach + cost),
          "You found the refined product's profit after joint costs. Deduct the sale given up instead.",
        ],
        [quantity * (refined - price - cost), 'You ignored the weight lost in refining.'],
        [gain + quantity * cost, 'You stopped at the extra revenue. Deduct the cost of refining.'],
        [gain + (quantity * loss * cost) / 100, 'You charged refining on the output. It is paid on the input.'],
        [
          (quantity * (100 - loss) * (refined - price)) / 100 - quantity * cost,
          'You applied the rise in price to the output, and forgot that the weight lost could have been sold.',
        ],
      ],
    };
  },
});

export const priceForReturnOnCapital = defineFamily({
  draw: (dice) => ({
    quantity: dice.oneOf([10_000, 20_000, 25_000]),
    variableCost: dice.between(60, 150, 10),
    fixedCost: dice.between(400_000, 1_000_000, 100_000),
    capital: dice.between(3_000_000, 9_000_000, 1_500_000),
    rate: dice.between(12, 18, 3),
    tax: dice.oneOf([25, 40]),
  }),
  pose({ quantity, variableCost, fixedCost, capital, rate, tax }) {
    const net = (capital * rate) / 100;
    const gross = net / (1 - tax / 100);
    const priceFor = (profit: number) => variableCost + (fixedCost + profit) / quantity;
    return {
      stem: `A debt-free firm will sell ${units(quantity)} a year, with a variable cost of ${rupees(variableCost)} each and fixed costs of ${rupees(fixedCost)}. Its owners want ${percent(rate)} after tax on their ${rupees(capital)}. Tax is ${percent(tax)}. What price is needed?`,
      unit: rupees,
      calculation: `${variableCost} + (${fixedCost} + ${capital} * ${rate} / (100 - ${tax})) / ${quantity}`,
      working: [
        'The price must cover full cost and the profit before tax that leaves the required return.',
        `Profit before tax = ${rupees(capital)} × ${percent(rate)} ÷ (1 − ${percent(tax)}) = ${rupees(gross)}`,
        `Price = ${rupees(variableCost)} + (${rupees(fixedCost)} + ${rupees(gross)}) ÷ ${figure(quantity)} = ${rupees(priceFor(gross))}`,
      ],
      mistakes: [
        [priceFor(net), 'You allowed for the profit after tax. Gross it up first.'],
        [
          priceFor(net * (1 + tax / 100)),
          'You added tax on the net profit. Tax is charged on the profit before tax, so divide.',
        ],
        [
          priceFor(0) * (1 + rate / (100 - tax)),
          'You applied the grossed-up return as a mark-up on full cost. It is a return on capital.',
        ],
        [priceFor(net) / (1 - tax / 100), 'You grossed up the whole price. Only the profit is taxed.'],
      ],
    };
  },
});

export const cutToMeetMarketPrice = defineFamily({
  draw: (dice) => ({
    price: dice.between(600, 2400, 60),
    markUp: dice.oneOf([20, 25, 50]),
    fall: dice.oneOf([10, 15]),
  }),
  pose({ price, markUp, fall }) {
    const lower = (price * (100 - fall)) / 100;
    const costAt = (selling: number) => (selling * 100) / (100 + markUp);
    const [cost, target] = [costAt(price), costAt(lower)];
    return {
      stem: `A product sells at ${rupees(price)}, which is cost plus ${percent(markUp)}. Competition will force the price down to ${rupees(lower)}. By how much must its unit cost fall to keep the same percentage mark-up?`,
      unit: rupees,
      calculation: `(${price} - ${lower}) / (1 + ${markUp} / 100)`,
      working: [
        `Present cost = ${rupees(price)} ÷ ${percent(100 + markUp)} = ${rupees(cost)}`,
        `Target cost = ${rupees(lower)} ÷ ${percent(100 + markUp)} = ${rupees(target)}`,
        `Cost gap = ${rupees(cost)} − ${rupees(target)} = ${rupees(cost - target)}`,
      ],
      mistakes: [
        [(price - lower) * (1 - markUp / 100), 'You took the profit as a share of the price. It is a mark-up on cost.'],
        [
          price - lower,
          'You cut cost by the whole fall in price. That keeps the profit in rupees, not the percentage.',
        ],
        [target, 'You gave the target cost itself, not the cut needed to reach it.'],
        [price - lower - (cost - target), 'You found the fall in profit a unit, not the fall in cost.'],
      ],
    };
  },
});

export const costOfOwningAsset = defineFamily({
  draw(dice) {
    const price = dice.between(1_000_000, 3_000_000, 200_000);
    return {
      price,
      running: (price * dice.between(10, 25, 5)) / 100,
      resale: (price * dice.between(15, 30, 5)) / 100,
      life: dice.between(5, 8),
      rate: dice.between(9, 14),
    };
  },
  pose({ price, running, resale, life, rate }) {
    const [annuity, last] = [annuityFactor(rate, life), discountFactor(rate, life)];
    const cost = price + running * annuity - resale * last;
    return {
      stem: `A crane costs ${rupees(price)}, needs ${rupees(running)} at each year end to run, and is sold for ${rupees(resale)} after ${life} years. ${quoteAnnuity(rate, life)} Ignoring tax, what single payment today for the same service would be just as costly?`,
      unit: wholeRupees,
      calculation: `${price} + ${running} * ${annuity} - ${resale} * ${last}`,
      working: [
        "The payment equals the crane's life cycle cost: the present value of buying and running it, less that of its resale.",
        `Life cycle cost = ${rupees(price)} + ${rupees(running)} × ${factorText(annuity)} − ${rupees(resale)} × ${factorText(last)} = ${wholeRupees(cost)}`,
      ],
      mistakes: [
        [price + running * life - resale, 'You added the cash flows without discounting them.'],
        [cost + resale * last, 'You left out the resale value.'],
        [price + running * annuity - resale, 'You deducted the resale value without discounting it.'],
        [
          price + (running * life - resale) * last,
          'You discounted all the running costs from the last year. Use the annuity factor.',
        ],
      ],
    };
  },
});

export const worthOfForecast = defineFamily({
  draw(dice) {
    const [cost, low] = [dice.between(40, 90, 10), dice.between(200, 600, 100)];
    return {
      cost,
      price: cost + dice.between(30, 80, 10),
      low,
      high: low + dice.between(200, 500, 100),
      chance: dice.oneOf([0.3, 0.4, 0.6, 0.7]),
    };
  },
  pose({ cost, price, low, high, chance }) {
    const [margin, rest] = [price - cost, round(1 - chance, 1)];
    const [safe, best, glut] = [low * margin, high * margin, low * price - high * cost];
    const [bold, informed] = [chance * best + rest * glut, chance * best + rest * safe];
    const blind = round(Math.max(safe, bold));
    return {
      stem: `A caterer must prepare either ${low} or ${figure(high)} meals, at ${rupees(cost)} each, to sell at ${rupees(price)}. Leftovers are worthless. Demand will be ${figure(high)} with probability ${chance}, and otherwise ${low}. On expected values, what is the most worth paying to learn the demand beforehand?`,
      unit: wholeRupees,
      calculation: `${chance} * ${best} + ${rest} * ${safe} - ${blind}`,
      working: [
        `Profit from preparing ${low} meals = ${low} × ${rupees(margin)} = ${rupees(safe)}`,
        `Expected profit from ${figure(high)} meals = (${chance} × ${figure(high)} + ${rest} × ${low}) × ${rupees(price)} − ${figure(high)} × ${rupees(cost)} = ${rupees(bold)}`,
        `Expected profit with demand known = ${chance} × ${rupees(best)} + ${rest} × ${rupees(safe)} = ${rupees(informed)}`,
        `Value of perfect information = ${rupees(informed)} − ${rupees(blind)} = ${wholeRupees(informed - blind)}`,
      ],
      mistakes: [
        [
          informed,
          'You gave the expected profit with the information. Deduct the best that can be expected without it.',
        ],
        [
          informed - Math.min(safe, bold),
          'You compared with the worse plan. Without information the caterer would choose the better.',
        ],
        [
          best - blind,
          'You assumed that the forecast will be of high demand. It reveals demand but does not change it.',
        ],
        [
          bold > safe ? safe - glut : best - safe,
          'You gave the gain when the forecast changes the plan. Weight it by the chance of that.',
        ],
      ],
    };
  },
});
