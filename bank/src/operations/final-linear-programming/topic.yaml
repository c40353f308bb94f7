title: Linear programming
level: final
units:
  graphical: Formulation and graphs
  simplex: The simplex method
  duality: Duality and shadow prices
families:
  bestPlanWithTwoLimits: { unit: graphical, section: corners }
