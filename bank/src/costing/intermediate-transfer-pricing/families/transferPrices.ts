import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const priceForTargetReturn = defineFamily({
  draw(dice) {
    const output = dice.between(10_000, 50_000, 10_000);
    return {
      output,
      variableCost: dice.between(20, 60, 5),
      fixedCost: output * dice.between(6, 16, 2),
      capital: output * dice.between(20, 100, 10),
      rate: dice.oneOf([10, 15, 20, 25]),
    };
  },
  pose({ output, variableCost, fixedCost, capital, rate }) {
    const [cost, profit] = [variableCost + fixedCost / output, (capital * rate) / 100];
    const price = cost + profit / output;
    return {
      stem: `A division transfers all its ${units(output)} a year. Variable cost is ${rupees(variableCost)} a unit and fixed costs are ${rupees(fixedCost)}. What transfer price earns ${rate}% on its investment of ${rupees(capital)}?`,
      unit: rupees,
      calculation: `${variableCost} + (${fixedCost} + ${capital} * ${rate} / 100) / ${output}`,
      working: [
        `Profit needed = ${rupees(capital)} × ${rate}% = ${rupees(profit)}`,
        `Price = ${rupees(variableCost)} + (${rupees(fixedCost)} + ${rupees(profit)}) ÷ ${figure(output)} = ${rupees(price)}`,
      ],
      mistakes: [
        [(cost * (100 + rate)) / 100, `You added ${rate}% to cost. The return is on the investment.`],
        [cost, 'You stopped at full cost. Add the return.'],
        [variableCost + profit / output, 'You left out the fixed costs.'],
        [(cost * 100) / (100 - rate), `You made profit ${rate}% of the price. The return is on the investment.`],
        [cost + capital / output, 'You recovered the whole investment instead of the return on it.'],
      ],
    };
  },
});

export const priceAtFullCapacity = defineFamily({
  draw(dice) {
    const making = dice.between(40, 120, 5);
    return { price: making + dice.between(30, 70, 5), making, selling: dice.between(4, 12) };
  },
  pose({ price, making, selling }) {
    const lost = price - making - selling;
    return {
      stem: `A division can sell all its output outside at ${rupees(price)} a unit. Variable costs are ${rupees(making)} for making and ${rupees(selling)} for selling. Transfers avoid the selling cost. What is its minimum transfer price?`,
      unit: rupees,
      calculation: `${price} - ${selling}`,
      working: [
        totalLine('Contribution lost on an outside sale', [price, -making, -selling]),
        totalLine('Minimum price', [making, lost]),
      ],
      mistakes: [
        [price, 'You used the whole market price. The selling cost saved comes off it.'],
        [making, 'You left out the contribution lost. That is right only with idle capacity.'],
        [lost, 'You stopped at the contribution lost. Add the cost of making.'],
        [price + selling, 'You added the selling cost to the market price. It is saved, so take it off.'],
      ],
    };
  },
});

export const priceWithSomeIdleCapacity = defineFamily({
  draw(dice) {
    const [wanted, variableCost] = [dice.between(2000, 6000, 1000), dice.between(30, 90, 5)];
    return {
      wanted,
      idle: (wanted * dice.oneOf([20, 25, 40, 60, 75])) / 100,
      variableCost,
      price: variableCost + dice.between(20, 60, 20),
    };
  },
  pose({ wanted, idle, variableCost, price }) {
    const [displaced, margin] = [wanted - idle, price - variableCost];
    const lost = displaced * margin;
    return {
      stem: `A division sells a part outside at ${rupees(price)}, with a variable cost of ${rupees(variableCost)}. It has idle capacity for ${units(idle)}, and a sister division wants ${figure(wanted)}. What is the lowest single price a unit for the whole transfer?`,
      unit: rupees,
      calculation: `${variableCost} + (${wanted} - ${idle}) * (${price} - ${variableCost}) / ${wanted}`,
      working: [
        `Contribution lost = (${figure(wanted)} − ${figure(idle)}) × (${rupees(price)} − ${rupees(variableCost)}) = ${rupees(lost)}`,
        `Lowest price = ${rupees(variableCost)} + ${rupees(lost)} ÷ ${figure(wanted)} = ${rupees(variableCost + lost / wanted)}`,
      ],
      mistakes: [
        [price, 'You charged lost contribution on every unit. Some come from idle capacity.'],
        [variableCost, 'You left out the contribution lost on the outside sales displaced.'],
        [
          variableCost + (idle * margin) / wanted,
          'You charged lost contribution on the idle units instead of those displaced.',
        ],
        [variableCost + (displaced * price) / wanted, 'You added the revenue lost. Add just the contribution lost.'],
      ],
    };
  },
});

export const receiversHighestPrice = defineFamily({
  draw(dice) {
    const [making, finishing] = [dice.between(40, 90, 5), dice.between(20, 60, 5)];
    return {
      making,
      finishing,
      fixedEach: dice.between(8, 24, 4),
      price: making + finishing + dice.between(30, 90, 10),
    };
  },
  pose({ making, finishing, fixedEach, price }) {
    const ceiling = price - finishing;
    return {
      stem: `A part with no outside source costs its supplier ${rupees(making)}. The receiving division finishes it at a variable cost of ${rupees(finishing)}, absorbs ${rupees(fixedEach)} of unavoidable fixed cost, and sells it for ${rupees(price)}. Above what transfer price is the receiver better off refusing it?`,
      unit: rupees,
      calculation: `${price} - ${finishing}`,
      working: [
        "The receiver's limit is its net marginal revenue: the final price less its own variable cost.",
        totalLine('Highest price', [price, -finishing]),
      ],
      mistakes: [
        [ceiling - fixedEach, 'You took off fixed cost, which the receiver bears in any case.'],
        [ceiling - making, "You took off the supplier's cost too. That gives the gain to be shared."],
        [price, "You left out the receiver's own variable cost."],
        [price - making, "You took off the supplier's cost instead of the receiver's."],
      ],
    };
  },
});
