import * as families from '../../../src/services/practice/builtIn/families/breakEven.ts';
import { testFamilies } from '../support/examples.ts';

testFamilies(families, {
  // 3,000 units bring in 1,50,000 and cost 90,000 + 60,000.
  breakEvenUnits: [[{ price: 50, variableCost: 30, fixedCost: 60_000, profit: 8000 }, '3,000 units']],
});
