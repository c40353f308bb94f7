title: Income Computation and Disclosure Standards
level: final
aliases:
  - ICDS
statute: true
units:
  scope: Scope, policies and provisions
  revenue: Contracts, revenue and grants
  assets: Stock, assets and finance
families:
  contractProfitTaxed: { unit: revenue, section: construction, basis: ICDS III }
  securitiesStockValue: { unit: assets, section: securities, source: income-tax 277(1) and (3) }
