import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const valueOfSupply = defineFamily({
  draw: (dice) => ({
    price: dice.between(50_000, 90_000, 5000),
    packing: dice.between(2000, 4000, 500),
    levy: dice.between(4500, 7500, 1000),
    discount: dice.between(3000, 8000, 1000),
  }),
  pose({ price, packing, levy, discount }) {
    const amounts = [price, packing, levy, -discount];
    const value = totalOf(amounts);
    return {
      stem: `An invoice shows a list price of ${rupees(price)}, a discount of ${rupees(discount)}, and extra charges of ${rupees(packing)} for packing and ${rupees(levy)} for a municipal tax. What is the value for GST?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Packing and taxes other than GST are included. A discount on the invoice is excluded.',
        totalLine('Value of supply', amounts),
      ],
      mistakes: [
        [value - levy, 'You left out the municipal tax. Taxes other than GST are part of the value.'],
        [value + discount, 'You ignored the discount. One recorded on the invoice reduces the value.'],
        [value - packing, 'You left out the packing. Incidental charges are part of the value.'],
        [price - discount, 'You stopped at the net price. The extra charges are part of the value.'],
      ],
    };
  },
});

export const centralTaxOnSale = defineFamily({
  draw: (dice) => ({
    price: dice.between(40_000, 400_000, 20_000),
    discount: dice.oneOf([5, 10, 15, 20]),
    rate: dice.oneOf([5, 18]),
  }),
  pose({ price, discount, rate }) {
    const value = (price * (100 - discount)) / 100;
    const half = rate / 2;
    return {
      stem: `Goods listed at ${rupees(price)} before tax are sold within the State, with a ${percent(discount)} discount on the invoice. GST is ${percent(rate)}. How much is the CGST?`,
      unit: wholeRupees,
      calculation: `${price} * (100 - ${discount}) / 100 * ${rate} / 2 / 100`,
      working: [
        totalLine('Value', [price, value - price]),
        `CGST, at half the GST rate = ${rupees(value)} × ${percent(half)} = ${wholeRupees((value * half) / 100)}`,
      ],
      mistakes: [
        [(value * rate) / 100, 'That is the whole GST. Half of it is SGST.'],
        [(price * half) / 100, 'You taxed the list price. A discount on the invoice reduces the value.'],
        [(value * half) / (100 + rate), 'You treated the price as including GST. It is before tax.'],
        [(value * (100 + half) * half) / 10_000, 'You charged CGST on the value plus SGST. Both fall on the value.'],
      ],
    };
  },
});

export const taxInInclusivePrice = defineFamily({
  draw: (dice) => ({ value: dice.between(10_000, 200_000, 2500), rate: dice.oneOf([5, 18]) }),
  pose({ value, rate }) {
    const tax = (value * rate) / 100;
    const price = value + tax;
    return {
      stem: `A price of ${rupees(price)} includes GST at ${percent(rate)}. How much GST, in all, does it contain?`,
      unit: wholeRupees,
      calculation: `${price} * ${rate} / (100 + ${rate})`,
      working: [`GST = ${rupees(price)} × ${rate} ÷ ${100 + rate} = ${wholeRupees(tax)}`],
      mistakes: [
        [(price * rate) / 100, 'You applied the rate to a price that already includes the tax.'],
        [value, 'That is the value before tax.'],
        [tax / 2, 'That is the CGST or the SGST alone.'],
        [(price * rate) / (100 - rate), `You divided by ${100 - rate}. The price is ${100 + rate}% of the value.`],
      ],
    };
  },
});

export const taxOnGiftPack = defineFamily({
  draw: (dice) => ({
    packs: dice.between(100, 500, 100),
    sweets: dice.between(500, 900, 50),
    flask: dice.between(150, 350, 50),
  }),
  pose({ packs, sweets, flask }) {
    const sales = packs * (sweets + flask);
    return {
      stem: `A shop sells ${figure(packs)} gift packs at a single price of ${rupees(sweets + flask)} each, before tax. Each holds sweets worth ${rupees(sweets)} (GST 5%) and a flask worth ${rupees(flask)} (GST 18%). What is the total GST?`,
      unit: wholeRupees,
      calculation: `${packs} * ${sweets + flask} * 18 / 100`,
      working: [
        'Independent items at a single price are a mixed supply, which bears the highest rate among them.',
        `GST = ${figure(packs)} × ${rupees(sweets + flask)} × 18% = ${wholeRupees(sales * 0.18)}`,
      ],
      mistakes: [
        [packs * (sweets * 0.05 + flask * 0.18), 'You taxed each item at its own rate. That needs separate prices.'],
        [sales * 0.05, "You used the main item's rate, as for a composite supply."],
        [sales * 0.115, 'You averaged the two rates. The highest applies.'],
        [sales * 0.23, 'You added the two rates. The highest applies alone.'],
      ],
    };
  },
});

export const compositionTax = defineFamily({
  draw: (dice) => ({
    taxable: dice.between(1_200_000, 2_800_000, 100_000),
    exempt: dice.between(200_000, 800_000, 50_000),
    isTrader: dice.oneOf([true, false]),
  }),
  pose({ taxable, exempt, isTrader }) {
    const base = isTrader ? taxable : taxable + exempt;
    return {
      stem: `In a quarter of 2025-26, a ${isTrader ? 'trader' : 'manufacturer'} under composition sells taxable goods of ${rupees(taxable)} and exempt goods of ${rupees(exempt)}. What is his composition tax, CGST and SGST together?`,
      unit: wholeRupees,
      calculation: `${sumOf(isTrader ? [taxable] : [taxable, exempt])} * 1 / 100`,
      working: [
        isTrader ? 'A trader pays on his taxable turnover.' : 'A manufacturer pays on his whole turnover in the State.',
        `Tax = ${rupees(base)} × 1% = ${wholeRupees(base / 100)}`,
      ],
      mistakes: [
        isTrader
          ? [(taxable + exempt) / 100, 'You included the exempt sales, as for a manufacturer.']
          : [taxable / 100, 'You left out the exempt sales, as for a trader.'],
        [base * 0.005, 'That is the CGST alone, at 0.5%.'],
        [base * 0.05, 'You used 5%, the rate for restaurants.'],
        [base * 0.06, 'You used 6%, the rate for service providers.'],
      ],
    };
  },
});
