import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, round, rupees, signed, wholeRupees } from '@cma/bank/units.ts';
import {
  annuityFactor,
  discountFactor,
  factorText,
  presentValue,
  presentValueSum,
  quoteFactors,
} from '@cma/bank/figures/discounting.ts';

const netValue = signed(wholeRupees);

export const spreadOfProjectValue = defineFamily({
  draw: (dice) => ({
    first: dice.between(20_000, 60_000, 5000),
    second: dice.between(30_000, 80_000, 5000),
    rate: dice.between(6, 10),
    independent: dice.oneOf([true, false]),
  }),
  pose({ first, second, rate, independent }) {
    const [one, two] = [discountFactor(rate, 1), discountFactor(rate, 2)];
    const [early, late] = [first * one, second * two];
    const combine = (a: number, b: number, apart = independent) => (apart ? Math.hypot(a, b) : a + b);
    const rule = independent
      ? 'Independent flows partly offset each other, so add their discounted variances and take the root.'
      : 'Perfectly correlated flows never offset each other, so add their discounted standard deviations.';
    return {
      stem: `A project's inflows in years 1 and 2 have standard deviations of ${rupees(first)} and ${rupees(second)}, and are ${independent ? 'independent' : 'perfectly positively correlated'}. ${quoteFactors(rate, 2)} What is the standard deviation of its NPV?`,
      unit: wholeRupees,
      calculation: independent
        ? `sqrt((${first} * ${one}) ^ 2 + (${second} * ${two}) ^ 2)`
        : `${first} * ${one} + ${second} * ${two}`,
      working: [
        rule,
        `Year 1 = ${rupees(first)} × ${factorText(one)} = ${rupees(early)}`,
        `Year 2 = ${rupees(second)} × ${factorText(two)} = ${rupees(late)}`,
        `Standard deviation = ${independent ? `√(${figure(early)}² + ${figure(late)}²)` : `${rupees(early)} + ${rupees(late)}`} = ${wholeRupees(combine(early, late))}`,
      ],
      mistakes: [
        [
          combine(early, late, !independent),
          `You treated the flows as ${independent ? 'perfectly correlated' : 'independent'}. ${rule}`,
        ],
        [combine(first, second), 'You did not discount the standard deviations.'],
        [(early + late) / 2, 'You averaged the two years. The NPV is their sum, so it bears the risk of both.'],
        independent
          ? [
              Math.sqrt(first ** 2 * one + second ** 2 * two),
              'You discounted the variances without squaring the factors.',
            ]
          : [(first + second) * two, 'You discounted both years with the factor for year 2.'],
      ],
    };
  },
});

export const valueOfCertainFlows = defineFamily({
  draw(dice) {
    const inflow = dice.between(400_000, 1_200_000, 100_000);
    return {
      inflow,
      outlay: (inflow * dice.between(9, 12)) / 10,
      early: dice.oneOf([0.85, 0.9]),
      late: dice.oneOf([0.7, 0.75, 0.8]),
      safe: dice.between(5, 7),
      risky: dice.between(12, 15),
    };
  },
  pose({ inflow, outlay, early, late, safe, risky }) {
    const sure = [round(inflow * early), round(inflow * late)];
    const npv = presentValue(sure, safe) - outlay;
    const factors = (rate: number) =>
      `${percent(rate)} (factors ${factorText(discountFactor(rate, 1))} and ${factorText(discountFactor(rate, 2))})`;
    return {
      stem: `A project costs ${rupees(outlay)} and is expected to return ${rupees(inflow)} in each of years 1 and 2. The board values these inflows the same as sure sums of ${percent(early * 100)} and ${percent(late * 100)} of them. The firm's WACC is ${factors(risky)} and government bonds yield ${factors(safe)}. What is the NPV on the board's view?`,
      unit: netValue,
      calculation: `${presentValueSum(sure, safe)} - ${outlay}`,
      working: [
        'The sure sums are certainty equivalents. Risk has been taken out of them, so discount at the risk-free rate.',
        `They are ${sure.map(rupees).join(' and ')}.`,
        `NPV = ${presentValueSum(sure, safe, rupees)} − ${rupees(outlay)} = ${netValue(npv)}`,
      ],
      mistakes: [
        [presentValue(sure, risky) - outlay, 'You discounted the sure sums at the WACC, which counts risk twice.'],
        [
          presentValue([inflow, inflow], safe) - outlay,
          'You discounted the risky inflows at the risk-free rate, with no allowance for risk.',
        ],
        [
          presentValue([inflow, inflow], risky) - outlay,
          "You found the ordinary NPV at the WACC, which ignores the board's view of this project's risk.",
        ],
        [
          presentValue([inflow * early, inflow * early * late], safe) - outlay,
          'You applied both coefficients to year 2. Each belongs to its own year.',
        ],
      ],
    };
  },
});

export const marginBeforeLoss = defineFamily({
  draw(dice) {
    const [sales, years, rate] = [
      dice.between(1_000_000, 3_000_000, 200_000),
      dice.between(4, 6),
      dice.between(10, 14),
    ];
    const variable = (sales * dice.oneOf([30, 40, 60])) / 100;
    const outlay =
      round(((sales - variable) * annuityFactor(rate, years) * dice.between(0.75, 0.9, 0.05)) / 50_000) * 50_000;
    return { sales, variable, years, rate, outlay, ofPrice: dice.oneOf([true, false]) };
  },
  pose({ sales, variable, years, rate, outlay, ofPrice }) {
    const [annuity, contribution] = [annuityFactor(rate, years), sales - variable];
    const npv = contribution * annuity - outlay;
    const [affected, other] = ofPrice ? [sales, contribution] : [contribution, sales];
    const against = (base: number) => (npv / base) * 100;
    const rule = ofPrice
      ? 'A price cut reduces revenue and saves no cost, so set the NPV against the present value of sales.'
      : 'Lower volume saves variable cost too, so set the NPV against the present value of contribution.';
    return {
      stem: `A project costs ${rupees(outlay)}. For ${years} years (annuity factor ${factorText(annuity)}) it has yearly sales of ${rupees(sales)} and variable costs of ${rupees(variable)}, with no other cost or tax. By how much can ${ofPrice ? 'the selling price' : 'sales volume'} alone fall before the project ceases to be worthwhile?`,
      unit: percent,
      calculation: `(${contribution} * ${annuity} - ${outlay}) / (${affected} * ${annuity}) * 100`,
      working: [
        rule,
        `NPV = ${rupees(contribution)} × ${factorText(annuity)} − ${rupees(outlay)} = ${rupees(npv)}`,
        `Margin = ${rupees(npv)} ÷ (${rupees(affected)} × ${factorText(annuity)}) × 100 = ${percent(against(affected * annuity))}`,
      ],
      mistakes: [
        [against(other * annuity), `You found the margin on ${ofPrice ? 'volume' : 'price'}. ${rule}`],
        [against(outlay), 'You set the NPV against the outlay. That shows how far the outlay can rise.'],
        [against(variable * annuity), 'You set the NPV against variable costs. That shows how far they can rise.'],
        [against(affected * years), 'You set the NPV against undiscounted flows. Use their present value.'],
      ],
    };
  },
});

export const valueOverScenarios = defineFamily({
  draw(dice) {
    const normal = dice.between(400_000, 900_000, 100_000);
    const [slumpChance, boomChance] = dice.oneOf([
      [0.3, 0.1],
      [0.3, 0.2],
      [0.1, 0.3],
      [0.1, 0.4],
    ]);
    return {
      outlay: normal * 2,
      slump: normal - dice.between(150_000, 300_000, 50_000),
      normal,
      boom: normal + dice.between(100_000, 300_000, 50_000),
      slumpChance,
      boomChance,
      rate: dice.between(10, 14),
    };
  },
  pose({ outlay, slump, normal, boom, slumpChance, boomChance, rate }) {
    const [normalChance, annuity] = [round(1 - slumpChance - boomChance, 1), annuityFactor(rate, 5)];
    const expected = slump * slumpChance + normal * normalChance + boom * boomChance;
    const npvAt = (inflow: number) => inflow * annuity - outlay;
    return {
      stem: `A five-year project costs ${rupees(outlay)}. Its yearly inflow will be ${rupees(slump)} in a lasting slump (probability ${slumpChance}), ${rupees(boom)} in a lasting boom (${boomChance}), and otherwise ${rupees(normal)}. The annuity factor is ${factorText(annuity)}. On what NPV should a risk-neutral firm decide?`,
      unit: netValue,
      calculation: `(${slump} * ${slumpChance} + ${normal} * ${normalChance} + ${boom} * ${boomChance}) * ${annuity} - ${outlay}`,
      working: [
        'A risk-neutral firm uses the expected NPV, which weights each scenario by its probability.',
        `Expected inflow = ${rupees(slump)} × ${slumpChance} + ${rupees(normal)} × ${normalChance} + ${rupees(boom)} × ${boomChance} = ${rupees(expected)}`,
        `Expected NPV = ${rupees(expected)} × ${factorText(annuity)} − ${rupees(outlay)} = ${netValue(npvAt(expected))}`,
      ],
      mistakes: [
        [npvAt(normal), 'You took the most likely scenario alone. Weight all three.'],
        [npvAt((slump + normal + boom) / 3), 'You treated the scenarios as equally likely.'],
        [npvAt(slump), 'You took the worst scenario. That suits a pessimist, not a risk-neutral firm.'],
        [expected * annuity, 'You left out the outlay.'],
      ],
    };
  },
});
