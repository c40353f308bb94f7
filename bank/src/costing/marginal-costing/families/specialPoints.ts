import { defineFamily } from '@cma/bank/family.ts';
import { rupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const cashBreakEven = defineFamily({
  draw(dice) {
    const [variableCost, margin] = [dice.between(15, 60, 5), dice.between(10, 50, 5)];
    return {
      price: variableCost + margin,
      variableCost,
      fixedCost: margin * dice.between(6000, 12_000, 1000),
      depreciation: margin * dice.between(1000, 2600, 200),
    };
  },
  pose({ price, variableCost, fixedCost, depreciation }) {
    const [margin, cash] = [price - variableCost, fixedCost - depreciation];
    return {
      stem: `A product sells at ${rupees(price)}, with a variable cost of ${rupees(variableCost)} a unit. Fixed costs of ${rupees(fixedCost)} include depreciation of ${rupees(depreciation)}. What is the cash break-even point?`,
      unit: units,
      calculation: `(${fixedCost} - ${depreciation}) / (${price} - ${variableCost})`,
      working: [
        totalLine('Cash fixed costs', [fixedCost, -depreciation]),
        `Cash break-even point = ${rupees(cash)} ÷ (${rupees(price)} − ${rupees(variableCost)}) = ${units(cash / margin)}`,
      ],
      mistakes: [
        [fixedCost / margin, 'You kept depreciation in. That gives the ordinary break-even point.'],
        [
          (fixedCost + depreciation) / margin,
          'You added depreciation back to the costs. It needs no cash, so take it off.',
        ],
        [cash / price, 'You divided by the price instead of the contribution a unit.'],
        [cash / variableCost, 'You divided by the variable cost instead of the contribution a unit.'],
      ],
    };
  },
});

export const costIndifferencePoint = defineFamily({
  draw(dice) {
    const [lowFixed, lowEach, saving] = [
      dice.between(40_000, 160_000, 10_000),
      dice.between(8, 30, 2),
      dice.oneOf([4, 5, 8, 10]),
    ];
    return {
      lowFixed,
      highEach: lowEach + saving,
      highFixed: lowFixed + saving * dice.between(5000, 20_000, 2500),
      lowEach,
    };
  },
  pose({ lowFixed, highEach, highFixed, lowEach }) {
    const [extra, saving] = [highFixed - lowFixed, highEach - lowEach];
    return {
      stem: `One machine costs ${rupees(lowFixed)} a year plus ${rupees(highEach)} a unit. Another costs ${rupees(highFixed)} a year plus ${rupees(lowEach)} a unit. At what yearly output are their total costs equal?`,
      unit: units,
      calculation: `(${highFixed} - ${lowFixed}) / (${highEach} - ${lowEach})`,
      working: [
        'Divide the difference in fixed cost by the difference in variable cost a unit.',
        `Output = (${rupees(highFixed)} − ${rupees(lowFixed)}) ÷ (${rupees(highEach)} − ${rupees(lowEach)}) = ${units(extra / saving)}`,
      ],
      mistakes: [
        [
          highFixed / saving,
          'You used the whole of the larger fixed cost. Just the extra fixed cost has to be recovered.',
        ],
        [(highFixed + lowFixed) / saving, 'You added the fixed costs. Take their difference.'],
        [extra / (highEach + lowEach), 'You added the variable costs. Take their difference.'],
        [extra / lowEach, 'You divided by the lower variable cost instead of the saving on each unit.'],
      ],
    };
  },
});
