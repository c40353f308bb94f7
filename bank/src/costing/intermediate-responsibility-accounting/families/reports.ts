import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const controllableProfit = defineFamily({
  draw: (dice) => ({
    contribution: dice.between(400_000, 800_000, 20_000),
    fixedCost: dice.between(150_000, 250_000, 10_000),
    imposed: dice.between(30_000, 70_000, 5000),
    headOffice: dice.between(40_000, 100_000, 10_000),
  }),
  pose({ contribution, fixedCost, imposed, headOffice }) {
    const controllable = fixedCost - imposed;
    return {
      stem: `A division's contribution is ${rupees(contribution)}. Its own fixed costs are ${rupees(fixedCost)}, of which ${rupees(imposed)} are beyond its manager's control. It is also apportioned ${rupees(headOffice)} of head-office costs. What is its controllable profit?`,
      unit: wholeRupees,
      calculation: `${contribution} - (${fixedCost} - ${imposed})`,
      working: [
        totalLine('Controllable fixed costs', [fixedCost, -imposed]),
        totalLine('Controllable profit', [contribution, -controllable]),
      ],
      mistakes: [
        [
          contribution - fixedCost,
          "You took off all the division's fixed costs, including those beyond the manager's control.",
        ],
        [contribution - fixedCost - headOffice, 'You found the net profit after every cost.'],
        [contribution - imposed, 'You took off the uncontrollable part instead of the controllable part.'],
        [contribution, 'You treated all fixed costs as uncontrollable.'],
        [contribution - controllable - headOffice, 'You took off head-office costs, which the manager cannot control.'],
      ],
    };
  },
});
