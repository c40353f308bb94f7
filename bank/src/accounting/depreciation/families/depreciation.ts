import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

const profitOrLoss = directed(wholeRupees, 'profit', 'loss');

export const straightLineCharge = defineFamily({
  draw: (dice) => ({
    price: dice.between(200_000, 600_000, 10_000),
    installation: dice.between(20_000, 60_000, 2000),
    scrap: dice.between(16_000, 50_000, 2000),
    upkeep: dice.between(12_000, 24_000, 2000),
    life: dice.oneOf([4, 5, 8, 10]),
  }),
  pose({ price, installation, scrap, upkeep, life }) {
    const cost = price + installation;
    return {
      stem: `A machine is bought for ${rupees(price)} and ${rupees(installation)} is spent on installing it. Routine maintenance in its first year costs ${rupees(upkeep)}. Its useful life is ${life} years and its residual value is ${rupees(scrap)}. What is the annual depreciation under the straight line method?`,
      unit: wholeRupees,
      calculation: `(${price} + ${installation} - ${scrap}) / ${life}`,
      working: [
        'Cost less residual value is spread evenly over the life. Installation is part of cost; maintenance is not.',
        totalLine('Cost', [price, installation]),
        `Annual depreciation = (${rupees(cost)} − ${rupees(scrap)}) ÷ ${life} = ${wholeRupees((cost - scrap) / life)}`,
      ],
      mistakes: [
        [cost / life, 'You ignored the residual value. Deduct it before dividing by the life.'],
        [
          (price - scrap) / life,
          'You left out installation. It makes the machine ready for use, so it is part of cost.',
        ],
        [(cost + scrap) / life, 'You added the residual value. It is recovered at the end, so deduct it.'],
        [(cost + upkeep - scrap) / life, 'You added maintenance to cost. It is a revenue expense of the year.'],
      ],
    };
  },
});

export const writtenDownValue = defineFamily({
  draw(dice) {
    const cost = dice.between(200_000, 900_000, 8000);
    return { cost, scrap: cost / 8, rate: dice.oneOf([10, 15, 20, 25]), years: dice.between(2, 3) };
  },
  pose({ cost, scrap, rate, years }) {
    const kept = 1 - rate / 100;
    const after = (count: number) => cost * kept ** count;
    return {
      stem: `Plant costing ${rupees(cost)}, with an expected scrap value of ${rupees(scrap)}, is depreciated at ${rate}% a year by the written down value method. What is its book value at the end of ${years} full years?`,
      unit: wholeRupees,
      calculation: `${cost} * (1 - ${rate} / 100) ^ ${years}`,
      working: [
        `Each year ${rate}% of the opening book value is written off and ${100 - rate}% remains. Scrap value is not deducted first.`,
        ...Array.from(
          { length: years },
          (_, year) =>
            `Book value after year ${year + 1} = ${wholeRupees(after(year))} × ${100 - rate}% = ${wholeRupees(after(year + 1))}`,
        ),
      ],
      mistakes: [
        [
          cost * (1 - (rate * years) / 100),
          'You charged the rate on original cost each year. Use the opening book value.',
        ],
        [(cost - scrap) * kept ** years, 'You started from cost less scrap value. This method starts from full cost.'],
        [after(years - 1), `You stopped at the start of year ${years}. Deduct that year's depreciation too.`],
        [
          (cost - scrap) * kept ** years + scrap,
          'You applied the rate to book value less scrap value. Apply it to the whole book value.',
        ],
        [cost - after(years), 'You gave the depreciation written off, not the book value left.'],
      ],
    };
  },
});

/** Purchase dates, by the months left until 31 March. */
const START_DATES = { 3: '1 January', 4: '1 December', 8: '1 August', 9: '1 July' };

export const secondYearCharge = defineFamily({
  draw: (dice) => ({
    cost: dice.between(120_000, 960_000, 24_000),
    rate: dice.oneOf([10, 15, 20, 25]),
    months: dice.oneOf([3, 4, 8, 9]),
  }),
  pose({ cost, rate, months }) {
    const fullYear = (cost * rate) / 100;
    const first = (fullYear * months) / 12;
    const chargeAfter = (writtenOff: number) => ((cost - writtenOff) * rate) / 100;
    return {
      stem: `A van costing ${rupees(cost)} is bought and put to use on ${START_DATES[months]}. Books close on 31 March. Depreciation is ${rate}% a year on the diminishing balance, for the months of use. What is the depreciation for the second accounting year?`,
      unit: wholeRupees,
      calculation: `(${cost} - ${cost} * ${rate} / 100 * ${months} / 12) * ${rate} / 100`,
      working: [
        `The first year bears ${months} months of depreciation. The second bears a full year on the balance left.`,
        `First year = ${rupees(cost)} × ${rate}% × ${months} ÷ 12 = ${rupees(first)}`,
        totalLine('Opening balance of the second year', [cost, -first]),
        `Second year = ${rupees(cost - first)} × ${rate}% = ${wholeRupees(chargeAfter(first))}`,
      ],
      mistakes: [
        [chargeAfter(fullYear), `You charged a full first year. The van was used for only ${months} months of it.`],
        [fullYear, 'You applied the rate to original cost. Apply it to the balance left after the first year.'],
        [(chargeAfter(first) * months) / 12, `You charged ${months} months in the second year too. It is a full year.`],
        [
          chargeAfter(fullYear - first),
          `You counted the months before the purchase. The first year has ${months} months of use.`,
        ],
        [first + chargeAfter(first), 'You added both years together. Only the second year is asked for.'],
      ],
    };
  },
});

export const resultOfSale = defineFamily({
  draw(dice) {
    const cost = dice.between(160_000, 800_000, 40_000);
    const [rate, years, months] = [dice.oneOf([10, 15]), dice.between(2, 4), dice.oneOf([3, 6, 9])];
    const bookValue = cost - (cost * rate * (years * 12 + months)) / 1200;
    return {
      cost,
      rate,
      years,
      months,
      proceeds: bookValue + dice.oneOf([-1, 1]) * dice.between(12_500, 44_500, 1000),
    };
  },
  pose({ cost, rate, years, months, proceeds }) {
    const annual = (cost * rate) / 100;
    const resultAfter = (period: number) => proceeds - (cost - annual * period);
    const period = years + months / 12;
    const bookValue = cost - annual * period;
    const reducingBalance = cost * (1 - rate / 100) ** years * (1 - (rate * months) / 1200);
    return {
      stem: `A machine that cost ${rupees(cost)} is sold for ${rupees(proceeds)} after ${years} years and ${months} months of use. Depreciation is charged at ${rate}% a year on original cost, up to the date of sale. What is the profit or loss on the sale?`,
      unit: profitOrLoss,
      calculation: `${proceeds} - (${cost} - ${cost} * ${rate} / 100 * (${years} + ${months} / 12))`,
      working: [
        'Compare the sale price with the book value on the date of sale.',
        `Depreciation to that date = ${rupees(cost)} × ${rate}% × ${figure(period)} = ${rupees(annual * period)}`,
        totalLine('Book value', [cost, -annual * period]),
        totalLine('Sale price less book value', [proceeds, -bookValue], profitOrLoss),
      ],
      mistakes: [
        [resultAfter(years), `You left out the last ${months} months. Depreciation runs up to the date of sale.`],
        [
          resultAfter(years + 1),
          `You charged a full year for the last ${months} months. Charge only the months of use.`,
        ],
        [proceeds - cost, 'You compared the sale price with original cost. Compare it with the book value.'],
        [
          proceeds - reducingBalance,
          'You used the reducing balance. Here the rate applies to original cost each year.',
        ],
      ],
    };
  },
});

export const machineHourCharge = defineFamily({
  draw(dice) {
    const [lifeHours, scrap] = [dice.between(20_000, 40_000, 5000), dice.between(20_000, 60_000, 5000)];
    const [first, second] = [dice.between(2200, 5800, 200), dice.between(2200, 5800, 200)];
    return { cost: lifeHours * dice.between(12, 30) + scrap, scrap, lifeHours, first, second };
  },
  pose({ cost, scrap, lifeHours, first, second }) {
    const rate = (cost - scrap) / lifeHours;
    return {
      stem: `A machine costs ${rupees(cost)} and is expected to run for ${figure(lifeHours)} hours in all, after which it will fetch ${rupees(scrap)}. It runs for ${figure(first)} hours in the first year and ${figure(second)} hours in the second. What is the second year's depreciation under the machine hour method?`,
      unit: wholeRupees,
      calculation: `(${cost} - ${scrap}) / ${lifeHours} * ${second}`,
      working: [
        'Every hour of use bears the same share of cost less residual value.',
        `Rate an hour = (${rupees(cost)} − ${rupees(scrap)}) ÷ ${figure(lifeHours)} = ${rupees(rate)}`,
        `Second year = ${figure(second)} × ${rupees(rate)} = ${wholeRupees(second * rate)}`,
      ],
      mistakes: [
        [(cost / lifeHours) * second, 'You ignored the residual value. Deduct it before finding the rate an hour.'],
        [rate * (first + second), "You used both years' hours. That gives the accumulated depreciation."],
        [rate * first, "You used the first year's hours. Use those of the second year."],
        [
          ((cost - scrap - rate * first) / lifeHours) * second,
          'You worked out a new rate on the reduced balance. The rate an hour stays the same.',
        ],
      ],
    };
  },
});

export const revisedLifeCharge = defineFamily({
  draw(dice) {
    const [life, used, remaining] = [dice.oneOf([8, 10, 12]), dice.between(2, 4), dice.oneOf([4, 5, 8, 10])];
    const scrap = dice.between(20_000, 60_000, 10_000);
    const cost = life * dice.between(24_000, 80_000, 2000) + scrap;
    return used + remaining === life ? null : { cost, scrap, life, used, remaining };
  },
  pose({ cost, scrap, life, used, remaining }) {
    const annual = (cost - scrap) / life;
    const bookValue = cost - annual * used;
    return {
      stem: `Equipment costing ${rupees(cost)} is depreciated by the straight line method over ${life} years, with a residual value of ${rupees(scrap)}. After ${used} years it is estimated to last ${remaining} more years, with the same residual value. What is the annual depreciation from then on?`,
      unit: wholeRupees,
      calculation: `(${cost} - (${cost} - ${scrap}) / ${life} * ${used} - ${scrap}) / ${remaining}`,
      working: [
        'A new estimate leaves past years alone. What is still to be written off is spread over the remaining life.',
        `Old charge = (${rupees(cost)} − ${rupees(scrap)}) ÷ ${life} = ${rupees(annual)}`,
        `Book value = ${rupees(cost)} − ${used} × ${rupees(annual)} = ${rupees(bookValue)}`,
        `New charge = (${rupees(bookValue)} − ${rupees(scrap)}) ÷ ${remaining} = ${wholeRupees((bookValue - scrap) / remaining)}`,
      ],
      mistakes: [
        [
          (cost - scrap) / (used + remaining),
          'You reworked the charge from the date of purchase. A new estimate applies only from now on.',
        ],
        [annual, 'You kept the old charge. It changes when the estimate of life changes.'],
        [bookValue / remaining, 'You forgot the residual value. Deduct it from the book value.'],
        [(cost - scrap) / remaining, 'You started again from original cost. Start from the book value.'],
        [
          (bookValue - scrap) / (used + remaining),
          `You divided by the new total life. Divide by the ${remaining} years that remain.`,
        ],
      ],
    };
  },
});
