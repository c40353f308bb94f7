import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { hours } from '@cma/bank/figures/quantities.ts';

export const costOfIdleActivity = defineFamily({
  draw(dice) {
    const capacity = dice.between(4000, 12_000, 2000);
    return {
      capacity,
      used: (capacity * dice.oneOf([60, 70, 75, 80])) / 100,
      planned: (capacity * dice.oneOf([85, 95])) / 100,
      rate: dice.between(120, 300, 20),
    };
  },
  pose({ capacity, used, planned, rate }) {
    const cost = capacity * rate;
    return {
      stem: `A buying office has fixed costs of ${rupees(cost)} and can handle ${figure(capacity)} orders. It expected ${figure(planned)} and handled ${figure(used)}. If products are to bear no cost of idle capacity, how much of its cost is not charged to them?`,
      unit: wholeRupees,
      calculation: `${cost} / ${capacity} * (${capacity} - ${used})`,
      working: [
        'Base the driver rate on practical capacity, and report the unused part separately.',
        `Rate an order = ${rupees(cost)} ÷ ${figure(capacity)} = ${rupees(rate)}`,
        `Unused capacity = (${figure(capacity)} − ${figure(used)}) × ${rupees(rate)} = ${wholeRupees((capacity - used) * rate)}`,
      ],
      mistakes: [
        [
          (cost / planned) * (planned - used),
          'You found the under-absorption at a rate based on expected orders. That rate hides some idle capacity.',
        ],
        [(cost / used) * (capacity - used), 'You based the rate on the orders handled. Base it on capacity.'],
        [(capacity - planned) * rate, 'You costed the idle capacity that was expected, not all that arose.'],
        [used * rate, 'You gave the cost of the capacity used, which products do bear.'],
      ],
    };
  },
});

export const gainFromJustInTime = defineFamily({
  draw: (dice) => ({
    before: dice.between(4_000_000, 8_000_000, 500_000),
    after: dice.between(500_000, 1_500_000, 250_000),
    carrying: dice.between(15, 20),
    lostSales: dice.between(200_000, 500_000, 50_000),
    ratio: dice.oneOf([25, 30, 40]),
  }),
  pose({ before, after, carrying, lostSales, ratio }) {
    const [saved, lost] = [((before - after) * carrying) / 100, (lostSales * ratio) / 100];
    return {
      stem: `Just-in-time buying would cut average stock from ${rupees(before)} to ${rupees(after)}. Holding stock costs ${percent(carrying)} a year, including interest. Stock-outs would lose yearly sales of ${rupees(lostSales)}, at a P/V ratio of ${percent(ratio)}. What is the net yearly benefit?`,
      unit: wholeRupees,
      calculation: `(${before} - ${after}) * ${carrying} / 100 - ${lostSales} * ${ratio} / 100`,
      working: [
        `Holding cost saved = (${rupees(before)} − ${rupees(after)}) × ${percent(carrying)} = ${rupees(saved)}`,
        `Contribution lost = ${rupees(lostSales)} × ${percent(ratio)} = ${rupees(lost)}`,
        `Net benefit = ${rupees(saved)} − ${rupees(lost)} = ${wholeRupees(saved - lost)}`,
      ],
      mistakes: [
        [saved - lostSales, 'You deducted the lost sales in full. Only their contribution is lost.'],
        [saved, 'You left out the cost of stock-outs.'],
        [
          before - after - lost,
          'You counted the stock released as a yearly saving. The saving is the cost of holding it.',
        ],
        [saved - (lostSales - lost), 'You deducted the variable cost of the lost sales instead of their contribution.'],
      ],
    };
  },
});

export const bottleneckReturn = defineFamily({
  draw(dice) {
    const [material, margin, minutes, available] = [
      dice.between(60, 160, 20),
      dice.between(120, 240, 20),
      dice.oneOf([10, 12, 15, 20, 30]),
      dice.between(2000, 5000, 1000),
    ];
    const factoryCost =
      round((((margin * 60) / minutes) * available * dice.between(0.55, 0.85, 0.1)) / 100_000) * 100_000;
    return { price: material + margin, material, labour: dice.between(20, 40, 5), minutes, available, factoryCost };
  },
  pose({ price, material, labour, minutes, available, factoryCost }) {
    const hourlyCost = factoryCost / available;
    const hourly = (amount: number) => (amount * 60) / minutes;
    const earned = hourly(price - material);
    return {
      stem: `A product sells for ${rupees(price)}, with materials of ${rupees(material)} and labour of ${rupees(labour)}. It takes ${minutes} minutes on the bottleneck, which has ${hours(available)}. Factory costs, including all labour but no materials, are ${rupees(factoryCost)}. What is its throughput accounting ratio?`,
      unit: fixed(2),
      calculation: `(${price} - ${material}) * 60 / ${minutes} / (${factoryCost} / ${available})`,
      working: [
        `Throughput an hour = (${rupees(price)} − ${rupees(material)}) × 60 ÷ ${minutes} = ${rupees(earned)}`,
        `Factory cost an hour = ${rupees(factoryCost)} ÷ ${figure(available)} = ${rupees(hourlyCost)}`,
        `Ratio = ${rupees(earned)} ÷ ${rupees(hourlyCost)} = ${fixed(2)(earned / hourlyCost)}`,
      ],
      mistakes: [
        [
          hourly(price - material - labour) / hourlyCost,
          'You used contribution. Throughput deducts materials alone, as labour is in the factory costs.',
        ],
        [hourly(price) / hourlyCost, 'You used the selling price. Deduct materials to get throughput.'],
        [hourlyCost / earned, 'You divided cost by throughput. The ratio is the other way up.'],
        [(price - material) / hourlyCost, 'You set the throughput of a unit against the cost of an hour.'],
      ],
    };
  },
});
