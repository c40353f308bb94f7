import { defineFamily } from '@cma/bank/family.ts';
import { rupees, wholeRupees } from '@cma/bank/units.ts';
import { sumOf, totalLine, totalOf } from '@cma/bank/figures/statement.ts';

export const capitalFromBalances = defineFamily({
  draw: (dice) => ({
    cash: dice.between(20_000, 50_000, 5000),
    stock: dice.between(60_000, 120_000, 10_000),
    debtors: dice.between(22_000, 40_000, 2000),
    creditors: dice.between(11_000, 29_000, 2000),
    loan: dice.between(10_000, 25_000, 5000),
  }),
  pose({ cash, stock, debtors, creditors, loan }) {
    const steps = [cash, stock, debtors, -creditors, -loan];
    const capital = totalOf(steps);
    return {
      stem: `A business has cash ${rupees(cash)}, stock ${rupees(stock)}, debtors ${rupees(debtors)}, creditors ${rupees(creditors)} and a bank loan of ${rupees(loan)}. What is the owner's capital?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ['Capital is assets less liabilities.', totalLine('Capital', steps)],
      mistakes: [
        [capital + loan, 'You did not deduct the loan. It is owed to an outsider.'],
        [cash + stock + debtors, 'You gave the total assets. Deduct the liabilities.'],
        [capital + 2 * (creditors - debtors), 'You swapped debtors and creditors. Debtors are the asset.'],
        [capital - debtors, 'You left out the debtors. Money owed to the business is an asset.'],
        [creditors + loan, 'You gave the outside liabilities.'],
      ],
    };
  },
});

export const purchasesBookTotal = defineFamily({
  draw: (dice) => ({
    list: dice.between(40_000, 120_000, 5000),
    discount: dice.oneOf([10, 15, 20]),
    cash: dice.between(7000, 19_000, 2000),
    furniture: dice.between(20_000, 36_000, 2000),
  }),
  pose({ list, discount, cash, furniture }) {
    const net = (list * (100 - discount)) / 100;
    return {
      stem: `A grocer buys rice listed at ${rupees(list)} on credit, at ${discount}% trade discount, sugar for ${rupees(cash)} in cash, and shelves for ${rupees(furniture)} on credit. What is the total of the purchases book?`,
      unit: wholeRupees,
      calculation: `${list} * (100 - ${discount}) / 100`,
      working: [
        'Only goods bought on credit are entered, net of trade discount.',
        `Total = ${rupees(list)} × ${100 - discount}% = ${wholeRupees(net)}`,
      ],
      mistakes: [
        [net + cash, 'You included the cash purchase. It goes in the cash book.'],
        [net + furniture, 'You included the shelves. An asset bought on credit goes in the journal proper.'],
        [list, 'You used the list price. Deduct the trade discount.'],
        [list - net, 'You gave the trade discount, not the price after it.'],
      ],
    };
  },
});

export const cashDiscountAllowed = defineFamily({
  draw: (dice) => ({
    list: dice.between(20_000, 120_000, 4000),
    trade: dice.oneOf([10, 20, 25]),
    cash: dice.oneOf([2, 3, 5]),
    paid: dice.oneOf([40, 60, 75]),
  }),
  pose({ list, trade, cash, paid }) {
    const invoice = (list * (100 - trade)) / 100;
    const discountOn = (amount: number) => (amount * paid * cash) / 10_000;
    return {
      stem: `Goods listed at ${rupees(list)} are sold at ${trade}% trade discount. The buyer settles ${paid}% of the invoice at once, earning ${cash}% cash discount on that part. What discount is entered in the cash book?`,
      unit: rupees,
      calculation: `${list} * (100 - ${trade}) / 100 * ${paid} / 100 * ${cash} / 100`,
      working: [
        `Invoice = ${rupees(list)} × ${100 - trade}% = ${rupees(invoice)}`,
        `Cash discount = ${rupees(invoice)} × ${paid}% × ${cash}% = ${rupees(discountOn(invoice))}`,
      ],
      mistakes: [
        [discountOn(list), 'You worked on the list price. Deduct the trade discount first.'],
        [(invoice * cash) / 100, 'You allowed discount on the whole invoice. Only the part settled earns it.'],
        [list - invoice, 'You gave the trade discount. It is not entered in the cash book.'],
        [(invoice * cash) / 100 - discountOn(invoice), 'You used the part left unpaid.'],
      ],
    };
  },
});

export const cashInHand = defineFamily({
  draw: (dice) => ({
    opening: dice.between(8000, 20_000, 1000),
    cashSales: dice.between(25_000, 50_000, 5000),
    creditSales: dice.between(12_000, 24_000, 2000),
    banked: dice.between(7000, 15_000, 2000),
    rent: dice.between(2500, 6500, 1000),
  }),
  pose({ opening, cashSales, creditSales, banked, rent }) {
    const steps = [opening, cashSales, -banked];
    const closing = totalOf(steps);
    return {
      stem: `Opening cash is ${rupees(opening)}. Cash sales are ${rupees(cashSales)} and credit sales ${rupees(creditSales)}. Cash of ${rupees(banked)} is banked, and rent of ${rupees(rent)} is paid by cheque. What is the cash in hand?`,
      unit: rupees,
      calculation: sumOf(steps),
      working: ['Credit sales and cheques do not touch the cash column.', totalLine('Cash in hand', steps)],
      mistakes: [
        [closing - rent, 'You deducted the rent. A cheque goes in the bank column.'],
        [closing - opening, 'You left out the opening cash.'],
        [closing + creditSales, 'You included the credit sales. They have brought in no cash.'],
        [closing + banked, 'You ignored the deposit. A contra entry still reduces the cash column.'],
        [closing - creditSales, 'You took the credit sales off the cash sales. They are separate figures.'],
      ],
    };
  },
});

export const trialBalanceTotal = defineFamily({
  draw(dice) {
    const purchases = dice.between(60_000, 120_000, 5000);
    return {
      purchases,
      sales: purchases + dice.between(20_000, 50_000, 5000),
      assets: dice.between(80_000, 160_000, 10_000),
      drawings: dice.between(10_000, 20_000, 2000),
      returns: dice.between(5000, 9000, 1000),
    };
  },
  pose({ purchases, sales, assets, drawings, returns }) {
    const debits = [assets, purchases, returns, drawings];
    const total = totalOf(debits);
    return {
      stem: `A ledger shows assets ${rupees(assets)}, purchases ${rupees(purchases)}, sales ${rupees(sales)}, returns inward ${rupees(returns)} and drawings ${rupees(drawings)}. The only other balance is capital. What is the trial balance's debit total?`,
      unit: rupees,
      calculation: sumOf(debits),
      working: ['Sales and capital are credits. The rest are debits.', totalLine('Debit total', debits)],
      mistakes: [
        [total - returns, 'You took returns inward as a credit. They reduce sales, so they are a debit.'],
        [total - drawings, 'You left out drawings. They have a debit balance.'],
        [total - sales, 'You gave the capital, which is the missing credit.'],
        [total - purchases + sales, 'You swapped purchases and sales. Purchases are the debit.'],
      ],
    };
  },
});

export const requiredProvision = defineFamily({
  draw(dice) {
    const [further, writtenOff] = [dice.between(3000, 9000, 1000), dice.between(2500, 8500, 1000)];
    return {
      debtors: dice.between(50_000, 120_000, 10_000) + further,
      further,
      writtenOff,
      rate: dice.oneOf([4, 5, 10]),
    };
  },
  pose({ debtors, further, writtenOff, rate }) {
    const on = (amount: number) => (amount * rate) / 100;
    const left = debtors - further;
    return {
      stem: `A trial balance shows debtors ${rupees(debtors)} and bad debts ${rupees(writtenOff)}. A further ${rupees(further)} is to be written off. What closing provision for doubtful debts is needed at ${rate}%?`,
      unit: wholeRupees,
      calculation: `(${debtors} - ${further}) * ${rate} / 100`,
      working: [
        'Only the further bad debts have still to come off debtors.',
        `Provision = (${rupees(debtors)} − ${rupees(further)}) × ${rate}% = ${wholeRupees(on(left))}`,
      ],
      mistakes: [
        [on(debtors), 'You provided on all the debtors. Take off the further bad debts first.'],
        [on(left - writtenOff), "You also deducted the trial balance's bad debts. They are already off debtors."],
        [on(debtors - writtenOff), 'You deducted the bad debts already written off, instead of the further ones.'],
        [on(left) + further, 'You added the further bad debts. They are a loss, and not part of the provision.'],
        [left - on(left), 'You gave the net debtors, not the provision.'],
      ],
    };
  },
});
