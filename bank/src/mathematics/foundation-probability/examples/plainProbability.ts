export default {
  // Three of the ten balls are red, which leaves 70%.
  ballNotOfColour: [[{ red: 3, white: 5, blue: 2 }, '0.700']],
  // Listing the 36 throws finds 10 of 9 or more, and 1-1, 1-2 and 2-1 under 4.
  totalOfTwoDice: [
    [{ limit: 9, comparison: 'at least', trial: 'Two fair dice are thrown' }, '0.278'],
    [{ limit: 4, comparison: 'less than', trial: 'Two fair dice are thrown' }, '0.083'],
  ],
  // Listing the 32 sequences finds 10.
  exactCountInTosses: [[{ tosses: 5, count: 2, face: 'heads', together: false }, '0.313']],
  // It fails five times in eight, or 62.5% of the time.
  probabilityFromOdds: [[{ left: 5, right: 3, against: true }, '0.375']],
  // Of 100 trials, 10 give both, 40 only A, 20 only B and 30 neither.
  neitherEvent: [[{ a: 0.5, b: 0.3, both: 0.1 }, '0.300']],
  // Of the 30 of those trials that give B, 10 give A.
  conditionalProbability: [[{ a: 0.5, b: 0.3, both: 0.1 }, '0.333']],
};
