import { defineFamily } from '@cma/bank/family.ts';
import { rupees } from '@cma/bank/units.ts';

export const cashFromOperations = defineFamily({
  draw: (dice) => ({
    profit: dice.between(400_000, 900_000, 20_000),
    depreciation: dice.between(60_000, 160_000, 5000),
    gain: dice.between(12_000, 40_000, 2000),
    debtorsRise: dice.between(30_000, 90_000, 5000),
    creditorsRise: dice.between(20_000, 70_000, 2000),
    taxPaid: dice.between(100_000, 180_000, 5000),
  }),
  pose({ profit, depreciation, gain, debtorsRise, creditorsRise, taxPaid }) {
    const operating = profit + depreciation - gain;
    const generated = operating - debtorsRise + creditorsRise;
    const cash = generated - taxPaid;
    return {
      stem: `A manufacturer's profit before tax is ${rupees(profit)}, after depreciation of ${rupees(depreciation)} and a gain of ${rupees(gain)} on the sale of a machine. During the year debtors rose by ${rupees(debtorsRise)} and trade creditors rose by ${rupees(creditorsRise)}. It paid tax of ${rupees(taxPaid)}, all on operating profits. What is its net cash from operating activities?`,
      unit: rupees,
      calculation: `${profit} + ${depreciation} - ${gain} - ${debtorsRise} + ${creditorsRise} - ${taxPaid}`,
      working: [
        'Take non-cash and investing items out of profit, adjust for working capital, and deduct the tax paid.',
        `Operating profit before working capital changes = ${rupees(profit)} + ${rupees(depreciation)} − ${rupees(gain)} = ${rupees(operating)}`,
        `Cash generated from operations = ${rupees(operating)} − ${rupees(debtorsRise)} + ${rupees(creditorsRise)} = ${rupees(generated)}`,
        `Net cash from operating activities = ${rupees(generated)} − ${rupees(taxPaid)} = ${rupees(cash)}`,
      ],
      mistakes: [
        [cash + 2 * debtorsRise, 'You added the rise in debtors. Those sales have not been collected, so deduct it.'],
        [generated, 'You stopped at cash generated from operations. The tax paid is still to be deducted.'],
        [
          cash + gain,
          'You left the gain in profit. The sale of a machine is an investing activity, so deduct the gain.',
        ],
        [
          cash - 2 * creditorsRise,
          'You deducted the rise in creditors. Paying later keeps cash in the business, so add it.',
        ],
        [cash - depreciation, 'You did not add back depreciation. It lowered profit but used no cash.'],
      ],
    };
  },
});

export const fundsFromOperations = defineFamily({
  draw(dice) {
    const opening = dice.between(120_000, 300_000, 10_000);
    return {
      opening,
      closing: opening + dice.between(100_000, 260_000, 10_000),
      reserve: dice.between(30_000, 90_000, 5000),
      dividend: dice.between(40_000, 120_000, 10_000),
      depreciation: dice.between(50_000, 150_000, 5000),
      gain: dice.between(12_000, 36_000, 2000),
    };
  },
  pose({ opening, closing, reserve, dividend, depreciation, gain }) {
    const profit = closing - opening + reserve + dividend;
    const funds = profit + depreciation - gain;
    return {
      stem: `A company's profit and loss balance rose from ${rupees(opening)} to ${rupees(closing)} in a year, after a transfer of ${rupees(reserve)} to general reserve, an interim dividend of ${rupees(dividend)}, depreciation of ${rupees(depreciation)} and a gain of ${rupees(gain)} on the sale of long-term investments. Ignoring tax, what are its funds from operations?`,
      unit: rupees,
      calculation: `${closing} - ${opening} + ${reserve} + ${dividend} + ${depreciation} - ${gain}`,
      working: [
        "Work back to the year's profit, add charges that used no funds, and remove gains that did not come from operations.",
        `Profit before appropriations = ${rupees(closing)} − ${rupees(opening)} + ${rupees(reserve)} + ${rupees(dividend)} = ${rupees(profit)}`,
        `Funds from operations = ${rupees(profit)} + ${rupees(depreciation)} − ${rupees(gain)} = ${rupees(funds)}`,
      ],
      mistakes: [
        [
          funds + gain,
          'You left the gain in. The sale of investments is a separate source of funds, so deduct the gain.',
        ],
        [
          funds + opening,
          'You started from the closing balance. The opening balance was earned in earlier years, so deduct it.',
        ],
        [funds - reserve, 'You did not add back the transfer to reserve. It is an appropriation and uses no funds.'],
        [funds - dividend, 'You did not add back the dividend. It is shown separately, as an application of funds.'],
        [funds - depreciation, 'You did not add back depreciation. It lowers profit but uses no funds.'],
      ],
    };
  },
});
