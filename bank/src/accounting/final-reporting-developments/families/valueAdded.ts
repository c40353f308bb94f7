import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const grossValueAdded = defineFamily({
  draw: (dice) => ({
    sales: dice.between(8_000_000, 12_000_000, 500_000),
    materials: dice.between(3_000_000, 4_400_000, 200_000),
    services: dice.between(500_000, 900_000, 100_000),
    wages: dice.between(1_200_000, 1_800_000, 200_000),
    depreciation: dice.between(350_000, 550_000, 100_000),
    interest: dice.between(150_000, 300_000, 50_000),
  }),
  pose({ sales, materials, services, wages, depreciation, interest }) {
    const added = sales - materials - services;
    return {
      stem: `A company's sales are ${rupees(sales)}. Its costs are materials ${rupees(materials)}, wages ${rupees(wages)}, power and freight ${rupees(services)}, depreciation ${rupees(depreciation)} and debenture interest ${rupees(interest)}. What is its gross value added?`,
      unit: wholeRupees,
      calculation: sumOf([sales, -materials, -services]),
      working: [
        'Deduct what was bought in. Wages, debenture interest and depreciation are applications of gross value added.',
        totalLine('Gross value added', [sales, -materials, -services]),
      ],
      mistakes: [
        [added - wages, "You deducted wages, which are the employees' share of value added."],
        [added - depreciation, 'You deducted depreciation. That gives net value added.'],
        [sales - materials, 'You did not deduct power and freight, which are bought-in services.'],
        [added - wages - depreciation - interest, 'You deducted every cost. That gives profit before tax.'],
        [added + depreciation, 'You added back depreciation, though it had not been deducted.'],
      ],
    };
  },
});

export const wealthAboveCapital = defineFamily({
  draw: (dice) => ({
    shares: dice.between(200_000, 400_000, 50_000),
    price: dice.between(45, 80, 5),
    reserves: dice.between(1_200_000, 3_600_000, 400_000),
    debt: dice.between(1_000_000, 3_000_000, 500_000),
  }),
  pose({ shares, price, reserves, debt }) {
    const [market, capital] = [shares * price, shares * 10];
    const added = market - capital - reserves;
    return {
      stem: `A company has ${figure(shares)} shares of ₹10, quoted at ${rupees(price)}, and reserves of ${rupees(reserves)}. Its debt of ${rupees(debt)} trades at par. In the market's view, how much wealth has it created beyond all the capital invested and retained in it?`,
      unit: wholeRupees,
      calculation: `${shares} * ${price} + ${debt} - (${shares} * 10 + ${reserves} + ${debt})`,
      working: [
        `Market value of the firm = ${figure(shares)} × ${rupees(price)} + ${rupees(debt)} = ${rupees(market + debt)}`,
        totalLine('Capital invested', [capital, reserves, debt]),
        totalLine('Market value added', [market + debt, -(capital + reserves + debt)]),
      ],
      mistakes: [
        [added + reserves, 'You left the reserves out of the capital invested.'],
        [added - debt, 'You counted the debt in the capital invested, but not in the market value.'],
        [market, 'That is the market capitalisation, before deducting any capital.'],
        [added + debt, 'You counted the debt in the market value, but not in the capital invested.'],
        [capital + reserves, "That is the book value of equity, which ignores the market's view."],
      ],
    };
  },
});
