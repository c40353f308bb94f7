export default {
  // Using television a third of the time gives 6 against either reply: (10 + 2 × 4) ÷ 3 and (2 + 2 × 8) ÷ 3.
  valueOfGame: [[{ a: 10, b: 2, c: 4, d: 8 }, '6.00']],
};
