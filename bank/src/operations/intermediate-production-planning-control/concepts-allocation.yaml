objective-function:
  unit: lpp
  section: lpp-formulation
  stem: In linear programming, what is the expression to be maximised or minimised called?
  answer: Objective function
  explanation: It states the goal, such as total profit or cost, in terms of the decision variables.
  wrong:
    Constraint: That states a limit on a resource.
    Feasible region: That is the set of points that meet every constraint.
    Slack variable: That measures an unused resource.
divisibility:
  unit: lpp
  section: lpp-formulation
  stem: Which assumption of linear programming lets the variables take fractional values?
  answer: Divisibility
  explanation: Variables are continuous, so a solution such as 12.5 units is allowed.
  wrong:
    Additivity: That says that the total is the sum of the separate activities.
    Certainty: That says that all coefficients are known and fixed.
    Proportionality: That says that each unit adds the same profit and uses the same resources.
write-constraint:
  unit: lpp
  section: lpp-formulation
  stem: Each unit of x takes 4 machine hours and each unit of y takes 5. At most 200 hours are available. Which constraint says this?
  answer: 4x + 5y ≤ 200
  explanation: The hours used by both products together may equal 200 but not exceed it.
  wrong:
    4x + 5y ≥ 200: That makes 200 hours a minimum.
    5x + 4y ≤ 200: That swaps the hours of the two products.
    4x + 5y = 200: That forces every hour to be used.
corner-point:
  unit: lpp
  section: lpp-solving
  stem: A linear programme has a single optimal solution. Where in the feasible region does it lie?
  answer: At a corner point
  explanation: A linear objective keeps improving in one direction, so its best value is reached at an extreme point.
  wrong:
    At its exact centre: From any inner point, the objective can still be improved.
    At the middle of an edge: If that were optimal, the whole edge would be, and the solution would not be single.
    At any interior point: Interior points are feasible, but never better than the best corner.
slack-variable:
  unit: lpp
  section: lpp-solving
  stem: Which variable is added to a "less than or equal to" constraint to make it an equation?
  answer: Slack variable
  explanation: It takes up the difference between the two sides, and stands for the unused resource.
  wrong:
    Surplus variable: That is subtracted from a "greater than or equal to" constraint.
    Artificial variable: That gives a starting solution where no slack can serve.
    Dual variable: That gives the shadow price of a resource.
unused-resource-price:
  unit: lpp
  section: lpp-solving
  stem: In an optimal product mix, 40 labour hours remain unused. What is the shadow price of a labour hour?
  answer: Zero
  explanation: An extra hour of a resource that is already in surplus cannot raise profit.
  wrong:
    The hourly wage rate: That is what labour costs, not what an extra hour would add.
    The profit on one unit: No extra unit can be made, since some other resource is the limit.
    None of these: A resource with slack has a shadow price of zero.
dummy-destination:
  unit: transportation
  section: transportation-start
  stem: Factories can supply 900 units and warehouses need 750. How is this transportation problem balanced?
  answer: Add a dummy warehouse needing 150 units
  explanation: Supply exceeds demand, so a dummy destination takes the excess at zero cost.
  wrong:
    Add a dummy factory supplying 150 units: A dummy source is for excess demand, and would widen this gap.
    Add a dummy warehouse needing 900 units: The dummy takes the difference, not the whole supply.
    Drop the factory with the highest cost: That changes the problem, and may lose the cheapest plan.
north-west-corner:
  unit: transportation
  section: transportation-start
  stem: Which method of finding an initial transportation solution ignores costs?
  answer: North-west corner rule
  explanation: It fills cells by position, from the top left, looking at supply and demand alone.
  wrong:
    Least cost method: That fills the cheapest cell first.
    Vogel's approximation: That uses differences in cost as penalties.
    Row minima method: That fills the cheapest cell of each row in turn.
vogel-penalty:
  unit: transportation
  section: transportation-start
  stem: A row of a transportation table has unit costs of ₹9, ₹4, ₹15 and ₹7. What is its penalty in Vogel's method?
  answer: ₹3
  explanation: 'The penalty is the difference between the two lowest costs in the row: ₹7 − ₹4.'
  wrong:
    ₹11: That is the highest cost less the lowest.
    ₹4: That is the lowest cost itself.
    ₹6: That is the difference between the two highest costs.
occupied-cells:
  unit: transportation
  section: transportation-test
  stem: A transportation problem has 4 sources and 5 destinations. How many cells are occupied in a non-degenerate basic solution?
  answer: '8'
  explanation: The number is sources + destinations − 1, which is 4 + 5 − 1.
  wrong:
    '9': That adds sources and destinations without deducting 1.
    '20': That is the number of all the cells in the table.
    '12': That is the number of cells left empty.
degeneracy-remedy:
  unit: transportation
  section: transportation-test
  stem: How is degeneracy in a transportation solution resolved?
  answer: By putting a tiny quantity in an empty cell
  explanation: The tiny allocation, epsilon, brings the occupied cells up to the number that the optimality test needs.
  wrong:
    By adding a dummy source or a dummy destination: That cures unequal supply and demand.
    By giving one of the routes a very high unit cost: That is how a prohibited route is blocked.
    By subtracting each cost from the highest one: That converts a maximising problem.
modi-method:
  unit: transportation
  section: transportation-test
  stem: What is the MODI method used for in a transportation problem?
  answer: Testing a solution for optimality
  explanation: The modified distribution method values each empty cell, to see whether using it would lower the cost.
  wrong:
    Finding an initial feasible solution: That is done by the north-west corner, least cost or Vogel's method.
    Balancing supply with total demand: That is done by adding a dummy.
    Forecasting each destination's needs: Demand is given data in the problem.
