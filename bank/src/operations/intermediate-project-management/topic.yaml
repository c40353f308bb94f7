title: Project management
level: intermediate
aliases:
  - Project Management, Monitoring and Control
  - PERT and CPM
units:
  planning: Project planning and control
  life-cycle: Project life cycle
  gantt: Gantt charts, MS Project
  networks: Networks and critical path
  floats: Floats
  pert: PERT
  crashing: Crashing
families:
  projectDuration: { unit: networks, section: critical-path }
  totalFloat: { unit: floats, section: floats }
  pertExpectedTime: { unit: pert, section: pert-times }
  activityVariance: { unit: pert, section: pert-times }
  crashCostSlope: { unit: crashing, section: crashing }
