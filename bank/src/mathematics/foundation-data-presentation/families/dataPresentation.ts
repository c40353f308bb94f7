import { defineFamily } from '@cma/bank/family.ts';
import { fixed, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { added, drawGrouped, groupedTable, valueAt } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const degrees = (value: number) => `${fixed(1)(value)} degrees`;

export const pieChartAngle = defineFamily({
  draw: (dice) => ({
    materials: dice.between(40_000, 90_000, 2000),
    labour: dice.between(20_000, 60_000, 2000),
    overheads: dice.between(10_000, 40_000, 2000),
  }),
  pose({ materials, labour, overheads }) {
    const total = materials + labour + overheads;
    const angle = (part: number) => (360 * part) / total;
    return {
      stem: `The cost of a job is made up of materials ${rupees(materials)}, labour ${rupees(labour)} and overheads ${rupees(overheads)}. In a pie chart of this cost, what is the central angle for labour?`,
      unit: degrees,
      calculation: `${labour} / ${total} * 360`,
      working: [
        'Each sector takes the same share of 360 degrees as its item has of the total.',
        `Total cost = ${[materials, labour, overheads].map((cost) => rupees(cost)).join(' + ')} = ${rupees(total)}`,
        `Angle for labour = ${rupees(labour)} ÷ ${rupees(total)} × 360 = ${degrees(angle(labour))}`,
      ],
      mistakes: [
        [angle(labour) / 3.6, "That is labour's percentage of the total. Multiply it by 3.6 to get degrees."],
        [angle(labour) / 2, 'You multiplied by 180. A full circle has 360 degrees.'],
        [angle(overheads), 'That is the angle for overheads.'],
        [angle(materials), 'That is the angle for materials.'],
        [360 - angle(labour), 'That is the angle for the other two items together.'],
        [(360 * labour) / (labour + materials), 'You left overheads out of the total. Divide by the whole cost.'],
      ],
    };
  },
});

export const cumulativePercentage = defineFamily({
  draw: (dice) => ({ ...drawGrouped(dice), classesBelow: dice.between(2, 3) }),
  pose({ classesBelow, ...grouped }) {
    const { start, width, frequencies } = grouped;
    const limit = start + classesBelow * width;
    const total = totalOf(frequencies);
    const upTo = (classes: number) => totalOf(frequencies.slice(0, classes));
    const share = (count: number) => (100 * count) / total;
    const below = upTo(classesBelow);
    return {
      stem: `A shop records how many minutes its deliveries take. Each class excludes its upper limit.\n${groupedTable(grouped, 'deliveries')}\nWhat percentage of deliveries take less than ${limit} minutes?`,
      unit: percent,
      calculation: `${below} / ${total} * 100`,
      working: [
        `The "less than" cumulative frequency at ${limit} adds every class that ends at or before ${limit}.`,
        `Cumulative frequency = ${added(frequencies.slice(0, classesBelow))} = ${below}`,
        `Total frequency = ${added(frequencies)} = ${total}`,
        `Percentage = ${below} ÷ ${total} × 100 = ${percent(share(below))}`,
      ],
      mistakes: [
        [
          share(valueAt(frequencies, classesBelow - 1)),
          `You used only the class that ends at ${limit}. Add the classes before it.`,
        ],
        [
          share(upTo(classesBelow - 1)),
          `You left out the class that ends at ${limit}. All its values are below ${limit}.`,
        ],
        [
          share(upTo(classesBelow + 1)),
          `You included the class that starts at ${limit}. None of its values is below ${limit}.`,
        ],
        [share(total - below), `That is the percentage that take ${limit} minutes or more.`],
        [below, `That is the number of deliveries. Divide by the total, ${total}, to get a percentage.`],
      ],
    };
  },
});

export const frequencyDensity = defineFamily({
  draw: (dice) => ({
    lower: dice.between(10, 50, 10),
    width: dice.oneOf([4, 5, 8, 10]),
    frequency: dice.between(12, 72),
    total: dice.between(120, 300, 20),
  }),
  pose({ lower, width, frequency, total }) {
    const upper = lower + width - 1;
    const unit = fixed(2);
    return {
      stem: `A distribution of ${total} observations has inclusive classes of whole numbers. The class ${lower}–${upper} has a frequency of ${frequency}, and the next class starts at ${upper + 1}. What is the frequency density of the class ${lower}–${upper}?`,
      unit,
      calculation: `${frequency} / ${width}`,
      working: [
        'Frequency density is frequency ÷ class width. The width is measured between class boundaries, which lie half a unit outside inclusive limits.',
        `Class width = ${upper + 0.5} − ${lower - 0.5} = ${width}`,
        `Frequency density = ${frequency} ÷ ${width} = ${unit(frequency / width)}`,
      ],
      mistakes: [
        [frequency / (width - 1), 'You measured the width between the class limits. Use the class boundaries.'],
        [frequency / total, 'That is the relative frequency. Density divides by the class width.'],
        [(100 * frequency) / total, 'That is the percentage frequency. Density divides by the class width.'],
        [frequency / ((lower + upper) / 2), 'You divided by the mid-value of the class instead of its width.'],
        [width / frequency, 'You divided the width by the frequency. It is the other way round.'],
        [total / width, 'You divided the total frequency by the width. Use the frequency of this class.'],
      ],
    };
  },
});

export const amountFromSector = defineFamily({
  draw: (dice) => ({ total: dice.between(18_000, 90_000, 3600), angle: dice.between(24, 96, 6) }),
  pose({ total, angle }) {
    const rent = (total * angle) / 360;
    return {
      stem: `In a pie chart of a family's spending of ${rupees(total)}, the sector for rent has an angle of ${angle} degrees. How much is spent on rent?`,
      unit: wholeRupees,
      calculation: `${total} * ${angle} / 360`,
      working: [
        'The whole circle of 360 degrees stands for the total.',
        `Rent = ${rupees(total)} × ${angle} ÷ 360 = ${wholeRupees(rent)}`,
      ],
      mistakes: [
        [(total * angle) / 100, 'You read the angle as a percentage. Divide it by 360.'],
        [2 * rent, 'You divided by 180. A full circle has 360 degrees.'],
        [total / 360, `That is the amount for one degree. Multiply it by ${angle}.`],
        [total / angle, "You divided the total by the angle. Multiply it by the angle's share of 360."],
        [total - rent, 'That is the spending on everything but rent.'],
      ],
    };
  },
});
