const regions = { teaOnly: 70, coffeeOnly: 50, both: 30, neither: 45 };

export default {
  // Read off the four regions of the Venn diagram.
  twoSetSurvey: [
    [{ ...regions, askNeither: true }, '45 people'],
    [{ ...regions, askNeither: false }, '120 people'],
  ],
  lawsOfIndices: [
    // 64 × 64 ÷ 16 is 256, the eighth power of 2.
    [{ base: 2, squared: 3, cubed: 2, divisor: 2 }, '8'],
    // 64 × 64 × 16 is 65,536, the sixteenth.
    [{ base: 2, squared: 3, cubed: 2, divisor: -2 }, '16'],
  ],
  // Python's math.log10(72 / 25) is 0.45939. Four-figure logs lose two in the last place: 1.8572 − 1.3980.
  logarithmFromFactors: [[{ twos: 3, threes: 2, fives: 2 }, '0.4592']],
  squaresOfRoots: [
    // The roots are 3 and 0.5.
    [{ a: 2, b: -7, c: 3 }, '9.25'],
    // The roots are −3 and 0.5.
    [{ a: 2, b: 5, c: -3 }, '9.25'],
  ],
};
