import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const reverseChargeTax = defineFamily({
  draw: (dice) => ({
    advocate: dice.between(100_000, 300_000, 20_000),
    sitting: dice.between(50_000, 150_000, 10_000),
    audit: dice.between(80_000, 240_000, 20_000),
    salary: dice.between(300_000, 600_000, 50_000),
  }),
  pose({ advocate, sitting, audit, salary }) {
    const value = advocate + sitting;
    return {
      stem: `A large company pays ${rupees(advocate)} to an advocate, ${rupees(audit)} to its auditor, ${rupees(sitting)} as independent directors' fees and ${rupees(salary)} as its employed director's salary. At 18%, what total GST is due under reverse charge?`,
      unit: wholeRupees,
      calculation: `${sumOf([advocate, sitting])} * 18 / 100`,
      working: [
        'Reverse charge covers the advocate and the independent directors. The auditor charges tax himself, and salary is not a supply.',
        totalLine('Value under reverse charge', [advocate, sitting]),
        `GST = ${rupees(value)} × 18% = ${wholeRupees(value * 0.18)}`,
      ],
      mistakes: [
        [advocate * 0.18, 'You left out the independent directors, who are not employees.'],
        [(value + audit) * 0.18, "You included the auditor's fee, which is under forward charge."],
        [(value + salary) * 0.18, "You included the salary. An employee's service is not a supply."],
        [sitting * 0.18, "You left out the advocate's fee, on which a business client pays the tax."],
        [value * 0.09, 'You gave the central tax alone.'],
      ],
    };
  },
});
