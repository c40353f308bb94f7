import { defineFamily } from '@cma/bank/family.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';
import { percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const brokerAsPureAgent = defineFamily({
  draw: (dice) => ({
    fee: dice.between(30_000, 60_000, 5000),
    travel: dice.between(3000, 7000, 1000),
    packing: dice.between(8000, 12_000, 1000),
    markUp: dice.between(1000, 3000, 1000),
    duty: dice.between(80_000, 150_000, 10_000),
    port: dice.between(14_000, 24_000, 2000),
  }),
  pose({ fee, travel, packing, markUp, duty, port }) {
    const parts = [fee, travel, packing + markUp];
    const value = totalOf(parts);
    return {
      stem: `A customs broker bills a fee of ${rupees(fee)}, his own travel of ${rupees(travel)}, and ${rupees(packing + markUp)} for repacking that cost him ${rupees(packing)}. He separately recovers, at cost, the client's duty of ${rupees(duty)} and port dues of ${rupees(port)}, paid on its authority. What is his value of supply?`,
      unit: wholeRupees,
      calculation: sumOf(parts),
      working: [
        'He is a pure agent for the duty and port dues, but not for his own travel or for a cost that he marks up.',
        totalLine('Value', parts),
      ],
      mistakes: [
        [value - travel, "You left out the travel. It is his own cost, not the client's liability."],
        [value - packing, 'You counted just the mark-up on repacking. A mark-up brings in the whole charge.'],
        [fee, 'You treated every recovery as that of a pure agent, and taxed the fee alone.'],
        [value + port, 'You included the port dues, which he paid as a pure agent.'],
        [value + duty + port, 'You took the whole bill. Payments as a pure agent are left out.'],
      ],
    };
  },
});

export const valueOfBranchTransfer = defineFamily({
  draw(dice) {
    const cost = dice.between(200_000, 900_000, 50_000);
    const share = (from: number, to: number) => (cost * dice.between(from, to, 10)) / 100;
    return { cost, invoiced: share(80, 90), resale: share(170, 200), like: dice.oneOf([null, share(120, 140)]) };
  },
  pose({ cost, invoiced, resale, like }) {
    const costRule: [number, string][] =
      like === null ? [] : [[cost * 1.1, 'You used 110% of cost. The value of like goods comes before that rule.']];
    return {
      stem: `A factory invoices 100 parts, costing ${rupees(cost / 100)} each, at ${rupees(invoiced / 100)} each to its branch in another State. The branch gets no credit, and makes each into a product sold for ${rupees(resale / 100)}. The parts have no open market value, ${like === null ? 'and there are no like goods' : `but like goods sell at ${rupees(like / 100)}`}. What is their total value for GST?`,
      unit: wholeRupees,
      calculation: like === null ? `100 * ${cost / 100} * 110 / 100` : `100 * ${like / 100}`,
      working: [
        'The invoice value needs full credit, and the 90% rule needs resale as such. So take like goods, or failing them 110% of cost.',
        like === null
          ? `Value = 100 × ${rupees(cost / 100)} × 110% = ${wholeRupees(cost * 1.1)}`
          : `Value = 100 × ${rupees(like / 100)} = ${wholeRupees(like)}`,
      ],
      mistakes: [
        ...costRule,
        [resale * 0.9, "You took 90% of the branch's price. That choice is for goods resold as they are."],
        [resale, "You took the branch's selling price, which is for a different product."],
        [invoiced, 'You accepted the invoice value. That needs the branch to get full credit.'],
        [cost, 'You took bare cost, which no valuation rule uses.'],
      ],
    };
  },
});

export const airTravelAgentValue = defineFamily({
  draw: (dice) => ({
    home: dice.between(400_000, 900_000, 50_000),
    homeExtras: dice.between(60_000, 120_000, 20_000),
    abroad: dice.between(1_000_000, 2_000_000, 100_000),
    abroadExtras: dice.between(300_000, 500_000, 50_000),
  }),
  pose({ home, homeExtras, abroad, abroadExtras }) {
    const value = home * 0.05 + abroad * 0.1;
    return {
      stem: `An air travel agent books domestic tickets for ${rupees(home + homeExtras)} (basic fare ${rupees(home)}) and international tickets for ${rupees(abroad + abroadExtras)} (basic fare ${rupees(abroad)}). What is his value of supply under the special rule for such agents?`,
      unit: wholeRupees,
      calculation: `${home} * 5 / 100 + ${abroad} * 10 / 100`,
      working: [
        'The value is 5% of domestic basic fares and 10% of international ones.',
        `Value = ${rupees(home)} × 5% + ${rupees(abroad)} × 10% = ${wholeRupees(value)}`,
      ],
      mistakes: [
        [value + homeExtras * 0.05 + abroadExtras * 0.1, 'You used the full ticket prices. The rule uses basic fares.'],
        [(home + abroad) * 0.1, 'You took 10% of all basic fares. Domestic bookings are valued at 5%.'],
        [home + abroad, 'You took the basic fares themselves. The value is a percentage of them.'],
        [(home + abroad) * 0.05, 'You took 5% of all basic fares. International bookings are valued at 10%.'],
        [home * 0.1 + abroad * 0.05, 'You swapped the domestic and international percentages.'],
      ],
    };
  },
});

export const repossessedGoodsValue = defineFamily({
  draw(dice) {
    const price = dice.between(200_000, 900_000, 50_000);
    return {
      price,
      sale: (price * dice.between(78, 86, 2)) / 100,
      repossessed: dice.oneOf([13, 14]),
      sold: dice.oneOf([19, 20, 22, 23]),
    };
  },
  pose({ price, sale, repossessed, sold }) {
    const costAfter = (quarters: number) => (price * (100 - 5 * quarters)) / 100;
    const quarters = Math.ceil(sold / 3);
    const cost = costAfter(quarters);
    return {
      stem: `An unregistered borrower buys a generator for ${rupees(price)} on 1 April. His lender repossesses it ${repossessed} months after that date, and sells it for ${rupees(sale)} after ${sold - repossessed} more months. What is the lender's value of supply under the margin rule?`,
      unit: wholeRupees,
      calculation: `${sale} - ${price} * (100 - 5 * ${quarters}) / 100`,
      working: [
        `The ${sold} months from purchase to disposal count as ${quarters} quarters, at 5 percentage points each.`,
        `Purchase value = ${rupees(price)} × ${percent(100 - 5 * quarters)} = ${rupees(cost)}`,
        totalLine('Margin', [sale, -cost]),
      ],
      mistakes: [
        [
          sale - costAfter(Math.ceil(repossessed / 3)),
          'You counted quarters up to repossession. They run until disposal.',
        ],
        [sale - costAfter(quarters - 1), 'You dropped the part of a quarter, which counts as a whole one.'],
        [sale, 'You took the whole sale price. The value is the margin.'],
        [cost, 'You stopped at the reduced purchase value. Deduct it from the sale price.'],
      ],
    };
  },
});
