import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, fixed, percent, round } from '@cma/bank/units.ts';
import { term } from '@cma/bank/figures/observations.ts';

/** Two shares: their standard deviations in per cent, and the correlation of their returns. */
const drawPair = (dice: Dice) => ({
  riskX: dice.between(10, 18),
  riskY: dice.between(20, 32, 2),
  correlation: dice.oneOf([-0.5, -0.4, -0.3, -0.2, 0.2, 0.3, 0.4]),
});

function describePair({ riskX, riskY, correlation }: ReturnType<typeof drawPair>) {
  const covariance = correlation * riskX * riskY;
  return {
    covariance,
    facts: `The returns of shares X and Y have standard deviations of ${percent(riskX)} and ${percent(riskY)}, and a correlation of ${figure(correlation)}.`,
    covarianceSum: `(${correlation}) * ${riskX} * ${riskY}`,
    covarianceStep: `Covariance = ${term(correlation)} × ${riskX} × ${riskY} = ${figure(covariance)}`,
  };
}

export const twoShareRisk = defineFamily({
  draw: (dice) => ({ ...drawPair(dice), weight: dice.oneOf([30, 40, 60, 70]) }),
  pose(figures) {
    const { riskX, riskY, weight } = figures;
    const { facts, covariance, covarianceSum, covarianceStep } = describePair(figures);
    const [x, y] = [weight / 100, (100 - weight) / 100];
    const [own, joint] = [(x * riskX) ** 2 + (y * riskY) ** 2, 2 * x * y * covariance];
    return {
      stem: `${facts} An investor puts ${percent(weight)} of her money in X and the rest in Y. What is the standard deviation of her portfolio?`,
      unit: percent,
      calculation: `sqrt((${x} * ${riskX}) ^ 2 + (${y} * ${riskY}) ^ 2 + 2 * ${x} * ${y} * ${covarianceSum})`,
      working: [
        "A portfolio's variance is each share's variance times its weight squared, plus twice the weighted covariance.",
        covarianceStep,
        `Variance = ${x}² × ${riskX}² + ${y}² × ${riskY}² + 2 × ${x} × ${y} × ${term(covariance)} = ${figure(own + joint, 3)}`,
        `Standard deviation = √(${figure(own + joint, 3)}) = ${percent(Math.sqrt(own + joint))}`,
      ],
      mistakes: [
        [
          x * riskX + y * riskY,
          'You took the weighted average of the standard deviations. That holds only for perfect positive correlation.',
        ],
        [Math.sqrt(x * riskX ** 2 + y * riskY ** 2 + joint), 'You did not square the weights on the two variances.'],
        [Math.sqrt(own), 'You left out the covariance term. It vanishes only when the correlation is zero.'],
        [Math.sqrt(own + joint / 2), 'You counted the covariance term once. It enters twice.'],
        [Math.sqrt(own - joint), 'You reversed the sign of the covariance term. It takes the sign of the correlation.'],
      ],
    };
  },
});

export const minimumVarianceWeight = defineFamily({
  draw(dice) {
    const pair = drawPair(dice);
    // A stronger correlation can push a weight, right or mistaken, past 100%.
    return Math.abs(pair.correlation) * pair.riskY > pair.riskX * 0.7
      ? null
      : { ...pair, share: dice.oneOf(['X', 'Y']) };
  },
  pose(figures) {
    const { riskX, riskY, share } = figures;
    const { facts, covariance, covarianceSum, covarianceStep } = describePair(figures);
    const [mine, other] = share === 'X' ? [riskX, riskY] : [riskY, riskX];
    const variances = riskX ** 2 + riskY ** 2;
    const weightAt = (joint: number) => ((other ** 2 - joint) / (variances - 2 * joint)) * 100;
    const halfCounted = ((other ** 2 - covariance) / (variances - covariance)) * 100;
    return {
      stem: `${facts} What share of the money should go into ${share} to make a portfolio of the two as safe as possible?`,
      unit: percent,
      calculation: `(${other} ^ 2 - ${covarianceSum}) / (${riskX} ^ 2 + ${riskY} ^ 2 - 2 * ${covarianceSum}) * 100`,
      working: [
        "A share's weight is the other share's variance less the covariance, over the sum of the variances less twice the covariance.",
        covarianceStep,
        `Weight of ${share} = (${other}² − ${term(covariance)}) ÷ (${riskX}² + ${riskY}² − 2 × ${term(covariance)}) × 100 = ${percent(weightAt(covariance))}`,
      ],
      mistakes: [
        [
          100 - weightAt(covariance),
          "You put this share's own variance on top. That gives the weight of the other share.",
        ],
        [weightAt(0), 'You left out the covariance. That holds only when the correlation is zero.'],
        [
          (other / (mine + other)) * 100,
          'You used the standard deviations alone. That short cut needs perfect negative correlation.',
        ],
        [halfCounted, 'You deducted the covariance only once in the denominator. It is deducted twice there.'],
        [50, 'You split the money equally. That gives the least risk only when the shares are equally risky.'],
      ],
    };
  },
});

export const betaFromScenarios = defineFamily({
  draw(dice) {
    const [boom, slump] = dice.oneOf([
      [0.2, 0.3],
      [0.3, 0.2],
      [0.4, 0.2],
      [0.2, 0.4],
      [0.4, 0.1],
    ]);
    return {
      states: [
        { name: 'Boom', chance: boom, market: dice.between(20, 28, 2), share: dice.between(18, 38, 2) },
        {
          name: 'Normal',
          chance: round(1 - boom - slump, 1),
          market: dice.between(10, 16, 2),
          share: dice.between(8, 16, 2),
        },
        { name: 'Slump', chance: slump, market: dice.between(2, 6, 2), share: dice.between(2, 6, 2) },
      ],
    };
  },
  pose({ states }) {
    type State = (typeof states)[number];
    const expected = (of: (state: State) => number) => states.reduce((sum, state) => sum + state.chance * of(state), 0);
    const terms = (write: (state: State) => string) =>
      states.map((state) => `${state.chance} × ${write(state)}`).join(' + ');
    const [shareMean, marketMean] = [expected(({ share }) => share), expected(({ market }) => market)];
    const covariance = expected(({ share, market }) => (share - shareMean) * (market - marketMean));
    const marketVariance = expected(({ market }) => (market - marketMean) ** 2);
    const shareVariance = expected(({ share }) => (share - shareMean) ** 2);
    const covarianceSum = terms(({ share, market }) => `${term(share - shareMean)} × ${term(market - marketMean)}`);
    const varianceSum = terms(({ market }) => `${term(market - marketMean)}^2`);
    return {
      stem: `An analyst expects these returns next year.\n${states.map(({ name, chance, share, market }) => `${name} (probability ${chance}): share ${percent(share)}, market ${percent(market)}`).join('\n')}\nWhat is the share's beta?`,
      unit: fixed(2),
      calculation: `(${covarianceSum}) / (${varianceSum})`,
      working: [
        "Beta is the share's covariance with the market over the market's variance. Both use deviations from the expected returns.",
        `Expected return of the share = ${terms(({ share }) => figure(share))} = ${percent(shareMean)}`,
        `Expected return of the market = ${terms(({ market }) => figure(market))} = ${percent(marketMean)}`,
        `Covariance = ${covarianceSum} = ${figure(covariance)}`,
        `Market variance = ${varianceSum} = ${figure(marketVariance)}`,
        `Beta = ${figure(covariance)} ÷ ${figure(marketVariance)} = ${fixed(2)(covariance / marketVariance)}`,
      ],
      mistakes: [
        [covariance / shareVariance, "You divided by the share's variance. Beta divides by the market's."],
        [
          covariance / Math.sqrt(shareVariance * marketVariance),
          'You divided by both standard deviations. That gives the correlation.',
        ],
        [shareMean / marketMean, 'You divided the expected returns. Beta compares movements about them.'],
        [
          Math.sqrt(shareVariance / marketVariance),
          'You divided the standard deviations but did not multiply by the correlation.',
        ],
        [
          expected(({ share, market }) => share * market) / expected(({ market }) => market ** 2),
          'You multiplied the returns themselves. Use their deviations from the expected returns.',
        ],
      ],
    };
  },
});

export const singleIndexRisk = defineFamily({
  draw: (dice) => ({
    weight: dice.oneOf([30, 40, 60, 70]),
    betaX: dice.between(0.6, 0.9, 0.1),
    betaY: dice.between(1.2, 1.7, 0.1),
    residualX: dice.between(8, 14),
    residualY: dice.between(12, 20),
    marketRisk: dice.between(10, 16),
  }),
  pose({ weight, betaX, betaY, residualX, residualY, marketRisk }) {
    const [x, y] = [weight / 100, (100 - weight) / 100];
    const beta = x * betaX + y * betaY;
    const [systematic, specific] = [(beta * marketRisk) ** 2, (x * residualX) ** 2 + (y * residualY) ** 2];
    return {
      stem: `A portfolio has ${percent(weight)} in share X and the rest in share Y. Their betas are ${figure(betaX)} and ${figure(betaY)}, and the standard deviations of their residual (unsystematic) returns are ${percent(residualX)} and ${percent(residualY)}. The market's standard deviation is ${percent(marketRisk)}. The residuals are uncorrelated. What is the standard deviation of the portfolio?`,
      unit: percent,
      calculation: `sqrt(((${x} * ${betaX} + ${y} * ${betaY}) * ${marketRisk}) ^ 2 + (${x} * ${residualX}) ^ 2 + (${y} * ${residualY}) ^ 2)`,
      working: [
        "In Sharpe's single index model, total variance is systematic variance plus unsystematic variance.",
        `Portfolio beta = ${x} × ${figure(betaX)} + ${y} × ${figure(betaY)} = ${figure(beta)}`,
        `Systematic variance = (${figure(beta)} × ${marketRisk})² = ${figure(systematic, 4)}`,
        `Unsystematic variance = (${x} × ${residualX})² + (${y} × ${residualY})² = ${figure(specific)}`,
        `Standard deviation = √(${figure(systematic, 4)} + ${figure(specific)}) = ${percent(Math.sqrt(systematic + specific))}`,
      ],
      mistakes: [
        [
          Math.sqrt(systematic) + Math.sqrt(specific),
          'You added the two standard deviations. Add the variances, then take the root.',
        ],
        [
          Math.sqrt(systematic + x * residualX ** 2 + y * residualY ** 2),
          'You did not square the weights on the residual variances.',
        ],
        [Math.sqrt(systematic), 'You gave only the systematic risk. Two shares do not diversify the rest away.'],
        [Math.sqrt(specific), 'You gave only the unsystematic risk. Add the variance that comes from the market.'],
        [
          Math.sqrt(((x * betaX) ** 2 + (y * betaY) ** 2) * marketRisk ** 2 + specific),
          "You squared each share's weighted beta separately. The shares move together with the market, so add the betas first.",
        ],
      ],
    };
  },
});
