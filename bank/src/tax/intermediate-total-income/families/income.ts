import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const minorsIncomeClubbed = defineFamily({
  draw: (dice) => ({ son: dice.between(4000, 12_000, 500), daughter: dice.between(400, 1200, 100) }),
  pose: ({ son, daughter }) => ({
    stem: `In tax year 2026-27 a minor son earns fixed deposit interest of ${rupees(son)}, and a minor daughter ${rupees(daughter)}. By how much does their parent's total income rise under the old regime?`,
    unit: wholeRupees,
    calculation: sumOf([son, -1500]),
    working: [
      `Up to ₹1,500 is exempt for each child, which covers the daughter's ${rupees(daughter)}.`,
      totalLine('Income added', [son, -1500]),
    ],
    mistakes: [
      [son + daughter - 3000, "You exempted ₹1,500 twice. The daughter's exemption cannot exceed her income."],
      [son + daughter, 'You gave no exemption, as under the default regime.'],
      [son + daughter - 1500, 'You gave one exemption in all. It is for each child.'],
      [1500 + daughter, 'That is the exempt amount.'],
    ],
  }),
});

export const incomeAfterSetOff = defineFamily({
  draw: (dice) => ({
    salary: dice.between(700_000, 1_500_000, 50_000),
    house: dice.between(230_000, 340_000, 10_000),
    business: dice.between(55_000, 175_000, 10_000),
  }),
  pose: ({ salary, house, business }) => ({
    stem: `In tax year 2026-27 (old regime), Nisha has taxable salary of ${rupees(salary)}, a loss of ${rupees(house)} on a let house and a business loss of ${rupees(business)}. What is her gross total income?`,
    unit: wholeRupees,
    calculation: sumOf([salary, -200_000]),
    working: [
      'A business loss cannot be set off against salary. A house property loss can, up to ₹2,00,000.',
      totalLine('Gross total income', [salary, -200_000]),
    ],
    mistakes: [
      [salary - house, 'You set off the whole house property loss. The limit is ₹2,00,000.'],
      [salary - 200_000 - business, 'You set off the business loss too. It cannot go against salary.'],
      [salary - house - business, 'You simply netted all the heads. Set-off against salary is restricted.'],
      [salary, 'You set off nothing, as under the default regime.'],
    ],
  }),
});

export const healthPremiumDeduction = defineFamily({
  draw: (dice) => ({ own: dice.between(28_000, 40_000, 1000), parents: dice.between(30_000, 47_000, 1000) }),
  pose: ({ own, parents }) => ({
    stem: `In tax year 2026-27 (old regime), a man of 40 pays health insurance premiums by cheque: ${rupees(own)} for himself and ${rupees(parents)} for his resident mother, aged 68. What may he deduct?`,
    unit: wholeRupees,
    calculation: sumOf([25_000, parents]),
    working: [
      'His own premium is capped at ₹25,000. A senior citizen parent has a separate cap of ₹50,000.',
      totalLine('Deduction', [25_000, parents]),
    ],
    mistakes: [
      [own + parents, 'You allowed both premiums in full. His own is capped at ₹25,000.'],
      [50_000, "You capped his mother's premium at ₹25,000. A senior citizen's cap is ₹50,000."],
      [75_000, "You added the two caps. His mother's part cannot exceed the premium paid."],
      [25_000, "You left out his mother's premium, which has its own cap."],
    ],
  }),
});

export const rentPaidDeduction = defineFamily({
  draw(dice) {
    const income = dice.between(360_000, 800_000, 20_000);
    const monthly = dice.between(5500, 11_000, 500);
    const excess = monthly * 12 - income / 10;
    return excess >= 12_000 && excess < 60_000 ? { income, monthly } : null;
  },
  pose({ income, monthly }) {
    const rent = monthly * 12;
    return {
      stem: `In tax year 2026-27 (old regime), a shopkeeper who owns no house pays ${rupees(monthly)} a month for his home. His total income before the deduction for rent is ${rupees(income)}. What is that deduction?`,
      unit: wholeRupees,
      calculation: `${monthly} * 12 - ${income} * 10 / 100`,
      working: [
        `Take the least of ₹60,000, a quarter of income (${rupees(income / 4)}) and the rent above a tenth of income.`,
        `Deduction = ${rupees(monthly)} × 12 − ${rupees(income / 10)} = ${wholeRupees(rent - income / 10)}`,
      ],
      mistakes: [
        [60_000, 'You took ₹5,000 a month. That is one ceiling, and another is lower.'],
        [rent, 'You deducted the whole rent.'],
        [income / 4, 'You took 25% of income. The least of the three sums applies.'],
        [income / 10, 'That is 10% of income, which is to be taken off the rent.'],
      ],
    };
  },
});
