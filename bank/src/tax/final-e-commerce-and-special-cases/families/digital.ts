import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

export const platformTaxDeducted = defineFamily({
  draw: (dice) => ({
    collected: dice.between(1_500_000, 4_000_000, 100_000),
    direct: dice.between(300_000, 900_000, 100_000),
    commission: dice.between(120_000, 280_000, 20_000),
  }),
  pose({ collected, direct, commission }) {
    const gross = collected + direct;
    return {
      stem: `In tax year 2026-27 an e-commerce operator collects ${rupees(collected)} for a resident individual's goods, and keeps ${rupees(commission)} as commission. Other buyers on its platform pay her ${rupees(direct)} directly. She has given her PAN. What income tax must it deduct?`,
      unit: wholeRupees,
      calculation: `(${collected} + ${direct}) * 0.1 / 100`,
      working: [
        totalLine('Gross sales, with direct payments', [collected, direct]),
        `Tax = ${rupees(gross)} × 0.1% = ${wholeRupees(gross / 1000)}`,
      ],
      mistakes: [
        [collected / 1000, 'You left out the direct payments. They are deemed to be paid by the operator.'],
        [(gross - commission) / 1000, 'You took off the commission. Tax is deducted on gross sales.'],
        [(gross - 500_000) / 1000, 'You took off ₹5,00,000. Once sales pass that limit, all of them count.'],
        [gross / 100, 'You used 1%, which was the rate until September 2024.'],
        [gross / 20, 'You used 5%, which applies where no PAN is given.'],
      ],
    };
  },
});

export const digitalAssetTax = defineFamily({
  draw(dice) {
    const cost = dice.between(200_000, 800_000, 50_000);
    return {
      cost,
      price: cost + dice.between(250_000, 600_000, 50_000),
      fees: dice.between(15_000, 45_000, 5000),
      loss: dice.between(60_000, 180_000, 20_000),
    };
  },
  pose({ cost, price, fees, loss }) {
    const gain = price - cost;
    return {
      stem: `In tax year 2026-27 Imran sells for ${rupees(price)} a crypto-asset bought three years ago for ${rupees(cost)}, paying ${rupees(fees)} for advice on the sale. He loses ${rupees(loss)} on selling another. What is his tax on these deals, before surcharge, cess and credit for TDS?`,
      unit: wholeRupees,
      calculation: `(${price} - ${cost}) * 30 / 100`,
      working: [
        'Nothing but the cost of acquisition is deducted, and no loss is set off.',
        `Tax = (${rupees(price)} − ${rupees(cost)}) × 30% = ${wholeRupees(gain * 0.3)}`,
      ],
      mistakes: [
        [(gain - loss) * 0.3, 'You set off the loss. It cannot meet even the gain on another such asset.'],
        [(gain - fees) * 0.3, 'You deducted the fee for advice. No expense but the cost is allowed.'],
        [gain * 0.125, 'You used the rate for long-term gains. It is 30%, however long the asset was held.'],
        [price * 0.3, 'You taxed the whole price. The cost of acquisition is deductible.'],
        [gain * 0.3 + price / 100, 'You added the 1% deducted at source. That is a prepayment, not a further tax.'],
      ],
    };
  },
});
