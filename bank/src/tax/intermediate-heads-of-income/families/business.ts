import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const blockDepreciation = defineFamily({
  draw: (dice) => ({
    opening: dice.between(600_000, 2_000_000, 100_000),
    bought: dice.between(200_000, 800_000, 40_000),
    sold: dice.between(60_000, 300_000, 20_000),
    month: dice.oneOf(['November', 'December', 'January']),
  }),
  pose({ opening, bought, sold, month }) {
    const full = (amount: number) => (amount * 15) / 100;
    return {
      stem: `A 15% block opens on 1 April at ${rupees(opening)}. A used machine costing ${rupees(bought)} is bought and put to use in ${month}, and an old one is sold for ${rupees(sold)}. What is the year's tax depreciation?`,
      unit: wholeRupees,
      calculation: `(${opening} - ${sold}) * 15 / 100 + ${bought} * 7.5 / 100`,
      working: [
        `On the addition, used for under 180 days = ${rupees(bought)} × 7.5% = ${rupees(full(bought) / 2)}`,
        `On the rest = (${rupees(opening)} − ${rupees(sold)}) × 15% = ${rupees(full(opening - sold))}`,
        totalLine('Depreciation', [full(bought) / 2, full(opening - sold)]),
      ],
      mistakes: [
        [full(opening + bought - sold), 'You gave the addition the full rate. It was used for under 180 days.'],
        [full(opening + bought / 2), 'You did not take the sale proceeds off the block.'],
        [full(opening - sold), 'You gave nothing on the addition. It gets half the rate.'],
        [full(opening + bought - sold) / 2, 'You halved the rate for the whole block, not just the addition.'],
      ],
    };
  },
});

export const partnersPayCeiling = defineFamily({
  draw: (dice) => ({ profit: dice.between(700_000, 3_000_000, 25_000) }),
  pose({ profit }) {
    const onBalance = ((profit - 600_000) * 60) / 100;
    return {
      stem: `A firm's book profit for tax year 2026-27 is ${rupees(profit)}. What is the most that it may deduct as its working partners' remuneration?`,
      unit: wholeRupees,
      calculation: `600000 * 90 / 100 + (${profit} - 600000) * 60 / 100`,
      working: [
        'On the opening slab = ₹6,00,000 × 90% = ₹5,40,000',
        `On the balance = ${rupees(profit - 600_000)} × 60% = ${rupees(onBalance)}`,
        totalLine('Ceiling', [540_000, onBalance]),
      ],
      mistakes: [
        [270_000 + (profit - 300_000) * 0.6, 'You allowed 90% on ₹3,00,000, the old slab. It is now ₹6,00,000.'],
        [profit * 0.6, 'You took 60% throughout. ₹6,00,000 of the profit carries 90%.'],
        [profit * 0.9, 'You took 90% throughout. Profit above ₹6,00,000 carries 60%.'],
        [540_000 + profit * 0.6, 'You took 60% of the whole profit, not of the balance above ₹6,00,000.'],
        [300_000 + onBalance, 'You took ₹3,00,000 on the opening slab. Take 90% of it, which is higher.'],
      ],
    };
  },
});

export const presumedBusinessProfit = defineFamily({
  draw: (dice) => ({
    banked: dice.between(3_000_000, 12_000_000, 500_000),
    cash: dice.between(1_000_000, 6_000_000, 200_000),
  }),
  pose({ banked, cash }) {
    const turnover = banked + cash;
    return {
      stem: `A resident trader's turnover for tax year 2026-27 is ${rupees(turnover)}. He received ${rupees(banked)} by bank transfer in the year, and the rest in cash. What is his minimum presumptive income?`,
      unit: wholeRupees,
      calculation: `${banked} * 6 / 100 + ${cash} * 8 / 100`,
      working: [
        totalLine('Cash turnover', [turnover, -banked]),
        `Income = ${rupees(banked)} × 6% + ${rupees(cash)} × 8% = ${wholeRupees(banked * 0.06 + cash * 0.08)}`,
      ],
      mistakes: [
        [turnover * 0.08, 'You took 8% throughout. Turnover received through a bank carries 6%.'],
        [turnover * 0.06, 'You took 6% throughout. Cash turnover carries 8%.'],
        [banked * 0.08 + cash * 0.06, 'You swapped the rates. The lower rate rewards receipts through a bank.'],
        [banked * 0.06, 'You left out the cash turnover.'],
      ],
    };
  },
});

export const presumedLorryProfit = defineFamily({
  draw: (dice) => ({ lorries: dice.between(2, 8), tonnes: dice.between(14, 28), whole: dice.between(4, 10) }),
  pose({ lorries, tonnes, whole }) {
    const months = whole + 1;
    const monthly = lorries * tonnes * 1000;
    return {
      stem: `In tax year 2026-27 a transporter owns ${lorries} lorries, each of gross weight ${tonnes} tonnes, for ${whole} whole months and 10 days of another. What is his minimum presumptive income?`,
      unit: wholeRupees,
      calculation: `${lorries} * ${tonnes} * 1000 * ${months}`,
      working: [
        'A vehicle above 12 tonnes is heavy, and earns ₹1,000 a tonne for each month or part of a month.',
        `Income = ${lorries} × ${tonnes} × ₹1,000 × ${months} = ${wholeRupees(monthly * months)}`,
      ],
      mistakes: [
        [lorries * 7500 * months, 'You used ₹7,500 a month, the rate for vehicles of up to 12 tonnes.'],
        [monthly * whole, 'You dropped the 10 days. A part of a month counts as a month.'],
        [monthly * 12, 'You took the whole year. Count the months of ownership.'],
        [(monthly + lorries * 7500) * months, 'You added ₹7,500 a month. The rate by weight replaces it.'],
        [tonnes * 1000 * months, 'That is the income of one lorry.'],
      ],
    };
  },
});
