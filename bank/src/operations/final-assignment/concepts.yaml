special-transportation:
  unit: model
  section: model
  stem: 'An assignment problem is a transportation problem in which:'
  answer: Every supply and every demand is one
  explanation: Each worker goes to one job and each job gets one worker, in a square table.
  wrong:
    Every route has the same cost for a unit: There would then be nothing to choose.
    Supply is greater than demand: That is just an unbalanced problem.
    Goods may pass through depots: That is transhipment.

count-assignments:
  unit: model
  section: model
  stem: A manager thinks of listing every way to give five jobs to five clerks, one each. How many ways are there?
  answer: 120
  explanation: There are 5 × 4 × 3 × 2 × 1 ways, which is why a method is needed.
  wrong:
    25: That is the number of cells in the table.
    3,125: That would let one clerk take several jobs.
    9: That is the number of basic cells in a 5 × 5 transportation table.

row-constant:
  unit: model
  section: model
  stem: After the cheapest one-to-one assignment of four contractors to four jobs is found, one contractor adds ₹500 to each of his quotes. What follows?
  answer: The same assignment is best, and costs ₹500 more
  explanation: He does exactly one job in any plan, so every plan's cost rises equally.
  wrong:
    The same assignment is best, and costs ₹2,000 more: Just one of his four quotes is taken up.
    He should be moved to his cheapest job: The gaps between his quotes have not changed.
    The same assignment is best, at the same cost: The extra ₹500 must still be paid.

revise-table:
  unit: hungarian
  section: revising
  stem: 'In a reduced 4 × 4 table, three lines cover all the zeros, and the least uncovered entry is 2. An uncovered 7, a 5 where two lines cross and a 3 under one line become:'
  answer: 5, 7 and 3
  explanation: Deduct 2 from uncovered entries, add it at the crossings, and leave the rest alone.
  wrong:
    5, 5 and 3: This forgets to add at the crossing.
    5, 7 and 5: Entries under a single line do not change.
    9, 3 and 3: This adds and deducts the wrong way round.

read-zeros:
  unit: hungarian
  section: revising
  stem: In a final table, P has zeros under jobs 1 and 2, Q under job 2 alone, R under jobs 1, 3 and 4, and S under jobs 2 and 3. Which job does R get?
  answer: Job 4
  explanation: Q must take job 2, which leaves job 1 for P and job 3 for S.
  wrong:
    Job 1: P needs it, once Q has taken job 2.
    Job 3: S needs it, once Q has taken job 2.
    Job 2: R has no zero there.

dummy-meaning:
  unit: variants
  section: variants
  stem: Five jobs compete for four machines, one job to a machine, so a dummy machine is added. What does the job assigned to the dummy represent?
  answer: The job that is left undone
  explanation: The dummy squares the table at no cost, and takes the job that it is best to leave out.
  wrong:
    The job that is cheapest to do: A cheap job is likely to get a real machine.
    The job that two machines share: Jobs are never split.
    A sign that there is no solution: The solution is valid for the four real machines.

maximise-sales:
  unit: variants
  section: variants
  stem: In the north, south and west zones, Anu would sell ₹50, ₹45 and ₹30 lakh, Bala ₹48, ₹35 and ₹25 lakh, and Charu ₹40, ₹32 and ₹28 lakh. With one in each zone, what are the greatest total sales?
  answer: ₹121 lakh
  explanation: 'Bala takes the north, Anu the south and Charu the west: 48 + 45 + 28.'
  wrong:
    ₹113 lakh: This starts by taking the largest figure, which forces a poor choice in the south.
    ₹138 lakh: This puts all three in the north.
    ₹125 lakh: This gives all three zones to Anu.

barred-pairing:
  unit: variants
  section: variants
  stem: 'In a table of profits to be maximised, one operator is not licensed for one machine. After the table is converted to opportunity losses, that cell should hold:'
  answer: A prohibitively large figure
  explanation: The converted table is minimised, so a huge entry keeps the pairing out.
  wrong:
    A zero, as nothing is earned: A zero loss would make it a favoured pairing.
    A very large negative figure: Minimising would then be sure to choose it.
    The least loss in its column: The pairing might then be chosen.

sub-tours:
  unit: variants
  section: salesman
  stem: Solving a five-city travelling salesman problem as an assignment gives P to Q, Q to P, R to S, S to T and T to R. What does this show?
  answer: It is no valid tour, and its cost is a lower bound
  explanation: It has two separate loops. Joining them into one tour can cost the same or more, but not less.
  wrong:
    It is no valid tour, and its cost is an upper bound: Adding the condition of a single tour cannot lower the cost.
    It is the best tour, as each city is entered once: The salesman cannot get from one loop to the other.
    No tour of all five cities can exist: One is found by bringing in the next-best cells.
