import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

const BANDS = {
  2029: { place: 'second', rate: 50, nextRate: 60, pastRates: [25] },
  2030: { place: 'third', rate: 60, nextRate: 70, pastRates: [25, 50] },
};

export const updatedReturnExtraTax = defineFamily({
  draw: (dice) => ({
    year: dice.oneOf([2029, 2030]),
    month: dice.oneOf(['June', 'August', 'November']),
    tax: dice.between(160_000, 300_000, 10_000),
    interest: dice.between(64_000, 96_000, 4000),
  }),
  pose({ year, month, tax, interest }) {
    const { place, rate, nextRate, pastRates } = BANDS[year];
    const extraAt = (share: number) => ((tax + interest) * share) / 100;
    return {
      stem: `In ${month} ${year} a firm, unprompted, files an updated return for tax year 2026-27. It owes tax of ${rupees(tax)}, with cess, and interest of ${rupees(interest)}. What additional income tax is due on top?`,
      unit: wholeRupees,
      calculation: `(${tax} + ${interest}) * ${rate} / 100`,
      working: [
        `Time runs from 31 March 2028, so the return falls in the ${place} year.`,
        `Additional tax = (${rupees(tax)} + ${rupees(interest)}) × ${percent(rate)} = ${wholeRupees(extraAt(rate))}`,
      ],
      mistakes: [
        [(tax * rate) / 100, 'You took the percentage on the tax alone. Interest is part of the base.'],
        ...pastRates.map((past) => [extraAt(past), `You used ${percent(past)}, whose time had run out.`] as const),
        [extraAt(nextRate), 'You counted from the end of the tax year. Time runs from a year later.'],
        [extraAt(100 + rate), 'That is the whole payment, with the tax and interest themselves.'],
      ],
    };
  },
});

export const defermentInterest = defineFamily({
  draw: (dice) => ({
    tax: dice.between(1_000_000, 4_000_000, 100_000),
    juneShare: dice.between(12, 14),
    septemberShare: dice.between(24, 34),
  }),
  pose({ tax, juneShare, septemberShare }) {
    const part = (share: number) => (tax * share) / 100;
    const [june, september] = [part(juneShare), part(septemberShare)];
    const shortfall = part(45) - september;
    return {
      stem: `A company's tax due on its returned income for tax year 2026-27 is ${rupees(tax)}. Its advance tax totalled ${rupees(june)} by 15 June and ${rupees(september)} by 15 September. What is the interest for deferring these two instalments?`,
      unit: wholeRupees,
      calculation: `(${tax} * 45 / 100 - ${september}) * 3 / 100`,
      working: [
        `June's ${percent(juneShare)} meets the 12% tolerance. September's ${percent(septemberShare)} is under 36%.`,
        `Shortfall = ${rupees(tax)} × 45% − ${rupees(september)} = ${rupees(shortfall)}`,
        `Interest = ${rupees(shortfall)} × 3% = ${wholeRupees(shortfall * 0.03)}`,
      ],
      mistakes: [
        [(shortfall + part(15) - june) * 0.03, 'You charged June too. Paying 12% by then avoids interest.'],
        [(part(36) - september) * 0.03, 'You measured the shortfall from 36%. Once that is missed, use 45%.'],
        [shortfall * 0.01, 'You charged 1%. That is for the March instalment.'],
        [part(45) * 0.03, 'You charged the whole 45%, ignoring what was paid.'],
        [(part(60) - september) * 0.03, "You added June's 15% to the 45%, which already includes it."],
      ],
    };
  },
});

/** Months from 1 April 2027, with a part counted as a whole. */
const MONTHS_TO = { 'December 2027': 9, 'January 2028': 10, 'February 2028': 11, 'May 2028': 14 };

export const interestOnRefund = defineFamily({
  draw: (dice) => ({
    tax: dice.between(800_000, 1_500_000, 50_000),
    refund: dice.between(180_000, 400_000, 20_000),
    month: dice.oneOf(['December 2027', 'January 2028', 'February 2028', 'May 2028']),
  }),
  pose({ tax, refund, month }) {
    const months = MONTHS_TO[month];
    const monthly = refund / 200;
    return {
      stem: `For tax year 2026-27 a company paid advance tax of ${rupees(tax + refund)} and filed its return on 1 October 2027. Its tax is determined at ${rupees(tax)}, and the excess is refunded on 12 ${month}. What interest does it get?`,
      unit: wholeRupees,
      calculation: `${refund} * 0.5 / 100 * ${months}`,
      working: [
        totalLine('Refund', [tax + refund, -tax]),
        `The return was on time, so interest runs from 1 April 2027: ${months} months, counting the part month.`,
        `Interest = ${rupees(refund)} × 0.5% × ${months} = ${wholeRupees(monthly * months)}`,
      ],
      mistakes: [
        [monthly * months * 2, 'You used 1% a month. Refunds earn half of that.'],
        [monthly * (months - 6), 'You counted from the date of filing, as for a late return.'],
        [monthly * (months - 1), 'You dropped the part month. It counts as a whole one.'],
        [((tax + refund) / 200) * months, 'You took interest on all the advance tax, not on the refund.'],
        [monthly * (months + 1), 'You counted from the March instalment. Interest starts on 1 April.'],
      ],
    };
  },
});
