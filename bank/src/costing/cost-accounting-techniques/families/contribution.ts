import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const pvRatioFromProfit = defineFamily({
  draw(dice) {
    const sales = dice.between(200_000, 1_000_000, 100_000);
    return { sales, fixedCost: (sales * dice.between(16, 32, 2)) / 100, profit: (sales * dice.between(5, 14)) / 100 };
  },
  pose({ sales, fixedCost, profit }) {
    const contribution = fixedCost + profit;
    const ofSales = (amount: number) => (amount * 100) / sales;
    return {
      stem: `Sales are ${rupees(sales)}, fixed cost is ${rupees(fixedCost)} and profit is ${rupees(profit)}. What is the P/V ratio?`,
      unit: percent,
      calculation: `(${fixedCost} + ${profit}) / ${sales} * 100`,
      working: [
        totalLine('Contribution', [fixedCost, profit]),
        `P/V ratio = ${rupees(contribution)} ÷ ${rupees(sales)} × 100 = ${percent(ofSales(contribution))}`,
      ],
      mistakes: [
        [ofSales(profit), 'You divided profit by sales. The P/V ratio uses contribution.'],
        [ofSales(fixedCost), 'You left the profit out of contribution.'],
        [ofSales(sales - contribution), 'You found the variable cost ratio.'],
        [ofSales(sales - fixedCost), 'You took contribution as sales less fixed cost. It is sales less variable cost.'],
      ],
    };
  },
});

export const breakEvenSalesValue = defineFamily({
  draw(dice) {
    const [price, ratio] = [dice.between(20, 200, 20), dice.oneOf([20, 25, 30, 40, 60, 70, 75])];
    const margin = (price * ratio) / 100;
    return { price, variableCost: price - margin, fixedCost: margin * dice.between(2000, 12_000, 1000) };
  },
  pose({ price, variableCost, fixedCost }) {
    const margin = price - variableCost;
    const [ratio, sales] = [percent((margin * 100) / price), (fixedCost * price) / margin];
    return {
      stem: `A product sells at ${rupees(price)} and has a variable cost of ${rupees(variableCost)} a unit. Fixed cost is ${rupees(fixedCost)}. What is the break-even sales value?`,
      unit: wholeRupees,
      calculation: `${fixedCost} * ${price} / (${price} - ${variableCost})`,
      working: [
        `P/V ratio = (${rupees(price)} − ${rupees(variableCost)}) ÷ ${rupees(price)} = ${ratio}`,
        `Break-even sales = ${rupees(fixedCost)} ÷ ${ratio} = ${wholeRupees(sales)}`,
      ],
      mistakes: [
        [(fixedCost * price) / variableCost, 'You divided by the variable cost ratio instead of the P/V ratio.'],
        [fixedCost / margin, 'You found the break-even units. Multiply them by the price.'],
        [sales - fixedCost, 'You valued the break-even units at variable cost, not at the price.'],
        [sales + fixedCost, 'You added fixed cost to the result. Break-even sales already cover it.'],
      ],
    };
  },
});

export const unitsForTargetProfit = defineFamily({
  draw(dice) {
    const [variableCost, margin] = [dice.between(10, 60, 5), dice.between(10, 60, 5)];
    return {
      price: variableCost + margin,
      variableCost,
      fixedCost: margin * dice.between(3000, 9000, 1000),
      target: margin * dice.between(800, 2400, 400),
    };
  },
  pose({ price, variableCost, fixedCost, target }) {
    const [margin, needed] = [price - variableCost, fixedCost + target];
    return {
      stem: `The selling price is ${rupees(price)}, variable cost is ${rupees(variableCost)} a unit and fixed cost is ${rupees(fixedCost)}. How many units must be sold to earn ${rupees(target)}?`,
      unit: units,
      calculation: `(${fixedCost} + ${target}) / (${price} - ${variableCost})`,
      working: [
        totalLine('Contribution needed', [fixedCost, target]),
        `Units = ${rupees(needed)} ÷ (${rupees(price)} − ${rupees(variableCost)}) = ${units(needed / margin)}`,
      ],
      mistakes: [
        [fixedCost / margin, 'You covered fixed cost alone. That is the break-even point.'],
        [needed / price, 'You divided by the price instead of the contribution a unit.'],
        [needed / variableCost, 'You divided by the variable cost instead of the contribution a unit.'],
        [target / margin, 'You left out the fixed cost, which must be covered before any profit.'],
        [(needed + fixedCost) / margin, 'You added the break-even units to a figure that already includes them.'],
      ],
    };
  },
});

export const marginOfSafetyFromProfit = defineFamily({
  draw(dice) {
    const ratio = dice.oneOf([20, 25, 30, 40]);
    return { ratio, profit: ratio * dice.between(1000, 5000, 500), fixedCost: ratio * dice.between(2000, 9000, 1000) };
  },
  pose({ ratio, profit, fixedCost }) {
    const salesFor = (contribution: number) => (contribution * 100) / ratio;
    return {
      stem: `Profit is ${rupees(profit)}, fixed cost is ${rupees(fixedCost)} and the P/V ratio is ${ratio}%. What is the margin of safety?`,
      unit: wholeRupees,
      calculation: `${profit} * 100 / ${ratio}`,
      working: [
        'Profit is the contribution on the sales above break-even.',
        `Margin of safety = ${rupees(profit)} ÷ ${ratio}% = ${wholeRupees(salesFor(profit))}`,
      ],
      mistakes: [
        [salesFor(fixedCost), 'You divided fixed cost by the P/V ratio. That gives break-even sales.'],
        [salesFor(fixedCost + profit), 'You found total sales. Take off break-even sales.'],
        [(profit * ratio) / 100, 'You multiplied profit by the P/V ratio. Divide instead.'],
        [(profit * 100) / (100 - ratio), 'You divided by the variable cost ratio instead of the P/V ratio.'],
      ],
    };
  },
});
