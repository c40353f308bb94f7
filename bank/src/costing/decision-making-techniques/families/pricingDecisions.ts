import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';

export const specialOrderPrice = defineFamily({
  draw(dice) {
    const [inStock, book] = [dice.between(400, 900, 100), dice.between(60, 100, 5)];
    return {
      regular: dice.oneOf([true, false]),
      needed: inStock + dice.between(200, 600, 100),
      inStock,
      book,
      current: book + dice.between(15, 35, 5),
      resale: book - dice.between(20, 40, 5),
      hours: dice.between(200, 500, 50),
      wage: dice.between(80, 140, 10),
      forgone: dice.between(30, 70, 5),
      design: dice.between(8000, 20_000, 1000),
    };
  },
  pose({ regular, needed, inStock, book, current, resale, hours, wage, forgone, design }) {
    const stockRate = regular ? current : resale;
    const material = inStock * stockRate + (needed - inStock) * current;
    const labour = hours * (wage + forgone);
    const total = material + labour;
    const withStockAt = (rate: number) => total + inStock * (rate - stockRate);
    const rule = regular
      ? 'Stock in regular use must be replaced, so it costs the current price.'
      : 'Stock with no other use costs only the resale value given up.';
    return {
      stem: `A special order needs ${kg(needed)} of a material. There are ${kg(inStock)} in stock, bought at ${rupees(book)} a kg, and the material ${regular ? 'is in regular use' : 'has no other use'}. It now costs ${rupees(current)} a kg and can be resold at ${rupees(resale)}. The order also needs ${hours} hours of scarce labour, paid ${rupees(wage)} an hour, taken off work that contributes ${rupees(forgone)} an hour after wages. Design work for the order has already cost ${rupees(design)}. What is the minimum price for the order?`,
      unit: wholeRupees,
      calculation: `${inStock} * ${stockRate} + (${needed} - ${inStock}) * ${current} + ${hours} * (${wage} + ${forgone})`,
      working: [
        `The minimum price is the relevant cost. The design work and the old price of the stock are sunk. ${rule}`,
        `Material = ${inStock} × ${rupees(stockRate)} + ${needed - inStock} × ${rupees(current)} = ${rupees(material)}`,
        `Labour, with the contribution lost = ${hours} × (${rupees(wage)} + ${rupees(forgone)}) = ${rupees(labour)}`,
        `Minimum price = ${rupees(material)} + ${rupees(labour)} = ${wholeRupees(total)}`,
      ],
      mistakes: [
        [withStockAt(book), `You charged the stock at its old price, which is sunk. ${rule}`],
        [
          withStockAt(regular ? resale : current),
          `You charged the stock at its ${regular ? 'resale value' : 'replacement cost'}. ${rule}`,
        ],
        [total + design, 'You included the design work. It is paid for whether or not the order is taken.'],
        [total - hours * forgone, 'You left out the contribution lost on the other work.'],
        [
          total - hours * wage,
          'You charged only the contribution lost. It is measured after wages, so add the wages back.',
        ],
      ],
    };
  },
});

export const minimumTransferPrice = defineFamily({
  draw(dice) {
    const capacity = dice.between(20_000, 40_000, 2000);
    const wanted = dice.oneOf([4000, 5000, 8000, 10_000]);
    const variableCost = dice.between(80, 160, 5);
    return {
      capacity,
      wanted,
      outside: capacity - (wanted * dice.oneOf([20, 25, 40, 60, 75])) / 100,
      variableCost,
      price: variableCost + dice.between(50, 100, 10),
      packing: dice.between(6, 14, 2),
      fixedEach: dice.between(15, 35, 5),
    };
  },
  pose({ capacity, wanted, outside, variableCost, price, packing, fixedEach }) {
    const lost = outside + wanted - capacity;
    const [margin, outlay] = [price - variableCost, variableCost - packing];
    const least = outlay + (lost * margin) / wanted;
    return {
      stem: `Division X can make ${units(capacity)} and can sell ${units(outside)} outside at ${rupees(price)} each. Its variable cost is ${rupees(variableCost)} a unit, including ${rupees(packing)} of packing that internal transfers do not need, and its fixed cost is ${rupees(fixedEach)} a unit at full capacity. Division Y wants ${units(wanted)}, all or none. What is the lowest single transfer price a unit that leaves X no worse off?`,
      unit: rupees,
      calculation: `${variableCost} - ${packing} + (${outside} + ${wanted} - ${capacity}) * (${price} - ${variableCost}) / ${wanted}`,
      working: [
        'The minimum price is the variable cost of a transfer plus the contribution lost outside. Fixed cost does not change.',
        `Outside sales lost = ${figure(outside)} + ${figure(wanted)} − ${figure(capacity)} = ${units(lost)}`,
        `Contribution lost = ${figure(lost)} × (${rupees(price)} − ${rupees(variableCost)}) = ${rupees(lost * margin)}`,
        `Minimum price = ${rupees(variableCost)} − ${rupees(packing)} + ${rupees(lost * margin)} ÷ ${figure(wanted)} = ${rupees(least)}`,
      ],
      mistakes: [
        [outlay, 'You charged only variable cost. That holds only when spare capacity covers the whole transfer.'],
        [
          outlay + (lost * (margin - fixedEach)) / wanted,
          'You measured the lost sales by their profit. Fixed cost continues, so the whole contribution is lost.',
        ],
        [
          price - packing,
          'You took every unit transferred to displace an outside sale. Some come from spare capacity.',
        ],
        [least + packing, 'You kept packing in the cost of a transfer. It is saved on internal sales.'],
        [least + fixedEach, 'You added fixed cost, which is the same with or without the transfer.'],
      ],
    };
  },
});

export const lifeCycleCostGap = defineFamily({
  draw(dice) {
    const price = dice.between(400, 900, 50);
    const margin = dice.oneOf([20, 25, 30]);
    const [yearly, years] = [dice.oneOf([10_000, 20_000, 25_000]), dice.oneOf([4, 5])];
    const design = dice.between(1_000_000, 2_400_000, 200_000);
    const disposal = dice.between(200_000, 800_000, 100_000);
    const making = Math.round((price * (100 - margin)) / 500) * 5 + dice.between(10, 40, 5);
    return {
      price,
      margin,
      yearly,
      years,
      design,
      disposal,
      making,
      fixedCost: dice.between(200_000, 500_000, 50_000),
    };
  },
  pose({ price, margin, yearly, years, design, disposal, making, fixedCost }) {
    const lifetime = yearly * years;
    const target = (price * (100 - margin)) / 100;
    const spread = design + disposal + fixedCost * years;
    const cost = making + spread / lifetime;
    const gap = cost - target;
    return {
      stem: `A proposed product will sell ${units(yearly)} a year for ${years} years at ${rupees(price)}, and must earn ${margin}% of its price over its life. Design will cost ${rupees(design)}, variable cost will be ${rupees(making)} a unit, its own fixed costs will be ${rupees(fixedCost)} a year, and closing the line will cost ${rupees(disposal)}. Ignoring the time value of money, by how much must its life-cycle cost a unit fall to meet the target cost?`,
      unit: rupees,
      calculation: `${making} + (${design} + ${disposal} + ${fixedCost} * ${years}) / (${yearly} * ${years}) - ${price} * ${100 - margin} / 100`,
      working: [
        'Target cost is the price less the required profit. Life-cycle cost takes in every cost from design to closure.',
        `Target cost = ${rupees(price)} × ${100 - margin}% = ${rupees(target)}`,
        `Lifetime costs to spread = ${rupees(design)} + ${rupees(fixedCost)} × ${years} + ${rupees(disposal)} = ${rupees(spread)}`,
        `Life-cycle cost a unit = ${rupees(making)} + ${rupees(spread)} ÷ (${figure(yearly)} × ${years}) = ${rupees(cost)}`,
        `Cost gap = ${rupees(cost)} − ${rupees(target)} = ${rupees(gap)}`,
      ],
      mistakes: [
        [
          cost - (price * 100) / (100 + margin),
          'You took the profit as a mark-up on cost. It is a share of the price.',
        ],
        [gap - design / lifetime, 'You left out design. It is still to be spent, and is part of life-cycle cost.'],
        [
          gap - (fixedCost * (years - 1)) / lifetime,
          `You counted the fixed costs for one year. They recur for ${years} years.`,
        ],
        [
          making + (design + disposal + fixedCost) / yearly - target,
          "You charged design and closure to one year's sales. They serve the whole life.",
        ],
        [gap - disposal / lifetime, 'You left out closing the line. Costs at the end of the life count too.'],
      ],
    };
  },
});
