export default {
  // The Hungarian method takes 10, 11 and 15 from the rows, then 2 and 3 from the columns, and the zeros then suffice.
  cheapestAllotment: [
    [
      {
        table: [
          [10, 12, 19],
          [11, 20, 22],
          [15, 21, 18],
        ],
      },
      '41 hours',
    ],
  ],
};
