import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const contributionOn = (pay: number) => (pay * 12) / 100;

export const employeeContribution = defineFamily({
  // Basic wages and dearness allowance stay within ₹15,000, so the wage ceiling never decides the key.
  draw: (dice) => ({
    basic: dice.between(8000, 11_000, 500),
    dearness: dice.between(2000, 4000, 500),
    rent: dice.between(1500, 3500, 500),
    overtime: dice.between(600, 1200, 200),
  }),
  pose({ basic, dearness, rent, overtime }) {
    const pay = basic + dearness;
    return {
      stem: `A month's pay is basic wages ${rupees(basic)}, dearness allowance ${rupees(dearness)}, house rent allowance ${rupees(rent)} and overtime ${rupees(overtime)}. At 12%, what is the employee's contribution under the EPF Act, 1952?`,
      unit: wholeRupees,
      calculation: `(${basic} + ${dearness}) * 12 / 100`,
      working: [
        'House rent allowance and overtime bear no contribution.',
        `Pay that counts = ${rupees(basic)} + ${rupees(dearness)} = ${rupees(pay)}`,
        `Contribution = ${rupees(pay)} × 12% = ${wholeRupees(contributionOn(pay))}`,
      ],
      mistakes: [
        [contributionOn(basic), 'You took basic wages alone. Dearness allowance bears contributions too.'],
        [contributionOn(pay + rent + overtime), 'You took gross pay. House rent allowance and overtime are left out.'],
        [contributionOn(pay + rent), 'You included house rent allowance, which bears no contribution.'],
        [pay * 0.0367, "You used 3.67%, which is the part of the employer's share that stays in the provident fund."],
        [pay / 12, "You used 8⅓%, which is the part of the employer's share that goes to the Pension Fund."],
      ],
    };
  },
});
