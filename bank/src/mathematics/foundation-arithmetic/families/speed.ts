import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure } from '@cma/bank/units.ts';

const km = (value: number) => `${fixed(1)(value)} km`;
const kmph = (value: number) => `${km(value)}/h`;
const metres = measure('metres');

export const distanceTravelled = defineFamily({
  draw: (dice) => ({
    speed: dice.between(30, 90, 6),
    hours: dice.between(2, 5),
    minutes: dice.oneOf([15, 20, 30, 40, 45]),
  }),
  pose({ speed, hours, minutes }) {
    const time = hours + minutes / 60;
    return {
      stem: `How far does a car travel in ${hours} hours ${minutes} minutes at ${speed} km/h?`,
      unit: km,
      calculation: `${speed} * (${hours} + ${minutes} / 60)`,
      working: [
        'Distance is speed × time, with the time in hours.',
        `Distance = ${speed} × (${hours} + ${minutes} ÷ 60) = ${km(speed * time)}`,
      ],
      mistakes: [
        [speed * (hours + minutes / 100), `You wrote the time as ${hours}.${minutes} hours. An hour has 60 minutes.`],
        [speed * hours, `You left out the ${minutes} minutes.`],
        [speed * (hours + 1), `You rounded the time up to ${hours + 1} hours.`],
        [
          speed * hours + minutes,
          'You added the minutes as kilometres. Change them to hours and multiply by the speed.',
        ],
      ],
    };
  },
});

export const roundTripSpeed = defineFamily({
  draw(dice) {
    const out = dice.between(20, 60, 5);
    return { out, back: out + dice.between(15, 50, 5) };
  },
  pose({ out, back }) {
    const answer = (2 * out * back) / (out + back);
    return {
      stem: `A van goes to a town at ${out} km/h and returns by the same road at ${back} km/h. What is its average speed for the whole journey?`,
      unit: kmph,
      calculation: `2 * ${out} * ${back} / (${out} + ${back})`,
      working: [
        'Average speed is total distance ÷ total time. For equal distances at speeds x and y, this is 2xy ÷ (x + y).',
        `2xy = 2 × ${out} × ${back} = ${figure(2 * out * back)}`,
        `Average speed = ${figure(2 * out * back)} ÷ ${out + back} = ${kmph(answer)}`,
      ],
      mistakes: [
        [(out + back) / 2, 'You averaged the speeds. More time is spent at the lower speed.'],
        [answer / 2, 'You divided the one-way distance by the time for both ways.'],
        [out + back, 'You added the speeds, as for two vehicles approaching each other.'],
        [back - out, 'You subtracted the speeds, as for one vehicle overtaking another.'],
      ],
    };
  },
});

export const platformLength = defineFamily({
  draw(dice) {
    const [train, speed, time] = [dice.between(100, 300, 10), dice.between(36, 90, 18), dice.between(18, 40, 2)];
    return (speed * time) / 3.6 >= 2 * train + 40 ? { train, speed, time } : null;
  },
  pose({ train, speed, time }) {
    const perSecond = (speed * 5) / 18;
    const covered = perSecond * time;
    return {
      stem: `A train ${train} metres long, running at ${speed} km/h, passes a platform completely in ${time} seconds. How long is the platform?`,
      unit: metres,
      calculation: `${speed} * 5 / 18 * ${time} - ${train}`,
      working: [
        "The train covers its own length as well as the platform's.",
        `Speed in metres a second = ${speed} × 5 ÷ 18 = ${figure(perSecond)}`,
        `Platform = ${figure(perSecond)} × ${time} − ${train} = ${metres(covered - train)}`,
      ],
      mistakes: [
        [covered, "That is the whole distance covered. Take off the train's length."],
        [covered + train, "You added the train's length. It is part of the distance covered."],
        [speed * time - train, 'You did not change km/h to metres a second. Multiply by 5/18.'],
        [covered - 2 * train, "You took off the train's length at both ends. It counts once."],
      ],
    };
  },
});
