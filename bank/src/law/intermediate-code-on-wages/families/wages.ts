import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const wagesAfterAddBack = defineFamily({
  draw(dice) {
    const figures = {
      basic: dice.between(10_000, 20_000, 1000),
      dearness: dice.between(2000, 6000, 1000),
      excluded: dice.between(20_000, 40_000, 1000),
    };
    return figures.excluded >= figures.basic + figures.dearness + 4000 ? figures : null;
  },
  pose({ basic, dearness, excluded }) {
    const included = basic + dearness;
    const total = included + excluded;
    const excess = excluded - total / 2;
    return {
      stem: `Monthly pay is basic ${rupees(basic)}, dearness allowance ${rupees(dearness)} and commission ${rupees(excluded)}. With exclusions limited to one-half of all remuneration, what are the wages under the Code on Wages, 2019?`,
      unit: wholeRupees,
      calculation: `${included} + ${excluded} - ${total} / 2`,
      working: [
        `All remuneration = ${rupees(basic)} + ${rupees(dearness)} + ${rupees(excluded)} = ${rupees(total)}`,
        `Commission beyond one-half = ${rupees(excluded)} − ${rupees(total)} ÷ 2 = ${rupees(excess)}`,
        `Wages = ${rupees(basic)} + ${rupees(dearness)} + ${rupees(excess)} = ${wholeRupees(included + excess)}`,
      ],
      mistakes: [
        [included, 'You excluded all the commission. The part beyond one-half of all remuneration is added back.'],
        [total, 'You counted all the commission. Only the part beyond one-half of all remuneration is added.'],
        [included + excluded / 2, 'You added half of the commission. The limit is half of all remuneration.'],
        [basic + excess, 'You left out dearness allowance, which is part of wages.'],
        [excess, 'You stopped at the amount added back. Basic pay and dearness allowance are wages too.'],
      ],
    };
  },
});

export const minimumBonus = defineFamily({
  draw: (dice) => ({
    wage: dice.between(15_000, 20_400, 600),
    minimum: dice.between(9000, 13_200, 600),
    months: dice.oneOf([3, 6, 9]),
  }),
  pose({ wage, minimum, months }) {
    const bonusOn = (monthly: number) => (monthly * months) / 12;
    return {
      stem: `An eligible employee works ${months} months of the year at ${rupees(wage)} a month. The notified monthly calculation ceiling is ₹7,000, and the minimum wage ${rupees(minimum)}. What is his minimum bonus under the Code on Wages, 2019?`,
      unit: wholeRupees,
      calculation: `${minimum} * ${months} / 12`,
      working: [
        'His wage exceeds the ceiling, so bonus is worked on the higher of the ceiling and the minimum wage.',
        `Wages that count = ${rupees(minimum)} × ${months} = ${rupees(minimum * months)}`,
        `Bonus at 8⅓%, which is one twelfth = ${rupees(minimum * months)} ÷ 12 = ${wholeRupees(bonusOn(minimum))}`,
      ],
      mistakes: [
        [bonusOn(7000), 'You used the ceiling. The minimum wage is used when it is higher.'],
        [bonusOn(wage), 'You used his actual wage, which is over both the ceiling and the minimum wage.'],
        [minimum * months * 0.2, 'You used 20%, which is the maximum rate.'],
        [minimum, 'You gave a full year of bonus. It is due only on the months worked.'],
        [minimum / 12, "You took 8⅓% of one month's wage. Every month worked counts."],
      ],
    };
  },
});
