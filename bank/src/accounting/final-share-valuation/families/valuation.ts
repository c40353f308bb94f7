import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

const FACE_VALUE = 10;

export const goodwillFromAdjustedProfit = defineFamily({
  draw(dice) {
    const rate = dice.oneOf([10, 12.5, 20]);
    const trading = dice.between(4_000_000, 8_000_000, 400_000);
    const investments = dice.between(500_000, 1_500_000, 250_000);
    const income = (investments * dice.oneOf([6, 8])) / 100;
    const profit = (trading * rate) / 100 + dice.between(200_000, 500_000, 50_000) + income;
    return { profit, income, assets: trading + investments, investments, rate };
  },
  pose({ profit, income, assets, investments, rate }) {
    const [earned, capital] = [profit - income, assets - investments];
    const capitalised = (amount: number) => (amount * 100) / rate;
    const excess = earned - (capital * rate) / 100;
    return {
      stem: `A company's yearly profit of ${rupees(profit)} should last indefinitely. Its net assets of ${rupees(assets)} include non-trade investments of ${rupees(investments)}, which earn ${rupees(income)} of that profit. Similar businesses earn ${rate}%. Ignoring tax, what is its goodwill?`,
      unit: wholeRupees,
      calculation: `(${profit} - ${income}) * 100 / ${rate} - (${assets} - ${investments})`,
      working: [
        totalLine('Trading profit', [profit, -income]),
        totalLine('Trading capital', [assets, -investments]),
        `Super profit = ${rupees(earned)} − ${rupees(capital)} × ${rate}% = ${rupees(excess)}`,
        `It lasts indefinitely, so goodwill = ${rupees(excess)} ÷ ${rate}% = ${wholeRupees(capitalised(excess))}`,
      ],
      mistakes: [
        [capitalised(earned), 'That is the value of the whole trade. Deduct its net assets to find goodwill.'],
        [capitalised(profit) - assets, 'You treated the non-trade investments and their income as part of the trade.'],
        [capitalised(earned) - assets, 'You left the non-trade investments in capital employed.'],
        [capitalised(profit) - capital, 'You left the non-trade income in the profit.'],
        [excess, "That is one year's super profit. One that lasts indefinitely is capitalised."],
      ],
    };
  },
});

export const partlyPaidShareValue = defineFamily({
  draw(dice) {
    const [full, partly] = [dice.between(40_000, 80_000, 10_000), dice.between(20_000, 60_000, 10_000)];
    const paid = dice.between(5, 8);
    return { assets: dice.between(18, 36) * (full + partly) - partly * (FACE_VALUE - paid), full, partly, paid };
  },
  pose({ assets, full, partly, paid }) {
    const [unpaid, shares] = [FACE_VALUE - paid, full + partly];
    const fullValue = (assets + partly * unpaid) / shares;
    return {
      stem: `Net assets worth ${rupees(assets)} belong to ${figure(full)} fully paid ₹10 shares and ${figure(partly)} shares of ₹10 with ${rupees(paid)} paid. The balance will be called shortly. What is the asset backing of one partly paid share?`,
      unit: rupees,
      calculation: `(${assets} + ${partly} * ${unpaid}) / (${full} + ${partly}) - ${unpaid}`,
      working: [
        `Notional call = ${figure(partly)} × ${rupees(unpaid)} = ${rupees(partly * unpaid)}`,
        `Fully paid share = (${rupees(assets)} + ${rupees(partly * unpaid)}) ÷ ${figure(shares)} = ${rupees(fullValue)}`,
        totalLine('Partly paid share', [fullValue, -unpaid]),
      ],
      mistakes: [
        [
          (fullValue * paid) / FACE_VALUE,
          'You scaled a fully paid share by the fraction paid. Deduct the unpaid amount instead.',
        ],
        [fullValue, 'That is the value of a fully paid share.'],
        [assets / shares, 'You divided the net assets among all the shares as if they were alike.'],
        [assets / shares - unpaid, 'You did not add the notional call to the net assets.'],
      ],
    };
  },
});

export const valueOfHolding = defineFamily({
  draw(dice) {
    const shares = dice.oneOf([100_000, 200_000]);
    const preference = dice.between(100_000, 300_000, 100_000);
    return {
      profit: shares * dice.between(4, 9) + preference,
      preference,
      shares,
      payout: dice.oneOf([40, 60, 70, 75]),
      rate: dice.oneOf([10, 12.5, 20]),
      stake: dice.oneOf([1, 2, 75, 80]),
    };
  },
  pose({ profit, preference, shares, payout, rate, stake }) {
    const controls = stake > 50;
    const earnings = (profit - preference) / shares;
    const part = controls ? 100 : payout;
    const valueOf = (perShare: number, percentage: number) => (perShare * percentage) / rate;
    const received = (earnings * part) / 100;
    return {
      stem: `A company with ${figure(shares)} equity shares earns ${rupees(profit)} after tax, pays a preference dividend of ${rupees(preference)} and distributes ${payout}% of the rest. The normal return is ${rate}%. Ignoring growth, what is a share's yield value to a buyer of ${stake}% of the equity?`,
      unit: rupees,
      calculation: `(${profit} - ${preference}) / ${shares} * ${part} / ${rate}`,
      working: [
        `Earnings a share = (${rupees(profit)} − ${rupees(preference)}) ÷ ${figure(shares)} = ${rupees(earnings)}`,
        controls
          ? 'A controlling holder decides the payout, so the whole of the earnings is capitalised.'
          : `A small holder can count on just the dividend = ${rupees(earnings)} × ${payout}% = ${rupees(received)}`,
        `Value = ${rupees(received)} ÷ ${rate}% = ${rupees(valueOf(earnings, part))}`,
      ],
      mistakes: [
        controls
          ? [valueOf(earnings, payout), 'You capitalised the dividend, which suits a small holding.']
          : [valueOf(earnings, 100), 'You capitalised the earnings, which suits a controlling holding.'],
        [valueOf(profit / shares, part), 'You did not deduct the preference dividend.'],
        [valueOf(earnings, 100 - payout), 'You capitalised the retained part of the earnings.'],
        [
          valueOf(earnings, (100 + payout) / 2),
          'You averaged the two bases. The size of the holding decides between them.',
        ],
        [received, "That is one year's return on a share. Capitalise it at the normal rate."],
      ],
    };
  },
});
