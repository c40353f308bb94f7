import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, type Unit } from '@cma/bank/units.ts';

const share: Unit = (value) => `${fixed(1)(value)}%`;

export const countryDebtService = defineFamily({
  draw: (dice) => ({
    debt: dice.between(100, 160, 10),
    interest: dice.between(5, 9),
    principal: dice.between(10, 20, 2),
    exported: dice.between(60, 120, 10),
    reserves: dice.between(30, 50, 5),
    output: dice.between(300, 500, 50),
  }),
  pose({ debt, interest, principal, exported, reserves, output }) {
    const service = interest + principal;
    return {
      stem: `In billions of dollars, a country has GDP of ${output}, export earnings of ${exported}, reserves of ${reserves} and foreign debt of ${debt}. This year it owes interest of ${interest} and principal of ${principal} on that debt. What is its debt service ratio?`,
      unit: share,
      calculation: `(${interest} + ${principal}) / ${exported} * 100`,
      working: [
        'Foreign debt is serviced out of export earnings, so they are the base.',
        `Debt service ratio = (${interest} + ${principal}) ÷ ${exported} = ${share((service / exported) * 100)}`,
      ],
      mistakes: [
        [(interest / exported) * 100, 'You left out the principal, which is part of debt service.'],
        [(service / output) * 100, 'You divided by GDP. It is exports that earn the foreign currency.'],
        [(service / reserves) * 100, 'You divided by the reserves. Use the export earnings.'],
        [(debt / exported) * 100, 'You used the whole debt, not the payments due this year.'],
        [(debt / output) * 100, 'You found the ratio of debt to GDP.'],
        [(principal / exported) * 100, 'You left out the interest, which is part of debt service.'],
      ],
    };
  },
});

export const capitalAdequacy = defineFamily({
  draw: (dice) => ({
    equity: dice.between(400, 520, 20),
    goodwill: dice.between(30, 60, 10),
    bonds: dice.between(60, 100, 10),
    gilts: dice.between(1200, 2000, 200),
    homes: dice.between(1000, 2000, 200),
    corporate: dice.between(2200, 3000, 200),
    other: dice.between(500, 800, 100),
  }),
  pose({ equity, goodwill, bonds, gilts, homes, corporate, other }) {
    const [capital, weighted] = [equity - goodwill + bonds, homes / 2 + corporate + other];
    return {
      stem: `In ₹ crore, a bank has equity and reserves of ${equity}, eligible Tier 2 bonds of ${bonds} and goodwill of ${goodwill}. It holds government securities of ${figure(gilts)}, home loans of ${figure(homes)} and corporate loans of ${figure(corporate)}, weighted at 0%, 50% and 100%. Market and operational risks add ${other} to risk-weighted assets. What is its CRAR?`,
      unit: share,
      calculation: `(${equity} - ${goodwill} + ${bonds}) / (${homes} * 0.5 + ${corporate} + ${other}) * 100`,
      working: [
        `Capital = ${equity} − ${goodwill} + ${bonds} = ₹${capital} crore`,
        `Risk-weighted assets = ${figure(homes)} × 50% + ${figure(corporate)} + ${other} = ₹${figure(weighted)} crore`,
        `CRAR = ${capital} ÷ ${figure(weighted)} = ${share((capital / weighted) * 100)}`,
      ],
      mistakes: [
        [((capital + goodwill) / weighted) * 100, 'You did not deduct goodwill, which cannot absorb losses.'],
        [(capital / (weighted - other)) * 100, 'You left out market and operational risks.'],
        [((capital - bonds) / weighted) * 100, 'You found the Tier 1 ratio. Total capital includes Tier 2.'],
        [
          (capital / (gilts + homes + corporate + other)) * 100,
          'You took the assets at their full amounts, without the risk weights.',
        ],
        [((capital + 2 * goodwill) / weighted) * 100, 'You added goodwill to capital. It is a deduction.'],
      ],
    };
  },
});
