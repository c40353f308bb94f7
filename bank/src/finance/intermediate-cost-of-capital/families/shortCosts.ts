import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

export const costOfIrredeemableDebt = defineFamily({
  draw: (dice) => ({
    coupon: dice.between(8, 14),
    price: dice.oneOf([80, 90, 95, 105, 110, 120]),
    tax: drawTaxRate(dice),
  }),
  pose({ coupon, price, tax }) {
    const [interest, beforeTax] = [afterTax(coupon, tax), (coupon / price) * 100];
    return {
      stem: `Perpetual ${percent(coupon)} debentures of ₹100 each are issued at ${rupees(price)}. Tax is ${percent(tax)}. What is their after-tax cost?`,
      unit: percent,
      calculation: `${coupon} * (1 - ${tax} / 100) / ${price} * 100`,
      working: [
        `Interest after tax = ${rupees(coupon)} × (1 − ${percent(tax)}) = ${rupees(interest)}`,
        `Cost of debt = ${rupees(interest)} ÷ ${rupees(price)} × 100 = ${percent(afterTax(beforeTax, tax))}`,
      ],
      mistakes: [
        [interest, 'You divided by the face value. The cost is on what the company receives.'],
        [beforeTax, 'You left out the tax saved on interest.'],
        [(beforeTax * tax) / 100, 'You multiplied by the tax rate. That gives the tax saved, not the cost left.'],
        [beforeTax / (1 - tax / 100), 'You divided by 1 less the tax rate. Tax lowers the cost, so multiply.'],
      ],
    };
  },
});

export const costOfRetainedEarnings = defineFamily({
  draw: (dice) => ({ equityCost: dice.between(12, 20), tax: dice.oneOf([20, 25, 30]), brokerage: dice.between(2, 4) }),
  pose({ equityCost, tax, brokerage }) {
    const [taxed, invested] = [afterTax(equityCost, tax), 1 - brokerage / 100];
    return {
      stem: `The cost of equity is ${percent(equityCost)}. Shareholders pay ${percent(tax)} tax on dividends, and lose ${percent(brokerage)} of the rest as brokerage on reinvesting it. Allowing for both, what is the cost of retained earnings?`,
      unit: percent,
      calculation: `${equityCost} * (1 - ${tax} / 100) * (1 - ${brokerage} / 100)`,
      working: [
        'Shareholders forgo the return on what they could have reinvested after tax and brokerage.',
        `Cost of retained earnings = ${percent(equityCost)} × (1 − ${percent(tax)}) × (1 − ${percent(brokerage)}) = ${percent(taxed * invested)}`,
      ],
      mistakes: [
        [taxed, 'You left out the brokerage. It also reduces the sum reinvested.'],
        [equityCost * invested, "You left out the shareholders' tax."],
        [taxed - brokerage, 'You took the brokerage off the rate of return. It is a share of the sum reinvested.'],
        [((equityCost * tax) / 100) * invested, 'You multiplied by the tax rate. Use 1 less the tax rate.'],
      ],
    };
  },
});

export const waccFromDebtEquityRatio = defineFamily({
  draw(dice) {
    const [debt, equity] = dice.oneOf([
      [1, 3],
      [1, 4],
      [2, 3],
      [3, 2],
      [1, 2],
      [2, 1],
    ]);
    return { debt, equity, equityCost: dice.between(15, 20), debtCost: dice.between(8, 12), tax: drawTaxRate(dice) };
  },
  pose({ debt, equity, equityCost, debtCost, tax }) {
    const [net, debtShare] = [afterTax(debtCost, tax), debt / (debt + equity)];
    const blend = (share: number, loanCost = net) => share * loanCost + (1 - share) * equityCost;
    return {
      stem: `A firm's debt-equity ratio is ${debt} : ${equity}. Equity costs ${percent(equityCost)}, debt costs ${percent(debtCost)} before tax, and tax is ${percent(tax)}. What is its weighted average cost of capital?`,
      unit: percent,
      calculation: `(${debt} * ${debtCost} * (1 - ${tax} / 100) + ${equity} * ${equityCost}) / (${debt} + ${equity})`,
      working: [
        `Cost of debt after tax = ${percent(debtCost)} × (1 − ${percent(tax)}) = ${percent(net)}`,
        `Weighted average cost = (${debt} × ${percent(net)} + ${equity} × ${percent(equityCost)}) ÷ ${debt + equity} = ${percent(blend(debtShare))}`,
      ],
      mistakes: [
        [blend(debtShare, debtCost), 'You used the cost of debt before tax. Interest saves tax, so reduce it first.'],
        [blend(1 - debtShare), 'You swapped the weights of debt and equity.'],
        [blend(0.5), 'You took a simple average. Weight each cost by its share of the capital.'],
        [
          afterTax(blend(debtShare, debtCost), tax),
          'You took tax off the cost of equity as well. Only interest is deductible.',
        ],
      ],
    };
  },
});
