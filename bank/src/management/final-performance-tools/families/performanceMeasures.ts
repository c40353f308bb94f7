import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, type Unit } from '@cma/bank/units.ts';

const share: Unit = (value) => `${fixed(1)(value)}%`;
const minutes: Unit = (value) => `${fixed(2)(value)} minutes`;
const perMillion = measure('per million');
const SHIFT = 480;

export const returnOnNetAssets = defineFamily({
  draw: (dice) => ({
    profit: dice.between(18, 42, 3),
    sales: dice.between(320, 500, 20),
    plant: dice.between(100, 160, 10),
    current: dice.between(70, 110, 10),
    owed: dice.between(20, 50, 10),
  }),
  pose({ profit, sales, plant, current, owed }) {
    const net = plant + current - owed;
    return {
      stem: `A company with no long-term debt earns ₹${profit} crore after tax on sales of ₹${sales} crore. It has fixed assets of ₹${plant} crore, current assets of ₹${current} crore and current liabilities of ₹${owed} crore. What is its RONA?`,
      unit: share,
      calculation: `${profit} / (${plant} + ${current} - ${owed}) * 100`,
      working: [
        'Return on net assets sets profit against fixed assets plus net working capital.',
        `Net assets = ${plant} + ${current} − ${owed} = ₹${net} crore`,
        `RONA = ${profit} ÷ ${net} = ${share((profit / net) * 100)}`,
      ],
      mistakes: [
        [(profit / (plant + current)) * 100, 'You used total assets. Deduct the current liabilities.'],
        [(profit / sales) * 100, 'You found the net profit margin.'],
        [(profit / plant) * 100, 'You left net working capital out of the net assets.'],
        [(profit / (plant - owed)) * 100, 'You deducted the current liabilities but left out the current assets.'],
        [(profit / (plant + current + owed)) * 100, 'You added the current liabilities. Deduct them.'],
      ],
    };
  },
});

export const defectsPerMillion = defineFamily({
  draw(dice) {
    const faulty = dice.between(40, 120, 10);
    return {
      forms: dice.oneOf([2000, 2500, 4000, 5000]),
      fields: dice.oneOf([4, 5, 8]),
      faulty,
      errors: faulty + dice.between(20, 60, 10),
    };
  },
  pose({ forms, fields, faulty, errors }) {
    const chances = forms * fields;
    return {
      stem: `An audit of ${figure(forms)} invoices finds ${errors} wrong entries, spread over ${faulty} invoices. Each invoice has ${fields} entries that can be wrong. What defect rate should a Six Sigma team use to look up the sigma level, allowing for every chance of error?`,
      unit: perMillion,
      calculation: `${errors} / (${forms} * ${fields}) * 1000000`,
      working: [
        'The sigma level rests on defects per million opportunities (DPMO).',
        `Opportunities = ${figure(forms)} × ${fields} = ${figure(chances)}`,
        `DPMO = ${errors} ÷ ${figure(chances)} × 10,00,000 = ${perMillion((errors / chances) * 1e6)}`,
      ],
      mistakes: [
        [(errors / forms) * 1e6, 'You divided by the invoices. Divide by the opportunities for error.'],
        [(faulty / forms) * 1e6, 'You found defective invoices per million invoices.'],
        [(faulty / chances) * 1e6, 'You counted the faulty invoices. Count every wrong entry.'],
        [(errors / chances) * 1e5, 'You multiplied by one lakh. A million is ten lakh.'],
        [(errors / (faulty * fields)) * 1e6, 'You counted the opportunities in the faulty invoices alone.'],
      ],
    };
  },
});

export const upperControlLimit = defineFamily({
  draw: (dice) => ({ mean: dice.between(20, 40, 2), deviation: dice.between(3, 6), size: dice.oneOf([16, 25, 36]) }),
  pose({ mean, deviation, size }) {
    const error = deviation / Math.sqrt(size);
    return {
      stem: `A stable packing process takes ${mean} minutes an order on average, with a standard deviation of ${deviation} minutes. Each day, the average time of ${size} orders is plotted on a three-sigma chart. Above what figure does a point signal an assignable cause?`,
      unit: minutes,
      calculation: `${mean} + 3 * ${deviation} / sqrt(${size})`,
      working: [
        'The chart plots sample means, so its limits use the standard error.',
        `Standard error = ${deviation} ÷ √(${size}) = ${figure(error, 4)}`,
        `Upper control limit = ${mean} + 3 × ${figure(error, 4)} = ${minutes(mean + 3 * error)}`,
      ],
      mistakes: [
        [mean + 3 * deviation, 'You used the spread of single orders. Averages vary less.'],
        [mean + 3 * deviation * error, 'You used the variance in place of the standard deviation.'],
        [mean + (3 * deviation) / size, 'You divided by the sample size. Divide by its square root.'],
        [mean + error, 'You added one standard error. The limit lies at three.'],
        [mean - 3 * error, 'You found the lower control limit.'],
        [
          mean + 6 * error,
          "You added the chart's whole width of six standard errors. Each limit lies three from the mean.",
        ],
      ],
    };
  },
});

export const equipmentEffectiveness = defineFamily({
  draw(dice) {
    const [breaks, down, speed] = [dice.oneOf([30, 40, 60, 80]), dice.between(40, 80, 10), dice.oneOf([10, 20, 30])];
    const made = ((SHIFT - breaks - down) * speed * dice.oneOf([70, 80, 90])) / 100;
    return { breaks, down, speed, made, rejects: speed * dice.between(12, 26, 2) };
  },
  pose({ breaks, down, speed, made, rejects }) {
    const [planned, running, good] = [SHIFT - breaks, SHIFT - breaks - down, made - rejects];
    const [availability, performance, quality] = [running / planned, made / (running * speed), good / made];
    const overall = availability * performance * quality * 100;
    return {
      stem: `A ${SHIFT}-minute shift includes ${breaks} minutes of breaks, when no output is planned. A press rated at ${speed} parts a minute breaks down for ${down} minutes. It makes ${figure(made)} parts, of which ${rejects} are rejected. What is its OEE?`,
      unit: share,
      calculation: `(${made} - ${rejects}) / ((${SHIFT} - ${breaks}) * ${speed}) * 100`,
      working: [
        `Availability = ${running} ÷ ${planned} = ${figure(availability, 4)}`,
        `Performance = ${figure(made)} ÷ (${running} × ${speed}) = ${figure(performance, 4)}`,
        `Quality = ${figure(good)} ÷ ${figure(made)} = ${figure(quality, 4)}`,
        `Overall equipment effectiveness = ${figure(availability, 4)} × ${figure(performance, 4)} × ${figure(quality, 4)} = ${share(overall)}`,
      ],
      mistakes: [
        [((availability + performance + quality) / 3) * 100, 'You averaged the three rates. Multiply them.'],
        [(overall * planned) / SHIFT, 'You counted the breaks as lost time. Start from the planned time.'],
        [overall * availability, 'You measured performance over the planned time, which counts the breakdown twice.'],
        [overall / quality, 'You counted the rejects as good output.'],
        [overall / performance, 'You left out the loss from running below the rated speed.'],
      ],
    };
  },
});
