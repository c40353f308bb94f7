import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const gainOnStampValue = defineFamily({
  draw(dice) {
    const price = dice.between(4_000_000, 8_000_000, 500_000);
    return {
      price,
      stamp: (price * dice.oneOf([104, 106, 108, 115, 120, 125])) / 100,
      cost: price - dice.between(600_000, 1_500_000, 100_000),
      brokerage: dice.between(40_000, 90_000, 10_000),
    };
  },
  pose({ price, stamp, cost, brokerage }) {
    const tolerated = (price * 110) / 100;
    const isReplaced = stamp > tolerated;
    const value = isReplaced ? stamp : price;
    return {
      stem: `A plot bought 18 months ago for ${rupees(cost)} is sold in tax year 2026-27 for ${rupees(price)}, and the seller pays brokerage of ${rupees(brokerage)}. Its stamp duty value is ${rupees(stamp)}. What is the capital gain?`,
      unit: wholeRupees,
      calculation: sumOf([value, -brokerage, -cost]),
      working: [
        `Tolerance limit = ${rupees(price)} × 110% = ${rupees(tolerated)}`,
        isReplaced
          ? 'The stamp duty value exceeds this, so it replaces the price.'
          : 'The stamp duty value is within this, so the price stands.',
        totalLine('Gain', [value, -brokerage, -cost]),
      ],
      mistakes: [
        isReplaced
          ? [price - brokerage - cost, 'You used the price, though the stamp duty value is over 110% of it.']
          : [stamp - brokerage - cost, 'You used the stamp duty value, though it is within 110% of the price.'],
        [tolerated - brokerage - cost, 'You used 110% of the price. That is a test, not the consideration.'],
        [value - cost, 'You left out the brokerage, an expense of the transfer.'],
        [value + brokerage - cost, 'You added the brokerage. It is deducted.'],
      ],
    };
  },
});

export const listedShareTax = defineFamily({
  draw: (dice) => ({ gain: dice.between(205_000, 895_000, 10_000) }),
  pose({ gain }) {
    const taxed = gain - 125_000;
    return {
      stem: `In tax year 2026-27 a highly paid manager has long-term gains of ${rupees(gain)} on listed shares that bore securities transaction tax. What is the tax on them, before surcharge and cess?`,
      unit: wholeRupees,
      calculation: `(${gain} - 125000) * 12.5 / 100`,
      working: [
        totalLine('Gain above the tax-free slice', [gain, -125_000]),
        `Tax = ${rupees(taxed)} × 12.5% = ${wholeRupees(taxed * 0.125)}`,
      ],
      mistakes: [
        [gain * 0.125, 'You taxed the whole gain. ₹1,25,000 of it bears no tax.'],
        [taxed * 0.1, 'You used 10%, the rate before 23 July 2024.'],
        [(gain - 100_000) * 0.1, 'You applied the rule from before 23 July 2024: 10% above ₹1,00,000.'],
        [taxed * 0.2, 'You used 20%, the rate for short-term gains.'],
        [(gain - 100_000) * 0.125, 'You left ₹1,00,000 untaxed. The slice is now ₹1,25,000.'],
      ],
    };
  },
});

export const gainReinvestedInHouse = defineFamily({
  draw(dice) {
    const proceeds = dice.between(4_000_000, 10_000_000, 1_000_000);
    const gain = dice.between(1_500_000, 6_000_000, 100_000);
    const house = (proceeds * dice.oneOf([30, 40, 60, 70])) / 100;
    return gain < proceeds * 0.8 && house < gain ? { proceeds, gain, house } : null;
  },
  pose({ proceeds, gain, house }) {
    const exempt = (gain * house) / proceeds;
    return {
      stem: `An individual sells jewellery for a net ${rupees(proceeds)}, with a long-term gain of ${rupees(gain)}. She at once buys her first house, in India, for ${rupees(house)}. How much of the gain is exempt?`,
      unit: wholeRupees,
      calculation: `${gain} * ${house} / ${proceeds}`,
      working: [
        'The asset sold is not a house, so the gain is exempt in the proportion of net consideration reinvested.',
        `Exempt gain = ${rupees(gain)} × ${rupees(house)} ÷ ${rupees(proceeds)} = ${wholeRupees(exempt)}`,
      ],
      mistakes: [
        [house, 'You exempted the whole cost of the house. That rule applies when a house is sold.'],
        [gain - exempt, 'That is the taxable part of the gain.'],
        [gain, 'You exempted the whole gain. That needs the whole net consideration to be reinvested.'],
        [gain - house, 'You took the cost of the house from the gain. The exemption is a proportion.'],
        [
          ((proceeds - gain) * house) / proceeds,
          "You applied the proportion to the jewellery's cost, not to the gain.",
        ],
      ],
    };
  },
});
