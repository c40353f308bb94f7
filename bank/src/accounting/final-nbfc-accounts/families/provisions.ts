import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

/** Provision on the secured part of a doubtful loan, in per cent, by the time for which it has been doubtful. */
const SECURED_RATES = {
  'eight months': { nbfc: 20, bank: 25 },
  'four years': { nbfc: 50, bank: 100 },
};

export const loanBookProvision = defineFamily({
  draw(dice) {
    const security = dice.between(2_000_000, 6_000_000, 500_000);
    return {
      recent: dice.between(2_000_000, 8_000_000, 1_000_000),
      doubtful: security + dice.between(1_000_000, 2_500_000, 500_000),
      security,
      age: dice.oneOf(['eight months', 'four years']),
    };
  },
  pose({ recent, doubtful, security, age }) {
    const { nbfc, bank } = SECURED_RATES[age];
    const [subStandard, unsecured, secured] = [recent / 10, doubtful - security, (security * nbfc) / 100];
    return {
      stem: `An NBFC's fully secured term loan of ${rupees(recent)} has been non-performing for five months. Another, of ${rupees(doubtful)} with security worth ${rupees(security)}, has been doubtful for ${age}. What provision do the RBI's general NBFC norms of 2025 require?`,
      unit: wholeRupees,
      calculation: `${recent} * 10 / 100 + (${doubtful} - ${security}) + ${security} * ${nbfc} / 100`,
      working: [
        `Sub-standard loan = ${rupees(recent)} × 10% = ${rupees(subStandard)}`,
        totalLine('Unsecured part of the doubtful loan, in full', [doubtful, -security]),
        `Its secured part = ${rupees(security)} × ${nbfc}% = ${rupees(secured)}`,
        totalLine('Provision', [subStandard, unsecured, secured]),
      ],
      mistakes: [
        [
          subStandard + (doubtful * nbfc) / 100,
          `You applied ${nbfc}% to the whole doubtful loan. Its unsecured part needs 100%.`,
        ],
        [recent * 0.15 + unsecured + (security * bank) / 100, `You used the rates for banks, 15% and ${bank}%.`],
        [subStandard + doubtful, 'You provided for the doubtful loan in full, as if it were a loss asset.'],
        [unsecured + secured, 'You provided nothing on the sub-standard loan. It needs 10%, even when secured.'],
        [((recent + security) * nbfc) / 100 + unsecured, `You applied ${nbfc}% to the sub-standard loan as well.`],
      ],
    };
  },
});
