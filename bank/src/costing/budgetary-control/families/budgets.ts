import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, kg, units } from '@cma/bank/figures/quantities.ts';

export const productionBudget = defineFamily({
  draw: (dice) => ({
    sales: dice.between(6000, 14_000, 250),
    opening: dice.between(600, 2000, 100),
    closing: dice.between(600, 2000, 100),
    rejects: dice.oneOf([8, 10, 12, 15]),
  }),
  pose({ sales, opening, closing, rejects }) {
    const good = sales + closing - opening;
    const started = (needed: number) => (needed * 100) / (100 - rejects);
    return {
      stem: `Budgeted sales for a quarter are ${units(sales)}. Finished stock is ${units(opening)} at the start and is to be ${units(closing)} at the end. Of the units made, ${rejects}% are rejected at inspection and scrapped. How many units must be made, to the nearest unit?`,
      unit: units,
      calculation: `(${sales} + ${closing} - ${opening}) * 100 / ${100 - rejects}`,
      working: [
        'Good output must cover sales and closing stock, less the stock in hand. Rejects come on top of that.',
        `Good units needed = ${figure(sales)} + ${figure(closing)} − ${figure(opening)} = ${units(good)}`,
        `Units to be made = ${figure(good)} ÷ ${100 - rejects}% = ${units(started(good))}`,
      ],
      mistakes: [
        [good, 'You left out the rejects. More must be made to end with this many good units.'],
        [
          (good * (100 + rejects)) / 100,
          `You added ${rejects}% to the good units. Rejects are ${rejects}% of units made, so divide by ${100 - rejects}%.`,
        ],
        [started(sales + opening - closing), 'You swapped the stocks. Add closing stock and take off opening stock.'],
        [started(sales + closing), 'You left out opening stock, which does not have to be made again.'],
        [started(sales - opening), 'You left out closing stock, which has to be made too.'],
      ],
    };
  },
});

export const purchasesBudget = defineFamily({
  draw: (dice) => ({
    sales: dice.between(3000, 8000, 250),
    stockRise: dice.between(300, 900, 100),
    kgEach: dice.between(2, 5),
    opening: dice.between(1000, 4000, 250),
    closing: dice.between(1000, 4000, 250),
    price: dice.between(12, 45),
  }),
  pose({ sales, stockRise, kgEach, opening, closing, price }) {
    const used = (sales + stockRise) * kgEach;
    const bought = used + closing - opening;
    return {
      stem: `A firm plans to sell ${units(sales)} and to raise its finished stock by ${units(stockRise)}. Each unit takes ${kg(kgEach)} of material costing ${rupees(price)} a kg. Material stock is ${kg(opening)} at the start and is to be ${kg(closing)} at the end. What is the material purchases budget?`,
      unit: wholeRupees,
      calculation: `((${sales} + ${stockRise}) * ${kgEach} + ${closing} - ${opening}) * ${price}`,
      working: [
        'Go from sales to production, from production to material used, and from material used to purchases.',
        `Material used = (${figure(sales)} + ${stockRise}) × ${kgEach} = ${kg(used)}`,
        `Material to buy = ${figure(used)} + ${figure(closing)} − ${figure(opening)} = ${kg(bought)}`,
        `Purchases budget = ${figure(bought)} × ${rupees(price)} = ${wholeRupees(bought * price)}`,
      ],
      mistakes: [
        [
          (bought - stockRise * kgEach) * price,
          'You based material on sales. Base it on production, which includes the rise in finished stock.',
        ],
        [used * price, 'You stopped at the material used. Adjust it for the change in material stock.'],
        [
          (used + opening - closing) * price,
          'You swapped the material stocks. Add closing stock and take off opening stock.',
        ],
        [
          (bought - 2 * stockRise * kgEach) * price,
          'You took the rise in finished stock off sales. Those units have to be made, so add them.',
        ],
        [(used + closing) * price, 'You left out the opening material, which does not have to be bought again.'],
      ],
    };
  },
});

export const flexibleBudget = defineFamily({
  draw: (dice) => ({
    level: dice.oneOf([60, 70, 80]),
    change: dice.oneOf([-20, -10, 10, 20]),
    variableEach: dice.between(3000, 8000, 500),
    semiEach: dice.between(2000, 5000, 500),
    fixedShare: dice.oneOf([20, 25, 30, 70, 75]),
    fixedCost: dice.between(100_000, 300_000, 10_000),
  }),
  pose({ level, change, variableEach, semiEach, fixedShare, fixedCost }) {
    const [variable, semi, target] = [variableEach * level, semiEach * level, level + change];
    const semiFixed = (semi * fixedShare) / 100;
    const [moving, standing] = [variable + semi - semiFixed, fixedCost + semiFixed];
    const total = moving + standing;
    const flexed = (part: number) => total + (part * change) / level;
    return {
      stem: `At ${level}% of capacity a factory's variable costs are ${rupees(variable)}, its semi-variable costs are ${rupees(semi)} (${fixedShare}% fixed), and its fixed costs are ${rupees(fixedCost)}. What total cost should its flexible budget allow at ${target}% of capacity?`,
      unit: wholeRupees,
      calculation: `(${variable} + ${semi} * ${100 - fixedShare} / 100) * ${target} / ${level} + ${semi} * ${fixedShare} / 100 + ${fixedCost}`,
      working: [
        'Split the semi-variable costs. Only the variable part of cost moves with activity.',
        `Variable part at ${level}% = ${rupees(variable)} + ${100 - fixedShare}% × ${rupees(semi)} = ${rupees(moving)}`,
        `Fixed part = ${rupees(fixedCost)} + ${fixedShare}% × ${rupees(semi)} = ${rupees(standing)}`,
        `Budget = ${rupees(moving)} × ${target} ÷ ${level} + ${rupees(standing)} = ${wholeRupees(flexed(moving))}`,
      ],
      mistakes: [
        [flexed(total), 'You flexed every cost. Fixed costs stay the same at both levels.'],
        [flexed(variable + semi), 'You flexed all of the semi-variable costs. Their fixed part does not move.'],
        [flexed(variable), 'You held all of the semi-variable costs fixed. Their variable part moves with activity.'],
        [
          flexed(variable + semiFixed),
          'You flexed the fixed share of the semi-variable costs instead of the variable share.',
        ],
        [
          total + (moving * change) / 100,
          `You changed variable costs by ${Math.abs(change)}%. They change in the ratio of ${target} to ${level}.`,
        ],
      ],
    };
  },
});

export const cashCollections = defineFamily({
  draw: (dice) => ({
    april: dice.between(300_000, 900_000, 20_000),
    may: dice.between(300_000, 900_000, 20_000),
    june: dice.between(300_000, 900_000, 20_000),
    cash: dice.oneOf([10, 20, 25]),
    first: dice.oneOf([60, 65, 70]),
    bad: dice.oneOf([4, 5]),
  }),
  pose({ april, may, june, cash, first, bad }) {
    const second = 100 - first - bad;
    const credit = (sales: number, share: number) => (sales * (100 - cash) * share) / 10_000;
    const [counter, fromMay, fromApril] = [(june * cash) / 100, credit(may, first), credit(april, second)];
    return {
      stem: `Budgeted sales are ${rupees(april)} for April, ${rupees(may)} for May and ${rupees(june)} for June. Of each month's sales, ${cash}% are for cash. Of the credit sales, ${first}% are collected in the next month, ${second}% in the month after that, and the rest are bad debts. What receipts from sales should June's cash budget show?`,
      unit: wholeRupees,
      calculation: `${june} * ${cash} / 100 + (${may} * ${first} + ${april} * ${second}) * ${100 - cash} / 10000`,
      working: [
        'A cash budget shows money when it comes in. Bad debts never come in.',
        `June's cash sales = ${rupees(june)} × ${cash}% = ${rupees(counter)}`,
        `From May's credit sales = ${rupees(may)} × ${100 - cash}% × ${first}% = ${rupees(fromMay)}`,
        `From April's credit sales = ${rupees(april)} × ${100 - cash}% × ${second}% = ${rupees(fromApril)}`,
        `Receipts = ${rupees(counter)} + ${rupees(fromMay)} + ${rupees(fromApril)} = ${wholeRupees(counter + fromMay + fromApril)}`,
      ],
      mistakes: [
        [
          counter + (may * first + april * second) / 100,
          'You applied the collection shares to total sales. They apply to credit sales only.',
        ],
        [fromMay + fromApril, "You counted only collections from debtors. June's cash sales come in too."],
        [counter + fromMay, "You left out the second collection from April's credit sales."],
        [
          counter + fromMay + credit(april, 100 - first),
          "You collected all that was left of April's credit sales. The bad debts never come in.",
        ],
        [
          counter + credit(june, first) + credit(may, second),
          'You collected a month too early. Credit sales first bring in cash in the next month.',
        ],
      ],
    };
  },
});

export const budgetControlRatio = defineFamily({
  draw(dice) {
    const hoursEach = dice.between(2, 5);
    const budget = dice.between(1000, 2000, 100);
    const output = budget + dice.between(-250, 250, 10);
    const worked = budget * hoursEach + dice.between(-400, 400, 50);
    return { asked: dice.oneOf(['activity', 'capacity', 'efficiency']), hoursEach, budget, output, worked };
  },
  pose({ asked, hoursEach, budget, output, worked }) {
    const standard = { name: 'standard hours for actual output', count: output * hoursEach };
    const budgeted = { name: 'budgeted hours', count: budget * hoursEach };
    const actual = { name: 'actual hours', count: worked };
    const ratios = {
      activity: { top: standard, bottom: budgeted },
      capacity: { top: actual, bottom: budgeted },
      efficiency: { top: standard, bottom: actual },
    };
    const { top, bottom } = ratios[asked];
    const rule = `The ${asked} ratio is ${top.name} ÷ ${bottom.name}.`;
    return {
      stem: `A department budgeted to make ${units(budget)} at a standard ${hours(hoursEach)} a unit. It worked ${hours(worked)} and made ${units(output)}. What is its ${asked} ratio, to two decimal places?`,
      unit: percent,
      calculation: `${top.count} / ${bottom.count} * 100`,
      working: [
        rule,
        `Budgeted hours = ${figure(budget)} × ${hoursEach} = ${hours(budgeted.count)}`,
        `Standard hours for actual output = ${figure(output)} × ${hoursEach} = ${hours(standard.count)}`,
        `Ratio = ${figure(top.count)} ÷ ${figure(bottom.count)} × 100 = ${percent((top.count / bottom.count) * 100)}`,
      ],
      mistakes: [
        ...Object.entries(ratios)
          .filter(([name]) => name !== asked)
          .map(
            ([name, other]) =>
              [(other.top.count / other.bottom.count) * 100, `You found the ${name} ratio. ${rule}`] as const,
          ),
        [(bottom.count / top.count) * 100, `You divided ${bottom.name} by ${top.name}. ${rule}`],
        [(Math.abs(top.count - bottom.count) / bottom.count) * 100, `You found the gap from 100%. ${rule}`],
      ],
    };
  },
});
