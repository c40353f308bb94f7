routing:
  unit: ppc
  section: ppc-functions
  stem: Which production planning function fixes the path and sequence of operations?
  answer: Routing
  explanation: Routing decides which operations are done, in what order and at which work centres.
  wrong:
    Scheduling: That fixes when each operation starts and ends.
    Dispatching: That releases the orders that start the work.
    Loading: That assigns amounts of work to machines against their capacity.
dispatching:
  unit: ppc
  section: ppc-functions
  stem: In production control, what does dispatching mean?
  answer: Releasing orders to start work
  explanation: Dispatching puts the plan into action by issuing job orders, materials and tools.
  wrong:
    Sending goods to customers: That is the everyday meaning, and belongs to distribution.
    Fixing the timetable of jobs: That is scheduling.
    Chasing jobs that run late: That is follow-up, or expediting.
ppc-order:
  unit: ppc
  section: ppc-functions
  stem: In what order do the main steps of production planning and control occur?
  answer: Routing, scheduling, dispatching, follow-up
  explanation: The path is fixed, times are set, work is released, and then progress is checked.
  wrong:
    Scheduling, routing, follow-up, dispatching: Times cannot be set until the route is known.
    Routing, dispatching, scheduling, follow-up: Orders are released after the timetable is set.
    Dispatching, routing, scheduling, follow-up: Work cannot be released before it is planned.
expediting:
  unit: ppc
  section: ppc-functions
  stem: A clerk checks each job's progress against the schedule and clears hold-ups. Which function is this?
  answer: Expediting
  explanation: Expediting, or follow-up, watches work after its release so that due dates are met.
  wrong:
    Loading: That assigns work to machines before it starts.
    Routing: That lays down the path of the work.
    Sequencing: That decides the order in which waiting jobs are taken.
ppc-hardest:
  unit: ppc
  section: ppc-functions
  stem: In which type of production are routing and scheduling most complex?
  answer: Job production
  explanation: Every order differs, so each needs its own route, estimate and timetable.
  wrong:
    Mass production: The route is built into the line, so little has to be planned for each unit.
    Continuous production: One product flows along a fixed path at a steady rate.
    Flow production: Standard units follow the same sequence throughout.
operations-research-first-step:
  unit: ppc
  section: operations-research
  stem: With which step does an operations research study begin?
  answer: Formulating the problem
  explanation: The objective, the choices and the limits must be clear before a model can be built.
  wrong:
    Building the model: A model represents a problem that has already been defined.
    Deriving a solution: A solution comes from solving the model.
    Validating the model: Testing follows once a model exists.
work-study-branches:
  unit: work-study
  section: method-study
  stem: What are the two main branches of work study?
  answer: Method study and work measurement
  explanation: Method study improves how a job is done, and work measurement sets the time that it should take.
  wrong:
    Job evaluation and merit rating: These value the job and the worker, for fixing pay.
    Routing and production scheduling: These are functions of production planning.
    Value analysis and variety reduction: These cut cost through the design of the product.
method-study-steps:
  unit: work-study
  section: method-study
  stem: In method study, which step comes straight after recording the present method?
  answer: Examining it critically
  explanation: The order is select, record, examine, develop, install and maintain.
  wrong:
    Selecting the job to study: The job is selected before anything is recorded.
    Installing a new method: Installation follows examination and development.
    Maintaining the method: That closes the procedure, after installation.
chart-symbol-square:
  unit: work-study
  section: method-study
  stem: What does a square stand for in a flow process chart?
  answer: Inspection
  explanation: A square marks a check of quality or quantity.
  wrong:
    Operation: An operation is shown by a circle.
    Storage: Storage is shown by a triangle.
    Transport: Transport is shown by an arrow.
therbligs:
  unit: work-study
  section: motion-study
  stem: In motion study, what are therbligs?
  answer: Basic elements of motion
  explanation: The Gilbreths broke manual work into basic motions, such as search, grasp and hold.
  wrong:
    Allowances for rest and fatigue: Allowances are additions to normal time.
    Ratings of a worker's pace: Pace is judged by performance rating in time study.
    Cards that authorise production: Those are kanbans.
string-diagram:
  unit: work-study
  section: motion-study
  stem: Which aid measures the distance that a worker travels, on a scale plan of the shop?
  answer: String diagram
  explanation: A thread is wound round pins along the worker's path, and its length gives the distance.
  wrong:
    SIMO chart: That records the fine motions of both hands against time.
    Man-machine chart: That shows the working and idle time of an operator and a machine.
    Gantt chart: That shows jobs against a calendar.
allowances:
  unit: work-study
  section: standard-time
  stem: Standard time includes an allowance for which of these?
  answer: All of these
  explanation: 'Allowances cover the time that a worker must lose: personal needs, rest and delays beyond the worker''s control.'
  wrong:
    Fatigue: Fatigue is allowed for, along with personal needs and unavoidable delays.
    Personal needs: These are allowed for, along with fatigue and unavoidable delays.
    Unavoidable delays: These are allowed for, along with fatigue and personal needs.
performance-rating:
  unit: work-study
  section: standard-time
  stem: In a time study, what does a performance rating of 120% show?
  answer: The worker is faster than the normal pace
  explanation: Normal pace is 100%. A faster worker's observed time is scaled up to find the normal time.
  wrong:
    The worker is slower than the normal pace: A slow worker is rated below 100%.
    The job carries allowances of 20%: Allowances are added separately, after rating.
    The worker has earned a bonus of 20% of pay: Rating adjusts the observed time, and does not fix pay.
work-sampling:
  unit: work-study
  section: standard-time
  stem: Which technique estimates the share of idle time from observations made at random moments?
  answer: Work sampling
  explanation: The proportion of random observations that find a worker or machine idle estimates the proportion of idle time.
  wrong:
    Stopwatch time study: That times whole work cycles continuously.
    Micro-motion study: That films a short cycle to analyse its motions.
    Synthetic timing: That builds a job's time from stored times for its elements.
job-evaluation-purpose:
  unit: jobs
  section: job-evaluation
  stem: What does job evaluation determine?
  answer: The relative worth of jobs
  explanation: It compares the demands of different jobs, so that pay differences between them are fair.
  wrong:
    The merit of each employee: That is merit rating, which judges the person.
    The standard time of a job: That comes from work measurement.
    The number of vacancies: That comes from manpower planning.
point-method:
  unit: jobs
  section: job-evaluation
  stem: Which of these is a quantitative method of job evaluation?
  answer: Point rating
  explanation: It scores each job on factors such as skill, effort and responsibility, and adds the scores.
  wrong:
    Job ranking: That puts whole jobs in order, without scores.
    Job grading: That fits whole jobs into described grades, without scores.
    Job rotation: That moves workers between jobs, and is no method of evaluation.
hungarian-method:
  unit: jobs
  section: assignment
  stem: Which method is designed for allotting jobs to machines one to one at the least cost?
  answer: Hungarian method
  explanation: It reduces the rows and columns of the cost table until a complete assignment can be made among the zeros.
  wrong:
    Monte Carlo method: That simulates chance events with random numbers.
    Critical path method: That schedules the activities of a project.
    Johnson's rule: That puts jobs in order through two machines.
assignment-optimality:
  unit: jobs
  section: assignment
  stem: In a reduced 5 × 5 assignment table, the fewest lines that cover all zeros are counted. Which count shows that an optimal assignment can be made?
  answer: '5'
  explanation: An optimal assignment exists when the fewest covering lines equal the number of rows.
  wrong:
    '4': Fewer lines than rows means that the table must be revised again.
    '9': That is rows + columns − 1, the test used in transportation problems.
    '10': That counts every row and column, though the rows alone would cover everything.
assignment-maximise:
  unit: jobs
  section: assignment
  stem: How is a table of profits prepared for the Hungarian method?
  answer: Subtract each entry from the largest
  explanation: This turns profits into opportunity losses, and minimising those maximises profit.
  wrong:
    Add the largest entry to each cell: Adding a constant leaves the order unchanged, so profit would be minimised.
    Interchange the rows and the columns: That leaves the same problem as before.
    Insert a dummy row with zero entries: A dummy balances a table that is not square.
