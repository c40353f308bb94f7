title: Maxima and minima in business
level: final
aliases:
  - Business Application of Maxima and Minima
units:
  conditions: Conditions for an optimum
  profit: Revenue and profit
  cost: Minimising cost
families:
  mostProfitablePrice: { unit: profit, section: profit }
  lowestSustainablePrice: { unit: cost, section: average-cost }
