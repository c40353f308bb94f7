import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const taxAt = (rate: number, income: number) => (income * rate) / 100;

export const taxAfterForeignCredit = defineFamily({
  draw: (dice) => ({
    home: dice.between(3_000_000, 6_000_000, 500_000),
    low: dice.between(1_000_000, 2_000_000, 200_000),
    lowRate: dice.oneOf([10, 15]),
    high: dice.between(600_000, 1_400_000, 200_000),
    highRate: dice.oneOf([35, 40]),
    rate: dice.oneOf([25, 30]),
  }),
  pose({ home, low, lowRate, high, highRate, rate }) {
    const total = home + low + high;
    const gross = taxAt(rate, total);
    const [lowTax, highTax, cap] = [taxAt(lowRate, low), taxAt(highRate, high), taxAt(rate, high)];
    return {
      stem: `An Indian company, taxed at ${percent(rate)} in all, earns ${rupees(home)} at home, ${rupees(low)} in a country that taxes it at ${percent(lowRate)}, and ${rupees(high)} in one that taxes it at ${percent(highRate)}. Both treaties give ordinary credit. What Indian tax is left to pay?`,
      unit: wholeRupees,
      calculation: `(${total} * ${rate} - ${low} * ${lowRate} - ${high} * ${rate}) / 100`,
      working: [
        `Indian tax on world income = ${rupees(total)} × ${percent(rate)} = ${rupees(gross)}`,
        `Credit, at the lower rate for each country = ${rupees(low)} × ${percent(lowRate)} + ${rupees(high)} × ${percent(rate)} = ${rupees(lowTax + cap)}`,
        totalLine('Left to pay', [gross, -(lowTax + cap)]),
      ],
      mistakes: [
        [gross - lowTax - highTax, 'You credited all the foreign tax. Credit stops at the Indian tax on that income.'],
        [taxAt(rate, home), 'You left out the foreign income, as under the exemption method.'],
        [lowTax + cap, 'That is the credit, not the tax left after it.'],
        [taxAt(rate, total - lowTax - highTax), 'You deducted the foreign tax from income, not from the Indian tax.'],
        [gross - lowTax, 'You gave no credit for the higher-taxed income. It earns credit at the Indian rate.'],
      ],
    };
  },
});

export const unilateralRelief = defineFamily({
  draw(dice) {
    const total = dice.between(3_000_000, 4_800_000, 300_000);
    return {
      total,
      // Near to what the slabs give on such an income, in whole points.
      indianRate: 6 + total / 300_000,
      foreign: dice.between(400_000, 1_200_000, 100_000),
      foreignRate: dice.oneOf([10, 12, 15, 25, 28, 35]),
    };
  },
  pose({ total, indianRate, foreign, foreignRate }) {
    const [indianTax, foreignTax] = [taxAt(indianRate, total), taxAt(foreignRate, foreign)];
    const [lower, higher] = [Math.min(indianRate, foreignRate), Math.max(indianRate, foreignRate)];
    const relief = taxAt(lower, foreign);
    return {
      stem: `A resident's total income of ${rupees(total)} bears Indian tax of ${rupees(indianTax)} in all, with a top slab of 30%. It includes ${rupees(foreign)} from a non-treaty country, where she paid tax of ${rupees(foreignTax)}. What relief does India give?`,
      unit: wholeRupees,
      calculation: `${foreign} * ${lower} / 100`,
      working: [
        `Average Indian rate = ${rupees(indianTax)} ÷ ${rupees(total)} = ${percent(indianRate)}`,
        `Foreign rate = ${rupees(foreignTax)} ÷ ${rupees(foreign)} = ${percent(foreignRate)}`,
        `Relief, at the lower rate = ${rupees(foreign)} × ${percent(lower)} = ${wholeRupees(relief)}`,
      ],
      mistakes: [
        [taxAt(higher, foreign), 'You used the higher of the Indian and foreign rates. Relief is at the lower.'],
        [taxAt(30, foreign), 'You used the top slab rate. The Indian rate is the average on total income.'],
        [indianTax - relief, 'That is the Indian tax left after the relief.'],
        [taxAt(higher - lower, foreign), 'You used the gap between the two rates.'],
        [
          taxAt(lower, foreign - foreignTax),
          'You took the foreign income net of its tax. The gross sum is taxed twice.',
        ],
      ],
    };
  },
});

export const taxBorneOnRoyalty = defineFamily({
  draw: (dice) => ({ gross: dice.between(1_000_000, 9_000_000, 200_000), treatyRate: dice.oneOf([10, 15]) }),
  pose({ gross, treatyRate }) {
    const net = gross - taxAt(treatyRate, gross);
    return {
      stem: `An Indian company owes a foreign licensor a taxable royalty of ${rupees(net)}, net of Indian tax, which the company bears. The Act's rate is 20% in all. The licensor qualifies for a treaty rate of ${percent(treatyRate)}. What tax must be deposited?`,
      unit: wholeRupees,
      calculation: `${net} * ${treatyRate} / (100 - ${treatyRate})`,
      working: [
        'The treaty rate applies, being lower. Since the payer bears the tax, the royalty is grossed up.',
        `Gross royalty = ${rupees(net)} ÷ ${percent(100 - treatyRate)} = ${rupees(gross)}`,
        totalLine('Tax', [gross, -net]),
      ],
      mistakes: [
        [taxAt(treatyRate, net), 'You applied the rate to the net sum. It must be grossed up first.'],
        [(net * treatyRate) / (100 + treatyRate), 'You divided by 100 plus the rate, not 100 less the rate.'],
        [net / 4, "You grossed up at the Act's rate. The treaty's lower rate prevails."],
        [gross, 'That is the gross royalty, not the tax on it.'],
      ],
    };
  },
});
