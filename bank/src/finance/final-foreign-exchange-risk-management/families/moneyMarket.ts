import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const hedgeWithoutForward = defineFamily({
  draw(dice) {
    const [dollarDeposit, rupeeDeposit] = [dice.between(2, 3), dice.between(7, 9)];
    return {
      dollars: dice.between(100_000, 500_000, 50_000),
      spot: dice.between(80, 88),
      dollarDeposit,
      dollarLoan: dollarDeposit + 2,
      rupeeDeposit,
      rupeeLoan: rupeeDeposit + dice.between(2, 4),
      paying: dice.oneOf([true, false]),
    };
  },
  pose({ dollars, spot, dollarDeposit, dollarLoan, rupeeDeposit, rupeeLoan, paying }) {
    const [abroad, home, otherAbroad, otherHome] = paying
      ? [dollarDeposit, rupeeLoan, dollarLoan, rupeeDeposit]
      : [dollarLoan, rupeeDeposit, dollarDeposit, rupeeLoan];
    const lockedAt = (dollarRate: number, rupeeRate: number) =>
      (dollars * spot * (100 + rupeeRate)) / (100 + dollarRate);
    const rule = paying
      ? 'To cover a payment, borrow rupees, buy dollars now and deposit them.'
      : 'To cover a receipt, borrow dollars, sell them now and deposit the rupees.';
    return {
      stem: `A firm with no spare cash and no debt will ${paying ? 'pay' : 'receive'} $${figure(dollars)} in a year. Spot is ${rupees(spot)}. Yearly deposit and loan rates are ${percent(dollarDeposit)} and ${percent(dollarLoan)} for dollars, and ${percent(rupeeDeposit)} and ${percent(rupeeLoan)} for rupees. Using no derivative, what rupee ${paying ? 'cost' : 'receipt'} can it fix for that date?`,
      unit: wholeRupees,
      calculation: `${dollars} / (1 + ${abroad} / 100) * ${spot} * (1 + ${home} / 100)`,
      working: [
        `This is a money market hedge. ${rule}`,
        `Rupees today = ${figure(dollars)} ÷ (1 + ${percent(abroad)}) × ${rupees(spot)} = ${rupees(lockedAt(abroad, 0))}`,
        `Rupees in a year = ${rupees(lockedAt(abroad, 0))} × (1 + ${percent(home)}) = ${wholeRupees(lockedAt(abroad, home))}`,
      ],
      mistakes: [
        [lockedAt(otherAbroad, otherHome), `You set up the hedge for a ${paying ? 'receipt' : 'payment'}. ${rule}`],
        [lockedAt(abroad, 0), "You stopped at today's rupees. Carry them forward a year."],
        [
          lockedAt(otherAbroad, home),
          `You used the dollar ${paying ? 'loan' : 'deposit'} rate, but the dollars are ${paying ? 'deposited' : 'borrowed'}.`,
        ],
        [lockedAt(0, home), 'You converted the full sum today. Convert its present value, which grows to that sum.'],
      ],
    };
  },
});
