import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

export const breakEvenUnits = defineFamily({
  draw(dice) {
    const variableCost = dice.between(20, 120, 5);
    const margin = dice.between(10, 90, 5);
    const output = dice.between(1200, 9000, 300);
    const fixedCost = margin * output;
    return { price: variableCost + margin, variableCost, fixedCost, profit: margin * dice.between(200, 1000, 100) };
  },
  pose({ price, variableCost, fixedCost, profit }) {
    const margin = price - variableCost;
    return {
      stem: `A product sells at ${rupees(price)} a unit and its variable cost is ${rupees(variableCost)} a unit. Fixed costs are ${rupees(fixedCost)} a year, and last year's profit was ${rupees(profit)}. What is the break-even output?`,
      unit: units,
      calculation: `${fixedCost} / (${price} - ${variableCost})`,
      working: [
        'At break-even, contribution just covers fixed costs, so the profit plays no part.',
        `Contribution a unit = ${rupees(price)} − ${rupees(variableCost)} = ${rupees(margin)}`,
        `Break-even output = ${rupees(fixedCost)} ÷ ${rupees(margin)} = ${units(fixedCost / margin)}`,
      ],
      mistakes: [
        [(fixedCost + profit) / margin, "You added the profit to fixed costs. That gives last year's output."],
        [fixedCost / price, 'You divided by the selling price. Only the contribution is left to cover fixed costs.'],
        [fixedCost / variableCost, 'You divided by the variable cost instead of the contribution a unit.'],
        [profit / margin, 'You divided the profit by the contribution a unit. That is the margin of safety.'],
      ],
    };
  },
});

export const salesForTargetProfit = defineFamily({
  draw(dice) {
    const fixedCost = dice.between(120_000, 600_000, 10_000);
    const target = dice.between(60_000, 300_000, 15_000);
    return { costRatio: dice.oneOf([55, 60, 65, 70, 75]), fixedCost, target, tax: dice.oneOf([20, 25, 30, 40]) };
  },
  pose({ costRatio, fixedCost, target, tax }) {
    const ratio = 100 - costRatio;
    const kept = 1 - tax / 100;
    const beforeTax = target / kept;
    const salesFor = (contribution: number) => (contribution * 100) / ratio;
    return {
      stem: `A company's variable costs are ${costRatio}% of sales and its fixed costs are ${rupees(fixedCost)} a year. It pays tax at ${tax}% of profit. What sales, to the nearest rupee, will give a profit of ${rupees(target)} after tax?`,
      unit: wholeRupees,
      calculation: `(${fixedCost} + ${target} / (1 - ${tax} / 100)) / (${ratio} / 100)`,
      working: [
        'Contribution has to cover fixed costs and the profit before tax.',
        `P/V ratio = 100% − ${costRatio}% = ${ratio}%`,
        `Profit before tax = ${rupees(target)} ÷ ${100 - tax}% = ${rupees(beforeTax)}`,
        `Sales = (${rupees(fixedCost)} + ${rupees(beforeTax)}) ÷ ${ratio}% = ${wholeRupees(salesFor(fixedCost + beforeTax))}`,
      ],
      mistakes: [
        [salesFor(fixedCost + target), 'You left out tax. Turn the target into a profit before tax first.'],
        [salesFor(fixedCost), 'You covered only fixed costs. That is break-even sales, with no profit.'],
        [
          ((fixedCost + beforeTax) * 100) / costRatio,
          'You divided by the variable cost ratio instead of the P/V ratio.',
        ],
        [salesFor((fixedCost + target) / kept), 'You grossed up fixed costs for tax as well. Only profit is taxed.'],
        [
          salesFor(fixedCost + (target * 100) / tax),
          'You divided the target by the tax rate. Divide it by the share left after tax.',
        ],
      ],
    };
  },
});

export const breakEvenFromTwoYears = defineFamily({
  draw(dice) {
    const ratio = dice.between(20, 45, 5) / 100;
    const sales = dice.between(800_000, 2_400_000, 50_000);
    const laterSales = sales + dice.between(100_000, 400_000, 50_000);
    const profit = dice.between(30_000, 250_000, 5000);
    if (profit > sales * ratio * 0.6) return null;
    return { sales, profit, laterSales, laterProfit: Math.round(profit + (laterSales - sales) * ratio) };
  },
  pose({ sales, profit, laterSales, laterProfit }) {
    const ratio = (laterProfit - profit) / (laterSales - sales);
    const fixedCost = sales * ratio - profit;
    const shown = percent(ratio * 100);
    return {
      stem: `A firm earned ${rupees(profit)} on sales of ${rupees(sales)} last year, and ${rupees(laterProfit)} on sales of ${rupees(laterSales)} this year. Its selling price, variable cost a unit and fixed costs did not change. What are its break-even sales, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${sales} - ${profit} * (${laterSales} - ${sales}) / (${laterProfit} - ${profit})`,
      working: [
        'Fixed costs are the same in both years, so the rise in profit is all contribution.',
        `P/V ratio = (${rupees(laterProfit)} − ${rupees(profit)}) ÷ (${rupees(laterSales)} − ${rupees(sales)}) = ${shown}`,
        `Fixed costs = ${rupees(sales)} × ${shown} − ${rupees(profit)} = ${rupees(fixedCost)}`,
        `Break-even sales = ${rupees(fixedCost)} ÷ ${shown} = ${wholeRupees(fixedCost / ratio)}`,
      ],
      mistakes: [
        [fixedCost, 'You stopped at fixed costs. Divide them by the P/V ratio.'],
        [fixedCost / (1 - ratio), 'You divided fixed costs by the variable cost ratio instead of the P/V ratio.'],
        [laterProfit / ratio, "You divided this year's profit by the P/V ratio. That is the margin of safety."],
        [laterSales - profit / ratio, "You set last year's profit against this year's sales. Take both from one year."],
        [sales + profit / ratio, 'You added the profit to contribution. Fixed costs are contribution less profit.'],
      ],
    };
  },
});

export const profitFromMarginOfSafety = defineFamily({
  draw: (dice) => ({
    breakEven: dice.between(420_000, 2_520_000, 84_000),
    ratio: dice.between(20, 45, 5),
    safety: dice.oneOf([20, 25, 30, 40]),
  }),
  pose({ breakEven, ratio, safety }) {
    const [pv, share] = [ratio / 100, safety / 100];
    const sales = breakEven / (1 - share);
    const margin = sales - breakEven;
    return {
      stem: `A company breaks even at sales of ${rupees(breakEven)}. Its P/V ratio is ${ratio}% and its margin of safety is ${safety}% of actual sales. What is its profit?`,
      unit: wholeRupees,
      calculation: `(${breakEven} / (1 - ${share}) - ${breakEven}) * ${pv}`,
      working: [
        'Fixed costs are covered at break-even, so the contribution on the margin of safety is the profit.',
        `Actual sales = ${rupees(breakEven)} ÷ (100% − ${safety}%) = ${rupees(sales)}`,
        `Margin of safety = ${rupees(sales)} − ${rupees(breakEven)} = ${rupees(margin)}`,
        `Profit = ${rupees(margin)} × ${ratio}% = ${wholeRupees(margin * pv)}`,
      ],
      mistakes: [
        [
          breakEven * share * pv,
          'You took the margin of safety as a share of break-even sales. It is a share of actual sales.',
        ],
        [margin, 'You stopped at the margin of safety. Only the contribution on it is profit.'],
        [sales * pv, 'You found the whole contribution. Fixed costs still have to come off.'],
        [breakEven * pv, 'You applied the P/V ratio to break-even sales. That gives fixed costs.'],
      ],
    };
  },
});

export const compositeBreakEven = defineFamily({
  draw: (dice) => ({
    ratioX: dice.between(15, 50, 5),
    ratioY: dice.between(15, 50, 5),
    shareX: dice.oneOf([20, 30, 40, 60, 70, 80]),
    fixedCost: dice.between(150_000, 900_000, 10_000),
  }),
  pose({ ratioX, ratioY, shareX, fixedCost }) {
    const shareY = 100 - shareX;
    const ratio = (ratioX * shareX + ratioY * shareY) / 100;
    const salesAt = (each: number) => (fixedCost * 100) / each;
    return {
      stem: `Product X brings in ${shareX}% of a firm's sales value and has a P/V ratio of ${ratioX}%. Product Y brings in the rest and has a P/V ratio of ${ratioY}%. Fixed costs are ${rupees(fixedCost)}. At this mix, what are the firm's total break-even sales, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${fixedCost} * 10000 / (${ratioX} * ${shareX} + ${ratioY} * ${shareY})`,
      working: [
        "The firm's P/V ratio is the average of the products' ratios, weighted by sales value.",
        `Composite P/V ratio = ${shareX}% × ${ratioX}% + ${shareY}% × ${ratioY}% = ${percent(ratio)}`,
        `Break-even sales = ${rupees(fixedCost)} ÷ ${percent(ratio)} = ${wholeRupees(salesAt(ratio))}`,
      ],
      mistakes: [
        [
          salesAt((ratioX + ratioY) / 2),
          "You took a simple average of the P/V ratios. Weight them by each product's share of sales.",
        ],
        [salesAt(ratioX + ratioY), 'You added the two P/V ratios. Take their weighted average.'],
        [salesAt(100 - ratio), 'You divided by the composite variable cost ratio instead of the P/V ratio.'],
        [
          salesAt(ratioX) + salesAt(ratioY),
          'You made each product cover all the fixed costs. They are covered only once.',
        ],
        [
          salesAt((ratioX * shareY + ratioY * shareX) / 100),
          "You weighted each P/V ratio by the other product's share of sales.",
        ],
      ],
    };
  },
});
