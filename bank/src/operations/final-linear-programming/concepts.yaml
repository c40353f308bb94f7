proportion-constraint:
  unit: graphical
  section: formulation
  stem: A firm makes x units of one product and y of another. The x units must be at least 40% of total output. Which constraint says so?
  answer: 3x − 2y ≥ 0
  explanation: From x ≥ 0.4(x + y) comes 0.6x − 0.4y ≥ 0, which is multiplied by 5.
  wrong:
    5x − 2y ≥ 0: This makes x at least 40% of y, not of the total.
    2x − 3y ≥ 0: This makes x at least 60% of the total.
    3x − 2y ≤ 0: This makes 40% the most, not the least.

least-cost-blend:
  unit: graphical
  section: corners
  stem: A feed mix must satisfy x + y ≥ 10 and x + 3y ≥ 18, with neither negative. Each unit of x costs ₹4 and each of y costs ₹6. What is the least cost?
  answer: ₹48
  explanation: The corners are (18, 0), (6, 4) and (0, 10), which cost ₹72, ₹48 and ₹60.
  wrong:
    ₹36: The point (0, 6) breaks the requirement that x + y be at least 10.
    ₹40: The point (10, 0) breaks the requirement that x + 3y be at least 18.
    ₹60: The point (0, 10) is feasible, but not the cheapest.

parallel-objective:
  unit: graphical
  section: special-cases
  stem: 'A firm maximises 20x + 30y, subject to 2x + 3y ≤ 60 and x ≤ 24, with neither negative. The problem has:'
  answer: Many optimal solutions
  explanation: The objective is parallel to the binding constraint, so every point along that edge gives 600.
  wrong:
    A single optimal solution: The corners (0, 20) and (24, 4) tie.
    An unbounded solution: The constraints limit both variables.
    No feasible solution: The origin, for one, meets every constraint.

infeasible-contract:
  unit: graphical
  section: special-cases
  stem: 'A firm must deliver at least 50 tables and 80 chairs. A table takes 4 hours and a chair 2, and it has 340 hours. Its linear programme is:'
  answer: Infeasible
  explanation: The minimum deliveries need 360 hours, so no plan meets every constraint.
  wrong:
    Unbounded: That means that profit can grow without limit.
    Degenerate: That needs a feasible solution with a basic variable at zero.
    Redundant: That describes a constraint that removes no feasible point.

artificial-variable:
  unit: simplex
  section: simplex
  stem: How is the constraint 2x + y ≥ 40 prepared for the Big M simplex method?
  answer: Subtract a surplus variable and add an artificial one
  explanation: The surplus makes it an equation, and the artificial variable gives a starting solution.
  wrong:
    Add a surplus variable and subtract an artificial one: The left side is at least 40, so the excess must be taken off.
    Add a slack variable and nothing else: That suits a "less than or equal to" constraint.
    Add an artificial variable and nothing else: That suits an equation.

leaving-variable:
  unit: simplex
  section: simplex
  stem: In a simplex table, basic variables s₁, s₂, s₃ and s₄ have values of 60, 40, 10 and 12. Their entries in the key column are 6, 2, −5 and 0. Which leaves the basis?
  answer: s₁
  explanation: 'Among the rows with a positive entry, it has the least ratio: 60 ÷ 6 = 10.'
  wrong:
    s₂: Its ratio of 20 would drive s₁ below zero.
    s₃: A row with a negative entry sets no limit.
    s₄: A row with a zero entry is unaffected by the entering variable.

dual-size:
  unit: duality
  section: duality
  stem: 'A profit-maximising problem has 3 products and 5 resource constraints. Its dual:'
  answer: Minimises, with 5 variables and 3 constraints
  explanation: Each resource gets a dual variable, its shadow price, and each product gives a constraint.
  wrong:
    Minimises, with 3 variables and 5 constraints: The numbers of variables and constraints change places.
    Maximises, with 5 variables and 3 constraints: The dual of a maximum is a minimum.
    Maximises, with 3 variables and 5 constraints: That describes the original problem.

price-out-product:
  unit: duality
  section: duality
  stem: At the optimum, shadow prices are ₹30 a machine hour and ₹10 a labour hour. A new product would take 2 machine hours and 3 labour hours, and contribute ₹80. What would making one do to total contribution?
  answer: Lower it by ₹10
  explanation: It takes resources that now earn 2 × 30 + 3 × 10 = ₹90, and brings in ₹80.
  wrong:
    Raise it by ₹80: This ignores the output that it displaces.
    Raise it by ₹40: This charges for just one hour of each resource.
    Lower it by ₹90: This leaves out its own contribution.

value-from-dual:
  unit: duality
  section: duality
  stem: A product mix is limited by 400 machine hours, 600 kg of material and 500 labour hours, and nothing else. The first two have shadow prices of ₹20 and ₹5, and 50 labour hours are unused. What is the greatest contribution?
  answer: ₹11,000
  explanation: Labour has slack, so its shadow price is nil. The dual's value, 400 × 20 + 600 × 5, equals the primal's.
  wrong:
    ₹8,000: This values the machine hours alone.
    ₹14,000: This pairs each resource with the other's price.
    ₹25,000: This applies the sum of the prices to the sum of the two resources.

linearity:
  unit: graphical
  section: formulation
  stem: Which fact would break the assumptions of an ordinary linear programme?
  answer: Unit contribution falls as more is sold
  explanation: The objective must be proportional to each variable, with constant coefficients.
  wrong:
    Several resources are scarce at once: That is just what the method is for.
    Output can be made in fractions: Divisibility is one of its assumptions.
    None of these: A changing unit contribution makes the objective non-linear.
