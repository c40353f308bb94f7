import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees } from '@cma/bank/units.ts';
import {
  annuityFactor,
  discountFactor,
  factorText,
  presentValue,
  presentValueSum,
  quoteFactors,
} from '@cma/bank/figures/discounting.ts';
import { preciseRupees } from '@cma/bank/figures/preciseRupees.ts';

const FACE = 1000;
const inYears = measure('years', 2);

export const halfYearlyBondValue = defineFamily({
  draw(dice) {
    const [coupon, rate] = [dice.between(7, 13), dice.between(8, 14, 2)];
    return coupon === rate ? null : { coupon, rate, years: dice.between(4, 8), premium: dice.oneOf([5, 8, 10]) };
  },
  pose({ coupon, rate, years, premium }) {
    const [interest, repaid] = [(FACE * coupon) / 200, FACE + (FACE * premium) / 100];
    const [annuity, last] = [annuityFactor(rate / 2, years * 2), discountFactor(rate / 2, years * 2)];
    const [yearlyAnnuity, yearlyLast] = [annuityFactor(rate, years), discountFactor(rate, years)];
    const value = interest * annuity + repaid * last;
    return {
      stem: `A ${rupees(FACE)} bond carries a coupon of ${percent(coupon)} a year, paid half-yearly, and a payment has just been made. It will be redeemed in ${years} years at a premium of ${percent(premium)}. Investors require ${percent(rate)} a year, compounded half-yearly. The annuity and single-sum factors are ${factorText(annuity)} and ${factorText(last)} for ${years * 2} periods at ${percent(rate / 2)}, and ${factorText(yearlyAnnuity)} and ${factorText(yearlyLast)} for ${years} periods at ${percent(rate)}. What is the bond worth?`,
      unit: rupees,
      calculation: `${interest} * ${annuity} + ${repaid} * ${last}`,
      working: [
        'With half-yearly coupons, halve the coupon and the required rate, and double the number of periods.',
        `Half-yearly coupon = ${rupees(FACE)} × ${percent(coupon)} ÷ 2 = ${rupees(interest)}`,
        `Redemption value = ${rupees(FACE)} × (1 + ${percent(premium)}) = ${rupees(repaid)}`,
        `Value = ${rupees(interest)} × ${factorText(annuity)} + ${rupees(repaid)} × ${factorText(last)} = ${rupees(value)}`,
      ],
      mistakes: [
        [
          interest * yearlyAnnuity + repaid * yearlyLast,
          'You halved the coupon but used the yearly factors. Halve the rate and double the periods too.',
        ],
        [value + interest * annuity, "You used a full year's coupon for each half-year. Halve it."],
        [interest * annuity + repaid, 'You did not discount the redemption value.'],
        [value + interest, 'You included the coupon just paid. A buyer today does not receive it.'],
        [interest * annuity + FACE * last, 'You redeemed the bond at par. The holder also receives the premium.'],
      ],
    };
  },
});

export const macaulayDuration = defineFamily({
  draw(dice) {
    const [coupon, rate] = [dice.between(7, 14), dice.between(7, 15)];
    return coupon === rate ? null : { coupon, rate, years: dice.between(3, 5) };
  },
  pose({ coupon, rate, years }) {
    const interest = (FACE * coupon) / 100;
    const flows = Array.from({ length: years }, (_, index) => (index + 1 === years ? FACE + interest : interest));
    const timed = flows.map((flow, index) => flow * (index + 1));
    const [price, weighted] = [presentValue(flows, rate), presentValue(timed, rate)];
    const duration = weighted / price;
    const timedSum = flows
      .map((flow, index) => `${index + 1} × ${rupees(flow * discountFactor(rate, index + 1))}`)
      .join(' + ');
    return {
      stem: `A ${rupees(FACE)} bond pays a coupon of ${percent(coupon)} at each year end and will be redeemed at par in ${years} years. Its yield to maturity is ${percent(rate)}. ${quoteFactors(rate, years)} What is its Macaulay duration?`,
      unit: inYears,
      calculation: `(${presentValueSum(timed, rate)}) / (${presentValueSum(flows, rate)})`,
      working: [
        "Duration is the average time to the bond's cash flows, each weighted by its present value.",
        `Price = ${presentValueSum(flows, rate, rupees)} = ${rupees(price)}`,
        `Present values weighted by year = ${timedSum} = ${rupees(weighted)}`,
        `Duration = ${rupees(weighted)} ÷ ${rupees(price)} = ${inYears(duration)}`,
      ],
      mistakes: [
        [duration / (1 + rate / 100), 'You went on to divide by one plus the yield. That is the modified duration.'],
        [years, 'You gave the time to maturity. Coupons come earlier, so duration is shorter.'],
        [
          presentValue(timed, 0) / presentValue(flows, 0),
          'You weighted the years by undiscounted cash flows. Use present values.',
        ],
        [weighted / FACE, 'You divided by the face value. The weights must add up to the price.'],
        [(years + 1) / 2, 'You took a simple average of the years. Weight each by the present value received in it.'],
      ],
    };
  },
});

export const bondPriceChange = defineFamily({
  draw(dice) {
    const duration = dice.between(5, 8, 0.2);
    return {
      price: dice.between(880, 1120, 20),
      duration,
      convexity: Math.round(duration ** 2) + dice.between(3, 9),
      rate: dice.between(7, 12),
      rise: dice.oneOf([-2, -1.5, -1, 1, 1.5, 2]),
    };
  },
  pose({ price, duration, convexity, rate, rise }) {
    const shift = Math.abs(rise) / 100;
    const modified = duration / (1 + rate / 100);
    const [slope, curve] = [price * modified * shift, (price * convexity * shift ** 2) / 2];
    // Convexity always favours the holder: it trims a fall in price and adds to a rise.
    const [way, operator, move] = rise > 0 ? [-1, '−', 'fall'] : [1, '+', 'rise'];
    const change = slope + way * curve;
    return {
      stem: `A ${rupees(FACE)} bond with yearly coupons is priced at ${rupees(price)} to yield ${percent(rate)}. Its Macaulay duration is ${figure(duration)} years and its convexity is ${convexity}. The yield ${rise > 0 ? 'rises' : 'falls'} by ${figure(shift * 10_000)} basis points. By how much will the price ${move}, allowing for both duration and convexity? Take the convexity effect as half of convexity times the square of the change in yield.`,
      unit: rupees,
      calculation: `${price} * (${duration} / (1 + ${rate} / 100) * ${shift} ${operator} ${convexity} * ${shift} ^ 2 / 2)`,
      working: [
        'Modified duration gives the straight-line change in price. Convexity then makes a fall smaller and a rise larger.',
        `Modified duration = ${figure(duration)} ÷ (1 + ${percent(rate)}) = ${figure(modified, 5)}`,
        `Duration effect = ${rupees(price)} × ${figure(modified, 5)} × ${shift} = ${preciseRupees(slope)}`,
        `Convexity effect = ${rupees(price)} × ${convexity} × ${shift}^2 ÷ 2 = ${preciseRupees(curve)}`,
        `The ${move} in price = ${preciseRupees(slope)} ${operator} ${preciseRupees(curve)} = ${rupees(change)}`,
      ],
      mistakes: [
        [
          price * duration * shift + way * curve,
          'You used the Macaulay duration. Divide it by one plus the yield first.',
        ],
        [slope, 'You stopped at the duration effect. Adjust it for convexity.'],
        [slope - way * curve, 'You applied convexity the wrong way. It always works in favour of the holder.'],
        [slope + 2 * way * curve, 'You did not halve the convexity term.'],
        [
          (change * FACE) / price,
          'You applied the percentage change to the face value. It applies to the market price.',
        ],
      ],
    };
  },
});
