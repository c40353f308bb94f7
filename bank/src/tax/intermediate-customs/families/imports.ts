import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const assessableValueBySea = defineFamily({
  draw: (dice) => ({
    fob: dice.between(400_000, 800_000, 20_000),
    freight: dice.between(60_000, 90_000, 5000),
    insurance: dice.between(15_000, 20_000, 1000),
    commission: dice.between(20_000, 30_000, 2000),
    inland: dice.between(45_000, 60_000, 5000),
  }),
  pose({ fob, freight, insurance, commission, inland }) {
    const value = fob + freight + insurance;
    return {
      stem: `Goods are imported at ${rupees(fob)} FOB. The importer also pays sea freight of ${rupees(freight)}, marine insurance of ${rupees(insurance)}, buying commission of ${rupees(commission)} and ${rupees(inland)} for carriage from the Indian port. What is the assessable value?`,
      unit: wholeRupees,
      calculation: sumOf([fob, freight, insurance]),
      working: [
        'Freight and insurance up to India are added. Buying commission and costs after import are not.',
        totalLine('Assessable value', [fob, freight, insurance]),
      ],
      mistakes: [
        [value + commission, 'You added the buying commission. It is the one commission that is left out.'],
        [value + inland, 'You added the carriage within India, which arises after import.'],
        [value + commission + inland, "You added every cost. That is the importer's outlay, not the customs value."],
        [fob, 'You stopped at the FOB price. Add freight and insurance up to India.'],
        [fob + freight, 'You left out the insurance.'],
      ],
    };
  },
});

export const assessableValueByAir = defineFamily({
  draw(dice) {
    const fob = dice.between(400_000, 2_000_000, 100_000);
    return { fob, freight: (fob * dice.between(25, 34)) / 100, insurance: (fob * dice.oneOf([2, 2.5, 3])) / 100 };
  },
  pose({ fob, freight, insurance }) {
    const capped = fob / 5;
    return {
      stem: `A machine is imported by air at ${rupees(fob)} FOB. Air freight is ${rupees(freight)} and insurance is ${rupees(insurance)}. What is its assessable value for customs?`,
      unit: wholeRupees,
      calculation: `${fob} + ${fob} * 20 / 100 + ${insurance}`,
      working: [
        `Ceiling on air freight = ${rupees(fob)} × 20% = ${rupees(capped)}`,
        totalLine('Assessable value', [fob, capped, insurance]),
      ],
      mistakes: [
        [fob + freight + insurance, 'You added the whole air freight. It is limited to 20% of the FOB value.'],
        [fob + capped, 'You left out the insurance.'],
        [fob + insurance, 'You left out the freight.'],
        [fob + freight - capped + insurance, 'You added the freight above the ceiling, not the freight up to it.'],
      ],
    };
  },
});

export const integratedTaxOnImport = defineFamily({
  draw: (dice) => ({ value: dice.between(200_000, 3_000_000, 50_000), rate: dice.oneOf([20, 25, 30]) }),
  pose({ value, rate }) {
    const basic = (value * rate) / 100;
    const surcharge = basic / 10;
    const base = value + basic + surcharge;
    return {
      stem: `An import has an assessable value of ${rupees(value)}. Basic customs duty is ${percent(rate)}, social welfare surcharge 10% and IGST 18%. How much is the IGST?`,
      unit: wholeRupees,
      calculation: `(${value} + ${value} * ${rate} / 100 * 110 / 100) * 18 / 100`,
      working: [
        `Basic duty = ${rupees(value)} × ${percent(rate)} = ${rupees(basic)}`,
        `Surcharge = ${rupees(basic)} × 10% = ${rupees(surcharge)}`,
        totalLine('Value for IGST', [value, basic, surcharge]),
        `IGST = ${rupees(base)} × 18% = ${wholeRupees(base * 0.18)}`,
      ],
      mistakes: [
        [value * 0.18, 'You charged IGST on the assessable value alone. Add the duty and the surcharge.'],
        [(value + basic) * 0.18, 'You left the surcharge out of the value for IGST.'],
        [(value * 1.1 + basic) * 0.18, 'You took the surcharge on the value. It is 10% of the basic duty.'],
        [basic + surcharge + base * 0.18, 'That is the total of all three levies.'],
        [(basic + surcharge) * 0.18, 'You charged IGST on the duties alone. Add the assessable value.'],
      ],
    };
  },
});

export const dutyOnRelevantDates = defineFamily({
  draw(dice) {
    const filed = { exchange: dice.between(84, 90), rate: dice.oneOf([10, 15, 20]) };
    const entered = { exchange: filed.exchange + dice.oneOf([-2, 2]), rate: dice.oneOf([10, 15, 20]) };
    return filed.rate === entered.rate ? null : { dollars: dice.between(5000, 40_000, 1000), filed, entered };
  },
  pose({ dollars, filed, entered }) {
    const duty = (exchange: number, rate: number) => (dollars * exchange * rate) / 100;
    return {
      stem: `Goods cost USD ${figure(dollars)} CIF. When the bill of entry is filed, duty is ${percent(filed.rate)} and the customs exchange rate ${rupees(filed.exchange)}. At the ship's later entry inwards they are ${percent(entered.rate)} and ${rupees(entered.exchange)}. What is the basic duty?`,
      unit: wholeRupees,
      calculation: `${dollars} * ${filed.exchange} * ${entered.rate} / 100`,
      working: [
        'The bill of entry fixes the exchange rate. Entry inwards, being later, fixes the rate of duty.',
        `Duty = ${figure(dollars)} × ${rupees(filed.exchange)} × ${percent(entered.rate)} = ${wholeRupees(duty(filed.exchange, entered.rate))}`,
      ],
      mistakes: [
        [
          duty(entered.exchange, entered.rate),
          'You took the exchange rate at entry inwards. The bill of entry fixes it.',
        ],
        [duty(filed.exchange, filed.rate), 'You took the rate of duty on filing. The later entry inwards fixes it.'],
        [duty(entered.exchange, filed.rate), 'You swapped the dates for the exchange rate and the rate of duty.'],
        [dollars * filed.exchange, 'That is the assessable value. Apply the rate of duty to it.'],
      ],
    };
  },
});
