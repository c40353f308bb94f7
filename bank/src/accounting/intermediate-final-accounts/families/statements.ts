import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const costOfManufacture = defineFamily({
  draw: (dice) => ({
    materials: dice.between(100_000, 200_000, 10_000),
    factory: dice.between(60_000, 120_000, 5000),
    rise: dice.between(8000, 20_000, 1000),
    scrap: dice.between(5500, 9500, 1000),
  }),
  pose({ materials, factory, rise, scrap }) {
    const steps = [materials, factory, -rise, -scrap];
    const cost = totalOf(steps);
    return {
      stem: `Materials consumed are ${rupees(materials)}, and factory wages and expenses are ${rupees(factory)}. Work-in-progress rose by ${rupees(rise)}, and normal scrap fetched ${rupees(scrap)}. What cost does the Manufacturing Account transfer to Trading?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'A rise in work-in-progress holds cost back, and scrap recovers some of it.',
        totalLine('Cost of goods produced', steps),
      ],
      mistakes: [
        [cost + 2 * rise, 'You added the rise in work-in-progress. That cost is still in unfinished goods.'],
        [cost + rise, 'You ignored the change in work-in-progress.'],
        [cost + scrap, 'You left out the scrap. Its sale reduces the cost.'],
        [cost - factory, 'You left out the factory wages and expenses.'],
      ],
    };
  },
});

export const stockWithApprovalGoods = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([25, 40, 50]);
    const billed = (dice.between(16_000, 40_000, 4000) * (100 + markUp)) / 100;
    return { counted: dice.between(50_000, 90_000, 5000), billed, markUp };
  },
  pose({ counted, billed, markUp }) {
    const cost = (billed * 100) / (100 + markUp);
    return {
      stem: `Stock in the godown cost ${rupees(counted)}. Goods invoiced at ${rupees(billed)}, which is cost plus ${markUp}%, are with customers and still await approval. What is the closing stock?`,
      unit: wholeRupees,
      calculation: `${counted} + ${billed} * 100 / (100 + ${markUp})`,
      working: [
        `Cost of the goods on approval = ${rupees(billed)} × 100 ÷ ${100 + markUp} = ${rupees(cost)}`,
        totalLine('Closing stock', [counted, cost], wholeRupees),
      ],
      mistakes: [
        [counted + billed * (1 - markUp / 100), `You took ${markUp}% off the invoice price. The rate is on cost.`],
        [counted + billed, 'You added the goods at invoice price. Stock is carried at cost.'],
        [counted, 'You left out the goods on approval. They still belong to the seller.'],
        [counted - cost, 'You deducted the goods on approval. They were not in the count, so add them.'],
      ],
    };
  },
});

export const subscriptionsCollected = defineFamily({
  draw: (dice) => ({
    income: dice.between(80_000, 160_000, 5000),
    opening: dice.between(4000, 14_000, 1000),
    closing: dice.between(4500, 14_500, 1000),
    advance: dice.between(3200, 8200, 1000),
  }),
  pose({ income, opening, closing, advance }) {
    const steps = [income, opening, -closing, advance];
    const received = totalOf(steps);
    return {
      stem: `A club's subscription income is ${rupees(income)}. Arrears were ${rupees(opening)} at the start and ${rupees(closing)} at the end. The only advance is ${rupees(advance)} received for next year. What subscriptions appear in Receipts and Payments?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'From income to cash, add opening arrears and the new advance, and deduct closing arrears.',
        totalLine('Received', steps),
      ],
      mistakes: [
        [2 * income - received, 'You used the signs for going from cash to income. Reverse them.'],
        [received - advance, 'You left out the advance. It was received this year.'],
        [received - opening, 'You left out the opening arrears.'],
        [received + closing, 'You did not deduct the closing arrears. They have not been received.'],
        [received + 2 * closing, 'You added the closing arrears. Deduct them.'],
      ],
    };
  },
});
