title: Economic efficiency of the firm
level: final
aliases:
  - Economic Efficiency of the Firm - Performance Analysis
units:
  indicators: Economic performance indicators
  optimisation: Profit optimisation
  pricing: Market factors in pricing
families:
  economicProfit: { unit: indicators, section: economic-profit }
  monopolyProfit: { unit: optimisation, section: maximum-profit }
  priceFromElasticity: { unit: pricing, section: elasticity }
