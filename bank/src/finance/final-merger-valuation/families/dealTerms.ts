import { defineFamily } from '@cma/bank/family.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';
import { figure, fixed, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${fixed(1)(value)} crore`;
const eachShare: Unit = (value) => `₹${fixed(2)(value)}`;
const swap: Unit = (value) => `${fixed(2)(value)} shares`;

export const highestPricePerShare = defineFamily({
  draw(dice) {
    const rate = dice.oneOf([10, 12, 15]);
    return {
      shares: dice.oneOf([2, 4, 5]),
      price: dice.between(120, 300, 20),
      savings: rate * dice.between(2, 4),
      rate,
      cost: dice.between(40, 100, 20),
    };
  },
  pose({ shares, price, savings, rate, cost }) {
    const synergy = (savings * 100) / rate;
    return {
      stem: `A target's ${shares} crore shares are fairly priced at ${rupees(price)} each. A buyer would save ₹${savings} crore a year for ever, after spending ₹${cost} crore at once on integration, both after tax. The discount rate is ${rate}%. At what cash price for a share would the buyer just break even?`,
      unit: wholeRupees,
      calculation: `${price} + (${savings} * 100 / ${rate} - ${cost}) / ${shares}`,
      working: [
        'The buyer breaks even when the premium equals the net synergy.',
        `Net synergy = ${savings} ÷ ${rate}% − ${cost} = ₹${figure(synergy - cost)} crore`,
        `Highest price = ${price} + ${figure(synergy - cost)} ÷ ${shares} = ${wholeRupees(price + (synergy - cost) / shares)}`,
      ],
      mistakes: [
        [price + synergy / shares, 'You left out the cost of integration.'],
        [price + (synergy + cost) / shares, 'You added the cost of integration. It lowers what the buyer can pay.'],
        [(synergy - cost) / shares, 'You stopped at the premium. Add the stand-alone price.'],
        [
          price + (savings - cost) / shares,
          "You counted one year's savings. Capitalise them, since they last for ever.",
        ],
        [price + synergy - cost, "You did not spread the net synergy over the target's shares."],
      ],
    };
  },
});

export const gainFromShareOffer = defineFamily({
  draw(dice) {
    const [price, issued] = [dice.between(100, 300, 50), dice.between(2, 5)];
    const offer = price * issued;
    return {
      shares: dice.oneOf([20, 25]) - issued,
      price,
      issued,
      target: (offer * dice.oneOf([80, 90])) / 100,
      synergy: (offer * dice.between(50, 70, 10)) / 100,
    };
  },
  pose({ shares, price, issued, target, synergy }) {
    const [own, total] = [shares * price, shares + issued];
    const [combined, premium] = [own + target + synergy, issued * price - target];
    const gain = (combined * shares) / total - own;
    return {
      stem: `An acquirer's ${shares} crore shares are worth ${rupees(price)} each before any deal. It issues ${issued} crore new shares to buy a target worth ₹${figure(target)} crore. The synergy has a present value of ₹${figure(synergy)} crore. How much do the acquirer's original shareholders gain?`,
      unit: crore,
      calculation: `(${shares} * ${price} + ${target} + ${synergy}) * ${shares} / (${shares} + ${issued}) - ${shares} * ${price}`,
      working: [
        'In a share deal, each side gets its fraction of the combined firm.',
        `Combined value = ${figure(own)} + ${figure(target)} + ${figure(synergy)} = ₹${figure(combined)} crore`,
        `Gain = ${figure(combined)} × ${shares} ÷ ${total} − ${figure(own)} = ${crore(gain)}`,
      ],
      mistakes: [
        [synergy - premium, 'You costed the new shares at the old price. They share in the gain from the merger.'],
        [synergy, 'You gave them the whole synergy, though the sellers take part of it.'],
        [(synergy * shares) / total, 'You shared out the synergy, but ignored the premium in the terms.'],
        [synergy - gain, "You found the gain of the target's shareholders."],
        [premium, 'You found the premium offered at the old share price.'],
      ],
    };
  },
});

export const highestExchangeRatio = defineFamily({
  draw(dice) {
    const [shares, targetShares] = [dice.between(20, 40, 5), dice.oneOf([5, 8, 10])];
    return {
      earnings: shares * dice.oneOf([20, 25]),
      shares,
      targetEarnings: targetShares * dice.between(8, 14),
      targetShares,
      synergy: targetShares * dice.between(2, 4),
    };
  },
  pose({ earnings, shares, targetEarnings, targetShares, synergy }) {
    const [own, brought] = [earnings / shares, (targetEarnings + synergy) / targetShares];
    const theirs = targetEarnings / targetShares;
    return {
      stem: `An acquirer earns ₹${figure(earnings)} lakh on ${shares} lakh shares, and a target ₹${targetEarnings} lakh on ${targetShares} lakh shares. Merging will add ₹${synergy} lakh to yearly earnings after tax. At most how many shares can the acquirer give for each of the target's without lowering its own EPS?`,
      unit: swap,
      calculation: `(${targetEarnings} + ${synergy}) / ${targetShares} / (${earnings} / ${shares})`,
      working: [
        "Each new share must bring earnings equal to the acquirer's present EPS.",
        `Acquirer's EPS = ${figure(earnings)} ÷ ${shares} = ${rupees(own)}`,
        `Earnings brought by each target share = (${targetEarnings} + ${synergy}) ÷ ${targetShares} = ${rupees(brought)}`,
        `Highest ratio = ${figure(brought)} ÷ ${figure(own)} = ${swap(brought / own)}`,
      ],
      mistakes: [
        [theirs / own, 'You left out the synergy, which lets the acquirer offer more.'],
        [(targetEarnings + synergy) / earnings, 'You compared total earnings. Compare earnings for each share.'],
        [own / brought, 'You turned the ratio upside down.'],
        [(targetEarnings + synergy) / own, "You stopped at the lakhs of new shares. Divide by the target's shares."],
        [
          (theirs * shares) / (earnings + synergy),
          'You credited the synergy to the acquirer. That gives the lowest ratio that the target can accept.',
        ],
      ],
    };
  },
});

export const priceAfterMerger = defineFamily({
  draw(dice) {
    const [eps, multiple, targetMultiple] = [dice.between(10, 20, 2), dice.oneOf([15, 20]), dice.oneOf([8, 10])];
    const targetPrice = (eps * multiple * dice.oneOf([40, 50, 60])) / 100;
    const targetEps = targetPrice / targetMultiple;
    if (!Number.isInteger(targetEps)) return null;
    return {
      shares: dice.between(10, 20, 2),
      eps,
      price: eps * multiple,
      targetShares: dice.oneOf([5, 10]),
      targetEps,
      targetPrice,
    };
  },
  pose({ shares, eps, price, targetShares, targetEps, targetPrice }) {
    const [earnings, issued] = [shares * eps + targetShares * targetEps, (targetShares * targetPrice) / price];
    const [merged, multiple] = [earnings / (shares + issued), price / eps];
    return {
      stem: `An acquirer has ${shares} lakh shares, with EPS of ${rupees(eps)} and a price of ${rupees(price)}. A target has ${targetShares} lakh, with EPS of ${rupees(targetEps)} and a price of ${rupees(targetPrice)}. They exchange shares at market prices, with no synergy. If the acquirer keeps its P/E ratio, what will its share price be?`,
      unit: wholeRupees,
      calculation: `(${shares} * ${eps} + ${targetShares} * ${targetEps}) / (${shares} + ${targetShares} * ${targetPrice} / ${price}) * ${price} / ${eps}`,
      working: [
        `New shares = ${targetShares} × ${targetPrice} ÷ ${price} = ${figure(issued)} lakh`,
        `Merged EPS = (${shares} × ${eps} + ${targetShares} × ${targetEps}) ÷ ${figure(shares + issued)} = ${figure(merged, 4)}`,
        `Price = ${figure(merged, 4)} × (${price} ÷ ${eps}) = ${wholeRupees(merged * multiple)}`,
      ],
      mistakes: [
        [
          (earnings / (shares + targetShares)) * multiple,
          "You added the two companies' shares, as if the exchange were one for one.",
        ],
        [(merged * targetPrice) / targetEps, "You applied the target's P/E ratio."],
        [price, 'You kept the old EPS. Buying earnings at a lower P/E raises it.'],
        [(earnings / shares) * multiple, 'You left out the new shares.'],
        [(eps + targetEps) * multiple, 'You added the two figures of EPS. Divide total earnings by total shares.'],
      ],
    };
  },
});

export const earningsAfterCashDeal = defineFamily({
  draw(dice) {
    const targetEarnings = dice.between(100, 200, 20);
    return {
      earnings: dice.between(300, 600, 50),
      shares: dice.oneOf([20, 25, 40]),
      targetEarnings,
      targetShares: dice.oneOf([5, 8, 10]),
      price: targetEarnings * dice.oneOf([10, 15]),
      rate: dice.between(8, 12),
      tax: drawTaxRate(dice),
    };
  },
  pose({ earnings, shares, targetEarnings, targetShares, price, rate, tax }) {
    const [both, interest] = [earnings + targetEarnings, (price * rate) / 100];
    const net = afterTax(interest, tax);
    return {
      stem: `After tax, an acquirer earns ₹${earnings} lakh on ${shares} lakh shares, and a target ₹${targetEarnings} lakh on ${targetShares} lakh shares. The acquirer buys the whole target for ₹${figure(price)} lakh in cash, borrowed at ${rate}%. Interest is deductible, and tax is ${tax}%. With no synergy, what is its new EPS?`,
      unit: eachShare,
      calculation: `(${earnings} + ${targetEarnings} - ${price} * ${rate} / 100 * (100 - ${tax}) / 100) / ${shares}`,
      working: [
        'A cash deal adds interest, and no shares.',
        `Interest after tax = ${figure(price)} × ${rate}% × (1 − ${tax}%) = ₹${figure(net)} lakh`,
        `EPS = (${earnings} + ${targetEarnings} − ${figure(net)}) ÷ ${shares} = ${eachShare((both - net) / shares)}`,
      ],
      mistakes: [
        [(both - interest) / shares, 'You left out the tax saved on the interest.'],
        [(both - net) / (shares + targetShares), "You added the target's shares, but its holders were paid in cash."],
        [both / shares, 'You left out the interest on the loan.'],
        [(both - interest + net) / shares, 'You deducted the tax saved on the interest, not the interest after tax.'],
        [(earnings - net) / shares, "You left out the target's earnings."],
      ],
    };
  },
});
