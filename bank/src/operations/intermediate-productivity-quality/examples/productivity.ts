export default {
  // Each worker makes 168 and spoils 8, which leaves 160 good units in 8 hours.
  labourProductivity: [[{ workers: 5, shift: 8, made: 840, rejected: 40 }, '20.0 units']],
  // Inputs take 20, 33⅓ and 13⅓ paise of each rupee of output: two thirds in all, whose inverse is 1.5.
  totalProductivity: [[{ labour: 30_000, materials: 50_000, other: 20_000, output: 150_000 }, '1.50']],
};
