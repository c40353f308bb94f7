import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const contractProfitTaxed = defineFamily({
  draw: (dice) => ({
    totalCost: dice.between(4_000_000, 7_000_000, 500_000),
    totalProfit: dice.between(1_200_000, 2_800_000, 200_000),
    stage: dice.between(30, 45, 5),
  }),
  pose({ totalCost, totalProfit, stage }) {
    const price = totalCost + totalProfit;
    const spent = (totalCost * stage) / 100;
    const toCome = totalCost - spent;
    const revenue = (price * stage) / 100;
    return {
      stem: `In the first year of a ${rupees(price)} construction contract, a company spends ${rupees(spent)} and expects to spend ${rupees(toCome)} more. The customer retains 5% of the value of work done. Measuring progress by cost, what is the year's taxable profit?`,
      unit: wholeRupees,
      calculation: `${price} * ${spent} / (${spent} + ${toCome}) - ${spent}`,
      working: [
        `Stage of completion = ${rupees(spent)} ÷ ${rupees(totalCost)} = ${percent(stage)}`,
        `Revenue, including retention money = ${rupees(price)} × ${percent(stage)} = ${rupees(revenue)}`,
        totalLine('Profit', [revenue, -spent]),
      ],
      mistakes: [
        [revenue * 0.95 - spent, 'You left out the retention money. It is part of contract revenue.'],
        [(totalProfit * spent) / price, 'You measured progress against the price, not against total cost.'],
        [(revenue - spent) / 3, "You took a third of the profit, by contract costing's rule of prudence."],
        [(totalProfit * spent) / toCome, 'You measured progress against the cost still to come, not total cost.'],
        [totalProfit, 'That is the profit on the whole contract.'],
      ],
    };
  },
});

export const securitiesStockValue = defineFamily({
  draw: (dice) => ({
    first: dice.between(300_000, 500_000, 50_000),
    fall: dice.between(120_000, 200_000, 20_000),
    second: dice.between(150_000, 300_000, 50_000),
    rise: dice.between(30_000, 60_000, 10_000),
    debt: dice.between(200_000, 400_000, 50_000),
    debtRise: dice.between(25_000, 45_000, 10_000),
    unlisted: dice.between(150_000, 250_000, 50_000),
    unlistedFall: dice.between(80_000, 110_000, 10_000),
  }),
  pose({ first, fall, second, rise, debt, debtRise, unlisted, unlistedFall }) {
    const shares = first - fall + second + rise;
    const statement = [shares, debt, unlisted];
    const value = totalOf(statement);
    const holding = (name: string, cost: number, change: number) =>
      `${name}: ${rupees(cost)} and ${rupees(cost + change)}`;
    return {
      stem: [
        "A share dealer's closing stock has these costs and net realisable values.",
        holding('Listed steel shares', first, -fall),
        holding('Listed cement shares', second, rise),
        holding('Listed debentures', debt, debtRise),
        holding('Unlisted shares', unlisted, -unlistedFall),
        'The listed ones are regularly quoted. At what total is the stock valued for income tax?',
      ].join('\n'),
      unit: wholeRupees,
      calculation: sumOf(statement),
      working: [
        'Listed securities take the lower of cost and realisable value, by category. Unlisted ones stay at cost.',
        totalLine('Listed shares, at realisable value', [first - fall, second + rise]),
        totalLine('Stock, with the debentures and unlisted shares at cost', statement),
      ],
      mistakes: [
        [value - rise, 'You compared each holding separately. The comparison is by category.'],
        [value - unlistedFall, 'You wrote down the unlisted shares. They stay at cost.'],
        [value + debtRise, 'You pooled the debentures with the listed shares. They are a separate category.'],
        [value + fall - rise, 'You took everything at cost. The listed shares are written down.'],
      ],
    };
  },
});
