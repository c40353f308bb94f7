import { defineFamily } from '@cma/bank/family.ts';
import { figure, rupees, wholeRupees } from '@cma/bank/units.ts';
import { kg } from '@cma/bank/figures/quantities.ts';
import { totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const insolvencyBadDebt = defineFamily({
  draw: (dice) => ({
    bill: dice.between(10_000, 30_000, 1000),
    noting: dice.between(400, 800, 100),
    paise: dice.oneOf([25, 30, 40, 60, 70, 75]),
  }),
  pose({ bill, noting, paise }) {
    const [owed, lost] = [bill + noting, (100 - paise) / 100];
    return {
      stem: `A bill for ${rupees(bill)} is dishonoured, and the drawer pays noting charges of ${rupees(noting)}. The insolvent acceptor's estate pays ${paise} paise in the rupee. What is the bad debt?`,
      unit: wholeRupees,
      calculation: `(${bill} + ${noting}) * (100 - ${paise}) / 100`,
      working: [
        totalLine('Owed by the acceptor', [bill, noting]),
        `Bad debt = ${rupees(owed)} × ${100 - paise}% = ${wholeRupees(owed * lost)}`,
      ],
      mistakes: [
        [bill * lost, 'You left out the noting charges. They are part of what the acceptor owes.'],
        [owed * (1 - lost), 'You gave the amount recovered. The bad debt is the rest.'],
        [bill * lost + noting, 'You wrote off all the noting charges. The estate pays its dividend on them too.'],
        [(bill - noting) * lost, 'You deducted the noting charges. They add to the debt.'],
        [owed, 'You wrote off the whole debt. Deduct what the estate pays.'],
      ],
    };
  },
});

export const accommodationProceeds = defineFamily({
  draw: (dice) => ({
    bill: dice.between(40_000, 200_000, 20_000),
    rate: dice.oneOf([12, 15, 18]),
    months: dice.between(2, 4),
    share: dice.oneOf([25, 30, 40, 60]),
  }),
  pose({ bill, rate, months, share }) {
    const discount = (bill * rate * months) / 1200;
    const partOf = (amount: number) => (amount * share) / 100;
    return {
      stem: `For mutual accommodation, Y accepts X's ${months}-month bill for ${rupees(bill)}. X discounts it at once at ${rate}% a year. Y's share is ${share}%. Ignoring days of grace, how much does X remit to Y now?`,
      unit: wholeRupees,
      calculation: `${bill} * (1 - ${rate} / 100 * ${months} / 12) * ${share} / 100`,
      working: [
        `Discount = ${rupees(bill)} × ${rate}% × ${months} ÷ 12 = ${rupees(discount)}`,
        `Y's share of the proceeds = (${rupees(bill)} − ${rupees(discount)}) × ${share}% = ${wholeRupees(partOf(bill - discount))}`,
      ],
      mistakes: [
        [partOf(bill), 'You shared the face value. Y also bears a share of the discount.'],
        [partOf(bill) - discount, 'You charged Y with the whole discount. It is shared like the proceeds.'],
        [partOf(bill * (1 - rate / 100)), `You took a full year's discount. The bill runs for ${months} months.`],
        [bill - discount - partOf(bill - discount), 'You gave the amount that X keeps.'],
      ],
    };
  },
});

export const stockAfterNormalLoss = defineFamily({
  draw(dice) {
    const [sent, lossRate] = [dice.between(1000, 5000, 1000), dice.oneOf([4, 5, 10])];
    const lost = (sent * lossRate) / 100;
    const freight = sent * dice.between(6, 10);
    const cost = (sent - lost) * dice.between(50, 100, 10) - freight;
    return { sent, lost, cost, freight, unsold: (sent * dice.between(15, 30, 5)) / 100 };
  },
  pose({ sent, lost, cost, freight, unsold }) {
    const [total, good] = [cost + freight, sent - lost];
    return {
      stem: `${kg(sent)} of oil costing ${rupees(cost)} is consigned, with freight of ${rupees(freight)}. Normal loss in transit is ${kg(lost)}. What is the cost of the ${kg(unsold)} left unsold?`,
      unit: wholeRupees,
      calculation: `(${cost} + ${freight}) / (${sent} - ${lost}) * ${unsold}`,
      working: [
        'The good units bear the cost of a normal loss.',
        `Cost a kg = (${rupees(cost)} + ${rupees(freight)}) ÷ ${figure(good)} = ${rupees(total / good)}`,
        `Stock = ${figure(unsold)} × ${rupees(total / good)} = ${wholeRupees((total / good) * unsold)}`,
      ],
      mistakes: [
        [(total / sent) * unsold, 'You divided by the quantity sent. Divide by what is left after the normal loss.'],
        [(cost / good) * unsold, 'You left out freight. Stock bears its share.'],
        [(total / good) * (unsold - lost), 'You took the normal loss off the unsold oil. It was lost before any sale.'],
        [(cost / good) * unsold + freight, "You added the whole freight. Add only the unsold oil's share."],
        [(total / sent) * (unsold + lost), 'You loaded the whole normal loss on the stock. The oil sold shares it.'],
      ],
    };
  },
});

export const consignmentProfit = defineFamily({
  draw(dice) {
    const cost = dice.between(100_000, 300_000, 20_000);
    return {
      cost,
      freight: dice.between(10_000, 24_000, 2000),
      sold: dice.oneOf([60, 75, 80]),
      sales: (cost * dice.between(130, 150, 10)) / 100,
      rate: dice.oneOf([5, 8, 10]),
    };
  },
  pose({ cost, freight, sold, sales, rate }) {
    const [costOfSales, commission] = [((cost + freight) * sold) / 100, (sales * rate) / 100];
    const profit = sales - commission - costOfSales;
    return {
      stem: `Goods costing ${rupees(cost)} are consigned, with freight of ${rupees(freight)}. The consignee sells ${sold}% of them for ${rupees(sales)}, at a commission of ${rate}%. What is the profit on consignment?`,
      unit: wholeRupees,
      calculation: `${sales} * (100 - ${rate}) / 100 - (${cost} + ${freight}) * ${sold} / 100`,
      working: [
        `Cost of the goods sold = (${rupees(cost)} + ${rupees(freight)}) × ${sold}% = ${rupees(costOfSales)}`,
        `Commission = ${rupees(sales)} × ${rate}% = ${rupees(commission)}`,
        totalLine('Profit', [sales, -costOfSales, -commission], wholeRupees),
      ],
      mistakes: [
        [profit - (freight * (100 - sold)) / 100, 'You valued the unsold stock without its share of freight.'],
        [sales - commission - cost - freight, 'You ignored the unsold stock. Its cost is carried forward.'],
        [profit + commission, "You left out the consignee's commission."],
        [profit + (freight * sold) / 100, 'You left out the freight on the goods sold.'],
      ],
    };
  },
});

export const ventureProfitShare = defineFamily({
  draw(dice) {
    const cost = dice.between(100_000, 300_000, 10_000);
    return {
      cost,
      sales: cost + dice.between(60_000, 140_000, 10_000),
      rate: dice.oneOf([2, 4, 5]),
      takenOver: dice.between(8000, 20_000, 1000),
      share: dice.oneOf([25, 40, 60, 75]),
    };
  },
  pose({ cost, sales, rate, takenOver, share }) {
    const commission = (sales * rate) / 100;
    const steps = [sales, takenOver, -cost, -commission];
    const profit = totalOf(steps);
    const partOf = (amount: number) => (amount * share) / 100;
    return {
      stem: `A venture's goods cost ${rupees(cost)}. Co-venturer Y sells most for ${rupees(sales)}, earning ${rate}% commission on that sum, and takes over the rest at ${rupees(takenOver)}. What is X's ${share}% share of the profit?`,
      unit: wholeRupees,
      calculation: `(${sales} * (100 - ${rate}) / 100 + ${takenOver} - ${cost}) * ${share} / 100`,
      working: [
        `Commission = ${rupees(sales)} × ${rate}% = ${rupees(commission)}`,
        totalLine('Profit', steps),
        `X's share = ${rupees(profit)} × ${share}% = ${wholeRupees(partOf(profit))}`,
      ],
      mistakes: [
        [partOf(profit - takenOver), 'You left out the goods taken over. They count like a sale.'],
        [partOf(profit + commission), "You left out Y's commission. It is an expense of the venture."],
        [partOf(profit - 2 * takenOver), 'You charged the goods taken over as a cost. They are credited.'],
        [profit, "You gave the venture's whole profit."],
        [profit - partOf(profit), "You gave Y's share."],
      ],
    };
  },
});
