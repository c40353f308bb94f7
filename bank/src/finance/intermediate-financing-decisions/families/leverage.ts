import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

const degree = fixed(2);

export const operatingLeverage = defineFamily({
  draw(dice) {
    const [sales, variable] = [dice.between(1_000_000, 4_000_000, 500_000), dice.oneOf([40, 55, 60, 70])];
    const contribution = (sales * (100 - variable)) / 100;
    return {
      sales,
      variable,
      fixedCosts: (contribution * dice.oneOf([20, 30, 40, 60])) / 100,
      interest: (contribution * dice.oneOf([10, 16, 24])) / 100,
    };
  },
  pose({ sales, variable, fixedCosts, interest }) {
    const contribution = (sales * (100 - variable)) / 100;
    const ebit = contribution - fixedCosts;
    return {
      stem: `Sales are ${rupees(sales)}, variable costs are ${percent(variable)} of sales, fixed operating costs are ${rupees(fixedCosts)} and interest is ${rupees(interest)}. What is the degree of operating leverage?`,
      unit: degree,
      calculation: `${contribution} / (${contribution} - ${fixedCosts})`,
      working: [
        `Contribution = ${rupees(sales)} × (1 − ${percent(variable)}) = ${rupees(contribution)}`,
        `EBIT = ${rupees(contribution)} − ${rupees(fixedCosts)} = ${rupees(ebit)}`,
        `Operating leverage = ${rupees(contribution)} ÷ ${rupees(ebit)} = ${degree(contribution / ebit)}`,
      ],
      mistakes: [
        [contribution / (ebit - interest), 'You deducted the interest too. That gives combined leverage.'],
        [ebit / (ebit - interest), 'You divided EBIT by profit before tax. That is financial leverage.'],
        [sales / ebit, 'You divided sales by EBIT. Use contribution.'],
        [ebit / contribution, 'You divided EBIT by contribution. That is the margin of safety ratio.'],
        [contribution / fixedCosts, 'You divided contribution by the fixed costs. Divide by what is left after them.'],
      ],
    };
  },
});

export const financialLeverage = defineFamily({
  draw: (dice) => ({
    ebit: dice.between(400_000, 900_000, 50_000),
    debt: dice.between(1_000_000, 2_000_000, 250_000),
    rate: dice.oneOf([8, 10, 12]),
    tax: drawTaxRate(dice),
  }),
  pose({ ebit, debt, rate, tax }) {
    const interest = (debt * rate) / 100;
    const profit = ebit - interest;
    return {
      stem: `A firm has EBIT of ${rupees(ebit)}, ${percent(rate)} debentures of ${rupees(debt)} and no preference shares. Tax is ${percent(tax)}. What is its degree of financial leverage?`,
      unit: degree,
      calculation: `${ebit} / (${ebit} - ${debt} * ${rate} / 100)`,
      working: [
        `Profit before tax = ${rupees(ebit)} − ${rupees(debt)} × ${percent(rate)} = ${rupees(profit)}`,
        `Financial leverage = ${rupees(ebit)} ÷ ${rupees(profit)} = ${degree(ebit / profit)}`,
      ],
      mistakes: [
        [ebit / afterTax(profit, tax), 'You divided by profit after tax. Use profit before tax.'],
        [ebit / interest, 'You divided EBIT by the interest. That is the interest coverage ratio.'],
        [profit / ebit, 'You turned the ratio upside down. EBIT goes on top.'],
        [
          ebit / (ebit - afterTax(interest, tax)),
          'You deducted interest net of tax. Deduct the whole interest from EBIT.',
        ],
      ],
    };
  },
});

export const changeInEps = defineFamily({
  draw: (dice) => ({
    operating: dice.between(2, 4, 0.5),
    financial: dice.oneOf([1.2, 1.5, 1.6, 1.8, 2, 2.5]),
    rise: dice.oneOf([4, 5, 8, 10, 12]),
  }),
  pose({ operating, financial, rise }) {
    const combined = operating * financial;
    return {
      stem: `A firm's operating leverage is ${figure(operating)} and its financial leverage is ${figure(financial)}. If sales volume rises by ${percent(rise)}, by how much will earnings per share rise?`,
      unit: percent,
      calculation: `${operating} * ${financial} * ${rise}`,
      working: [
        `Combined leverage = ${figure(operating)} × ${figure(financial)} = ${figure(combined)}`,
        `Rise in EPS = ${figure(combined)} × ${percent(rise)} = ${percent(combined * rise)}`,
      ],
      mistakes: [
        [(operating + financial) * rise, 'You added the two leverages. Combined leverage is their product.'],
        [operating * rise, 'You stopped at the rise in EBIT. Financial leverage magnifies it again.'],
        [financial * rise, 'You applied financial leverage to sales. It applies to the rise in EBIT.'],
        [combined, 'You gave the rise for a 1% change in sales. Multiply by the actual change.'],
      ],
    };
  },
});

export const financialBreakEven = defineFamily({
  draw(dice) {
    const tax = drawTaxRate(dice);
    return {
      interest: dice.between(60_000, 300_000, 20_000),
      preference: afterTax(dice.between(60_000, 200_000, 20_000), tax),
      tax,
    };
  },
  pose({ interest, preference, tax }) {
    const kept = 1 - tax / 100;
    const needed = preference / kept;
    return {
      stem: `Yearly interest is ${rupees(interest)}, the preference dividend is ${rupees(preference)} and tax is ${percent(tax)}. At what EBIT is the financial break-even point?`,
      unit: wholeRupees,
      calculation: `${interest} + ${preference} / (1 - ${tax} / 100)`,
      working: [
        'Earnings per share are zero when EBIT just covers the interest and, after tax, the preference dividend.',
        `Profit needed for the dividend = ${rupees(preference)} ÷ (1 − ${percent(tax)}) = ${rupees(needed)}`,
        `Financial break-even = ${rupees(interest)} + ${rupees(needed)} = ${wholeRupees(interest + needed)}`,
      ],
      mistakes: [
        [interest + preference, 'You did not gross up the preference dividend. It is paid out of taxed profit.'],
        [(interest + preference) / kept, 'You grossed up the interest too. It is paid before tax.'],
        [interest + preference * kept, 'You multiplied the dividend by 1 less the tax rate. Divide, to gross it up.'],
        [interest, 'You left out the preference dividend, which also ranks ahead of equity.'],
      ],
    };
  },
});
