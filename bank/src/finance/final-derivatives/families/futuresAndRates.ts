import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const futuresMispricing = defineFamily({
  draw: (dice) => ({
    spot: dice.between(800, 2400, 200),
    rate: dice.oneOf([6, 9, 12]),
    months: dice.between(2, 3),
    dividend: dice.between(5, 15),
    excess: dice.between(18, 40, 2),
  }),
  pose({ spot, rate, months, dividend, excess }) {
    const interest = (spot * rate * months) / 1200;
    const fair = spot + interest - dividend;
    const future = fair + excess;
    return {
      stem: `A share is at ${rupees(spot)} and its ${months}-month future at ${rupees(future)}. It will pay a dividend of ${rupees(dividend)} just before expiry. Money can be borrowed at ${percent(rate)} a year, simple. What riskless profit a share can be locked in for the expiry date?`,
      unit: rupees,
      calculation: `${future} - (${spot} * (1 + ${rate} * ${months} / 1200) - ${dividend})`,
      working: [
        `Interest = ${rupees(spot)} × ${percent(rate)} × ${months} ÷ 12 = ${rupees(interest)}`,
        `Fair futures price = ${rupees(spot)} + ${rupees(interest)} − ${rupees(dividend)} = ${rupees(fair)}`,
        'The future is dear, so borrow, buy the share and sell the future.',
        `Profit = ${rupees(future)} − ${rupees(fair)} = ${rupees(excess)}`,
      ],
      mistakes: [
        [
          future - spot,
          'You took the whole gap between the future and the spot price. Allow for the net cost of carrying the share.',
        ],
        [excess - dividend, 'You left out the dividend, which the holder of the share receives.'],
        [excess + interest, 'You left out the interest on the money borrowed.'],
        [excess + interest - interest / months, 'You charged interest for one month instead of the whole term.'],
      ],
    };
  },
});

export const contractsToChangeBeta = defineFamily({
  draw: (dice) => ({
    lots: dice.between(40, 200, 20),
    index: dice.between(20_000, 26_000, 1000),
    beta: dice.between(1.2, 1.6, 0.1),
    target: dice.between(0.5, 0.9, 0.1),
  }),
  pose({ lots, index, beta, target }) {
    const unit = measure('contracts');
    const [contract, value] = [index * 50, index * 50 * lots];
    return {
      stem: `A fund holds shares worth ${rupees(value)}, with a beta of ${beta}. Fearing a fall, it wants a beta of ${target} without selling any. Index futures stand at ${figure(index)}, in lots of 50. How many contracts should it sell?`,
      unit,
      calculation: `${value} * (${beta} - ${target}) / (${index} * 50)`,
      working: [
        'Futures must offset only the part of the beta that is not wanted.',
        `Value of a contract = ${figure(index)} × 50 = ${rupees(contract)}`,
        `Contracts = ${rupees(value)} × (${beta} − ${target}) ÷ ${rupees(contract)} = ${unit(lots * (beta - target))}`,
      ],
      mistakes: [
        [lots * beta, 'You hedged in full, which takes the beta to zero.'],
        [lots, "You matched the portfolio's value and ignored beta."],
        [lots * target, 'You used the beta that is to remain. Sell futures for the part to be removed.'],
        [
          (lots * (beta - target)) / beta,
          'You found the share of the portfolio to move into cash. Index futures have a beta of one, so more are needed.',
        ],
      ],
    };
  },
});

export const rateAgreementSettlement = defineFamily({
  draw(dice) {
    const [start, months] = dice.oneOf([
      [3, 6],
      [6, 3],
      [9, 3],
      [2, 6],
    ]);
    const agreed = dice.between(6, 9, 0.5);
    return {
      principal: dice.between(10_000_000, 80_000_000, 10_000_000),
      start,
      months,
      agreed,
      actual: agreed + dice.between(0.5, 2, 0.25),
    };
  },
  pose({ principal, start, months, agreed, actual }) {
    const extra = (period: number) => (principal * (actual - agreed) * period) / 1200;
    const settled = (period: number) => extra(period) / (1 + (actual * period) / 1200);
    return {
      stem: `A company bought a ${start} × ${start + months} forward rate agreement on ${rupees(principal)} at ${percent(agreed)}. The reference rate is fixed at ${percent(actual)}. What does it receive, if settlement is made at the start of the notional loan? Count time in months.`,
      unit: wholeRupees,
      calculation: `${principal} * (${actual} - ${agreed}) * ${months} / 1200 / (1 + ${actual} * ${months} / 1200)`,
      working: [
        `The notional loan runs for ${months} months. Its extra interest would fall due at the end, so it is discounted at the reference rate.`,
        `Extra interest = ${rupees(principal)} × (${percent(actual)} − ${percent(agreed)}) × ${months} ÷ 12 = ${rupees(extra(months))}`,
        `Settlement = ${rupees(extra(months))} ÷ (1 + ${percent(actual)} × ${months} ÷ 12) = ${wholeRupees(settled(months))}`,
      ],
      mistakes: [
        [extra(months), 'You did not discount the extra interest, although it is paid at the start of the loan.'],
        [
          settled(start + months),
          `You took a loan of ${start + months} months. That is when it ends, counted from the deal.`,
        ],
        [settled(start), `You took a loan of ${start} months. That is the wait before it starts.`],
        [
          extra(months) * (1 + (actual * months) / 1200),
          'You compounded the extra interest. It is paid early, so discount it.',
        ],
      ],
    };
  },
});
