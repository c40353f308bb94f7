import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const minimumStockLevel = defineFamily({
  draw(dice) {
    const [normal, quickest] = [dice.between(200, 600, 50), dice.between(2, 5)];
    return { normal, most: normal + dice.between(50, 150, 50), quickest, slowest: quickest + dice.oneOf([2, 4]) };
  },
  pose({ normal, most, quickest, slowest }) {
    const [reorder, average] = [most * slowest, (quickest + slowest) / 2];
    return {
      stem: `Weekly usage of a part is normally ${units(normal)} and at most ${units(most)}. Delivery takes ${quickest} to ${slowest} weeks. What is the minimum stock level?`,
      unit: units,
      calculation: `${most} * ${slowest} - ${normal} * (${quickest} + ${slowest}) / 2`,
      working: [
        `Reorder level = ${most} × ${slowest} = ${units(reorder)}`,
        `Average lead time = (${quickest} + ${slowest}) ÷ 2 = ${average} weeks`,
        `Minimum level = ${figure(reorder)} − ${normal} × ${average} = ${units(reorder - normal * average)}`,
      ],
      mistakes: [
        [reorder, 'You stopped at the reorder level. Take off normal usage in the average lead time.'],
        [reorder - normal * quickest, 'You used the shortest lead time. Use the average.'],
        [reorder - normal * slowest, 'You took off usage for the longest lead time. Use the average.'],
        [reorder - most * average, 'You took off maximum usage. The minimum level uses normal usage.'],
        [normal * average, 'You found normal usage in the lead time. Take it off the reorder level.'],
      ],
    };
  },
});

const times = measure('times', 2);

export const materialTurnoverRatio = defineFamily({
  draw: (dice) => ({
    opening: dice.between(20_000, 60_000, 5000),
    closing: dice.between(20_000, 60_000, 5000),
    purchases: dice.between(150_000, 400_000, 10_000),
  }),
  pose({ opening, closing, purchases }) {
    const [consumed, average] = [opening + purchases - closing, (opening + closing) / 2];
    return {
      stem: `A material's opening stock was ${rupees(opening)}, purchases were ${rupees(purchases)} and closing stock is ${rupees(closing)}. What is its inventory turnover ratio?`,
      unit: times,
      calculation: `(${opening} + ${purchases} - ${closing}) / ((${opening} + ${closing}) / 2)`,
      working: [
        totalLine('Material consumed', [opening, purchases, -closing]),
        `Average stock = (${rupees(opening)} + ${rupees(closing)}) ÷ 2 = ${rupees(average)}`,
        `Turnover = ${rupees(consumed)} ÷ ${rupees(average)} = ${times(consumed / average)}`,
      ],
      mistakes: [
        [purchases / average, 'You used purchases. The ratio is on material consumed.'],
        [consumed / closing, 'You divided by closing stock. Use average stock.'],
        [consumed / opening, 'You divided by opening stock. Use average stock.'],
        [consumed / (opening + closing), 'You added the two stocks but did not halve them.'],
        [(opening + purchases) / average, 'You did not take closing stock off in finding the material consumed.'],
      ],
    };
  },
});

export const valueOfIssue = defineFamily({
  draw(dice) {
    const [early, late] = [dice.between(200, 600, 50), dice.between(200, 600, 50)];
    const earlyPrice = dice.between(16, 40, 2);
    return {
      method: dice.oneOf(['FIFO', 'LIFO']),
      early,
      earlyPrice,
      late,
      latePrice: earlyPrice + dice.oneOf([-6, -5, -4, 4, 5, 6, 8]),
      issued: Math.max(early, late) + dice.oneOf([50, 100]),
    };
  },
  pose({ method, early, earlyPrice, late, latePrice, issued }) {
    const isFifo = method === 'FIFO';
    const [lot, price, nextPrice] = isFifo ? [early, earlyPrice, latePrice] : [late, latePrice, earlyPrice];
    const value = lot * price + (issued - lot) * nextPrice;
    const otherLot = early + late - lot;
    const total = early * earlyPrice + late * latePrice;
    return {
      stem: `An empty store receives ${kg(early)} at ${rupees(earlyPrice)} a kg, then ${kg(late)} at ${rupees(latePrice)} a kg. It then issues ${kg(issued)}. What is the value of the issue under ${method}?`,
      unit: wholeRupees,
      calculation: `${lot} * ${price} + (${issued} - ${lot}) * ${nextPrice}`,
      working: [
        `${method} uses up the ${isFifo ? 'earlier' : 'later'} lot before it touches the other.`,
        `Issue = ${lot} × ${rupees(price)} + ${issued - lot} × ${rupees(nextPrice)} = ${wholeRupees(value)}`,
      ],
      mistakes: [
        [
          otherLot * nextPrice + (issued - otherLot) * price,
          `You began with the wrong lot. That is ${isFifo ? 'LIFO' : 'FIFO'}.`,
        ],
        [issued * price, `You priced it all at ${rupees(price)}. That lot holds just ${kg(lot)}.`],
        [
          issued * nextPrice,
          `You priced it all at ${rupees(nextPrice)}. That price applies to the last ${kg(issued - lot)}.`,
        ],
        [(total * issued) / (early + late), 'You used the weighted average price.'],
        [total - value, 'You valued the stock that is left.'],
      ],
    };
  },
});

export const labourTurnoverRate = defineFamily({
  draw(dice) {
    const [average, growth] = [dice.oneOf([400, 500, 800, 1000, 1250]), dice.between(40, 100, 20)];
    const [resigned, discharged] = [dice.between(20, 60, 2), dice.between(6, 18, 2)];
    const replaced = resigned + discharged - dice.between(3, 15);
    return { opening: average - growth / 2, closing: average + growth / 2, resigned, discharged, replaced };
  },
  pose({ opening, closing, resigned, discharged, replaced }) {
    const [average, left] = [(opening + closing) / 2, resigned + discharged];
    return {
      stem: `A workforce grew from ${figure(opening)} to ${figure(closing)} in a year in which ${resigned} workers resigned, ${discharged} were discharged and ${replaced} of these were replaced. What is labour turnover by the separation method?`,
      unit: percent,
      calculation: `(${resigned} + ${discharged}) / ((${opening} + ${closing}) / 2) * 100`,
      working: [
        `Average workforce = (${figure(opening)} + ${figure(closing)}) ÷ 2 = ${figure(average)}`,
        `Separation rate = (${resigned} + ${discharged}) ÷ ${figure(average)} × 100 = ${percent((left * 100) / average)}`,
      ],
      mistakes: [
        [(resigned * 100) / average, 'You left out those discharged. They are separations too.'],
        [(replaced * 100) / average, 'You counted the replacements. That is the replacement method.'],
        [((left + replaced) * 100) / average, 'You added the replacements, as the flux method does.'],
        [(left * 100) / opening, 'You divided by the opening workforce. Use the average.'],
        [(left * 100) / closing, 'You divided by the closing workforce. Use the average.'],
      ],
    };
  },
});
