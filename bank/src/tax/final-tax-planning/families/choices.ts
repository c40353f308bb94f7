import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const cheaperCompanyRegime = defineFamily({
  draw: (dice) => ({
    income: dice.between(5_000_000, 9_500_000, 500_000),
    incentive: dice.between(400_000, 3_000_000, 200_000),
    rate: dice.oneOf([25, 30]),
  }),
  pose({ income, incentive, rate }) {
    const normal = ((income - incentive) * rate) / 100;
    const concessional = (income * 22) / 100;
    return {
      stem: `A company's income is ${rupees(income)} before additional depreciation of ${rupees(incentive)}. It may pay the normal ${percent(rate)} or opt for the 22% regime. Ignoring minimum alternate tax, surcharge and cess, what is its lowest tax for the year?`,
      unit: wholeRupees,
      calculation: normal < concessional ? `(${income} - ${incentive}) * ${rate} / 100` : `${income} * 22 / 100`,
      working: [
        `Normal regime = (${rupees(income)} − ${rupees(incentive)}) × ${percent(rate)} = ${wholeRupees(normal)}`,
        `The option, without additional depreciation = ${rupees(income)} × 22% = ${wholeRupees(concessional)}`,
        `The lower is ${wholeRupees(Math.min(normal, concessional))}.`,
      ],
      mistakes: [
        [(income - incentive) * 0.22, 'You kept additional depreciation under the 22% regime, which gives it up.'],
        [(income * rate) / 100 - incentive, 'You took the depreciation off the tax. It comes off the income.'],
        [Math.abs(normal - concessional), 'That is the saving from the better choice, not the tax.'],
        [Math.max(normal, concessional), 'That is the tax under the dearer regime.'],
        [(income * rate) / 100, 'You used the normal rate without the depreciation that it allows.'],
      ],
    };
  },
});

export const newEmployeeDeduction = defineFamily({
  draw: (dice) => ({
    workers: dice.between(10, 40, 5),
    wage: dice.between(16_000, 24_000, 2000),
    late: dice.between(6, 14, 2),
    managers: dice.between(3, 8),
    salary: dice.between(30_000, 45_000, 5000),
  }),
  pose({ workers, wage, late, managers, salary }) {
    const cost = workers * wage * 12;
    return {
      stem: `In tax year 2026-27 a steel company adds ${workers} workers from 1 April and ${late} from 1 October, at ${rupees(wage)} a month, and ${managers} supervisors from 1 April at ${rupees(salary)}. Other conditions being met, what is that year's deduction for additional employee cost?`,
      unit: wholeRupees,
      calculation: `${workers} * ${wage} * 12 * 30 / 100`,
      working: [
        'Leave out those paid over ₹25,000 a month, and those employed for under 240 days.',
        `Additional employee cost = ${workers} × ${rupees(wage)} × 12 = ${rupees(cost)}`,
        `Deduction = ${rupees(cost)} × 30% = ${wholeRupees(cost * 0.3)}`,
      ],
      mistakes: [
        [(cost + late * wage * 6) * 0.3, 'You counted the October workers, who served under 240 days.'],
        [(cost + managers * salary * 12) * 0.3, 'You counted the supervisors, who earn over ₹25,000 a month.'],
        [cost, 'That is the qualifying cost. The deduction is 30% of it.'],
        [cost * 0.1, 'You spread the 30% over three years. It is given in full in each of them.'],
        [workers * wage * 0.3, "You used one month's pay instead of the year's."],
      ],
    };
  },
});

export const financingCostAfterTax = defineFamily({
  draw: (dice) => ({
    debt: dice.between(4_000_000, 9_000_000, 500_000),
    coupon: dice.between(10, 13),
    shares: dice.between(1_500_000, 3_500_000, 500_000),
    dividendRate: dice.between(7, 9),
    tax: drawTaxRate(dice),
  }),
  pose({ debt, coupon, shares, dividendRate, tax }) {
    const interest = (debt * coupon) / 100;
    const dividend = (shares * dividendRate) / 100;
    const netInterest = afterTax(interest, tax);
    return {
      stem: `A profitable company, taxed at ${percent(tax)}, funds its working capital with ${rupees(debt)} of ${percent(coupon)} debentures and ${rupees(shares)} of ${percent(dividendRate)} preference shares. What do the two cost it each year, after tax?`,
      unit: wholeRupees,
      calculation: `${debt} * ${coupon} / 100 * (1 - ${tax} / 100) + ${shares} * ${dividendRate} / 100`,
      working: [
        `Interest, which is deductible = ${rupees(interest)} × ${percent(100 - tax)} = ${rupees(netInterest)}`,
        `Dividend, which is not = ${rupees(shares)} × ${percent(dividendRate)} = ${rupees(dividend)}`,
        totalLine('Cost after tax', [netInterest, dividend], wholeRupees),
      ],
      mistakes: [
        [afterTax(interest + dividend, tax), 'You gave tax relief on the dividend too. It is not deductible.'],
        [interest - netInterest + dividend, 'You counted the tax saved on the interest, not the interest left.'],
        [netInterest, 'You left out the dividend. It saves no tax, but it is still paid.'],
        [interest + dividend, 'You ignored the tax that the interest saves.'],
        [interest + afterTax(dividend, tax), 'You gave the relief to the dividend instead of the interest.'],
      ],
    };
  },
});

export const taxSavedByOwning = defineFamily({
  draw: (dice) => ({
    cost: dice.between(2_000_000, 8_000_000, 500_000),
    loanRate: dice.between(9, 13),
    tax: dice.oneOf([25, 30]),
  }),
  pose({ cost, loanRate, tax }) {
    const [depreciation, interest, repaid] = [cost * 0.15, (cost * loanRate) / 100, cost / 5];
    const savedOn = (deduction: number) => (deduction * tax) / 100;
    return {
      stem: `Instead of leasing, a trading company taxed at ${percent(tax)} buys and starts using a ${rupees(cost)} machine (15% block) on 1 April, wholly on a loan at ${percent(loanRate)}. It repays ${rupees(repaid)} of principal at the year's end. How much tax do the first year's deductions save?`,
      unit: wholeRupees,
      calculation: `${cost} * (15 + ${loanRate}) / 100 * ${tax} / 100`,
      working: [
        'An owner deducts depreciation and interest, but not the principal repaid.',
        `Tax saved = (${wholeRupees(depreciation)} + ${rupees(interest)}) × ${percent(tax)} = ${wholeRupees(savedOn(depreciation + interest))}`,
      ],
      mistakes: [
        [savedOn(depreciation + interest + repaid), 'You deducted the principal too. Repaying a loan is no expense.'],
        [savedOn(interest + repaid), 'You deducted the loan instalment, as if it were lease rent.'],
        [depreciation + interest, 'That is the total of the deductions, not the tax on them.'],
        [savedOn(depreciation), 'You left out the interest, which is deductible once the machine is in use.'],
        [savedOn(interest), 'You left out depreciation. The buyer owns the machine, though it is bought on a loan.'],
      ],
    };
  },
});
