title: Risks in financial markets
level: final
aliases:
  - Risks in Financial Market
  - Financial Risk Management
units:
  market: Market and interest risk
  credit: Credit risk
  other: Liquidity and operational risk
  measuring: Value at risk
families:
  incomeAfterRateChange: { unit: market, section: repricing-gap }
  expectedCreditLoss: { unit: credit, section: expected-loss }
  lossOverHorizon: { unit: measuring, section: var }
  combinedValueAtRisk: { unit: measuring, section: portfolio-var }
