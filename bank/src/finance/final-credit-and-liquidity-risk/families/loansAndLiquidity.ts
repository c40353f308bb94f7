import { defineFamily } from '@cma/bank/family.ts';
import { figure, fixed, type Unit } from '@cma/bank/units.ts';

const share: Unit = (value) => `${fixed(2)(value)}%`;
const wholePercent: Unit = (value) => `${figure(value, 0)}%`;
const lakh: Unit = (value) => `₹${fixed(1)(value)} lakh`;

export const riskAdjustedLoanReturn = defineFamily({
  draw(dice) {
    const loan = dice.between(200, 800, 100);
    return {
      loan,
      income: (loan * dice.between(35, 45, 5)) / 1000,
      costs: (loan * dice.oneOf([5, 10])) / 1000,
      chance: dice.oneOf([1.5, 2]),
      recovery: dice.oneOf([30, 40, 60, 70]),
      capital: (loan * dice.oneOf([10, 12])) / 100,
    };
  },
  pose({ loan, income, costs, chance, recovery, capital }) {
    const defaults = (loan * chance) / 100;
    const expected = defaults * (1 - recovery / 100);
    const profit = income - costs - expected;
    const onCapital = (amount: number) => (amount / capital) * 100;
    return {
      stem: `A ₹${loan} lakh loan earns ₹${figure(income)} lakh a year after funding costs, and costs ₹${figure(costs)} lakh to run. Its yearly chance of default is ${chance}%, with ${recovery}% then recovered. It ties up economic capital of ₹${capital} lakh. Ignoring tax, what risk-adjusted return should the bank compare with its shareholders' hurdle rate?`,
      unit: share,
      calculation: `(${income} - ${costs} - ${loan} * ${chance} / 100 * (100 - ${recovery}) / 100) / ${capital} * 100`,
      working: [
        `Expected loss = ${loan} × ${chance}% × (1 − ${recovery}%) = ₹${figure(expected)} lakh`,
        `Risk-adjusted return on capital = (${figure(income)} − ${figure(costs)} − ${figure(expected)}) ÷ ${capital} = ${share(onCapital(profit))}`,
      ],
      mistakes: [
        [onCapital(profit + expected), 'You left out the expected loss.'],
        [onCapital(profit + costs), 'You left out the cost of running the loan.'],
        [onCapital(income - costs - defaults), 'You assumed that nothing is recovered after a default.'],
        [onCapital(income - costs - (defaults * recovery) / 100), 'You took the share recovered as the share lost.'],
        [(profit / loan) * 100, 'You divided by the loan. Divide by the capital at risk.'],
      ],
    };
  },
});

export const netBadLoanRatio = defineFamily({
  draw: (dice) => ({
    advances: dice.between(2000, 3000, 250),
    watched: dice.between(50, 110, 20),
    substandard: dice.between(40, 80, 10),
    doubtful: dice.between(140, 200, 20),
    provisions: dice.between(80, 120, 10),
  }),
  pose({ advances, watched, substandard, doubtful, provisions }) {
    const [bad, net] = [substandard + doubtful - provisions, advances - provisions];
    return {
      stem: `A bank's gross advances of ₹${figure(advances)} crore include, in ₹ crore, special mention accounts ${watched}, substandard assets ${substandard} and doubtful assets ${doubtful}. It has no loss assets, and holds provisions of ₹${provisions} crore against its NPAs. What is its net NPA ratio?`,
      unit: share,
      calculation: `(${substandard} + ${doubtful} - ${provisions}) / (${advances} - ${provisions}) * 100`,
      working: [
        'Special mention accounts are still standard assets.',
        `Net NPAs = ${substandard} + ${doubtful} − ${provisions} = ₹${bad} crore`,
        `Net NPA ratio = ${bad} ÷ (${figure(advances)} − ${provisions}) = ${share((bad / net) * 100)}`,
      ],
      mistakes: [
        [(bad / advances) * 100, 'You divided by gross advances. The provisions come off the advances too.'],
        [((bad - substandard) / net) * 100, 'You left out the substandard assets, which are non-performing.'],
        [((bad + watched) / net) * 100, 'You counted the special mention accounts, which are not yet non-performing.'],
        [((bad + provisions) / advances) * 100, 'You found the gross NPA ratio.'],
      ],
    };
  },
});

export const provisionWithGuarantee = defineFamily({
  draw(dice) {
    const security = dice.between(40, 160, 20);
    return {
      balance: security + dice.between(100, 300, 20),
      security,
      cover: dice.oneOf([60, 70, 75]),
      rate: dice.oneOf([25, 40]),
    };
  },
  pose({ balance, security, cover, rate }) {
    const [unsecured, onSecured] = [balance - security, (security * rate) / 100];
    const exposed = unsecured * (1 - cover / 100);
    return {
      stem: `A bank's doubtful export advance of ₹${balance} lakh has security that would realise ₹${security} lakh. An export credit guarantee covers ${cover}% of any shortfall. For its age, the rate of provision on the secured part is ${rate}%. What total provision is needed?`,
      unit: lakh,
      calculation: `(${balance} - ${security}) * (100 - ${cover}) / 100 + ${security} * ${rate} / 100`,
      working: [
        'The part with neither security nor guarantee is provided for in full.',
        `Uncovered part = (${balance} − ${security}) × (1 − ${cover}%) = ${lakh(exposed)}`,
        `Provision = ${figure(exposed)} + ${security} × ${rate}% = ${lakh(exposed + onSecured)}`,
      ],
      mistakes: [
        [unsecured + onSecured, 'You ignored the guarantee. The guaranteed part needs no provision.'],
        [exposed + security, 'You provided in full for the secured part.'],
        [exposed, 'You made no provision on the secured part.'],
        [
          ((exposed + security) * rate) / 100,
          'You used the secured rate for the uncovered part too. That part needs 100%.',
        ],
        [
          unsecured - exposed + onSecured,
          'You provided for the guaranteed share of the shortfall, not the uncovered share.',
        ],
      ],
    };
  },
});

export const liquidityCoverage = defineFamily({
  draw(dice) {
    const outflows = dice.between(2000, 6000, 400);
    const part = (from: number, to: number) => (outflows * dice.between(from, to)) / 100;
    return { levelOne: part(20, 28), levelTwo: part(8, 12), outflows, inflows: part(79, 86) };
  },
  pose({ levelOne, levelTwo, outflows, inflows }) {
    const [liquid, net] = [levelOne + levelTwo * 0.85, outflows / 4];
    return {
      stem: `A bank has Level 1 liquid assets of ₹${figure(levelOne)} crore, and Level 2A assets of ₹${figure(levelTwo)} crore before their 15% haircut. Over 30 days of stress, it expects outflows of ₹${figure(outflows)} crore and inflows of ₹${figure(inflows)} crore. Applying all the Basel III limits, what is its liquidity coverage ratio?`,
      unit: wholePercent,
      calculation: `(${levelOne} + ${levelTwo} * 0.85) / (${outflows} * 0.25) * 100`,
      working: [
        `Liquid assets = ${figure(levelOne)} + ${figure(levelTwo)} × 85% = ₹${figure(liquid)} crore`,
        'Inflows may offset at most 75% of outflows, and these exceed that cap.',
        `Net outflows = ${figure(outflows)} × 25% = ₹${figure(net)} crore`,
        `Ratio = ${figure(liquid)} ÷ ${figure(net)} = ${wholePercent((liquid / net) * 100)}`,
      ],
      mistakes: [
        [(liquid / (outflows - inflows)) * 100, 'You deducted all the inflows. They count up to 75% of outflows.'],
        [((levelOne + levelTwo) / net) * 100, 'You left out the haircut.'],
        [(liquid / outflows) * 100, 'You divided by gross outflows, with no credit for inflows.'],
        [(levelOne / net) * 100, 'You left out the Level 2A assets.'],
      ],
    };
  },
});
