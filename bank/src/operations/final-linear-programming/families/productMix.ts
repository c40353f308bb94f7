import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';

export const bestPlanWithTwoLimits = defineFamily({
  // Contributions are built from positive shadow prices, so the best corner is where both limits bind.
  draw(dice) {
    const [machineX, labourY] = [dice.between(2, 4), dice.between(2, 4)];
    const [machineWorth, labourWorth] = [dice.between(10, 40, 5), dice.between(10, 40, 5)];
    return {
      x: dice.between(120, 480, 120),
      y: dice.between(120, 480, 120),
      machineX,
      labourY,
      marginX: machineX * machineWorth + labourWorth,
      marginY: machineWorth + labourY * labourWorth,
    };
  },
  pose({ x, y, machineX, labourY, marginX, marginY }) {
    const [machine, labour] = [machineX * x + y, x + labourY * y];
    const [onlyX, onlyY] = [(machine / machineX) * marginX, (labour / labourY) * marginY];
    return {
      stem: `X contributes ${rupees(marginX)} and takes ${machineX} machine hours and 1 labour hour. Y contributes ${rupees(marginY)} and takes 1 machine hour and ${labourY} labour hours. There are ${figure(machine)} machine hours and ${figure(labour)} labour hours, and demand is ample. What is the greatest total contribution?`,
      unit: wholeRupees,
      calculation: `${x} * ${marginX} + ${y} * ${marginY}`,
      working: [
        'The two resources rank the products differently, so solve both limits together.',
        `Units of X = (${labourY} × ${figure(machine)} − ${figure(labour)}) ÷ (${machineX} × ${labourY} − 1) = ${x}`,
        `Units of Y = ${figure(machine)} − ${machineX} × ${x} = ${y}`,
        `The other corners give ${wholeRupees(onlyX)} from X alone and ${wholeRupees(onlyY)} from Y alone.`,
        `Contribution = ${x} × ${rupees(marginX)} + ${y} × ${rupees(marginY)} = ${wholeRupees(x * marginX + y * marginY)}`,
      ],
      mistakes: [
        [
          onlyY,
          'You ranked by machine hours and made Y alone. With two scarce resources, test the corner where both bind.',
        ],
        [onlyX, 'You ranked by labour hours and made X alone. That leaves labour idle.'],
        [machine * marginY, 'You gave all the machine hours to Y. There is not enough labour for that.'],
        [labour * marginX, 'You gave all the labour hours to X. There are not enough machine hours for that.'],
      ],
    };
  },
});
