import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const gratuityOn = (wages: number, years: number) => (wages * 15 * years) / 26;

export const monthlyRatedGratuity = defineFamily({
  draw: (dice) => ({
    wages: dice.between(26_000, 78_000, 2600),
    dearness: dice.between(6000, 12_000, 1000),
    rent: dice.between(4000, 12_000, 1000),
    years: dice.between(6, 24),
    months: dice.oneOf([2, 3, 4, 7, 8, 9, 10]),
  }),
  pose({ wages, dearness, rent, years, months }) {
    const basic = wages - dearness;
    const roundsUp = months > 6;
    const counted = roundsUp ? years + 1 : years;
    return {
      stem: `X retires after ${years} years ${months} months, last drawing monthly basic pay of ${rupees(basic)}, dearness allowance of ${rupees(dearness)} and house rent allowance of ${rupees(rent)}. What is due under the Payment of Gratuity Act, 1972?`,
      unit: wholeRupees,
      calculation: `(${basic} + ${dearness}) * 15 / 26 * ${counted}`,
      working: [
        `Wages, without house rent allowance = ${rupees(basic)} + ${rupees(dearness)} = ${rupees(wages)}`,
        `The part year is ${roundsUp ? 'over' : 'under'} six months, so ${counted} years count.`,
        `Gratuity = ${rupees(wages)} × 15 ÷ 26 × ${counted} = ${wholeRupees(gratuityOn(wages, counted))}`,
      ],
      mistakes: [
        [(wages * 15 * counted) / 30, 'You divided the monthly wages by 30. The Act divides them by 26.'],
        roundsUp
          ? [gratuityOn(wages, years), 'You dropped the part year. Over six months counts as a year.']
          : [gratuityOn(wages, years + 1), 'You rounded the part year up. It counts only if it is over six months.'],
        [gratuityOn(wages + rent, counted), 'You included house rent allowance, which is not part of wages.'],
        [gratuityOn(basic, counted), 'You left out dearness allowance, which is part of wages.'],
        [wages * counted, "You gave a month's wages for each year. The rate is fifteen days' wages."],
      ],
    };
  },
});
