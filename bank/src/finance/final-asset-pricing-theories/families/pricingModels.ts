import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

export const returnFromCorrelation = defineFamily({
  draw(dice) {
    const riskFree = dice.between(5, 8);
    return {
      risk: dice.between(22, 36, 2),
      marketRisk: dice.oneOf([15, 16, 20]),
      correlation: dice.between(0.5, 0.9, 0.1),
      riskFree,
      market: riskFree + dice.between(6, 9),
    };
  },
  pose({ risk, marketRisk, correlation, riskFree, market }) {
    const beta = (correlation * risk) / marketRisk;
    const requiredAt = (scale: number) => riskFree + scale * (market - riskFree);
    return {
      stem: `A share has a standard deviation of ${percent(risk)} and a correlation of ${correlation} with the market. The market is expected to return ${percent(market)}, with a standard deviation of ${percent(marketRisk)}. Treasury bills yield ${percent(riskFree)}. What return should a fully diversified investor require of the share?`,
      unit: percent,
      calculation: `${riskFree} + ${correlation} * ${risk} / ${marketRisk} * (${market} - ${riskFree})`,
      working: [
        'A diversified investor is paid for systematic risk alone, so find beta and use the CAPM.',
        `Beta = ${correlation} × ${risk} ÷ ${marketRisk} = ${figure(beta, 4)}`,
        `Required return = ${percent(riskFree)} + ${figure(beta, 4)} × (${percent(market)} − ${percent(riskFree)}) = ${percent(requiredAt(beta))}`,
      ],
      mistakes: [
        [
          requiredAt(risk / marketRisk),
          'You priced total risk on the capital market line. That holds for efficient portfolios, not single shares.',
        ],
        [riskFree + beta * market, 'You multiplied beta by the market return instead of the market premium.'],
        [
          requiredAt(correlation),
          'You used the correlation as beta. Scale it by the ratio of the standard deviations.',
        ],
        [requiredAt(beta) - riskFree, 'You stopped at the risk premium. Add the risk-free rate.'],
      ],
    };
  },
});

export const returnFromFactors = defineFamily({
  draw(dice) {
    const riskFree = dice.between(5, 8);
    return {
      riskFree,
      toGrowth: dice.between(1.1, 1.6, 0.1),
      toRates: dice.between(0.4, 0.9, 0.1),
      growth: riskFree + dice.between(4, 7),
      rates: riskFree + dice.between(2, 3),
    };
  },
  pose({ riskFree, toGrowth, toRates, growth, rates }) {
    const premium = toGrowth * (growth - riskFree) + toRates * (rates - riskFree);
    return {
      stem: `Two factors drive returns. A share's sensitivities to them are ${toGrowth} and ${toRates}. Portfolios with a sensitivity of one to each factor alone are expected to return ${percent(growth)} and ${percent(rates)}. The risk-free rate is ${percent(riskFree)}. What is the share's fair expected return?`,
      unit: percent,
      calculation: `${riskFree} + ${toGrowth} * (${growth} - ${riskFree}) + ${toRates} * (${rates} - ${riskFree})`,
      working: [
        "Under arbitrage pricing theory, each sensitivity earns its factor's premium over the risk-free rate.",
        `Return = ${riskFree} + ${toGrowth} × (${growth} − ${riskFree}) + ${toRates} × (${rates} − ${riskFree}) = ${percent(riskFree + premium)}`,
      ],
      mistakes: [
        [
          riskFree + toGrowth * growth + toRates * rates,
          "You treated the factor portfolios' returns as premiums. Deduct the risk-free rate from each.",
        ],
        [
          2 * riskFree + premium,
          'You priced each factor separately and added the results, which counts the risk-free rate twice.',
        ],
        [
          riskFree + (toGrowth + toRates) * (growth - riskFree),
          'You added the sensitivities into a single beta. Each factor has its own premium.',
        ],
        [premium, 'You left out the risk-free rate.'],
      ],
    };
  },
});

export const betaForNewVenture = defineFamily({
  draw(dice) {
    const [theirs, ours] = [dice.oneOf([0.25, 0.4, 0.5, 0.6, 0.8]), dice.oneOf([0.2, 0.3, 0.5, 0.75])];
    return Math.abs(theirs - ours) < 0.2
      ? null
      : { beta: dice.between(1.1, 1.8, 0.1), theirs, ours, tax: drawTaxRate(dice) };
  },
  pose({ beta, theirs, ours, tax }) {
    const gearing = (ratio: number) => 1 + afterTax(ratio, tax);
    const asset = beta / gearing(theirs);
    return {
      stem: `A steel company will enter the hotel business, financing it at a debt-equity ratio of ${ours}. A listed hotel company has an equity beta of ${beta} and a debt-equity ratio of ${theirs}. Debt is risk-free and permanent, and tax is ${percent(tax)}. What equity beta suits the venture?`,
      unit: fixed(2),
      calculation: `${beta} / (1 + ${theirs} * (1 - ${tax} / 100)) * (1 + ${ours} * (1 - ${tax} / 100))`,
      working: [
        "Take the hotel company's gearing out of its beta, then put in the venture's own.",
        `Asset beta = ${beta} ÷ (1 + ${theirs} × (1 − ${percent(tax)})) = ${figure(asset, 4)}`,
        `Equity beta = ${figure(asset, 4)} × (1 + ${ours} × (1 − ${percent(tax)})) = ${fixed(2)(asset * gearing(ours))}`,
      ],
      mistakes: [
        [beta * gearing(ours), "You levered the hotel company's beta without first taking out its own debt."],
        [asset, "You stopped at the asset beta. Relever it for the venture's debt."],
        [beta, "You used the hotel company's beta as it stands, although its gearing is different."],
        [(beta * (1 + ours)) / (1 + theirs), 'You left out tax, which softens the effect of debt.'],
        [
          (beta * gearing(theirs)) / gearing(ours),
          "You swapped the ratios. Unlever at the hotel company's, and relever at the venture's.",
        ],
      ],
    };
  },
});
