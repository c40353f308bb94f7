export default {
  // Forwards: 1,00,000 grows to 1,10,000, 1,21,000 and 1,33,100.
  presentValueOfSum: [[{ sum: 133_100, rate: 10 }, '₹1,00,000']],
  // Four payments of 1,00,000 are worth 90,909, 82,645, 75,131 and 68,301, or 3,17,000 to the nearest hundred.
  loanInstalment: [[{ loan: 317_000, rate: 10, years: 4 }, '₹1,00,000']],
  // A fund of 3,00,000 earns 36,000, pays out 24,000, and so grows by 4%, as does each later payment.
  growingPerpetuity: [[{ first: 24_000, rate: 12, growth: 4 }, '₹3,00,000']],
  // 200 becomes 236 in all, which is 1.18 times as much.
  holdingPeriodReturn: [[{ bought: 200, sold: 230, dividend: 6 }, '18%']],
  // Of ten stakes of 100, seven gain 210 in all and three lose 30: 180 on 1,000.
  expectedReturn: [[{ gain: 30, loss: 10, chance: 0.7 }, '18%']],
};
