import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const toleranceDeducted = (addition: number, price: number) =>
  [
    addition - price * 0.03,
    'You took off 3% of the price. Once the tolerance is crossed, the whole gap is added.',
  ] as const;

export const comparablePriceAddition = defineFamily({
  draw(dice) {
    const price = dice.between(3000, 6000, 500);
    return {
      tonnes: dice.between(1000, 5000, 500),
      price,
      outside: price + dice.between(1000, 1600, 100),
      freight: dice.between(300, 500, 50),
      credit: dice.between(60, 140, 20),
    };
  },
  pose({ tonnes, price, outside, freight, credit }) {
    const statement = [outside, -freight, credit];
    const fair = totalOf(statement);
    const additionAt = (comparable: number) => (comparable - price) * tonnes;
    return {
      stem: `A company sells ${figure(tonnes)} tonnes to its foreign parent at ${rupees(price)} a tonne, ex works, on credit worth ${rupees(credit)} a tonne. Unrelated buyers there pay ${rupees(outside)} in cash, which includes freight of ${rupees(freight)}. What is the transfer pricing addition?`,
      unit: wholeRupees,
      calculation: `(${sumOf(statement)} - ${price}) * ${tonnes}`,
      working: [
        "Use the comparable uncontrolled price, put on the parent's terms: without freight and with credit.",
        totalLine("Arm's length price", statement),
        `Addition = (${rupees(fair)} − ${rupees(price)}) × ${figure(tonnes)} = ${wholeRupees(additionAt(fair))}`,
      ],
      mistakes: [
        [additionAt(outside), 'You compared the prices as they stand, without adjusting for the different terms.'],
        [additionAt(fair + freight), "You left the freight in. The parent's price does not cover it."],
        [fair * tonnes, "That is the whole arm's length value. The addition is its excess over the price charged."],
        [additionAt(fair - credit), 'You ignored the credit, for which an independent seller would charge.'],
        [additionAt(fair - 2 * credit), 'You deducted the value of the credit. It raises the price.'],
      ],
    };
  },
});

export const resalePriceAddition = defineFamily({
  draw: (dice) => ({
    sales: dice.between(4_000_000, 9_500_000, 500_000),
    ownMargin: dice.between(6, 14),
    margin: dice.oneOf([20, 25, 30]),
  }),
  pose({ sales, ownMargin, margin }) {
    const paid = (sales * (100 - ownMargin)) / 100;
    const fair = (sales * (100 - margin)) / 100;
    return {
      stem: `A company buys goods from its foreign parent for ${rupees(paid)} and resells them all, unaltered, to outsiders for ${rupees(sales)}. Comparable independent distributors earn a gross margin of ${percent(margin)} on sales. What is the transfer pricing addition?`,
      unit: wholeRupees,
      calculation: `${paid} - ${sales} * (1 - ${margin} / 100)`,
      working: [
        'A distributor that adds no value is tested by the resale price method.',
        `Arm's length purchase price = ${rupees(sales)} × ${percent(100 - margin)} = ${rupees(fair)}`,
        totalLine('Addition', [paid, -fair]),
      ],
      mistakes: [
        [paid - sales / (1 + margin / 100), 'You treated the margin as a mark-up on cost. It is on sales.'],
        toleranceDeducted(paid - fair, paid),
        [sales - paid, 'That is the gross profit which the company has already shown.'],
        [sales - fair, 'That is the whole normal margin. The company has already shown part of it.'],
        [fair, "That is the arm's length price. The addition is what was paid above it."],
      ],
    };
  },
});

export const costPlusAddition = defineFamily({
  draw(dice) {
    const direct = dice.between(4_000_000, 7_000_000, 500_000);
    const indirect = dice.between(800_000, 2_000_000, 200_000);
    return {
      direct,
      indirect,
      billed: direct + indirect + dice.between(200_000, 500_000, 50_000),
      markUp: dice.oneOf([20, 25, 30]),
    };
  },
  pose({ direct, indirect, billed, markUp }) {
    const cost = direct + indirect;
    const fair = (cost * (100 + markUp)) / 100;
    return {
      stem: `A contract manufacturer bills its foreign parent ${rupees(billed)}. Its direct costs of production are ${rupees(direct)}, and its indirect ones ${rupees(indirect)}. Similar work for outsiders earns a gross mark-up of ${percent(markUp)} on cost. What is the transfer pricing addition?`,
      unit: wholeRupees,
      calculation: `(${direct} + ${indirect}) * (1 + ${markUp} / 100) - ${billed}`,
      working: [
        'The cost plus method marks up both the direct and the indirect costs of production.',
        `Arm's length price = (${rupees(direct)} + ${rupees(indirect)}) × ${percent(100 + markUp)} = ${rupees(fair)}`,
        totalLine('Addition', [fair, -billed]),
      ],
      mistakes: [
        [cost / (1 - markUp / 100) - billed, 'You treated the mark-up as a margin on the price. It is on cost.'],
        [fair - cost, 'That is the whole normal mark-up. The company has already billed part of it.'],
        [fair, "That is the arm's length price. The addition is its excess over the bill."],
        [fair - billed - (indirect * markUp) / 100, 'You marked up the direct costs alone.'],
        toleranceDeducted(fair - billed, billed),
      ],
    };
  },
});

export const netMarginAddition = defineFamily({
  draw: (dice) => ({
    sales: dice.between(6_000_000, 9_500_000, 500_000),
    operating: dice.between(200_000, 320_000, 20_000),
    interest: dice.between(50_000, 110_000, 20_000),
    dividend: dice.between(40_000, 140_000, 20_000),
    margin: dice.between(10, 14),
  }),
  pose({ sales, operating, interest, dividend, margin }) {
    const profit = operating - interest + dividend;
    const statement = [profit, interest, -dividend];
    const fair = (sales * margin) / 100;
    const addition = fair - operating;
    return {
      stem: `A company buys all its goods from its foreign parent, and sells them to outsiders for ${rupees(sales)}. Its profit is ${rupees(profit)}, after bank interest paid of ${rupees(interest)} and dividend income of ${rupees(dividend)}. Comparables earn an operating margin of ${percent(margin)} on sales. What is the transfer pricing addition?`,
      unit: wholeRupees,
      calculation: `${sales} * ${margin} / 100 - ${sumOf(statement)}`,
      working: [
        'The transactional net margin method compares operating profit, which leaves out interest and dividends.',
        totalLine('Operating profit', statement),
        `Addition = ${rupees(sales)} × ${percent(margin)} − ${rupees(operating)} = ${wholeRupees(addition)}`,
      ],
      mistakes: [
        [fair - profit, 'You compared the net profit as it stands. The comparison is of operating profit.'],
        [addition + interest, 'You left the interest as a cost. It is not an operating item.'],
        [fair, 'That is the whole normal profit. The company has already shown part of it.'],
        [addition - dividend, 'You left the dividend in the profit. It is not operating income.'],
        [((sales - operating) * margin) / 100 - operating, 'You applied the margin to operating costs, not to sales.'],
      ],
    };
  },
});
