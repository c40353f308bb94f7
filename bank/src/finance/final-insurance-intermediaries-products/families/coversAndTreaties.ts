import { defineFamily } from '@cma/bank/family.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';
import { figure, fixed, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;
const crore: Unit = (value) => `₹${figure(value)} crore`;

export const healthClaimPaid = defineFamily({
  draw: (dice) => ({
    bill: dice.between(200_000, 450_000, 25_000),
    excluded: dice.between(15_000, 35_000, 10_000),
    deductible: dice.between(40_000, 60_000, 10_000),
    coPay: dice.oneOf([10, 20, 25, 30]),
  }),
  pose({ bill, excluded, deductible, coPay }) {
    const [balance, insurersPart] = [bill - excluded - deductible, 1 - coPay / 100];
    return {
      stem: `A hospital bill of ${rupees(bill)} includes ${rupees(excluded)} of items that are not covered. The patient's unused ₹5 lakh policy has a deductible of ${rupees(deductible)}, and a ${coPay}% co-payment on the admissible amount above the deductible. What does the insurer pay?`,
      unit: wholeRupees,
      calculation: `(${bill} - ${excluded} - ${deductible}) * (100 - ${coPay}) / 100`,
      working: [
        `Admissible balance = ${rupees(bill)} − ${rupees(excluded)} − ${rupees(deductible)} = ${rupees(balance)}`,
        `Payment = ${rupees(balance)} × (1 − ${coPay}%) = ${wholeRupees(balance * insurersPart)}`,
      ],
      mistakes: [
        [balance - (bill * coPay) / 100, 'You worked out the co-payment on the whole bill.'],
        [bill - balance * insurersPart, 'You found what the patient bears.'],
        [(balance * coPay) / 100, "You took the co-payment as the insurer's share. It is the patient's."],
        [(balance + excluded) * insurersPart, 'You included the items that are not covered.'],
        [(balance + deductible) * insurersPart, 'You left out the deductible.'],
        [balance, 'You left out the co-payment.'],
      ],
    };
  },
});

export const surplusTreatyRecovery = defineFamily({
  draw(dice) {
    const [retention, lines] = [dice.between(2, 5), dice.between(4, 6)];
    const parts = lines + dice.between(2, 3);
    return { retention, lines, insured: retention * parts, loss: parts * dice.between(20, 90, 10) };
  },
  pose({ retention, lines, insured, loss }) {
    const ceded = retention * lines;
    const shareOf = (sum: number) => (loss * sum) / insured;
    return {
      stem: `An insurer has a retention of ₹${retention} crore and a surplus treaty of ${lines} lines, which it uses to the full. It has no other reinsurance. It covers a mill for ₹${insured} crore, and the mill suffers a loss of ₹${loss} lakh. How much do the treaty reinsurers pay?`,
      unit: lakh,
      calculation: `${loss} * ${retention} * ${lines} / ${insured}`,
      working: [
        `Treaty capacity = ${retention} × ${lines} = ₹${ceded} crore`,
        `The surplus of ₹${insured - retention} crore exceeds this, so ₹${ceded} crore is ceded. Losses are shared in proportion.`,
        `Recovery = ${loss} × ${ceded} ÷ ${insured} = ${lakh(shareOf(ceded))}`,
      ],
      mistakes: [
        [
          shareOf(insured - retention),
          'You ceded all of the sum above the retention, which is more than the treaty can take.',
        ],
        [
          (loss * lines) / (lines + 1),
          'You shared the loss over the retention and the treaty, and ignored the sum insured beyond them.',
        ],
        [shareOf(ceded - retention), "You counted the retention as one of the treaty's lines."],
        [shareOf(insured - ceded), 'You found what the insurer itself bears.'],
        [loss, 'You put the whole loss on the reinsurers. A surplus treaty shares it in proportion.'],
      ],
    };
  },
});

export const excessOfLossRecovery = defineFamily({
  draw(dice) {
    const [retention, limit] = [dice.between(3, 6), dice.between(12, 20, 2)];
    return {
      retention,
      limit,
      small: retention - dice.between(1, 2),
      middle: retention + dice.between(2, 6),
      large: retention + limit + dice.between(2, 9),
    };
  },
  pose({ retention, limit, small, middle, large }) {
    const within = middle - retention;
    return {
      stem: `A treaty covers ${crore(limit)} in excess of ${crore(retention)} on each loss, with free, unlimited reinstatements. The insurer has three separate losses, of ${crore(small)}, ${crore(middle)} and ${crore(large)}. How much does it recover in all?`,
      unit: crore,
      calculation: `${middle} - ${retention} + ${limit}`,
      working: [
        `The reinsurer pays the part of each loss between ${crore(retention)} and ${crore(retention + limit)}.`,
        'The smallest loss is below that layer, and the largest uses all of it.',
        `Recovery = (${middle} − ${retention}) + ${limit} = ${crore(within + limit)}`,
      ],
      mistakes: [
        [within + large - retention, "You ignored the treaty's limit on the largest loss."],
        [middle + limit, 'You recovered the middle loss in full. The insurer bears the retention on each loss.'],
        [within + limit - retention, "You took the limit as the top of the layer. It is the layer's width."],
        [limit, 'You applied the treaty once to the total. It applies to each loss.'],
        [middle + large, 'You recovered in full each loss that passes the retention. The treaty pays just its layer.'],
      ],
    };
  },
});

export const extraLifeCover = defineFamily({
  draw: (dice) => ({
    income: dice.between(12, 24, 2),
    own: dice.between(3, 5),
    years: dice.oneOf([20, 25, 30]),
    rate: dice.between(6, 8),
    existing: dice.between(10, 25, 5),
  }),
  pose({ income, own, years, rate, existing }) {
    const [support, annuity] = [income - own, annuityFactor(rate, years)];
    return {
      stem: `Kiran will earn a level ₹${income} lakh after tax at each year end for ${years} years, and spend ₹${own} lakh of it on himself. His life is insured for ₹${existing} lakh. ${quoteAnnuity(rate, years)} What further cover would just replace his family's financial loss if he died today?`,
      unit: lakh,
      calculation: `(${income} - ${own}) * ${annuity} - ${existing}`,
      working: [
        `Human life value = (${income} − ${own}) × ${factorText(annuity)} = ₹${figure(support * annuity, 3)} lakh`,
        `Further cover = ${figure(support * annuity, 3)} − ${existing} = ${lakh(support * annuity - existing)}`,
      ],
      mistakes: [
        [income * annuity - existing, 'You did not deduct what he spends on himself, which the family does not lose.'],
        [support * annuity, 'You did not deduct the cover that he already has.'],
        [support * years - existing, 'You added up the years without discounting.'],
        [
          support * years * discountFactor(rate, years) - existing,
          'You discounted all the income as if it came in the final year.',
        ],
        [own * annuity - existing, 'You valued his own spending, not what is left for the family.'],
      ],
    };
  },
});
