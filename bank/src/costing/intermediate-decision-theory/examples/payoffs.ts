const plants = { largeStrong: 200_000, largeWeak: 20_000, smallStrong: 100_000, smallWeak: 70_000 };

export default {
  // In ten tries, six gain 6,00,000 and four lose 1,20,000.
  expectedMonetaryValue: [[{ gain: 100_000, loss: 30_000, odds: 60 }, '₹48,000']],
  // The least expected regret: the large plant forgoes 50,000 four times in ten.
  valueOfPerfectInformation: [[{ ...plants, odds: 60 }, '₹20,000']],
  // The regret table has rows (0, 50,000) and (1,00,000, 0), and then (0, 50,000) and (40,000, 0).
  leastMaximumRegret: [
    [plants, '₹50,000'],
    [{ ...plants, largeStrong: 140_000 }, '₹40,000'],
  ],
  // Seven tenths of the way from 20,000 to 1,00,000.
  hurwiczValue: [[{ worst: 20_000, middle: 50_000, best: 100_000, optimism: 70 }, '₹76,000']],
  // By paths: 5,50,000 gained four times in ten, and 50,000 lost six times in ten.
  valueOfTwoStageVenture: [[{ trial: 50_000, odds: 40, launch: 200_000, inflow: 800_000 }, '₹1,90,000']],
};
