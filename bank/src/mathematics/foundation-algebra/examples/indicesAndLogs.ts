export default {
  lawsOfIndices: [
    // 64 × 64 ÷ 16 is 256, the eighth power of 2.
    [{ base: 2, squared: 3, cubed: 2, divisor: 2 }, '8'],
    // 64 × 64 × 16 is 65,536, the sixteenth.
    [{ base: 2, squared: 3, cubed: 2, divisor: -2 }, '16'],
  ],
  // Python's math.log10(72 / 25) is 0.45939. Four-figure logs lose two in the last place: 1.8572 − 1.3980.
  logarithmFromFactors: [[{ twos: 3, threes: 2, fives: 2 }, '0.4592']],
  // 64 squared is 4,096, which is also 16 cubed.
  fractionalIndex: [[{ root: 4, top: 2, bottom: 3 }, '16']],
  // 8 × 8 × 8 × 8 is 4,096, which takes twelve doublings, and 10 + 2 is 12.
  indexEquation: [[{ base: 2, shift: 2, inner: 3, outer: 4 }, '10']],
  // 32 halves to 1 in five steps, and 125 divides by 5 to 1 in three.
  sumOfLogarithms: [[{ base: 2, index: 5, otherBase: 5, otherIndex: 3 }, '8']],
  // Substituting: 76 + 5 is 81, which divides by 3 to 1 in four steps.
  logarithmEquation: [[{ base: 3, index: 4, shift: 5 }, '76']],
};
