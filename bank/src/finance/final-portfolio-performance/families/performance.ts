import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { fixed, percent, signed } from '@cma/bank/units.ts';

function drawFund(dice: Dice) {
  const riskFree = dice.between(5, 8);
  return {
    earned: dice.between(14, 24),
    risk: dice.between(22, 30),
    beta: dice.oneOf([0.7, 0.8, 1.2, 1.3, 1.4]),
    riskFree,
    market: riskFree + dice.between(5, 8),
  };
}

export const rewardForRisk = defineFamily({
  draw: (dice) => ({ ...drawFund(dice), sole: dice.oneOf([true, false]) }),
  pose({ earned, risk, beta, riskFree, market, sole }) {
    const [borne, other] = sole ? [risk, beta] : [beta, risk];
    const rule = sole
      ? "She bears the fund's total risk, so use the Sharpe ratio, on standard deviation."
      : 'Her other holdings remove unsystematic risk, so use the Treynor ratio, on beta.';
    return {
      stem: `A fund returned ${percent(earned)}, with a standard deviation of ${percent(risk)} and a beta of ${beta}. The market returned ${percent(market)} and Treasury bills ${percent(riskFree)}. It is ${sole ? "Nita's only investment" : "a small part of Nita's well-diversified wealth"}. Working in percentage points, what is its reward for each unit of the risk that matters to her?`,
      unit: fixed(2),
      calculation: `(${earned} - ${riskFree}) / ${borne}`,
      working: [rule, `Ratio = (${earned} − ${riskFree}) ÷ ${borne} = ${fixed(2)((earned - riskFree) / borne)}`],
      mistakes: [
        [(earned - riskFree) / other, `You found the ${sole ? 'Treynor' : 'Sharpe'} ratio. ${rule}`],
        [earned / borne, 'You used the whole return. The reward for risk is the excess over the risk-free rate.'],
        [(earned - market) / borne, 'You deducted the market return instead of the risk-free rate.'],
        [(market - riskFree) / borne, "You used the market's premium instead of the fund's."],
      ],
    };
  },
});

export const returnBeyondRisk = defineFamily({
  draw(dice) {
    const fund = drawFund(dice);
    const { earned, beta, riskFree, market } = fund;
    return earned - riskFree - beta * (market - riskFree) < 0.5 ? null : { ...fund, marketRisk: dice.oneOf([12, 15]) };
  },
  pose({ earned, risk, beta, riskFree, market, marketRisk }) {
    const required = riskFree + beta * (market - riskFree);
    return {
      stem: `A fund with a beta of ${beta} returned ${percent(earned)}, while the market returned ${percent(market)}. Their standard deviations were ${percent(risk)} and ${percent(marketRisk)}, and the risk-free rate was ${percent(riskFree)}. How much did the fund earn beyond what its systematic risk called for?`,
      unit: signed(percent),
      calculation: `${earned} - (${riskFree} + ${beta} * (${market} - ${riskFree}))`,
      working: [
        "This is Jensen's alpha: the return earned less the return that the CAPM requires.",
        `Required return = ${percent(riskFree)} + ${beta} × (${percent(market)} − ${percent(riskFree)}) = ${percent(required)}`,
        `Alpha = ${percent(earned)} − ${percent(required)} = ${percent(earned - required)}`,
      ],
      mistakes: [
        [earned - market, "You compared it with the market's return, with no allowance for beta."],
        [
          earned - riskFree - (risk / marketRisk) * (market - riskFree),
          "You allowed for total risk. That gives Fama's net selectivity.",
        ],
        [earned - required + riskFree, 'You left the risk-free rate out of the required return.'],
        [(earned - riskFree) / beta, 'You found the Treynor ratio, which is a reward for each unit of beta.'],
      ],
    };
  },
});
