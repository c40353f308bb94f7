import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

const drawOverheads = (dice: Dice) => ({
  factory: dice.between(40_000, 90_000, 2000),
  selling: dice.between(15_000, 45_000, 1000),
});

const drawStocks = (dice: Dice) => ({
  opening: dice.between(20_000, 60_000, 2000),
  closing: dice.between(21_000, 61_000, 2000),
});

export const primeCostFromLedger = defineFamily({
  draw: (dice) => ({
    ...drawStocks(dice),
    purchases: dice.between(150_000, 300_000, 5000),
    carriage: dice.between(9000, 18_000, 1000),
    wages: dice.between(60_000, 140_000, 5000),
    royalty: dice.between(12_000, 30_000, 2000),
    supervision: dice.between(24_000, 48_000, 3000),
  }),
  pose({ opening, closing, purchases, carriage, wages, royalty, supervision }) {
    const materials = [opening, purchases, carriage, -closing];
    const prime = totalOf(materials) + wages + royalty;
    return {
      stem: `A factory has opening raw materials ${rupees(opening)}, purchases ${rupees(purchases)}, carriage inward ${rupees(carriage)} and closing raw materials ${rupees(closing)}. Direct wages are ${rupees(wages)}, royalty on units produced is ${rupees(royalty)} and the factory supervisor's salary is ${rupees(supervision)}. What is the prime cost?`,
      unit: rupees,
      calculation: `${sumOf(materials)} + ${wages} + ${royalty}`,
      working: [
        'Prime cost is direct materials consumed, direct wages and direct expenses such as royalty. Supervision is an overhead.',
        totalLine('Materials consumed', materials),
        totalLine('Prime cost', [totalOf(materials), wages, royalty]),
      ],
      mistakes: [
        [prime - royalty, 'You left out the royalty. Paid on units produced, it is a direct expense.'],
        [prime + supervision, "You included the supervisor's salary. It is indirect labour, a factory overhead."],
        [prime - carriage, 'You left out carriage inward. It is part of the cost of materials.'],
        [prime + 2 * (closing - opening), 'You swapped the stocks. Add opening raw materials and deduct closing.'],
        [prime + closing, 'You did not deduct closing raw materials. Only materials consumed count.'],
      ],
    };
  },
});

export const worksCostOfOutput = defineFamily({
  draw: (dice) => ({ ...drawOverheads(dice), ...drawStocks(dice), prime: dice.between(200_000, 450_000, 5000) }),
  pose({ prime, factory, selling, opening, closing }) {
    const steps = [prime + factory, opening, -closing];
    const works = totalOf(steps);
    return {
      stem: `Prime cost is ${rupees(prime)}, factory overheads are ${rupees(factory)} and selling overheads are ${rupees(selling)}. Work-in-progress is ${rupees(opening)} at the start and ${rupees(closing)} at the end. What is the works cost of the goods completed?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Add factory overheads to prime cost, then add opening and deduct closing work-in-progress. Selling overheads come later.',
        totalLine('Gross works cost', [prime, factory]),
        totalLine('Works cost of goods completed', steps),
      ],
      mistakes: [
        [
          prime + factory - opening + closing,
          'You swapped the work-in-progress. Add the opening and deduct the closing.',
        ],
        [prime + factory, 'You stopped at gross works cost. Adjust it for work-in-progress.'],
        [works + selling, 'You included selling overheads. They enter only at cost of sales.'],
        [works + closing, 'You did not deduct closing work-in-progress. Those goods are not yet complete.'],
        [works - opening, 'You left out opening work-in-progress. It was completed in this period.'],
      ],
    };
  },
});

export const conversionCostOfOutput = defineFamily({
  draw: (dice) => ({
    ...drawOverheads(dice),
    materials: dice.between(150_000, 300_000, 5000),
    wages: dice.between(70_000, 140_000, 5000),
    expenses: dice.between(8000, 24_000, 1000),
  }),
  pose({ materials, wages, expenses, factory, selling }) {
    const steps = [wages, expenses, factory];
    const conversion = totalOf(steps);
    return {
      stem: `A month's costs are direct materials ${rupees(materials)}, direct wages ${rupees(wages)}, direct expenses ${rupees(expenses)}, factory overheads ${rupees(factory)} and selling overheads ${rupees(selling)}. What is the conversion cost?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Conversion cost is the cost of turning materials into products: every production cost except direct materials.',
        totalLine('Conversion cost', steps),
      ],
      mistakes: [
        [conversion + materials, 'You included direct materials. That gives works cost.'],
        [materials + wages + expenses, 'You added the direct costs. That gives prime cost.'],
        [conversion + selling, 'You included selling overheads. They are not a cost of production.'],
        [wages + expenses, 'You left out factory overheads. They are part of the cost of conversion.'],
        // Wages plus overheads alone is not offered: some texts define conversion cost that way.
        [expenses + factory, 'You left out direct wages. They belong to both prime cost and conversion cost.'],
      ],
    };
  },
});

export const costOfUnitsSold = defineFamily({
  draw(dice) {
    const made = dice.between(2000, 8000, 500);
    const sold = (made * dice.between(70, 90, 5)) / 100;
    return { made, sold, production: made * dice.between(40, 90, 5), selling: dice.between(6, 14) };
  },
  pose({ made, sold, production, selling }) {
    const goodsSold = (production * sold) / made;
    return {
      stem: `A firm with no opening stock makes ${figure(made)} units at a cost of production of ${rupees(production)} and sells ${figure(sold)} of them. Selling and distribution overheads are ${rupees(selling)} a unit sold. What is the cost of sales?`,
      unit: wholeRupees,
      calculation: `${production} * ${sold} / ${made} + ${sold} * ${selling}`,
      working: [
        'Cost of sales is the production cost of the units sold, plus selling and distribution overheads.',
        `Cost of goods sold = ${rupees(production)} × ${figure(sold)} ÷ ${figure(made)} = ${rupees(goodsSold)}`,
        `Selling and distribution = ${figure(sold)} × ${rupees(selling)} = ${rupees(sold * selling)}`,
        totalLine('Cost of sales', [goodsSold, sold * selling], wholeRupees),
      ],
      mistakes: [
        [goodsSold, 'You stopped at cost of goods sold. Add selling and distribution overheads.'],
        [production + sold * selling, 'You did not deduct closing stock. Unsold units carry their cost forward.'],
        [goodsSold + made * selling, 'You charged selling overheads on the units made. Charge them on the units sold.'],
        [
          ((production + sold * selling) * sold) / made,
          'You carried part of the selling overheads into closing stock. Stock bears none.',
        ],
      ],
    };
  },
});

export const priceOfOrder = defineFamily({
  draw: (dice) => ({
    materials: dice.between(20_000, 60_000, 2000),
    wages: dice.between(12_000, 36_000, 2000),
    factoryRate: dice.oneOf([40, 50, 60, 75]),
    sellingRate: dice.oneOf([10, 15, 20]),
    margin: dice.oneOf([20, 25]),
  }),
  pose({ materials, wages, factoryRate, sellingRate, margin }) {
    const overheadOn = (base: number) => (base * factoryRate) / 100;
    const works = materials + wages + overheadOn(wages);
    const cost = works * (1 + sellingRate / 100);
    const priceFor = (worksCost: number) => (worksCost * (100 + sellingRate)) / (100 - margin);
    return {
      stem: `An order needs direct materials of ${rupees(materials)} and direct wages of ${rupees(wages)}. Factory overheads are ${factoryRate}% of direct wages, and all other overheads are ${sellingRate}% of works cost. What price, to the nearest rupee, gives a profit of ${margin}% on selling price?`,
      unit: wholeRupees,
      calculation: `(${materials} + ${wages} * (1 + ${factoryRate} / 100)) * (100 + ${sellingRate}) / (100 - ${margin})`,
      working: [
        `Build up the total cost. If profit is ${margin}% of the price, cost is the other ${100 - margin}%.`,
        `Works cost = ${rupees(materials)} + ${rupees(wages)} + ${rupees(wages)} × ${factoryRate}% = ${rupees(works)}`,
        `Total cost = ${rupees(works)} × ${100 + sellingRate}% = ${rupees(cost)}`,
        `Price = ${rupees(cost)} ÷ ${100 - margin}% = ${wholeRupees(priceFor(works))}`,
      ],
      mistakes: [
        [
          cost * (1 + margin / 100),
          `You added ${margin}% of cost. The profit is on selling price, so divide by ${100 - margin}%.`,
        ],
        [cost, 'You stopped at total cost. The price must include the profit.'],
        [works / (1 - margin / 100), 'You left out the other overheads. Add them to works cost before the profit.'],
        [
          priceFor(materials + wages + overheadOn(materials + wages)),
          'You charged factory overheads on prime cost. Charge them on direct wages.',
        ],
        [
          priceFor(materials + wages + overheadOn(materials)),
          'You charged factory overheads on materials. Charge them on direct wages.',
        ],
      ],
    };
  },
});
