import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

const times = measure('times', 2);

export const comparativeChange = defineFamily({
  draw(dice) {
    const before = dice.between(400_000, 2_000_000, 200_000);
    return { before, after: before + (before * dice.between(15, 60, 5)) / 100 };
  },
  pose({ before, after }) {
    const rise = after - before;
    return {
      stem: `Revenue was ${rupees(before)} last year and is ${rupees(after)} this year. What percentage increase does a comparative income statement show?`,
      unit: percent,
      calculation: `(${after} - ${before}) / ${before} * 100`,
      working: [
        `Increase = ${rupees(after)} − ${rupees(before)} = ${rupees(rise)}`,
        `Percentage increase = ${rupees(rise)} ÷ ${rupees(before)} × 100 = ${percent((rise / before) * 100)}`,
      ],
      mistakes: [
        [(rise / after) * 100, "You divided by this year's figure. The earlier year is the base."],
        [(after / before) * 100, 'You gave the trend percentage. Deduct 100 to get the increase.'],
        [(before / after) * 100, "You stated last year's revenue as a share of this year's. Find the increase first."],
        [(rise / (before + after)) * 200, 'You divided by the average of the two years. The earlier year is the base.'],
      ],
    };
  },
});

export const currentAssetsFromRatio = defineFamily({
  draw(dice) {
    const ratio = dice.oneOf([1.5, 1.8, 2.25, 2.5, 3, 3.5]);
    return { ratio, workingCapital: round(dice.between(80_000, 600_000, 20_000) * (ratio - 1)) };
  },
  pose({ ratio, workingCapital }) {
    const liabilities = workingCapital / (ratio - 1);
    const assets = liabilities * ratio;
    return {
      stem: `A firm's current ratio is ${figure(ratio)} and its net working capital is ${rupees(workingCapital)}. What are its current assets?`,
      unit: wholeRupees,
      calculation: `${workingCapital} / (${ratio} - 1) * ${ratio}`,
      working: [
        'Working capital is (current ratio − 1) times current liabilities.',
        `Current liabilities = ${rupees(workingCapital)} ÷ (${figure(ratio)} − 1) = ${rupees(liabilities)}`,
        `Current assets = ${rupees(liabilities)} × ${figure(ratio)} = ${wholeRupees(assets)}`,
      ],
      mistakes: [
        [workingCapital * ratio, 'You applied the ratio to working capital. It is a multiple of current liabilities.'],
        [liabilities, 'You stopped at current liabilities. Multiply them by the ratio.'],
        [
          (workingCapital * ratio) / (ratio + 1),
          'You shared out working capital as if it were a total. It is a difference.',
        ],
        [
          assets + workingCapital,
          'You added working capital to the current assets. Add it to the current liabilities.',
        ],
      ],
    };
  },
});

export const interestCoverage = defineFamily({
  draw(dice) {
    const [interest, tax] = [dice.between(40_000, 200_000, 20_000), drawTaxRate(dice)];
    return { profit: afterTax(interest * dice.between(2, 7, 0.5), tax), interest, tax };
  },
  pose({ profit, interest, tax }) {
    const kept = 1 - tax / 100;
    const beforeTax = profit / kept;
    return {
      stem: `Profit after tax is ${rupees(profit)}, interest is ${rupees(interest)} and the tax rate is ${percent(tax)}. What is the interest coverage ratio?`,
      unit: times,
      calculation: `(${profit} / (1 - ${tax} / 100) + ${interest}) / ${interest}`,
      working: [
        'Interest cover compares earnings before interest and tax with the interest.',
        `Profit before tax = ${rupees(profit)} ÷ (1 − ${percent(tax)}) = ${rupees(beforeTax)}`,
        `Interest cover = (${rupees(beforeTax)} + ${rupees(interest)}) ÷ ${rupees(interest)} = ${times(beforeTax / interest + 1)}`,
      ],
      mistakes: [
        [beforeTax / interest, 'You used profit before tax. Add back the interest too.'],
        [profit / interest + 1, 'You added back the interest but not the tax.'],
        [
          (profit + interest) / kept / interest,
          'You grossed up the interest for tax as well. Gross up the profit, then add interest.',
        ],
        [profit / (tax / 100) / interest + 1, 'You divided the profit by the tax rate. Divide by 1 less the tax rate.'],
        [
          (profit * (1 + tax / 100)) / interest + 1,
          'You worked out tax on the profit after tax. It is charged on profit before tax.',
        ],
      ],
    };
  },
});

export const inventoryTurnover = defineFamily({
  draw(dice) {
    const [average, swing] = [dice.oneOf([80_000, 100_000, 120_000, 150_000]), dice.between(10_000, 30_000, 5000)];
    return {
      sales: dice.between(600_000, 1_800_000, 120_000),
      margin: dice.oneOf([20, 25, 30, 40]),
      opening: average - swing,
      closing: average + swing,
    };
  },
  pose({ sales, margin, opening, closing }) {
    const [cost, average] = [sales * (1 - margin / 100), (opening + closing) / 2];
    return {
      stem: `Sales are ${rupees(sales)}, at a gross profit of ${percent(margin)} on sales. Opening inventory is ${rupees(opening)} and closing inventory is ${rupees(closing)}. How often is average inventory turned over, at cost?`,
      unit: times,
      calculation: `${sales} * (1 - ${margin} / 100) / ((${opening} + ${closing}) / 2)`,
      working: [
        `Cost of goods sold = ${rupees(sales)} × (1 − ${percent(margin)}) = ${rupees(cost)}`,
        `Average inventory = (${rupees(opening)} + ${rupees(closing)}) ÷ 2 = ${rupees(average)}`,
        `Inventory turnover = ${rupees(cost)} ÷ ${rupees(average)} = ${times(cost / average)}`,
      ],
      mistakes: [
        [sales / average, 'You used sales. Inventory is carried at cost, so use the cost of goods sold.'],
        [cost / closing, 'You divided by closing inventory. Use the average.'],
        [sales / (1 + margin / 100) / average, 'You took the gross profit as a percentage of cost. It is on sales.'],
        [cost / (opening + closing), 'You added the two inventories but did not halve the total.'],
      ],
    };
  },
});

export const priceEarningsRatio = defineFamily({
  draw(dice) {
    const [shares, eps] = [dice.oneOf([20_000, 40_000, 50_000, 100_000]), dice.oneOf([4, 5, 6, 8, 12, 15])];
    const preference = shares * dice.between(1, 3, 0.5);
    return { profit: shares * eps + preference, preference, shares, price: eps * dice.between(8, 20) };
  },
  pose({ profit, preference, shares, price }) {
    const eps = (profit - preference) / shares;
    return {
      stem: `Profit after tax is ${rupees(profit)} and the preference dividend is ${rupees(preference)}. There are ${figure(shares)} equity shares of ₹10 each, quoted at ${rupees(price)}. What is the price-earnings ratio?`,
      unit: times,
      calculation: `${price} / ((${profit} - ${preference}) / ${shares})`,
      working: [
        `Earnings per share = (${rupees(profit)} − ${rupees(preference)}) ÷ ${figure(shares)} = ${rupees(eps)}`,
        `Price-earnings ratio = ${rupees(price)} ÷ ${rupees(eps)} = ${times(price / eps)}`,
      ],
      mistakes: [
        [(price * shares) / profit, 'You did not deduct the preference dividend in finding earnings per share.'],
        [
          (price * shares) / (profit + preference),
          'You added the preference dividend. It is paid out of the profit, so deduct it.',
        ],
        [price / 10, 'You divided the price by the face value. Divide by earnings per share.'],
        [(eps / price) * 100, 'You worked out the earnings yield in per cent. The price goes on top.'],
        [eps, 'You stopped at earnings per share. Divide the price by it.'],
      ],
    };
  },
});

export const plantPurchased = defineFamily({
  draw(dice) {
    const opening = dice.between(400_000, 900_000, 50_000);
    return {
      opening,
      closing: opening + dice.between(120_000, 300_000, 20_000),
      depreciation: dice.between(60_000, 110_000, 10_000),
      sold: dice.between(25_000, 55_000, 5000),
      gain: dice.between(8000, 18_000, 2000),
    };
  },
  pose({ opening, closing, depreciation, sold, gain }) {
    const account = [closing, depreciation, sold, -opening];
    const bought = totalOf(account);
    return {
      stem: `Plant at book value rose from ${rupees(opening)} to ${rupees(closing)}, after depreciation of ${rupees(depreciation)}. Plant with a book value of ${rupees(sold)} was sold for ${rupees(sold + gain)}. How much plant was bought?`,
      unit: rupees,
      calculation: sumOf(account),
      working: [
        'Purchases are the closing balance, plus depreciation and the book value sold, less the opening balance.',
        totalLine('Plant bought', account),
      ],
      mistakes: [
        [bought + gain, 'You used the sale price. The plant account falls by the book value of what was sold.'],
        [bought - depreciation, 'You left out depreciation. Purchases had to make good that fall too.'],
        [bought - sold, 'You left out the plant sold. Purchases had to replace it too.'],
        [bought - 2 * sold, 'You deducted the plant sold. It has already lowered the closing balance, so add it.'],
        [bought + opening, 'You did not deduct the opening balance, which was bought in earlier years.'],
      ],
    };
  },
});
