import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const CARRIERS = {
  ship: { name: 'cargo shipping line', rate: 7.5, otherRate: 5, other: 'aircraft' },
  aircraft: { name: 'airline', rate: 5, otherRate: 7.5, other: 'ships' },
};

export const carrierPresumedProfit = defineFamily({
  draw: (dice) => ({
    carrier: dice.oneOf(['ship', 'aircraft']),
    outward: dice.between(6_000_000, 9_800_000, 200_000),
    inwardHere: dice.between(1_000_000, 3_000_000, 200_000),
    inwardAbroad: dice.between(1_500_000, 5_500_000, 200_000),
  }),
  pose({ carrier, outward, inwardHere, inwardAbroad }) {
    const { name, rate, otherRate, other } = CARRIERS[carrier];
    const base = outward + inwardHere;
    const profitOn = (freight: number) => (freight * rate) / 100;
    return {
      stem: `In tax year 2026-27 a non-resident ${name} is paid ${rupees(outward)} abroad for cargo loaded in India. For cargo loaded abroad it receives ${rupees(inwardHere)} in India and ${rupees(inwardAbroad)} abroad. With no treaty, what is its Indian business income?`,
      unit: wholeRupees,
      calculation: `(${outward} + ${inwardHere}) * ${rate} / 100`,
      working: [
        'Profit is presumed on freight from India, wherever paid, and on other freight received in India.',
        totalLine('Freight that counts', [outward, inwardHere]),
        `Income = ${rupees(base)} × ${percent(rate)} = ${wholeRupees(profitOn(base))}`,
      ],
      mistakes: [
        [profitOn(base + inwardAbroad), 'You counted cargo that was both loaded and paid for abroad.'],
        [profitOn(outward), 'You left out the freight received in India for cargo loaded abroad.'],
        [profitOn(inwardHere), 'You left out cargo loaded in India. It counts wherever it is paid for.'],
        [(base * otherRate) / 100, `You used ${percent(otherRate)}, which is the rate for ${other}.`],
        [base / 10, 'You used 10%, which is the rate for mineral oil services.'],
      ],
    };
  },
});

const MAT_RATE = 14;

export const companyTaxPayable = defineFamily({
  draw(dice) {
    const income = dice.between(2_000_000, 4_500_000, 100_000);
    return { income, book: income + dice.between(1_000_000, 5_400_000, 200_000), rate: dice.oneOf([25, 30]) };
  },
  pose({ income, book, rate }) {
    const normal = (income * rate) / 100;
    const minimum = (book * MAT_RATE) / 100;
    return {
      stem: `A company has a total income of ${rupees(income)} and a book profit of ${rupees(book)}. Its normal rate is ${percent(rate)}, and minimum alternate tax is ${percent(MAT_RATE)}. What tax is payable, before surcharge and cess?`,
      unit: wholeRupees,
      calculation: normal > minimum ? `${income} * ${rate} / 100` : `${book} * ${MAT_RATE} / 100`,
      working: [
        `Normal tax = ${rupees(income)} × ${percent(rate)} = ${wholeRupees(normal)}`,
        `Minimum alternate tax = ${rupees(book)} × ${percent(MAT_RATE)} = ${wholeRupees(minimum)}`,
        `The company pays the higher, ${wholeRupees(Math.max(normal, minimum))}.`,
      ],
      mistakes: [
        [Math.min(normal, minimum), 'You took the lower of the two taxes. The higher is payable.'],
        [Math.abs(normal - minimum), 'That is just the gap between the two taxes.'],
        [(income * MAT_RATE) / 100, 'You applied the minimum rate to total income. It applies to book profit.'],
        [normal + minimum, 'You added the two taxes. One replaces the other.'],
        [(book * rate) / 100, 'You applied the normal rate to book profit. It applies to total income.'],
      ],
    };
  },
});

export const bookProfitForMat = defineFamily({
  draw: (dice) => ({
    profit: dice.between(3_000_000, 6_000_000, 100_000),
    doubtful: dice.between(200_000, 600_000, 50_000),
    bonus: dice.between(150_000, 450_000, 50_000),
    loss: dice.between(500_000, 1_500_000, 100_000),
    depreciation: dice.between(500_000, 1_500_000, 100_000),
  }),
  pose({ profit, doubtful, bonus, loss, depreciation }) {
    const [lower, higher] = [Math.min(loss, depreciation), Math.max(loss, depreciation)];
    const statement = [profit, doubtful, -lower];
    const book = totalOf(statement);
    return {
      stem: `A solvent company's profit before tax is ${rupees(profit)}, after providing ${rupees(doubtful)} for doubtful debts and ${rupees(bonus)} for ascertained bonus. Its books bring forward unabsorbed depreciation of ${rupees(depreciation)} and other losses of ${rupees(loss)}. What is its book profit for minimum alternate tax?`,
      unit: wholeRupees,
      calculation: sumOf(statement),
      working: [
        'Add back the provision for doubtful debts, but not the ascertained liability.',
        'Deduct the lower of the book loss and the unabsorbed depreciation.',
        totalLine('Book profit', statement),
      ],
      mistakes: [
        [book - higher, 'You deducted both the loss and the depreciation. Just the lower is deducted.'],
        [book + lower - higher, 'You deducted the higher of the loss and the depreciation.'],
        [
          book - doubtful,
          'You allowed the provision for doubtful debts. It writes down an asset, so it is added back.',
        ],
        [book + bonus, 'You added back the bonus. An ascertained liability stays deducted.'],
        [book + lower, 'You deducted nothing for the amounts brought forward.'],
      ],
    };
  },
});

export const trustTaxableIncome = defineFamily({
  draw(dice) {
    const income = dice.between(4_000_000, 9_000_000, 200_000);
    const spent = dice.between(1_500_000, 5_000_000, 100_000);
    const donated = dice.between(400_000, 1_200_000, 200_000);
    const unpaid = dice.between(200_000, 450_000, 50_000);
    return 0.85 * (income - donated) - spent >= 600_000 ? { income, spent, donated, unpaid } : null;
  },
  pose({ income, spent, donated, unpaid }) {
    const applied = spent + 0.85 * donated;
    const taxable = 0.85 * income - applied;
    return {
      stem: `A registered trust's income for tax year 2026-27 is ${rupees(income)}. It pays ${rupees(spent)} on its objects, owes ${rupees(unpaid)} more, and gives another registered trust an ordinary donation of ${rupees(donated)}. It claims no accumulation or deemed application. What is taxable?`,
      unit: wholeRupees,
      calculation: `${income} * 0.85 - ${spent} - ${donated} * 0.85`,
      working: [
        'Application counts when paid, and a donation to another registered trust counts at 85%.',
        `Applied = ${rupees(spent)} + ${rupees(donated)} × 85% = ${wholeRupees(applied)}`,
        `Taxable = ${rupees(income)} × 85% − ${wholeRupees(applied)} = ${wholeRupees(taxable)}`,
      ],
      mistakes: [
        [income - applied, 'You taxed all the unapplied income. The trust may keep 15% of its income.'],
        [taxable - 0.15 * donated, 'You counted the whole donation as applied. It counts at 85%.'],
        [taxable - unpaid, 'You counted the unpaid sum. It is application in the year of payment.'],
        [taxable + 0.85 * donated, 'You ignored the donation, as if it were to the corpus. It counts at 85%.'],
        [0.85 * (income - applied), 'You took the 15% on the unapplied balance. It is taken on the whole income.'],
      ],
    };
  },
});

export const anonymousDonationTax = defineFamily({
  draw(dice) {
    const total = dice.between(1_000_000, 6_000_000, 200_000);
    const anonymous = dice.between(500_000, 1_200_000, 50_000);
    return anonymous < total * 0.7 && anonymous > total / 8 ? { total, anonymous } : null;
  },
  pose({ total, anonymous }) {
    const share = total / 20;
    const [free, lower] = [Math.max(share, 100_000), Math.min(share, 100_000)];
    const taxAbove = (slice: number) => (anonymous - slice) * 0.3;
    return {
      stem: `In tax year 2026-27 a registered trust, wholly for education, receives donations of ${rupees(total)}, of which ${rupees(anonymous)} is anonymous. What is the special tax on the anonymous donations, before surcharge and cess?`,
      unit: wholeRupees,
      calculation: `(${anonymous} - ${free}) * 30 / 100`,
      working: [
        `Leave out the higher of ₹1,00,000 and 5% of all donations (${rupees(share)}).`,
        `Tax = (${rupees(anonymous)} − ${rupees(free)}) × 30% = ${wholeRupees(taxAbove(free))}`,
      ],
      mistakes: [
        [taxAbove(lower), 'You left out the lower of the two limits. The higher applies.'],
        [taxAbove(0), 'You taxed all the anonymous donations, leaving nothing out.'],
        [taxAbove(free + lower), 'You took off both ₹1,00,000 and the 5%. Just the higher comes off.'],
        [free * 0.3, 'You taxed the part that is left out, not the excess over it.'],
        [taxAbove(free) * 2, 'You used 60%, the rate on income found in a search. This rate is 30%.'],
      ],
    };
  },
});
