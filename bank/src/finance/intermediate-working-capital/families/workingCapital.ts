import { defineFamily } from '@cma/bank/family.ts';
import { figure, measure, percent, rupees, signed, wholeRupees } from '@cma/bank/units.ts';

const days = measure('days');

export const netOperatingCycle = defineFamily({
  draw(dice) {
    const dailyCost = dice.between(6000, 20_000, 1000);
    const dailySales = dailyCost * dice.oneOf([1.25, 1.4, 1.5]);
    const dailyPurchases = dailyCost * dice.oneOf([0.5, 0.6, 0.7]);
    return {
      sales: Math.round(dailySales * 360),
      costOfSales: dailyCost * 360,
      purchases: Math.round(dailyPurchases * 360),
      stock: dailyCost * dice.between(45, 90, 5),
      debtors: Math.round(dailySales * dice.between(30, 60, 2)),
      creditors: Math.round(dailyPurchases * dice.between(20, 44, 2)),
    };
  },
  pose({ sales, costOfSales, purchases, stock, debtors, creditors }) {
    const period = (balance: number, flow: number) => (balance / flow) * 360;
    const [held, collected, paid] = [period(stock, costOfSales), period(debtors, sales), period(creditors, purchases)];
    return {
      stem: `A manufacturer's yearly credit sales are ${rupees(sales)}, its cost of goods sold is ${rupees(costOfSales)} and its credit purchases are ${rupees(purchases)}. On average its inventory is ${rupees(stock)}, debtors are ${rupees(debtors)} and trade creditors are ${rupees(creditors)}. Taking 360 days in a year, what is its net operating (cash) cycle?`,
      unit: days,
      calculation: `(${stock} / ${costOfSales} + ${debtors} / ${sales} - ${creditors} / ${purchases}) * 360`,
      working: [
        'Cash is tied up while goods are held and customers owe, less the time that suppliers wait. Compare each balance with the flow that creates it.',
        `Inventory period = ${rupees(stock)} ÷ ${rupees(costOfSales)} × 360 = ${days(held)}`,
        `Collection period = ${rupees(debtors)} ÷ ${rupees(sales)} × 360 = ${days(collected)}`,
        `Payment period = ${rupees(creditors)} ÷ ${rupees(purchases)} × 360 = ${days(paid)}`,
        `Net operating cycle = ${figure(held)} + ${figure(collected)} − ${figure(paid)} = ${days(held + collected - paid)}`,
      ],
      mistakes: [
        [held + collected, 'You stopped at the gross operating cycle. Deduct the credit taken from suppliers.'],
        [held + collected + paid, "You added the payment period. Suppliers' credit shortens the cycle."],
        [
          held + collected - period(creditors, costOfSales),
          'You compared creditors with the cost of goods sold. They arise from credit purchases.',
        ],
        [
          period(stock, sales) + collected - paid,
          'You compared inventory with sales. It is carried at cost, so use the cost of goods sold.',
        ],
        [
          held - collected + paid,
          'You swapped debtors and creditors. Add the collection period and deduct the payment period.',
        ],
      ],
    };
  },
});

export const workingCapitalRequirement = defineFamily({
  draw: (dice) => ({
    output: dice.between(24_000, 120_000, 12_000),
    material: dice.between(40, 90, 5),
    conversion: dice.between(30, 70, 10),
    profit: dice.between(15, 40, 5),
    storeMonths: dice.between(2, 3),
    debtorMonths: dice.between(2, 3),
  }),
  pose({ output, material, conversion, profit, storeMonths, debtorMonths }) {
    const [monthly, cost] = [output / 12, material + conversion];
    const [materials, inProcess] = [monthly * material * storeMonths, monthly * (material + conversion / 2)];
    const [debtors, creditors] = [monthly * cost * debtorMonths, monthly * material];
    const need = materials + inProcess + debtors - creditors;
    return {
      stem: `A firm makes and sells ${figure(output)} units a year, evenly and on credit, at ${rupees(cost + profit)} each. A unit needs materials of ${rupees(material)} and cash conversion costs of ${rupees(conversion)}. Materials are stored for ${storeMonths} months. Processing takes one month, with materials issued at the start and conversion costs arising evenly. Goods are sold as soon as they are finished. Customers take ${debtorMonths} months to pay, and suppliers of materials allow one month. What net working capital is needed, on the cash cost basis?`,
      unit: rupees,
      calculation: `${output} / 12 * (${material} * ${storeMonths} + ${material} + ${conversion} / 2 + ${cost} * ${debtorMonths} - ${material})`,
      working: [
        "Value each current asset at the cash spent on it, then deduct suppliers' credit.",
        `Monthly output = ${figure(output)} ÷ 12 = ${figure(monthly)} units`,
        `Materials = ${figure(monthly)} × ${rupees(material)} × ${storeMonths} = ${rupees(materials)}`,
        `Work in progress = ${figure(monthly)} × (${rupees(material)} + ${rupees(conversion)} ÷ 2) = ${rupees(inProcess)}`,
        `Debtors at cost = ${figure(monthly)} × ${rupees(cost)} × ${debtorMonths} = ${rupees(debtors)}`,
        `Creditors = ${figure(monthly)} × ${rupees(material)} = ${rupees(creditors)}`,
        `Net working capital = ${rupees(materials)} + ${rupees(inProcess)} + ${rupees(debtors)} − ${rupees(creditors)} = ${rupees(need)}`,
      ],
      mistakes: [
        [
          need + monthly * profit * debtorMonths,
          'You valued debtors at selling price. On the cash cost basis, profit needs no funding.',
        ],
        [
          need + (monthly * conversion) / 2,
          'You valued work in progress at full cost. On average only half its conversion cost has been spent.',
        ],
        [need + creditors, "You stopped at gross working capital. Deduct suppliers' credit."],
        [
          need - (monthly * material) / 2,
          'You took materials in work in progress as half complete. They are issued in full at the start.',
        ],
        [need - monthly * conversion, 'You valued creditors at total cost. Only materials are bought on credit.'],
      ],
    };
  },
});

export const baumolCashTransfer = defineFamily({
  draw: (dice) => ({
    monthly: dice.between(200_000, 1_500_000, 50_000),
    fee: dice.between(50, 300, 25),
    rate: dice.between(6, 12),
    askAverage: dice.oneOf([true, false]),
  }),
  pose({ monthly, fee, rate, askAverage }) {
    const transfer = Math.sqrt((2 * monthly * 12 * fee) / (rate / 100));
    const answer = askAverage ? transfer / 2 : transfer;
    return {
      stem: `A company pays out ${rupees(monthly)} of cash a month at a steady rate, and meets this by selling securities that earn ${percent(rate)} a year. Each sale costs ${rupees(fee)}. Under Baumol's model, what is ${askAverage ? 'its average cash balance when each sale is of the optimum size' : 'the optimum amount to raise by each sale'}, to the nearest rupee?`,
      unit: wholeRupees,
      calculation: `sqrt(2 * ${monthly} * 12 * ${fee} / (${rate} / 100))${askAverage ? ' / 2' : ''}`,
      working: [
        'The best size of sale balances the cost of each sale against the interest lost. Payments and interest must be for the same period.',
        `Yearly payments = ${rupees(monthly)} × 12 = ${rupees(monthly * 12)}`,
        `Optimum sale = √(2 × ${rupees(monthly * 12)} × ${rupees(fee)} ÷ ${percent(rate)}) = ${wholeRupees(transfer)}`,
        ...(askAverage ? [`Average balance = ${rupees(transfer)} ÷ 2 = ${wholeRupees(answer)}`] : []),
      ],
      mistakes: [
        [answer / Math.sqrt(12), "You used a month's payments with a year's interest. Put both on the same period."],
        askAverage
          ? [
              transfer,
              'You stopped at the size of each sale. The balance runs down to nil, so its average is half of that.',
            ]
          : [transfer / 2, 'You halved the result. That is the average cash balance, not the amount of each sale.'],
        [answer / Math.SQRT2, 'You left out the 2 under the square root.'],
        [answer * Math.SQRT2, 'You put the 2 outside the square root. It belongs inside.'],
        askAverage
          ? [
              monthly / 2,
              "You halved a month's payments. That is the average only if securities are sold once a month.",
            ]
          : [monthly, "You raised a month's payments at a time. The model sets the amount from the two costs."],
      ],
    };
  },
});

export const costOfForgoingDiscount = defineFamily({
  draw: (dice) => ({
    discount: dice.oneOf([2, 2.5, 3]),
    early: dice.oneOf([10, 15, 20]),
    due: dice.oneOf([45, 50, 60, 75, 90]),
    invoice: dice.between(100_000, 900_000, 100_000),
  }),
  pose({ discount, early, due, invoice }) {
    const [saved, extra] = [(invoice * discount) / 100, due - early];
    const once = saved / (invoice - saved);
    const yearly = (cost: number, period: number) => ((cost * 360) / period) * 100;
    return {
      stem: `A supplier's invoice for ${rupees(invoice)} carries the terms "${figure(discount)}/${early}, net ${due}". What is the yearly cost of giving up the cash discount and paying on the last day allowed? Use simple interest and a 360-day year.`,
      unit: percent,
      calculation: `${discount} / (100 - ${discount}) * 360 / (${due} - ${early}) * 100`,
      working: [
        'Giving up the discount is like borrowing the discounted price for the extra days, with the discount as the interest.',
        `Discount lost = ${rupees(invoice)} × ${percent(discount)} = ${rupees(saved)}`,
        `Extra credit = ${due} − ${early} = ${days(extra)}`,
        `Yearly cost = ${rupees(saved)} ÷ ${rupees(invoice - saved)} × 360 ÷ ${extra} × 100 = ${percent(yearly(once, extra))}`,
      ],
      mistakes: [
        [yearly(once, due), 'You used the whole credit period. The days up to the discount date are free either way.'],
        [
          yearly(discount / 100, extra),
          'You divided the discount by the full invoice. The sum in effect borrowed is the discounted price.',
        ],
        [
          yearly(once, early),
          'You used the discount period. The cost buys the days from the discount date to the due date.',
        ],
        [((1 + once) ** (360 / extra) - 1) * 100, 'You compounded the cost. The question asks for simple interest.'],
        [once * 100, 'You stopped at the cost for the extra days. Scale it up to a year.'],
      ],
    };
  },
});

export const longerCreditGain = defineFamily({
  draw(dice) {
    const sales = dice.between(3_600_000, 9_600_000, 1_200_000);
    const extraSales = (sales * dice.between(20, 30, 5)) / 100;
    const [variable, badDebts, required] = [dice.between(60, 75, 5), dice.between(2, 5), dice.between(12, 20, 2)];
    return { sales, extraSales, variable, badDebts, required, months: dice.between(2, 3) };
  },
  pose({ sales, extraSales, variable, badDebts, required, months }) {
    const [costShare, newSales] = [variable / 100, sales + extraSales];
    const [contribution, losses] = [extraSales * (1 - costShare), (extraSales * badDebts) / 100];
    const [before, after] = [(sales * costShare) / 12, (newSales * costShare * months) / 12];
    const carrying = (investment: number) => (investment * required) / 100;
    const gainOn = (investment: number) => contribution - losses - carrying(investment);
    const extra = after - before;
    return {
      stem: `A firm has credit sales of ${rupees(sales)} a year, collected in one month. If it allows ${months} months, all customers will take that long and sales will rise by ${rupees(extraSales)}. Bad debts will be ${percent(badDebts)} of the extra sales only. Variable cost is ${percent(variable)} of sales and fixed costs will not change. The firm values debtors at variable cost and requires ${percent(required)} a year on them. Ignoring tax, what is the net yearly gain from the change?`,
      unit: signed(wholeRupees),
      calculation: `${extraSales} * (100 - ${variable} - ${badDebts}) / 100 - (${newSales} * ${months} - ${sales}) / 12 * ${variable} / 100 * ${required} / 100`,
      working: [
        'Set the extra contribution against the extra bad debts and the return required on the extra investment in debtors.',
        `Extra contribution = ${rupees(extraSales)} × (1 − ${percent(variable)}) = ${rupees(contribution)}`,
        `Extra bad debts = ${rupees(extraSales)} × ${percent(badDebts)} = ${rupees(losses)}`,
        `Extra investment = (${rupees(newSales)} × ${months} ÷ 12 − ${rupees(sales)} ÷ 12) × ${percent(variable)} = ${rupees(extra)}`,
        `Net gain = ${rupees(contribution)} − ${rupees(losses)} − ${rupees(extra)} × ${percent(required)} = ${wholeRupees(gainOn(extra))}`,
      ],
      mistakes: [
        [
          gainOn((extraSales * costShare * months) / 12),
          'You funded only the new sales. Existing customers will take longer to pay too.',
        ],
        [gainOn(0), 'You left out the return required on the extra debtors. That money could earn elsewhere.'],
        [gainOn(extra) + losses, 'You left out the extra bad debts.'],
        [gainOn(extra / costShare), 'You valued debtors at selling price. The firm values them at variable cost.'],
        [
          gainOn(after),
          'You charged for all the new debtors. The present debtors are funded already, so charge only for the increase.',
        ],
      ],
    };
  },
});
