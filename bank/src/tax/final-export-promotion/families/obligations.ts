import { defineFamily } from '@cma/bank/family.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const leastExportValue = defineFamily({
  draw: (dice) => ({
    imported: dice.between(2_000_000, 8_000_000, 200_000),
    local: dice.between(800_000, 1_600_000, 200_000),
    isAdvance: dice.oneOf([true, false]),
  }),
  pose({ imported, local, isAdvance }) {
    const [rate, otherRate] = isAdvance ? [15, 20] : [20, 15];
    const schemeOf = (advance: boolean) => (advance ? 'an Advance Authorisation' : 'a Duty Free Import Authorisation');
    const raised = (value: number, by: number) => (value * (100 + by)) / 100;
    return {
      stem: `A pump maker uses inputs of ${rupees(imported)} CIF under ${schemeOf(isAdvance)}, and Indian inputs of ${rupees(local)} on which it claims no benefit. What is the least FOB value of exports that gives the normal value addition under the 2023 policy?`,
      unit: wholeRupees,
      calculation: `${imported} * (100 + ${rate}) / 100`,
      working: [
        `This scheme needs value addition of ${percent(rate)} on the CIF value of the inputs that it covers.`,
        `Least FOB value = ${rupees(imported)} × ${percent(100 + rate)} = ${wholeRupees(raised(imported, rate))}`,
      ],
      mistakes: [
        [raised(imported, otherRate), `You used ${percent(otherRate)}, the minimum for ${schemeOf(!isAdvance)}.`],
        [raised(imported + local, rate), 'You counted the Indian inputs, on which no benefit is claimed.'],
        [(imported * 100) / (100 - rate), 'You measured the value addition on the FOB value, and not on the inputs.'],
        [(imported * rate) / 100, 'You gave the value to be added, and not the value of the exports.'],
        [imported, 'You just covered the imports, with no value added.'],
      ],
    };
  },
});

export const capitalGoodsObligation = defineFamily({
  draw: (dice) => ({
    value: dice.between(2_000_000, 6_000_000, 200_000),
    rate: dice.oneOf([20, 25, 30]),
    isImported: dice.oneOf([true, false]),
  }),
  pose({ value, rate, isImported }) {
    const saved = (value * rate) / 100;
    const share = isImported ? 100 : 75;
    const obligationOn = (base: number, times = 6) => (base * times * share) / 100;
    return {
      stem: `Under an EPCG authorisation of 2025, a Pune exporter of garments ${isImported ? 'imports a machine' : 'buys an Indian-made machine'} worth ${rupees(value)}. The ${isImported ? 'duties saved' : 'notional import duties saved'} are ${percent(rate)} in all. What is its specific export obligation?`,
      unit: wholeRupees,
      calculation: `${value} * ${rate} / 100 * 6 * ${share} / 100`,
      working: [
        `Duty saved = ${rupees(value)} × ${percent(rate)} = ${rupees(saved)}`,
        `The obligation is six times the duty saved${isImported ? '' : ', less 25% for a machine bought in India'}.`,
        `Obligation = ${rupees(saved)} × 6${isImported ? '' : ' × 75%'} = ${wholeRupees(obligationOn(saved))}`,
      ],
      mistakes: [
        isImported
          ? [saved * 4.5, 'You took off 25%, which is for machines bought in India.']
          : [saved * 6, 'You missed the cut of 25% for a machine bought in India.'],
        [obligationOn(value), "You multiplied the machine's value, and not the duty saved."],
        [obligationOn(value + saved), "You multiplied the machine's cost with duty, and not the duty saved."],
        [obligationOn(saved, 1), 'You did not multiply the duty saved by six.'],
        [obligationOn(saved, 3), 'You took three times the duty, which is the measure of a warehousing bond.'],
      ],
    };
  },
});
