import { defineFamily } from '@cma/bank/family.ts';
import { fixed } from '@cma/bank/units.ts';

const whole = fixed(0);

export const cornerPointMaximum = defineFamily({
  draw(dice) {
    const [x, y] = [dice.between(3, 12), dice.between(3, 12)];
    const [xMost, yMost] = [x + dice.between(1, 5), y + dice.between(1, 5)];
    const [xProfit, yProfit] = [dice.between(2, 9), dice.between(2, 9)];
    // The inner corner is then the single best, which also makes the region convex.
    const innerIsBest = xProfit * x + yProfit * y > Math.max(xProfit * xMost, yProfit * yMost);
    return innerIsBest ? { x, y, xMost, yMost, xProfit, yProfit } : null;
  },
  pose({ x, y, xMost, yMost, xProfit, yProfit }) {
    const [onX, onY] = [xProfit * xMost, yProfit * yMost];
    const best = xProfit * x + yProfit * y;
    return {
      stem: `A feasible region has corners (0, 0), (${xMost}, 0), (${x}, ${y}) and (0, ${yMost}). What is the maximum of Z = ${xProfit}x + ${yProfit}y?`,
      unit: whole,
      calculation: `${xProfit} * ${x} + ${yProfit} * ${y}`,
      working: [
        'The maximum lies at a corner, so work out Z at each. It is 0 at the origin.',
        `At (${xMost}, 0), Z = ${xProfit} × ${xMost} = ${onX}`,
        `At (0, ${yMost}), Z = ${yProfit} × ${yMost} = ${onY}`,
        `The greatest is at (${x}, ${y}), where Z = ${xProfit} × ${x} + ${yProfit} × ${y} = ${whole(best)}`,
      ],
      mistakes: [
        [Math.max(onX, onY), 'You took the better corner on the axes. The corner with both variables gives more.'],
        [onX + onY, 'You combined the greatest x with the greatest y. That point is outside the region.'],
        [xProfit * y + yProfit * x, 'You swapped x and y at the best corner.'],
        [Math.min(onX, onY), 'You took the lowest value away from the origin. The maximum is wanted.'],
        [onX + onY + best, 'You added the values at all the corners. Take the greatest of them.'],
      ],
    };
  },
});
