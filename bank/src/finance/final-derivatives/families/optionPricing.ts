import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';

export const putFromCall = defineFamily({
  draw(dice) {
    const [strike, rate] = [dice.between(300, 800, 50), dice.between(6, 10)];
    const lead = dice.between(10, 30, 5);
    return { strike, rate, spot: strike + lead, call: lead + round((strike * rate) / 100) + dice.between(10, 30, 2) };
  },
  pose({ strike, rate, spot, call }) {
    const present = strike / (1 + rate / 100);
    const put = call + present - spot;
    return {
      stem: `A share that pays no dividend is at ${rupees(spot)}. A one-year European call with a strike of ${rupees(strike)} costs ${rupees(call)}. The risk-free rate is ${percent(rate)}, compounded yearly. What price for the matching put leaves no arbitrage, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${call} + ${strike} / (1 + ${rate} / 100) - ${spot}`,
      working: [
        'By put-call parity, a share and a put are worth a call and the present value of the strike.',
        `Present value of the strike = ${rupees(strike)} ÷ (1 + ${percent(rate)}) = ${rupees(present)}`,
        `Put = ${rupees(call)} + ${rupees(present)} − ${rupees(spot)} = ${wholeRupees(put)}`,
      ],
      mistakes: [
        [call + strike - spot, 'You did not discount the strike.'],
        [call + spot - present, 'You swapped the call and the put in the parity.'],
        [call + strike - spot / (1 + rate / 100), 'You discounted the share price instead of the strike.'],
        [
          call,
          'You priced the put like the call. They are equal only when the share is at the present value of the strike.',
        ],
      ],
    };
  },
});

export const callFromTwoPrices = defineFamily({
  draw(dice) {
    const spot = dice.between(200, 800, 100);
    const at = (share: number) => (spot * share) / 100;
    return {
      spot,
      high: at(dice.oneOf([120, 125, 130, 140])),
      low: at(dice.oneOf([75, 80, 90])),
      strike: at(dice.oneOf([95, 105, 110])),
      rate: dice.between(6, 10),
    };
  },
  pose({ spot, high, low, strike, rate }) {
    const [growth, payoff] = [round(1 + rate / 100, 2), high - strike];
    const chance = (spot * growth - low) / (high - low);
    const valueWith = (weight: number) => (weight * payoff) / growth;
    return {
      stem: `A share at ${rupees(spot)} pays no dividend, and will be at either ${rupees(high)} or ${rupees(low)} in a year. The risk-free rate is ${percent(rate)}, compounded yearly. What is a one-year European call with a strike of ${rupees(strike)} worth today?`,
      unit: rupees,
      calculation: `(${spot} * ${growth} - ${low}) / (${high} - ${low}) * (${high} - ${strike}) / ${growth}`,
      working: [
        'Use the risk-neutral probability, at which the share is expected to earn the risk-free rate. The call pays nothing after a fall.',
        `Probability of a rise = (${spot} × ${growth} − ${low}) ÷ (${figure(high)} − ${low}) = ${figure(chance, 5)}`,
        `Call = ${figure(chance, 5)} × (${rupees(high)} − ${rupees(strike)}) ÷ ${growth} = ${rupees(valueWith(chance))}`,
      ],
      mistakes: [
        [valueWith(0.5), 'You took the two prices as equally likely. Use the risk-neutral probability.'],
        [chance * payoff, 'You did not discount the expected payoff.'],
        [valueWith(1 - chance), 'You weighted the payoff by the probability of a fall.'],
        [
          valueWith((spot - low) / (high - low)),
          'You left interest out of the probability. Grow the share price at the risk-free rate.',
        ],
      ],
    };
  },
});
