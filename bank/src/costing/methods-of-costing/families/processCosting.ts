import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';

const abnormal = directed(wholeRupees, 'abnormal gain', 'abnormal loss');

export const abnormalLossOrGain = defineFamily({
  draw(dice) {
    const input = dice.between(2000, 8000, 500);
    const loss = dice.oneOf([5, 8, 10]);
    const normalLoss = (input * loss) / 100;
    const scrap = dice.between(8, 16);
    const cost = (input - normalLoss) * dice.between(24, 50) + normalLoss * scrap;
    return { input, loss, scrap, cost, output: input - normalLoss + dice.oneOf([-1, 1]) * dice.between(30, 90, 5) };
  },
  pose({ input, loss, scrap, cost, output }) {
    const normalLoss = (input * loss) / 100;
    const expected = input - normalLoss;
    const net = cost - normalLoss * scrap;
    const [gap, each] = [output - expected, net / expected];
    return {
      stem: `A process takes in ${kg(input)} and its total cost is ${rupees(cost)}. Normal loss is ${loss}% of input, and lost material sells as scrap at ${rupees(scrap)} a kg. Output is ${kg(output)}. What abnormal loss or gain is shown in the process account, to the nearest rupee?`,
      unit: abnormal,
      calculation: `(${output} - ${expected}) * (${cost} - ${normalLoss} * ${scrap}) / ${expected}`,
      working: [
        'Output short of normal is an abnormal loss, and output above it is a gain. Both are valued like good output.',
        `Normal loss = ${figure(input)} × ${loss}% = ${kg(normalLoss)}`,
        `Normal output = ${figure(input)} − ${normalLoss} = ${kg(expected)}`,
        `Cost of a kg = (${rupees(cost)} − ${normalLoss} × ${rupees(scrap)}) ÷ ${figure(expected)} = ${rupees(each)}`,
        `Value = (${figure(output)} − ${figure(expected)}) × ${rupees(each)} = ${abnormal(gap * each)}`,
      ],
      mistakes: [
        [(gap * net) / input, 'You spread the net cost over the input. Spread it over normal output.'],
        [gap * scrap, 'You valued it as scrap. Only normal loss is valued that way in the process account.'],
        [
          gap * (each - scrap),
          'You netted off its own scrap value. That is done later, in the abnormal loss or gain account.',
        ],
        [(gap * cost) / expected, 'You did not take the scrap value of normal loss off the process cost.'],
        [
          (output - input) * each,
          'You treated the whole loss as abnormal. Compare output with normal output, not with input.',
        ],
      ],
    };
  },
});

export const equivalentUnits = defineFamily({
  draw: (dice) => ({
    opening: dice.between(1000, 3000, 200),
    openingDone: dice.oneOf([25, 30, 40, 60, 70, 75]),
    completed: dice.between(6000, 12_000, 500),
    closing: dice.between(1000, 3000, 200),
    closingDone: dice.oneOf([25, 30, 40, 60, 70, 75]),
  }),
  pose({ opening, openingDone, completed, closing, closingDone }) {
    const [earlier, begun] = [(opening * openingDone) / 100, (closing * closingDone) / 100];
    const total = completed - earlier + begun;
    return {
      stem: `A process began the month with ${units(opening)} in progress, ${openingDone}% converted. It completed ${units(completed)} in all, and ended with ${units(closing)} in progress, ${closingDone}% converted. Nothing was lost. Under FIFO, what is the equivalent production for conversion cost?`,
      unit: units,
      calculation: `${completed} - ${opening} * ${openingDone} / 100 + ${closing} * ${closingDone} / 100`,
      working: [
        'FIFO counts only the work done in this month.',
        `To finish the opening units = ${figure(opening)} × ${100 - openingDone}% = ${units(opening - earlier)}`,
        `Started and finished = ${figure(completed)} − ${figure(opening)} = ${units(completed - opening)}`,
        `Work on the closing units = ${figure(closing)} × ${closingDone}% = ${units(begun)}`,
        `Equivalent production = ${figure(opening - earlier)} + ${figure(completed - opening)} + ${figure(begun)} = ${units(total)}`,
      ],
      mistakes: [
        [
          completed + begun,
          "You counted last month's work on the opening units too. That is the weighted average method.",
        ],
        [
          completed - opening + earlier + begun,
          'You counted the part of the opening units already done. Count the part that was left to do.',
        ],
        [total + opening, 'You counted the opening units twice. They are among the units completed.'],
        [completed - earlier, 'You left out the work done on the closing units.'],
        [completed - opening + begun, 'You left out the work done to finish the opening units.'],
      ],
    };
  },
});

export const jointCostShare = defineFamily({
  draw: (dice) => ({
    jointCost: dice.between(100_000, 200_000, 10_000),
    kgX: dice.between(3000, 8000, 500),
    priceX: dice.between(50, 100, 5),
    furtherX: dice.between(10, 24, 2),
    kgY: dice.between(3000, 8000, 500),
    priceY: dice.between(30, 70, 5),
  }),
  pose({ jointCost, kgX, priceX, furtherX, kgY, priceY }) {
    const [valueX, valueY] = [kgX * (priceX - furtherX), kgY * priceY];
    const shareOf = (x: number, y: number) => (jointCost * x) / (x + y);
    const share = shareOf(valueX, valueY);
    return {
      stem: `A joint process costing ${rupees(jointCost)} yields ${kg(kgX)} of X and ${kg(kgY)} of Y. X needs further processing at ${rupees(furtherX)} a kg and then sells at ${rupees(priceX)} a kg. Y sells at split-off for ${rupees(priceY)} a kg. By the net realisable value method, how much joint cost goes to X, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${jointCost} * ${kgX} * (${priceX} - ${furtherX}) / (${kgX} * (${priceX} - ${furtherX}) + ${kgY} * ${priceY})`,
      working: [
        'Net realisable value is final sales value less costs after split-off. Joint cost is shared in that ratio.',
        `Value of X = ${figure(kgX)} × (${rupees(priceX)} − ${rupees(furtherX)}) = ${rupees(valueX)}`,
        `Value of Y = ${figure(kgY)} × ${rupees(priceY)} = ${rupees(valueY)}`,
        `Share of X = ${rupees(jointCost)} × ${rupees(valueX)} ÷ ${rupees(valueX + valueY)} = ${wholeRupees(share)}`,
      ],
      mistakes: [
        [shareOf(kgX * priceX, valueY), "You used X's final sales value. Take off its further processing cost first."],
        [shareOf(kgX, kgY), 'You shared the cost by weight. That is the physical units method.'],
        [shareOf(priceX - furtherX, priceY), 'You compared the values of one kg. Multiply each by its output.'],
        [
          share + kgX * furtherX,
          "You added the further processing cost. That gives X's total cost, not its joint cost.",
        ],
        [jointCost - share, "You found Y's share of the joint cost."],
      ],
    };
  },
});
