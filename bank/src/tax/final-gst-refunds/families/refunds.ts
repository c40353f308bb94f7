import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const zeroRatedRefund = defineFamily({
  draw(dice) {
    const total = dice.oneOf([100, 120, 160, 200]);
    const exported = (total * dice.between(60, 80, 5)) / 100;
    return {
      inputs: dice.between(800_000, 1_400_000, 100_000),
      services: dice.between(200_000, 400_000, 50_000),
      capital: dice.between(100_000, 250_000, 50_000),
      exported,
      home: total - exported,
      exempt: dice.between(10, 40, 10),
    };
  },
  pose({ inputs, services, capital, exported, home, exempt }) {
    const net = inputs + services;
    const total = exported + home;
    const share = exported / total;
    return {
      stem: `A period's credit is ${rupees(inputs)} on inputs, ${rupees(services)} on input services and ${rupees(capital)} on machinery. Export turnover under an undertaking is ₹${exported} lakh. Home sales are ₹${home} lakh taxable and ₹${exempt} lakh exempt. What maximum refund does the formula give?`,
      unit: wholeRupees,
      calculation: `${sumOf([inputs, services])} * ${exported} / ${total}`,
      working: [
        'Net ITC leaves out capital goods, and adjusted total turnover leaves out exempt sales.',
        totalLine('Net ITC', [inputs, services]),
        `Refund = ${rupees(net)} × ${exported} ÷ ${total} = ${wholeRupees(net * share)}`,
      ],
      mistakes: [
        [(net + capital) * share, 'You included the credit on machinery in Net ITC.'],
        [net, "You took all of the Net ITC, and not the exports' share."],
        [net + capital, "You refunded all of the period's credit, without applying the formula."],
        [inputs * share, 'You left out input services. That is done for an inverted duty refund, not for exports.'],
        [(net * exported) / (total + exempt), 'You included exempt sales in the adjusted total turnover.'],
      ],
    };
  },
});

export const invertedDutyRefund = defineFamily({
  draw(dice) {
    const sales = dice.between(4_000_000, 9_000_000, 1_000_000);
    const credit = (sales * dice.between(11, 15)) / 100;
    const inputs = (credit * dice.oneOf([70, 75, 80])) / 100;
    return { sales, inputs, services: credit - inputs };
  },
  pose({ sales, inputs, services }) {
    const tax = (sales * 5) / 100;
    const credit = inputs + services;
    const deducted = (tax * inputs) / credit;
    return {
      stem: `In a period of 2025-26, a maker's whole turnover of ${rupees(sales)} is taxed at 5% and qualifies for a refund of accumulated credit. Its credit, all at 18%, is ${rupees(inputs)} on inputs and ${rupees(services)} on input services. What is the maximum refund?`,
      unit: wholeRupees,
      calculation: `${inputs} - ${sales} * 5 / 100 * ${inputs} / ${credit}`,
      working: [
        'This is an inverted duty structure, so Net ITC is the credit on input goods alone.',
        `Output tax = ${rupees(sales)} × 5% = ${rupees(tax)}`,
        `Share set against inputs = ${rupees(tax)} × ${rupees(inputs)} ÷ ${rupees(credit)} = ${rupees(deducted)}`,
        totalLine('Refund', [inputs, -deducted], wholeRupees),
      ],
      mistakes: [
        [inputs - tax, "You deducted the whole output tax. Since July 2022 just the inputs' share is deducted."],
        [credit - tax, 'You counted input services in Net ITC. It covers input goods alone.'],
        [inputs, 'You deducted nothing for the output tax.'],
        [inputs - (tax * credit) / inputs, 'You turned the ratio of Net ITC to total credit upside down.'],
        [deducted, "You stopped at the inputs' share of the output tax. Deduct it from Net ITC."],
      ],
    };
  },
});

export const interestOnLateRefund = defineFamily({
  draw: (dice) => ({
    refund: dice.between(146_000, 876_000, 73_000),
    days: dice.between(130, 220, 5),
    afterAppeal: dice.oneOf([true, false]),
  }),
  pose({ refund, days, afterAppeal }) {
    const interest = (rate: number, period: number) => (refund * rate * period) / 36_500;
    const rate = afterAppeal ? 9 : 6;
    const late = days - 60;
    return {
      stem: `In 2025-26, a firm applies for a GST refund of ${rupees(refund)} ${afterAppeal ? 'that follows from a final appellate order' : 'on its exports, which nobody disputes'}. It is paid ${days} days after the complete application. What interest is due, for a 365-day year?`,
      unit: wholeRupees,
      calculation: `${refund} * ${rate} / 100 * (${days} - 60) / 365`,
      working: [
        `${afterAppeal ? 'A refund arising from a final order' : 'An ordinary refund'} earns ${percent(rate)} for the days beyond 60.`,
        `Interest = ${rupees(refund)} × ${percent(rate)} × ${late} ÷ 365 = ${wholeRupees(interest(rate, late))}`,
      ],
      mistakes: [
        [interest(rate, days), 'You counted from the application. Interest starts after 60 days.'],
        afterAppeal
          ? [interest(6, late), 'You used 6%. A refund arising from a final order earns 9%.']
          : [interest(9, late), 'You used 9%, which is for refunds arising from a final order.'],
        [interest(18, late), 'You used 18%, the rate that a taxpayer pays on late tax.'],
        [interest(rate, days - 90), 'You allowed the department 90 days. Under GST it has 60.'],
        [interest(rate, 60), 'You gave interest for the 60 days allowed, and not for the days beyond them.'],
      ],
    };
  },
});
