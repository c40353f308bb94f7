import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const costOfPlant = defineFamily({
  draw: (dice) => ({
    list: dice.between(300_000, 700_000, 50_000),
    discount: dice.oneOf([5, 8, 10]),
    site: dice.between(32_000, 62_000, 5000),
    training: dice.between(14_000, 26_000, 3000),
  }),
  pose({ list, discount, site, training }) {
    const reduction = (list * discount) / 100;
    const steps = [list, -reduction, site];
    const cost = totalOf(steps);
    return {
      stem: `Plant is listed at ${rupees(list)}, less ${discount}% trade discount. Preparing its site costs ${rupees(site)}, and training its operators costs ${rupees(training)}. What is its cost under AS 10?`,
      unit: wholeRupees,
      calculation: `${list} * (100 - ${discount}) / 100 + ${site}`,
      working: [
        'Site preparation is part of cost. Training is an expense.',
        `Trade discount = ${rupees(list)} × ${discount}% = ${rupees(reduction)}`,
        totalLine('Cost', steps, wholeRupees),
      ],
      mistakes: [
        [cost + training, 'You included the training. It prepares the staff, not the plant.'],
        [cost + reduction, 'You did not deduct the trade discount.'],
        [cost - site, 'You left out site preparation. It is directly attributable to the plant.'],
        [list, 'You took the list price as the cost.'],
      ],
    };
  },
});

export const exchangeLossOnSettlement = defineFamily({
  draw(dice) {
    const bought = dice.between(80, 86);
    const closing = bought + dice.between(0.5, 2.5, 0.5);
    return {
      dollars: dice.between(10_000, 50_000, 5000),
      bought,
      closing,
      paid: closing + dice.between(0.75, 2.75, 0.5),
    };
  },
  pose({ dollars, bought, closing, paid }) {
    const [earlier, loss] = [dollars * (closing - bought), dollars * (paid - closing)];
    return {
      stem: `Goods are imported on credit for ${figure(dollars)} dollars, at ${rupees(bought)} a dollar. The rate is ${rupees(closing)} at the year end, and ${rupees(paid)} on payment in the next year. What exchange loss falls in the year of payment?`,
      unit: wholeRupees,
      calculation: `${dollars} * (${paid} - ${closing})`,
      working: [
        'The creditor was restated at the closing rate, so only the later movement is left.',
        `Loss = ${figure(dollars)} × (${rupees(paid)} − ${rupees(closing)}) = ${wholeRupees(loss)}`,
      ],
      mistakes: [
        [earlier + loss, 'You measured from the date of import. Part of that loss was charged in the earlier year.'],
        [earlier, 'You gave the loss of the year of import.'],
        [(earlier + loss) / 2, 'You split the whole loss equally. Each year bears its own movement in the rate.'],
        [loss - earlier, "You deducted the earlier year's loss again. The closing rate already allows for it."],
      ],
    };
  },
});

export const forwardPremiumForYear = defineFamily({
  draw(dice) {
    const [spot, term] = [dice.between(80, 86), dice.oneOf([5, 6, 9])];
    const forward = spot + term * dice.oneOf([0.25, 0.5]);
    return { dollars: dice.between(10_000, 60_000, 10_000), spot, forward, term, elapsed: dice.between(2, 4) };
  },
  pose({ dollars, spot, forward, term, elapsed }) {
    const premium = dollars * (forward - spot);
    const monthly = premium / term;
    return {
      stem: `To hedge a payable, a firm buys ${figure(dollars)} dollars ${term} months forward at ${rupees(forward)}, when the spot rate is ${rupees(spot)}. Its year ends ${elapsed} months later. How much of the premium is that year's expense?`,
      unit: wholeRupees,
      calculation: `${dollars} * (${forward} - ${spot}) * ${elapsed} / ${term}`,
      working: [
        `Premium = ${figure(dollars)} × (${rupees(forward)} − ${rupees(spot)}) = ${rupees(premium)}`,
        `This year's part = ${rupees(premium)} × ${elapsed} ÷ ${term} = ${wholeRupees(monthly * elapsed)}`,
      ],
      mistakes: [
        [premium, 'You charged the whole premium. It is spread over the life of the contract.'],
        [monthly * (term - elapsed), "You gave the next year's part."],
        [(premium * elapsed) / 12, `You spread it over twelve months. The contract runs for ${term}.`],
        [monthly, "You gave one month's part."],
      ],
    };
  },
});

export const depreciationAfterGrant = defineFamily({
  draw: (dice) => ({
    cost: dice.between(1_000_000, 2_400_000, 100_000),
    grant: dice.between(200_000, 480_000, 40_000),
    scrap: dice.between(60_000, 160_000, 20_000),
    life: dice.oneOf([4, 5, 8, 10]),
  }),
  pose({ cost, grant, scrap, life }) {
    const amount = cost - grant - scrap;
    return {
      stem: `A machine costs ${rupees(cost)}, and a government grant of ${rupees(grant)} is credited to the asset's account. Its life is ${life} years and its residual value is ${rupees(scrap)}. What is the yearly straight-line depreciation?`,
      unit: wholeRupees,
      calculation: `(${cost} - ${grant} - ${scrap}) / ${life}`,
      working: [
        totalLine('Depreciable amount', [cost, -grant, -scrap]),
        `Depreciation = ${rupees(amount)} ÷ ${life} = ${wholeRupees(amount / life)}`,
      ],
      mistakes: [
        [(cost - scrap) / life, 'You ignored the grant. That is the charge when it is held as deferred income.'],
        [(cost - grant) / life, 'You ignored the residual value.'],
        [(cost - grant + scrap) / life, 'You added the residual value. Deduct it.'],
        [grant / life, 'You spread the grant alone over the life.'],
        [(cost - scrap) / life - grant, "You set the whole grant against one year's charge."],
      ],
    };
  },
});

export const interestCapitalised = defineFamily({
  draw(dice) {
    const loan = dice.between(2_000_000, 8_000_000, 500_000);
    const spent = (loan * dice.oneOf([60, 70, 80])) / 100;
    return { loan, spent, rate: dice.between(9, 12), income: ((loan - spent) * dice.between(4, 6)) / 100 };
  },
  pose({ loan, spent, rate, income }) {
    const interest = (loan * rate) / 100;
    return {
      stem: `A loan of ${rupees(loan)} at ${rate}% is taken specifically to build a factory. Both the loan and the work run all year. ${rupees(spent)} is spent, and the idle funds earn ${rupees(income)}. What borrowing cost is capitalised?`,
      unit: wholeRupees,
      calculation: `${loan} * ${rate} / 100 - ${income}`,
      working: [
        `Interest = ${rupees(loan)} × ${rate}% = ${rupees(interest)}`,
        totalLine('Capitalised, net of the income on idle funds', [interest, -income], wholeRupees),
      ],
      mistakes: [
        [interest, 'You did not deduct the income from investing the idle funds.'],
        [interest + income, 'You added the income on the idle funds. Deduct it.'],
        [(spent * rate) / 100, 'You applied the rate to the amount spent. That is the method for general borrowings.'],
        [((loan - spent) * rate) / 100 - income, 'You gave the net cost of the idle funds alone.'],
      ],
    };
  },
});

export const deferredTaxLiability = defineFamily({
  draw(dice) {
    const inBooks = dice.between(100_000, 400_000, 50_000);
    const forTax = inBooks + dice.between(120_000, 280_000, 40_000);
    return { inBooks, forTax, fine: dice.between(10_000, 50_000, 10_000), tax: drawTaxRate(dice) };
  },
  pose({ inBooks, forTax, fine, tax }) {
    const timing = forTax - inBooks;
    const taxOn = (amount: number) => (amount * tax) / 100;
    return {
      stem: `In a company's first year, depreciation is ${rupees(inBooks)} in the books and ${rupees(forTax)} for tax. A fine of ${rupees(fine)} is permanently disallowed. At a tax rate of ${tax}%, what is the deferred tax liability?`,
      unit: wholeRupees,
      calculation: `(${forTax} - ${inBooks}) * ${tax} / 100`,
      working: [
        'The fine is a permanent difference, and creates no deferred tax.',
        totalLine('Timing difference', [forTax, -inBooks]),
        `Deferred tax liability = ${rupees(timing)} × ${tax}% = ${wholeRupees(taxOn(timing))}`,
      ],
      mistakes: [
        [taxOn(timing - fine), 'You set the fine against the timing difference. It never reverses, so leave it out.'],
        [taxOn(timing + fine), 'You added the fine. A permanent difference creates no deferred tax.'],
        [timing, 'You gave the timing difference. Multiply it by the tax rate.'],
        [taxOn(fine), 'You took the tax on the fine. Deferred tax arises on the depreciation.'],
        [taxOn(inBooks), 'You used the book depreciation. Use the difference between the two charges.'],
      ],
    };
  },
});
