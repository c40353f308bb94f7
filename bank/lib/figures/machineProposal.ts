import type { Dice } from '../family.ts';
import { percent, rupees } from '../units.ts';
import { afterTax, drawTaxRate } from './afterTax.ts';

/** A machine depreciated on a straight line. `earnings` is its yearly profit before depreciation and tax. */
interface MachineProposal {
  cost: number;
  scrap: number;
  life: number;
  earnings: number;
  tax: number;
}

export function drawMachine(dice: Dice): MachineProposal {
  const life = dice.between(5, 8);
  const depreciation = dice.between(100_000, 300_000, 20_000);
  const scrap = dice.between(60_000, 200_000, 20_000);
  const earnings = depreciation + (depreciation * dice.between(9, 18)) / 10;
  return { cost: depreciation * life + scrap, scrap, life, earnings, tax: drawTaxRate(dice) };
}

/** The opening of a stem, and the yearly figures that every appraisal of the machine starts from. */
export function appraiseMachine({ cost, scrap, life, earnings, tax }: MachineProposal) {
  const depreciation = (cost - scrap) / life;
  const profit = afterTax(earnings - depreciation, tax);
  const inflow = profit + depreciation;
  return {
    depreciation,
    profit,
    inflow,
    facts: `A machine costs ${rupees(cost)}, lasts ${life} years and will then be sold at its book value of ${rupees(scrap)}. It earns ${rupees(earnings)} a year before depreciation and tax. Straight-line depreciation is allowed for tax, which is ${percent(tax)}.`,
    profitSteps: [
      `Depreciation = (${rupees(cost)} − ${rupees(scrap)}) ÷ ${life} = ${rupees(depreciation)}`,
      `Profit after tax = (${rupees(earnings)} − ${rupees(depreciation)}) × (1 − ${percent(tax)}) = ${rupees(profit)}`,
    ],
    inflowStep: `Yearly cash inflow = ${rupees(profit)} + ${rupees(depreciation)} = ${rupees(inflow)}`,
  };
}
