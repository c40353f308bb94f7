import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';

const LAKH = 100_000;

export const claimAfterAverage = defineFamily({
  draw(dice) {
    const value = dice.between(40, 100, 20);
    return {
      value,
      insured: (value * dice.oneOf([60, 70, 75, 80])) / 100,
      damage: dice.between(12, 22, 2),
      salvage: dice.between(2, 4),
      excess: dice.oneOf([25_000, 50_000]),
    };
  },
  pose({ value, insured, damage, salvage, excess }) {
    const [loss, covered] = [(damage - salvage) * LAKH, insured / value];
    return {
      stem: `Machinery worth ₹${value} lakh is insured for ₹${insured} lakh, subject to average. Fire wrecks machines worth ₹${damage} lakh, and the owner keeps salvage worth ₹${salvage} lakh. An excess of ${rupees(excess)} is deducted last. What does the insurer pay?`,
      unit: wholeRupees,
      calculation: `(${damage} - ${salvage}) * ${LAKH} * ${insured} / ${value} - ${excess}`,
      working: [
        `Loss = ${rupees(damage * LAKH)} − ${rupees(salvage * LAKH)} = ${rupees(loss)}`,
        'The machinery is under-insured, so the owner bears a share of the loss.',
        `Claim = ${rupees(loss)} × ${insured} ÷ ${value} − ${rupees(excess)} = ${wholeRupees(loss * covered - excess)}`,
      ],
      mistakes: [
        [loss - excess, 'You did not apply average. It applies even when the loss is below the sum insured.'],
        [damage * LAKH * covered - excess, 'You did not deduct the salvage.'],
        [loss * covered, 'You did not deduct the excess.'],
        [
          (damage * covered - salvage) * LAKH - excess,
          'You took the salvage off after average. It reduces the loss before average.',
        ],
        [loss * (1 - covered) - excess, 'You used the uninsured share of the value.'],
      ],
    };
  },
});

export const rateableContribution = defineFamily({
  draw(dice) {
    const total = dice.between(50, 150, 25);
    const own = (total * dice.oneOf([32, 40, 60, 68])) / 100;
    return {
      value: (total * 4) / 5,
      own,
      other: total - own,
      burglary: dice.between(10, 40, 10),
      loss: dice.between(6, 15),
    };
  },
  pose({ value, own, other, burglary, loss }) {
    const amount = loss * LAKH;
    return {
      stem: `Stock worth ₹${value} lakh is insured against fire with Kaveri for ₹${own} lakh and with Tapti for ₹${other} lakh, on like terms with average. It is insured against burglary with Beas for ₹${burglary} lakh. A fire destroys ₹${loss} lakh of it. What does Kaveri finally bear?`,
      unit: wholeRupees,
      calculation: `${amount} * ${own} / (${own} + ${other})`,
      working: [
        'The two fire policies together cover the full value, and contribute rateably. The burglary policy does not respond.',
        `Kaveri's share = ${rupees(amount)} × ${own} ÷ (${own} + ${other}) = ${wholeRupees((amount * own) / (own + other))}`,
      ],
      mistakes: [
        [
          (amount * own) / (own + other + burglary),
          'You brought in the burglary policy, which covers a different peril.',
        ],
        [(amount * other) / (own + other), "You found Tapti's share."],
        [amount / 2, 'You split the loss equally between the fire insurers. They share by their sums insured.'],
        [
          (amount * own) / value,
          "You treated Kaveri's policy as standing alone. The two would then pay more than the loss.",
        ],
        [amount, 'You put the whole loss on Kaveri, but Tapti must contribute.'],
      ],
    };
  },
});
