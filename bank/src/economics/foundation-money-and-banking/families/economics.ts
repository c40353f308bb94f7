import { defineFamily } from '@cma/bank/family.ts';
import { figure, percent, rupees, wholeRupees } from '@cma/bank/units.ts';

export const creditCreation = defineFamily({
  draw: (dice) => ({
    deposit: dice.between(10_000, 90_000, 2000),
    reservePercent: dice.oneOf([8, 12.5, 16, 20, 25]),
    asked: dice.oneOf(['deposits', 'loans']),
  }),
  pose({ deposit, reservePercent, asked }) {
    const ratio = reservePercent / 100;
    const deposits = deposit / ratio;
    const loans = deposits - deposit;
    const asksLoans = asked === 'loans';
    // A student who goes wrong on the multiplier still takes the last step that the question asks for.
    const finish = (total: number) => (asksLoans ? total - deposit : total);
    return {
      stem: `A bank receives a fresh cash deposit of ${rupees(deposit)}. All banks keep ${percent(reservePercent)} of deposits as reserves and lend the rest, and every loan returns to a bank as a deposit. ${asksLoans ? 'What is the total of the new loans that the banking system can make?' : 'By how much can total deposits in the banking system rise, counting the first deposit?'}`,
      unit: wholeRupees,
      calculation: `${deposit} * 100 / ${reservePercent}${asksLoans ? ` - ${deposit}` : ''}`,
      working: [
        'Lending and redepositing go on until the whole of the fresh cash is held as reserves.',
        `Deposit multiplier = 100 ÷ ${figure(reservePercent)} = ${figure(1 / ratio)}`,
        `Rise in deposits = ${rupees(deposit)} × ${figure(1 / ratio)} = ${wholeRupees(deposits)}`,
        ...(asksLoans
          ? [`Loans, after reserves = ${wholeRupees(deposits)} − ${rupees(deposit)} = ${wholeRupees(loans)}`]
          : []),
      ],
      mistakes: [
        [deposit * ratio, 'You multiplied by the reserve ratio, which gives only the first reserve. Divide by it.'],
        asksLoans
          ? [deposits, 'You found the rise in deposits. The fresh cash ends up as reserves, so take it off.']
          : [loans, 'You left out the first deposit. That gives only the deposits that come from loans.'],
        [
          finish(deposit * (2 - ratio)),
          'You stopped after the first loan. Each loan is deposited and lent again, round after round.',
        ],
        [
          finish(deposit * reservePercent),
          'You used the reserve percentage itself as the multiplier. The multiplier is 100 divided by it.',
        ],
        [
          deposits + deposit,
          asksLoans
            ? 'You added the fresh cash to the rise in deposits. It ends up as reserves, so take it off.'
            : 'You added the first deposit to the multiplied total, which already includes it.',
        ],
      ],
    };
  },
});
