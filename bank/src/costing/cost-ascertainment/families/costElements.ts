import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';

export const economicOrderQuantity = defineFamily({
  draw: (dice) => ({
    monthly: dice.between(500, 4000, 250),
    orderCost: dice.between(150, 900, 50),
    price: dice.between(40, 200, 20),
    interest: dice.oneOf([10, 12, 15]),
    storage: dice.between(2, 8),
  }),
  pose({ monthly, orderCost, price, interest, storage }) {
    const yearly = monthly * 12;
    const carrying = (price * interest) / 100 + storage;
    const sizeAt = (cost: number) => Math.sqrt((2 * yearly * orderCost) / cost);
    const best = sizeAt(carrying);
    return {
      stem: `A factory uses ${units(monthly)} of a part each month, bought at ${rupees(price)} each. An order costs ${rupees(orderCost)} to place. Holding stock costs ${interest}% a year in interest, and ${rupees(storage)} a unit a year in storage. What is the economic order quantity, to the nearest unit?`,
      unit: units,
      calculation: `sqrt(2 * ${monthly} * 12 * ${orderCost} / (${price} * ${interest} / 100 + ${storage}))`,
      working: [
        'EOQ is the square root of (2 × annual usage × cost of an order ÷ cost of carrying a unit for a year).',
        `Annual usage = ${figure(monthly)} × 12 = ${units(yearly)}`,
        `Carrying cost = ${rupees(price)} × ${interest}% + ${rupees(storage)} = ${rupees(carrying)}`,
        `EOQ = √(2 × ${figure(yearly)} × ${rupees(orderCost)} ÷ ${rupees(carrying)}) = ${units(best)}`,
      ],
      mistakes: [
        [best / Math.sqrt(12), "You used a month's usage with a year's carrying cost. Put both on a yearly footing."],
        [best / Math.SQRT2, 'You left the 2 out of the formula. It is there because average stock is half an order.'],
        [sizeAt(price), 'You divided by the purchase price instead of the carrying cost.'],
        [sizeAt(storage), 'You left interest out of the carrying cost.'],
        [sizeAt(carrying - storage), 'You left storage out of the carrying cost.'],
      ],
    };
  },
});

export const maximumStockLevel = defineFamily({
  draw(dice) {
    const [least, quickest] = [dice.between(100, 400, 50), dice.between(2, 5)];
    const [most, slowest] = [least + dice.between(100, 400, 100), quickest + dice.oneOf([2, 4])];
    return { least, most, quickest, slowest, order: most * slowest + dice.between(200, 1200, 200) };
  },
  pose({ least, most, quickest, slowest, order }) {
    const reorder = most * slowest;
    const [lowUse, normalUse] = [least * quickest, ((least + most) * (quickest + slowest)) / 4];
    return {
      stem: `Weekly usage of a component is ${units(least)} at the least, ${units((least + most) / 2)} normally and ${units(most)} at the most. Delivery takes ${quickest} to ${slowest} weeks, and the reorder quantity is ${units(order)}. What is the maximum stock level?`,
      unit: units,
      calculation: `${most} * ${slowest} + ${order} - ${least} * ${quickest}`,
      working: [
        'Stock is highest when an order arrives in the shortest time, after the least usage.',
        `Reorder level = ${most} × ${slowest} = ${units(reorder)}`,
        `Maximum level = ${figure(reorder)} + ${figure(order)} − ${least} × ${quickest} = ${units(reorder + order - lowUse)}`,
      ],
      mistakes: [
        [
          reorder + order - normalUse,
          'You took off normal usage for the average lead time. The maximum level uses the least of both.',
        ],
        [reorder + order, 'You took off nothing for usage while the order is on its way.'],
        [reorder + order - least, "You took off one week's least usage. Multiply it by the shortest delivery time."],
        [
          normalUse + order - lowUse,
          'You built the reorder level from normal usage and average lead time. Use the maximum of both.',
        ],
        [reorder, 'You stopped at the reorder level. Add the order and take off the least usage before it arrives.'],
      ],
    };
  },
});

export const premiumBonusEarnings = defineFamily({
  draw(dice) {
    const allowed = dice.oneOf([40, 48, 50, 60, 75, 80]);
    const taken = allowed - dice.between(8, Math.floor(allowed * 0.4));
    return { plan: dice.oneOf(['Halsey', 'Rowan']), allowed, taken, rate: dice.between(60, 150, 5) };
  },
  pose({ plan, allowed, taken, rate }) {
    const saved = allowed - taken;
    const wages = taken * rate;
    const [halsey, rowan] = [(saved * rate) / 2, (saved / allowed) * wages];
    const isRowan = plan === 'Rowan';
    const bonus = isRowan ? rowan : halsey;
    return {
      stem: `A worker on ${rupees(rate)} an hour finishes in ${hours(taken)} a job for which ${hours(allowed)} are allowed. What are the total earnings for the job under the ${isRowan ? 'Rowan' : 'Halsey (50%)'} plan, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${taken} * ${rate} + (${allowed} - ${taken}) * ${rate} * ${isRowan ? `${taken} / ${allowed}` : '0.5'}`,
      working: [
        isRowan
          ? 'The Rowan bonus is time wages × time saved ÷ time allowed.'
          : 'The Halsey bonus is pay for half of the time saved.',
        `Time wages = ${taken} × ${rupees(rate)} = ${rupees(wages)}`,
        `Time saved = ${figure(allowed)} − ${taken} = ${hours(saved)}`,
        `Bonus = ${isRowan ? `${rupees(wages)} × ${saved} ÷ ${figure(allowed)}` : `50% × ${saved} × ${rupees(rate)}`} = ${rupees(bonus)}`,
        `Earnings = ${rupees(wages)} + ${rupees(bonus)} = ${wholeRupees(wages + bonus)}`,
      ],
      mistakes: [
        isRowan
          ? [wages + halsey, 'You paid for half of the time saved. That is the Halsey plan.']
          : [wages + rowan, 'You raised time wages by the share of time saved. That is the Rowan plan.'],
        [wages, 'You paid only for the time taken. Add the bonus for the time saved.'],
        [bonus, 'You stopped at the bonus. Add the wages for the time taken.'],
        [allowed * rate, 'You paid for all of the time saved. The worker gets only a share of it.'],
        [allowed * rate + bonus, 'You paid time wages on the hours allowed. They are paid on the hours taken.'],
      ],
    };
  },
});

const absorbed = directed(wholeRupees, 'over-absorbed', 'under-absorbed');

export const overheadAbsorption = defineFamily({
  draw(dice) {
    const plannedHours = dice.between(10_000, 30_000, 1000);
    const budget = plannedHours * dice.between(15, 45);
    return {
      plannedHours,
      budget,
      actualHours: plannedHours + dice.oneOf([-1, 1]) * dice.between(400, 2000, 100),
      spent: budget + dice.between(-40_000, 70_000, 2000),
      abnormal: dice.between(6000, 24_000, 1000),
    };
  },
  pose({ plannedHours, budget, actualHours, spent, abnormal }) {
    const rate = budget / plannedHours;
    const [charged, normal] = [actualHours * rate, spent - abnormal];
    return {
      stem: `A machine shop absorbs overhead at a rate based on its budget of ${rupees(budget)} for ${measure('machine hours')(plannedHours)}. It ran for ${hours(actualHours)}. Its overhead came to ${rupees(spent)}, including an abnormal ${rupees(abnormal)} paid for a strike period. After leaving out the abnormal cost, how much overhead was under- or over-absorbed?`,
      unit: absorbed,
      calculation: `${actualHours} * ${budget} / ${plannedHours} - (${spent} - ${abnormal})`,
      working: [
        'Compare the overhead absorbed on actual hours with the normal overhead incurred. A shortfall is under-absorption.',
        `Absorption rate = ${rupees(budget)} ÷ ${figure(plannedHours)} = ${rupees(rate)}`,
        `Overhead absorbed = ${figure(actualHours)} × ${rupees(rate)} = ${rupees(charged)}`,
        `Normal overhead = ${rupees(spent)} − ${rupees(abnormal)} = ${rupees(normal)}`,
        `Difference = ${rupees(charged)} − ${rupees(normal)} = ${wholeRupees(charged - normal)}`,
        `So the result is ${absorbed(charged - normal)}.`,
      ],
      mistakes: [
        [
          charged - spent,
          'You kept the strike payment in overhead. An abnormal cost goes to the costing profit and loss account.',
        ],
        [budget - normal, 'You compared the budget with the overhead incurred. Overhead is absorbed on actual hours.'],
        [
          charged - budget,
          'You compared the overhead absorbed with the budget. Compare it with the overhead incurred.',
        ],
        [
          actualHours * (normal / plannedHours) - normal,
          'You built the rate from the overhead incurred. The rate is set from the budget.',
        ],
      ],
    };
  },
});

export const machineHourRate = defineFamily({
  draw(dice) {
    const cost = dice.between(600_000, 1_800_000, 100_000);
    return {
      cost,
      scrap: cost / dice.oneOf([5, 10]),
      life: dice.oneOf([5, 8, 10]),
      standing: dice.between(60_000, 180_000, 6000),
      available: dice.between(2200, 2800, 100),
      upkeep: dice.between(200, 400, 50),
      power: dice.between(20, 60, 4),
    };
  },
  pose({ cost, scrap, life, standing, available, upkeep, power }) {
    const running = available - upkeep;
    const depreciation = (cost - scrap) / life;
    const yearly = depreciation + standing;
    return {
      stem: `A machine costs ${rupees(cost)} and is depreciated on a straight line over ${life} years to a scrap value of ${rupees(scrap)}. Its other standing charges are ${rupees(standing)} a year. Of ${hours(available)} available in a year, ${hours(upkeep)} go in maintenance, which is unproductive and uses no power. Power costs ${rupees(power)} a running hour. What is the machine hour rate?`,
      unit: rupees,
      calculation: `((${cost} - ${scrap}) / ${life} + ${standing}) / (${available} - ${upkeep}) + ${power}`,
      working: [
        "Spread the year's costs over the productive hours, then add the running cost of an hour.",
        `Productive hours = ${figure(available)} − ${upkeep} = ${hours(running)}`,
        `Depreciation = (${rupees(cost)} − ${rupees(scrap)}) ÷ ${life} = ${rupees(depreciation)}`,
        `Rate = (${rupees(depreciation)} + ${rupees(standing)}) ÷ ${figure(running)} + ${rupees(power)} = ${rupees(yearly / running + power)}`,
      ],
      mistakes: [
        [yearly / available + power, 'You divided by all the hours available. Only productive hours can absorb cost.'],
        [yearly / running, 'You left out power, which is a cost of each running hour.'],
        [standing / running + power, 'You left out depreciation, which is part of the cost of using the machine.'],
        [(cost / life + standing) / running + power, 'You depreciated the whole cost. Take off the scrap value first.'],
        [(yearly + power * available) / running, 'You charged power for the maintenance hours too. None is used then.'],
      ],
    };
  },
});
