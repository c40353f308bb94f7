import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';

export const presentValueOfSum = defineFamily({
  draw: (dice) => ({ sum: dice.between(50_000, 500_000, 10_000), rate: dice.between(9, 15) }),
  pose({ sum, rate }) {
    const growth = 1 + rate / 100;
    return {
      stem: `What is the present value of ${rupees(sum)} due after 3 years, at ${percent(rate)} a year compounded annually?`,
      unit: wholeRupees,
      calculation: `${sum} / (1 + ${rate} / 100) ^ 3`,
      working: [
        'Divide the future sum by (1 + r) once for each year of waiting.',
        `Present value = ${rupees(sum)} ÷ ${figure(growth)}³ = ${wholeRupees(sum / growth ** 3)}`,
      ],
      mistakes: [
        [sum / (1 + (3 * rate) / 100), 'You discounted at simple interest. The rate is compounded each year.'],
        [sum * growth ** 3, 'You compounded the sum. To bring it back to today, divide.'],
        [sum / growth, 'You discounted for one year. The sum is three years away.'],
        [
          sum * (1 - (3 * rate) / 100),
          "You took three years' interest off the future sum. Divide by (1 + r)³ instead.",
        ],
        [sum * (1 - rate / 100) ** 3, 'You multiplied by (1 − r)³. Discounting divides by (1 + r)³.'],
      ],
    };
  },
});

export const loanInstalment = defineFamily({
  draw: (dice) => ({
    loan: dice.between(200_000, 1_500_000, 50_000),
    rate: dice.between(8, 14),
    years: dice.between(4, 7),
  }),
  pose({ loan, rate, years }) {
    const annuity = annuityFactor(rate, years);
    return {
      stem: `A loan of ${rupees(loan)} at ${percent(rate)} is repaid, with interest, in ${years} equal year-end instalments. ${quoteAnnuity(rate, years)} What is each instalment?`,
      unit: wholeRupees,
      calculation: `${loan} / ${annuity}`,
      working: [
        'The present value of the instalments must equal the loan.',
        `Instalment = ${rupees(loan)} ÷ ${factorText(annuity)} = ${wholeRupees(loan / annuity)}`,
      ],
      mistakes: [
        [
          loan / years + (loan * rate) / 100,
          'You charged interest on the whole loan every year. The balance falls as it is repaid.',
        ],
        [loan / years, 'You spread the principal alone. Each instalment must also cover interest.'],
        [
          loan / discountFactor(rate, years) / years,
          'You compounded the whole loan to the last year and spread that. Early instalments save interest.',
        ],
        [
          loan / annuity / (1 + rate / 100),
          'You took the instalments as paid at the start of each year. They fall at the end.',
        ],
        [(loan * rate) / 100, "You gave the first year's interest. Each instalment also repays principal."],
      ],
    };
  },
});

export const growingPerpetuity = defineFamily({
  draw: (dice) => ({
    first: dice.between(12_000, 90_000, 6000),
    rate: dice.between(10, 15),
    growth: dice.between(3, 6),
  }),
  pose({ first, rate, growth }) {
    const capitalisedAt = (yearly: number) => (first / yearly) * 100;
    const value = capitalisedAt(rate - growth);
    return {
      stem: `An investment pays ${rupees(first)} after one year, and the yearly payment then grows at ${percent(growth)} for ever. What is its present value at ${percent(rate)}?`,
      unit: wholeRupees,
      calculation: `${first} / ((${rate} - ${growth}) / 100)`,
      working: [
        "A growing perpetuity is worth next year's payment divided by the discount rate less the growth rate.",
        `Present value = ${rupees(first)} ÷ (${percent(rate)} − ${percent(growth)}) = ${wholeRupees(value)}`,
      ],
      mistakes: [
        [capitalisedAt(rate), 'You valued a level perpetuity. Deduct the growth rate from the discount rate.'],
        [
          capitalisedAt(rate + growth),
          'You added the growth rate to the discount rate. Growth adds value, so deduct it.',
        ],
        [value * (1 + growth / 100), "You grew the payment by a year. The figure given is already next year's."],
        [capitalisedAt(growth), 'You divided by the growth rate alone. Divide by the gap between the two rates.'],
        [
          value / (1 + rate / 100),
          "You discounted the result by a further year. The formula already gives today's value.",
        ],
      ],
    };
  },
});

export const holdingPeriodReturn = defineFamily({
  draw(dice) {
    const bought = dice.oneOf([80, 100, 120, 125, 150, 160, 200, 250]);
    return { bought, sold: bought + dice.between(12, 36, 2), dividend: dice.between(3, 10) };
  },
  pose({ bought, sold, dividend }) {
    const gain = sold - bought;
    const onCost = (amount: number) => (amount / bought) * 100;
    return {
      stem: `A share bought for ${rupees(bought)} pays a dividend of ${rupees(dividend)} and is sold after a year for ${rupees(sold)}. What is the rate of return?`,
      unit: percent,
      calculation: `(${dividend} + ${sold} - ${bought}) / ${bought} * 100`,
      working: [
        `Capital gain = ${rupees(sold)} − ${rupees(bought)} = ${rupees(gain)}`,
        `Return = (${rupees(dividend)} + ${rupees(gain)}) ÷ ${rupees(bought)} × 100 = ${percent(onCost(dividend + gain))}`,
      ],
      mistakes: [
        [onCost(gain), 'You counted the capital gain alone. The dividend is part of the return.'],
        [onCost(dividend), 'You gave the dividend yield. Add the capital gain.'],
        [((dividend + gain) / sold) * 100, 'You divided by the selling price. The return is on the price paid.'],
        [onCost(dividend + sold), 'You counted the whole selling price as return. Deduct the price paid.'],
      ],
    };
  },
});

export const expectedReturn = defineFamily({
  draw: (dice) => ({ gain: dice.between(20, 40, 2), loss: dice.between(4, 10), chance: dice.oneOf([0.6, 0.7, 0.8]) }),
  pose({ gain, loss, chance }) {
    const [upside, downside] = [gain * chance, loss * (1 - chance)];
    return {
      stem: `A share will either gain ${percent(gain)}, with a probability of ${figure(chance)}, or lose ${percent(loss)}. What is its expected return?`,
      unit: percent,
      calculation: `${chance} * ${gain} - (1 - ${chance}) * ${loss}`,
      working: [
        `Probability of the loss = 1 − ${figure(chance)} = ${figure(1 - chance)}`,
        `Expected return = ${figure(chance)} × ${percent(gain)} − ${figure(1 - chance)} × ${percent(loss)} = ${percent(upside - downside)}`,
      ],
      mistakes: [
        [upside + downside, 'You treated the loss as a positive return. It enters with a minus sign.'],
        [(gain - loss) / 2, 'You took a simple average. Weight each return by its probability.'],
        [upside, 'You left out the loss. Every outcome enters the expected return.'],
        [upside - loss, 'You deducted the whole loss. Weight it by its probability too.'],
        [gain, 'You gave the most likely return. The expected return weights all the outcomes.'],
      ],
    };
  },
});
