import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

const change = directed(wholeRupees, 'rise', 'fall');

export const gainFromSpecialOrder = defineFamily({
  draw(dice) {
    const variableCost = dice.between(40, 90, 5);
    return {
      size: dice.between(2000, 5000, 500),
      offer: variableCost + dice.between(8, 20, 2),
      variableCost,
      fixedEach: dice.between(10, 30, 5),
      tooling: dice.between(4000, 12_000, 1000),
    };
  },
  pose({ size, offer, variableCost, fixedEach, tooling }) {
    const contribution = size * (offer - variableCost);
    const gain = contribution - tooling;
    return {
      stem: `A unit's variable cost is ${rupees(variableCost)} and its share of existing fixed cost is ${rupees(fixedEach)}. An order for ${units(size)} at ${rupees(offer)} would use idle capacity and need a special tool costing ${rupees(tooling)}. How would profit change?`,
      unit: change,
      calculation: `${size} * (${offer} - ${variableCost}) - ${tooling}`,
      working: [
        `Contribution = ${figure(size)} × (${rupees(offer)} − ${rupees(variableCost)}) = ${rupees(contribution)}`,
        `Change in profit = ${rupees(contribution)} − ${rupees(tooling)} = ${change(gain)}`,
      ],
      mistakes: [
        [gain - size * fixedEach, 'You charged existing fixed cost, which the order does not change.'],
        [contribution, 'You left out the tool, which is bought just for this order.'],
        [size * offer - tooling, 'You left out the variable cost of making the units.'],
        [-tooling, 'You counted the tool but not the contribution that the order brings.'],
      ],
    };
  },
});

export const volumeAfterPriceCut = defineFamily({
  draw(dice) {
    const [price, ratio, cut] = [dice.between(40, 200, 20), dice.oneOf([30, 40, 50, 60]), dice.oneOf([5, 10, 20])];
    return {
      price,
      variableCost: (price * (100 - ratio)) / 100,
      cut,
      sold: (ratio - cut) * dice.between(200, 600, 100),
    };
  },
  pose({ price, variableCost, cut, sold }) {
    const [contribution, newPrice] = [sold * (price - variableCost), (price * (100 - cut)) / 100];
    const needed = contribution / (newPrice - variableCost);
    return {
      stem: `A firm sells ${units(sold)} at ${rupees(price)}, with a variable cost of ${rupees(variableCost)} each. If it cuts the price by ${cut}%, how many units must it sell in all to earn the same profit?`,
      unit: units,
      calculation: `${sold} * (${price} - ${variableCost}) / (${price} * ${100 - cut} / 100 - ${variableCost})`,
      working: [
        `Present contribution = ${figure(sold)} × (${rupees(price)} − ${rupees(variableCost)}) = ${rupees(contribution)}`,
        `Units needed = ${rupees(contribution)} ÷ (${rupees(newPrice)} − ${rupees(variableCost)}) = ${units(needed)}`,
      ],
      mistakes: [
        [(sold * price) / newPrice, 'You kept revenue the same. It is contribution that must stay the same.'],
        [needed - sold, 'You found the extra units. Add the present sales.'],
        [needed + sold, 'You added the present sales to a figure that already includes them.'],
        [contribution / (price - newPrice), 'You divided by the cut in price instead of the new contribution a unit.'],
      ],
    };
  },
});

export const highestPriceToBuy = defineFamily({
  draw: (dice) => ({
    prime: dice.between(30, 90, 5),
    variable: dice.between(6, 18, 2),
    fixedEach: dice.between(20, 40, 10),
    avoidable: dice.oneOf([20, 30, 40, 60, 70]),
  }),
  pose({ prime, variable, fixedEach, avoidable }) {
    const [marginal, saved] = [prime + variable, (fixedEach * avoidable) / 100];
    return {
      stem: `A part has a prime cost of ${rupees(prime)}, variable overhead of ${rupees(variable)} and fixed overhead of ${rupees(fixedEach)}. Buying it in would save ${avoidable}% of the fixed overhead and leave the capacity idle. What is the most worth paying a supplier?`,
      unit: rupees,
      calculation: `${prime} + ${variable} + ${fixedEach} * ${avoidable} / 100`,
      working: [
        `Fixed overhead saved = ${rupees(fixedEach)} × ${avoidable}% = ${rupees(saved)}`,
        totalLine('Cost avoided by buying', [prime, variable, saved]),
      ],
      mistakes: [
        [marginal + fixedEach, 'You used the full cost. Part of the fixed overhead continues anyway.'],
        [marginal, 'You left out the fixed overhead that buying would save.'],
        [marginal + fixedEach - saved, 'You added the fixed overhead that continues, not the part saved.'],
        [prime + saved, 'You left out variable overhead, which is saved too.'],
      ],
    };
  },
});

export const contributionFromScarceHours = defineFamily({
  draw(dice) {
    const [hoursX, hoursY] = [dice.between(4, 6), dice.between(2, 3)];
    const hourlyX = dice.between(10, 20, 2);
    const [eachX, eachY] = [hoursX * hourlyX, hoursY * (hourlyX + dice.between(3, 8))];
    const demand = dice.between(600, 1800, 300);
    const available = demand * hoursY + hoursX * dice.between(100, 500, 100);
    return eachX > eachY && available <= demand * hoursX ? { eachX, hoursX, eachY, hoursY, demand, available } : null;
  },
  pose({ eachX, hoursX, eachY, hoursY, demand, available }) {
    const madeX = (available - demand * hoursY) / hoursX;
    const best = demand * eachY + madeX * eachX;
    return {
      stem: `A unit of X contributes ${rupees(eachX)} and takes ${hours(hoursX)}. A unit of Y contributes ${rupees(eachY)} and takes ${hours(hoursY)}. Demand is ${units(demand)} of each. What is the greatest contribution from ${hours(available)}?`,
      unit: wholeRupees,
      calculation: `${demand} * ${eachY} + (${available} - ${demand} * ${hoursY}) / ${hoursX} * ${eachX}`,
      working: [
        `Y earns ${rupees(eachY / hoursY)} an hour and X earns ${rupees(eachX / hoursX)}, so meet the demand for Y before making X.`,
        `Units of X = (${figure(available)} − ${figure(demand)} × ${hoursY}) ÷ ${hoursX} = ${units(madeX)}`,
        `Contribution = ${figure(demand)} × ${rupees(eachY)} + ${figure(madeX)} × ${rupees(eachX)} = ${wholeRupees(best)}`,
      ],
      mistakes: [
        [(available / hoursX) * eachX, 'You ranked by contribution a unit. Rank by contribution an hour.'],
        [(available / hoursY) * eachY, 'You gave all the hours to Y, beyond its demand.'],
        [demand * (eachX + eachY), 'You met all the demand, for which there are too few hours.'],
        [demand * eachY, 'You left the remaining hours unused. They can make some of X.'],
      ],
    };
  },
});

export const shutDownVolume = defineFamily({
  draw: (dice) => ({
    margin: dice.oneOf([10, 20, 25, 40, 50]),
    fixedCost: dice.between(200_000, 400_000, 20_000),
    continuing: dice.between(60_000, 140_000, 10_000),
    closing: dice.between(10_000, 30_000, 5000),
  }),
  pose({ margin, fixedCost, continuing, closing }) {
    const saved = fixedCost - continuing - closing;
    return {
      stem: `Closing a plant for a year would cut its fixed costs from ${rupees(fixedCost)} to ${rupees(continuing)}, but closing and reopening would cost a further ${rupees(closing)}. Each unit contributes ${rupees(margin)}. What is the shut-down point?`,
      unit: units,
      calculation: `(${fixedCost} - ${continuing} - ${closing}) / ${margin}`,
      working: [
        totalLine('Net saving from closing', [fixedCost, -continuing, -closing]),
        `Shut-down point = ${rupees(saved)} ÷ ${rupees(margin)} = ${units(saved / margin)}`,
      ],
      mistakes: [
        [fixedCost / margin, 'You used all the fixed costs. That gives the break-even point.'],
        [(fixedCost - continuing) / margin, 'You left out the cost of closing and reopening.'],
        [
          (fixedCost - continuing + closing) / margin,
          'You added the cost of closing to the saving. It reduces the saving.',
        ],
        [(continuing + closing) / margin, 'You used the cost of being shut. Use what closing would save.'],
        [continuing / margin, 'You used the fixed costs that continue, which are the same either way.'],
      ],
    };
  },
});
