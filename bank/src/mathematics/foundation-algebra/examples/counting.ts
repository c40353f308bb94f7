export default {
  // Every group of 5 from the 11 people, listed with Python's itertools and filtered.
  committeeSelections: [[{ accountants: 6, engineers: 5, accountantSeats: 3, engineerSeats: 2 }, '200 ways']],
  // All 5,040 orders of the seven books, listed and filtered likewise.
  arrangementsKeptTogether: [[{ together: 3, others: 4, subjects: ['law', 'accounting'] }, '720 ways']],
};
