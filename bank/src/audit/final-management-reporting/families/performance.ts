import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const costOfExtraPower = defineFamily({
  draw(dice) {
    const [oldOutput, oldUse, oldTariff] = [
      dice.between(8000, 12_000, 1000),
      dice.between(70, 90, 5),
      dice.between(5, 7),
    ];
    return {
      oldOutput,
      oldUse,
      oldTariff,
      output: oldOutput + dice.between(1000, 3000, 500),
      use: oldUse + dice.between(4, 10, 2),
      tariff: oldTariff + dice.oneOf([0.5, 1, 2]),
    };
  },
  pose({ oldOutput, oldUse, oldTariff, output, use, tariff }) {
    const [oldPower, power] = [oldOutput * oldUse, output * use];
    const extra = power - output * oldUse;
    return {
      stem: `Last year a mill made ${figure(oldOutput)} tonnes with ${figure(oldPower)} kWh, at ${rupees(oldTariff)} a kWh. This year it made ${figure(output)} tonnes with ${figure(power)} kWh, at ${rupees(tariff)}. How much would it have saved this year by keeping last year's energy efficiency?`,
      unit: wholeRupees,
      calculation: `(${power} - ${output} * ${oldPower} / ${oldOutput}) * ${tariff}`,
      working: [
        `Last year's kWh a tonne = ${figure(oldPower)} ÷ ${figure(oldOutput)} = ${oldUse}`,
        `Extra kWh this year = ${figure(power)} − ${figure(output)} × ${oldUse} = ${figure(extra)}`,
        `Saving = ${figure(extra)} × ${rupees(tariff)} = ${wholeRupees(extra * tariff)}`,
      ],
      mistakes: [
        [(power - oldPower) * tariff, 'You compared total consumption, without allowing for the higher output.'],
        [power * tariff - oldPower * oldTariff, 'That is the whole rise in the bill, with output and tariff mixed in.'],
        [extra * oldTariff, "You priced the extra power at last year's tariff."],
        [(use - oldUse) * oldOutput * tariff, "You applied the extra use a tonne to last year's output."],
        [power * (tariff - oldTariff), 'That is the effect of the tariff, not of efficiency.'],
      ],
    };
  },
});

export const salesToRestoreProfit = defineFamily({
  draw(dice) {
    const sales = dice.between(6_000_000, 18_000_000, 600_000);
    const [share, rise] = [dice.oneOf([40, 50, 60]), dice.oneOf([10, 20, 25])];
    const needed = (sales * (100 - share)) / (100 - (share * (100 + rise)) / 100);
    return needed % 1000 === 0 ? { sales, share, rise, fixed: dice.between(1_200_000, 2_000_000, 200_000) } : null;
  },
  pose({ sales, share, rise, fixed }) {
    const variable = (sales * share) / 100;
    const contribution = sales - variable;
    const ratio = 100 - (share * (100 + rise)) / 100;
    const salesFor = (amount: number) => (amount * 100) / ratio;
    return {
      stem: `A division has sales of ${rupees(sales)}, variable costs of ${rupees(variable)} and fixed costs of ${rupees(fixed)}. Variable cost a unit will rise by ${rise}%, and prices cannot be raised. What sales should the Board be told are needed to keep the present profit?`,
      unit: wholeRupees,
      calculation: `(${sales} - ${variable}) / (1 - ${variable} * (1 + ${rise} / 100) / ${sales})`,
      working: [
        `Contribution to be kept = ${rupees(sales)} − ${rupees(variable)} = ${rupees(contribution)}`,
        `New profit-volume ratio = 100% − ${share}% × ${figure(1 + rise / 100)} = ${percent(ratio)}`,
        `Sales needed = ${rupees(contribution)} ÷ ${percent(ratio)} = ${wholeRupees(salesFor(contribution))}`,
      ],
      mistakes: [
        [sales + (variable * rise) / 100, 'You added the extra cost to sales, as if prices could be raised.'],
        [salesFor(fixed), 'That is the new break-even point, which leaves no profit.'],
        [salesFor(contribution - fixed), 'You covered the profit, but not the fixed costs.'],
        [salesFor(contribution + fixed), 'You added fixed costs to the contribution, which already covers them.'],
        [(contribution * 100) / (100 - share - rise), `You cut the profit-volume ratio by ${rise} percentage points.`],
      ],
    };
  },
});
