import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const considerationTransferred = defineFamily({
  draw(dice) {
    const maximum = dice.between(1_000_000, 2_000_000, 250_000);
    return {
      shares: dice.between(40_000, 100_000, 10_000),
      price: dice.between(35, 70, 5),
      maximum,
      earnOut: (maximum * dice.oneOf([40, 60])) / 100,
      fees: dice.between(150_000, 350_000, 50_000),
    };
  },
  pose({ shares, price, maximum, earnOut, fees }) {
    const inShares = shares * price;
    return {
      stem: `To buy an unrelated business, an Ind AS company issues ${figure(shares)} shares of ₹10, quoted at ${rupees(price)}. It promises ${rupees(maximum)} more if a profit target is met, a promise now worth ${rupees(earnOut)}. Its advisers charge ${rupees(fees)}. What is the consideration?`,
      unit: wholeRupees,
      calculation: `${shares} * ${price} + ${earnOut}`,
      working: [
        "Shares and contingent payments count at fair value. The advisers' fees are an expense.",
        `Shares = ${figure(shares)} × ${rupees(price)} = ${rupees(inShares)}`,
        totalLine('Consideration', [inShares, earnOut]),
      ],
      mistakes: [
        [inShares + earnOut + fees, "You included the advisers' fees, which Ind AS 103 expenses."],
        [inShares + maximum, 'You took the contingent payment at its full amount, not its fair value.'],
        [inShares, 'You left out the contingent payment. Its fair value counts from the start.'],
        [shares * 10 + earnOut, 'You took the shares at nominal value, as under common control.'],
      ],
    };
  },
});

export const goodwillOnAcquisition = defineFamily({
  draw(dice) {
    const holding = dice.oneOf([60, 70, 75, 80]);
    const fair = dice.between(6_000_000, 12_000_000, 1_000_000);
    const whole = fair + dice.between(3_000_000, 6_000_000, 1_000_000);
    return {
      holding,
      paid: (whole * holding) / 100 + dice.between(200_000, 600_000, 200_000),
      book: fair - dice.between(1_000_000, 2_400_000, 200_000),
      fair,
      outside: (whole * (100 - holding)) / 100,
      atFairValue: dice.oneOf([true, false]),
    };
  },
  pose({ holding, paid, book, fair, outside, atFairValue }) {
    const shareOf = (assets: number) => (assets * (100 - holding)) / 100;
    const interest = atFairValue ? outside : shareOf(fair);
    return {
      stem: `A company pays ${rupees(paid)} for ${holding}% of another, whose net assets have a book value of ${rupees(book)} and a fair value of ${rupees(fair)}. The other shares are worth ${rupees(outside)}. It elects to ${atFairValue ? 'include' : 'exclude'} the goodwill that belongs to them. What goodwill is recognised?`,
      unit: wholeRupees,
      calculation: sumOf([paid, interest, -fair]),
      working: [
        atFairValue
          ? `For full goodwill, the non-controlling interest is at its fair value, ${rupees(outside)}.`
          : `For partial goodwill, non-controlling interest = ${rupees(fair)} × ${100 - holding}% = ${rupees(interest)}`,
        totalLine('Goodwill', [paid, interest, -fair]),
      ],
      mistakes: [
        atFairValue
          ? [
              paid + shareOf(fair) - fair,
              'You took the outside interest at its share of net assets, which omits its goodwill.',
            ]
          : [paid + outside - fair, 'You took the outside interest at fair value, which includes its goodwill.'],
        [paid + (atFairValue ? outside : shareOf(book)) - book, 'You used the book value of the net assets.'],
        [paid - fair, 'You set the price against all the net assets, with no non-controlling interest.'],
        [(paid * 100) / holding - fair, "You grossed up the parent's price to value the whole company."],
        [outside - shareOf(fair), "That is the outside shareholders' goodwill alone."],
      ],
    };
  },
});

export const goodwillInStages = defineFamily({
  draw(dice) {
    const [earlier, bought] = [dice.oneOf([25, 30]), dice.oneOf([35, 40, 50])];
    const onePercent = dice.between(120_000, 200_000, 20_000);
    const worth = earlier * onePercent;
    return {
      earlier,
      bought,
      carried: worth - dice.between(400_000, 1_000_000, 100_000),
      worth,
      paid: bought * onePercent + dice.between(200_000, 600_000, 200_000),
      assets: onePercent * dice.between(55, 75, 5),
    };
  },
  pose({ earlier, bought, carried, worth, paid, assets }) {
    const rest = 100 - earlier - bought;
    const outside = (assets * rest) / 100;
    const goodwill = paid + worth + outside - assets;
    return {
      stem: `A ${earlier}% stake in an associate is carried at ${rupees(carried)} and is worth ${rupees(worth)}. The investor buys ${bought}% more for ${rupees(paid)}. Net assets have a fair value of ${rupees(assets)}, and the non-controlling interest is taken at its share of them. What is the goodwill?`,
      unit: wholeRupees,
      calculation: `${paid} + ${worth} + ${assets} * ${rest} / 100 - ${assets}`,
      working: [
        'Control is gained in stages, so the earlier stake is remeasured to fair value.',
        `Non-controlling interest = ${rupees(assets)} × ${rest}% = ${rupees(outside)}`,
        totalLine('Goodwill', [paid, worth, outside, -assets]),
      ],
      mistakes: [
        [goodwill - worth + carried, 'You left the earlier stake at its carrying amount.'],
        [paid - (assets * bought) / 100, 'You found goodwill on the new purchase alone.'],
        [goodwill + worth - carried, 'You added the remeasurement gain, which the fair value already holds.'],
        [
          goodwill + (assets * earlier) / 100,
          `You took the non-controlling interest as ${100 - bought}%, not ${rest}%.`,
        ],
        [goodwill - outside, 'You left out the non-controlling interest.'],
      ],
    };
  },
});

export const gainOnLosingControl = defineFamily({
  draw(dice) {
    const sold = dice.oneOf([60, 70, 75]);
    const assets = dice.between(6_000_000, 10_000_000, 1_000_000);
    const goodwill = dice.between(600_000, 1_400_000, 200_000);
    const whole = assets + dice.between(5_000_000, 8_000_000, 1_000_000);
    return {
      sold,
      proceeds: (whole * sold) / 100 + dice.between(200_000, 600_000, 200_000),
      kept: (whole * (100 - sold)) / 100,
      assets,
      goodwill,
      cost: assets - dice.between(1_000_000, 3_000_000, 1_000_000),
    };
  },
  pose({ sold, proceeds, kept, assets, goodwill, cost }) {
    return {
      stem: `A parent sells ${sold}% of a wholly owned subsidiary for ${rupees(proceeds)}, ceding control. The rest is worth ${rupees(kept)}. The whole had cost ${rupees(cost)}, and the group carries its net assets at ${rupees(assets)}, plus goodwill of ${rupees(goodwill)}. What gain does the group report?`,
      unit: wholeRupees,
      calculation: sumOf([proceeds, kept, -assets, -goodwill]),
      working: [
        'On losing control, the whole subsidiary is derecognised and the stake kept is recognised at fair value.',
        totalLine('Gain', [proceeds, kept, -assets, -goodwill]),
      ],
      mistakes: [
        [
          proceeds - ((assets + goodwill) * sold) / 100,
          'You found the gain on the part sold, and did not remeasure the rest.',
        ],
        [proceeds + kept - assets, 'You did not derecognise the goodwill.'],
        [proceeds - (cost * sold) / 100, "That is the gain in the parent's separate statements, under the cost basis."],
        [proceeds - assets - goodwill, 'You gave no value to the stake that is kept.'],
        [proceeds + kept - cost, "You deducted the original cost, not the group's carrying amounts."],
      ],
    };
  },
});
