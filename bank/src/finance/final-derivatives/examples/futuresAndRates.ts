export default {
  // At expiry the trader collects 1,040 and the dividend of 10, and repays a loan of 1,030.
  futuresMispricing: [[{ spot: 1000, rate: 12, months: 3, dividend: 10, excess: 20 }, '₹20']],
  // A 1% fall costs the 10 crore fund 14 lakh, and should cost 8 lakh. Each contract sold gains 10,000.
  contractsToChangeBeta: [[{ lots: 100, index: 20_000, beta: 1.4, target: 0.8 }, '60 contracts']],
  // Repaying 1,03,50,000, as at 7%, supports a loan of 99,51,923 at 8%. The settlement makes up the crore.
  rateAgreementSettlement: [[{ principal: 10_000_000, start: 3, months: 6, agreed: 7, actual: 8 }, '₹48,077']],
};
