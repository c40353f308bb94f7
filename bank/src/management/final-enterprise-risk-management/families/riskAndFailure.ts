import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;

export const pooledRisk = defineFamily({
  draw: (dice) => ({
    loss: dice.between(300_000, 3_000_000, 300_000),
    chance: dice.oneOf([10, 20]),
    members: dice.oneOf([16, 25, 36, 100]),
  }),
  pose({ loss, chance, members }) {
    const [hit, spared, root] = [chance / 100, (100 - chance) / 100, Math.sqrt(members)];
    const alone = loss * Math.sqrt(hit * spared);
    return {
      stem: `Each of ${members} firms has an independent ${chance}% chance of losing ${rupees(loss)} this year, and otherwise loses nothing. They agree to share all losses equally. What is the standard deviation of each firm's payment?`,
      unit: wholeRupees,
      calculation: `${loss} * sqrt(${hit} * ${spared} / ${members})`,
      working: [
        `Standard deviation for a firm alone = ${rupees(loss)} × √(${hit} × ${spared}) = ${wholeRupees(alone)}`,
        `In the pool = ${wholeRupees(alone)} ÷ √(${members}) = ${wholeRupees(alone / root)}`,
      ],
      mistakes: [
        [alone / members, 'You divided by the number of firms. Divide by its square root.'],
        [(loss * hit) / root, 'You started from the expected loss, not its standard deviation.'],
        [alone, 'You found the risk of a firm that stays outside the pool.'],
        [loss * hit, 'You found the expected payment, which pooling does not change.'],
        [alone * root, "You found the standard deviation of the whole pool's losses."],
        [(loss * hit * spared) / root, 'You did not take the square root of the product of the two probabilities.'],
      ],
    };
  },
});

export const netBenefitOfControl = defineFamily({
  draw: (dice) => ({
    chance: dice.between(8, 12),
    loss: dice.between(60, 100, 10),
    newChance: dice.between(3, 5),
    newLoss: dice.between(20, 40, 5),
    cost: dice.between(60_000, 150_000, 10_000),
  }),
  pose({ chance, loss, newChance, newLoss, cost }) {
    const expected = (odds: number, lakhs: number) => (odds / 100) * lakhs * 100_000;
    const [before, after] = [expected(chance, loss), expected(newChance, newLoss)];
    return {
      stem: `The yearly chance of a ₹${loss} lakh spill at a plant is ${chance}%. A safety system costing ${rupees(cost)} a year would cut the chance to ${newChance}% and the loss to ₹${newLoss} lakh. By how much would it leave the firm better off in an average year?`,
      unit: wholeRupees,
      calculation: `(${chance} * ${loss} - ${newChance} * ${newLoss}) * 1000 - ${cost}`,
      working: [
        `Expected loss now = ${chance}% × ${rupees(loss * 100_000)} = ${wholeRupees(before)}`,
        `With the system = ${newChance}% × ${rupees(newLoss * 100_000)} = ${wholeRupees(after)}`,
        `Net benefit = ${wholeRupees(before)} − ${wholeRupees(after)} − ${rupees(cost)} = ${wholeRupees(before - after - cost)}`,
      ],
      mistakes: [
        [before - after, 'You left out the cost of the system.'],
        [before - cost, 'You assumed that no risk remains once the system is fitted.'],
        [before - expected(newChance, loss) - cost, 'You allowed for the lower chance, but not the smaller loss.'],
        [before - expected(chance, newLoss) - cost, 'You allowed for the smaller loss, but not the lower chance.'],
        [before, 'You stopped at the expected loss without the system.'],
      ],
    };
  },
});

export const earningsForSafeScore = defineFamily({
  draw(dice) {
    const assets = dice.between(400, 1600, 200);
    return { assets, earnings: (assets * dice.between(4, 9)) / 100, score: dice.oneOf([2.01, 2.34, 2.67]) };
  },
  pose({ assets, earnings, score }) {
    const gap = 3 - score;
    const extra = (gap * assets) / 3.3;
    return {
      stem: `A listed manufacturer has total assets of ₹${figure(assets)} lakh, EBIT of ₹${figure(earnings)} lakh and a score of ${score} on Altman's original model. Its lender wants a score of 3. If total assets and the other four ratios stay the same, what must its EBIT be?`,
      unit: lakh,
      calculation: `${earnings} + (3 - ${score}) / 3.3 * ${assets}`,
      working: [
        'In the Z-score, EBIT ÷ total assets has a weight of 3.3.',
        `Extra EBIT = (3 − ${score}) ÷ 3.3 × ${figure(assets)} = ${lakh(extra)}`,
        `EBIT needed = ${figure(earnings)} + ${figure(extra)} = ${lakh(earnings + extra)}`,
      ],
      mistakes: [
        [extra, 'You stopped at the increase. Add the present EBIT.'],
        [(earnings * 3) / score, 'You raised EBIT in proportion to the score, but it drives just one of five terms.'],
        [earnings + gap * assets, 'You left out the weight of 3.3.'],
        [earnings + (gap * assets) / 1.4, 'You used 1.4, which is the weight of retained earnings.'],
        [earnings * (1 + gap / 3.3), 'You applied the rise in the ratio to EBIT. It is a share of total assets.'],
      ],
    };
  },
});
