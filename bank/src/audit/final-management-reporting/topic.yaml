title: Management Reporting Issues and Analysis
level: final
aliases:
  - Performance Analysis
units:
  operations: Capacity, productivity and energy
  profit: Contribution and profitability
  resources: Liquidity, manpower and tools
families:
  costOfExtraPower: { unit: operations, section: energy }
  salesToRestoreProfit: { unit: profit, section: contribution }
