import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, measure, percent, round, rupees, variance, wholeRupees } from '@cma/bank/units.ts';

const hours = measure('hours', 2);
const wholeHours = measure('hours');
const RULE =
  'Each time cumulative output doubles, the average time for all units so far falls to the learning rate of what it was.';

const drawCurve = (dice: Dice) => ({ first: dice.between(200, 1000, 50), rate: dice.oneOf([70, 75, 80, 85, 90]) });

const curveOf = (rate: number) => `a cumulative average time learning curve of ${rate}%`;

/** Time for all units so far, after output has doubled this many times from one unit. */
const totalAfter = (first: number, rate: number, doublings: number) => first * ((2 * rate) / 100) ** doublings;

const totalStep = (first: number, rate: number, doublings: number) =>
  `Time for the first ${2 ** doublings} = ${2 ** doublings} × ${figure(first)} × ${rate / 100}^${doublings} = ${hours(totalAfter(first, rate, doublings))}`;

export const timeForFurtherUnits = defineFamily({
  draw: (dice) => ({ ...drawCurve(dice), done: dice.between(1, 2), wage: dice.between(100, 250, 25) }),
  pose({ first, rate, done, wage }) {
    const made = 2 ** done;
    const further = made * 3;
    const [before, after] = [totalAfter(first, rate, done), totalAfter(first, rate, done + 2)];
    return {
      stem: `The first unit of a new machine took ${hours(first)}, at ${rupees(wage)} an hour. The work follows ${curveOf(rate)}. So far ${made} units have been built. How long will the next ${further} units take in all, to the nearest hour?`,
      unit: wholeHours,
      calculation: `${made * 4} * ${first} * ${rate / 100} ^ ${done + 2} - ${made} * ${first} * ${rate / 100} ^ ${done}`,
      working: [
        `${RULE} The wage rate plays no part.`,
        totalStep(first, rate, done + 2),
        totalStep(first, rate, done),
        `Time for the next ${figure(further)} = ${figure(after)} − ${figure(before)} = ${wholeHours(after - before)}`,
      ],
      mistakes: [
        [after, `You found the time for all ${made * 4} units. Take off the time for the ${made} already built.`],
        [after - first, `You took off only the first unit. Take off all ${made} already built.`],
        [before * 3, `You used the average of the first ${made} units. Learning goes on after them.`],
        [
          totalAfter(first, rate, done + 1) - before,
          `You doubled output once. Going from ${made} to ${made * 4} units doubles it twice.`,
        ],
        [after / (made * 4), `You stopped at the average time for ${made * 4} units. Work with total times.`],
      ],
    };
  },
});

export const learningRate = defineFamily({
  draw(dice) {
    const [first, doublings] = [dice.between(200, 1000, 50), dice.between(2, 3)];
    // At most 85%, so that no mistake gives a rate over 100%.
    const further = round(totalAfter(first, dice.between(70, 85), doublings)) - first;
    return { first, doublings, further, material: dice.between(20_000, 60_000, 5000) };
  },
  pose({ first, doublings, further, material }) {
    const count = 2 ** doublings;
    const average = (first + further) / count;
    const fall = average / first;
    const rateFrom = (ratio: number, steps: number) => 100 * ratio ** (1 / steps);
    const rate = rateFrom(fall, doublings);
    return {
      stem: `The first batch of a product took ${hours(first)}, and the next ${count - 1} batches took ${hours(further)} in all. Each batch used material costing ${rupees(material)}. Under the cumulative average time model, what is the learning rate (the ratio of the new average to the old at each doubling), to the nearest per cent?`,
      unit: (value) => percent(round(value)),
      calculation: `100 * ((${first} + ${further}) / ${count} / ${first}) ^ (1 / ${doublings})`,
      working: [
        `${RULE} Material plays no part.`,
        `Average for ${count} batches = (${figure(first)} + ${figure(further)}) ÷ ${count} = ${hours(average)}`,
        `Going from 1 batch to ${count} doubles output ${doublings} times.`,
        `Learning rate = (${figure(average)} ÷ ${figure(first)})^(1 ÷ ${doublings}) = ${percent(round(rate))}`,
      ],
      mistakes: [
        [
          100 * fall,
          `You stopped at the ratio of the two averages. It covers ${doublings} doublings, so take its root.`,
        ],
        [100 - rate, 'You gave the fall in the average at each doubling. The learning rate is the share that remains.'],
        [
          rateFrom(further / (count - 1) / first, doublings),
          'You averaged only the later batches. The cumulative average includes the first.',
        ],
        [
          rateFrom(fall, count),
          `You took one step for each of the ${count} batches. Count doublings: there are ${doublings}.`,
        ],
        [
          rateFrom(fall, doublings + 1),
          `You counted the first batch as a doubling. Output doubles only ${doublings} times.`,
        ],
      ],
    };
  },
});

export const timeForOneUnit = defineFamily({
  draw: (dice) => ({ ...drawCurve(dice), nth: dice.between(5, 12) }),
  pose({ first, rate, nth }) {
    const index = round(Math.log2(rate / 100), 3);
    const factor = (count: number) => round(count ** index, 4);
    const total = (count: number) => count * first * factor(count);
    const time = total(nth) - total(nth - 1);
    const table = [nth - 1, nth, nth + 1].map((count) => `${figure(factor(count), 4)} for ${count} units`).join(', ');
    return {
      stem: `The first unit of a product took ${hours(first)}. Its cumulative average time is Y = aXᵇ, where b is ${figure(index, 3)} (a learning rate of ${rate}%). Take Xᵇ as ${table}. How long will the ${nth}th unit alone take, to the nearest hour?`,
      unit: wholeHours,
      calculation: `${first} * (${nth} * ${factor(nth)} - ${nth - 1} * ${factor(nth - 1)})`,
      working: [
        'The formula gives an average. The time for one unit is the difference between two total times.',
        ...[nth, nth - 1].map(
          (count) =>
            `Time for ${count} units = ${count} × ${figure(first)} × ${factor(count)} = ${hours(total(count))}`,
        ),
        `Time for the ${nth}th unit = ${figure(total(nth))} − ${figure(total(nth - 1))} = ${wholeHours(time)}`,
      ],
      mistakes: [
        [first * factor(nth), `You gave the average for ${nth} units. The latest unit takes less than the average.`],
        [total(nth), `You gave the total for ${nth} units. Take off the total for ${nth - 1}.`],
        [(first * rate) / 100, 'You applied the learning rate once. That is the average for the first two units.'],
        [first * (factor(nth - 1) - factor(nth)), 'You subtracted the two averages. Turn each into a total first.'],
        [
          total(nth + 1) - total(nth),
          `You found the time for the ${nth + 1}th unit. Use the totals for ${nth} and ${nth - 1} units.`,
        ],
      ],
    };
  },
});

export const repeatOrderPrice = defineFamily({
  draw: (dice) => ({
    ...drawCurve(dice),
    material: dice.between(20_000, 60_000, 5000),
    wage: dice.between(100, 200, 20),
    overhead: dice.between(40, 80, 10),
    tooling: dice.between(30_000, 90_000, 6000),
    markUp: dice.oneOf([20, 25, 30]),
  }),
  pose({ first, rate, material, wage, overhead, tooling, markUp }) {
    const all = totalAfter(first, rate, 2);
    const time = all - first;
    const costFor = (spent: number) => 3 * material + spent * (wage + overhead);
    const priced = (cost: number) => (cost * (100 + markUp)) / 100;
    const cost = costFor(time);
    return {
      stem: `A yard's first boat took ${hours(first)}, material of ${rupees(material)}, and reusable moulds costing ${rupees(tooling)} that were recovered in its price. Labour costs ${rupees(wage)} an hour, variable overhead is ${rupees(overhead)} a labour hour, and labour follows ${curveOf(rate)}. What total price should be quoted for 3 more boats, at variable cost plus ${markUp}%, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `(3 * ${material} + (4 * ${first} * ${rate / 100} ^ 2 - ${first}) * (${wage} + ${overhead})) * ${100 + markUp} / 100`,
      working: [
        'Learning cuts labour hours and the overhead that varies with them, but not material. The moulds are sunk.',
        totalStep(first, rate, 2),
        `Time for 3 more = ${figure(all)} − ${figure(first)} = ${hours(time)}`,
        `Variable cost = 3 × ${rupees(material)} + ${figure(time)} × (${rupees(wage)} + ${rupees(overhead)}) = ${rupees(cost)}`,
        `Price = ${rupees(cost)} × ${100 + markUp}% = ${wholeRupees(priced(cost))}`,
      ],
      mistakes: [
        [
          priced(costFor((all * 3) / 4)),
          'You used the average time of all 4 boats, which includes the slow first boat. Take its time off the total.',
        ],
        [priced(costFor(3 * first)), "You allowed the first boat's time for each new one, with no learning."],
        [priced(cost + tooling), 'You charged for the moulds again. They are sunk, and already recovered.'],
        [priced(cost - time * overhead), 'You left out the variable overhead on the labour hours.'],
        [
          priced(cost - 3 * material + (material * time) / first),
          'You applied learning to material as well. Each boat needs the same material.',
        ],
      ],
    };
  },
});

export const efficiencyAfterLearning = defineFamily({
  draw(dice) {
    const { first, rate } = drawCurve(dice);
    const [doublings, wage] = [dice.between(3, 4), dice.between(100, 200, 10)];
    const share = 1 + dice.oneOf([-1, 1]) * dice.between(0.1, 0.3, 0.02);
    const worked = round((totalAfter(first, rate, doublings) * share) / 10) * 10;
    return { first, rate, doublings, wage, worked, paid: wage + dice.oneOf([-12, -8, -6, 6, 8, 12]) };
  },
  pose({ first, rate, doublings, wage, worked, paid }) {
    const count = 2 ** doublings;
    const allowed = totalAfter(first, rate, doublings);
    const standard = round(allowed);
    const against = (time: number) => (round(time) - worked) * wage;
    return {
      stem: `A standard of ${hours(first)} a unit at ${rupees(wage)} an hour was set from the first unit, before it was known that the work follows ${curveOf(rate)}. The first ${count} units took ${hours(worked)} in all, paid at ${rupees(paid)} an hour. With the total standard time revised for learning and rounded to the nearest hour, what is the labour efficiency variance?`,
      unit: variance,
      calculation: `(${standard} - ${worked}) * ${wage}`,
      working: [
        'Judge the hours worked against the time that the curve allows, at the standard rate. Taking longer is adverse.',
        totalStep(first, rate, doublings),
        `Efficiency variance = (${figure(standard)} − ${figure(worked)}) × ${rupees(wage)} = ${variance(against(allowed))}`,
      ],
      mistakes: [
        [
          against(count * first),
          'You used the original standard. Most of that gain is only the learning that was to be expected.',
        ],
        [
          against(totalAfter(first, rate, doublings - 1) * 2),
          `You applied the learning rate ${doublings - 1} times. Reaching ${count} units takes ${doublings} doublings.`,
        ],
        [
          (standard - worked) * paid,
          'You valued the hours at the rate paid. Efficiency is valued at the standard rate.',
        ],
        [(wage - paid) * worked, 'You found the rate variance, which compares rates, not hours.'],
        [
          standard * wage - worked * paid,
          'You found the total labour cost variance, which includes rate as well as efficiency.',
        ],
      ],
    };
  },
});
