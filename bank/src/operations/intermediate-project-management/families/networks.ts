import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const days = measure('days');
const twoPlaces = fixed(2);
const exactDays: Unit = (value) => `${twoPlaces(value)} days`;

interface Estimates {
  optimistic: number;
  likely: number;
  pessimistic: number;
}

const quote = ({ optimistic, likely, pessimistic }: Estimates) =>
  `An activity's optimistic, most likely and pessimistic times are ${optimistic}, ${likely} and ${pessimistic} days.`;

export const projectDuration = defineFamily({
  draw: (dice) => ({
    upper: [dice.between(2, 12), dice.between(2, 12)] as const,
    lower: [dice.between(2, 12), dice.between(2, 12)] as const,
    last: dice.between(2, 9),
  }),
  pose({ upper: [upperIn, upperOut], lower: [lowerIn, lowerOut], last }) {
    const [upper, lower] = [upperIn + upperOut, lowerIn + lowerOut];
    const longer = Math.max(upper, lower);
    const stageByStage = Math.max(upperIn, lowerIn) + Math.max(upperOut, lowerOut);
    return {
      stem: `A project's activities, with their days, are 1–2 (${upperIn}), 1–3 (${lowerIn}), 2–4 (${upperOut}), 3–4 (${lowerOut}) and 4–5 (${last}). What is the least time in which it can be finished?`,
      unit: days,
      calculation: `${longer} + ${last}`,
      working: [
        `Path through event 2 = ${upperIn} + ${upperOut} + ${last} = ${days(upper + last)}`,
        `Path through event 3 = ${lowerIn} + ${lowerOut} + ${last} = ${days(lower + last)}`,
        `The longer path is critical, so the project takes ${days(longer + last)}.`,
      ],
      mistakes: [
        [
          Math.min(upper, lower) + last,
          'You took the shortest path. Every path must be completed, so take the longest.',
        ],
        [upper + lower + last, 'You added all the activities. The two branches run side by side.'],
        [longer, 'You stopped at event 4. Add the closing activity.'],
        [stageByStage + last, 'You took the longer activity at each stage, but those two are not on one path.'],
      ],
    };
  },
});

export const totalFloat = defineFamily({
  draw(dice) {
    const [start, duration] = [dice.between(3, 16), dice.between(3, 12)];
    return { start, duration, finish: start + duration + dice.between(2, 14) };
  },
  pose({ start, duration, finish }) {
    return {
      stem: `An activity takes ${days(duration)}. Its earliest start is ${days(start)} into the project, and its latest finish is ${days(finish)} into it. What is its total float?`,
      unit: days,
      calculation: `${finish} - ${start} - ${duration}`,
      working: [
        'Total float is the latest finish, less the earliest start, less the duration.',
        `Total float = ${finish} − ${start} − ${duration} = ${days(finish - start - duration)}`,
      ],
      mistakes: [
        [finish - start, 'You found the whole time available. Deduct the duration of the activity.'],
        [finish - duration, 'You found the latest start. Deduct the earliest start from it.'],
        [start + duration, 'You found the earliest finish. Deduct it from the latest finish.'],
        [duration, 'You took the latest finish less the latest start, which is merely the duration.'],
        [
          finish - start - 2 * duration,
          'You took the latest start less the earliest finish. Compare start with start, or finish with finish.',
        ],
      ],
    };
  },
});

export const pertExpectedTime = defineFamily({
  draw(dice): Estimates {
    const optimistic = dice.between(2, 10);
    const likely = optimistic + dice.between(1, 7);
    return { optimistic, likely, pessimistic: likely + dice.between(1, 13) };
  },
  pose(estimates) {
    const { optimistic, likely, pessimistic } = estimates;
    const plain = optimistic + likely + pessimistic;
    const weighted = optimistic + 4 * likely + pessimistic;
    return {
      stem: `${quote(estimates)} What is its expected time under PERT?`,
      unit: exactDays,
      calculation: `(${optimistic} + 4 * ${likely} + ${pessimistic}) / 6`,
      working: [
        'PERT gives the three estimates weights of 1, 4 and 1.',
        `Expected time = (${optimistic} + 4 × ${likely} + ${pessimistic}) ÷ 6 = ${exactDays(weighted / 6)}`,
      ],
      mistakes: [
        [plain / 3, 'You took a simple average. The most likely time has a weight of 4.'],
        [likely, 'You took the most likely time. The expected time allows for the other two estimates.'],
        [plain / 6, 'You did not multiply the most likely time by 4.'],
        [weighted / 3, 'You divided by the three estimates. Divide by the total of the weights, 6.'],
        [(optimistic + pessimistic) / 2, 'You averaged the two extremes, and left out the most likely time.'],
      ],
    };
  },
});

export const activityVariance = defineFamily({
  draw(dice): Estimates {
    const optimistic = dice.between(2, 12);
    const range = dice.oneOf([3, 4, 8, 9, 10, 12, 15, 18]);
    return { optimistic, likely: optimistic + dice.between(1, range - 1), pessimistic: optimistic + range };
  },
  pose(estimates) {
    const { optimistic, likely, pessimistic } = estimates;
    const range = pessimistic - optimistic;
    return {
      stem: `${quote(estimates)} What is the variance of its time under PERT?`,
      unit: twoPlaces,
      calculation: `((${pessimistic} - ${optimistic}) / 6) ^ 2`,
      working: [
        'The standard deviation is a sixth of the range, and the variance is its square.',
        `Range = ${pessimistic} − ${optimistic} = ${days(range)}`,
        `Variance = (${range} ÷ 6)² = ${twoPlaces((range / 6) ** 2)}`,
      ],
      mistakes: [
        [range / 6, 'You found the standard deviation. Square it for the variance.'],
        [range ** 2 / 6, 'You squared the range but not the 6. Divide by 36.'],
        [((pessimistic + optimistic) / 6) ** 2, 'You added the two extreme times. Take their difference.'],
        [
          ((pessimistic - likely) / 6) ** 2,
          'You measured the range from the most likely time. Measure it from the optimistic time.',
        ],
      ],
    };
  },
});

export const crashCostSlope = defineFamily({
  draw(dice) {
    const [crashTime, saved] = [dice.between(4, 12), dice.between(2, 5)];
    const normalCost = dice.between(10_000, 60_000, 2000);
    const crashCost = normalCost + saved * dice.between(600, 3000, 200);
    return { normalTime: crashTime + saved, crashTime, normalCost, crashCost };
  },
  pose({ normalTime, crashTime, normalCost, crashCost }) {
    const [extra, saved] = [crashCost - normalCost, normalTime - crashTime];
    return {
      stem: `An activity normally takes ${days(normalTime)} and costs ${rupees(normalCost)}. Crashed to ${days(crashTime)}, it costs ${rupees(crashCost)}. What is its cost slope for each day saved?`,
      unit: wholeRupees,
      calculation: `(${crashCost} - ${normalCost}) / (${normalTime} - ${crashTime})`,
      working: [
        `Extra cost = ${rupees(crashCost)} − ${rupees(normalCost)} = ${rupees(extra)}`,
        `Time saved = ${normalTime} − ${crashTime} = ${days(saved)}`,
        `Cost slope = ${rupees(extra)} ÷ ${figure(saved)} = ${wholeRupees(extra / saved)}`,
      ],
      mistakes: [
        [extra, 'You stopped at the extra cost. Divide it by the days saved.'],
        [crashCost / saved, 'You divided the whole crash cost by the days saved. Use the extra cost.'],
        [extra / crashTime, 'You divided by the crash time. Divide by the days saved.'],
        [extra / normalTime, 'You divided by the normal time. Divide by the days saved.'],
        [crashCost / crashTime, 'You found the average daily cost when crashed. Use the changes in cost and time.'],
      ],
    };
  },
});
