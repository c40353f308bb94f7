export default {
  // Total float is 25 − 10 − 5 = 10. Less the head slack it is 6, and less the tail slack too it is 4.
  delayWithoutKnockOn: [
    [{ start: 10, duration: 5, free: 6, tailSlack: 2, headSlack: 4, late: false }, '6 days'],
    [{ start: 10, duration: 5, free: 6, tailSlack: 2, headSlack: 4, late: true }, '4 days'],
  ],
  // The summed estimates (10, 19, 52) have a mean of 23. Ranges of 18 and 24 combine to 30, a deviation of 5.
  deadlineForConfidence: [
    [
      {
        activities: [
          { least: 4, likely: 7, most: 22 },
          { least: 6, likely: 12, most: 30 },
        ],
        chance: 95,
        z: 1.65,
      },
      '31.25 days',
    ],
  ],
};
