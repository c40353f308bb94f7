import { defineFamily } from '@cma/bank/family.ts';
import { sumOf } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const refundPaidToImporter = defineFamily({
  draw: (dice) => ({
    excess: dice.between(40, 150, 10),
    recovered: dice.between(3000, 6000, 500),
    absorbed: dice.between(1000, 1800, 200),
    stock: dice.between(300, 900, 100),
  }),
  pose({ excess, recovered, absorbed, stock }) {
    const borne = absorbed + stock;
    return {
      stem: `Excess duty of ${rupees(excess)} a unit is found refundable on ${figure(recovered + borne)} units. The importer sold ${figure(recovered)} at prices that included it. He proves that he sold ${figure(absorbed)} without recovering it, and holds the rest unsold with the duty shown as receivable. How much is paid to him?`,
      unit: wholeRupees,
      calculation: `${sumOf([absorbed, stock])} * ${excess}`,
      working: [
        'He is paid the duty that he has not passed on. The rest goes to the Consumer Welfare Fund.',
        `Refund = (${figure(absorbed)} + ${figure(stock)}) × ${rupees(excess)} = ${wholeRupees(borne * excess)}`,
      ],
      mistakes: [
        [
          (recovered + borne) * excess,
          'You paid him everything. Duty recovered from buyers would enrich him unjustly.',
        ],
        [recovered * excess, 'You found the part that goes to the Consumer Welfare Fund.'],
        [(recovered + absorbed) * excess, 'You refunded the duty on the units sold. The test is who bore it.'],
        [absorbed * excess, 'You left out the unsold stock, on which nothing has been passed on.'],
        [stock * excess, 'You treated every sale as passing on the duty. He disproved that for some.'],
      ],
    };
  },
});

export const interestOnCustomsRefund = defineFamily({
  draw: (dice) => ({
    sum: dice.between(200_000, 1_200_000, 100_000),
    untilClaim: dice.between(5, 9),
    untilSanction: dice.between(7, 10),
    untilPaid: dice.between(1, 2),
    isDeposit: dice.oneOf([true, false]),
  }),
  pose({ sum, untilClaim, untilSanction, untilPaid, isDeposit }) {
    const interest = (months: number) => (sum * 6 * months) / 1200;
    const sinceClaim = untilSanction + untilPaid;
    const sincePayment = untilClaim + sinceClaim;
    const months = isDeposit ? sincePayment : sinceClaim - 3;
    const wrongStarts: [number, string][] = isDeposit
      ? [
          [interest(sinceClaim - 3), 'You started three months after the claim. That is the rule for duty.'],
          [interest(sinceClaim), 'You started from the claim. A pre-deposit earns interest from its payment.'],
        ]
      : [
          [interest(sinceClaim), 'You started from the claim. The department has three months free of interest.'],
          [interest(sincePayment), 'You started from the payment. That is the rule for a pre-deposit.'],
          [interest(sinceClaim - 2), 'You allowed two free months, as under GST. Customs has three.'],
        ];
    return {
      stem: `An importer paid ${rupees(sum)} as ${isDeposit ? 'a pre-deposit for a customs appeal, which he won' : 'excess customs duty'}. He claimed it back ${untilClaim} months after paying. It was sanctioned ${untilSanction} months after the claim, and repaid ${sinceClaim} months after the claim. What interest is due at 6% a year?`,
      unit: wholeRupees,
      calculation: `${sum} * 6 / 100 * ${months} / 12`,
      working: [
        isDeposit
          ? `A pre-deposit earns interest from payment to refund. Months = ${untilClaim} + ${sinceClaim} = ${months}`
          : `Duty earns interest from three months after the claim. Months = ${sinceClaim} − 3 = ${months}`,
        `Interest = ${rupees(sum)} × 6% × ${months} ÷ 12 = ${wholeRupees(interest(months))}`,
      ],
      mistakes: [
        ...wrongStarts,
        [interest(months - untilPaid), 'You stopped at the sanction. Interest runs until the money is repaid.'],
        [interest(untilPaid), 'You started from the sanction, which does not fix the start of interest.'],
      ],
    };
  },
});
