import * as families from '../../../src/services/practice/builtIn/families/economics.ts';
import { testFamilies } from '../support/examples.ts';

testFamilies(families, {
  priceElasticity: [
    // Lower segment over upper segment: the line meets the quantity axis at 300, so (300 − 120) ÷ 120.
    [{ price: 40, newPrice: 48, quantity: 120, newQuantity: 84 }, '1.50'],
    // The same geometry for a fall in price: the line meets the axis at 280, so (280 − 200) ÷ 200.
    [{ price: 80, newPrice: 60, quantity: 200, newQuantity: 220 }, '0.40'],
  ],
  // Unit by unit, the cost schedule runs 1,300, 1,390, 1,480, 1,570, 1,660.
  marginalCost: [[{ output: 10, newOutput: 14, fixedCost: 600, cost: 1300, newCost: 1660 }, '₹90']],
  // The ninth unit brings in 195, and each of the first eight brings in 5 less.
  marginalRevenue: [[{ quantity: 8, price: 200, cut: 5 }, '₹155']],
  creditCreation: [
    // Round by round, deposits are 10,000 + 8,000 + 6,400 + …, which settles at 50,000.
    [{ deposit: 10_000, reservePercent: 20, asked: 'deposits' }, '₹50,000'],
    // A balance sheet with reserves of 24,000 and loans of 72,000 holds a quarter of its 96,000 in reserve.
    [{ deposit: 24_000, reservePercent: 25, asked: 'loans' }, '₹72,000'],
  ],
});
