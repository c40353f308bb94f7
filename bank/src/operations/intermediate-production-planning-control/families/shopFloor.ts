import { defineFamily } from '@cma/bank/family.ts';
import { added, ascending, drawSeries, listed } from '@cma/bank/figures/observations.ts';
import { sumOf, totalOf } from '@cma/bank/figures/statement.ts';
import { figure, fixed, percent, type Unit } from '@cma/bank/units.ts';

const minutes: Unit = (value) => `${fixed(2)(value)} minutes`;
const days: Unit = (value) => `${fixed(2)(value)} days`;
const share: Unit = (value) => `${fixed(1)(value)}%`;

const finishes = (times: number[]) => times.map((_, job) => totalOf(times.slice(0, job + 1)));
const meanFlow = (times: number[]) => totalOf(finishes(times)) / times.length;

export const standardTime = defineFamily({
  draw: (dice) => ({
    observed: dice.between(4, 30, 2),
    rating: dice.oneOf([80, 90, 110, 120, 125]),
    allowance: dice.oneOf([10, 12, 16, 20]),
  }),
  pose({ observed, rating, allowance }) {
    const normal = (observed * rating) / 100;
    const uplift = 1 + allowance / 100;
    return {
      stem: `A job's observed time is ${observed} minutes, and the worker is rated at ${percent(rating)}. Allowances are ${percent(allowance)} of normal time. What is the standard time?`,
      unit: minutes,
      calculation: `${observed} * ${rating} / 100 * (1 + ${allowance} / 100)`,
      working: [
        `Normal time = ${observed} × ${percent(rating)} = ${minutes(normal)}`,
        `Standard time = ${figure(normal)} × (1 + ${percent(allowance)}) = ${minutes(normal * uplift)}`,
      ],
      mistakes: [
        [normal, 'You stopped at normal time. Add the allowances.'],
        [observed * uplift, 'You left out the rating. Turn observed time into normal time first.'],
        [((observed * 100) / rating) * uplift, 'You divided by the rating. Multiply the observed time by it.'],
        [normal * (1 - allowance / 100), 'You deducted the allowances. They are added to normal time.'],
        [normal / (1 - allowance / 100), 'You took the allowances as a share of standard time, not of normal time.'],
      ],
    };
  },
});

export const averageFlowTime = defineFamily({
  draw(dice) {
    const times = drawSeries(dice, 4, 2, 12);
    return new Set(times).size === times.length ? { times } : null;
  },
  pose({ times }) {
    const order = ascending(times);
    const flow = meanFlow(order);
    const meanTime = totalOf(times) / times.length;
    return {
      stem: `Four jobs reach an idle machine together, and need these days of work: ${listed(times)}. What is their average flow time under the shortest processing time rule?`,
      unit: days,
      calculation: `${sumOf(finishes(order))} / ${times.length}`,
      working: [
        `Shortest first, the order is ${listed(order)}, so the jobs finish on days ${listed(finishes(order))}.`,
        `Average flow time = (${added(finishes(order))}) ÷ ${times.length} = ${days(flow)}`,
      ],
      mistakes: [
        [meanTime, 'You averaged the processing times. Flow time also includes the wait for earlier jobs.'],
        [meanFlow(times), 'You took the jobs in the order given. Put the shortest first.'],
        [meanFlow(order.toReversed()), 'You put the longest job first. Start with the shortest.'],
        [flow - meanTime, "You averaged the waits. Flow time also includes each job's own processing."],
        [totalOf(times), 'You found the time to finish all the jobs. Average their four finishing times.'],
      ],
    };
  },
});

export const lineEfficiency = defineFamily({
  draw(dice) {
    const times = drawSeries(dice, 4, 3, 12);
    return new Set(times).size >= 3 ? { times } : null;
  },
  pose({ times }) {
    const [work, cycle, fastest] = [totalOf(times), Math.max(...times), Math.min(...times)];
    const efficiency = (work / (times.length * cycle)) * 100;
    return {
      stem: `The four stations of a line take these minutes for each unit: ${listed(times)}. The line runs as fast as they allow. What is its balance efficiency?`,
      unit: share,
      calculation: `${sumOf(times)} / (${times.length} * ${cycle}) * 100`,
      working: [
        `The slowest station sets the cycle time, which is ${cycle} minutes.`,
        `Total task time = ${added(times)} = ${work} minutes`,
        `Efficiency = ${work} ÷ (${times.length} × ${cycle}) × 100 = ${share(efficiency)}`,
      ],
      mistakes: [
        [100 - efficiency, 'You found the balance delay, the idle share. Efficiency is the rest.'],
        [(fastest / cycle) * 100, 'You compared the fastest station with the slowest. Use the work of all four.'],
        [
          100 - ((cycle - fastest) / (times.length * cycle)) * 100,
          'You counted the idle time of the fastest station alone. Every station below the cycle time has some.',
        ],
        [
          100 - ((times.length * cycle - work) / work) * 100,
          'You measured the idle time against the task time. Measure it against stations × cycle time.',
        ],
        [(cycle / work) * 100, "You found the slowest station's share of the work, which is not efficiency."],
      ],
    };
  },
});
