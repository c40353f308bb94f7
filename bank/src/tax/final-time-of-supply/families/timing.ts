import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const taxForTheMonth = defineFamily({
  draw: (dice) => ({
    invoiced: dice.between(400_000, 900_000, 50_000),
    goodsAdvance: dice.between(100_000, 200_000, 20_000),
    serviceAdvance: dice.between(50_000, 150_000, 10_000),
    collected: dice.between(40_000, 90_000, 10_000),
  }),
  pose({ invoiced, goodsAdvance, serviceAdvance, collected }) {
    const value = invoiced + serviceAdvance;
    return {
      stem: `In June, a regular taxpayer delivers and invoices pumps for ${rupees(invoiced)} on credit. It receives advances of ${rupees(goodsAdvance)} for pumps and ${rupees(serviceAdvance)} for services, and ${rupees(collected)} against May's service invoices. All exclude GST at 18%. What is June's output tax?`,
      unit: wholeRupees,
      calculation: `${sumOf([invoiced, serviceAdvance])} * 18 / 100`,
      working: [
        'Goods are taxed on invoice, and services on the earlier of invoice and payment.',
        totalLine('Value supplied in June', [invoiced, serviceAdvance]),
        `Output tax = ${rupees(value)} × 18% = ${wholeRupees(value * 0.18)}`,
      ],
      mistakes: [
        [(value + goodsAdvance) * 0.18, 'You taxed the advance for goods. Tax on goods waits for the invoice.'],
        [(value + collected) * 0.18, "You taxed the collection on May's invoices, which were taxed in May."],
        [
          (value + goodsAdvance + collected) * 0.18,
          'You taxed every invoice and receipt, without testing its time of supply.',
        ],
        [invoiced * 0.18, 'You left out the advance for services, which is taxed on receipt.'],
        [
          (goodsAdvance + serviceAdvance + collected) * 0.18,
          "You taxed the month's receipts. GST is not on a cash basis.",
        ],
      ],
    };
  },
});

export const taxAcrossRateChange = defineFamily({
  draw: (dice) => ({
    ...dice.oneOf([
      { oldRate: 12, newRate: 18 },
      { oldRate: 18, newRate: 12 },
      { oldRate: 12, newRate: 5 },
    ]),
    advance: dice.between(60_000, 140_000, 20_000),
    balance: dice.between(150_000, 300_000, 50_000),
    suppliedBefore: dice.oneOf([true, false]),
    invoicedBefore: dice.oneOf([true, false]),
  }),
  pose({ oldRate, newRate, advance, balance, suppliedBefore, invoicedBefore }) {
    const side = (isBefore: boolean) => (isBefore ? 'before' : 'after');
    const taxAt = (onAdvance: number, onBalance: number) => (advance * onAdvance + balance * onBalance) / 100;
    const advanceRate = suppliedBefore || invoicedBefore ? oldRate : newRate;
    const balanceRate = suppliedBefore && invoicedBefore ? oldRate : newRate;
    const tax = taxAt(advanceRate, balanceRate);
    const methods: [number, string][] = [
      [taxAt(oldRate, newRate), 'You followed the payments. Supply and invoice fall on one side, and outweigh them.'],
      [taxAt(newRate, newRate), 'You used the new rate throughout. It needs two of the three events after the change.'],
      [
        taxAt(oldRate, oldRate),
        'You used the old rate throughout. It needs two of the three events before the change.',
      ],
    ];
    return {
      stem: `GST on a service changes from ${percent(oldRate)} to ${percent(newRate)}. A job is done ${side(suppliedBefore)} the change and invoiced in full ${side(invoicedBefore)} it. Excluding tax, ${rupees(advance)} is received before the change and the remaining ${rupees(balance)} after it. What is the total GST?`,
      unit: wholeRupees,
      calculation: `${advance} * ${advanceRate} / 100 + ${balance} * ${balanceRate} / 100`,
      working: [
        'For each payment, take the rate on the side of the change where two of supply, invoice and payment fall.',
        `GST = ${rupees(advance)} × ${percent(advanceRate)} + ${rupees(balance)} × ${percent(balanceRate)} = ${wholeRupees(tax)}`,
      ],
      mistakes: [
        ...methods.filter(([value]) => value !== tax),
        [taxAt(oldRate + newRate, balanceRate), 'You taxed the earlier payment at both rates. It is taxed once.'],
        [taxAt(0, balanceRate), 'You left out the tax on the earlier payment.'],
        [taxAt(advanceRate, 0), 'You left out the tax on the later payment.'],
      ],
    };
  },
});
