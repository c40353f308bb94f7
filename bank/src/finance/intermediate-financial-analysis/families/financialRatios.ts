import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, measure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';
import { afterTax, drawTaxRate } from '@cma/bank/figures/afterTax.ts';

const days = measure('days');

export const inventoryFromLiquidityRatios = defineFamily({
  draw(dice) {
    const current = dice.oneOf([1.8, 2.2, 2.4, 2.5, 2.8, 3]);
    const quick = dice.between(1.1, 1.6, 0.1);
    const workingCapital = Math.round(dice.between(180_000, 720_000, 30_000) * (current - 1));
    return current - quick < 0.5
      ? null
      : { current, quick, workingCapital, prepaid: dice.between(10_000, 30_000, 2000) };
  },
  pose({ current, quick, workingCapital, prepaid }) {
    const liabilities = workingCapital / (current - 1);
    const gap = current - quick;
    const notQuick = gap * liabilities;
    return {
      stem: `A company has a current ratio of ${figure(current)}, a quick ratio of ${figure(quick)} and net working capital of ${rupees(workingCapital)}. Its prepaid expenses are ${rupees(prepaid)} and it has no bank overdraft. Quick assets exclude inventory and prepaid expenses. What is its inventory?`,
      unit: wholeRupees,
      calculation: `(${current} - ${quick}) * ${workingCapital} / (${current} - 1) - ${prepaid}`,
      working: [
        'Both ratios are multiples of current liabilities, so find those first. Working capital is (current ratio − 1) times current liabilities.',
        `Current liabilities = ${rupees(workingCapital)} ÷ (${figure(current)} − 1) = ${rupees(liabilities)}`,
        `Current assets that are not quick = (${figure(current)} − ${figure(quick)}) × ${rupees(liabilities)} = ${rupees(notQuick)}`,
        `Inventory = ${rupees(notQuick)} − ${rupees(prepaid)} = ${wholeRupees(notQuick - prepaid)}`,
      ],
      mistakes: [
        [
          notQuick,
          'You stopped at current assets less quick assets. That gap also holds the prepaid expenses, so take them off.',
        ],
        [
          gap * workingCapital - prepaid,
          'You applied the ratios to working capital. They are multiples of current liabilities.',
        ],
        [
          (gap * workingCapital) / current - prepaid,
          'You took working capital to be current assets. It is current assets less current liabilities.',
        ],
        [
          liabilities,
          'You stopped at current liabilities. Go on to current assets less quick assets and prepaid expenses.',
        ],
        [quick * liabilities, 'You gave the quick assets. Inventory is among the current assets that are not quick.'],
      ],
    };
  },
});

export const collectionPeriod = defineFamily({
  draw(dice) {
    const creditSales = dice.between(1_800_000, 7_200_000, 360_000);
    const average = (creditSales / 360) * dice.between(30, 75);
    const bills = dice.between(20_000, 60_000, 5000);
    const rise = dice.between(15_000, 45_000, 5000);
    const sales = creditSales + dice.between(400_000, 1_200_000, 100_000);
    return {
      sales,
      cashSales: sales - creditSales,
      opening: average - bills - rise,
      closing: average - bills + rise,
      bills,
    };
  },
  pose({ sales, cashSales, opening, closing, bills }) {
    const creditSales = sales - cashSales;
    const average = (opening + closing) / 2 + bills;
    const inDays = (receivables: number) => (receivables / creditSales) * 360;
    return {
      stem: `Sales for the year were ${rupees(sales)}, of which ${rupees(cashSales)} were for cash. Debtors were ${rupees(opening)} at the start of the year and ${rupees(closing)} at its end. Bills receivable from customers stood at ${rupees(bills)} on both dates. Using average trade receivables and a 360-day year, what is the collection period?`,
      unit: days,
      calculation: `((${opening} + ${closing}) / 2 + ${bills}) / (${sales} - ${cashSales}) * 360`,
      working: [
        'The collection period compares all that customers owe, bills included, with credit sales alone.',
        `Credit sales = ${rupees(sales)} − ${rupees(cashSales)} = ${rupees(creditSales)}`,
        `Average trade receivables = (${rupees(opening)} + ${rupees(closing)}) ÷ 2 + ${rupees(bills)} = ${rupees(average)}`,
        `Collection period = ${rupees(average)} ÷ ${rupees(creditSales)} × 360 = ${days(inDays(average))}`,
      ],
      mistakes: [
        [(average / sales) * 360, 'You divided by total sales. Cash sales create no receivables, so use credit sales.'],
        [inDays(average - bills), 'You left out bills receivable. They are trade receivables too.'],
        [inDays(opening + bills), 'You used opening receivables. Average the opening and closing balances.'],
        [inDays(closing + bills), 'You used closing receivables. Average the opening and closing balances.'],
        [inDays(average * 2), 'You added opening and closing receivables but did not halve the total.'],
      ],
    };
  },
});

export const returnOnEquity = defineFamily({
  draw(dice) {
    const equity = dice.between(1_000_000, 3_000_000, 200_000);
    const reserves = dice.between(400_000, 1_200_000, 100_000);
    const preference = dice.between(300_000, 800_000, 100_000);
    const debt = dice.between(800_000, 2_000_000, 200_000);
    const ebit = ((equity + reserves + preference + debt) * dice.between(16, 26)) / 100;
    return { ebit, equity, reserves, preference, debt, tax: drawTaxRate(dice) };
  },
  pose({ ebit, equity, reserves, preference, debt, tax }) {
    const [interest, dividend] = [debt * 0.12, preference * 0.1];
    const profit = afterTax(ebit - interest, tax);
    const [earned, funds] = [profit - dividend, equity + reserves];
    const onFunds = (amount: number) => (amount / funds) * 100;
    return {
      stem: `A company has equity share capital of ${rupees(equity)}, reserves of ${rupees(reserves)}, 10% preference shares of ${rupees(preference)} and 12% debentures of ${rupees(debt)}. Its EBIT is ${rupees(ebit)} and tax is ${percent(tax)}. What is the return on equity shareholders' funds, on these balances?`,
      unit: percent,
      calculation: `((${ebit} - ${debt} * 0.12) * (1 - ${tax} / 100) - ${preference} * 0.1) / (${equity} + ${reserves}) * 100`,
      working: [
        'Equity shareholders earn what is left after interest, tax and the preference dividend, and they own the reserves.',
        `Profit after tax = (${rupees(ebit)} − ${rupees(debt)} × 12%) × (1 − ${percent(tax)}) = ${rupees(profit)}`,
        `Earnings for equity = ${rupees(profit)} − ${rupees(preference)} × 10% = ${rupees(earned)}`,
        `Return on equity = ${rupees(earned)} ÷ (${rupees(equity)} + ${rupees(reserves)}) × 100 = ${percent(onFunds(earned))}`,
      ],
      mistakes: [
        [onFunds(profit), 'You did not deduct the preference dividend. It does not belong to equity shareholders.'],
        [(earned / equity) * 100, "You divided by share capital alone. Reserves are equity shareholders' funds too."],
        [onFunds(ebit - interest - dividend), 'You left out tax. The return to shareholders is measured after it.'],
        [
          (earned / (funds + preference)) * 100,
          "You counted preference capital in the base. It is no part of equity shareholders' funds.",
        ],
        [
          onFunds(afterTax(ebit, tax) - interest - dividend),
          'You charged tax on EBIT. Interest is deducted before tax is worked out.',
        ],
      ],
    };
  },
});

export const altmanScore = defineFamily({
  draw(dice) {
    const assets = dice.oneOf([200, 400, 500, 800, 1000]);
    const part = (from: number, to: number, step: number) => (assets * dice.between(from, to, step)) / 100;
    const [currentLiabilities, debt] = [part(15, 25, 5), part(20, 35, 5)];
    return {
      assets,
      currentAssets: currentLiabilities + part(10, 25, 5),
      currentLiabilities,
      debt,
      retained: part(10, 25, 5),
      ebit: part(8, 18, 1),
      interest: part(3, 4, 1),
      marketValue: (currentLiabilities + debt) * dice.between(1, 2.5, 0.25),
      sales: part(80, 160, 10),
    };
  },
  pose({ assets, currentAssets, currentLiabilities, debt, retained, ebit, interest, marketValue, sales }) {
    const [x1, x2, x3, x5] = [
      (currentAssets - currentLiabilities) / assets,
      retained / assets,
      ebit / assets,
      sales / assets,
    ];
    const x4 = marketValue / (currentLiabilities + debt);
    const score = 1.2 * x1 + 1.4 * x2 + 3.3 * x3 + 0.6 * x4 + x5;
    const withX4 = (wrong: number) => score + 0.6 * (wrong - x4);
    return {
      stem: `A listed manufacturer reports, in ₹ lakh: total assets ${figure(assets)}, current assets ${figure(currentAssets)}, current liabilities ${figure(currentLiabilities)}, long-term debt ${figure(debt)}, retained earnings ${figure(retained)}, EBIT ${figure(ebit)}, interest ${figure(interest)} and sales ${figure(sales)}. Its equity has a market value of ₹${figure(marketValue)} lakh. What is its Altman (1968) Z-score, taking Z = 1.2 X1 + 1.4 X2 + 3.3 X3 + 0.6 X4 + 1.0 X5, with X4 measured against total outside liabilities?`,
      unit: fixed(2),
      calculation: `(1.2 * (${currentAssets} - ${currentLiabilities}) + 1.4 * ${retained} + 3.3 * ${ebit} + ${sales}) / ${assets} + 0.6 * ${marketValue} / (${currentLiabilities} + ${debt})`,
      working: [
        'Working capital, retained earnings, EBIT and sales are each divided by total assets. X4 is the market value of equity over total liabilities.',
        `X1 = (${figure(currentAssets)} − ${figure(currentLiabilities)}) ÷ ${figure(assets)} = ${figure(x1)}`,
        `X2 = ${figure(retained)} ÷ ${figure(assets)} = ${figure(x2)}`,
        `X3 = ${figure(ebit)} ÷ ${figure(assets)} = ${figure(x3)}`,
        `X4 = ${figure(marketValue)} ÷ (${figure(currentLiabilities)} + ${figure(debt)}) = ${figure(x4)}`,
        `X5 = ${figure(sales)} ÷ ${figure(assets)} = ${figure(x5)}`,
        `Z = 1.2 × ${figure(x1)} + 1.4 × ${figure(x2)} + 3.3 × ${figure(x3)} + 0.6 × ${figure(x4)} + ${figure(x5)} = ${fixed(2)(score)}`,
      ],
      mistakes: [
        [score + (1.2 * currentLiabilities) / assets, 'You used current assets in X1. It takes net working capital.'],
        [withX4(marketValue / debt), 'You divided by long-term debt alone in X4. Include current liabilities.'],
        [
          score + 1.9 * (x2 - x3),
          'You swapped X2 and X3. The weight of 3.3 goes with EBIT, and 1.4 with retained earnings.',
        ],
        [
          withX4(marketValue / assets),
          'You divided by total assets in X4. That ratio alone is over total liabilities.',
        ],
        [score - (3.3 * interest) / assets, 'You deducted interest in X3. It takes earnings before interest and tax.'],
      ],
    };
  },
});
