import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, fixed, percent, rupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${fixed(1)(value)} crore`;
const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;
const outcome = directed(lakh, 'gain', 'loss');

export const incomeAfterUnequalMoves = defineFamily({
  draw(dice) {
    const [assetRise, depositRise] = [dice.between(50, 150, 25), dice.between(50, 150, 25)];
    if (assetRise === depositRise) return null;
    return {
      income: dice.between(150, 250, 10),
      assets: dice.between(2000, 5000, 200),
      liabilities: dice.between(2000, 5000, 200),
      assetRise,
      depositRise,
    };
  },
  pose({ income, assets, liabilities, assetRise, depositRise }) {
    const yearly = (amount: number, points: number) => (amount * points) / 10_000;
    const [earned, paid] = [yearly(assets, assetRise), yearly(liabilities, depositRise)];
    return {
      stem: `A bank's yearly net interest income is ₹${income} crore. Its rate-sensitive assets are ₹${figure(assets)} crore and its rate-sensitive liabilities ₹${figure(liabilities)} crore. Rates rise at once, by ${assetRise} basis points on those assets and ${depositRise} on those liabilities. What does the yearly income become?`,
      unit: crore,
      calculation: `${income} + (${assets} * ${assetRise} - ${liabilities} * ${depositRise}) / 10000`,
      working: [
        'The two rates move unequally, so the gap alone will not do. Work out each side.',
        `Extra interest earned = ${figure(assets)} × ${percent(assetRise / 100)} = ${crore(earned)}`,
        `Extra interest paid = ${figure(liabilities)} × ${percent(depositRise / 100)} = ${crore(paid)}`,
        `Net interest income = ${income} + ${figure(earned)} − ${figure(paid)} = ${crore(income + earned - paid)}`,
      ],
      mistakes: [
        [
          income + yearly(assets - liabilities, assetRise),
          "You applied the assets' rise to the gap. The liabilities reprice by a different amount.",
        ],
        [income - earned + paid, 'You reversed the change. Assets bring interest in, and liabilities cost it.'],
        [income + earned, 'You left out the higher cost of the liabilities.'],
        [income + earned + paid, 'You added the extra interest paid. Deduct it.'],
        [income - paid, 'You left out the higher yield on the assets.'],
        [earned - paid, 'You stopped at the change. Add it to the present income.'],
      ],
    };
  },
});

export const equityLossFromRateRise = defineFamily({
  draw(dice) {
    const assets = dice.between(2000, 8000, 1000);
    return {
      assets,
      liabilities: (assets * dice.oneOf([85, 88, 90])) / 100,
      assetYears: dice.between(3.5, 5, 0.5),
      liabilityYears: dice.between(1.5, 2.5, 0.5),
      rate: dice.between(7, 10),
      rise: dice.oneOf([0.5, 1, 1.5]),
    };
  },
  pose({ assets, liabilities, assetYears, liabilityYears, rate, rise }) {
    const gap = assetYears - (liabilityYears * liabilities) / assets;
    const shock = rise / (100 + rate);
    return {
      stem: `A bank's assets are worth ₹${figure(assets)} crore and its liabilities ₹${figure(liabilities)} crore. Their Macaulay durations are ${assetYears} and ${liabilityYears} years. The yearly yield on both rises from ${rate}% to ${rate + rise}%. Ignoring convexity, how much value does its equity lose?`,
      unit: crore,
      calculation: `(${assets} * ${assetYears} - ${liabilities} * ${liabilityYears}) * ${rise} / (100 + ${rate})`,
      working: [
        `Duration gap = ${assetYears} − ${liabilityYears} × ${figure(liabilities)} ÷ ${figure(assets)} = ${figure(gap, 3)} years`,
        `Loss = ${figure(gap, 3)} × ${figure(assets)} × ${rise}% ÷ (1 + ${rate}%) = ${crore(gap * assets * shock)}`,
      ],
      mistakes: [
        [
          (assetYears - liabilityYears) * assets * shock,
          "You did not scale the liabilities' duration by liabilities ÷ assets.",
        ],
        [gap * (assets - liabilities) * shock, 'You applied the duration gap to the equity. Apply it to the assets.'],
        [(gap * assets * rise) / 100, 'You did not divide by 1 + the yield, which Macaulay durations need.'],
        [assetYears * assets * shock, 'You found the fall in the assets. The liabilities fall in value too.'],
        [gap * liabilities * shock, 'You applied the duration gap to the liabilities. Apply it to the assets.'],
      ],
    };
  },
});

export const resultOnOpenPosition = defineFamily({
  draw(dice) {
    const [liabilities, bought] = [dice.between(200, 500, 50), dice.between(20, 50, 10)];
    return {
      assets: liabilities + dice.between(120, 200, 20),
      liabilities,
      bought,
      sold: bought + dice.between(20, 50, 10),
      move: dice.oneOf([-1.5, -0.8, -0.5, 0.5, 0.8, 1.5]),
    };
  },
  pose({ assets, liabilities, bought, sold, move }) {
    const [spot, forward] = [assets - liabilities, bought - sold];
    return {
      stem: `In lakhs of dollars, a bank has assets of ${assets}, liabilities of ${liabilities}, forward purchases of ${bought} and forward sales of ${sold}. The dollar ${move > 0 ? 'rises' : 'falls'} by ${rupees(Math.abs(move))}, spot and forward. Ignoring discounting, what is the bank's result?`,
      unit: outcome,
      calculation: `(${assets} - ${liabilities} + ${bought} - ${sold}) * (${move})`,
      working: [
        `Net open position = ${assets} − ${liabilities} + ${bought} − ${sold} = ${spot + forward} lakh dollars`,
        `The bank is long in dollars, so it ${move > 0 ? 'gains when the dollar rises' : 'loses when the dollar falls'}.`,
        `Result = ${spot + forward} × ${rupees(Math.abs(move))} = ${outcome((spot + forward) * move)}`,
      ],
      mistakes: [
        [spot * move, 'You left out the forward contracts, which are part of the open position.'],
        [(spot - forward) * move, 'You added the forward sales and deducted the purchases. Do the reverse.'],
        [(spot - sold) * move, 'You left out the forward purchases.'],
        [forward * move, 'You counted the forward contracts alone.'],
        [(assets + forward) * move, 'You left out the dollar liabilities, which offset the assets.'],
      ],
    };
  },
});

export const bondValueAtRisk = defineFamily({
  draw(dice) {
    const duration = dice.between(4, 6, 0.5);
    return {
      value: dice.between(2000, 8000, 1000),
      maturity: Math.ceil(duration * 1.3),
      duration,
      points: dice.between(4, 10),
      days: dice.oneOf([4, 9, 16]),
    };
  },
  pose({ value, maturity, duration, points, days }) {
    const daily = (value * duration * points) / 10_000;
    const atRisk = daily * 2.33 * Math.sqrt(days);
    return {
      stem: `A bank holds ₹${figure(value)} lakh of ${maturity}-year bonds with a modified duration of ${duration}. Daily changes in yield are independent and normal, with zero mean and a standard deviation of ${points} basis points. What is its ${days}-day value at risk at 99%? One-tailed Z is 1.65 at 95% and 2.33 at 99%.`,
      unit: lakh,
      calculation: `${value} * ${duration} * ${points} / 10000 * 2.33 * sqrt(${days})`,
      working: [
        'Modified duration turns the volatility of yield into volatility of price.',
        `Daily standard deviation = ${figure(value)} × ${duration} × ${percent(points / 100)} = ₹${figure(daily)} lakh`,
        `Value at risk = ${figure(daily)} × 2.33 × √(${days}) = ${lakh(atRisk)}`,
      ],
      mistakes: [
        [atRisk * Math.sqrt(days), 'You multiplied by the number of days. Use its square root.'],
        [
          (atRisk * maturity) / duration,
          'You used the maturity. Sensitivity to yield is given by the modified duration.',
        ],
        [atRisk / duration, 'You treated the volatility of yield as that of price.'],
        [daily * 2.33, 'You found the value at risk for one day.'],
        [(atRisk * 1.65) / 2.33, 'You used the Z for 95%.'],
        [(atRisk * 2.58) / 2.33, 'You used the two-tailed Z of 2.58. Value at risk looks at one tail.'],
      ],
    };
  },
});
