import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const batchPrice = defineFamily({
  draw: (dice) => ({
    size: dice.between(200, 800, 50),
    materialEach: dice.between(30, 90, 5),
    hours: dice.between(100, 300, 20),
    wageRate: dice.between(60, 100, 10),
    overheadRate: dice.between(30, 80, 5),
    setUp: dice.between(3000, 9000, 500),
    margin: dice.oneOf([20, 25, 30]),
  }),
  pose({ size, materialEach, hours, wageRate, overheadRate, setUp, margin }) {
    const cost = size * materialEach + hours * (wageRate + overheadRate) + setUp;
    const priceOf = (total: number) => (total * 100) / (100 - margin) / size;
    return {
      stem: `A batch of ${measure('parts')(size)} needs material of ${rupees(materialEach)} a part, ${hours} labour hours at ${rupees(wageRate)} an hour, and one machine set-up costing ${rupees(setUp)}. Overhead is absorbed at ${rupees(overheadRate)} a labour hour. What price for each part gives a profit of ${margin}% of the selling price?`,
      unit: rupees,
      calculation: `(${size} * ${materialEach} + ${hours} * (${wageRate} + ${overheadRate}) + ${setUp}) / ${size} * 100 / ${100 - margin}`,
      working: [
        `Cost the whole batch, then one part. With a profit of ${margin}% of the price, cost is ${100 - margin}% of the price.`,
        `Batch cost = ${size} × ${rupees(materialEach)} + ${hours} × (${rupees(wageRate)} + ${rupees(overheadRate)}) + ${rupees(setUp)} = ${rupees(cost)}`,
        `Price = ${rupees(cost)} ÷ ${size} ÷ ${100 - margin}% = ${rupees(priceOf(cost))}`,
      ],
      mistakes: [
        [
          (cost * (100 + margin)) / 100 / size,
          `You added ${margin}% to cost. The profit is a share of the price, so divide cost by ${100 - margin}%.`,
        ],
        [priceOf(cost - setUp), 'You left out the set-up, which is part of the cost of the batch.'],
        [priceOf(cost - hours * overheadRate), 'You left out the overhead absorbed on labour hours.'],
        [
          priceOf(cost + (size - hours) * overheadRate),
          'You charged the overhead rate on each part. It is a rate for each labour hour.',
        ],
        [cost / size, 'You stopped at the cost of a part. Add the profit.'],
      ],
    };
  },
});

export const contractProfit = defineFamily({
  draw(dice) {
    const price = dice.between(4_000_000, 9_000_000, 500_000);
    const certified = (price * dice.oneOf([30, 35, 40, 60, 70, 80])) / 100;
    const uncertified = dice.between(40_000, 120_000, 10_000);
    const cost = certified + uncertified - dice.between(180_000, 420_000, 30_000);
    return { price, certified, uncertified, cost, cash: dice.oneOf([75, 80, 90]) };
  },
  pose({ price, certified, uncertified, cost, cash }) {
    const notional = certified + uncertified - cost;
    const thirds = certified * 2 >= price ? 2 : 1;
    const taken = (profit: number) => (profit * thirds * cash) / 300;
    return {
      stem: `On a contract priced at ${rupees(price)}, work certified is ${rupees(certified)}, uncertified work cost ${rupees(uncertified)}, and the cost of all work to date is ${rupees(cost)}. Cash received is ${cash}% of work certified. The contractor takes one-third of notional profit once a quarter of the price is certified, or two-thirds once half is, scaled down in the ratio of cash to work certified. What profit is taken?`,
      unit: wholeRupees,
      calculation: `(${certified} + ${uncertified} - ${cost}) * ${thirds} / 3 * ${cash} / 100`,
      working: [
        'Notional profit is the value of work done less its cost. Part is held back while the contract is unfinished.',
        `Notional profit = ${rupees(certified)} + ${rupees(uncertified)} − ${rupees(cost)} = ${rupees(notional)}`,
        `Stage reached = ${rupees(certified)} ÷ ${rupees(price)} = ${figure((certified * 100) / price)}%`,
        `Profit taken = ${rupees(notional)} × ${thirds} ÷ 3 × ${cash}% = ${wholeRupees(taken(notional))}`,
      ],
      mistakes: [
        [(notional * thirds) / 3, 'You did not scale the profit down for the cash received.'],
        [notional, 'You took the whole notional profit. Part of it is kept in reserve.'],
        [
          (notional * (3 - thirds) * cash) / 300,
          'You used the fraction for the other stage. Compare work certified with the contract price.',
        ],
        [taken(notional - uncertified), 'You left uncertified work out of the value of work done.'],
        [
          (taken(notional) * certified) / price,
          'You scaled by cash over the contract price. Use cash over work certified.',
        ],
      ],
    };
  },
});

export const costPerPassengerKm = defineFamily({
  draw: (dice) => ({
    seats: dice.between(30, 50, 5),
    route: dice.between(20, 40, 5),
    trips: dice.between(2, 3),
    days: dice.between(24, 26),
    occupancy: dice.oneOf([60, 70, 75, 80]),
    standing: dice.between(60_000, 120_000, 5000),
    running: dice.between(18, 32, 2),
  }),
  pose({ seats, route, trips, days, occupancy, standing, running }) {
    const km = route * 2 * trips * days;
    const carried = (km * seats * occupancy) / 100;
    const cost = standing + km * running;
    return {
      stem: `A bus with ${seats} seats makes ${trips} round trips a day between two towns ${route} km apart, on ${days} days a month. On average ${occupancy}% of its seats are filled. Standing charges are ${rupees(standing)} a month and running costs are ${rupees(running)} a km. What is the cost per passenger-km, to the nearest paisa?`,
      unit: rupees,
      calculation: `(${standing} + ${km} * ${running}) / (${km} * ${seats} * ${occupancy} / 100)`,
      working: [
        "Divide the month's total cost by the passenger-km really carried.",
        `Distance = ${route} × 2 × ${trips} × ${days} = ${figure(km)} km`,
        `Passenger-km = ${figure(km)} × ${seats} × ${occupancy}% = ${figure(carried)}`,
        `Total cost = ${rupees(standing)} + ${figure(km)} × ${rupees(running)} = ${rupees(cost)}`,
        `Cost per passenger-km = ${rupees(cost)} ÷ ${figure(carried)} = ${rupees(cost / carried)}`,
      ],
      mistakes: [
        [cost / (km * seats), 'You took the bus to be full. Count only the seats filled.'],
        [standing / carried, 'You left out the running costs.'],
        [(km * running) / carried, 'You left out the standing charges.'],
        [(standing * 2 + km * running) / carried, 'You counted the distance one way. A round trip covers it twice.'],
        [(standing * trips + km * running) / carried, `You counted one round trip a day. There are ${trips}.`],
      ],
    };
  },
});
