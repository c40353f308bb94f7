import { defineFamily } from '@cma/bank/family.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';
import { figure, percent, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `₹${figure(value)} lakh`;

export const cashToFundGrowth = defineFamily({
  draw: (dice) => ({
    sales: dice.between(600_000, 1_500_000, 300_000),
    rise: dice.between(300_000, 1_200_000, 150_000),
    cost: dice.oneOf([50, 60, 70]),
    stock: dice.oneOf([30, 45, 60]),
    debtors: dice.oneOf([30, 45, 60]),
    creditors: dice.oneOf([10, 15, 20]),
  }),
  pose({ sales, rise, cost, stock, debtors, creditors }) {
    const [daily, dailyCost] = [rise / 30, (rise * cost) / 3000];
    const [receivables, netStock] = [daily * debtors, dailyCost * (stock - creditors)];
    const needed = receivables + netStock;
    return {
      stem: `A trading start-up's sales will rise from ${rupees(sales)} to ${rupees(sales + rise)} in a 30-day month. Goods cost ${percent(cost)} of sales. It holds stock for ${stock} days, collects in ${debtors} and pays suppliers in ${creditors}. With receivables at selling price, how much more working capital will it need?`,
      unit: wholeRupees,
      calculation: `${rise} / 30 * (${debtors} + ${cost} / 100 * (${stock} - ${creditors}))`,
      working: [
        'Work on the added sales alone. Stock and payables are at cost.',
        `Added daily sales = ${rupees(rise)} ÷ 30 = ${rupees(daily)}`,
        `Added receivables = ${rupees(daily)} × ${debtors} = ${rupees(receivables)}`,
        `Added stock less payables = ${rupees(daily)} × ${percent(cost)} × (${stock} − ${creditors}) = ${rupees(netStock)}`,
        `Added working capital = ${rupees(receivables)} + ${rupees(netStock)} = ${wholeRupees(needed)}`,
      ],
      mistakes: [
        [daily * (stock + debtors - creditors), 'You valued stock and payables at selling price. They are at cost.'],
        [(needed * (sales + rise)) / rise, 'You gave the whole need at the new level of sales, not the increase.'],
        [receivables + dailyCost * stock, "You did not deduct the suppliers' credit."],
        [
          dailyCost * (stock + debtors - creditors),
          'You valued receivables at cost, though they are to be at selling price.',
        ],
        [receivables - dailyCost * creditors, 'You left out the added stock.'],
      ],
    };
  },
});

export const revenueWithinReach = defineFamily({
  draw: (dice) => ({
    clinics: dice.between(20_000, 80_000, 10_000),
    served: dice.oneOf([20, 25, 30, 40, 60, 70, 75]),
    won: dice.oneOf([2, 4, 5, 10]),
    seats: dice.between(2, 4),
    fee: dice.between(200, 500, 100),
  }),
  pose({ clinics, served, won, seats, fee }) {
    const customers = (clinics * served * won) / 10_000;
    const yearly = customers * seats * fee * 12;
    return {
      stem: `A country has ${figure(clinics)} clinics, averaging ${seats} doctors each. A start-up's software, at ${rupees(fee)} a month for each doctor, suits ${percent(served)} of the clinics. It can realistically win ${percent(won)} of those. What is its obtainable market, in yearly revenue?`,
      unit: wholeRupees,
      calculation: `${clinics} * ${served} / 100 * ${won} / 100 * ${seats} * ${fee} * 12`,
      working: [
        'Narrow the whole market to the part that it can serve, and then to the part that it can win.',
        `Clinics won = ${figure(clinics)} × ${percent(served)} × ${percent(won)} = ${figure(customers)}`,
        `Yearly revenue = ${figure(customers)} × ${seats} × ${rupees(fee)} × 12 = ${wholeRupees(yearly)}`,
      ],
      mistakes: [
        [
          (yearly * 100) / served,
          'You applied its share to all the clinics, including those that the software does not suit.',
        ],
        [(yearly * 100) / won, 'You gave the serviceable available market. It can win just a part of that.'],
        [clinics * seats * fee * 12, 'You gave the total addressable market.'],
        [yearly / 12, "You gave one month's revenue."],
        [yearly / seats, 'You charged one fee for each clinic. The fee is for each doctor.'],
      ],
    };
  },
});

export const largestTaxHoliday = defineFamily({
  draw(dice) {
    // Year 8 dips below year 7, so the three best years are not consecutive. Years 8 to 10 are still the best run.
    const sixth = dice.between(10, 30, 5);
    const eighth = sixth + dice.between(5, 15, 5);
    const seventh = eighth + dice.between(10, 30, 5);
    const ninth = seventh + dice.between(10, 30, 5);
    const tenth = ninth + dice.between(10, 40, 5);
    return { sixth, seventh, eighth, ninth, tenth, eleventh: tenth + dice.between(10, 40, 5) };
  },
  pose({ sixth, seventh, eighth, ninth, tenth, eleventh }) {
    const earlier = [sixth, seventh, eighth, ninth, tenth];
    return {
      stem: `An eligible start-up, incorporated in tax year 1, just breaks even in years 1 to 5. Its eligible profits for years 6 to 11, in ₹ lakh, will be ${earlier.join(', ')} and ${eleventh}. What is the most that it can deduct in all under the start-up tax holiday?`,
      unit: lakh,
      calculation: `${eighth} + ${ninth} + ${tenth}`,
      working: [
        'It may deduct all the profits of any three consecutive years among its first ten. The best run is years 8 to 10.',
        `Deduction, in lakh = ${eighth} + ${ninth} + ${tenth} = ${lakh(eighth + ninth + tenth)}`,
      ],
      mistakes: [
        [seventh + ninth + tenth, 'You picked the three best of its first ten years. They must be consecutive.'],
        [ninth + tenth + eleventh, 'You included year 11, which is outside its first ten years.'],
        [sixth + seventh + eighth, 'You began with its first year of profit. It may choose a later run.'],
        [(eighth + ninth + tenth) / 2, 'You deducted half of the profits. The deduction is 100%.'],
        [totalOf(earlier), 'You deducted every profit of its first ten years. The holiday lasts three.'],
      ],
    };
  },
});
