import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, fixed } from '@cma/bank/units.ts';
import { added, drawSeries, term, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const tonnes = (value: number) => `${fixed(2)(value)} tonnes`;

function drawSales(dice: Dice, years: number) {
  const [level, growth] = [dice.between(20, 60), dice.between(4, 9)];
  const sales = drawSeries(dice, years, -6, 6).map((swing, year) => level + growth * year + swing);
  return { firstYear: dice.between(2012, 2018), sales };
}

const salesTable = (firstYear: number, sales: number[]) =>
  `A mill's yearly sales, in tonnes, were:\n${sales.map((sold, year) => `${firstYear + year}: ${sold}`).join('\n')}`;

export const threeYearMovingAverage = defineFamily({
  draw: (dice) => ({ ...drawSales(dice, 7), place: dice.between(3, 4) }),
  pose({ firstYear, sales, place }) {
    const year = firstYear + place;
    const mean = (from: number, to: number) => totalOf(sales.slice(place + from, place + to + 1)) / (to - from + 1);
    const arithmetic = `(${added(sales.slice(place - 1, place + 2))}) ÷ 3`;
    const span = `Use ${year - 1} to ${year + 1}.`;
    return {
      stem: `${salesTable(firstYear, sales)}\nWhat is the trend value for ${year} by a centred three-year moving average?`,
      unit: tonnes,
      calculation: arithmetic,
      working: [
        `A moving average is placed against the middle year of its span, so use ${year - 1}, ${year} and ${year + 1}.`,
        `Trend value = ${arithmetic} = ${tonnes(mean(-1, 1))}`,
      ],
      mistakes: [
        [mean(-2, 0), `You averaged the three years that end in ${year}. ${span}`],
        [mean(0, 2), `You averaged the three years that start in ${year}. ${span}`],
        [3 * mean(-1, 1), 'That is the three-year moving total. Divide it by 3.'],
        [mean(-1, 0), `You averaged only ${year - 1} and ${year}. ${span}`],
        [mean(-place, 0), `You averaged all the years up to ${year}. ${span}`],
      ],
    };
  },
});

export const leastSquaresTrend = defineFamily({
  draw: (dice) => ({ ...drawSales(dice, 5), ahead: dice.between(1, 3) }),
  pose({ firstYear, sales, ahead }) {
    const [origin, x] = [firstYear + 2, 2 + ahead];
    const products = totalOf(sales.map((sold, year) => sold * (year - 2)));
    const [level, slope] = [totalOf(sales) / 5, products / 10];
    return {
      stem: `${salesTable(firstYear, sales)}\nWhat does a straight-line trend fitted by least squares give for ${origin + x}?`,
      unit: tonnes,
      calculation: `${totalOf(sales)} / 5 + ${products} / 10 * ${x}`,
      working: [
        `Take ${origin} as the origin, so that x runs from −2 to 2, Σx is 0 and Σx² is 10. The trend is a + bx.`,
        `a = (${added(sales)}) ÷ 5 = ${figure(level)}`,
        `Σxy = ${sales.map((sold, year) => `${term(year - 2)} × ${sold}`).join(' + ')} = ${products}`,
        `b = ${products} ÷ 10 = ${figure(slope)}`,
        `Trend for ${origin + x} = ${figure(level)} + ${figure(slope)} × ${x} = ${tonnes(level + slope * x)}`,
      ],
      mistakes: [
        [level + slope * ahead, `You counted x from the last year of the data. Counted from ${origin}, it is ${x}.`],
        [level + slope * (x + 2), `You counted x from ${firstYear}. Counted from ${origin}, it is ${x}.`],
        [level + (products / 5) * x, 'You divided Σxy by the number of years. Divide it by Σx².'],
        [level, `That is a, the trend value for ${origin}. Add bx.`],
        [slope * x, 'That is only bx, the growth since the origin. Add a.'],
        [valueAt(sales, -1) + slope * x, "You added bx to the last year's sales. Add it to a, the mean of the sales."],
      ],
    };
  },
});
