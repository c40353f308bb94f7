import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, variance, wholeRupees } from '@cma/bank/units.ts';
import { kg, units } from '@cma/bank/figures/quantities.ts';

export const outputFromUsageVariance = defineFamily({
  draw: (dice) => ({
    output: dice.between(1000, 3000, 100),
    each: dice.between(2, 5),
    price: dice.between(20, 60, 10),
    savedUnits: dice.oneOf([-200, -150, -100, 100, 150, 200]),
  }),
  pose({ output, each, price, savedUnits }) {
    const saved = savedUnits * each;
    const used = output * each - saved;
    const operator = saved > 0 ? '+' : '−';
    return {
      stem: `A product's standard is ${kg(each)} of material at ${rupees(price)} a kg. Last month ${kg(used)} were used, and the usage variance was ${variance(saved * price)}. How many units were made?`,
      unit: units,
      calculation: `(${used} ${operator} ${Math.abs(saved) * price} / ${price}) / ${each}`,
      working: [
        'The variance, at the standard price, gives the gap between actual usage and the standard for the output.',
        `Material ${saved > 0 ? 'saved' : 'wasted'} = ${rupees(Math.abs(saved) * price)} ÷ ${rupees(price)} = ${kg(Math.abs(saved))}`,
        `Output = (${figure(used)} ${operator} ${figure(Math.abs(saved))}) ÷ ${each} = ${units(output)}`,
      ],
      mistakes: [
        [
          (used - saved) / each,
          `You reversed the variance. Actual usage was ${saved > 0 ? 'under' : 'over'} the standard.`,
        ],
        [used / each, 'You assumed that each unit took its standard quantity.'],
        [output * each, 'You stopped at the standard quantity in kg. Divide by the standard for a unit.'],
        [used / each + saved, 'You treated the gap in kg as a number of units.'],
      ],
    };
  },
});

export const spendingFromOverheadVariances = defineFamily({
  draw: (dice) => ({
    budget: dice.between(8000, 15_000, 1000),
    rate: dice.between(20, 50, 5),
    extra: dice.oneOf([-1500, -1000, 1000, 1500]),
    over: dice.oneOf([-1, 1]) * dice.between(12_000, 28_000, 4000),
  }),
  pose({ budget, rate, extra, over }) {
    const [planned, absorbed] = [budget * rate, (budget + extra) * rate];
    const [word, operator] = over > 0 ? ['over', '−'] : ['under', '+'];
    return {
      stem: `Fixed overhead was budgeted at ${rupees(planned)} for ${units(budget)}. Output was ${units(budget + extra)}, and standard absorption costing showed a total fixed overhead variance of ${variance(over)}. How much was actually spent?`,
      unit: wholeRupees,
      calculation: `${planned} / ${budget} * ${budget + extra} ${operator} ${Math.abs(over)}`,
      working: [
        `The total variance is the overhead ${word}-absorbed.`,
        `Absorbed = ${rupees(planned)} ÷ ${figure(budget)} × ${figure(budget + extra)} = ${rupees(absorbed)}`,
        `Spent = ${rupees(absorbed)} ${operator} ${rupees(Math.abs(over))} = ${wholeRupees(absorbed - over)}`,
      ],
      mistakes: [
        [planned - over, 'You applied the variance to the budget, as if it were the expenditure variance.'],
        [absorbed + over, `You reversed the variance. Overhead was ${word}-absorbed.`],
        [absorbed, 'You stopped at the overhead absorbed.'],
        [planned, 'You assumed that fixed overhead must equal its budget.'],
      ],
    };
  },
});

export const buyersShareOfVariance = defineFamily({
  draw(dice) {
    const standard = dice.between(40, 90, 5);
    const market = standard + dice.between(6, 14, 2);
    const allowed = dice.between(4000, 9000, 500);
    return {
      standard,
      market,
      paid: market + dice.oneOf([-5, -4, -3, 2, 3]),
      allowed,
      bought: allowed + dice.between(300, 800, 100),
    };
  },
  pose({ standard, market, paid, allowed, bought }) {
    return {
      stem: `A material's standard price is ${rupees(standard)} a kg, but a world shortage took the market price to ${rupees(market)}. The firm bought and used ${kg(bought)} at ${rupees(paid)}, for output that should take ${kg(allowed)}. What price variance fairly measures the buyer's performance?`,
      unit: variance,
      calculation: `(${market} - ${paid}) * ${bought}`,
      working: [
        'The rise in the market is a planning variance. The buyer answers for the operational variance, against the market price.',
        `Operational price variance = (${rupees(market)} − ${rupees(paid)}) × ${figure(bought)} = ${variance((market - paid) * bought)}`,
      ],
      mistakes: [
        [(standard - paid) * bought, 'You used the original standard, which blames the buyer for the shortage.'],
        [(standard - market) * allowed, 'You found a planning variance, which the buyer cannot control.'],
        [(market - paid) * allowed, 'You used the standard quantity. A price variance is on the quantity bought.'],
        [
          market * allowed - paid * bought,
          "You found the whole operational variance, which includes the factory's usage.",
        ],
      ],
    };
  },
});

export const gainFromMarketShare = defineFamily({
  draw(dice) {
    const [market, share] = [dice.between(200_000, 600_000, 100_000), dice.between(10, 20, 2)];
    return {
      market,
      share,
      actualMarket: (market * dice.oneOf([80, 90, 110, 120])) / 100,
      actualShare: share + dice.oneOf([-3, -2, 2, 3]),
      margin: dice.between(20, 60, 10),
    };
  },
  pose({ market, share, actualMarket, actualShare, margin }) {
    const [budget, sold, par] = [
      (market * share) / 100,
      (actualMarket * actualShare) / 100,
      (actualMarket * share) / 100,
    ];
    return {
      stem: `A firm budgeted to sell ${units(budget)} in a market of ${figure(market)}, at a contribution of ${rupees(margin)} each. It sold ${figure(sold)} in a market of ${figure(actualMarket)}. Taking the market's actual size as given, what variance shows how it fared against its rivals?`,
      unit: variance,
      calculation: `(${sold} - ${budget} / ${market} * ${actualMarket}) * ${margin}`,
      working: [
        `Sales at the budgeted share = ${figure(budget)} ÷ ${figure(market)} × ${figure(actualMarket)} = ${units(par)}`,
        `Market share variance = (${figure(sold)} − ${figure(par)}) × ${rupees(margin)} = ${variance((sold - par) * margin)}`,
      ],
      mistakes: [
        [
          (sold - budget) * margin,
          "You found the whole volume variance, which includes the change in the market's size.",
        ],
        [(par - budget) * margin, 'You found the market size variance, which all rivals shared.'],
        [
          ((actualShare - share) / 100) * market * margin,
          'You applied the change in share to the budgeted market. Use the actual market.',
        ],
        [
          ((actualShare - share) / 100) * sold * margin,
          "You applied the change in share to the firm's own sales. It is a share of the market.",
        ],
      ],
    };
  },
});

export const marginFromSalesMix = defineFamily({
  draw(dice) {
    const [budget, plain] = [dice.between(5000, 10_000, 1000), dice.between(20, 40, 5)];
    return {
      budget,
      sold: budget + dice.oneOf([-1000, 500, 1000]),
      share: dice.oneOf([30, 40, 60]),
      shift: dice.oneOf([-600, -400, 400, 600]),
      plain,
      premium: plain + dice.between(20, 50, 10),
    };
  },
  pose({ budget, sold, share, shift, plain, premium }) {
    const [plannedX, parX] = [(budget * share) / 100, (sold * share) / 100];
    const mix = shift * (premium - plain);
    const quantity = ((sold - budget) * (share * premium + (100 - share) * plain)) / 100;
    return {
      stem: `The budget was ${units(plannedX)} of X and ${figure(budget - plannedX)} of Y, with standard margins of ${rupees(premium)} and ${rupees(plain)}. Sales were ${figure(parX + shift)} of X and ${figure(sold - parX - shift)} of Y. What margin variance arose because the units actually sold were not in the budgeted proportions?`,
      unit: variance,
      calculation: `(${parX + shift} - ${sold} * ${plannedX} / ${budget}) * (${premium} - ${plain})`,
      working: [
        `X's budgeted share of actual sales = ${figure(sold)} × ${percent(share)} = ${units(parX)}`,
        'Each unit of X above or below that takes the place of a unit of Y, or gives way to one.',
        `Mix variance = (${figure(parX + shift)} − ${figure(parX)}) × (${rupees(premium)} − ${rupees(plain)}) = ${variance(mix)}`,
      ],
      mistakes: [
        [
          mix + quantity,
          'You compared actual with budgeted units. That is the volume variance, which includes the change in the total.',
        ],
        [quantity, 'You found the quantity variance, which holds the mix as budgeted.'],
        [shift * premium, 'You valued the shift in X but not the opposite shift in Y.'],
        [(mix * budget) / sold, 'You applied the change in proportions to the budgeted total. Use the actual total.'],
      ],
    };
  },
});
