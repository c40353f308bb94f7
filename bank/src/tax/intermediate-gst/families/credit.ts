import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const eligibleCredit = defineFamily({
  draw: (dice) => ({
    materials: dice.between(100_000, 300_000, 20_000),
    lorry: dice.between(180_000, 360_000, 18_000),
    car: dice.between(108_000, 162_000, 9000),
    catering: dice.between(15_000, 40_000, 5000),
  }),
  pose({ materials, lorry, car, catering }) {
    const credit = materials + lorry;
    return {
      stem: `A maker of taxable goods pays GST of ${rupees(materials)} on materials, ${rupees(lorry)} on a delivery lorry, ${rupees(car)} on a director's car and ${rupees(catering)} on catering for a party. How much credit is eligible?`,
      unit: wholeRupees,
      calculation: sumOf([materials, lorry]),
      working: [
        'Credit on the car and the catering is blocked. A goods vehicle is not blocked.',
        totalLine('Eligible credit', [materials, lorry]),
      ],
      mistakes: [
        [credit + car, 'You included the car. Credit on it is blocked even if it is used for business.'],
        [materials, 'You left out the lorry. The block is on passenger vehicles.'],
        [credit + catering, 'You included the catering, which is a blocked credit.'],
        [credit + car + catering, 'You took all the GST paid. Some credits are blocked.'],
      ],
    };
  },
});

export const commonCreditKept = defineFamily({
  draw(dice) {
    const local = dice.between(30, 60, 5);
    const exported = dice.between(10, 25, 5);
    const exempt = dice.between(10, 30, 5);
    return { local, exported, exempt, credit: (local + exported + exempt) * dice.between(1000, 3000, 200) };
  },
  pose({ local, exported, exempt, credit }) {
    const turnover = local + exported + exempt;
    const share = (lakhs: number) => (credit * lakhs) / turnover;
    return {
      stem: `A firm has taxable local sales of ₹${local} lakh, exports of ₹${exported} lakh and exempt sales of ₹${exempt} lakh. Input tax common to all three is ${rupees(credit)}. How much of it may the firm keep as credit?`,
      unit: wholeRupees,
      calculation: `${credit} * (${local} + ${exported}) / ${turnover}`,
      working: [
        'Credit is kept for taxable supplies, which include zero-rated exports, in proportion to turnover.',
        `Credit kept = ${rupees(credit)} × ${local + exported} ÷ ${turnover} = ${wholeRupees(share(local + exported))}`,
      ],
      mistakes: [
        [share(local), 'You treated the exports as exempt. Zero-rated supplies keep their credit.'],
        [share(exempt), 'That is the credit to be reversed.'],
        [credit, 'You kept it all. The share of exempt sales must be reversed.'],
        [(credit * local) / (local + exempt), 'You left the exports out of the turnover altogether.'],
      ],
    };
  },
});

export const cashAfterCredit = defineFamily({
  draw(dice) {
    const output = dice.between(60_000, 120_000, 5000);
    return {
      output,
      central: output + dice.between(3000, 9000, 2000),
      state: output - dice.between(32_000, 50_000, 2000),
      integrated: dice.between(10_000, 20_000, 2000),
    };
  },
  pose({ output, central, state, integrated }) {
    const cash = output - state - integrated;
    return {
      stem: `Output tax is ${rupees(output)} each of CGST and SGST. The credits are IGST ${rupees(integrated)}, CGST ${rupees(central)} and SGST ${rupees(state)}. What is the least that must be paid in cash?`,
      unit: wholeRupees,
      calculation: sumOf([output, -integrated, -state]),
      working: [
        'CGST credit covers the CGST, and its surplus cannot pay SGST. So all the IGST credit is best used for SGST.',
        totalLine('SGST in cash', [output, -integrated, -state]),
      ],
      mistakes: [
        [cash - (central - output), 'You used the spare CGST credit against SGST, which is not allowed.'],
        [output - state, 'You used the IGST credit against CGST. It may go against SGST instead.'],
        [cash + integrated / 2, 'You split the IGST credit equally. It may be used in any proportion.'],
        [output - integrated, 'You left out the SGST credit.'],
      ],
    };
  },
});
