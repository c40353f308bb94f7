import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

const days = measure('days');

export const cycleFromPeriods = defineFamily({
  draw: (dice) => ({
    materials: dice.between(30, 60, 5),
    process: dice.between(8, 20, 2),
    finished: dice.between(15, 35, 5),
    debtors: dice.between(30, 60, 5),
    creditors: dice.between(20, 50, 5),
  }),
  pose({ materials, process, finished, debtors, creditors }) {
    const gross = materials + process + finished + debtors;
    const net = gross - creditors;
    return {
      stem: `Materials are stored for ${days(materials)}, processing takes ${days(process)} and finished goods are held for ${days(finished)}. Customers pay in ${days(debtors)} and suppliers allow ${days(creditors)}. What is the cash conversion cycle?`,
      unit: days,
      calculation: `${materials} + ${process} + ${finished} + ${debtors} - ${creditors}`,
      working: [
        `Gross operating cycle = ${materials} + ${process} + ${finished} + ${debtors} = ${days(gross)}`,
        `Cash conversion cycle = ${gross} − ${creditors} = ${days(net)}`,
      ],
      mistakes: [
        [gross, "You stopped at the gross operating cycle. Deduct the suppliers' credit."],
        [gross + creditors, "You added the suppliers' credit. It shortens the cycle."],
        [
          gross - 2 * debtors + creditors,
          "You swapped the two credit periods. Add the customers' and deduct the suppliers'.",
        ],
        [net - process, 'You left out the processing time. Cash is tied up in work in progress too.'],
        [net - debtors, 'You stopped at the sale. Cash comes back only when customers pay.'],
      ],
    };
  },
});

export const costOfCarryingDebtors = defineFamily({
  draw: (dice) => ({
    sales: dice.between(1_800_000, 9_000_000, 1_800_000),
    period: dice.oneOf([30, 40, 45, 60, 90]),
    costShare: dice.between(60, 80, 10),
    required: dice.oneOf([10, 12, 15, 18]),
  }),
  pose({ sales, period, costShare, required }) {
    const debtors = (sales * period) / 360;
    const invested = (debtors * costShare) / 100;
    const returnOn = (amount: number) => (amount * required) / 100;
    return {
      stem: `Credit sales of ${rupees(sales)} in a 360-day year are collected in ${days(period)}. Costs are ${percent(costShare)} of sales. At ${percent(required)} a year, what is the yearly cost of financing debtors, valued at cost?`,
      unit: wholeRupees,
      calculation: `${sales} * ${period} / 360 * ${costShare} / 100 * ${required} / 100`,
      working: [
        `Investment in debtors = ${rupees(sales)} × ${percent(costShare)} × ${period} ÷ 360 = ${rupees(invested)}`,
        `Yearly cost = ${rupees(invested)} × ${percent(required)} = ${wholeRupees(returnOn(invested))}`,
      ],
      mistakes: [
        [returnOn(debtors), 'You valued debtors at selling price. The question values them at cost.'],
        [invested, 'You stopped at the investment in debtors. Apply the required return to it.'],
        [returnOn(debtors - invested), 'You used the profit in the debtors. It is their cost that has to be financed.'],
        [
          (returnOn(invested) * period) / 360,
          'You charged for one collection period. Debtors are outstanding all year.',
        ],
        [
          returnOn((sales * costShare) / 100),
          "You financed a whole year's costs. Only the uncollected part is tied up.",
        ],
      ],
    };
  },
});

export const economicOrderQuantity = defineFamily({
  draw(dice) {
    const [price, rate] = [dice.oneOf([20, 25, 40, 50, 80]), dice.oneOf([10, 20, 25])];
    const ordering = dice.oneOf([50, 100, 200, 250]);
    const demand = (dice.between(200, 1200, 100) ** 2 * price * rate) / (200 * ordering);
    return demand % 100 === 0 && demand >= 2000 ? { demand, ordering, price, rate } : null;
  },
  pose({ demand, ordering, price, rate }) {
    const carrying = (price * rate) / 100;
    const quantityAt = (cost: number) => Math.sqrt((2 * demand * ordering) / cost);
    const quantity = quantityAt(carrying);
    return {
      stem: `Yearly demand is ${units(demand)} at ${rupees(price)} each. An order costs ${rupees(ordering)} to place, and carrying cost is ${percent(rate)} of the price a year. What is the economic order quantity?`,
      unit: units,
      calculation: `sqrt(2 * ${demand} * ${ordering} / (${price} * ${rate} / 100))`,
      working: [
        `Carrying cost of a unit = ${rupees(price)} × ${percent(rate)} = ${rupees(carrying)}`,
        `Economic order quantity = √(2 × ${figure(demand)} × ${rupees(ordering)} ÷ ${rupees(carrying)}) = ${units(quantity)}`,
      ],
      mistakes: [
        [quantityAt(price), 'You divided by the price. Divide by the cost of carrying one unit for a year.'],
        [quantity / Math.SQRT2, 'You left out the 2 under the square root.'],
        [quantityAt(rate / 100), 'You divided by the carrying rate alone. Apply it to the price first.'],
        [
          quantity * Math.SQRT2,
          'You halved the carrying cost for average stock. The 2 in the formula already does that.',
        ],
        [quantity / 2, 'You gave the average stock, which is half of each order.'],
      ],
    };
  },
});

export const permissibleBankFinance = defineFamily({
  draw: (dice) => ({
    assets: dice.between(4_000_000, 9_600_000, 400_000),
    liabilities: dice.between(800_000, 2_000_000, 200_000),
    method: dice.oneOf(['first', 'second']),
  }),
  pose({ assets, liabilities, method }) {
    const gap = assets - liabilities;
    const isFirst = method === 'first';
    const base = isFirst ? gap : assets;
    const margin = base / 4;
    return {
      stem: `Current assets are ${rupees(assets)} and current liabilities other than bank borrowings are ${rupees(liabilities)}. What is the maximum permissible bank finance under the Tandon Committee's ${method} method?`,
      unit: wholeRupees,
      calculation: isFirst ? `0.75 * (${assets} - ${liabilities})` : `0.75 * ${assets} - ${liabilities}`,
      working: [
        `Working capital gap = ${rupees(assets)} − ${rupees(liabilities)} = ${rupees(gap)}`,
        `Borrower's margin, on ${isFirst ? 'the gap' : 'current assets'} = ${rupees(base)} × 25% = ${rupees(margin)}`,
        `Bank finance = ${rupees(gap)} − ${rupees(margin)} = ${wholeRupees(gap - margin)}`,
      ],
      mistakes: [
        isFirst
          ? [
              gap - assets / 4,
              'You took the margin on current assets. This method takes it on the working capital gap.',
            ]
          : [gap * 0.75, 'You took the margin on the working capital gap. This method takes it on current assets.'],
        [gap, 'You gave the whole working capital gap. The borrower must provide a margin.'],
        [assets * 0.75, 'You left out the other current liabilities, which already finance part of the assets.'],
        [margin, "You gave the borrower's margin. The bank finances the rest of the gap."],
      ],
    };
  },
});
