import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const times: Unit = (value) => `${fixed(2)(value)} times`;
const ORDER_COST = 800;
const RUSH_COST = 2500;

export const debtServiceCover = defineFamily({
  draw: (dice) => ({
    profit: dice.between(60, 150, 15),
    depreciation: dice.between(15, 50, 5),
    interest: dice.between(20, 44, 4),
    principal: dice.between(40, 90, 10),
  }),
  pose({ profit, depreciation, interest, principal }) {
    const [cash, service, tax] = [profit + depreciation + interest, interest + principal, profit / 3];
    return {
      stem: `A company's profit is ₹${profit} lakh, after depreciation of ₹${depreciation} lakh, loan interest of ₹${interest} lakh and tax of ₹${tax} lakh. Principal of ₹${principal} lakh falls due in the year. How many times do the after-tax cash earnings available to its lenders cover all that is due to them?`,
      unit: times,
      calculation: `(${profit} + ${depreciation} + ${interest}) / (${interest} + ${principal})`,
      working: [
        'This is the debt service coverage ratio. Amounts are in ₹ lakh.',
        `Cash available to lenders = ${profit} + ${depreciation} + ${interest} = ${cash}`,
        `Cover = ${cash} ÷ (${interest} + ${principal}) = ${times(cash / service)}`,
      ],
      mistakes: [
        [(cash - interest) / service, 'You did not add interest back. It is paid out of the cash being measured.'],
        [(cash - depreciation) / service, 'You did not add back depreciation, which uses no cash.'],
        [cash / principal, 'You left interest out of the amount due to lenders.'],
        [(profit + tax + interest) / interest, 'You found the interest cover, which ignores the principal.'],
        [(cash + tax) / service, 'You added back tax, which is not available to lenders.'],
        [profit / service, 'You took profit after tax as the cash available to lenders.'],
      ],
    };
  },
});

export const customerLifetimeValue = defineFamily({
  draw: (dice) => ({
    revenue: dice.between(6000, 18_000, 1200),
    margin: dice.between(30, 50, 5),
    retention: dice.oneOf([60, 75, 80, 90]),
    winning: dice.between(800, 1600, 200),
  }),
  pose({ revenue, margin, retention, winning }) {
    const [yearly, life] = [(revenue * margin) / 100, 100 / (100 - retention)];
    return {
      stem: `A firm spends ${rupees(winning)} to win a subscriber, who pays ${rupees(revenue)} a year in advance at a contribution margin of ${margin}%. At each year end, ${retention}% of subscribers renew. Ignoring discounting, what is a new subscriber worth, net, over the whole relationship?`,
      unit: wholeRupees,
      calculation: `${revenue} * ${margin} / (100 - ${retention}) - ${winning}`,
      working: [
        `Yearly contribution = ${rupees(revenue)} × ${margin}% = ${rupees(yearly)}`,
        `Expected life = 1 ÷ ${100 - retention}% = ${figure(life)} years`,
        `Lifetime value = ${rupees(yearly)} × ${figure(life)} − ${rupees(winning)} = ${wholeRupees(yearly * life - winning)}`,
      ],
      mistakes: [
        [yearly * life, 'You left out the cost of winning the subscriber.'],
        [revenue * life - winning, 'You used revenue. A customer is worth the contribution on it.'],
        [
          (yearly * 100) / retention - winning,
          'You divided by the retention rate. Expected life is 1 ÷ the share who leave.',
        ],
        [yearly - winning, 'You counted just one year of contribution.'],
        [yearly * (life + 1) - winning, 'You added the opening year to the expected life, which already includes it.'],
      ],
    };
  },
});

export const profitFromCustomer = defineFamily({
  draw: (dice) => ({
    sales: dice.between(1_200_000, 2_000_000, 100_000),
    margin: dice.between(25, 35, 5),
    average: dice.between(3, 5),
    orders: dice.between(60, 120, 10),
    rushes: dice.between(12, 30, 2),
  }),
  pose({ sales, margin, average, orders, rushes }) {
    const [gross, spread] = [(sales * margin) / 100, (sales * average) / 100];
    const traced = orders * ORDER_COST + rushes * RUSH_COST;
    return {
      stem: `A firm's costs of serving customers average ${average}% of sales. They consist of ${rupees(ORDER_COST)} for each order and ${rupees(RUSH_COST)} more for each rush delivery. One dealer buys ${rupees(sales)} at a gross margin of ${margin}%, with ${orders} orders and ${rushes} rush deliveries. What profit does this dealer really bring?`,
      unit: wholeRupees,
      calculation: `${sales} * ${margin} / 100 - ${orders} * ${ORDER_COST} - ${rushes} * ${RUSH_COST}`,
      working: [
        'Trace the cost to serve by activity, not by sales value.',
        `Cost to serve = ${orders} × ${rupees(ORDER_COST)} + ${rushes} × ${rupees(RUSH_COST)} = ${rupees(traced)}`,
        `Profit = ${rupees(sales)} × ${margin}% − ${rupees(traced)} = ${wholeRupees(gross - traced)}`,
      ],
      mistakes: [
        [gross - spread, 'You charged the average share of sales, which hides what this dealer demands.'],
        [gross - orders * ORDER_COST, 'You left out the rush deliveries.'],
        [gross, 'You stopped at the gross margin, before any cost to serve.'],
        [gross - traced - spread, 'You charged the average as well. It is the same cost, spread in another way.'],
        [traced, 'You stopped at the cost to serve. Take it off the gross margin.'],
      ],
    };
  },
});
