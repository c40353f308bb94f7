title: Financial derivatives
level: final
aliases:
  - Financial Derivatives - Instruments for Risk Management
  - Derivatives
  - Futures and Options
units:
  futures: Basics, forwards and futures
  options: Option payoffs and strategies
  pricing: Option pricing
  rates: Swaps and rate derivatives
families:
  futuresMispricing: { unit: futures, section: cost-of-carry }
  contractsToChangeBeta: { unit: futures, section: hedging }
  putFromCall: { unit: pricing, section: parity }
  callFromTwoPrices: { unit: pricing, section: binomial }
  rateAgreementSettlement: { unit: rates, section: fra }
