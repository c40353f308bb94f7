import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const worksCostOfJob = defineFamily({
  draw: (dice) => ({
    material: dice.between(8000, 30_000, 1000),
    wages: dice.between(5000, 20_000, 1000),
    factory: dice.oneOf([40, 50, 60, 75, 80]),
    office: dice.oneOf([10, 15, 20]),
  }),
  pose({ material, wages, factory, office }) {
    const [prime, overhead] = [material + wages, (wages * factory) / 100];
    return {
      stem: `A job uses material of ${rupees(material)} and direct wages of ${rupees(wages)}. Factory overhead is ${factory}% of wages, and office overhead is ${office}% of works cost. What is its works cost?`,
      unit: wholeRupees,
      calculation: `${material} + ${wages} + ${wages} * ${factory} / 100`,
      working: [
        `Factory overhead = ${rupees(wages)} × ${factory}% = ${rupees(overhead)}`,
        totalLine('Works cost', [material, wages, overhead]),
      ],
      mistakes: [
        [((prime + overhead) * (100 + office)) / 100, 'You added office overhead, which comes after works cost.'],
        [prime, 'You stopped at prime cost. Add the factory overhead.'],
        [(prime * (100 + factory)) / 100, 'You applied the factory rate to prime cost. It is a rate on wages.'],
        [material + overhead, 'You added the overhead on wages but left out the wages themselves.'],
      ],
    };
  },
});

export const economicBatchQuantity = defineFamily({
  draw: (dice) => ({
    monthly: dice.between(500, 6000, 250),
    setUp: dice.between(100, 900, 20),
    carrying: dice.between(2, 18),
  }),
  pose({ monthly, setUp, carrying }) {
    const best = Math.sqrt((24 * monthly * setUp) / carrying);
    return {
      stem: `Demand for a part is ${units(monthly)} a month. A set-up costs ${rupees(setUp)}, and carrying a unit costs ${rupees(carrying)} a year. What is the economic batch quantity, to the nearest unit?`,
      unit: units,
      calculation: `sqrt(2 * ${monthly} * 12 * ${setUp} / ${carrying})`,
      working: [
        `Yearly demand = ${figure(monthly)} × 12 = ${units(monthly * 12)}`,
        `Batch quantity = √(2 × ${figure(monthly * 12)} × ${rupees(setUp)} ÷ ${rupees(carrying)}) = ${units(best)}`,
      ],
      mistakes: [
        [best / Math.sqrt(12), "You used a month's demand with a year's carrying cost."],
        [best / Math.SQRT2, 'You left the 2 out of the formula.'],
        [best * Math.sqrt(12), "You used a year's demand with a month's carrying cost."],
        [best * Math.SQRT2, 'You halved the carrying cost for average stock. The 2 in the formula already does that.'],
      ],
    };
  },
});

export const retentionFromCash = defineFamily({
  draw(dice) {
    const paid = dice.oneOf([70, 75, 80, 85, 90]);
    const certified = dice.between(1_000_000, 4_000_000, 200_000);
    return { price: certified + dice.between(600_000, 3_000_000, 200_000), paid, cash: (certified * paid) / 100 };
  },
  pose({ price, paid, cash }) {
    const certified = (cash * 100) / paid;
    return {
      stem: `On a contract priced at ${rupees(price)}, the contractor has received ${rupees(cash)}, being ${paid}% of work certified. What is the retention money so far?`,
      unit: wholeRupees,
      calculation: `${cash} * 100 / ${paid} - ${cash}`,
      working: [
        `Work certified = ${rupees(cash)} ÷ ${paid}% = ${rupees(certified)}`,
        totalLine('Retention money', [certified, -cash]),
      ],
      mistakes: [
        [(cash * (100 - paid)) / 100, `You took ${100 - paid}% of the cash. Retention is a share of work certified.`],
        [(price * (100 - paid)) / 100, `You took ${100 - paid}% of the whole price. Part of it is not yet certified.`],
        [certified, 'You stopped at work certified. Take off the cash received.'],
        [price - cash, 'You took cash off the contract price. Take it off work certified.'],
        [
          (cash * paid * (100 - paid)) / 10_000,
          `You multiplied the cash by ${paid}% to find work certified. Divide instead.`,
        ],
      ],
    };
  },
});

export const costOfGoodUnit = defineFamily({
  draw(dice) {
    const input = dice.between(1000, 5000, 500);
    return { input, cost: input * dice.between(20, 48), loss: dice.oneOf([10, 15, 20]), scrap: dice.between(5, 12) };
  },
  pose({ input, cost, loss, scrap }) {
    const lost = (input * loss) / 100;
    const [net, good] = [cost - lost * scrap, input - lost];
    return {
      stem: `Processing ${kg(input)} costs ${rupees(cost)} in all. Normal loss is ${loss}% of input and sells at ${rupees(scrap)} a kg. What is the cost of a kg of good output?`,
      unit: rupees,
      calculation: `(${cost} - ${lost} * ${scrap}) / (${input} - ${lost})`,
      working: [
        `Normal loss = ${figure(input)} × ${loss}% = ${kg(lost)}`,
        `Cost of a kg = (${rupees(cost)} − ${figure(lost)} × ${rupees(scrap)}) ÷ ${figure(good)} = ${rupees(net / good)}`,
      ],
      mistakes: [
        [cost / good, 'You did not take the scrap value of normal loss off the cost.'],
        [net / input, 'You divided by the input. Divide by normal output.'],
        [cost / input, 'You ignored the normal loss, whose cost the good output bears.'],
        [(cost + lost * scrap) / good, 'You put the scrap value on the debit side. It is a recovery, so take it off.'],
      ],
    };
  },
});

const tonneKm = measure('tonne-km');

export const absoluteTonneKm = defineFamily({
  draw: (dice) => ({
    load: dice.between(12, 24, 2),
    dropped: dice.between(4, 10, 2),
    near: dice.between(40, 160, 10),
    far: dice.between(40, 160, 10),
  }),
  pose({ load, dropped, near, far }) {
    const left = load - dropped;
    return {
      stem: `A lorry carries ${load} tonnes for ${near} km, unloads ${dropped} tonnes, and takes the rest a further ${far} km. What are the absolute tonne-km?`,
      unit: tonneKm,
      calculation: `${load} * ${near} + (${load} - ${dropped}) * ${far}`,
      working: [
        "Multiply each leg's load by its distance, and add.",
        `Total = ${load} × ${near} + ${left} × ${far} = ${tonneKm(load * near + left * far)}`,
      ],
      mistakes: [
        [((load + left) * (near + far)) / 2, 'You took average load × total distance. That is commercial tonne-km.'],
        [load * (near + far), 'You carried the full load all the way.'],
        [load * near + dropped * far, 'You used the tonnes unloaded for the later leg. Use the tonnes still aboard.'],
        [
          dropped * near + left * far,
          'You counted just the tonnes delivered on the earlier leg. The whole load travelled it.',
        ],
        [(load + left) * (near + far), 'You multiplied the sum of the loads by the whole distance.'],
      ],
    };
  },
});

export const roomTariff = defineFamily({
  draw(dice) {
    const [rooms, occupancy] = [dice.between(20, 60, 10), dice.oneOf([60, 70, 75, 80])];
    const cost = (rooms * 30 * occupancy * dice.between(600, 1800, 120)) / 100;
    return { rooms, occupancy, cost, margin: dice.oneOf([20, 25, 40]) };
  },
  pose({ rooms, occupancy, cost, margin }) {
    const roomDays = (rooms * 30 * occupancy) / 100;
    const takings = (cost * 100) / (100 - margin);
    return {
      stem: `A hotel's ${rooms} rooms are ${occupancy}% occupied in a 30-day month, and its costs are ${rupees(cost)}. What daily rent for a room gives a profit of ${margin}% of takings?`,
      unit: wholeRupees,
      calculation: `${cost} * 100 / ${100 - margin} / (${rooms} * 30 * ${occupancy} / 100)`,
      working: [
        `Room-days occupied = ${rooms} × 30 × ${occupancy}% = ${figure(roomDays)}`,
        `Rent = ${rupees(cost)} ÷ ${100 - margin}% ÷ ${figure(roomDays)} = ${wholeRupees(takings / roomDays)}`,
      ],
      mistakes: [
        [(cost * (100 + margin)) / 100 / roomDays, `You added ${margin}% to cost. The profit is a share of takings.`],
        [takings / (rooms * 30), 'You divided by all the room-days. Empty rooms earn nothing.'],
        [cost / roomDays, 'You stopped at the cost of a room-day. Add the profit.'],
        [(takings * 30) / roomDays, "You divided by the rooms occupied. That gives a month's rent, not a day's."],
      ],
    };
  },
});
