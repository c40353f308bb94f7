import { defineFamily } from '@cma/bank/family.ts';
import { fixed, measure, percent, round, rupees, signed, wholeRupees } from '@cma/bank/units.ts';
import { afterTax } from '@cma/bank/figures/afterTax.ts';
import {
  annuityFactor,
  discountFactor,
  factorText,
  presentValue,
  presentValueSum,
  quoteAnnuity,
  quoteFactors,
} from '@cma/bank/figures/discounting.ts';
import { appraiseMachine, drawMachine } from '@cma/bank/figures/machineProposal.ts';

const inYears = measure('years', 2);

export const netPresentValue = defineFamily({
  draw(dice) {
    const first = dice.between(150_000, 300_000, 10_000);
    const flows = [first, first + dice.between(30_000, 80_000, 10_000), first + dice.between(90_000, 160_000, 10_000)];
    const rate = dice.between(8, 15);
    const cost = round((presentValue(flows, rate) * dice.between(0.75, 0.9, 0.05)) / 10_000) * 10_000;
    return { cost, flows, rate, scrap: dice.between(20_000, 60_000, 10_000) };
  },
  pose({ cost, flows, rate, scrap }) {
    const [inflows, scrapFactor] = [presentValue(flows, rate), discountFactor(rate, 3)];
    const scrapValue = scrap * scrapFactor;
    const npv = inflows + scrapValue - cost;
    return {
      stem: `A machine costs ${rupees(cost)} today. Its after-tax cash inflows at the end of years 1 to 3 are ${flows.map(rupees).join('; ')}. It will then be sold for ${rupees(scrap)}, net of tax. ${quoteFactors(rate, 3)} What is its net present value?`,
      unit: signed(wholeRupees),
      calculation: `${presentValueSum(flows, rate)} + ${scrap} * ${scrapFactor} - ${cost}`,
      working: [
        "Discount each receipt with its own year's factor, then deduct the outlay, which is already in today's money.",
        `Present value of inflows = ${presentValueSum(flows, rate, rupees)} = ${rupees(inflows)}`,
        `Present value of the sale = ${rupees(scrap)} × ${factorText(scrapFactor)} = ${rupees(scrapValue)}`,
        `Net present value = ${rupees(inflows)} + ${rupees(scrapValue)} − ${rupees(cost)} = ${wholeRupees(npv)}`,
      ],
      mistakes: [
        [inflows - cost, 'You left out the sale proceeds. They are a cash inflow of year 3.'],
        [
          presentValue(flows, 0) + scrap - cost,
          'You did not discount the receipts. Money received later is worth less today.',
        ],
        [inflows + scrap - cost, 'You did not discount the sale proceeds. They come at the end of year 3.'],
        [
          inflows + scrapValue - cost * discountFactor(rate, 1),
          'You discounted the outlay by a year. It is paid today, so its factor is 1.',
        ],
        [
          (presentValue(flows, 0) + scrap) * scrapFactor - cost,
          "You discounted every receipt with the factor for year 3. Use each year's own factor.",
        ],
      ],
    };
  },
});

export const paybackPeriod = defineFamily({
  draw: drawMachine,
  pose(machine) {
    const { cost, scrap, earnings, tax } = machine;
    const { facts, profitSteps, inflowStep, depreciation, profit, inflow } = appraiseMachine(machine);
    return {
      stem: `${facts} If cash comes in evenly through each year, what is the payback period?`,
      unit: inYears,
      calculation: `${cost} / ((${earnings} - ${depreciation}) * (1 - ${tax} / 100) + ${depreciation})`,
      working: [
        'Payback is the time that cash inflows after tax take to recover the outlay. Depreciation matters only for the tax it saves.',
        ...profitSteps,
        inflowStep,
        `Payback period = ${rupees(cost)} ÷ ${rupees(inflow)} = ${inYears(cost / inflow)}`,
      ],
      mistakes: [
        [cost / profit, 'You divided by profit after tax. Add back depreciation, which uses no cash.'],
        [
          cost / afterTax(earnings, tax),
          'You taxed the earnings before depreciation, and so missed the tax that it saves.',
        ],
        [cost / earnings, 'You ignored tax. It is a cash payment, so it slows the payback.'],
        [
          cost / (afterTax(earnings, tax) + depreciation),
          'You added back depreciation without first deducting it to work out the taxable profit.',
        ],
        [
          (cost - scrap) / inflow,
          'You took the sale proceeds off the outlay. They come only at the end, after the payback.',
        ],
      ],
    };
  },
});

export const accountingRateOfReturn = defineFamily({
  draw: drawMachine,
  pose(machine) {
    const { cost, scrap, earnings, tax } = machine;
    const { facts, profitSteps, depreciation, profit, inflow } = appraiseMachine(machine);
    const average = (cost + scrap) / 2;
    const rate = (earned: number, invested = average) => (earned / invested) * 100;
    return {
      stem: `${facts} What is the accounting rate of return after tax, on the average book value of the investment?`,
      unit: percent,
      calculation: `(${earnings} - ${depreciation}) * (1 - ${tax} / 100) / ((${cost} + ${scrap}) / 2) * 100`,
      working: [
        'This measure uses accounting profit, not cash. The book value falls evenly from cost to scrap value, so its average is halfway between them.',
        ...profitSteps,
        `Average investment = (${rupees(cost)} + ${rupees(scrap)}) ÷ 2 = ${rupees(average)}`,
        `Accounting rate of return = ${rupees(profit)} ÷ ${rupees(average)} × 100 = ${percent(rate(profit))}`,
      ],
      mistakes: [
        [rate(inflow), 'You used the cash inflow. This measure takes profit after depreciation.'],
        [rate(earnings - depreciation), 'You used profit before tax. Deduct the tax first.'],
        [
          rate(profit, (cost - scrap) / 2),
          'You halved cost less scrap value and stopped. The scrap value stays invested throughout, so add it back.',
        ],
        [
          rate(profit, cost),
          'You divided by the original cost. The question asks for the return on average investment.',
        ],
        [
          rate(profit, cost / 2 + scrap),
          'You added the scrap value to half the full cost. Halve only the part that is depreciated.',
        ],
      ],
    };
  },
});

export const internalRateOfReturn = defineFamily({
  draw(dice) {
    const [low, years, inflow] = [dice.between(8, 16), dice.between(4, 7), dice.between(100_000, 400_000, 20_000)];
    const rate = low + dice.oneOf([0.8, 1.2, 1.5, 2.4, 2.8, 3.1]);
    return { cost: round((inflow * annuityFactor(rate, years)) / 1000) * 1000, inflow, years, low, high: low + 4 };
  },
  pose({ cost, inflow, years, low, high }) {
    const [lowFactor, highFactor] = [annuityFactor(low, years), annuityFactor(high, years)];
    const [surplus, shortfall] = [inflow * lowFactor - cost, cost - inflow * highFactor];
    const [share, gap] = [surplus / (surplus + shortfall), high - low];
    return {
      stem: `A project costs ${rupees(cost)} and brings in ${rupees(inflow)} at the end of each year for ${years} years. The annuity factors for that period are ${factorText(lowFactor)} at ${percent(low)} and ${factorText(highFactor)} at ${percent(high)}. What is its internal rate of return, by linear interpolation between these two rates?`,
      unit: percent,
      calculation: `${low} + (${inflow} * ${lowFactor} - ${cost}) / (${inflow} * (${lowFactor} - ${highFactor})) * ${gap}`,
      working: [
        'The internal rate of return makes the NPV zero, so it lies between a rate with a positive NPV and one with a negative NPV.',
        `NPV at ${percent(low)} = ${rupees(inflow)} × ${factorText(lowFactor)} − ${rupees(cost)} = ${rupees(surplus)}`,
        `NPV at ${percent(high)} = ${rupees(inflow)} × ${factorText(highFactor)} − ${rupees(cost)} = ${rupees(-shortfall)}`,
        `Internal rate of return = ${percent(low)} + ${rupees(surplus)} ÷ (${rupees(surplus)} + ${rupees(shortfall)}) × ${percent(gap)} = ${percent(low + share * gap)}`,
      ],
      mistakes: [
        [
          high - share * gap,
          'You put the NPV at the higher rate on top. Starting from the lower rate, use the NPV at the lower rate.',
        ],
        [
          high + share * gap,
          'You added the fraction to the higher rate. The answer lies between the two rates, so start from the lower.',
        ],
        [
          (inflow / cost) * 100,
          "You divided a year's inflow by the cost. That is the return only if the inflows last for ever.",
        ],
        [low + share, 'You did not multiply the fraction by the gap between the two rates.'],
        [
          (low + high) / 2,
          'You took the midpoint of the rates. The answer lies nearer the rate whose NPV is nearer zero.',
        ],
      ],
    };
  },
});

export const profitabilityIndex = defineFamily({
  draw(dice) {
    const [rate, years, inflow] = [dice.between(10, 15), dice.between(4, 6), dice.between(200_000, 500_000, 20_000)];
    const cost = round((inflow * annuityFactor(rate, years) * dice.between(0.6, 0.85, 0.05)) / 50_000) * 50_000;
    return { cost, workingCapital: dice.between(100_000, 200_000, 20_000), inflow, years, rate };
  },
  pose({ cost, workingCapital, inflow, years, rate }) {
    const [annuity, last] = [annuityFactor(rate, years), discountFactor(rate, years)];
    const [outlay, operating] = [cost + workingCapital, inflow * annuity];
    const value = operating + workingCapital * last;
    return {
      stem: `A project needs plant of ${rupees(cost)} and working capital of ${rupees(workingCapital)} today. It brings in ${rupees(inflow)} after tax at the end of each year for ${years} years, when the working capital is released and the plant is worthless. ${quoteAnnuity(rate, years)} What is its profitability index, as the present value of all inflows for each rupee of the total initial outlay?`,
      unit: fixed(2),
      calculation: `(${inflow} * ${annuity} + ${workingCapital} * ${last}) / (${cost} + ${workingCapital})`,
      working: [
        'Working capital is part of the outlay today, and an inflow when it is released.',
        `Initial outlay = ${rupees(cost)} + ${rupees(workingCapital)} = ${rupees(outlay)}`,
        `Present value of inflows = ${rupees(inflow)} × ${factorText(annuity)} + ${rupees(workingCapital)} × ${factorText(last)} = ${rupees(value)}`,
        `Profitability index = ${rupees(value)} ÷ ${rupees(outlay)} = ${fixed(2)(value / outlay)}`,
      ],
      mistakes: [
        [operating / outlay, 'You forgot that the working capital comes back in the last year.'],
        [value / cost, 'You left working capital out of the outlay. It has to be funded at the start.'],
        [
          (operating + workingCapital) / outlay,
          'You did not discount the working capital released. It comes back only in the last year.',
        ],
        [outlay / value, 'You divided the outlay by the inflows. The present value of inflows goes on top.'],
        [
          value / outlay - 1,
          'You divided the NPV by the outlay. The question asks for the present value of all inflows on top.',
        ],
      ],
    };
  },
});
