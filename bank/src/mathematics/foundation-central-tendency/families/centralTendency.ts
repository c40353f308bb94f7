import { defineFamily } from '@cma/bank/family.ts';
import { fixed, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { added, drawGrouped, groupedTable, valueAt, type Grouped } from '@cma/bank/figures/observations.ts';
import { totalOf } from '@cma/bank/figures/statement.ts';

const twoPlaces = fixed(2);

const marksTable = (grouped: Grouped) =>
  `The marks of a batch in a test are grouped as follows.\n${groupedTable(grouped, 'students')}`;

export const combinedMean = defineFamily({
  draw(dice) {
    const [skilled, unskilled] = [dice.between(20, 90, 5), dice.between(20, 90, 5)];
    const [skilledWage, restWage] = [dice.between(900, 1400, 20), dice.between(450, 700, 10)];
    const overallWage = round((skilled * skilledWage + unskilled * restWage) / (skilled + unskilled), -1);
    return { skilled, unskilled, skilledWage, overallWage };
  },
  pose({ skilled, unskilled, skilledWage, overallWage }) {
    const workers = skilled + unskilled;
    const [wholeBill, skilledBill] = [workers * overallWage, skilled * skilledWage];
    const rest = wholeBill - skilledBill;
    return {
      stem: `The mean daily wage of ${workers} workers is ${rupees(overallWage)}. The ${skilled} skilled workers among them have a mean daily wage of ${rupees(skilledWage)}. What is the mean daily wage of the rest, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `(${workers} * ${overallWage} - ${skilled} * ${skilledWage}) / ${unskilled}`,
      working: [
        'Means cannot be subtracted, but totals can. Turn each mean into a total.',
        `Wages of all workers = ${workers} × ${rupees(overallWage)} = ${rupees(wholeBill)}`,
        `Wages of skilled workers = ${skilled} × ${rupees(skilledWage)} = ${rupees(skilledBill)}`,
        `Mean of the other ${unskilled} = (${rupees(wholeBill)} − ${rupees(skilledBill)}) ÷ ${unskilled} = ${wholeRupees(rest / unskilled)}`,
      ],
      mistakes: [
        [
          2 * overallWage - skilledWage,
          'You treated the overall mean as the simple average of two means. The groups differ in size.',
        ],
        [rest / workers, `You divided the remaining wages by all ${workers} workers. Only ${unskilled} earn them.`],
        [
          rest / skilled,
          `You divided the remaining wages by the ${skilled} skilled workers. The other ${unskilled} earn them.`,
        ],
        [
          (wholeBill + skilledBill) / (workers + skilled),
          'You combined the two means. The skilled workers are already part of the whole.',
        ],
        [wholeBill / unskilled, "You did not take off the skilled workers' wages before dividing."],
        [skilledWage - overallWage, 'You subtracted one mean from the other. Work with total wages.'],
      ],
    };
  },
});

export const groupedMedian = defineFamily({
  draw: drawGrouped,
  pose(grouped) {
    const { start, width, frequencies } = grouped;
    const half = totalOf(frequencies) / 2;
    // The draw makes the middle class hold the median: its frequency outweighs any gap between the two tails.
    const [lower, before, own] = [start + 2 * width, totalOf(frequencies.slice(0, 2)), valueAt(frequencies, 2)];
    const into = ((half - before) / own) * width;
    const arithmetic = `${lower} + (${half} − ${before}) ÷ ${own} × ${width}`;
    return {
      stem: `${marksTable(grouped)}\nWhat is the median, taking its position as N ÷ 2?`,
      unit: twoPlaces,
      calculation: arithmetic,
      working: [
        'The median is l + (N ÷ 2 − cf) ÷ f × h, where cf is the cumulative frequency before the median class.',
        `N ÷ 2 = (${added(frequencies)}) ÷ 2 = ${half}`,
        `The cumulative frequency is ${before} at ${lower} and ${before + own} at ${lower + width}, so the median class is ${lower}–${lower + width}.`,
        `Median = ${arithmetic} = ${twoPlaces(lower + into)}`,
      ],
      mistakes: [
        [
          lower + into - width,
          'You used the cumulative frequency of the median class itself. Use that of the class before it.',
        ],
        [lower + into / width, `You did not multiply by the class width, ${width}.`],
        [
          lower + ((half - before) / (before + own)) * width,
          'You divided by the cumulative frequency of the median class. Divide by its own frequency.',
        ],
        [lower + width + into, 'You started from the upper limit of the median class. Start from its lower limit.'],
        [lower + width / 2 + into, 'You started from the mid-value of the median class. Start from its lower limit.'],
        [
          lower + ((half - valueAt(frequencies, 1)) / own) * width,
          'You subtracted only the frequency of the class before. Subtract the cumulative frequency.',
        ],
      ],
    };
  },
});

export const groupedMode = defineFamily({
  draw: drawGrouped,
  pose(grouped) {
    const { start, width, frequencies } = grouped;
    const lower = start + 2 * width;
    const [before, own, after] = [valueAt(frequencies, 1), valueAt(frequencies, 2), valueAt(frequencies, 3)];
    const share = (own - before) / (2 * own - before - after);
    const arithmetic = `${lower} + (${own} − ${before}) ÷ (2 × ${own} − ${before} − ${after}) × ${width}`;
    return {
      stem: `${marksTable(grouped)}\nWhat is the mode, by the interpolation formula?`,
      unit: twoPlaces,
      calculation: arithmetic,
      working: [
        `The modal class is ${lower}–${lower + width}, which has the highest frequency.`,
        'The mode is l + (f1 − f0) ÷ (2f1 − f0 − f2) × h, where f0 and f2 are the frequencies just before and after it.',
        `Mode = ${arithmetic} = ${twoPlaces(lower + share * width)}`,
      ],
      mistakes: [
        [
          lower + (1 - share) * width,
          'You swapped the neighbouring frequencies. The numerator uses the class before the modal class.',
        ],
        [lower + share, `You did not multiply by the class width, ${width}.`],
        [
          lower + ((own - before) / (2 * own - before + after)) * width,
          'You added f2 in the denominator. Both neighbouring frequencies are subtracted.',
        ],
        [
          lower + width + share * width,
          'You started from the upper limit of the modal class. Start from its lower limit.',
        ],
        [
          lower + width / 2 + share * width,
          'You started from the mid-value of the modal class. Start from its lower limit.',
        ],
        [
          lower + width / 2,
          'That is the mid-value of the modal class. The mode leans towards the more frequent neighbour.',
        ],
        [own, 'That is the highest frequency. The mode is a mark, not a number of students.'],
      ],
    };
  },
});
