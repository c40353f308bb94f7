import { defineFamily } from '@cma/bank/family.ts';
import { percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

export const valueByNetIncome = defineFamily({
  draw(dice) {
    const [debt, rate] = [dice.between(500_000, 1_500_000, 250_000), dice.oneOf([8, 10])];
    const equityCost = dice.oneOf([12.5, 16, 20]);
    return { ebit: dice.between(300_000, 800_000, 20_000), debt, rate, equityCost };
  },
  pose({ ebit, debt, rate, equityCost }) {
    const income = ebit - (debt * rate) / 100;
    const capitalised = (amount: number) => (amount / equityCost) * 100;
    const equity = capitalised(income);
    return {
      stem: `A firm has EBIT of ${rupees(ebit)} and ${percent(rate)} debt of ${rupees(debt)}. Its equity capitalisation rate is ${percent(equityCost)}. Ignoring tax, what is the firm's total value under the net income approach?`,
      unit: wholeRupees,
      calculation: `(${ebit} - ${debt} * ${rate} / 100) / (${equityCost} / 100) + ${debt}`,
      working: [
        `Earnings for equity = ${rupees(ebit)} − ${rupees(debt)} × ${percent(rate)} = ${rupees(income)}`,
        `Value of equity = ${rupees(income)} ÷ ${percent(equityCost)} = ${rupees(equity)}`,
        `Value of the firm = ${rupees(equity)} + ${rupees(debt)} = ${wholeRupees(equity + debt)}`,
      ],
      mistakes: [
        [equity, 'You stopped at the value of the equity. Add the debt.'],
        [capitalised(ebit), 'You capitalised EBIT at the equity rate. That values a firm with no debt.'],
        [capitalised(ebit) + debt, 'You did not deduct interest before valuing the equity.'],
        [equity - debt, "You deducted the debt. The firm's value is its equity plus its debt."],
        [
          (income / rate) * 100 + debt,
          "You capitalised the shareholders' earnings at the interest rate. Use the equity rate.",
        ],
      ],
    };
  },
});

export const leveredFirmValue = defineFamily({
  draw: (dice) => ({
    unlevered: dice.between(3_000_000, 6_000_000, 500_000),
    debt: dice.between(1_000_000, 2_400_000, 200_000),
    rate: dice.between(8, 12),
    tax: drawTaxRate(dice),
  }),
  pose({ unlevered, debt, rate, tax }) {
    const shield = (debt * tax) / 100;
    return {
      stem: `An unlevered firm is worth ${rupees(unlevered)}. An otherwise identical firm has permanent ${percent(rate)} debt of ${rupees(debt)}. With corporate tax at ${percent(tax)}, what is the levered firm's total value under Modigliani and Miller's theory?`,
      unit: wholeRupees,
      calculation: `${unlevered} + ${debt} * ${tax} / 100`,
      working: [
        `Present value of the tax shield = ${rupees(debt)} × ${percent(tax)} = ${rupees(shield)}`,
        `Value of the levered firm = ${rupees(unlevered)} + ${rupees(shield)} = ${wholeRupees(unlevered + shield)}`,
      ],
      mistakes: [
        [
          unlevered + (shield * rate) / 100,
          "You added one year's tax saving. It recurs for ever, and is worth the debt times the tax rate.",
        ],
        [unlevered + afterTax(debt, tax), 'You multiplied the debt by 1 less the tax rate. Use the tax rate itself.'],
        [unlevered + debt, 'You added the whole debt. Only the tax that it saves adds value.'],
        [unlevered + shield - debt, 'You gave the value of its equity. The total value includes the debt.'],
        [unlevered, 'You took the two firms as equal in value. That holds when there is no tax.'],
      ],
    };
  },
});

export const walterPrice = defineFamily({
  draw(dice) {
    const [earnings, equityCost] = [dice.between(10, 40, 5), dice.oneOf([10, 12, 12.5, 15, 16])];
    const dividend = round((earnings * dice.oneOf([20, 30, 40, 60])) / 100, 2);
    return { earnings, dividend, earned: dice.oneOf([8, 18, 20, 24]), equityCost };
  },
  pose({ earnings, dividend, earned, equityCost }) {
    const [retained, ratio] = [earnings - dividend, earned / equityCost];
    const capitalised = (amount: number) => (amount / equityCost) * 100;
    const benefit = dividend + ratio * retained;
    return {
      stem: `Earnings per share are ${rupees(earnings)} and the dividend is ${rupees(dividend)}. The firm earns ${percent(earned)} on its investments and its cost of equity is ${percent(equityCost)}. What is the share price under Walter's model?`,
      unit: rupees,
      calculation: `(${dividend} + ${earned} / ${equityCost} * (${earnings} - ${dividend})) / (${equityCost} / 100)`,
      working: [
        `Retained earnings a share = ${rupees(earnings)} − ${rupees(dividend)} = ${rupees(retained)}`,
        `Price = (${rupees(dividend)} + ${rupees(retained)} × ${percent(earned)} ÷ ${percent(equityCost)}) ÷ ${percent(equityCost)} = ${rupees(capitalised(benefit))}`,
      ],
      mistakes: [
        [
          capitalised(dividend + retained / ratio),
          'You put the cost of equity over the return. The return on investment goes on top.',
        ],
        [
          capitalised(dividend + ratio * earnings),
          'You applied the return to all the earnings. It is earned on the retained part.',
        ],
        [capitalised(ratio * retained), 'You left out the dividend itself.'],
        [capitalised(earnings), 'You capitalised the earnings. That works when the return equals the cost of equity.'],
        [(benefit / earned) * 100, 'You capitalised at the return on investment. Divide by the cost of equity.'],
      ],
    };
  },
});

export const gordonPrice = defineFamily({
  draw(dice) {
    const [retention, earned, equityCost] = [
      dice.oneOf([20, 30, 40, 60]),
      dice.oneOf([10, 15, 20]),
      dice.between(12, 18),
    ];
    const isSteady = equityCost - (retention * earned) / 100 >= 4;
    return isSteady ? { earnings: dice.between(10, 40, 5), retention, earned, equityCost } : null;
  },
  pose({ earnings, retention, earned, equityCost }) {
    const [dividend, growth] = [(earnings * (100 - retention)) / 100, (retention * earned) / 100];
    const priceOf = (paid: number, rising = growth) => (paid / (equityCost - rising)) * 100;
    return {
      stem: `Next year's earnings per share will be ${rupees(earnings)}. The firm retains ${percent(retention)} of its earnings and earns ${percent(earned)} on them. Its cost of equity is ${percent(equityCost)}. What is the share price under Gordon's model?`,
      unit: rupees,
      calculation: `${earnings} * (100 - ${retention}) / (${equityCost} - ${retention} * ${earned} / 100)`,
      working: [
        `Dividend = ${rupees(earnings)} × (1 − ${percent(retention)}) = ${rupees(dividend)}`,
        `Growth = ${percent(retention)} × ${percent(earned)} = ${percent(growth)}`,
        `Price = ${rupees(dividend)} ÷ (${percent(equityCost)} − ${percent(growth)}) = ${rupees(priceOf(dividend))}`,
      ],
      mistakes: [
        [priceOf(earnings), 'You put the whole earnings on top. The model values the dividend.'],
        [
          priceOf(dividend, 0),
          'You left out growth. Deduct the retention ratio times the return from the cost of equity.',
        ],
        [priceOf(earnings - dividend), 'You put the retained earnings on top. Use the part that is paid out.'],
        [
          priceOf(dividend, earned - growth),
          'You found growth from the payout ratio. It comes from the retention ratio.',
        ],
        [
          priceOf(dividend * (1 + growth / 100)),
          "You grew the dividend by a year. The earnings given are already next year's.",
        ],
      ],
    };
  },
});
