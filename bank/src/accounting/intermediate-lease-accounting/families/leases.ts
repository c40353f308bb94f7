import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

export const leaseLiabilityLeft = defineFamily({
  draw(dice) {
    const liability = dice.between(400_000, 1_200_000, 100_000);
    return { liability, rate: dice.oneOf([10, 12, 15]), rent: (liability * dice.between(28, 40, 4)) / 100 };
  },
  pose({ liability, rate, rent }) {
    const charge = (liability * rate) / 100;
    return {
      stem: `A finance lease liability starts at ${rupees(liability)}, and the implicit rate is ${rate}%. Rent of ${rupees(rent)} is paid at each year end. What is the liability just after the first payment?`,
      unit: wholeRupees,
      calculation: `${liability} * (1 + ${rate} / 100) - ${rent}`,
      working: [
        `Finance charge = ${rupees(liability)} × ${rate}% = ${rupees(charge)}`,
        totalLine('Liability', [liability, charge, -rent], wholeRupees),
      ],
      mistakes: [
        [liability - rent, 'You took the whole rent as repayment. Part of it is the finance charge.'],
        [
          (liability - rent) * (1 + rate / 100),
          'You deducted the rent before the interest. It is paid at the year end.',
        ],
        [liability - rent - charge, 'You deducted the finance charge. It adds to the liability.'],
        [liability - rent * (1 - rate / 100), 'You worked out interest on the rent. It runs on the liability.'],
        [liability + charge, 'You gave the liability just before the payment.'],
      ],
    };
  },
});

export const unearnedFinanceIncome = defineFamily({
  draw(dice) {
    const [rent, years] = [dice.between(100_000, 300_000, 20_000), dice.between(4, 5)];
    const residual = dice.between(20_000, 50_000, 10_000);
    return { rent, years, residual, value: (rent * years * dice.oneOf([75, 80])) / 100 };
  },
  pose({ rent, years, residual, value }) {
    const gross = rent * years + residual;
    return {
      stem: `A finance lease has ${years} yearly rents of ${rupees(rent)} and an unguaranteed residual value of ${rupees(residual)}. The present value of all these is ${rupees(value)}. What is the unearned finance income?`,
      unit: rupees,
      calculation: `${rent} * ${years} + ${residual} - ${value}`,
      working: [
        `Gross investment = ${years} × ${rupees(rent)} + ${rupees(residual)} = ${rupees(gross)}`,
        totalLine('Unearned finance income', [gross, -value]),
      ],
      mistakes: [
        [rent * years - value, 'You left the residual value out of the gross investment.'],
        [rent * years - residual - value, 'You deducted the residual value. The lessor gets it, so add it.'],
        [(gross - value) / years, 'You gave a yearly average. The unearned income is for the whole term.'],
        [gross, 'You gave the gross investment. Deduct its present value.'],
        [value, 'You gave the net investment.'],
      ],
    };
  },
});

export const straightLineRent = defineFamily({
  draw(dice) {
    const early = dice.between(40_000, 120_000, 10_000);
    return { early, late: early + dice.between(20_000, 60_000, 5000) };
  },
  pose({ early, late }) {
    const total = 2 * early + 3 * late;
    return {
      stem: `A five-year operating lease costs ${rupees(early)} a year for two years, and then ${rupees(late)} a year. The asset is used evenly. What is the first year's expense under AS 19?`,
      unit: wholeRupees,
      calculation: `(2 * ${early} + 3 * ${late}) / 5`,
      working: [
        `Total rent = 2 × ${rupees(early)} + 3 × ${rupees(late)} = ${rupees(total)}`,
        `Expense each year = ${rupees(total)} ÷ 5 = ${wholeRupees(total / 5)}`,
      ],
      mistakes: [
        [early, 'You took the rent paid. The total is spread evenly over the term.'],
        [(early + late) / 2, 'You averaged the two rents. Weight them by their years.'],
        [(3 * early + 2 * late) / 5, 'You gave the lower rent three years. It runs for two.'],
        [total, 'You gave the rent for the whole term.'],
        [late, 'You took the higher rent. Use the average over the term.'],
      ],
    };
  },
});
