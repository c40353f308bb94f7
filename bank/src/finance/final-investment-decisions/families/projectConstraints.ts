import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, round, rupees, signed, wholeRupees } from '@cma/bank/units.ts';
import {
  discountFactor,
  factorText,
  presentValue,
  presentValueSum,
  quoteFactors,
} from '@cma/bank/figures/discounting.ts';

export const projectValueWithInflation = defineFamily({
  draw(dice) {
    const sales = dice.between(1_000_000, 3_000_000, 200_000);
    const costs = (sales * dice.between(40, 60, 10)) / 100;
    const outlay = round(((sales - costs) * dice.between(1.6, 1.9, 0.1)) / 50_000) * 50_000;
    return {
      outlay,
      sales,
      costs,
      priceRise: dice.between(4, 6),
      costRise: dice.between(8, 10),
      rate: dice.between(12, 16),
    };
  },
  pose({ outlay, sales, costs, priceRise, costRise, rate }) {
    const years = [1, 2, 3];
    const flowIn = (year: number, onSales = priceRise, onCosts = costRise) =>
      round(sales * (1 + onSales / 100) ** year - costs * (1 + onCosts / 100) ** year, 2);
    const npvOf = (flow: (year: number) => number) => presentValue(years.map(flow), rate) - outlay;
    const flows = years.map((year) => flowIn(year));
    const value = presentValue(flows, rate);
    return {
      stem: `A three-year project costs ${rupees(outlay)}. At today's prices its yearly sales are ${rupees(sales)} and its yearly cash costs are ${rupees(costs)}, both arising at year ends. From today, selling prices will rise by ${percent(priceRise)} a year and costs by ${percent(costRise)} a year. The nominal cost of capital is ${percent(rate)}. ${quoteFactors(rate, 3)} Ignoring tax, what is the net present value?`,
      unit: signed(wholeRupees),
      calculation: `${years.map((year) => `(${sales} * (1 + ${priceRise} / 100) ^ ${year} - ${costs} * (1 + ${costRise} / 100) ^ ${year}) * ${factorText(discountFactor(rate, year))}`).join(' + ')} - ${outlay}`,
      working: [
        'A nominal rate goes with nominal cash flows, so inflate sales and costs, each at its own rate.',
        ...years.map(
          (year) =>
            `Year ${year} cash flow = ${rupees(sales)} × ${figure(1 + priceRise / 100)}^${year} − ${rupees(costs)} × ${figure(1 + costRise / 100)}^${year} = ${rupees(flowIn(year))}`,
        ),
        `Present value = ${presentValueSum(flows, rate, rupees)} = ${rupees(value)}`,
        `Net present value = ${rupees(value)} − ${rupees(outlay)} = ${wholeRupees(value - outlay)}`,
      ],
      mistakes: [
        [
          npvOf(() => sales - costs),
          "You discounted cash flows at today's prices with a nominal rate. Inflate them first.",
        ],
        [npvOf((year) => flowIn(year, priceRise, 0)), 'You inflated sales but not costs. Both rise.'],
        [
          npvOf((year) => flowIn(year, priceRise, priceRise)),
          'You inflated the net cash flow at the rate for selling prices. Costs rise faster.',
        ],
        [npvOf((year) => flowIn(year, 0, costRise)), 'You inflated costs but not sales. Both rise.'],
        [
          npvOf((year) => flowIn(year - 1)),
          "You began inflating in year 2. The figures are at today's prices, so year 1 already bears a rise.",
        ],
      ],
    };
  },
});

interface Proposal {
  name: string;
  outlay: number;
  npv: number;
}

const lakh = (value: number) => `₹${figure(value)} lakh`;
const indexOf = ({ outlay, npv }: Proposal) => 1 + npv / outlay;

/** What each divisible proposal gets when they are funded in descending order of `merit`. */
function allot(proposals: Proposal[], budget: number, merit: (proposal: Proposal) => number) {
  let left = budget;
  return [...proposals]
    .sort((a, b) => merit(b) - merit(a))
    .map((proposal) => {
      const spent = Math.min(left, proposal.outlay);
      left -= spent;
      return { ...proposal, spent };
    })
    .filter(({ spent }) => spent > 0);
}

const npvOfAll = (funded: ReturnType<typeof allot>) =>
  funded.reduce((total, { npv, spent, outlay }) => total + (npv * spent) / outlay, 0);

export const capitalRationing = defineFamily({
  draw(dice) {
    const proposals = ['P', 'Q', 'R', 'S'].map((name) => {
      const outlay = dice.between(20, 90, 10);
      return { name, outlay, npv: (outlay * dice.between(10, 50, 5)) / 100 };
    });
    const budget = dice.between(75, 145, 10);
    const funded = allot(proposals, budget, indexOf).length;
    const tied = new Set(proposals.map(indexOf)).size < 4 || new Set(proposals.map(({ npv }) => npv)).size < 4;
    return tied || funded < 2 || funded > 3 ? null : { proposals, budget };
  },
  pose({ proposals, budget }) {
    const best = allot(proposals, budget, indexOf);
    const whole = best.filter(({ spent, outlay }) => spent === outlay);
    const terms = best.map(({ npv, spent, outlay }) =>
      spent === outlay ? figure(npv) : `${figure(npv)} × ${spent} ÷ ${outlay}`,
    );
    const inFull = (some: Proposal[]) => some.reduce((total, { npv }) => total + npv, 0);
    return {
      stem: `A company can invest at most ${lakh(budget)} this year. Its four independent projects are divisible, but none can be repeated or postponed.\n${proposals.map(({ name, outlay, npv }) => `Project ${name}: outlay ${lakh(outlay)}, present value of inflows ${lakh(outlay + npv)}`).join('\n')}\nWhat is the highest total NPV that it can earn?`,
      unit: lakh,
      calculation: terms.join(' + '),
      working: [
        'When capital is short and projects are divisible, fund them in order of profitability index.',
        ...proposals.map(
          (each) =>
            `${each.name} has an NPV of ${lakh(each.npv)}. Its index = ${figure(each.outlay + each.npv)} ÷ ${each.outlay} = ${figure(indexOf(each))}`,
        ),
        `So invest ${best.map(({ name, spent }) => `${lakh(spent)} in ${name}`).join(', then ')}.`,
        `Total NPV = ${terms.join(' + ')} = ${lakh(npvOfAll(best))}`,
      ],
      mistakes: [
        [
          npvOfAll(allot(proposals, budget, ({ npv }) => npv)),
          'You ranked the projects by NPV. With limited capital, rank them by value for each rupee invested.',
        ],
        [
          npvOfAll(whole),
          'You left the last of the budget idle. Projects are divisible, so take part of the next best.',
        ],
        [inFull(best), 'You counted the whole NPV of the last project. The budget covers only part of it.'],
        [inFull(proposals), 'You accepted every project with a positive NPV. The budget does not cover them all.'],
        [
          budget * (Math.max(...proposals.map(indexOf)) - 1),
          'You put the whole budget into the best project. It cannot be repeated.',
        ],
      ],
    };
  },
});
