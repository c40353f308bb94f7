import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const share: Unit = (value) => `${fixed(1)(value)}%`;
const crore: Unit = (value) => `₹${figure(value, 0)} crore`;

export const solvencyRatio = defineFamily({
  draw(dice) {
    const [liabilities, excluded, required] = [
      dice.between(1500, 3000, 250),
      dice.between(60, 180, 30),
      dice.between(400, 600, 50),
    ];
    return { assets: liabilities + excluded + (required * dice.between(16, 24)) / 10, excluded, liabilities, required };
  },
  pose({ assets, excluded, liabilities, required }) {
    const available = assets - excluded - liabilities;
    return {
      stem: `An insurer's assets are ${crore(assets)}, of which ${crore(excluded)} is inadmissible. Its liabilities, including those to policyholders, are ${crore(liabilities)}. Its required solvency margin is ${crore(required)}. What ratio does the regulator compare with the control level?`,
      unit: fixed(2),
      calculation: `(${assets} - ${excluded} - ${liabilities}) / ${required}`,
      working: [
        `Available solvency margin = ${figure(assets)} − ${excluded} − ${figure(liabilities)} = ${crore(available)}`,
        `Solvency ratio = ${figure(available)} ÷ ${required} = ${fixed(2)(available / required)}`,
      ],
      mistakes: [
        [(available + excluded) / required, 'You counted the inadmissible assets.'],
        [(assets - excluded) / required, 'You did not deduct the liabilities.'],
        [
          (assets - excluded) / liabilities,
          'You compared assets with liabilities. Compare the available margin with the required one.',
        ],
        [(available - required) / required, 'You used just the excess over the required margin.'],
        [required / available, 'You turned the ratio upside down.'],
      ],
    };
  },
});

export const diversifiedCapital = defineFamily({
  draw(dice) {
    const [insurance, market] = dice.oneOf([
      [30, 40],
      [40, 30],
      [24, 45],
      [45, 24],
      [40, 42],
    ]);
    const scale = dice.between(4, 12);
    return { insurance: insurance * scale, market: market * scale, operational: dice.between(30, 60, 10) };
  },
  pose({ insurance, market, operational }) {
    const together = Math.hypot(insurance, market);
    return {
      stem: `An insurer's stand-alone capital charges are ${crore(insurance)} for insurance risk and ${crore(market)} for market risk. Its risk-based capital formula treats these as uncorrelated. A charge of ${crore(operational)} for operational risk gets no credit for diversification. What capital is required in all?`,
      unit: crore,
      calculation: `sqrt(${insurance} ^ 2 + ${market} ^ 2) + ${operational}`,
      working: [
        `Uncorrelated charges together = √(${insurance}² + ${market}²) = ${crore(together)}`,
        `Required capital = ${figure(together)} + ${operational} = ${crore(together + operational)}`,
      ],
      mistakes: [
        [insurance + market + operational, 'You added the charges, as if the risks always struck together.'],
        [
          Math.sqrt(together ** 2 + insurance * market) + operational,
          'You added the product of the two charges under the root. That suits a correlation of 0.5, not of zero.',
        ],
        [
          Math.hypot(together, operational),
          'You put operational risk under the root, which gives it credit for diversification.',
        ],
        [together, 'You left out operational risk.'],
        [Math.max(insurance, market) + operational, 'You counted just the larger of the two uncorrelated charges.'],
        [
          Math.hypot(insurance, operational) + market,
          'You gave the credit for diversification to operational risk, in place of market risk.',
        ],
      ],
    };
  },
});

export const combinedRatio = defineFamily({
  draw(dice) {
    const premium = dice.between(1000, 3000, 500);
    const part = (from: number, to: number) => (premium * dice.between(from, to)) / 100;
    return {
      premium,
      paid: part(58, 72),
      opening: part(14, 20),
      closing: part(23, 30),
      expenses: part(24, 32),
      investment: part(9, 15),
    };
  },
  pose({ premium, paid, opening, closing, expenses, investment }) {
    const incurred = paid + closing - opening;
    const ratioWith = (claims: number) => ((claims + expenses) / premium) * 100;
    return {
      stem: `In ₹ crore, an insurer's net premium, written and earned, is ${figure(premium)}. Claims paid are ${figure(paid)}, commission and expenses ${expenses}, and investment income ${investment}. Outstanding claims rose from ${opening} to ${closing}. What is its combined ratio?`,
      unit: share,
      calculation: `(${paid} + ${closing} - ${opening} + ${expenses}) / ${premium} * 100`,
      working: [
        'The ratio measures underwriting alone, so investment income is left out.',
        `Claims incurred = ${figure(paid)} + ${closing} − ${opening} = ${crore(incurred)}`,
        `Combined ratio = (${figure(incurred)} + ${expenses}) ÷ ${figure(premium)} = ${share(ratioWith(incurred))}`,
      ],
      mistakes: [
        [ratioWith(paid), 'You used claims paid. Adjust them for the change in outstanding claims.'],
        [ratioWith(incurred - investment), 'You set off investment income, which is no part of underwriting.'],
        [(incurred / premium) * 100, 'You stopped at the claims ratio.'],
        [
          ratioWith(paid + closing),
          'You did not deduct the opening outstanding claims, which belong to earlier years.',
        ],
        [ratioWith(paid + closing + opening), 'You added the opening outstanding claims. Deduct them.'],
      ],
    };
  },
});

export const grossPremium = defineFamily({
  draw: (dice) => ({
    claims: dice.between(20, 60, 10),
    average: dice.between(30_000, 90_000, 6000),
    insured: dice.oneOf([150_000, 200_000]),
    expenses: dice.between(15, 30, 5),
    profit: dice.oneOf([5, 10]),
  }),
  pose({ claims, average, insured, expenses, profit }) {
    const [pure, loading] = [(claims * average) / 1000, (expenses + profit) / 100];
    return {
      stem: `Policies with a sum insured of ${rupees(insured)} bring ${claims} claims a year for each 1,000 policies, averaging ${rupees(average)}. Expenses take ${expenses}% of the premium charged, and the insurer wants ${profit}% of it as profit. Ignoring interest and tax, what should it charge for a policy?`,
      unit: wholeRupees,
      calculation: `${claims} / 1000 * ${average} * 100 / (100 - ${expenses} - ${profit})`,
      working: [
        `Pure premium = ${claims} ÷ 1,000 × ${rupees(average)} = ${rupees(pure)}`,
        `Gross premium = ${rupees(pure)} ÷ (1 − ${expenses}% − ${profit}%) = ${wholeRupees(pure / (1 - loading))}`,
      ],
      mistakes: [
        [pure * (1 + loading), 'You took the loadings on the pure premium. They are shares of the premium charged.'],
        [pure, 'You stopped at the pure premium, which meets claims alone.'],
        [pure / (1 - expenses / 100), 'You left out the profit.'],
        [pure / loading, 'You divided by the share for loadings. Divide by the share left for claims.'],
        [
          (claims * insured) / 1000 / (1 - loading),
          'You costed every claim at the sum insured. Use the average claim.',
        ],
      ],
    };
  },
});
