import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const savingFromNewRoute = defineFamily({
  draw(dice) {
    const [px, qx, qy] = [dice.between(7, 14), dice.between(4, 12), dice.between(8, 15)];
    const py = px + qy - qx - dice.between(2, 6);
    const [onPx, onQx, onQy] = [dice.between(40, 120, 10), dice.between(10, 30, 10), dice.between(40, 120, 10)];
    return py < 2 || py >= qy || onPx === onQy ? null : { px, py, qx, qy, onPx, onQx, onQy };
  },
  pose({ px, py, qx, qy, onPx, onQx, onQy }) {
    const [each, moved] = [px + qy - py - qx, Math.min(onPx, onQy)];
    return {
      stem: `Plant P sends ${onPx} units to depot X at ${rupees(px)} each. Plant Q sends ${onQx} to X at ${rupees(qx)} and ${onQy} to Y at ${rupees(qy)}. The unused route from P to Y costs ${rupees(py)}. With the same supplies and demands, what is the most that can be saved?`,
      unit: wholeRupees,
      calculation: `(${px} + ${qy} - ${py} - ${qx}) * ${moved}`,
      working: [
        'Trace the loop. Each unit added from P to Y means one fewer from P to X, one more from Q to X and one fewer from Q to Y.',
        `Saving a unit = ${rupees(px)} + ${rupees(qy)} − ${rupees(py)} − ${rupees(qx)} = ${rupees(each)}`,
        `The smaller of the two loads that shrink is ${moved} units.`,
        `Saving = ${moved} × ${rupees(each)} = ${wholeRupees(moved * each)}`,
      ],
      mistakes: [
        [onQx * each, 'You moved the smallest load in the whole loop. Only the routes that lose units set the limit.'],
        [
          Math.max(onPx, onQy) * each,
          'You moved the larger of the loads that shrink, which would make the other negative.',
        ],
        [(qy - py) * moved, 'You compared the two routes to Y alone. The supplies to X must change too.'],
        [each, 'You gave the saving on one unit. Move as many as the loop allows.'],
      ],
    };
  },
});
