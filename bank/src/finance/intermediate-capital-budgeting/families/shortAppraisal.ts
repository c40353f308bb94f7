import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

const inYears = measure('years', 2);

export const cashFlowAfterTax = defineFamily({
  draw: (dice) => ({
    earnings: dice.between(300_000, 900_000, 50_000),
    depreciation: dice.between(80_000, 200_000, 20_000),
    tax: drawTaxRate(dice),
  }),
  pose({ earnings, depreciation, tax }) {
    const profit = afterTax(earnings - depreciation, tax);
    return {
      stem: `A project earns ${rupees(earnings)} a year before depreciation and tax. Depreciation, allowed for tax, is ${rupees(depreciation)} and tax is ${percent(tax)}. What is its yearly cash flow after tax?`,
      unit: wholeRupees,
      calculation: `(${earnings} - ${depreciation}) * (1 - ${tax} / 100) + ${depreciation}`,
      working: [
        `Profit after tax = (${rupees(earnings)} − ${rupees(depreciation)}) × (1 − ${percent(tax)}) = ${rupees(profit)}`,
        `Cash flow after tax = ${rupees(profit)} + ${rupees(depreciation)} = ${wholeRupees(profit + depreciation)}`,
      ],
      mistakes: [
        [profit, 'You stopped at profit after tax. Add back depreciation, which uses no cash.'],
        [afterTax(earnings, tax), 'You taxed the earnings before depreciation, and so missed the tax that it saves.'],
        [afterTax(earnings, tax) + depreciation, 'You added back depreciation without first deducting it.'],
        [earnings, 'You ignored tax, which is paid in cash.'],
        [
          profit + (depreciation * tax) / 100,
          'You added only the tax shield to profit. Add back the whole depreciation.',
        ],
      ],
    };
  },
});

export const salvageAfterTax = defineFamily({
  draw(dice) {
    const book = dice.between(80_000, 300_000, 20_000);
    return { book, price: book + dice.oneOf([-1, 1]) * dice.between(20_000, 60_000, 10_000), tax: drawTaxRate(dice) };
  },
  pose({ book, price, tax }) {
    const isGain = price > book;
    const taxDue = ((price - book) * tax) / 100;
    return {
      stem: `A machine with a tax book value of ${rupees(book)} is sold for ${rupees(price)}. A gain is taxed, and a loss saves tax, at ${percent(tax)} at once. What is the net cash inflow?`,
      unit: wholeRupees,
      calculation: `${price} - (${price} - ${book}) * ${tax} / 100`,
      working: [
        `${isGain ? 'Tax on the gain' : 'Tax saved on the loss'} = ${rupees(Math.abs(price - book))} × ${percent(tax)} = ${rupees(Math.abs(taxDue))}`,
        `Net inflow = ${rupees(price)} ${isGain ? '−' : '+'} ${rupees(Math.abs(taxDue))} = ${wholeRupees(price - taxDue)}`,
      ],
      mistakes: [
        [afterTax(price, tax), 'You taxed the whole price. Tax applies to the difference from book value.'],
        [price, 'You ignored the tax effect of the sale.'],
        [price + taxDue, 'You reversed the tax effect. A gain costs tax and a loss saves it.'],
        [book, 'You gave the book value. The cash comes from the price, adjusted for tax.'],
        [book - taxDue, 'You applied the tax effect to the book value. Start from the price received.'],
      ],
    };
  },
});

export const unevenPayback = defineFamily({
  draw(dice) {
    const inflow = () => dice.between(40_000, 160_000, 10_000);
    const [first, second, third, fourth] = [inflow(), inflow(), inflow(), inflow()];
    const cost = first + second + (third * dice.oneOf([20, 25, 30, 40, 60, 70, 75, 80])) / 100;
    return { cost, first, second, third, fourth };
  },
  pose({ cost, first, second, third, fourth }) {
    const left = cost - first - second;
    const part = left / third;
    return {
      stem: `A project costs ${rupees(cost)}. Its cash inflows in years 1 to 4 are ${[first, second, third, fourth].map(rupees).join('; ')}, arising evenly within each year. What is its payback period?`,
      unit: inYears,
      calculation: `2 + (${cost} - ${first} - ${second}) / ${third}`,
      working: [
        `Still to recover after two years = ${rupees(cost)} − ${rupees(first)} − ${rupees(second)} = ${rupees(left)}`,
        `Payback period = 2 + ${rupees(left)} ÷ ${rupees(third)} = ${inYears(2 + part)}`,
      ],
      mistakes: [
        [
          (4 * cost) / (first + second + third + fourth),
          'You divided by the average inflow. Uneven inflows must be added up year by year.',
        ],
        [3 + part, 'You added the fraction to year 3. Only two full years have passed.'],
        [3 - part, "You used the part of year 3's inflow that is left over. Use the part that is needed."],
        [3, 'You counted the whole of year 3. The outlay is recovered part of the way through it.'],
        [
          2 + left / (first + second + third),
          "You divided the balance by the cumulative inflow. Use year 3's own inflow.",
        ],
      ],
    };
  },
});

export const npvFromIndex = defineFamily({
  draw: (dice) => ({ outlay: dice.between(200_000, 2_000_000, 100_000), index: dice.between(1.1, 1.45, 0.05) }),
  pose({ outlay, index }) {
    const inflows = outlay * index;
    return {
      stem: `A project costs ${rupees(outlay)} today and has a profitability index of ${figure(index)}. What is its net present value?`,
      unit: wholeRupees,
      calculation: `${outlay} * (${index} - 1)`,
      working: [
        `Present value of inflows = ${rupees(outlay)} × ${figure(index)} = ${rupees(inflows)}`,
        `Net present value = ${rupees(inflows)} − ${rupees(outlay)} = ${wholeRupees(inflows - outlay)}`,
      ],
      mistakes: [
        [inflows, 'You stopped at the present value of the inflows. Deduct the outlay.'],
        [outlay - outlay / index, 'You treated the cost as the present value of the inflows. It is the outlay.'],
        [
          outlay / index,
          'You divided the outlay by the index. The NPV is the outlay times the excess of the index over 1.',
        ],
        [inflows * (index - 1), 'You applied the excess over 1 to the inflows. It is a share of the outlay.'],
      ],
    };
  },
});
