import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, percent, rupees, type Unit } from '@cma/bank/units.ts';

const CRORE = 10_000_000;
const crore: Unit = (value) => `₹${figure(value)} crore`;
const exactCrore: Unit = (value) => `₹${fixed(2)(value)} crore`;
const shares = measure('shares');

export const sharesForInvestor = defineFamily({
  draw(dice) {
    const [invested, before] = [dice.between(2, 8), dice.between(12, 40, 2)];
    const [founders, pool] = [dice.between(400_000, 900_000, 100_000), dice.between(50_000, 100_000, 50_000)];
    const isWhole = (before * CRORE) % (founders + pool) === 0 && ((founders + pool) * invested) % before === 0;
    return isWhole && before >= 3 * invested ? { invested, after: before + invested, founders, pool } : null;
  },
  pose({ invested, after, founders, pool }) {
    const [before, existing] = [after - invested, founders + pool];
    const price = (before * CRORE) / existing;
    return {
      stem: `A fund invests ${crore(invested)} in new shares at a post-money valuation of ${crore(after)}, on a fully diluted basis. The start-up has ${figure(founders)} shares in issue, and staff hold options on ${figure(pool)} more. How many shares does the fund get?`,
      unit: shares,
      calculation: `${invested} / (${after} - ${invested}) * (${founders} + ${pool})`,
      working: [
        'The price of a share is the pre-money value divided by the existing shares and options.',
        `Pre-money value, in crore = ${after} − ${invested} = ${crore(before)}`,
        `Price = ${rupees(before * CRORE)} ÷ ${figure(existing)} = ${rupees(price)}`,
        `New shares = ${rupees(invested * CRORE)} ÷ ${rupees(price)} = ${shares((invested * CRORE) / price)}`,
      ],
      mistakes: [
        [
          (existing * invested) / after,
          'You priced the existing shares at the post-money value, which includes the new money.',
        ],
        [(founders * invested) / before, 'You left out the staff options. A fully diluted count includes them.'],
        [
          (existing * invested) / (after + invested),
          'You added the investment to the valuation. Deduct it to get the pre-money value.',
        ],
        [(existing * after) / before, "You gave the whole diluted capital after the round, not the fund's part."],
        [
          (existing * invested) / (before - invested),
          'You took its stake in the enlarged capital as the investment over the pre-money value.',
        ],
      ],
    };
  },
});

export const valueFromExit = defineFamily({
  draw(dice) {
    const [profit, multiple, times] = [dice.between(12, 40, 2), dice.oneOf([12, 15, 20, 25]), dice.oneOf([5, 8, 10])];
    const [invested, dilution] = [dice.between(3, 8), dice.oneOf([20, 25, 30, 40])];
    // The fund should need well under half of the company.
    return (profit * multiple * (100 - dilution)) / 100 / times >= 3 * invested
      ? { profit, multiple, times, invested, dilution }
      : null;
  },
  pose({ profit, multiple, times, invested, dilution }) {
    const undiluted = (profit * multiple) / times;
    const after = (undiluted * (100 - dilution)) / 100;
    return {
      stem: `A fund will invest ${crore(invested)}, and wants ${times} times its money at exit. The start-up should then earn ${crore(profit)} and sell at ${multiple} times earnings. Before then, new shares will give later investors ${percent(dilution)} of the company. What is the highest pre-money valuation that the fund can accept?`,
      unit: exactCrore,
      calculation: `${profit} * ${multiple} * (1 - ${dilution} / 100) / ${times} - ${invested}`,
      working: [
        'Use the venture capital method: work back from the exit value, allowing for dilution. Figures are in crore.',
        `Exit value = ${profit} × ${multiple} = ${crore(profit * multiple)}`,
        `Post-money value = ${figure(profit * multiple)} × (1 − ${percent(dilution)}) ÷ ${times} = ${exactCrore(after)}`,
        `Pre-money value = ${figure(after)} − ${invested} = ${exactCrore(after - invested)}`,
      ],
      mistakes: [
        [after, 'You gave the post-money value. Deduct the new investment.'],
        [after + invested, 'You added the investment to the post-money value. It must be deducted.'],
        [undiluted - invested, 'You ignored the dilution from later rounds.'],
        [
          (undiluted * dilution) / 100 - invested,
          'You multiplied by the part of its stake that is lost, not the part kept.',
        ],
        [
          (after * times) / (times + 1) - invested,
          'You took the multiple as a gain on top of its money. It includes the money.',
        ],
      ],
    };
  },
});

export const valueAgainstPeers = defineFamily({
  draw: (dice) => ({
    average: dice.between(8, 20, 2),
    teamWeight: dice.oneOf([30, 35, 40]),
    team: dice.between(130, 150, 10),
    marketWeight: dice.oneOf([20, 25]),
    market: dice.oneOf([80, 90]),
    spent: dice.between(2, 4),
  }),
  pose({ average, teamWeight, team, marketWeight, market, spent }) {
    const rest = 100 - teamWeight - marketWeight;
    const rated = (teamWeight * team + marketWeight * market) / 10_000;
    const factor = rated + rest / 100;
    return {
      stem: `A start-up with no revenue has cost ${crore(spent)} to build. Its peers average ${crore(average)} pre-money. An angel rates its team (weight ${percent(teamWeight)}) at ${percent(team)} of theirs, its market (weight ${percent(marketWeight)}) at ${percent(market)}, and all else as equal. What pre-money value do her ratings give?`,
      unit: exactCrore,
      calculation: `${average} * (${teamWeight} * ${team} + ${marketWeight} * ${market} + ${rest} * 100) / 10000`,
      working: [
        "Use the scorecard method: multiply the peers' average by the weighted ratings.",
        `Factor = ${percent(teamWeight)} × ${figure(team / 100)} + ${percent(marketWeight)} × ${figure(market / 100)} + ${percent(rest)} × 1 = ${figure(factor, 3)}`,
        `Value, in crore = ${average} × ${figure(factor, 3)} = ${exactCrore(average * factor)}`,
      ],
      mistakes: [
        [average * rated, 'You left out the remaining factors. They count at 100%, with the rest of the weight.'],
        [spent * factor, "You applied the ratings to its cost, not to the peers' average value."],
        [
          average * factor - spent,
          'You deducted its cost, as if that were new money. The result is already pre-money.',
        ],
        [average * factor + spent, 'You added the cost of building it, which the valuation already covers.'],
        [
          (average * (team + market - 100)) / 100,
          'You applied the premium and the discount in full, without their weights.',
        ],
      ],
    };
  },
});

export const sharesOnConversion = defineFamily({
  draw(dice) {
    const [lent, price] = [dice.between(3_000_000, 9_000_000, 600_000), dice.between(200, 600, 100)];
    const [discount, value] = [dice.oneOf([10, 20, 25]), dice.between(20, 60, 10)];
    const cap = (value * dice.oneOf([50, 60, 85, 95])) / 100;
    return Number.isInteger(cap) ? { lent, price, discount, value, cap } : null;
  },
  pose({ lent, price, discount, value, cap }) {
    const [discounted, capped] = [(price * (100 - discount)) / 100, (price * cap) / value];
    const lower = Math.min(discounted, capped);
    return {
      stem: `An angel's interest-free note of ${rupees(lent)} converts at a ${percent(discount)} discount or at a pre-money valuation cap of ${crore(cap)}, whichever suits her better. The next round is priced at ${rupees(price)} a share, or ${crore(value)} pre-money. How many shares does she get, to the nearest share?`,
      unit: shares,
      calculation: `${lent} / (${price} * ${capped < discounted ? `${cap} / ${value}` : `(1 - ${discount} / 100)`})`,
      working: [
        'Find the price under each term. The lower price gives her more shares.',
        `Price with the discount = ${rupees(price)} × (1 − ${percent(discount)}) = ${rupees(discounted)}`,
        `Price under the cap = ${rupees(price)} × ${cap} ÷ ${value} = ${rupees(capped)}`,
        `Shares = ${rupees(lent)} ÷ ${rupees(lower)} = ${shares(lent / lower)}`,
      ],
      mistakes: [
        [lent / Math.max(discounted, capped), 'You used the higher of the two prices. The lower suits her better.'],
        [lent / price, "You used the new investors' price, with neither the discount nor the cap."],
        [
          (lent / price) * (2 - lower / price),
          'You raised the number of shares by the percentage cut in price. Divide by the lower price.',
        ],
        [
          (lent * 100) / (capped * (100 - discount)),
          'You applied the discount to the capped price. She gets one benefit, not both.',
        ],
        [(lent * 100) / (price * discount), 'You took the discount itself as the price of a share.'],
      ],
    };
  },
});

export const proceedsOnSale = defineFamily({
  draw(dice) {
    const [invested, multiple, price] = [dice.between(8, 20, 2), dice.oneOf([1.5, 2]), dice.between(50, 200, 10)];
    const terms = { stake: dice.between(20, 40, 5), participating: dice.oneOf([true, false]) };
    return price >= 2 * invested * multiple ? { invested, multiple, price, ...terms } : null;
  },
  pose({ invested, multiple, price, stake, participating }) {
    const [preference, converted] = [invested * multiple, (price * stake) / 100];
    const withShareOfRest = (first: number) => first + ((price - first) * stake) / 100;
    const stem = `A fund paid ${crore(invested)} for preference shares that are convertible into ${percent(stake)} of a start-up. They carry a ${multiple}× ${participating ? 'fully participating' : 'non-participating'} liquidation preference. The start-up has no debt, and is sold for ${crore(price)}. What is the most that the fund can receive?`;
    const preferenceLine = `Preference, in crore = ${invested} × ${multiple} = ${crore(preference)}`;
    if (participating) {
      return {
        stem,
        unit: exactCrore,
        calculation: `${invested} * ${multiple} + (${price} - ${invested} * ${multiple}) * ${stake} / 100`,
        working: [
          'A participating holder takes its preference, and then its share of what is left.',
          preferenceLine,
          `Proceeds = ${preference} + (${price} − ${preference}) × ${percent(stake)} = ${exactCrore(withShareOfRest(preference))}`,
        ],
        mistakes: [
          [
            preference + converted,
            'You gave it a share of the whole price. It shares in what is left after its preference.',
          ],
          [converted, 'You gave its share as an ordinary holder, with no preference.'],
          [preference, 'You stopped at the preference. It also shares in the rest.'],
          [withShareOfRest(invested), 'You took the preference as the sum invested, without the multiple.'],
          [
            preference + ((price - invested) * stake) / 100,
            'You found the rest by deducting the sum invested, not the whole preference.',
          ],
          [
            withShareOfRest(preference + invested),
            'You paid the multiple on top of the sum invested. It includes that sum.',
          ],
        ],
      };
    }
    return {
      stem,
      unit: exactCrore,
      calculation: preference > converted ? `${invested} * ${multiple}` : `${price} * ${stake} / 100`,
      working: [
        'A non-participating holder takes its preference or converts, whichever pays more.',
        preferenceLine,
        `On converting = ${price} × ${percent(stake)} = ${crore(converted)}`,
        `It takes the higher sum, ${exactCrore(Math.max(preference, converted))}.`,
      ],
      mistakes: [
        [
          Math.min(preference, converted),
          'You took the lower of its preference and its share on converting. It may choose.',
        ],
        [withShareOfRest(preference), 'You let it share in the rest too, as a participating holder would.'],
        [preference + converted, 'You added its preference to its share on converting. It gets one or the other.'],
        [invested, 'You gave back just the sum invested.'],
        [
          ((price - preference) * stake) / 100,
          'You gave it a share of what is left after the preference, and nothing else.',
        ],
      ],
    };
  },
});
