title: Production planning and control
level: intermediate
aliases:
  - Application of Operation Research
  - Operations Research
  - PPC
units:
  ppc: Planning and control functions
  work-study: Work study
  jobs: Job evaluation and assignment
  lpp: Linear programming
  transportation: Transportation
  scheduling: Scheduling and sequencing
  queuing: Queuing models
  simulation-balancing: Simulation and line balancing
  lean: Lean operations and JIT
families:
  standardTime: { unit: work-study, section: standard-time }
  cornerPointMaximum: { unit: lpp, section: lpp-solving }
  averageFlowTime: { unit: scheduling, section: priority-rules }
  queueLength: { unit: queuing, section: queue-formulas }
  queueWait: { unit: queuing, section: queue-formulas }
  lineEfficiency: { unit: simulation-balancing, section: line-balancing }
