import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { figure, measure, rupees, wholeRupees } from '@cma/bank/units.ts';

const shares = measure('shares');

export const gainOnReissue = defineFamily({
  draw(dice) {
    const forfeited = dice.between(500, 2000, 100);
    const reissued = (forfeited * dice.between(4, 8)) / 10;
    return { forfeited, reissued, paid: dice.between(5, 8), price: dice.between(7, 9) };
  },
  pose({ forfeited, reissued, paid, price }) {
    const discount = 10 - price;
    return {
      stem: `A company forfeits ${shares(forfeited)} of ₹10 each, on which ${rupees(paid)} a share was paid. It reissues ${figure(reissued)} of them as fully paid at ${rupees(price)} each. How much goes to capital reserve?`,
      unit: wholeRupees,
      calculation: `${reissued} * (${paid} - (10 - ${price}))`,
      working: [
        `Sum forfeited on the reissued shares = ${figure(reissued)} × ${rupees(paid)} = ${rupees(reissued * paid)}`,
        `Discount on reissue = ${figure(reissued)} × ${rupees(discount)} = ${rupees(reissued * discount)}`,
        totalLine('Capital reserve', [reissued * paid, -reissued * discount]),
      ],
      mistakes: [
        [forfeited * paid - reissued * discount, 'You included the sum forfeited on shares that are not yet reissued.'],
        [reissued * paid, 'You did not deduct the discount allowed on reissue.'],
        [forfeited * (paid - discount), 'You treated all the forfeited shares as reissued.'],
        [reissued * discount, 'This is the discount on reissue, not the gain left after it.'],
        [reissued * (10 - paid - discount), 'You started from the unpaid amount. What was paid is what is forfeited.'],
      ],
    };
  },
});

export const valueOfRight = defineFamily({
  draw(dice) {
    const [offered, held] = [dice.between(2, 3), dice.oneOf([5, 7])];
    const price = dice.between(100, 200, 10);
    return { offered, held, price, market: price + (offered + held) * dice.between(4, 12, 2) };
  },
  pose({ offered, held, price, market }) {
    const total = offered + held;
    const exRights = (held * market + offered * price) / total;
    return {
      stem: `A company offers ${offered} rights shares for every ${held} held, at ${rupees(price)} each. The cum-rights market price is ${rupees(market)}. What is the value of the right attached to each existing share?`,
      unit: rupees,
      calculation: `${market} - (${held} * ${market} + ${offered} * ${price}) / ${total}`,
      working: [
        `Ex-rights price = (${held} × ${rupees(market)} + ${offered} × ${rupees(price)}) ÷ ${total} = ${rupees(exRights)}`,
        totalLine('Value of the right', [market, -exRights]),
      ],
      mistakes: [
        [market - price, 'You took the whole gap between the two prices. Compare with the ex-rights price instead.'],
        [((market - price) * offered) / held, 'You spread the saving over the old shares, not over old and new.'],
        [exRights, 'This is the ex-rights price. Deduct it from the cum-rights price.'],
        [(market - price) / total, `You counted the saving on one new share, though ${offered} are offered.`],
      ],
    };
  },
});

export const yearlyOptionExpense = defineFamily({
  draw(dice) {
    const price = dice.between(40, 90, 10);
    return {
      options: dice.between(3000, 18_000, 3000),
      price,
      market: price + dice.between(60, 140, 20),
      vesting: dice.between(2, 4),
      exercise: dice.between(1, 2),
    };
  },
  pose({ options, price, market, vesting, exercise }) {
    const cost = options * (market - price);
    return {
      stem: `A company grants ${figure(options)} options at an exercise price of ${rupees(price)} when its share is worth ${rupees(market)}. All will vest after ${vesting} years, and they expire ${vesting + exercise} years from the grant. On intrinsic value, what is the yearly expense?`,
      unit: wholeRupees,
      calculation: `${options} * (${market} - ${price}) / ${vesting}`,
      working: [
        `Cost of the options = ${figure(options)} × (${rupees(market)} − ${rupees(price)}) = ${rupees(cost)}`,
        `Expense in each year of vesting = ${rupees(cost)} ÷ ${vesting} = ${wholeRupees(cost / vesting)}`,
      ],
      mistakes: [
        [cost, 'You charged the whole cost in one year. Spread it over the vesting period.'],
        [cost / (vesting + exercise), 'You spread the cost up to expiry. It is spread over the vesting period.'],
        [(options * market) / vesting, 'You used the full value of the share. Deduct the exercise price.'],
        [(options * price) / vesting, 'You used the exercise price, which is what the employees pay.'],
      ],
    };
  },
});

export const buyBackCeiling = defineFamily({
  draw: (dice) => ({
    capital: dice.between(2_000_000, 5_000_000, 500_000),
    general: dice.between(2_400_000, 6_000_000, 400_000),
    premium: dice.between(400_000, 1_200_000, 200_000),
    revaluation: dice.between(600_000, 1_600_000, 200_000),
  }),
  pose({ capital, general, premium, revaluation }) {
    const base = capital + general + premium;
    return {
      stem: `A company has paid-up equity capital of ${rupees(capital)}, general reserve of ${rupees(general)}, securities premium of ${rupees(premium)} and revaluation reserve of ${rupees(revaluation)}. Under the resources test, how much may a special resolution let it spend on a buy-back?`,
      unit: wholeRupees,
      calculation: `${sumOf([capital, general, premium])} * 25 / 100`,
      working: [
        'For a buy-back, free reserves include securities premium but not a revaluation reserve.',
        totalLine('Paid-up capital and free reserves', [capital, general, premium]),
        `Ceiling = ${rupees(base)} × 25% = ${wholeRupees(base / 4)}`,
      ],
      mistakes: [
        [(base - premium) / 4, 'You left out securities premium, which counts as a free reserve for a buy-back.'],
        [(base + revaluation) / 4, 'You included the revaluation reserve, which is not a free reserve.'],
        [capital / 4, 'You took 25% of capital alone. That limits the shares bought, not the money spent.'],
        [base / 10, 'You took 10%, which is the limit for a resolution of the Board.'],
        [general + premium, 'You took all the free reserves, and did not apply the ceiling of 25%.'],
      ],
    };
  },
});

export const redemptionReserveTransfer = defineFamily({
  draw: (dice) => ({
    face: dice.between(800_000, 2_000_000, 100_000),
    rate: dice.oneOf([5, 10, 20]),
    fresh: dice.between(200_000, 500_000, 50_000),
  }),
  pose({ face, rate, fresh }) {
    const premium = (face * rate) / 100;
    return {
      stem: `Preference shares of ${rupees(face)} are redeemed at a ${rate}% premium. Equity shares of ${rupees(fresh)} are issued at par for the purpose. How much must go to the capital redemption reserve?`,
      unit: wholeRupees,
      calculation: sumOf([face, -fresh]),
      working: [
        'The reserve replaces the face value that the fresh issue does not. The premium is provided for separately.',
        totalLine('Transfer', [face, -fresh]),
      ],
      mistakes: [
        [face + premium - fresh, 'You included the premium on redemption. The reserve replaces face value alone.'],
        [face, 'You ignored the fresh issue, which replaces part of the capital.'],
        [face - premium - fresh, 'You deducted the premium on redemption. It does not affect the transfer.'],
        [fresh, 'You took the part met by the fresh issue. The reserve is for the part met from profits.'],
      ],
    };
  },
});

export const underwriterLiability = defineFamily({
  draw(dice) {
    const issue = dice.between(100_000, 300_000, 50_000);
    const share = dice.oneOf([30, 40, 60, 70]);
    return {
      issue,
      share,
      marked: (issue * share * dice.between(4, 6)) / 1000,
      otherMarked: (issue * (100 - share) * dice.between(4, 7)) / 1000,
      unmarked: (issue * dice.between(8, 16, 2)) / 100,
    };
  },
  pose({ issue, share, marked, otherMarked, unmarked }) {
    const gross = (issue * share) / 100;
    const credit = (unmarked * share) / 100;
    const shortfall = issue - marked - otherMarked - unmarked;
    return {
      stem: `Mehta and Rao underwrite ${share}% and ${100 - share}% of ${shares(issue)}. Their marked applications are for ${figure(marked)} and ${shares(otherMarked)}. Unmarked applications for ${figure(unmarked)} are shared by gross liability. How many shares must Mehta take up?`,
      unit: shares,
      calculation: `(${issue} - ${unmarked}) * ${share} / 100 - ${marked}`,
      working: [
        `Gross liability = ${figure(issue)} × ${share}% = ${shares(gross)}`,
        `Credit for unmarked applications = ${figure(unmarked)} × ${share}% = ${shares(credit)}`,
        `Net liability = ${figure(gross)} − ${figure(marked)} − ${figure(credit)} = ${shares(gross - marked - credit)}`,
      ],
      mistakes: [
        [gross - marked, 'You gave Mehta no credit for the unmarked applications.'],
        [gross - marked - unmarked, 'You credited all the unmarked applications to Mehta.'],
        [gross - marked - unmarked / 2, 'You shared the unmarked applications equally, not by gross liability.'],
        [(shortfall * share) / 100, 'You shared out the total shortfall, ignoring who brought in the applications.'],
        [shortfall, 'This is the shortfall of the two underwriters together.'],
      ],
    };
  },
});
