import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const ventureSettlement = defineFamily({
  draw(dice) {
    const goods = dice.between(80_000, 200_000, 10_000);
    const [shareOfX, shareOfY] = dice.oneOf([
      [3, 2],
      [2, 3],
      [3, 1],
      [1, 3],
    ]);
    const [expenses, takenOver] = [dice.between(8000, 20_000, 2000), dice.between(9000, 25_000, 2000)];
    return { goods, expenses, takenOver, sales: goods + dice.between(50_000, 120_000, 5000), shareOfX, shareOfY };
  },
  pose({ goods, expenses, takenOver, sales, shareOfX, shareOfY }) {
    const steps = [sales, takenOver, -goods, -expenses];
    const [profit, shares] = [totalOf(steps), shareOfX + shareOfY];
    const partOf = (amount: number) => (amount * shareOfX) / shares;
    return {
      stem: `X and Y share the profit of a joint venture in the ratio ${shareOfX} : ${shareOfY}. X supplies goods costing ${rupees(goods)}. Y pays expenses of ${rupees(expenses)}, collects sales of ${rupees(sales)} and takes over the unsold goods at ${rupees(takenOver)}. How much must Y pay X in final settlement?`,
      unit: wholeRupees,
      calculation: `${goods} + ${sumOf(steps)} * ${shareOfX} / ${shares}`,
      working: [
        'X gets back the cost of the goods, with a share of profit. Goods taken over count as if they were sold.',
        totalLine('Profit', steps),
        `X's share = ${rupees(profit)} × ${shareOfX} ÷ ${shares} = ${rupees(partOf(profit))}`,
        totalLine('Due to X', [goods, partOf(profit)], wholeRupees),
      ],
      mistakes: [
        [
          goods + partOf(profit - takenOver),
          'You left out the goods taken over. Their value is income of the venture.',
        ],
        [partOf(profit), "You gave only X's share of profit. X must also get back the cost of the goods."],
        [goods + profit - partOf(profit), `You gave X the share of Y. X takes ${shareOfX} of the ${shares} parts.`],
        [goods + partOf(profit + expenses), "You left out Y's expenses. They are a cost of the venture."],
        [goods + profit / 2, 'You shared the profit equally. That applies only when no ratio is agreed.'],
      ],
    };
  },
});
