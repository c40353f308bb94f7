import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, signed, wholeRupees } from '@cma/bank/units.ts';

const payoff = signed(wholeRupees);

/** Chances are drawn in per cent, so that the arithmetic stays in whole numbers. */
const chance = (inHundred: number) => figure(inHundred / 100);

export const expectedMonetaryValue = defineFamily({
  draw(dice) {
    const [gain, loss, odds] = [
      dice.between(60_000, 200_000, 10_000),
      dice.between(20_000, 50_000, 5000),
      dice.oneOf([30, 40, 60, 70, 80]),
    ];
    return gain * odds > loss * (100 - odds) ? { gain, loss, odds } : null;
  },
  pose({ gain, loss, odds }) {
    const [up, down] = [(gain * odds) / 100, (loss * (100 - odds)) / 100];
    return {
      stem: `A venture has a ${chance(odds)} chance of a profit of ${rupees(gain)}. Otherwise it loses ${rupees(loss)}. What is its expected monetary value?`,
      unit: payoff,
      calculation: `(${gain} * ${odds} - ${loss} * ${100 - odds}) / 100`,
      working: [
        'Weight each outcome by its probability, with the loss as a negative payoff.',
        `Expected value = ${chance(odds)} × ${rupees(gain)} − ${chance(100 - odds)} × ${rupees(loss)} = ${payoff(up - down)}`,
      ],
      mistakes: [
        [up + down, 'You added the loss as if it were a profit.'],
        [up, 'You left out the chance of a loss.'],
        [(gain - loss) / 2, 'You took a simple average. Weight the outcomes by their probabilities.'],
        [up - loss, 'You took off the whole loss. Weight it by its probability.'],
        [gain - loss, 'You netted the two outcomes without their probabilities.'],
      ],
    };
  },
});

/** A large plant does better in strong demand, and a small one in weak demand. */
function drawPlants(dice: Dice) {
  const largeWeak = dice.between(10_000, 40_000, 10_000);
  const smallWeak = largeWeak + dice.between(20_000, 70_000, 10_000);
  const smallStrong = smallWeak + dice.between(10_000, 40_000, 5000);
  return { largeStrong: smallStrong + dice.between(30_000, 120_000, 10_000), largeWeak, smallStrong, smallWeak };
}

const plantFacts = ({ largeStrong, largeWeak, smallStrong, smallWeak }: ReturnType<typeof drawPlants>) =>
  `A large plant earns ${rupees(largeStrong)} if demand is strong and ${rupees(largeWeak)} if it is weak. A small plant earns ${rupees(smallStrong)} and ${rupees(smallWeak)} respectively.`;

export const valueOfPerfectInformation = defineFamily({
  draw: (dice) => ({ ...drawPlants(dice), odds: dice.oneOf([30, 40, 60, 70]) }),
  pose(figures) {
    const { largeStrong, largeWeak, smallStrong, smallWeak, odds } = figures;
    const expected = (strong: number, weak: number) => (strong * odds + weak * (100 - odds)) / 100;
    const step = (label: string, strong: number, weak: number) =>
      `${label} = ${chance(odds)} × ${rupees(strong)} + ${chance(100 - odds)} × ${rupees(weak)} = ${rupees(expected(strong, weak))}`;
    const [large, small] = [expected(largeStrong, largeWeak), expected(smallStrong, smallWeak)];
    const [informed, best] = [expected(largeStrong, smallWeak), Math.max(large, small)];
    return {
      stem: `${plantFacts(figures)} The chance of strong demand is ${chance(odds)}. What is the expected value of perfect information?`,
      unit: wholeRupees,
      calculation: `(${largeStrong} * ${odds} + ${smallWeak} * ${100 - odds}) / 100 - ${best}`,
      working: [
        step('Large plant', largeStrong, largeWeak),
        step('Small plant', smallStrong, smallWeak),
        step('With perfect information', largeStrong, smallWeak),
        `Value of the information = ${rupees(informed)} − ${rupees(best)} = ${wholeRupees(informed - best)}`,
      ],
      mistakes: [
        [informed, 'You stopped at the expected profit with the information. Take off the best without it.'],
        [informed - Math.min(large, small), 'You took off the poorer expected value. Take off the better.'],
        [Math.abs(large - small), "You compared the two plants' expected values with each other."],
        [largeStrong - best, 'You assumed that the forecast would be of strong demand. It may be of either.'],
      ],
    };
  },
});

export const leastMaximumRegret = defineFamily({
  draw: drawPlants,
  pose(figures) {
    const { largeStrong, largeWeak, smallStrong, smallWeak } = figures;
    const [ofLarge, ofSmall] = [smallWeak - largeWeak, largeStrong - smallStrong];
    const isLarge = ofLarge < ofSmall;
    return {
      stem: `${plantFacts(figures)} What is the greatest regret of the plant that the minimax regret rule chooses?`,
      unit: wholeRupees,
      calculation: isLarge ? `${smallWeak} - ${largeWeak}` : `${largeStrong} - ${smallStrong}`,
      working: [
        `Regret of the large plant, in weak demand = ${rupees(smallWeak)} − ${rupees(largeWeak)} = ${rupees(ofLarge)}`,
        `Regret of the small plant, in strong demand = ${rupees(largeStrong)} − ${rupees(smallStrong)} = ${rupees(ofSmall)}`,
        `The rule chooses the ${isLarge ? 'large' : 'small'} plant, whose greatest regret is ${wholeRupees(Math.min(ofLarge, ofSmall))}.`,
      ],
      mistakes: [
        [Math.max(ofLarge, ofSmall), 'You took the larger of the two greatest regrets. The rule takes the smaller.'],
        [smallStrong - smallWeak, "You compared one plant's own payoffs. Compare the plants under the same demand."],
        [Math.min(ofLarge, ofSmall) / 2, "You averaged the plant's two regrets. Take the greater of them."],
        [smallWeak, 'You found the maximin payoff, which is not a regret.'],
        [
          largeStrong - smallWeak,
          'You measured regret from the best payoff in the whole table, not the best for that demand.',
        ],
      ],
    };
  },
});

export const hurwiczValue = defineFamily({
  draw(dice) {
    const worst = dice.between(10_000, 50_000, 5000);
    const middle = worst + dice.between(10_000, 50_000, 5000);
    return {
      worst,
      middle,
      best: middle + dice.between(10_000, 60_000, 5000),
      optimism: dice.oneOf([20, 30, 40, 60, 70, 80]),
    };
  },
  pose({ worst, middle, best, optimism }) {
    const weighted = (hoped: number, feared: number) => (hoped * optimism + feared * (100 - optimism)) / 100;
    return {
      stem: `An action's possible profits are ${rupees(worst)}, ${rupees(middle)} and ${rupees(best)}. The coefficient of optimism is ${chance(optimism)}. What is its value under the Hurwicz criterion?`,
      unit: wholeRupees,
      calculation: `(${best} * ${optimism} + ${worst} * ${100 - optimism}) / 100`,
      working: [
        'The coefficient weights the best payoff, and the rest of the weight goes to the worst.',
        `Value = ${chance(optimism)} × ${rupees(best)} + ${chance(100 - optimism)} × ${rupees(worst)} = ${wholeRupees(weighted(best, worst))}`,
      ],
      mistakes: [
        [weighted(worst, best), 'You put the coefficient of optimism on the worst payoff.'],
        [(worst + middle + best) / 3, 'You averaged all the payoffs. That is the Laplace criterion.'],
        [weighted(best, 0), 'You left out the worst payoff.'],
        [weighted(best, middle), 'You used the middle payoff in place of the worst.'],
      ],
    };
  },
});

export const valueOfTwoStageVenture = defineFamily({
  draw(dice) {
    const [trial, odds] = [dice.between(20_000, 80_000, 10_000), dice.oneOf([30, 40, 60, 70])];
    const [launch, inflow] = [dice.between(100_000, 300_000, 50_000), dice.between(500_000, 1_000_000, 50_000)];
    return (inflow - launch) * odds > trial * 100 ? { trial, odds, launch, inflow } : null;
  },
  pose({ trial, odds, launch, inflow }) {
    const net = inflow - launch;
    const weighted = (amount: number) => (amount * odds) / 100;
    return {
      stem: `A trial costs ${rupees(trial)} and has a ${chance(odds)} chance of success. Only after a success will the firm spend ${rupees(launch)} on a launch that brings in ${rupees(inflow)}. What is the net expected value of starting the trial?`,
      unit: payoff,
      calculation: `(${inflow} - ${launch}) * ${odds} / 100 - ${trial}`,
      working: [
        `Value after a success = ${rupees(inflow)} − ${rupees(launch)} = ${rupees(net)}`,
        `Value at the start = ${chance(odds)} × ${rupees(net)} − ${rupees(trial)} = ${payoff(weighted(net) - trial)}`,
      ],
      mistakes: [
        [weighted(net), 'You left out the cost of the trial.'],
        [weighted(net - trial), 'You weighted the cost of the trial too. It is paid whatever happens.'],
        [weighted(inflow) - launch - trial, 'You took the launch cost as certain. It is paid only after a success.'],
        [net - trial, 'You took success as certain.'],
        [net - weighted(net) - trial, 'You used the chance of failure instead of the chance of success.'],
      ],
    };
  },
});
