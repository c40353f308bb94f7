export default {
  // In seconds: 600 observed, 720 at a normal pace, and 144 more for allowances make 864.
  standardTime: [[{ observed: 10, rating: 120, allowance: 20 }, '14.40 minutes']],
  // Each time counts once for every job that it holds up: 4 × 2 + 3 × 3 + 2 × 6 + 9 = 38, over four jobs.
  averageFlowTime: [[{ times: [6, 2, 9, 3] }, '9.50 days']],
  // The stations idle for 1, 0, 2 and 1 minutes in each cycle: 4 of 20 minutes, or a fifth.
  lineEfficiency: [[{ times: [4, 5, 3, 4] }, '80.0%']],
};
