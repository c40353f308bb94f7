export default {
  // The call and a deposit of 500 cost 580, and end worth the same as the share and the put. The share costs 560.
  putFromCall: [[{ strike: 550, rate: 10, spot: 560, call: 80 }, '₹20']],
  // Half a share, with a loan that repays 80, pays 50 or nothing as the call does. It costs 100 − 72.73.
  callFromTwoPrices: [[{ spot: 200, high: 260, low: 160, strike: 210, rate: 10 }, '₹27.27']],
};
