import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const auditedMaterialCost = defineFamily({
  draw(dice) {
    const price = dice.between(400_000, 900_000, 50_000);
    const tax = (price * 18) / 100;
    return {
      invoice: price + tax,
      tax,
      freight: dice.between(30_000, 60_000, 5000),
      demurrage: dice.between(16_000, 28_000, 2000),
      interest: dice.between(40_000, 56_000, 4000),
    };
  },
  pose({ invoice, tax, freight, demurrage, interest }) {
    const cost = invoice - tax + freight;
    return {
      stem: `Material is invoiced at ${rupees(invoice)}, including GST of ${rupees(tax)} for which credit is available. The buyer also pays inward freight of ${rupees(freight)}, demurrage of ${rupees(demurrage)} and interest of ${rupees(interest)} on a loan for the purchase. What material cost should the cost auditor accept?`,
      unit: wholeRupees,
      calculation: sumOf([invoice, -tax, freight]),
      working: [
        'CAS 6 includes inward freight. It leaves out creditable tax, demurrage and finance costs.',
        totalLine('Material cost', [invoice, -tax, freight]),
      ],
      mistakes: [
        [cost + demurrage, 'You included the demurrage, which is a penalty for delay.'],
        [cost + tax, 'You included GST that will be recovered as a credit.'],
        [cost + interest, 'You included the interest, which is a finance cost.'],
        [cost - freight, 'You left out the inward freight, which is a cost of procurement.'],
        [cost - demurrage, 'You deducted the demurrage, though it was not in the invoice.'],
      ],
    };
  },
});

export const auditedEmployeeCost = defineFamily({
  draw: (dice) => ({
    pay: dice.between(2_000_000, 3_600_000, 200_000),
    idle: dice.between(130_000, 210_000, 20_000),
    fund: dice.between(240_000, 320_000, 20_000),
    penalty: dice.between(60_000, 90_000, 10_000),
  }),
  pose({ pay, idle, fund, penalty }) {
    const cost = pay - idle + fund;
    return {
      stem: `A plant's gross pay of ${rupees(pay)} includes ${rupees(idle)} for weeks lost to a freak flood. The employer also pays its own provident fund share of ${rupees(fund)} on the time worked, and a ${rupees(penalty)} penalty for depositing it late. What employee cost belongs in the cost statements?`,
      unit: wholeRupees,
      calculation: sumOf([pay, -idle, fund]),
      working: [
        "CAS 7 includes the employer's contributions. It leaves out abnormal idle time and penalties.",
        totalLine('Employee cost', [pay, -idle, fund]),
      ],
      mistakes: [
        [cost + idle, 'You kept the pay for abnormal idle time in cost.'],
        [cost + penalty, 'You included the penalty, which forms no part of cost.'],
        [cost - fund, "You left out the employer's contribution, which is an employee benefit."],
        [cost - 2 * fund, "You deducted the contribution, as if finding the employees' take-home pay."],
      ],
    };
  },
});
