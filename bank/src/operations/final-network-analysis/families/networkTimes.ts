import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, percent } from '@cma/bank/units.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

export const delayWithoutKnockOn = defineFamily({
  draw: (dice) => ({
    start: dice.between(4, 15),
    duration: dice.between(4, 9),
    free: dice.between(5, 9),
    tailSlack: dice.between(2, 3),
    headSlack: dice.between(2, 6),
    late: dice.oneOf([true, false]),
  }),
  pose({ start, duration, free, tailSlack, headSlack, late }) {
    const unit = measure('days');
    const end = start + duration + free;
    const from = late ? start + tailSlack : start;
    return {
      stem: `An activity takes ${duration} days. Its start event has earliest and latest times of ${start} and ${start + tailSlack}, and its end event ${end} and ${end + headSlack}. If earlier work finishes as ${late ? 'late' : 'early'} as it may, how long can the activity slip without delaying the earliest start of later work?`,
      unit,
      calculation: `${end} - ${from} - ${duration}`,
      working: [
        `It can start at time ${from} and must end by time ${end}.`,
        `${late ? 'Independent' : 'Free'} float = ${end} − ${from} − ${duration} = ${unit(end - from - duration)}`,
      ],
      mistakes: [
        [free + headSlack, 'You found the total float. Using all of it would delay later work.'],
        late
          ? [free, 'You found the free float, which assumes that earlier work finishes early.']
          : [free - tailSlack, 'You found the independent float, which assumes that earlier work finishes late.'],
        [headSlack, 'You gave the slack of the end event, which is the interfering float.'],
        [tailSlack, 'You gave the slack of the start event.'],
        [end - from, "You did not deduct the activity's own duration."],
      ],
    };
  },
});

export const deadlineForConfidence = defineFamily({
  draw(dice) {
    const activities = dice
      .oneOf([
        [3, 4],
        [4, 3],
      ])
      .map((deviation) => {
        const least = dice.between(4, 12);
        return { least, likely: least + dice.oneOf([3, 6]), most: least + 6 * deviation };
      });
    return {
      activities,
      ...dice.oneOf([
        { chance: 90, z: 1.28 },
        { chance: 95, z: 1.65 },
        { chance: 99, z: 2.33 },
      ]),
    };
  },
  pose({ activities, chance, z }) {
    const unit = (value: number) => `${fixed(2)(value)} days`;
    const mean = totalOf(activities.map(({ least, likely, most }) => (least + 4 * likely + most) / 6));
    const deviations = activities.map(({ least, most }) => (most - least) / 6);
    const spread = Math.hypot(...deviations);
    const meanSum = activities.map(({ least, likely, most }) => `(${least} + 4 × ${likely} + ${most}) ÷ 6`).join(' + ');
    return {
      stem: `A project is two independent activities in sequence. Their optimistic, most likely and pessimistic times are ${activities.map(({ least, likely, most }) => `(${least}, ${likely}, ${most})`).join(' and ')} days. Under PERT, what duration has a ${percent(chance)} chance of being met (Z is ${z})?`,
      unit,
      calculation: `${meanSum} + ${z} * sqrt(${deviations.map((deviation) => `${deviation} ^ 2`).join(' + ')})`,
      working: [
        `Expected duration = ${meanSum} = ${figure(mean)}`,
        "Each activity's standard deviation is a sixth of its range, and their variances add.",
        `Standard deviation = √(${deviations.map((deviation) => `${deviation}²`).join(' + ')}) = ${figure(spread)}`,
        `Duration = ${figure(mean)} + ${z} × ${figure(spread)} = ${unit(mean + z * spread)}`,
      ],
      mistakes: [
        [mean + z * totalOf(deviations), 'You added the standard deviations. Add the variances and take the root.'],
        [mean + z * spread ** 2, 'You multiplied Z by the variance instead of the standard deviation.'],
        [mean, 'You gave the expected duration, which has just an even chance of being met.'],
        [
          totalOf(activities.map(({ likely }) => likely)) + z * spread,
          'You started from the most likely times instead of the expected times.',
        ],
      ],
    };
  },
});
