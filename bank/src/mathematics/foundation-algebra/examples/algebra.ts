const regions = { teaOnly: 70, coffeeOnly: 50, both: 30, neither: 45 };

export default {
  // Read off the four regions of the Venn diagram.
  twoSetSurvey: [
    [{ ...regions, askNeither: true }, '45 people'],
    [{ ...regions, askNeither: false }, '120 people'],
  ],
  squaresOfRoots: [
    // The roots are 3 and 0.5.
    [{ a: 2, b: -7, c: 3 }, '9.25'],
    // The roots are −3 and 0.5.
    [{ a: 2, b: 5, c: -3 }, '9.25'],
  ],
  // The numbers 1 to 20 and 13 to 40 share the eight from 13 to 20.
  sizeOfIntersection: [[{ inA: 20, inB: 28, union: 40 }, '8']],
  // The empty set, three single elements and three pairs.
  properSubsets: [[{ elements: [1, 2, 3] }, '7']],
  // The factors are x − 5 and x + 2.
  largerRoot: [[{ b: -3, c: -10 }, '5']],
  // Twice the square of x − 3 is 2x² − 12x + 18.
  constantForEqualRoots: [[{ a: 2, b: -12 }, '18']],
};
