title: Cost of capital
level: intermediate
aliases:
  - Sources of Finance and Cost of Capital
  - WACC
units:
  sources: Sources of finance
  specific-costs: Cost of each source
  overall-cost: Weighted and marginal cost
families:
  costOfIrredeemableDebt: { unit: specific-costs, section: cost-of-debt }
  costOfRedeemableDebt: { unit: specific-costs, section: cost-of-debt }
  costOfPreferenceShares: { unit: specific-costs, section: cost-of-preference }
  costOfNewEquity: { unit: specific-costs, section: cost-of-equity }
  costOfEquityByCapm: { unit: specific-costs, section: capm }
  costOfRetainedEarnings: { unit: specific-costs, section: retained-earnings }
  waccFromDebtEquityRatio: { unit: overall-cost, section: wacc }
  weightedAverageCost: { unit: overall-cost, section: wacc }
