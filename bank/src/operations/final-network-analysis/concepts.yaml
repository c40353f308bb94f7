duration-from-links:
  unit: paths
  section: critical-path
  stem: P (4 days) and Q (7 days) start a project together. R (6 days) follows P. S (5 days) follows both P and Q. T (2 days) follows both R and S. How long does the project take?
  answer: 14 days
  explanation: 'The longest path is Q, S, T: 7 + 5 + 2.'
  wrong:
    12 days: That is the path P, R, T, which has float.
    11 days: That is the path P, S, T, but S must wait for Q too.
    24 days: This adds every activity, although some run side by side.

needs-dummy:
  unit: paths
  section: critical-path
  stem: In an activity-on-arrow network, which set of links cannot be drawn without a dummy?
  answer: R follows P alone, while S follows both P and Q
  explanation: A dummy must carry P's completion to the start of S, without making R wait for Q.
  wrong:
    R and S both follow P, and lead on to different events: Both can start from P's end event.
    R follows both P and Q, which start at different events: Both can end at R's start event.
    R follows Q, which itself follows P: That is a simple chain.

negative-float:
  unit: paths
  section: floats
  stem: 'When a network is updated against the contract date, its critical activities show a total float of −3 days. This means that:'
  answer: The work will be 3 days late unless it is speeded up
  explanation: The time that the path needs exceeds the time left.
  wrong:
    The work can slip by 3 days and still end on time: That would be a positive float.
    Those activities were finished 3 days early: Float concerns the work that remains.
    The network has been drawn with a loop: Negative float comes from an imposed date, not an error.

chance-by-deadline:
  unit: pert
  section: pert
  stem: A project's critical path has an expected length of 40 weeks and a variance of 16. The normal areas below Z = 0.25 and Z = 1 are 0.60 and 0.84. What is the chance of taking more than 44 weeks?
  answer: 16%
  explanation: The standard deviation is 4, so Z = 1, and 1 − 0.84 lies beyond it.
  wrong:
    84%: That is the chance of finishing within 44 weeks.
    40%: This divides by the variance instead of the standard deviation.
    34%: That is the chance of taking from 40 to 44 weeks.

near-critical-path:
  unit: pert
  section: pert-limits
  stem: 'The critical path has a mean of 30 days and a standard deviation of 1. A separate path has a mean of 29 and a standard deviation of 5. The usual PERT estimate of the chance of finishing in 32 days is:'
  answer: Too high, as the other path may well overrun
  explanation: PERT looks at the critical path alone, but the project ends only when both paths do.
  wrong:
    Too low, as the other path is usually shorter: A further path can never raise the chance of finishing.
    Right, as the other path has a day of float: One day is little against a deviation of five.
    Right, as variances off the path cancel out: They do not cancel. Either path can delay the project.

crash-limit:
  unit: crashing
  section: crashing
  stem: A project's two paths take 20 and 18 days. An activity on the longer path alone can be cut by up to 4 days, at ₹3,000 a day. Overheads are ₹5,000 a day. What is the greatest net saving from crashing it?
  answer: ₹4,000
  explanation: After 2 days the other path is critical too. Each of those days saves ₹5,000 − ₹3,000.
  wrong:
    ₹8,000: The last two days would not shorten the project.
    ₹10,000: This leaves out the cost of crashing.
    ₹2,000: That is the saving from one day, but two are worthwhile.

joint-crash:
  unit: crashing
  section: crashing
  stem: Two critical paths share activity P, which costs ₹900 a day to crash. Q (₹400) lies on one path alone, and R (₹300) and S (₹600) on the other alone. What is the cheapest way to save a day?
  answer: Crash both Q and R
  explanation: Both paths must be shortened, and ₹700 for the pair is less than ₹900 for the shared activity.
  wrong:
    Crash R by itself: The path through Q would be as long as before.
    Crash P by itself: That works, but costs ₹200 more.
    Crash both R and S: Both lie on the same path.

resource-limit:
  unit: crashing
  section: resources
  stem: Two activities, of 5 and 3 days, could run side by side and make up a whole project. Each needs the firm's single crane throughout. What is the shortest duration?
  answer: 8 days
  explanation: The limit on the resource forces them into sequence, although the network does not.
  wrong:
    5 days: That is the critical path with unlimited resources.
    4 days: Durations cannot be averaged.
    3 days: That is the shorter activity alone.

cpm-or-pert:
  unit: pert
  section: pert-limits
  stem: For which project is PERT more suitable than CPM?
  answer: Developing a new kind of vaccine
  explanation: Its activity times are uncertain, which PERT's three estimates allow for.
  wrong:
    Building a tenth identical warehouse: Its times and costs are known from experience.
    A routine yearly boiler overhaul: Repeated work has reliable single estimates.
    Resurfacing a standard road: Its times are well known, so the trade-off with cost matters more.
