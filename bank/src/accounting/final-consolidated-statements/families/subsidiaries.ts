import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const drawHolding = (dice: Dice): number => dice.oneOf([60, 70, 75, 80]);

export const closingNonControllingInterest = defineFamily({
  draw(dice) {
    const holding = drawHolding(dice);
    const assets = dice.between(4_000_000, 8_000_000, 1_000_000);
    return {
      holding,
      assets,
      opening: (assets * (100 - holding)) / 100 + dice.between(200_000, 500_000, 100_000),
      profit: dice.between(1_600_000, 3_000_000, 200_000),
      dividend: dice.between(400_000, 1_000_000, 200_000),
    };
  },
  pose({ holding, assets, opening, profit, dividend }) {
    const outside = 100 - holding;
    const shareOf = (amount: number) => (amount * outside) / 100;
    const retained = profit - dividend;
    return {
      stem: `A parent bought ${holding}% of a company with net assets of ${rupees(assets)}, and recorded the outside shares at their fair value of ${rupees(opening)}. The company has since earned ${rupees(profit)} and paid dividends of ${rupees(dividend)}. What is the non-controlling interest now?`,
      unit: wholeRupees,
      calculation: `${opening} + (${profit} - ${dividend}) * ${outside} / 100`,
      working: [
        `Its share of profit retained = (${rupees(profit)} − ${rupees(dividend)}) × ${outside}% = ${rupees(shareOf(retained))}`,
        totalLine('Non-controlling interest', [opening, shareOf(retained)]),
      ],
      mistakes: [
        [shareOf(assets + retained), 'You took its share of closing net assets, which drops its goodwill.'],
        [opening + shareOf(profit), 'You did not deduct its share of the dividends.'],
        [opening + shareOf(profit + dividend), 'You added its dividends, which reduce its interest.'],
        [opening, 'You left it at the acquisition-date figure. It shares in later profits.'],
        [opening + retained - shareOf(retained), "You added the parent's share of the profit retained."],
      ],
    };
  },
});

export const groupRetainedEarnings = defineFamily({
  draw(dice) {
    const atPurchase = dice.between(800_000, 2_000_000, 200_000);
    return {
      holding: drawHolding(dice),
      parent: dice.between(2_000_000, 4_000_000, 500_000),
      atPurchase,
      now: atPurchase + dice.between(1_400_000, 2_400_000, 200_000),
      uplift: dice.between(600_000, 1_200_000, 200_000),
      life: dice.oneOf([5, 8]),
    };
  },
  pose({ holding, parent, atPurchase, now, uplift, life }) {
    const shareOf = (amount: number) => (amount * holding) / 100;
    const [growth, extra] = [now - atPurchase, (uplift * 2) / life];
    return {
      stem: `Two years ago a parent bought ${holding}% of a company whose plant, with ${life} years of even use left, was worth ${rupees(uplift)} above book value. That company's retained earnings have since grown from ${rupees(atPurchase)} to ${rupees(now)}. The parent's own are ${rupees(parent)}. Ignoring tax, what are the group's?`,
      unit: wholeRupees,
      calculation: `${parent} + (${now} - ${atPurchase} - ${uplift} * 2 / ${life}) * ${holding} / 100`,
      working: [
        `Extra depreciation = ${rupees(uplift)} × 2 ÷ ${life} = ${rupees(extra)}`,
        totalLine('Post-acquisition profit', [now, -atPurchase, -extra]),
        `Group retained earnings = ${rupees(parent)} + ${rupees(growth - extra)} × ${holding}% = ${wholeRupees(parent + shareOf(growth - extra))}`,
      ],
      mistakes: [
        [parent + shareOf(now - extra), 'You included the profits earned before the acquisition.'],
        [parent + shareOf(growth), 'You ignored depreciation on the fair value uplift.'],
        [parent + growth - extra, 'You gave the non-controlling interest no share of the profit.'],
        [parent + shareOf(growth) - extra, 'You charged all the extra depreciation to the parent.'],
        [parent + shareOf(growth - uplift), 'You wrote off the whole uplift, not two years of it.'],
      ],
    };
  },
});

export const groupInventory = defineFamily({
  draw(dice) {
    const markUp = dice.oneOf([25, 40, 50]);
    const goods = (dice.between(400_000, 800_000, 100_000) * (100 + markUp)) / 100;
    return {
      holding: drawHolding(dice),
      parent: dice.between(400_000, 900_000, 100_000),
      subsidiary: goods + dice.between(100_000, 300_000, 50_000),
      goods,
      markUp,
    };
  },
  pose({ holding, parent, subsidiary, goods, markUp }) {
    const total = parent + subsidiary;
    const profit = (goods * markUp) / (100 + markUp);
    return {
      stem: `A parent has inventory of ${rupees(parent)}. Its ${holding}% subsidiary has ${rupees(subsidiary)}, of which ${rupees(goods)} was bought from the parent at cost plus ${markUp}%. What inventory does the consolidated balance sheet show?`,
      unit: wholeRupees,
      calculation: `${parent} + ${subsidiary} - ${goods} * ${markUp} / (100 + ${markUp})`,
      working: [
        `Unrealised profit = ${rupees(goods)} × ${markUp} ÷ ${100 + markUp} = ${rupees(profit)}`,
        "A subsidiary's inventory is added in full, and the profit is removed in full.",
        totalLine('Inventory', [parent, subsidiary, -profit]),
      ],
      mistakes: [
        [total - (profit * holding) / 100, "You removed just the parent's share of the profit."],
        [total - (goods * markUp) / 100, 'You applied the mark-up to the transfer price. It is a percentage of cost.'],
        [total, 'You did not remove the unrealised profit.'],
        [total - goods, 'You removed the goods altogether. They stay in at their cost to the group.'],
        [
          parent + ((subsidiary - profit) * holding) / 100,
          "You consolidated the subsidiary's inventory proportionately.",
        ],
      ],
    };
  },
});

export const outsideShareOfProfit = defineFamily({
  draw: (dice) => ({
    holding: drawHolding(dice),
    profit: dice.between(1_500_000, 3_000_000, 100_000),
    upstream: dice.between(100_000, 260_000, 40_000),
    downstream: dice.between(80_000, 320_000, 40_000),
  }),
  pose({ holding, profit, upstream, downstream }) {
    const outside = 100 - holding;
    const shareOf = (amount: number) => (amount * outside) / 100;
    return {
      stem: `A subsidiary, ${holding}% owned, earns ${rupees(profit)} in its first year in the group. Closing inventories hold profit of ${rupees(upstream)} on its sales to the parent, and ${rupees(downstream)} on the parent's sales to it. Ignoring tax, what profit is attributed to the non-controlling interest?`,
      unit: wholeRupees,
      calculation: `(${profit} - ${upstream}) * ${outside} / 100`,
      working: [
        "Unrealised profit is charged to the seller, so the parent's own sales do not affect the outside holders.",
        `Their share = (${rupees(profit)} − ${rupees(upstream)}) × ${outside}% = ${wholeRupees(shareOf(profit - upstream))}`,
      ],
      mistakes: [
        [shareOf(profit), "You made no adjustment for the subsidiary's unrealised profit."],
        [shareOf(profit - upstream - downstream), "You also deducted the profit on the parent's sales."],
        [shareOf(profit - downstream), 'You charged unrealised profit to the buyer of the goods, not to the seller.'],
        [shareOf(profit) - upstream, "You charged the outside holders with all of the subsidiary's unrealised profit."],
        [((profit - upstream) * holding) / 100, "That is the parent's share of the subsidiary's adjusted profit."],
      ],
    };
  },
});
