import { defineFamily } from '@cma/bank/family.ts';
import { added, ascending, drawSeries, listed, valueAt } from '@cma/bank/figures/observations.ts';
import { hours } from '@cma/bank/figures/quantities.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const WORKERS = ['P', 'Q', 'R'];
/** Each plan lists the jobs of the three workers. */
const PLANS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

const costsOf = (table: number[][], plan: number[]) => plan.map((job, worker) => valueAt(valueAt(table, worker), job));
const byJob = (table: number[][]) => table.map((_, job) => table.map((row) => valueAt(row, job)));
const leastOfEach = (table: number[][]) => totalOf(table.map((row) => Math.min(...row)));

/** The total when each row in turn takes its cheapest free column. */
function inTurn(table: number[][]): number {
  const taken = new Set<number>();
  let total = 0;
  for (const row of table) {
    const free = row.map((cost, column) => (taken.has(column) ? Infinity : cost));
    const least = Math.min(...free);
    taken.add(free.indexOf(least));
    total += least;
  }
  return total;
}

export const cheapestAllotment = defineFamily({
  draw(dice) {
    // Jobs differ in size and workers in speed, so that the short cuts compete for the same cells.
    const sizes = drawSeries(dice, 3, 6, 24);
    const table = WORKERS.map(() => {
      const slowness = dice.between(0, 12);
      return sizes.map((size) => size + slowness + dice.between(0, 12));
    });
    return [...table, ...byJob(table)].some((line) => new Set(line).size < 3) ? null : { table };
  },
  pose({ table }) {
    const totals = PLANS.map((plan) => totalOf(costsOf(table, plan)));
    const least = Math.min(...totals);
    const best = valueAt(PLANS, totals.indexOf(least));
    return {
      stem: `Three workers would take these hours on jobs 1, 2 and 3.\n${table.map((row, worker) => `${valueAt(WORKERS, worker)}: ${listed(row)}`).join('\n')}\nEach must do a different job. What is the least total time?`,
      unit: hours,
      calculation: added(costsOf(table, best)),
      working: [
        `Use the Hungarian method, or list the six possible plans, whose totals are ${listed(ascending(totals))}.`,
        `The best gives ${best.map((job, worker) => `job ${job + 1} to ${valueAt(WORKERS, worker)}`).join(', ')}.`,
        `Total = ${added(costsOf(table, best))} = ${hours(least)}`,
      ],
      mistakes: [
        [
          inTurn(table),
          'You let each worker in turn take the quickest job left. An early choice can force a slow one later.',
        ],
        [leastOfEach(table), "You added each worker's best time, which gives one job to two workers."],
        [leastOfEach(byJob(table)), "You added each job's best time, which gives one worker two jobs."],
        [Math.max(...totals), 'You found the greatest total, as for a table of profits.'],
      ],
    };
  },
});
