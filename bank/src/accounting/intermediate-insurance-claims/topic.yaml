title: Insurance claims
level: intermediate
aliases:
  - Insurance Claim for Loss of Stock and Loss of Profit
  - Fire Insurance Claims
units:
  stock: Loss of stock
  average: The average clause
  profit: Loss of profit
families:
  stockDestroyed: { unit: stock, section: stock-on-date }
  claimUnderAverage: { unit: average, section: average-clause }
  profitOnShortSales: { unit: profit, section: profit-claim }
