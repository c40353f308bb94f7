export default {
  // A steady base of 100 needs 4 new subscribers a month and contributes 37,500, or 9,375 for each. Less 2,000.
  worthOfNewSubscriber: [[{ fee: 500, variable: 25, churn: 4, acquisition: 2000 }, '₹7,375']],
  // 100 trials cost 60,000 and give 25 subscribers, who contribute 10,000 a month.
  monthsToRecoverAcquisition: [[{ perTrial: 600, converting: 25, fee: 500, serving: 100 }, '6.0 months']],
  // As shares of the opening figure: 100 − 10 − 5 + 25.
  netRevenueRetention: [
    [{ opening: 2_000_000, cancelled: 200_000, downgraded: 100_000, upgraded: 500_000, fresh: 800_000 }, '110.0%'],
  ],
  // 10,000 invitations bring 1,000 people, whose 5,000 invitations bring 500.
  usersAfterReferrals: [[{ first: 2000, invitations: 5, accepted: 10 }, '3,500 users']],
};
