import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees } from '@cma/bank/units.ts';

export const requiredPortfolioReturn = defineFamily({
  draw(dice) {
    const [inX, inBills] = [dice.between(100_000, 300_000, 50_000), dice.between(100_000, 250_000, 50_000)];
    const riskFree = dice.between(5, 7);
    return {
      inX,
      inY: 1_000_000 - inX - inBills,
      inBills,
      betaX: dice.between(0.5, 0.9, 0.1),
      betaY: dice.between(1.4, 2, 0.1),
      riskFree,
      market: riskFree + dice.between(6, 9),
    };
  },
  pose({ inX, inY, inBills, betaX, betaY, riskFree, market }) {
    const [invested, exposure] = [inX + inY + inBills, inX * betaX + inY * betaY];
    const beta = exposure / invested;
    const requiredAt = (risk: number) => riskFree + risk * (market - riskFree);
    return {
      stem: `At market value, a portfolio holds ${rupees(inX)} of share X (beta ${figure(betaX)}), ${rupees(inY)} of share Y (beta ${figure(betaY)}) and ${rupees(inBills)} of risk-free Treasury bills that yield ${percent(riskFree)}. The market is expected to return ${percent(market)}. What return should be required of the whole portfolio for its systematic risk?`,
      unit: percent,
      calculation: `${riskFree} + (${inX} * ${betaX} + ${inY} * ${betaY}) / ${invested} * (${market} - ${riskFree})`,
      working: [
        "A portfolio's beta is the average of its betas, weighted by value. Treasury bills count in the total, with a beta of zero.",
        `Portfolio beta = (${rupees(inX)} × ${figure(betaX)} + ${rupees(inY)} × ${figure(betaY)}) ÷ ${rupees(invested)} = ${figure(beta, 3)}`,
        `Required return = ${percent(riskFree)} + ${figure(beta, 3)} × (${percent(market)} − ${percent(riskFree)}) = ${percent(requiredAt(beta))}`,
      ],
      mistakes: [
        [
          riskFree + beta * market,
          'You multiplied beta by the market return. It scales only the excess over the risk-free rate.',
        ],
        [
          requiredAt(exposure / (inX + inY)),
          'You left the Treasury bills out of the weights. They are part of the portfolio and lower its beta.',
        ],
        [
          requiredAt((exposure + inBills) / invested),
          'You gave the Treasury bills a beta of one. A risk-free asset has a beta of zero.',
        ],
        [
          requiredAt((betaX + betaY) / 3),
          'You took a simple average of the three betas. Weight each by the value held.',
        ],
        [requiredAt(beta) - riskFree, "You stopped at the portfolio's risk premium. Add the risk-free rate."],
      ],
    };
  },
});

export const returnWithBorrowing = defineFamily({
  draw(dice) {
    const marketRisk = dice.oneOf([10, 12, 16, 20]);
    const riskFree = dice.between(5, 8);
    return {
      riskFree,
      market: riskFree + dice.between(5, 9),
      marketRisk,
      risk: (marketRisk * dice.oneOf([125, 150, 175])) / 100,
    };
  },
  pose({ riskFree, market, marketRisk, risk }) {
    const weight = risk / marketRisk;
    const returnAt = (inMarket: number) => riskFree + inMarket * (market - riskFree);
    return {
      stem: `The market portfolio has an expected return of ${percent(market)} and a variance of ${marketRisk ** 2} (in per cent squared). An investor can lend or borrow at the risk-free rate of ${percent(riskFree)}. He wants an efficient portfolio with a standard deviation of ${percent(risk)}. What return can he expect on his own money?`,
      unit: percent,
      calculation: `${riskFree} + ${risk} / sqrt(${marketRisk ** 2}) * (${market} - ${riskFree})`,
      working: [
        'Efficient portfolios lie on the capital market line. To bear more risk than the market, he borrows and puts everything in the market portfolio.',
        `Market standard deviation = √(${marketRisk ** 2}) = ${percent(marketRisk)}`,
        `Weight in the market = ${figure(risk)} ÷ ${marketRisk} = ${figure(weight)}`,
        `Expected return = ${figure(weight)} × ${percent(market)} − ${figure(weight - 1)} × ${percent(riskFree)} = ${percent(returnAt(weight))}`,
      ],
      mistakes: [
        [weight * market, 'You left out the interest on the money borrowed.'],
        [
          returnAt(weight ** 2),
          'You used the ratio of the variances. The capital market line is straight in standard deviation.',
        ],
        [
          returnAt(1 / weight),
          "You turned the ratio upside down. Divide the portfolio's standard deviation by the market's.",
        ],
        [returnAt(risk / marketRisk ** 2), "You divided by the market's variance. Take its square root first."],
        [returnAt(weight) - riskFree, 'You stopped at the risk premium. Add the risk-free rate.'],
      ],
    };
  },
});
