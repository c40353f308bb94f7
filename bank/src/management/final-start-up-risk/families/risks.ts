import { defineFamily } from '@cma/bank/family.ts';
import { fixed, percent, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const share: Unit = (value) => `${fixed(1)(value)}%`;

export const gainFromSafeguard = defineFamily({
  draw(dice) {
    const [loss, cost] = [dice.between(4_000_000, 9_000_000, 500_000), dice.between(60_000, 180_000, 20_000)];
    return { loss, cost, before: dice.between(15, 25, 5), after: dice.between(5, 6) };
  },
  pose({ loss, cost, before, after }) {
    const expected = (chance: number) => (loss * chance) / 100;
    const saved = expected(before - after);
    return {
      stem: `A data breach would cost a start-up ${rupees(loss)}. A security service, at ${rupees(cost)} a year, would cut the yearly chance of one from ${percent(before)} to ${percent(after)}. On average, how much better off each year is the firm if it buys the service?`,
      unit: wholeRupees,
      calculation: `${loss} * (${before} - ${after}) / 100 - ${cost}`,
      working: [
        'Compare the fall in expected loss with the cost of the safeguard.',
        `Fall in expected loss = ${rupees(loss)} × (${percent(before)} − ${percent(after)}) = ${rupees(saved)}`,
        `Net gain = ${rupees(saved)} − ${rupees(cost)} = ${wholeRupees(saved - cost)}`,
      ],
      mistakes: [
        [expected(before) - cost, 'You assumed that the service removes the whole risk. Some remains.'],
        [saved, 'You did not deduct the cost of the service.'],
        [saved + cost, 'You added the cost of the service to the saving. It must be deducted.'],
        [expected(after) - cost, 'You used the chance that remains, not the fall in the chance.'],
        [expected(after) + cost, 'You gave the yearly cost of the risk with the service, not the gain from buying it.'],
      ],
    };
  },
});

export const fallBeforeCashBurn = defineFamily({
  draw(dice) {
    const [sales, variable] = [dice.between(2_000_000, 6_000_000, 500_000), dice.oneOf([30, 35, 40, 45])];
    const cashCosts = (sales * (100 - variable) * dice.oneOf([60, 64, 70, 76])) / 10_000;
    const amortisation = dice.between(60_000, 180_000, 20_000);
    return { sales, variable, fixedCosts: cashCosts + amortisation, amortisation };
  },
  pose({ sales, variable, fixedCosts, amortisation }) {
    const salesToCover = (costs: number) => (costs * 100) / (100 - variable);
    const fallTo = (level: number) => ((sales - level) * 100) / sales;
    const cashCosts = fixedCosts - amortisation;
    const least = salesToCover(cashCosts);
    return {
      stem: `A start-up's monthly sales are ${rupees(sales)}, and variable costs are ${percent(variable)} of sales. Fixed costs are ${rupees(fixedCosts)}, including amortisation of ${rupees(amortisation)}. It neither gives nor takes credit. By what percentage can sales fall before it starts to burn cash?`,
      unit: share,
      calculation: `(${sales} - (${fixedCosts} - ${amortisation}) / (1 - ${variable} / 100)) / ${sales} * 100`,
      working: [
        'Find the margin of safety over the cash break-even point. Amortisation uses no cash.',
        `Cash break-even sales = (${rupees(fixedCosts)} − ${rupees(amortisation)}) ÷ (1 − ${percent(variable)}) = ${rupees(least)}`,
        `Fall = (${rupees(sales)} − ${rupees(least)}) ÷ ${rupees(sales)} × 100 = ${share(fallTo(least))}`,
      ],
      mistakes: [
        [
          fallTo(salesToCover(fixedCosts)),
          'You kept amortisation in the fixed costs. That gives the fall before an accounting loss.',
        ],
        [
          fallTo(salesToCover(fixedCosts + amortisation)),
          'You added amortisation to the fixed costs. It must be taken out.',
        ],
        [
          100 - variable - (cashCosts * 100) / sales,
          'You gave the cash surplus as a share of sales. Variable costs fall with sales too.',
        ],
        [(least * 100) / sales, 'You gave the level to which sales can fall, not the size of the fall.'],
        [((sales - least) * 100) / least, 'You measured the fall against break-even sales, not present sales.'],
      ],
    };
  },
});

export const costToFinishProject = defineFamily({
  draw(dice) {
    const [budget, done] = [dice.between(2_000_000, 8_000_000, 1_000_000), dice.oneOf([25, 30, 40])];
    const spent = (budget * done * dice.oneOf([110, 120, 125, 140])) / 10_000;
    return { budget, done, planned: done + dice.oneOf([15, 20]), spent };
  },
  pose({ budget, done, planned, spent }) {
    const total = (spent * 100) / done;
    const remainingAtBudget = (budget * (100 - done)) / 100;
    return {
      stem: `A start-up budgeted ${rupees(budget)} to build its product. By now ${percent(planned)} of the work should be done, but ${percent(done)} is, at a cost of ${rupees(spent)}. If its cost efficiency stays the same, how much more must it spend to finish?`,
      unit: wholeRupees,
      calculation: `${spent} / (${done} / 100) - ${spent}`,
      working: [
        'Project the cost from the work actually done. The work planned bears on the schedule, not on cost efficiency.',
        `Estimate at completion = ${rupees(spent)} ÷ ${percent(done)} = ${rupees(total)}`,
        `Still to spend = ${rupees(total)} − ${rupees(spent)} = ${wholeRupees(total - spent)}`,
      ],
      mistakes: [
        [budget - spent, 'You gave the unspent budget, which will not cover the remaining work.'],
        [remainingAtBudget, 'You costed the remaining work at the budgeted rate. The overrun continues.'],
        [(spent * 100) / planned - spent, 'You projected the cost from the work planned, not the work done.'],
        [total, 'You gave the whole cost at completion, including what is already spent.'],
        [total - (budget - remainingAtBudget), 'You deducted the budgeted cost of the work done, not its actual cost.'],
      ],
    };
  },
});
