import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const taxableRentAllowance = defineFamily({
  draw(dice) {
    const salary = dice.between(400_000, 1_200_000, 40_000);
    const allowance = dice.between(120_000, 360_000, 12_000);
    const rent = dice.between(96_000, 300_000, 12_000);
    // The rent limb is then the least of the three.
    return rent > salary / 10 && rent < allowance && allowance < salary / 2 ? { salary, allowance, rent } : null;
  },
  pose({ salary, allowance, rent }) {
    const exempt = rent - salary / 10;
    return {
      stem: `An employee in Mumbai, on the old regime, has yearly basic pay of ${rupees(salary)} and house rent allowance of ${rupees(allowance)}. She pays rent of ${rupees(rent)}. How much of the allowance is taxable?`,
      unit: wholeRupees,
      calculation: `${allowance} - (${rent} - ${salary} * 10 / 100)`,
      working: [
        totalLine('Rent over a tenth of salary', [rent, -salary / 10]),
        `This is exempt, being less than the allowance and less than half of salary (${rupees(salary / 2)}).`,
        totalLine('Taxable allowance', [allowance, -exempt]),
      ],
      mistakes: [
        [exempt, 'That is the exempt part. The rest of the allowance is taxable.'],
        [allowance - rent, 'You exempted the whole rent. Take 10% of salary off it first.'],
        [allowance, 'You gave no exemption. That is the position under the default regime.'],
        [allowance - salary / 10, 'You exempted 10% of salary. It is the rent above that sum that is exempt.'],
        [allowance - rent * 0.9, 'You reduced the rent by 10% of itself, not by 10% of salary.'],
      ],
    };
  },
});

export const taxFreeGratuity = defineFamily({
  draw: (dice) => ({
    pay: dice.between(26_000, 65_000, 1300),
    years: dice.between(12, 32),
    months: dice.between(7, 11),
  }),
  pose({ pay, years, months }) {
    const counted = years + 1;
    const yearly = (pay * 15) / 26;
    const received = Math.ceil((yearly * counted) / 100_000) * 100_000 + 100_000;
    return {
      stem: `An employee covered by the Payment of Gratuity Act retires after ${years} years ${months} months with a gratuity of ${rupees(received)}. His last monthly pay with dearness allowance was ${rupees(pay)}. How much is free of tax? The ceiling is ₹20 lakh.`,
      unit: wholeRupees,
      calculation: `${pay} * 15 / 26 * ${counted}`,
      working: [
        `A part of a year over six months counts as a year, which makes ${counted} years.`,
        'The formula gives less than both the gratuity and the ceiling.',
        `Tax-free gratuity = ${rupees(pay)} × 15 ÷ 26 × ${counted} = ${wholeRupees(yearly * counted)}`,
      ],
      mistakes: [
        [yearly * years, 'You dropped the odd months. More than six months count as a full year.'],
        [(pay / 2) * counted, 'You took a 30-day month. The formula uses 26 working days.'],
        [received, 'You freed the whole gratuity, as for a government employee.'],
        [received - yearly * counted, 'That is the taxable part.'],
      ],
    };
  },
});

export const taxableCommutedPension = defineFamily({
  draw: (dice) => ({
    whole: dice.between(600_000, 3_000_000, 60_000),
    share: dice.oneOf([60, 70, 80]),
    gratuity: dice.oneOf([true, false]),
  }),
  pose({ whole, share, gratuity }) {
    const received = (whole * share) / 100;
    const [parts, otherParts] = gratuity ? [3, 2] : [2, 3];
    const free = whole / parts;
    return {
      stem: `A private company's employee retires ${gratuity ? 'with' : 'without'} a gratuity, and commutes ${percent(share)} of her pension for ${rupees(received)}. How much of this lump sum is taxable?`,
      unit: wholeRupees,
      calculation: `${received} - ${received} * 100 / ${share} / ${parts}`,
      working: [
        `Value of the whole pension = ${rupees(received)} ÷ ${percent(share)} = ${rupees(whole)}`,
        `Tax-free part = ${rupees(whole)} ÷ ${parts} = ${rupees(free)}`,
        totalLine('Taxable part', [received, -free]),
      ],
      mistakes: [
        [received - received / parts, 'You applied the fraction to the sum received, not to the whole pension.'],
        [received - whole / otherParts, 'You swapped the fractions: a third with a gratuity, and a half without.'],
        [free, 'That is the tax-free part.'],
        [received, 'You taxed all of it. That is the rule for a monthly pension.'],
      ],
    };
  },
});

export const taxableFamilyPension = defineFamily({
  draw: (dice) => ({ monthly: dice.between(7000, 30_000, 250) }),
  pose({ monthly }) {
    const yearly = monthly * 12;
    return {
      stem: `A bank clerk's widow gets a family pension of ${rupees(monthly)} a month throughout tax year 2026-27. How much is included in her income under the default (new) regime?`,
      unit: wholeRupees,
      calculation: `${monthly} * 12 - 25000`,
      working: [
        `Pension = ${rupees(monthly)} × 12 = ${rupees(yearly)}`,
        `The deduction is the lower of one-third (${rupees(yearly / 3)}) and ₹25,000.`,
        totalLine('Income', [yearly, -25_000]),
      ],
      mistakes: [
        [yearly - yearly / 3, 'You deducted a full third. The deduction cannot exceed ₹25,000.'],
        [yearly - 15_000, "You used the old regime's ceiling of ₹15,000."],
        [yearly - 75_000, 'You gave the standard deduction for salary. Family pension is not salary.'],
        [yearly, 'You gave no deduction. The default regime allows this one.'],
      ],
    };
  },
});
