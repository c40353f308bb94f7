title: Simulation
level: final
aliases:
  - Monte Carlo Simulation
units:
  method: The simulation method
  numbers: Using random numbers
  applications: Stocks, queues and profit
families:
  simulatedSales: { unit: applications, section: stock }
