title: Interest rate risk and market risk
level: final
units:
  sources: Sources of rate risk
  gaps: Gap and duration analysis
  market: Market risk and limits
  var: Value at risk
families:
  incomeAfterUnequalMoves: { unit: gaps, section: repricing-gap }
  equityLossFromRateRise: { unit: gaps, section: duration-gap }
  resultOnOpenPosition: { unit: market, section: limits }
  bondValueAtRisk: { unit: var, section: value-at-risk }
