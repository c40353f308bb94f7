shortage-penalty:
  unit: setting-up
  section: setting-up
  stem: Plants can supply 700 units, but depots need 850. Each depot charges a penalty for every unit that it is short. How is this modelled?
  answer: A dummy plant of 150, costed at the penalties
  explanation: Units sent from the dummy plant are shortages, so its cells carry what a shortage costs.
  wrong:
    A dummy plant of 150, with costs of zero: Zero costs would ignore the penalties.
    A dummy depot of 150, costed at the penalties: A dummy depot absorbs excess supply, not excess demand.
    A dummy depot of 150, with costs of zero: That would widen the imbalance.

closed-route:
  unit: setting-up
  section: setting-up
  stem: 'A bridge is down, so nothing can go from one plant to one depot. In a cost-minimising table, that cell is given:'
  answer: A very large cost
  explanation: A prohibitive cost, written M, keeps the route out of the optimal solution.
  wrong:
    A cost of zero: That would make it the most attractive route.
    A tiny allocation: That is the remedy for degeneracy.
    The average cost of its row: The route might then be used.

profit-table:
  unit: setting-up
  section: setting-up
  stem: Unit profits in a transportation table range from ₹4 to ₹15. It is converted to a table of opportunity losses, in which the best cell is zero. What does a profit of ₹11 become?
  answer: ₹4
  explanation: 'Each profit is deducted from the largest: 15 − 11.'
  wrong:
    ₹7: This deducts the smallest profit, which leaves the best cells largest.
    ₹11: Minimising the profits themselves finds the worst plan.
    ₹26: Adding a constant does not reverse the order.

north-west-cost:
  unit: starting
  section: starting
  stem: Plants P and Q have 50 and 70 units. Depots X and Y need 80 and 40. P's unit costs to X and Y are ₹6 and ₹2, and Q's are ₹3 and ₹5. What does the north-west corner plan, starting from P to X, cost?
  answer: ₹590
  explanation: 'It sends 50 from P to X, 30 from Q to X and 40 from Q to Y: 300 + 90 + 200.'
  wrong:
    ₹350: That is the least-cost plan. The north-west rule ignores costs.
    ₹650: This sends all of Q's 70 to Y, which needs just 40.
    ₹500: This leaves X short of 30 units.

vogel-first-cell:
  unit: starting
  section: starting
  stem: Plant P's unit costs to depots X, Y and Z are ₹2, ₹3 and ₹9. Plant Q's are ₹4, ₹10 and ₹12. Which route does Vogel's method fill first?
  answer: P to Y
  explanation: The largest penalty is column Y's, 10 − 3 = 7, and its cheapest cell is P's.
  wrong:
    P to X: That is the cheapest cell, which the least-cost method would choose.
    Q to X: Row Q's penalty of 6 is less than column Y's 7.
    Q to Y: That is the dear cell that the penalty warns against.

degenerate-plan:
  unit: starting
  section: degeneracy
  stem: A plan for 3 plants and 4 depots, with a dummy depot added as a fifth, uses 6 routes in all. What must be done before it is tested for optimality?
  answer: Put a tiny quantity in one empty cell that forms no loop
  explanation: With the dummy, 3 + 5 − 1 = 7 occupied cells are needed, so the plan is degenerate by one.
  wrong:
    Put a tiny quantity in one empty cell that closes a loop: The occupied cells must be independent, with no closed loop.
    Nothing, as six occupied cells are enough: The dummy column counts in the number needed.
    Remove the dummy depot from the table: The problem would be unbalanced again.

modi-evaluation:
  unit: improving
  section: modi
  stem: A plan uses routes P to X (₹5 a unit), Q to X (₹8) and Q to Y (₹6). The unused route P to Y costs ₹4. What would sending one unit by it do to total cost?
  answer: Raise it by ₹1
  explanation: Round the loop, the change is 4 − 6 + 8 − 5 = +1.
  wrong:
    Lower it by ₹2: This compares it with Q to Y alone, and ignores the rest of the loop.
    Lower it by ₹1: This compares it with P to X alone.
    Raise it by ₹4: This ignores the adjustments on the other routes.

zero-evaluation:
  unit: improving
  section: modi
  stem: 'In a non-degenerate, cost-minimising plan, the unused routes have net evaluations (cost − u − v) of 3, 0, 5 and 2. The plan is:'
  answer: Optimal, and another plan costs the same
  explanation: No route lowers cost, and the route valued at zero can be brought in without changing it.
  wrong:
    Optimal, and no other plan costs the same: A zero evaluation signals an alternative.
    Not optimal, as the route valued at 5 should enter: That would add ₹5 for each unit moved.
    Not optimal, as the route valued at 0 saves cost: It neither saves nor adds anything.

rate-to-attract:
  unit: improving
  section: modi
  stem: In an optimal plan, an unused route costs ₹14 a unit. Its row and column values are u = 3 and v = 7. Below what rate would the route start to save money?
  answer: ₹10
  explanation: The present routes do the same job for u + v, so the route must cost less than that.
  wrong:
    ₹4: That is the cut needed, not the new rate.
    ₹11: This deducts the row value from the present rate.
    ₹7: This uses the column value alone.

transhipment:
  unit: setting-up
  section: setting-up
  stem: What sets a transhipment problem apart from an ordinary transportation problem?
  answer: Goods may pass through intermediate points
  explanation: A point may both receive and send, instead of every load going direct.
  wrong:
    Total supply need not be equal to total demand: That is merely an unbalanced problem.
    Each source serves just one destination: That is an assignment problem.
    Profit is maximised instead of cost minimised: An ordinary table can handle that.
