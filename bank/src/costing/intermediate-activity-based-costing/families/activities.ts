import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { units } from '@cma/bank/figures/quantities.ts';

export const activityCostPerUnit = defineFamily({
  draw(dice) {
    const [setUps, made] = [dice.between(40, 100, 10), dice.oneOf([1000, 2000, 2500, 4000, 5000])];
    return {
      pool: setUps * dice.between(2000, 6000, 500),
      setUps,
      used: dice.between(6, 30, 2),
      made,
      allMade: made * dice.oneOf([2, 4, 5]),
    };
  },
  pose({ pool, setUps, used, made, allMade }) {
    const rate = pool / setUps;
    return {
      stem: `A plant spends ${rupees(pool)} on ${setUps} set-ups and makes ${units(allMade)}. Product X takes ${used} set-ups for its ${units(made)}. What is X's set-up cost per unit under activity-based costing?`,
      unit: rupees,
      calculation: `${pool} / ${setUps} * ${used} / ${made}`,
      working: [
        `Cost of a set-up = ${rupees(pool)} ÷ ${setUps} = ${rupees(rate)}`,
        `Cost per unit = ${used} × ${rupees(rate)} ÷ ${figure(made)} = ${rupees((used * rate) / made)}`,
      ],
      mistakes: [
        [pool / allMade, 'You spread the cost evenly over all units, as traditional costing does.'],
        [pool / made, 'You charged the whole pool to X.'],
        [(used * rate) / allMade, "You divided X's share by the whole plant's output."],
        [((setUps - used) * rate) / made, "You used the other products' set-ups."],
      ],
    };
  },
});

export const overheadOfOrder = defineFamily({
  draw(dice) {
    const [orders, tests] = [dice.between(200, 600, 100), dice.between(400, 1200, 200)];
    return {
      buying: orders * dice.between(300, 900, 50),
      orders,
      testing: tests * dice.between(100, 400, 50),
      tests,
      jobOrders: dice.between(4, 15),
      jobTests: dice.between(10, 30, 2),
    };
  },
  pose({ buying, orders, testing, tests, jobOrders, jobTests }) {
    const [perOrder, perTest] = [buying / orders, testing / tests];
    const total = jobOrders * perOrder + jobTests * perTest;
    return {
      stem: `Purchasing costs ${rupees(buying)} for ${orders} orders, and testing costs ${rupees(testing)} for ${figure(tests)} tests. Under activity-based costing, what is charged to a job that needs ${jobOrders} orders and ${jobTests} tests?`,
      unit: wholeRupees,
      calculation: `${jobOrders} * ${buying} / ${orders} + ${jobTests} * ${testing} / ${tests}`,
      working: [
        `Cost of an order = ${rupees(buying)} ÷ ${orders} = ${rupees(perOrder)}`,
        `Cost of a test = ${rupees(testing)} ÷ ${figure(tests)} = ${rupees(perTest)}`,
        `Charge = ${jobOrders} × ${rupees(perOrder)} + ${jobTests} × ${rupees(perTest)} = ${wholeRupees(total)}`,
      ],
      mistakes: [
        [
          ((buying + testing) * (jobOrders + jobTests)) / (orders + tests),
          'You merged the two pools into one rate. Each has its own driver.',
        ],
        [jobOrders * perTest + jobTests * perOrder, "You applied each rate to the other activity's driver."],
        [(jobOrders + jobTests) * (perOrder + perTest), 'You applied both rates to every order and every test.'],
        [jobOrders * perOrder, 'You left out testing.'],
        [jobTests * perTest, 'You left out purchasing.'],
      ],
    };
  },
});

const distortion = directed(wholeRupees, 'too much', 'too little');

export const costingDistortion = defineFamily({
  draw(dice) {
    const [hourShare, moveShare] = [dice.between(10, 80, 5), dice.between(10, 80, 5)];
    return hourShare === moveShare ? null : { pool: dice.between(200_000, 900_000, 50_000), hourShare, moveShare };
  },
  pose({ pool, hourShare, moveShare }) {
    const [absorbed, caused] = [(pool * hourShare) / 100, (pool * moveShare) / 100];
    const [gap, direction] = [absorbed - caused, Math.sign(absorbed - caused)];
    return {
      stem: `Handling costs of ${rupees(pool)} are driven by material moves but absorbed on labour hours. Product X takes ${hourShare}% of the hours and ${moveShare}% of the moves. Compared with activity-based costing, what is X charged?`,
      unit: distortion,
      calculation: `${pool} * (${hourShare} - ${moveShare}) / 100`,
      working: [
        `Charge on labour hours = ${rupees(pool)} × ${hourShare}% = ${rupees(absorbed)}`,
        `Charge on moves = ${rupees(pool)} × ${moveShare}% = ${rupees(caused)}`,
        `Difference = ${rupees(absorbed)} − ${rupees(caused)} = ${distortion(gap)}`,
      ],
      mistakes: [
        [direction * caused, 'You gave the whole activity-based charge, not the difference.'],
        [direction * absorbed, 'You gave the whole charge on labour hours, not the difference.'],
        [(gap * hourShare) / 100, "You applied the gap in shares to X's present charge. Apply it to the whole pool."],
        [
          (gap * moveShare) / 100,
          "You applied the gap in shares to X's activity-based charge. Apply it to the whole pool.",
        ],
      ],
    };
  },
});
