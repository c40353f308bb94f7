import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const materialsConsumed = defineFamily({
  draw: (dice) => ({
    opening: dice.between(10_000, 30_000, 2000),
    purchases: dice.between(80_000, 160_000, 5000),
    freight: dice.between(3000, 8000, 1000),
    returns: dice.between(3500, 7500, 1000),
    closing: dice.between(11_000, 31_000, 2000),
  }),
  pose({ opening, purchases, freight, returns, closing }) {
    const steps = [opening, purchases, freight, -returns, -closing];
    const used = totalOf(steps);
    return {
      stem: `Raw materials were ${rupees(opening)} at the start and ${rupees(closing)} at the end. Purchases were ${rupees(purchases)}, freight inward ${rupees(freight)} and returns to suppliers ${rupees(returns)}. What is the cost of materials consumed?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ['Add what was held and brought in. Deduct what went back or is left.', totalLine('Consumed', steps)],
      mistakes: [
        [used + 2 * (closing - opening), 'You swapped the opening and closing stocks.'],
        [used - freight, 'You left out freight inward. It is part of the cost of materials.'],
        [used + returns, 'You did not deduct the returns.'],
        [used + closing, 'You did not deduct the closing stock.'],
        [purchases + freight - returns, 'You gave the cost of the purchases. Adjust it for the stocks.'],
      ],
    };
  },
});

export const worksCostFromRate = defineFamily({
  draw: (dice) => ({
    materials: dice.between(50_000, 120_000, 5000),
    wages: dice.between(20_000, 44_000, 2000),
    rate: dice.oneOf([40, 50, 60, 75, 80]),
  }),
  pose({ materials, wages, rate }) {
    const prime = materials + wages;
    const overheadOn = (base: number) => (base * rate) / 100;
    return {
      stem: `Direct materials are ${rupees(materials)} and direct wages are ${rupees(wages)}. Factory overheads are ${rate}% of direct wages. What is the works cost?`,
      unit: wholeRupees,
      calculation: `${materials} + ${wages} * (100 + ${rate}) / 100`,
      working: [
        `Factory overheads = ${rupees(wages)} × ${rate}% = ${rupees(overheadOn(wages))}`,
        totalLine('Works cost', [materials, wages, overheadOn(wages)], wholeRupees),
      ],
      mistakes: [
        [prime + overheadOn(prime), 'You charged the overheads on prime cost. The rate is on direct wages.'],
        [prime + overheadOn(materials), 'You charged the overheads on materials.'],
        [prime, 'You stopped at prime cost.'],
        [materials + overheadOn(wages), 'You added the overheads, but left out the wages themselves.'],
      ],
    };
  },
});

export const profitInPrice = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([10, 20, 25, 40]);
    return { markUp, sales: (dice.between(60_000, 480_000, 12_000) * (100 + markUp)) / 100 };
  },
  pose({ markUp, sales }) {
    const profit = (sales * markUp) / (100 + markUp);
    return {
      stem: `Goods are sold for ${rupees(sales)}, at a profit of ${markUp}% on cost. What is the profit?`,
      unit: wholeRupees,
      calculation: `${sales} * ${markUp} / (100 + ${markUp})`,
      working: [
        `A cost of ₹100 sells for ${rupees(100 + markUp)}.`,
        `Profit = ${rupees(sales)} × ${markUp} ÷ ${100 + markUp} = ${wholeRupees(profit)}`,
      ],
      mistakes: [
        [(sales * markUp) / 100, `You took ${markUp}% of sales. The rate is on cost.`],
        [sales - profit, 'You gave the cost, not the profit.'],
        [(sales * markUp) / (100 - markUp), `You divided by ${100 - markUp}. Sales are ${100 + markUp}% of cost.`],
        [(sales * (100 - markUp) * markUp) / 10_000, `You found the cost by taking ${markUp}% off sales.`],
      ],
    };
  },
});
