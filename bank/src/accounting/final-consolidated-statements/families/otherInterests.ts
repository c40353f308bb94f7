import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const associateCarryingAmount = defineFamily({
  draw(dice) {
    const cost = dice.between(2_000_000, 5_000_000, 500_000);
    return {
      stake: dice.oneOf([25, 30, 40]),
      cost,
      profit: dice.between(1_600_000, 3_000_000, 200_000),
      dividend: dice.between(400_000, 1_000_000, 200_000),
      market: cost + dice.between(900_000, 1_700_000, 200_000),
    };
  },
  pose({ stake, cost, profit, dividend, market }) {
    const [earned, received] = [(profit * stake) / 100, (dividend * stake) / 100];
    return {
      stem: `A manufacturer pays ${rupees(cost)} for ${stake}% of a company, with a board seat but no sole or joint control. The company then earns ${rupees(profit)} and pays dividends of ${rupees(dividend)}. The stake is now quoted at ${rupees(market)}. At what is it shown in the consolidated balance sheet?`,
      unit: wholeRupees,
      calculation: `${cost} + (${profit} - ${dividend}) * ${stake} / 100`,
      working: [
        'Significant influence makes it an associate, so the equity method applies.',
        `Share of profit = ${rupees(profit)} × ${stake}% = ${rupees(earned)}`,
        `Dividend received = ${rupees(dividend)} × ${stake}% = ${rupees(received)}`,
        totalLine('Carrying amount', [cost, earned, -received]),
      ],
      mistakes: [
        [cost + earned, 'You did not deduct the dividend received, which reduces the investment.'],
        [cost, 'You kept it at cost, as separate statements may.'],
        [market, 'You used fair value, as for a holding without significant influence.'],
        [cost + earned - dividend, "You deducted the whole dividend, not the investor's share."],
        [cost + profit - dividend, 'You added all of the profit retained, as for a wholly owned subsidiary.'],
      ],
    };
  },
});

export const plantOfMixedGroup = defineFamily({
  draw: (dice) => ({
    own: dice.between(4_000_000, 8_000_000, 1_000_000),
    holding: dice.oneOf([60, 70, 75]),
    subsidiary: dice.between(2_000_000, 5_000_000, 1_000_000),
    share: dice.oneOf([30, 40]),
    operation: dice.between(2_000_000, 4_000_000, 500_000),
    venture: dice.between(1_200_000, 3_600_000, 400_000),
  }),
  pose({ own, holding, subsidiary, share, operation, venture }) {
    const shared = (operation * share) / 100;
    const total = own + subsidiary + shared;
    return {
      stem: `A parent has plant of ${rupees(own)}, and its ${holding}% subsidiary ${rupees(subsidiary)}. Under joint control, it also has direct rights to ${share}% of plant of ${rupees(operation)}, and to half the net assets of a company with plant of ${rupees(venture)}. What is consolidated plant under Ind AS?`,
      unit: wholeRupees,
      calculation: `${own} + ${subsidiary} + ${operation} * ${share} / 100`,
      working: [
        'Rights to net assets mean a joint venture, which is shown as an investment and adds no plant.',
        `Share of the joint operation = ${rupees(operation)} × ${share}% = ${rupees(shared)}`,
        totalLine('Plant', [own, subsidiary, shared]),
      ],
      mistakes: [
        [total + venture / 2, 'You consolidated the joint venture proportionately. It takes the equity method.'],
        [own + subsidiary, 'You left out the joint operation, as if it were a joint venture.'],
        [
          total - (subsidiary * (100 - holding)) / 100,
          "You took a share of the subsidiary's plant. It comes in whole.",
        ],
        [own + subsidiary + operation, "You took all of the joint operation's plant, as if it were controlled."],
      ],
    };
  },
});
