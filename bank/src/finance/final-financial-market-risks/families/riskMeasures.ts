import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, fixed, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { term } from '@cma/bank/figures/observations.ts';

const crore = (value: number) => `₹${figure(value)} crore`;
const lakh = (value: number) => `₹${fixed(2)(value)} lakh`;

export const incomeAfterRateChange = defineFamily({
  draw(dice) {
    const [assets, liabilities] = [dice.between(400, 1200, 50), dice.between(400, 1200, 50)];
    return assets === liabilities
      ? null
      : {
          assets,
          liabilities,
          fixedLoans: dice.between(900, 1500, 100),
          rise: dice.oneOf([-1.5, -1, -0.5, 0.5, 1, 1.5]),
        };
  },
  pose({ assets, liabilities, fixedLoans, rise }) {
    const unit = directed(crore, 'rise', 'fall');
    const on = (amount: number) => (amount * rise) / 100;
    return {
      stem: `A bank has floating-rate loans of ${crore(assets)}, five-year fixed-rate loans of ${crore(fixedLoans)} and floating-rate deposits of ${crore(liabilities)}. Its other funds are at fixed rates. All market rates ${rise > 0 ? 'rise' : 'fall'} at once by ${figure(Math.abs(rise) * 100)} basis points. How does its yearly net interest income change?`,
      unit,
      calculation: `(${assets} - ${liabilities}) * (${rise}) / 100`,
      working: [
        'Only the items that reprice matter, so apply the change to the gap between them.',
        `Change = (${figure(assets)} − ${figure(liabilities)}) × ${term(rise)} ÷ 100 = ${unit(on(assets - liabilities))}`,
      ],
      mistakes: [
        [on(assets + fixedLoans - liabilities), 'You included the fixed-rate loans. Their interest does not change.'],
        [on(assets), 'You repriced the loans but not the deposits.'],
        [on(-liabilities), 'You repriced the deposits but not the loans.'],
        [on(assets + liabilities), 'You added loans and deposits. Interest paid offsets interest earned.'],
      ],
    };
  },
});

export const expectedCreditLoss = defineFamily({
  draw: (dice) => ({
    exposure: dice.between(2_000_000, 9_000_000, 500_000),
    chance: dice.between(2, 6),
    recovery: dice.oneOf([30, 40, 60, 65, 70, 75]),
  }),
  pose({ exposure, chance, recovery }) {
    const [lost, defaulting] = [(exposure * (100 - recovery)) / 100, (exposure * chance) / 100];
    return {
      stem: `A borrower owes a bank ${rupees(exposure)} and has a ${percent(chance)} chance of defaulting this year. After a default the bank would recover ${percent(recovery)} of the debt. What cost of credit risk should it budget for the year, on average?`,
      unit: wholeRupees,
      calculation: `${exposure} * ${chance} / 100 * (1 - ${recovery} / 100)`,
      working: [
        'Expected loss is the exposure, times the probability of default, times the share lost in a default.',
        `Expected loss = ${rupees(exposure)} × ${percent(chance)} × (1 − ${percent(recovery)}) = ${wholeRupees((lost * chance) / 100)}`,
      ],
      mistakes: [
        [(defaulting * recovery) / 100, 'You used the share recovered instead of the share lost.'],
        [defaulting, 'You assumed that nothing is recovered after a default.'],
        [lost, 'You gave the loss if default occurs. Weight it by the chance of default.'],
        [(lost * (100 - chance)) / 100, 'You weighted the loss by the chance that the borrower pays.'],
      ],
    };
  },
});

export const lossOverHorizon = defineFamily({
  draw: (dice) => ({
    value: dice.between(200, 900, 50),
    daily: dice.between(1, 2.5, 0.25),
    days: dice.oneOf([4, 9, 10, 16]),
    strict: dice.oneOf([true, false]),
  }),
  pose({ value, daily, days, strict }) {
    const [tail, z, otherZ] = strict ? [1, 2.33, 1.65] : [5, 1.65, 2.33];
    const oneDay = (value * daily) / 100;
    const spread = oneDay * Math.sqrt(days);
    return {
      stem: `A ₹${value} lakh portfolio has independent, normal daily returns, with a mean of zero and a standard deviation of ${percent(daily)}. What loss over ${days} trading days has just a ${percent(tail)} chance of being exceeded? One-tailed Z is 1.65 at 95% and 2.33 at 99%.`,
      unit: lakh,
      calculation: `${value} * ${daily} / 100 * sqrt(${days}) * ${z}`,
      working: [
        `This is value at risk at ${percent(100 - tail)}. Risk grows with the square root of time.`,
        `Value at risk = ${value} × ${percent(daily)} × √(${days}) × ${z} = ${lakh(spread * z)}`,
      ],
      mistakes: [
        [oneDay * days * z, 'You multiplied by the number of days. Variances add, so use its square root.'],
        [oneDay * z, 'You gave the figure for one day.'],
        [spread * otherZ, `You used the wrong Z. A ${percent(tail)} chance means ${percent(100 - tail)} confidence.`],
        [spread, 'You stopped at the standard deviation for the period. Multiply it by Z.'],
      ],
    };
  },
});

export const combinedValueAtRisk = defineFamily({
  draw: (dice) => ({
    bonds: dice.between(20, 60, 5),
    shares: dice.between(30, 90, 5),
    correlation: dice.between(0.2, 0.6, 0.1),
  }),
  pose({ bonds, shares, correlation }) {
    const at = (link: number) => Math.sqrt(bonds ** 2 + shares ** 2 + 2 * link * bonds * shares);
    return {
      stem: `On the same horizon and confidence, a bank's bond desk has a value at risk of ₹${bonds} lakh and its equity desk ₹${shares} lakh. Their returns are jointly normal, with zero means and a correlation of ${correlation}. What is the value at risk of the two together?`,
      unit: lakh,
      calculation: `sqrt(${bonds} ^ 2 + ${shares} ^ 2 + 2 * ${correlation} * ${bonds} * ${shares})`,
      working: [
        'Each figure is the same multiple of a standard deviation, so they combine as standard deviations do.',
        `Value at risk = √(${bonds}² + ${shares}² + 2 × ${correlation} × ${bonds} × ${shares}) = ${lakh(at(correlation))}`,
      ],
      mistakes: [
        [at(1), 'You added the two. That holds for perfect positive correlation alone.'],
        [at(0), 'You treated the desks as uncorrelated.'],
        [at(correlation / 2), 'You counted the joint term once. It enters twice.'],
        [
          (bonds + shares) * correlation,
          'You multiplied the total by the correlation. It scales the joint term alone.',
        ],
      ],
    };
  },
});
