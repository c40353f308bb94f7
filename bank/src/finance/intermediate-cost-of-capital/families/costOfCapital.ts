import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { preciseRupees } from '@cma/bank/figures/preciseRupees.ts';

export const costOfRedeemableDebt = defineFamily({
  draw: (dice) => ({
    coupon: dice.between(9, 14),
    discount: dice.between(2, 8),
    premium: dice.oneOf([4, 5, 6, 8, 10]),
    years: dice.oneOf([5, 8, 10]),
    tax: drawTaxRate(dice),
  }),
  pose({ coupon, discount, premium, years, tax }) {
    const [proceeds, repaid] = [100 - discount, 100 + premium];
    const interest = afterTax(coupon, tax);
    const spread = (repaid - proceeds) / years;
    const average = (repaid + proceeds) / 2;
    const onAverage = (yearly: number) => (yearly / average) * 100;
    return {
      stem: `A company issues ${percent(coupon)} debentures of ₹100 each at a discount of ${percent(discount)}, redeemable after ${years} years at a premium of ${percent(premium)}. Tax is ${percent(tax)}, and only the interest is deductible. What is the after-tax cost of the debentures by the approximation formula, on the simple average of net proceeds and redemption value?`,
      unit: percent,
      calculation: `(${coupon} * (1 - ${tax} / 100) + (${repaid} - ${proceeds}) / ${years}) / ((${repaid} + ${proceeds}) / 2) * 100`,
      working: [
        "The yearly cost is interest after tax plus a year's share of the discount and the premium.",
        `Interest after tax = ${rupees(coupon)} × (1 − ${percent(tax)}) = ${rupees(interest)}`,
        `Discount and premium a year = (${rupees(repaid)} − ${rupees(proceeds)}) ÷ ${years} = ${preciseRupees(spread)}`,
        `Average funds = (${rupees(repaid)} + ${rupees(proceeds)}) ÷ 2 = ${rupees(average)}`,
        `Cost of debt = (${rupees(interest)} + ${preciseRupees(spread)}) ÷ ${rupees(average)} × 100 = ${percent(onAverage(interest + spread))}`,
      ],
      mistakes: [
        [onAverage(coupon + spread), 'You left out the tax saved on interest. That is the cost before tax.'],
        [
          ((interest + spread) / proceeds) * 100,
          'You divided by net proceeds. For redeemable debt, average them with the redemption value.',
        ],
        [
          onAverage(interest + spread * years),
          'You charged the whole discount and premium to one year. Spread them over the life.',
        ],
        [
          onAverage(afterTax(coupon + spread, tax)),
          'You took tax relief on the discount and premium too. Here only the interest is deductible.',
        ],
        [
          (interest / proceeds) * 100,
          'You used the formula for irredeemable debt. Redemption adds a cost, spread over the life.',
        ],
      ],
    };
  },
});

export const costOfPreferenceShares = defineFamily({
  draw: (dice) => ({
    dividend: dice.between(8, 14, 0.5),
    premium: dice.oneOf([8, 10, 12, 15, 20]),
    expenses: dice.between(2, 5),
    tax: drawTaxRate(dice),
  }),
  pose({ dividend, premium, expenses, tax }) {
    const price = 100 + premium;
    const proceeds = price - expenses;
    const on = (base: number) => (dividend / base) * 100;
    return {
      stem: `A company issues ${percent(dividend)} preference shares of ₹100 each at a premium of ${percent(premium)}. Issue expenses are ${rupees(expenses)} a share and the company pays tax at ${percent(tax)}. Treating the dividend as perpetual, what is the cost of this capital for use in the after-tax weighted average?`,
      unit: percent,
      calculation: `${dividend} / (100 + ${premium} - ${expenses}) * 100`,
      working: [
        'The dividend is paid on face value out of taxed profit, so it saves no tax. Compare it with what the company actually receives.',
        `Net proceeds = ₹100 + ${rupees(premium)} − ${rupees(expenses)} = ${rupees(proceeds)}`,
        `Cost of preference capital = ${rupees(dividend)} ÷ ${rupees(proceeds)} × 100 = ${percent(on(proceeds))}`,
      ],
      mistakes: [
        [
          afterTax(on(proceeds), tax),
          'You allowed a tax saving. Unlike interest, a preference dividend is not deductible.',
        ],
        [on(price), 'You ignored the issue expenses. They reduce what the company receives.'],
        [on(100 - expenses), 'You left the premium out of net proceeds. The company receives it too.'],
        [
          on(proceeds) / (1 - tax / 100),
          'You grossed the cost up for tax. The dividend is paid out of taxed profit, so it is an after-tax cost already.',
        ],
        [dividend, 'You gave the rate of dividend. That is the cost only when net proceeds equal the face value.'],
      ],
    };
  },
});

export const costOfNewEquity = defineFamily({
  draw(dice) {
    const price = dice.between(60, 200, 10);
    const dividend = Math.round((price * dice.between(6, 10)) / 100);
    return {
      price,
      dividend,
      earnings: dividend + dice.between(3, 8),
      flotation: dice.between(4, 10),
      growth: dice.between(5, 9),
    };
  },
  pose({ price, dividend, earnings, flotation, growth }) {
    const grown = (amount: number) => amount * (1 + growth / 100);
    const [next, proceeds] = [grown(dividend), price - flotation];
    const cost = (paid: number, base = proceeds) => (paid / base) * 100 + growth;
    return {
      stem: `A company has just paid a dividend of ${rupees(dividend)} a share out of earnings of ${rupees(earnings)} a share. Both are expected to grow at ${percent(growth)} a year for ever. New shares can be sold at ${rupees(price)}, with flotation costs of ${rupees(flotation)} a share. What is the cost of new equity by the dividend growth model?`,
      unit: percent,
      calculation: `${dividend} * (1 + ${growth} / 100) / (${price} - ${flotation}) * 100 + ${growth}`,
      working: [
        "The cost of new equity is next year's dividend as a yield on net proceeds, plus the growth rate.",
        `Next dividend = ${rupees(dividend)} × (1 + ${percent(growth)}) = ${rupees(next)}`,
        `Net proceeds = ${rupees(price)} − ${rupees(flotation)} = ${rupees(proceeds)}`,
        `Cost of new equity = ${rupees(next)} ÷ ${rupees(proceeds)} + ${percent(growth)} = ${percent(cost(next))}`,
      ],
      mistakes: [
        [
          cost(dividend),
          'You used the dividend just paid. A new shareholder first gets the next one, so grow it by a year.',
        ],
        [cost(next) - growth, 'You stopped at the dividend yield. Add the growth rate.'],
        [
          cost(grown(earnings)),
          "You used next year's earnings. This model takes the dividend, since retained earnings are what produce the growth.",
        ],
        [cost(next, price), 'You ignored the flotation costs. That gives the cost of existing equity.'],
      ],
    };
  },
});

export const costOfEquityByCapm = defineFamily({
  draw(dice) {
    const riskFree = dice.between(5, 8, 0.5);
    return {
      riskFree,
      market: riskFree + dice.between(5, 9, 0.5),
      beta: dice.oneOf([0.7, 0.8, 1.2, 1.3, 1.4, 1.5, 1.6]),
    };
  },
  pose({ riskFree, market, beta }) {
    const premium = market - riskFree;
    return {
      stem: `Treasury bills yield ${percent(riskFree)} and the market portfolio is expected to return ${percent(market)}. A company's equity has a beta of ${figure(beta)}. What is its cost of equity under the capital asset pricing model?`,
      unit: percent,
      calculation: `${riskFree} + ${beta} * (${market} - ${riskFree})`,
      working: [
        "Shareholders require the risk-free rate, plus the market's risk premium scaled by beta.",
        `Market risk premium = ${percent(market)} − ${percent(riskFree)} = ${percent(premium)}`,
        `Cost of equity = ${percent(riskFree)} + ${figure(beta)} × ${percent(premium)} = ${percent(riskFree + beta * premium)}`,
      ],
      mistakes: [
        [
          riskFree + beta * market,
          'You treated the market return as the premium. Deduct the risk-free rate before multiplying by beta.',
        ],
        [
          market + beta * premium,
          "You added the share's premium to the market return. It is added to the risk-free rate.",
        ],
        [beta * market, 'You multiplied the whole market return by beta. Beta scales only the risk premium.'],
        [beta * premium, "You stopped at the share's risk premium. Add the risk-free rate."],
        [market, 'You left out beta. Only a share with a beta of one costs the same as the market.'],
      ],
    };
  },
});

export const weightedAverageCost = defineFamily({
  draw: (dice) => ({
    shares: dice.between(100_000, 200_000, 20_000),
    price: dice.between(20, 35),
    reserves: dice.between(600_000, 1_200_000, 200_000),
    debt: dice.between(2_000_000, 4_000_000, 500_000),
    debtPrice: dice.oneOf([90, 92, 94, 96]),
    equityCost: dice.between(15, 20),
    debtCost: dice.between(9, 12),
    tax: drawTaxRate(dice),
  }),
  pose({ shares, price, reserves, debt, debtPrice, equityCost, debtCost, tax }) {
    const [equityValue, debtValue] = [shares * price, (debt * debtPrice) / 100];
    const netDebtCost = afterTax(debtCost, tax);
    const blend = (equity: number, loans: number, loanCost = netDebtCost) =>
      (equity * equityCost + loans * loanCost) / (equity + loans);
    return {
      stem: `A company has ${figure(shares)} equity shares of ₹10 each, quoted at ${rupees(price)}, and reserves of ${rupees(reserves)}. Its debentures have a face value of ${rupees(debt)} and are quoted at ${rupees(debtPrice)} per ₹100. The cost of equity is ${percent(equityCost)}, the debentures yield ${percent(debtCost)} before tax at their market price, and tax is ${percent(tax)}. What is the weighted average cost of capital on market value weights?`,
      unit: percent,
      calculation: `(${equityValue} * ${equityCost} + ${debtValue} * ${debtCost} * (1 - ${tax} / 100)) / (${equityValue} + ${debtValue})`,
      working: [
        'Weight each after-tax cost by market value. The share price already reflects the reserves.',
        `Market value of equity = ${figure(shares)} × ${rupees(price)} = ${rupees(equityValue)}`,
        `Market value of debt = ${rupees(debt)} × ${debtPrice} ÷ 100 = ${rupees(debtValue)}`,
        `Cost of debt after tax = ${percent(debtCost)} × (1 − ${percent(tax)}) = ${percent(netDebtCost)}`,
        `Weighted average cost = (${rupees(equityValue)} × ${percent(equityCost)} + ${rupees(debtValue)} × ${percent(netDebtCost)}) ÷ ${rupees(equityValue + debtValue)} = ${percent(blend(equityValue, debtValue))}`,
      ],
      mistakes: [
        [
          blend(equityValue, debtValue, debtCost),
          'You used the cost of debt before tax. Interest saves tax, so reduce it first.',
        ],
        [
          blend(equityValue + reserves, debtValue),
          'You added reserves to the market value of the shares. The price already includes them.',
        ],
        [blend(shares * 10 + reserves, debt), 'You used book values as weights. The question asks for market values.'],
        [
          afterTax(blend(equityValue, debtValue, debtCost), tax),
          'You took tax off the cost of equity as well. Only interest is deductible.',
        ],
        [blend(1, 1), 'You took a simple average of the two costs. Weight each by its market value.'],
      ],
    };
  },
});
