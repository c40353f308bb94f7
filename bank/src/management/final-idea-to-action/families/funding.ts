import { defineFamily } from '@cma/bank/family.ts';
import { fixed, percent, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const months: Unit = (value) => `${fixed(1)(value)} months`;

export const monthsOfRunway = defineFamily({
  draw(dice) {
    const [sales, uncollected] = [dice.between(600_000, 1_400_000, 100_000), dice.between(150_000, 250_000, 50_000)];
    const [burn, depreciation] = [dice.between(500_000, 900_000, 100_000), dice.between(50_000, 100_000, 25_000)];
    const collected = sales - uncollected;
    return {
      cash: dice.between(5_000_000, 9_500_000, 500_000),
      sales,
      collected,
      expenses: collected + burn + depreciation,
      depreciation,
    };
  },
  pose({ cash, sales, collected, expenses, depreciation }) {
    const paid = expenses - depreciation;
    const burn = paid - collected;
    return {
      stem: `A start-up has ${rupees(cash)} in the bank. Each month it bills ${rupees(sales)}, collects ${rupees(collected)} and has expenses of ${rupees(expenses)}, including depreciation of ${rupees(depreciation)}. It gets no credit from suppliers. At this rate, how long can it run without new funds?`,
      unit: months,
      calculation: `${cash} / (${expenses} - ${depreciation} - ${collected})`,
      working: [
        'Runway is cash divided by net burn, which is cash paid out less cash received.',
        `Net burn = ${rupees(expenses)} − ${rupees(depreciation)} − ${rupees(collected)} = ${rupees(burn)}`,
        `Runway = ${rupees(cash)} ÷ ${rupees(burn)} = ${months(cash / burn)}`,
      ],
      mistakes: [
        [cash / paid, 'You divided by gross burn. Collections from customers reduce the cash used.'],
        [cash / (expenses - collected), 'You treated depreciation as a payment. It uses no cash.'],
        [
          cash / (expenses + depreciation - collected),
          'You added depreciation to the expenses. It must be taken out of them.',
        ],
        [cash / (paid - sales), 'You deducted the sales billed. It is the cash collected that counts.'],
        [cash / (expenses - sales), 'You divided by the accounting loss, not by the cash used.'],
      ],
    };
  },
});

export const crowdfundingTarget = defineFamily({
  draw: (dice) => ({
    tooling: dice.between(800_000, 2_000_000, 100_000),
    savings: dice.between(100_000, 300_000, 50_000),
    fee: dice.between(5, 10),
    rewards: dice.between(20, 40, 5),
  }),
  pose({ tooling, savings, fee, rewards }) {
    const [gap, kept] = [tooling - savings, 100 - fee - rewards];
    return {
      stem: `A founder needs ${rupees(tooling)} for tooling, and will put in ${rupees(savings)} herself. Crowdfunding must provide the rest. The platform keeps ${percent(fee)} of pledges, and backers' rewards cost ${percent(rewards)} of pledges. What is the lowest target that will do, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `(${tooling} - ${savings}) / (1 - ${fee} / 100 - ${rewards} / 100)`,
      working: [
        'Both costs are shares of the pledges, so divide the sum needed by the share that is left.',
        `Share left = 100% − ${percent(fee)} − ${percent(rewards)} = ${percent(kept)}`,
        `Target = (${rupees(tooling)} − ${rupees(savings)}) ÷ ${percent(kept)} = ${wholeRupees((gap * 100) / kept)}`,
      ],
      mistakes: [
        [
          (gap * (100 + fee + rewards)) / 100,
          'You added the percentages to the sum needed. They are shares of the pledges.',
        ],
        [(tooling * 100) / kept, 'You did not deduct her own money.'],
        [(gap * 100) / (100 - fee), 'You left out the cost of the rewards.'],
        [(gap * 100) / (100 - rewards), "You left out the platform's fee."],
        [(tooling * 100) / kept - savings, 'You deducted her own money after grossing up. It bears no fee or rewards.'],
      ],
    };
  },
});
