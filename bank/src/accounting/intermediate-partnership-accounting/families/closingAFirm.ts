import { defineFamily } from '@cma/bank/family.ts';
import { measure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

const shares = measure('shares');

export const realisationLoss = defineFamily({
  draw(dice) {
    const assets = dice.between(300_000, 600_000, 20_000);
    return {
      assets,
      proceeds: assets - dice.between(40_000, 90_000, 5000),
      creditors: dice.between(60_000, 160_000, 20_000),
      rate: dice.oneOf([5, 10]),
      expenses: dice.between(2500, 8500, 1000),
    };
  },
  pose({ assets, proceeds, creditors, rate, expenses }) {
    const discount = (creditors * rate) / 100;
    const loss = assets - proceeds + expenses - discount;
    return {
      stem: `On dissolution, assets of ${rupees(assets)} fetch ${rupees(proceeds)}. Creditors of ${rupees(creditors)} are paid at a discount of ${rate}%, and expenses are ${rupees(expenses)}. What is the loss on realisation?`,
      unit: wholeRupees,
      calculation: `${assets} - ${proceeds} + ${expenses} - ${creditors} * ${rate} / 100`,
      working: [
        `Gain on creditors = ${rupees(creditors)} × ${rate}% = ${rupees(discount)}`,
        totalLine('Loss', [assets, -proceeds, expenses, -discount], wholeRupees),
      ],
      mistakes: [
        [loss + discount, 'You ignored the discount from creditors. It reduces the loss.'],
        [loss + 2 * discount, 'You treated the discount as a loss. It is a gain.'],
        [loss + creditors, 'You debited the payment to creditors without crediting their balance.'],
        [loss - expenses, 'You left out the expenses of realisation.'],
        [loss - 2 * expenses, 'You credited the expenses. They add to the loss.'],
      ],
    };
  },
});

export const deficiencyShare = defineFamily({
  draw(dice) {
    const [ofX, ofY] = dice.oneOf([
      [3, 2],
      [2, 3],
      [3, 1],
      [7, 3],
    ]);
    const part = dice.between(20_000, 50_000, 10_000);
    return {
      capitalOfX: ofX * part,
      capitalOfY: ofY * part,
      overdrawn: dice.between(30_000, 70_000, 2000),
      estate: dice.between(4000, 12_000, 2000),
    };
  },
  pose({ capitalOfX, capitalOfY, overdrawn, estate }) {
    const [deficiency, capitals] = [overdrawn - estate, capitalOfX + capitalOfY];
    const partOf = (amount: number) => (amount * capitalOfX) / capitals;
    return {
      stem: `X, Y and Z share profits equally. X and Y have fixed capitals of ${rupees(capitalOfX)} and ${rupees(capitalOfY)}. Z finally owes the firm ${rupees(overdrawn)}, but can pay only ${rupees(estate)}. Under Garner v. Murray, how much of Z's deficiency does X bear?`,
      unit: wholeRupees,
      calculation: `(${overdrawn} - ${estate}) * ${capitalOfX} / (${capitalOfX} + ${capitalOfY})`,
      working: [
        totalLine('Deficiency', [overdrawn, -estate]),
        `X's part, by capitals = ${rupees(deficiency)} × ${rupees(capitalOfX)} ÷ ${rupees(capitals)} = ${wholeRupees(partOf(deficiency))}`,
      ],
      mistakes: [
        [deficiency / 2, 'You used the profit ratio. The rule shares a deficiency by capitals.'],
        [partOf(overdrawn), 'You ignored what Z can pay.'],
        [deficiency - partOf(deficiency), "You gave Y's part."],
        [deficiency / 3, 'You divided it among all three. Z can bear none of it.'],
        [deficiency, 'You gave the whole deficiency. Y shares it.'],
      ],
    };
  },
});

export const sharesForBusiness = defineFamily({
  draw(dice) {
    const premium = dice.oneOf([2, 5, 6]);
    const [liabilities, cash] = [dice.between(120_000, 240_000, 24_000), dice.between(48_000, 96_000, 24_000)];
    return {
      premium,
      liabilities,
      cash,
      assets: dice.between(20_000, 60_000, 5000) * (10 + premium) + liabilities + cash,
    };
  },
  pose({ premium, liabilities, cash, assets }) {
    const [price, balance] = [10 + premium, assets - liabilities - cash];
    return {
      stem: `A company buys a firm for its net assets: agreed assets of ${rupees(assets)} less liabilities of ${rupees(liabilities)}. It pays ${rupees(cash)} in cash, and the rest in ₹10 shares at a premium of ${rupees(premium)}. How many shares does it issue?`,
      unit: shares,
      calculation: `(${assets} - ${liabilities} - ${cash}) / (10 + ${premium})`,
      working: [
        totalLine('Payable in shares', [assets, -liabilities, -cash]),
        `Number issued = ${rupees(balance)} ÷ ${rupees(price)} = ${shares(balance / price)}`,
      ],
      mistakes: [
        [balance / 10, 'You divided by the face value. Divide by the issue price.'],
        [(balance + cash) / price, 'You did not deduct the part paid in cash.'],
        [(balance + liabilities) / price, 'You did not deduct the liabilities taken over.'],
        [cash / price, 'You converted the cash part into shares. Convert the rest.'],
      ],
    };
  },
});
