import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, round, rupees } from '@cma/bank/units.ts';

export const valueOfRight = defineFamily({
  draw(dice) {
    const [held, offer] = [dice.between(2, 5), dice.between(60, 200, 10)];
    return { held, offer, price: offer + held * (held + 1) * dice.between(2, 5) };
  },
  pose({ held, offer, price }) {
    const exRights = (held * price + offer) / (held + 1);
    return {
      stem: `A share is quoted at ${rupees(price)} cum-rights. One new share is offered at ${rupees(offer)} for every ${held} held. What is the theoretical value of the right attached to each existing share?`,
      unit: rupees,
      calculation: `(${price} - ${offer}) / (${held} + 1)`,
      working: [
        `Ex-rights price = (${held} × ${rupees(price)} + ${rupees(offer)}) ÷ ${held + 1} = ${rupees(exRights)}`,
        `Value of the right = ${rupees(price)} − ${rupees(exRights)} = ${rupees(price - exRights)}`,
      ],
      mistakes: [
        [
          (price - offer) / held,
          'You spread the discount over the old shares alone. With a cum-rights price, count the new share too.',
        ],
        [price - offer, 'You gave the whole discount on a new share. It is spread over the old and new shares.'],
        [exRights, 'You stopped at the ex-rights price. The right is worth the fall to that price.'],
        [
          (price - exRights) / held,
          'You divided the fall in price by the shares held. The fall is already for one share.',
        ],
        [exRights - offer, 'You gave the gain on one new share. It takes several existing shares to claim it.'],
      ],
    };
  },
});

export const netAssetValue = defineFamily({
  draw(dice) {
    const cost = dice.between(200, 400, 20);
    return {
      cost,
      market: cost + dice.between(50, 150, 10),
      cash: dice.between(22, 40, 2),
      liabilities: dice.between(10, 20, 2),
      units: dice.oneOf([8, 10, 20, 25]),
    };
  },
  pose({ cost, market, cash, liabilities, units }) {
    const net = market + cash - liabilities;
    return {
      stem: `A mutual fund scheme with ${units} crore units holds investments that cost ₹${cost} crore and are now worth ₹${market} crore. It has cash of ₹${cash} crore and owes ₹${liabilities} crore. What is its NAV per unit?`,
      unit: rupees,
      calculation: `(${market} + ${cash} - ${liabilities}) / ${units}`,
      working: [
        `Net assets at market value, in ₹ crore = ${market} + ${cash} − ${liabilities} = ${figure(net)}`,
        `NAV per unit = ${figure(net)} ÷ ${units} = ${rupees(net / units)}`,
      ],
      mistakes: [
        [(cost + cash - liabilities) / units, 'You took the investments at cost. NAV uses their market value.'],
        [(market + cash) / units, 'You did not deduct the liabilities.'],
        [(market + cash + liabilities) / units, 'You added the liabilities. They reduce the net assets.'],
        [(market - liabilities) / units, "You left out the cash. It is one of the scheme's assets."],
      ],
    };
  },
});

export const treasuryBillYield = defineFamily({
  draw(dice) {
    const days = dice.oneOf([91, 182]);
    return { days, price: round(100 - (dice.between(1.3, 2.5, 0.02) * days) / 91, 2) };
  },
  pose({ days, price }) {
    const discount = round(100 - price, 2);
    const once = (discount / price) * 100;
    return {
      stem: `A ${days}-day treasury bill of ₹100 is bought at issue for ${rupees(price)}. What is its annual yield, at simple interest on a 365-day year?`,
      unit: percent,
      calculation: `(100 - ${price}) / ${price} * 365 / ${days} * 100`,
      working: [
        `Discount earned = ₹100 − ${rupees(price)} = ${rupees(discount)}`,
        `Yield = ${rupees(discount)} ÷ ${rupees(price)} × 365 ÷ ${days} × 100 = ${percent((once * 365) / days)}`,
      ],
      mistakes: [
        [(discount * 365) / days, 'You divided the discount by the face value. The yield is on the price paid.'],
        [once, "You stopped at the return for the bill's own term. Scale it up to a year."],
        [
          ((100 / price) ** (365 / days) - 1) * 100,
          'You compounded the return. The question asks for simple interest.',
        ],
        [(once * days) / 365, 'You turned the time fraction upside down. Multiply by 365 and divide by the days.'],
      ],
    };
  },
});
