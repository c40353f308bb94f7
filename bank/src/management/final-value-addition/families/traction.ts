import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { figure, fixed, measure, percent, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const months: Unit = (value) => `${fixed(1)(value)} months`;
const share: Unit = (value) => `${fixed(1)(value)}%`;
const users = measure('users');

export const worthOfNewSubscriber = defineFamily({
  draw: (dice) => ({
    fee: dice.between(400, 1200, 100),
    variable: dice.between(20, 40, 5),
    churn: dice.oneOf([2, 2.5, 4, 5]),
    acquisition: dice.between(1000, 3000, 250),
  }),
  pose({ fee, variable, churn, acquisition }) {
    const [margin, life] = [(fee * (100 - variable)) / 100, 100 / churn];
    const value = margin * life;
    return {
      stem: `An app spends ${rupees(acquisition)} to win a subscriber, who pays ${rupees(fee)} a month. Serving her costs ${percent(variable)} of that. Each month ${percent(churn)} of subscribers leave. Without discounting, what net gain can it expect from winning one subscriber?`,
      unit: wholeRupees,
      calculation: `${fee} * (1 - ${variable} / 100) / (${churn} / 100) - ${acquisition}`,
      working: [
        'The gain is her lifetime value, measured in contribution, less the cost of winning her.',
        `Expected life in months = 1 ÷ ${percent(churn)} = ${figure(life)}`,
        `Lifetime value = ${rupees(fee)} × (1 − ${percent(variable)}) × ${figure(life)} = ${rupees(value)}`,
        `Net gain = ${rupees(value)} − ${rupees(acquisition)} = ${wholeRupees(value - acquisition)}`,
      ],
      mistakes: [
        [fee * life - acquisition, 'You used her lifetime revenue, without deducting the cost of serving her.'],
        [value, 'You gave her lifetime value, before the cost of winning her.'],
        [value * 12 - acquisition, 'You read her expected life as years. Monthly churn gives it in months.'],
        [margin * 12 - acquisition, 'You counted one year. Her expected life is 1 divided by the monthly churn.'],
        [(fee - margin) * life - acquisition, 'You took the cost of serving her as the margin.'],
      ],
    };
  },
});

export const monthsToRecoverAcquisition = defineFamily({
  draw(dice) {
    const fee = dice.between(300, 600, 50);
    return {
      perTrial: dice.between(400, 900, 50),
      converting: dice.oneOf([20, 25, 40]),
      fee,
      serving: (fee * dice.oneOf([20, 30, 40])) / 100,
    };
  },
  pose({ perTrial, converting, fee, serving }) {
    const [cost, margin] = [(perTrial * 100) / converting, fee - serving];
    return {
      stem: `A start-up spends ${rupees(perTrial)} on marketing for each trial user, and ${percent(converting)} of them subscribe. A subscriber pays ${rupees(fee)} a month and costs ${rupees(serving)} a month to serve. What is the least time that subscribers must stay, for the marketing to pay for itself?`,
      unit: months,
      calculation: `${perTrial} / (${converting} / 100) / (${fee} - ${serving})`,
      working: [
        "Subscribers must repay the marketing for all the trial users, out of each month's contribution.",
        `Cost of winning a subscriber = ${rupees(perTrial)} ÷ ${percent(converting)} = ${rupees(cost)}`,
        `Payback = ${rupees(cost)} ÷ (${rupees(fee)} − ${rupees(serving)}) = ${months(cost / margin)}`,
      ],
      mistakes: [
        [cost / fee, 'You divided by the fee. The cost of serving must come out of it first.'],
        [perTrial / margin, 'You used the cost of a trial user, though most of them never pay.'],
        [(perTrial * 100) / (100 - converting) / margin, 'You spread the marketing over those who do not subscribe.'],
        [cost / serving, 'You divided by the cost of serving, not by the contribution.'],
        [
          (cost + perTrial) / margin,
          "You added the subscriber's own trial again. It is already in the cost of winning her.",
        ],
      ],
    };
  },
});

export const netRevenueRetention = defineFamily({
  draw: (dice) => ({
    opening: dice.oneOf([2_000_000, 2_500_000, 4_000_000, 5_000_000]),
    cancelled: dice.between(200_000, 400_000, 50_000),
    downgraded: dice.between(100_000, 150_000, 50_000),
    upgraded: dice.between(300_000, 800_000, 50_000),
    fresh: dice.between(600_000, 1_200_000, 100_000),
  }),
  pose({ opening, cancelled, downgraded, upgraded, fresh }) {
    const kept = opening - cancelled - downgraded + upgraded;
    const ofOpening = (amount: number) => (amount * 100) / opening;
    return {
      stem: `A start-up began the year with monthly subscriptions of ${rupees(opening)}. Those customers then cancelled ${rupees(cancelled)}, downgraded by ${rupees(downgraded)} and upgraded by ${rupees(upgraded)}. New customers added ${rupees(fresh)}. What is its net revenue retention?`,
      unit: share,
      calculation: `(${opening} - ${cancelled} - ${downgraded} + ${upgraded}) / ${opening} * 100`,
      working: [
        'Compare what the opening customers pay now with what they paid then. New customers are left out.',
        totalLine('They now pay', [opening, -cancelled, -downgraded, upgraded]),
        `Retention = ${rupees(kept)} ÷ ${rupees(opening)} × 100 = ${share(ofOpening(kept))}`,
      ],
      mistakes: [
        [ofOpening(kept + fresh), 'You included the new customers. Retention follows the opening customers alone.'],
        [ofOpening(kept - upgraded), 'You left out the upgrades. That gives gross revenue retention.'],
        [ofOpening(kept + downgraded), 'You did not deduct the downgrades.'],
        [ofOpening(kept + cancelled), 'You did not deduct the cancellations.'],
        [(kept * 100) / (kept + fresh), 'You divided by the closing subscriptions, not the opening ones.'],
      ],
    };
  },
});

export const usersAfterReferrals = defineFamily({
  draw(dice) {
    const [invitations, accepted] = [dice.between(2, 6), dice.between(10, 30, 5)];
    return invitations * accepted >= 100 ? null : { first: dice.between(2000, 10_000, 2000), invitations, accepted };
  },
  pose({ first, invitations, accepted }) {
    const viral = (invitations * accepted) / 100;
    const [second, third] = [first * viral, first * viral ** 2];
    return {
      stem: `An app starts with ${figure(first)} users. Every user invites ${invitations} new people once, in the round after joining, and ${percent(accepted)} of them join. Nobody leaves. How many users has it after two rounds of invitations?`,
      unit: users,
      calculation: `${first} * (1 + ${invitations} * ${accepted} / 100 + (${invitations} * ${accepted} / 100) ^ 2)`,
      working: [
        'In each round, multiply the latest joiners by the viral coefficient.',
        `Viral coefficient = ${invitations} × ${percent(accepted)} = ${figure(viral)}`,
        `Joiners in round one = ${figure(first)} × ${figure(viral)} = ${figure(second)}`,
        `Joiners in round two = ${figure(second)} × ${figure(viral)} = ${figure(third)}`,
        `Total = ${figure(first)} + ${figure(second)} + ${figure(third)} = ${users(first + second + third)}`,
      ],
      mistakes: [
        [first * (1 + viral) ** 2, 'You let the original users invite again in round two. Each user invites once.'],
        [first + second, 'You stopped after one round.'],
        [second + third, 'You left out the original users.'],
        [first * (1 + invitations + invitations ** 2), 'You assumed that everyone who is invited joins.'],
        [first + 2 * second, "You repeated round one's joiners. Round two depends on how many joined in round one."],
      ],
    };
  },
});
