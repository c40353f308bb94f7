import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

interface Product {
  hours: number;
  /** Contribution a unit. */
  margin: number;
  demand: number;
}

export const bestProductMix = defineFamily({
  draw(dice) {
    // The slow product earns more a unit and less an hour, so ranking by the unit misleads.
    const [quickHours, slowHours] = dice.oneOf([
      [2, 4],
      [2, 5],
      [3, 6],
    ]);
    const hourly = dice.between(30, 50, 2);
    const quick = {
      hours: quickHours,
      margin: (hourly + dice.between(10, 24, 2)) * quickHours,
      demand: dice.between(2000, 4000, 500),
    };
    const slow = { hours: slowHours, margin: hourly * slowHours, demand: dice.between(1500, 2500, 250) };
    return {
      quick,
      slow,
      quickIsX: dice.oneOf([true, false]),
      available: quick.hours * quick.demand + slow.hours * (slow.demand - dice.between(300, 700, 100)),
      promised: dice.between(100, 500, 100),
      fixedCost: dice.between(100_000, 200_000, 10_000),
      research: dice.between(25_000, 60_000, 5000),
    };
  },
  pose({ quick, slow, quickIsX, available, promised, fixedCost, research }) {
    const [x, y, first, second] = quickIsX ? [quick, slow, 'X', 'Y'] : [slow, quick, 'Y', 'X'];
    const earnedFavouring = (one: Product, other: Product, time: number) =>
      one.demand * one.margin + ((time - one.demand * one.hours) / other.hours) * other.margin;
    const rest = (available - quick.demand * quick.hours) / slow.hours;
    const contribution = earnedFavouring(quick, slow, available);
    const unlimited = quick.demand * quick.margin + slow.demand * slow.margin;
    return {
      stem: `Product X contributes ${rupees(x.margin)} a unit, takes ${x.hours} machine hours and has a demand of ${units(x.demand)}. Product Y contributes ${rupees(y.margin)}, takes ${hours(y.hours)} and has a demand of ${units(y.demand)}. The demand for ${second} includes ${units(promised)} that must be supplied under a contract. Only ${hours(available)} are available this year. Fixed costs are ${rupees(fixedCost)}, and ${rupees(research)} was spent and written off last year on market research. What is the highest profit possible this year?`,
      unit: wholeRupees,
      calculation: `${quick.demand} * ${quick.margin} + (${available} - ${quick.demand} * ${quick.hours}) / ${slow.hours} * ${slow.margin} - ${fixedCost}`,
      working: [
        'Rank the products by contribution for each scarce hour. The market research is sunk.',
        `${first} earns an hour = ${rupees(quick.margin)} ÷ ${quick.hours} = ${rupees(quick.margin / quick.hours)}`,
        `${second} earns an hour = ${rupees(slow.margin)} ÷ ${slow.hours} = ${rupees(slow.margin / slow.hours)}`,
        `So meet all the demand for ${first}, and give the hours left to ${second}.`,
        `Output of ${second} = (${figure(available)} − ${figure(quick.demand)} × ${quick.hours}) ÷ ${slow.hours} = ${units(rest)}`,
        'That is enough for the contract.',
        `Profit = ${figure(quick.demand)} × ${rupees(quick.margin)} + ${figure(rest)} × ${rupees(slow.margin)} − ${rupees(fixedCost)} = ${wholeRupees(contribution - fixedCost)}`,
      ],
      mistakes: [
        [
          earnedFavouring(slow, quick, available) - fixedCost,
          'You ranked by contribution a unit. Rank by contribution for each machine hour.',
        ],
        [
          contribution - fixedCost - research,
          "You charged last year's market research. It is sunk, and no cost of this year.",
        ],
        [
          quick.demand * quick.margin + promised * slow.margin - fixedCost,
          `You made only the contract units of ${second}. The hours left over can earn more from it.`,
        ],
        [contribution, 'You stopped at contribution. Take off the fixed costs.'],
        [unlimited - fixedCost, 'You met all the demand for both products. There are not enough hours for that.'],
      ],
    };
  },
});

export const makeOrBuyPrice = defineFamily({
  draw: (dice) => ({
    quantity: dice.oneOf([4000, 5000, 8000, 10_000]),
    variableCost: dice.between(60, 140, 5),
    fixedEach: dice.between(30, 60, 5),
    avoidable: dice.oneOf([20, 30, 40, 60]),
    rent: dice.between(40_000, 120_000, 20_000),
    inspection: dice.between(3, 8),
  }),
  pose({ quantity, variableCost, fixedEach, avoidable, rent, inspection }) {
    const [saved, rentEach] = [(fixedEach * avoidable) / 100, rent / quantity];
    const price = variableCost + saved + rentEach - inspection;
    return {
      stem: `A company makes ${units(quantity)} of a component a year, at a variable cost of ${rupees(variableCost)} and fixed overhead of ${rupees(fixedEach)} a unit. If it buys them instead, ${avoidable}% of that fixed overhead will be saved, the space can be let for ${rupees(rent)} a year, and inspection will cost ${rupees(inspection)} for each unit bought. At what supplier's price a unit is it indifferent between making and buying?`,
      unit: rupees,
      calculation: `${variableCost} + ${fixedEach} * ${avoidable} / 100 + ${rent} / ${quantity} - ${inspection}`,
      working: [
        'The price can equal all that buying saves or earns, less the extra cost that it brings. Overhead that continues is irrelevant.',
        `Avoidable overhead a unit = ${rupees(fixedEach)} × ${avoidable}% = ${rupees(saved)}`,
        `Rent a unit = ${rupees(rent)} ÷ ${figure(quantity)} = ${rupees(rentEach)}`,
        `Price = ${rupees(variableCost)} + ${rupees(saved)} + ${rupees(rentEach)} − ${rupees(inspection)} = ${rupees(price)}`,
      ],
      mistakes: [
        [price - saved + fixedEach, 'You counted all the fixed overhead. Only the part that is saved is relevant.'],
        [price + inspection, 'You left out inspection, which is an extra cost of buying.'],
        [
          price + 2 * inspection,
          'You added inspection to the price. It is a cost of buying, so it lowers what can be paid.',
        ],
        [price - saved, 'You ignored fixed overhead altogether. The part that is saved is relevant.'],
        [price - rentEach, 'You left out the rent, which is an opportunity cost of making.'],
      ],
    };
  },
});

export const shutDownPoint = defineFamily({
  draw: (dice) => ({
    variableCost: dice.between(60, 150, 5),
    margin: dice.oneOf([20, 25, 40, 50]),
    fixedCost: dice.between(500_000, 900_000, 20_000),
    continuing: dice.between(120_000, 240_000, 10_000),
    security: dice.between(20_000, 50_000, 5000),
    reopening: dice.between(30_000, 80_000, 5000),
    bookValue: dice.between(2_000_000, 6_000_000, 500_000),
  }),
  pose({ variableCost, margin, fixedCost, continuing, security, reopening, bookValue }) {
    const closing = security + reopening;
    const saved = fixedCost - continuing - closing;
    return {
      stem: `A plant with a book value of ${rupees(bookValue)} faces a slack quarter. Its product sells at ${rupees(variableCost + margin)} and has a variable cost of ${rupees(variableCost)} a unit. Fixed costs are ${rupees(fixedCost)} for the quarter, of which ${rupees(continuing)} will continue if it shuts. Shutting will also cost ${rupees(security)} for extra security and ${rupees(reopening)} for reopening. Below what sales for the quarter is it better to shut?`,
      unit: units,
      calculation: `(${fixedCost} - ${continuing} - ${security} - ${reopening}) / ${margin}`,
      working: [
        'Stay open while contribution exceeds the net cost that shutting would save. The book value is irrelevant.',
        `Cost if shut = ${rupees(continuing)} + ${rupees(security)} + ${rupees(reopening)} = ${rupees(continuing + closing)}`,
        `Net saving = ${rupees(fixedCost)} − ${rupees(continuing + closing)} = ${rupees(saved)}`,
        `Shut-down point = ${rupees(saved)} ÷ (${rupees(variableCost + margin)} − ${rupees(variableCost)}) = ${units(saved / margin)}`,
      ],
      mistakes: [
        [
          fixedCost / margin,
          'You found the break-even point. Running at a loss is better than shutting at a greater loss.',
        ],
        [(saved + closing) / margin, 'You left out security and reopening, which reduce the saving from shutting.'],
        [
          (saved + 2 * closing) / margin,
          'You added security and reopening to the saving. They are costs of shutting, so take them off.',
        ],
        [
          (continuing + closing) / margin,
          'You covered the cost of being shut. Contribution must cover the cost that shutting would save.',
        ],
        [
          saved / (variableCost + margin),
          'You divided the saving by the selling price instead of the contribution a unit.',
        ],
      ],
    };
  },
});
