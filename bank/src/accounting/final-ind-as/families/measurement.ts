import { defineFamily } from '@cma/bank/family.ts';
import { totalLine } from '@cma/bank/figures/statement.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const deferredTaxCharge = defineFamily({
  draw(dice) {
    const opening = dice.between(600_000, 1_600_000, 200_000);
    const [oldRate, newRate] = dice.oneOf([
      [30, 25],
      [35, 30],
      [25, 30],
      [30, 35],
    ]);
    return { opening, closing: opening + dice.between(500_000, 1_100_000, 200_000), oldRate, newRate };
  },
  pose({ opening, closing, oldRate, newRate }) {
    const [before, after] = [(opening * oldRate) / 100, (closing * newRate) / 100];
    return {
      stem: `Plant held at depreciated cost exceeded its tax base by ${rupees(opening)} a year ago, and does so by ${rupees(closing)} at this year end. Tax is ${oldRate}% for both years, but ${newRate}% was enacted this year for all later ones. What is this year's deferred tax expense?`,
      unit: wholeRupees,
      calculation: `${closing} * ${newRate} / 100 - ${opening} * ${oldRate} / 100`,
      working: [
        `Closing liability, at the rate for reversal = ${rupees(closing)} × ${newRate}% = ${rupees(after)}`,
        `Opening liability = ${rupees(opening)} × ${oldRate}% = ${rupees(before)}`,
        totalLine('Expense', [after, -before]),
      ],
      mistakes: [
        [
          ((closing - opening) * newRate) / 100,
          "You taxed the year's movement, but did not remeasure the opening balance.",
        ],
        [
          ((closing - opening) * oldRate) / 100,
          'You kept the old rate. Use the rate enacted for the years of reversal.',
        ],
        [after, 'That is the closing liability. The expense is the change in it.'],
        [
          (opening * Math.abs(newRate - oldRate)) / 100,
          'That is just the effect of the new rate on the opening balance.',
        ],
      ],
    };
  },
});

export const secondYearOptionExpense = defineFamily({
  draw(dice) {
    const value = dice.between(36, 96, 12);
    return {
      granted: dice.between(20_000, 60_000, 10_000),
      years: dice.oneOf([3, 4]),
      value,
      later: value + dice.oneOf([-12, -6, 12, 24]),
      firstEstimate: dice.oneOf([80, 90]),
      secondEstimate: dice.oneOf([75, 85, 95]),
    };
  },
  pose({ granted, years, value, later, firstEstimate, secondEstimate }) {
    const yearly = (share: number, each: number) => (granted * share * each) / 100 / years;
    const [charged, toDate] = [yearly(firstEstimate, value), 2 * yearly(secondEstimate, value)];
    return {
      stem: `Staff are granted ${figure(granted)} equity-settled share options, worth ${rupees(value)} each, that vest after ${years} years' service. After one year ${firstEstimate}% are expected to vest. After two, ${secondEstimate}% are, and each is worth ${rupees(later)}. What is the expense for year 2?`,
      unit: wholeRupees,
      calculation: `${granted} * ${value} * (${secondEstimate} * 2 - ${firstEstimate}) / 100 / ${years}`,
      working: [
        'An equity-settled award keeps its grant-date value. The number expected to vest is updated.',
        `To the end of year 2 = ${figure(granted)} × ${secondEstimate}% × ${rupees(value)} × 2 ÷ ${years} = ${rupees(toDate)}`,
        `Charged in year 1 = ${figure(granted)} × ${firstEstimate}% × ${rupees(value)} ÷ ${years} = ${rupees(charged)}`,
        totalLine('Expense for year 2', [toDate, -charged]),
      ],
      mistakes: [
        [2 * yearly(secondEstimate, later) - charged, 'You remeasured the value, as for a cash-settled award.'],
        [toDate, 'That is the cumulative expense. Deduct what year 1 bore.'],
        [yearly(secondEstimate, value), 'You used the new estimate for this year alone, with no catch-up for year 1.'],
        [charged, 'You repeated the charge for year 1. The estimate must be updated.'],
        [yearly(100, value), 'You assumed that the whole grant will vest.'],
      ],
    };
  },
});

interface Market {
  name: string;
  price: number;
  transport: number;
  commission: number;
}

const netOf = ({ price, transport, commission }: Market) => price - transport - commission;

export const fairValueBetweenMarkets = defineFamily({
  draw(dice) {
    const market = (name: string): Market => ({
      name,
      price: dice.between(400, 480, 10),
      transport: dice.between(15, 45, 5),
      commission: dice.between(12, 48, 4),
    });
    const [pune, surat] = [market('Pune'), market('Surat')];
    return netOf(pune) === netOf(surat) ? null : { pune, surat };
  },
  pose({ pune, surat }) {
    const [best, other] = netOf(pune) > netOf(surat) ? [pune, surat] : [surat, pune];
    const terms = ({ name, price, transport, commission }: Market) =>
      `In ${name} a bag sells for ${rupees(price)}, with transport of ${rupees(transport)} and commission of ${rupees(commission)}.`;
    return {
      stem: `A company can sell a commodity in two markets, and neither is the principal one. ${terms(pune)} ${terms(surat)} What is the fair value of a bag?`,
      unit: wholeRupees,
      calculation: `${best.price} - ${best.transport}`,
      working: [
        ...[pune, surat].map(({ name, price, transport, commission }) =>
          totalLine(`Net proceeds in ${name}`, [price, -transport, -commission]),
        ),
        `${best.name} is the most advantageous market. Its price is adjusted for transport, but not for commission.`,
        totalLine('Fair value', [best.price, -best.transport]),
      ],
      mistakes: [
        [netOf(best), 'You deducted the commission. It helps to choose the market, but does not reduce fair value.'],
        [other.price - other.transport, `You used ${other.name}, which nets less after all costs.`],
        [best.price, 'You did not deduct the cost of transport to the market.'],
        [best.price - best.commission, 'You deducted commission instead of transport.'],
        [
          (best.price - best.transport + other.price - other.transport) / 2,
          'You averaged the two markets. Use the more advantageous one.',
        ],
      ],
    };
  },
});

export const bundleRevenue = defineFamily({
  draw(dice) {
    const machine = dice.between(600_000, 1_200_000, 100_000);
    const servicing = dice.between(360_000, 600_000, 120_000);
    const price = ((machine + servicing) * dice.oneOf([80, 85, 90])) / 100;
    return { machine, servicing, price, years: dice.oneOf([3, 4, 5]) };
  },
  pose({ machine, servicing, price, years }) {
    const forMachine = (price * machine) / (machine + servicing);
    const yearly = (price - forMachine) / years;
    return {
      stem: `On the first day of its year, a company delivers a machine with ${years} years of even servicing for ${rupees(price)} in all. Sold apart, they fetch ${rupees(machine)} and ${rupees(servicing)}. Ignoring financing, what is that year's revenue?`,
      unit: wholeRupees,
      calculation: `${price} * (${machine} + ${servicing} / ${years}) / (${machine} + ${servicing})`,
      working: [
        'There are two performance obligations, which share the price by their stand-alone selling prices.',
        `Machine = ${rupees(price)} × ${rupees(machine)} ÷ ${rupees(machine + servicing)} = ${rupees(forMachine)}`,
        `One year of servicing = (${rupees(price)} − ${rupees(forMachine)}) ÷ ${years} = ${rupees(yearly)}`,
        totalLine('Revenue', [forMachine, yearly], wholeRupees),
      ],
      mistakes: [
        [machine + (price - machine) / years, 'You put the whole discount on the servicing. Share it in proportion.'],
        [price, 'You recognised the whole price on delivery. Servicing is earned over time.'],
        [price - servicing + servicing / years, 'You put the whole discount on the machine. Share it in proportion.'],
        [forMachine, 'You left out the year of servicing already provided.'],
        [price / years, 'You spread the whole price over the term. The machine is revenue on delivery.'],
      ],
    };
  },
});
