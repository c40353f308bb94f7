export default {
  // Every group of 5 from the 11 people, listed with Python's itertools and filtered.
  committeeSelections: [[{ accountants: 6, engineers: 5, accountantSeats: 3, engineerSeats: 2 }, '200 ways']],
  // All 5,040 orders of the seven books, listed and filtered likewise.
  arrangementsKeptTogether: [[{ together: 3, others: 4, subjects: ['law', 'accounting'] }, '720 ways']],
  // Listed with Python's itertools.permutations.
  prizesAwarded: [[{ entrants: 7, prizes: 3, who: 'students' }, '210 ways']],
  // Every team of 4 from 9, listed and filtered likewise.
  teamWithOneFixed: [[{ people: 9, places: 4, who: 'players' }, '56 ways']],
  // The distinct strings among all the orders of the letters, listed likewise.
  lettersWithRepeats: [
    [{ word: 'BANANA' }, '60 ways'],
    [{ word: 'COMMERCE' }, '5,040 ways'],
  ],
};
