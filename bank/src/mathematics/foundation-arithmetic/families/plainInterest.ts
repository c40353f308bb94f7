import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const growth = (rate: number, periods: number) => (1 + rate / 100) ** periods;

export const simpleInterest = defineFamily({
  draw: (dice) => ({ sum: dice.between(5000, 90_000, 1000), rate: dice.between(5, 12), years: dice.between(2, 6) }),
  pose({ sum, rate, years }) {
    const yearly = (sum * rate) / 100;
    return {
      stem: `What is the simple interest on ${rupees(sum)} for ${years} years at ${rate}% a year?`,
      unit: wholeRupees,
      calculation: `${sum} * ${rate} / 100 * ${years}`,
      working: [
        'Simple interest is principal × rate × time.',
        `Interest = ${rupees(sum)} × ${rate}% × ${years} = ${wholeRupees(yearly * years)}`,
      ],
      mistakes: [
        [sum + yearly * years, 'You added the principal. That gives the amount.'],
        [yearly, `That is the interest for one year. Multiply it by ${years}.`],
        [(yearly * years) / 12, 'You read the years as months.'],
        [sum * (growth(rate, years) - 1), 'You compounded. Simple interest is on the principal alone.'],
      ],
    };
  },
});

export const simpleInterestRate = defineFamily({
  draw(dice) {
    const [sum, rate, years] = [dice.between(4000, 40_000, 2000), dice.between(5, 15, 0.5), dice.between(2, 6)];
    return { sum, years, amount: sum + (sum * rate * years) / 100 };
  },
  pose({ sum, years, amount }) {
    const interest = amount - sum;
    const yearlyShare = (part: number, base: number) => (100 * part) / (base * years);
    return {
      stem: `${rupees(sum)} amounts to ${rupees(amount)} in ${years} years at simple interest. What is the yearly rate?`,
      unit: percent,
      calculation: `(${amount} - ${sum}) * 100 / (${sum} * ${years})`,
      working: [
        `Interest = ${rupees(amount)} − ${rupees(sum)} = ${rupees(interest)}`,
        `Rate = ${rupees(interest)} × 100 ÷ (${rupees(sum)} × ${years}) = ${percent(yearlyShare(interest, sum))}`,
      ],
      mistakes: [
        [yearlyShare(interest, amount), 'You divided by the amount. Interest is earned on the principal.'],
        [(100 * interest) / sum, `That is the growth over all ${years} years. Divide it by ${years}.`],
        [yearlyShare(amount, sum), 'You treated the whole amount as interest. Take off the principal.'],
        [100 * ((amount / sum) ** (1 / years) - 1), 'That is the rate at compound interest.'],
      ],
    };
  },
});

export const principalFromAmount = defineFamily({
  draw(dice) {
    const [sum, rate, years] = [dice.between(4000, 40_000, 250), dice.between(4, 12, 2), dice.oneOf([2, 4, 5])];
    return { rate, years, amount: (sum * (100 + rate * years)) / 100 };
  },
  pose({ rate, years, amount }) {
    const share = (rate * years) / 100;
    const sum = amount / (1 + share);
    return {
      stem: `What sum amounts to ${rupees(amount)} in ${years} years at ${rate}% a year simple interest?`,
      unit: wholeRupees,
      calculation: `${amount} / (1 + ${rate} * ${years} / 100)`,
      working: [
        `Amount of each rupee = 1 + ${rate}% × ${years} = ${figure(1 + share)}`,
        `Principal = ${rupees(amount)} ÷ ${figure(1 + share)} = ${wholeRupees(sum)}`,
      ],
      mistakes: [
        [amount * (1 - share), 'You worked the interest on the amount. It is earned on the principal.'],
        [amount / growth(rate, 1), `You allowed for one year's interest. There are ${years} years.`],
        [amount - sum, 'That is the interest, not the principal.'],
        [amount * (1 + share), 'You added interest to the amount, which already includes it.'],
        [amount / growth(rate, years), 'You discounted at compound interest. The interest here is simple.'],
      ],
    };
  },
});

export const interestCompoundedYearly = defineFamily({
  draw: (dice) => ({ sum: dice.between(5000, 80_000, 5000), rate: dice.between(5, 12), years: dice.between(2, 3) }),
  pose({ sum, rate, years }) {
    const after = (time: number) => sum * growth(rate, time);
    const amount = after(years);
    return {
      stem: `What is the compound interest on ${rupees(sum)} for ${years} years at ${rate}% a year, compounded yearly, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${sum} * (1 + ${rate} / 100) ^ ${years} - ${sum}`,
      working: [
        `Amount = ${rupees(sum)} × ${figure(growth(rate, 1))}${years === 2 ? '²' : '³'} = ${wholeRupees(amount)}`,
        `Interest = ${wholeRupees(amount)} − ${rupees(sum)} = ${wholeRupees(amount - sum)}`,
      ],
      mistakes: [
        [(sum * rate * years) / 100, 'That is simple interest. Here the interest itself earns interest.'],
        [amount, 'That is the amount. Take off the principal.'],
        [amount - after(years - 1), `That is the interest of year ${years} alone.`],
        [after(years + 1) - sum, `You compounded ${years + 1} times. Interest is added once in each year.`],
        [after(years - 1) - sum, `You used the power ${years - 1}. The power is the number of years.`],
      ],
    };
  },
});

export const compoundLessSimple = defineFamily({
  draw: (dice) => ({ sum: dice.between(10_000, 150_000, 10_000), rate: dice.between(4, 15) }),
  pose({ sum, rate }) {
    const yearly = (sum * rate) / 100;
    const gap = (yearly * rate) / 100;
    return {
      stem: `By how much does compound interest, added yearly, exceed simple interest on ${rupees(sum)} for 2 years at ${rate}% a year?`,
      unit: wholeRupees,
      calculation: `${sum} * (${rate} / 100) ^ 2`,
      working: [
        "Over two years, the difference is one year's interest on the opening year's interest.",
        `Difference = ${rupees(sum)} × ${rate}% × ${rate}% = ${wholeRupees(gap)}`,
      ],
      mistakes: [
        [2 * gap, 'You multiplied by the 2 years. Interest on interest arises in just one of them.'],
        [yearly, "That is one year's interest. The difference is the interest on it."],
        [gap / 2, 'You spread the difference over the 2 years. The total is asked for.'],
        [2 * yearly + gap, 'That is the compound interest. Take off the simple interest.'],
      ],
    };
  },
});

export const effectiveRate = defineFamily({
  draw: (dice) => ({ rate: dice.between(8, 24), times: dice.oneOf([2, 4]), product: dice.oneOf(['loan', 'bond']) }),
  pose({ rate, times, product }) {
    const unit = (value: number) => `${fixed(2)(value)}%`;
    const effective = (each: number, periods: number) => 100 * (growth(each, periods) - 1);
    const each = rate / times;
    return {
      stem: `A ${product} carries interest at ${rate}% a year, compounded ${times === 2 ? 'half-yearly' : 'quarterly'}. What is the effective yearly rate?`,
      unit,
      calculation: `((1 + ${each} / 100) ^ ${times} - 1) * 100`,
      working: [
        `A year has ${times} periods, and each earns ${percent(each)}.`,
        `Effective rate = (${figure(growth(each, 1), 4)}^${times} − 1) × 100 = ${unit(effective(each, times))}`,
      ],
      mistakes: [
        [rate, 'That is the nominal rate. Compounding within the year raises it.'],
        [each, 'That is the rate for one period.'],
        [effective(rate, times), `You charged the yearly rate in every period. Divide it by ${times}.`],
        [100 + effective(each, times), 'You did not subtract 1, so the principal is still included.'],
        [effective(each, times) - rate, 'That is just the excess over the nominal rate.'],
      ],
    };
  },
});

export const presentValueOfSum = defineFamily({
  draw: (dice) => ({ due: dice.between(10_000, 90_000, 5000), rate: dice.between(8, 15), years: dice.between(2, 3) }),
  pose: ({ due, rate, years }) => ({
    stem: `What is the present value of ${rupees(due)} due in ${years} years at ${rate}% a year, compounded yearly, to the nearest rupee?`,
    unit: wholeRupees,
    calculation: `${due} / (1 + ${rate} / 100) ^ ${years}`,
    working: [
      'To bring a future sum back to today, divide it by 1 + i once for each year.',
      `Present value = ${rupees(due)} ÷ ${figure(growth(rate, 1))}${years === 2 ? '²' : '³'} = ${wholeRupees(due / growth(rate, years))}`,
    ],
    mistakes: [
      [due * growth(rate, years), 'You compounded the sum forward. To discount it, divide.'],
      [due / growth(rate, 1), `You discounted for one year instead of ${years}.`],
      [due * (1 - (rate * years) / 100), 'You took simple interest off the future sum.'],
      [due * growth(-rate, years), 'You multiplied by 1 − i each year, as for depreciation. Divide by 1 + i.'],
      [due / (1 + (rate * years) / 100), 'You discounted at simple interest.'],
    ],
  }),
});
