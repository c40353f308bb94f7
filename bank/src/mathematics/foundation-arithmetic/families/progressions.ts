import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, rupees } from '@cma/bank/units.ts';
import { listed } from '@cma/bank/figures/observations.ts';

const whole = fixed(0);

export const arithmeticProgressionSum = defineFamily({
  draw: (dice) => ({
    start: dice.between(500, 3000, 100),
    step: dice.between(50, 300, 50),
    months: dice.between(10, 24),
  }),
  pose({ start, step, months }) {
    const last = start + (months - 1) * step;
    const sum = (count: number) => (count * (2 * start + (count - 1) * step)) / 2;
    return {
      stem: `A loan is repaid in ${months} monthly instalments. The opening instalment is ${rupees(start)}, and each later one is ${rupees(step)} more than the one before it. How much is paid in all?`,
      unit: rupees,
      calculation: `${months} / 2 * (2 * ${start} + (${months} - 1) * ${step})`,
      working: [
        'The instalments form an arithmetic progression. Its sum is the number of terms times the average of its two end terms.',
        `Last instalment = ${rupees(start)} + (${months} − 1) × ${rupees(step)} = ${rupees(last)}`,
        `Total = ${months} × (${rupees(start)} + ${rupees(last)}) ÷ 2 = ${rupees(sum(months))}`,
      ],
      mistakes: [
        [(months * (2 * start + months * step)) / 2, `You counted ${months} increases. There are only ${months - 1}.`],
        [2 * sum(months), 'You multiplied by n instead of n ÷ 2.'],
        [(months * last) / 2, 'You used a in place of 2a. The sum is n ÷ 2 × (2a + (n − 1)d).'],
        [
          months * start + (months - 1) * step,
          'You counted each increase for one month only. It stays in every later instalment.',
        ],
        [sum(months - 1), `You added ${months - 1} instalments. There are ${months}.`],
      ],
    };
  },
});

const orders = measure('orders');

export const geometricProgressionSum = defineFamily({
  draw: (dice) => ({ start: dice.between(3, 40), ratio: dice.oneOf([2, 3]), months: dice.between(5, 8) }),
  pose({ start, ratio, months }) {
    const sum = (count: number) => (start * (ratio ** count - 1)) / (ratio - 1);
    const last = start * ratio ** (months - 1);
    return {
      stem: `A new online shop gets ${start} orders in its opening month, and the number ${ratio === 2 ? 'doubles' : 'triples'} every month after that. How many orders does it get in all in ${months} months, counting the opening month?`,
      unit: orders,
      calculation: `${start} * (${ratio} ^ ${months} - 1) / (${ratio} - 1)`,
      working: [
        'The monthly orders form a geometric progression, whose sum is a × (r^n − 1) ÷ (r − 1).',
        `r^n = ${ratio}^${months} = ${ratio ** months}`,
        `Total = ${start} × (${ratio ** months} − 1) ÷ (${ratio} − 1) = ${orders(sum(months))}`,
      ],
      mistakes: [
        [last, `That is month ${months} alone. The question asks for the total of all the months.`],
        [sum(months - 1), 'You used the power n − 1, which belongs to the nth term. The sum uses the power n.'],
        [sum(months + 1), `You added ${months + 1} months. The opening month is one of the ${months}.`],
        [
          (months * (start + last)) / 2,
          'You averaged the two end terms. That works only for an arithmetic progression.',
        ],
        [ratio > 2 ? start * (ratio ** months - 1) : NaN, 'You did not divide by r − 1.'],
      ],
    };
  },
});

export const arithmeticProgressionTerm = defineFamily({
  draw: (dice) => ({ start: dice.between(2, 25), step: dice.between(3, 9), place: dice.between(9, 20) }),
  pose({ start, step, place }) {
    const answer = start + (place - 1) * step;
    return {
      stem: `What is the ${place}th term of the arithmetic progression ${listed([start, start + step, start + 2 * step])}, …?`,
      unit: whole,
      calculation: `${start} + (${place} - 1) * ${step}`,
      working: [
        `The nth term is a + (n − 1)d, and the common difference is ${step}.`,
        `Term = ${start} + (${place} − 1) × ${step} = ${whole(answer)}`,
      ],
      mistakes: [
        [answer + step, `You added the difference ${place} times. It is added ${place - 1} times.`],
        [answer - start, `You left out the opening term, ${start}.`],
        [step + (place - 1) * start, 'You swapped the opening term and the common difference.'],
        [(place * (start + answer)) / 2, `That is the sum of ${place} terms.`],
      ],
    };
  },
});

export const geometricProgressionTerm = defineFamily({
  draw: (dice) => ({ start: dice.between(2, 15), ratio: dice.between(2, 3), place: dice.between(5, 8) }),
  pose({ start, ratio, place }) {
    const multiplier = ratio ** (place - 1);
    return {
      stem: `What is the ${place}th term of the geometric progression ${listed([start, start * ratio, start * ratio ** 2])}, …?`,
      unit: whole,
      calculation: `${start} * ${ratio} ^ (${place} - 1)`,
      working: [
        `The common ratio is ${ratio}. The opening term is multiplied by it ${place - 1} times, that is, by ${figure(multiplier)}.`,
        `Term = ${start} × ${figure(multiplier)} = ${whole(start * multiplier)}`,
      ],
      mistakes: [
        [start * multiplier * ratio, `You raised the ratio to the power ${place}. The power is n − 1.`],
        [multiplier, `You did not multiply by the opening term, ${start}.`],
        [start * ratio * (place - 1), `You multiplied the ratio by ${place - 1} instead of raising it to that power.`],
        [(start * (ratio ** place - 1)) / (ratio - 1), `That is the sum of ${place} terms.`],
      ],
    };
  },
});
