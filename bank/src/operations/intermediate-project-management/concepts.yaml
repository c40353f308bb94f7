project-nature:
  unit: planning
  section: project
  stem: What sets a project apart from routine operations?
  answer: It is temporary and has a unique result
  explanation: A project has a definite start and end, and delivers something that is not produced repeatedly.
  wrong:
    It is continuing and has a standard output: That describes routine operations.
    It uses people and limited resources: Operations do so too.
    It has to be planned and controlled: Operations are planned and controlled as well.
triple-constraint:
  unit: planning
  section: project
  stem: Which three factors make up a project's triple constraint?
  answer: Scope, time and cost
  explanation: 'These pull against one another: more scope, for instance, needs more time or money.'
  wrong:
    Land, labour and capital: These are factors of production.
    Plan, do and check: These are steps of the improvement cycle.
    Price, place and promotion: These belong to the marketing mix.
project-stakeholders:
  unit: planning
  section: project
  stem: Who is a stakeholder in a project to build a flyover?
  answer: All of these
  explanation: Anyone who affects or is affected by a project is a stakeholder.
  wrong:
    The lender: The lender is one, but so are the contractor and the residents.
    The contractor: The contractor is one, but so are the lender and the residents.
    Nearby residents: They are affected, but the lender and the contractor have a stake too.
work-breakdown-structure:
  unit: planning
  section: planning
  stem: What divides a project's scope, level by level, into manageable work packages?
  answer: Work breakdown structure
  explanation: The WBS is a hierarchy of all the work, and is the base for estimates and schedules.
  wrong:
    Network diagram: That shows the order in which activities depend on one another.
    Responsibility matrix: That shows who does each piece of work.
    Organisation chart: That shows reporting lines among people.
scope-creep:
  unit: planning
  section: planning
  stem: A client keeps adding small features, with no change to the budget or the deadline. What is this called?
  answer: Scope creep
  explanation: The work grows bit by bit without formal approval of the time and cost that it needs.
  wrong:
    Crashing: That is shortening a project by spending more.
    Fast tracking: That is overlapping activities that were planned in sequence.
    Baselining: That is saving the approved plan for comparison.
resource-smoothing:
  unit: planning
  section: planning
  stem: A manager moves non-critical activities within their float, to even out the daily need for workers. What is this?
  answer: Resource smoothing
  explanation: Float is used to flatten peaks in demand for resources, while the end date stays the same.
  wrong:
    Project crashing: That adds resources to critical activities to save time.
    Fast tracking: That overlaps activities to finish sooner.
    Network updating: That revises the network for actual progress.
earned-value-status:
  unit: planning
  section: earned-value
  stem: Work budgeted at ₹10 lakh was due by today. Work budgeted at ₹8 lakh has been done, at a cost of ₹9 lakh. How does the project stand?
  answer: Behind schedule and over budget
  explanation: The work done, ₹8 lakh, is less than the ₹10 lakh planned, and less than the ₹9 lakh spent on it.
  wrong:
    Behind schedule but under budget: Spending is judged against the work done, not against the work planned.
    Ahead of schedule but over budget: Less work has been done than was due.
    Ahead of schedule and under budget: The work done falls short of both the plan and the spending.
phase-order:
  unit: life-cycle
  section: life-cycle
  stem: In what order do the phases of a project come?
  answer: Initiation, planning, execution, closure
  explanation: A project is approved, planned in detail, carried out and then closed.
  wrong:
    Planning, initiation, execution, closure: Detailed planning follows the decision to take up the project.
    Initiation, execution, planning, closure: The work is planned before it is carried out.
    Planning, execution, initiation, closure: Initiation opens the life cycle.
feasibility-phase:
  unit: life-cycle
  section: life-cycle
  stem: In which phase of a project is its feasibility first studied?
  answer: Initiation
  explanation: Feasibility is judged at the outset, to decide whether the project should go ahead at all.
  wrong:
    Execution: By then the money has been committed.
    Closure: That phase reviews a finished project.
    Scheduling: Schedules are drawn up for a project already found feasible.
project-charter:
  unit: life-cycle
  section: life-cycle
  stem: Which document formally authorises a project and names its manager?
  answer: Project charter
  explanation: The sponsor issues the charter at initiation, and it empowers the manager to use resources.
  wrong:
    Risk register: That lists the risks and the responses to them.
    Status report: That tells of progress during execution.
    Project schedule: That gives the dates of activities, once the project is authorised.
peak-effort:
  unit: life-cycle
  section: life-cycle
  stem: In which phase of a project are spending and staffing usually highest?
  answer: Execution
  explanation: The physical work is done in this phase, and it uses most of the resources.
  wrong:
    Initiation: A small team studies the idea at this point.
    Planning: Planning takes effort, but far less than doing the work.
    Closure: Resources are being released by then.
cost-of-change:
  unit: life-cycle
  section: life-cycle
  stem: Which of these usually rises as a project moves towards completion?
  answer: The cost of making a change
  explanation: The more work has been done, the more must be undone to change anything.
  wrong:
    Uncertainty about the outcome: Uncertainty is greatest at the start, and falls as work is done.
    Freedom to alter the design: That freedom shrinks as decisions are built in.
    All of these: Uncertainty and freedom to alter the design both fall.
closure-task:
  unit: life-cycle
  section: life-cycle
  stem: Which task belongs to the closing phase of a project?
  answer: Handing over the result and releasing the team
  explanation: Closure transfers the deliverable, settles contracts, frees resources and records the lessons.
  wrong:
    Preparing the work breakdown structure: That is done in planning.
    Appointing the project manager: That is done at initiation.
    Estimating the duration of each activity: That is done in planning.
gantt-bar:
  unit: gantt
  section: gantt
  stem: What does the length of a bar in a Gantt chart show?
  answer: The duration of an activity
  explanation: Bars are drawn against a time scale, from each activity's start to its finish.
  wrong:
    The cost of an activity: The horizontal axis measures time, not money.
    The workers on an activity: Staffing is shown by a resource histogram.
    The risk in an activity: A Gantt chart does not measure risk.
gantt-limitation:
  unit: gantt
  section: gantt
  stem: What does a network diagram show that a simple Gantt chart does not?
  answer: How activities depend on one another
  explanation: Plain bars do not reveal which activities must wait for which, so the effect of a delay is hard to see.
  wrong:
    When each activity is planned to start: The left end of each bar shows this.
    How long each activity is expected to take: The length of each bar shows this.
    Which activities make up the project: They are listed down the side of the chart.
milestone:
  unit: gantt
  section: gantt
  stem: In a project schedule, what is a key event with zero duration called?
  answer: A milestone
  explanation: A milestone marks a point such as the approval of a design, and appears as a diamond on a Gantt chart.
  wrong:
    A work package: That is a piece of work, which takes time and money.
    A baseline: That is the saved copy of the approved plan.
    A lag: That is a waiting time between linked tasks.
default-link:
  unit: gantt
  section: ms-project
  stem: Which type of link does MS Project set between two tasks by default?
  answer: Finish-to-start
  explanation: The successor starts once its predecessor finishes, which is the commonest dependency.
  wrong:
    Start-to-start: That must be chosen, for tasks that begin together.
    Finish-to-finish: That must be chosen, for tasks that end together.
    Start-to-finish: That is the rarest link, and is not the default.
baseline:
  unit: gantt
  section: ms-project
  stem: Why is a baseline saved in MS Project?
  answer: To compare actual progress with the plan
  explanation: The baseline keeps the approved dates and costs, so that variances can be seen later.
  wrong:
    To stop other users from editing the file: A baseline does not lock the schedule.
    To remove overloads from the resources: That is done by resource levelling.
    To set the working days and the holidays: That is done in the project calendar.
lag-time:
  unit: gantt
  section: ms-project
  stem: Painting can begin three days after plastering ends. How is the wait entered on the link in MS Project?
  answer: As lag time
  explanation: Lag delays the successor by a set time after its predecessor.
  wrong:
    As lead time: Lead makes the tasks overlap.
    As slack: Slack is calculated by the software, and is not an enforced wait.
    As overtime: Overtime is extra work by a resource.
dummy-activity:
  unit: networks
  section: networks
  stem: Why is a dummy activity drawn in a network?
  answer: To show a dependency that takes no time
  explanation: A dummy keeps the logic of the network right, and uses neither time nor resources.
  wrong:
    To keep a reserve of time against delays: A dummy has zero duration, so it adds no reserve.
    To mark work that is given to a subcontractor: Subcontracted work takes time, and is a real activity.
    To record an activity that was cancelled: A cancelled activity is simply removed.
event-node:
  unit: networks
  section: networks
  stem: In an activity-on-arrow network, what does a circle represent?
  answer: The start or end of an activity
  explanation: 'A circle is an event: a point in time that uses no resources.'
  wrong:
    A task that uses time and resources: That is an activity, shown by an arrow.
    A worker assigned to a task: Networks do not show people.
    The spare time of a task: Float is calculated, and has no symbol.
dangling:
  unit: networks
  section: networks
  stem: An activity in the middle of a network leads to no later activity or to the end event. What is this error?
  answer: Dangling
  explanation: The activity is left hanging, so its delay would seem not to affect the project.
  wrong:
    Looping: That is a chain of arrows that returns to an earlier event.
    Bursting: A burst event starts several activities, and is no error.
    Crashing: That is shortening an activity at extra cost.
critical-path:
  unit: networks
  section: critical-path
  stem: Which path through a project network is the critical path?
  answer: The one with the longest duration
  explanation: The project cannot end until its longest chain of activities is complete.
  wrong:
    The one with the shortest duration: The shortest path has the most time to spare.
    The one with the most activities: Many short activities may take less time than a few long ones.
    The one with the highest cost: Criticality depends on time, not on cost.
forward-pass:
  unit: networks
  section: critical-path
  stem: An activity has three predecessors, whose earliest finishes are days 8, 11 and 14. What is its earliest start?
  answer: Day 14
  explanation: It must wait for all its predecessors, so the forward pass takes the largest finish.
  wrong:
    Day 8: Two of its predecessors are still unfinished then.
    Day 11: That is the average, and one predecessor is still unfinished.
    Day 33: Finish dates are not added, since the predecessors run side by side.
backward-pass:
  unit: networks
  section: critical-path
  stem: What does the backward pass through a network calculate?
  answer: Latest start and finish times
  explanation: Working back from the end date shows how late each activity can be without delaying the project.
  wrong:
    Earliest start and finish times: Those come from the forward pass.
    Optimistic and pessimistic times: Those are estimates made before any pass.
    Normal and crash costs: Those are data for crashing.
critical-float:
  unit: floats
  section: floats
  stem: A project is due at its earliest finish date. What is the total float of a critical activity?
  answer: Zero
  explanation: Its earliest and latest start are the same, so it has no time to spare.
  wrong:
    Equal to its duration: Float is spare time, and is unrelated to the activity's own length.
    The largest in the network: Critical activities have the least float.
    Negative: That happens when the due date is earlier than the earliest finish.
free-float:
  unit: floats
  section: floats
  stem: Which float equals the earliest start of the next activity less an activity's own earliest finish?
  answer: Free float
  explanation: Free float is the delay that an activity can bear without holding up the earliest start of its successors.
  wrong:
    Total float: That is measured against the latest finish, and may delay successors.
    Independent float: That also assumes that the predecessors finish as late as possible.
    Interfering float: That is the part of total float that does delay successors.
independent-float:
  unit: floats
  section: floats
  stem: Which float remains when predecessors finish as late, and successors start as early, as possible?
  answer: Independent float
  explanation: It can be used without affecting any activity before or after.
  wrong:
    Total float: That assumes an early start and a late finish.
    Free float: That assumes that the predecessors finish as early as possible.
    Interfering float: That is total float less free float.
delay-beyond-float:
  unit: floats
  section: floats
  stem: An activity with a total float of 4 days is delayed by 7 days. By how much is the project delayed?
  answer: 3 days
  explanation: The float absorbs 4 days, and the remaining 3 push back the end date.
  wrong:
    7 days: That would be so for a critical activity, with no float.
    11 days: Float is deducted from the delay, not added.
    Not at all: The delay is greater than the float.
pert-name:
  unit: pert
  section: pert-cpm
  stem: What does PERT stand for?
  answer: Programme Evaluation and Review Technique
  explanation: PERT was devised for the US Navy's Polaris programme, to plan work of uncertain length.
  wrong:
    Project Estimation and Reporting Technique: The letters stand for programme, evaluation and review.
    Production Efficiency and Routing Technique: PERT plans projects, and is not a routing method.
    Performance Evaluation and Rating Technique: Performance rating belongs to time study.
pert-versus-cpm:
  unit: pert
  section: pert-cpm
  stem: How does PERT differ from CPM?
  answer: PERT treats activity times as uncertain
  explanation: PERT uses three estimates for each activity, while CPM uses one known time.
  wrong:
    PERT uses one fixed time for each activity: That describes CPM.
    PERT does without a critical path: Both techniques find a critical path.
    PERT centres on time-cost trade-offs: That is the stress of CPM.
three-estimates:
  unit: pert
  section: pert-times
  stem: Which three time estimates does PERT use for an activity?
  answer: Optimistic, most likely and pessimistic
  explanation: These are weighted 1, 4 and 1 to give the expected time.
  wrong:
    Normal, crash and standard: Normal and crash times are used in CPM.
    Earliest, latest and slack: These are results of network calculations.
    Observed, normal and standard: These belong to time study.
beta-distribution:
  unit: pert
  section: pert-times
  stem: Which distribution does PERT assume for the time of a single activity?
  answer: Beta
  explanation: The beta distribution has finite limits and can be skewed, which suits three-point estimates.
  wrong:
    Normal: That is assumed for the duration of the whole project.
    Poisson: That describes arrivals at a queue.
    Binomial: That counts successes in repeated trials.
project-deviation:
  unit: pert
  section: pert-probability
  stem: A critical path has two independent activities, with standard deviations of 3 and 4 days. What is the standard deviation of the path?
  answer: 5 days
  explanation: 'Variances add: 9 + 16 is 25, and its square root is 5.'
  wrong:
    7 days: Standard deviations cannot be added directly.
    25 days: That is the variance, whose square root is needed.
    3.5 days: That is the average of the two deviations.
chance-at-expected-time:
  unit: pert
  section: pert-probability
  stem: Under PERT, what is the probability of finishing a project within its expected duration?
  answer: 50%
  explanation: The duration is taken to be normal, and half of a normal distribution lies below its mean.
  wrong:
    100%: The expected duration is an average, which is overrun as often as it is beaten.
    68%: That is the chance of falling within one standard deviation either side of the mean.
    84%: That needs a due date one standard deviation beyond the mean.
crash-first:
  unit: crashing
  section: crashing
  stem: Which activity should be crashed first?
  answer: The critical one with the lowest cost slope
  explanation: It shortens the project at the least extra cost for each day saved.
  wrong:
    The critical one with the highest cost slope: That is the dearest way to save a day.
    The non-critical one with the lowest cost slope: Shortening it leaves the project's length unchanged.
    The one with the longest normal duration: Length says nothing of criticality or of the cost of a day saved.
crashing-costs:
  unit: crashing
  section: crashing
  stem: What usually happens to costs when a project is crashed?
  answer: Direct costs rise and indirect costs fall
  explanation: Overtime and extra equipment cost more, while overheads run for fewer days.
  wrong:
    Direct costs fall and indirect costs rise: That is the effect of relaxing a crashed schedule.
    Both direct and indirect costs rise: Indirect costs run with time, so they fall.
    Both direct and indirect costs fall: Speed needs extra resources, which raise direct costs.
optimum-duration:
  unit: crashing
  section: crashing
  stem: In a time-cost trade-off, what marks the optimum duration of a project?
  answer: Total cost is least
  explanation: Crashing pays until the cost of saving a day exceeds the indirect cost of that day.
  wrong:
    Direct cost is least: That is the normal duration, which ignores indirect costs.
    Indirect cost is least: That is the shortest duration, which ignores the cost of crashing.
    No activity has any float: Non-critical activities may still have float at the optimum.
parallel-critical-paths:
  unit: crashing
  section: crashing
  stem: A network has two critical paths with no activity in common. How can the project be shortened by a day?
  answer: Cut a day from each of the two paths
  explanation: If either path keeps its length, it still fixes the end date.
  wrong:
    Cut a day from the cheaper of the paths: The other critical path would still take as long.
    Cut two days from either one of the paths: The untouched path would still fix the end date.
    Cut a day from a non-critical path: That merely adds to its float.
