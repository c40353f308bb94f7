import { defineFamily } from '@cma/bank/family.ts';
import { rupees } from '@cma/bank/units.ts';

export const overtimeWages = defineFamily({
  draw: (dice) => ({ rate: dice.between(60, 160, 10), worked: dice.between(50, 54) }),
  pose({ rate, worked }) {
    const extra = worked - 48;
    return {
      stem: `An adult whose ordinary rate is ${rupees(rate)} an hour works ${worked} hours in a week, never over nine a day. What does the Factories Act, 1948 give him for his overtime hours?`,
      unit: rupees,
      calculation: `(${worked} - 48) * ${rate} * 2`,
      working: [
        `Overtime = ${worked} − 48 = ${extra} hours`,
        `Wages at twice the ordinary rate = ${extra} × ${rupees(rate)} × 2 = ${rupees(extra * rate * 2)}`,
      ],
      mistakes: [
        [extra * rate * 1.5, 'You paid one and a half times the rate. The Act requires twice the rate.'],
        [extra * rate, 'You paid the ordinary rate. Each overtime hour earns twice that.'],
        [(worked - 40) * rate * 2, 'You took a 40-hour week. Overtime starts after 48 hours.'],
        [48 * rate + extra * rate * 2, "You added the wages for the 48 normal hours. That is the whole week's pay."],
      ],
    };
  },
});
