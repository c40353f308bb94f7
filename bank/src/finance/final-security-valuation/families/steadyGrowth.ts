import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees } from '@cma/bank/units.ts';

export const steadyGrowthValue = defineFamily({
  draw(dice) {
    const [payout, equityReturn] = [dice.oneOf([40, 60, 70]), dice.oneOf([15, 20])];
    const rate = Math.ceil(((100 - payout) * equityReturn) / 100) + dice.between(4, 9);
    return rate < 11 || rate > 18 ? null : { earnings: dice.between(10, 60, 5), payout, equityReturn, rate };
  },
  pose({ earnings, payout, equityReturn, rate }) {
    const [dividend, growth] = [(earnings * payout) / 100, ((100 - payout) * equityReturn) / 100];
    const valueOf = (amount: number, rise: number) => (amount * (100 + rise)) / (rate - rise);
    return {
      stem: `A company has just earned ${rupees(earnings)} a share and paid out ${percent(payout)} of it. It will keep that payout, and earn ${percent(equityReturn)} on its equity, for ever. Investors require ${percent(rate)}. What is a share worth, ex-dividend?`,
      unit: rupees,
      calculation: `${dividend} * (100 + ${growth}) / (${rate} - ${growth})`,
      working: [
        "Retained earnings make dividends grow steadily, so capitalise next year's dividend at the required return less growth.",
        `Growth = ${percent(100 - payout)} × ${percent(equityReturn)} = ${percent(growth)}`,
        `Dividend just paid = ${rupees(earnings)} × ${percent(payout)} = ${rupees(dividend)}`,
        `Value = ${rupees(dividend)} × (1 + ${percent(growth)}) ÷ (${percent(rate)} − ${percent(growth)}) = ${rupees(valueOf(dividend, growth))}`,
      ],
      mistakes: [
        [(dividend * 100) / (rate - growth), "You capitalised the dividend just paid. Use next year's."],
        [
          valueOf(earnings, growth),
          'You capitalised earnings. The part retained pays for the growth, so value the dividends.',
        ],
        [
          valueOf(dividend, (payout * equityReturn) / 100),
          'You found growth from the payout ratio. It comes from the share retained.',
        ],
        [valueOf(dividend, 0), 'You valued the dividend as a level perpetuity. Retention makes it grow.'],
        [valueOf(dividend, growth) + dividend, 'You included the dividend just paid, which a buyer does not receive.'],
      ],
    };
  },
});
