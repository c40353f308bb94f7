title: Network analysis
level: final
aliases:
  - Network Analysis - PERT, CPM
  - PERT and CPM
units:
  paths: Critical path and floats
  pert: PERT and probability
  crashing: Crashing and resources
families:
  delayWithoutKnockOn: { unit: paths, section: floats }
  deadlineForConfidence: { unit: pert, section: pert }
