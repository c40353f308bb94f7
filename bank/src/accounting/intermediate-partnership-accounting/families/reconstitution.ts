import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';

const drawShares = (dice: Dice) =>
  dice.oneOf([
    { x: 5, y: 3, z: 2 },
    { x: 3, y: 2, z: 1 },
    { x: 2, y: 3, z: 1 },
    { x: 3, y: 5, z: 2 },
  ]);

export const superProfitGoodwill = defineFamily({
  draw(dice) {
    const [capital, rate] = [dice.between(400_000, 1_000_000, 50_000), dice.oneOf([10, 12, 15])];
    const profit = (capital * rate) / 100 + dice.between(15_000, 45_000, 3000);
    return { capital, rate, profit, years: dice.between(2, 4) };
  },
  pose({ capital, rate, profit, years }) {
    const normal = (capital * rate) / 100;
    const excess = profit - normal;
    return {
      stem: `A firm earns an average profit of ${rupees(profit)} on capital employed of ${rupees(capital)}. The normal return is ${rate}%. What is goodwill at ${years} years' purchase of super profit?`,
      unit: wholeRupees,
      calculation: `(${profit} - ${capital} * ${rate} / 100) * ${years}`,
      working: [
        `Super profit = ${rupees(profit)} − ${rupees(capital)} × ${rate}% = ${rupees(excess)}`,
        `Goodwill = ${rupees(excess)} × ${years} = ${wholeRupees(excess * years)}`,
      ],
      mistakes: [
        [profit * years, 'You used the average profit. Deduct the normal profit first.'],
        [normal * years, 'You used the normal profit. Use the excess over it.'],
        [(excess * 100) / rate, "You capitalised the super profit. Multiply it by the years' purchase."],
        [excess, "You stopped at one year's super profit."],
      ],
    };
  },
});

export const hiddenGoodwill = defineFamily({
  draw(dice) {
    const [parts, brought] = [dice.between(4, 6), dice.between(100_000, 200_000, 10_000)];
    const reserve = dice.between(15_000, 45_000, 10_000);
    return {
      parts,
      brought,
      reserve,
      capitals: brought * (parts - 1) - reserve - dice.between(60_000, 120_000, 30_000),
    };
  },
  pose({ parts, brought, reserve, capitals }) {
    const worth = capitals + reserve + brought;
    const goodwill = brought * parts - worth;
    return {
      stem: `X and Y have capitals totalling ${rupees(capitals)} and a general reserve of ${rupees(reserve)}. Z brings ${rupees(brought)} as capital for a 1/${parts} share. What is the firm's hidden goodwill?`,
      unit: wholeRupees,
      calculation: `${brought} * ${parts} - (${capitals} + ${reserve} + ${brought})`,
      working: [
        totalLine('Net worth after the admission', [capitals, reserve, brought]),
        `Goodwill = ${rupees(brought)} × ${parts} − ${rupees(worth)} = ${wholeRupees(goodwill)}`,
      ],
      mistakes: [
        [goodwill + brought, "You left Z's own capital out of the firm's net worth."],
        [goodwill + reserve, 'You left out the reserve. It is part of net worth.'],
        [brought * parts, 'You gave the implied value of the whole firm.'],
        [goodwill / parts, "You gave Z's share of the goodwill."],
      ],
    };
  },
});

export const proportionateCapital = defineFamily({
  draw(dice) {
    const [reserve, loss] = [dice.between(30_000, 60_000, 6000), dice.between(12_000, 24_000, 6000)];
    return {
      parts: dice.between(4, 6),
      reserve,
      loss,
      capitals: dice.between(240_000, 600_000, 60_000) - reserve + loss,
    };
  },
  pose({ parts, reserve, loss, capitals }) {
    const [adjusted, old] = [capitals + reserve - loss, parts - 1];
    return {
      stem: `X and Y have capitals totalling ${rupees(capitals)}, before sharing a reserve of ${rupees(reserve)} and a revaluation loss of ${rupees(loss)}. Z joins for a 1/${parts} share, with no goodwill. What must Z bring to hold 1/${parts} of the new firm's total capital?`,
      unit: wholeRupees,
      calculation: `(${capitals} + ${reserve} - ${loss}) / ${old}`,
      working: [
        totalLine('Adjusted capitals of X and Y', [capitals, reserve, -loss]),
        `These make up ${old} of the ${parts} parts, and Z brings one part.`,
        `Z's capital = ${rupees(adjusted)} ÷ ${old} = ${wholeRupees(adjusted / old)}`,
      ],
      mistakes: [
        [adjusted / parts, "You took the old partners' capitals as the new firm's total."],
        [capitals / old, 'You used the capitals before adjustment.'],
        [(adjusted - reserve) / old, 'You left out the reserve. It is credited to the old partners.'],
        [(adjusted + loss) / old, 'You left out the revaluation loss.'],
        [(adjusted * parts) / old, "You gave the new firm's total capital."],
      ],
    };
  },
});

export const goodwillBorneOnRetirement = defineFamily({
  draw: (dice) => ({ ...drawShares(dice), goodwill: dice.between(120_000, 1_200_000, 24_000) }),
  pose({ x, y, z, goodwill }) {
    const parts = x + y + z;
    const share = (goodwill * z) / parts;
    return {
      stem: `X, Y and Z share profits ${x} : ${y} : ${z}. Z retires, and X and Y keep their ratio to each other. The firm's goodwill is valued at ${rupees(goodwill)}. How much is X debited for Z's share?`,
      unit: wholeRupees,
      calculation: `${goodwill} * ${z} / ${parts} * ${x} / ${x + y}`,
      working: [
        `Z's share = ${rupees(goodwill)} × ${z} ÷ ${parts} = ${rupees(share)}`,
        `X's part, in the gaining ratio = ${rupees(share)} × ${x} ÷ ${x + y} = ${wholeRupees((share * x) / (x + y))}`,
      ],
      mistakes: [
        [(goodwill * x) / (x + y), "You shared the whole goodwill. Only Z's share is paid for."],
        [share, "You charged X with all of Z's share. Y gains too."],
        [(goodwill * x) / parts, "You gave X's own old share of the goodwill."],
        [(share * x) / parts, "You used X's old share of the firm. Use the gaining ratio."],
        [share / 2, 'You split it equally. Use the gaining ratio.'],
      ],
    };
  },
});

/** Dates of death, by the months since the books closed on 31 March. */
const DEATH_DATES = { 3: '30 June', 4: '31 July', 8: '30 November', 9: '31 December' };

export const profitToDateOfDeath = defineFamily({
  draw: (dice) => ({
    ...drawShares(dice),
    profit: dice.between(180_000, 900_000, 36_000),
    months: dice.oneOf([3, 4, 8, 9]),
  }),
  pose({ x, y, z, profit, months }) {
    const parts = x + y + z;
    const [yearly, toDate] = [(profit * z) / parts, (profit * months) / 12];
    return {
      stem: `X, Y and Z share profits ${x} : ${y} : ${z}, and close their books on 31 March. Z dies on ${DEATH_DATES[months]}. Based on last year's profit of ${rupees(profit)}, and counting in months, what is Z's share to that date?`,
      unit: wholeRupees,
      calculation: `${profit} * ${months} / 12 * ${z} / ${parts}`,
      working: [
        `Profit to the date of death = ${rupees(profit)} × ${months} ÷ 12 = ${rupees(toDate)}`,
        `Z's share = ${rupees(toDate)} × ${z} ÷ ${parts} = ${wholeRupees((toDate * z) / parts)}`,
      ],
      mistakes: [
        [yearly, `You gave a full year's share. Z was a partner for ${months} months of it.`],
        [toDate, "You gave the whole firm's profit to that date."],
        [(yearly * (12 - months)) / 12, 'You counted the months after the death.'],
        [(yearly * (months - 1)) / 12, 'You left out the month of the death. Z lived to its last day.'],
        [toDate / 3, 'You shared the profit equally. Use the agreed ratio.'],
      ],
    };
  },
});
