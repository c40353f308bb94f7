title: Basic concepts of economics
level: foundation
aliases:
  - Fundamentals of Economics
  - Basics of Economics
  - Basic Economics
units:
  fundamentals: Fundamentals of economics
  utility: Utility and wealth
  demand: Theory of demand
  elasticity: Elasticity of demand
  supply: Supply and equilibrium
  production: Theory of production
  cost: Cost of production
  factors: Means of production
families:
  priceElasticity: { unit: elasticity, section: price-elasticity }
  marginalCost: { unit: cost, section: cost-curves }
