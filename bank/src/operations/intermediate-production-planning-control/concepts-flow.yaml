spt-rule:
  unit: scheduling
  section: priority-rules
  stem: Which priority rule gives the least average flow time for jobs waiting at one machine?
  answer: Shortest processing time
  explanation: Clearing short jobs first means that the fewest jobs wait behind long ones.
  wrong:
    Earliest due date: That minimises the greatest lateness, not the average flow time.
    First come, first served: That seems fair, but lets a long job hold up many short ones.
    Longest processing time: That gives the greatest average flow time.
critical-ratio:
  unit: scheduling
  section: priority-rules
  stem: A job's critical ratio is 0.8. What does this show?
  answer: It is behind schedule
  explanation: The ratio is time left ÷ work left, so a value below 1 means more work remains than time.
  wrong:
    It is ahead of schedule: That needs a ratio above 1.
    It is exactly on schedule: That needs a ratio of 1.
    It is four-fifths complete: The ratio compares time left with work left, and does not measure work done.
backward-scheduling:
  unit: scheduling
  section: priority-rules
  stem: A planner starts from the delivery date and works out the latest start of each operation. What is this?
  answer: Backward scheduling
  explanation: Operations are placed in reverse order from the due date, which keeps stock low.
  wrong:
    Forward scheduling: That starts as soon as possible and finds the finish date.
    Infinite loading: That assigns work without regard to capacity.
    Line balancing: That shares tasks evenly among workstations.
johnsons-rule:
  unit: scheduling
  section: johnsons-rule
  stem: Under Johnson's rule, the smallest of all the processing times is a job's time on the second machine. Where is that job placed?
  answer: At the end of the sequence
  explanation: A short final operation at the end leaves the least work after the first machine has finished.
  wrong:
    At the start of the sequence: That is for a job whose smallest time is on the first machine.
    In the middle of the sequence: The rule fills the sequence from its two ends inwards.
    Wherever its due date puts it: Johnson's rule takes no account of due dates.
poisson-arrivals:
  unit: queuing
  section: queue-features
  stem: In the basic single-server queue, which distribution describes the number of arrivals in a period?
  answer: Poisson
  explanation: Random, independent arrivals at a steady average rate give a Poisson count.
  wrong:
    Exponential: That describes service times and the gaps between arrivals, not the count.
    Normal: That is continuous, and is not assumed in the basic model.
    Beta: That is used for activity times in PERT.
reneging:
  unit: queuing
  section: queue-features
  stem: A customer joins a queue, waits ten minutes, and leaves unserved. What is this behaviour called?
  answer: Reneging
  explanation: Reneging is giving up after having joined the queue.
  wrong:
    Balking: That is refusing to join at all.
    Jockeying: That is moving from one queue to another.
    Pre-empting: That is interrupting another's service by right of priority.
traffic-intensity:
  unit: queuing
  section: queue-formulas
  stem: One clerk can serve 20 customers an hour, and 15 arrive in an average hour. For what share of the time is the clerk idle?
  answer: 25%
  explanation: Utilisation is 15 ÷ 20, or 75%, and the clerk is idle for the rest of the time.
  wrong:
    75%: That is the share of time for which the clerk is busy.
    33%: That divides the spare capacity by the arrival rate, not the service rate.
    5%: The spare capacity is 5 customers an hour, which must be divided by 20.
monte-carlo:
  unit: simulation-balancing
  section: simulation
  stem: What does Monte Carlo simulation use to generate outcomes?
  answer: Random numbers
  explanation: Each outcome is given a range of random numbers in proportion to its probability.
  wrong:
    Shadow prices: Those come from solving a linear programme.
    Moving averages: Those smooth a time series for forecasting.
    Control limits: Those judge whether a process is stable.
simulation-limit:
  unit: simulation-balancing
  section: simulation
  stem: Which of these is a limitation of simulation?
  answer: It does not guarantee the best solution
  explanation: Simulation shows how the tested policies perform. A better policy may never have been tried.
  wrong:
    It cannot deal with events that are uncertain: Handling chance events is its main strength.
    It disturbs the real system on each trial: Trials are run on a model, and the real system is untouched.
    It needs every relationship to be linear: That is a condition of linear programming.
random-number-range:
  unit: simulation-balancing
  section: simulation
  stem: Daily demand is 10, 20 or 30 units, with probabilities 0.2, 0.5 and 0.3. Random numbers 00 to 99 are allotted in that order. Which stand for 20 units?
  answer: 20 to 69
  explanation: Demand of 10 takes the twenty numbers 00 to 19, and demand of 20 takes the next fifty.
  wrong:
    20 to 49: That ends at the probability of 0.5 instead of the cumulative 0.7.
    21 to 70: That would suit numbers that start from 01, not 00.
    00 to 49: That overlaps the numbers already given to demand of 10.
line-balancing-aim:
  unit: simulation-balancing
  section: line-balancing
  stem: What is the aim of line balancing?
  answer: Nearly equal work at each station
  explanation: When stations take about the same time, work flows evenly and idle time is least.
  wrong:
    Equal stocks of each raw material: Line balancing shares out tasks, not stock.
    Equal pay for each operator: Pay is a matter for job evaluation.
    Equal numbers of tasks at each station: Tasks differ in length, so it is time that must be evened out.
cycle-time:
  unit: simulation-balancing
  section: line-balancing
  stem: A line works 480 minutes a day and must make 240 units, each needing 10 minutes of work in all. What is the required cycle time?
  answer: 2 minutes
  explanation: 'Cycle time is the time available divided by the output required: 480 ÷ 240.'
  wrong:
    0.5 minute: That divides output by time, which gives units a minute.
    5 minutes: Work content ÷ cycle time gives 5, but that is the number of stations.
    10 minutes: That is the total work in a unit, which is shared among the stations.
seven-wastes:
  unit: lean
  section: lean
  stem: Which of these does lean thinking count as waste?
  answer: All of these
  explanation: The seven wastes include overproduction, waiting and needless motion, since none adds value for the customer.
  wrong:
    Overproduction: It is a waste, and so are waiting and needless motion.
    Waiting: It is a waste, and so are overproduction and needless motion.
    Needless motion: It is a waste, and so are overproduction and waiting.
poka-yoke:
  unit: lean
  section: lean
  stem: A connector is shaped so that it cannot be fitted the wrong way round. Which lean idea is this?
  answer: Poka-yoke
  explanation: Poka-yoke, or mistake-proofing, designs the work so that an error cannot be made.
  wrong:
    Kanban: That is a signal to make or move parts.
    Heijunka: That is levelling the volume and mix of production.
    Andon: That is a light that signals a problem on the line.
five-s:
  unit: lean
  section: lean
  stem: What is the 5S method chiefly about?
  answer: Keeping the workplace in order
  explanation: Its steps are sort, set in order, shine, standardise and sustain.
  wrong:
    Ranking the five best suppliers: That would be vendor rating.
    Sampling five units from a lot: That would be acceptance sampling.
    Setting safety stock levels: That belongs to inventory control.
smed:
  unit: lean
  section: lean
  stem: What does the lean technique SMED reduce?
  answer: Machine set-up time
  explanation: Single-minute exchange of die shortens changeovers, so that small lots become economic.
  wrong:
    Supplier credit period: SMED concerns changeovers on the shop floor, not payment terms.
    Product variety: Quick changeovers make more variety possible.
    Labour turnover: SMED is not a measure for retaining staff.
jit-origin:
  unit: lean
  section: jit
  stem: Which company developed the just-in-time system?
  answer: Toyota
  explanation: Taiichi Ohno built just-in-time into the Toyota Production System.
  wrong:
    Ford: Ford is known for the moving assembly line.
    Motorola: Motorola originated Six Sigma.
    DuPont: DuPont helped to develop the critical path method.
pull-system:
  unit: lean
  section: jit
  stem: In a pull system, what triggers production at a work centre?
  answer: Demand from the next stage
  explanation: Nothing is made until the following process has used parts and asks for more.
  wrong:
    The yearly sales forecast: Producing to a forecast is a push system.
    Spare time on its machines: Producing to keep machines busy causes overproduction.
    The arrival of raw material: Working on whatever arrives pushes stock down the line.
kanban:
  unit: lean
  section: jit
  stem: In a just-in-time plant, what is a kanban?
  answer: A card that authorises making or moving parts
  explanation: A kanban signals that a container has been used and should be replaced.
  wrong:
    A team that meets to solve quality problems: That is a quality circle.
    A habit of making small improvements: That is kaizen.
    A device that prevents assembly errors: That is poka-yoke.
jit-suppliers:
  unit: lean
  section: jit
  stem: Which purchasing practice suits just-in-time?
  answer: Frequent small deliveries from a few suppliers
  explanation: JIT relies on close, long-term ties with dependable suppliers who deliver as parts are needed.
  wrong:
    Bulk orders placed to earn quantity discounts: Bulk buying builds the stock that JIT seeks to remove.
    A fresh tender among many suppliers for each order: Constant switching prevents the trust and quality that JIT needs.
    Large safety stocks against late delivery: JIT works with little or no buffer stock.
