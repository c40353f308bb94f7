import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees } from '@cma/bank/units.ts';
import { selections, selectionsWorking } from '@cma/bank/figures/counting.ts';
import { ifPossible } from '@cma/bank/figures/observations.ts';

const chance = fixed(3);

export const multipleOfEither = defineFamily({
  draw: (dice) => ({
    tickets: dice.between(30, 120, 5),
    divisors: dice.oneOf([
      [2, 3],
      [2, 5],
      [3, 4],
      [3, 5],
      [4, 5],
      [3, 7],
      [2, 7],
    ]),
  }),
  pose({ tickets, divisors: [p, q] }) {
    const multiples = (of: number) => Math.floor(tickets / of);
    const [ofP, ofQ, both] = [multiples(p), multiples(q), multiples(p * q)];
    const either = ofP + ofQ - both;
    return {
      stem: `One ticket is drawn at random from tickets numbered 1 to ${tickets}. What is the probability that its number is a multiple of ${p} or of ${q}, or of both?`,
      unit: chance,
      calculation: `(${ofP} + ${ofQ} - ${both}) / ${tickets}`,
      working: [
        `The two events overlap at the multiples of ${p * q}, so add them and take off the overlap once.`,
        `There are ${ofP} multiples of ${p}, ${ofQ} of ${q} and ${both} of ${p * q}.`,
        `Probability = (${ofP} + ${ofQ} − ${both}) ÷ ${tickets} = ${chance(either / tickets)}`,
      ],
      mistakes: [
        [(ofP + ofQ) / tickets, `You counted the multiples of ${p * q} twice. The events are not mutually exclusive.`],
        [ifPossible((ofP + ofQ + both) / tickets), 'You added the overlap. It has to be subtracted.'],
        [(either - both) / tickets, `You left out the multiples of ${p * q} altogether. They count once.`],
        [both / tickets, 'That is the probability of a multiple of both numbers. Either one is enough.'],
        [1 - either / tickets, 'That is the probability of a multiple of neither number.'],
        [ofP / tickets, `You counted only the multiples of ${p}. Add the other multiples of ${q}.`],
      ],
    };
  },
});

export const twoDrawsWithoutReplacement = defineFamily({
  draw: (dice) => ({ red: dice.between(3, 10), white: dice.between(3, 10), mixed: dice.oneOf([true, false]) }),
  pose({ red, white, mixed }) {
    const n = red + white;
    const pairs = selections(n, 2);
    const [bothRed, bothWhite, oneEach] = [selections(red, 2), selections(white, 2), red * white];
    const favourable = mixed ? oneEach : bothRed;
    const replaced = `You put the ball back between draws. Only ${n - 1} balls are left after one is drawn.`;
    return {
      stem: `A bag holds ${red} red and ${white} white balls. Two are drawn at random, without replacement. What is the probability that ${mixed ? 'one is red and the other white' : 'both are red'}?`,
      unit: chance,
      calculation: `${favourable} / ${pairs}`,
      working: [
        'Every pair of balls is equally likely, so divide the favourable pairs by all the pairs.',
        `All pairs = ${selectionsWorking(n, 2)} = ${pairs}`,
        `Favourable pairs = ${mixed ? `${red} × ${white}` : selectionsWorking(red, 2)} = ${favourable}`,
        `Probability = ${favourable} ÷ ${pairs} = ${chance(favourable / pairs)}`,
      ],
      mistakes: mixed
        ? [
            [oneEach / pairs / 2, 'You counted only red followed by white. White followed by red counts too.'],
            [(2 * oneEach) / n ** 2, replaced],
            [1 - oneEach / pairs, 'That is the probability that the two balls have the same colour.'],
            [1 - bothWhite / pairs, 'That is the probability of at least one red, which includes two reds.'],
            [1 - bothRed / pairs, 'You ruled out only two reds. Two whites must be ruled out too.'],
          ]
        : [
            [(red / n) ** 2, replaced],
            [(red * (red - 1)) / n ** 2, `You reduced the red balls but not the total. Only ${n - 1} balls are left.`],
            [
              bothRed / pairs / 2,
              'You counted the red pairs without order but all pairs with order. Count both the same way.',
            ],
            [red / n, 'That is the probability of red on one draw. Multiply by the chance of red on the next.'],
            [1 - bothWhite / pairs, 'That is the probability of at least one red, not of two.'],
            [bothWhite / pairs, 'That is the probability that both are white.'],
          ],
    };
  },
});

export const independentSolvers = defineFamily({
  draw: (dice) => ({
    x: dice.between(0.15, 0.8, 0.05),
    y: dice.between(0.15, 0.8, 0.05),
    exactlyOne: dice.oneOf([true, false]),
  }),
  pose({ x, y, exactlyOne }) {
    const [both, neither] = [x * y, (1 - x) * (1 - y)];
    const [atLeastOne, justOne] = [1 - neither, 1 - neither - both];
    const [missX, missY] = [figure(1 - x), figure(1 - y)];
    const arithmetic = exactlyOne ? `${x} × ${missY} + ${missX} × ${y}` : `1 − ${missX} × ${missY}`;
    const unit = fixed(4);
    return {
      stem: `X and Y try a problem independently. The probability that X solves it is ${x}, and that Y solves it is ${y}. What is the probability that ${exactlyOne ? 'exactly' : 'at least'} one of them solves it?`,
      unit,
      calculation: arithmetic,
      working: [
        `For independent events, multiply the probabilities. X fails with probability ${missX}, and Y with ${missY}.`,
        exactlyOne
          ? 'Either X solves it and Y fails, or X fails and Y solves it.'
          : 'At least one solves it unless both fail.',
        `Probability = ${arithmetic} = ${unit(exactlyOne ? justOne : atLeastOne)}`,
      ],
      mistakes: [
        exactlyOne
          ? [atLeastOne, 'That is the probability that at least one solves it, which includes both doing so.']
          : [justOne, 'That is the probability that exactly one solves it. Both solving it counts too.'],
        [ifPossible(x + y), 'You added the probabilities as if the events were mutually exclusive. Both can solve it.'],
        [both, 'That is the probability that both solve it.'],
        [neither, 'That is the probability that neither solves it.'],
        [1 - both, 'You ruled out only both solving it. That leaves in the case where neither does.'],
        exactlyOne
          ? [x * (1 - y), 'You counted only X solving it while Y fails. Add the reverse case.']
          : [
              ifPossible(x + y + both),
              'You added the probability that both solve it. The addition theorem subtracts it.',
            ],
      ],
    };
  },
});

export const bayesSource = defineFamily({
  draw: (dice) => ({ shareX: dice.between(20, 80, 5), faultsX: dice.between(2, 9), faultsY: dice.between(2, 9) }),
  pose({ shareX, faultsX, faultsY }) {
    const shareY = 100 - shareX;
    const [fromX, fromY] = [(shareX * faultsX) / 10_000, (shareY * faultsY) / 10_000];
    const [shownX, shownY] = [figure(fromX, 4), figure(fromY, 4)];
    const arithmetic = `${shownX} ÷ (${shownX} + ${shownY})`;
    return {
      stem: `Plant X makes ${shareX}% of a company's output and plant Y makes the rest. ${faultsX}% of X's items and ${faultsY}% of Y's items are defective. An item picked at random is found to be defective. What is the probability that plant X made it?`,
      unit: chance,
      calculation: arithmetic,
      working: [
        "By Bayes' theorem, divide the probability of a defective from X by the probability of a defective from either plant.",
        `From X and defective = ${shareX}% × ${faultsX}% = ${shownX}`,
        `From Y and defective = ${shareY}% × ${faultsY}% = ${shownY}`,
        `Probability = ${arithmetic} = ${chance(fromX / (fromX + fromY))}`,
      ],
      mistakes: [
        [fromX, 'That is the probability of being from X and defective. Divide by the probability of being defective.'],
        [fromX + fromY, 'That is the probability that an item is defective, which is only the denominator.'],
        [fromY / (fromX + fromY), 'That is the probability that plant Y made it.'],
        [shareX / 100, "That is X's share of all output. It ignores the news that the item is defective."],
        [
          faultsX / (faultsX + faultsY),
          "You compared the defect rates alone. Weight each by the plant's share of output.",
        ],
        [ifPossible(fromX / fromY), 'You divided by the defectives from Y alone. Divide by those from both plants.'],
      ],
    };
  },
});

export const expectedGain = defineFamily({
  draw(dice) {
    const [high, low, loss] = [
      dice.between(40_000, 90_000, 5000),
      dice.between(10_000, 30_000, 2000),
      dice.between(8000, 30_000, 2000),
    ];
    const [highChance, lowChance] = [dice.between(0.2, 0.4, 0.05), dice.between(0.3, 0.5, 0.05)];
    const worthwhile = high * highChance + low * lowChance > loss * (1 - highChance - lowChance) + 1000;
    return worthwhile ? { high, low, loss, highChance, lowChance } : null;
  },
  pose({ high, low, loss, highChance, lowChance }) {
    const lossChance = 1 - highChance - lowChance;
    const gains = high * highChance + low * lowChance;
    const answer = gains - loss * lossChance;
    return {
      stem: `A venture makes a profit of ${rupees(high)} with probability ${highChance}, or a profit of ${rupees(low)} with probability ${lowChance}. Otherwise it makes a loss of ${rupees(loss)}. What is the expected profit?`,
      unit: wholeRupees,
      calculation: `${high} * ${highChance} + ${low} * ${lowChance} - ${loss} * (1 - ${highChance} - ${lowChance})`,
      working: [
        'Multiply each outcome by its probability and add, counting a loss as negative.',
        `Probability of the loss = 1 − ${highChance} − ${lowChance} = ${figure(lossChance)}`,
        `Expected profit = ${rupees(high)} × ${highChance} + ${rupees(low)} × ${lowChance} − ${rupees(loss)} × ${figure(lossChance)} = ${wholeRupees(answer)}`,
      ],
      mistakes: [
        [gains + loss * lossChance, 'You added the loss. It counts as a negative profit.'],
        [gains, 'You left out the loss. It takes the probability that remains.'],
        [high + low - loss, 'You netted the outcomes without their probabilities. Only one of them will happen.'],
        [gains - loss, 'You took off the whole loss. Multiply it by its probability.'],
        [(high + low - loss) / 3, 'You took a simple average of the outcomes. Weight each by its probability.'],
      ],
    };
  },
});
