export default {
  // The cross rate for a pound is 96 bid and 103.32 ask.
  rupeesThroughDollar: [
    [{ pounds: 1000, dollarBid: 80, dollarAsk: 82, poundBid: 1.2, poundAsk: 1.26, buying: true }, '₹1,03,320'],
    [{ pounds: 1000, dollarBid: 80, dollarAsk: 82, poundBid: 1.2, poundAsk: 1.26, buying: false }, '₹96,000'],
  ],
  // Two rupees in half a year is four in a year, a twentieth of 80.
  yearlyForwardPremium: [[{ spot: 80, forward: 82, months: 6 }, '5%']],
  // The parity rate is 80 × 1.04 ÷ 1.02 = 81.568627, so each of the 1,02,000 dollars sold gains 0.931373.
  coveredArbitrageGain: [[{ dollars: 100_000, spot: 80, forward: 82.5, home: 8, abroad: 4 }, '₹95,000 gain']],
};
