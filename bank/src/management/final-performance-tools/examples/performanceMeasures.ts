export default {
  // A margin of 7.5% times a net asset turnover of 2.
  returnOnNetAssets: [[{ profit: 30, sales: 400, plant: 140, current: 90, owed: 30 }, '15.0%']],
  // There are 10,000 entries, so a million would hold 100 times the 60 errors.
  defectsPerMillion: [[{ forms: 2000, fields: 5, faulty: 40, errors: 60 }, '6,000 per million']],
  // The total of 16 orders has a mean of 640 and a deviation of 16, so its limit is 688, or 43 each.
  upperControlLimit: [[{ mean: 40, deviation: 4, size: 16 }, '43.00 minutes']],
  // By the three rates: 0.9 × 0.8 × 0.95.
  equipmentEffectiveness: [[{ breaks: 80, down: 40, speed: 10, made: 2880, rejects: 144 }, '68.4%']],
};
