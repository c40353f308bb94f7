import { defineFamily } from '@cma/bank/family.ts';
import { discountFactor, factorText, quoteFactors } from '@cma/bank/figures/discounting.ts';
import { figure, rupees, wholeRupees, type Unit } from '@cma/bank/units.ts';

const crore: Unit = (value) => `₹${figure(value, 0)} crore`;

export const freeCashFlowToEquity = defineFamily({
  draw: (dice) => ({
    profit: dice.between(180, 320, 20),
    interest: dice.between(24, 56, 8),
    depreciation: dice.between(40, 70, 10),
    capex: dice.between(90, 150, 10),
    tiedUp: dice.between(15, 35, 5),
    raised: dice.between(60, 90, 10),
    repaid: dice.between(15, 45, 10),
  }),
  pose({ profit, interest, depreciation, capex, tiedUp, raised, repaid }) {
    const flow = profit + depreciation - capex - tiedUp + raised - repaid;
    return {
      stem: `A forecast shows, in ₹ crore: profit after tax ${profit}, interest ${interest}, depreciation ${depreciation}, capital expenditure ${capex}, a rise in working capital of ${tiedUp}, new loans ${raised} and loans repaid ${repaid}. What free cash flow should a valuer discount at the cost of equity?`,
      unit: crore,
      calculation: `${profit} + ${depreciation} - ${capex} - ${tiedUp} + ${raised} - ${repaid}`,
      working: [
        'The cost of equity goes with free cash flow to equity (FCFE). Profit is already after interest.',
        `FCFE = ${profit} + ${depreciation} − ${capex} − ${tiedUp} + ${raised} − ${repaid} = ${crore(flow)}`,
      ],
      mistakes: [
        [flow - raised + repaid, 'You left out net borrowing, which is cash available to shareholders.'],
        [flow - interest, 'You deducted interest again. Profit after tax is already net of it.'],
        [flow + 2 * tiedUp, 'You added the rise in working capital. It uses cash.'],
        [flow + repaid, 'You counted the new loans but not the repayments.'],
        [flow - depreciation, 'You did not add back depreciation, which uses no cash.'],
      ],
    };
  },
});

export const presentTerminalValue = defineFamily({
  draw: (dice) => ({
    flow: dice.between(40, 200, 20),
    rate: dice.between(11, 15),
    growth: dice.between(3, 6),
    years: dice.between(3, 4),
  }),
  pose({ flow, rate, growth, years }) {
    const next = flow * (1 + growth / 100);
    const [terminal, factor] = [(next * 100) / (rate - growth), discountFactor(rate, years)];
    return {
      stem: `A firm's free cash flow in year ${years}, the last of its forecast, is ${crore(flow)}. It will then grow at ${growth}% for ever. Flows come at year ends, and capital costs ${rate}%. ${quoteFactors(rate, years + 1)} What are all the flows after year ${years} worth today?`,
      unit: crore,
      calculation: `${flow} * (100 + ${growth}) / (${rate} - ${growth}) * ${factor}`,
      working: [
        `Terminal value at year ${years} = ${flow} × (1 + ${growth}%) ÷ (${rate}% − ${growth}%) = ${figure(terminal)}`,
        `Present value = ${figure(terminal)} × ${factorText(factor)} = ${crore(terminal * factor)}`,
      ],
      mistakes: [
        [(terminal * factor * flow) / next, 'You capitalised the final forecast flow. Grow it by one year first.'],
        [
          terminal * discountFactor(rate, years + 1),
          `You discounted for ${years + 1} years. The terminal value stands at year ${years}.`,
        ],
        [((next * 100) / rate) * factor, 'You divided by the cost of capital without deducting growth.'],
        [terminal, 'You did not discount the terminal value to today.'],
        [(terminal + flow) * factor, `You included the flow of year ${years}, which belongs to the forecast.`],
      ],
    };
  },
});

export const equityFromValueAdded = defineFamily({
  draw(dice) {
    const rate = dice.between(10, 14);
    return {
      capital: dice.between(700, 1500, 100),
      added: rate * dice.between(4, 7),
      rate,
      debt: dice.between(150, 350, 50),
    };
  },
  pose({ capital, added, rate, debt }) {
    const premium = (added * 100) / rate;
    return {
      stem: `A company has invested capital of ${crore(capital)}, including debt worth ${crore(debt)}. It should earn an economic value added of ${crore(added)} at each year end for ever. Its weighted average cost of capital is ${rate}%. What is its equity worth?`,
      unit: crore,
      calculation: `${capital} + ${added} * 100 / ${rate} - ${debt}`,
      working: [
        'A firm is worth its invested capital plus the present value of its EVA.',
        `Value of the firm = ${figure(capital)} + ${added} ÷ ${rate}% = ${crore(capital + premium)}`,
        `Equity = ${figure(capital + premium)} − ${debt} = ${crore(capital + premium - debt)}`,
      ],
      mistakes: [
        [capital + premium, 'You found the value of the whole firm. Deduct the debt.'],
        [capital + premium + debt, 'You added the debt. It is a claim that ranks before the equity.'],
        [premium - debt, 'You left out the invested capital. EVA is just the return above its cost.'],
        [capital + added - debt, "You added one year's EVA. Capitalise it, since it lasts for ever."],
        [
          2 * capital + premium - debt,
          'You capitalised the whole operating profit in place of EVA, which counts the capital twice.',
        ],
      ],
    };
  },
});

export const shareValueFromMultiple = defineFamily({
  draw: (dice) => ({
    ebit: dice.between(80, 200, 20),
    depreciation: dice.between(20, 50, 10),
    multiple: dice.between(6, 10),
    debt: dice.between(200, 400, 50),
    cash: dice.between(40, 100, 20),
    shares: dice.oneOf([2, 4, 5]),
  }),
  pose({ ebit, depreciation, multiple, debt, cash, shares }) {
    const firm = (ebit + depreciation) * multiple;
    return {
      stem: `An unlisted company with ${shares} crore shares has EBIT of ${crore(ebit)}, after depreciation of ${crore(depreciation)}. It has debt of ${crore(debt)} and surplus cash of ${crore(cash)}. Similar businesses are valued at ${multiple} times EBITDA. What is a share worth on that basis, before any discount?`,
      unit: wholeRupees,
      calculation: `((${ebit} + ${depreciation}) * ${multiple} - ${debt} + ${cash}) / ${shares}`,
      working: [
        'A multiple of EBITDA gives enterprise value, from which net debt is deducted.',
        `Enterprise value = (${ebit} + ${depreciation}) × ${multiple} = ${crore(firm)}`,
        `Value of a share = (${figure(firm)} − ${debt} + ${cash}) ÷ ${shares} = ${wholeRupees((firm - debt + cash) / shares)}`,
      ],
      mistakes: [
        [firm / shares, 'You treated enterprise value as the value of the equity.'],
        [(firm + debt - cash) / shares, 'You added net debt. Deduct it to reach the equity.'],
        [(ebit * multiple - debt + cash) / shares, 'You applied the multiple to EBIT. Add back depreciation first.'],
        [(firm - debt) / shares, 'You left out the surplus cash, which belongs to the shareholders.'],
        [(firm + cash) / shares, 'You added the cash, but did not deduct the debt.'],
      ],
    };
  },
});

export const valueFromBook = defineFamily({
  draw: (dice) => ({
    book: dice.between(100, 400, 20),
    earned: dice.between(16, 22),
    required: dice.between(11, 14),
    growth: dice.between(5, 8),
  }),
  pose({ book, earned, required, growth }) {
    const multiple = (earned - growth) / (required - growth);
    return {
      stem: `A bank's book value is ${rupees(book)} a share today. Each year it will earn ${earned}% on opening book value, retain just enough to grow at ${growth}% for ever, and pay out the rest at the year end. Shareholders require ${required}%. What is a share worth?`,
      unit: wholeRupees,
      calculation: `${book} * (${earned} - ${growth}) / (${required} - ${growth})`,
      working: [
        `Justified price to book = (${earned}% − ${growth}%) ÷ (${required}% − ${growth}%) = ${figure(multiple, 4)}`,
        `Value = ${rupees(book)} × ${figure(multiple, 4)} = ${wholeRupees(book * multiple)}`,
      ],
      mistakes: [
        [
          (book * earned) / (required - growth),
          'You valued all the earnings as if paid out, though some must be kept to fund growth.',
        ],
        [
          book * multiple * (1 + growth / 100),
          "You added a year's growth. The return on today's book value is already next year's.",
        ],
        [(book * earned) / required, 'You ignored growth, which adds value when the return exceeds its cost.'],
        [book / multiple, 'You swapped the return earned and the return required.'],
        [
          (book * (earned + growth)) / (required - growth),
          'You added growth to the return. Deduct it, since it must be funded.',
        ],
      ],
    };
  },
});
