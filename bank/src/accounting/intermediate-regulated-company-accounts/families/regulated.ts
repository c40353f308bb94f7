import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `${rupees(value)} crore`;

export const rebateOnBills = defineFamily({
  draw: (dice) => ({
    bill: dice.between(146_000, 876_000, 73_000),
    rate: dice.between(8, 14),
    before: dice.between(20, 70, 5),
    after: dice.between(20, 70, 5),
  }),
  pose({ bill, rate, before, after }) {
    const discountFor = (days: number) => (bill * rate * days) / 36_500;
    return {
      stem: `A bank discounts a bill of ${rupees(bill)} at ${rate}% a year, ${before + after} days before it is due. The bank's year ends ${before} days after the discounting. Taking 365 days to a year, what is the rebate on the bill?`,
      unit: wholeRupees,
      calculation: `${bill} * ${rate} / 100 * ${after} / 365`,
      working: [
        `Unexpired period = ${before + after} − ${before} = ${after} days`,
        `Rebate = ${rupees(bill)} × ${rate}% × ${after} ÷ 365 = ${wholeRupees(discountFor(after))}`,
      ],
      mistakes: [
        [discountFor(before), 'This is the discount earned this year. The rebate is for the days after the year end.'],
        [discountFor(before + after), 'This is the whole discount, part of which has been earned.'],
        [discountFor(365), "You took a full year's discount."],
        [
          (discountFor(before + after) * after) / 365,
          "You apportioned the bill's discount over 365 days, though it covers just the bill's own term.",
        ],
      ],
    };
  },
});

export const doubtfulAdvanceProvision = defineFamily({
  draw(dice) {
    const balance = dice.between(1_000_000, 5_000_000, 200_000);
    return { balance, security: (balance * dice.between(55, 85, 5)) / 100, rate: dice.oneOf([25, 40]) };
  },
  pose({ balance, security, rate }) {
    const unsecured = balance - security;
    const onSecured = (security * rate) / 100;
    return {
      stem: `A bank's doubtful advance of ${rupees(balance)} has security that would realise ${rupees(security)}. For its age, the rate of provision on the secured part is ${rate}%. What total provision is needed?`,
      unit: wholeRupees,
      calculation: `${balance} - ${security} + ${security} * ${rate} / 100`,
      working: [
        totalLine('Unsecured part, provided for in full', [balance, -security]),
        `Provision on the secured part = ${rupees(security)} × ${rate}% = ${rupees(onSecured)}`,
        totalLine('Total provision', [unsecured, onSecured]),
      ],
      mistakes: [
        [(balance * rate) / 100, `You applied ${rate}% to the whole advance. The unsecured part needs 100%.`],
        [onSecured, 'You provided for the secured part alone.'],
        [unsecured, 'You provided for the unsecured part alone.'],
        [security + (unsecured * rate) / 100, 'You swapped the rates for the secured and unsecured parts.'],
        [unsecured + (balance * rate) / 100, `You counted the unsecured part twice, in full and again at ${rate}%.`],
      ],
    };
  },
});

export const tariffReturnOnEquity = defineFamily({
  draw: (dice) => ({
    cost: dice.between(400, 4000, 200),
    share: dice.oneOf([35, 40, 45]),
    rate: dice.oneOf([14, 15, 15.5, 16.5]),
  }),
  pose({ cost, share, rate }) {
    const returnOn = (part: number) => (cost * part * rate) / 10_000;
    const equity = (cost * 30) / 100;
    return {
      stem: `A power project costs ${crore(cost)}, of which ${share}% is met by equity. The return allowed on equity is ${rate}%. Under the CERC debt-equity norm, what yearly return on equity enters the tariff, ignoring tax?`,
      unit: crore,
      calculation: `${cost} * 30 / 100 * ${rate} / 100`,
      working: [
        'Equity above 30% of the capital cost is treated as a loan.',
        `Equity recognised, in crore = ${rupees(cost)} × 30% = ${crore(equity)}`,
        `Return, in crore = ${rupees(equity)} × ${rate}% = ${crore(returnOn(30))}`,
      ],
      mistakes: [
        [returnOn(share), 'You used the actual equity. Equity above 30% of the cost is treated as a loan.'],
        [returnOn(100), 'You allowed the return on the whole capital cost.'],
        [returnOn(70), 'You took 70% as equity. That is the share of debt.'],
        [returnOn(share - 30), 'You used the equity above the norm, which is the part treated as a loan.'],
        [returnOn(share * 0.3), 'You took 30% of the equity. The norm is 30% of the capital cost.'],
      ],
    };
  },
});

export const netClaimsIncurred = defineFamily({
  draw: (dice) => ({
    paid: dice.between(800_000, 1_600_000, 50_000),
    opening: dice.between(80_000, 240_000, 20_000),
    closing: dice.between(80_000, 240_000, 20_000),
    survey: dice.between(25_000, 55_000, 10_000),
    recovered: dice.between(90_000, 210_000, 20_000),
  }),
  pose({ paid, opening, closing, survey, recovered }) {
    const amounts = [paid, survey, -recovered, closing, -opening];
    const net = totalOf(amounts);
    return {
      stem: `A fire insurer paid claims of ${rupees(paid)} and surveyors' fees on them of ${rupees(survey)}, and recovered ${rupees(recovered)} from reinsurers. Outstanding claims opened at ${rupees(opening)} and closed at ${rupees(closing)}. What are its net claims incurred?`,
      unit: wholeRupees,
      calculation: sumOf(amounts),
      working: [
        'Add the costs of settlement and closing outstanding claims. Deduct recoveries and opening outstanding claims.',
        totalLine('Net claims incurred', amounts),
      ],
      mistakes: [
        [net + 2 * (opening - closing), 'You swapped the opening and closing outstanding claims.'],
        [net - survey, "You left out the surveyors' fees, which are part of the cost of claims."],
        [net + recovered, 'You did not deduct what the reinsurers bore.'],
        [net + opening, "You did not deduct the opening outstanding claims, which were last year's expense."],
        [net - closing, 'You left out the claims still outstanding at the year end.'],
      ],
    };
  },
});

export const netPremiumEarned = defineFamily({
  draw: (dice) => ({
    direct: dice.between(2_000_000, 3_600_000, 100_000),
    ceded: dice.between(200_000, 500_000, 50_000),
    opening: dice.between(600_000, 1_100_000, 50_000),
  }),
  pose({ direct, ceded, opening }) {
    const net = direct - ceded;
    const closing = net / 2;
    return {
      stem: `A fire insurer writes premiums of ${rupees(direct)} and cedes ${rupees(ceded)} to reinsurers. Its reserve for unexpired risks opened at ${rupees(opening)} and is to close at 50% of net premium. What is the net premium earned?`,
      unit: wholeRupees,
      calculation: `(${direct} - ${ceded}) * (1 - 50 / 100) + ${opening}`,
      working: [
        totalLine('Net premium', [direct, -ceded]),
        `Closing reserve = ${rupees(net)} × 50% = ${rupees(closing)}`,
        totalLine('Net premium earned', [net, opening, -closing]),
      ],
      mistakes: [
        [net - closing, 'You left out the opening reserve, which is earned this year.'],
        [net, 'This is the net premium written, before the change in the reserve.'],
        [direct / 2 + opening, 'You did not deduct the premium ceded.'],
        [net + closing - opening, 'You swapped the opening and closing reserves.'],
        [net + opening - direct / 2, 'You based the closing reserve on gross premium.'],
      ],
    };
  },
});
