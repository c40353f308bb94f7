import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const successorDepreciation = defineFamily({
  draw(dice) {
    const block = dice.between(2_000_000, 8_000_000, 200_000);
    return { block, recorded: block + dice.between(500_000, 1_500_000, 500_000), daysBefore: dice.oneOf([73, 146]) };
  },
  pose({ block, recorded, daysBefore }) {
    const days = 365 - daysBefore;
    const yearly = block * 0.15;
    const shareOn = (value: number) => (value * 0.15 * days) / 365;
    const predecessor = yearly - shareOn(block);
    return {
      stem: `A company's plant (15%) opens the year at a written down value of ${rupees(block)}. After ${daysBefore} of the year's 365 days it passes, on amalgamation, to an Indian company that records it at ${rupees(recorded)}. What is the successor's tax depreciation for the year?`,
      unit: wholeRupees,
      calculation: `${block} * 15 / 100 * (365 - ${daysBefore}) / 365`,
      working: [
        `Depreciation as if there were no amalgamation = ${rupees(block)} × 15% = ${wholeRupees(yearly)}`,
        `The successor's share, by days = ${wholeRupees(yearly)} × ${days} ÷ 365 = ${wholeRupees(shareOn(block))}`,
      ],
      mistakes: [
        [yearly, "You gave a full year's allowance for over 180 days of use. Here it is shared by days."],
        [shareOn(recorded), 'You used the value recorded by the successor. The old written down value continues.'],
        [predecessor, "That is the amalgamating company's share."],
        [yearly / 2, 'You split the allowance equally. It goes by days of use.'],
        [shareOn(block - predecessor), "You first reduced the block by the amalgamating company's share."],
      ],
    };
  },
});

export const demergerShareCost = defineFamily({
  draw(dice) {
    const worth = dice.oneOf([100, 200, 400, 500]);
    const book = (worth * dice.between(15, 40, 5)) / 100;
    return {
      cost: dice.between(200_000, 900_000, 50_000),
      worth,
      book,
      market: book + (worth * dice.between(10, 25, 5)) / 100,
      assets: worth * dice.oneOf([1.6, 2, 2.5]),
    };
  },
  pose({ cost, worth, book, market, assets }) {
    const moved = (cost * book) / worth;
    return {
      stem: `Asha's shares cost ${rupees(cost)}. The company, with total assets of ${rupees(assets)} crore and net worth of ₹${worth} crore, demerges a unit of net book value ₹${book} crore and market value ₹${market} crore. What is the cost of her shares in the resulting company?`,
      unit: wholeRupees,
      calculation: `${cost} * ${book} / ${worth}`,
      working: [
        'Her cost is split in the ratio of the net book value transferred to the net worth before the demerger.',
        `Cost of the new shares = ${rupees(cost)} × ${book} ÷ ${worth} = ${wholeRupees(moved)}`,
      ],
      mistakes: [
        [(cost * market) / worth, "You used the unit's market value. Its net book value is the measure."],
        [cost - moved, 'That is the cost left with her original shares.'],
        [(cost * book) / (worth - book), 'You divided by the net worth after the demerger, not before it.'],
        [(cost * book) / assets, 'You divided by total assets, not by net worth.'],
        [(cost * book) / (worth + book), 'You added the unit to the net worth, which already includes it.'],
      ],
    };
  },
});

export const slumpSaleGain = defineFamily({
  draw(dice) {
    const taxValue = dice.between(1_500_000, 3_000_000, 100_000);
    return {
      price: dice.between(9_000_000, 12_000_000, 500_000),
      land: dice.between(2_500_000, 4_000_000, 100_000),
      revaluation: dice.between(800_000, 1_500_000, 100_000),
      plant: taxValue + dice.between(300_000, 700_000, 100_000),
      taxValue,
      liabilities: dice.between(1_000_000, 2_200_000, 100_000),
    };
  },
  pose({ price, land, revaluation, plant, taxValue, liabilities }) {
    const statement = [land, -revaluation, taxValue, -liabilities];
    const worth = totalOf(statement);
    const gain = price - worth;
    return {
      stem: `A unit is sold whole for a lump sum of ${rupees(price)}, its fair market value. Its books show land of ${rupees(land)} (including revaluation of ${rupees(revaluation)}), plant of ${rupees(plant)} (tax written down value ${rupees(taxValue)}) and liabilities of ${rupees(liabilities)}. What is the capital gain?`,
      unit: wholeRupees,
      calculation: `${price} - ${sumOf(statement)}`,
      working: [
        'In a slump sale the cost is net worth, ignoring revaluation and taking plant at its tax value.',
        totalLine('Net worth', statement),
        totalLine('Gain', [price, -worth]),
      ],
      mistakes: [
        [gain - revaluation, 'You left the revaluation in net worth. It is ignored.'],
        [gain - (plant - taxValue), 'You took the plant at book value. Use its tax written down value.'],
        [gain - liabilities, 'You took the assets as the cost, without deducting the liabilities.'],
        [gain + liabilities, 'You added the liabilities to the price, though net worth already allows for them.'],
        [price, 'You deducted no cost. Net worth is deemed to be the cost.'],
      ],
    };
  },
});
