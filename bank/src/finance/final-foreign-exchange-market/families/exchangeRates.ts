import { defineFamily } from '@cma/bank/family.ts';
import { directed, figure, fixed, percent, round, rupees, wholeRupees } from '@cma/bank/units.ts';

export const rupeesThroughDollar = defineFamily({
  draw(dice) {
    const [dollarBid, poundBid] = [dice.between(80, 88), dice.between(1.2, 1.32, 0.02)];
    return {
      pounds: dice.between(1000, 5000, 500),
      dollarBid,
      dollarAsk: dollarBid + 2,
      poundBid,
      poundAsk: round(poundBid + 0.06, 2),
      buying: dice.oneOf([true, false]),
    };
  },
  pose({ pounds, dollarBid, dollarAsk, poundBid, poundAsk, buying }) {
    const [dollar, otherDollar, pound, otherPound] = buying
      ? [dollarAsk, dollarBid, poundAsk, poundBid]
      : [dollarBid, dollarAsk, poundBid, poundAsk];
    const rule = buying
      ? 'She buys dollars and then pounds, each at the higher rate.'
      : 'She sells pounds and then dollars, each at the lower rate.';
    return {
      stem: `A money changer quotes the dollar at ₹${dollarBid}/${dollarAsk} and the pound at $${fixed(2)(poundBid)}/${fixed(2)(poundAsk)}. At these rates, how many rupees does a traveller ${buying ? 'pay to buy' : 'get by selling'} £${figure(pounds)}?`,
      unit: wholeRupees,
      calculation: `${pounds} * ${pound} * ${dollar}`,
      working: [
        rule,
        `Rupees = ${figure(pounds)} × ${fixed(2)(pound)} × ${rupees(dollar)} = ${wholeRupees(pounds * pound * dollar)}`,
      ],
      mistakes: [
        [pounds * otherPound * otherDollar, `You took the dealer's side of both quotes. ${rule}`],
        [pounds * otherPound * dollar, 'You took the wrong side of the quote for the pound.'],
        [pounds * pound * otherDollar, 'You took the wrong side of the quote for the dollar.'],
        [
          (pounds * dollar) / pound,
          'You divided the rates. Rupees a dollar times dollars a pound gives rupees a pound.',
        ],
      ],
    };
  },
});

export const yearlyForwardPremium = defineFamily({
  draw(dice) {
    const spot = dice.between(80, 88);
    return { spot, forward: round(spot + dice.between(1.5, 3, 0.1), 2), months: dice.oneOf([4, 6, 9]) };
  },
  pose({ spot, forward, months }) {
    const forPeriod = ((forward - spot) / spot) * 100;
    const yearly = (forPeriod * 12) / months;
    return {
      stem: `The dollar is ${rupees(spot)} spot and ${rupees(forward)} for ${months} months forward. As a simple yearly rate, how much dearer is the forward dollar than the spot dollar?`,
      unit: percent,
      calculation: `(${forward} - ${spot}) / ${spot} * 12 / ${months} * 100`,
      working: [
        "The dollar's forward premium is measured on the spot rate, and scaled to a year.",
        `Premium = (${rupees(forward)} − ${rupees(spot)}) ÷ ${rupees(spot)} × 12 ÷ ${months} × 100 = ${percent(yearly)}`,
      ],
      mistakes: [
        [(yearly * spot) / forward, "You divided by the forward rate. That gives the rupee's discount."],
        [forPeriod, `You gave the premium for ${months} months. Scale it to a year.`],
        [(forPeriod * months) / 12, 'You scaled by months over 12. Multiply by 12 over the months.'],
        [((forward - spot) * 12) / months, 'You gave the yearly premium in rupees. Divide it by the spot rate.'],
      ],
    };
  },
});

export const coveredArbitrageGain = defineFamily({
  draw(dice) {
    const [spot, home, abroad] = [dice.between(80, 88), dice.between(7, 10), dice.between(3, 5)];
    const forward = round((spot * (200 + home)) / (200 + abroad) + dice.between(0.4, 1.2, 0.2), 1);
    return { dollars: dice.between(100_000, 500_000, 100_000), spot, forward, home, abroad };
  },
  pose({ dollars, spot, forward, home, abroad }) {
    const unit = directed(wholeRupees, 'gain', 'loss');
    const [loan, deposit] = [dollars * spot, dollars * (1 + abroad / 200)];
    const owed = loan * (1 + home / 200);
    return {
      stem: `The dollar is ${rupees(spot)} spot and ${rupees(forward)} six months forward. Simple yearly interest is ${percent(home)} on rupees and ${percent(abroad)} on dollars. A bank borrows ${rupees(loan)} to invest in dollars for six months, taking no exchange risk. What is its result at the end?`,
      unit,
      calculation: `${loan} / ${spot} * (1 + ${abroad} / 200) * ${forward} - ${loan} * (1 + ${home} / 200)`,
      working: [
        'This is covered interest arbitrage: buy dollars spot, deposit them, and sell the proceeds forward.',
        `Dollars at maturity = ${figure(loan)} ÷ ${spot} × (1 + ${percent(abroad)} ÷ 2) = ${figure(deposit)}`,
        `Loan to repay = ${rupees(loan)} × (1 + ${percent(home)} ÷ 2) = ${rupees(owed)}`,
        `Result = ${figure(deposit)} × ${rupees(forward)} − ${rupees(owed)} = ${unit(deposit * forward - owed)}`,
      ],
      mistakes: [
        [
          dollars * (1 + abroad / 100) * forward - loan * (1 + home / 100),
          "You used a full year's interest. The deal lasts six months.",
        ],
        [deposit * spot - owed, 'You compared the interest rates alone. The dollars are sold at the forward rate.'],
        [deposit * forward - loan, 'You left out the interest on the rupee loan.'],
        [dollars * (forward - spot), 'You took the forward premium alone. Allow for the interest earned and paid.'],
      ],
    };
  },
});
