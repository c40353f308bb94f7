import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

/** Bands of use: the month at which each starts, its rate, and the rates of the bands on either side. */
const BANDS = [
  { from: 3, rate: 85, earlier: 95, later: 75 },
  { from: 6, rate: 75, earlier: 85, later: 70 },
  { from: 9, rate: 70, earlier: 75, later: 65 },
  { from: 12, rate: 65, earlier: 70, later: 60 },
];

export const drawbackOnReExport = defineFamily({
  draw: (dice) => ({
    duty: dice.between(120_000, 900_000, 20_000),
    months: dice.oneOf(BANDS).from + dice.between(1, 2),
    isUsed: dice.oneOf([true, true, false]),
  }),
  pose({ duty, months, isUsed }) {
    const band = BANDS.findLast(({ from }) => from < months);
    if (!band) throw new Error(`No band of use covers ${months} months`);
    const share = (rate: number) => (duty * rate) / 100;
    const rate = isUsed ? band.rate : 98;
    const wrongRates: [number, string][] = isUsed
      ? [
          [share(98), 'You took 98%, which is for goods that were not used.'],
          [share(band.earlier), `You took ${percent(band.earlier)}, which stops at ${band.from} months.`],
          [share(band.later), `You took ${percent(band.later)}, which starts after ${band.from + 3} months.`],
        ]
      : [
          [share(band.rate), 'You used the scale for used goods. Unused goods get 98%.'],
          [share(95), 'You took 95%, which is the best rate for used goods.'],
        ];
    return {
      stem: `A firm pays customs duty of ${rupees(duty)} on a machine, and ${isUsed ? 'runs it in its factory' : 'keeps it in its crate'} for the ${months} months after clearance. It then re-exports the machine, which customs identifies. What is the drawback?`,
      unit: wholeRupees,
      calculation: `${duty} * ${rate} / 100`,
      working: [
        isUsed
          ? `Goods used for over ${band.from} and up to ${band.from + 3} months get ${percent(rate)} of the duty.`
          : 'Unused goods re-exported within two years get 98% of the duty.',
        `Drawback = ${rupees(duty)} × ${percent(rate)} = ${wholeRupees(share(rate))}`,
      ],
      mistakes: [
        ...wrongRates,
        [duty, 'You repaid the whole duty. Drawback on re-export is at most 98%.'],
        [share(100 - rate), 'You found the part of the duty that the Government keeps.'],
      ],
    };
  },
});

export const drawbackWithinCaps = defineFamily({
  draw(dice) {
    const figures = {
      pieces: dice.between(1000, 5000, 500),
      price: dice.between(400, 800, 100),
      rate: dice.oneOf([8, 10, 12]),
      cap: dice.between(35, 75, 5),
      market: dice.between(150, 360, 30),
    };
    const limits = [(figures.price * figures.rate) / 100, figures.cap, figures.market / 3];
    return new Set(limits).size === limits.length ? figures : null;
  },
  pose({ pieces, price, rate, cap, market }) {
    const byRate = (price * rate) / 100;
    const lowest = Math.min(byRate, cap, market / 3);
    const limits: [number, string][] = [
      [byRate * pieces, 'You applied the rate to the FOB value, and overlooked a lower ceiling.'],
      [cap * pieces, "You paid the schedule's cap. It is a ceiling, and another figure is lower."],
      [(market / 3) * pieces, 'You paid a third of the market price. It is a ceiling, and another figure is lower.'],
    ];
    return {
      stem: `A maker exports ${figure(pieces)} bags at ${rupees(price)} each FOB. Their market price in India is ${rupees(market)} each. Take the All Industry Rate as ${percent(rate)}, capped at ${rupees(cap)} a bag. What is the drawback?`,
      unit: wholeRupees,
      calculation: `${pieces} * ${lowest}`,
      working: [
        `By the rate, for a bag = ${rupees(price)} × ${percent(rate)} = ${rupees(byRate)}`,
        `A third of the market price = ${rupees(market)} ÷ 3 = ${rupees(market / 3)}`,
        `Take the lowest of these and the cap of ${rupees(cap)}.`,
        `Drawback = ${figure(pieces)} × ${rupees(lowest)} = ${wholeRupees(pieces * lowest)}`,
      ],
      mistakes: [
        ...limits.filter(([value]) => value > lowest * pieces),
        [(pieces * market * rate) / 100, 'You applied the rate to the market price, and not to the FOB value.'],
        [
          (pieces * byRate) / 3,
          'You took a third of the drawback by the rate. The ceiling is a third of the market price.',
        ],
      ],
    };
  },
});
