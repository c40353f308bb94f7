import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { fixed, percent, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const times: Unit = (value) => `${fixed(2)(value)} times`;

export const coverForLoanPayments = defineFamily({
  draw: (dice) => ({
    profit: dice.between(1_000_000, 2_400_000, 200_000),
    tax: drawTaxRate(dice),
    depreciation: dice.between(200_000, 600_000, 100_000),
    interest: dice.between(250_000, 550_000, 100_000),
    principal: dice.between(600_000, 1_000_000, 100_000),
  }),
  pose({ profit, tax, depreciation, interest, principal }) {
    const net = afterTax(profit, tax);
    const [available, due] = [net + depreciation + interest, interest + principal];
    return {
      stem: `A project report shows a year's profit before tax of ${rupees(profit)}, after depreciation of ${rupees(depreciation)} and term loan interest of ${rupees(interest)}. Tax is ${percent(tax)}, and ${rupees(principal)} of principal falls due. How many times are the year's payments to the lender covered by the cash earnings available for them?`,
      unit: times,
      calculation: `(${profit} * (1 - ${tax} / 100) + ${depreciation} + ${interest}) / (${interest} + ${principal})`,
      working: [
        'This is the debt service coverage ratio: profit after tax, depreciation and interest, over interest and principal.',
        `Profit after tax = ${rupees(profit)} × (1 − ${percent(tax)}) = ${rupees(net)}`,
        totalLine('Cash available', [net, depreciation, interest]),
        `Cover = ${rupees(available)} ÷ (${rupees(interest)} + ${rupees(principal)}) = ${times(available / due)}`,
      ],
      mistakes: [
        [(net + depreciation) / due, 'You did not add back the interest, which is among the payments to be covered.'],
        [(net + interest) / due, 'You did not add back depreciation, which uses no cash.'],
        [net / due, 'You used the profit after tax, not the cash available to the lender.'],
        [(profit + depreciation + interest) / due, 'You used profit before tax. Tax is not available to the lender.'],
        [available / principal, 'You divided by the principal alone. The interest must be paid too.'],
      ],
    };
  },
});

export const recurringRevenue = defineFamily({
  draw(dice) {
    const fee = dice.between(500, 1500, 250);
    return {
      monthly: dice.between(200, 500, 50),
      fee,
      yearly: dice.between(60, 180, 20),
      yearlyFee: fee * 10,
      trials: dice.between(50, 150, 25),
      setUp: dice.between(200_000, 500_000, 50_000),
    };
  },
  pose({ monthly, fee, yearly, yearlyFee, trials, setUp }) {
    const [fromMonthly, fromYearly] = [monthly * fee * 12, yearly * yearlyFee];
    const recurring = fromMonthly + fromYearly;
    return {
      stem: `A software start-up has ${monthly} subscribers at ${rupees(fee)} a month, ${yearly} at ${rupees(yearlyFee)} a year, and ${trials} users on a free trial of the monthly plan. This year it also earned ${rupees(setUp)} in installation fees. What annual recurring revenue should it report to investors?`,
      unit: wholeRupees,
      calculation: `${monthly} * ${fee} * 12 + ${yearly} * ${yearlyFee}`,
      working: [
        "Take a year's worth of every paid subscription. Installation fees do not recur, and trial users pay nothing.",
        `Monthly plans = ${monthly} × ${rupees(fee)} × 12 = ${rupees(fromMonthly)}`,
        `Yearly plans = ${yearly} × ${rupees(yearlyFee)} = ${rupees(fromYearly)}`,
        totalLine('Annual recurring revenue', [fromMonthly, fromYearly]),
      ],
      mistakes: [
        [recurring + setUp, 'You included the installation fees, which do not recur.'],
        [recurring + trials * fee * 12, 'You counted the trial users, who have not agreed to pay.'],
        [fromMonthly + fromYearly * 12, 'You multiplied the yearly plans by twelve as well.'],
        [fromMonthly, 'You left out the yearly plans, which also recur.'],
        [monthly * fee + fromYearly, 'You took one month of the monthly plans, not twelve.'],
      ],
    };
  },
});
