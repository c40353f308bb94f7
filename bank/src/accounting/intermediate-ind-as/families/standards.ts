import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const inventoryItemByItem = defineFamily({
  draw(dice) {
    const [chairs, tables] = [dice.between(80_000, 160_000, 10_000), dice.between(80_000, 160_000, 10_000)];
    return {
      chairs,
      chairsPrice: chairs - dice.between(5000, 20_000, 5000),
      tables,
      tablesPrice: tables + dice.between(40_000, 70_000, 10_000),
      rate: dice.oneOf([5, 10]),
    };
  },
  pose({ chairs, chairsPrice, tables, tablesPrice, rate }) {
    const net = (price: number) => (price * (100 - rate)) / 100;
    return {
      stem: `A dealer's chairs cost ${rupees(chairs)} and will sell for ${rupees(chairsPrice)}. Its tables cost ${rupees(tables)} and will sell for ${rupees(tablesPrice)}. Selling costs are ${rate}% of price. At what is the inventory carried under Ind AS 2?`,
      unit: wholeRupees,
      calculation: `${chairsPrice} * (1 - ${rate} / 100) + ${tables}`,
      working: [
        `Net realisable value of chairs = ${rupees(chairsPrice)} × ${100 - rate}% = ${rupees(net(chairsPrice))}`,
        `Net realisable value of tables = ${rupees(tablesPrice)} × ${100 - rate}% = ${rupees(net(tablesPrice))}`,
        'The chairs are written down, and the tables stay at cost.',
        totalLine('Inventory', [net(chairsPrice), tables]),
      ],
      mistakes: [
        [
          Math.min(chairs + tables, net(chairsPrice + tablesPrice)),
          'You compared the totals. Take the lower of cost and net realisable value item by item.',
        ],
        [chairsPrice + tables, 'You did not deduct selling costs from the price of the chairs.'],
        [chairs + net(tablesPrice), 'You took the higher figure for each item, not the lower.'],
        [
          net(chairsPrice + tables),
          `You also took ${rate}% off the cost of the tables. Selling costs reduce the price alone.`,
        ],
      ],
    };
  },
});

export const profitAfterLaterEvents = defineFamily({
  draw: (dice) => ({
    profit: dice.between(800_000, 1_500_000, 50_000),
    provided: dice.between(40_000, 90_000, 10_000),
    settled: dice.between(120_000, 220_000, 20_000),
    fire: dice.between(110_000, 250_000, 20_000),
  }),
  pose({ profit, provided, settled, fire }) {
    const extra = settled - provided;
    return {
      stem: `Draft profit to 31 March is ${rupees(profit)}, after providing ${rupees(provided)} for a lawsuit. In April, before the accounts are approved, the suit is settled for ${rupees(settled)} and fire destroys stock of ${rupees(fire)}. Ignoring tax, what profit is reported?`,
      unit: wholeRupees,
      calculation: sumOf([profit, provided, -settled]),
      working: [
        'The settlement is an adjusting event. The fire is not, and is disclosed if material.',
        totalLine('Further provision', [settled, -provided]),
        totalLine('Profit', [profit, -extra]),
      ],
      mistakes: [
        [profit - extra - fire, 'You also charged the fire, which reflects no condition at the year end.'],
        [profit - settled, 'You charged the whole settlement, though part was already provided for.'],
        [profit, 'You adjusted for neither event. The settlement confirms an obligation at the year end.'],
        [profit + provided, 'You reversed the provision and left the settlement to the next year.'],
      ],
    };
  },
});

export const basicEarningsPerShare = defineFamily({
  draw: (dice) => ({
    profit: dice.between(1_200_000, 3_000_000, 100_000),
    preference: dice.between(100_000, 300_000, 50_000),
    opening: dice.between(100_000, 200_000, 20_000),
    issued: dice.between(36_000, 96_000, 12_000),
    months: dice.oneOf([3, 4, 8, 9]),
  }),
  pose({ profit, preference, opening, issued, months }) {
    const earnings = profit - preference;
    const weighted = opening + (issued * months) / 12;
    return {
      stem: `Profit after tax is ${rupees(profit)}, before a preference dividend of ${rupees(preference)}. The year opened with ${figure(opening)} equity shares, and ${figure(issued)} more were issued at market price ${months} months before it ended. What is basic EPS?`,
      unit: rupees,
      calculation: `(${profit} - ${preference}) / (${opening} + ${issued} * ${months} / 12)`,
      working: [
        totalLine('Earnings for equity', [profit, -preference]),
        `Weighted shares = ${figure(opening)} + ${figure(issued)} × ${months} ÷ 12 = ${figure(weighted)}`,
        `Basic EPS = ${rupees(earnings)} ÷ ${figure(weighted)} = ${rupees(earnings / weighted)}`,
      ],
      mistakes: [
        [earnings / (opening + issued), 'You used the closing number of shares. Weight the new ones by time.'],
        [profit / weighted, 'You did not deduct the preference dividend.'],
        [earnings / opening, 'You ignored the new shares.'],
        [
          earnings / (opening + (issued * (12 - months)) / 12),
          'You weighted the new shares by the months before their issue.',
        ],
      ],
    };
  },
});

export const dilutedEarningsPerShare = defineFamily({
  draw(dice) {
    const [shares, added] = [dice.between(100_000, 200_000, 20_000), dice.between(30_000, 60_000, 10_000)];
    // Interest for each new share stays under basic EPS, so that the debentures are dilutive.
    return {
      profit: shares * dice.between(9, 15),
      shares,
      added,
      interest: added * dice.between(5, 8),
      tax: drawTaxRate(dice),
    };
  },
  pose({ profit, shares, added, interest, tax }) {
    const saved = afterTax(interest, tax);
    const diluted = shares + added;
    return {
      stem: `Profit after tax is ${rupees(profit)} on ${figure(shares)} equity shares. Debentures outstanding all year, with an interest expense of ${rupees(interest)}, are convertible into ${figure(added)} shares. Tax is ${tax}%. What is diluted EPS?`,
      unit: rupees,
      calculation: `(${profit} + ${interest} * (1 - ${tax} / 100)) / (${shares} + ${added})`,
      working: [
        `Interest saved after tax = ${rupees(interest)} × ${100 - tax}% = ${rupees(saved)}`,
        `Diluted EPS = (${rupees(profit)} + ${rupees(saved)}) ÷ (${figure(shares)} + ${figure(added)}) = ${rupees((profit + saved) / diluted)}`,
      ],
      mistakes: [
        [(profit + interest) / diluted, 'You added back the whole interest. Add it net of tax.'],
        [profit / diluted, 'You added the new shares but not the interest saved.'],
        [(profit - saved) / diluted, 'You deducted the interest. Conversion saves it, so add it back.'],
        [profit / shares, 'This is basic EPS.'],
        [(profit + saved) / shares, 'You added the interest saved but not the new shares.'],
      ],
    };
  },
});

export const warrantyProvision = defineFamily({
  draw: (dice) => ({
    sold: dice.between(2000, 9000, 1000),
    minorShare: dice.between(10, 20, 5),
    minor: dice.between(200, 500, 100),
    majorShare: dice.between(2, 6),
    major: dice.between(1500, 4000, 500),
  }),
  pose({ sold, minorShare, minor, majorShare, major }) {
    const [small, large] = [(sold * minorShare * minor) / 100, (sold * majorShare * major) / 100];
    const faulty = (sold * (minorShare + majorShare)) / 100;
    return {
      stem: `A company has sold ${figure(sold)} mixers under warranty. It expects ${minorShare}% to need repairs of ${rupees(minor)} each and another ${majorShare}% repairs of ${rupees(major)} each. No claim has yet come in. What provision is needed?`,
      unit: wholeRupees,
      calculation: `${sold} * (${minorShare} * ${minor} + ${majorShare} * ${major}) / 100`,
      working: [
        `Minor repairs = ${figure(sold)} × ${minorShare}% × ${rupees(minor)} = ${rupees(small)}`,
        `Major repairs = ${figure(sold)} × ${majorShare}% × ${rupees(major)} = ${rupees(large)}`,
        totalLine('Provision at expected value', [small, large]),
      ],
      mistakes: [
        [small, 'You provided for the likelier kind of repair alone. Weight every outcome by its probability.'],
        [large, 'You provided for the major repairs alone.'],
        [faulty * major, 'You costed every repair at the worst outcome.'],
        [(faulty * (minor + major)) / 2, 'You took a simple average of the two costs, not a weighted one.'],
      ],
    };
  },
});
