import { defineFamily } from '@cma/bank/family.ts';
import { fixed, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';
import { annuityFactor, factorText } from '@cma/bank/figures/discounting.ts';

export const valueFromInternalRate = defineFamily({
  draw: (dice) => ({
    inflow: dice.between(100_000, 600_000, 50_000),
    years: dice.between(4, 7),
    rate: dice.between(9, 12),
    internal: dice.between(15, 20),
  }),
  pose({ inflow, years, rate, internal }) {
    const [atCost, atInternal] = [annuityFactor(rate, years), annuityFactor(internal, years)];
    const outlay = inflow * atInternal;
    const npv = inflow * atCost - outlay;
    return {
      stem: `A project with one initial outlay returns ${rupees(inflow)} at each year end for ${years} years. Its IRR is ${percent(internal)} and capital costs ${percent(rate)}. The annuity factors at those rates are ${factorText(atInternal)} and ${factorText(atCost)}. What is its NPV?`,
      unit: wholeRupees,
      calculation: `${inflow} * (${atCost} - ${atInternal})`,
      working: [
        'At the IRR the inflows are worth exactly the outlay, which reveals the outlay.',
        `Outlay = ${rupees(inflow)} × ${factorText(atInternal)} = ${rupees(outlay)}`,
        `NPV = ${rupees(inflow)} × ${factorText(atCost)} − ${rupees(outlay)} = ${wholeRupees(npv)}`,
      ],
      mistakes: [
        [
          (outlay * (internal - rate)) / 100,
          'You applied the gap between the rates to the outlay. Discount the inflows at the cost of capital instead.',
        ],
        [inflow * atCost, 'You stopped at the present value of the inflows. The IRR gives the outlay to deduct.'],
        [inflow * years - outlay, 'You deducted the outlay from the undiscounted inflows.'],
        [
          npv / atCost,
          'You found the yearly surplus over the cost of recovering the outlay. The NPV is its present value.',
        ],
      ],
    };
  },
});

export const matchingDiscountRate = defineFamily({
  draw: (dice) => ({ real: dice.between(6, 14), inflation: dice.between(4, 9), inflated: dice.oneOf([true, false]) }),
  pose({ real, inflation, inflated }) {
    const money = round(real + inflation + (real * inflation) / 100, 2);
    const [given, wanted, way, operator] = inflated ? [real, money, 1, '×'] : [money, real, -1, '÷'];
    const [growth, prices] = [round(1 + given / 100, 4), round(1 + inflation / 100, 2)];
    const rule = inflated
      ? 'Flows that include inflation need the money rate.'
      : 'Flows at constant prices need the real rate.';
    return {
      stem: `A project's cash flows are forecast ${inflated ? 'at the prices expected in each future year' : "in rupees of today's purchasing power"}. The ${inflated ? 'real' : 'money'} cost of capital is ${percent(given)} and inflation is ${percent(inflation)} a year. At exactly what rate should they be discounted?`,
      unit: (value) => `${fixed(2)(value)}%`,
      calculation: `(${growth} ${operator} ${prices} - 1) * 100`,
      working: [rule, `Rate = ${growth} ${operator} ${prices} − 1 = ${fixed(2)(wanted)}%`],
      mistakes: [
        [
          given + way * inflation,
          `You ${inflated ? 'added' : 'subtracted'} inflation, which only approximates. The two rates compound.`,
        ],
        [given, `You used the rate as given. ${rule}`],
        [(growth * prices ** -way - 1) * 100, `You adjusted for inflation in the wrong direction. ${rule}`],
        [given * prices ** way, 'You adjusted the rate itself for inflation. Adjust one plus the rate.'],
      ],
    };
  },
});
