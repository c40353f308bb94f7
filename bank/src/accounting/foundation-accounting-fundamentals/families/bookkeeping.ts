import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const profitFromCapital = defineFamily({
  draw(dice) {
    const [opening, liabilities] = [dice.between(200_000, 500_000, 10_000), dice.between(40_000, 90_000, 5000)];
    const assets = opening + liabilities + dice.between(120_000, 240_000, 5000);
    return {
      opening,
      liabilities,
      assets,
      fresh: dice.between(20_000, 60_000, 5000),
      drawings: dice.between(12_000, 48_000, 3000),
    };
  },
  pose({ opening, liabilities, assets, fresh, drawings }) {
    const steps = [assets - liabilities, drawings, -fresh, -opening];
    const profit = totalOf(steps);
    return {
      stem: `A trader began the year with a capital of ${rupees(opening)}, brought in ${rupees(fresh)} more and withdrew ${rupees(drawings)} for personal use. At the year end, assets are ${rupees(assets)} and outside liabilities are ${rupees(liabilities)}. What is the profit for the year?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Capital is assets less liabilities. Profit is closing capital plus drawings, less fresh capital and opening capital.',
        totalLine('Closing capital', [assets, -liabilities]),
        totalLine('Profit', steps),
      ],
      mistakes: [
        [profit - 2 * drawings, 'You deducted drawings. Closing capital is already net of them, so add them back.'],
        [profit - drawings, 'You ignored drawings. They reduced capital without being a loss, so add them back.'],
        [profit + fresh, 'You ignored the fresh capital. It raised capital without being earned, so deduct it.'],
        [profit + liabilities, 'You took total assets as closing capital. Deduct outside liabilities first.'],
        [profit + 2 * fresh, 'You added the fresh capital. Deduct it, because it is not profit.'],
      ],
    };
  },
});

export const reconciledBalance = defineFamily({
  draw: (dice) => ({
    overdrawn: dice.oneOf([false, true]),
    balance: dice.between(30_000, 60_000, 500),
    unpresented: dice.between(4000, 12_000, 200),
    uncredited: dice.between(4000, 12_000, 200),
    charges: dice.between(600, 1500, 50),
  }),
  pose({ overdrawn, balance, unpresented, uncredited, charges }) {
    const way = overdrawn ? -1 : 1;
    const [noun, moreMoney, lessMoney] = overdrawn ? ['overdraft', 'deduct', 'add'] : ['balance', 'add', 'deduct'];
    const steps = [balance, way * unpresented, -way * uncredited, -way * charges];
    const offBy = (amount: number) => totalOf(steps) + way * amount;
    return {
      stem: `A cash book shows ${overdrawn ? 'a bank overdraft' : 'a favourable bank balance'} of ${rupees(balance)}. Cheques issued for ${rupees(unpresented)} have not been presented, cheques deposited for ${rupees(uncredited)} have not been credited, and bank charges of ${rupees(charges)} appear only in the pass book. What ${noun} does the pass book show?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        `The bank has not yet paid the cheques issued, so ${moreMoney} them. It has not credited the deposits and has taken its charges, so ${lessMoney} both.`,
        totalLine(`Pass book ${noun}`, steps),
      ],
      mistakes: [
        [
          2 * balance - totalOf(steps),
          `You reversed every adjustment, as if the starting ${noun} were that of the pass book.`,
        ],
        [
          offBy(-2 * unpresented),
          `You took the unpresented cheques the wrong way. The bank has not paid them, so ${moreMoney} them.`,
        ],
        [
          offBy(2 * uncredited),
          `You took the uncredited cheques the wrong way. The bank has not counted them, so ${lessMoney} them.`,
        ],
        [
          offBy(2 * charges),
          `You took the charges the wrong way. The bank has already taken them, so ${lessMoney} them.`,
        ],
        [offBy(charges), `You left out the charges. The bank has already taken them, so ${lessMoney} them.`],
      ],
    };
  },
});

export const doubtfulDebtsCharge = defineFamily({
  draw: (dice) => ({
    debtors: dice.between(150_000, 300_000, 5000),
    writtenOff: dice.between(2000, 6000, 500),
    further: dice.between(6000, 12_000, 1000),
    oldProvision: dice.between(3000, 9000, 500),
    rate: dice.oneOf([5, 6, 8, 10]),
  }),
  pose({ debtors, writtenOff, further, oldProvision, rate }) {
    const provision = ((debtors - further) * rate) / 100;
    const steps = [writtenOff, further, provision, -oldProvision];
    const charge = totalOf(steps);
    return {
      stem: `A trial balance shows debtors ${rupees(debtors)}, bad debts ${rupees(writtenOff)} and provision for doubtful debts ${rupees(oldProvision)}. Further bad debts of ${rupees(further)} are to be written off, and the provision is to be kept at ${rate}% of debtors. What is the net charge to the Profit and Loss Account for bad and doubtful debts together?`,
      unit: wholeRupees,
      calculation: `${writtenOff} + ${further} + (${debtors} - ${further}) * ${rate} / 100 - ${oldProvision}`,
      working: [
        'The charge is all the bad debts plus the new provision, less the old provision. Further bad debts come off debtors first.',
        `New provision = (${rupees(debtors)} − ${rupees(further)}) × ${rate}% = ${rupees(provision)}`,
        totalLine('Net charge', steps),
      ],
      mistakes: [
        [charge + oldProvision, 'You ignored the old provision. It was charged in earlier years, so deduct it.'],
        [charge + (further * rate) / 100, 'You provided on all the debtors. Take off the further bad debts first.'],
        [charge - writtenOff, "You left out the bad debts in the trial balance. They are this year's loss too."],
        [charge - further, 'You took the further bad debts off debtors but did not charge them as a loss.'],
        [provision, 'You gave only the new provision. Add the bad debts and deduct the old provision.'],
      ],
    };
  },
});

export const correctedProfit = defineFamily({
  draw: (dice) => ({
    reported: dice.between(60_000, 140_000, 1000),
    furniture: dice.between(8000, 24_000, 1000),
    overcast: dice.between(2000, 9000, 1000),
    misposted: dice.between(2500, 7500, 1000),
  }),
  pose({ reported, furniture, overcast, misposted }) {
    const steps = [reported, furniture, -overcast, -2 * misposted];
    const profit = totalOf(steps);
    return {
      stem: `A draft net profit is ${rupees(reported)}. It is then found that office furniture costing ${rupees(furniture)} was debited to Purchases, the sales book was overcast by ${rupees(overcast)}, and rent paid of ${rupees(misposted)} was posted to the credit of the Rent Account. Ignoring depreciation, what is the correct net profit?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: [
        'Furniture is an asset, so add it back. Sales were too high, so deduct the excess. A posting on the wrong side needs twice its amount.',
        `Correction for rent = 2 × ${rupees(misposted)} = ${rupees(2 * misposted)}`,
        totalLine('Correct profit', steps),
      ],
      mistakes: [
        [profit + misposted, 'You corrected the rent only once. Cancel the wrong credit, and then make the debit too.'],
        [profit + 4 * misposted, 'You added the rent correction. An expense was shown as income, so profit must fall.'],
        [profit + 2 * overcast, 'You added the overcast amount. Sales were too high, so deduct it.'],
        [profit - furniture, 'You made no change for the furniture. It was charged as an expense, so add it back.'],
        [profit - 2 * furniture, 'You deducted the furniture. Taking it out of purchases raises profit.'],
      ],
    };
  },
});
