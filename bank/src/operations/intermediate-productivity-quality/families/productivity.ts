import { defineFamily } from '@cma/bank/family.ts';
import { hours, units } from '@cma/bank/figures/quantities.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { figure, fixed, rupees, type Unit } from '@cma/bank/units.ts';

const ratio = fixed(2);
const rate: Unit = (value) => `${fixed(1)(value)} units`;

export const labourProductivity = defineFamily({
  draw(dice) {
    const workers = dice.oneOf([5, 10, 15, 20, 25]);
    const shift = dice.oneOf([6, 8]);
    const rejected = workers * shift * dice.between(0.5, 2, 0.5);
    return { workers, shift, rejected, made: rejected + workers * shift * dice.between(10, 24, 0.5) };
  },
  pose({ workers, shift, made, rejected }) {
    const good = made - rejected;
    const worked = workers * shift;
    return {
      stem: `In a shift of ${hours(shift)}, ${workers} workers make ${units(made)}, of which ${rejected} are rejected. What is their productivity, in good units for each labour hour?`,
      unit: rate,
      calculation: `(${made} - ${rejected}) / (${workers} * ${shift})`,
      working: [
        `Labour input = ${workers} × ${shift} = ${hours(worked)}`,
        `Productivity = (${figure(made)} − ${rejected}) ÷ ${worked} = ${rate(good / worked)}`,
      ],
      mistakes: [
        [made / worked, 'You counted the rejects as output. Deduct them first.'],
        [good / workers, 'You found the output of a worker for the whole shift. Divide by the hours too.'],
        [good / shift, "You found the whole team's output in an hour. Divide by the workers too."],
        [rejected / worked, 'You divided the rejects by the labour hours. Use the good units.'],
      ],
    };
  },
});

export const totalProductivity = defineFamily({
  draw(dice) {
    const labour = dice.between(20_000, 60_000, 5000);
    const materials = dice.between(40_000, 120_000, 10_000);
    const other = dice.between(10_000, 40_000, 5000);
    return { labour, materials, other, output: ((labour + materials + other) * dice.between(12, 19)) / 10 };
  },
  pose({ labour, materials, other, output }) {
    const inputs = [labour, materials, other];
    const input = totalOf(inputs);
    return {
      stem: `Output worth ${rupees(output)} used labour of ${rupees(labour)}, materials of ${rupees(materials)} and other inputs of ${rupees(other)}. What is the total productivity?`,
      unit: ratio,
      calculation: `${output} / ${sumOf(inputs)}`,
      working: [
        totalLine('Total input', inputs),
        `Total productivity = ${rupees(output)} ÷ ${rupees(input)} = ${ratio(output / input)}`,
      ],
      mistakes: [
        [input / output, 'You divided input by output. Output goes on top.'],
        [output / labour, 'You divided by labour alone, which gives a partial measure.'],
        [output / materials, 'You divided by materials alone, which gives a partial measure.'],
        [output / (labour + materials), 'You left out the other inputs. Total productivity counts them all.'],
        [(output - input) / input, 'You divided the surplus by the input. Use the whole output.'],
      ],
    };
  },
});
