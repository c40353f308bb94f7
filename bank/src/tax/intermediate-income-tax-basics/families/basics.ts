import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const incomeByResidence = defineFamily({
  draw: (dice) => ({
    nonResident: dice.oneOf([true, false]),
    salary: dice.between(200_000, 600_000, 20_000),
    interest: dice.between(30_000, 90_000, 5000),
    profit: dice.between(200_000, 400_000, 10_000),
    rent: dice.between(100_000, 180_000, 10_000),
  }),
  pose({ nonResident, salary, interest, profit, rent }) {
    const taxedProfit = nonResident ? 0 : profit;
    const taxed = nonResident ? [salary, interest] : [salary, interest, profit];
    return {
      stem: `A ${nonResident ? 'non-resident' : 'not ordinarily resident'} individual has taxable Indian salary of ${rupees(salary)} and foreign interest of ${rupees(interest)} first received in India. Abroad he earns and receives rent of ${rupees(rent)}, and ${rupees(profit)} from a business controlled from India. How much is taxable in India?`,
      unit: wholeRupees,
      calculation: sumOf(taxed),
      working: [
        'Income that arises in India, or is first received here, is taxed for every status.',
        nonResident
          ? 'A non-resident pays nothing on income that arises and is received abroad.'
          : 'He also pays on a foreign business controlled from India, but not on foreign rent.',
        totalLine('Taxable in India', taxed),
      ],
      mistakes: [
        nonResident
          ? [salary + interest + profit, 'You taxed the foreign business. Control from India matters for residents.']
          : [salary + interest, 'You left out the foreign business. It is taxed because it is controlled from India.'],
        [salary + interest + profit + rent, 'You taxed world income, as for an ordinarily resident person.'],
        [salary + taxedProfit, 'You left out the interest. Income first received in India is taxed.'],
      ],
    };
  },
});

const PLANTATIONS = {
  tea: { activity: 'growing and manufacturing tea', business: 40 },
  rubber: { activity: 'growing rubber and processing the latex', business: 35 },
  coffee: { activity: 'growing and curing coffee', business: 25 },
};

export const plantationIncome = defineFamily({
  draw: (dice) => ({
    crop: dice.oneOf(['tea', 'rubber', 'coffee']),
    income: dice.between(400_000, 4_000_000, 100_000),
  }),
  pose({ crop, income }) {
    const { activity, business } = PLANTATIONS[crop];
    const share = (rate: number) => (income * rate) / 100;
    return {
      stem: `An estate earns ${rupees(income)} from ${activity} in India. How much is taxable as business income?`,
      unit: wholeRupees,
      calculation: `${income} * ${business} / 100`,
      working: [
        `Income from ${activity} is ${percent(business)} business income and ${percent(100 - business)} agricultural.`,
        `Business income = ${rupees(income)} × ${percent(business)} = ${wholeRupees(share(business))}`,
      ],
      mistakes: [
        [share(100 - business), 'That is the agricultural part, which is exempt.'],
        [income, 'You taxed all of it. The part that comes from growing is agricultural.'],
        ...Object.values(PLANTATIONS)
          .filter((other) => other.business !== business)
          .map(
            (other) =>
              [share(other.business), `You took ${percent(other.business)}, the share for ${other.activity}.`] as const,
          ),
      ],
    };
  },
});

const EXEMPTION_LIMIT = 250_000;

/** Holds up to ₹10,00,000, which no draw exceeds. */
const slabTax = (income: number) =>
  (Math.max(0, Math.min(income, 500_000) - EXEMPTION_LIMIT) * 5 + Math.max(0, income - 500_000) * 20) / 100;

export const partialIntegration = defineFamily({
  draw: (dice) => ({ other: dice.between(540_000, 760_000, 20_000), farm: dice.between(60_000, 240_000, 20_000) }),
  pose({ other, farm }) {
    const onBoth = slabTax(other + farm);
    const onFarm = slabTax(farm + EXEMPTION_LIMIT);
    return {
      stem: `An individual on the old regime has business income of ${rupees(other)} and agricultural income of ${rupees(farm)}. Tax is nil up to ₹2,50,000, 5% up to ₹5,00,000 and then 20%. What is his tax before cess?`,
      unit: wholeRupees,
      calculation: `12500 + (${other} + ${farm} - 500000) * 20 / 100 - ${farm} * 5 / 100`,
      working: [
        `Tax on both incomes = ₹12,500 + ${rupees(other + farm - 500_000)} × 20% = ${rupees(onBoth)}`,
        `Tax on agricultural income plus the exemption limit = ${rupees(farm)} × 5% = ${rupees(onFarm)}`,
        totalLine('Tax', [onBoth, -onFarm]),
      ],
      mistakes: [
        [slabTax(other), 'You ignored the agricultural income. It is exempt, but it raises the rate.'],
        [onBoth, 'You taxed both incomes. Take off the tax on agricultural income plus the exemption limit.'],
        [onFarm, 'That is the tax to be taken off, not the tax to be paid.'],
        [onBoth + onFarm, 'You added the tax on agricultural income plus the exemption limit. It is taken off.'],
      ],
    };
  },
});
