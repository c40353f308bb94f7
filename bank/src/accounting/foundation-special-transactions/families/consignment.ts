import { defineFamily, type Dice } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

function drawDespatch(dice: Dice) {
  const sent = dice.between(500, 2000, 100);
  return { sent, cost: dice.between(80, 200, 10), freight: sent * dice.between(8, 24, 2) };
}

export const consignmentStock = defineFamily({
  draw(dice) {
    const despatch = drawDespatch(dice);
    const [unloading, selling] = [despatch.sent * dice.between(3, 9), despatch.sent * dice.between(5, 15)];
    return { ...despatch, unloading, selling, unsold: (despatch.sent * dice.between(10, 30, 5)) / 100 };
  },
  pose({ sent, cost, freight, unloading, selling, unsold }) {
    const costs = [sent * cost, freight, unloading];
    const valueWith = (expenses: number) => unsold * (cost + expenses / sent);
    return {
      stem: `X consigns ${figure(sent)} units costing ${rupees(cost)} each and pays freight of ${rupees(freight)}. The consignee pays ${rupees(unloading)} to bring them to the godown and ${rupees(selling)} for advertising, and sells ${figure(sent - unsold)} units. Net realisable value is above cost. What is the value of the unsold stock?`,
      unit: wholeRupees,
      calculation: `${sumOf(costs)} * ${unsold} / ${sent}`,
      working: [
        'Stock bears its share of the costs of bringing the goods to the godown, whoever paid them. Selling costs are left out.',
        totalLine('Cost of all the goods at the godown', costs),
        `Unsold units = ${figure(sent)} − ${figure(sent - unsold)} = ${figure(unsold)}`,
        `Stock = ${rupees(totalOf(costs))} × ${figure(unsold)} ÷ ${figure(sent)} = ${wholeRupees(valueWith(freight + unloading))}`,
      ],
      mistakes: [
        [valueWith(freight + unloading + selling), 'You included advertising. A selling cost is never added to stock.'],
        [valueWith(0), 'You used the bare cost of the goods. Add a share of the costs of reaching the godown.'],
        [valueWith(freight), "You left out the consignee's cost of bringing the goods to the godown. It counts too."],
        [valueWith(unloading), "You left out the consignor's freight. Stock bears its share of it."],
        [
          unsold * cost + freight + unloading,
          "You added the whole of the transport costs. Add only the unsold units' share.",
        ],
      ],
    };
  },
});

export const lossInTransit = defineFamily({
  draw(dice) {
    const despatch = drawDespatch(dice);
    const lost = (despatch.sent * dice.between(10, 20, 5)) / 100;
    const claim = (lost * despatch.cost * dice.between(40, 80, 10)) / 100;
    return { ...despatch, lost, claim, unloading: despatch.sent * dice.between(3, 9) };
  },
  pose({ sent, cost, freight, lost, claim, unloading }) {
    const loss = lost * (cost + freight / sent);
    return {
      stem: `X consigns ${figure(sent)} units costing ${rupees(cost)} each and pays freight of ${rupees(freight)}. An accident in transit destroys ${figure(lost)} units, and the insurer pays ${rupees(claim)}. The consignee pays ${rupees(unloading)} to unload the rest. What net abnormal loss goes to X's Profit and Loss Account?`,
      unit: wholeRupees,
      calculation: `(${sent} * ${cost} + ${freight}) * ${lost} / ${sent} - ${claim}`,
      working: [
        'Lost goods bear only the costs incurred up to the loss. The insurance claim is then deducted.',
        `Cost a unit = ${rupees(cost)} + ${rupees(freight)} ÷ ${figure(sent)} = ${rupees(loss / lost)}`,
        `Abnormal loss = ${figure(lost)} × ${rupees(loss / lost)} = ${rupees(loss)}`,
        totalLine('Net loss', [loss, -claim], wholeRupees),
      ],
      mistakes: [
        [
          loss - claim + (unloading * lost) / sent,
          'You added a share of unloading. The lost goods never reached the consignee.',
        ],
        [lost * cost - claim, 'You left out freight. It was spent on the lost units too.'],
        [loss, 'You ignored the insurance claim. Only the part not recovered goes to Profit and Loss.'],
        [lost * cost + freight - claim, "You added the whole freight. Add only the lost units' share."],
        [claim, 'You gave the amount recovered from the insurer. The loss is the part not recovered.'],
      ],
    };
  },
});

export const consigneeCommission = defineFamily({
  draw(dice) {
    const sales = dice.between(200_000, 600_000, 20_000);
    const [credit, invoiceValue] = [(sales * dice.between(30, 70, 10)) / 100, (sales * dice.between(70, 90, 5)) / 100];
    return {
      sales,
      credit,
      invoiceValue,
      ordinary: dice.between(4, 8),
      delCredere: dice.between(2, 3),
      overriding: dice.oneOf([10, 15, 20]),
    };
  },
  pose({ sales, credit, invoiceValue, ordinary, delCredere, overriding }) {
    const onSales = (sales * (ordinary + delCredere)) / 100;
    const onExcess = ((sales - invoiceValue) * overriding) / 100;
    const total = onSales + onExcess;
    return {
      stem: `A consignee sells goods with an invoice price of ${rupees(invoiceValue)} for ${rupees(sales)}, of which ${rupees(credit)} is on credit. Ordinary commission is ${ordinary}% and del credere commission is ${delCredere}%, both on total sales. Overriding commission is ${overriding}% of the excess of sales over invoice price. What is the total commission?`,
      unit: wholeRupees,
      calculation: `${sales} * (${ordinary} + ${delCredere}) / 100 + (${sales} - ${invoiceValue}) * ${overriding} / 100`,
      working: [
        'Work out each commission on the base that the agreement gives it.',
        `Ordinary and del credere = ${rupees(sales)} × (${ordinary}% + ${delCredere}%) = ${rupees(onSales)}`,
        `Overriding = (${rupees(sales)} − ${rupees(invoiceValue)}) × ${overriding}% = ${rupees(onExcess)}`,
        totalLine('Total commission', [onSales, onExcess], wholeRupees),
      ],
      mistakes: [
        [
          total - ((sales - credit) * delCredere) / 100,
          'You allowed del credere on credit sales only. Here it is on total sales.',
        ],
        [onSales, 'You left out the overriding commission on the excess over invoice price.'],
        [
          (invoiceValue * (ordinary + delCredere)) / 100 + onExcess,
          'You worked ordinary and del credere commission on invoice price. Use sales.',
        ],
        [
          onSales + (sales * overriding) / 100,
          'You allowed overriding commission on all sales. It is only on the excess.',
        ],
      ],
    };
  },
});

export const consigneeRemittance = defineFamily({
  draw: (dice) => ({
    sales: dice.between(80_000, 200_000, 10_000),
    rate: dice.oneOf([5, 8, 10]),
    expenses: dice.between(3000, 9000, 1000),
    advance: dice.between(20_000, 40_000, 5000),
    freight: dice.between(3500, 7500, 1000),
  }),
  pose({ sales, rate, expenses, advance, freight }) {
    const commission = (sales * rate) / 100;
    const steps = [sales, -commission, -expenses, -advance];
    const due = totalOf(steps);
    return {
      stem: `A consignee, who paid an advance of ${rupees(advance)}, sells all the goods for ${rupees(sales)}, spends ${rupees(expenses)} and earns ${rate}% commission. The consignor paid freight of ${rupees(freight)}. What balance must the consignee remit?`,
      unit: wholeRupees,
      calculation: `${sales} * (100 - ${rate}) / 100 - ${expenses} - ${advance}`,
      working: [
        `Commission = ${rupees(sales)} × ${rate}% = ${rupees(commission)}`,
        totalLine('Balance due', steps, wholeRupees),
      ],
      mistakes: [
        [due - freight, "You deducted the consignor's freight. The consignee did not pay it."],
        [due + advance, 'You did not deduct the advance already paid.'],
        [due + expenses, "You did not deduct the consignee's expenses."],
        [due + commission, 'You did not deduct the commission.'],
        [commission + expenses, 'You gave what the consignee keeps for commission and expenses.'],
      ],
    };
  },
});
