title: Foreign exchange market
level: final
aliases:
  - Forex Market
units:
  structure: Structure and segments
  rates: Exchange rate quotations
  parity: Parity relationships
families:
  rupeesThroughDollar: { unit: rates, section: cross-rates }
  yearlyForwardPremium: { unit: rates, section: forward-rates }
  coveredArbitrageGain: { unit: parity, section: interest-parity }
