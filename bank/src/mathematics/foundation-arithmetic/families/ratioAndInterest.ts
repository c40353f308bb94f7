import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const linkedRatioShare = defineFamily({
  draw(dice) {
    const [a, b, c, d] = [dice.between(2, 7), dice.between(2, 7), dice.between(2, 7), dice.between(2, 9)];
    const reducible = (p: number, q: number) => [2, 3, 5, 7].some((prime) => p % prime === 0 && q % prime === 0);
    if (b === c || reducible(a, b) || reducible(c, d)) return null;
    return { a, b, c, d, profit: dice.between(60_000, 480_000, 10_000) };
  },
  pose({ a, b, c, d, profit }) {
    const parts = a * c + b * c + b * d;
    const link = "Make Y's term the same in both ratios before you join them.";
    return {
      stem: `A profit of ${rupees(profit)} is divided among X, Y and Z so that X : Y is ${a} : ${b} and Y : Z is ${c} : ${d}. What does Z receive, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${profit} * ${b * d} / ${parts}`,
      working: [
        `Two ratios can be joined only when the shared term is the same in both. Multiply X : Y by ${c} and Y : Z by ${b}.`,
        `X : Y : Z is ${a * c} : ${b * c} : ${b * d}`,
        `Total parts = ${a * c} + ${b * c} + ${b * d} = ${parts}`,
        `Z's share = ${rupees(profit)} × ${b * d} ÷ ${parts} = ${wholeRupees((profit * b * d) / parts)}`,
      ],
      mistakes: [
        [(profit * d) / (a + b + d), `You used ${a} : ${b} : ${d}. ${link}`],
        [(profit * a * c) / parts, `That is X's share. Z has ${b * d} of the ${parts} parts.`],
        [(profit * b * c) / parts, `That is Y's share. Z has ${b * d} of the ${parts} parts.`],
        [(profit * d) / (c + d), 'You divided the whole profit between Y and Z. X has a share too.'],
        [(profit * d) / (a + b + c + d), `You added all four terms to get the total parts. ${link}`],
      ],
    };
  },
});

export const interestCompoundedWithinYear = defineFamily({
  draw: (dice) => ({
    principal: dice.between(20_000, 200_000, 5000),
    rate: dice.oneOf([8, 10, 12, 16]),
    years: dice.between(2, 3),
    timesAYear: dice.oneOf([2, 4]),
  }),
  pose({ principal, rate, years, timesAYear }) {
    const [periodRate, periods] = [rate / timesAYear, years * timesAYear];
    const interest = (at: number, times: number) => principal * ((1 + at / 100) ** times - 1);
    const answer = interest(periodRate, periods);
    const often = timesAYear === 2 ? 'half-yearly' : 'quarterly';
    return {
      stem: `${rupees(principal)} is lent for ${years} years at ${rate}% a year, compounded ${often}. What is the compound interest, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${principal} * ((1 + ${periodRate} / 100) ^ ${periods} - 1)`,
      working: [
        `With ${often} compounding, divide the yearly rate by ${timesAYear} and multiply the years by ${timesAYear}: ${periodRate}% for ${periods} periods.`,
        `Amount = ${rupees(principal)} × ${figure(1 + periodRate / 100, 3)}^${periods} = ${wholeRupees(principal + answer)}`,
        `Interest = ${wholeRupees(principal + answer)} − ${rupees(principal)} = ${wholeRupees(answer)}`,
      ],
      mistakes: [
        [interest(rate, years), `You compounded once a year. Interest is added ${often}.`],
        [(principal * rate * years) / 100, 'That is simple interest. Here the interest itself earns interest.'],
        [interest(periodRate, years), `You divided the rate, but used ${years} periods. There are ${periods}.`],
        [principal + answer, 'That is the amount. Take off the principal to get the interest.'],
        [interest(rate, periods), `You charged the yearly rate in every period. Each period earns ${periodRate}%.`],
      ],
    };
  },
});

export const ordinaryAnnuityValue = defineFamily({
  draw: (dice) => ({
    payment: dice.between(5000, 60_000, 1000),
    rate: dice.oneOf([6, 8, 10, 12]),
    years: dice.between(3, 6),
    atEnd: dice.oneOf([true, false]),
  }),
  pose({ payment, rate, years, atEnd }) {
    const i = rate / 100;
    const growth = (1 + i) ** years;
    const future = (payment * (growth - 1)) / i;
    const present = future / growth;
    const [answer, shift] = atEnd ? [future, growth] : [present, 1 / growth];
    const power = `${figure(1 + i)}^${years}`;
    const factor = atEnd ? `(${power} − 1) ÷ ${i}` : `(1 − 1 ÷ ${power}) ÷ ${i}`;
    const moved = atEnd ? 'compounded' : 'discounted';
    return {
      stem: `${rupees(payment)} is paid at the end of each year for ${years} years. Interest is ${rate}% a year, compounded yearly. What is the ${atEnd ? 'accumulated value of this annuity just after the last payment' : 'present value of this annuity'}, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `${payment} * ${factor}`,
      working: [
        `Each payment is ${moved} for a different number of years. The annuity factor ${atEnd ? '((1 + i)^n − 1) ÷ i' : '(1 − 1 ÷ (1 + i)^n) ÷ i'} adds them all up.`,
        `Annuity factor = ${factor} = ${figure(answer / payment, 6)}`,
        `Value = ${rupees(payment)} × ${figure(answer / payment, 6)} = ${wholeRupees(answer)}`,
      ],
      mistakes: [
        atEnd
          ? [present, 'That is the present value. The question asks what the payments grow to.']
          : [future, 'That is the accumulated value. The question asks what the payments are worth today.'],
        [payment * years, `You only added the payments. Each has to be ${moved}.`],
        [answer * (1 + i), 'You placed the payments at the start of each year. They are made at the end.'],
        [payment * years * shift, `You ${moved} every payment for the full ${years} years. Each has its own period.`],
        atEnd
          ? [
              (future - payment) / (1 + i),
              `You counted ${years - 1} payments. The final payment counts, though it earns no interest.`,
            ]
          : [
              present - payment / growth,
              `You counted ${years - 1} payments. The one at the end of year ${years} counts too.`,
            ],
      ],
    };
  },
});

const seconds = (value: number) => `${fixed(1)(value)} seconds`;

export const trainsCrossing = defineFamily({
  draw: (dice) => ({
    fastLength: dice.between(120, 300, 10),
    slowLength: dice.between(100, 300, 10),
    fast: dice.between(66, 108, 6),
    slow: dice.between(24, 48, 6),
    opposite: dice.oneOf([true, false]),
  }),
  pose({ fastLength, slowLength, fast, slow, opposite }) {
    const length = fastLength + slowLength;
    const [relative, reversed] = opposite ? [fast + slow, fast - slow] : [fast - slow, fast + slow];
    const speed = `${fast} ${opposite ? '+' : '−'} ${slow}`;
    const rule = opposite
      ? 'In opposite directions the speeds are added.'
      : 'In the same direction the speeds are subtracted.';
    const time = (metres: number, kmph: number) => (metres * 3.6) / kmph;
    return {
      stem: `A train ${fastLength} m long runs at ${fast} km/h. Another, ${slowLength} m long, runs at ${slow} km/h on a parallel track in the ${opposite ? 'opposite' : 'same'} direction. How long does the faster train take to pass the slower one completely?`,
      unit: seconds,
      calculation: `${length} / ((${speed}) * 5 / 18)`,
      working: [
        `To pass completely, the trains must cover both their lengths at their relative speed. ${rule}`,
        `Distance = ${fastLength} + ${slowLength} = ${measure('m')(length)}`,
        `Relative speed in metres a second = (${speed}) × 5 ÷ 18 = ${figure(relative / 3.6, 4)}`,
        `Time = ${length} ÷ ${figure(relative / 3.6, 4)} = ${seconds(time(length, relative))}`,
      ],
      mistakes: [
        [time(length, reversed), `You ${opposite ? 'subtracted' : 'added'} the speeds. ${rule}`],
        [time(fastLength, relative), "You used only the faster train's length. Both lengths must be covered."],
        [time(length, fast), 'You treated the slower train as standing still. Use the relative speed.'],
        [time(length, slow), "You used only the slower train's speed. Use the relative speed."],
        [length / relative, 'You divided metres by km/h. Multiply the speed by 5/18 to get metres a second.'],
      ],
    };
  },
});
