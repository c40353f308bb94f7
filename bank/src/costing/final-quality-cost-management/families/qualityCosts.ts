import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const costOfPoorQuality = defineFamily({
  draw: (dice) => ({
    training: dice.between(20_000, 60_000, 5000),
    testing: dice.between(30_000, 90_000, 5000),
    rework: dice.between(60_000, 150_000, 10_000),
    warranty: dice.between(80_000, 200_000, 10_000),
    failing: dice.oneOf([true, false]),
  }),
  pose({ training, testing, rework, warranty, failing }) {
    const [good, bad] = [
      [training, testing],
      [rework, warranty],
    ];
    const [wanted, other] = failing ? [bad, good] : [good, bad];
    const name = failing ? 'non-conformance' : 'conformance';
    return {
      stem: `A plant spent ${rupees(rework)} on rework, ${rupees(training)} on quality training, ${rupees(warranty)} on warranty repairs and ${rupees(testing)} on routine product testing. What is its cost of ${name}?`,
      unit: wholeRupees,
      calculation: sumOf(wanted),
      working: [
        'Prevention (training) and appraisal (testing) are costs of conformance. Failures (rework and warranty repairs) are costs of non-conformance.',
        totalLine(`Cost of ${name}`, wanted),
      ],
      mistakes: [
        [
          totalOf(wanted) + (failing ? testing : -testing),
          'You treated testing as a failure. It is appraisal, a cost of conformance.',
        ],
        [
          totalOf(other),
          `You added the costs of ${failing ? 'prevention and appraisal' : 'failure'}, which are the other group.`,
        ],
        [totalOf([...good, ...bad]), 'You gave the total cost of quality, which holds both groups.'],
        [
          totalOf(wanted) + (failing ? -rework : rework),
          'You treated rework as a cost of conformance. It is an internal failure.',
        ],
      ],
    };
  },
});
