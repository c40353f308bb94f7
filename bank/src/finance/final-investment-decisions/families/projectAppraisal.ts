import { defineFamily } from '@cma/bank/family.ts';
import { percent, round, rupees, signed, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { annuityFactor, discountFactor, factorText, quoteAnnuity } from '@cma/bank/figures/discounting.ts';
import { appraiseMachine, drawMachine } from '@cma/bank/figures/machineProposal.ts';

const netValue = signed(wholeRupees);

export const projectValueAfterTax = defineFamily({
  draw: (dice) => ({
    ...drawMachine(dice),
    workingCapital: dice.between(50_000, 150_000, 10_000),
    rate: dice.between(8, 12),
  }),
  pose(project) {
    const { cost, scrap, life, earnings, tax, workingCapital, rate } = project;
    const { facts, profitSteps, inflowStep, depreciation, inflow } = appraiseMachine(project);
    const [annuity, last] = [annuityFactor(rate, life), discountFactor(rate, life)];
    const value = inflow * annuity + (scrap + workingCapital) * last;
    const npv = value - cost - workingCapital;
    return {
      stem: `${facts} Working capital of ${rupees(workingCapital)} is needed at the start and is recovered at the end. Earnings and tax fall at year ends. ${quoteAnnuity(rate, life)} What is the net present value at that rate?`,
      unit: netValue,
      calculation: `((${earnings} - ${depreciation}) * (1 - ${tax} / 100) + ${depreciation}) * ${annuity} + (${scrap} + ${workingCapital}) * ${last} - ${cost} - ${workingCapital}`,
      working: [
        'Discount cash flows after tax. A sale at book value and the release of working capital bear no tax.',
        ...profitSteps,
        inflowStep,
        `Present value of inflows = ${rupees(inflow)} × ${factorText(annuity)} + (${rupees(scrap)} + ${rupees(workingCapital)}) × ${factorText(last)} = ${rupees(value)}`,
        `Net present value = ${rupees(value)} − ${rupees(cost)} − ${rupees(workingCapital)} = ${netValue(npv)}`,
      ],
      mistakes: [
        [npv - workingCapital * last, 'You left out the working capital recovered at the end.'],
        [npv + (earnings - inflow) * annuity, 'You discounted the earnings before tax. Tax is a cash outflow.'],
        [
          npv + workingCapital * (1 - last),
          'You ignored working capital because it comes back. It comes back years later, so tying it up has a cost.',
        ],
        [
          npv - (inflow - afterTax(earnings, tax)) * annuity,
          'You taxed the earnings in full, and so missed the tax saved by depreciation.',
        ],
        [
          npv - (scrap - afterTax(scrap, tax)) * last,
          'You taxed the sale proceeds. A sale at book value makes no taxable gain.',
        ],
      ],
    };
  },
});

export const equivalentAnnualCost = defineFamily({
  draw(dice) {
    const cost = dice.between(800_000, 2_400_000, 100_000);
    const share = (from: number, to: number) => (cost * dice.between(from, to)) / 100;
    return {
      cost,
      running: share(8, 15),
      overhaul: share(12, 20),
      scrap: share(10, 20),
      life: dice.between(5, 8),
      rate: dice.between(9, 14),
    };
  },
  pose({ cost, running, overhaul, scrap, life, rate }) {
    const [annuity, third, last] = [annuityFactor(rate, life), discountFactor(rate, 3), discountFactor(rate, life)];
    const owning = cost + overhaul * third - scrap * last;
    const yearly = (value: number) => value / annuity + running;
    return {
      stem: `A company is choosing between machines with unequal lives, to be replaced indefinitely. One costs ${rupees(cost)} and lasts ${life} years. It costs ${rupees(running)} to run, paid at each year end, needs an overhaul of ${rupees(overhaul)} at the end of year 3, and finally sells for ${rupees(scrap)}. ${quoteAnnuity(rate, life)} The factor for year 3 is ${factorText(third)}. Ignoring tax, what yearly cost should stand for this machine in the comparison?`,
      unit: wholeRupees,
      calculation: `(${cost} + ${overhaul} * ${third} - ${scrap} * ${last}) / ${annuity} + ${running}`,
      working: [
        'Turn the one-off amounts into a level yearly sum with the same present value. The running cost is level already.',
        `Present value of one-off amounts = ${rupees(cost)} + ${rupees(overhaul)} × ${factorText(third)} − ${rupees(scrap)} × ${factorText(last)} = ${rupees(owning)}`,
        `Equivalent annual cost = ${rupees(owning)} ÷ ${factorText(annuity)} + ${rupees(running)} = ${wholeRupees(yearly(owning))}`,
      ],
      mistakes: [
        [
          (owning + running * annuity) / life,
          'You divided the present value of all costs by the life. Divide by the annuity factor.',
        ],
        [yearly(owning + scrap * last), 'You left out the sale proceeds. Their present value reduces the cost.'],
        [
          yearly(owning + overhaul * (1 - third)),
          'You did not discount the overhaul. It is paid at the end of year 3.',
        ],
        [owning / annuity, 'You left out the yearly running cost.'],
        [
          yearly(owning - overhaul * third),
          'You left out the overhaul. Its present value is spread over the whole life too.',
        ],
      ],
    };
  },
});

export const modifiedInternalRate = defineFamily({
  draw(dice) {
    const cost = dice.between(500_000, 2_000_000, 100_000);
    const inflow = () => (cost * dice.between(40, 60, 5)) / 100;
    return { cost, first: inflow(), second: inflow(), third: inflow(), rate: dice.between(8, 12) };
  },
  pose({ cost, first, second, third, rate }) {
    const growth = round(1 + rate / 100, 2);
    const terminal = first * growth ** 2 + second * growth + third;
    const rateOf = (value: number, years = 3) => ((value / cost) ** (1 / years) - 1) * 100;
    return {
      stem: `A project costs ${rupees(cost)} today and brings in ${rupees(first)}, ${rupees(second)} and ${rupees(third)} at the end of years 1, 2 and 3. Inflows can be reinvested at ${percent(rate)} a year, the cost of capital. Allowing for that reinvestment, what compound yearly return does the outlay earn over the three years?`,
      unit: percent,
      calculation: `(((${first} * ${growth} ^ 2 + ${second} * ${growth} + ${third}) / ${cost}) ^ (1 / 3) - 1) * 100`,
      working: [
        'This is the modified internal rate of return. Compound each inflow to the end of the project, then find the yearly rate at which the outlay grows to that total.',
        `Terminal value = ${rupees(first)} × ${growth}^2 + ${rupees(second)} × ${growth} + ${rupees(third)} = ${rupees(terminal)}`,
        `Modified internal rate of return = (${rupees(terminal)} ÷ ${rupees(cost)})^(1 ÷ 3) − 1 = ${percent(rateOf(terminal))}`,
      ],
      mistakes: [
        [
          rateOf(first + second + third),
          'You added the inflows without reinvesting them. Compound each to the end of year 3.',
        ],
        [
          rateOf(terminal * growth),
          'You compounded every inflow for a year too long. The year 3 inflow arrives at the end and earns nothing.',
        ],
        [rateOf(terminal, 1) / 3, 'You divided the total return by 3. Returns compound, so take the cube root.'],
        [
          rateOf(terminal / growth ** 3),
          'You discounted the inflows to today. Compound them to the end of the project.',
        ],
      ],
    };
  },
});

export const adjustedPresentValue = defineFamily({
  draw(dice) {
    const [life, rate, inflow] = [
      dice.between(4, 6),
      dice.between(14, 18),
      dice.between(1_200_000, 3_000_000, 100_000),
    ];
    const cost = round((inflow * annuityFactor(rate, life) * dice.between(0.88, 0.96, 0.02)) / 100_000) * 100_000;
    const loan = (cost * dice.between(40, 60, 10)) / 100;
    return { cost, inflow, life, rate, loan, loanRate: dice.between(8, 11), fees: loan / 50, tax: drawTaxRate(dice) };
  },
  pose({ cost, inflow, life, rate, loan, loanRate, fees, tax }) {
    const [riskyFactor, loanFactor] = [annuityFactor(rate, life), annuityFactor(loanRate, life)];
    const [base, interest] = [inflow * riskyFactor - cost, (loan * loanRate) / 100];
    const shield = (interest * tax) / 100;
    const adjusted = (benefit: number) => base + benefit - fees;
    const value = adjusted(shield * loanFactor);
    return {
      stem: `A project costs ${rupees(cost)} and yields ${rupees(inflow)} after tax at each year end for ${life} years. Its all-equity cost of capital is ${percent(rate)}. It will be part-financed by a loan of ${rupees(loan)} at ${percent(loanRate)}, repaid in one sum at the end, with non-deductible issue costs of ${rupees(fees)} paid today. Tax is ${percent(tax)}, and the tax shield is as safe as the loan. The ${life}-year annuity factors are ${factorText(riskyFactor)} at ${percent(rate)} and ${factorText(loanFactor)} at ${percent(loanRate)}. What is the project's net value today, with the effects of its financing?`,
      unit: netValue,
      calculation: `${inflow} * ${riskyFactor} - ${cost} + ${loan} * ${loanRate} / 100 * ${tax} / 100 * ${loanFactor} - ${fees}`,
      working: [
        'Value the project as if it were financed wholly by equity, then add the side effects of the loan.',
        `Base-case NPV = ${rupees(inflow)} × ${factorText(riskyFactor)} − ${rupees(cost)} = ${rupees(base)}`,
        `Yearly tax shield = ${rupees(loan)} × ${percent(loanRate)} × ${percent(tax)} = ${rupees(shield)}`,
        `Adjusted present value = ${rupees(base)} + ${rupees(shield)} × ${factorText(loanFactor)} − ${rupees(fees)} = ${netValue(value)}`,
      ],
      mistakes: [
        [
          adjusted(shield * riskyFactor),
          'You discounted the tax shield at the all-equity rate. It is as safe as the loan, so use the loan rate.',
        ],
        [value + fees, 'You left out the issue costs. They are a side effect of the financing too.'],
        [
          adjusted((loan * tax) / 100),
          'You valued the shield as loan times tax rate. That holds only for debt that is never repaid.',
        ],
        [
          adjusted(afterTax(interest, tax) * loanFactor),
          'You added the interest after tax. The benefit is only the tax saved: interest times the tax rate.',
        ],
        [base, 'You stopped at the base-case NPV. Add the tax shield and deduct the issue costs.'],
      ],
    };
  },
});
