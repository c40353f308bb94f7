import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const monthlyCapitalGoodsReversal = defineFamily({
  draw(dice) {
    const total = dice.oneOf([50, 100, 200]);
    const exempt = (total * dice.between(14, 26, 2)) / 100;
    const reverse = (total * dice.between(6, 14, 2)) / 100;
    return { credit: dice.between(180_000, 900_000, 90_000), taxable: total - exempt - reverse, exempt, reverse };
  },
  pose({ credit, taxable, exempt, reverse }) {
    const total = taxable + exempt + reverse;
    const monthly = credit / 60;
    const share = (exempt + reverse) / total;
    return {
      stem: `Credit of ${rupees(credit)} is taken on new equipment with a ten-year life, used for all of a firm's supplies. This month these are ₹${taxable} lakh under forward charge, ₹${exempt} lakh exempt and ₹${reverse} lakh on which customers pay under reverse charge. What credit is reversed for the month?`,
      unit: wholeRupees,
      calculation: `${credit} / 60 * (${exempt} + ${reverse}) / ${total}`,
      working: [
        `Credit for a month = ${rupees(credit)} ÷ 60 = ${rupees(monthly)}`,
        'Outward supplies under reverse charge count as exempt.',
        `Reversal = ${rupees(monthly)} × ${exempt + reverse} ÷ ${total} = ${wholeRupees(monthly * share)}`,
      ],
      mistakes: [
        [(monthly * exempt) / total, 'You treated the reverse charge supplies as taxable. Here they count as exempt.'],
        [(credit / 120) * share, 'You spread the credit over ten years. The rule fixes 60 months.'],
        [(monthly * exempt) / (taxable + exempt), 'You left the reverse charge supplies out of the ratio altogether.'],
        [credit * share, "You apportioned the whole credit, and not one month's part."],
        [monthly * (1 - share), 'You found the share that is kept, not the share reversed.'],
      ],
    };
  },
});

export const taxOnSaleOfMachine = defineFamily({
  draw(dice) {
    const cost = dice.between(500_000, 2_000_000, 100_000);
    return {
      cost,
      sale: (cost * dice.oneOf([45, 50, 55, 80, 85])) / 100,
      months: dice.oneOf([13, 14, 16, 17, 19, 20, 22]),
    };
  },
  pose({ cost, sale, months }) {
    const credit = (cost * 18) / 100;
    const quarters = Math.ceil(months / 3);
    const left = 100 - 5 * quarters;
    const reduced = (credit * left) / 100;
    const onSale = (sale * 18) / 100;
    return {
      stem: `A machine is bought on 1 April, with credit of ${rupees(credit)}. It is sold ${months} months later for ${rupees(sale)}, before GST at 18%. Credit reduces by 5 percentage points for each quarter or part. What is payable on the sale?`,
      unit: wholeRupees,
      calculation: reduced > onSale ? `${credit} * ${left} / 100` : `${sale} * 18 / 100`,
      working: [
        `Credit left after ${quarters} quarters = ${rupees(credit)} × ${percent(left)} = ${rupees(reduced)}`,
        `Tax on the sale price = ${rupees(sale)} × 18% = ${rupees(onSale)}`,
        `The higher of the two is payable: ${wholeRupees(Math.max(reduced, onSale))}`,
      ],
      mistakes: [
        [
          Math.min(reduced, onSale),
          'You took the lower of the reduced credit and the tax on the price. The higher is due.',
        ],
        [credit - reduced, 'You took the credit for the quarters already used.'],
        [Math.abs(reduced - onSale), 'You set the reduced credit and the tax on the price against each other.'],
        [credit, 'You paid back the whole credit, with no reduction for use.'],
        [reduced + onSale, 'You added the reduced credit and the tax on the price. They are compared, not added.'],
      ],
    };
  },
});

export const distributorShare = defineFamily({
  draw(dice) {
    const users = dice.oneOf([20, 40, 60]);
    const pune = (users * dice.between(20, 40, 5)) / 100;
    return {
      own: dice.between(20_000, 60_000, 10_000),
      shared: dice.between(120_000, 360_000, 40_000),
      pune,
      surat: users - pune,
      agra: dice.between(20, 40, 10),
    };
  },
  pose({ own, shared, pune, surat, agra }) {
    const users = pune + surat;
    const share = (shared * pune) / users;
    return {
      stem: `Last year's turnovers were Pune ₹${pune} crore, Surat ₹${surat} crore (all exempt) and Agra ₹${agra} crore. Their input service distributor has credit of ${rupees(own)} on a service for Pune, and ${rupees(shared)} on one for Pune and Surat. How much goes to Pune?`,
      unit: wholeRupees,
      calculation: `${own} + ${shared} * ${pune} / ${users}`,
      working: [
        'Common credit is shared by turnover among the units that used the service, exempt or not.',
        `Pune's share = ${rupees(shared)} × ${pune} ÷ ${users} = ${rupees(share)}`,
        totalLine('Credit to Pune', [own, share]),
      ],
      mistakes: [
        [own + (shared * pune) / (users + agra), 'You gave Agra a share of a service that it did not use.'],
        [((own + shared) * pune) / users, "You apportioned Pune's own credit too. It goes wholly to Pune."],
        [share, 'You left out the credit on the service for Pune alone.'],
        [own + shared, 'You gave Surat nothing. A unit with exempt supplies still takes its share.'],
        [own + shared / 2, 'You split the common credit equally, and not by turnover.'],
      ],
    };
  },
});
